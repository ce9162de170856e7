import asyncio

import pytest

from tests.support.api import list_values, read_json, read_refusal
from tests.support.shop import request_void


async def test_void_records_status_reason_and_author(shop, manager, product):
    sale = await shop.create_sale(product)

    sale = read_json(await request_void(manager, sale, reason="Wrong size"))

    assert (sale["status"], sale["voidReason"], sale["voidedByName"]) == ("voided", "Wrong size", "Ana Ruiz")


async def test_concurrent_voids_restore_stock_once(shop):
    product = await shop.create_product(stock_qty=15)
    sale = await shop.create_sale(product, qty=3)

    await asyncio.gather(shop.void_sale(sale), shop.void_sale(sale))

    assert await shop.get_stock_qty(product) == 15
    assert len(await shop.list_moves(kind="void")) == 1


async def test_void_needs_a_reason(shop, owner, product):
    response = await request_void(owner, await shop.create_sale(product), reason=" ")

    assert response.json()["fields"] == {"reason": "This is required."}


async def test_manager_cannot_void_sale_of_another_store(shop, manager, untracked_product, other_store):
    sale = await shop.create_sale(untracked_product, store=other_store)

    assert read_refusal(await request_void(manager, sale)) == (403, "wrong_store")


@pytest.mark.parametrize(
    ("instant", "is_voidable"), [("2025-03-31T23:59:59-04:00", True), ("2025-04-01T00:00-04:00", False)]
)
@pytest.mark.parametrize("sale_time", ["09:00", "20:30"])
async def test_sale_is_voidable_until_local_midnight(
    shop, product, set_time, sale_time, instant, is_voidable
):
    set_time(f"2025-03-31T{sale_time}-04:00")
    sale = await shop.create_sale(product)

    set_time(instant)

    assert await list_values(shop.owner, "/sales", "canVoid") == [is_voidable]
    assert (await request_void(shop.owner, sale)).status_code == (200 if is_voidable else 409)


async def test_cashier_is_not_offered_the_void(shop, cashier, product):
    sale = await shop.create_sale(product, client=cashier)

    assert not sale["canVoid"]


async def test_void_returns_no_stock_that_the_sale_did_not_take(shop, untracked_product):
    sale = await shop.create_sale(untracked_product)
    await shop.update_product(untracked_product, trackStock=True)

    await shop.void_sale(sale)

    assert await shop.list_moves() == []


async def test_void_is_allowed_while_the_level_stays_negative(shop, product):
    sale = await shop.create_sale(product, qty=1)
    await shop.create_sale(product, qty=15, isQueued=True)

    await shop.void_sale(sale)

    assert await shop.get_stock_qty(product) == -5
