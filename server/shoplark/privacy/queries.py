"""Reads deletion requests for the owner, and the summary of their own data for a user."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.companies.memberships import find_membership
from shoplark.companies.models import Company, Membership
from shoplark.core.database import get_company_entity
from shoplark.core.errors import NotFoundError
from shoplark.core.pagination import Page, fetch_page
from shoplark.core.permissions import Member, Permission
from shoplark.employees.people import build_neutral_label
from shoplark.payroll.queries import count_unpaid_minutes
from shoplark.privacy.held_data import count_kept_records, count_personal_data
from shoplark.privacy.models import DeletionRequest, DeletionStatus
from shoplark.privacy.requests import is_sole_owner, list_holding_company_ids
from shoplark.privacy.schemas import CompanyData, DeletionQuery, DeletionRequestDetail, DeletionRequestSummary

SELECT_REQUESTS = select(
    DeletionRequest.__table__,
    build_neutral_label(DeletionRequest.company_id, DeletionRequest.user_id).label("label"),
    Membership.role,
).outerjoin_from(
    DeletionRequest,
    Membership,
    (Membership.company_id == DeletionRequest.company_id) & (Membership.user_id == DeletionRequest.user_id),
)


async def list_requests(
    session: AsyncSession, member: Member, query: DeletionQuery
) -> Page[DeletionRequestSummary]:
    statement = SELECT_REQUESTS.where(DeletionRequest.company_id == member.company_id)
    if query.status:
        statement = statement.where(DeletionRequest.status == query.status)
    is_open = DeletionRequest.status == DeletionStatus.open
    sort_key = (is_open, DeletionRequest.requested_at, DeletionRequest.id)
    return await fetch_page(
        session, statement, query, DeletionRequestSummary, sort_key=sort_key, descending=True
    )


async def count_open_requests(session: AsyncSession, member: Member) -> int:
    if not member.has_permission(Permission.manage_staff):
        return 0
    statement = select(func.count()).where(
        DeletionRequest.company_id == member.company_id, DeletionRequest.status == DeletionStatus.open
    )
    return (await session.scalars(statement)).one()


async def get_request_detail(
    session: AsyncSession, member: Member, request_id: UUID
) -> DeletionRequestDetail:
    await get_company_entity(session, DeletionRequest, request_id, member.company_id)
    # The session's copy of the request can predate a concurrent erasure or cancellation; this row cannot.
    row = (await session.execute(SELECT_REQUESTS.where(DeletionRequest.id == request_id))).one_or_none()
    if row is None:
        raise NotFoundError("not_found", "That request has been cancelled.")
    return DeletionRequestDetail(
        **row._asdict(),
        erased=row.erased_counts
        or await count_personal_data(session, row.company_id, row.user_id, only_hidden=True),
        kept=await count_kept_records(session, row.company_id, row.user_id),
        unpaid_minutes=await count_unpaid_minutes(session, row.company_id, row.user_id),
    )


async def list_company_data(session: AsyncSession, user_id: UUID) -> list[CompanyData]:
    entries = []
    for company_id in await list_holding_company_ids(session, user_id):
        company = await session.get_one(Company, company_id)
        membership = await find_membership(session, company_id, user_id)
        entries.append(
            CompanyData(
                company_id=company_id,
                company_name=company.name,
                role=membership and membership.role,
                is_sole_owner=await is_sole_owner(session, company, user_id),
                erased=await count_personal_data(session, company_id, user_id),
                kept=await count_kept_records(session, company_id, user_id),
                unpaid_minutes=await count_unpaid_minutes(session, company_id, user_id),
            )
        )
    return entries
