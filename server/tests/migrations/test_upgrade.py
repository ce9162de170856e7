"""A database that was filled at migration 0001, used through the API after the upgrade."""

import asyncio
from pathlib import Path

import pytest
from sqlalchemy import update

from dev.server.databases import create_temporary_database, migrate_database
from shoplark.accounts.models import User
from shoplark.accounts.passwords import hash_password
from shoplark.core.database import connect_to_database
from tests.support.api import PASSWORD, Api, build_stand_ins, get_json, list_items, run_app
from tests.support.finance import select_fields
from tests.support.refunds import refund_sale
from tests.support.shop import Shop


@pytest.fixture
def old_database_url():
    with create_temporary_database("0001") as database_url:
        yield database_url


@pytest.fixture
async def shop(settings, old_database_url):
    connection = await connect_to_database(old_database_url)
    await connection.execute(Path(__file__).with_name("company_at_0001.sql").read_text("utf-8"))
    await connection.close()
    await asyncio.to_thread(migrate_database, old_database_url)

    async with run_app(
        settings.model_copy(update={"database_url": old_database_url}), **build_stand_ins()
    ) as app:
        api = Api(app)
        await api.execute_statement(
            update(User).values(password_hash=await hash_password(PASSWORD, settings))
        )
        owner = await api.sign_in("sam@example.com")
        [store] = await list_items(owner, "/stores")
        yield Shop(api, owner, owner.account["memberships"][0]["company"], store)


async def test_upgraded_product_has_its_price_and_no_tax(shop):
    [product] = await list_items(shop.owner, "/catalog")

    assert (product["price"], product["taxRate"]) == ("14.00", None)


async def test_upgraded_store_has_no_drawer_or_receipt_note(shop):
    assert (shop.store["usesCashDrawer"], shop.store["receiptNote"]) == (False, None)


async def test_upgraded_sale_keeps_its_receipt(shop):
    [sale] = await shop.list_sales()

    assert select_fields(sale, "total", "tax", "cashierName", "refunds") == ("39.00", "0.00", "Sam Patel", [])
    assert [(line["qty"], line["total"], line["taxRate"]) for line in sale["lines"]] == [(3, "39.00", None)]
    assert sale["payments"] == [{"method": "cash", "amount": "39.00", "tendered": "40.00"}]


async def test_upgraded_sale_counts_in_the_statement(shop):
    statement = await get_json(shop.owner, "/statements", **{"from": "2025-03-01", "to": "2025-03-31"})

    assert (statement["income"], statement["grossProfit"]) == ("39.00", "20.40")


async def test_upgraded_sale_can_be_refunded(shop):
    [sale] = await shop.list_sales()

    assert (await refund_sale(shop.owner, sale))["total"] == "13.00"


async def test_upgraded_stock_follows_new_moves(shop):
    [product] = await list_items(shop.owner, "/catalog")
    [sale] = await shop.list_sales()

    await refund_sale(shop.owner, sale, restock=True)
    await shop.create_sale(product, qty=2)

    assert sorted(move["delta"] for move in await shop.list_moves()) == [-3, -2, 1, 10]
    assert await shop.get_stock_qty(product) == 6
