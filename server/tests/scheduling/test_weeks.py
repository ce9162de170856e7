import asyncio

import pytest

from tests.support.api import check_no_content, list_values, read_json
from tests.support.fixed_date import format_wall_time
from tests.support.staff_time import (
    build_store_week,
    create_approved_leave,
    create_shift,
    get_employee_id,
    get_schedule,
    list_notification_kinds,
    publish_shift,
    publish_week,
)

WEEK_START = "2027-04-12"


async def copy_previous_week(shop, week_start):
    return read_json(await shop.owner.post("/schedule/copy", json=build_store_week(shop.store, week_start)))


def get_row(schedule, client):
    [row] = [row for row in schedule["rows"] if row["employeeId"] == get_employee_id(client)]
    return row


async def test_grid_shows_each_persons_hours_and_leave(shop, manager, cashier):
    await publish_shift(shop, cashier, "2027-04-12 09:00-17:00", breakMin=30)
    await create_shift(shop, manager, "2027-04-12 09:00-13:00")
    leave = await create_approved_leave(shop, cashier, "2027-04-16", "2027-04-20")

    schedule = await get_schedule(shop, "2027-04-15", client=manager)

    row = get_row(schedule, cashier)
    assert (schedule["weekStart"], schedule["scheduledMinutes"], schedule["unpublishedCount"]) == (
        WEEK_START,
        690,
        1,
    )
    assert (row["scheduledMinutes"], [absence["id"] for absence in row["absences"]]) == (450, [leave["id"]])


async def test_former_member_keeps_a_row_while_they_have_shifts(shop, cashier):
    await create_shift(shop, cashier, "2027-04-12 09:00-17:00")

    await shop.deactivate_member(cashier)

    assert not get_row(await get_schedule(shop, WEEK_START), cashier)["canTakeShifts"]


async def test_copy_keeps_local_times_across_a_clock_change(shop, cashier):
    await publish_shift(shop, cashier, "2027-03-08 09:00-17:00", breakMin=30)

    await copy_previous_week(shop, "2027-03-15")

    [shift] = get_row(await get_schedule(shop, "2027-03-15"), cashier)["shifts"]
    assert [format_wall_time(shift[name]) for name in ("start", "end")] == [
        "2027-03-15 09:00",
        "2027-03-15 17:00",
    ]
    assert (shift["breakMin"], shift["published"]) == (30, False)


async def test_copy_reports_each_shift_that_it_skips(shop, manager, cashier):
    for day in ("05", "06", "07", "12"):
        await create_shift(shop, cashier, f"2027-04-{day} 09:00-17:00")
    await create_approved_leave(shop, cashier, "2027-04-13")
    await create_shift(shop, manager, "2027-04-08 09:00-17:00")
    await shop.deactivate_member(manager)

    result = await copy_previous_week(shop, WEEK_START)

    assert result["copiedCount"] == 1
    assert [(format_wall_time(shift["start"]), shift["code"]) for shift in result["skipped"]] == [
        ("2027-04-12 09:00", "shift_overlap"),
        ("2027-04-13 09:00", "on_leave"),
        ("2027-04-15 09:00", "not_on_team"),
    ]


async def test_copy_skips_a_shift_that_a_clock_change_makes_too_long(shop, cashier):
    await create_shift(shop, cashier, "2027-10-30 18:00-10:00")

    result = await copy_previous_week(shop, "2027-11-01")

    assert [shift["code"] for shift in result["skipped"]] == ["shift_too_long"]


async def test_concurrent_copies_create_each_shift_once(shop, cashier):
    await create_shift(shop, cashier, "2027-04-05 09:00-17:00")

    results = await asyncio.gather(*(copy_previous_week(shop, WEEK_START) for _ in range(2)))

    assert sorted(result["copiedCount"] for result in results) == [0, 1]


async def test_publishing_covers_one_store_and_week(shop, cashier, other_store):
    shift = await create_shift(shop, cashier, "2027-04-12 09:00-17:00")
    await create_shift(shop, cashier, "2027-04-13 09:00-17:00", store=other_store)
    await create_shift(shop, cashier, "2027-04-19 00:00-08:00")

    result = await publish_week(shop, WEEK_START)

    assert result == {"publishedCount": 1}
    assert await list_values(cashier, "/shifts", "id") == [shift["id"]]


async def test_publishing_notifies_once_those_with_new_shifts(shop, manager, cashier):
    for day in (12, 13):
        await create_shift(shop, cashier, f"2027-04-{day} 09:00-17:00")

    await asyncio.gather(*(publish_week(shop, WEEK_START) for _ in range(2)))

    assert await list_notification_kinds(cashier) == ["schedule_published"]
    assert await list_notification_kinds(manager) == []


async def test_reassigning_a_published_shift_notifies_both_people(shop, owner, manager, cashier):
    shift = await publish_shift(shop, cashier, "2027-04-12 09:00-17:00")

    await owner.patch(f"/shifts/{shift['id']}", json={"employeeId": get_employee_id(manager)})

    assert await list_notification_kinds(cashier) == ["schedule_published", "shift_changed"]
    assert await list_notification_kinds(manager) == ["shift_changed"]


@pytest.mark.parametrize(("add_shift", "is_notified"), [(publish_shift, True), (create_shift, False)])
async def test_deleting_a_shift_notifies_only_if_it_was_published(
    shop, owner, cashier, add_shift, is_notified
):
    shift = await add_shift(shop, cashier, "2027-04-12 09:00-17:00")

    check_no_content(await owner.delete(f"/shifts/{shift['id']}"))

    assert ("shift_changed" in await list_notification_kinds(cashier)) is is_notified
