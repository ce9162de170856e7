from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Security

from shoplark.attendance import clock, corrections, queries, timesheets
from shoplark.attendance.schemas import (
    AttendanceQuery,
    AttendanceResponse,
    ClockEventQuery,
    ClockEventResponse,
    ClockState,
    CreateClockEventRequest,
    CreateCorrectionRequest,
    CreatedClockEventResponse,
    TimesheetResponse,
    TimesheetsQuery,
    TimesheetsResponse,
    WeekQuery,
)
from shoplark.companies.access import AnyMember, TimeManager, get_queue_sender
from shoplark.core.database import DatabaseSession
from shoplark.core.date_range import get_week
from shoplark.core.pagination import Page
from shoplark.core.permissions import Member, Permission
from shoplark.employees.queries import get_own_employee_id

router = APIRouter(tags=["attendance"])


@router.get("/clock")
async def get_clock_state(session: DatabaseSession, member: AnyMember) -> ClockState:
    return await clock.get_clock_state(session, member, await get_own_employee_id(session, member))


@router.post("/clock-events", status_code=201)
async def create_clock_event(
    request: CreateClockEventRequest,
    session: DatabaseSession,
    member: Annotated[Member, Security(get_queue_sender, scopes=[Permission.view_company])],
) -> CreatedClockEventResponse:
    """Clock in or out at the server's time. A repeat of `id` returns the first event."""
    event = await clock.create_clock_event(session, member, request)
    is_own_event = member.is_active and event.employee_id == await get_own_employee_id(session, member)
    return CreatedClockEventResponse(
        **dict(ClockEventResponse.model_validate(event)),
        clock=await clock.get_clock_state(session, member, event.employee_id) if is_own_event else None,
    )


@router.get("/clock-events")
async def list_clock_events(
    query: Annotated[ClockEventQuery, Query()], session: DatabaseSession, member: AnyMember
) -> Page[ClockEventResponse]:
    """List the events that the caller may see, newest first, including those that a correction removed."""
    return await queries.list_clock_events(session, member, query)


@router.post("/clock-corrections", status_code=204)
async def create_clock_correction(
    request: CreateCorrectionRequest, session: DatabaseSession, member: TimeManager
) -> None:
    await corrections.create_correction(session, member, request)


@router.get("/attendance")
async def get_attendance(
    query: Annotated[AttendanceQuery, Query()], session: DatabaseSession, member: TimeManager
) -> AttendanceResponse:
    return await queries.get_attendance(session, member, query.store_id)


@router.get("/timesheets")
async def list_timesheets(
    query: Annotated[TimesheetsQuery, Query()], session: DatabaseSession, member: TimeManager
) -> TimesheetsResponse:
    return await timesheets.list_timesheets(session, member, query)


@router.get("/timesheets/{employee_id}")
async def get_timesheet(
    employee_id: UUID, query: Annotated[WeekQuery, Query()], session: DatabaseSession, member: AnyMember
) -> TimesheetResponse:
    return await timesheets.get_timesheet(session, member, employee_id, get_week(query.week_start))
