import asyncio

import pytest

from tests.support.api import get_json, list_items, read_json, read_refusal
from tests.support.locks import run_behind_employee_lock
from tests.support.payroll import MARCH, finalize_period
from tests.support.staff_time import (
    create_approved_leave,
    create_leave,
    create_shift,
    get_employee_id,
    list_notification_kinds,
    publish_shift,
    request_leave_action,
)


@pytest.fixture
async def leave(cashier):
    return await create_leave(cashier, "2027-03-08", "2027-03-12")


async def test_approval_moves_the_days_from_pending_to_approved(manager, leave):
    approved_leave = read_json(await request_leave_action(manager, leave, "approve"))

    [balance] = approved_leave["balances"]
    assert (approved_leave["status"], approved_leave["decidedBy"]) == ("approved", manager.account["id"])
    assert (balance["approved"], balance["pending"], balance["remaining"]) == ("5.0", "0.0", "5.0")


async def test_rejection_shows_its_reason_and_frees_the_balance(manager, cashier, leave):
    await request_leave_action(manager, leave, "reject", reason="Stocktake week")

    rejected_leave = await get_json(cashier, f"/leave/{leave['id']}")

    assert rejected_leave["rejectReason"] == "Stocktake week"
    assert rejected_leave["balances"][0]["remaining"] == "10.0"


async def test_cancellation_frees_the_dates_and_the_balance(cashier, leave):
    await request_leave_action(cashier, leave, "cancel")

    assert (await create_leave(cashier, "2027-03-08", "2027-03-19"))["days"] == "10.0"


@pytest.mark.parametrize("decision", ["approve", "reject"])
async def test_decided_request_cannot_be_cancelled(owner, cashier, leave, decision):
    await request_leave_action(owner, leave, decision)

    assert read_refusal(await request_leave_action(cashier, leave, "cancel")) == (409, "leave_not_pending")


async def test_only_the_requester_cancels(owner, leave):
    assert read_refusal(await request_leave_action(owner, leave, "cancel")) == (403, "not_requester")


async def test_approval_that_waited_for_a_cancellation_is_refused(api, owner, cashier, leave):
    _, approval = await run_behind_employee_lock(
        api,
        cashier,
        request_leave_action(cashier, leave, "cancel"),
        request_leave_action(owner, leave, "approve"),
    )

    assert read_refusal(approval) == (409, "leave_cancelled")


@pytest.mark.parametrize(
    ("first", "second", "expected_status"),
    [("approve", "reject", "rejected"), ("reject", "approve", "approved")],
)
async def test_approver_can_change_the_decision(owner, leave, first, second, expected_status):
    await request_leave_action(owner, leave, first)

    assert read_json(await request_leave_action(owner, leave, second))["status"] == expected_status


@pytest.mark.parametrize(
    ("other_dates", "expected_code"),
    [(["2027-03-10"], "leave_overlap"), (["2027-05-03", "2027-05-10"], "insufficient_balance")],
)
async def test_rejected_request_is_checked_again_on_approval(
    owner, cashier, leave, other_dates, expected_code
):
    await request_leave_action(owner, leave, "reject")
    await create_leave(cashier, *other_dates)

    assert read_refusal(await request_leave_action(owner, leave, "approve")) == (409, expected_code)


async def test_approvals_do_not_overdraw_a_lowered_allowance(shop, owner, cashier, leave):
    second_leave = await create_leave(cashier, "2027-05-03")
    await shop.update_employee(cashier, annualLeaveDays=5)
    read_json(await request_leave_action(owner, leave, "approve"))

    response = await request_leave_action(owner, second_leave, "approve")

    assert read_refusal(response) == (409, "insufficient_balance")


async def test_decision_stands_once_the_payroll_is_final(shop, owner, leave):
    await request_leave_action(owner, leave, "approve")
    await finalize_period(shop, MARCH)

    response = await request_leave_action(owner, leave, "reject")

    assert read_refusal(response) == (409, "payroll_final")
    assert not (await get_json(owner, f"/leave/{leave['id']}"))["canDecide"]


async def test_approver_sees_draft_clashing_shifts_and_the_requester_does_not(shop, manager, cashier, leave):
    published_shift = await publish_shift(shop, cashier, "2027-03-08 09:00-17:00")
    draft_shift = await create_shift(shop, cashier, "2027-03-12 22:00-06:00")
    await create_shift(shop, cashier, "2027-03-13 09:00-17:00")

    details = [await get_json(client, f"/leave/{leave['id']}") for client in (manager, cashier)]

    shift_ids = [[shift["id"] for shift in detail["clashingShifts"]] for detail in details]
    assert shift_ids == [[published_shift["id"], draft_shift["id"]], [published_shift["id"]]]


async def test_only_the_approver_sees_which_current_staff_of_the_store_are_away(
    shop, owner, manager, cashier, other_store, leave
):
    former_member = await shop.add_member("cashier")
    for client in (manager, former_member, await shop.add_member("cashier", store=other_store)):
        await shop.update_employee(client, startDate="2027-01-01")
        await create_approved_leave(shop, client, "2027-03-12")
    await shop.deactivate_member(former_member)

    absences = (await get_json(owner, f"/leave/{leave['id']}"))["otherAbsences"]

    assert [absence["employeeId"] for absence in absences] == [get_employee_id(manager)]
    assert (await get_json(cashier, f"/leave/{leave['id']}"))["otherAbsences"] == []


@pytest.mark.parametrize(
    ("decision", "expected_kind"), [("approve", "leave_approved"), ("reject", "leave_rejected")]
)
async def test_repeated_decision_notifies_the_requester_once(owner, cashier, leave, decision, expected_kind):
    await asyncio.gather(*(request_leave_action(owner, leave, decision) for _ in range(2)))

    assert (await list_notification_kinds(cashier)).count(expected_kind) == 1


async def test_decision_marks_the_other_approvers_notification_as_read(owner, manager, cashier, leave):
    await request_leave_action(manager, leave, "approve")

    [notification] = await list_items(owner, "/notifications")

    assert notification["readAt"] is not None


async def test_cancellation_removes_the_approvers_notification(owner, cashier, leave):
    await request_leave_action(cashier, leave, "cancel")

    assert await list_notification_kinds(owner) == []
