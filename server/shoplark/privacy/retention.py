"""The jobs that erase data when its time is up."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import delete, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.accounts.models import AuthSession, PasswordReset, User
from shoplark.accounts.tokens import TOKEN_LIFETIMES
from shoplark.activities.models import RUNNING_STATUSES, Activity
from shoplark.companies.models import Company
from shoplark.core.job_context import JobContext
from shoplark.core.mail import Mail, try_send_mail
from shoplark.core.models import Base
from shoplark.core.rate_limits import RateLimitWindow
from shoplark.core.time import get_current_time
from shoplark.files.models import File
from shoplark.hiring.applications import erase_application
from shoplark.hiring.models import ApplicationStatus, EntryApplication
from shoplark.privacy.erasure import erase_account_if_released, erase_company, erase_person
from shoplark.privacy.models import IS_OPEN_OWN_REQUEST, DeletionRequest, DeletionStatus

logger = logging.getLogger(__name__)

REJECTED_APPLICATION_RETENTION = timedelta(days=90)
UNATTACHED_FILE_RETENTION = timedelta(days=7)
# A request is completed this much before its deadline, so that the job's interval never overshoots it.
DEADLINE_MARGIN = timedelta(hours=1)
# How long the erasure of a company waits for the online channel to learn that its activities have ended.
CHANNEL_DELIVERY_TIMEOUT = timedelta(days=1)


async def run_erasure(
    context: JobContext, erase_data: Callable[[AsyncSession], Awaitable[Mail | None]]
) -> None:
    """Run `erase_data` in its own transaction, then send its mail. After a failure, the next run retries."""
    try:
        async with context.session_factory.begin() as session:
            mail = await erase_data(session)
    except Exception:  # One failing erasure must not make the others miss their deadlines.
        logger.exception("Erasure failed")
        return
    if mail is not None and context.mailer is not None:
        await asyncio.to_thread(try_send_mail, context.mailer, mail)


async def erase_due_people(context: JobContext) -> None:
    async with context.session_factory() as session:
        due_requests = await session.scalars(
            select(DeletionRequest)
            .filter_by(status=DeletionStatus.open)
            .where(DeletionRequest.due_at <= get_current_time() + DEADLINE_MARGIN)
            .order_by(DeletionRequest.due_at)
        )
        # The last open request of these accounts has gone with its company, or their sessions remain.
        released_user_ids = await session.scalars(
            select(User.id).where(
                User.deletion_due_at.is_not(None),
                ~exists().where(IS_OPEN_OWN_REQUEST, DeletionRequest.user_id == User.id),
            )
        )
        requests = due_requests.all()

    for request in requests:
        await run_erasure(context, partial(erase_person, unlocked_request=request, actor_id=None))
    for user_id in released_user_ids:
        await run_erasure(context, partial(erase_account_if_released, user_id=user_id))


async def erase_due_companies(context: JobContext) -> None:
    now = get_current_time()
    channel_may_be_selling = exists().where(
        Activity.company_id == Company.id,
        or_(Activity.status.in_(RUNNING_STATUSES), Activity.next_attempt_at.is_not(None)),
    )
    select_due_ids = select(Company.id).where(
        Company.deletion_due_at <= now,
        or_(~channel_may_be_selling, Company.deletion_due_at <= now - CHANNEL_DELIVERY_TIMEOUT),
    )

    async def erase_if_still_due(session: AsyncSession, company_id: UUID) -> None:
        if await session.scalar(select_due_ids.filter_by(id=company_id).with_for_update(skip_locked=True)):
            await erase_company(session, company_id)

    async with context.session_factory() as session:
        company_ids = await session.scalars(select_due_ids.order_by(Company.deletion_due_at))
    for company_id in company_ids:
        await run_erasure(context, partial(erase_if_still_due, company_id=company_id))


async def erase_expired_records(context: JobContext) -> None:
    """Erase old rejected applications, unattached files, and expired sign-ins, reset codes and counters."""
    now = get_current_time()
    async with context.session_factory.begin() as session:
        applications = await session.scalars(
            select(EntryApplication)
            .where(
                EntryApplication.status == ApplicationStatus.rejected,
                EntryApplication.changed_at < now - REJECTED_APPLICATION_RETENTION,
            )
            .with_for_update(skip_locked=True)
        )
        for application in applications.all():
            await erase_application(session, application)

    file_references = [
        key.parent
        for table in Base.metadata.sorted_tables
        for key in table.foreign_keys
        if key.column.table is File.__table__
    ]
    unattached_ids = (
        select(File.id)
        .where(
            File.created_at < now - UNATTACHED_FILE_RETENTION,
            *(~exists().where(column == File.id) for column in file_references),
        )
        .with_for_update(skip_locked=True)
    )
    async with context.session_factory.begin() as session:
        await session.execute(delete(File).where(File.id.in_(unattached_ids)))
        await session.execute(
            delete(AuthSession).where(AuthSession.refreshed_at < now - TOKEN_LIFETIMES["refresh"])
        )
        await session.execute(delete(PasswordReset).where(PasswordReset.expires_at < now))
        await session.execute(delete(RateLimitWindow).where(RateLimitWindow.expires_at < now))
