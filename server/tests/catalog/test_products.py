import asyncio
from uuid import uuid4

import pytest

from tests.support.api import get_json, list_items, list_values, read_refusal
from tests.support.images import upload_photo
from tests.support.requests import build_product_request
from tests.support.shop import create_shop


async def test_product_is_read_back_as_created(shop):
    fields = build_product_request(barcode="96385074", category="Tea", icon="tea", color="teal", lowStockAt=4)

    product = await shop.create_product(**fields)

    assert (await shop.get_product(product)).items() >= fields.items()


async def test_missing_sku_is_generated(shop):
    product = await shop.create_product(sku="")

    assert product["sku"] == f"P-{product['id'][-8:].upper()}"


async def test_concurrent_repeats_receive_opening_stock_once(shop):
    fields = {"id": str(uuid4()), "openingStock": {"warehouseId": shop.store["warehouseId"], "qty": 7}}

    products = await asyncio.gather(*(shop.create_product(**fields) for _ in range(4)))

    assert products == [products[0]] * 4
    assert await shop.get_stock_qty(products[0]) == 7


async def test_refused_opening_stock_creates_no_product(manager, other_store):
    request = build_product_request(openingStock={"warehouseId": other_store["warehouseId"], "qty": 7})

    response = await manager.post("/products", json=request)

    assert read_refusal(response) == (403, "wrong_store")
    assert await list_items(manager, "/products") == []


async def test_update_changes_only_the_given_fields(shop):
    product = await shop.create_product(category="Tea", lowStockAt=4, trackStock=False)

    updated_product = await shop.update_product(product, price="15.50")

    assert updated_product == product | {"price": "15.50"}


@pytest.mark.parametrize("field", ["barcode", "category", "photoPath"])
async def test_update_clears_optional_field(shop, owner, field):
    product = await shop.create_product(
        barcode="96385074", category="Tea", photoPath=await upload_photo(owner)
    )

    updated_product = await shop.update_product(product, **{field: None})

    assert product[field] is not None
    assert updated_product[field] is None


@pytest.mark.parametrize(
    "price",
    ["-0.01", "1.005", "12,50", "", "NaN", "Infinity", "1e999999", "1e-9999999", "1" * 13, f"1.{'0' * 40}1"],
)
async def test_create_product_rejects_invalid_price(owner, price):
    response = await owner.post("/products", json=build_product_request(price=price))

    assert read_refusal(response) == (422, "invalid_input")
    assert list(response.json()["fields"]) == ["price"]
    assert await list_items(owner, "/products") == []


async def test_price_below_the_minor_unit_is_rejected_not_rounded(api):
    shop = await create_shop(api, currency="JPY")

    response = await shop.owner.post("/products", json=build_product_request(price="333.50", cost="100"))

    assert read_refusal(response) == (422, "too_many_decimals")


@pytest.mark.parametrize("path", ["/products", "/catalog"])
@pytest.mark.usefixtures("product")
async def test_cost_is_absent_for_cashier_only(manager, cashier, path):
    [cashier_product] = await list_items(cashier, path)

    assert "cost" not in cashier_product
    assert await list_values(manager, path, "cost") == ["6.20"]


async def test_cashier_sees_only_own_stock_level(shop, cashier, product, other_store):
    await shop.adjust_stock("receive", product, 99, store=other_store)

    levels = (await get_json(cashier, f"/products/{product['id']}"))["stockLevels"]

    assert [level["qty"] for level in levels] == [10]


async def test_archived_product_is_listed_separately(shop, owner, product):
    await shop.update_product(product, archived=True)

    assert await list_items(owner, "/products") == []
    assert await list_values(owner, "/products", "id", archived=True) == [product["id"]]


@pytest.mark.parametrize("search", ["CAFÉ", "cafe\u0301", "bn-", "%"])
async def test_search_matches_part_of_name_or_sku_literally(shop, owner, search):
    await shop.create_product(name="Café 100%", sku="BN-1")
    await shop.create_product(name="Oolong Tin", sku="TN-1")

    assert await list_values(owner, "/products", "sku", search=search) == ["BN-1"]
