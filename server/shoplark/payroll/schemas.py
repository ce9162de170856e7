import datetime
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, PlainSerializer, computed_field, with_config

from shoplark.core.date_range import DateRangeQuery
from shoplark.core.schemas import LocalDate, Money, Name, PositiveMoneyInput, Schema, describe_decimal
from shoplark.leave.models import LeaveType
from shoplark.leave.schemas import Days
from shoplark.payroll.models import PayLineKind, RunStatus

Number = Annotated[
    Decimal,
    PlainSerializer(lambda number: f"{number:.2f}", return_type=str, when_used="json"),
    describe_decimal("7.50"),
]
Quantity = Days  # One decimal place, as in `PayslipLine.quantity`.


def convert_to_hours(minutes: int) -> Decimal:
    return (Decimal(minutes) / 60).quantize(Decimal("0.01"), ROUND_HALF_UP)


class PayslipIssue(StrEnum):
    # These two block finalizing.
    unreviewed_time = auto()
    still_clocked_in = auto()

    pending_leave = auto()
    no_pay_rate = auto()
    negative_net = auto()


class CreateRunRequest(Schema):
    period_start: LocalDate


class FinalizeRunRequest(Schema):
    expected_net: Money | None = Field(
        default=None, description="The total on screen. A different one is refused."
    )


class CreatePayItemRequest(Schema):
    id: UUID
    employee_id: UUID
    kind: Literal["bonus", "deduction"]
    label: Name
    amount: PositiveMoneyInput


class PayLine(Schema):
    """For an earning, `amount` is quantity * rate * multiplier / divisor, rounded once."""

    kind: PayLineKind
    amount: Money = Field(description="Negative if it reduces the pay.")
    item_id: UUID | None = Field(default=None, description="Of a draft's bonus or deduction.")
    label: str | None = None
    period_start: datetime.date | None = Field(
        default=None, description="The period that an earning or adjustment is for."
    )
    period_end: datetime.date | None = None
    quantity: Quantity | None = Field(
        default=None, description="Minutes of work, or days of salary or leave."
    )
    rate: Money | None = Field(default=None, description="The hourly rate, or the salary of a whole period.")
    multiplier: Number | None = Field(
        default=None, description="That of overtime, paid hours per leave day, or else 1 or -1."
    )
    divisor: int | None = Field(
        default=None, description="60 for work, the period's working days for a salary, or else 1."
    )
    adjusted_minutes: int | None = Field(default=None, description="An adjustment's change in worked time.")


# Not a model, because finalizing creates one for each person and date, and they need no validation.
@with_config(Schema.model_config)
@dataclass(slots=True)
class PayslipDay:
    date: datetime.date
    regular_minutes: int
    overtime_minutes: int
    break_minutes: int
    leave_type: LeaveType | None
    leave_days: Days | None
    amount: Money


class PayslipTotals(Schema):
    id: UUID
    run_id: UUID
    employee_id: UUID
    regular_minutes: int
    overtime_minutes: int
    base: Money = Field(description="Salary, regular hours and paid leave.")
    overtime: Money
    additions: Money = Field(description="Bonuses and positive adjustments.")
    deductions: Money = Field(description="Unpaid leave, deductions and negative adjustments.")
    net: Money


class PayslipSummary(PayslipTotals):
    employee_name: str
    period_start: datetime.date
    period_end: datetime.date
    status: RunStatus
    issues: list[PayslipIssue] = Field(default_factory=list)

    @computed_field(description="The regular hours, without overtime.")  # type: ignore[prop-decorator]
    @property
    def hours(self) -> Number:
        return convert_to_hours(self.regular_minutes)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def overtime_hours(self) -> Number:
        return convert_to_hours(self.overtime_minutes)


class PayslipResponse(PayslipSummary):
    lines: list[PayLine]
    days: list[PayslipDay]


class RunSummary(Schema):
    id: UUID
    period_start: datetime.date
    period_end: datetime.date
    status: RunStatus
    finalized_at: datetime.datetime | None


class RunBlocker(Schema):
    code: str
    message: str


class RunResponse(RunSummary):
    net: Money
    blockers: list[RunBlocker] = Field(description="Why a draft cannot be finalized yet.")
    payslips: list[PayslipSummary]


class PeriodSummary(Schema):
    period_start: datetime.date
    period_end: datetime.date
    status: Literal["current", "ended", "final"]
    run_id: UUID | None = Field(description="Set once the period is final.")
    net: Money | None = Field(description="Set once the period is final.")


class WagesQuery(DateRangeQuery):
    store_id: UUID | None = None


class WagesResponse(Schema):
    wages: Money
