from uuid import uuid4

import pytest

from tests.support.api import check_no_content, list_items, read_json, read_refusal
from tests.support.finance import (
    create_payable,
    get_payable,
    list_all_items,
    pay_payable,
    request_payable,
    request_payment,
    select_fields,
)


@pytest.fixture
async def payable(owner):
    return await create_payable(owner, note="February")


async def request_update(client, payable, **fields):
    return await client.patch(f"/payables/{payable['id']}", json=fields)


def select_balance(payable):
    return select_fields(payable, "status", "paidAmount", "outstanding")


async def test_new_bill_is_an_open_expense_of_the_local_date(owner, set_time):
    set_time("2025-03-14T23:30:00-04:00")

    payable = await create_payable(owner)

    assert select_fields(payable, "kind", "billDate") == ("expense", "2025-03-14")
    assert select_balance(payable) == ("open", "0.00", "100.00")


async def test_repeated_id_returns_the_first_bill_before_any_check(owner, payable):
    assert await create_payable(owner, id=payable["id"], billDate="2030-01-01") == payable


@pytest.mark.parametrize(
    "fields",
    [{"amount": "0"}, {"amount": "1.005"}, {"supplier": " "}, {"billDate": "2025-03-15"}, {"dueDate": None}],
    ids=str,
)
async def test_invalid_field_is_refused_by_name(owner, payable, fields):
    for response in (await request_payable(owner, **fields), await request_update(owner, payable, **fields)):
        assert (response.status_code, response.json()["fields"].keys()) == (422, fields.keys())


async def test_amounts_follow_the_minor_unit_of_the_currency(shop, owner, payable):
    await shop.update_company(currency="JPY")

    assert read_refusal(await request_payable(owner, amount="10.50")) == (422, "too_many_decimals")
    assert read_refusal(await request_payment(owner, payable, amount="10.50")) == (422, "too_many_decimals")


async def test_bill_with_cents_prevents_a_currency_without_them(owner):
    await create_payable(owner, amount="10.50")

    assert read_refusal(await owner.patch("/company", json={"currency": "JPY"})) == (
        409,
        "amounts_have_decimals",
    )


async def test_list_has_the_most_overdue_first_and_paid_bills_last(owner):
    await pay_payable(owner, await create_payable(owner, dueDate="2025-01-01"))
    for due_date in ("2025-04-01", "2025-02-01", "2025-03-01"):
        await create_payable(owner, dueDate=due_date)

    payables = await list_all_items(owner, "/payables", limit=1)

    assert [item["dueDate"] for item in payables] == ["2025-02-01", "2025-03-01", "2025-04-01", "2025-01-01"]


async def test_list_of_paid_bills_has_the_latest_first(owner, payable):
    for due_date in ("2025-01-01", "2025-02-01"):
        await pay_payable(owner, await create_payable(owner, dueDate=due_date))

    payables = await list_all_items(owner, "/payables", status="paid", limit=1)

    assert [item["dueDate"] for item in payables] == ["2025-02-01", "2025-01-01"]


async def test_list_filters_by_store(owner, payable, other_store):
    store_payable = await create_payable(owner, storeId=other_store["id"])

    [item] = await list_items(owner, "/payables", storeId=other_store["id"])

    assert item["id"] == store_payable["id"]


async def test_suppliers_are_suggested_once_and_the_most_recent_first(owner):
    for supplier, day in [("Leaf Co", 1), ("Highland Leaf", 2), ("Leaf Co", 3), ("Bakery", 4)]:
        await create_payable(owner, supplier=supplier, billDate=f"2025-03-0{day}")

    suppliers = await list_all_items(owner, "/suppliers", search="leaf", limit=1)

    assert suppliers == [{"name": "Leaf Co"}, {"name": "Highland Leaf"}]


async def test_update_changes_only_the_fields_that_are_present(owner, payable):
    changes = {"supplier": "Water Board", "note": None}

    assert read_json(await request_update(owner, payable, **changes)) == payable | changes


async def test_status_follows_a_changed_amount(owner, payable):
    await pay_payable(owner, payable, amount="40.00")

    assert read_json(await request_update(owner, payable, amount="40.00"))["status"] == "paid"
    assert read_json(await request_update(owner, payable, amount="40.01"))["status"] == "open"
    assert read_refusal(await request_update(owner, payable, amount="39.99")) == (409, "amount_below_paid")


async def test_marking_paid_pays_the_rest(owner, payable):
    await pay_payable(owner, payable, amount="40.00", date="2025-03-10")

    result = await pay_payable(owner, payable)

    assert select_balance(result) == ("paid", "100.00", "0.00")
    assert [select_fields(payment, "date", "amount") for payment in result["payments"]] == [
        ("2025-03-10", "40.00"),
        ("2025-03-14", "60.00"),
    ]


async def test_undo_reopens_the_bill_and_keeps_its_other_payments(owner, payable):
    part_paid_payable = await pay_payable(owner, payable, amount="40.00", date="2025-03-10")
    payment = (await pay_payable(owner, payable))["payments"][-1]

    check_no_content(await owner.delete(f"/payable-payments/{payment['id']}"))

    assert await get_payable(owner, payable) == part_paid_payable
    assert select_balance(part_paid_payable) == ("open", "40.00", "60.00")


@pytest.mark.parametrize(
    ("fields", "expected_refusal"),
    [({"amount": "100.01"}, (409, "payment_too_large")), ({"date": "2025-03-15"}, (422, "date_in_future"))],
)
async def test_invalid_payment_is_refused(owner, payable, fields, expected_refusal):
    assert read_refusal(await request_payment(owner, payable, **fields)) == expected_refusal


async def test_paid_bill_accepts_only_a_repeat_of_its_payment(owner, payable):
    payment_id = str(uuid4())
    result = await pay_payable(owner, payable, id=payment_id)

    assert await pay_payable(owner, payable, id=payment_id) == result
    assert read_refusal(await request_payment(owner, payable, id=payment_id, amount="1")) == (
        409,
        "id_conflict",
    )
    assert read_refusal(await request_payment(owner, payable)) == (409, "already_paid")


async def test_unpaid_bill_can_be_deleted(owner, payable):
    check_no_content(await owner.delete(f"/payables/{payable['id']}"))

    assert await list_items(owner, "/payables") == []


async def test_bill_with_a_payment_cannot_be_deleted(owner, payable):
    await pay_payable(owner, payable, amount="0.01")

    assert read_refusal(await owner.delete(f"/payables/{payable['id']}")) == (409, "payable_has_payments")
