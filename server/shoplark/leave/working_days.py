"""Counts the days that a leave request costs."""

from collections import Counter
from collections.abc import Collection, Iterable
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from shoplark.core.date_range import DateRange
from shoplark.leave.models import LeaveType


class LeaveDay(NamedTuple):
    type: LeaveType
    days: Decimal


def list_working_dates(
    dates: DateRange, work_weekdays: Collection[int], shift_dates: Collection[date] = ()
) -> list[date]:
    return [day for day in dates.list_dates() if day.isoweekday() in work_weekdays or day in shift_dates]


def get_days_per_date(*, half_day: bool) -> Decimal:
    return Decimal("0.5") if half_day else Decimal("1.0")


def count_days_by_year(working_dates: Iterable[date], *, half_day: bool) -> dict[int, Decimal]:
    date_counts = Counter(day.year for day in working_dates)
    return {year: count * get_days_per_date(half_day=half_day) for year, count in date_counts.items()}
