"""Reads shifts and the week grid."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, SQLColumnExpression, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.companies.models import Membership, Store
from shoplark.companies.stores import get_store
from shoplark.core.batch_select import fetch_grouped_records, fetch_models, match_ids
from shoplark.core.date_range import DAY, DateRange, get_week
from shoplark.core.pagination import Page, fetch_page
from shoplark.core.permissions import Member, Permission
from shoplark.core.time import get_day_start
from shoplark.employees.models import Employee
from shoplark.employees.queries import get_own_employee_id
from shoplark.employees.staff import check_can_view, get_staff_member, list_staff
from shoplark.leave.queries import list_absences
from shoplark.scheduling.availability import can_take_shifts
from shoplark.scheduling.models import Shift
from shoplark.scheduling.schemas import ScheduleResponse, ScheduleRow, ShiftQuery, ShiftResponse, StoreWeek
from shoplark.scheduling.shift_times import ShiftTimes

SELECT_SHIFTS = select(Shift.__table__, Store.name.label("store_name")).join_from(
    Shift, Store, Store.id == Shift.store_id
)


def get_shift_times(shift: Shift | ShiftResponse) -> ShiftTimes:
    return ShiftTimes(shift.start, shift.end, shift.break_min, shift.store_id)


def match_store_week(store_id: UUID, week: DateRange, timezone: ZoneInfo) -> ColumnElement[bool]:
    return (Shift.store_id == store_id) & week.match_instants(Shift.start, timezone)


async def list_shifts(session: AsyncSession, member: Member, query: ShiftQuery) -> Page[ShiftResponse]:
    statement = SELECT_SHIFTS.where(Shift.company_id == member.company_id)
    is_own_published = Shift.published & (Shift.employee_id == await get_own_employee_id(session, member))
    if not member.has_permission(Permission.manage_time):
        statement = statement.where(is_own_published)
    elif member.store_id is not None:
        statement = statement.where(is_own_published | (Shift.store_id == member.store_id))

    if query.store_id is not None:
        await get_store(session, member, query.store_id)
        statement = statement.where(Shift.store_id == query.store_id)
    if query.employee_id is not None:
        check_can_view(member, await get_staff_member(session, member.company_id, query.employee_id))
        statement = statement.where(Shift.employee_id == query.employee_id)
    if query.published is not None:
        statement = statement.where(Shift.published == query.published)
    if query.from_date is not None:
        statement = statement.where(Shift.end > get_day_start(query.from_date, member.timezone))
    if query.to_date is not None:
        statement = statement.where(Shift.start < get_day_start(query.to_date + DAY, member.timezone))
    return await fetch_page(session, statement, query, ShiftResponse, sort_key=[Shift.start, Shift.id])


async def fetch_shifts(session: AsyncSession, *conditions: SQLColumnExpression[bool]) -> list[ShiftResponse]:
    return await fetch_models(session, SELECT_SHIFTS.where(*conditions).order_by(Shift.start), ShiftResponse)


async def load_shift_times(
    session: AsyncSession, employee_ids: Collection[UUID], *conditions: SQLColumnExpression[bool]
) -> defaultdict[UUID, list[ShiftTimes]]:
    """Return each employee's matching shifts in order of time."""
    return await fetch_grouped_records(
        session,
        ShiftTimes,
        (Shift.start, Shift.end, Shift.break_min, Shift.store_id),
        match_ids(Shift.employee_id, employee_ids),
        *conditions,
        group_by=Shift.employee_id,
    )


async def get_schedule(session: AsyncSession, member: Member, query: StoreWeek) -> ScheduleResponse:
    await get_store(session, member, query.store_id)
    week = get_week(query.week_start)
    shifts = await fetch_shifts(
        session,
        Shift.company_id == member.company_id,
        match_store_week(query.store_id, week, member.timezone),
    )
    is_on_team = Membership.active & or_(Membership.store_id == query.store_id, Membership.store_id.is_(None))
    has_row = is_on_team | match_ids(Employee.id, {shift.employee_id for shift in shifts})
    absences = await list_absences(session, member.company_id, week, has_row)

    shifts_by_employee = defaultdict(list)
    for shift in shifts:
        shifts_by_employee[shift.employee_id].append(shift)

    rows = []
    for person in await list_staff(session, member.company_id, has_row):
        own_shifts = shifts_by_employee[person.id]
        rows.append(
            ScheduleRow(
                employee_id=person.id,
                employee_name=person.full_name,
                is_active=person.active,
                can_take_shifts=can_take_shifts(member, person),
                scheduled_minutes=sum(get_shift_times(shift).count_paid_minutes() for shift in own_shifts),
                shifts=own_shifts,
                absences=[absence for absence in absences if absence.employee_id == person.id],
            )
        )
    return ScheduleResponse(
        store_id=query.store_id,
        week_start=week.first,
        scheduled_minutes=sum(row.scheduled_minutes for row in rows),
        unpublished_count=sum(not shift.published for shift in shifts),
        rows=rows,
    )
