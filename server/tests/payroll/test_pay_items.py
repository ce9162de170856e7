from uuid import uuid4

import pytest

from tests.support.api import check_no_content, read_refusal
from tests.support.payroll import (
    APRIL,
    MARCH,
    add_pay_item,
    finalize_period,
    get_payslip,
    open_run,
    preview_lines,
    request_pay_item,
)


@pytest.fixture
async def run(shop):
    return await open_run(shop, MARCH)


@pytest.fixture
async def bonus_id(shop, run, cashier):
    item_id = str(uuid4())
    await add_pay_item(shop, run, cashier, id=item_id, amount="25.00")
    return item_id


async def test_bonus_and_deduction_are_named_lines_of_the_final_payslip(shop, run, salaried_cashier):
    await add_pay_item(shop, run, salaried_cashier, kind="deduction", label="Advance", amount="100.00")
    await add_pay_item(shop, run, salaried_cashier, label="Stocktake", amount="25.00")

    payslip = await get_payslip(shop, await finalize_period(shop, MARCH), salaried_cashier)

    assert [(line["label"], line["amount"]) for line in payslip["lines"][1:]] == [
        ("Stocktake", "25.00"),
        ("Advance", "-100.00"),
    ]
    assert (payslip["additions"], payslip["deductions"], payslip["net"]) == ("25.00", "100.00", "2925.00")


async def test_deleted_item_leaves_the_draft(shop, owner, cashier, bonus_id):
    check_no_content(await owner.delete(f"/pay-items/{bonus_id}"))

    assert await preview_lines(shop, cashier, MARCH) == []


async def test_repeated_id_adds_one_line(shop, run, cashier, bonus_id):
    await add_pay_item(shop, run, cashier, id=bonus_id)

    assert await preview_lines(shop, cashier, MARCH) == [("bonus", "25.00")]


async def test_repeat_after_finalizing_succeeds_and_pays_nothing_more(shop, run, cashier, bonus_id):
    await finalize_period(shop, MARCH)

    await add_pay_item(shop, run, cashier, id=bonus_id)

    assert await preview_lines(shop, cashier, APRIL) == []


@pytest.mark.parametrize("changed_fields", [{"amount": "30.00"}, {"kind": "deduction"}, {"label": "Tips"}])
async def test_known_id_with_other_content_is_refused(shop, run, cashier, bonus_id, changed_fields):
    response = await request_pay_item(shop, run, cashier, id=bonus_id, **changed_fields)

    assert read_refusal(response) == (409, "id_conflict")


async def test_id_of_a_paid_item_is_refused_in_another_run(shop, cashier, bonus_id):
    await finalize_period(shop, MARCH)

    response = await request_pay_item(shop, await open_run(shop, APRIL), cashier, id=bonus_id)

    assert read_refusal(response) == (409, "id_conflict")


async def test_final_run_refuses_new_and_deleted_items(shop, owner, run, cashier, bonus_id):
    await finalize_period(shop, MARCH)

    responses = [await request_pay_item(shop, run, cashier), await owner.delete(f"/pay-items/{bonus_id}")]

    assert set(map(read_refusal, responses)) == {(409, "payroll_final")}


async def test_item_moves_to_the_period_of_its_date_when_the_pay_cycle_changes(shop, cashier, bonus_id):
    await shop.update_company(payPeriod="biweekly", payPeriodAnchorDate="2027-03-22")

    assert await preview_lines(shop, cashier, "2027-03-22") == [("bonus", "25.00")]


async def test_deduction_above_the_pay_is_flagged(shop, run, cashier):
    await add_pay_item(shop, run, cashier, kind="deduction")

    assert (await get_payslip(shop, run, cashier))["issues"] == ["negative_net"]


async def test_fraction_of_a_yen_is_refused(shop, run, cashier):
    await shop.update_company(currency="JPY")

    assert read_refusal(await request_pay_item(shop, run, cashier, amount="0.50")) == (
        422,
        "too_many_decimals",
    )
