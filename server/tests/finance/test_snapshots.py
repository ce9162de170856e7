"""A sale that commits between two queries of one response is in all of its figures or in none."""

import pytest

from shoplark.dashboard import sales_figures
from shoplark.finance import statements
from tests.support.finance import get_statement, read_report, select_fields


@pytest.fixture
def order_after_income_query(monkeypatch, create_order):
    sum_income_by_range = statements.sum_income_by_range

    async def sum_income_and_create_order(*arguments):
        totals = await sum_income_by_range(*arguments)
        await create_order("A-1")
        return totals

    for module in (statements, sales_figures):
        monkeypatch.setattr(module, "sum_income_by_range", sum_income_and_create_order)


pytestmark = pytest.mark.usefixtures("order_after_income_query")


async def test_statement_reads_one_snapshot(owner):
    first, second = await get_statement(owner), await get_statement(owner)

    assert select_fields(first, "income", "storeSales", "onlineSales") == ("0.00", "0.00", "0.00")
    assert select_fields(second, "income", "storeSales", "onlineSales") == ("24.00", "0.00", "24.00")


async def test_statement_report_reads_one_snapshot(owner):
    rows = await read_report(owner, "statement")

    assert {row["2025-03-01 to 2025-03-31"] for row in rows} == {"0.00"}


async def test_dashboard_reads_one_snapshot(shop):
    dashboard = await shop.get_dashboard()

    assert select_fields(dashboard, "salesTotal", "latestSales", "bestSellers") == ("0.00", [], [])
