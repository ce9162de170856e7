from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from shoplark.activities.results import MAX_BUCKETS, plan_buckets
from tests.support.activities import create_published_activity, place_order, request_order, request_settlement


async def test_results_add_up_the_own_booked_orders(shop, product, activity, channel):
    await place_order(channel, activity, externalRef="A", qty=2, total="48.00")
    await place_order(channel, activity, total="20.00")
    await request_order(channel, activity, qty=8)
    await place_order(channel, await create_published_activity(shop, product))
    await request_settlement(channel, "A", fee="1.44")

    results = await activity.get_results()

    assert (results["income"], results["grossProfit"], results["fees"]) == ("68.00", "30.80", "1.44")
    assert results["unsettledTotal"] == "20.00"
    assert (results["orderCount"], results["refusedOrderCount"]) == (2, 1)
    assert sum(bucket["qty"] for bucket in results["buckets"]) == 3


async def test_draft_without_dates_has_empty_results(draft):
    await draft.update_fields(start=None, end=None)

    results = await draft.get_results()

    assert (results["income"], [bucket["qty"] for bucket in results["buckets"]]) == ("0.00", [0])


async def test_daily_buckets_follow_local_midnight_across_a_clock_change(shop, product, channel, set_time):
    set_time("2025-03-08T12:00-05:00")
    activity = await create_published_activity(shop, product, end="2025-03-20T12:00:00Z")
    for qty, instant in enumerate(["2025-03-09T23:59-04:00", "2025-03-10T00:00-04:00"], 1):
        set_time(instant)
        await place_order(channel, activity, qty=qty)

    assert (await activity.get_results())["buckets"][:3] == [
        {"start": "2025-03-08T05:00:00Z", "qty": 0},
        {"start": "2025-03-09T05:00:00Z", "qty": 1},
        {"start": "2025-03-10T04:00:00Z", "qty": 2},
    ]


async def test_buckets_include_an_order_outside_the_sale_window(activity, channel, set_time):
    set_time("2025-03-08T12:00Z")
    await place_order(channel, activity)

    assert (await activity.get_results())["buckets"][0]["qty"] == 1


@pytest.mark.parametrize(
    ("first", "expected_hours"),
    [("2027-03-14T05:30Z", [0, 1, 3, 4, 5]), ("2027-11-07T04:30Z", [0, 1, 2, 3])],
    ids=["skipped_hour", "repeated_hour"],
)
def test_hourly_buckets_name_each_local_hour_once(first, expected_hours):
    timezone, first = ZoneInfo("America/New_York"), datetime.fromisoformat(first)

    _, starts = plan_buckets(first, first + timedelta(hours=4), timezone)

    assert [start.astimezone(timezone).hour for start in starts] == expected_hours


@pytest.mark.parametrize("duration_hours", [0, 20, 60, 150, 300, 9000])
@pytest.mark.parametrize(
    ("zone_name", "change_date"),
    [
        ("America/New_York", "2025-03-09"),
        ("America/New_York", "2025-11-02"),
        ("America/Santiago", "2025-09-07"),  # At midnight.
        ("Australia/Lord_Howe", "2025-10-05"),  # By 30 minutes.
        ("Pacific/Chatham", "2025-09-28"),  # At 02:45.
    ],
)
def test_buckets_cover_any_range_that_starts_near_a_clock_change(zone_name, change_date, duration_hours):
    timezone = ZoneInfo(zone_name)
    midnight = datetime.fromisoformat(change_date).replace(tzinfo=timezone).astimezone(UTC)
    for minutes in range(-60, 300, 10):
        first = midnight + timedelta(minutes=minutes)
        last = first + timedelta(hours=duration_hours)

        bucket_hours, starts = plan_buckets(first, last, timezone)

        assert starts[0] <= first
        assert timedelta(0) <= last - starts[-1] < timedelta(hours=bucket_hours + 1)
        assert len(starts) <= MAX_BUCKETS + 2
