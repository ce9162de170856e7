"""The dashboard and the navigation's badges."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import timedelta
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dev.memory_server.sales import list_store_sales
from dev.memory_server.state import Company, CurrentCompany, CurrentUser, get_record
from shoplark.core.date_range import TimeRange
from shoplark.core.money import round_money
from shoplark.core.time import get_current_time
from shoplark.dashboard.periods import Period, get_bucket_size, get_compared_periods
from shoplark.dashboard.sales_figures import BEST_SELLER_COUNT
from shoplark.dashboard.schemas import (
    BadgesResponse,
    BestSeller,
    DashboardQuery,
    DashboardResponse,
    OnboardingProgress,
    SalesBucket,
)
from shoplark.dashboard.service import LATEST_SALE_COUNT
from shoplark.sales.schemas import SaleLineResponse, SaleResponse

router = APIRouter()


def filter_sales(sales: list[SaleResponse], time_range: TimeRange) -> list[SaleResponse]:
    return [sale for sale in sales if time_range.start <= sale.at < time_range.end]


def sum_income(records: Iterable[SaleResponse | SaleLineResponse]) -> Decimal:
    return sum((record.total - record.tax for record in records), Decimal(0))


def build_buckets(company: Company, sales: list[SaleResponse], period: Period) -> list[SalesBucket]:
    current, previous = get_compared_periods(period, company.get_today(), company.timezone)
    size = get_bucket_size(period)
    return [
        SalesBucket(
            date=current.get_wall_time(offset).date(),
            hour=current.get_wall_time(offset).hour if period is Period.today else None,
            total=sum_income(filter_sales(sales, current.get_range(offset, offset + size))),
            previous_total=sum_income(filter_sales(sales, previous.get_range(offset, offset + size))),
        )
        for offset in (index * size for index in range(current.length // size))
    ]


def list_best_sellers(company: Company, sales: list[SaleResponse]) -> list[BestSeller]:
    lines_by_product_id = defaultdict(list)
    for sale in sales:
        for line in sale.lines:
            lines_by_product_id[line.product_id].append(line)
    sellers = [
        BestSeller(
            **dict(company.products[product_id]),
            product_id=product_id,
            qty=sum(line.qty for line in lines),
            total=sum_income(lines),
        )
        for product_id, lines in lines_by_product_id.items()
    ]
    return sorted(sellers, key=lambda seller: -seller.total)[:BEST_SELLER_COUNT]


def count_low_stock_products(company: Company, store_id: UUID | None) -> int:
    warehouse_id = store_id and get_record(company.stores, store_id).warehouse_id
    return sum(
        any(
            level.qty <= product.low_stock_at and warehouse_id in (None, level.warehouse_id)
            for level in product.stock_levels
        )
        for product in company.products.values()
    )


@router.get("/dashboard")
async def get_dashboard(
    query: Annotated[DashboardQuery, Query()], user: CurrentUser, company: CurrentCompany
) -> DashboardResponse:
    now, store_id = get_current_time(), user.store_id or query.store_id
    current, previous = get_compared_periods(query.period, company.get_today(), company.timezone)
    all_sales = list_store_sales(company, store_id)
    sales = filter_sales(all_sales, current.get_range(timedelta(0), current.length))
    previous_sales = filter_sales(all_sales, previous.get_range(timedelta(0), current.get_offset(now)))
    income = sum_income(sales)
    return DashboardResponse(
        period=query.period,
        today=company.get_today(),
        generated_at=now,
        sales_total=income,
        order_count=len(sales),
        average_sale=round_money(income / max(len(sales), 1), company.details.currency),
        gross_profit=income - sum(sale.cost or 0 for sale in sales),
        previous_sales_total=sum_income(previous_sales),
        buckets=build_buckets(company, all_sales, query.period),
        low_stock_count=count_low_stock_products(company, store_id),
        pending_approval_count=0,
        pending_leave_count=0,
        best_sellers=list_best_sellers(company, sales),
        latest_sales=all_sales[:LATEST_SALE_COUNT],
        onboarding=OnboardingProgress(
            has_products=bool(company.products), has_stock=bool(company.moves), has_sales=bool(company.sales)
        ),
    )


@router.get("/badges")
async def get_badges() -> BadgesResponse:
    """This server has no decisions or notifications to count."""
    return BadgesResponse.model_validate(dict.fromkeys(BadgesResponse.model_fields, 0))
