from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from shoplark.core.change_tracking import ChangeXid
from shoplark.core.models import Base, CompanyEntity, Entity, build_company_foreign_key


class AdjustmentKind(StrEnum):
    receive = auto()
    # The trailing underscore avoids shadowing `str.count`.
    count_ = "count"
    damage = auto()
    transfer = auto()


class MoveKind(StrEnum):
    sale = auto()
    receive = auto()
    count_ = "count"
    damage = auto()
    transfer = auto()
    online = auto()
    void = auto()
    refund = auto()


SELLING_MOVE_KINDS = (MoveKind.sale, MoveKind.online, MoveKind.void, MoveKind.refund)


class StockLevel(Base):
    """The sum of a product's moves in one warehouse. Only `inventory.service` writes it."""

    __tablename__ = "stock_levels"
    __table_args__ = (
        build_company_foreign_key("product_id", "products"),
        build_company_foreign_key("warehouse_id", "warehouses"),
        Index(None, "company_id", "qty"),
        Index(None, "company_id", "change_xid"),
    )

    company_id: Mapped[UUID]
    product_id: Mapped[UUID] = mapped_column(primary_key=True)
    warehouse_id: Mapped[UUID] = mapped_column(primary_key=True)
    qty: Mapped[int] = mapped_column(BigInteger, server_default="0")
    version: Mapped[int] = mapped_column(BigInteger, server_default="0")
    counted_at: Mapped[datetime | None]  # The time of the latest count.
    change_xid: Mapped[ChangeXid]


class StockMove(Entity):
    __tablename__ = "stock_moves"
    __table_args__ = (
        build_company_foreign_key("product_id", "products"),
        build_company_foreign_key("warehouse_id", "warehouses"),
        Index(None, "product_id", "at"),
        Index(None, "warehouse_id", "at"),
        Index(None, "company_id", "at"),
        Index("ix_stock_moves_not_sale", "company_id", "at", postgresql_where=text("kind <> 'sale'")),
    )

    company_id: Mapped[UUID]
    product_id: Mapped[UUID]
    warehouse_id: Mapped[UUID]
    delta: Mapped[int] = mapped_column(BigInteger)
    kind: Mapped[MoveKind]
    unit_cost: Mapped[Decimal]
    reason: Mapped[str | None]
    ref_id: Mapped[UUID] = mapped_column(index=True)  # The sale or adjustment that caused the move.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    at: Mapped[datetime]


class StockAdjustment(CompanyEntity):
    """One `POST /stock-moves` request. Its id makes the request idempotent."""

    __tablename__ = "stock_adjustments"
    __table_args__ = (
        build_company_foreign_key("warehouse_id", "warehouses"),
        build_company_foreign_key("to_warehouse_id", "warehouses"),
        CheckConstraint("(kind = 'transfer') = (to_warehouse_id IS NOT NULL)", "destination"),
    )

    kind: Mapped[AdjustmentKind]
    warehouse_id: Mapped[UUID]
    to_warehouse_id: Mapped[UUID | None]
    reason: Mapped[str | None]
    lines: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    at: Mapped[datetime]
