"""Decimal arithmetic in a currency's minor unit."""

from decimal import ROUND_HALF_UP, Decimal

from babel.numbers import get_currency_precision

from shoplark.core.errors import InvalidInputError

STORED_DIGITS = 2


def get_currency_digits(currency: str) -> int:
    """Return the number of decimal places used for `currency`, at most `STORED_DIGITS`."""
    return min(get_currency_precision(currency), STORED_DIGITS)


def round_money(amount: Decimal, currency: str) -> Decimal:
    return amount.quantize(Decimal(10) ** -get_currency_digits(currency), ROUND_HALF_UP)


def check_minor_unit(amount: Decimal | None, currency: str, *, field: str) -> None:
    """Refuse an `amount` with more decimal places than `currency` has; it is never rounded away."""
    if amount is not None and amount != round_money(amount, currency):
        raise InvalidInputError("too_many_decimals", f"Enter a whole amount in {currency}.", field=field)
