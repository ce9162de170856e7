import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Index, Numeric, SmallInteger, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB, ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shoplark.core.models import CompanyEntity, build_company_foreign_key
from shoplark.core.time import get_current_time


class RunStatus(StrEnum):
    draft = auto()
    final = auto()


class PayLineKind(StrEnum):
    """In the order of a payslip."""

    salary = auto()
    regular = auto()
    overtime = auto()
    paid_leave = auto()
    unpaid_leave = auto()
    adjustment = auto()
    bonus = auto()
    deduction = auto()


class PayrollRun(CompanyEntity):
    """A draft stores no figures: they are calculated whenever it is read."""

    __tablename__ = "payroll_runs"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        UniqueConstraint("company_id", "period_start"),
        CheckConstraint("(status = 'final') = (finalized_at IS NOT NULL)", "finalized_at"),
        ExcludeConstraint(
            ("company_id", "="),
            (text("daterange(period_start, period_end, '[]')"), "&&"),
            where=text("status = 'final'"),
            name="ex_payroll_runs_overlap",
        ),
    )

    period_start: Mapped[datetime.date]
    period_end: Mapped[datetime.date]
    # The whole month or fortnight. The period is shorter only next to a final run of another pay cycle.
    cycle_start: Mapped[datetime.date]
    cycle_end: Mapped[datetime.date]
    status: Mapped[RunStatus] = mapped_column(default=RunStatus.draft)
    finalized_at: Mapped[datetime.datetime | None]
    timezone: Mapped[str | None]  # The company's, when the run was finalized.


class PayItem(CompanyEntity):
    """A bonus or deduction of the draft run that contains `date`. Finalizing makes it a PayslipLine."""

    __tablename__ = "pay_items"
    __table_args__ = (
        build_company_foreign_key("employee_id", "employees"),
        Index(None, "company_id", "date"),
        CheckConstraint("(kind = 'bonus' AND amount > 0) OR (kind = 'deduction' AND amount < 0)", "sign"),
    )

    employee_id: Mapped[UUID]
    date: Mapped[datetime.date]
    kind: Mapped[PayLineKind]
    label: Mapped[str | None]  # None after erasure.
    amount: Mapped[Decimal]
    created_at: Mapped[datetime.datetime] = mapped_column(default=get_current_time)


class Payslip(CompanyEntity):
    """Exists only in a final run, and never changes."""

    __tablename__ = "payslips"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        UniqueConstraint("run_id", "employee_id"),
        build_company_foreign_key("run_id", "payroll_runs"),
        build_company_foreign_key("employee_id", "employees"),
        CheckConstraint("net = base + overtime + additions - deductions", "net"),
    )

    run_id: Mapped[UUID]
    employee_id: Mapped[UUID] = mapped_column(index=True)
    regular_minutes: Mapped[int]
    overtime_minutes: Mapped[int]
    base: Mapped[Decimal]
    overtime: Mapped[Decimal]
    additions: Mapped[Decimal]
    deductions: Mapped[Decimal]
    net: Mapped[Decimal]
    days: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)  # Of `PayslipDay`.
    # Work weekdays are not dated, so a recalculation of the period uses these.
    work_weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))


class PayslipLine(CompanyEntity):
    """The columns after `position` are the fields of `PayLine`."""

    __tablename__ = "payslip_lines"
    __table_args__ = (
        UniqueConstraint("payslip_id", "position"),
        build_company_foreign_key("payslip_id", "payslips"),
    )

    payslip_id: Mapped[UUID]
    position: Mapped[int] = mapped_column(SmallInteger)
    kind: Mapped[PayLineKind]
    amount: Mapped[Decimal]
    label: Mapped[str | None]
    period_start: Mapped[datetime.date | None]
    period_end: Mapped[datetime.date | None]
    quantity: Mapped[Decimal | None] = mapped_column(Numeric(7, 1))
    rate: Mapped[Decimal | None]
    multiplier: Mapped[Decimal | None] = mapped_column(Numeric(4, 2))
    divisor: Mapped[int | None]
    adjusted_minutes: Mapped[int | None]


class WageEntry(CompanyEntity):
    """The net pay of a final run, by date and store."""

    __tablename__ = "wage_entries"
    __table_args__ = (
        build_company_foreign_key("run_id", "payroll_runs"),
        build_company_foreign_key("store_id", "stores"),
        Index(None, "company_id", "date"),
    )

    run_id: Mapped[UUID]
    date: Mapped[datetime.date]
    store_id: Mapped[UUID | None]  # None for an owner's pay on a date without clocked time.
    amount: Mapped[Decimal]
