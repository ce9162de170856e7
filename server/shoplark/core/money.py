"""Decimal arithmetic in a currency's minor unit."""

from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal
from functools import cache
from itertools import accumulate, pairwise

from babel.numbers import get_currency_precision

from shoplark.core.errors import InvalidInputError

STORED_DIGITS = 2


@cache
def get_currency_digits(currency: str) -> int:
    """Return the number of decimal places used for `currency`, at most `STORED_DIGITS`."""
    return min(get_currency_precision(currency), STORED_DIGITS)


@cache
def get_minor_unit(currency: str) -> Decimal:
    return Decimal(10) ** -get_currency_digits(currency)


def round_money(amount: Decimal, currency: str, rounding: str = ROUND_HALF_UP) -> Decimal:
    return amount.quantize(get_minor_unit(currency), rounding)


def check_minor_unit(amount: Decimal | None, currency: str, *, field: str) -> None:
    """Refuse an `amount` with more decimal places than `currency` has; it is never rounded away."""
    if amount is not None and amount != round_money(amount, currency):
        raise InvalidInputError("too_many_decimals", f"Enter a whole amount in {currency}.", field=field)


def allocate_amount(amount: Decimal, weights: Sequence[Decimal], currency: str) -> list[Decimal]:
    """Split `amount` in proportion to `weights`, or evenly if they are all 0. The shares add up exactly."""
    if not any(weights):
        weights = [Decimal(1)] * len(weights)
    total_weight = sum(weights)
    # Rounding the running total, not each share, leaves no remainder.
    boundaries = [round_money(amount * weight / total_weight, currency) for weight in accumulate(weights)]
    return [end - start for start, end in pairwise([Decimal(0), *boundaries])]
