"""Reads entry applications."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.audit.models import AuditEntry
from shoplark.audit.service import select_audit_entries
from shoplark.companies.models import Company, Membership, Store
from shoplark.core.database import get_company_entity
from shoplark.core.encryption import decrypt_text
from shoplark.core.pagination import AnyRow, Page, PageQuery, fetch_page, fetch_page_rows
from shoplark.core.permissions import Member, Permission
from shoplark.employees.identifiers import strip_separators
from shoplark.employees.models import Employee
from shoplark.employees.people import PEOPLE, PERSONAL_COLUMNS, mask_if_hidden
from shoplark.employees.profiles import build_personal_fields
from shoplark.employees.queries import SELECT_EMPLOYEES
from shoplark.employees.staff import select_employee_id
from shoplark.hiring.applications import ApplicationMissingError
from shoplark.hiring.models import ApplicationStatus, EntryApplication, InviteCode
from shoplark.hiring.schemas import (
    ApplicationQuery,
    ApplicationResponse,
    ApplicationReview,
    ApplicationSummary,
)
from shoplark.settings import Settings

IS_OPEN = EntryApplication.status != ApplicationStatus.approved
IS_SUBMITTED = EntryApplication.status == ApplicationStatus.submitted
SORT_KEY = (EntryApplication.changed_at, EntryApplication.id)
SELECT_APPLICATIONS = (
    select(
        EntryApplication.id,
        EntryApplication.company_id,
        EntryApplication.user_id,
        EntryApplication.start_date,
        EntryApplication.status,
        mask_if_hidden(EntryApplication.reject_reason),
        EntryApplication.changed_at,
        InviteCode.code.label("invite_code"),
        InviteCode.role,
        InviteCode.store_id,
        Store.name.label("store_name"),
        Company.name.label("company_name"),
        select_employee_id(EntryApplication.company_id, EntryApplication.user_id).label("employee_id"),
        *PERSONAL_COLUMNS,
    )
    .join_from(EntryApplication, InviteCode, InviteCode.id == EntryApplication.invite_code_id)
    .join(Store, Store.id == InviteCode.store_id)
    .join(Company, Company.id == EntryApplication.company_id)
    .join(
        PEOPLE,
        (PEOPLE.c.company_id == EntryApplication.company_id)
        & (PEOPLE.c.user_id == EntryApplication.user_id)
        & (PEOPLE.c.is_applicant == IS_OPEN),
    )
)


async def get_application_row(session: AsyncSession, application_id: UUID) -> AnyRow:
    result = await session.execute(SELECT_APPLICATIONS.where(EntryApplication.id == application_id))
    row = result.one_or_none()
    if row is None:
        raise ApplicationMissingError
    return row


def build_application_response(row: AnyRow, settings: Settings) -> ApplicationResponse:
    return ApplicationResponse.model_validate(row._asdict() | build_personal_fields(row, settings))


async def list_own_applications(
    session: AsyncSession, user_id: UUID, query: PageQuery, settings: Settings
) -> Page[ApplicationResponse]:
    statement = SELECT_APPLICATIONS.where(EntryApplication.user_id == user_id, IS_OPEN)
    rows, next_cursor = await fetch_page_rows(session, statement, query, sort_key=SORT_KEY, descending=True)
    return Page(items=[build_application_response(row, settings) for row in rows], next_cursor=next_cursor)


async def list_applications(
    session: AsyncSession, member: Member, query: ApplicationQuery
) -> Page[ApplicationSummary]:
    statement = SELECT_APPLICATIONS.where(
        EntryApplication.company_id == member.company_id, ~(IS_SUBMITTED & PEOPLE.c.is_hidden)
    )
    if query.status:
        statement = statement.where(EntryApplication.status.in_(query.status))
    return await fetch_page(session, statement, query, ApplicationSummary, sort_key=SORT_KEY, descending=True)


async def count_pending_applications(session: AsyncSession, member: Member) -> int:
    if not member.has_permission(Permission.manage_staff):
        return 0
    statement = SELECT_APPLICATIONS.with_only_columns(func.count()).where(
        EntryApplication.company_id == member.company_id, IS_SUBMITTED, ~PEOPLE.c.is_hidden
    )
    return (await session.scalars(statement)).one()


async def get_application_review(
    session: AsyncSession, member: Member, application_id: UUID, settings: Settings
) -> ApplicationReview:
    await get_company_entity(session, EntryApplication, application_id, member.company_id)
    row = await get_application_row(session, application_id)
    history = await session.execute(
        select_audit_entries(member.company_id)
        .where(AuditEntry.subject_id == application_id)
        .order_by(AuditEntry.at.desc())
    )
    return ApplicationReview(
        **dict(build_application_response(row, settings)),
        employee_id=row.employee_id,
        employees_with_same_id_number=await list_employees_with_same_id_number(session, row, settings),
        history=history.all(),
    )


async def list_employees_with_same_id_number(
    session: AsyncSession, application: AnyRow, settings: Settings
) -> list[AnyRow]:
    """Compare by decrypting each employee's number, so that no searchable form of it is stored."""

    def read_id_number(row: AnyRow) -> str:
        return strip_separators(decrypt_text(row.encrypted_id_number, settings))

    if application.encrypted_id_number is None:
        return []
    employees = await session.execute(
        SELECT_EMPLOYEES.where(
            Employee.company_id == application.company_id,
            Membership.user_id != application.user_id,
            PEOPLE.c.encrypted_id_number.is_not(None),
        )
    )
    id_number = read_id_number(application)
    return [employee for employee in employees if read_id_number(employee) == id_number]
