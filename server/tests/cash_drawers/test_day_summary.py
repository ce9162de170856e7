from tests.support.activities import connect_channel, create_published_activity, place_order
from tests.support.api import get_json, read_json
from tests.support.refunds import refund_sale
from tests.support.requests import build_sale_line, build_sale_request
from tests.support.tax import INCLUDED_TAX, apply_tax_rate, build_payments

TOTAL_NAMES = ("saleCount", "sales", "discounts", "voidCount", "voids", "refundCount", "refunds", "tax")


async def get_summary(shop, date="2025-03-04"):
    return await get_json(shop.owner, "/day-summary", storeId=shop.store["id"], date=date)


def get_totals(record):
    return tuple(record[name] for name in TOTAL_NAMES)


async def test_summary_adds_up_by_method_and_by_cashier(shop, cashier, product, set_wall_time):
    set_wall_time("12:00")
    await apply_tax_rate(shop, product, INCLUDED_TAX)
    lines = [build_sale_line(product, qty=2, discount="4.00"), build_sale_line(product, discount="2.00")]
    request = build_sale_request(shop.store, lines, payments=build_payments(cash="20.00", card="16.00"))
    await refund_sale(shop.owner, read_json(await cashier.post("/sales", json=request)))
    await shop.void_sale(await shop.create_sale(product, client=cashier))

    summary = await get_summary(shop)

    assert get_totals(summary) == (1, "36.00", "6.00", 1, "14.00", 1, "12.00", "4.00")
    assert (summary["total"], summary["payments"]) == ("24.00", build_payments(cash="8.00", card="16.00"))
    assert {row["cashierName"]: get_totals(row) for row in summary["cashiers"]} == {
        "Ana Ruiz": (1, "36.00", "6.00", 1, "14.00", 0, "0.00", "6.00"),
        "Sam Patel": (0, "0.00", "0.00", 0, "0.00", 1, "12.00", "-2.00"),
    }


async def test_summary_leaves_out_other_stores(shop, untracked_product, other_store, set_wall_time):
    set_wall_time("12:00")
    await refund_sale(shop.owner, await shop.create_sale(untracked_product, qty=2, store=other_store))

    summary = await get_summary(shop)

    assert (summary["total"], summary["payments"], summary["cashiers"]) == ("0.00", [], [])


async def test_day_ends_at_local_midnight(shop, product, set_time):
    set_time("2025-03-04T23:59-05:00")
    sale = await shop.create_sale(product)
    set_time("2025-03-05T00:00-05:00")
    await refund_sale(shop.owner, sale)

    assert [(await get_summary(shop, date))["total"] for date in ("2025-03-04", "2025-03-05")] == [
        "14.00",
        "-14.00",
    ]


async def test_online_orders_have_no_cashier(shop, product, set_wall_time):
    set_wall_time("12:00")
    await place_order(await connect_channel(shop), await create_published_activity(shop, product))

    summary = await get_summary(shop)

    assert summary["payments"] == build_payments(online="24.00")
    assert [(row["cashierId"], row["sales"]) for row in summary["cashiers"]] == [(None, "24.00")]


async def test_cashier_who_has_left_keeps_their_row(shop, cashier, product, set_wall_time):
    set_wall_time("12:00")
    await shop.create_sale(product, client=cashier)
    await shop.deactivate_member(cashier)

    assert [row["cashierName"] for row in (await get_summary(shop))["cashiers"]] == ["Ana Ruiz"]
