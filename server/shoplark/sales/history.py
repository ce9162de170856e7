"""Searches and filters the sales history."""

from datetime import timedelta

from sqlalchemy import ColumnElement, exists, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.accounts.people import PEOPLE
from shoplark.catalog.models import Product
from shoplark.catalog.queries import match_product_search
from shoplark.companies.memberships import find_membership
from shoplark.companies.models import Membership
from shoplark.companies.stores import find_store_scope
from shoplark.core.errors import InvalidInputError, WrongCompanyError
from shoplark.core.pagination import Page, PageQuery, fetch_page, fetch_page_rows
from shoplark.core.permissions import Member
from shoplark.core.time import get_day_start
from shoplark.sales.models import Sale, SaleLine, SalePayment, SaleStatus
from shoplark.sales.queries import SELECT_SALES, load_sale_fields
from shoplark.sales.receipt_code import parse_receipt_prefix
from shoplark.sales.schemas import CashierResponse, SaleQuery, SaleResponse


async def list_sales(session: AsyncSession, member: Member, query: SaleQuery) -> Page[SaleResponse]:
    if query.cashier_id and not await find_membership(session, member.company_id, query.cashier_id):
        raise WrongCompanyError
    statement = SELECT_SALES.where(Sale.company_id == member.company_id, *build_filters(member, query))
    if store := await find_store_scope(session, member, query.store_id):
        statement = statement.where(Sale.store_id == store.id)
    rows, next_cursor = await fetch_page_rows(
        session, statement, query, sort_key=[Sale.at, Sale.id], descending=True
    )
    sales = [SaleResponse.model_validate(fields) for fields in await load_sale_fields(session, member, rows)]
    return Page(items=sales, next_cursor=next_cursor)


def build_filters(member: Member, query: SaleQuery) -> list[ColumnElement[bool]]:
    if query.from_date and query.to_date and query.from_date > query.to_date:
        raise InvalidInputError("invalid_range", "The end date is before the start date.", field="to")

    filters = []
    if query.from_date:
        filters.append(Sale.at >= get_day_start(query.from_date, member.timezone))
    if query.to_date:
        filters.append(Sale.at < get_day_start(query.to_date + timedelta(days=1), member.timezone))
    if query.cashier_id:
        filters.append(Sale.cashier_id == query.cashier_id)
    if query.channel:
        filters.append(Sale.channel == query.channel)
    if query.status:
        # Equivalent to comparing `status`, and it matches the partial index of voided sales.
        is_voided = Sale.voided_at.is_not(None)
        filters.append(is_voided if query.status is SaleStatus.voided else ~is_voided)
    if query.payment:
        filters.append(exists().where(SalePayment.sale_id == Sale.id, SalePayment.method == query.payment))
    if query.is_flagged:
        filters.append(or_(Sale.has_price_mismatch, Sale.sender_id.is_not(None)))
    if query.search:
        filters.append(match_sale_search(member, query.search))
    return filters


def match_sale_search(member: Member, search: str) -> ColumnElement[bool]:
    ids_by_product = (
        select(SaleLine.sale_id)
        .join(Product, Product.id == SaleLine.product_id)
        .where(Product.company_id == member.company_id, match_product_search(search))
    )
    prefix = parse_receipt_prefix(search)
    if prefix is None:
        return Sale.id.in_(ids_by_product)
    ids_by_receipt = (
        select(Sale.id)
        .where(Sale.company_id == member.company_id, Sale.receipt_code.like(f"{prefix}%"))
        .correlate(None)
    )
    return Sale.id.in_(union_all(ids_by_product, ids_by_receipt))


async def list_cashiers(session: AsyncSession, member: Member, query: PageQuery) -> Page[CashierResponse]:
    """List current and former members who can have sold in the stores that `member` sees."""
    statement = (
        select(PEOPLE.c.user_id.label("id"), PEOPLE.c.full_name)
        .join(
            Membership,
            (Membership.company_id == PEOPLE.c.company_id) & (Membership.user_id == PEOPLE.c.user_id),
        )
        .where(Membership.company_id == member.company_id)
    )
    if member.store_id is not None:
        statement = statement.where(
            or_(Membership.store_id == member.store_id, Membership.store_id.is_(None))
        )
    return await fetch_page(
        session, statement, query, CashierResponse, sort_key=[PEOPLE.c.full_name, PEOPLE.c.user_id]
    )
