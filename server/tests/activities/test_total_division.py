from decimal import Decimal
from types import SimpleNamespace
from uuid import UUID

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from shoplark.catalog.tax import TaxTerms
from shoplark.sales.online_sales import divide_total
from shoplark.sales.totals import calculate_line_amounts

ADDED_TAX = TaxTerms(name="Sales tax", percent="8.875", is_included=False)
MINOR_UNITS = {"USD": Decimal("0.01"), "JPY": Decimal(1)}
UNIT_COUNTS = st.integers(0, 10**9)
PRICES_AND_QTYS = st.lists(st.tuples(UNIT_COUNTS, st.integers(1, 1000)), min_size=1, max_size=8)


@pytest.mark.parametrize("currency", MINOR_UNITS)
@settings(max_examples=300, deadline=None, derandomize=True, database=None)
@given(total_units=UNIT_COUNTS, items=PRICES_AND_QTYS)
def test_lines_add_up_and_are_within_one_minor_unit_of_their_exact_share(currency, total_units, items):
    unit = MINOR_UNITS[currency]
    products = {
        UUID(int=index): SimpleNamespace(price=price * unit, tax_rate=ADDED_TAX if index % 2 else None)
        for index, (price, _) in enumerate(items)
    }
    qtys = {UUID(int=index): qty for index, (_, qty) in enumerate(items)}
    list_totals = [price * qty for price, qty in items]
    weights = list_totals if any(list_totals) else [1] * len(items)
    total = total_units * unit

    lines = divide_total(total, qtys, products, currency)

    line_totals = [calculate_line_amounts(line, currency)[0] for line in lines]
    assert sum(line_totals) == total
    for line, line_total, weight in zip(lines, line_totals, weights, strict=True):
        assert line.unit_price % unit == line.discount % unit == 0
        assert abs(line_total - total * weight / sum(weights)) < unit
