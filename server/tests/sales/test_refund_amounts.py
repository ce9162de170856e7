from decimal import Decimal
from itertools import product

import pytest

from shoplark.sales.models import SaleLine
from shoplark.sales.totals import calculate_refund_amounts


@pytest.mark.parametrize(("currency", "unit"), [("USD", Decimal("0.01")), ("JPY", Decimal(1))])
def test_single_units_add_up_to_the_line_and_hold_no_more_tax_than_their_total(currency, unit):
    for net_units, tax_units, qty in product(range(20), range(6), range(1, 9)):
        line = SaleLine(qty=qty, total=(net_units + tax_units) * unit, tax=tax_units * unit)

        amounts = [
            calculate_refund_amounts(line, refunded_qty=index, qty=1, currency=currency)
            for index in range(qty)
        ]

        assert tuple(map(sum, zip(*amounts, strict=True))) == (line.total, line.tax)
        assert all(0 <= tax <= total and total % unit == tax % unit == 0 for total, tax in amounts)
