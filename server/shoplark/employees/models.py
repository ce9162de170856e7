from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Numeric, SmallInteger, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from shoplark.core.models import CompanyEntity, build_company_foreign_key

DEFAULT_WORK_WEEKDAYS = [1, 2, 3, 4, 5]  # ISO numbers: Monday to Friday.


class Profile(CompanyEntity):
    """The personal details that one company holds about one user. Read it through `employees.people`.

    An applicant's profile becomes the member's on approval. A former member who applies again has both.
    """

    __tablename__ = "profiles"
    __table_args__ = (UniqueConstraint("company_id", "user_id", "is_applicant"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    is_applicant: Mapped[bool]
    is_hidden: Mapped[bool] = mapped_column(default=False)  # From a deletion request on.
    is_erased: Mapped[bool] = mapped_column(default=False)
    full_name: Mapped[str]
    phone: Mapped[str | None]
    encrypted_id_number: Mapped[bytes | None]
    encrypted_bank_account: Mapped[bytes | None]
    id_photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"), unique=True)


class Employee(CompanyEntity):
    """The employment record of a membership. Every member has one, the owner included."""

    __tablename__ = "employees"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        build_company_foreign_key("membership_id", "memberships"),
        CheckConstraint("end_date >= start_date", "dates"),
    )

    membership_id: Mapped[UUID] = mapped_column(unique=True)
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    # `end_date` then equals `start_date`, but that date is not paid.
    has_left_before_start: Mapped[bool] = mapped_column(default=False, server_default=false())
    annual_leave_days: Mapped[int] = mapped_column(default=0)
    work_weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger), default=DEFAULT_WORK_WEEKDAYS)
    # The earliest date whose pay may have changed since a payroll run was last finalized.
    pay_changed_from: Mapped[date | None]


class PastEmployment(CompanyEntity):
    """The dates that an Employee row had before that person was hired again."""

    __tablename__ = "past_employments"
    __table_args__ = (build_company_foreign_key("employee_id", "employees"),)

    employee_id: Mapped[UUID] = mapped_column(index=True)
    start_date: Mapped[date]
    end_date: Mapped[date]


class PayRate(CompanyEntity):
    """Applies from `effective_from` until the next rate. The first rate also covers earlier dates."""

    __tablename__ = "pay_rates"
    __table_args__ = (
        UniqueConstraint("employee_id", "effective_from"),
        build_company_foreign_key("employee_id", "employees"),
    )

    employee_id: Mapped[UUID]
    effective_from: Mapped[date]
    hourly_rate: Mapped[Decimal | None]
    monthly_salary: Mapped[Decimal | None]
    overtime_multiplier: Mapped[Decimal] = mapped_column(Numeric(4, 2))
    paid_leave_hours_per_day: Mapped[Decimal] = mapped_column(Numeric(4, 2))
