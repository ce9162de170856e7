"""Sale arithmetic. The app computes the same totals offline, in src/utils/saleTotals.js."""

from collections.abc import Sequence
from decimal import Decimal

from shoplark.catalog.tax import calculate_tax
from shoplark.core.errors import InvalidInputError
from shoplark.core.money import check_minor_unit, round_money
from shoplark.core.schemas import MAX_MONEY
from shoplark.sales.models import SaleLine
from shoplark.sales.schemas import PaymentRequest, SaleLineRequest


def calculate_line_amounts(line: SaleLineRequest, currency: str) -> tuple[Decimal, Decimal]:
    """Return what the customer pays for `line`, and the tax in that."""
    amount = line.qty * line.unit_price - line.discount
    tax = calculate_tax(amount, line.tax_rate, currency)
    return amount if line.tax_rate is None or line.tax_rate.is_included else amount + tax, tax


def check_lines(lines: Sequence[SaleLineRequest], currency: str) -> None:
    for index, line in enumerate(lines):
        check_minor_unit(line.unit_price, currency, field=f"lines.{index}.unitPrice")
        check_minor_unit(line.discount, currency, field=f"lines.{index}.discount")
        if line.discount > line.qty * line.unit_price:
            raise InvalidInputError(
                "discount_too_large",
                "A discount can’t be more than its line.",
                field=f"lines.{index}.discount",
            )


def check_payments(payments: Sequence[PaymentRequest], total: Decimal, currency: str) -> None:
    for index, payment in enumerate(payments):
        check_minor_unit(payment.amount, currency, field=f"payments.{index}.amount")
        check_minor_unit(payment.tendered, currency, field=f"payments.{index}.tendered")
        if payment.tendered is not None and payment.tendered < payment.amount:
            raise InvalidInputError(
                "tendered_too_small",
                "The cash received is less than the amount due.",
                field=f"payments.{index}.tendered",
            )
    paid_total = sum(payment.amount for payment in payments)
    if paid_total != total:
        raise InvalidInputError(
            "payment_mismatch",
            f"The payments add up to {paid_total:.2f}, but the total is {total:.2f}.",
            field="payments",
        )


def check_storable(amount: Decimal) -> None:
    if amount > MAX_MONEY:
        raise InvalidInputError(
            "total_too_large", "That sale is too large. Check the quantities.", field="lines"
        )


def prorate_line(line: SaleLine, qty: int, currency: str) -> tuple[Decimal, Decimal]:
    """Return the total and tax of the first `qty` units of `line`."""
    total = round_money(line.total * qty / line.qty, currency)
    # Prorated by quantity instead, the tax of one more unit could exceed that unit's total.
    return total, round_money(line.tax * total / (line.total or 1), currency)


def calculate_refund_amounts(
    line: SaleLine, *, refunded_qty: int, qty: int, currency: str
) -> tuple[Decimal, Decimal]:
    """Return the total and tax of `qty` more units of `line`. Those of all its units add up exactly."""
    refunded_total, refunded_tax = prorate_line(line, refunded_qty, currency)
    total, tax = prorate_line(line, refunded_qty + qty, currency)
    return total - refunded_total, tax - refunded_tax
