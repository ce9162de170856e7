"""Calculates the payslips of a draft run from the current clock, leave, rates and pay items."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import cached_property
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.attendance.hours import WorkDay
from shoplark.attendance.time_records import load_time_records, map_work_days
from shoplark.core.date_range import DateRange
from shoplark.core.permissions import Member
from shoplark.employees.people import mask_if_hidden
from shoplark.employees.staff import StaffMember, join_employee
from shoplark.leave.balances import match_leave_during
from shoplark.leave.models import LeaveRequest, LeaveStatus
from shoplark.payroll.adjustments import find_late_changes
from shoplark.payroll.earnings import Earning, PayInputs, calculate_earnings, split_pay_by_date
from shoplark.payroll.inputs import load_pay_inputs
from shoplark.payroll.models import PayItem, PayLineKind, RunStatus
from shoplark.payroll.periods import PayrollPeriod
from shoplark.payroll.schemas import PayLine, PayslipDay, PayslipIssue, PayslipSummary

BASE_KINDS = (PayLineKind.salary, PayLineKind.regular, PayLineKind.paid_leave)
ADDITION_KINDS = (PayLineKind.bonus, PayLineKind.adjustment)


def sum_lines(lines: Iterable[PayLine]) -> Decimal:
    return sum((line.amount for line in lines), Decimal(0))


@dataclass(frozen=True)
class DraftPayslip:
    person: StaffMember
    dates: DateRange
    inputs: PayInputs
    earnings: list[Earning]
    lines: list[PayLine]
    issues: list[PayslipIssue]
    currency: str

    @cached_property
    def pay_by_date(self) -> dict[date, Decimal]:
        return split_pay_by_date(self.earnings, self.currency)

    def has_content(self) -> bool:
        return bool(self.lines or self.inputs.work_days)

    def is_listed(self) -> bool:
        """Staff without pay or hours are listed while employed, so that they can get a bonus."""
        if self.has_content() or self.issues:
            return True
        return self.person.store_id is not None and bool(self.inputs.find_employed_dates(self.dates))

    def build_summary(self, run_id: UUID) -> PayslipSummary:
        work_days = self.inputs.work_days.values()
        return PayslipSummary(
            id=uuid5(run_id, str(self.person.id)),
            run_id=run_id,
            employee_id=self.person.id,
            employee_name=self.person.full_name,
            period_start=self.dates.first,
            period_end=self.dates.last,
            status=RunStatus.draft,
            issues=self.issues,
            regular_minutes=sum(work_day.regular_minutes for work_day in work_days),
            overtime_minutes=sum(work_day.overtime_minutes for work_day in work_days),
            base=sum_lines(line for line in self.lines if line.kind in BASE_KINDS),
            overtime=sum_lines(line for line in self.lines if line.kind is PayLineKind.overtime),
            additions=sum_lines(
                line for line in self.lines if line.kind in ADDITION_KINDS and line.amount > 0
            ),
            deductions=-sum_lines(line for line in self.lines if line.amount < 0),
            net=sum_lines(self.lines),
        )

    def list_days(self) -> list[PayslipDay]:
        days = []
        for day in sorted({*self.pay_by_date, *self.inputs.work_days, *self.inputs.leave_days}):
            work_day = self.inputs.work_days.get(day) or WorkDay()
            leave = self.inputs.leave_days.get(day)
            days.append(
                PayslipDay(
                    date=day,
                    regular_minutes=work_day.regular_minutes,
                    overtime_minutes=work_day.overtime_minutes,
                    break_minutes=work_day.break_minutes,
                    leave_type=leave.type if leave else None,
                    leave_days=leave.days if leave else None,
                    amount=self.pay_by_date.get(day) or Decimal(0),
                )
            )
        return days


def build_earning_line(earning: Earning, dates: DateRange, currency: str) -> PayLine:
    return PayLine(
        **earning.terms._asdict(),
        quantity=earning.sum_quantity(),
        amount=earning.calculate_amount(currency),
        period_start=dates.first,
        period_end=dates.last,
    )


async def load_item_lines(
    session: AsyncSession, company_id: UUID, dates: DateRange
) -> defaultdict[UUID, list[PayLine]]:
    statement = (
        select(
            PayItem.id.label("item_id"),
            PayItem.employee_id,
            PayItem.kind,
            PayItem.amount,
            mask_if_hidden(PayItem.label),
        )
        .select_from(PayItem)
        .where(PayItem.company_id == company_id, PayItem.date.between(dates.first, dates.last))
        .order_by(PayItem.kind, PayItem.created_at)
    )
    lines = defaultdict(list)
    for row in await session.execute(join_employee(statement, PayItem.employee_id)):
        lines[row.employee_id].append(PayLine.model_validate(row._asdict()))
    return lines


async def calculate_drafts(
    session: AsyncSession, member: Member, period: PayrollPeriod, staff: Sequence[StaffMember]
) -> list[DraftPayslip]:
    """Return a payslip for each of `staff`."""
    dates = period.dates
    records = await load_time_records(session, [person.id for person in staff], dates, member.timezone)
    inputs_by_employee = await load_pay_inputs(session, staff, map_work_days(records), dates, member.timezone)
    late_changes = await find_late_changes(session, member.company_id, staff)
    item_lines = await load_item_lines(session, member.company_id, dates)
    ids_with_pending_leave = set(
        await session.scalars(
            select(LeaveRequest.employee_id)
            .filter_by(company_id=member.company_id, status=LeaveStatus.pending)
            .where(match_leave_during(dates))
        )
    )

    drafts = []
    for person in staff:
        inputs, record = inputs_by_employee[person.id], records[person.id]
        earnings = calculate_earnings(inputs, period, member.currency)
        lines = [build_earning_line(earning, dates, member.currency) for earning in earnings]
        lines += late_changes[person.id].lines + item_lines[person.id]
        review_count = record.count_reviews(dates) + late_changes[person.id].review_count
        has_issue = {
            PayslipIssue.unreviewed_time: review_count > 0,
            PayslipIssue.still_clocked_in: record.has_running_period(),
            PayslipIssue.pending_leave: person.active and person.id in ids_with_pending_leave,
            # An owner has no pay by default.
            PayslipIssue.no_pay_rate: person.store_id is not None and inputs.has_work_without_rate(dates),
            PayslipIssue.negative_net: sum_lines(lines) < 0,
        }
        issues = [issue for issue, is_present in has_issue.items() if is_present]
        drafts.append(DraftPayslip(person, dates, inputs, earnings, lines, issues, member.currency))
    return drafts
