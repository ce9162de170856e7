from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from shoplark.core.change_tracking import ChangeXid
from shoplark.core.models import CompanyEntity


class TileColor(StrEnum):
    blue = auto()
    green = auto()
    amber = auto()
    red = auto()
    indigo = auto()
    teal = auto()
    rose = auto()


class Product(CompanyEntity):
    __tablename__ = "products"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        Index("uq_products_sku", "company_id", text("lower(sku)"), unique=True),
        Index("uq_products_barcode", "company_id", "barcode_key", unique=True),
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
    track_stock: Mapped[bool]
    archived: Mapped[bool] = mapped_column(default=False)
    change_xid: Mapped[ChangeXid]
