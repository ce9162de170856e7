from datetime import datetime
from uuid import UUID

from pydantic import Field

from shoplark.accounts.schemas import ConfirmedRequest
from shoplark.core.pagination import PageQuery
from shoplark.core.permissions import Role
from shoplark.core.schemas import Name, Schema
from shoplark.privacy.models import DeletionStatus


class PersonalDataCounts(Schema):
    """What erasure removes."""

    identity_field_count: int
    bank_account_count: int
    photo_count: int
    note_count: int


class KeptRecordCounts(Schema):
    """What stays, under the neutral label."""

    sale_count: int
    stock_change_count: int
    pay_rate_count: int
    payslip_count: int
    work_period_count: int
    leave_request_count: int


class HeldData(Schema):
    erased: PersonalDataCounts
    kept: KeptRecordCounts
    unpaid_minutes: int = Field(description="Clocked time that no final payroll run has paid.")


class CompanyData(HeldData):
    company_id: UUID
    company_name: str
    role: Role | None
    is_sole_owner: bool


class DataSummaryResponse(Schema):
    companies: list[CompanyData]


class DeletionQuery(PageQuery):
    status: DeletionStatus | None = None


class DeletionRequestSummary(Schema):
    id: UUID
    user_id: UUID
    label: str
    role: Role | None
    status: DeletionStatus
    is_requested_by_user: bool
    requested_at: datetime
    due_at: datetime
    completed_at: datetime | None


class DeletionRequestDetail(DeletionRequestSummary, HeldData):
    pass


class AccountDeletionResponse(Schema):
    status: DeletionStatus
    due_at: datetime


class CompanyDeletionRequest(ConfirmedRequest):
    name: Name
