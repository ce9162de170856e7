"""Calculates what one employee earns in one pay period."""

from collections import defaultdict
from collections.abc import Collection, Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import lru_cache
from itertools import accumulate, pairwise
from typing import NamedTuple

from shoplark.attendance.hours import WorkDay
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

Quantity = int | Decimal  # Minutes or days. Only leave has fractions.


class Rate(NamedTuple):
    effective_from: date
    hourly_rate: Decimal | None
    monthly_salary: Decimal | None
    overtime_multiplier: Decimal
    paid_leave_hours_per_day: Decimal


class RateDates(NamedTuple):
    """The part of a pay period in which `rate` is in force."""

    rate: Rate
    dates: DateRange
    employed_dates: set[date]


@lru_cache(maxsize=128)
def get_date_set(dates: DateRange) -> frozenset[date]:
    """Cached, because nearly all employees need the same pay periods."""
    return frozenset(dates.list_dates())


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

    def split_dates_by_rate(self, dates: DateRange) -> Iterator[RateDates]:
        change_dates = [
            rate.effective_from for rate in self.rates[1:] if dates.first < rate.effective_from <= dates.last
        ]
        for first, next_first in pairwise([dates.first, *change_dates, dates.last + DAY]):
            rate_dates = DateRange(first, next_first - DAY)
            yield RateDates(self.get_rate(first), rate_dates, self.find_employed_dates(rate_dates))

    def find_employed_dates(self, dates: DateRange) -> set[date]:
        employed_dates: set[date] = set()
        for employment in self.employments:
            overlap = DateRange(max(employment.first, dates.first), min(employment.last, dates.last))
            employed_dates |= get_date_set(overlap)
        return employed_dates

    def has_work_without_rate(self, dates: DateRange) -> bool:
        """Return whether neither an hourly rate nor a salary covers one of the work days within `dates`."""
        unpaid_dates = self.work_days.keys() & get_date_set(dates)
        if self.rates:
            for rate, rate_dates, employed_dates in self.split_dates_by_rate(dates):
                if rate.hourly_rate:
                    unpaid_dates -= get_date_set(rate_dates)
                elif rate.monthly_salary:
                    unpaid_dates -= employed_dates
        return bool(unpaid_dates)


class LineTerms(NamedTuple):
    """A line's amount is quantity * rate * multiplier / divisor. See `PayLine` for the units."""

    kind: PayLineKind
    rate: Decimal
    multiplier: Decimal
    divisor: int

    def calculate_amount(self, quantity: Quantity, currency: str) -> Decimal:
        return round_money(quantity * self.rate * self.multiplier / self.divisor, currency)


class Earning(NamedTuple):
    terms: LineTerms
    quantities: dict[date, Quantity]

    def sum_quantity(self) -> Quantity:
        return sum(self.quantities.values())

    def calculate_amount(self, currency: str) -> Decimal:
        return self.terms.calculate_amount(self.sum_quantity(), currency)


def calculate_earnings(inputs: PayInputs, period: PayrollPeriod, currency: str) -> list[Earning]:
    """Return one earning for each kind of pay and rate that applies in `period`."""
    if not inputs.rates:
        return []
    quantities: defaultdict[LineTerms, dict[date, Quantity]] = defaultdict(dict)
    for rate_dates in inputs.split_dates_by_rate(period.dates):
        for terms, by_date in (
            *calculate_hourly_pay(inputs, rate_dates),
            *calculate_salaried_pay(inputs, rate_dates, period.cycle, currency),
        ):
            if by_date:
                quantities[terms] |= by_date

    earnings = [Earning(terms, by_date) for terms, by_date in quantities.items()]
    return sorted(limit_unpaid_leave(earnings), key=lambda earning: LINE_ORDER.index(earning.terms.kind))


def calculate_cycle_salary(monthly_salary: Decimal, cycle: DateRange, currency: str) -> Decimal:
    if cycle.count_days() == FORTNIGHT_DAYS:
        return round_money(monthly_salary * MONTHS_PER_YEAR / FORTNIGHTS_PER_YEAR, currency)
    return monthly_salary


def calculate_hourly_pay(inputs: PayInputs, rate_dates: RateDates) -> list[Earning]:
    """Clocked time is paid even outside the employment dates. A salary covers all but its overtime."""
    rate, dates, employed_dates = rate_dates
    if not rate.hourly_rate:
        return []
    regular = Earning(LineTerms(PayLineKind.regular, rate.hourly_rate, ONE, MINUTES_PER_HOUR), {})
    overtime = Earning(
        LineTerms(PayLineKind.overtime, rate.hourly_rate, rate.overtime_multiplier, MINUTES_PER_HOUR), {}
    )
    paid_leave = Earning(
        LineTerms(PayLineKind.paid_leave, rate.hourly_rate, rate.paid_leave_hours_per_day, 1), {}
    )
    salaried_dates = employed_dates if rate.monthly_salary else set()
    for day in sorted(inputs.work_days.keys() & get_date_set(dates)):
        work_day = inputs.work_days[day]
        if work_day.regular_minutes and day not in salaried_dates:
            regular.quantities[day] = work_day.regular_minutes
        if work_day.overtime_minutes:
            overtime.quantities[day] = work_day.overtime_minutes
    for day in sorted(inputs.leave_days.keys() & (employed_dates - salaried_dates)):
        if (leave := inputs.leave_days[day]).type is not LeaveType.unpaid:
            paid_leave.quantities[day] = leave.days
    return [regular, overtime, paid_leave]


def calculate_salaried_pay(
    inputs: PayInputs, rate_dates: RateDates, cycle: DateRange, currency: str
) -> list[Earning]:
    rate, _, employed_dates = rate_dates
    if not rate.monthly_salary:
        return []
    cycle_salary = calculate_cycle_salary(rate.monthly_salary, cycle, currency)
    working_day_count = len(list_working_dates(cycle, inputs.work_weekdays))
    salary = Earning(LineTerms(PayLineKind.salary, cycle_salary, ONE, working_day_count), {})
    unpaid_leave = Earning(LineTerms(PayLineKind.unpaid_leave, cycle_salary, -ONE, working_day_count), {})
    for day in sorted(employed_dates):
        if day.isoweekday() in inputs.work_weekdays:
            salary.quantities[day] = 1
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
        elif remaining_days := salary_days.get(earning.terms.rate):
            deducted_days = {}
            for day, days in earning.quantities.items():
                deducted_days[day] = min(days, remaining_days)
                remaining_days -= deducted_days[day]
            yield Earning(earning.terms, deducted_days)


def split_pay_by_date(earnings: Sequence[Earning], currency: str) -> dict[date, Decimal]:
    """Return each date's share. Rounding the running totals makes the shares add up to the earnings."""
    amounts: defaultdict[date, Decimal] = defaultdict(Decimal)
    for terms, quantities in earnings:
        previous_amount = Decimal(0)
        for day, running_quantity in zip(quantities, accumulate(quantities.values()), strict=True):
            running_amount = terms.calculate_amount(running_quantity, currency)
            amounts[day] += running_amount - previous_amount
            previous_amount = running_amount
    return dict(amounts)
