"""Reads leave requests."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import SQLColumnExpression, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.companies.models import Membership
from shoplark.core.batch_select import fetch_models, match_ids
from shoplark.core.database import get_company_entity
from shoplark.core.date_range import DateRange
from shoplark.core.pagination import Page, fetch_page
from shoplark.core.permissions import Member, Permission
from shoplark.employees.models import Employee
from shoplark.employees.people import mask_if_hidden, select_person_name
from shoplark.employees.staff import (
    can_supervise,
    check_can_view,
    get_staff_member,
    join_employee,
    match_supervised_staff,
    match_viewable_staff,
)
from shoplark.leave.balances import get_balance, match_leave_during
from shoplark.leave.models import ACTIVE_STATUSES, LeaveRequest, LeaveStatus
from shoplark.leave.schemas import Absence, LeaveDetail, LeaveQuery, LeaveResponse
from shoplark.leave.working_days import LeaveDay, get_days_per_date
from shoplark.payroll.models import PayrollRun, RunStatus
from shoplark.scheduling.models import Shift

SELECT_LEAVE = join_employee(
    select(
        *(column for column in LeaveRequest.__table__.c if column.name not in ("reason", "reject_reason")),
        mask_if_hidden(LeaveRequest.reason),
        mask_if_hidden(LeaveRequest.reject_reason),
        select_person_name(LeaveRequest.company_id, LeaveRequest.decided_by).label("decided_by_name"),
    ).select_from(LeaveRequest),
    LeaveRequest.employee_id,
)


async def list_leave(session: AsyncSession, member: Member, query: LeaveQuery) -> Page[LeaveResponse]:
    statement = SELECT_LEAVE.where(LeaveRequest.company_id == member.company_id, match_viewable_staff(member))
    if query.employee_id is not None:
        check_can_view(member, await get_staff_member(session, member.company_id, query.employee_id))
        statement = statement.where(LeaveRequest.employee_id == query.employee_id)
    if query.status:
        statement = statement.where(LeaveRequest.status.in_(query.status))
    if query.is_supervised:
        statement = statement.where(Membership.active, match_supervised_staff(member))
    sort_key = (LeaveRequest.status == LeaveStatus.pending, LeaveRequest.from_date, LeaveRequest.id)
    return await fetch_page(session, statement, query, LeaveResponse, sort_key=sort_key, descending=True)


async def count_pending_leave(session: AsyncSession, member: Member) -> int:
    if not member.has_permission(Permission.manage_time):
        return 0
    statement = select(func.count()).where(
        LeaveRequest.company_id == member.company_id,
        LeaveRequest.status == LeaveStatus.pending,
        Employee.id == LeaveRequest.employee_id,
        Membership.id == Employee.membership_id,
        Membership.active,
        match_supervised_staff(member),
    )
    return (await session.scalars(statement)).one()


async def list_absences(
    session: AsyncSession, company_id: UUID, dates: DateRange, *conditions: SQLColumnExpression[bool]
) -> list[Absence]:
    """Return the pending and approved leave that touches `dates`."""
    statement = SELECT_LEAVE.where(
        LeaveRequest.company_id == company_id,
        LeaveRequest.status.in_(ACTIVE_STATUSES),
        match_leave_during(dates),
        *conditions,
    )
    return await fetch_models(session, statement.order_by(LeaveRequest.from_date, LeaveRequest.id), Absence)


async def load_leave_days(
    session: AsyncSession, employee_ids: Collection[UUID], dates: DateRange
) -> defaultdict[UUID, dict[date, LeaveDay]]:
    """Return each employee's working dates of approved leave within `dates`."""
    requests = await session.execute(
        select(
            LeaveRequest.employee_id, LeaveRequest.type, LeaveRequest.half_day, LeaveRequest.working_dates
        ).where(
            match_ids(LeaveRequest.employee_id, employee_ids),
            LeaveRequest.status == LeaveStatus.approved,
            match_leave_during(dates),
        )
    )
    leave_days: defaultdict[UUID, dict[date, LeaveDay]] = defaultdict(dict)
    for employee_id, leave_type, half_day, working_dates in requests:
        leave_day = LeaveDay(leave_type, get_days_per_date(half_day=half_day))
        leave_days[employee_id] |= {day: leave_day for day in working_dates if day in dates}
    return leave_days


async def is_decision_final(session: AsyncSession, request: LeaveRequest) -> bool:
    """Return whether `request` has been decided, and a final payroll run covers any of its dates."""
    final_run_exists = exists().where(
        PayrollRun.company_id == request.company_id,
        PayrollRun.status == RunStatus.final,
        PayrollRun.period_start <= request.working_dates[-1],
        PayrollRun.period_end >= request.working_dates[0],
    )
    return request.status is not LeaveStatus.pending and bool(await session.scalar(select(final_run_exists)))


async def get_leave_detail(session: AsyncSession, member: Member, request_id: UUID) -> LeaveDetail:
    request = await get_company_entity(session, LeaveRequest, request_id, member.company_id)
    person = await get_staff_member(session, member.company_id, request.employee_id)
    check_can_view(member, person)
    is_approver = can_supervise(member, person)
    dates = DateRange(request.from_date, request.to_date)

    shifts = (
        select(Shift)
        .where(Shift.employee_id == person.id, dates.match_instants(Shift.start, member.timezone))
        .order_by(Shift.start)
    )
    other_absences = []
    if is_approver:
        other_absences = await list_absences(
            session,
            member.company_id,
            dates,
            Membership.active,
            Membership.store_id == person.store_id,
            Employee.id != person.id,
        )
    else:
        shifts = shifts.where(Shift.published)
    row = (await session.execute(SELECT_LEAVE.where(LeaveRequest.id == request_id))).one()
    return LeaveDetail(
        **row._asdict(),
        can_decide=is_approver
        and request.status is not LeaveStatus.cancelled
        and not await is_decision_final(session, request),
        balances=[
            await get_balance(session, person, year)
            for year in sorted({day.year for day in request.working_dates})
        ],
        clashing_shifts=(await session.scalars(shifts)).all(),
        other_absences=other_absences,
    )
