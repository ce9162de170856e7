from typing import Annotated

from fastapi import APIRouter, Query

from shoplark.companies.access import AnyMember, require_permission
from shoplark.core.database import DatabaseSession
from shoplark.core.permissions import Member, Permission
from shoplark.dashboard import service
from shoplark.dashboard.schemas import BadgesResponse, DashboardQuery, DashboardResponse

router = APIRouter(tags=["dashboard"])


@router.get("/badges")
async def get_badges(session: DatabaseSession, member: AnyMember) -> BadgesResponse:
    """Return the counts that the navigation shows."""
    return await service.count_badges(session, member)


@router.get("/dashboard")
async def get_dashboard(
    query: Annotated[DashboardQuery, Query()],
    session: DatabaseSession,
    member: Annotated[Member, require_permission(Permission.view_sales)],
) -> DashboardResponse:
    """Return the figures of one store, or of every store that the caller can see."""
    return await service.build_dashboard(session, member, query)
