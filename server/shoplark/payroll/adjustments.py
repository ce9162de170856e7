"""Finds the late changes to final periods: their recalculated pay less what has been paid for them."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, field, replace
from datetime import date
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.attendance.time_records import load_time_records, map_work_days
from shoplark.companies.models import Company
from shoplark.core.batch_select import match_ids
from shoplark.core.date_range import DateRange
from shoplark.employees.models import Employee
from shoplark.employees.staff import StaffMember
from shoplark.payroll.earnings import PayInputs, calculate_earnings
from shoplark.payroll.inputs import get_run_period, list_final_runs, load_pay_inputs
from shoplark.payroll.models import PayLineKind, PayrollRun, Payslip, PayslipLine
from shoplark.payroll.periods import PayrollPeriod
from shoplark.payroll.schemas import PayLine


@dataclass
class LateChanges:
    lines: list[PayLine] = field(default_factory=list)
    review_count: int = 0  # Work periods in the recalculated runs that need a manager.


@dataclass
class PaidTotals:
    """What a payslip and the later adjustments to it have paid for one period."""

    amount: Decimal = Decimal(0)
    worked_minutes: int = 0
    work_weekdays: list[int] | None = None


async def find_changed_dates(
    session: AsyncSession, company: Company, final_runs: Sequence[PayrollRun]
) -> dict[UUID, date]:
    """Return the date from which each employee's final pay may have changed, for those where it may."""
    if not final_runs:
        return {}
    rows = await session.execute(
        select(Employee.id, Employee.pay_changed_from).filter_by(company_id=company.id)
    )
    # Another time zone can move anyone's work to another date.
    if final_runs[-1].timezone != company.timezone:
        return {employee_id: date.min for employee_id, _ in rows}
    last_final_date = max(run.period_end for run in final_runs)
    return {employee_id: day for employee_id, day in rows if day is not None and day <= last_final_date}


async def load_paid_totals(
    session: AsyncSession, employee_ids: Collection[UUID], first_date: date
) -> defaultdict[tuple[UUID, date | None], PaidTotals]:
    """Return the totals of the periods from `first_date` on, by employee and `period_start`."""
    totals: defaultdict[tuple[UUID, date | None], PaidTotals] = defaultdict(PaidTotals)
    payslip_rows = await session.execute(
        select(
            Payslip.employee_id,
            PayrollRun.period_start,
            Payslip.regular_minutes + Payslip.overtime_minutes,
            Payslip.work_weekdays,
        ).where(
            PayrollRun.id == Payslip.run_id,
            match_ids(Payslip.employee_id, employee_ids),
            PayrollRun.period_start >= first_date,
        )
    )
    for employee_id, run_start, worked_minutes, work_weekdays in payslip_rows:
        totals[employee_id, run_start] = PaidTotals(
            worked_minutes=worked_minutes, work_weekdays=work_weekdays
        )

    line_rows = await session.execute(
        select(
            Payslip.employee_id, PayslipLine.period_start, PayslipLine.amount, PayslipLine.adjusted_minutes
        ).where(
            PayslipLine.payslip_id == Payslip.id,
            match_ids(Payslip.employee_id, employee_ids),
            PayslipLine.period_start >= first_date,
        )
    )
    for employee_id, period_start, amount, adjusted_minutes in line_rows:
        totals[employee_id, period_start].amount += amount
        totals[employee_id, period_start].worked_minutes += adjusted_minutes or 0
    return totals


async def find_late_changes(
    session: AsyncSession, company_id: UUID, staff: Sequence[StaffMember]
) -> defaultdict[UUID, LateChanges]:
    company = await session.get_one(Company, company_id)
    final_runs = await list_final_runs(session, company_id)
    final_periods = sorted(map(get_run_period, final_runs))
    changed_periods = {
        employee_id: [period for period in final_periods if period.dates.last >= changed_date]
        for employee_id, changed_date in (await find_changed_dates(session, company, final_runs)).items()
    }
    # Most changes concern only the latest run. A second batch keeps one old change from loading
    # everyone's history.
    batches = defaultdict(list)
    for person in staff:
        if person.id in changed_periods:
            batches[len(changed_periods[person.id]) > 1].append(person)

    changes: defaultdict[UUID, LateChanges] = defaultdict(LateChanges)
    for batch in batches.values():
        changes |= await recalculate_periods(session, company, batch, changed_periods)
    return changes


async def recalculate_periods(
    session: AsyncSession,
    company: Company,
    staff: Sequence[StaffMember],
    changed_periods: Mapping[UUID, Sequence[PayrollPeriod]],
) -> dict[UUID, LateChanges]:
    """Compare the pay of each of `staff` in their sorted `changed_periods` with what was paid."""
    employee_ids, timezone = [person.id for person in staff], ZoneInfo(company.timezone)
    all_periods = max((changed_periods[employee_id] for employee_id in employee_ids), key=len)
    dates = DateRange(all_periods[0].dates.first, all_periods[-1].dates.last)
    records = await load_time_records(session, employee_ids, dates, timezone)
    inputs_by_employee = await load_pay_inputs(session, staff, map_work_days(records), dates, timezone)
    paid_totals = await load_paid_totals(session, employee_ids, dates.first)

    changes = {employee_id: LateChanges() for employee_id in employee_ids}
    for employee_id, inputs in inputs_by_employee.items():
        for period in changed_periods[employee_id]:
            changes[employee_id].review_count += records[employee_id].count_reviews(period.dates)
            paid = paid_totals[employee_id, period.dates.first]
            if line := find_adjustment(inputs, period, paid, company.currency):
                changes[employee_id].lines.append(line)
    return changes


def find_adjustment(
    inputs: PayInputs, period: PayrollPeriod, paid: PaidTotals, currency: str
) -> PayLine | None:
    inputs = replace(inputs, work_weekdays=paid.work_weekdays or inputs.work_weekdays)
    earnings = calculate_earnings(inputs, period, currency)
    amount = sum(earning.calculate_amount(currency) for earning in earnings) - paid.amount
    if amount == 0:
        return None
    work_days = filter(None, map(inputs.work_days.get, period.dates.list_dates()))
    return PayLine(
        kind=PayLineKind.adjustment,
        amount=amount,
        adjusted_minutes=sum(work_day.count_worked_minutes() for work_day in work_days) - paid.worked_minutes,
        period_start=period.dates.first,
        period_end=period.dates.last,
    )
