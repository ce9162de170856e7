"""Runs the statements of the hottest requests, for which `session.execute` costs more than PostgreSQL."""

from typing import Any
from uuid import UUID

import asyncpg
from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Enum,
    Insert,
    SQLColumnExpression,
    Uuid,
    bindparam,
    make_url,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from shoplark.core.database import DRIVER_URL
from shoplark.core.pagination import AnyRow, AnySelect
from shoplark.core.rows import build_row_type

DIALECT = make_url(DRIVER_URL).get_dialect()()

COMPANY_ID: BindParameter[UUID] = bindparam("company_id", type_=Uuid)
STORE_ID: BindParameter[UUID] = bindparam("store_id", type_=Uuid)
WAREHOUSE_ID: BindParameter[UUID] = bindparam("warehouse_id", type_=Uuid)

# An id, or the parameter that a `CompiledQuery` takes it from.
IdValue = UUID | BindParameter[UUID]


class CompiledQuery:
    """A statement that SQLAlchemy compiles once, and asyncpg runs in the transaction of a session."""

    def __init__(self, statement: AnySelect | Insert) -> None:
        compiled = statement.compile(dialect=DIALECT)
        self.sql = compiled.string
        self.parameter_names = compiled.positiontup or []
        self.constants = {name: value for name, value in compiled.params.items() if value is not None}

        columns = statement.exported_columns
        self.row_type = build_row_type(tuple(columns.keys()))
        self.enum_classes_by_index = {
            index: column.type.python_type
            for index, column in enumerate(columns)
            if isinstance(column.type, Enum)
        }

    async def fetch_rows(self, session: AsyncSession, **parameters: object) -> list[AnyRow]:
        """Return the rows as named tuples. `parameters` has a value for each `bindparam` of the statement."""
        if session.new or session.dirty or session.deleted:
            await session.flush()
        values = self.constants | parameters
        connection = get_driver_connection(session.sync_session)
        records = await connection.fetch(self.sql, *[values[name] for name in self.parameter_names])
        return [self.build_row(record) for record in records]

    def build_row(self, record: asyncpg.Record) -> Any:
        values = list(record)
        for index, enum_class in self.enum_classes_by_index.items():
            values[index] = values[index] and enum_class(values[index])
        return self.row_type._make(values)


def get_driver_connection(session: Session) -> asyncpg.Connection:
    connection: asyncpg.Connection = session.connection().connection.driver_connection
    # SQLAlchemy sends BEGIN with the first statement that it executes itself.
    if not connection.is_in_transaction():
        raise RuntimeError("`session` has executed no statement yet, so this one would commit on its own")
    return connection


def match_unless_none(column: SQLColumnExpression[Any], value: object) -> ColumnElement[bool]:
    """Compare `column` with `value`, or with a parameter. None matches every row."""
    if isinstance(value, BindParameter):
        # A custom plan, which every GET has, drops the side that does not apply.
        return value.is_(None) | (column == value)
    return true() if value is None else column == value
