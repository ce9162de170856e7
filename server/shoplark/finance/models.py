import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shoplark.core.models import CompanyEntity, build_company_foreign_key
from shoplark.core.time import get_current_time


class PayableKind(StrEnum):
    stock = auto()  # Reaches the statement as cost of goods, when the stock is sold.
    expense = auto()


class PayableStatus(StrEnum):
    open = auto()
    paid = auto()


class Payable(CompanyEntity):
    __tablename__ = "payables"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        build_company_foreign_key("store_id", "stores"),
        Index(None, "company_id", "status", "due_date"),
        Index(None, "company_id", "bill_date"),
        CheckConstraint("amount > 0 AND paid_amount BETWEEN 0 AND amount", "amounts"),
        CheckConstraint("(status = 'paid') = (paid_amount = amount)", "status"),
    )

    supplier: Mapped[str]
    kind: Mapped[PayableKind]
    store_id: Mapped[UUID | None]
    note: Mapped[str | None]
    bill_date: Mapped[datetime.date]
    due_date: Mapped[datetime.date]
    amount: Mapped[Decimal]
    paid_amount: Mapped[Decimal] = mapped_column(default=Decimal(0))  # The sum of its payments.
    status: Mapped[PayableStatus] = mapped_column(default=PayableStatus.open)


class PayablePayment(CompanyEntity):
    __tablename__ = "payable_payments"
    __table_args__ = (
        build_company_foreign_key("payable_id", "payables"),
        CheckConstraint("amount > 0", "amount"),
    )

    payable_id: Mapped[UUID] = mapped_column(index=True)
    amount: Mapped[Decimal]
    date: Mapped[datetime.date]
    created_at: Mapped[datetime.datetime] = mapped_column(default=get_current_time)
