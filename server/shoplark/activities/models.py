from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, SmallInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shoplark.core.models import Base, CompanyEntity, build_company_foreign_key
from shoplark.core.time import get_current_time


class ActivityStatus(StrEnum):
    draft = auto()
    publishing = auto()
    published = auto()
    ended = auto()
    cancelled = auto()


RUNNING_STATUSES = (ActivityStatus.publishing, ActivityStatus.published)


class RefusalCode(StrEnum):
    cap_exceeded = auto()
    activity_not_published = auto()
    activity_cancelled = auto()


class Activity(CompanyEntity):
    """One bundle offered online. Only a draft may be incomplete."""

    __tablename__ = "activities"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        build_company_foreign_key("store_id", "stores"),
        Index(None, "status", "end"),
        CheckConstraint('price > 0 AND cap >= 1 AND sold <= cap AND "end" > start', "terms"),
        CheckConstraint(
            """status = 'draft' OR num_nulls(cover_id, price, cap, start, "end") = 0""", "complete"
        ),
        CheckConstraint("sold = 0 OR status NOT IN ('draft', 'cancelled')", "unsold"),
    )

    title: Mapped[str]
    description: Mapped[str]
    cover_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"), index=True)
    store_id: Mapped[UUID]
    price: Mapped[Decimal | None]
    cap: Mapped[int | None]
    sold: Mapped[int] = mapped_column(default=0)
    start: Mapped[datetime | None]
    end: Mapped[datetime | None]
    status: Mapped[ActivityStatus] = mapped_column(default=ActivityStatus.draft)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    external_id: Mapped[str | None]
    # Rises with every change that the channel must learn of.
    revision: Mapped[int] = mapped_column(default=0)
    # Set while the current revision has not reached the channel.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]


class ActivityPart(Base):
    __abstract__ = True

    company_id: Mapped[UUID] = mapped_column(sort_order=-1)
    activity_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)


class ActivityItem(ActivityPart):
    __tablename__ = "activity_items"
    __table_args__ = (
        build_company_foreign_key("activity_id", "activities"),
        build_company_foreign_key("product_id", "products"),
    )

    product_id: Mapped[UUID] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(SmallInteger)
    qty: Mapped[int]


class OnlineOrder(ActivityPart):
    """What an online sale has beyond its Sale row."""

    __tablename__ = "online_orders"
    __table_args__ = (
        build_company_foreign_key("activity_id", "activities"),
        build_company_foreign_key("sale_id", "sales"),
        Index(None, "company_id", "settled_at"),
    )

    sale_id: Mapped[UUID] = mapped_column(primary_key=True, unique=True)
    qty: Mapped[int]  # Bundles.
    is_outside_window: Mapped[bool]
    settled_at: Mapped[datetime | None]
    fee: Mapped[Decimal | None]


class RefundSettlement(Base):
    """When the channel got back the money of a refund, usually by deducting it from a payout."""

    __tablename__ = "refund_settlements"
    __table_args__ = (build_company_foreign_key("refund_id", "refunds"),)

    company_id: Mapped[UUID]
    refund_id: Mapped[UUID] = mapped_column(primary_key=True)
    settled_at: Mapped[datetime]


class RefusedOrder(ActivityPart):
    """An order that was paid for but not booked, kept so that the owner can follow it up."""

    __tablename__ = "refused_orders"
    __table_args__ = (build_company_foreign_key("activity_id", "activities"),)

    external_ref: Mapped[str] = mapped_column(primary_key=True)
    qty: Mapped[int]
    total: Mapped[Decimal]
    code: Mapped[RefusalCode]
    at: Mapped[datetime]


class ApiKey(Base):
    __tablename__ = "api_keys"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    key_hash: Mapped[bytes] = mapped_column(unique=True)
    last_characters: Mapped[str]
    created_at: Mapped[datetime]
