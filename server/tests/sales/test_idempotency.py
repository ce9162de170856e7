import asyncio

from tests.support.api import read_json, read_refusal


async def test_concurrent_repeats_make_one_sale(shop, cashier, product):
    request = shop.build_sale_request(product, qty=6)

    responses = await asyncio.gather(*(cashier.post("/sales", json=request) for _ in range(16)))

    assert [read_json(response) for response in responses] == [responses[0].json()] * 16
    assert await shop.get_stock_qty(product) == 4


async def test_repeat_is_answered_before_stock_price_and_archive_checks(shop, product):
    sale = await shop.create_sale(product, qty=10)
    await shop.update_product(product, price="99.00", archived=True)

    assert await shop.create_sale(product, qty=10, id=sale["id"]) == sale


async def test_repeat_from_the_queue_returns_the_first_sale(shop, product):
    sale = await shop.create_sale(product)

    repeat = await shop.create_sale(product, id=sale["id"], isQueued=True, occurredAt="2025-03-05T09:00:00Z")

    assert repeat == sale


async def test_known_id_with_other_lines_is_a_conflict(shop, owner, product):
    sale = await shop.create_sale(product, qty=1)

    response = await owner.post("/sales", json=shop.build_sale_request(product, qty=2, id=sale["id"]))

    assert read_refusal(response) == (409, "id_conflict")


async def test_id_of_a_refused_sale_can_be_used_again(shop, owner, product):
    request = shop.build_sale_request(product, qty=11)
    await owner.post("/sales", json=request)

    sale = await shop.create_sale(product, qty=10, id=request["id"])

    assert sale["total"] == "140.00"


async def test_two_clients_replaying_one_queue_book_each_sale_once(shop, cashier, product):
    requests = [shop.build_sale_request(product, isQueued=True) for _ in range(3)]

    async def replay_queue():
        for request in requests:
            read_json(await cashier.post("/sales", json=request))

    await asyncio.gather(replay_queue(), replay_queue())

    assert len(await shop.list_sales()) == 3
    assert await shop.get_stock_qty(product) == 7


async def test_repeat_is_answered_after_its_author_was_deactivated(shop, cashier, product):
    sale = await shop.create_sale(product, client=cashier)
    await shop.deactivate_member(cashier)

    repeat = await shop.create_sale(product, id=sale["id"], isQueued=True, authorId=cashier.account["id"])

    assert repeat["receivedAt"] == sale["receivedAt"]
