from datetime import date
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from shoplark.accounts.schemas import ConfirmedRequest
from shoplark.core.pagination import PageQuery
from shoplark.core.permissions import Role
from shoplark.core.schemas import (
    OMITTED,
    AbsentIfNone,
    LocalDate,
    MoneyInput,
    Name,
    Schema,
    TwoPlaces,
    describe_decimal,
)
from shoplark.employees.identifiers import Identifier, Phone

# An invite or a change of role never grants ownership; only a handover does.
StaffRole = Literal["manager", "cashier"]
AnnualLeaveDays = Annotated[int, Field(strict=True, ge=0, le=366)]
WorkWeekdays = Annotated[
    list[Annotated[int, Field(strict=True, ge=1, le=7)]],
    Field(min_length=1, max_length=7, description="ISO numbers: 1 is Monday."),
    AfterValidator(lambda weekdays: sorted(set(weekdays))),
]


class PersonalFields(Schema):
    """Only the person and those who manage staff receive the fields after `fullName`."""

    full_name: str
    profile_id: Annotated[UUID | None, AbsentIfNone] = None
    email: Annotated[str | None, AbsentIfNone] = None
    phone: Annotated[str | None, AbsentIfNone] = None
    id_number: Annotated[str | None, AbsentIfNone, Field(description="Masked.")] = None
    bank_account: Annotated[str | None, AbsentIfNone, Field(description="Masked.")] = None
    photo_path: Annotated[str | None, AbsentIfNone] = None


class RevealRequest(Schema):
    field: Literal["idNumber", "bankAccount"]


class RevealResponse(Schema):
    value: str


class UpdateProfileRequest(Schema):
    """Only the fields that are present change."""

    full_name: Name = OMITTED
    phone: Phone = OMITTED
    bank_account: Identifier = OMITTED


class PayTerms(Schema):
    hourly_rate: MoneyInput | None = None
    monthly_salary: MoneyInput | None = None
    overtime_multiplier: Annotated[Decimal, Field(ge=1, le=10), TwoPlaces, describe_decimal("1.50")] = (
        Decimal("1.50")
    )
    paid_leave_hours_per_day: Annotated[Decimal, Field(ge=0, le=24), TwoPlaces, describe_decimal("8.00")] = (
        Decimal("8.00")
    )


class PayRateRequest(PayTerms):
    effective_from: LocalDate


class PayRateResponse(PayRateRequest):
    id: UUID
    is_current: bool


class EmployeeQuery(PageQuery):
    active: bool | None = None


class UpdateEmployeeRequest(Schema):
    """Only the fields that are present change."""

    role: StaffRole = OMITTED
    store_id: UUID = OMITTED
    start_date: LocalDate = OMITTED
    end_date: LocalDate = Field(default=OMITTED, description="Only for a deactivated member.")
    annual_leave_days: AnnualLeaveDays = OMITTED
    work_weekdays: WorkWeekdays = OMITTED


class TransferOwnershipRequest(ConfirmedRequest):
    store_id: UUID = Field(description="The store that the former owner will manage.")


class EmployeeSummary(Schema):
    id: UUID
    user_id: UUID
    is_hidden: bool = Field(description="The person is under a deletion request, or has been erased.")
    full_name: str
    role: Role
    store_id: UUID | None
    store_name: str | None
    active: bool
    start_date: date
    end_date: date | None
    annual_leave_days: int
    work_weekdays: list[int]


class PastEmploymentResponse(Schema):
    start_date: date
    end_date: date


class EmployeeResponse(EmployeeSummary, PersonalFields):
    past_employments: list[PastEmploymentResponse]
    pay_rates: Annotated[list[PayRateResponse] | None, AbsentIfNone, Field(description="Newest first.")] = (
        None
    )
