from uuid import uuid4

import pytest

from tests.support.api import gather_statuses, get_json, list_items, list_values, read_refusal
from tests.support.locks import run_behind_employee_lock
from tests.support.staff_time import (
    create_approved_leave,
    create_leave,
    create_shift,
    publish_shift,
    request_leave,
    request_leave_action,
)


async def get_remaining_days(client, **params):
    return (await get_json(client, "/leave-balance", **params))["remaining"]


async def test_three_days_are_refused_with_two_left(shop, cashier):
    await shop.update_employee(cashier, annualLeaveDays=2)

    response = await request_leave(cashier, "2027-04-12", "2027-04-14")

    assert read_refusal(response) == (409, "insufficient_balance")
    assert "takes 3 days, and the balance for 2027 is 2 days" in response.json()["message"]
    assert await list_items(cashier, "/leave") == []


async def test_pending_request_can_reserve_the_whole_balance(cashier):
    await create_leave(cashier, "2027-04-12", "2027-04-25")

    balance = await get_json(cashier, "/leave-balance")

    assert balance == {
        "year": 2027,
        "allowance": "10.0",
        "approved": "0.0",
        "pending": "10.0",
        "remaining": "0.0",
    }


@pytest.mark.parametrize("leave_type", ["sick", "unpaid"])
async def test_other_leave_types_do_not_use_the_balance(cashier, leave_type):
    await create_leave(cashier, "2027-04-01", "2027-04-30", type=leave_type)

    assert await get_remaining_days(cashier) == "10.0"


async def test_half_day_costs_half_a_day(cashier):
    await create_leave(cashier, "2027-04-12", halfDay=True)

    assert await get_remaining_days(cashier) == "9.5"


async def test_request_over_new_year_uses_both_balances(cashier):
    await create_leave(cashier, "2026-12-28", "2027-01-05")

    assert [await get_remaining_days(cashier, year=year) for year in (2026, 2027)] == ["6.0", "7.0"]


async def test_one_year_cannot_borrow_from_the_next(shop, cashier):
    await shop.update_employee(cashier, annualLeaveDays=3)

    response = await request_leave(cashier, "2026-12-28", "2027-01-01")

    assert read_refusal(response) == (409, "insufficient_balance")


async def test_preview_lists_the_work_weekdays_and_reserves_nothing(shop, cashier):
    await shop.update_employee(cashier, workWeekdays=[2, 6])

    preview = await get_json(
        cashier, "/leave-preview", type="annual", to="2027-04-18", **{"from": "2027-04-12"}
    )

    assert (preview["days"], preview["workingDates"]) == ("2.0", ["2027-04-13", "2027-04-17"])
    assert await get_remaining_days(cashier) == "10.0"


@pytest.mark.parametrize(("add_shift", "expected_days"), [(publish_shift, "2.0"), (create_shift, "1.0")])
async def test_only_a_published_shift_makes_sunday_a_working_day(shop, cashier, add_shift, expected_days):
    await add_shift(shop, cashier, "2027-04-18 21:00-23:00")

    leave = await create_leave(cashier, "2027-04-16", "2027-04-18")

    assert leave["days"] == expected_days


async def test_days_before_the_start_date_cost_nothing(shop, cashier):
    await shop.update_employee(cashier, startDate="2027-04-14")

    leave = await create_leave(cashier, "2027-04-12", "2027-04-16")

    assert leave["days"] == "3.0"


async def test_request_that_ends_before_the_start_date_is_refused(shop, cashier):
    await shop.update_employee(cashier, startDate="2027-04-14")

    assert read_refusal(await request_leave(cashier, "2027-04-12", "2027-04-13")) == (422, "no_working_days")


async def test_cost_is_fixed_when_the_request_is_made(shop, cashier):
    await create_leave(cashier, "2027-04-12", "2027-04-18")

    await shop.update_employee(cashier, workWeekdays=[1])

    assert await get_remaining_days(cashier) == "5.0"


@pytest.mark.parametrize(
    ("dates", "half_day", "expected_code", "expected_field"),
    [
        (("2027-04-14", "2027-04-12"), False, "invalid_range", "to"),
        (("2027-04-17", "2027-04-18"), False, "no_working_days", "to"),
        (("2027-04-12", "2028-04-12"), False, "range_too_long", "to"),
        (("2027-04-12", "2027-04-13"), True, "invalid_half_day", "halfDay"),
    ],
)
async def test_invalid_dates_are_refused_at_their_field(
    cashier, dates, half_day, expected_code, expected_field
):
    response = await request_leave(cashier, *dates, halfDay=half_day)

    assert read_refusal(response) == (422, expected_code)
    assert list(response.json()["fields"]) == [expected_field]


async def test_overlapping_request_is_refused(cashier):
    await create_leave(cashier, "2027-04-12", "2027-04-14")

    response = await request_leave(cashier, "2027-04-14", "2027-04-15", type="sick")

    assert read_refusal(response) == (409, "leave_overlap")


async def test_concurrent_overlapping_requests_create_one(cashier):
    statuses = await gather_statuses(*(request_leave(cashier, "2027-04-12") for _ in range(4)))

    assert statuses == [201, 409, 409, 409]


async def test_concurrent_requests_do_not_overdraw_the_balance(api, shop, cashier):
    await shop.update_employee(cashier, annualLeaveDays=2)
    requests = [request_leave(cashier, f"2027-04-{day}") for day in range(12, 16)]

    responses = await run_behind_employee_lock(api, cashier, *requests)

    assert sorted(response.status_code for response in responses) == [201, 201, 409, 409]
    assert await get_remaining_days(cashier) == "0.0"


async def test_concurrent_repeats_of_an_id_create_one_request(cashier):
    leave_id = str(uuid4())

    statuses = await gather_statuses(*(request_leave(cashier, "2027-04-12", id=leave_id) for _ in range(3)))

    assert statuses == [201, 201, 201]
    assert await list_values(cashier, "/leave", "id") == [leave_id]


async def test_id_of_a_colleagues_request_is_refused(cashier, manager):
    leave = await create_leave(manager, "2027-04-12", type="sick")

    assert read_refusal(await request_leave(cashier, "2027-04-12", id=leave["id"])) == (409, "id_conflict")


@pytest.mark.parametrize(
    "changed_fields",
    [{"type": "sick"}, {"from": "2027-04-09"}, {"to": "2027-04-13"}, {"halfDay": True}, {"reason": "Moving"}],
)
async def test_known_id_with_other_content_is_refused(cashier, changed_fields):
    leave = await create_leave(cashier, "2027-04-12")

    response = await request_leave(cashier, "2027-04-12", id=leave["id"], **changed_fields)

    assert read_refusal(response) == (409, "id_conflict")


@pytest.mark.parametrize(
    ("status", "expected_statuses"),
    [("approved", ["approved"]), (["approved", "cancelled"], ["cancelled", "approved"])],
)
async def test_list_filters_by_one_or_several_statuses(shop, cashier, status, expected_statuses):
    await create_leave(cashier, "2027-04-12")
    await create_approved_leave(shop, cashier, "2027-04-13")
    await request_leave_action(cashier, await create_leave(cashier, "2027-04-14"), "cancel")

    assert await list_values(cashier, "/leave", "status", status=status) == expected_statuses


async def test_pages_list_pending_requests_first_and_then_the_latest(shop, cashier):
    await create_leave(cashier, "2027-04-12")
    await create_approved_leave(shop, cashier, "2027-04-13")
    await create_approved_leave(shop, cashier, "2027-04-14")

    page = await get_json(cashier, "/leave", limit=1)
    items = page["items"] + await list_items(cashier, "/leave", cursor=page["nextCursor"])

    assert [item["from"] for item in items] == ["2027-04-12", "2027-04-14", "2027-04-13"]
