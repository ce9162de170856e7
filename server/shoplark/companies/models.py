from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CHAR, CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from shoplark.core.models import CompanyEntity, Entity, build_company_foreign_key
from shoplark.core.permissions import Role
from shoplark.core.time import get_current_time


class PayPeriod(StrEnum):
    monthly = auto()
    biweekly = auto()


class Company(Entity):
    __tablename__ = "companies"
    __table_args__ = (
        CheckConstraint("(pay_period = 'biweekly') = (pay_period_anchor_date IS NOT NULL)", "anchor_date"),
    )

    name: Mapped[str]
    currency: Mapped[str] = mapped_column(CHAR(3))
    timezone: Mapped[str]
    pay_period: Mapped[PayPeriod]
    pay_period_anchor_date: Mapped[date | None]
    people_revision: Mapped[int] = mapped_column(default=0)
    deletion_due_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Warehouse(CompanyEntity):
    __tablename__ = "warehouses"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        Index("uq_warehouses_name", "company_id", text("lower(name)"), unique=True),
    )

    name: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Store(CompanyEntity):
    __tablename__ = "stores"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        Index("uq_stores_name", "company_id", text("lower(name)"), unique=True),
        build_company_foreign_key("warehouse_id", "warehouses"),
    )

    name: Mapped[str]
    warehouse_id: Mapped[UUID]
    uses_cash_drawer: Mapped[bool] = mapped_column(default=False, server_default="false")
    receipt_note: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Membership(CompanyEntity):
    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        UniqueConstraint("user_id", "company_id"),
        build_company_foreign_key("store_id", "stores"),
        CheckConstraint("(role = 'owner') = (store_id IS NULL)", "store_by_role"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    role: Mapped[Role]
    store_id: Mapped[UUID | None]
    active: Mapped[bool] = mapped_column(default=True)


class EndedAccess(CompanyEntity):
    """When a member lost access to a store, or to all stores if `store_id` is None."""

    __tablename__ = "ended_accesses"
    __table_args__ = (
        build_company_foreign_key("membership_id", "memberships"),
        build_company_foreign_key("store_id", "stores"),
    )

    membership_id: Mapped[UUID] = mapped_column(index=True)
    store_id: Mapped[UUID | None]
    ended_at: Mapped[datetime] = mapped_column(default=get_current_time)
