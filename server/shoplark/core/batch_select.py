"""Reads the rows of many ids at a low cost for each id and row."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Sequence
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Uuid, any_, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.core.pagination import AnySelect
from shoplark.core.rows import list_named_rows
from shoplark.core.schemas import Schema

ModelT = TypeVar("ModelT", bound=Schema)
RecordT = TypeVar("RecordT", bound=tuple[Any, ...])


def match_ids(column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like `in_`, but with one array parameter, so that one prepared statement serves any number of `ids`."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


async def fetch_models(session: AsyncSession, statement: AnySelect, model: type[ModelT]) -> list[ModelT]:
    """Return the rows of a `statement` whose column names are the field names of `model`."""
    return [model.model_validate(row._asdict()) for row in list_named_rows(await session.execute(statement))]


async def fetch_grouped_records(
    session: AsyncSession,
    build_record: Callable[..., RecordT],
    columns: Sequence[SQLColumnExpression[Any]],
    *conditions: SQLColumnExpression[bool],
    group_by: SQLColumnExpression[UUID],
) -> defaultdict[UUID, list[RecordT]]:
    """Return `build_record(*columns)` of the matching rows, sorted, for each value of `group_by`.

    A group arrives as one row of arrays, which takes about half the CPU time of a result row for each record.
    """
    await session.flush()
    # A result of `session.execute` would keep the arrays in a reference cycle until a garbage collection.
    connection = await session.connection()
    rows = await connection.execute(
        select(group_by, *map(func.array_agg, columns)).where(*conditions).group_by(group_by)
    )
    return defaultdict(list, {key: sorted(map(build_record, *arrays)) for key, *arrays in rows})
