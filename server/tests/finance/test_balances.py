import pytest

from shoplark.finance.ageing import get_age_bracket
from tests.support.api import get_json, list_items, read_json
from tests.support.finance import create_payable, pay_payable, select_fields


async def get_ageing(client, side, **params):
    balance = (await get_json(client, "/balances", **params))[side]
    return {entry["bracket"]: entry["total"] for entry in balance["ageing"] if entry["count"]}


@pytest.mark.parametrize(
    ("ages", "expected_bracket"),
    [
        ((-5, 0), "current"),
        ((1, 30), "1 to 30"),
        ((31, 60), "31 to 60"),
        ((61, 90), "61 to 90"),
        ((91, 900), "over 90"),
    ],
)
def test_bracket_includes_both_of_its_limits(ages, expected_bracket):
    assert set(map(get_age_bracket, ages)) == {expected_bracket}


async def test_order_delivered_twice_is_one_receivable(owner, create_order):
    await create_order("A-1")
    await create_order("A-1")

    receivables = (await get_json(owner, "/balances"))["receivables"]

    assert select_fields(receivables, "total", "count") == ("24.00", 1)
    assert len(await list_items(owner, "/receivables")) == 1


async def test_receivable_is_open_from_the_local_date_of_its_order_until_it_is_settled(
    owner, create_order, set_time
):
    set_time("2025-03-14T23:30:00-04:00")
    await create_order("A-1")
    set_time("2025-03-20T12:00:00Z")
    settlement = {"externalRefs": ["A-1"], "settledAt": "2025-03-16T23:30:00-04:00"}
    read_json(await owner.post("/settlements", json=settlement))

    ageings = [await get_ageing(owner, "receivables", asOf=f"2025-03-{day}") for day in (13, 14, 15, 16)]

    assert ageings == [{}, {"current": "24.00"}, {"1 to 30": "24.00"}, {}]


async def test_payables_age_from_their_due_dates(owner):
    for due_date in ("2025-04-01", "2025-03-14", "2025-03-13", "2024-12-01"):
        await create_payable(owner, dueDate=due_date)

    assert await get_ageing(owner, "payables") == {
        "current": "200.00",
        "1 to 30": "100.00",
        "over 90": "100.00",
    }


async def test_past_balance_counts_only_the_payments_until_then(owner):
    payable = await create_payable(owner, billDate="2025-03-02")
    await pay_payable(owner, payable, amount="40.00", date="2025-03-03")
    await pay_payable(owner, payable, date="2025-03-04")

    ageings = [await get_ageing(owner, "payables", asOf=f"2025-03-0{day}") for day in (1, 2, 3, 4)]

    assert ageings == [{}, {"current": "100.00"}, {"current": "60.00"}, {}]


@pytest.mark.parametrize("side", ["receivables", "payables"])
async def test_balance_leaves_out_other_stores_and_companies(
    shop, owner, other_store, other_shop, create_order, side
):
    await create_order("A-1")
    await create_payable(owner, amount="24.00", storeId=shop.store["id"])

    assert await get_ageing(owner, side, storeId=shop.store["id"]) == {"current": "24.00"}
    assert await get_ageing(owner, side, storeId=other_store["id"]) == {}
    assert await get_ageing(other_shop.owner, side) == {}
