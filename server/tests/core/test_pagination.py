from uuid import uuid4

import pytest

from shoplark.core.pagination import encode_cursor
from tests.support.api import get_json, list_items, list_values, read_refusal

LIST_PATHS = [
    "/cashiers",
    "/catalog",
    "/categories",
    "/products",
    "/sales",
    "/stock-moves",
    "/stores",
    "/warehouses",
]


@pytest.mark.parametrize("path", LIST_PATHS)
async def test_pages_hold_every_row_once_when_names_and_times_tie(shop, owner, set_time, path):
    set_time("2025-03-05T09:00Z")
    for name in ("Äpfel", "bakery", "茶"):
        await shop.add_member("cashier", store=await shop.add_store(name))
        await shop.create_sale(await shop.create_product(category=name, stock_qty=1))

    pages = [await get_json(owner, path, limit=1)]
    while pages[-1]["nextCursor"]:
        pages.append(await get_json(owner, path, limit=1, cursor=pages[-1]["nextCursor"]))

    assert len(pages) >= 3
    assert [page["items"] for page in pages] == [[item] for item in await list_items(owner, path)]


async def test_new_row_does_not_shift_the_next_page(shop, owner, product):
    oldest_sale = await shop.create_sale(product)
    await shop.create_sale(product)
    cursor = (await get_json(owner, "/sales", limit=1))["nextCursor"]

    await shop.create_sale(product)

    assert await list_values(owner, "/sales", "id", cursor=cursor) == [oldest_sale["id"]]


@pytest.mark.parametrize(
    ("path", "cursor_values"),
    [
        ("/sales", 7),
        ("/sales", []),
        ("/sales", [None, None]),
        ("/sales", ["2025-03-05T09:00:00", uuid4()]),
        ("/sales", ["0001-01-01T00:00:00+23:00", uuid4()]),
        ("/products", ["Tea\x00", uuid4()]),
        ("/products", ["Tea", "not-a-uuid"]),
    ],
)
async def test_cursor_with_invalid_values_is_rejected(owner, path, cursor_values):
    response = await owner.get(path, params={"cursor": encode_cursor(cursor_values)})

    assert read_refusal(response) == (422, "invalid_cursor")


@pytest.mark.parametrize("cursor", ["", "a", "é", "bm90IGpzb24="])
async def test_undecodable_cursor_is_rejected(owner, cursor):
    assert read_refusal(await owner.get("/sales", params={"cursor": cursor})) == (422, "invalid_cursor")


@pytest.mark.parametrize("limit", [0, 201])
async def test_limit_outside_its_range_is_rejected(owner, limit):
    assert read_refusal(await owner.get("/sales", params={"limit": limit})) == (422, "invalid_input")
