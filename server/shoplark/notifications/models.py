from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from shoplark.core.models import CompanyEntity
from shoplark.core.time import get_current_time


class NotificationKind(StrEnum):
    # The subject is an entry application.
    application_submitted = auto()
    # The subject is an employee.
    application_approved = auto()
    name_changed = auto()
    phone_changed = auto()
    bank_account_changed = auto()
    job_changed = auto()
    pay_changed = auto()
    ownership_received = auto()
    time_corrected = auto()
    time_needs_review = auto()
    # The subject is a leave request.
    leave_requested = auto()
    leave_approved = auto()
    leave_rejected = auto()
    # The subject is a payroll run.
    payslip_ready = auto()
    # The subject is an activity.
    activity_refused = auto()
    activity_sold_out = auto()
    order_refused = auto()
    # The subject is a deletion request.
    deletion_requested = auto()
    # The subject is the company.
    schedule_published = auto()
    shift_changed = auto()
    deletion_cancelled = auto()
    company_deletion_scheduled = auto()
    company_deletion_cancelled = auto()


class Notification(CompanyEntity):
    """Holds ids only. The app writes the sentence, with the name that the actor has when it is read."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "company_id", "created_at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    subject_id: Mapped[UUID] = mapped_column(index=True)
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    read_at: Mapped[datetime | None]
