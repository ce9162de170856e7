import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.audit.models import AuditAction
from shoplark.audit.service import record_action
from shoplark.companies.memberships import find_membership
from shoplark.companies.models import Company, Store
from shoplark.companies.stores import get_store
from shoplark.core.database import get_company_entity
from shoplark.core.errors import ConflictError, NotFoundError
from shoplark.core.mail import Mail
from shoplark.core.pagination import AnyRow, Page, PageQuery, fetch_page_rows
from shoplark.core.permissions import Member, Role
from shoplark.core.time import get_current_time
from shoplark.employees.people import select_person_name
from shoplark.hiring.models import ApplicationStatus, EntryApplication, InviteCode
from shoplark.hiring.schemas import CreateInviteRequest, InviteResponse, InviteStatus, Position
from shoplark.settings import Settings

# Without the look-alikes 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V.
CODE_ALPHABET = "34679ACDEFGHJKMNPQRTWXY"
CODE_LENGTH = 8
VALIDITY = timedelta(days=7)
UNUSABLE_MESSAGES = {
    InviteStatus.used: "That code has already been used. Ask the owner for a new one.",
    InviteStatus.expired: "That code has expired. Ask the owner for a new one.",
    InviteStatus.revoked: "The owner has withdrawn that code. Ask them for a new one.",
}

SELECT_INVITES = select(
    InviteCode.__table__,
    Store.name.label("store_name"),
    select_person_name(InviteCode.company_id, InviteCode.used_by).label("used_by_name"),
).join_from(InviteCode, Store, Store.id == InviteCode.store_id)


def get_invite_status(invite: InviteCode | AnyRow) -> InviteStatus:
    if invite.used_at is not None:
        return InviteStatus.used
    if invite.revoked_at is not None:
        return InviteStatus.revoked
    return InviteStatus.open if invite.expires_at > get_current_time() else InviteStatus.expired


def check_invite_is_open(invite: InviteCode) -> None:
    if (status := get_invite_status(invite)) is not InviteStatus.open:
        raise ConflictError(f"invite_{status}", UNUSABLE_MESSAGES[status], field="inviteCode")


def build_invite_link(code: str, settings: Settings) -> str:
    return f"{settings.desktop_url}/join/{code}"


def build_invite_response(row: AnyRow, settings: Settings) -> InviteResponse:
    computed_fields = {"status": get_invite_status(row), "link": build_invite_link(row.code, settings)}
    return InviteResponse.model_validate(row._asdict() | computed_fields)


async def create_invite(session: AsyncSession, member: Member, request: CreateInviteRequest) -> InviteCode:
    store = await get_store(session, member, request.store_id)
    invite = InviteCode(
        company_id=member.company_id,
        code="".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH)),
        role=Role(request.role),
        store_id=store.id,
        expires_at=get_current_time() + VALIDITY,
    )
    session.add(invite)
    await session.flush()
    record_action(session, member, AuditAction.invite_created, subject_id=invite.id)
    return invite


async def get_invite(
    session: AsyncSession, member: Member, invite_id: UUID, settings: Settings
) -> InviteResponse:
    await get_company_entity(session, InviteCode, invite_id, member.company_id)
    rows = await session.execute(SELECT_INVITES.where(InviteCode.id == invite_id))
    return build_invite_response(rows.one(), settings)


async def list_invites(
    session: AsyncSession, member: Member, query: PageQuery, settings: Settings
) -> Page[InviteResponse]:
    statement = SELECT_INVITES.where(InviteCode.company_id == member.company_id)
    rows, next_cursor = await fetch_page_rows(
        session, statement, query, sort_key=[InviteCode.created_at, InviteCode.id], descending=True
    )
    return Page(items=[build_invite_response(row, settings) for row in rows], next_cursor=next_cursor)


async def revoke_invite(session: AsyncSession, member: Member, invite_id: UUID) -> None:
    invite = await get_company_entity(session, InviteCode, invite_id, member.company_id, lock=True)
    if invite.used_at is not None:
        raise ConflictError(
            "invite_used", "That invite has been used. You can reject the application instead."
        )
    if invite.revoked_at is None:
        invite.revoked_at = get_current_time()
        record_action(session, member, AuditAction.invite_revoked, subject_id=invite.id)


async def lock_invite_by_code(session: AsyncSession, code: str) -> InviteCode:
    invite = await session.scalar(select(InviteCode).filter_by(code=code).with_for_update(key_share=True))
    if invite is None:
        message = "That code doesn’t match an invite. Check it against the one you were sent."
        raise NotFoundError("invite_unknown", message, field="inviteCode")
    return invite


async def check_user_is_not_member(session: AsyncSession, company_id: UUID, user_id: UUID) -> None:
    membership = await find_membership(session, company_id, user_id)
    if membership is not None and membership.active:
        raise ConflictError("already_member", "You’re already a member of that company.", field="inviteCode")


async def check_user_can_apply(session: AsyncSession, invite: InviteCode, user_id: UUID) -> None:
    check_invite_is_open(invite)
    await check_user_is_not_member(session, invite.company_id, user_id)
    open_application_id = await session.scalar(
        select(EntryApplication.id)
        .filter_by(company_id=invite.company_id, user_id=user_id)
        .where(EntryApplication.status != ApplicationStatus.approved)
    )
    if open_application_id is not None:
        message = "You’ve already applied to that company. Correct or withdraw that application first."
        raise ConflictError("already_applied", message, field="inviteCode")


async def describe_position(session: AsyncSession, invite: InviteCode) -> Position:
    company = await session.get_one(Company, invite.company_id)
    store = await session.get_one(Store, invite.store_id)
    return Position(
        invite_code=invite.code, company_name=company.name, store_name=store.name, role=invite.role
    )


async def build_invite_mail(
    session: AsyncSession, member: Member, invite_id: UUID, recipient: str, settings: Settings
) -> Mail:
    invite = await get_company_entity(session, InviteCode, invite_id, member.company_id)
    if get_invite_status(invite) is not InviteStatus.open:
        raise ConflictError("invite_closed", "That invite no longer works. Create a new one.")
    position = await describe_position(session, invite)
    text = (
        f"{position.company_name} has invited you to join {position.store_name} as a {position.role}.\n\n"
        f"Apply here: {build_invite_link(invite.code, settings)}\n\n"
        f"Or enter the code {invite.code} in the Shoplark app. "
        f"It works once, until {invite.expires_at.astimezone(member.timezone):%d %B %Y}."
    )
    return Mail(recipient, f"Join {position.company_name} on Shoplark", text)
