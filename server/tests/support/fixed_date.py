"""A fixed present for the tests of staff time and pay: noon on Monday 5 April 2027 in New York."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from shoplark.accounts.tokens import TOKEN_LIFETIMES

NEW_YORK = "America/New_York"


def format_instant(wall_time, timezone=NEW_YORK):
    """Return the ISO 8601 instant of a wall time such as "2027-03-08 09:00"."""
    return datetime.fromisoformat(wall_time).replace(tzinfo=ZoneInfo(timezone)).isoformat()


def format_wall_time(instant, timezone=NEW_YORK):
    return instant and f"{datetime.fromisoformat(instant).astimezone(ZoneInfo(timezone)):%Y-%m-%d %H:%M}"


def parse_interval(interval, timezone=NEW_YORK):
    """Return `start` and `end` of "2027-03-08 22:00-06:00". An earlier end is on the next date."""
    day, times = interval.split()
    start, end = (datetime.fromisoformat(f"{day} {time}") for time in times.split("-"))
    if end < start:
        end += timedelta(days=1)
    return {"start": format_instant(str(start), timezone), "end": format_instant(str(end), timezone)}


NOW = format_instant("2027-04-05 12:00")


@pytest.fixture(autouse=True)
def freeze_time(set_time, monkeypatch):
    """Stop the clock at `NOW`, with tokens that stay valid when a test moves it forward."""
    monkeypatch.setitem(TOKEN_LIFETIMES, "access", timedelta(days=3650))
    set_time(NOW)
