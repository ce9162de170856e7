"""A company's pay periods."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple

from shoplark.core.date_range import DAY, DateRange, get_month

FORTNIGHT_DAYS = 14


class PayrollPeriod(NamedTuple):
    dates: DateRange
    cycle: DateRange  # The month or fortnight that contains `dates`, and that a salary is prorated over.


@dataclass(frozen=True)
class PayCalendar:
    anchor_date: date | None  # The start of any fortnight, or None for monthly pay.
    final_periods: Sequence[PayrollPeriod]

    def get_cycle(self, local_date: date) -> DateRange:
        if self.anchor_date is None:
            return get_month(local_date)
        first = local_date - (local_date - self.anchor_date).days % FORTNIGHT_DAYS * DAY
        return DateRange(first, first + (FORTNIGHT_DAYS - 1) * DAY)

    def get_period(self, local_date: date) -> PayrollPeriod:
        """Return the final period that contains `local_date`, or else its cycle less any final dates.

        Each date is thus paid exactly once, also after a change between monthly and biweekly pay.
        """
        cycle = self.get_cycle(local_date)
        first, last = cycle.first, cycle.last
        for period in self.final_periods:
            if local_date in period.dates:
                return period
            if period.dates.last < local_date:
                first = max(first, period.dates.last + DAY)
            else:
                last = min(last, period.dates.first - DAY)
        return PayrollPeriod(DateRange(first, last), cycle)

    def list_periods(self, dates: DateRange) -> list[PayrollPeriod]:
        """Return the periods that touch `dates`, in order."""
        periods = []
        next_date = dates.first
        while next_date <= dates.last:
            periods.append(self.get_period(next_date))
            next_date = periods[-1].dates.last + DAY
        return periods
