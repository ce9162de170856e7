import pytest

from tests.support.api import get_json, list_items
from tests.support.staff_time import (
    build_store_week,
    create_clock_event,
    get_employee_id,
    publish_shift,
    sync_clock_event,
    sync_work,
)


def list_employee_ids(items):
    return [item["employeeId"] for item in items]


async def test_manager_sees_who_is_working_in_their_store(shop, owner, manager, cashier, other_store):
    await sync_clock_event(shop, cashier, "in", "2027-04-05 08:00")
    await sync_clock_event(shop, owner, "in", "2027-04-05 09:00")
    await create_clock_event(
        shop, await shop.add_member("cashier", store=other_store), "in", store=other_store
    )

    attendance = await get_json(manager, "/attendance")

    assert list_employee_ids(attendance["working"]) == [get_employee_id(cashier), get_employee_id(owner)]


async def test_missed_clock_out_goes_to_whoever_can_correct_it(shop, owner, manager, cashier):
    await sync_clock_event(shop, cashier, "in", "2027-04-01 09:00")
    await sync_clock_event(shop, manager, "in", "2027-04-02 09:00")

    owner_view, manager_view = [await get_json(client, "/attendance") for client in (owner, manager)]

    assert owner_view["working"] == []
    assert list_employee_ids(owner_view["needsReview"]) == [
        get_employee_id(cashier),
        get_employee_id(manager),
    ]
    assert list_employee_ids(manager_view["needsReview"]) == [get_employee_id(cashier)]


async def test_summary_compares_the_weeks_hours_with_the_published_schedule(shop, owner, cashier):
    await publish_shift(shop, cashier, "2027-03-07 09:00-17:00")
    await publish_shift(shop, cashier, "2027-03-08 09:00-17:00", breakMin=30)
    await sync_work(shop, cashier, "2027-03-07 22:00-02:00")
    await sync_work(shop, cashier, "2027-03-08 09:00-19:00")
    await sync_clock_event(shop, cashier, "in", "2027-03-09 09:00")

    [summary] = (await get_json(owner, "/timesheets", **build_store_week(shop.store, "2027-03-08")))[
        "timesheets"
    ]

    expected = {"workedMinutes": 570, "overtimeMinutes": 90, "scheduledMinutes": 450, "reviewCount": 1}
    assert expected.items() <= summary.items()


@pytest.mark.parametrize(("week_start", "expected_count"), [("2027-03-08", 1), ("2027-03-15", 0)])
async def test_former_member_is_listed_only_in_weeks_with_time(
    shop, owner, cashier, week_start, expected_count
):
    await sync_work(shop, cashier, "2027-03-08 09:00-17:00")
    await shop.deactivate_member(cashier)

    week = await get_json(owner, "/timesheets", **build_store_week(shop.store, week_start))

    assert len(week["timesheets"]) == expected_count


async def test_time_is_readable_by_the_person_and_their_manager_only(shop, manager, cashier, other_store):
    await create_clock_event(shop, cashier, "in")
    clients = [
        cashier,
        manager,
        await shop.add_member("cashier"),
        await shop.add_member("manager", store=other_store),
    ]
    path = f"/timesheets/{get_employee_id(cashier)}?weekStart=2027-04-05"

    assert [(await client.get(path)).status_code for client in clients] == [200, 200, 403, 403]
    assert [len(await list_items(client, "/clock-events")) for client in clients] == [1, 1, 0, 0]
