import asyncio

import pytest

from tests.support.api import list_values, read_refusal
from tests.support.requests import build_product_request

UPC_A = "036000291452"
EAN_13 = "0036000291452"
GTIN_14 = "00036000291452"


@pytest.mark.parametrize(
    ("barcode", "expected_codes"),
    [
        (UPC_A, [UPC_A, EAN_13, GTIN_14]),
        (EAN_13, [UPC_A, EAN_13, GTIN_14]),
        ("4006381333931", ["4006381333931", "04006381333931"]),
        ("00123", ["00123"]),
        ("Shelf-7", ["shelf-7"]),
    ],
)
async def test_scan_codes_hold_the_sku_and_every_barcode_variant(shop, barcode, expected_codes):
    product = await shop.create_product(sku="TN-1", barcode=barcode)

    assert product["scanCodes"] == ["tn-1", *expected_codes]


@pytest.mark.parametrize("field", ["sku", "barcode"])
async def test_search_matches_a_longer_variant_of_the_code(shop, owner, field):
    product = await shop.create_product(**{field: UPC_A})

    assert await list_values(owner, "/products", "id", search=EAN_13) == [product["id"]]


@pytest.mark.parametrize(("first_code", "second_code"), [("TN-1", " tn-1 "), (UPC_A, EAN_13)])
@pytest.mark.parametrize("first_field", ["sku", "barcode"])
@pytest.mark.parametrize("second_field", ["sku", "barcode"])
async def test_code_of_another_product_is_rejected(shop, first_field, second_field, first_code, second_code):
    product = await shop.create_product(**{first_field: first_code})

    response = await shop.owner.post("/products", json=build_product_request(**{second_field: second_code}))

    assert read_refusal(response) == (409, f"duplicate_{second_field}")
    assert await list_values(shop.owner, "/products", "id") == [product["id"]]


async def test_update_rejects_sku_of_another_product(owner, product, untracked_product):
    response = await owner.patch(f"/products/{product['id']}", json={"sku": untracked_product["sku"]})

    assert read_refusal(response) == (409, "duplicate_sku")


async def test_update_accepts_the_products_own_codes(shop):
    product = await shop.create_product(sku="TN-1", barcode=UPC_A)

    assert await shop.update_product(product, sku="TN-1", barcode=UPC_A) == product


async def test_concurrent_products_cannot_share_a_sku(owner):
    request = build_product_request(sku="TN-1")

    responses = await asyncio.gather(*(owner.post("/products", json=request) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_companies_can_use_the_same_sku(product, other_shop):
    other_product = await other_shop.create_product(sku=product["sku"])

    assert other_product["sku"] == product["sku"]
