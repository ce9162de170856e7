"""The base class and field types that request and response schemas share."""

import re
import unicodedata
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    ValidatorFunctionWrapHandler,
    WithJsonSchema,
    WrapValidator,
)
from pydantic.alias_generators import to_camel

MAX_MONEY = Decimal("999999999999.99")  # The range of NUMERIC(14, 2).
MAX_QTY = 1_000_000

# Every C0 control character except tab, line feed and carriage return. PostgreSQL cannot store NUL.
CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")

# The default of a field that a PATCH body may leave out but may not set to null.
OMITTED: Any = None


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, from_attributes=True
    )


def normalize_text(value: str) -> str:
    """Return `value` in NFC, so that equal-looking text from different keyboards compares equal."""
    if CONTROL_CHARACTER.search(value):
        raise ValueError("Remove the invisible control characters.")
    return unicodedata.normalize("NFC", value)


def validate_normalized_text(value: Any, validate_text: ValidatorFunctionWrapHandler) -> Any:
    """Validate again after normalizing, because NFC can lengthen text past its limit."""
    return validate_text(normalize_text(validate_text(value)))


def normalize_decimal(amount: Decimal) -> Decimal:
    """Return `amount` with exactly two decimal places. PostgreSQL refuses a scale such as 0E-99999."""
    normalized_amount = amount.quantize(Decimal("0.01"))
    if normalized_amount != amount:
        raise ValueError("Use at most 2 decimal places.")
    return normalized_amount


def replace_empty_with_none(value: str | None) -> str | None:
    return value or None


def describe_decimal(example: str) -> WithJsonSchema:
    return WithJsonSchema({"type": "string", "format": "decimal", "examples": [example]})


def limit_text(max_length: int, *, min_length: int = 1) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


NormalizeText = WrapValidator(validate_normalized_text)
EmptyAsNone = AfterValidator(replace_empty_with_none)
# Marks a response field that only some roles may read: when it is None, the key is absent.
AbsentIfNone = Field(exclude_if=lambda value: value is None)

Name = Annotated[str, limit_text(120), NormalizeText]
OptionalName = Annotated[Annotated[str, limit_text(120, min_length=0), NormalizeText] | None, EmptyAsNone]
Reason = Annotated[str, limit_text(500), NormalizeText]
OptionalReason = Annotated[Annotated[str, limit_text(500, min_length=0), NormalizeText] | None, EmptyAsNone]

Qty = Annotated[int, Field(strict=True, ge=1, le=MAX_QTY)]
QtyOrZero = Annotated[int, Field(strict=True, ge=0, le=MAX_QTY)]

LocalDate = Annotated[date, Field(ge=date(1970, 1, 1), le=date(2199, 12, 31))]
Instant = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(2200, 1, 1, tzinfo=UTC))
]

TwoPlaces = AfterValidator(normalize_decimal)
MONEY_JSON_SCHEMA = describe_decimal("12.50")
# "z" turns a negative zero into "0.00".
MONEY_SERIALIZER = PlainSerializer(lambda amount: f"{amount:z.2f}", return_type=str, when_used="json")

Money = Annotated[Decimal, MONEY_SERIALIZER, MONEY_JSON_SCHEMA]
MoneyInput = Annotated[Decimal, Field(ge=0, le=MAX_MONEY), TwoPlaces, MONEY_SERIALIZER, MONEY_JSON_SCHEMA]
PositiveMoneyInput = Annotated[
    Decimal, Field(gt=0, le=MAX_MONEY), TwoPlaces, MONEY_SERIALIZER, MONEY_JSON_SCHEMA
]
