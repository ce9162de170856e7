"""Gives the demo staff a schedule, clocked time up to the present, leave and payslips."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from random import Random

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.attendance.models import ClockEvent, ClockKind
from shoplark.attendance.periods import rebuild_work_periods
from shoplark.core.date_range import DAY, WEEK, DateRange, get_week
from shoplark.core.permissions import Member
from shoplark.core.time import MINUTE, convert_to_utc, get_current_time, get_local_date
from shoplark.employees.staff import StaffMember, get_own_staff_member
from shoplark.leave.models import LeaveStatus
from shoplark.leave.schemas import CreateLeaveRequest
from shoplark.leave.service import create_leave, decide_leave
from shoplark.payroll.inputs import load_pay_calendar
from shoplark.payroll.service import finalize_payroll_run, open_draft_run
from shoplark.scheduling.models import Shift

# By name and ISO weekday: the start hour and the length in hours.
WEEKLY_SHIFTS: dict[str, dict[int, tuple[int, int]]] = {
    "Mei Chen": dict.fromkeys(range(1, 6), (8, 8)),
    "Ana Ruiz": {3: (16, 4), 4: (16, 4), 5: (12, 8), 6: (9, 9)},
    "Tomas Lind": {1: (16, 4), 2: (16, 4), 7: (10, 6)},
    "Jon Kim": dict.fromkeys(range(2, 7), (12, 4)),
}
# The name, the type, the first and last day as offsets from this week's Monday, the reason and the decision.
LEAVE_REQUESTS = [
    ("Tomas Lind", "annual", 3, 4, "Moving house", LeaveStatus.approved),
    ("Ana Ruiz", "sick", -14, -13, "Flu", LeaveStatus.approved),
    ("Ana Ruiz", "annual", 16, 18, "My sister’s wedding", None),
]


async def simulate_staff_time(
    session: AsyncSession, owner: Member, members: Sequence[Member], *, first_date: date
) -> None:
    is_first_run = not await session.scalar(select(exists().where(Shift.company_id == owner.company_id)))
    members_by_name = {}
    for member in members:
        person = await get_own_staff_member(session, member)
        members_by_name[person.full_name] = member
        if person.full_name in WEEKLY_SHIFTS and person.store_id is not None:
            await add_shifts(session, owner, person, first_date)
            await add_clock_events(session, owner, person)
    if is_first_run:
        await request_leave(session, owner, members_by_name)
        await finalize_old_periods(session, owner, first_date)


async def add_shifts(session: AsyncSession, owner: Member, person: StaffMember, first_date: date) -> None:
    """Extend the person's published shifts to the end of next week."""
    if last_end := await session.scalar(select(func.max(Shift.end)).filter_by(employee_id=person.id)):
        first_date = max(first_date, get_local_date(last_end, owner.timezone) + DAY)
    for day in DateRange(first_date, get_week(owner.get_today() + WEEK).last).list_dates():
        if hours := WEEKLY_SHIFTS[person.full_name].get(day.isoweekday()):
            start_hour, hour_count = hours
            start = convert_to_utc(datetime.combine(day, time(start_hour)), owner.timezone)
            session.add(
                Shift(
                    company_id=owner.company_id,
                    store_id=person.store_id,
                    employee_id=person.id,
                    start=start,
                    end=start + timedelta(hours=hour_count),
                    break_min=30 if hour_count > 6 else 0,
                    published=True,
                )
            )


async def add_clock_events(session: AsyncSession, owner: Member, person: StaffMember) -> None:
    """Clock the person in and out near the times of each shift since their last event."""
    last_event = await session.scalar(
        select(ClockEvent)
        .filter_by(employee_id=person.id, removal_id=None)
        .order_by(ClockEvent.at.desc())
        .limit(1)
    )
    shifts = await session.scalars(
        select(Shift).filter_by(employee_id=person.id, published=True).order_by(Shift.start)
    )
    now = get_current_time()
    for shift in shifts.all():
        random = Random(shift.id.int)
        for kind, scheduled_at in ((ClockKind.clock_in, shift.start), (ClockKind.clock_out, shift.end)):
            at = scheduled_at + random.randint(-5, 6) * MINUTE
            is_next_event = last_event is None or (at > last_event.at and kind is not last_event.kind)
            if is_next_event and at <= now:
                last_event = ClockEvent(
                    company_id=owner.company_id,
                    employee_id=person.id,
                    store_id=shift.store_id,
                    kind=kind,
                    at=at,
                    received_at=at,
                )
                session.add(last_event)
    await rebuild_work_periods(session, owner, person)


async def request_leave(session: AsyncSession, owner: Member, members_by_name: dict[str, Member]) -> None:
    monday = get_week(owner.get_today()).first
    for name, leave_type, first_offset, last_offset, reason, decision in LEAVE_REQUESTS:
        request = CreateLeaveRequest(
            type=leave_type,
            from_date=monday + first_offset * DAY,
            to_date=monday + last_offset * DAY,
            reason=reason,
        )
        await create_leave(session, members_by_name[name], request)
        if decision is not None:
            await decide_leave(session, owner, request.id, decision)


async def finalize_old_periods(session: AsyncSession, owner: Member, first_date: date) -> None:
    """Leave the last ended period open, so that there is one to finalize."""
    calendar = await load_pay_calendar(session, owner.company_id)
    for period in calendar.list_periods(DateRange(first_date, owner.get_today()))[:-2]:
        run = await open_draft_run(session, owner, period.dates.first)
        await finalize_payroll_run(session, owner, run.id)
