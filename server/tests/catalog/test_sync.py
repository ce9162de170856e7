import pytest
from sqlalchemy import update

from shoplark.catalog.models import Product
from shoplark.inventory.models import StockLevel
from tests.support.api import get_json, list_items, list_values, read_refusal
from tests.support.tax import create_tax_rate, update_tax_rate


@pytest.fixture(autouse=True)
async def backdate_catalog(api, product, untracked_product):
    """A delta repeats rows written since the oldest open transaction of any database on the server."""
    for model in (Product, StockLevel):
        await api.execute_statement(update(model).values(change_xid=0))


@pytest.fixture
async def sync_token(owner):
    return (await get_json(owner, "/catalog"))["syncToken"]


async def test_catalog_without_token_holds_every_product(owner):
    page = await get_json(owner, "/catalog")

    assert (page["isDelta"], len(page["items"])) == (False, 2)


async def test_delta_is_empty_without_changes(owner, sync_token):
    page = await get_json(owner, "/catalog", syncToken=sync_token)

    assert (page["isDelta"], page["items"]) == (True, [])


@pytest.mark.parametrize("changes", [{"price": "15.00"}, {"archived": True}])
async def test_delta_holds_only_the_changed_product(shop, owner, product, sync_token, changes):
    updated_product = await shop.update_product(product, **changes)

    assert await list_items(owner, "/catalog", syncToken=sync_token) == [updated_product]


@pytest.fixture
async def tax_rate(api, shop, product):
    rate = await create_tax_rate(shop.owner)
    await shop.update_product(product, taxRateId=rate["id"])
    await api.execute_statement(update(Product).values(change_xid=0))
    return rate


async def test_delta_holds_product_whose_tax_rate_changed(owner, product, tax_rate, sync_token):
    await update_tax_rate(owner, tax_rate, percent="21")

    [item] = await list_items(owner, "/catalog", syncToken=sync_token)
    assert (item["id"], item["taxRate"]["percent"]) == (product["id"], "21.000")


async def test_delta_holds_product_whose_tax_rate_was_deleted(owner, product, tax_rate, sync_token):
    await owner.delete(f"/tax-rates/{tax_rate['id']}")

    [item] = await list_items(owner, "/catalog", syncToken=sync_token)
    assert (item["id"], item["taxRate"]) == (product["id"], None)


async def test_delta_holds_product_whose_stock_changed(shop, cashier, product, sync_token):
    await shop.create_sale(product, qty=3)

    [[level]] = await list_values(cashier, "/catalog", "stockLevels", syncToken=sync_token)

    assert level["qty"] == 7


async def test_delta_omits_stock_change_in_another_store(shop, cashier, product, other_store, sync_token):
    await shop.adjust_stock("receive", product, 5, store=other_store)

    assert await list_items(cashier, "/catalog", syncToken=sync_token) == []


async def test_delta_holds_products_of_a_renamed_category(api, owner, sync_token):
    await api.execute_statement(update(Product).values(category="Drinks", change_xid=0))

    await owner.patch("/categories", json={"name": "Drinks", "newName": "Tea"})

    assert await list_values(owner, "/catalog", "category", syncToken=sync_token) == ["Tea", "Tea"]


async def test_delta_holds_change_that_commits_after_the_token_was_issued(api, shop, owner, product):
    async with api.session_factory.begin() as slow_session:
        await slow_session.execute(update(Product).where(Product.id == product["id"]).values(name="Late"))
        await shop.create_product()
        token = (await get_json(owner, "/catalog"))["syncToken"]

    assert "Late" in await list_values(owner, "/catalog", "name", syncToken=token)


async def test_token_of_another_epoch_gives_a_full_load(owner, sync_token):
    foreign_token = f"{'0' * 12}-{sync_token.partition('-')[2]}"

    page = await get_json(owner, "/catalog", syncToken=foreign_token)

    assert (page["isDelta"], len(page["items"])) == (False, 2)


async def test_malformed_token_is_rejected(owner):
    response = await owner.get("/catalog", params={"syncToken": "yesterday"})

    assert read_refusal(response) == (422, "invalid_input")
