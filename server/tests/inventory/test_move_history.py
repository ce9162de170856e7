import pytest

from tests.support.api import list_items, list_values, read_refusal


async def test_move_records_reason_author_and_unit_cost(shop, manager, product):
    await manager.post("/stock-moves", json=shop.build_adjustment_request("damage", product, 2))

    [move] = await shop.list_moves(kind="damage")

    assert (move["reason"], move["authorName"], move["unitCost"]) == ("Weekly check", "Ana Ruiz", "6.20")


async def test_moves_are_listed_newest_first(shop, owner, product):
    await shop.void_sale(await shop.create_sale(product))

    assert await list_values(owner, "/stock-moves", "kind") == ["void", "sale", "receive"]


async def test_moves_are_filtered_by_several_kinds(shop, owner, product):
    await shop.create_sale(product)
    await shop.adjust_stock("count", product, 5)

    assert await list_values(owner, "/stock-moves", "delta", kind=["count", "receive"]) == [-4, 10]


async def test_moves_are_filtered_by_product(shop, owner, product):
    await shop.create_product(stock_qty=5)

    assert await list_values(owner, "/stock-moves", "delta", productId=product["id"]) == [10]


async def test_moves_are_filtered_by_warehouse(shop, owner, product, other_store):
    await shop.adjust_stock("receive", product, 5, store=other_store)

    assert await list_values(owner, "/stock-moves", "delta", warehouseId=other_store["warehouseId"]) == [5]


async def test_manager_lists_moves_of_own_warehouse_only(shop, manager, product, other_store):
    await shop.adjust_stock("receive", product, 5, store=other_store)

    assert await list_values(manager, "/stock-moves", "delta") == [10]


@pytest.mark.parametrize("path", ["/stock-moves", "/stock-value"])
async def test_manager_cannot_select_another_warehouse(manager, other_store, path):
    response = await manager.get(path, params={"warehouseId": other_store["warehouseId"]})

    assert read_refusal(response) == (403, "wrong_store")


@pytest.mark.usefixtures("product")
async def test_unit_cost_is_absent_for_cashier(cashier):
    [move] = await list_items(cashier, "/stock-moves")

    assert "unitCost" not in move
