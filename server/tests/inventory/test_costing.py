import asyncio

import pytest

from tests.support.api import get_json
from tests.support.requests import build_adjustment_line, build_adjustment_request
from tests.support.shop import create_shop


@pytest.mark.parametrize(
    ("currency", "held_qty", "unit_cost", "expected_cost"),
    [
        pytest.param("USD", 10, "6.00", "5.00", id="weighted average"),
        pytest.param("USD", 0, "6.00", "6.00", id="empty stock"),
        pytest.param("USD", 10, None, "4.00", id="no unit cost"),
        pytest.param("USD", 10, "4.01", "4.01", id="half up to cents"),
        pytest.param("JPY", 10, "5", "5.00", id="half up to whole yen"),
    ],
)
async def test_receiving_updates_the_cost(api, currency, held_qty, unit_cost, expected_cost):
    shop = await create_shop(api, currency=currency)
    product = await shop.create_product(cost="4.00", stock_qty=held_qty)

    await shop.adjust_stock("receive", product, 10, unitCost=unit_cost)

    assert (await shop.get_product(product))["cost"] == expected_cost


async def test_receiving_into_negative_stock_takes_the_new_cost(shop, product):
    await shop.create_sale(product, qty=12, isQueued=True)

    await shop.adjust_stock("receive", product, 20, unitCost="3.30")

    assert (await shop.get_product(product))["cost"] == "3.30"
    assert await shop.get_stock_qty(product) == 18


async def test_two_lines_of_one_product_are_both_averaged(shop, owner):
    product = await shop.create_product()
    lines = [build_adjustment_line(product, 10, unitCost=cost) for cost in ("4.00", "6.00")]

    await owner.post("/stock-moves", json=build_adjustment_request(shop.store, "receive", lines))

    assert (await shop.get_product(product))["cost"] == "5.00"


async def test_concurrent_deliveries_to_two_warehouses_are_both_averaged(shop, other_store):
    product = await shop.create_product()

    await asyncio.gather(
        shop.adjust_stock("receive", product, 10, unitCost="4.00"),
        shop.adjust_stock("receive", product, 10, unitCost="6.00", store=other_store),
    )

    assert (await shop.get_product(product))["cost"] == "5.00"


async def test_stock_value_ignores_negative_levels(shop, owner, product, other_store):
    await shop.create_sale(product, qty=4, store=other_store, isQueued=True)

    value = await get_json(owner, "/stock-value")

    assert value == {"unitCount": 10, "costValue": "62.00", "retailValue": "140.00"}


async def test_stock_value_of_a_manager_covers_own_warehouse(shop, manager, product, other_store):
    await shop.adjust_stock("receive", product, 5, store=other_store)

    assert (await get_json(manager, "/stock-value"))["unitCount"] == 10
