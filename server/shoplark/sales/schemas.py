from collections import Counter
from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from shoplark.catalog.tax import TaxTerms
from shoplark.core.pagination import PageQuery
from shoplark.core.queued_items import QueuedItem
from shoplark.core.schemas import (
    AbsentIfNone,
    LocalDate,
    Money,
    MoneyInput,
    OptionalName,
    Qty,
    Reason,
    Schema,
)
from shoplark.inventory.schemas import ChangedStockLevel
from shoplark.sales.models import PaidStatus, PaymentMethod, SaleChannel, SaleStatus

MAX_SALE_LINES = 500
MAX_PAYMENTS = 10


class SaleLineRequest(Schema):
    product_id: UUID
    qty: Qty
    unit_price: MoneyInput
    discount: MoneyInput = Field(default=Decimal("0.00"), description="Off the whole line.")
    tax_rate: TaxTerms | None = Field(
        default=None,
        description="The tax that was charged. Left out, it is the product's, or none if queued.",
    )
    name: OptionalName = Field(default=None, description="For a queued sale: the name on its receipt.")


class PaymentRequest(Schema):
    method: Literal["cash", "card", "other"]
    amount: MoneyInput
    tendered: MoneyInput | None = Field(default=None, description="The cash that the customer handed over.")


class SaleContent(QueuedItem):
    id: UUID
    store_id: UUID
    lines: list[SaleLineRequest] = Field(min_length=1, max_length=MAX_SALE_LINES)


class CreateSaleRequest(SaleContent):
    payments: list[PaymentRequest] = Field(min_length=1, max_length=MAX_PAYMENTS)


class VoidSaleRequest(Schema):
    reason: Reason


class RefundLineRequest(Schema):
    position: int = Field(strict=True, ge=0, lt=MAX_SALE_LINES, description="The index of the sale's line.")
    qty: Qty


class RefundSelection(Schema):
    lines: list[RefundLineRequest] = Field(min_length=1, max_length=MAX_SALE_LINES)

    def sum_qtys_by_position(self) -> Counter[int]:
        qtys: Counter[int] = Counter()
        for line in self.lines:
            qtys[line.position] += line.qty
        return qtys


class RefundPreview(Schema):
    total: Money


class CreateRefundRequest(RefundSelection):
    id: UUID
    reason: Reason
    method: PaymentMethod | None = Field(default=None, description="By default the sale's `payment`.")
    restock: bool = False


class SaleQuery(PageQuery):
    search: OptionalName = Field(default=None, description="A receipt code, or a product's name or code.")
    from_date: LocalDate | None = Field(default=None, alias="from")
    to_date: LocalDate | None = Field(default=None, alias="to")
    store_id: UUID | None = None
    cashier_id: UUID | None = None
    payment: PaymentMethod | None = None
    channel: SaleChannel | None = None
    status: SaleStatus | None = None
    is_flagged: bool = Field(default=False, description="Only sales with a price mismatch or another sender.")


class SaleLineResponse(Schema):
    product_id: UUID
    name: str
    qty: int
    unit_price: Money
    list_price: Money
    discount: Money
    total: Money
    tax: Money
    tax_rate: TaxTerms | None
    unit_cost: Annotated[Money | None, AbsentIfNone] = None


class PaymentResponse(Schema):
    method: PaymentMethod
    amount: Money
    tendered: Money | None


class RefundLineResponse(Schema):
    position: int
    qty: int
    total: Money


class RefundResponse(Schema):
    id: UUID
    at: datetime
    author_name: str | None
    method: PaymentMethod
    reason: str
    restock: bool
    total: Money
    tax: Money
    cost: Annotated[Money | None, AbsentIfNone] = None
    lines: list[RefundLineResponse]


class SaleResponse(Schema):
    id: UUID
    receipt_code: str
    store_id: UUID
    store_name: str
    channel: SaleChannel
    activity_id: UUID | None
    external_ref: str | None
    status: SaleStatus
    paid_status: PaidStatus
    payment: PaymentMethod
    total: Money
    tax: Money
    cost: Annotated[Money | None, AbsentIfNone] = None
    at: datetime
    received_at: datetime
    cashier_id: UUID | None
    cashier_name: str | None
    is_queued: bool
    has_price_mismatch: bool = Field(description="A queued line's price or tax differs from the catalog's.")
    sender_name: str | None = Field(description="Set if another user sent the sale from the queue.")
    can_void: bool = Field(description="Whether the caller may void the sale now.")
    voided_at: datetime | None
    voided_by_name: str | None
    void_reason: str | None
    lines: list[SaleLineResponse]
    payments: list[PaymentResponse]
    refunds: list[RefundResponse] = Field(default_factory=list)


class CreatedSaleResponse(SaleResponse):
    stock_levels: list[ChangedStockLevel] = Field(description="The current levels of the sold products.")


class CashierResponse(Schema):
    id: UUID
    full_name: str
