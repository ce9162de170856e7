import pytest

from tests.support.cash_drawers import add_movement, close_drawer, get_drawer, open_drawer
from tests.support.refunds import refund_sale


@pytest.fixture
def change_drawer(shop, drawer, set_wall_time):
    """Close `drawer` at 13:00 and return the next one. It is then 14:00."""

    async def close_and_open(counted):
        set_wall_time("13:00")
        await close_drawer(shop.owner, drawer, counted)
        next_drawer = await open_drawer(shop.owner, shop.store)
        set_wall_time("14:00")
        return next_drawer

    return close_and_open


async def list_expected(owner, *drawers):
    return [(await get_drawer(owner, drawer))["expected"] for drawer in drawers]


async def test_count_is_compared_with_sales_refunds_and_movements(
    shop, owner, product, drawer, set_wall_time
):
    sale = await shop.create_sale(product, qty=3)
    await refund_sale(owner, sale)
    await refund_sale(owner, sale, method="card")
    await add_movement(owner, drawer, "in", "20.00")
    await add_movement(owner, drawer, "out", "7.50")
    set_wall_time("18:00")

    closed_drawer = await close_drawer(owner, drawer, "139.00")

    names = ("cashSales", "cashReturned", "cashIn", "cashOut", "expected", "difference", "syncedAfterClose")
    assert [closed_drawer[name] for name in names] == [
        "42.00",
        "14.00",
        "20.00",
        "7.50",
        "140.50",
        "-1.50",
        "0.00",
    ]


async def test_split_payment_adds_its_cash_part_without_the_change(shop, owner, product, drawer):
    payments = [
        {"method": "cash", "amount": "4.00", "tendered": "20.00"},
        {"method": "card", "amount": "10.00"},
    ]

    await shop.create_sale(product, payments=payments)

    assert await list_expected(owner, drawer) == ["104.00"]


async def test_void_takes_back_the_cash_of_its_sale(shop, owner, product, drawer):
    await shop.create_sale(product)

    await shop.void_sale(await shop.create_sale(product, qty=2))

    assert await list_expected(owner, drawer) == ["114.00"]


async def test_sales_of_another_store_or_before_the_opening_do_not_count(
    shop, untracked_product, other_store, drawer
):
    await shop.create_sale(untracked_product, store=other_store)
    await shop.create_sale(untracked_product, isQueued=True, occurredAt="2025-03-04T07:59:00-05:00")

    assert await list_expected(shop.owner, drawer) == ["100.00"]


async def test_late_sale_counts_in_the_drawer_that_was_open_at_its_time(
    shop, owner, product, drawer, change_drawer
):
    next_drawer = await change_drawer("114.00")

    await shop.create_sale(product, isQueued=True, occurredAt="2025-03-04T12:30:00-05:00")

    closed_drawer = await get_drawer(owner, drawer)
    assert (closed_drawer["difference"], closed_drawer["syncedAfterClose"]) == ("0.00", "14.00")
    assert await list_expected(owner, next_drawer) == ["100.00"]


@pytest.mark.parametrize("action", ["void", "refund"])
async def test_cash_returned_after_closing_leaves_the_next_drawer(
    shop, owner, product, drawer, change_drawer, action
):
    sale = await shop.create_sale(product)
    next_drawer = await change_drawer("114.00")

    await (shop.void_sale(sale) if action == "void" else refund_sale(owner, sale))

    assert await list_expected(owner, drawer, next_drawer) == ["114.00", "86.00"]
