import pytest

from tests.support.shop import create_shop
from tests.support.staff_time import (
    create_clock_event,
    create_shift,
    get_timesheet,
    get_timesheet_day,
    get_worked_minutes,
    list_period_statuses,
    publish_shift,
    sync_work,
)

DAY = "2027-03-08"


@pytest.mark.parametrize(("local_date", "expected_hours"), [("2027-10-30", 9), ("2027-03-27", 7)])
async def test_night_in_berlin_is_elapsed_time_on_its_start_date(api, set_time, local_date, expected_hours):
    shop = await create_shop(api, timezone="Europe/Berlin")
    set_time("2027-11-01T12:00Z")

    await sync_work(shop, shop.owner, f"{local_date} 22:00-06:00")

    assert await get_worked_minutes(shop, shop.owner, local_date) == expected_hours * 60


async def test_periods_in_two_stores_add_up_before_overtime(shop, owner, other_store):
    await sync_work(shop, owner, f"{DAY} 07:00-12:00")
    await sync_work(shop, owner, f"{DAY} 13:00-18:00", store=other_store)

    day = await get_timesheet_day(shop, owner, DAY)

    assert (day["workedMinutes"], day["overtimeMinutes"]) == (600, 120)


@pytest.mark.parametrize(
    ("clocked_times", "expected_break_minutes", "expected_worked_minutes"),
    [
        (["09:00-17:00"], 30, 450),
        (["09:00-12:00", "12:20-17:00"], 10, 450),
        (["09:00-12:00", "13:00-17:00"], 0, 420),
        (["09:00-09:10"], 10, 0),
        (["18:00-20:00"], 0, 120),
    ],
)
async def test_break_is_the_shifts_less_time_clocked_out(
    shop, cashier, clocked_times, expected_break_minutes, expected_worked_minutes
):
    await publish_shift(shop, cashier, f"{DAY} 09:00-17:00", breakMin=30)
    for times in clocked_times:
        await sync_work(shop, cashier, f"{DAY} {times}")

    day = await get_timesheet_day(shop, cashier, DAY)

    assert (day["breakMinutes"], day["workedMinutes"]) == (expected_break_minutes, expected_worked_minutes)


async def test_draft_shift_deducts_no_break(shop, cashier):
    await create_shift(shop, cashier, f"{DAY} 09:00-17:00", breakMin=30)

    await sync_work(shop, cashier, f"{DAY} 09:00-17:00")

    assert await get_worked_minutes(shop, cashier, DAY) == 480


async def test_break_clocked_after_midnight_is_not_deducted_again(shop, cashier):
    await publish_shift(shop, cashier, f"{DAY} 22:00-06:00", breakMin=30)

    await sync_work(shop, cashier, f"{DAY} 22:00-02:00")
    await sync_work(shop, cashier, "2027-03-09 02:30-06:00")

    assert (await get_timesheet(shop, cashier, DAY))["workedMinutes"] == 450


async def test_clocked_break_is_not_deducted_again_while_the_next_period_runs(shop, cashier):
    await publish_shift(shop, cashier, "2027-04-05 08:00-16:00", breakMin=30)
    await sync_work(shop, cashier, "2027-04-05 08:00-11:30")

    clock = (await create_clock_event(shop, cashier, "in"))["clock"]

    assert clock["todayMinutes"] == 210


@pytest.mark.parametrize(
    ("end_time", "expected_status", "expected_minutes"), [("18:00", "counted", 720), ("18:01", "too_long", 0)]
)
async def test_period_over_12_hours_is_unpaid(shop, cashier, end_time, expected_status, expected_minutes):
    await sync_work(shop, cashier, f"{DAY} 06:00-{end_time}")

    assert await list_period_statuses(shop, cashier, DAY) == [expected_status]
    assert await get_worked_minutes(shop, cashier, DAY) == expected_minutes


@pytest.mark.parametrize(
    ("shift_times", "expected_status"),
    [
        (["06:00-20:00"], "counted"),
        (["06:00-13:00", "13:00-20:00"], "counted"),
        (["06:00-14:00"], "too_long"),
        (["12:00-20:00"], "too_long"),
    ],
)
async def test_long_period_counts_if_published_shifts_cover_it(shop, cashier, shift_times, expected_status):
    for times in shift_times:
        await publish_shift(shop, cashier, f"{DAY} {times}")

    await sync_work(shop, cashier, f"{DAY} 05:50-20:10")

    assert await list_period_statuses(shop, cashier, DAY) == [expected_status]
