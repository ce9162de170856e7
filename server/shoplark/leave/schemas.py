from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, PlainSerializer

from shoplark.core.pagination import PageQuery
from shoplark.core.schemas import LocalDate, OptionalReason, Schema, describe_decimal
from shoplark.leave.models import LeaveStatus, LeaveType

Days = Annotated[
    Decimal,
    PlainSerializer(lambda days: f"{days:.1f}", return_type=str, when_used="json"),
    describe_decimal("2.5"),
]


class LeaveDates(Schema):
    type: LeaveType
    from_date: LocalDate = Field(alias="from")
    to_date: LocalDate = Field(alias="to")
    half_day: bool = False


class CreateLeaveRequest(LeaveDates):
    id: UUID = Field(default_factory=uuid4)
    reason: OptionalReason = None


class RejectLeaveRequest(Schema):
    reason: OptionalReason = None


class LeaveQuery(PageQuery):
    employee_id: UUID | None = None
    status: list[LeaveStatus] = Field(
        default=[], max_length=len(LeaveStatus), description="Repeat it to match any of several."
    )
    is_supervised: bool = Field(
        default=False, description="Only those of active staff, that the caller decides."
    )


class BalanceQuery(Schema):
    year: int | None = Field(default=None, ge=1970, le=2199, description="By default the current year.")


class LeaveBalance(Schema):
    """One calendar year's annual leave."""

    year: int
    allowance: Days
    approved: Days
    pending: Days
    remaining: Days


class YearCost(Schema):
    days: Days
    balance: LeaveBalance


class LeavePreview(Schema):
    days: Days
    working_dates: list[date]
    annual_costs: list[YearCost] = Field(description="Empty unless the type is annual.")


class Absence(LeaveDates):
    id: UUID
    employee_id: UUID
    employee_name: str
    status: LeaveStatus


class LeaveResponse(Absence):
    days: Days
    reason: str | None
    created_at: datetime
    decided_by: UUID | None
    decided_by_name: str | None
    reject_reason: str | None


class ClashingShift(Schema):
    id: UUID
    store_id: UUID
    start: datetime
    end: datetime
    published: bool


class LeaveDetail(LeaveResponse):
    can_decide: bool
    balances: list[LeaveBalance] = Field(description="This request is included while pending or approved.")
    clashing_shifts: list[ClashingShift]
    other_absences: list[Absence] = Field(
        description="In the same store. Empty unless the caller is an approver."
    )
