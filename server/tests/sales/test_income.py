"""One sale with tax and its refund two days later, in the statement, its entries, the dashboard and CSV."""

import csv

import pytest

from tests.support.api import get_json, list_items, read_json
from tests.support.refunds import refund_sale
from tests.support.requests import build_sale_line, build_sale_request
from tests.support.tax import ADDED_TAX, INCLUDED_TAX, apply_tax_rate, build_payments

SALE_DATE = {"from": "2025-03-04", "to": "2025-03-04"}
REFUND_DATE = {"from": "2025-03-06", "to": "2025-03-06"}
BOTH_DATES = {"from": "2025-03-04", "to": "2025-03-06"}


@pytest.fixture(autouse=True)
async def book_sale_and_refund(shop, set_time):
    """Sell 3 tins at 12.00 including 20% and 2 mugs at 10.00 plus 10%. Then one tin returns to stock."""
    set_time("2025-03-04T20:30-05:00")
    tin = await shop.create_product(name="Tin", price="12.00", cost="4.00", stock_qty=5)
    mug = await shop.create_product(name="Mug", price="10.00", cost="3.00", stock_qty=5)
    await apply_tax_rate(shop, tin, INCLUDED_TAX)
    await apply_tax_rate(shop, mug, ADDED_TAX)
    lines = [build_sale_line(tin, qty=3), build_sale_line(mug, qty=2, discount="5.00")]
    request = build_sale_request(shop.store, lines, payments=build_payments(cash="20.00", card="32.50"))
    sale = read_json(await shop.owner.post("/sales", json=request))
    set_time("2025-03-06T20:30-05:00")
    await refund_sale(shop.owner, sale, method="cash", restock=True)


def pick_values(records, *names):
    return [tuple(record[name] for name in names) for record in records]


async def read_report(owner, report_type, dates=BOTH_DATES):
    response = await owner.post("/reports", json={"type": report_type} | dates)
    return list(csv.DictReader(response.content.decode("utf-8-sig").splitlines()))


@pytest.mark.parametrize(
    ("dates", "expected"),
    [
        (SALE_DATE, ("45.00", "0.00", "45.00", "18.00", "27.00", "7.50")),
        (REFUND_DATE, ("0.00", "10.00", "-10.00", "-4.00", "-6.00", "-2.00")),
        (BOTH_DATES, ("45.00", "10.00", "35.00", "14.00", "21.00", "5.50")),
    ],
)
async def test_statement_leaves_out_tax_and_counts_a_refund_on_its_own_date(owner, dates, expected):
    statement = await get_json(owner, "/statements", **dates)

    names = ("storeSales", "refunds", "income", "costOfGoods", "grossProfit", "taxCollected")
    assert pick_values([statement], *names) == [expected]


@pytest.mark.parametrize(
    ("kind", "names", "expected"),
    [
        ("payment_methods", ("name", "amount"), [("card", "32.50"), ("cash", "8.00")]),
        ("stores", ("amount", "cost"), [("35.00", "14.00")]),
        (
            "products",
            ("name", "qty", "amount", "cost"),
            [("Tin", 2, "20.00", "8.00"), ("Mug", 2, "15.00", "6.00")],
        ),
        ("refunds", ("note", "amount"), [("Dented", "10.00")]),
        (
            "tax_rates",
            ("taxRate", "taxedIncome", "amount"),
            [(INCLUDED_TAX, "20.00", "4.00"), (ADDED_TAX, "15.00", "1.50")],
        ),
    ],
)
async def test_entries_account_for_the_refund(owner, kind, names, expected):
    entries = await list_items(owner, "/statements/entries", kind=kind, **BOTH_DATES)

    assert pick_values(entries, *names) == expected


async def test_dashboard_shows_the_income(shop):
    dashboard = await shop.get_dashboard(period="month")

    assert pick_values([dashboard], "salesTotal", "grossProfit", "orderCount") == [("35.00", "21.00", 1)]


async def test_sales_report_has_a_negative_row_for_the_refund(owner):
    rows = await read_report(owner, "sales")

    assert pick_values(rows, "Date", "Status", "Payment", "Total", "Tax", "Income", "Gross profit") == [
        ("2025-03-04", "completed", "card", "52.50", "7.50", "45.00", "27.00"),
        ("2025-03-06", "refund", "cash", "-12.00", "-2.00", "-10.00", "-6.00"),
    ]


async def test_sale_lines_report_has_a_negative_row_for_the_refund(owner):
    rows = await read_report(owner, "sale_lines")

    assert pick_values(rows, "Status", "Product", "Quantity", "Tax percent", "Tax", "Income", "Cost") == [
        ("completed", "Tin", "3", "20.000", "6.00", "30.00", "12.00"),
        ("completed", "Mug", "2", "10.000", "1.50", "15.00", "6.00"),
        ("refund", "Tin", "-1", "20.000", "-2.00", "-10.00", "-4.00"),
    ]


@pytest.mark.parametrize("report_type", ["sales", "sale_lines"])
async def test_report_holds_a_refund_whose_sale_is_before_the_range(owner, report_type):
    assert pick_values(await read_report(owner, report_type, REFUND_DATE), "Income") == [("-10.00",)]


async def test_stock_report_subtracts_restocked_units_from_those_sold(owner):
    rows = await read_report(owner, "stock")

    assert pick_values(rows, "Sold", "Stock") == [("2", "3"), ("2", "3")]
