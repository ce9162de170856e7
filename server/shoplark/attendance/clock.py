"""Clocks a person in and out."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.attendance.hours import get_overdue_time
from shoplark.attendance.models import ClockEvent, ClockKind, PairingState, WorkPeriod
from shoplark.attendance.periods import rebuild_work_periods
from shoplark.attendance.reviews import request_review
from shoplark.attendance.schemas import ClockState, CreateClockEventRequest, OpenPeriod
from shoplark.attendance.time_records import load_time_records
from shoplark.companies.queue_access import authorize_item
from shoplark.core.database import insert_entity
from shoplark.core.date_range import DAY, WEEK, DateRange
from shoplark.core.errors import ConflictError, IdConflictError, InvalidInputError
from shoplark.core.permissions import Actor, Member, Permission
from shoplark.core.time import get_current_time, get_day_start
from shoplark.employees.staff import get_own_staff_member, get_staff_member
from shoplark.scheduling.models import Shift
from shoplark.scheduling.queries import fetch_shifts


async def find_open_period(session: AsyncSession, employee_id: UUID) -> WorkPeriod | None:
    return (
        await session.scalars(select(WorkPeriod).filter_by(employee_id=employee_id, state=PairingState.open))
    ).one_or_none()


async def find_repeated_event(
    session: AsyncSession, sender: Member, request: CreateClockEventRequest
) -> ClockEvent | None:
    """Return the stored event if `request` repeats it, and refuse any other use of its id."""
    event = await session.get(ClockEvent, request.id)
    if event is None:
        return None
    if (event.company_id, event.store_id, event.kind) != (sender.company_id, request.store_id, request.kind):
        raise IdConflictError
    person = await get_staff_member(session, sender.company_id, event.employee_id)
    if person.user_id not in (sender.user_id, request.author_id) or not has_left_at(event, request.left_at):
        raise IdConflictError
    return event


def has_left_at(event: ClockEvent, left_at: datetime | None) -> bool:
    if left_at is None:
        return not event.is_self_reported
    # A queued event's `left_at` is stored as no later than the time at which it was entered.
    return event.is_self_reported and (event.at <= left_at if event.is_queued else event.at == left_at)


async def create_clock_event(
    session: AsyncSession, sender: Member, request: CreateClockEventRequest
) -> ClockEvent:
    """Store the event. A queued one has already happened, so it is stored whatever the clock's state."""
    if event := await find_repeated_event(session, sender, request):
        return event
    author_id = await authorize_item(
        session,
        sender,
        request,
        Permission.view_company,
        store_id=request.store_id,
        at=request.resolve_time(),
    )
    person = await get_own_staff_member(session, Actor(author_id, sender.company_id), lock=True)
    # A concurrent request with the same id may have committed while this one waited for the lock.
    if event := await find_repeated_event(session, sender, request):
        return event

    # Read under the lock, so that the order of online events is that of their commits.
    at = request.resolve_time()
    if request.left_at is not None and request.kind is ClockKind.clock_in:
        raise InvalidInputError(
            "invalid_input", "Only a clock-out can be entered afterwards.", field="leftAt"
        )
    if not request.is_queued:
        await check_clock_state(session, person.id, request, at)

    event = ClockEvent(
        id=request.id,
        company_id=sender.company_id,
        employee_id=person.id,
        store_id=request.store_id,
        kind=request.kind,
        at=min(request.left_at or at, at),
        device_id=None if person.is_hidden else request.device_id,
        is_queued=request.is_queued,
        is_self_reported=request.left_at is not None,
        sender_id=None if sender.user_id == author_id else sender.user_id,
    )
    await insert_entity(session, event)
    new_period_ids = await rebuild_work_periods(session, sender, person, event.at)
    await request_review(session, sender, person, new_period_ids)
    return event


async def check_clock_state(
    session: AsyncSession, employee_id: UUID, request: CreateClockEventRequest, now: datetime
) -> None:
    open_period = await find_open_period(session, employee_id)
    if request.kind is ClockKind.clock_in:
        if open_period is not None:
            raise ConflictError("already_clocked_in", "You’re already clocked in.")
        return
    if open_period is None:
        raise ConflictError("not_clocked_in", "You aren’t clocked in.")
    clock_in = await session.get_one(ClockEvent, open_period.in_event_id)
    if request.left_at is not None and not clock_in.at < request.left_at <= now:
        raise InvalidInputError(
            "invalid_range", "Choose a time between your clock-in and now.", field="leftAt"
        )


async def get_clock_state(session: AsyncSession, member: Member, employee_id: UUID) -> ClockState:
    today, timezone = member.get_today(), member.timezone
    [record] = (await load_time_records(session, [employee_id], DateRange(today, today), timezone)).values()
    period = await find_open_period(session, employee_id)
    shifts = await fetch_shifts(
        session,
        Shift.employee_id == employee_id,
        Shift.published,
        DateRange(today - DAY, today + WEEK).match_instants(Shift.start, timezone),
        Shift.end > get_day_start(today, timezone),
    )
    return ClockState(
        server_time=get_current_time(),
        open_period=period
        and OpenPeriod(
            store_id=period.store_id, start=period.at, overdue_at=get_overdue_time(period.at, record.shifts)
        ),
        today=today,
        today_minutes=record.count_worked_minutes(),
        shifts=shifts,
    )
