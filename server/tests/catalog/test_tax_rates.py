from uuid import uuid4

import pytest

from tests.support.api import check_no_content, list_items, read_json, read_refusal
from tests.support.tax import ADDED_TAX, INCLUDED_TAX, apply_tax_rate, create_tax_rate, update_tax_rate


async def list_default_names(owner):
    return [rate["name"] for rate in await list_items(owner, "/tax-rates") if rate["isDefault"]]


async def test_new_company_has_no_tax(owner, product):
    assert (await list_items(owner, "/tax-rates"), product["taxRate"]) == ([], None)


async def test_repeated_id_returns_the_first_rate(owner):
    rate = await create_tax_rate(owner, id=str(uuid4()))

    assert await create_tax_rate(owner, id=rate["id"]) == rate


async def test_names_are_unique_ignoring_case(owner):
    await create_tax_rate(owner)

    response = await owner.post("/tax-rates", json=INCLUDED_TAX | {"name": "vat"})

    assert read_refusal(response) == (409, "duplicate_name")


async def test_rates_with_different_percentages_can_share_a_name(owner):
    await create_tax_rate(owner)

    reduced_rate = await create_tax_rate(owner, percent="5")

    assert (reduced_rate["name"], reduced_rate["percent"]) == ("VAT", "5.000")


@pytest.mark.parametrize("percent", ["-1", "100.001", "8.8751"])
async def test_invalid_percent_is_refused(owner, percent):
    response = await owner.post("/tax-rates", json=INCLUDED_TAX | {"percent": percent})

    assert list(response.json()["fields"]) == ["percent"]


async def test_new_default_replaces_the_earlier_one(owner):
    await create_tax_rate(owner, isDefault=True)
    await create_tax_rate(owner, **ADDED_TAX, isDefault=True)

    assert await list_default_names(owner) == ["Sales tax"]


async def test_edited_default_stays_the_default(owner):
    await update_tax_rate(owner, await create_tax_rate(owner, isDefault=True), percent="21")

    assert await list_default_names(owner) == ["VAT"]


async def test_new_product_gets_the_default_unless_it_names_none(shop):
    await create_tax_rate(shop.owner, isDefault=True)

    assert (await shop.create_product())["taxRate"] == INCLUDED_TAX
    assert (await shop.create_product(taxRateId=None))["taxRate"] is None


async def test_product_edit_keeps_the_rate(shop, product):
    await apply_tax_rate(shop, product, INCLUDED_TAX)

    assert (await shop.update_product(product, price="15.00"))["taxRate"] == INCLUDED_TAX


@pytest.mark.parametrize(("category", "expected_count"), [("Tea", 1), (None, 2)])
async def test_rate_is_assigned_to_a_category_or_to_all(shop, category, expected_count):
    await shop.create_product(category="Tea")
    await shop.create_product()
    rate = await create_tax_rate(shop.owner)

    response = await shop.owner.post(f"/tax-rates/{rate['id']}/assign", json={"category": category})

    assert read_json(response)["productCount"] == expected_count


@pytest.mark.parametrize(("category", "expected_count"), [("Tea", 1), (None, 2)])
async def test_new_rate_is_assigned_in_the_same_request(shop, category, expected_count):
    await shop.create_product(category="Tea")
    await shop.create_product()

    rate = await create_tax_rate(shop.owner, assignment={"category": category})

    assert rate["productCount"] == expected_count


async def test_edited_rate_keeps_its_products_and_gains_the_assigned_ones(shop, product):
    await shop.create_product(category="Cakes")
    rate = await apply_tax_rate(shop, product, INCLUDED_TAX)

    edited_rate = await update_tax_rate(shop.owner, rate, assignment={"category": "Cakes"})

    assert edited_rate["productCount"] == 2


async def test_deleted_rate_leaves_its_products_and_stays_on_its_sales(shop, product):
    rate = await apply_tax_rate(shop, product, INCLUDED_TAX)
    await shop.create_sale(product)

    check_no_content(await shop.owner.delete(f"/tax-rates/{rate['id']}"))

    [sale] = await shop.list_sales()
    assert (sale["tax"], sale["lines"][0]["taxRate"]) == ("2.33", INCLUDED_TAX)
    assert (await shop.get_product(product))["taxRate"] is None


async def test_rate_change_is_audited(shop):
    await create_tax_rate(shop.owner)

    assert (await shop.list_audit_actions())[0] == "tax_changed"
