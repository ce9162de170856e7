import asyncio

import pytest

from tests.support.activities import (
    connect_channel,
    create_published_activity,
    place_order,
    request_settlement,
)
from tests.support.api import list_values, read_json, read_refusal


@pytest.fixture(autouse=True)
async def place_orders(activity, channel, set_time):
    """Order A for 10.00 on 1 March and order B for 20.00 on 2 March. It is now 10 March."""
    for day, reference, total in [(1, "A", "10.00"), (2, "B", "20.00")]:
        set_time(f"2025-03-0{day}T00:00Z")
        await place_order(channel, activity, externalRef=reference, total=total)
    set_time("2025-03-10T00:00Z")


async def get_fees(activity):
    return {order["externalRef"]: order["fee"] for order in await activity.list_orders()}


async def test_settled_order_is_no_longer_receivable(owner, channel):
    read_json(await request_settlement(channel, "A"))

    assert await list_values(owner, "/receivables", "externalRef") == ["B"]
    assert await list_values(owner, "/sales", "paidStatus") == ["receivable", "paid"]


async def test_owner_can_settle_by_hand(owner):
    read_json(await owner.post("/settlements", json={"externalRefs": ["A", "B"]}))

    assert await list_values(owner, "/receivables", "id") == []


async def test_fee_is_divided_by_order_total(activity, channel):
    await request_settlement(channel, "A", "B", "A", fee="1.00")

    assert await get_fees(activity) == {"A": "0.33", "B": "0.67"}


async def test_concurrent_repeats_settle_once(activity, channel):
    responses = await asyncio.gather(*(request_settlement(channel, "A", "B", fee="3.00") for _ in range(5)))

    assert sorted(read_json(response)["settledCount"] for response in responses) == [0, 0, 0, 0, 2]
    assert (await activity.get_results())["fees"] == "3.00"


async def test_overlapping_settlement_books_the_rest_of_its_fee_on_the_new_order(activity, channel):
    await request_settlement(channel, "A", fee="0.50")

    response = await request_settlement(channel, "A", "B", fee="3.00")

    assert response.json() == {"settledCount": 1, "alreadySettledCount": 1}
    assert await get_fees(activity) == {"A": "0.50", "B": "2.50"}


@pytest.mark.parametrize("settled_refs", [["A"], ["A", "B"]])
async def test_orders_settled_by_hand_without_a_fee_get_the_channels_fee(
    owner, activity, channel, settled_refs
):
    read_json(await owner.post("/settlements", json={"externalRefs": settled_refs}))

    read_json(await request_settlement(channel, "A", "B", fee="3.00"))

    assert await get_fees(activity) == {"A": "1.00", "B": "2.00"}


async def test_fee_below_the_booked_one_adds_nothing(activity, channel):
    read_json(await request_settlement(channel, "A", fee="2.00"))

    read_json(await request_settlement(channel, "A", "B", fee="1.00"))

    assert await get_fees(activity) == {"A": "2.00", "B": "0.00"}


async def test_repeats_of_overlapping_settlements_change_no_fee(activity, channel):
    for _ in range(2):
        read_json(await request_settlement(channel, "A", fee="0.50"))
        read_json(await request_settlement(channel, "A", "B", fee="3.00"))

    assert await get_fees(activity) == {"A": "0.50", "B": "2.50"}


async def test_empty_settlement_is_refused(channel):
    assert read_refusal(await request_settlement(channel)) == (422, "invalid_input")


async def test_unknown_reference_settles_nothing(owner, channel):
    response = await request_settlement(channel, "A", "C")

    assert (response.status_code, response.json()["details"]) == (404, {"externalRefs": ["C"]})
    assert await list_values(owner, "/receivables", "externalRef") == ["A", "B"]


async def test_another_company_cannot_settle_the_order(other_shop):
    response = await request_settlement(await connect_channel(other_shop), "A")

    assert read_refusal(response) == (404, "unknown_external_ref")


async def test_fee_above_the_total_is_refused(channel):
    assert read_refusal(await request_settlement(channel, "A", fee="10.01")) == (422, "fee_too_large")


@pytest.mark.parametrize(
    ("reported_date", "expected_date"),
    [("2025-03-05", "2025-03-05"), ("2025-02-01", "2025-03-02"), ("2025-04-01", "2025-03-10")],
)
async def test_settlement_time_lies_between_the_sale_and_now(activity, channel, reported_date, expected_date):
    await request_settlement(channel, "B", settledAt=f"{reported_date}T00:00:00Z")

    assert (await activity.list_orders())[0]["settledAt"] == f"{expected_date}T00:00:00Z"


async def test_activity_lists_its_own_receivables_oldest_first(shop, product, activity, channel):
    await place_order(channel, await create_published_activity(shop, product))
    await place_order(channel, activity, externalRef="C")
    await request_settlement(channel, "B")

    assert await list_values(shop.owner, f"{activity.path}/receivables", "externalRef") == ["A", "C"]
