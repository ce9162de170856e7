from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Date, ForeignKey, Index, Numeric, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shoplark.core.models import CompanyEntity, build_company_foreign_key
from shoplark.core.time import get_current_time


class LeaveType(StrEnum):
    annual = auto()
    sick = auto()
    unpaid = auto()


class LeaveStatus(StrEnum):
    pending = auto()
    approved = auto()
    rejected = auto()
    cancelled = auto()


# The statuses in which a request occupies its dates and uses the balance.
ACTIVE_STATUSES = (LeaveStatus.pending, LeaveStatus.approved)


class LeaveRequest(CompanyEntity):
    __tablename__ = "leave_requests"
    __table_args__ = (
        build_company_foreign_key("employee_id", "employees"),
        Index(None, "company_id", "status", "to_date"),
        Index(None, "employee_id", "from_date"),
        CheckConstraint("from_date <= to_date AND days > 0", "dates"),
        ExcludeConstraint(
            ("employee_id", "="),
            (text("daterange(from_date, to_date, '[]')"), "&&"),
            where=text("status IN ('pending', 'approved')"),
            name="ex_leave_requests_overlap",
        ),
    )

    employee_id: Mapped[UUID]
    type: Mapped[LeaveType]
    from_date: Mapped[date]
    to_date: Mapped[date]
    half_day: Mapped[bool]
    # Fixed at the request, so that later changes of shifts or work weekdays do not alter its cost.
    working_dates: Mapped[list[date]] = mapped_column(ARRAY(Date))
    days: Mapped[Decimal] = mapped_column(Numeric(4, 1))
    reason: Mapped[str | None]
    status: Mapped[LeaveStatus] = mapped_column(default=LeaveStatus.pending)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    decided_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reject_reason: Mapped[str | None]
