from datetime import date, timedelta

import pytest

from tests.support.api import get_json, list_items, read_refusal
from tests.support.refunds import refund_sale


@pytest.fixture
def set_days_ago(set_time):
    return lambda days: set_time(f"{date(2025, 3, 1) - timedelta(days=days)}T17:00Z")


@pytest.fixture
def create_history(shop, set_days_ago):
    """Return a product that was received `age_days` ago, with its sales as quantities by days ago."""

    async def create_product(received_qty, qtys_by_days_ago, *, age_days=60, **fields):
        set_days_ago(age_days)
        product = await shop.create_product(stock_qty=received_qty, **fields)
        for days, qty in qtys_by_days_ago.items():
            set_days_ago(days)
            await shop.create_sale(product, qty=qty, isQueued=True)
        set_days_ago(0)
        return product

    return create_product


async def list_suggestions(shop, **params):
    items = await list_items(shop.owner, "/reorder-list", warehouseId=shop.store["warehouseId"], **params)
    return [(item["qty"], item["daysLeft"], item["suggestedQty"]) for item in items]


@pytest.mark.parametrize(("cover_days", "expected"), [(5, []), (14, [(10, 5, 21)]), (30, [(10, 5, 53)])])
async def test_suggestion_covers_the_days_at_the_pace_of_the_last_28(
    shop, create_history, cover_days, expected
):
    await create_history(166, {29: 100, 20: 28, 1: 28}, lowStockAt=3)

    assert await list_suggestions(shop, coverDays=cover_days) == expected


async def test_new_product_is_paced_over_the_days_since_it_arrived(shop, create_history):
    await create_history(18, {1: 12}, age_days=3)

    assert await list_suggestions(shop) == [(6, 2, 36)]


async def test_low_product_without_sales_is_lifted_above_its_threshold(shop, create_history):
    await create_history(2, {}, lowStockAt=5)

    assert await list_suggestions(shop) == [(2, None, 4)]


async def test_negative_level_counts_as_empty(shop, create_history):
    await create_history(25, {1: 28})

    assert await list_suggestions(shop) == [(-3, 0, 14)]


async def test_voids_restocked_refunds_and_damage_are_not_demand(shop, create_history):
    product = await create_history(40, {})
    await refund_sale(shop.owner, await shop.create_sale(product, qty=30), qty=2, restock=True)
    await shop.void_sale(await shop.create_sale(product, qty=9))
    await shop.adjust_stock("damage", product, 5)

    assert await list_suggestions(shop) == [(7, 7, 7)]


async def test_sales_of_another_warehouse_are_not_demand(shop, create_history, other_store):
    product = await create_history(5, {})
    await shop.create_sale(product, qty=50, store=other_store, isQueued=True)

    assert await list_suggestions(shop) == []


@pytest.mark.parametrize("changes", [{"archived": True}, {"trackStock": False}])
async def test_product_that_is_no_longer_stocked_is_left_out(shop, create_history, changes):
    await shop.update_product(await create_history(5, {1: 5}), **changes)

    assert await list_suggestions(shop) == []


async def test_pages_start_with_the_most_urgent_product(shop, create_history):
    await create_history(1, {}, name="Assam", lowStockAt=1)
    await create_history(33, {1: 28}, name="Bancha")
    await create_history(29, {1: 28}, name="Ceylon")
    params = {"warehouseId": shop.store["warehouseId"], "limit": 2}

    first_page = await get_json(shop.owner, "/reorder-list", **params)
    later_items = await list_items(shop.owner, "/reorder-list", **params, cursor=first_page["nextCursor"])

    assert [item["name"] for item in first_page["items"] + later_items] == ["Ceylon", "Bancha", "Assam"]


async def test_manager_cannot_read_another_warehouse(manager, other_store):
    response = await manager.get("/reorder-list", params={"warehouseId": other_store["warehouseId"]})

    assert read_refusal(response) == (403, "wrong_store")
