from uuid import uuid4

import pytest

from tests.support.api import gather_statuses, get_json, list_items, list_values, read_refusal
from tests.support.fixed_date import format_instant, format_wall_time
from tests.support.locks import run_behind_employee_lock
from tests.support.staff_time import (
    create_clock_event,
    create_shift,
    get_employee_id,
    get_worked_minutes,
    list_period_statuses,
    publish_shift,
    request_clock_event,
    sync_clock_event,
)


async def test_second_clock_in_from_another_device_is_refused(api, shop, cashier):
    second_device = await api.sign_in(cashier.account["email"])
    await create_clock_event(shop, cashier, "in")

    response = await request_clock_event(shop, second_device, "in", deviceId="phone-2")

    assert read_refusal(response) == (409, "already_clocked_in")
    assert response.json()["message"] == "You’re already clocked in."


async def test_clock_out_without_a_clock_in_is_refused(shop, cashier):
    assert read_refusal(await request_clock_event(shop, cashier, "out")) == (409, "not_clocked_in")


async def test_online_event_has_the_servers_time_and_the_caller_as_author(shop, owner, cashier):
    event = await create_clock_event(
        shop, cashier, "in", occurredAt=format_instant("2027-04-05 07:00"), authorId=owner.account["id"]
    )

    assert (format_wall_time(event["at"]), event["employeeId"]) == (
        "2027-04-05 12:00",
        get_employee_id(cashier),
    )


async def test_clock_out_closes_the_period_and_counts_its_whole_minutes(shop, cashier, set_time):
    set_time(format_instant("2027-04-05 09:00:50"))
    await create_clock_event(shop, cashier, "in")
    set_time(format_instant("2027-04-05 11:30:10"))

    clock = (await create_clock_event(shop, cashier, "out"))["clock"]

    assert (clock["openPeriod"], clock["todayMinutes"]) == (None, 150)


async def test_concurrent_clock_ins_open_one_period(api, shop, cashier):
    responses = await run_behind_employee_lock(
        api, cashier, *(request_clock_event(shop, cashier, "in") for _ in range(4))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
    assert len(await list_items(cashier, "/clock-events")) == 1


async def test_concurrent_clock_outs_store_one_event(shop, cashier):
    await sync_clock_event(shop, cashier, "in", "2027-04-05 09:00")

    assert await gather_statuses(*(request_clock_event(shop, cashier, "out") for _ in range(3))) == [
        201,
        409,
        409,
    ]


async def test_concurrent_repeats_of_an_id_return_the_first_event(api, shop, cashier):
    event_id = str(uuid4())

    events = await run_behind_employee_lock(
        api, cashier, *(create_clock_event(shop, cashier, "in", id=event_id) for _ in range(2))
    )

    assert events[0] == events[1]
    assert await list_values(cashier, "/clock-events", "id") == [event_id]


async def test_id_of_a_clock_in_is_refused_for_a_clock_out(shop, cashier):
    event = await create_clock_event(shop, cashier, "in")

    assert read_refusal(await request_clock_event(shop, cashier, "out", id=event["id"])) == (
        409,
        "id_conflict",
    )


async def test_cashier_cannot_clock_in_at_another_store(shop, cashier, other_store):
    assert read_refusal(await request_clock_event(shop, cashier, "in", store=other_store)) == (
        403,
        "wrong_store",
    )


async def test_clock_lists_published_shifts_from_last_nights_on(shop, cashier):
    await publish_shift(shop, cashier, "2027-04-04 09:00-17:00")
    shifts = [await publish_shift(shop, cashier, f"2027-04-0{day} 22:00-06:00") for day in (4, 5)]
    await create_shift(shop, cashier, "2027-04-07 09:00-17:00")

    clock = await get_json(cashier, "/clock")

    assert [shift["id"] for shift in clock["shifts"]] == [shift["id"] for shift in shifts]


async def test_open_period_is_overdue_after_12_hours(shop, cashier):
    period = (await create_clock_event(shop, cashier, "in"))["clock"]["openPeriod"]

    assert format_wall_time(period["overdueAt"]) == "2027-04-06 00:00"


async def test_reported_leaving_time_frees_the_next_clock_in_and_awaits_review(shop, cashier):
    await sync_clock_event(shop, cashier, "in", "2027-04-02 09:00")

    await create_clock_event(shop, cashier, "out", leftAt=format_instant("2027-04-02 17:00"))

    assert (await request_clock_event(shop, cashier, "in")).status_code == 201
    assert await list_period_statuses(shop, cashier, "2027-04-02") == ["self_reported"]
    assert await get_worked_minutes(shop, cashier, "2027-04-02") == 0


@pytest.mark.parametrize("wall_time", ["2027-04-02 08:59", "2027-04-05 12:01"])
async def test_leaving_time_outside_the_open_period_is_refused(shop, cashier, wall_time):
    await sync_clock_event(shop, cashier, "in", "2027-04-02 09:00")

    response = await request_clock_event(shop, cashier, "out", leftAt=format_instant(wall_time))

    assert read_refusal(response) == (422, "invalid_range")


async def test_clock_in_cannot_be_backdated_with_a_leaving_time(shop, cashier):
    response = await request_clock_event(shop, cashier, "in", leftAt=format_instant("2027-04-05 07:00"))

    assert read_refusal(response) == (422, "invalid_input")
