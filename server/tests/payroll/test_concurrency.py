import asyncio

import pytest

from tests.support.api import gather_statuses, get_json, list_items, list_values, read_json, read_refusal
from tests.support.locks import run_behind_employee_lock
from tests.support.payroll import (
    APRIL,
    FEBRUARY,
    JANUARY,
    MARCH,
    finalize_period,
    open_run,
    request_finalization,
    request_pay_item,
)
from tests.support.staff_time import (
    correct_time,
    create_leave,
    create_shift,
    get_employee_id,
    get_first_period_id,
    list_notification_kinds,
    open_deletion_request,
    publish_shift,
    request_clock_event,
    request_correction,
    request_erasure,
    request_leave,
    request_leave_action,
    sync_clock_event,
    sync_work,
)


async def test_concurrent_requests_open_one_draft(shop):
    runs = await asyncio.gather(*(open_run(shop, MARCH) for _ in range(3)))

    assert len({run["id"] for run in runs}) == 1


async def test_concurrent_finalizations_store_and_notify_once(shop, salaried_cashier):
    run = await open_run(shop, MARCH)

    statuses = await gather_statuses(*(request_finalization(shop, run) for _ in range(3)))

    assert statuses == [200, 200, 200]
    assert await list_values(salaried_cashier, "/payslips", "net") == ["3000.00"]
    assert (await list_notification_kinds(salaried_cashier)).count("payslip_ready") == 1


async def test_two_periods_finalized_at_once_pay_an_adjustment_once(shop, hourly_cashier):
    await finalize_period(shop, JANUARY)
    await sync_work(shop, hourly_cashier, "2027-01-11 09:00-17:00")

    runs = await asyncio.gather(finalize_period(shop, FEBRUARY), finalize_period(shop, MARCH))

    assert sorted(run["net"] for run in runs) == ["0.00", "80.00"]


async def add_day(shop, client):
    await correct_time(shop.owner, client, "2027-03-08 09:00-17:00")


async def approve_sick_day(shop, client):
    [leave] = await list_items(client, "/leave")
    read_json(await request_leave_action(shop.owner, leave, "approve"))


@pytest.mark.parametrize("change_pay", [add_day, approve_sick_day])
@pytest.mark.parametrize(
    ("is_change_first", "expected_nets"), [(True, ["80.00", "0.00"]), (False, ["0.00", "80.00"])]
)
async def test_change_that_races_a_finalization_is_paid_once(
    api, shop, hourly_cashier, change_pay, is_change_first, expected_nets
):
    await create_leave(hourly_cashier, "2027-03-09", type="sick")
    run = await open_run(shop, MARCH)
    requests = [change_pay(shop, hourly_cashier), request_finalization(shop, run)]

    await run_behind_employee_lock(
        api, hourly_cashier, *(requests if is_change_first else reversed(requests))
    )

    final_run = await get_json(shop.owner, f"/payroll-runs/{run['id']}")
    assert final_run["status"] == "final"
    assert [final_run["net"], (await open_run(shop, APRIL))["net"]] == expected_nets


async def test_finalization_pays_the_clock_out_that_it_waited_for(api, shop, hourly_cashier):
    await sync_clock_event(shop, hourly_cashier, "in", "2027-03-08 09:00")
    run = await open_run(shop, MARCH)

    _, response = await run_behind_employee_lock(
        api,
        hourly_cashier,
        sync_clock_event(shop, hourly_cashier, "out", "2027-03-08 17:00"),
        request_finalization(shop, run),
    )

    assert [read_json(response)["net"], (await open_run(shop, APRIL))["net"]] == ["80.00", "0.00"]


async def test_clock_events_that_waited_for_a_finalization_are_paid_in_the_next_run(
    api, shop, hourly_cashier
):
    run = await open_run(shop, MARCH)

    response, _ = await run_behind_employee_lock(
        api,
        hourly_cashier,
        request_finalization(shop, run),
        sync_work(shop, hourly_cashier, "2027-03-08 09:00-17:00"),
    )

    assert [read_json(response)["net"], (await open_run(shop, APRIL))["net"]] == ["0.00", "80.00"]


async def test_bonus_that_waited_for_a_finalization_is_refused(api, shop, cashier):
    run = await open_run(shop, MARCH)

    _, response = await run_behind_employee_lock(
        api, cashier, request_finalization(shop, run), request_pay_item(shop, run, cashier)
    )

    assert read_refusal(response) == (409, "payroll_final")


async def test_finalization_rounds_in_the_currency_that_it_waited_for(api, shop, hourly_cashier):
    await sync_work(shop, hourly_cashier, "2027-03-08 09:00-09:20")
    run = await open_run(shop, MARCH)

    # The first request holds the company's lock while the other two queue for it.
    *_, response = await run_behind_employee_lock(
        api,
        hourly_cashier,
        create_shift(shop, hourly_cashier, "2027-04-12 09:00-17:00"),
        shop.update_company(currency="JPY"),
        request_finalization(shop, run),
    )

    assert read_json(response)["net"] == "3.00"


async def test_correction_and_erasure_do_not_deadlock(api, shop, owner, cashier):
    await sync_work(shop, cashier, "2027-03-08 09:00-17:00")
    period_id = await get_first_period_id(shop, cashier, "2027-03-08")
    await open_deletion_request(cashier)

    responses = await run_behind_employee_lock(
        api, cashier, request_correction(owner, cashier, periodId=period_id), request_erasure(shop)
    )

    assert [response.status_code for response in responses] == [204, 200]


@pytest.mark.parametrize("first_index", range(6))
async def test_company_and_employee_locks_do_not_deadlock(api, shop, owner, manager, cashier, first_index):
    shift = await publish_shift(shop, cashier, "2027-04-12 09:00-17:00")
    run = await open_run(shop, MARCH)
    requests = [
        request_clock_event(shop, cashier, "in"),
        request_finalization(shop, run),
        request_leave(cashier, "2027-04-14", type="sick"),
        owner.patch(f"/shifts/{shift['id']}", json={"employeeId": get_employee_id(manager)}),
        request_correction(manager, cashier, "2027-03-08 09:00-17:00"),
        owner.patch(cashier.employee_path, json={"startDate": MARCH}),
    ]
    company_change = owner.patch("/company", json={"timezone": "Europe/Berlin"})

    responses = await run_behind_employee_lock(
        api, cashier, *requests[first_index:], *requests[:first_index], company_change
    )

    assert [response.text for response in responses if response.is_error] == []
