from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    SmallInteger,
    UniqueConstraint,
    false,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from shoplark.core.models import Base, CompanyEntity, build_company_foreign_key

# The `TaxTerms` that a line was sold under.
StoredTaxTerms = Annotated[dict[str, Any] | None, mapped_column(JSONB(none_as_null=True))]


class SaleChannel(StrEnum):
    offline = auto()  # In a store, as opposed to the online product. Unrelated to the offline queue.
    online = auto()


class PaymentMethod(StrEnum):
    cash = auto()
    card = auto()
    other = auto()
    online = auto()


class SaleStatus(StrEnum):
    completed = auto()
    voided = auto()


class PaidStatus(StrEnum):
    paid = auto()
    receivable = auto()


class Sale(CompanyEntity):
    __tablename__ = "sales"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        build_company_foreign_key("store_id", "stores"),
        Index(
            None, "company_id", "at", "id", postgresql_include=["store_id", "status", "total", "tax", "cost"]
        ),
        Index(None, "company_id", "receipt_code", postgresql_ops={"receipt_code": "text_pattern_ops"}),
        Index("ix_sales_voided", "company_id", "at", postgresql_where=text("voided_at IS NOT NULL")),
        Index("ix_sales_online", "company_id", "at", postgresql_where=text("channel = 'online'")),
        Index(
            "ix_sales_flagged",
            "company_id",
            "at",
            postgresql_where=text("has_price_mismatch OR sender_id IS NOT NULL"),
        ),
        build_company_foreign_key("activity_id", "activities"),
        Index("ix_sales_activity", "activity_id", postgresql_where=text("activity_id IS NOT NULL")),
        Index(
            "uq_sales_external_ref",
            "company_id",
            "external_ref",
            unique=True,
            postgresql_where=text("external_ref IS NOT NULL"),
        ),
        Index(None, "store_id", "at"),
        Index(None, "cashier_id", "at"),
        CheckConstraint("total >= 0 AND cost >= 0", "not_negative"),
        CheckConstraint("(status = 'voided') = (voided_at IS NOT NULL)", "voided_at"),
    )

    store_id: Mapped[UUID]
    receipt_code: Mapped[str]
    channel: Mapped[SaleChannel]
    activity_id: Mapped[UUID | None]
    external_ref: Mapped[str | None]  # The online channel's id of the order.
    total: Mapped[Decimal]  # What the customer paid, tax included.
    tax: Mapped[Decimal] = mapped_column(server_default="0")
    cost: Mapped[Decimal]
    payment: Mapped[PaymentMethod]  # The method of the largest payment.
    status: Mapped[SaleStatus]
    paid_status: Mapped[PaidStatus]
    at: Mapped[datetime]
    received_at: Mapped[datetime]
    is_queued: Mapped[bool]
    has_price_mismatch: Mapped[bool]
    has_refunds: Mapped[bool] = mapped_column(server_default=false())
    cashier_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Set only if a different user sent the sale from the device's queue.
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    voided_at: Mapped[datetime | None]
    voided_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    void_reason: Mapped[str | None]


class SalePart(Base):
    __abstract__ = True

    company_id: Mapped[UUID] = mapped_column(sort_order=-1)
    sale_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    position: Mapped[int] = mapped_column(SmallInteger, primary_key=True, sort_order=-1)
    # Copied from the sale, so that a period's sums are read from one index without a join.
    store_id: Mapped[UUID]
    at: Mapped[datetime]


class SaleLine(SalePart):
    """A product as it was when it was sold."""

    __tablename__ = "sale_lines"
    __table_args__ = (
        build_company_foreign_key("sale_id", "sales"),
        build_company_foreign_key("product_id", "products"),
        Index(
            None,
            "company_id",
            "at",
            postgresql_include=["store_id", "sale_id", "product_id", "qty", "total", "tax", "unit_cost"],
        ),
        Index(None, "product_id", "at", postgresql_include=["company_id", "sale_id"]),
        CheckConstraint("qty > 0 AND discount >= 0 AND discount <= qty * unit_price", "amounts"),
    )

    product_id: Mapped[UUID]
    name: Mapped[str]
    qty: Mapped[int]
    unit_price: Mapped[Decimal]
    list_price: Mapped[Decimal]  # The catalog price when the server received the sale.
    discount: Mapped[Decimal]
    total: Mapped[Decimal]  # After the discount, tax included.
    tax: Mapped[Decimal] = mapped_column(server_default="0")
    tax_rate: Mapped[StoredTaxTerms]
    unit_cost: Mapped[Decimal]


class SalePayment(SalePart):
    __tablename__ = "sale_payments"
    __table_args__ = (
        build_company_foreign_key("sale_id", "sales"),
        Index(None, "company_id", "method", "at", postgresql_include=["store_id", "sale_id", "amount"]),
        Index("ix_sale_payments_split", "sale_id", postgresql_where=text("position = 1")),
        CheckConstraint("amount >= 0 AND tendered >= amount", "amounts"),
    )

    method: Mapped[PaymentMethod]
    amount: Mapped[Decimal]
    tendered: Mapped[Decimal | None]


class Refund(CompanyEntity):
    """Counts at its own time, not at that of its sale. Amounts are positive."""

    __tablename__ = "refunds"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        build_company_foreign_key("sale_id", "sales"),
        Index(None, "company_id", "at"),
        CheckConstraint("total >= 0 AND tax >= 0 AND cost >= 0", "not_negative"),
    )

    sale_id: Mapped[UUID] = mapped_column(index=True)
    store_id: Mapped[UUID]
    channel: Mapped[SaleChannel]
    method: Mapped[PaymentMethod]
    reason: Mapped[str]
    restock: Mapped[bool]
    total: Mapped[Decimal]
    tax: Mapped[Decimal]
    cost: Mapped[Decimal]  # The cost that restocking reverses.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))  # None for the online channel.
    at: Mapped[datetime]


class RefundLine(Base):
    __tablename__ = "refund_lines"
    __table_args__ = (
        build_company_foreign_key("refund_id", "refunds"),
        ForeignKeyConstraint(["sale_id", "position"], ["sale_lines.sale_id", "sale_lines.position"]),
        Index(None, "company_id", "at"),
        Index(None, "sale_id", "position"),
        CheckConstraint("qty > 0", "qty"),
    )

    company_id: Mapped[UUID]
    refund_id: Mapped[UUID] = mapped_column(primary_key=True)
    sale_id: Mapped[UUID]
    position: Mapped[int] = mapped_column(SmallInteger, primary_key=True)  # Of the sale's line.
    product_id: Mapped[UUID]
    qty: Mapped[int]
    total: Mapped[Decimal]
    tax: Mapped[Decimal]
    tax_rate: Mapped[StoredTaxTerms]
    cost: Mapped[Decimal]
    store_id: Mapped[UUID]
    at: Mapped[datetime]
