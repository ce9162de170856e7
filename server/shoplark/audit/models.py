from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from shoplark.core.models import CompanyEntity
from shoplark.core.time import get_current_time


class AuditAction(StrEnum):
    invite_created = auto()
    invite_revoked = auto()
    application_submitted = auto()
    application_approved = auto()
    application_rejected = auto()
    application_withdrawn = auto()
    id_number_revealed = auto()
    id_photo_revealed = auto()
    bank_account_revealed = auto()
    name_changed = auto()
    phone_changed = auto()
    bank_account_changed = auto()
    job_changed = auto()
    pay_changed = auto()
    time_corrected = auto()
    payroll_finalized = auto()
    member_deactivated = auto()
    member_reactivated = auto()
    ownership_transferred = auto()
    company_changed = auto()
    tax_changed = auto()
    store_changed = auto()
    warehouse_changed = auto()
    api_key_created = auto()
    deletion_requested = auto()
    deletion_cancelled = auto()
    data_erased = auto()
    company_deletion_scheduled = auto()
    company_deletion_cancelled = auto()


class AuditEntry(CompanyEntity):
    """Who did what, and to whom. Holds ids only, never names or values."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "company_id", "at"),)

    action: Mapped[AuditAction]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))  # None for the server's own jobs.
    person_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))  # The person concerned.
    subject_id: Mapped[UUID] = mapped_column(index=True)  # The record concerned.
    at: Mapped[datetime] = mapped_column(default=get_current_time)
