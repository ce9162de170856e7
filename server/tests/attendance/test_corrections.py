import asyncio
from collections import Counter
from uuid import uuid4

import pytest

from tests.support.api import gather_statuses, list_values, read_refusal
from tests.support.fixed_date import format_instant, format_wall_time
from tests.support.staff_time import (
    correct_time,
    create_clock_event,
    get_first_period_id,
    get_timesheet,
    get_worked_minutes,
    list_notification_kinds,
    list_period_statuses,
    request_clock_event,
    request_correction,
    sync_clock_event,
    sync_work,
)

DAY = "2027-04-02"


async def test_changed_period_keeps_the_original_in_the_history(shop, manager, cashier):
    await sync_work(shop, cashier, f"{DAY} 09:30-17:00")
    period_id = await get_first_period_id(shop, cashier, DAY)

    await correct_time(manager, cashier, f"{DAY} 09:00-17:00", periodId=period_id, reason="Flat battery")

    timesheet = await get_timesheet(shop, cashier, DAY)
    [correction] = timesheet["corrections"]
    assert (timesheet["workedMinutes"], correction["reason"]) == (480, "Flat battery")
    assert [format_wall_time(correction[name]) for name in ("oldStart", "start")] == [
        f"{DAY} 09:30",
        f"{DAY} 09:00",
    ]
    assert Counter(await list_values(cashier, "/clock-events", "removalId")) == {correction["id"]: 2, None: 2}


async def test_unchanged_times_confirm_a_long_period(shop, manager, cashier):
    await sync_work(shop, cashier, f"{DAY} 06:00-20:00")

    await correct_time(
        manager, cashier, f"{DAY} 06:00-20:00", periodId=await get_first_period_id(shop, cashier, DAY)
    )

    assert await get_worked_minutes(shop, cashier, DAY) == 14 * 60


async def test_correction_without_times_removes_the_period(shop, manager, cashier):
    await sync_work(shop, cashier, f"{DAY} 09:00-17:00")

    await correct_time(manager, cashier, periodId=await get_first_period_id(shop, cashier, DAY))

    assert await list_period_statuses(shop, cashier, DAY) == []


async def test_added_clock_out_frees_the_next_clock_in(shop, manager, cashier):
    await sync_clock_event(shop, cashier, "in", f"{DAY} 09:00")

    await correct_time(
        manager, cashier, f"{DAY} 09:00-17:00", periodId=await get_first_period_id(shop, cashier, DAY)
    )

    assert (await request_clock_event(shop, cashier, "in")).status_code == 201


async def test_added_clock_in_pairs_with_the_persons_clock_out(shop, manager, cashier):
    await correct_time(manager, cashier, start=format_instant("2027-04-05 09:00"))

    assert (await create_clock_event(shop, cashier, "out"))["clock"]["todayMinutes"] == 180


async def test_added_clock_in_cannot_take_the_clock_out_of_a_later_period(shop, manager, cashier):
    await sync_work(shop, cashier, "2027-04-05 09:00-11:00")

    response = await request_correction(manager, cashier, start=format_instant("2027-04-05 06:00"))

    assert read_refusal(response) == (409, "clock_out_required")


@pytest.mark.parametrize(
    ("added_times", "expected_hours"), [("07:00-09:05", 10), ("10:00-12:00", 8), ("16:00-18:00", 9)]
)
async def test_added_period_that_overlaps_a_clocked_one_counts_once(
    shop, manager, cashier, added_times, expected_hours
):
    await sync_work(shop, cashier, f"{DAY} 09:00-17:00")

    await correct_time(manager, cashier, f"{DAY} {added_times}")

    assert await list_period_statuses(shop, cashier, DAY) == ["counted", "counted"]
    assert await get_worked_minutes(shop, cashier, DAY) == expected_hours * 60


async def test_late_clock_in_within_a_corrected_period_does_not_clock_the_person_in(shop, manager, cashier):
    await correct_time(manager, cashier, "2027-04-05 08:00-11:00")

    event = await sync_clock_event(shop, cashier, "in", "2027-04-05 08:02")

    assert event["clock"]["openPeriod"] is None


async def test_period_cannot_be_added_after_an_open_one(shop, manager, cashier):
    await sync_clock_event(shop, cashier, "in", "2027-04-05 07:00")

    assert read_refusal(await request_correction(manager, cashier, "2027-04-05 09:00-11:00")) == (
        409,
        "still_clocked_in",
    )


async def test_correction_of_a_period_that_has_since_closed_is_refused(shop, manager, cashier):
    await sync_clock_event(shop, cashier, "in", f"{DAY} 09:00")
    period_id = await get_first_period_id(shop, cashier, DAY)
    await sync_clock_event(shop, cashier, "out", f"{DAY} 18:00")

    response = await request_correction(manager, cashier, f"{DAY} 09:00-17:00", periodId=period_id)

    assert read_refusal(response) == (409, "period_changed")


async def test_period_of_another_person_is_refused(shop, manager, cashier):
    await sync_work(shop, manager, f"{DAY} 09:00-17:00")

    response = await request_correction(
        manager, cashier, periodId=await get_first_period_id(shop, manager, DAY)
    )

    assert read_refusal(response) == (409, "period_changed")


async def test_one_of_two_concurrent_corrections_applies(shop, owner, manager, cashier):
    await sync_work(shop, cashier, f"{DAY} 09:00-17:00")
    period_id = await get_first_period_id(shop, cashier, DAY)

    statuses = await gather_statuses(
        *(
            request_correction(author, cashier, f"{DAY} 09:00-18:00", periodId=period_id)
            for author in (owner, manager)
        )
    )

    assert statuses == [204, 409]


async def test_repeated_correction_is_applied_audited_and_notified_once(shop, manager, cashier):
    correction_id = str(uuid4())

    await asyncio.gather(
        *(correct_time(manager, cashier, f"{DAY} 09:00-17:00", id=correction_id) for _ in range(2))
    )

    assert await list_period_statuses(shop, cashier, DAY) == ["counted"]
    assert await list_notification_kinds(cashier) == await shop.list_audit_actions() == ["time_corrected"]


@pytest.mark.parametrize(
    ("fields", "expected_code", "expected_field"),
    [
        ({"end": format_instant(f"{DAY} 08:00")}, "invalid_range", "end"),
        ({"end": format_instant("2027-04-03 09:01")}, "period_too_long", "end"),
        ({"end": format_instant("2027-04-05 12:01")}, "time_in_future", "end"),
        ({"start": None}, "invalid_input", "start"),
        ({"reason": " "}, "invalid_input", "reason"),
    ],
)
async def test_invalid_correction_is_refused_at_its_field(
    owner, cashier, fields, expected_code, expected_field
):
    response = await request_correction(owner, cashier, f"{DAY} 09:00-17:00", **fields)

    assert read_refusal(response) == (422, expected_code)
    assert list(response.json()["fields"]) == [expected_field]


async def test_manager_cannot_correct_their_own_time(manager):
    assert read_refusal(await request_correction(manager, manager, f"{DAY} 09:00-17:00")) == (
        403,
        "own_record",
    )


async def test_owner_corrects_their_own_time(shop, owner):
    await correct_time(owner, owner, f"{DAY} 09:00-17:00", storeId=shop.store["id"])

    assert await get_worked_minutes(shop, owner, DAY) == 480


async def test_manager_cannot_correct_the_owner_or_another_stores_staff(shop, owner, manager, other_store):
    clients = [owner, await shop.add_member("cashier", store=other_store)]

    responses = [await request_correction(manager, client, f"{DAY} 09:00-17:00") for client in clients]

    assert set(map(read_refusal, responses)) == {(403, "wrong_store")}
