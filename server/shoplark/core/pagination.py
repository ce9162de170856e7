"""Keyset pagination. A cursor is the sort key of the last row of a page, as base64 JSON."""

import base64
from collections.abc import Sequence
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Label, Row, Select, SQLColumnExpression, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.core.errors import InvalidInputError
from shoplark.core.rows import list_named_rows
from shoplark.core.schemas import NormalizeText, Schema, TwoPlaces

ItemT = TypeVar("ItemT", bound=Schema)
AnySelect = Select[*tuple[Any, ...]]
AnyRow = Row[*tuple[Any, ...]]
SortKey = Sequence[SQLColumnExpression[Any]]

CURSOR_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    bool: TypeAdapter(bool),
    int: TypeAdapter(Annotated[int, Field(ge=-(2**63), lt=2**63)]),
    UUID: TypeAdapter(UUID),
    str: TypeAdapter(Annotated[str, NormalizeText]),
    Decimal: TypeAdapter(Annotated[Decimal, Field(gt=-(10**24), lt=10**24), TwoPlaces]),
    date: TypeAdapter(date),
    datetime: TypeAdapter(
        Annotated[
            AwareDatetime, Field(gt=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC))
        ]
    ),
}


class PageQuery(Schema):
    cursor: str | None = Field(default=None, max_length=2000)
    limit: int = Field(default=50, ge=1, le=200)


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(values: Sequence[Any]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, value_types: Sequence[type]) -> tuple[Any, ...]:
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return tuple(
            CURSOR_VALUE_ADAPTERS[value_type].validate_python(value)
            for value_type, value in zip(value_types, values, strict=True)
        )
    except (ValueError, TypeError) as error:
        raise InvalidInputError("invalid_cursor", "Reload the list and try again.") from error


def select_page(
    statement: AnySelect, query: PageQuery, *, sort_key: SortKey, descending: bool = False
) -> AnySelect:
    """Limit `statement` to the page of `query` plus one row, with `sort_key` as its last columns."""
    key_columns: list[Label[Any]] = [
        column.label(f"sort_key_{index}") for index, column in enumerate(sort_key)
    ]
    if query.cursor is not None:
        values = decode_cursor(query.cursor, [column.type.python_type for column in key_columns])
        # A literal has the type of its value. A sum can exceed the range of its column's type.
        key, last_key = tuple_(*sort_key), tuple_(*map(literal, values))
        statement = statement.where(key < last_key if descending else key > last_key)

    ordering = [column.desc() if descending else column.asc() for column in sort_key]
    return statement.add_columns(*key_columns).order_by(*ordering).limit(query.limit + 1)


async def fetch_page_rows(
    session: AsyncSession,
    statement: AnySelect,
    query: PageQuery,
    *,
    sort_key: SortKey,
    descending: bool = False,
) -> tuple[Sequence[AnyRow], str | None]:
    """Return one page of `statement` and the next page's cursor. `sort_key` must be unique."""
    result = await session.execute(select_page(statement, query, sort_key=sort_key, descending=descending))
    rows = list_named_rows(result)
    if len(rows) <= query.limit:
        return rows, None
    page_rows = rows[: query.limit]
    return page_rows, encode_cursor(page_rows[-1][-len(sort_key) :])


async def fetch_page(
    session: AsyncSession,
    statement: AnySelect,
    query: PageQuery,
    item_type: type[ItemT],
    *,
    sort_key: SortKey,
    descending: bool = False,
) -> Page[ItemT]:
    """Return one page of a `statement` whose column names are the field names of `item_type`."""
    rows, next_cursor = await fetch_page_rows(
        session, statement, query, sort_key=sort_key, descending=descending
    )
    return Page(items=[item_type.model_validate(row._asdict()) for row in rows], next_cursor=next_cursor)
