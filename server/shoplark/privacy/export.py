"""Collects everything that is held about a user, for that user's own copy."""

from calendar import day_name
from typing import Any
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.accounts.models import SocialIdentity, User
from shoplark.attendance.models import ClockCorrection, ClockEvent
from shoplark.audit.models import AuditEntry
from shoplark.cash_drawers.models import CashDrawer, CashMovement
from shoplark.companies.models import Company, Membership, Store
from shoplark.core.encryption import decrypt_text
from shoplark.core.pagination import AnySelect
from shoplark.employees.models import Employee, PastEmployment, PayRate, Profile
from shoplark.files.models import File, FilePurpose
from shoplark.files.service import read_file_content
from shoplark.hiring.models import EntryApplication
from shoplark.inventory.models import MoveKind, StockMove
from shoplark.leave.models import LeaveRequest
from shoplark.payroll.models import PayItem, PayrollRun, Payslip, PayslipLine
from shoplark.privacy.archive import Tables
from shoplark.privacy.requests import list_holding_company_ids
from shoplark.privacy.staff_notes import select_employee_id
from shoplark.sales.models import Refund, Sale
from shoplark.scheduling.models import Shift
from shoplark.settings import Settings

BATCH_SIZE = 2000


async def fetch_rows(session: AsyncSession, statement: AnySelect) -> list[dict[str, Any]]:
    """Read in batches, so that years of sales do not block the event loop."""
    result = await session.stream(statement)
    return [row._asdict() async for batch in result.partitions(BATCH_SIZE) for row in batch]


def select_company_records(company_id: UUID, user_id: UUID) -> dict[str, AnySelect]:
    is_own_employee = (
        (Employee.membership_id == Membership.id)
        & (Membership.company_id == company_id)
        & (Membership.user_id == user_id)
    )
    store_name = select(Store.name).where(Store.id == Membership.store_id).scalar_subquery().label("store")
    return {
        "job": select(
            Membership.role,
            store_name,
            Employee.start_date,
            Employee.end_date,
            Employee.work_weekdays,
            Employee.annual_leave_days,
        ).where(is_own_employee),
        "earlier_employment": select(PastEmployment.start_date, PastEmployment.end_date).where(
            PastEmployment.employee_id == Employee.id, is_own_employee
        ),
        "pay": select(
            PayRate.effective_from,
            PayRate.hourly_rate,
            PayRate.monthly_salary,
            PayRate.overtime_multiplier,
            PayRate.paid_leave_hours_per_day,
        )
        .where(PayRate.employee_id == Employee.id, is_own_employee)
        .order_by(PayRate.effective_from),
        "applications": select(
            EntryApplication.changed_at,
            EntryApplication.status,
            EntryApplication.start_date,
            EntryApplication.reject_reason,
        ).filter_by(company_id=company_id, user_id=user_id),
        "audit_log": select(AuditEntry.at, AuditEntry.action)
        .where(
            AuditEntry.company_id == company_id,
            or_(AuditEntry.person_id == user_id, AuditEntry.actor_id == user_id),
        )
        .order_by(AuditEntry.at),
        "sales": select(Sale.at, Sale.receipt_code, Sale.total, Sale.status)
        .filter_by(company_id=company_id, cashier_id=user_id)
        .order_by(Sale.at),
        "voids": select(Sale.voided_at, Sale.receipt_code, Sale.total, Sale.void_reason)
        .where(Sale.company_id == company_id, Sale.voided_at.is_not(None), Sale.voided_by_id == user_id)
        .order_by(Sale.voided_at),
        "refunds": select(Refund.at, Sale.receipt_code, Refund.total, Refund.reason)
        .where(Refund.company_id == company_id, Refund.author_id == user_id, Sale.id == Refund.sale_id)
        .order_by(Refund.at),
        "drawer_openings": select(CashDrawer.opened_at, CashDrawer.opening_balance)
        .filter_by(company_id=company_id, opened_by_id=user_id)
        .order_by(CashDrawer.opened_at),
        "cash_movements": select(CashMovement.at, CashMovement.amount, CashMovement.reason)
        .filter_by(company_id=company_id, author_id=user_id)
        .order_by(CashMovement.at),
        "drawer_counts": select(CashDrawer.closed_at, CashDrawer.counted, CashDrawer.expected_at_close)
        .filter_by(company_id=company_id, closed_by_id=user_id)
        .order_by(CashDrawer.closed_at),
        "stock_changes": select(StockMove.at, StockMove.kind, StockMove.delta, StockMove.reason)
        .where(
            StockMove.company_id == company_id,
            StockMove.author_id == user_id,
            StockMove.kind != MoveKind.sale,
        )
        .order_by(StockMove.at),
    }


def select_time_and_pay_records(company_id: UUID, user_id: UUID) -> dict[str, AnySelect]:
    employee_id = select_employee_id(company_id, user_id)
    statements: dict[str, AnySelect] = {
        "shifts": select(Shift.start, Shift.end, Shift.break_min).filter_by(
            employee_id=employee_id, published=True
        ),
        "clock_events": select(
            ClockEvent.at,
            ClockEvent.kind,
            ClockEvent.device_id,
            ClockEvent.removal_id.is_not(None).label("is_removed"),
        ).where(ClockEvent.employee_id == employee_id),
        "time_corrections": select(ClockCorrection.created_at, ClockCorrection.reason).filter_by(
            employee_id=employee_id
        ),
        "leave": select(
            LeaveRequest.from_date,
            LeaveRequest.to_date,
            LeaveRequest.type,
            LeaveRequest.days,
            LeaveRequest.reason,
            LeaveRequest.status,
            LeaveRequest.reject_reason,
        ).filter_by(employee_id=employee_id),
        "upcoming_pay_items": select(PayItem.date, PayItem.kind, PayItem.label, PayItem.amount).filter_by(
            employee_id=employee_id
        ),
        "payslip_lines": select(
            PayrollRun.period_start,
            PayrollRun.period_end,
            PayslipLine.kind,
            PayslipLine.label,
            PayslipLine.amount,
        ).where(
            PayrollRun.id == Payslip.run_id,
            PayslipLine.payslip_id == Payslip.id,
            Payslip.employee_id == employee_id,
        ),
    }
    return {name: statement.order_by(statement.selected_columns[0]) for name, statement in statements.items()}


async def collect_company_tables(
    session: AsyncSession, company_id: UUID, user_id: UUID, settings: Settings
) -> Tables:
    # The person's own copy is complete even while they are hidden, so it does not go through PEOPLE.
    profiles = await session.scalars(
        select(Profile).filter_by(company_id=company_id, user_id=user_id, is_erased=False)
    )
    tables: Tables = {
        "company": await fetch_rows(session, select(Company.name, Company.currency).filter_by(id=company_id)),
        "personal_details": [
            {
                "full_name": profile.full_name,
                "phone": profile.phone,
                "id_number": profile.encrypted_id_number
                and decrypt_text(profile.encrypted_id_number, settings),
                "bank_account": profile.encrypted_bank_account
                and decrypt_text(profile.encrypted_bank_account, settings),
            }
            for profile in profiles
        ],
    }
    statements = select_company_records(company_id, user_id) | select_time_and_pay_records(
        company_id, user_id
    )
    for name, statement in statements.items():
        tables[name] = await fetch_rows(session, statement)
    for job in tables["job"]:
        job["work_weekdays"] = ", ".join(day_name[weekday - 1] for weekday in job["work_weekdays"])
    return tables


async def collect_tables(session: AsyncSession, user: User, settings: Settings) -> list[Tables]:
    """Return the tables of the account, followed by those of each company."""
    account_tables: Tables = {
        "account": [{"full_name": user.full_name, "email": user.email, "created_at": user.created_at}],
        "sign_in_providers": await fetch_rows(
            session, select(SocialIdentity.issuer, SocialIdentity.subject).filter_by(user_id=user.id)
        ),
    }
    company_ids = await list_holding_company_ids(session, user.id)
    return [
        account_tables,
        *[await collect_company_tables(session, company_id, user.id, settings) for company_id in company_ids],
    ]


async def collect_id_photos(session: AsyncSession, user_id: UUID, settings: Settings) -> list[bytes]:
    files = await session.scalars(
        select(File).filter_by(uploader_id=user_id, purpose=FilePurpose.id_photo).order_by(File.created_at)
    )
    return [await read_file_content(session, file, settings) for file in files.all()]
