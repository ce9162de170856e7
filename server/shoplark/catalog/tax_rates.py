"""A company's tax rates, and which products have them. Every change holds the company's lock."""

from uuid import UUID

from sqlalchemy import JSON, ColumnElement, Text, cast, func, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.audit.models import AuditAction
from shoplark.audit.service import record_action
from shoplark.catalog.models import Product, TaxRate
from shoplark.catalog.schemas import SaveTaxRateRequest, TaxRateRequest, TaxRateResponse
from shoplark.companies.service import lock_company
from shoplark.core.database import get_company_entity, translate_constraint_errors
from shoplark.core.errors import ConflictError, IdConflictError
from shoplark.core.pagination import Page, PageQuery, fetch_page
from shoplark.core.permissions import Member
from shoplark.live.service import Audience, EventType, publish_event

# A product's `TaxTerms` as JSON, or NULL.
PRODUCT_TAX_RATE = (
    select(
        func.json_build_object(
            "name",
            TaxRate.name,
            "percent",
            cast(TaxRate.percent, Text),
            "isIncluded",
            TaxRate.is_included,
            type_=JSON,
        )
    )
    .where(TaxRate.id == Product.tax_rate_id)
    .label("tax_rate")
)
SELECT_TAX_RATES = select(
    TaxRate.__table__,
    select(func.count())
    .where(Product.company_id == TaxRate.company_id, Product.tax_rate_id == TaxRate.id, ~Product.archived)
    .label("product_count"),
)


async def list_tax_rates(session: AsyncSession, member: Member, query: PageQuery) -> Page[TaxRateResponse]:
    statement = SELECT_TAX_RATES.where(TaxRate.company_id == member.company_id)
    return await fetch_page(session, statement, query, TaxRateResponse, sort_key=[TaxRate.name, TaxRate.id])


async def get_tax_rate(session: AsyncSession, tax_rate_id: UUID) -> TaxRateResponse:
    return TaxRateResponse.model_validate(
        (await session.execute(SELECT_TAX_RATES.where(TaxRate.id == tax_rate_id))).one()
    )


async def find_default_tax_rate_id(session: AsyncSession, company_id: UUID) -> UUID | None:
    return (
        await session.scalars(select(TaxRate.id).filter_by(company_id=company_id, is_default=True))
    ).one_or_none()


def match_category(category: str | None) -> ColumnElement[bool]:
    """Match the products of `category`, or all products if it is None."""
    return true() if category is None else Product.category == category


async def set_product_tax_rate(
    session: AsyncSession, member: Member, condition: ColumnElement[bool], tax_rate_id: UUID | None
) -> None:
    """Writing a product, even with the rate that it has, makes devices fetch it with the rate's new terms."""
    locked_ids = (
        select(Product.id)
        .where(Product.company_id == member.company_id, condition)
        .order_by(Product.id)
        .with_for_update(key_share=True)
    )
    await session.execute(update(Product).where(Product.id.in_(locked_ids)).values(tax_rate_id=tax_rate_id))
    record_action(session, member, AuditAction.tax_changed, subject_id=member.company_id)
    publish_event(session, EventType.product_changed, Audience(company_id=member.company_id))


async def store_tax_rate(
    session: AsyncSession, member: Member, tax_rate: TaxRate, request: SaveTaxRateRequest
) -> None:
    if request.is_default:
        await session.execute(
            update(TaxRate).filter_by(company_id=member.company_id).values(is_default=False)
        )
    for name in TaxRateRequest.model_fields:
        setattr(tax_rate, name, getattr(request, name))
    session.add(tax_rate)
    duplicate_error = ConflictError(
        "duplicate_name", "Another tax rate has that name and percentage.", field="name"
    )
    with translate_constraint_errors(
        {"uq_tax_rates_name": duplicate_error, "pk_tax_rates": IdConflictError()}
    ):
        await session.flush()
    condition = Product.tax_rate_id == tax_rate.id
    if request.assignment is not None:
        condition |= match_category(request.assignment.category)
    await set_product_tax_rate(session, member, condition, tax_rate.id)


async def create_tax_rate(
    session: AsyncSession, member: Member, tax_rate_id: UUID, request: SaveTaxRateRequest
) -> None:
    await lock_company(session, member.company_id)
    stored_rate = await session.get(TaxRate, tax_rate_id)
    if stored_rate is None:
        await store_tax_rate(session, member, TaxRate(id=tax_rate_id, company_id=member.company_id), request)
    elif stored_rate.company_id != member.company_id:
        raise IdConflictError


async def lock_tax_rate(session: AsyncSession, member: Member, tax_rate_id: UUID) -> TaxRate:
    await lock_company(session, member.company_id)
    return await get_company_entity(session, TaxRate, tax_rate_id, member.company_id)


async def assign_tax_rate(
    session: AsyncSession, member: Member, tax_rate_id: UUID, category: str | None
) -> None:
    await lock_tax_rate(session, member, tax_rate_id)
    await set_product_tax_rate(session, member, match_category(category), tax_rate_id)


async def delete_tax_rate(session: AsyncSession, member: Member, tax_rate_id: UUID) -> None:
    tax_rate = await lock_tax_rate(session, member, tax_rate_id)
    await set_product_tax_rate(session, member, Product.tax_rate_id == tax_rate_id, None)
    await session.delete(tax_rate)
