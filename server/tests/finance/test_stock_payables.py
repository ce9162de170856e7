import pytest

from tests.support.api import (
    check_no_content,
    gather_statuses,
    list_items,
    list_values,
    read_json,
    read_refusal,
)
from tests.support.finance import get_payable, select_fields

BILL = {"supplier": "Highland Leaf", "amount": "31.50", "dueDate": "2025-04-01"}


@pytest.fixture
def receipt(shop, product):
    return shop.build_adjustment_request("receive", product, 5) | {"payable": BILL}


async def test_receiving_creates_a_stock_bill_of_the_store(shop, owner, receipt):
    read_json(await owner.post("/stock-moves", json=receipt))

    payable = await get_payable(owner, receipt)
    assert payable.items() >= BILL.items()
    assert select_fields(payable, "kind", "storeId") == ("stock", shop.store["id"])


async def test_bill_for_a_shared_warehouse_belongs_to_no_store(shop, owner, receipt):
    read_json(await owner.post("/stores", json={"name": "Kiosk", "warehouseId": shop.store["warehouseId"]}))

    read_json(await owner.post("/stock-moves", json=receipt))

    assert (await get_payable(owner, receipt))["storeId"] is None


async def test_concurrent_repeats_receive_and_bill_once(shop, owner, product, receipt):
    statuses = await gather_statuses(*(owner.post("/stock-moves", json=receipt) for _ in range(4)))

    assert statuses == [201] * 4
    assert await shop.get_stock_qty(product) == 15
    assert await list_values(owner, "/payables", "id") == [receipt["id"]]


async def test_repeat_does_not_restore_a_deleted_bill(owner, receipt):
    read_json(await owner.post("/stock-moves", json=receipt))
    check_no_content(await owner.delete(f"/payables/{receipt['id']}"))

    read_json(await owner.post("/stock-moves", json=receipt))

    assert await list_items(owner, "/payables") == []


async def test_bill_from_a_manager_is_refused_with_its_stock(shop, manager, product, receipt):
    response = await manager.post("/stock-moves", json=receipt)

    assert read_refusal(response) == (403, "permission_denied")
    assert await shop.get_stock_qty(product) == 10


async def test_only_received_stock_has_a_bill(owner, receipt):
    response = await owner.post("/stock-moves", json=receipt | {"kind": "damage"})

    assert list(response.json()["fields"]) == ["payable"]


async def test_fractional_yen_are_refused_at_the_nested_field(shop, owner):
    await shop.update_company(currency="JPY")
    receipt = shop.build_adjustment_request("receive", await shop.create_product(cost="6"), 5)

    response = await owner.post("/stock-moves", json=receipt | {"payable": BILL})

    assert list(response.json()["fields"]) == ["payable.amount"]
