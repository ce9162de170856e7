"""The routes that the online channel calls with a company's API key."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from shoplark.activities import orders, queries
from shoplark.activities.api_keys import ApiKeyCompany
from shoplark.activities.models import Activity, ActivityStatus
from shoplark.activities.order_refunds import refund_order
from shoplark.activities.schemas import (
    ChannelActivity,
    OrderRefundRequest,
    OrderRefundResponse,
    OrderRequest,
    OrderResponse,
    SettlementRequest,
    SettlementResponse,
)
from shoplark.activities.settlements import record_settlement
from shoplark.core.database import DatabaseSession, get_company_entity
from shoplark.core.dependencies import AppSettings
from shoplark.core.errors import ConflictError
from shoplark.core.pagination import Page, PageQuery
from shoplark.core.time import get_current_time
from shoplark.files.routes import JpegResponse
from shoplark.files.service import FileForbiddenError, get_file, read_file_content

router = APIRouter(prefix="/integrations/online", tags=["online channel"])

VISIBLE_STATUSES = [status for status in ActivityStatus if status is not ActivityStatus.draft]


@router.get("/activities")
async def list_channel_activities(
    query: Annotated[PageQuery, Query()],
    session: DatabaseSession,
    settings: AppSettings,
    company: ApiKeyCompany,
) -> Page[ChannelActivity]:
    """List every activity that has been published, newest first."""
    activities, next_cursor = await queries.fetch_activity_page(session, company.id, VISIBLE_STATUSES, query)
    return Page(
        items=await queries.build_channel_activities(session, company, activities, settings),
        next_cursor=next_cursor,
    )


@router.get("/activities/{activity_id}/cover", response_class=JpegResponse)
async def download_cover(
    activity_id: UUID, session: DatabaseSession, settings: AppSettings, company: ApiKeyCompany
) -> JpegResponse:
    activity = await get_company_entity(session, Activity, activity_id, company.id)
    if activity.status not in VISIBLE_STATUSES or activity.cover_id is None:
        raise FileForbiddenError
    return JpegResponse(
        await read_file_content(session, await get_file(session, activity.cover_id), settings)
    )


@router.post(
    "/orders",
    status_code=201,
    response_model=OrderResponse,
    responses={200: {"model": OrderResponse, "description": "The `externalRef` was already booked."}},
)
async def receive_order(
    request: OrderRequest, response: Response, session: DatabaseSession, company: ApiKeyCompany
) -> OrderResponse | Response:
    outcome = await orders.receive_order(session, company, request, at=get_current_time())
    if isinstance(outcome, ConflictError):
        return outcome.build_response()
    if outcome.code == "duplicate_external_ref":
        response.status_code = 200
    return outcome


@router.post("/settlements")
async def settle_orders(
    request: SettlementRequest, session: DatabaseSession, company: ApiKeyCompany
) -> SettlementResponse:
    return await record_settlement(session, company, request)


@router.post("/refunds", status_code=201)
async def receive_refund(
    request: OrderRefundRequest, session: DatabaseSession, company: ApiKeyCompany
) -> OrderRefundResponse:
    """Refund bundles of an order. A repeat of `refundRef` returns the first refund."""
    return await refund_order(session, company, request)
