import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from pydantic import Field

from shoplark.core.pagination import PageQuery
from shoplark.core.schemas import LocalDate, Money, MoneyInput, PositiveMoneyInput, Reason, Schema
from shoplark.sales.models import PaymentMethod


class OpenDrawerRequest(Schema):
    id: UUID
    store_id: UUID
    opening_balance: MoneyInput


class CashMovementRequest(Schema):
    id: UUID
    direction: Literal["in", "out"]
    amount: PositiveMoneyInput
    reason: Reason


class CloseDrawerRequest(Schema):
    counted: MoneyInput


class DrawerQuery(PageQuery):
    store_id: UUID


class DrawerSummary(Schema):
    id: UUID
    store_id: UUID
    opened_at: datetime.datetime
    opened_by_name: str
    closed_at: datetime.datetime | None
    closed_by_name: str | None
    opening_balance: Money
    cash_sales: Money
    cash_returned: Money = Field(description="For the voids and refunds made while the drawer was open.")
    cash_in: Money
    cash_out: Money
    expected: Money
    counted: Money | None
    difference: Money | None = Field(description="`counted` less `expected`.")
    synced_after_close: Money | None = Field(
        description="The part of `expected` that arrived after the count."
    )


class CashMovementResponse(Schema):
    id: UUID
    amount: Money
    reason: str
    author_name: str
    at: datetime.datetime


class DrawerDetail(DrawerSummary):
    movements: list[CashMovementResponse]


class DaySummaryQuery(Schema):
    store_id: UUID
    date: LocalDate


class MethodTotal(Schema):
    method: PaymentMethod
    amount: Money


class DayTotals(Schema):
    """Amounts include tax."""

    sale_count: int = 0
    sales: Money = Decimal(0)
    discounts: Money = Decimal(0)
    void_count: int = 0
    voids: Money = Decimal(0)
    refund_count: int = 0
    refunds: Money = Decimal(0)
    tax: Money = Decimal(0)


class CashierTotals(DayTotals):
    cashier_id: UUID | None = Field(description="Null for the online channel.")
    cashier_name: str | None


class DaySummaryResponse(DayTotals):
    total: Money = Field(description="`sales` less `refunds`, which is the sum of `payments`.")
    payments: list[MethodTotal]
    cashiers: list[CashierTotals] = Field(
        description="A void counts for the seller, and a refund for who gave it."
    )
