"""Inserts any number of rows through one JSON parameter.

Unlike `executemany`, such an insert can be a CTE, so several tables are written in one round trip.
"""

from collections.abc import Mapping, Sequence

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    TableValuedAlias,
    Text,
    bindparam,
    cast,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.core.models import Base


def build_row_table(model: type[Base], parameter_name: str) -> TableValuedAlias:
    """Return the `encode_rows` value in `parameter_name` as a table with the columns of `model`."""
    return func.json_populate_recordset(
        literal_column(f"NULL::{model.__tablename__}"), cast(bindparam(parameter_name, type_=Text), JSON)
    ).table_valued(*model.__table__.c.keys())


def build_batch_insert(model: type[Base], parameter_name: str, *conditions: ColumnElement[bool]) -> Insert:
    """Return an insert of the `encode_rows` value in `parameter_name`, skipped unless `conditions` hold.

    Column defaults do not apply: a key that a row lacks is stored as NULL.
    """
    rows = build_row_table(model, parameter_name)
    return insert(model).from_select(rows.c.keys(), select(rows).where(*conditions))


async def insert_rows(session: AsyncSession, model: type[Base], rows: Sequence[Mapping[str, object]]) -> None:
    """Insert `rows` in one statement. Column defaults do not apply."""
    connection = await session.connection()
    await connection.execute(build_batch_insert(model, "rows"), {"rows": encode_rows(rows)})


def encode_rows(rows: Sequence[Mapping[str, object]]) -> str:
    return to_json(rows).decode()
