import pytest

from tests.support.api import get_json, list_items, list_values, read_json, read_refusal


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


@pytest.mark.parametrize(("path", "id_field"), [("/stores", "id"), ("/warehouses", "warehouseId")])
async def test_rename_shows_in_the_list(shop, owner, path, id_field):
    read_json(await owner.patch(f"{path}/{shop.store[id_field]}", json={"name": "Market Street"}))

    assert await list_values(owner, path, "name") == ["Market Street"]


@pytest.mark.parametrize(("path", "id_field"), [("/stores", "id"), ("/warehouses", "warehouseId")])
async def test_rename_rejects_a_taken_name(shop, owner, other_store, path, id_field):
    response = await owner.patch(f"{path}/{shop.store[id_field]}", json={"name": other_store["name"].upper()})

    assert read_refusal(response) == (409, "duplicate_name")


async def test_store_sells_from_its_new_warehouse(shop, product, other_store):
    await shop.adjust_stock("receive", product, 5, store=other_store)
    await shop.update_store(warehouseId=other_store["warehouseId"])

    await shop.create_sale(product)

    assert await shop.get_stock_qty(product, store=other_store) == 4


async def test_void_restocks_the_warehouse_that_the_store_had_at_the_sale(shop, product, other_store):
    sale = await shop.create_sale(product)
    await shop.update_store(warehouseId=other_store["warehouseId"])

    await shop.void_sale(sale)

    assert await shop.get_stock_qty(product) == 10


async def test_new_store_takes_a_receipt_note(owner):
    store = read_json(await owner.post("/stores", json={"name": "Kiosk", "receiptNote": "Thank you!"}))

    assert store["receiptNote"] == "Thank you!"


async def test_cashiers_account_carries_the_receipt_note_with_its_lines(shop, cashier):
    await shop.update_store(receiptNote="12 Market Street\nVAT 123")

    [membership] = (await get_json(cashier, "/me"))["memberships"]

    assert membership["stores"][0]["receiptNote"] == "12 Market Street\nVAT 123"


@pytest.mark.parametrize(
    ("fields", "expected_note"),
    [({"name": "Kiosk"}, "Thank you!"), ({"receiptNote": " "}, None), ({"receiptNote": None}, None)],
)
async def test_receipt_note_stays_unless_it_is_emptied(shop, fields, expected_note):
    await shop.update_store(receiptNote="Thank you!")

    assert (await shop.update_store(**fields))["receiptNote"] == expected_note
