from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Security

from shoplark.activities.order_refunds import close_refunded_receivable
from shoplark.companies.access import get_queue_sender, require_permission
from shoplark.core.database import DatabaseSession, get_company_entity
from shoplark.core.pagination import Page, PageQuery
from shoplark.core.permissions import Member, Permission
from shoplark.core.time import get_current_time
from shoplark.sales import history, queries, refunds, service, voids
from shoplark.sales.models import Sale
from shoplark.sales.schemas import (
    CashierResponse,
    CreatedSaleResponse,
    CreateRefundRequest,
    CreateSaleRequest,
    RefundPreview,
    RefundSelection,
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


@router.post("/sales/{sale_id}/refunds", status_code=201)
async def refund_sale(
    sale_id: UUID,
    request: CreateRefundRequest,
    session: DatabaseSession,
    member: Annotated[Member, require_permission(Permission.refund_sales)],
) -> SaleResponse:
    """Refund units of the sale's lines, and return the sale. A repeat of `id` changes nothing."""
    sale = await get_company_entity(session, Sale, sale_id, member.company_id, lock=True)
    member.check_store_access(sale.store_id)
    now = get_current_time()
    await refunds.refund_sale(
        session, sale, request, currency=member.currency, author_id=member.user_id, at=now
    )
    await close_refunded_receivable(session, sale, now)
    return await queries.get_sale(session, member, sale_id)


@router.post("/sales/{sale_id}/refund-preview")
async def preview_refund(
    sale_id: UUID,
    request: RefundSelection,
    session: DatabaseSession,
    member: Annotated[Member, require_permission(Permission.refund_sales)],
) -> RefundPreview:
    """Return the amount that refunding these units would pay back now."""
    sale = await get_company_entity(session, Sale, sale_id, member.company_id)
    member.check_store_access(sale.store_id)
    lines = await refunds.build_refund_lines(session, sale, request.sum_qtys_by_position(), member.currency)
    return RefundPreview(total=sum(line.total for line in lines))


@router.get("/cashiers")
async def list_cashiers(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, member: SalesViewer
) -> Page[CashierResponse]:
    """List the values of the `cashierId` filter of `GET /sales`."""
    return await history.list_cashiers(session, member, query)
