from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from shoplark.audit.schemas import AuditEntryResponse
from shoplark.core.pagination import PageQuery
from shoplark.core.permissions import Role
from shoplark.core.schemas import LocalDate, Name, Reason, Schema
from shoplark.employees.identifiers import Identifier, Phone, TypedNumber, strip_separators
from shoplark.employees.models import DEFAULT_WORK_WEEKDAYS
from shoplark.employees.schemas import AnnualLeaveDays, PayTerms, PersonalFields, StaffRole, WorkWeekdays
from shoplark.files.schemas import FilePath
from shoplark.hiring.models import ApplicationStatus

TypedInviteCode = Annotated[
    TypedNumber, AfterValidator(strip_separators), Field(description="In any case, with spaces or dashes.")
]


class InviteStatus(StrEnum):
    open = auto()
    used = auto()
    expired = auto()
    revoked = auto()


class CreateInviteRequest(Schema):
    role: StaffRole
    store_id: UUID


class InviteResponse(Schema):
    id: UUID
    code: str
    link: str
    role: Role
    store_id: UUID
    store_name: str
    status: InviteStatus
    expires_at: datetime
    used_by: UUID | None
    used_by_name: str | None


class InviteLookupRequest(Schema):
    invite_code: TypedInviteCode


class Position(Schema):
    """What an invite offers."""

    invite_code: str
    company_name: str
    store_name: str
    role: Role


class CorrectApplicationRequest(Schema):
    """The ID number, bank account and photo stay as they are if they are left out."""

    full_name: Name
    phone: Phone
    start_date: LocalDate
    id_number: Identifier | None = None
    bank_account: Identifier | None = None
    photo_path: FilePath | None = None


class SubmitApplicationRequest(CorrectApplicationRequest, InviteLookupRequest):
    id_number: Identifier
    bank_account: Identifier
    photo_path: FilePath


class ApproveApplicationRequest(PayTerms):
    role: StaffRole
    store_id: UUID
    annual_leave_days: AnnualLeaveDays
    work_weekdays: WorkWeekdays = DEFAULT_WORK_WEEKDAYS


class RejectApplicationRequest(Schema):
    reason: Reason


class ApplicationQuery(PageQuery):
    status: list[ApplicationStatus] = Field(default=[], max_length=len(ApplicationStatus))


class ApplicationSummary(Position):
    id: UUID
    company_id: UUID
    user_id: UUID
    is_hidden: bool = Field(description="The person is under a deletion request, or has been erased.")
    store_id: UUID
    full_name: str
    start_date: date
    status: ApplicationStatus
    reject_reason: str | None
    changed_at: datetime


class ApplicationResponse(ApplicationSummary, PersonalFields):
    pass


class MatchingEmployee(Schema):
    id: UUID
    full_name: str


class ApplicationReview(ApplicationResponse):
    employee_id: UUID | None = Field(description="Set if the applicant is, or has been, a member.")
    employees_with_same_id_number: list[MatchingEmployee]
    history: list[AuditEntryResponse]


class ApprovalResponse(ApplicationSummary):
    employee_id: UUID
