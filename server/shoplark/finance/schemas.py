import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from pydantic import Field

from shoplark.catalog.tax import TaxTerms
from shoplark.core.date_range import DateRangeQuery
from shoplark.core.pagination import PageQuery
from shoplark.core.schemas import (
    OMITTED,
    LocalDate,
    Money,
    Name,
    OptionalName,
    OptionalReason,
    PositiveMoneyInput,
    Schema,
)
from shoplark.finance.ageing import AgeBracket
from shoplark.finance.models import PayableKind, PayableStatus


class CreatePayableRequest(Schema):
    id: UUID = Field(default_factory=uuid4)
    supplier: Name
    amount: PositiveMoneyInput
    due_date: LocalDate
    kind: PayableKind = PayableKind.expense
    bill_date: LocalDate | None = Field(
        default=None, description="By default today. An expense counts on it."
    )
    store_id: UUID | None = None
    note: OptionalReason = None


class UpdatePayableRequest(Schema):
    """Only the fields that are present change."""

    supplier: Name = OMITTED
    amount: PositiveMoneyInput = OMITTED
    due_date: LocalDate = OMITTED
    kind: PayableKind = OMITTED
    bill_date: LocalDate = OMITTED
    store_id: UUID | None = None
    note: OptionalReason = None


class CreatePayablePaymentRequest(Schema):
    id: UUID
    amount: PositiveMoneyInput | None = Field(default=None, description="By default all that is still owed.")
    date: LocalDate | None = Field(default=None, description="By default today.")


class PayableQuery(PageQuery):
    status: PayableStatus | None = None
    store_id: UUID | None = None


class PayableResponse(Schema):
    id: UUID
    supplier: str
    kind: PayableKind
    store_id: UUID | None
    note: str | None
    bill_date: datetime.date
    due_date: datetime.date
    amount: Money
    paid_amount: Money
    outstanding: Money
    status: PayableStatus


class PayablePaymentResponse(Schema):
    id: UUID
    amount: Money
    date: datetime.date


class PayableDetail(PayableResponse):
    payments: list[PayablePaymentResponse]


class SupplierQuery(PageQuery):
    search: OptionalName = None


class SupplierResponse(Schema):
    name: str


class BalancesQuery(Schema):
    as_of: LocalDate | None = Field(default=None, description="The end of this date. By default today.")
    store_id: UUID | None = None


class AgeingEntry(Schema):
    bracket: AgeBracket
    total: Money
    count: int


class Balance(Schema):
    total: Money
    count: int
    ageing: list[AgeingEntry]


class BalancesResponse(Schema):
    receivables: Balance = Field(description="Aged from the date of the order.")
    owed_refunds: Balance = Field(description="Refunds after a payout, aged from the date of the refund.")
    net_receivable: Money = Field(description="The receivables less the owed refunds. It can be negative.")
    payables: Balance = Field(description="Aged from the due date.")


class StatementQuery(DateRangeQuery):
    store_id: UUID | None = None


class SalesFigures(Schema):
    from_date: datetime.date = Field(alias="from")
    to_date: datetime.date = Field(alias="to")
    income: Money
    cost_of_goods: Money
    gross_profit: Money
    order_count: int


class StatementFigures(SalesFigures):
    store_sales: Money
    online_sales: Money
    refunds: Money
    tax_collected: Money = Field(description="Less the tax refunded. No other figure contains tax.")
    stock_losses: Money
    wages: Money
    expenses: Money
    channel_fees: Money
    operating_profit: Money


class StatementResponse(StatementFigures):
    previous: StatementFigures = Field(
        description="The period before. For an unfinished range, as many days of it."
    )
    trend: list[SalesFigures]


class EntryKind(StrEnum):
    """What a list of statement entries breaks down."""

    payment_methods = auto()
    stores = auto()
    products = auto()
    refunds = auto()
    tax_rates = auto()
    stock_losses = auto()
    wages = auto()
    expenses = auto()
    channel_fees = auto()


class EntryQuery(StatementQuery, PageQuery):
    kind: EntryKind


class StatementEntry(Schema):
    id: UUID | str
    name: str = Field(
        description="Of the payment method, store, product, supplier or order. Empty for wages."
    )
    amount: Money
    target_id: UUID | None = Field(default=None, description="The store, product, payable or sale.")
    cost: Money | None = None
    qty: int | None = None
    tax_rate: TaxTerms | None = None
    taxed_income: Money | None = None
    note: str | None = None
    at: datetime.datetime | None = None
    date: datetime.date | None = None
    end_date: datetime.date | None = None
