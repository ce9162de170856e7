from uuid import uuid4

import pytest

from tests.support.api import get_json, read_json, read_refusal
from tests.support.refunds import refund_sale, request_refund
from tests.support.requests import build_sale_line, build_sale_request
from tests.support.shop import request_void
from tests.support.tax import ADDED_TAX, apply_tax_rate, build_payments, update_tax_rate


async def sell_lines(shop, *lines):
    return read_json(await shop.owner.post("/sales", json=build_sale_request(shop.store, lines)))


async def request_preview(client, sale):
    return await client.post(
        f"/sales/{sale['id']}/refund-preview", json={"lines": [{"position": 0, "qty": 1}]}
    )


@pytest.fixture
async def sale(shop, product):
    """Three units for 10.00 in all, which leaves 7 in stock."""
    return await sell_lines(shop, build_sale_line(product, qty=3, discount="32.00"))


async def test_receipt_shows_the_refund_without_its_cost_to_a_cashier(manager, cashier, sale):
    refund = await refund_sale(manager, sale, qty=2, method="card", restock=True)

    assert (await get_json(cashier, f"/sales/{sale['id']}"))["refunds"] == [
        {
            "id": refund["id"],
            "at": refund["at"],
            "authorName": "Ana Ruiz",
            "method": "card",
            "reason": "Dented",
            "restock": True,
            "total": "6.67",
            "tax": "0.00",
            "lines": [{"position": 0, "qty": 2, "total": "6.67"}],
        }
    ]


async def test_units_refunded_one_by_one_add_up_to_the_line(owner, sale):
    assert [(await refund_sale(owner, sale))["total"] for _ in range(3)] == ["3.33", "3.34", "3.33"]


async def test_preview_gives_the_amount_of_the_next_refund(owner, sale):
    await refund_sale(owner, sale)

    assert read_json(await request_preview(owner, sale)) == {"total": "3.34"}


async def test_refund_returns_the_tax_that_was_charged(shop, owner, product):
    rate = await apply_tax_rate(shop, product, ADDED_TAX)
    sale = await shop.create_sale(product, qty=2, payments=build_payments(cash="30.80"))
    await update_tax_rate(owner, rate, percent="25")

    refund = await refund_sale(owner, sale)

    assert (refund["total"], refund["tax"]) == ("15.40", "1.40")


@pytest.mark.parametrize(("restock", "expected"), [(True, ("12.40", 9)), (False, ("0.00", 7))])
async def test_only_restocking_returns_stock_and_reverses_the_stored_cost(
    shop, product, sale, restock, expected
):
    await shop.update_product(product, cost="9.00")

    refund = await refund_sale(shop.owner, sale, qty=2, restock=restock)

    assert (refund["cost"], await shop.get_stock_qty(product)) == expected


async def test_line_that_took_no_stock_is_not_restocked_and_keeps_its_cost(shop, product, untracked_product):
    sale = await sell_lines(shop, build_sale_line(product), build_sale_line(untracked_product))
    lines = [{"position": position, "qty": 1} for position in (0, 1)]

    refund = await refund_sale(shop.owner, sale, lines=lines, restock=True)

    assert (refund["total"], refund["cost"]) == ("19.00", "6.20")
    assert [move["productId"] for move in await shop.list_moves(kind="refund")] == [product["id"]]


async def test_units_return_to_the_warehouse_that_they_left(shop, product, sale, other_store):
    await shop.update_store(warehouseId=other_store["warehouseId"])

    await refund_sale(shop.owner, sale, restock=True)

    assert await shop.get_stock_qty(product) == 8


async def test_refund_cannot_exceed_what_is_left(owner, sale):
    await refund_sale(owner, sale, qty=2)

    response = await request_refund(owner, sale, lines=[{"position": 0, "qty": 1}] * 2)

    assert read_refusal(response) == (409, "refund_too_large")
    assert response.json()["message"] == "Only 1 of Oolong Tin can still be refunded."


@pytest.mark.parametrize(
    ("options", "field"),
    [({"position": 1}, "lines"), ({"reason": " "}, "reason"), ({"method": "online"}, "method")],
)
async def test_invalid_refund_names_its_field(owner, sale, options, field):
    response = await request_refund(owner, sale, **options)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_method_defaults_to_that_of_the_largest_payment(shop, product):
    sale = await shop.create_sale(product, payments=build_payments(cash="4.00", card="10.00"))

    assert (await refund_sale(shop.owner, sale))["method"] == "card"


async def test_repeated_id_changes_nothing(api, owner, sale):
    options = {"id": str(uuid4()), "qty": 3, "restock": True}
    refunded_sale = read_json(await request_refund(owner, sale, **options))
    tables = await api.dump_tables()

    assert read_json(await request_refund(owner, sale, **options)) == refunded_sale
    assert await api.dump_tables() == tables


async def test_known_id_with_other_lines_is_refused(owner, sale):
    refund = await refund_sale(owner, sale)

    assert read_refusal(await request_refund(owner, sale, id=refund["id"], qty=2)) == (409, "id_conflict")


async def test_refunded_sale_cannot_be_voided(owner, sale):
    refunded_sale = read_json(await request_refund(owner, sale))

    assert not refunded_sale["canVoid"]
    assert read_refusal(await request_void(owner, sale)) == (409, "sale_refunded")


@pytest.mark.parametrize("send_request", [request_refund, request_preview])
async def test_voided_sale_cannot_be_refunded(shop, sale, send_request):
    await shop.void_sale(sale)

    assert read_refusal(await send_request(shop.owner, sale)) == (409, "sale_voided")


@pytest.mark.parametrize("send_request", [request_refund, request_preview])
async def test_manager_cannot_refund_sale_of_another_store(shop, sale, other_store, send_request):
    manager = await shop.add_member("manager", store=other_store)

    assert read_refusal(await send_request(manager, sale)) == (403, "wrong_store")
