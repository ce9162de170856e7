"""Hires the demo company's staff, and leaves some applications and invites open."""

from datetime import timedelta
from random import Random
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.demo.pictures import draw_id_card
from shoplark.core.permissions import Member
from shoplark.files.models import FilePurpose
from shoplark.files.schemas import build_file_path
from shoplark.files.service import create_file
from shoplark.hiring.applications import submit_application
from shoplark.hiring.decisions import approve_application, reject_application
from shoplark.hiring.invites import create_invite, revoke_invite
from shoplark.hiring.schemas import ApproveApplicationRequest, CreateInviteRequest, SubmitApplicationRequest
from shoplark.notifications.service import mark_notifications_read
from shoplark.settings import Settings

TERMS_BY_ROLE: dict[str, dict[str, Any]] = {
    "manager": {"monthly_salary": "3600.00", "annual_leave_days": 20},
    "cashier": {"hourly_rate": "17.50", "annual_leave_days": 12},
}


async def apply_for_position(
    session: AsyncSession,
    owner: Member,
    user_id: UUID,
    login: dict[str, str],
    store_id: UUID,
    settings: Settings,
) -> None:
    """Submit the application of `login`, then decide it as its "application" entry says."""
    random = Random(login["email"])
    is_approved = login["application"] == "approved"
    invite = await create_invite(session, owner, CreateInviteRequest(role=login["role"], store_id=store_id))
    photo = await create_file(
        session,
        draw_id_card(login["fullName"]),
        settings,
        purpose=FilePurpose.id_photo,
        uploader_id=user_id,
        company_id=None,
    )
    request = SubmitApplicationRequest(
        invite_code=invite.code,
        full_name=login["fullName"],
        phone=f"(555) 010-01{random.randrange(10, 100)}",
        id_number=f"D{random.randrange(10**7, 10**8)}",
        bank_account=str(random.randrange(10**11, 10**12)),
        start_date=owner.get_today() + timedelta(days=-random.randrange(120, 500) if is_approved else 10),
        photo_path=build_file_path(photo.id),
    )
    application = await submit_application(session, user_id, invite, request, settings)

    if is_approved:
        terms = ApproveApplicationRequest(
            role=login["role"], store_id=store_id, **TERMS_BY_ROLE[login["role"]]
        )
        await approve_application(session, owner, application.id, terms)
        await mark_notifications_read(session, owner, None)
    elif login["application"] == "rejected":
        await reject_application(session, owner, application.id, "The ID photo is hard to read.")


async def create_unused_invites(session: AsyncSession, owner: Member, store_id: UUID) -> None:
    revoked_invite = await create_invite(
        session, owner, CreateInviteRequest(role="cashier", store_id=store_id)
    )
    await revoke_invite(session, owner, revoked_invite.id)
    await create_invite(session, owner, CreateInviteRequest(role="manager", store_id=store_id))
