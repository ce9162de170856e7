import asyncio
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.accounts.access import CurrentUser
from shoplark.accounts.limits import FAILURES_PER_ADDRESS
from shoplark.accounts.schemas import EmailRequest
from shoplark.companies.access import StaffManager
from shoplark.core.database import DatabaseSession
from shoplark.core.dependencies import AppRateLimiter, AppSettings, ClientAddress, RequiredMailer
from shoplark.core.errors import UnavailableError
from shoplark.core.mail import try_send_mail
from shoplark.core.pagination import Page, PageQuery
from shoplark.core.rate_limits import RateLimit, RateLimiter
from shoplark.hiring import invites
from shoplark.hiring.models import InviteCode
from shoplark.hiring.schemas import CreateInviteRequest, InviteLookupRequest, InviteResponse, Position

router = APIRouter(tags=["hiring"])


UNKNOWN_CODES_PER_USER = RateLimit("unknown_codes_per_user", 10, timedelta(minutes=15))
INVITE_MAILS_PER_USER = RateLimit("invite_mails_per_user", 30, timedelta(hours=1))


async def lock_invite_within_limits(
    session: AsyncSession, code: str, rate_limiter: RateLimiter, user_id: UUID, address: str
) -> InviteCode:
    async with (
        rate_limiter.count_failures(FAILURES_PER_ADDRESS, address),
        rate_limiter.count_failures(UNKNOWN_CODES_PER_USER, user_id),
    ):
        return await invites.lock_invite_by_code(session, code)


@router.post("/invite-codes/lookup")
async def look_up_invite(
    request: InviteLookupRequest,
    session: DatabaseSession,
    user: CurrentUser,
    rate_limiter: AppRateLimiter,
    address: ClientAddress,
) -> Position:
    """Return what a code offers, without using it up."""
    invite = await lock_invite_within_limits(session, request.invite_code, rate_limiter, user.id, address)
    await invites.check_user_can_apply(session, invite, user.id)
    return await invites.describe_position(session, invite)


@router.post("/invite-codes", status_code=201)
async def create_invite(
    request: CreateInviteRequest, session: DatabaseSession, settings: AppSettings, member: StaffManager
) -> InviteResponse:
    invite = await invites.create_invite(session, member, request)
    return await invites.get_invite(session, member, invite.id, settings)


@router.get("/invite-codes")
async def list_invites(
    query: Annotated[PageQuery, Query()],
    session: DatabaseSession,
    settings: AppSettings,
    member: StaffManager,
) -> Page[InviteResponse]:
    return await invites.list_invites(session, member, query, settings)


@router.get("/invite-codes/{invite_code_id}")
async def get_invite(
    invite_code_id: UUID, session: DatabaseSession, settings: AppSettings, member: StaffManager
) -> InviteResponse:
    return await invites.get_invite(session, member, invite_code_id, settings)


@router.post("/invite-codes/{invite_code_id}/revoke", status_code=204)
async def revoke_invite(invite_code_id: UUID, session: DatabaseSession, member: StaffManager) -> None:
    await invites.revoke_invite(session, member, invite_code_id)


@router.post("/invite-codes/{invite_code_id}/email", status_code=204)
async def email_invite(
    invite_code_id: UUID,
    request: EmailRequest,
    session: DatabaseSession,
    settings: AppSettings,
    member: StaffManager,
    mailer: RequiredMailer,
    rate_limiter: AppRateLimiter,
) -> None:
    """Answer once the mail server has accepted the mail. The address is not stored."""
    mail = await invites.build_invite_mail(session, member, invite_code_id, request.email, settings)
    await rate_limiter.count_attempt(INVITE_MAILS_PER_USER, member.user_id)
    if not await asyncio.to_thread(try_send_mail, mailer, mail):
        raise UnavailableError(
            "mail_failed", "The email couldn’t be sent. Try again, or share the link instead."
        )
