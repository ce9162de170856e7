from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from shoplark.core.models import CompanyEntity

DELETION_PERIOD = timedelta(days=30)


class DeletionStatus(StrEnum):
    open = auto()
    done = auto()


class DeletionRequest(CompanyEntity):
    """The erasure of one person from one company. Once done, it is the record of that erasure."""

    __tablename__ = "deletion_requests"
    __table_args__ = (
        Index(
            "uq_deletion_requests_open",
            "user_id",
            "company_id",
            unique=True,
            postgresql_where=text("status = 'open'"),
        ),
        Index(None, "company_id", "requested_at"),
        CheckConstraint("is_requested_by_user OR is_requested_by_owner", "requester"),
        CheckConstraint("(status = 'done') = (completed_at IS NOT NULL)", "completed_at"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    is_requested_by_user: Mapped[bool] = mapped_column(default=False)
    is_requested_by_owner: Mapped[bool] = mapped_column(default=False)
    status: Mapped[DeletionStatus] = mapped_column(default=DeletionStatus.open)
    requested_at: Mapped[datetime]
    due_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]
    erased_counts: Mapped[dict[str, int] | None] = mapped_column(JSONB)  # `PersonalDataCounts`.


# Matches the requests that the erasure of their user's account waits for.
IS_OPEN_OWN_REQUEST = (DeletionRequest.status == DeletionStatus.open) & DeletionRequest.is_requested_by_user
