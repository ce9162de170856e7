from typing import Annotated

from fastapi import APIRouter, Query

from shoplark.audit.models import AuditEntry
from shoplark.audit.schemas import AuditEntryResponse
from shoplark.audit.service import select_audit_entries
from shoplark.companies.access import require_permission
from shoplark.core.database import DatabaseSession
from shoplark.core.pagination import Page, PageQuery, fetch_page
from shoplark.core.permissions import Member, Permission

router = APIRouter(tags=["audit"])


@router.get("/audit-entries")
async def list_audit_entries(
    query: Annotated[PageQuery, Query()],
    session: DatabaseSession,
    member: Annotated[Member, require_permission(Permission.manage_company)],
) -> Page[AuditEntryResponse]:
    statement = select_audit_entries(member.company_id)
    return await fetch_page(
        session,
        statement,
        query,
        AuditEntryResponse,
        sort_key=[AuditEntry.at, AuditEntry.id],
        descending=True,
    )
