"""Schedules and cancels the deletion of a whole company. It keeps working until the deadline."""

from sqlalchemy import true
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.audit.models import AuditAction
from shoplark.companies.models import Company
from shoplark.companies.stores import report_company_change
from shoplark.core.errors import InvalidInputError
from shoplark.core.permissions import Member
from shoplark.core.time import get_current_time
from shoplark.employees.service import lock_team
from shoplark.notifications.models import NotificationKind
from shoplark.notifications.service import notify_members
from shoplark.privacy.models import DELETION_PERIOD


async def schedule_company_deletion(session: AsyncSession, owner: Member, typed_name: str) -> None:
    await lock_team(session, owner)
    company = await session.get_one(Company, owner.company_id)
    if typed_name.casefold().split() != company.name.casefold().split():
        raise InvalidInputError("wrong_company_name", f"Type “{company.name}” to confirm.", field="name")
    if company.deletion_due_at is None:
        company.deletion_due_at = get_current_time() + DELETION_PERIOD
        await notify_staff(session, owner, AuditAction.company_deletion_scheduled)


async def cancel_company_deletion(session: AsyncSession, owner: Member) -> None:
    await lock_team(session, owner)
    company = await session.get_one(Company, owner.company_id)
    if company.deletion_due_at is not None:
        company.deletion_due_at = None
        await notify_staff(session, owner, AuditAction.company_deletion_cancelled)


async def notify_staff(session: AsyncSession, owner: Member, action: AuditAction) -> None:
    report_company_change(session, owner, action, owner.company_id)
    await notify_members(
        session,
        owner.company_id,
        true(),
        NotificationKind(action),
        subject_id=owner.company_id,
        actor_id=owner.user_id,
    )
