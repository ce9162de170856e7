from datetime import date

import pytest

from shoplark.core.date_range import DateRange
from shoplark.finance.periods import get_previous_range, list_trend_ranges

TODAY = date(2025, 3, 30)


def parse_range(text):
    return DateRange(*map(date.fromisoformat, text.split("/")))


@pytest.mark.parametrize(
    ("dates", "expected_dates"),
    [
        pytest.param("2025-03-30/2025-03-30", "2025-03-29/2025-03-29", id="day"),
        pytest.param("2025-03-17/2025-03-23", "2025-03-10/2025-03-16", id="week"),
        pytest.param("2025-02-01/2025-02-28", "2025-01-01/2025-01-31", id="month"),
        pytest.param("2024-01-01/2024-12-31", "2023-01-01/2023-12-31", id="leap_year"),
        pytest.param("2025-03-29/2025-04-07", "2025-03-19/2025-03-20", id="unfinished_range"),
        pytest.param("2025-03-01/2025-03-31", "2025-02-01/2025-02-28", id="unfinished_longer_month"),
    ],
)
def test_previous_range_is_comparable(dates, expected_dates):
    assert get_previous_range(parse_range(dates), TODAY) == parse_range(expected_dates)


@pytest.mark.parametrize(
    ("dates", "expected_count"),
    [
        ("2025-01-01/2025-03-03", 62),
        ("2025-01-01/2025-03-04", 3),
        ("2024-02-15/2025-02-14", 13),
        ("2020-06-01/2025-03-30", 6),
    ],
)
def test_trend_covers_each_date_once(dates, expected_count):
    parts = list_trend_ranges(parse_range(dates))

    assert len(parts) == expected_count
    assert [day for part in parts for day in part.list_dates()] == parse_range(dates).list_dates()
