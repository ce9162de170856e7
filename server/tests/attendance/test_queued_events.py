import pytest

from tests.support.api import get_json, read_refusal
from tests.support.fixed_date import format_instant, format_wall_time
from tests.support.staff_time import (
    build_queued_fields,
    create_clock_event,
    get_employee_id,
    get_timesheet_day,
    get_worked_minutes,
    list_period_statuses,
    request_clock_event,
    sync_clock_event,
    sync_work,
)

TODAY = "2027-04-05"


@pytest.mark.parametrize(
    "device_times", [("09:00", "17:00", "17:30"), ("12:00", "20:00", "20:30"), ("06:00", "14:00", "14:30")]
)
async def test_day_synced_at_1730_counts_8_hours_whatever_the_device_clock(
    shop, cashier, set_time, device_times
):
    in_time, out_time, sent_time = (f"{TODAY} {time}" for time in device_times)
    set_time(format_instant(f"{TODAY} 17:30"))

    await sync_clock_event(shop, cashier, "in", in_time, sentAt=format_instant(sent_time))
    await sync_clock_event(shop, cashier, "out", out_time, sentAt=format_instant(sent_time))

    day = await get_timesheet_day(shop, cashier, TODAY)
    [period] = day["periods"]
    assert (day["workedMinutes"], format_wall_time(period["start"]), period["isQueued"]) == (
        480,
        f"{TODAY} 09:00",
        True,
    )


async def test_event_is_no_earlier_than_the_last_server_time(shop, cashier):
    event = await sync_clock_event(
        shop, cashier, "in", f"{TODAY} 06:00", lastServerTime=format_instant(f"{TODAY} 09:00")
    )

    assert format_wall_time(event["at"]) == f"{TODAY} 09:00"


async def test_events_pair_by_time_and_not_by_arrival(shop, cashier):
    await sync_clock_event(shop, cashier, "out", f"{TODAY} 11:00")
    await sync_clock_event(shop, cashier, "in", f"{TODAY} 09:00")

    assert await get_worked_minutes(shop, cashier, TODAY) == 120


async def test_overlapping_periods_from_two_devices_count_once(shop, cashier):
    await sync_work(shop, cashier, f"{TODAY} 06:00-10:00")
    await sync_work(shop, cashier, f"{TODAY} 08:00-11:00", deviceId="phone-2")

    assert await get_worked_minutes(shop, cashier, TODAY) == 300


async def test_second_clock_in_is_stored_and_goes_to_review(shop, cashier):
    await sync_work(shop, cashier, f"{TODAY} 08:00-11:00")

    await sync_clock_event(shop, cashier, "in", f"{TODAY} 08:05")

    assert await list_period_statuses(shop, cashier, TODAY) == ["counted", "missing_clock_out"]
    assert (await get_json(cashier, "/clock"))["openPeriod"] is None


async def test_clock_out_without_a_clock_in_is_stored_and_goes_to_review(shop, cashier):
    await sync_clock_event(shop, cashier, "out", f"{TODAY} 11:00")

    assert await list_period_statuses(shop, cashier, TODAY) == ["missing_clock_in"]


async def test_forgotten_clock_in_does_not_take_the_next_days_clock_out(shop, cashier):
    await sync_clock_event(shop, cashier, "in", "2027-04-04 09:00")

    await sync_work(shop, cashier, f"{TODAY} 09:00-11:00")

    assert await list_period_statuses(shop, cashier, "2027-04-04") == ["missing_clock_out"]
    assert await get_worked_minutes(shop, cashier, TODAY) == 120


async def test_queued_repeat_of_an_online_event_changes_nothing(shop, cashier):
    event = await create_clock_event(shop, cashier, "in")

    assert await sync_clock_event(shop, cashier, "in", f"{TODAY} 11:58", id=event["id"]) == event


async def test_shared_device_records_author_and_sender_without_the_authors_clock(shop, cashier):
    sender = await shop.add_member("cashier")

    event = await sync_clock_event(shop, sender, "in", f"{TODAY} 09:00", authorId=cashier.account["id"])

    assert (event["employeeId"], event["senderId"], event["clock"]) == (
        get_employee_id(cashier),
        sender.account["id"],
        None,
    )
    assert (await get_json(sender, "/clock"))["openPeriod"] is None


async def test_deactivated_member_can_send_earlier_events(shop, cashier):
    await shop.deactivate_member(cashier)

    await sync_work(shop, cashier, f"{TODAY} 09:00-11:00")

    assert await get_worked_minutes(shop, cashier, TODAY) == 120


@pytest.mark.parametrize(
    ("event_time", "sent_time", "expected_code"),
    [
        (f"{TODAY} 12:30", f"{TODAY} 13:00", "access_ended"),
        (f"{TODAY} 09:00", "2027-04-12 12:01", "no_company"),
    ],
)
async def test_deactivated_member_cannot_send_later_events_or_after_7_days(
    shop, cashier, set_time, event_time, sent_time, expected_code
):
    await shop.deactivate_member(cashier)
    set_time(format_instant(sent_time))

    response = await request_clock_event(
        shop, cashier, "in", **build_queued_fields(format_instant(event_time))
    )

    assert read_refusal(response) == (403, expected_code)


async def test_deactivated_member_cannot_clock_in_online(shop, cashier):
    await shop.deactivate_member(cashier)

    assert read_refusal(await request_clock_event(shop, cashier, "in")) == (403, "permission_denied")
