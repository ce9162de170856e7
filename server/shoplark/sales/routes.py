from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Security

from shoplark.companies.access import get_queue_sender, require_permission
from shoplark.core.database import DatabaseSession
from shoplark.core.pagination import Page, PageQuery
from shoplark.core.permissions import Member, Permission
from shoplark.core.time import get_current_time
from shoplark.sales import history, queries, service, voids
from shoplark.sales.schemas import (
    CashierResponse,
    CreatedSaleResponse,
    CreateSaleRequest,
    SaleQuery,
    SaleResponse,
    VoidSaleRequest,
)

router = APIRouter(tags=["sales"])

SalesViewer = Annotated[Member, require_permission(Permission.view_sales)]


@router.post("/sales", status_code=201)
async def create_sale(
    request: CreateSaleRequest,
    session: DatabaseSession,
    member: Annotated[Member, Security(get_queue_sender, scopes=[Permission.create_sales])],
) -> CreatedSaleResponse:
    """Book a sale and take its products out of stock. A repeat of `id` returns the first sale."""
    return await service.create_sale(session, member, request, at=request.resolve_time())


@router.get("/sales")
async def list_sales(
    query: Annotated[SaleQuery, Query()], session: DatabaseSession, member: SalesViewer
) -> Page[SaleResponse]:
    """List sales, newest first."""
    return await history.list_sales(session, member, query)


@router.get("/sales/{sale_id}")
async def get_sale(sale_id: UUID, session: DatabaseSession, member: SalesViewer) -> SaleResponse:
    return await queries.get_sale(session, member, sale_id)


@router.post("/sales/{sale_id}/void")
async def void_sale(
    sale_id: UUID,
    request: VoidSaleRequest,
    session: DatabaseSession,
    member: Annotated[Member, require_permission(Permission.void_sales)],
) -> SaleResponse:
    await voids.void_sale(session, member, sale_id, reason=request.reason, at=get_current_time())
    return await queries.get_sale(session, member, sale_id)


@router.get("/cashiers")
async def list_cashiers(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, member: SalesViewer
) -> Page[CashierResponse]:
    """List the values of the `cashierId` filter of `GET /sales`."""
    return await history.list_cashiers(session, member, query)
