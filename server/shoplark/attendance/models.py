from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from shoplark.core.models import CompanyEntity, build_company_foreign_key
from shoplark.core.time import get_current_time


class ClockKind(StrEnum):
    clock_in = "in"
    clock_out = "out"


class PairingState(StrEnum):
    open = auto()
    closed = auto()
    unpaired = auto()


class ClockCorrection(CompanyEntity):
    """A manager's change: it removes the events of one work period, adds those of another, or both."""

    __tablename__ = "clock_corrections"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        build_company_foreign_key("employee_id", "employees"),
    )

    employee_id: Mapped[UUID] = mapped_column(index=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[str | None]  # None after erasure.
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ClockEvent(CompanyEntity):
    """Never deleted. A correction sets `removal_id`, and the event stays in the history."""

    __tablename__ = "clock_events"
    __table_args__ = (
        build_company_foreign_key("employee_id", "employees"),
        build_company_foreign_key("store_id", "stores"),
        build_company_foreign_key("correction_id", "clock_corrections"),
        build_company_foreign_key("removal_id", "clock_corrections"),
        Index(None, "company_id", "at"),
        Index(None, "employee_id", "at"),
    )

    employee_id: Mapped[UUID]
    store_id: Mapped[UUID]
    kind: Mapped[ClockKind]
    at: Mapped[datetime]
    received_at: Mapped[datetime] = mapped_column(default=get_current_time)
    device_id: Mapped[str | None]
    is_queued: Mapped[bool] = mapped_column(default=False)
    is_self_reported: Mapped[bool] = mapped_column(default=False)  # The person entered the time afterwards.
    # Set only if a different user sent the event from the device's queue.
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    correction_id: Mapped[UUID | None]
    removal_id: Mapped[UUID | None]


class WorkPeriod(CompanyEntity):
    """A pair of clock events, or an unpaired one. Only `rebuild_work_periods` writes this table."""

    __tablename__ = "work_periods"
    __table_args__ = (
        build_company_foreign_key("employee_id", "employees"),
        build_company_foreign_key("store_id", "stores"),
        Index(None, "company_id", "at"),
        Index(None, "employee_id", "at"),
        Index("uq_work_periods_open", "employee_id", unique=True, postgresql_where=text("state = 'open'")),
        Index("ix_work_periods_irregular", "company_id", postgresql_where=text("NOT is_regular")),
    )

    employee_id: Mapped[UUID]
    store_id: Mapped[UUID]
    state: Mapped[PairingState]
    in_event_id: Mapped[UUID | None] = mapped_column(ForeignKey("clock_events.id"), unique=True)
    out_event_id: Mapped[UUID | None] = mapped_column(ForeignKey("clock_events.id"), unique=True)
    # Whole minutes, so that a duration is the difference of the two times on screen.
    start: Mapped[datetime | None]
    end: Mapped[datetime | None]
    at: Mapped[datetime] = mapped_column(Computed('COALESCE(start, "end")', persisted=True))
    is_corrected: Mapped[bool]
    is_queued: Mapped[bool]
    is_self_reported: Mapped[bool]
    is_regular: Mapped[bool]  # Paid whatever the schedule says.
