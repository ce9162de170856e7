"""Reads clock events, who is at work, and the periods that need a manager."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.attendance.hours import PeriodStatus, classify_period
from shoplark.attendance.models import ClockEvent, WorkPeriod
from shoplark.attendance.schemas import (
    AttendanceResponse,
    ClockEventQuery,
    ClockEventResponse,
    PeriodResponse,
    StaffPeriod,
)
from shoplark.attendance.time_records import load_published_shifts
from shoplark.companies.models import Membership
from shoplark.companies.stores import find_store_scope
from shoplark.core.date_range import DateRange
from shoplark.core.pagination import Page, fetch_page
from shoplark.core.permissions import Member
from shoplark.core.time import get_current_time, get_local_date
from shoplark.employees.people import mask_if_hidden
from shoplark.employees.staff import (
    check_can_view,
    get_staff_member,
    join_employee,
    match_supervised_staff,
    match_viewable_staff,
)
from shoplark.scheduling.shift_times import ShiftTimes


def build_period_response(period: WorkPeriod, shifts: Iterable[ShiftTimes]) -> PeriodResponse:
    response = PeriodResponse.model_validate(period)
    response.status = classify_period(period, shifts, get_current_time())
    return response


async def list_clock_events(
    session: AsyncSession, member: Member, query: ClockEventQuery
) -> Page[ClockEventResponse]:
    columns = [column for column in ClockEvent.__table__.c if column.name != "device_id"]
    statement = join_employee(
        select(*columns, mask_if_hidden(ClockEvent.device_id)).select_from(ClockEvent), ClockEvent.employee_id
    ).where(ClockEvent.company_id == member.company_id, match_viewable_staff(member))
    if query.employee_id is not None:
        check_can_view(member, await get_staff_member(session, member.company_id, query.employee_id))
        statement = statement.where(ClockEvent.employee_id == query.employee_id)
    return await fetch_page(
        session,
        statement,
        query,
        ClockEventResponse,
        sort_key=[ClockEvent.at, ClockEvent.id],
        descending=True,
    )


async def get_attendance(session: AsyncSession, member: Member, store_id: UUID | None) -> AttendanceResponse:
    statement = join_employee(
        select(WorkPeriod, match_supervised_staff(member).label("is_supervised")).select_from(WorkPeriod),
        WorkPeriod.employee_id,
    ).where(WorkPeriod.company_id == member.company_id, ~WorkPeriod.is_regular)
    if store := await find_store_scope(session, member, store_id):
        # An owner has no store, and is listed in the one where they clocked in.
        statement = statement.where(func.coalesce(Membership.store_id, WorkPeriod.store_id) == store.id)
    rows = (await session.execute(statement.order_by(WorkPeriod.at))).all()
    attendance = AttendanceResponse(working=[], needs_review=[])
    if not rows:
        return attendance

    dates = DateRange(get_local_date(rows[0].WorkPeriod.at, member.timezone), member.get_today())
    shifts = await load_published_shifts(
        session, {row.WorkPeriod.employee_id for row in rows}, dates, member.timezone
    )
    for period, is_supervised, employee_name in rows:
        entry = StaffPeriod(
            **dict(build_period_response(period, shifts[period.employee_id])), employee_name=employee_name
        )
        if entry.status is PeriodStatus.running:
            attendance.working.append(entry)
        elif entry.status.needs_review and is_supervised:
            attendance.needs_review.append(entry)
    return attendance
