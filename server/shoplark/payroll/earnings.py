"""Calculates what one employee earns in one pay period."""

from collections import defaultdict
from collections.abc import Collection, Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from itertools import accumulate, pairwise
from typing import NamedTuple

from shoplark.attendance.hours import WorkDay, split_overtime
from shoplark.core.date_range import DAY, DateRange
from shoplark.core.money import round_money
from shoplark.leave.models import LeaveType
from shoplark.leave.working_days import LeaveDay, list_working_dates
from shoplark.payroll.models import PayLineKind
from shoplark.payroll.periods import FORTNIGHT_DAYS, PayrollPeriod

MINUTES_PER_HOUR = 60
MONTHS_PER_YEAR = 12
FORTNIGHTS_PER_YEAR = 26
ONE = Decimal(1)
LINE_ORDER = list(PayLineKind)


class Rate(NamedTuple):
    effective_from: date
    hourly_rate: Decimal | None
    monthly_salary: Decimal | None
    overtime_multiplier: Decimal
    paid_leave_hours_per_day: Decimal


@dataclass(frozen=True)
class PayInputs:
    employments: Sequence[DateRange]
    work_weekdays: Collection[int]
    rates: Sequence[Rate]  # In order of date.
    work_days: Mapping[date, WorkDay]
    leave_days: Mapping[date, LeaveDay]

    def get_rate(self, local_date: date) -> Rate:
        """The first rate also covers the dates before it."""
        return next(
            (rate for rate in reversed(self.rates) if rate.effective_from <= local_date), self.rates[0]
        )

    def split_dates_by_rate(self, dates: DateRange) -> Iterator[tuple[Rate, list[date]]]:
        change_dates = [
            rate.effective_from for rate in self.rates[1:] if dates.first < rate.effective_from <= dates.last
        ]
        for first, next_first in pairwise([dates.first, *change_dates, dates.last + DAY]):
            yield self.get_rate(first), DateRange(first, next_first - DAY).list_dates()

    def has_pay(self, local_date: date) -> bool:
        return bool(self.rates and (self.get_rate(local_date).hourly_rate or self.has_salary(local_date)))

    def has_salary(self, local_date: date) -> bool:
        return bool(self.get_rate(local_date).monthly_salary) and self.is_employed(local_date)

    def is_employed(self, local_date: date) -> bool:
        return any(local_date in employment for employment in self.employments)


class LineTerms(NamedTuple):
    """A line's amount is quantity * rate * multiplier / divisor. See `PayLine` for the units."""

    kind: PayLineKind
    rate: Decimal
    multiplier: Decimal
    divisor: int

    def calculate_amount(self, quantity: Decimal, currency: str) -> Decimal:
        return round_money(quantity * self.rate * self.multiplier / self.divisor, currency)


class Earning(NamedTuple):
    terms: LineTerms
    quantities: dict[date, Decimal]

    def sum_quantity(self) -> Decimal:
        return sum(self.quantities.values(), Decimal(0))

    def calculate_amount(self, currency: str) -> Decimal:
        return self.terms.calculate_amount(self.sum_quantity(), currency)


def calculate_earnings(inputs: PayInputs, period: PayrollPeriod, currency: str) -> list[Earning]:
    """Return one earning for each kind of pay and rate that applies in `period`."""
    if not inputs.rates:
        return []
    quantities: defaultdict[LineTerms, dict[date, Decimal]] = defaultdict(dict)
    for rate, dates in inputs.split_dates_by_rate(period.dates):
        for terms, by_date in (
            *calculate_hourly_pay(inputs, rate, dates),
            *calculate_salaried_pay(inputs, rate, dates, period.cycle, currency),
        ):
            if by_date:
                quantities[terms] |= by_date

    earnings = [Earning(terms, by_date) for terms, by_date in quantities.items()]
    return sorted(limit_unpaid_leave(earnings), key=lambda earning: LINE_ORDER.index(earning.terms.kind))


def calculate_cycle_salary(monthly_salary: Decimal, cycle: DateRange, currency: str) -> Decimal:
    if cycle.count_days() == FORTNIGHT_DAYS:
        return round_money(monthly_salary * MONTHS_PER_YEAR / FORTNIGHTS_PER_YEAR, currency)
    return monthly_salary


def calculate_hourly_pay(inputs: PayInputs, rate: Rate, dates: Sequence[date]) -> list[Earning]:
    """Clocked time is paid even outside the employment dates. A salary covers all but its overtime."""
    if not rate.hourly_rate:
        return []
    regular = Earning(LineTerms(PayLineKind.regular, rate.hourly_rate, ONE, MINUTES_PER_HOUR), {})
    overtime = Earning(
        LineTerms(PayLineKind.overtime, rate.hourly_rate, rate.overtime_multiplier, MINUTES_PER_HOUR), {}
    )
    paid_leave = Earning(
        LineTerms(PayLineKind.paid_leave, rate.hourly_rate, rate.paid_leave_hours_per_day, 1), {}
    )
    for day in dates:
        has_salary = rate.monthly_salary and inputs.is_employed(day)
        if work_day := inputs.work_days.get(day):
            regular_minutes, overtime_minutes = split_overtime(work_day.count_worked_minutes())
            if regular_minutes and not has_salary:
                regular.quantities[day] = Decimal(regular_minutes)
            if overtime_minutes:
                overtime.quantities[day] = Decimal(overtime_minutes)
        leave = inputs.leave_days.get(day)
        if leave and leave.type is not LeaveType.unpaid and not has_salary and inputs.is_employed(day):
            paid_leave.quantities[day] = leave.days
    return [regular, overtime, paid_leave]


def calculate_salaried_pay(
    inputs: PayInputs, rate: Rate, dates: Sequence[date], cycle: DateRange, currency: str
) -> list[Earning]:
    if not rate.monthly_salary:
        return []
    cycle_salary = calculate_cycle_salary(rate.monthly_salary, cycle, currency)
    working_day_count = len(list_working_dates(cycle, inputs.work_weekdays))
    salary = Earning(LineTerms(PayLineKind.salary, cycle_salary, ONE, working_day_count), {})
    unpaid_leave = Earning(LineTerms(PayLineKind.unpaid_leave, cycle_salary, -ONE, working_day_count), {})
    for day in filter(inputs.is_employed, dates):
        if day.isoweekday() in inputs.work_weekdays:
            salary.quantities[day] = ONE
        leave = inputs.leave_days.get(day)
        if leave and leave.type is LeaveType.unpaid:
            unpaid_leave.quantities[day] = leave.days
    return [salary, unpaid_leave]


def limit_unpaid_leave(earnings: Sequence[Earning]) -> Iterator[Earning]:
    """Deduct no more days than the salary pays. Leave also counts shifts outside the work weekdays."""
    salary_days = {
        earning.terms.rate: earning.sum_quantity()
        for earning in earnings
        if earning.terms.kind is PayLineKind.salary
    }
    for earning in earnings:
        if earning.terms.kind is not PayLineKind.unpaid_leave:
            yield earning
        elif max_days := salary_days.get(earning.terms.rate):
            running_days = [min(days, max_days) for days in accumulate(earning.quantities.values())]
            yield Earning(
                earning.terms, dict(zip(earning.quantities, list_increments(running_days), strict=True))
            )


def split_pay_by_date(earnings: Sequence[Earning], currency: str) -> dict[date, Decimal]:
    """Return each date's share. Rounding the running totals makes the shares add up to the earnings."""
    amounts: defaultdict[date, Decimal] = defaultdict(Decimal)
    for terms, quantities in earnings:
        running_amounts = [
            terms.calculate_amount(quantity, currency) for quantity in accumulate(quantities.values())
        ]
        for day, amount in zip(quantities, list_increments(running_amounts), strict=True):
            amounts[day] += amount
    return dict(amounts)


def list_increments(running_totals: Sequence[Decimal]) -> list[Decimal]:
    return [total - previous_total for previous_total, total in pairwise([Decimal(0), *running_totals])]
