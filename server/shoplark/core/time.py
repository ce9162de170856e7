"""The server clock, local day boundaries, and the correction of device clocks."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

MAX_EVENT_AGE = timedelta(days=366)
MINUTE = timedelta(minutes=1)


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, timezone: ZoneInfo) -> date:
    return instant.astimezone(timezone).date()


def is_same_local_day(first: datetime, second: datetime, timezone: ZoneInfo) -> bool:
    return get_local_date(first, timezone) == get_local_date(second, timezone)


def convert_to_utc(wall_time: datetime, timezone: ZoneInfo) -> datetime:
    """Return the instant at which clocks in `timezone` first show the naive `wall_time`."""
    return wall_time.replace(tzinfo=timezone).astimezone(UTC)


def get_day_start(local_date: date, timezone: ZoneInfo) -> datetime:
    return convert_to_utc(datetime.combine(local_date, time.min), timezone)


def truncate_to_minute(instant: datetime) -> datetime:
    return instant.replace(second=0, microsecond=0)


def count_minutes(start: datetime, end: datetime) -> int:
    return (end - start) // MINUTE


def correct_device_time(
    *, occurred_at: datetime, sent_at: datetime, now: datetime, last_server_time: datetime | None = None
) -> datetime:
    """Return the server time of an event that a device stamped `occurred_at`.

    `occurred_at` and `sent_at` come from the same device clock, so their difference is the event's
    age however wrong that clock is. The result lies between `last_server_time` and `now`.
    """
    age = min(sent_at - occurred_at, MAX_EVENT_AGE)
    if last_server_time is not None:
        age = min(age, now - last_server_time)
    return now - max(age, timedelta(0))
