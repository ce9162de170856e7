"""Reads a week's worked time beside the schedule."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.attendance.hours import WorkDay
from shoplark.attendance.models import ClockCorrection, ClockEvent, ClockKind, WorkPeriod
from shoplark.attendance.queries import build_period_response
from shoplark.attendance.schemas import (
    CorrectionResponse,
    TimesheetDay,
    TimesheetResponse,
    TimesheetsQuery,
    TimesheetsResponse,
    TimesheetSummary,
)
from shoplark.attendance.time_records import TimeRecord, load_time_records
from shoplark.companies.models import Membership
from shoplark.companies.stores import find_store_scope
from shoplark.core.date_range import DateRange, get_week
from shoplark.core.permissions import Member
from shoplark.core.time import get_local_date
from shoplark.employees.people import mask_if_hidden, select_person_name
from shoplark.employees.staff import (
    StaffMember,
    can_supervise,
    check_can_view,
    get_staff_member,
    join_employee,
    list_staff,
)
from shoplark.leave.queries import load_leave_days
from shoplark.scheduling.models import Shift
from shoplark.scheduling.queries import fetch_shifts


def summarize_timesheet(
    member: Member, person: StaffMember, record: TimeRecord, week: DateRange
) -> TimesheetSummary:
    week_start, week_end = week.get_time_range(member.timezone)
    week_shifts = [shift for shift in record.shifts if week_start <= shift.start < week_end]
    return TimesheetSummary(
        employee_id=person.id,
        employee_name=person.full_name,
        worked_minutes=record.count_worked_minutes(),
        overtime_minutes=sum(work_day.overtime_minutes for work_day in record.work_days.values()),
        scheduled_minutes=sum(shift.count_paid_minutes() for shift in week_shifts),
        review_count=record.count_reviews(week),
    )


async def list_timesheets(
    session: AsyncSession, member: Member, query: TimesheetsQuery
) -> TimesheetsResponse:
    week = get_week(query.week_start)
    store = await find_store_scope(session, member, query.store_id)
    staff = await list_staff(session, member.company_id, Membership.store_id == store.id if store else true())
    records = await load_time_records(session, [person.id for person in staff], week, member.timezone)
    timesheets = [
        summarize_timesheet(member, person, record, week)
        for person, record in zip(staff, records.values(), strict=True)
        if person.active or record.work_days or record.uncounted_periods
    ]
    return TimesheetsResponse(week_start=week.first, timesheets=timesheets)


async def get_timesheet(
    session: AsyncSession, member: Member, employee_id: UUID, week: DateRange
) -> TimesheetResponse:
    person = await get_staff_member(session, member.company_id, employee_id)
    check_can_view(member, person)
    timezone = member.timezone
    record = (await load_time_records(session, [employee_id], week, timezone))[employee_id]
    leave_days = (await load_leave_days(session, [employee_id], week))[employee_id]
    shifts = await fetch_shifts(
        session, Shift.employee_id == employee_id, Shift.published, week.match_instants(Shift.start, timezone)
    )
    periods = list(
        await session.scalars(
            select(WorkPeriod)
            .where(WorkPeriod.employee_id == employee_id, week.match_instants(WorkPeriod.at, timezone))
            .order_by(WorkPeriod.at)
        )
    )

    days = []
    for day in week.list_dates():
        work_day = record.work_days.get(day) or WorkDay()
        days.append(
            TimesheetDay(
                date=day,
                worked_minutes=work_day.count_worked_minutes(),
                overtime_minutes=work_day.overtime_minutes,
                break_minutes=work_day.break_minutes,
                leave_type=leave_days[day].type if day in leave_days else None,
                shifts=[shift for shift in shifts if get_local_date(shift.start, timezone) == day],
                periods=[
                    build_period_response(period, record.shifts)
                    for period in periods
                    if get_local_date(period.at, timezone) == day
                ],
            )
        )
    return TimesheetResponse(
        **dict(summarize_timesheet(member, person, record, week)),
        week_start=week.first,
        store_id=person.store_id,
        can_correct=can_supervise(member, person),
        days=days,
        corrections=await list_corrections(session, member, employee_id, week),
    )


def select_event_time(
    correction_id: SQLColumnExpression[UUID | None], kind: ClockKind
) -> ScalarSelect[datetime]:
    return (
        select(ClockEvent.at)
        .where(
            ClockEvent.employee_id == ClockCorrection.employee_id,
            correction_id == ClockCorrection.id,
            ClockEvent.kind == kind,
        )
        .scalar_subquery()
    )


async def list_corrections(
    session: AsyncSession, member: Member, employee_id: UUID, week: DateRange
) -> list[CorrectionResponse]:
    """Return the corrections that added or removed an event of `week`, newest first."""
    is_week_event = (ClockEvent.employee_id == employee_id) & week.match_instants(
        ClockEvent.at, member.timezone
    )
    statement = (
        select(
            ClockCorrection.id,
            ClockCorrection.created_at,
            select_person_name(ClockCorrection.company_id, ClockCorrection.author_id).label("author_name"),
            mask_if_hidden(ClockCorrection.reason),
            select_event_time(ClockEvent.removal_id, ClockKind.clock_in).label("old_start"),
            select_event_time(ClockEvent.removal_id, ClockKind.clock_out).label("old_end"),
            select_event_time(ClockEvent.correction_id, ClockKind.clock_in).label("start"),
            select_event_time(ClockEvent.correction_id, ClockKind.clock_out).label("end"),
        )
        .select_from(ClockCorrection)
        .where(
            ClockCorrection.employee_id == employee_id,
            or_(
                *(
                    ClockCorrection.id.in_(select(column).where(is_week_event))
                    for column in (ClockEvent.correction_id, ClockEvent.removal_id)
                )
            ),
        )
        .order_by(ClockCorrection.created_at.desc())
    )
    rows = await session.execute(join_employee(statement, ClockCorrection.employee_id))
    return [CorrectionResponse.model_validate(row._asdict()) for row in rows]
