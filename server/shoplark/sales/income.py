"""The one definition of income and its cost: completed sales less refunds, without tax."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    bindparam,
    func,
    select,
    true,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.core.compiled_query import (
    COMPANY_ID,
    STORE_ID,
    CompiledQuery,
    IdValue,
    match_unless_none,
)
from shoplark.core.date_range import TimeRange
from shoplark.core.pagination import AnySelect
from shoplark.sales.models import (
    PaymentMethod,
    Refund,
    RefundLine,
    Sale,
    SaleChannel,
    SaleLine,
    SalePayment,
    SaleStatus,
)


class IncomeTotals(NamedTuple):
    income: Decimal
    refunds: Decimal  # Without tax, and already subtracted from `income`.
    tax: Decimal
    cost: Decimal
    order_count: int

    @property
    def sales(self) -> Decimal:
        return self.income + self.refunds


def add_totals(totals: Iterable[IncomeTotals]) -> IncomeTotals:
    return IncomeTotals._make(map(sum, zip(*totals, strict=True)))


@dataclass(frozen=True)
class SalesFilter:
    company_id: IdValue
    store_id: IdValue | None  # None for every store.
    start: datetime | ColumnElement[datetime]
    end: datetime | ColumnElement[datetime]

    def match_rows(
        self, model: type[Sale | SaleLine | SalePayment | Refund | RefundLine]
    ) -> ColumnElement[bool]:
        condition = (model.company_id == self.company_id) & (model.at >= self.start) & (model.at < self.end)
        return condition & match_unless_none(model.store_id, self.store_id)

    def match_completed_sales(self) -> ColumnElement[bool]:
        return self.match_rows(Sale) & (Sale.status == SaleStatus.completed)

    def match_completed_parts(self, model: type[SaleLine | SalePayment]) -> ColumnElement[bool]:
        """Voided sales are few, so excluding their ids is much faster than joining every sale."""
        voided_ids = select(Sale.id).where(self.match_rows(Sale), Sale.voided_at.is_not(None))
        return self.match_rows(model) & model.sale_id.not_in(voided_ids)


def select_sums(model: type[Sale | Refund]) -> AnySelect:
    return select(
        *(
            func.coalesce(func.sum(column), 0).label(column.key)
            for column in (model.total, model.tax, model.cost)
        ),
        func.count().label("row_count"),
    ).where(match_unless_none(model.channel, bindparam("channel", type_=model.channel.type)))


def select_income_by_range() -> AnySelect:
    """Sum each range with its own index scan, which is several times faster than grouping by local time."""
    instant_array = ARRAY(DateTime(timezone=True))
    ranges = (
        func.unnest(bindparam("starts", type_=instant_array), bindparam("ends", type_=instant_array))
        .table_valued("range_start", "range_end")
        .render_derived()
    )
    sales_filter = SalesFilter(COMPANY_ID, STORE_ID, ranges.c.range_start, ranges.c.range_end)
    sales = select_sums(Sale).where(sales_filter.match_completed_sales()).lateral()
    refunds = select_sums(Refund).where(sales_filter.match_rows(Refund)).lateral()
    net_refunds = refunds.c.total - refunds.c.tax
    return (
        select(
            *ranges.c,
            (sales.c.total - sales.c.tax - net_refunds).label("income"),
            net_refunds.label("refunds"),
            (sales.c.tax - refunds.c.tax).label("tax"),
            (sales.c.cost - refunds.c.cost).label("cost"),
            sales.c.row_count,
        )
        .join_from(ranges, sales, true())
        .join(refunds, true())
    )


SUM_INCOME_BY_RANGE = CompiledQuery(select_income_by_range())


async def sum_income_by_range(
    session: AsyncSession,
    company_id: UUID,
    store_id: UUID | None,
    time_ranges: Sequence[TimeRange],
    channel: SaleChannel | None = None,
) -> dict[TimeRange, IncomeTotals]:
    rows = await SUM_INCOME_BY_RANGE.fetch_rows(
        session,
        company_id=company_id,
        store_id=store_id,
        channel=channel,
        starts=[time_range.start for time_range in time_ranges],
        ends=[time_range.end for time_range in time_ranges],
    )
    return {TimeRange(start, end): IncomeTotals(*values) for start, end, *values in rows}


def subtract_refunds(sale_sums: AnySelect, refund_sums: AnySelect) -> AnySelect:
    """Both statements select a key and then matching sums. Group them by that key, and subtract."""
    refund_key, *refund_columns = refund_sums.selected_columns
    key, *columns = (
        union_all(
            sale_sums.group_by(sale_sums.selected_columns[0]),
            refund_sums.with_only_columns(refund_key, *(-column for column in refund_columns)).group_by(
                refund_key
            ),
        )
        .subquery()
        .c
    )
    return select(key, *(func.sum(column).label(column.name) for column in columns)).group_by(key)


def sum_income(model: type[Sale | SaleLine | Refund | RefundLine]) -> ColumnElement[Decimal]:
    return (func.sum(model.total) - func.sum(model.tax)).label("income")


def select_income_by_store(sales_filter: SalesFilter) -> AnySelect:
    return subtract_refunds(
        select(Sale.store_id, sum_income(Sale), func.sum(Sale.cost).label("cost")).where(
            sales_filter.match_completed_sales()
        ),
        select(Refund.store_id, sum_income(Refund), func.sum(Refund.cost)).where(
            sales_filter.match_rows(Refund)
        ),
    )


def select_income_by_product(sales_filter: SalesFilter) -> AnySelect:
    return subtract_refunds(
        select(
            SaleLine.product_id,
            func.sum(SaleLine.qty).label("qty"),
            sum_income(SaleLine),
            func.sum(SaleLine.unit_cost * SaleLine.qty).label("cost"),
        ).where(sales_filter.match_completed_parts(SaleLine)),
        select(
            RefundLine.product_id, func.sum(RefundLine.qty), sum_income(RefundLine), func.sum(RefundLine.cost)
        ).where(sales_filter.match_rows(RefundLine)),
    )


def select_tax_by_rate(sales_filter: SalesFilter) -> AnySelect:
    return subtract_refunds(
        select(SaleLine.tax_rate, sum_income(SaleLine), func.sum(SaleLine.tax).label("tax")).where(
            sales_filter.match_completed_parts(SaleLine), SaleLine.tax_rate.is_not(None)
        ),
        select(RefundLine.tax_rate, sum_income(RefundLine), func.sum(RefundLine.tax)).where(
            sales_filter.match_rows(RefundLine), RefundLine.tax_rate.is_not(None)
        ),
    )


def select_payments_by_method(sales_filter: SalesFilter) -> AnySelect:
    """Select the money taken less the money refunded, which includes tax."""
    # Listing the methods lets PostgreSQL use the time range of the index, which starts with `method`.
    is_payment = SalePayment.method.in_(PaymentMethod) & sales_filter.match_completed_parts(SalePayment)
    return subtract_refunds(
        select(SalePayment.method, func.sum(SalePayment.amount).label("amount")).where(is_payment),
        select(Refund.method, func.sum(Refund.total)).where(sales_filter.match_rows(Refund)),
    )
