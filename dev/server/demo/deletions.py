"""Opens the demo company's deletion requests."""

from datetime import datetime

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.demo.company import DEMO_COMPANY_ID, DEMO_LOGINS
from shoplark.accounts.models import User
from shoplark.audit.models import AuditAction, AuditEntry
from shoplark.notifications.models import Notification
from shoplark.privacy.models import DELETION_PERIOD, DeletionRequest
from shoplark.privacy.requests import request_account_deletion


async def request_demo_deletions(session: AsyncSession, *, at: datetime) -> None:
    """Open the requests as of `at`, only once: a cancelled or completed request is not opened again."""
    has_requested = exists().where(
        AuditEntry.company_id == DEMO_COMPANY_ID, AuditEntry.action == AuditAction.deletion_requested
    )
    if await session.scalar(select(has_requested)):
        return
    emails = [login["email"] for login in DEMO_LOGINS["users"] if login.get("hasRequestedDeletion")]
    for user_id in await session.scalars(select(User.id).where(User.email.in_(emails))):
        user = await request_account_deletion(session, user_id)
        request = (await session.scalars(select(DeletionRequest).filter_by(user_id=user_id))).one()
        request.requested_at = at
        request.due_at = user.deletion_due_at = at + DELETION_PERIOD
        await session.execute(update(Notification).filter_by(subject_id=request.id).values(created_at=at))
