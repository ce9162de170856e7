"""Masks, reveals and changes personal details."""

from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.accounts.service import check_user_is_unrestricted, lock_user
from shoplark.audit.models import AuditAction
from shoplark.audit.service import record_action
from shoplark.core.database import get_company_entity
from shoplark.core.encryption import decrypt_text, encrypt_text
from shoplark.core.errors import NotFoundError
from shoplark.core.pagination import AnyRow
from shoplark.core.permissions import Member
from shoplark.employees.identifiers import mask_identifier
from shoplark.employees.models import Profile
from shoplark.employees.people import PEOPLE
from shoplark.employees.schemas import RevealRequest, UpdateProfileRequest
from shoplark.files.schemas import build_file_path
from shoplark.files.service import delete_file
from shoplark.live.service import Audience, EventType, publish_event
from shoplark.notifications.models import NotificationKind
from shoplark.notifications.service import OWNERS, notify_members
from shoplark.settings import Settings

REVEALED_COLUMNS = {
    "idNumber": (PEOPLE.c.encrypted_id_number, AuditAction.id_number_revealed),
    "bankAccount": (PEOPLE.c.encrypted_bank_account, AuditAction.bank_account_revealed),
}


def build_personal_fields(row: AnyRow, settings: Settings) -> dict[str, Any]:
    """Convert the `PERSONAL_COLUMNS` of `row` to `PersonalFields`."""

    def mask_ciphertext(ciphertext: bytes | None) -> str | None:
        return None if ciphertext is None else mask_identifier(decrypt_text(ciphertext, settings))

    return {
        "profile_id": row.profile_id,
        "email": row.email,
        "phone": row.phone,
        "id_number": mask_ciphertext(row.encrypted_id_number),
        "bank_account": mask_ciphertext(row.encrypted_bank_account),
        "photo_path": build_file_path(row.id_photo_id),
    }


async def find_profile(
    session: AsyncSession, company_id: UUID, user_id: UUID, *, is_applicant: bool
) -> Profile | None:
    profiles = await session.scalars(
        select(Profile)
        .filter_by(company_id=company_id, user_id=user_id, is_applicant=is_applicant)
        .with_for_update()
    )
    return profiles.one_or_none()


async def get_profile(
    session: AsyncSession, company_id: UUID, user_id: UUID, *, is_applicant: bool
) -> Profile:
    profile = await find_profile(session, company_id, user_id, is_applicant=is_applicant)
    if profile is None:
        raise NotFoundError("not_found", "Those details no longer exist.")
    return profile


async def delete_profile(session: AsyncSession, profile: Profile) -> None:
    await session.delete(profile)
    await session.flush()
    await delete_file(session, profile.id_photo_id)


async def reveal_field(
    session: AsyncSession, member: Member, profile_id: UUID, request: RevealRequest, settings: Settings
) -> str:
    profile = await get_company_entity(session, Profile, profile_id, member.company_id)
    column, action = REVEALED_COLUMNS[request.field]
    ciphertext = await session.scalar(select(column).where(PEOPLE.c.profile_id == profile.id))
    if ciphertext is None:
        raise NotFoundError("not_found", "That detail isn’t available.")
    record_action(session, member, action, subject_id=profile.id, person_id=profile.user_id)
    return decrypt_text(ciphertext, settings)


async def update_own_profile(
    session: AsyncSession,
    member: Member,
    employee_id: UUID,
    request: UpdateProfileRequest,
    settings: Settings,
) -> None:
    """Store the member's own changes, and tell the owner which details changed."""
    user = await lock_user(session, member.user_id)
    check_user_is_unrestricted(user)
    profile = await get_profile(session, member.company_id, member.user_id, is_applicant=False)
    actions = []
    if request.full_name not in (None, profile.full_name):
        profile.full_name = user.full_name = request.full_name
        actions.append(AuditAction.name_changed)
    if request.phone not in (None, profile.phone):
        profile.phone = request.phone
        actions.append(AuditAction.phone_changed)
    bank_account = profile.encrypted_bank_account and decrypt_text(profile.encrypted_bank_account, settings)
    if request.bank_account not in (None, bank_account):
        profile.encrypted_bank_account = encrypt_text(request.bank_account, settings)
        actions.append(AuditAction.bank_account_changed)

    for action in actions:
        record_action(session, member, action, subject_id=employee_id)
        await notify_members(
            session,
            member.company_id,
            OWNERS,
            NotificationKind(action),
            subject_id=employee_id,
            actor_id=member.user_id,
        )
    publish_event(session, EventType.team_changed, Audience(company_id=member.company_id))
