from uuid import uuid4

import pytest

from tests.support.api import gather_statuses, list_items, list_values, read_json, read_refusal
from tests.support.fixed_date import format_instant, format_wall_time, parse_interval
from tests.support.staff_time import (
    build_store_week,
    create_approved_leave,
    create_shift,
    get_schedule,
    publish_shift,
    request_shift,
)

MONDAY_SHIFT = "2027-04-12 09:00-17:00"


@pytest.mark.parametrize(
    ("fields", "expected_code", "expected_field"),
    [
        ({"end": format_instant("2027-04-12 08:00")}, "invalid_range", "end"),
        ({"end": format_instant("2027-04-12 09:00")}, "invalid_range", "end"),
        ({"end": format_instant("2027-04-13 01:01")}, "shift_too_long", "end"),
        ({"breakMin": 480}, "break_too_long", "breakMin"),
    ],
)
async def test_invalid_times_are_refused_on_creation_and_on_change(
    shop, owner, cashier, fields, expected_code, expected_field
):
    creation = await request_shift(shop, cashier, MONDAY_SHIFT, **fields)
    shift = await create_shift(shop, cashier, MONDAY_SHIFT)
    change = await owner.patch(f"/shifts/{shift['id']}", json=fields)

    assert read_refusal(creation) == read_refusal(change) == (422, expected_code)
    assert list(creation.json()["fields"]) == [expected_field]


async def test_overnight_shift_of_16_hours_belongs_to_the_week_in_which_it_starts(shop, cashier):
    await create_shift(shop, cashier, "2027-04-18 22:00-14:00", breakMin=60)

    schedules = [await get_schedule(shop, week_start) for week_start in ("2027-04-12", "2027-04-19")]

    assert [schedule["scheduledMinutes"] for schedule in schedules] == [15 * 60, 0]


async def test_shift_that_overlaps_one_in_another_store_is_refused(shop, cashier, other_store):
    await create_shift(shop, cashier, "2027-04-11 22:00-09:01", store=other_store)

    assert read_refusal(await request_shift(shop, cashier, MONDAY_SHIFT)) == (409, "shift_overlap")


async def test_shift_can_start_when_another_ends(shop, cashier):
    await create_shift(shop, cashier, MONDAY_SHIFT)

    assert (await request_shift(shop, cashier, "2027-04-12 17:00-20:00")).status_code == 201


async def test_concurrent_overlapping_shifts_create_one(shop, cashier):
    statuses = await gather_statuses(*(request_shift(shop, cashier, MONDAY_SHIFT) for _ in range(4)))

    assert statuses == [201, 409, 409, 409]


async def test_concurrent_moves_to_the_same_time_move_one_shift(shop, owner, cashier):
    shifts = [await create_shift(shop, cashier, f"2027-04-{day} 09:00-17:00") for day in (13, 14)]

    statuses = await gather_statuses(
        *(owner.patch(f"/shifts/{shift['id']}", json=parse_interval(MONDAY_SHIFT)) for shift in shifts)
    )

    assert statuses == [200, 409]


async def test_concurrent_repeats_of_an_id_create_one_shift(shop, owner, cashier):
    shift_id = str(uuid4())

    statuses = await gather_statuses(
        *(request_shift(shop, cashier, MONDAY_SHIFT, id=shift_id) for _ in range(3))
    )

    assert statuses == [201, 201, 201]
    assert await list_values(owner, "/shifts", "id") == [shift_id]


@pytest.mark.parametrize("changed_fields", [{"end": format_instant("2027-04-12 18:00")}, {"breakMin": 30}])
async def test_known_id_with_other_content_is_refused(shop, cashier, changed_fields):
    shift = await create_shift(shop, cashier, MONDAY_SHIFT)

    response = await request_shift(shop, cashier, MONDAY_SHIFT, id=shift["id"], **changed_fields)

    assert read_refusal(response) == (409, "id_conflict")


async def test_shift_can_move_over_its_own_earlier_time(shop, owner, cashier):
    shift = await create_shift(shop, cashier, MONDAY_SHIFT, breakMin=30)

    moved_shift = read_json(
        await owner.patch(f"/shifts/{shift['id']}", json=parse_interval("2027-04-12 10:00-18:00"))
    )

    assert (format_wall_time(moved_shift["start"]), moved_shift["breakMin"]) == ("2027-04-12 10:00", 30)


async def test_shift_on_approved_leave_is_refused(shop, cashier):
    await create_approved_leave(shop, cashier, "2027-04-12")

    assert read_refusal(await request_shift(shop, cashier, MONDAY_SHIFT)) == (409, "on_leave")


async def test_half_day_of_leave_allows_a_shift(shop, cashier):
    await create_approved_leave(shop, cashier, "2027-04-12", halfDay=True)

    assert (await request_shift(shop, cashier, "2027-04-12 13:00-17:00")).status_code == 201


async def test_deactivated_member_gets_no_shift(shop, cashier):
    await shop.deactivate_member(cashier)

    assert read_refusal(await request_shift(shop, cashier, MONDAY_SHIFT)) == (409, "not_on_team")


async def test_manager_cannot_reach_another_stores_schedule_or_staff(shop, manager, cashier, other_store):
    other_cashier = await shop.add_member("cashier", store=other_store)
    shift = await create_shift(shop, other_cashier, "2027-04-13 09:00-17:00", store=other_store)
    other_week = build_store_week(other_store, "2027-04-12")

    responses = [
        await request_shift(shop, cashier, MONDAY_SHIFT, scheduler=manager, store=other_store),
        await request_shift(shop, other_cashier, MONDAY_SHIFT, scheduler=manager),
        await manager.patch(f"/shifts/{shift['id']}", json={"breakMin": 5}),
        await manager.delete(f"/shifts/{shift['id']}"),
        await manager.get("/schedule", params=other_week),
        await manager.post("/schedule/copy", json=other_week),
        await manager.post("/schedule/publish", json=other_week),
    ]

    assert set(map(read_refusal, responses)) == {(403, "wrong_store")}
    assert await list_items(manager, "/shifts") == []


async def test_cashier_lists_only_their_own_published_shifts(shop, manager, cashier):
    shift = await publish_shift(shop, cashier, MONDAY_SHIFT)
    await publish_shift(shop, manager, MONDAY_SHIFT)
    await create_shift(shop, cashier, "2027-04-13 09:00-17:00")

    assert await list_values(cashier, "/shifts", "id") == [shift["id"]]


async def test_date_filter_includes_a_shift_from_the_night_before(shop, owner, cashier):
    await create_shift(shop, cashier, "2027-04-11 09:00-17:00")
    night_shift = await create_shift(shop, cashier, "2027-04-11 22:00-06:00")
    await create_shift(shop, cashier, "2027-04-13 00:00-08:00")

    shift_ids = await list_values(owner, "/shifts", "id", to="2027-04-12", **{"from": "2027-04-12"})

    assert shift_ids == [night_shift["id"]]


async def test_manager_cannot_change_their_own_past_shifts(shop, manager):
    shift = await publish_shift(shop, manager, "2027-03-01 09:00-17:00", breakMin=30)

    responses = [
        await request_shift(shop, manager, "2027-03-02 06:00-21:00", scheduler=manager),
        await manager.patch(f"/shifts/{shift['id']}", json={"breakMin": 0}),
        await manager.delete(f"/shifts/{shift['id']}"),
    ]

    assert set(map(read_refusal, responses)) == {(403, "own_record")}
