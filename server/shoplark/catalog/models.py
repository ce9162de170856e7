from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from shoplark.core.change_tracking import ChangeXid
from shoplark.core.models import CompanyEntity, build_company_foreign_key


class TileColor(StrEnum):
    blue = auto()
    green = auto()
    amber = auto()
    red = auto()
    indigo = auto()
    teal = auto()
    rose = auto()


class TaxRate(CompanyEntity):
    __tablename__ = "tax_rates"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        Index("uq_tax_rates_name", "company_id", text("lower(name)"), "percent", unique=True),
        Index("uq_tax_rates_default", "company_id", unique=True, postgresql_where=text("is_default")),
        CheckConstraint("percent BETWEEN 0 AND 100", "percent"),
    )

    name: Mapped[str]
    percent: Mapped[Decimal] = mapped_column(Numeric(6, 3))
    is_included: Mapped[bool]
    is_default: Mapped[bool]


class Product(CompanyEntity):
    __tablename__ = "products"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        Index("uq_products_sku", "company_id", text("lower(sku)"), unique=True),
        build_company_foreign_key("tax_rate_id", "tax_rates"),
        # Partial, because updating a column of a full unique index blocks the foreign key checks of sales.
        Index(
            "uq_products_barcode",
            "company_id",
            "barcode_key",
            unique=True,
            postgresql_where=text("barcode_key IS NOT NULL"),
        ),
        Index(None, "company_id", "change_xid"),
        Index(None, "company_id", "low_stock_at"),
        CheckConstraint("price >= 0 AND cost >= 0 AND low_stock_at >= 0", "not_negative"),
    )

    sku: Mapped[str]
    name: Mapped[str]
    price: Mapped[Decimal]
    cost: Mapped[Decimal]  # The weighted average over all warehouses.
    low_stock_at: Mapped[int]
    barcode: Mapped[str | None]
    barcode_key: Mapped[str | None]  # `normalize_code(barcode)`.
    category: Mapped[str | None]
    icon: Mapped[str | None]
    color: Mapped[TileColor | None]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"))
    tax_rate_id: Mapped[UUID | None]
    track_stock: Mapped[bool]
    archived: Mapped[bool] = mapped_column(default=False)
    change_xid: Mapped[ChangeXid]
