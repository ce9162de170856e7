"""Writes a report as CSV in batches, so that neither memory nor a slow download holds up the server."""

import csv
import io
from collections.abc import AsyncIterator, Callable, Iterable, Sequence
from datetime import datetime
from typing import Any, NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import Label, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.core.database import SET_READ_PLANNING, SessionFactory, begin_transaction
from shoplark.core.pagination import AnyRow, AnySelect, SortKey

BATCH_ROW_COUNT = 2000
BYTE_ORDER_MARK = "\ufeff"

Cells = Sequence[object]


class ReportSection(NamedTuple):
    statement: AnySelect
    sort_key: SortKey  # Must be unique.
    build_cells: Callable[[AnyRow], Cells]


class Report(NamedTuple):
    header: Sequence[str]
    sections: Sequence[ReportSection] = ()
    calculated_rows: Sequence[Cells] = ()


def format_date_and_time(instant: datetime, timezone: ZoneInfo) -> list[str]:
    return instant.astimezone(timezone).replace(tzinfo=None).isoformat(timespec="seconds").split("T")


def format_csv(rows: Iterable[Cells]) -> str:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(rows)
    return buffer.getvalue()


async def count_report_rows(session: AsyncSession, report: Report) -> int:
    counts = [select(func.count()).select_from(section.statement.subquery()) for section in report.sections]
    return len(report.calculated_rows) + sum([(await session.scalars(count)).one() for count in counts])


async def stream_report(session_factory: SessionFactory, report: Report) -> AsyncIterator[str]:
    yield BYTE_ORDER_MARK + format_csv([report.header, *report.calculated_rows])
    for statement, sort_key, build_cells in report.sections:
        key_columns: list[Label[Any]] = [
            column.label(f"sort_key_{index}") for index, column in enumerate(sort_key)
        ]
        first_batch = batch = statement.add_columns(*key_columns).order_by(*sort_key).limit(BATCH_ROW_COUNT)
        while rows := await fetch_batch(session_factory, batch):
            yield format_csv(map(build_cells, rows))
            batch = first_batch.where(tuple_(*sort_key) > tuple(rows[-1][-len(sort_key) :]))


async def fetch_batch(session_factory: SessionFactory, statement: AnySelect) -> Sequence[AnyRow]:
    async with begin_transaction(session_factory) as session:
        await session.execute(SET_READ_PLANNING)
        return (await (await session.connection()).execute(statement)).all()
