from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shoplark.catalog import tax_rates
from shoplark.catalog.schemas import (
    AssignTaxRateRequest,
    CreateTaxRateRequest,
    SaveTaxRateRequest,
    TaxRateResponse,
)
from shoplark.companies.access import CompanyManager, require_permission
from shoplark.core.database import DatabaseSession
from shoplark.core.pagination import Page, PageQuery
from shoplark.core.permissions import Member, Permission

router = APIRouter(tags=["catalog"])


@router.get("/tax-rates")
async def list_tax_rates(
    query: Annotated[PageQuery, Query()],
    session: DatabaseSession,
    member: Annotated[Member, require_permission(Permission.view_products)],
) -> Page[TaxRateResponse]:
    return await tax_rates.list_tax_rates(session, member, query)


@router.post("/tax-rates", status_code=201)
async def create_tax_rate(
    request: CreateTaxRateRequest, session: DatabaseSession, member: CompanyManager
) -> TaxRateResponse:
    """Add a rate that no product has yet. A repeat of `id` returns the first one."""
    await tax_rates.create_tax_rate(session, member, request.id, request)
    return await tax_rates.get_tax_rate(session, request.id)


@router.put("/tax-rates/{tax_rate_id}")
async def update_tax_rate(
    tax_rate_id: UUID, request: SaveTaxRateRequest, session: DatabaseSession, member: CompanyManager
) -> TaxRateResponse:
    """Change a rate for future sales."""
    await tax_rates.store_tax_rate(
        session, member, await tax_rates.lock_tax_rate(session, member, tax_rate_id), request
    )
    return await tax_rates.get_tax_rate(session, tax_rate_id)


@router.post("/tax-rates/{tax_rate_id}/assign")
async def assign_tax_rate(
    tax_rate_id: UUID, request: AssignTaxRateRequest, session: DatabaseSession, member: CompanyManager
) -> TaxRateResponse:
    await tax_rates.assign_tax_rate(session, member, tax_rate_id, request.category)
    return await tax_rates.get_tax_rate(session, tax_rate_id)


@router.delete("/tax-rates/{tax_rate_id}", status_code=204)
async def delete_tax_rate(tax_rate_id: UUID, session: DatabaseSession, member: CompanyManager) -> None:
    """Delete a rate. Its products are then sold without tax."""
    await tax_rates.delete_tax_rate(session, member, tax_rate_id)
