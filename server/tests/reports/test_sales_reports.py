import pytest

from shoplark.reports import streaming
from tests.support.api import read_json
from tests.support.finance import read_report, select_fields
from tests.support.requests import build_sale_line, build_sale_request

BOTH_REPORTS = pytest.mark.parametrize("report_type", ["sales", "sale_lines"])


async def create_sale_of_lines(shop, lines):
    return read_json(await shop.owner.post("/sales", json=build_sale_request(shop.store, lines)))


async def test_sale_is_one_row_in_local_time_with_plain_numbers(shop, owner, product, set_time):
    samovar = await shop.create_product(price="1249.00", cost="610.00", trackStock=False)
    set_time("2025-04-01T00:30:00Z")
    sale = await create_sale_of_lines(shop, [build_sale_line(product), build_sale_line(samovar)])
    expected_cells = {
        "Date": "2025-03-31",
        "Time": "20:30:00",
        "Receipt": sale["receiptCode"],
        "Status": "completed",
        "Store": shop.store["name"],
        "Channel": "store",
        "Cashier": "Sam Patel",
        "Payment": "cash",
        "Total": "1263.00",
        "Income": "1263.00",
        "Cost": "616.20",
        "Gross profit": "646.80",
        "Order reference": "",
    }

    [row] = await read_report(owner, "sales")

    assert {name: row[name] for name in expected_cells} == expected_cells


async def test_online_sale_has_its_reference_and_no_cashier(owner, create_order):
    await create_order("0042")

    [row] = await read_report(owner, "sales")

    assert select_fields(row, "Channel", "Cashier", "Order reference") == ("online", "", "'0042")


async def test_lines_keep_their_order_and_their_values_at_the_sale(shop, owner, product, untracked_product):
    await create_sale_of_lines(
        shop, [build_sale_line(product, qty=2, discount="1.40"), build_sale_line(untracked_product)]
    )
    await shop.update_product(product, name="Renamed", price="20.00", cost="9.00")

    rows = await read_report(owner, "sale_lines")

    columns = ("Product", "Quantity", "Unit price", "Discount", "Income", "Cost")
    assert [select_fields(row, *columns) for row in rows] == [
        ("Oolong Tin", "2", "14.00", "1.40", "26.60", "12.40"),
        ("Chai Latte", "1", "5.00", "0.00", "5.00", "2.00"),
    ]


@BOTH_REPORTS
async def test_voided_sale_is_listed_without_income_or_cost(shop, owner, product, report_type):
    await shop.void_sale(await shop.create_sale(product))

    [row] = await read_report(owner, report_type)

    assert select_fields(row, "Status", "Total", "Income", "Cost") == ("voided", "14.00", "0.00", "0.00")


async def test_void_between_two_batches_does_not_split_a_sale(shop, owner, product, monkeypatch):
    sale = await create_sale_of_lines(shop, [build_sale_line(product)] * 3)
    fetch_batch = streaming.fetch_batch

    async def fetch_batch_and_void_sale(*arguments):
        rows = await fetch_batch(*arguments)
        await shop.void_sale(sale)
        return rows

    monkeypatch.setattr(streaming, "BATCH_ROW_COUNT", 2)
    monkeypatch.setattr(streaming, "fetch_batch", fetch_batch_and_void_sale)

    assert [row["Status"] for row in await read_report(owner, "sale_lines")] == ["completed"] * 3


@BOTH_REPORTS
async def test_manager_gets_only_their_own_store(shop, manager, untracked_product, other_store, report_type):
    await shop.create_sale(untracked_product)
    await shop.create_sale(untracked_product, store=other_store)

    assert [row["Store"] for row in await read_report(manager, report_type)] == [shop.store["name"]]
