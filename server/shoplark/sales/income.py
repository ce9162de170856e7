"""The one definition of income and its cost, for the dashboard and the statement."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, DateTime, func, literal, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.core.date_range import TimeRange
from shoplark.core.pagination import AnySelect
from shoplark.sales.models import PaymentMethod, Sale, SaleChannel, SaleLine, SalePayment, SaleStatus


class IncomeTotals(NamedTuple):
    income: Decimal
    cost: Decimal
    order_count: int


def add_totals(totals: Iterable[IncomeTotals]) -> IncomeTotals:
    return IncomeTotals._make(map(sum, zip(*totals, strict=True)))


@dataclass(frozen=True)
class SalesFilter:
    company_id: UUID
    store_id: UUID | None  # None for every store.
    start: datetime | ColumnElement[datetime]
    end: datetime | ColumnElement[datetime]

    def match_rows(self, model: type[Sale | SaleLine | SalePayment]) -> ColumnElement[bool]:
        condition = (model.company_id == self.company_id) & (model.at >= self.start) & (model.at < self.end)
        return condition if self.store_id is None else condition & (model.store_id == self.store_id)

    def match_completed_sales(self) -> ColumnElement[bool]:
        return self.match_rows(Sale) & (Sale.status == SaleStatus.completed)

    def match_completed_parts(self, model: type[SaleLine | SalePayment]) -> ColumnElement[bool]:
        """Voided sales are few, so excluding their ids is much faster than joining every sale."""
        voided_ids = select(Sale.id).where(self.match_rows(Sale), Sale.voided_at.is_not(None))
        return self.match_rows(model) & model.sale_id.not_in(voided_ids)


async def sum_income_by_range(
    session: AsyncSession,
    company_id: UUID,
    store_id: UUID | None,
    time_ranges: Sequence[TimeRange],
    channel: SaleChannel | None = None,
) -> dict[TimeRange, IncomeTotals]:
    """Sum each range with its own index scan, which is several times faster than grouping by local time."""
    instant_array = ARRAY(DateTime(timezone=True))
    ranges = (
        func.unnest(
            literal([time_range.start for time_range in time_ranges], instant_array),
            literal([time_range.end for time_range in time_ranges], instant_array),
        )
        .table_valued("range_start", "range_end")
        .render_derived()
    )
    sales_filter = SalesFilter(company_id, store_id, ranges.c.range_start, ranges.c.range_end)
    sums = select(
        func.coalesce(func.sum(Sale.total), 0), func.coalesce(func.sum(Sale.cost), 0), func.count()
    ).where(sales_filter.match_completed_sales())
    if channel is not None:
        sums = sums.where(Sale.channel == channel)
    range_sums = sums.lateral()
    rows = await session.execute(select(*ranges.c, *range_sums.c).join_from(ranges, range_sums, true()))
    return {TimeRange(start, end): IncomeTotals(*values) for start, end, *values in rows}


def select_income_by_store(sales_filter: SalesFilter) -> AnySelect:
    return (
        select(Sale.store_id, func.sum(Sale.total).label("income"), func.sum(Sale.cost).label("cost"))
        .where(sales_filter.match_completed_sales())
        .group_by(Sale.store_id)
    )


def select_income_by_product(sales_filter: SalesFilter) -> AnySelect:
    return (
        select(
            SaleLine.product_id,
            func.sum(SaleLine.qty).label("qty"),
            func.sum(SaleLine.total).label("income"),
            func.sum(SaleLine.unit_cost * SaleLine.qty).label("cost"),
        )
        .where(sales_filter.match_completed_parts(SaleLine))
        .group_by(SaleLine.product_id)
    )


def select_payments_by_method(sales_filter: SalesFilter) -> AnySelect:
    # Listing the methods lets PostgreSQL use the time range of the index, which starts with `method`.
    return (
        select(SalePayment.method, func.sum(SalePayment.amount).label("amount"))
        .where(SalePayment.method.in_(PaymentMethod), sales_filter.match_completed_parts(SalePayment))
        .group_by(SalePayment.method)
    )
