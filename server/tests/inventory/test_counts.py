import pytest

from tests.support.api import read_refusal


def format_instant(time):
    return f"2025-03-05T{time}:00Z"


@pytest.fixture
async def product(shop, set_time):
    """Ten units, received at 08:00. The clock then stands at 10:10."""
    set_time(format_instant("08:00"))
    product = await shop.create_product(stock_qty=10)
    set_time(format_instant("10:10"))
    return product


async def test_count_of_zero_empties_the_level(shop, product):
    await shop.adjust_stock("count", product, 0)

    assert await shop.get_stock_qty(product) == 0


@pytest.mark.parametrize("device_hour", ["10", "07", "13"])
async def test_sales_after_the_counted_line_are_subtracted(shop, owner, product, set_time, device_hour):
    await shop.create_sale(product, qty=2)
    set_time(format_instant("10:20"))
    request = shop.build_adjustment_request(
        "count", product, 8, countedAt=format_instant(f"{device_hour}:00")
    )

    await owner.post("/stock-moves", json=request | {"sentAt": format_instant(f"{device_hour}:20")})

    assert await shop.get_stock_qty(product) == 6


async def test_queued_sale_from_before_the_count_is_offset(shop, product):
    await shop.adjust_stock("count", product, 8)

    sale = await shop.create_sale(product, qty=2, isQueued=True, occurredAt=format_instant("09:00"))

    moves = [move for move in await shop.list_moves() if move["refId"] == sale["id"]]
    assert {move["kind"]: move["delta"] for move in moves} == {"sale": -2, "count": 2}
    assert await shop.get_stock_qty(product) == 8


async def test_queued_sale_from_after_the_count_is_subtracted(shop, product):
    await shop.adjust_stock("count", product, 8, countedAt=format_instant("09:00"))

    await shop.create_sale(product, qty=2, isQueued=True, occurredAt=format_instant("09:30"))

    assert await shop.get_stock_qty(product) == 6


@pytest.mark.parametrize("older_qty", [1, 20])
async def test_older_count_does_not_replace_a_newer_one(shop, product, older_qty):
    await shop.adjust_stock("count", product, 3)

    await shop.adjust_stock("count", product, older_qty, countedAt=format_instant("09:00"))

    assert await shop.get_stock_qty(product) == 3


async def test_count_below_later_sales_is_rejected(shop, owner, product):
    await shop.create_sale(product, qty=5)
    request = shop.build_adjustment_request("count", product, 4, countedAt=format_instant("10:00"))

    response = await owner.post("/stock-moves", json=request)

    assert read_refusal(response) == (409, "count_outdated")


async def test_product_cannot_be_counted_on_two_lines(shop, owner, product):
    request = shop.build_adjustment_request("count", product, 4)

    response = await owner.post("/stock-moves", json=request | {"lines": request["lines"] * 2})

    assert response.json()["fields"] == {"lines": "Count each product on one line."}
