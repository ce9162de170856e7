"""The dashboard's sales totals, chart and best sellers. Voided sales count in none of them."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, func, literal, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.catalog.models import Product
from shoplark.core.money import round_money
from shoplark.core.permissions import Member, Permission
from shoplark.core.time import get_local_date
from shoplark.dashboard.periods import Period, TimeRange, get_bucket_size, get_compared_periods
from shoplark.dashboard.schemas import BestSeller, SalesBucket, SalesSummary
from shoplark.files.schemas import build_file_path
from shoplark.sales.models import Sale, SaleLine, SaleStatus

BEST_SELLER_COUNT = 5


class RangeTotals(NamedTuple):
    total: Decimal
    cost: Decimal
    order_count: int


async def summarize_sales(
    session: AsyncSession, member: Member, store_id: UUID | None, period: Period, now: datetime
) -> SalesSummary:
    current, previous = get_compared_periods(period, get_local_date(now, member.timezone), member.timezone)
    bucket_size = get_bucket_size(period)
    offsets = [index * bucket_size for index in range(current.length // bucket_size)]
    current_ranges = [current.get_range(offset, offset + bucket_size) for offset in offsets]
    previous_ranges = [previous.get_range(offset, offset + bucket_size) for offset in offsets]
    previous_to_date = previous.get_range(timedelta(0), current.get_offset(now))

    totals = await sum_sales_by_range(
        session, member.company_id, store_id, [*current_ranges, *previous_ranges, previous_to_date]
    )
    current_totals = [totals[time_range] for time_range in current_ranges]
    sales_total = sum((bucket.total for bucket in current_totals), Decimal(0))
    cost = sum(bucket.cost for bucket in current_totals)
    order_count = sum(bucket.order_count for bucket in current_totals)

    return SalesSummary(
        sales_total=sales_total,
        order_count=order_count,
        average_sale=round_money(sales_total / max(order_count, 1), member.currency),
        gross_profit=sales_total - cost if member.has_permission(Permission.view_costs) else None,
        previous_sales_total=totals[previous_to_date].total,
        buckets=[
            SalesBucket(
                date=current.get_wall_time(offset).date(),
                hour=current.get_wall_time(offset).hour if period is Period.today else None,
                total=totals[current_range].total,
                previous_total=totals[previous_range].total,
            )
            for offset, current_range, previous_range in zip(
                offsets, current_ranges, previous_ranges, strict=True
            )
        ],
    )


async def sum_sales_by_range(
    session: AsyncSession, company_id: UUID, store_id: UUID | None, time_ranges: Sequence[TimeRange]
) -> dict[TimeRange, RangeTotals]:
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
    sums = select(
        func.coalesce(func.sum(Sale.total), 0), func.coalesce(func.sum(Sale.cost), 0), func.count()
    ).where(
        Sale.company_id == company_id,
        Sale.at >= ranges.c.range_start,
        Sale.at < ranges.c.range_end,
        Sale.status == SaleStatus.completed,
    )
    if store_id is not None:
        sums = sums.where(Sale.store_id == store_id)
    range_sums = sums.lateral()
    rows = await session.execute(select(*ranges.c, *range_sums.c).join_from(ranges, range_sums, true()))
    return {TimeRange(start, end): RangeTotals(*values) for start, end, *values in rows}


async def list_best_sellers(
    session: AsyncSession, member: Member, store_id: UUID | None, period: Period, now: datetime
) -> list[BestSeller]:
    current, _ = get_compared_periods(period, get_local_date(now, member.timezone), member.timezone)
    start, end = current.get_range(timedelta(0), current.length)
    voided_ids = select(Sale.id).where(
        Sale.company_id == member.company_id, Sale.at >= start, Sale.voided_at.is_not(None)
    )
    total = func.sum(SaleLine.total).label("total")
    sums = (
        select(SaleLine.product_id, func.sum(SaleLine.qty).label("qty"), total)
        .where(
            SaleLine.company_id == member.company_id,
            SaleLine.at >= start,
            SaleLine.at < end,
            SaleLine.sale_id.not_in(voided_ids),
        )
        .group_by(SaleLine.product_id)
    )
    if store_id is not None:
        sums = sums.where(SaleLine.store_id == store_id)
    top_sums = sums.order_by(total.desc(), SaleLine.product_id).limit(BEST_SELLER_COUNT).subquery()
    rows = await session.execute(
        select(top_sums, Product.name, Product.icon, Product.color, Product.photo_id)
        .join(Product, Product.id == top_sums.c.product_id)
        .order_by(top_sums.c.total.desc(), Product.name)
    )
    return [
        BestSeller.model_validate(row._asdict() | {"photo_path": build_file_path(row.photo_id)})
        for row in rows
    ]
