from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CHAR, CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from shoplark.core.models import CompanyEntity, build_company_foreign_key
from shoplark.core.permissions import Role
from shoplark.core.time import get_current_time


class ApplicationStatus(StrEnum):
    submitted = auto()
    approved = auto()
    rejected = auto()


class InviteCode(CompanyEntity):
    __tablename__ = "invite_codes"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        build_company_foreign_key("store_id", "stores"),
        CheckConstraint("role <> 'owner'", "not_owner"),
    )

    code: Mapped[str] = mapped_column(CHAR(8), unique=True)
    role: Mapped[Role]
    store_id: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
    used_at: Mapped[datetime | None]
    used_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))  # Cleared by a withdrawal.


class EntryApplication(CompanyEntity):
    """The state of an application. The applicant's details are in their Profile."""

    __tablename__ = "entry_applications"
    __table_args__ = (
        build_company_foreign_key("invite_code_id", "invite_codes"),
        Index(
            "uq_entry_applications_open",
            "user_id",
            "company_id",
            unique=True,
            postgresql_where=text("status <> 'approved'"),
        ),
        Index(None, "company_id", "status", "changed_at"),
    )

    invite_code_id: Mapped[UUID] = mapped_column(unique=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    start_date: Mapped[date]
    status: Mapped[ApplicationStatus]
    reject_reason: Mapped[str | None]
    changed_at: Mapped[datetime]  # When `status` last changed.
