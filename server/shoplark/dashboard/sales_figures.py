"""The dashboard's sales totals, chart and best sellers. Voided sales count in none of them."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.catalog.models import Product
from shoplark.core.compiled_query import (
    COMPANY_ID,
    STORE_ID,
    CompiledQuery,
)
from shoplark.core.money import round_money
from shoplark.core.pagination import AnySelect
from shoplark.core.permissions import Member, Permission
from shoplark.core.time import get_local_date
from shoplark.dashboard.periods import Period, get_bucket_size, get_compared_periods
from shoplark.dashboard.schemas import BestSeller, SalesBucket, SalesSummary
from shoplark.files.schemas import build_file_path
from shoplark.sales.income import SalesFilter, add_totals, select_income_by_product, sum_income_by_range

BEST_SELLER_COUNT = 5


async def summarize_sales(
    session: AsyncSession, member: Member, store_id: UUID | None, period: Period, now: datetime
) -> SalesSummary:
    current, previous = get_compared_periods(period, get_local_date(now, member.timezone), member.timezone)
    bucket_size = get_bucket_size(period)
    offsets = [index * bucket_size for index in range(current.length // bucket_size)]
    current_ranges = [current.get_range(offset, offset + bucket_size) for offset in offsets]
    previous_ranges = [previous.get_range(offset, offset + bucket_size) for offset in offsets]
    previous_to_date = previous.get_range(timedelta(0), current.get_offset(now))

    totals = await sum_income_by_range(
        session, member.company_id, store_id, [*current_ranges, *previous_ranges, previous_to_date]
    )
    current_totals = add_totals(totals[time_range] for time_range in current_ranges)
    sales_total, cost, order_count = current_totals.income, current_totals.cost, current_totals.order_count

    return SalesSummary(
        sales_total=sales_total,
        order_count=order_count,
        average_sale=round_money(current_totals.sales / max(order_count, 1), member.currency),
        gross_profit=sales_total - cost if member.has_permission(Permission.view_costs) else None,
        previous_sales_total=totals[previous_to_date].income,
        buckets=[
            SalesBucket(
                date=current.get_wall_time(offset).date(),
                hour=current.get_wall_time(offset).hour if period is Period.today else None,
                total=totals[current_range].income,
                previous_total=totals[previous_range].income,
            )
            for offset, current_range, previous_range in zip(
                offsets, current_ranges, previous_ranges, strict=True
            )
        ],
    )


def select_best_sellers() -> AnySelect:
    sums = select_income_by_product(
        SalesFilter(COMPANY_ID, STORE_ID, bindparam("start"), bindparam("end"))
    ).subquery()
    top_sums = (
        select(sums.c.product_id, sums.c.qty, sums.c.income.label("total"))
        .where(sums.c.qty > 0)
        .order_by(sums.c.income.desc(), sums.c.product_id)
        .limit(BEST_SELLER_COUNT)
        .subquery()
    )
    return (
        select(top_sums, Product.name, Product.icon, Product.color, Product.photo_id)
        .join(Product, Product.id == top_sums.c.product_id)
        .order_by(top_sums.c.total.desc(), Product.name)
    )


SELECT_BEST_SELLERS = CompiledQuery(select_best_sellers())


async def list_best_sellers(
    session: AsyncSession, member: Member, store_id: UUID | None, period: Period, now: datetime
) -> list[BestSeller]:
    current, _ = get_compared_periods(period, get_local_date(now, member.timezone), member.timezone)
    start, end = current.get_range(timedelta(0), current.length)
    rows = await SELECT_BEST_SELLERS.fetch_rows(
        session, company_id=member.company_id, store_id=store_id, start=start, end=end
    )
    return [
        BestSeller.model_validate(row._asdict() | {"photo_path": build_file_path(row.photo_id)})
        for row in rows
    ]
