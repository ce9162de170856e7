from uuid import uuid4

import pytest

from tests.support.api import read_refusal
from tests.support.requests import build_sale_line, build_sale_request
from tests.support.shop import create_shop


@pytest.mark.parametrize(
    ("collection", "field", "value", "expected_code"),
    [
        ("lines", "qty", 0, "invalid_input"),
        ("lines", "qty", -1, "invalid_input"),
        ("lines", "qty", 1.5, "invalid_input"),
        ("lines", "qty", True, "invalid_input"),
        ("lines", "qty", 10**30, "invalid_input"),
        ("lines", "unitPrice", "NaN", "invalid_input"),
        ("lines", "discount", "-1.00", "invalid_input"),
        ("lines", "discount", "0.005", "invalid_input"),
        ("lines", "discount", "14.01", "discount_too_large"),
        ("payments", "method", "online", "invalid_input"),
        ("payments", "amount", "1e999999", "invalid_input"),
        ("payments", "tendered", "13.99", "tendered_too_small"),
    ],
)
async def test_invalid_field_is_named_and_nothing_is_written(
    shop, product, collection, field, value, expected_code
):
    request = shop.build_sale_request(product)
    request[collection][0][field] = value
    tables = await shop.api.dump_tables()

    response = await shop.owner.post("/sales", json=request)

    assert read_refusal(response) == (422, expected_code)
    assert list(response.json()["fields"]) == [f"{collection}.0.{field}"]
    assert await shop.api.dump_tables() == tables


@pytest.mark.parametrize("amount", ["13.99", "14.01"])
async def test_payments_must_equal_the_total(shop, owner, product, amount):
    request = shop.build_sale_request(product, payments=[{"method": "card", "amount": amount}])

    assert read_refusal(await owner.post("/sales", json=request)) == (422, "payment_mismatch")


@pytest.mark.parametrize(("line_count", "expected_status"), [(0, 422), (500, 201), (501, 422)])
async def test_sale_has_1_to_500_lines(shop, owner, line_count, expected_status):
    lines = [build_sale_line(await shop.create_product(stock_qty=1000))] * line_count

    response = await owner.post("/sales", json=build_sale_request(shop.store, lines))

    assert response.status_code == expected_status


@pytest.mark.parametrize("field", ["price", "cost"])
async def test_sum_beyond_the_money_range_is_rejected(shop, owner, field):
    product = await shop.create_product(trackStock=False, **{field: "999999999999.99"})
    request = shop.build_sale_request(product, qty=2, payments=[{"method": "card", "amount": "28.00"}])

    assert read_refusal(await owner.post("/sales", json=request)) == (422, "total_too_large")


async def test_discount_below_the_minor_unit_is_rejected(api):
    shop = await create_shop(api, currency="JPY")
    product = await shop.create_product(price="333", cost="100", trackStock=False)
    request = build_sale_request(shop.store, [build_sale_line(product, discount="33.30")])

    assert read_refusal(await shop.owner.post("/sales", json=request)) == (422, "too_many_decimals")


async def test_stale_price_is_rejected_with_the_current_one(shop, owner, product):
    await shop.update_product(product, price="15.00")

    response = await owner.post("/sales", json=shop.build_sale_request(product))

    assert read_refusal(response) == (409, "price_changed")
    assert response.json()["details"] == {"prices": {product["id"]: "15.00"}}


async def test_archived_product_is_rejected(shop, owner, product):
    await shop.update_product(product, archived=True)

    response = await owner.post("/sales", json=shop.build_sale_request(product))

    assert read_refusal(response) == (409, "product_archived")


async def test_unknown_product_is_rejected(shop, owner):
    request = shop.build_sale_request({"id": str(uuid4()), "price": "1.00"})

    assert read_refusal(await owner.post("/sales", json=request)) == (404, "product_not_found")


@pytest.mark.parametrize("is_queued", [False, True])
async def test_cashier_cannot_sell_in_another_store(shop, cashier, untracked_product, other_store, is_queued):
    request = shop.build_sale_request(untracked_product, store=other_store, isQueued=is_queued)

    assert read_refusal(await cashier.post("/sales", json=request)) == (403, "wrong_store")
