"""Counts what a company holds about a person."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.attendance.models import WorkPeriod
from shoplark.employees.models import PayRate, Profile
from shoplark.employees.staff import select_employee_id
from shoplark.hiring.models import ApplicationStatus, EntryApplication
from shoplark.inventory.models import MoveKind, StockMove
from shoplark.leave.models import LeaveRequest
from shoplark.payroll.models import Payslip
from shoplark.privacy.schemas import KeptRecordCounts, PersonalDataCounts
from shoplark.privacy.staff_notes import count_staff_notes
from shoplark.sales.models import Sale


async def count_personal_data(
    session: AsyncSession, company_id: UUID, user_id: UUID, *, only_hidden: bool = False
) -> PersonalDataCounts:
    """With `only_hidden`, count only what the open deletion request covers."""
    identity_field_count = (
        func.count(Profile.full_name) + func.count(Profile.phone) + func.count(Profile.encrypted_id_number)
    )
    is_profile_application = (
        Profile.is_applicant
        & (EntryApplication.company_id == Profile.company_id)
        & (EntryApplication.user_id == Profile.user_id)
        & (EntryApplication.status == ApplicationStatus.rejected)
    )
    statement = (
        select(
            identity_field_count.label("identity_field_count"),
            func.count(Profile.encrypted_bank_account).label("bank_account_count"),
            func.count(Profile.id_photo_id).label("photo_count"),
            func.count(EntryApplication.reject_reason).label("note_count"),
        )
        .outerjoin_from(Profile, EntryApplication, is_profile_application)
        .where(Profile.company_id == company_id, Profile.user_id == user_id, ~Profile.is_erased)
    )
    if only_hidden:
        statement = statement.where(Profile.is_hidden)
    counts = PersonalDataCounts.model_validate((await session.execute(statement)).one())
    counts.note_count += await count_staff_notes(session, company_id, user_id)
    return counts


async def count_kept_records(session: AsyncSession, company_id: UUID, user_id: UUID) -> KeptRecordCounts:
    employee_id = select_employee_id(company_id, user_id)
    statements = {
        "sale_count": select(func.count()).where(Sale.company_id == company_id, Sale.cashier_id == user_id),
        "stock_change_count": select(func.count()).where(
            StockMove.company_id == company_id,
            StockMove.author_id == user_id,
            StockMove.kind != MoveKind.sale,
        ),
        "pay_rate_count": select(func.count()).where(PayRate.employee_id == employee_id),
        "payslip_count": select(func.count()).where(Payslip.employee_id == employee_id),
        "work_period_count": select(func.count()).where(WorkPeriod.employee_id == employee_id),
        "leave_request_count": select(func.count()).where(LeaveRequest.employee_id == employee_id),
    }
    return KeptRecordCounts.model_validate(
        {name: await session.scalar(statement) for name, statement in statements.items()}
    )
