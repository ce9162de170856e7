from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, ValidationInfo, field_validator

from shoplark.catalog.schemas import StockLevelResponse
from shoplark.core.pagination import PageQuery
from shoplark.core.schemas import (
    AbsentIfNone,
    LocalDate,
    Money,
    MoneyInput,
    Name,
    PositiveMoneyInput,
    QtyOrZero,
    Reason,
    Schema,
)
from shoplark.inventory.models import AdjustmentKind, MoveKind

MAX_ADJUSTMENT_LINES = 2000


class AdjustmentLine(Schema):
    product_id: UUID
    qty: QtyOrZero = Field(description="The units counted, for a count; otherwise the units moved.")
    unit_cost: MoneyInput | None = Field(default=None, description="For receiving. Defaults to the cost.")
    counted_at: AwareDatetime | None = Field(
        default=None, description="For a count: when the line was entered, on the clock of `sentAt`."
    )


class SupplierBill(Schema):
    supplier: Name
    amount: PositiveMoneyInput
    due_date: LocalDate


class AdjustStockRequest(Schema):
    id: UUID
    kind: AdjustmentKind
    warehouse_id: UUID
    to_warehouse_id: UUID | None = Field(default=None, description="The destination of a transfer.")
    reason: Reason
    lines: list[AdjustmentLine] = Field(min_length=1, max_length=MAX_ADJUSTMENT_LINES)
    payable: SupplierBill | None = Field(
        default=None, description="For receiving, by an owner. It gets the same `id`."
    )
    sent_at: AwareDatetime | None = Field(default=None, description="The device's time when it sent this.")

    @field_validator("lines")
    @classmethod
    def check_products_are_distinct(
        cls, lines: list[AdjustmentLine], info: ValidationInfo
    ) -> list[AdjustmentLine]:
        """Two counts of one product contradict each other. Lines of the other kinds add up."""
        has_duplicates = len({line.product_id for line in lines}) < len(lines)
        if has_duplicates and info.data.get("kind") is AdjustmentKind.count_:
            raise ValueError("Count each product on one line.")
        return lines


class ChangedStockLevel(StockLevelResponse):
    product_id: UUID


class AdjustmentResponse(Schema):
    id: UUID
    kind: AdjustmentKind
    warehouse_id: UUID
    to_warehouse_id: UUID | None
    reason: str | None
    lines: list[AdjustmentLine]
    at: datetime


class MoveQuery(PageQuery):
    product_id: UUID | None = None
    warehouse_id: UUID | None = None
    kind: list[MoveKind] = Field(default=[], max_length=len(MoveKind))


class MoveResponse(Schema):
    id: UUID
    product_id: UUID
    product_name: str
    warehouse_id: UUID
    warehouse_name: str
    delta: int
    kind: MoveKind
    unit_cost: Annotated[Money | None, AbsentIfNone] = None
    reason: str | None
    ref_id: UUID
    author_name: str | None
    at: datetime


class StockValueResponse(Schema):
    unit_count: int
    cost_value: Money
    retail_value: Money


class ReorderQuery(PageQuery):
    warehouse_id: UUID
    cover_days: int = Field(default=14, ge=1, le=365, description="How long the stock should last.")


class ReorderSuggestion(Schema):
    id: UUID = Field(description="Of the product.")
    name: str
    sku: str
    qty: int
    days_left: int | None = Field(description="At the pace of the last 28 days. Null without sales.")
    suggested_qty: int = Field(description="Enough for `coverDays`, on top of the low-stock level.")
