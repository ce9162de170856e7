from uuid import UUID

import pytest

from shoplark.live.service import Audience, EventType, publish_event


@pytest.mark.parametrize("role", ["owner", "manager", "cashier"])
async def test_sale_reaches_a_socket_on_another_process(api, shop, product, socket, role):
    await socket.subscribe_as(await shop.add_member(role))

    sale = await shop.create_sale(product, qty=2)

    [event] = await socket.drain_events(api, "sale.created")
    assert event["data"] == {"saleId": sale["id"], "storeId": shop.store["id"], "total": "28.00"}


async def test_no_event_reaches_another_company(api, shop, other_shop, socket):
    await socket.subscribe_as(other_shop.owner)

    await shop.void_sale(await shop.create_sale(await shop.create_product(stock_qty=1)))

    assert await socket.drain_events(api) == []


@pytest.mark.parametrize("role", ["manager", "cashier"])
async def test_no_sale_or_stock_event_reaches_another_store(api, shop, product, other_store, socket, role):
    await socket.subscribe_as(await shop.add_member(role, store=other_store))

    await shop.void_sale(await shop.create_sale(product, qty=10))

    assert await socket.drain_events(api) == []


async def test_no_event_reaches_a_user_without_company(api, shop, product, socket):
    await socket.subscribe_as(await api.sign_up())

    await shop.create_sale(product)

    assert await socket.drain_events(api) == []


async def test_repeated_void_is_announced_once(api, shop, product, socket):
    sale = await shop.create_sale(product)
    await socket.subscribe_as(shop.owner)

    await shop.void_sale(sale)
    await shop.void_sale(sale)

    assert [event["type"] for event in await socket.drain_events(api)] == ["stock.changed", "sale.voided"]


async def test_repeated_sale_is_not_announced_again(api, shop, product, socket):
    sale = await shop.create_sale(product)
    await socket.subscribe_as(shop.owner)

    await shop.create_sale(product, id=sale["id"])

    assert await socket.drain_events(api) == []


async def test_low_stock_is_announced_only_when_the_level_crosses_the_threshold(api, shop, socket):
    product = await shop.create_product(stock_qty=5, lowStockAt=3)
    await socket.subscribe_as(shop.owner)

    for _ in range(4):
        await shop.create_sale(product)
    await shop.adjust_stock("receive", product, 9)
    await shop.adjust_stock("damage", product, 10)

    assert [event["data"]["qty"] for event in await socket.drain_events(api, "stock.low")] == [3, 0]


async def test_product_change_reaches_every_store(api, shop, product, other_store, socket):
    await socket.subscribe_as(await shop.add_member("cashier", store=other_store))

    await shop.update_product(product, price="15.00")

    assert await socket.drain_events(api) == [{"type": "product.changed", "data": {}}]


async def test_refused_sale_is_not_announced(api, shop, product, socket):
    await socket.subscribe_as(shop.owner)

    await shop.owner.post("/sales", json=shop.build_sale_request(product, qty=11))

    assert await socket.drain_events(api) == []


async def test_event_of_a_rolled_back_transaction_is_discarded(api, shop, socket):
    await socket.subscribe_as(shop.owner)

    async with api.session_factory() as session:
        await session.begin()
        publish_event(session, EventType.product_changed, Audience(company_id=UUID(shop.company["id"])))
        await session.rollback()
        await session.commit()

    assert await socket.drain_events(api) == []
