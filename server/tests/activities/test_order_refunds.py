from uuid import UUID

import pytest

from shoplark.core.time import get_current_time
from shoplark.sales.models import Sale
from tests.support.activities import connect_channel, place_order, request_settlement
from tests.support.api import get_json, list_items, read_json, read_refusal
from tests.support.locks import run_behind_row_lock
from tests.support.refunds import refund_order, refund_sale, request_order_refund, request_refund


@pytest.fixture(autouse=True)
async def sale(activity, channel, set_time):
    """The sale of order A: 2 bundles for 48.00 on 1 March. It is now 5 March."""
    set_time("2025-03-01T17:00Z")
    order = await place_order(channel, activity, externalRef="A", qty=2, total="48.00")
    set_time("2025-03-05T17:00Z")
    return {"id": order["saleId"]}


async def list_receivables(owner):
    return {order["externalRef"]: order["total"] for order in await list_items(owner, "/receivables")}


async def list_payouts(activity):
    return {order["externalRef"]: (order["total"], order["fee"]) for order in await activity.list_orders()}


async def list_balances(owner, *dates):
    return [(await get_json(owner, "/balances", asOf=date))["receivables"]["total"] for date in dates]


async def test_channel_refund_reduces_the_receivable_and_restocks_the_bundle(shop, channel, product):
    refund = await refund_order(channel, "A", restock=True)

    assert (refund["total"], await list_receivables(shop.owner)) == ("24.00", {"A": "24.00"})
    assert await shop.get_stock_qty(product) == 8


async def test_refund_by_hand_reduces_the_receivable(owner, sale):
    refund = await refund_sale(owner, sale)

    assert (refund["method"], await list_receivables(owner)) == ("online", {"A": "36.00"})


async def test_online_sale_is_not_refunded_in_cash(owner, sale):
    assert read_refusal(await request_refund(owner, sale, method="cash")) == (422, "invalid_input")


async def test_refunding_everything_closes_the_receivable(owner, channel, sale):
    await refund_order(channel, "A")
    await refund_sale(owner, sale, qty=2)

    assert await list_receivables(owner) == {}


async def test_repeated_reference_returns_the_first_refund(channel):
    refund = await refund_order(channel, "A", refundRef="R", qty=2)

    assert await refund_order(channel, "A", refundRef="R", qty=2) == refund


async def test_known_reference_with_another_quantity_is_refused(channel):
    await refund_order(channel, "A", refundRef="R")

    assert read_refusal(await request_order_refund(channel, "A", refundRef="R", qty=2)) == (
        409,
        "id_conflict",
    )


@pytest.mark.parametrize("qty", [2, 3])
async def test_channel_cannot_refund_more_than_is_left(channel, qty):
    await refund_order(channel, "A")

    assert read_refusal(await request_order_refund(channel, "A", qty=qty)) == (409, "refund_too_large")


async def test_channel_cannot_refund_the_order_of_another_company(other_shop):
    response = await request_order_refund(await connect_channel(other_shop), "A")

    assert read_refusal(response) == (404, "unknown_external_ref")


async def test_past_balance_counts_only_the_refunds_until_its_date(owner, channel, set_time):
    await refund_order(channel, "A")
    set_time("2025-03-07T17:00Z")
    await refund_order(channel, "A")

    assert await list_balances(owner, "2025-03-04", "2025-03-05", "2025-03-07") == ["48.00", "24.00", "0.00"]


async def test_fee_is_divided_by_what_is_left_after_refunds(activity, channel):
    await place_order(channel, activity, externalRef="B")
    await refund_order(channel, "A")

    read_json(await request_settlement(channel, "A", "B", fee="3.00"))

    assert await list_payouts(activity) == {"A": ("24.00", "1.50"), "B": ("24.00", "1.50")}


async def test_no_part_of_the_fee_is_lost_to_a_fully_refunded_order(activity, channel):
    await place_order(channel, activity, externalRef="B")
    await refund_order(channel, "A", qty=2)

    read_json(await request_settlement(channel, "A", "B", fee="3.00"))

    assert await list_payouts(activity) == {"A": ("0.00", "0.00"), "B": ("24.00", "3.00")}


async def test_fee_cannot_exceed_what_is_left_after_refunds(owner, channel):
    await refund_order(channel, "A")

    assert read_refusal(await request_settlement(channel, "A", fee="24.01")) == (422, "fee_too_large")
    assert await list_receivables(owner) == {"A": "24.00"}


@pytest.mark.parametrize("qty", [1, 2])
async def test_settlement_backdated_to_before_a_refund_paid_the_whole_order(owner, activity, channel, qty):
    await refund_order(channel, "A", qty=qty)

    read_json(await request_settlement(channel, "A", fee="3.00", settledAt="2025-03-03T17:00Z"))

    assert await list_payouts(activity) == {"A": ("48.00", "3.00")}
    assert await list_balances(owner, "2025-03-02", "2025-03-03") == ["48.00", "0.00"]


async def test_settlement_repeated_after_a_full_refund_changes_nothing(activity, channel, set_time):
    read_json(await request_settlement(channel, "A", fee="3.00"))
    set_time("2025-03-07T17:00Z")
    await refund_order(channel, "A", qty=2)

    response = await request_settlement(channel, "A", fee="3.00")

    assert read_json(response) == {"settledCount": 0, "alreadySettledCount": 1}
    assert await list_payouts(activity) == {"A": ("48.00", "3.00")}


@pytest.mark.parametrize(("is_refund_first", "expected_payout"), [(True, "24.00"), (False, "48.00")])
async def test_concurrent_refund_and_settlement_apply_in_lock_order(
    api, activity, channel, sale, time_machine, is_refund_first, expected_payout
):
    time_machine.move_to(get_current_time(), tick=True)
    refund, settlement = refund_order(channel, "A"), request_settlement(channel, "A", fee="3.00")
    requests = [refund, settlement] if is_refund_first else [settlement, refund]

    await run_behind_row_lock(api, Sale, UUID(sale["id"]), *requests)

    assert await list_payouts(activity) == {"A": (expected_payout, "3.00")}
