"""Overwrites personal data and deletes its files. Every function here is safe to repeat."""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.accounts.models import ERASED_EMAIL_SUFFIX, AuthSession, PasswordReset, SocialIdentity, User
from shoplark.accounts.service import lock_user
from shoplark.audit.models import AuditAction, AuditEntry
from shoplark.companies.models import Company, Membership
from shoplark.companies.queue_access import list_former_company_ids
from shoplark.core.mail import Mail
from shoplark.core.models import Base
from shoplark.core.time import get_current_time, get_local_date
from shoplark.employees.models import Profile
from shoplark.employees.service import find_current_employment, set_end_date
from shoplark.employees.staff import list_staff
from shoplark.files.service import delete_file, delete_unattached_id_photos
from shoplark.hiring.applications import erase_application
from shoplark.live.service import Audience, EventType, publish_event
from shoplark.notifications.models import Notification, NotificationKind
from shoplark.notifications.service import resolve_notifications
from shoplark.privacy.held_data import count_personal_data
from shoplark.privacy.mails import build_completion_mail
from shoplark.privacy.models import IS_OPEN_OWN_REQUEST, DeletionRequest, DeletionStatus
from shoplark.privacy.requests import (
    announce_change,
    find_open_request,
    lock_companies,
    lock_open_application,
)
from shoplark.privacy.staff_notes import erase_staff_notes


async def erase_person(
    session: AsyncSession, unlocked_request: DeletionRequest, *, actor_id: UUID | None
) -> Mail | None:
    """Complete the request if it is still open, and erase the account too if it was that user's last."""
    company_id, user_id = unlocked_request.company_id, unlocked_request.user_id
    await lock_user(session, user_id)
    companies = await lock_companies(session, [company_id])
    request = await find_open_request(session, company_id, user_id)
    if request is None or request.id != unlocked_request.id:
        return None

    [company] = companies
    # Corrections and leave decisions take this lock before they update the rows that are erased below.
    await list_staff(session, company_id, Membership.user_id == user_id, lock=True)
    counts = await count_personal_data(session, company_id, user_id, only_hidden=True)
    await erase_hidden_profiles(session, company_id, user_id)
    await erase_staff_notes(session, company_id, user_id)
    await end_employment(session, company, request)
    await session.execute(delete(Notification).filter_by(company_id=company_id, user_id=user_id))
    await resolve_notifications(session, NotificationKind.deletion_requested, request.id)
    request.status, request.completed_at = DeletionStatus.done, get_current_time()
    request.erased_counts = counts.model_dump()

    session.add(
        AuditEntry(
            company_id=company_id,
            action=AuditAction.data_erased,
            actor_id=actor_id,
            person_id=user_id,
            subject_id=request.id,
        )
    )
    announce_change(session, company, user_id)
    return await erase_account_if_released(session, user_id)


async def erase_hidden_profiles(session: AsyncSession, company_id: UUID, user_id: UUID) -> None:
    """An application that was sent after an owner's request is not hidden, and stays."""
    application = await lock_open_application(session, company_id, user_id)
    profiles = await session.scalars(
        select(Profile).filter_by(company_id=company_id, user_id=user_id, is_hidden=True)
    )
    for profile in profiles.all():
        if profile.is_applicant and application is not None:
            await erase_application(session, application)
            continue
        # A member's row stays, so that their sales and hours keep the neutral label.
        photo_id = profile.id_photo_id
        profile.full_name, profile.is_erased = "", True
        profile.phone = profile.id_photo_id = None
        profile.encrypted_id_number = profile.encrypted_bank_account = None
        await delete_file(session, photo_id)


async def end_employment(session: AsyncSession, company: Company, request: DeletionRequest) -> None:
    if employment := await find_current_employment(session, company.id, request.user_id):
        set_end_date(employment.employee, get_local_date(request.requested_at, ZoneInfo(company.timezone)))


async def erase_account_if_released(session: AsyncSession, user_id: UUID) -> Mail | None:
    """Erase an account whose user asked for that, once no company has that request open.

    Return the confirmation, which the caller sends after the commit.
    """
    user = await lock_user(session, user_id)
    has_open_request = exists().where(DeletionRequest.user_id == user.id, IS_OPEN_OWN_REQUEST)
    if user.deletion_due_at is None or await session.scalar(select(has_open_request)):
        return None
    mail = None if user.is_erased else await erase_account(session, user)
    # Sessions hold no personal data. They stay while a device may send queued items; a job then repeats this.
    if not await list_former_company_ids(session, user.id):
        await session.execute(delete(AuthSession).filter_by(user_id=user.id))
        user.deletion_due_at = None
        publish_event(session, EventType.access_changed, Audience(user_id=user.id))
    return mail


async def erase_account(session: AsyncSession, user: User) -> Mail:
    mail = build_completion_mail(user.email)
    for model in (SocialIdentity, PasswordReset):
        await session.execute(delete(model).filter_by(user_id=user.id))
    await delete_unattached_id_photos(session, user.id)
    # The row stays, because sales and audit entries refer to its id.
    user.email, user.full_name, user.password_hash = f"{user.id}{ERASED_EMAIL_SUFFIX}", "", None
    publish_event(session, EventType.account_changed, Audience(user_id=user.id))
    return mail


async def erase_company(session: AsyncSession, company_id: UUID) -> None:
    """Delete every row that has this `company_id`, in any table, and then the company."""
    for table in reversed(Base.metadata.sorted_tables):
        if "company_id" in table.c:
            await session.execute(delete(table).where(table.c.company_id == company_id))
    await session.execute(delete(Company).filter_by(id=company_id))
    publish_event(session, EventType.access_changed, Audience(company_id=company_id))
