"""The tax on an amount. The app calculates the same offline, in src/utils/saleTotals.js."""

from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, Field

from shoplark.core.money import round_money
from shoplark.core.schemas import Name, Schema, describe_decimal

TaxPercent = Annotated[
    Decimal,
    Field(ge=0, le=100, decimal_places=3),
    AfterValidator(lambda percent: abs(percent).quantize(Decimal("0.001"))),
    describe_decimal("8.875"),
]


class TaxTerms(Schema):
    name: Name
    percent: TaxPercent
    is_included: bool = Field(description="Whether prices contain the tax. Otherwise it is added to them.")


def calculate_tax(amount: Decimal, terms: TaxTerms | None, currency: str) -> Decimal:
    if terms is None:
        return Decimal("0.00")
    return round_money(amount * terms.percent / (100 + terms.percent if terms.is_included else 100), currency)


def treat_as_included(terms: TaxTerms | None) -> TaxTerms | None:
    """An activity's price is all that the customer pays, so it contains the tax of any rate."""
    return terms and terms.model_copy(update={"is_included": True})
