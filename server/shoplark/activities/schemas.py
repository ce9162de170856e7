from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, field_validator

from shoplark.activities.models import ActivityStatus, RefusalCode
from shoplark.core.pagination import PageQuery
from shoplark.core.schemas import (
    OMITTED,
    Instant,
    Money,
    MoneyInput,
    NormalizeText,
    Qty,
    Reason,
    Schema,
    limit_text,
)
from shoplark.files.schemas import FilePath

MAX_ITEMS = 50
MAX_ITEM_QTY = 1000
ExternalRef = Annotated[str, limit_text(200), NormalizeText]


class ActivityItemRequest(Schema):
    product_id: UUID
    qty: int = Field(strict=True, ge=1, le=MAX_ITEM_QTY)


class ActivityFields(Schema):
    title: Annotated[str, limit_text(120, min_length=0), NormalizeText] = ""
    description: Annotated[str, limit_text(2000, min_length=0), NormalizeText] = ""
    cover_path: FilePath | None = None
    store_id: UUID
    items: list[ActivityItemRequest] = Field(default=[], max_length=MAX_ITEMS)
    price: Annotated[MoneyInput, Field(gt=0)] | None = None
    cap: Qty | None = None
    start: Instant | None = None
    end: Instant | None = None

    @field_validator("items")
    @classmethod
    def check_products_are_distinct(cls, items: list[ActivityItemRequest]) -> list[ActivityItemRequest]:
        if len({item.product_id for item in items}) < len(items):
            raise ValueError("List each product once.")
        return items


class CreateActivityRequest(ActivityFields):
    id: UUID | None = Field(default=None, description="A repeat of this id returns the first activity.")


class UpdateActivityRequest(ActivityFields):
    """Only the fields that are present change. After publishing, those can only be `cap` and `end`."""

    store_id: UUID = OMITTED


class ActivityQuery(PageQuery):
    status: list[ActivityStatus] = Field(default=[], max_length=len(ActivityStatus))


class ActivityItemResponse(ActivityItemRequest):
    name: str
    sku: str


class BundleFigures(Schema):
    """One bundle at today's prices, costs and stock."""

    list_price: Money
    unit_cost: Money
    unit_margin: Money | None
    margin_percent: int | None
    stock_coverage: int | None = Field(description="The bundles in stock; null if no item is tracked.")


class PublishBlocker(Schema):
    field: str
    message: str


class ActivityResponse(BundleFigures):
    id: UUID
    title: str
    description: str
    cover_path: str | None
    store_id: UUID
    items: list[ActivityItemResponse]
    price: Money | None
    cap: int | None
    sold: int
    start: datetime | None
    end: datetime | None
    status: ActivityStatus
    external_id: str | None
    next_attempt_at: datetime | None = Field(description="Set while a change has not reached the channel.")
    last_error: str | None
    publish_blockers: list[PublishBlocker]


class ActivityTemplate(ActivityFields):
    kind: Literal["flash_sale", "bundle", "clearance"]


class ActivityTemplatesResponse(Schema):
    templates: list[ActivityTemplate]


class OrderBucket(Schema):
    start: datetime
    qty: int


class ActivityResults(Schema):
    order_count: int
    income: Money
    gross_profit: Money
    fees: Money
    unsettled_total: Money
    refused_order_count: int
    bucket_hours: int
    buckets: list[OrderBucket]


class OnlineOrderResponse(Schema):
    id: UUID = Field(description="The id of the sale.")
    activity_id: UUID
    external_ref: str
    qty: int
    total: Money = Field(description="Less the refunds before its settlement.")
    at: datetime
    is_outside_window: bool
    settled_at: datetime | None
    fee: Money | None


class RefusedOrderResponse(Schema):
    external_ref: str
    qty: int
    total: Money
    code: RefusalCode
    at: datetime


class ChannelActivity(Schema):
    """An activity as the online channel receives it."""

    id: UUID
    company_id: UUID
    revision: int
    status: Literal["published", "ended", "cancelled"]
    title: str
    description: str
    cover_url: str
    items: list[ActivityItemResponse]
    currency: str
    price: Money
    list_price: Money
    cap: int
    sold: int
    start: datetime
    end: datetime


class OrderRequest(Schema):
    external_ref: ExternalRef
    activity_id: UUID
    qty: Qty
    total: MoneyInput


class OrderResponse(Schema):
    code: Literal["order_booked", "duplicate_external_ref"]
    message: str
    sale_id: UUID


class OrderRefundRequest(Schema):
    external_ref: ExternalRef = Field(description="Of the order.")
    refund_ref: ExternalRef = Field(description="The channel's own unique id of the refund.")
    qty: Qty = Field(description="Bundles.")
    reason: Reason = "Refunded by the online channel"
    restock: bool = False


class OrderRefundResponse(Schema):
    refund_id: UUID
    sale_id: UUID
    total: Money


class OwedRefundResponse(Schema):
    id: UUID
    sale_id: UUID
    external_ref: str = Field(description="Of the order.")
    total: Money
    at: datetime


class SettlementRequest(Schema):
    external_refs: list[ExternalRef] = Field(
        default=[], max_length=2000, description="Required without `refundIds`."
    )
    refund_ids: list[UUID] = Field(
        default=[], max_length=2000, description="The refunds that the payout deducts."
    )
    fee: MoneyInput = Field(default=Decimal("0.00"), description="For all of the orders together.")
    settled_at: Instant | None = None


class SettlementResponse(Schema):
    settled_count: int
    already_settled_count: int


class NewApiKeyResponse(Schema):
    api_key: str


class ChannelStatusResponse(Schema):
    delivery: Literal["push", "pull"]
    api_key_last_characters: str | None
    api_key_created_at: datetime | None
