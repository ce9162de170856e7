"""A run of whole local dates."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from pydantic import Field
from sqlalchemy import ColumnElement, SQLColumnExpression

from shoplark.core.errors import InvalidInputError
from shoplark.core.schemas import LocalDate, Schema
from shoplark.core.time import get_day_start

DAY = timedelta(days=1)
WEEK = timedelta(weeks=1)


class TimeRange(NamedTuple):
    start: datetime
    end: datetime  # Exclusive.


@dataclass(frozen=True, order=True)
class DateRange:
    first: date
    last: date  # Inclusive.

    def __contains__(self, local_date: date) -> bool:
        return self.first <= local_date <= self.last

    def count_days(self) -> int:
        return (self.last - self.first).days + 1

    def list_dates(self) -> list[date]:
        return list(map(date.fromordinal, range(self.first.toordinal(), self.last.toordinal() + 1)))

    def add_margin(self, margin: timedelta) -> "DateRange":
        return DateRange(self.first - margin, self.last + margin)

    def get_time_range(self, timezone: ZoneInfo) -> TimeRange:
        return TimeRange(get_day_start(self.first, timezone), get_day_start(self.last + DAY, timezone))

    def match_instants(
        self, column: SQLColumnExpression[datetime | None], timezone: ZoneInfo
    ) -> ColumnElement[bool]:
        start, end = self.get_time_range(timezone)
        return (column >= start) & (column < end)


def get_week(local_date: date) -> DateRange:
    """Return Monday to Sunday of the week that contains `local_date`."""
    monday = local_date - local_date.weekday() * DAY
    return DateRange(monday, monday + 6 * DAY)


def get_month(local_date: date) -> DateRange:
    first = local_date.replace(day=1)
    return DateRange(first, (first + 31 * DAY).replace(day=1) - DAY)


def get_year(year: int) -> DateRange:
    return DateRange(date(year, 1, 1), date(year, 12, 31))


def parse_date_range(first: date, last: date, *, max_days: int) -> DateRange:
    """Return the range of a request's `from` and `to`, or refuse one that is reversed or too long."""
    dates = DateRange(first, last)
    if last < first:
        raise InvalidInputError("invalid_range", "The last day is before the first day.", field="to")
    if dates.count_days() > max_days:
        raise InvalidInputError("range_too_long", f"Choose at most {max_days:,} days.", field="to")
    return dates


class DateRangeQuery(Schema):
    from_date: LocalDate = Field(alias="from")
    to_date: LocalDate = Field(alias="to")

    def parse_dates(self, *, max_days: int) -> DateRange:
        return parse_date_range(self.from_date, self.to_date, max_days=max_days)
