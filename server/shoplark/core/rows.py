"""Result rows as named tuples, whose fields are read several times faster than those of a Row."""

from collections import namedtuple
from functools import cache
from typing import Any

from sqlalchemy import Result, Row


@cache
def build_row_type(column_names: tuple[str, ...]) -> Any:
    return namedtuple("NamedRow", column_names)


def list_named_rows(result: Result[*tuple[Any, ...]]) -> list[Row[*tuple[Any, ...]]]:
    return list(map(build_row_type(tuple(result.keys()))._make, result.all()))
