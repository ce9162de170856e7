from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shoplark.companies.access import AnyMember, TimeManager
from shoplark.core.database import DatabaseSession
from shoplark.core.date_range import get_week
from shoplark.core.pagination import Page
from shoplark.core.permissions import Permission
from shoplark.payroll.wages import sum_planned_wages
from shoplark.scheduling import queries, service
from shoplark.scheduling.models import Shift
from shoplark.scheduling.schemas import (
    CopyWeekResponse,
    CreateShiftRequest,
    PublishWeekResponse,
    ScheduleResponse,
    ShiftQuery,
    ShiftResponse,
    StoreWeek,
    UpdateShiftRequest,
)

router = APIRouter(tags=["scheduling"])


@router.get("/shifts")
async def list_shifts(
    query: Annotated[ShiftQuery, Query()], session: DatabaseSession, member: AnyMember
) -> Page[ShiftResponse]:
    """List shifts in order of time. A cashier gets only their own published ones."""
    return await queries.list_shifts(session, member, query)


@router.post("/shifts", status_code=201)
async def create_shift(
    request: CreateShiftRequest, session: DatabaseSession, member: TimeManager
) -> ShiftResponse:
    """Add a draft shift. A repeat of `id` returns the first shift."""
    await service.create_shift(session, member, request)
    [shift] = await queries.fetch_shifts(session, Shift.id == request.id)
    return shift


@router.patch("/shifts/{shift_id}")
async def update_shift(
    shift_id: UUID, request: UpdateShiftRequest, session: DatabaseSession, member: TimeManager
) -> ShiftResponse:
    """Change a shift. A published one stays published, and the people concerned are notified."""
    await service.update_shift(session, member, shift_id, request)
    [shift] = await queries.fetch_shifts(session, Shift.id == shift_id)
    return shift


@router.delete("/shifts/{shift_id}", status_code=204)
async def delete_shift(shift_id: UUID, session: DatabaseSession, member: TimeManager) -> None:
    await service.delete_shift(session, member, shift_id)


@router.get("/schedule")
async def get_schedule(
    query: Annotated[StoreWeek, Query()], session: DatabaseSession, member: TimeManager
) -> ScheduleResponse:
    schedule = await queries.get_schedule(session, member, query)
    if member.has_permission(Permission.manage_payroll):
        schedule.planned_wages = await sum_planned_wages(
            session, member, get_week(query.week_start), query.store_id
        )
    return schedule


@router.post("/schedule/copy")
async def copy_previous_week(
    request: StoreWeek, session: DatabaseSession, member: TimeManager
) -> CopyWeekResponse:
    """Copy the week before `weekStart` as drafts, at the same local times."""
    return await service.copy_previous_week(session, member, request)


@router.post("/schedule/publish")
async def publish_week(
    request: StoreWeek, session: DatabaseSession, member: TimeManager
) -> PublishWeekResponse:
    return PublishWeekResponse(published_count=await service.publish_week(session, member, request))
