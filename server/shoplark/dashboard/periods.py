"""The time ranges that the dashboard sums, in the company's time zone."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from enum import StrEnum, auto
from zoneinfo import ZoneInfo

from shoplark.core.date_range import DAY, WEEK, TimeRange, get_month, get_week
from shoplark.core.time import convert_to_utc

HOUR = timedelta(hours=1)


class Period(StrEnum):
    today = auto()
    week = auto()
    month = auto()


@dataclass(frozen=True)
class LocalPeriod:
    """Whole local days from `first_date`. Offsets are wall-clock time, so clock changes shift nothing."""

    first_date: date
    length: timedelta
    timezone: ZoneInfo

    def get_range(self, start_offset: timedelta, end_offset: timedelta) -> TimeRange:
        """Return the range between two offsets from the period's start, cut off at its end."""
        return TimeRange(self.get_instant(start_offset), self.get_instant(end_offset))

    def get_instant(self, offset: timedelta) -> datetime:
        return convert_to_utc(self.get_wall_time(min(offset, self.length)), self.timezone)

    def get_wall_time(self, offset: timedelta) -> datetime:
        return datetime.combine(self.first_date, time.min) + offset

    def get_offset(self, instant: datetime) -> timedelta:
        return instant.astimezone(self.timezone).replace(tzinfo=None) - self.get_wall_time(timedelta(0))


def get_compared_periods(period: Period, today: date, timezone: ZoneInfo) -> tuple[LocalPeriod, LocalPeriod]:
    """Return the period that contains `today` and the one that it is compared with.

    A day is compared with the same weekday a week earlier. Weeks start on Monday.
    """
    if period is Period.month:
        month = get_month(today)
        previous_month = get_month(month.first - DAY)
        return (
            LocalPeriod(month.first, month.count_days() * DAY, timezone),
            LocalPeriod(previous_month.first, previous_month.count_days() * DAY, timezone),
        )
    first_date, length = (today, DAY) if period is Period.today else (get_week(today).first, WEEK)
    return LocalPeriod(first_date, length, timezone), LocalPeriod(first_date - WEEK, length, timezone)


def get_bucket_size(period: Period) -> timedelta:
    return HOUR if period is Period.today else DAY
