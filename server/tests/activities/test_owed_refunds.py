import asyncio
from uuid import uuid4

import pytest

from tests.support.activities import connect_channel, place_order, request_settlement
from tests.support.api import get_json, list_items, list_values, read_json, read_refusal
from tests.support.finance import build_dates, read_report, select_fields
from tests.support.refunds import refund_order, refund_sale


@pytest.fixture(autouse=True)
async def sale(activity, channel, set_time):
    """The sale of order A: 2 bundles for 48.00 on 1 March. It is now 3 March."""
    set_time("2025-03-01T17:00Z")
    order = await place_order(channel, activity, externalRef="A", qty=2, total="48.00")
    set_time("2025-03-03T17:00Z")
    return {"id": order["saleId"]}


@pytest.fixture
async def refund_id(channel, set_time):
    """Order A was paid out on 3 March, and 24.00 of it refunded on 5 March. It is now 9 March."""
    read_json(await request_settlement(channel, "A"))
    set_time("2025-03-05T17:00Z")
    refund = await refund_order(channel, "A")
    set_time("2025-03-09T17:00Z")
    return refund["refundId"]


async def list_owed_totals(owner):
    return await list_values(owner, "/owed-refunds", "total")


async def list_owed_balances(owner, *days):
    balances = [await get_json(owner, "/balances", asOf=f"2025-03-0{day}") for day in days]
    return [balance["owedRefunds"]["total"] for balance in balances]


async def test_refund_after_the_payout_is_owed(owner, sale, refund_id):
    assert await list_items(owner, "/owed-refunds") == [
        {
            "id": refund_id,
            "saleId": sale["id"],
            "externalRef": "A",
            "total": "24.00",
            "at": "2025-03-05T17:00:00Z",
        }
    ]


@pytest.mark.usefixtures("refund_id")
async def test_refund_by_hand_after_the_payout_is_owed(owner, sale):
    await refund_sale(owner, sale)

    assert await list_owed_totals(owner) == ["24.00", "12.00"]


@pytest.mark.parametrize("qty", [1, 2])
async def test_refund_before_the_payout_is_not_owed(owner, channel, qty):
    await refund_order(channel, "A", qty=qty)

    read_json(await request_settlement(channel, "A"))

    assert await list_owed_totals(owner) == []


async def test_payout_that_is_reported_late_makes_the_refund_owed(owner, channel):
    await refund_order(channel, "A", qty=2)

    read_json(await request_settlement(channel, "A", settledAt="2025-03-02T17:00Z"))

    assert await list_owed_totals(owner) == ["48.00"]


@pytest.mark.usefixtures("refund_id")
async def test_owed_refund_lowers_the_net_receivable(owner, activity, channel):
    await place_order(channel, activity, total="20.00")

    balances = await get_json(owner, "/balances")

    assert (balances["receivables"]["total"], balances["netReceivable"]) == ("20.00", "-4.00")


@pytest.mark.usefixtures("refund_id")
async def test_repeat_of_the_orders_settlement_leaves_the_refund_owed(owner, channel):
    read_json(await request_settlement(channel, "A"))

    assert await list_owed_totals(owner) == ["24.00"]


async def test_payout_settles_its_orders_and_the_refund_that_it_deducts(owner, activity, channel, refund_id):
    await place_order(channel, activity, externalRef="B", total="30.00")

    read_json(await request_settlement(channel, "B", refundIds=[refund_id]))

    assert await list_owed_totals(owner) == await list_items(owner, "/receivables") == []


async def test_refund_is_owed_from_its_date_until_its_first_settlement(owner, refund_id):
    for settled_at in ("2025-03-07T17:00Z", None):
        read_json(await owner.post("/settlements", json={"refundIds": [refund_id], "settledAt": settled_at}))

    assert await list_owed_balances(owner, 4, 5, 6, 7) == ["0.00", "24.00", "24.00", "0.00"]


async def test_concurrent_repeats_all_succeed(channel, refund_id):
    responses = await asyncio.gather(*(request_settlement(channel, refundIds=[refund_id]) for _ in range(4)))

    assert [response.status_code for response in responses] == [200] * 4


async def test_unknown_refund_settles_nothing(owner, channel):
    unknown_id = str(uuid4())

    response = await request_settlement(channel, "A", refundIds=[unknown_id])

    assert (response.status_code, response.json()["details"]) == (404, {"refundIds": [unknown_id]})
    assert await list_values(owner, "/receivables", "externalRef") == ["A"]


async def test_another_company_cannot_settle_the_refund(refund_id, other_shop):
    response = await request_settlement(await connect_channel(other_shop), refundIds=[refund_id])

    assert read_refusal(response) == (404, "unknown_refund")


@pytest.mark.usefixtures("refund_id")
async def test_balance_leaves_out_the_refund_of_another_store(owner, other_store):
    balances = await get_json(owner, "/balances", storeId=other_store["id"])

    assert balances["owedRefunds"]["total"] == "0.00"


@pytest.mark.parametrize(
    ("day", "expected_rows"),
    [
        ("2025-03-04", []),
        ("2025-03-06", [("owed_refund", "A", "24.00", "24.00")]),
        ("2025-03-07", [("owed_refund", "A", "24.00", "0.00")]),
        ("2025-03-08", []),
    ],
)
async def test_report_lists_the_refund_while_it_is_owed(owner, channel, refund_id, day, expected_rows):
    read_json(await request_settlement(channel, refundIds=[refund_id], settledAt="2025-03-07T17:00Z"))

    rows = await read_report(owner, "receivable_payable", build_dates(day, day))

    assert [select_fields(row, "Type", "Reference", "Amount", "Outstanding") for row in rows] == expected_rows
