"""Inserts any number of rows through one JSON parameter.

Unlike `executemany`, such an insert can be a CTE, so several tables are written in one round trip.
"""

from collections.abc import Mapping, Sequence

from pydantic_core import to_json
from sqlalchemy import JSON, ColumnElement, Text, bindparam, cast, func, literal_column, select
from sqlalchemy.dialects.postgresql import Insert, insert

from shoplark.core.models import Base


def build_batch_insert(model: type[Base], parameter_name: str, *conditions: ColumnElement[bool]) -> Insert:
    """Return an insert of the `encode_rows` value in `parameter_name`, skipped unless `conditions` hold.

    Column defaults do not apply: a key that a row lacks is stored as NULL.
    """
    column_names = model.__table__.c.keys()
    rows = func.json_populate_recordset(
        literal_column(f"NULL::{model.__tablename__}"), cast(bindparam(parameter_name, type_=Text), JSON)
    ).table_valued(*column_names)
    return insert(model).from_select(column_names, select(rows).where(*conditions))


def encode_rows(rows: Sequence[Mapping[str, object]]) -> str:
    return to_json(rows).decode()
