"""Loads what the pay calculation needs, for any number of employees in a constant number of queries."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.attendance.hours import WorkDay
from shoplark.attendance.models import WorkPeriod
from shoplark.companies.models import Company, EndedAccess, Membership
from shoplark.core.batch_select import match_ids
from shoplark.core.date_range import DateRange
from shoplark.core.time import get_local_date
from shoplark.employees.models import Employee, PastEmployment, PayRate
from shoplark.employees.staff import StaffMember
from shoplark.leave.queries import load_leave_days
from shoplark.payroll.earnings import PayInputs, Rate
from shoplark.payroll.models import PayItem, PayrollRun, RunStatus
from shoplark.payroll.periods import PayCalendar, PayrollPeriod


def get_run_period(run: PayrollRun) -> PayrollPeriod:
    return PayrollPeriod(
        DateRange(run.period_start, run.period_end), DateRange(run.cycle_start, run.cycle_end)
    )


async def list_final_runs(session: AsyncSession, company_id: UUID) -> Sequence[PayrollRun]:
    """Return the final runs in the order in which they were finalized."""
    statement = select(PayrollRun).filter_by(company_id=company_id, status=RunStatus.final)
    return (await session.scalars(statement.order_by(PayrollRun.finalized_at))).all()


async def load_pay_calendar(session: AsyncSession, company_id: UUID) -> PayCalendar:
    company = await session.get_one(Company, company_id)
    return PayCalendar(
        company.pay_period_anchor_date,
        [get_run_period(run) for run in await list_final_runs(session, company_id)],
    )


async def find_first_pay_date(session: AsyncSession, company_id: UUID) -> date:
    """Return the date of the company's creation, or of any earlier work, pay item or final run."""
    company = await session.get_one(Company, company_id)
    result = await session.execute(
        select(
            select(func.min(WorkPeriod.at)).filter_by(company_id=company_id).scalar_subquery(),
            select(func.min(PayItem.date)).filter_by(company_id=company_id).scalar_subquery(),
            select(func.min(PayrollRun.period_start))
            .filter_by(company_id=company_id, status=RunStatus.final)
            .scalar_subquery(),
        )
    )
    first_work_at, first_item_date, first_run_date = result.one()
    first_instant = min(company.created_at, first_work_at or company.created_at)
    return min(
        get_local_date(first_instant, ZoneInfo(company.timezone)),
        first_item_date or date.max,
        first_run_date or date.max,
    )


async def load_employments(
    session: AsyncSession, employee_ids: Collection[UUID], timezone: ZoneInfo
) -> defaultdict[UUID, list[DateRange]]:
    # A deletion request suspends a member, whose employment has no end date until the erasure.
    suspended_at = (
        select(func.max(EndedAccess.ended_at))
        .where(EndedAccess.membership_id == Membership.id, ~Membership.active)
        .scalar_subquery()
    )
    current_rows = await session.execute(
        select(Employee.id, Employee.start_date, Employee.end_date, suspended_at)
        .join(Membership, Membership.id == Employee.membership_id)
        .where(match_ids(Employee.id, employee_ids), ~Employee.has_left_before_start)
    )
    employments = defaultdict(list)
    for employee_id, start_date, end_date, access_ended_at in current_rows:
        last_date = end_date or (get_local_date(access_ended_at, timezone) if access_ended_at else date.max)
        employments[employee_id].append(DateRange(start_date, last_date))
    for past in await session.scalars(
        select(PastEmployment).where(match_ids(PastEmployment.employee_id, employee_ids))
    ):
        employments[past.employee_id].append(DateRange(past.start_date, past.end_date))
    return employments


async def load_pay_inputs(
    session: AsyncSession,
    staff: Sequence[StaffMember],
    work_days: Mapping[UUID, Mapping[date, WorkDay]],
    dates: DateRange,
    timezone: ZoneInfo,
) -> dict[UUID, PayInputs]:
    """Combine each employee's `work_days` with their employments, rates and leave within `dates`."""
    employee_ids = [person.id for person in staff]
    employments = await load_employments(session, employee_ids, timezone)
    leave_days = await load_leave_days(session, employee_ids, dates)
    rate_rows = await session.execute(
        select(PayRate.employee_id, *(getattr(PayRate, name) for name in Rate._fields))
        .where(match_ids(PayRate.employee_id, employee_ids))
        .order_by(PayRate.effective_from)
    )
    rates = defaultdict(list)
    for employee_id, *rate_values in rate_rows:
        rates[employee_id].append(Rate(*rate_values))
    return {
        person.id: PayInputs(
            employments[person.id],
            person.work_weekdays,
            rates[person.id],
            work_days[person.id],
            leave_days[person.id],
        )
        for person in staff
    }
