"""Searches and filters the sales history."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.catalog.models import Product
from shoplark.catalog.queries import match_product_search
from shoplark.companies.memberships import find_membership
from shoplark.companies.models import Membership
from shoplark.companies.stores import find_store_scope
from shoplark.core.errors import InvalidInputError, WrongCompanyError
from shoplark.core.pagination import Page, PageQuery, fetch_page, fetch_page_rows, select_page
from shoplark.core.permissions import Member
from shoplark.core.time import get_day_start
from shoplark.employees.people import MEMBER_IS_PERSON, PEOPLE
from shoplark.sales.models import Sale, SaleLine, SalePayment, SaleStatus
from shoplark.sales.queries import SELECT_SALES, load_sale_fields
from shoplark.sales.receipt_code import parse_receipt_prefix
from shoplark.sales.schemas import CashierResponse, SaleQuery, SaleResponse

# Up to this many product ids are passed as values, from which the planner tells rare products from
# common ones. Planning a longer list would take more time than it saves.
MAX_LISTED_PRODUCT_IDS = 1000

Filters = list[ColumnElement[bool]]


async def list_sales(session: AsyncSession, member: Member, query: SaleQuery) -> Page[SaleResponse]:
    if query.cashier_id and not await find_membership(session, member.company_id, query.cashier_id):
        raise WrongCompanyError
    filters = build_filters(member, query)
    if store := await find_store_scope(session, member, query.store_id):
        filters.append(Sale.store_id == store.id)
    statement = SELECT_SALES.where(*filters)
    if query.search:
        sale_ids = [
            *await search_by_receipt_code(session, query.search, query, filters),
            *await search_by_product(session, member, query.search, query, filters),
        ]
        statement = SELECT_SALES.where(Sale.id.in_(sale_ids))
    rows, next_cursor = await fetch_page_rows(
        session, statement, query, sort_key=[Sale.at, Sale.id], descending=True
    )
    sales = [SaleResponse.model_validate(fields) for fields in await load_sale_fields(session, member, rows)]
    return Page(items=sales, next_cursor=next_cursor)


def build_date_filters(member: Member, query: SaleQuery, at: SQLColumnExpression[datetime]) -> Filters:
    if query.from_date and query.to_date and query.from_date > query.to_date:
        raise InvalidInputError("invalid_range", "The end date is before the start date.", field="to")

    filters = []
    if query.from_date:
        filters.append(at >= get_day_start(query.from_date, member.timezone))
    if query.to_date:
        filters.append(at < get_day_start(query.to_date + timedelta(days=1), member.timezone))
    return filters


def build_filters(member: Member, query: SaleQuery) -> Filters:
    filters = [Sale.company_id == member.company_id, *build_date_filters(member, query, Sale.at)]
    if query.cashier_id:
        filters.append(Sale.cashier_id == query.cashier_id)
    if query.channel:
        filters.append(Sale.channel == query.channel)
    if query.status:
        # Equivalent to comparing `status`, and it matches the partial index of voided sales.
        is_voided = Sale.voided_at.is_not(None)
        filters.append(is_voided if query.status is SaleStatus.voided else ~is_voided)
    if query.payment:
        filters.append(
            exists().where(
                SalePayment.company_id == member.company_id,
                SalePayment.sale_id == Sale.id,
                SalePayment.method == query.payment,
            )
        )
    if query.is_flagged:
        filters.append(or_(Sale.has_price_mismatch, Sale.sender_id.is_not(None)))
    return filters


async def search_by_receipt_code(
    session: AsyncSession, search: str, query: PageQuery, filters: Filters
) -> list[UUID]:
    """Return the ids on the page of `query` of the sales whose receipt code starts with `search`."""
    prefix = parse_receipt_prefix(search)
    if prefix is None:
        return []
    statement = select(Sale.id).where(*filters, Sale.receipt_code.like(f"{prefix}%"))
    page = select_page(statement, query, sort_key=[Sale.at, Sale.id], descending=True)
    return list(await session.scalars(page))


async def search_by_product(
    session: AsyncSession, member: Member, search: str, query: SaleQuery, filters: Filters
) -> list[UUID]:
    """Return the ids on the page of `query` of the sales of a product that matches `search`."""
    products = select(Product.id).where(Product.company_id == member.company_id, match_product_search(search))
    product_ids = list(await session.scalars(products.limit(MAX_LISTED_PRODUCT_IDS + 1)))
    if not product_ids:
        return []
    statement = (
        select(SaleLine.sale_id)
        .join(Sale, Sale.id == SaleLine.sale_id)
        .where(
            *filters,
            # PostgreSQL does not carry a range across a join, so the scan of the lines needs its own.
            *build_date_filters(member, query, SaleLine.at),
            SaleLine.company_id == member.company_id,
            SaleLine.product_id.in_(product_ids if len(product_ids) <= MAX_LISTED_PRODUCT_IDS else products),
        )
        # Unlike DISTINCT, GROUP BY lets PostgreSQL 15 sort incrementally and stop at the page's end.
        .group_by(SaleLine.at, SaleLine.sale_id)
    )
    page = select_page(statement, query, sort_key=[SaleLine.at, SaleLine.sale_id], descending=True)
    return list(await session.scalars(page))


async def list_cashiers(session: AsyncSession, member: Member, query: PageQuery) -> Page[CashierResponse]:
    """List current and former members who can have sold in the stores that `member` sees."""
    statement = (
        select(PEOPLE.c.user_id.label("id"), PEOPLE.c.full_name)
        .join(Membership, MEMBER_IS_PERSON)
        .where(Membership.company_id == member.company_id)
    )
    if member.store_id is not None:
        statement = statement.where(
            or_(Membership.store_id == member.store_id, Membership.store_id.is_(None))
        )
    return await fetch_page(
        session, statement, query, CashierResponse, sort_key=[PEOPLE.c.full_name, PEOPLE.c.user_id]
    )
