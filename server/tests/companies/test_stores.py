import pytest

from tests.support.api import list_items, list_values, read_json, read_refusal


async def test_new_store_gets_its_own_warehouse(shop, owner):
    await shop.add_store("Harbor")

    assert await list_values(owner, "/warehouses", "name") == ["Main warehouse", "Harbor"]


async def test_stores_can_sell_from_one_warehouse(shop, owner, product):
    request = {"name": "Kiosk", "warehouseId": shop.store["warehouseId"]}
    kiosk = read_json(await owner.post("/stores", json=request))

    await shop.create_sale(product, store=kiosk)

    assert await shop.get_stock_qty(product) == 9


@pytest.mark.parametrize(("path", "name"), [("/stores", "MAIN STORE"), ("/warehouses", "main warehouse")])
async def test_names_are_unique_ignoring_case(owner, path, name):
    response = await owner.post(path, json={"name": name})

    assert read_refusal(response) == (409, "duplicate_name")


@pytest.mark.usefixtures("other_store")
async def test_cashier_lists_only_own_store_and_warehouse(shop, cashier):
    assert await list_items(cashier, "/stores") == [shop.store]
    assert await list_values(cashier, "/warehouses", "id") == [shop.store["warehouseId"]]


async def test_manager_lists_other_warehouses_as_transfer_destinations(manager, other_store):
    assert other_store["warehouseId"] in await list_values(manager, "/warehouses", "id")
