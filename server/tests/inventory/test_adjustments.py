import asyncio
from random import Random

import pytest

from tests.support.api import read_json, read_refusal
from tests.support.requests import (
    build_adjustment_line,
    build_adjustment_request,
    build_sale_line,
    build_sale_request,
)


@pytest.mark.parametrize(("kind", "expected_qty"), [("receive", 13), ("damage", 7), ("count", 3)])
async def test_adjustment_changes_the_level(shop, product, kind, expected_qty):
    await shop.adjust_stock(kind, product, 3)

    assert await shop.get_stock_qty(product) == expected_qty


async def test_transfer_is_two_moves(shop, product, other_store):
    await shop.adjust_stock("transfer", product, 4, to_store=other_store)

    moves = await shop.list_moves(kind="transfer")

    assert {move["warehouseName"]: move["delta"] for move in moves} == {"Main warehouse": -4, "Harbor": 4}


@pytest.mark.parametrize("kind", ["damage", "transfer"])
async def test_removal_above_the_level_writes_nothing(api, shop, product, other_store, kind):
    to_store = other_store if kind == "transfer" else None
    request = shop.build_adjustment_request(kind, product, 11, to_store=to_store)
    tables = await api.dump_tables()

    response = await shop.owner.post("/stock-moves", json=request)

    assert response.json()["message"] == "Only 10 left"
    assert await api.dump_tables() == tables


@pytest.mark.parametrize("qty", [0, -1, 1.5, "2", 1_000_001])
async def test_invalid_qty_is_rejected(shop, owner, product, qty):
    response = await owner.post("/stock-moves", json=shop.build_adjustment_request("receive", product, qty))

    assert read_refusal(response) == (422, "invalid_input")
    assert list(response.json()["fields"]) == ["lines.0.qty"]
    assert await shop.get_stock_qty(product) == 10


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"reason": " "}, "reason"),
        ({"lines": []}, "lines"),
        ({"kind": "sale"}, "kind"),
        ({"kind": "transfer"}, "toWarehouseId"),
    ],
)
async def test_invalid_request_names_the_field(shop, owner, product, overrides, expected_field):
    request = shop.build_adjustment_request("damage", product, 1) | overrides

    response = await owner.post("/stock-moves", json=request)

    assert list(response.json()["fields"]) == [expected_field]


@pytest.mark.parametrize("kind", ["transfer", "damage"])
async def test_source_warehouse_is_rejected_as_destination(shop, owner, product, kind):
    request = shop.build_adjustment_request(kind, product, 1, to_store=shop.store)

    response = await owner.post("/stock-moves", json=request)

    assert list(response.json()["fields"]) == ["toWarehouseId"]


async def test_untracked_product_cannot_be_adjusted(shop, owner, untracked_product):
    request = shop.build_adjustment_request("receive", untracked_product, 1)

    response = await owner.post("/stock-moves", json=request)

    assert read_refusal(response) == (409, "stock_not_tracked")


async def test_manager_transfers_stock_to_another_store(shop, manager, product, other_store):
    request = shop.build_adjustment_request("transfer", product, 4, to_store=other_store)

    await manager.post("/stock-moves", json=request)

    assert await shop.get_stock_qty(product, store=other_store) == 4


async def test_manager_cannot_adjust_another_store(shop, manager, product, other_store):
    request = shop.build_adjustment_request("receive", product, 1, store=other_store)

    response = await manager.post("/stock-moves", json=request)

    assert read_refusal(response) == (403, "wrong_store")


async def test_concurrent_repeats_make_one_adjustment(shop, owner, product):
    request = shop.build_adjustment_request("damage", product, 6)

    responses = await asyncio.gather(*(owner.post("/stock-moves", json=request) for _ in range(16)))

    assert [read_json(response) for response in responses] == [responses[0].json()] * 16
    assert await shop.get_stock_qty(product) == 4


async def test_concurrent_adjustments_and_sales_do_not_deadlock(shop, owner, other_store):
    products = [await shop.create_product(stock_qty=100) for _ in range(5)]
    for product in products:
        await shop.adjust_stock("receive", product, 100, store=other_store)
    requests = []
    for seed, (source, destination) in enumerate([(shop.store, other_store), (other_store, shop.store)] * 5):
        shuffled_products = Random(seed).sample(products, len(products))
        lines = [build_adjustment_line(product, 1) for product in shuffled_products]
        counts = [build_adjustment_line(product, 100) for product in shuffled_products]
        transfer = build_adjustment_request(
            source, "transfer", lines, toWarehouseId=destination["warehouseId"]
        )
        requests += [
            ("/stock-moves", transfer),
            ("/stock-moves", build_adjustment_request(source, "receive", lines)),
            ("/stock-moves", build_adjustment_request(source, "count", counts)),
            ("/sales", build_sale_request(source, list(map(build_sale_line, shuffled_products)))),
        ]

    responses = await asyncio.gather(*(owner.post(path, json=body) for path, body in requests))

    assert {response.status_code for response in responses} == {201}
