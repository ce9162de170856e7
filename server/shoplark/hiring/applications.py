"""The applicant's side of an entry application: submit, correct and withdraw."""

from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.audit.models import AuditAction
from shoplark.audit.service import record_action
from shoplark.core.encryption import encrypt_text
from shoplark.core.errors import ConflictError, ForbiddenError, NotFoundError
from shoplark.core.permissions import Actor, Permission
from shoplark.core.time import get_current_time
from shoplark.employees.models import Profile
from shoplark.employees.profiles import delete_profile, get_profile
from shoplark.files.schemas import build_file_path
from shoplark.files.service import attach_id_photo, delete_file, delete_unattached_id_photos
from shoplark.hiring.invites import check_user_can_apply, check_user_is_not_member
from shoplark.hiring.models import ApplicationStatus, EntryApplication, InviteCode
from shoplark.hiring.schemas import CorrectApplicationRequest, SubmitApplicationRequest
from shoplark.live.service import Audience, EventType, publish_event
from shoplark.notifications.models import NotificationKind
from shoplark.notifications.service import OWNERS, delete_notifications, notify_members
from shoplark.settings import Settings


class ApplicationMissingError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("not_found", "That application no longer exists.")


class ApplicationDecidedError(ConflictError):
    def __init__(self, application: EntryApplication) -> None:
        super().__init__("application_decided", f"That application has already been {application.status}.")


async def submit_application(
    session: AsyncSession,
    user_id: UUID,
    invite: InviteCode,
    request: SubmitApplicationRequest,
    settings: Settings,
) -> EntryApplication:
    """Use up `invite`, which the caller has locked. A repeat by its user returns the first application."""
    if invite.used_by == user_id:
        return (await session.scalars(select(EntryApplication).filter_by(invite_code_id=invite.id))).one()
    await check_user_can_apply(session, invite, user_id)
    invite.used_by, invite.used_at = user_id, get_current_time()

    application = EntryApplication(
        id=uuid4(), company_id=invite.company_id, invite_code_id=invite.id, user_id=user_id
    )
    profile = Profile(company_id=invite.company_id, user_id=user_id, is_applicant=True)
    await store_submission(session, application, profile, request, settings)
    return application


async def resubmit_application(
    session: AsyncSession,
    user_id: UUID,
    application_id: UUID,
    request: CorrectApplicationRequest,
    settings: Settings,
) -> None:
    """Correct a rejected application. One under review cannot change, so the owner approves what they saw."""
    application = await lock_own_application(session, user_id, application_id)
    if application.status is ApplicationStatus.submitted:
        raise ConflictError("application_submitted", "That application is already waiting for a decision.")
    await check_user_is_not_member(session, application.company_id, user_id)
    profile = await get_profile(session, application.company_id, user_id, is_applicant=True)
    if profile.is_hidden:
        raise ConflictError(
            "application_closed", "The owner has closed that application. Withdraw it to apply again."
        )
    await store_submission(session, application, profile, request, settings)


async def store_submission(
    session: AsyncSession,
    application: EntryApplication,
    profile: Profile,
    request: CorrectApplicationRequest,
    settings: Settings,
) -> None:
    replaced_photo_id = None
    if request.photo_path and request.photo_path != build_file_path(profile.id_photo_id):
        replaced_photo_id = profile.id_photo_id
        profile.id_photo_id = await attach_id_photo(
            session, request.photo_path, uploader_id=profile.user_id, company_id=profile.company_id
        )
    if request.id_number:
        profile.encrypted_id_number = encrypt_text(request.id_number, settings)
    if request.bank_account:
        profile.encrypted_bank_account = encrypt_text(request.bank_account, settings)
    profile.full_name, profile.phone = request.full_name, request.phone
    application.start_date = request.start_date

    applicant = Actor(application.user_id, application.company_id)
    change_status(session, applicant, application, ApplicationStatus.submitted)
    session.add_all([profile, application])
    await session.flush()
    await delete_file(session, replaced_photo_id)
    await delete_unattached_id_photos(session, application.user_id)
    await notify_members(
        session,
        application.company_id,
        OWNERS,
        NotificationKind.application_submitted,
        subject_id=application.id,
        actor_id=application.user_id,
    )


async def withdraw_application(session: AsyncSession, user_id: UUID, application_id: UUID) -> None:
    application = await lock_own_application(session, user_id, application_id)
    await erase_application(session, application)
    await delete_unattached_id_photos(session, user_id)
    applicant = Actor(user_id, application.company_id)
    record_action(session, applicant, AuditAction.application_withdrawn, subject_id=application.id)


async def erase_application(session: AsyncSession, application: EntryApplication) -> None:
    """Delete an application that was not approved, with its details and photo. Its invite stays used."""
    profile = await get_profile(session, application.company_id, application.user_id, is_applicant=True)
    await session.delete(application)
    await delete_profile(session, profile)
    await session.execute(update(InviteCode).filter_by(id=application.invite_code_id).values(used_by=None))
    await delete_notifications(session, application.id)
    publish_application_events(session, application, EventType.approval_resolved)


async def lock_own_application(
    session: AsyncSession, user_id: UUID, application_id: UUID
) -> EntryApplication:
    application = await session.get(EntryApplication, application_id, with_for_update=True)
    if application is None:
        raise ApplicationMissingError
    if application.user_id != user_id:
        raise ForbiddenError("permission_denied", "That application is someone else’s.")
    if application.status is ApplicationStatus.approved:
        raise ApplicationDecidedError(application)
    return application


def change_status(
    session: AsyncSession,
    actor: Actor,
    application: EntryApplication,
    status: ApplicationStatus,
    reject_reason: str | None = None,
) -> None:
    application.status, application.reject_reason = status, reject_reason
    application.changed_at = get_current_time()
    action = AuditAction(f"application_{status}")
    record_action(session, actor, action, subject_id=application.id, person_id=application.user_id)
    is_pending = status is ApplicationStatus.submitted
    publish_application_events(
        session, application, EventType.approval_pending if is_pending else EventType.approval_resolved
    )


def publish_application_events(
    session: AsyncSession, application: EntryApplication, approver_event: EventType
) -> None:
    data = {"entryApplicationId": application.id}
    approvers = Audience(company_id=application.company_id, permission=Permission.manage_staff)
    publish_event(session, approver_event, approvers, data)
    publish_event(session, EventType.account_changed, Audience(user_id=application.user_id))
