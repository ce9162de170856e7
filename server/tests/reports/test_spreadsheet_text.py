import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from shoplark.core.spreadsheet_text import escape_code, escape_text, unescape_code, unescape_text
from shoplark.reports.schemas import ReportType
from tests.support.finance import build_dates, create_payable, finalize_payroll, read_report, record_work

FORMULA = "=1+1"


@pytest.mark.parametrize("text", [FORMULA, "+1", "-1", "@SUM(A1)", "\uff1d1+1", "'=1+1"])
def test_formula_gets_an_apostrophe(text):
    assert escape_text(text) == escape_code(text) == f"'{text}"


@pytest.mark.parametrize("code", ["00123", "4006381333931", "12E3", "1E+5", "3-14", "1/2", "1.10"])
def test_code_that_a_spreadsheet_would_convert_gets_an_apostrophe(code):
    assert escape_code(code) == f"'{code}"


@pytest.mark.parametrize("text", ["10001", "LL-001", 'Tea, 6" tin', "绿茶", "'Tis the season"])
def test_other_text_is_unchanged(text):
    assert escape_text(text) == escape_code(text) == text


@settings(derandomize=True, deadline=None)
@given(text=st.text("'=-+01E.a", max_size=6))
def test_unescaping_restores_any_text(text):
    assert unescape_text(escape_text(text)) == unescape_code(escape_code(text)) == text


async def test_every_cell_of_user_text_is_escaped(shop, owner, create_order):
    cashier = await shop.add_member("cashier", full_name=FORMULA)
    await shop.update_store(name=FORMULA)
    product = await shop.create_product(
        name=FORMULA, sku=FORMULA, barcode=f"{FORMULA}0", category=FORMULA, stock_qty=1
    )
    await shop.create_sale(product, client=cashier)
    await create_order(FORMULA)
    await create_payable(owner, supplier=FORMULA, note=FORMULA)
    await record_work(shop, cashier, "2025-02-10", 2)
    await finalize_payroll(shop, "2025-02-01")

    reports = [await read_report(owner, name, build_dates("2025-02-01", "2025-03-31")) for name in ReportType]

    cells = {cell for rows in reports for row in rows for cell in row.values() if FORMULA in cell}
    assert cells == {f"'{FORMULA}", f"'{FORMULA}0"}
