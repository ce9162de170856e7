"""The weighted average cost."""

from decimal import Decimal

from shoplark.core.money import round_money


def calculate_average_cost(
    *, held_qty: int, held_cost: Decimal, received_qty: int, received_cost: Decimal, currency: str
) -> Decimal:
    """Return the unit cost after `received_qty` units join `held_qty` units."""
    # Units that were sold but never received have no cost to average in.
    costed_qty = max(held_qty, 0)
    stock_value = costed_qty * held_cost + received_qty * received_cost
    return round_money(stock_value / (costed_qty + received_qty), currency)
