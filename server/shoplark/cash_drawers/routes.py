from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shoplark.cash_drawers import queries, service
from shoplark.cash_drawers.day_summary import build_day_summary
from shoplark.cash_drawers.schemas import (
    CashMovementRequest,
    CloseDrawerRequest,
    DaySummaryQuery,
    DaySummaryResponse,
    DrawerDetail,
    DrawerQuery,
    DrawerSummary,
    OpenDrawerRequest,
)
from shoplark.companies.access import require_permission
from shoplark.core.database import DatabaseSession
from shoplark.core.pagination import Page
from shoplark.core.permissions import Member, Permission

router = APIRouter(tags=["cash drawers"])

Seller = Annotated[Member, require_permission(Permission.create_sales)]


@router.get("/cash-drawers")
async def list_cash_drawers(
    query: Annotated[DrawerQuery, Query()], session: DatabaseSession, member: Seller
) -> Page[DrawerSummary]:
    """List a store's drawers, newest first. Only the first can be open."""
    return await queries.list_drawers(session, member, query)


@router.post("/cash-drawers", status_code=201)
async def open_cash_drawer(
    request: OpenDrawerRequest, session: DatabaseSession, member: Seller
) -> DrawerDetail:
    await service.open_drawer(session, member, request)
    return await queries.get_drawer_detail(session, member, request.id)


@router.get("/cash-drawers/{drawer_id}")
async def get_cash_drawer(drawer_id: UUID, session: DatabaseSession, member: Seller) -> DrawerDetail:
    return await queries.get_drawer_detail(session, member, drawer_id)


@router.post("/cash-drawers/{drawer_id}/movements", status_code=201)
async def add_cash_movement(
    drawer_id: UUID, request: CashMovementRequest, session: DatabaseSession, member: Seller
) -> DrawerDetail:
    await service.add_cash_movement(session, member, drawer_id, request)
    return await queries.get_drawer_detail(session, member, drawer_id)


@router.post("/cash-drawers/{drawer_id}/close")
async def close_cash_drawer(
    drawer_id: UUID, request: CloseDrawerRequest, session: DatabaseSession, member: Seller
) -> DrawerDetail:
    await service.close_drawer(session, member, drawer_id, request.counted)
    return await queries.get_drawer_detail(session, member, drawer_id)


@router.get("/day-summary")
async def get_day_summary(
    query: Annotated[DaySummaryQuery, Query()], session: DatabaseSession, member: Seller
) -> DaySummaryResponse:
    return await build_day_summary(session, member, query)
