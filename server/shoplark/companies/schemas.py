from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, computed_field

from shoplark.companies.locales import UtcOffset, get_currency_codes, get_timezone_names, list_utc_offsets
from shoplark.companies.models import PayPeriod
from shoplark.core.money import get_currency_digits
from shoplark.core.permissions import Permission, Role
from shoplark.core.schemas import OMITTED, LocalDate, Name, OptionalReason, Schema, limit_text
from shoplark.core.time import get_current_time


def check_currency(code: str) -> str:
    if code not in get_currency_codes():
        raise ValueError("Choose a currency from the list.")
    return code


def check_timezone(name: str) -> str:
    if name not in get_timezone_names():
        raise ValueError("Choose a time zone from the list.")
    return name


CurrencyCode = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_upper=True),
    AfterValidator(check_currency),
    Field(examples=["USD"]),
]
TimezoneName = Annotated[
    str, limit_text(64), AfterValidator(check_timezone), Field(examples=["America/New_York"])
]


class CreateCompanyRequest(Schema):
    # A repeated request with the same `id` returns the first company.
    id: UUID | None = None
    name: Name
    currency: CurrencyCode
    timezone: TimezoneName
    pay_period: PayPeriod
    pay_period_anchor_date: LocalDate | None = Field(
        default=None, description="First day of a biweekly period. Defaults to this week's Monday."
    )


class UpdateCompanyRequest(Schema):
    """Only the fields that are present change."""

    name: Name = OMITTED
    currency: CurrencyCode = OMITTED
    timezone: TimezoneName = OMITTED
    pay_period: PayPeriod = OMITTED
    pay_period_anchor_date: LocalDate | None = None


class CompanyResponse(Schema):
    id: UUID
    name: str
    currency: str
    timezone: str
    pay_period: PayPeriod
    pay_period_anchor_date: date | None
    created_at: datetime
    people_revision: int = Field(
        description="Rises when a person is hidden or restored; drop cached names then."
    )
    deletion_due_at: datetime | None

    @computed_field
    def currency_digits(self) -> int:
        return get_currency_digits(self.currency)

    @computed_field
    def utc_offsets(self) -> list[UtcOffset]:
        """The offsets of `timezone`, so that a device shows company time without a zone database."""
        return list_utc_offsets(self.timezone, self.created_at.year - 2, get_current_time().year + 2)


class WarehouseRequest(Schema):
    name: Name


class WarehouseResponse(Schema):
    id: UUID
    name: str


class CreateStoreRequest(Schema):
    name: Name
    warehouse_id: UUID | None = Field(
        default=None, description="The warehouse that the store sells from. Defaults to a new one."
    )
    receipt_note: OptionalReason = Field(
        default=None, description="Shown on every receipt. It can have several lines."
    )


class UpdateStoreRequest(Schema):
    """Only the fields that are present change."""

    name: Name = OMITTED
    warehouse_id: UUID = OMITTED
    uses_cash_drawer: bool = OMITTED
    receipt_note: OptionalReason = None


class StoreResponse(Schema):
    id: UUID
    name: str
    warehouse_id: UUID
    uses_cash_drawer: bool
    receipt_note: str | None


class MembershipResponse(Schema):
    id: UUID
    employee_id: UUID
    company: CompanyResponse
    role: Role
    permissions: list[Permission]
    store_id: UUID | None
    stores: list[StoreResponse]
    warehouses: list[WarehouseResponse]
