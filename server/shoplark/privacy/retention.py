"""The jobs that erase data when its time is up."""

import asyncio
from datetime import timedelta

from sqlalchemy import delete, exists, select

from shoplark.accounts.models import AuthSession, PasswordReset, User
from shoplark.accounts.tokens import TOKEN_LIFETIMES
from shoplark.companies.models import Company
from shoplark.core.job_context import JobContext
from shoplark.core.mail import Mail, try_send_mail
from shoplark.core.models import Base
from shoplark.core.time import get_current_time
from shoplark.files.models import File
from shoplark.hiring.applications import erase_application
from shoplark.hiring.models import ApplicationStatus, EntryApplication
from shoplark.privacy.erasure import erase_account_if_released, erase_company, erase_person
from shoplark.privacy.models import DeletionRequest, DeletionStatus

REJECTED_APPLICATION_RETENTION = timedelta(days=90)
UNATTACHED_FILE_RETENTION = timedelta(days=7)
# A request is completed this much before its deadline, so that the job's interval never overshoots it.
DEADLINE_MARGIN = timedelta(hours=1)


async def send_confirmation(context: JobContext, mail: Mail | None) -> None:
    if mail is not None and context.mailer is not None:
        await asyncio.to_thread(try_send_mail, context.mailer, mail)


async def erase_due_people(context: JobContext) -> None:
    is_open = DeletionRequest.status == DeletionStatus.open
    async with context.session_factory() as session:
        due_requests = await session.scalars(
            select(DeletionRequest).where(
                is_open, DeletionRequest.due_at <= get_current_time() + DEADLINE_MARGIN
            )
        )
        # The last open request of these accounts has gone with its company.
        released_user_ids = await session.scalars(
            select(User.id).where(
                User.deletion_due_at.is_not(None),
                ~exists().where(is_open, DeletionRequest.user_id == User.id),
            )
        )
        requests = due_requests.all()

    for request in requests:
        async with context.session_factory.begin() as session:
            mail = await erase_person(session, request, actor_id=None)
        await send_confirmation(context, mail)
    for user_id in released_user_ids:
        async with context.session_factory.begin() as session:
            mail = await erase_account_if_released(session, user_id)
        await send_confirmation(context, mail)


async def erase_due_companies(context: JobContext) -> None:
    async with context.session_factory.begin() as session:
        company_ids = await session.scalars(
            select(Company.id)
            .where(Company.deletion_due_at <= get_current_time())
            .with_for_update(skip_locked=True)
        )
        for company_id in company_ids:
            await erase_company(session, company_id)


async def erase_expired_records(context: JobContext) -> None:
    """Erase old rejected applications, files that nothing refers to, and expired sign-ins and reset codes."""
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
