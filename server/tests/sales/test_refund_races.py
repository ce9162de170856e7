from uuid import UUID, uuid4

import pytest

from shoplark.sales.models import Sale
from tests.support.api import gather_statuses, read_json, read_refusal
from tests.support.locks import run_behind_row_lock
from tests.support.refunds import request_refund
from tests.support.shop import request_void


@pytest.fixture
async def sale(shop, product):
    return await shop.create_sale(product, qty=3)


@pytest.fixture
def run_in_order(api, sale):
    return lambda *requests: run_behind_row_lock(api, Sale, UUID(sale["id"]), *requests)


async def test_concurrent_refunds_return_no_more_than_was_sold(shop, product, sale):
    statuses = await gather_statuses(*(request_refund(shop.owner, sale, restock=True) for _ in range(6)))

    assert statuses == [201] * 3 + [409] * 3
    assert await shop.get_stock_qty(product) == 10


async def test_concurrent_repeats_refund_once(owner, sale, run_in_order):
    refund_id = str(uuid4())

    responses = await run_in_order(*(request_refund(owner, sale, id=refund_id, qty=3) for _ in range(2)))

    assert [len(read_json(response)["refunds"]) for response in responses] == [1, 1]


async def test_void_that_waits_for_a_refund_is_refused(shop, owner, product, sale, run_in_order):
    _, response = await run_in_order(request_refund(owner, sale, restock=True), request_void(owner, sale))

    assert read_refusal(response) == (409, "sale_refunded")
    assert await shop.get_stock_qty(product) == 8


async def test_refund_that_waits_for_a_void_is_refused(shop, owner, product, sale, run_in_order):
    _, response = await run_in_order(request_void(owner, sale), request_refund(owner, sale, restock=True))

    assert read_refusal(response) == (409, "sale_voided")
    assert await shop.get_stock_qty(product) == 10
