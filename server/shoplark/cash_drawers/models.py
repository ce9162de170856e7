from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from shoplark.core.models import CompanyEntity, build_company_foreign_key


class CashDrawer(CompanyEntity):
    """A store's drawer from its opening to its count. Sales belong to it by their time."""

    __tablename__ = "cash_drawers"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        build_company_foreign_key("store_id", "stores"),
        Index(None, "store_id", "opened_at"),
        Index("uq_cash_drawers_open", "store_id", unique=True, postgresql_where=text("closed_at IS NULL")),
        CheckConstraint(
            "num_nulls(closed_at, closed_by_id, counted, expected_at_close) IN (0, 4)", "closing"
        ),
    )

    store_id: Mapped[UUID]
    opening_balance: Mapped[Decimal]
    opened_at: Mapped[datetime]
    opened_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    closed_at: Mapped[datetime | None]
    closed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    counted: Mapped[Decimal | None]
    expected_at_close: Mapped[Decimal | None] = mapped_column(Numeric(20, 2))


class CashMovement(CompanyEntity):
    __tablename__ = "cash_movements"
    __table_args__ = (
        build_company_foreign_key("drawer_id", "cash_drawers"),
        CheckConstraint("amount <> 0", "amount"),
    )

    drawer_id: Mapped[UUID] = mapped_column(index=True)
    amount: Mapped[Decimal]  # Negative for cash taken out.
    reason: Mapped[str]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    at: Mapped[datetime]
