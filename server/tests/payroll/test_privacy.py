import json
from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.support.api import get_json, list_values, read_json
from tests.support.fixed_date import format_instant
from tests.support.payroll import (
    APRIL,
    FEBRUARY,
    MARCH,
    add_pay_item,
    build_payslip_path,
    finalize_period,
    get_payslip,
    open_run,
)
from tests.support.staff_time import (
    correct_time,
    create_clock_event,
    create_leave,
    create_shift,
    erase_member,
    get_employee_id,
    open_deletion_request,
    publish_shift,
    request_leave_action,
    sync_clock_event,
    sync_work,
)

PERSONAL_TEXTS = [
    "Hana Sato",
    "hanas-phone",
    "Dentist",
    "Migraine",
    "Too many absences",
    "Wedding gift",
    "Salary advance",
]


@pytest.fixture
async def final_run(shop, owner, hourly_cashier):
    """A final March run, with each of `PERSONAL_TEXTS` stored about the hourly cashier."""
    await publish_shift(shop, hourly_cashier, "2027-03-08 09:00-19:00")
    await sync_work(shop, hourly_cashier, "2027-03-08 09:00-19:00", deviceId="hanas-phone")
    await correct_time(owner, hourly_cashier, "2027-03-09 09:00-10:00", reason="Dentist")
    leave = await create_leave(hourly_cashier, "2027-03-10", type="sick", reason="Migraine")
    await request_leave_action(owner, leave, "reject", reason="Too many absences")
    await add_pay_item(shop, await open_run(shop, MARCH), hourly_cashier, label="Wedding gift")
    await add_pay_item(shop, await open_run(shop, APRIL), hourly_cashier, label="Salary advance")
    return await finalize_period(shop, MARCH)


def find_personal_texts(text):
    return [personal_text for personal_text in PERSONAL_TEXTS if personal_text in text]


async def get_unpaid_minutes(client):
    [company] = (await get_json(client, "/me/data"))["companies"]
    return company["unpaidMinutes"]


async def test_payslip_keeps_its_figures_without_the_name_or_labels_after_erasure(
    shop, hourly_cashier, final_run
):
    payslip = await get_payslip(shop, final_run, hourly_cashier)

    await erase_member(shop, hourly_cashier)

    erased_payslip = await get_payslip(shop, final_run, hourly_cashier)
    expected_lines = [line | {"label": None} for line in payslip["lines"]]
    assert erased_payslip["employeeName"].startswith("Former staff ")
    assert erased_payslip == payslip | {
        "employeeName": erased_payslip["employeeName"],
        "lines": expected_lines,
    }


async def test_erasure_removes_every_personal_text_from_the_database(api, shop, hourly_cashier, final_run):
    assert find_personal_texts(await api.dump_text()) == PERSONAL_TEXTS

    await erase_member(shop, hourly_cashier)

    assert find_personal_texts(await api.dump_text()) == []


async def test_deletion_request_hides_every_personal_text_at_once(shop, owner, hourly_cashier, final_run):
    paths = [
        "/leave",
        "/clock-events",
        "/timesheets?weekStart=2027-03-08",
        f"/timesheets/{get_employee_id(hourly_cashier)}?weekStart=2027-03-08",
        f"/schedule?storeId={shop.store['id']}&weekStart=2027-03-08",
        f"/payroll-runs/{final_run['id']}",
        build_payslip_path(final_run, hourly_cashier),
        build_payslip_path(await open_run(shop, APRIL), hourly_cashier),
    ]
    assert find_personal_texts(str([read_json(await owner.get(path)) for path in paths])) == PERSONAL_TEXTS

    await open_deletion_request(hourly_cashier)

    assert find_personal_texts(str([read_json(await owner.get(path)) for path in paths])) == []


async def test_no_new_text_is_stored_about_an_erased_person(api, shop, owner, hourly_cashier):
    await erase_member(shop, hourly_cashier)

    await correct_time(owner, hourly_cashier, "2027-03-09 09:00-10:00", reason="Dentist")
    await add_pay_item(shop, await open_run(shop, MARCH), hourly_cashier, label="Wedding gift")
    await sync_work(
        shop, owner, "2027-03-10 09:00-10:00", authorId=hourly_cashier.account["id"], deviceId="hanas-phone"
    )

    assert find_personal_texts(await api.dump_text()) == []


async def test_export_holds_only_the_persons_own_time_and_pay(
    shop, salaried_cashier, hourly_cashier, final_run
):
    await sync_work(shop, salaried_cashier, "2027-04-01 09:00-17:00")
    await create_shift(shop, hourly_cashier, "2027-04-12 09:00-17:00")

    response = await hourly_cashier.get("/me/data/export")

    _, tables = json.loads(ZipFile(BytesIO(response.content)).read("your-data.json"))
    expected_counts = {
        "shifts": 1,
        "clock_events": 4,
        "time_corrections": 1,
        "leave": 1,
        "upcoming_pay_items": 1,
        "payslip_lines": 3,
    }
    assert {name: len(tables[name]) for name in expected_counts} == expected_counts


async def test_unpaid_minutes_count_open_periods_and_running_time(shop, hourly_cashier, final_run):
    await sync_work(shop, hourly_cashier, "2027-02-08 09:00-10:00")
    await sync_clock_event(shop, hourly_cashier, "in", "2027-04-05 11:30")

    assert await get_unpaid_minutes(hourly_cashier) == 90


async def test_unpaid_minutes_count_time_that_awaits_review(shop, hourly_cashier):
    await sync_clock_event(shop, hourly_cashier, "in", "2027-04-02 09:00")

    await create_clock_event(shop, hourly_cashier, "out", leftAt=format_instant("2027-04-02 17:00"))

    assert await get_unpaid_minutes(hourly_cashier) == 480


async def test_late_hours_of_a_final_period_are_unpaid_until_their_adjustment_is_final(shop, hourly_cashier):
    await sync_work(shop, hourly_cashier, "2027-02-08 09:00-17:00")
    await finalize_period(shop, FEBRUARY)
    await sync_work(shop, hourly_cashier, "2027-02-09 09:00-11:00")
    assert await get_unpaid_minutes(hourly_cashier) == 120

    await finalize_period(shop, MARCH)

    assert await get_unpaid_minutes(hourly_cashier) == 0


async def test_owner_sees_the_unpaid_minutes_of_a_deletion_request(shop, owner, hourly_cashier):
    await sync_work(shop, hourly_cashier, "2027-04-01 09:00-11:00")
    await open_deletion_request(hourly_cashier)

    [request_id] = await list_values(owner, "/deletion-requests", "id")

    assert (await get_json(owner, f"/deletion-requests/{request_id}"))["unpaidMinutes"] == 120
