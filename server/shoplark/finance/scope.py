"""The company, store and dates that a statement or report covers."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, true
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.companies.stores import find_store_scope
from shoplark.core.date_range import DateRange
from shoplark.core.permissions import Member
from shoplark.finance.schemas import StatementQuery
from shoplark.sales.income import SalesFilter

MAX_RANGE_DAYS = 40_000


@dataclass(frozen=True)
class Scope:
    member: Member
    dates: DateRange
    store_id: UUID | None
    warehouse_id: UUID | None

    def match_dates(self, column: SQLColumnExpression[datetime | None]) -> ColumnElement[bool]:
        return self.dates.match_instants(column, self.member.timezone)

    def match_store(self, column: SQLColumnExpression[UUID | None]) -> ColumnElement[bool]:
        return true() if self.store_id is None else column == self.store_id

    def match_warehouse(self, column: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
        return true() if self.warehouse_id is None else column == self.warehouse_id

    def get_sales_filter(self) -> SalesFilter:
        return SalesFilter(
            self.member.company_id, self.store_id, *self.dates.get_time_range(self.member.timezone)
        )


async def build_scope(
    session: AsyncSession, member: Member, dates: DateRange, store_id: UUID | None
) -> Scope:
    store = await find_store_scope(session, member, store_id)
    return Scope(member, dates, store.id, store.warehouse_id) if store else Scope(member, dates, None, None)


async def resolve_scope(session: AsyncSession, member: Member, query: StatementQuery) -> Scope:
    return await build_scope(session, member, query.parse_dates(max_days=MAX_RANGE_DAYS), query.store_id)
