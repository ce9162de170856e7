import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from shoplark.catalog.models import TileColor
from shoplark.core.schemas import AbsentIfNone, Money, Schema
from shoplark.dashboard.periods import Period
from shoplark.sales.schemas import SaleResponse


class DashboardQuery(Schema):
    period: Period = Period.today
    store_id: UUID | None = None


class SalesBucket(Schema):
    """One hour of a day, or one day of a week or month."""

    date: datetime.date
    hour: int | None
    total: Money
    previous_total: Money


class SalesSummary(Schema):
    sales_total: Money
    order_count: int
    average_sale: Money
    gross_profit: Annotated[Money | None, AbsentIfNone] = None
    previous_sales_total: Money = Field(description="The compared period, up to the same day and time.")
    buckets: list[SalesBucket]


class BestSeller(Schema):
    product_id: UUID
    name: str
    icon: str | None
    color: TileColor | None
    photo_path: str | None
    qty: int
    total: Money


class NegativeStockAlert(Schema):
    product_id: UUID
    product_name: str
    warehouse_id: UUID
    warehouse_name: str
    qty: int


class OnboardingProgress(Schema):
    has_products: bool
    has_stock: bool
    has_sales: bool


class BadgesResponse(Schema):
    pending_approval_count: int
    pending_leave_count: int
    unread_notification_count: int
    open_deletion_request_count: int


class DashboardResponse(SalesSummary):
    period: Period
    today: datetime.date
    generated_at: datetime.datetime
    low_stock_count: int
    pending_approval_count: int = Field(description="Entry applications and leave that the caller decides.")
    pending_leave_count: int
    best_sellers: list[BestSeller]
    latest_sales: list[SaleResponse]
    negative_stock_alerts: Annotated[list[NegativeStockAlert] | None, AbsentIfNone] = None
    onboarding: OnboardingProgress
