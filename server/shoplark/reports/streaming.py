"""Writes a report as CSV in batches, so that neither memory nor a slow download holds up the server."""

import asyncio
import csv
import io
from collections.abc import AsyncIterator, Callable, Iterable, Sequence
from datetime import datetime
from typing import Any, NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import Label, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.core.database import SET_READ_PLANNING, SessionFactory, begin_transaction
from shoplark.core.pagination import AnyRow, AnySelect, SortKey
from shoplark.core.rows import list_named_rows

BATCH_ROW_COUNT = 2000
BYTE_ORDER_MARK = "\ufeff"

Cells = Sequence[object]


class ReportSection(NamedTuple):
    statement: AnySelect
    sort_key: SortKey  # Its first column must not be null.
    build_cells: Callable[[AnyRow], Cells]


class Report(NamedTuple):
    header: Sequence[str]
    sections: Sequence[ReportSection] = ()
    calculated_rows: Sequence[Cells] = ()


def format_date_and_time(instant: datetime, timezone: ZoneInfo) -> tuple[str, str]:
    local_time = instant.astimezone(timezone)
    return local_time.date().isoformat(), local_time.time().isoformat("seconds")


def format_csv(rows: Iterable[Cells]) -> str:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(rows)
    return buffer.getvalue()


async def count_report_rows(session: AsyncSession, report: Report) -> int:
    counts = [select(func.count()).select_from(section.statement.subquery()) for section in report.sections]
    return len(report.calculated_rows) + sum([(await session.scalars(count)).one() for count in counts])


def select_batch(statement: AnySelect, sort_key: SortKey) -> AnySelect:
    """Select the first rows, each followed by its `sort_key[0]`. Rows that share that value stay together."""
    key_columns: list[Label[Any]] = [
        column.label(f"sort_key_{index}") for index, column in enumerate(sort_key)
    ]
    batch = statement.add_columns(*key_columns).order_by(sort_key[0]).fetch(BATCH_ROW_COUNT, with_ties=True)
    columns = list(batch.subquery().c)
    key_index = len(statement.selected_columns)
    return select(*columns[: key_index + 1]).order_by(*columns[key_index:])


async def stream_report(session_factory: SessionFactory, report: Report) -> AsyncIterator[str]:
    """Each batch has its own transaction, so a slow download holds no database connection."""
    yield BYTE_ORDER_MARK + format_csv([report.header, *report.calculated_rows])
    for statement, sort_key, build_cells in report.sections:
        remaining = statement
        while rows := await fetch_batch(session_factory, select_batch(remaining, sort_key)):
            yield format_csv(map(build_cells, rows))
            remaining = statement.where(sort_key[0] > rows[-1][-1])


async def fetch_batch(session_factory: SessionFactory, statement: AnySelect) -> Sequence[AnyRow]:
    # After a disconnect Starlette cancels every await, also those that discard an interrupted connection.
    return await asyncio.shield(execute_in_own_transaction(session_factory, statement))


async def execute_in_own_transaction(
    session_factory: SessionFactory, statement: AnySelect
) -> Sequence[AnyRow]:
    async with begin_transaction(session_factory) as session:
        await session.execute(SET_READ_PLANNING)
        result = await (await session.connection()).execute(statement)
    return list_named_rows(result)
