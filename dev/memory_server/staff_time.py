"""The clock, shifts, leave and payroll runs. Nothing is approved, and no pay is calculated."""

from decimal import Decimal
from itertools import pairwise
from uuid import uuid4

from fastapi import APIRouter

from dev.memory_server.state import Company, CurrentCompany, CurrentUser, User, build_page, get_record
from shoplark.attendance.models import ClockKind
from shoplark.attendance.pairing import MAX_REGULAR_DURATION
from shoplark.attendance.schemas import (
    ClockEventResponse,
    ClockState,
    CreateClockEventRequest,
    CreatedClockEventResponse,
    OpenPeriod,
)
from shoplark.core.date_range import DateRange, get_month
from shoplark.core.pagination import Page
from shoplark.core.time import count_minutes, get_current_time, get_local_date
from shoplark.leave.models import LeaveStatus
from shoplark.leave.schemas import CreateLeaveRequest, LeaveDetail
from shoplark.live.service import EventType
from shoplark.payroll.models import RunStatus
from shoplark.payroll.schemas import CreateRunRequest, RunResponse
from shoplark.scheduling.schemas import CreateShiftRequest, ShiftResponse

router = APIRouter()


def build_clock_state(user: User, company: Company) -> ClockState:
    own_events = (event for event in company.clock_events.values() if event.employee_id == user.id)
    events = sorted(own_events, key=lambda event: event.at)
    today, open_period = company.get_today(), None
    if events and events[-1].kind is ClockKind.clock_in:
        start = events[-1].at
        open_period = OpenPeriod(
            store_id=events[-1].store_id, start=start, overdue_at=start + MAX_REGULAR_DURATION
        )
    today_minutes = sum(
        count_minutes(first.at, second.at)
        for first, second in pairwise(events)
        if first.kind is ClockKind.clock_in and get_local_date(first.at, company.timezone) == today
    )
    return ClockState(
        server_time=get_current_time(),
        open_period=open_period,
        today=today,
        today_minutes=today_minutes,
        shifts=[],
    )


@router.get("/clock")
async def get_clock_state(user: CurrentUser, company: CurrentCompany) -> ClockState:
    return build_clock_state(user, company)


@router.post("/clock-events", status_code=201)
async def create_clock_event(
    request: CreateClockEventRequest, user: CurrentUser, company: CurrentCompany
) -> CreatedClockEventResponse:
    new_event = ClockEventResponse(
        **dict(request),
        employee_id=user.id,
        at=request.left_at or request.resolve_time(),
        received_at=get_current_time(),
        is_self_reported=request.left_at is not None,
        sender_id=None,
        correction_id=None,
        removal_id=None,
    )
    event = company.clock_events.setdefault(request.id, new_event)
    company.publish_event(EventType.clock_changed)
    return CreatedClockEventResponse(**dict(event), clock=build_clock_state(user, company))


@router.get("/clock-events")
async def list_clock_events(company: CurrentCompany) -> Page[ClockEventResponse]:
    return build_page(reversed(company.clock_events.values()))


@router.post("/shifts", status_code=201)
async def create_shift(request: CreateShiftRequest, company: CurrentCompany) -> ShiftResponse:
    store = get_record(company.stores, request.store_id)
    shift = ShiftResponse(**dict(request), store_name=store.name, published=False)
    return company.shifts.setdefault(shift.id, shift)


@router.get("/shifts")
async def list_shifts(company: CurrentCompany) -> Page[ShiftResponse]:
    return build_page(company.shifts.values())


@router.post("/leave", status_code=201)
async def request_leave(
    request: CreateLeaveRequest, user: CurrentUser, company: CurrentCompany
) -> LeaveDetail:
    day_count = DateRange(request.from_date, request.to_date).count_days()
    leave = LeaveDetail(
        **dict(request),
        employee_id=user.id,
        employee_name=user.full_name,
        status=LeaveStatus.pending,
        days=Decimal("0.5") if request.half_day else Decimal(day_count),
        created_at=get_current_time(),
        decided_by=None,
        decided_by_name=None,
        reject_reason=None,
        can_decide=False,
        balances=[],
        clashing_shifts=[],
        other_absences=[],
    )
    company.publish_event(EventType.approval_pending)
    return company.leave.setdefault(leave.id, leave)


@router.get("/leave")
async def list_leave(company: CurrentCompany) -> Page[LeaveDetail]:
    return build_page(reversed(company.leave.values()))


@router.post("/payroll-runs", status_code=201)
async def create_payroll_run(request: CreateRunRequest, company: CurrentCompany) -> RunResponse:
    run = RunResponse(
        id=uuid4(),
        period_start=request.period_start,
        period_end=get_month(request.period_start).last,
        status=RunStatus.draft,
        finalized_at=None,
        net=Decimal(0),
        blockers=[],
        payslips=[],
    )
    return company.payroll_runs.setdefault(run.period_start, run)


@router.get("/payroll-runs")
async def list_payroll_runs(company: CurrentCompany) -> Page[RunResponse]:
    return build_page(reversed(company.payroll_runs.values()))
