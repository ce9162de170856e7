"""Finds the late changes to final periods: their recalculated pay less what has been paid for them."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass, field, replace
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.attendance.time_records import load_time_records, map_work_days
from shoplark.core.date_range import DateRange
from shoplark.core.permissions import Member
from shoplark.employees.models import Employee
from shoplark.employees.staff import StaffMember
from shoplark.payroll.earnings import calculate_earnings
from shoplark.payroll.inputs import get_run_period, list_final_runs, load_pay_inputs
from shoplark.payroll.models import PayLineKind, PayrollRun, Payslip, PayslipLine
from shoplark.payroll.schemas import PayLine


@dataclass
class LateChanges:
    lines: list[PayLine] = field(default_factory=list)
    review_count: int = 0  # Work periods in the recalculated range that need a manager.


async def find_changed_dates(
    session: AsyncSession, member: Member, final_runs: Sequence[PayrollRun]
) -> dict[UUID, date]:
    """Return the date from which each employee's final pay may have changed, for those where it may."""
    if not final_runs:
        return {}
    rows = await session.execute(
        select(Employee.id, Employee.pay_changed_from).filter_by(company_id=member.company_id)
    )
    # Another time zone can move anyone's work to another date.
    if final_runs[-1].timezone != member.timezone.key:
        return {employee_id: date.min for employee_id, _ in rows}
    last_final_date = max(run.period_end for run in final_runs)
    return {employee_id: day for employee_id, day in rows if day is not None and day <= last_final_date}


async def load_paid_amounts(
    session: AsyncSession, employee_ids: Collection[UUID]
) -> dict[tuple[UUID, date | None], Decimal]:
    """Return the earnings and adjustments paid so far, by employee and `period_start`."""
    rows = await session.execute(
        select(Payslip.employee_id, PayslipLine.period_start, func.sum(PayslipLine.amount))
        .where(PayslipLine.payslip_id == Payslip.id, Payslip.employee_id.in_(employee_ids))
        .group_by(Payslip.employee_id, PayslipLine.period_start)
    )
    return {(employee_id, period_start): amount for employee_id, period_start, amount in rows}


async def find_late_changes(
    session: AsyncSession, member: Member, staff: Sequence[StaffMember]
) -> defaultdict[UUID, LateChanges]:
    changes: defaultdict[UUID, LateChanges] = defaultdict(LateChanges)
    final_runs = await list_final_runs(session, member.company_id)
    changed_dates = await find_changed_dates(session, member, final_runs)
    changed_staff = [person for person in staff if person.id in changed_dates]
    if not changed_staff:
        return changes

    employee_ids = [person.id for person in changed_staff]
    first_changed_date = min(changed_dates[employee_id] for employee_id in employee_ids)
    runs = sorted((run for run in final_runs if run.period_end >= first_changed_date), key=get_run_period)
    dates = DateRange(runs[0].period_start, runs[-1].period_end)
    records = await load_time_records(session, employee_ids, dates, member.timezone)
    inputs_by_employee = await load_pay_inputs(
        session, changed_staff, map_work_days(records), dates, member.timezone
    )
    paid_amounts = await load_paid_amounts(session, employee_ids)
    weekday_rows = await session.execute(
        select(Payslip.employee_id, Payslip.run_id, Payslip.work_weekdays).where(
            Payslip.employee_id.in_(employee_ids)
        )
    )
    paid_weekdays = {(employee_id, run_id): weekdays for employee_id, run_id, weekdays in weekday_rows}

    for employee_id, inputs in inputs_by_employee.items():
        changes[employee_id].review_count = records[employee_id].count_reviews(dates)
        for run in runs:
            run_inputs = replace(
                inputs, work_weekdays=paid_weekdays.get((employee_id, run.id), inputs.work_weekdays)
            )
            earnings = calculate_earnings(run_inputs, get_run_period(run), member.currency)
            earned_amount = sum(earning.calculate_amount(member.currency) for earning in earnings)
            if difference := earned_amount - paid_amounts.get((employee_id, run.period_start), 0):
                changes[employee_id].lines.append(
                    PayLine(
                        kind=PayLineKind.adjustment,
                        amount=difference,
                        period_start=run.period_start,
                        period_end=run.period_end,
                    )
                )
    return changes
