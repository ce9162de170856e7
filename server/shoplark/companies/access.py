"""Request dependencies that select and authorize the caller's membership."""

from typing import Annotated, Any
from uuid import UUID

from fastapi import Header, Security
from fastapi.security import SecurityScopes
from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.accounts.access import AccessClaims
from shoplark.accounts.models import AuthSession
from shoplark.accounts.service import check_auth_session
from shoplark.accounts.tokens import TokenClaims
from shoplark.companies.memberships import SELECT_MEMBERS, build_member
from shoplark.companies.models import Membership
from shoplark.companies.queue_access import match_grace_period
from shoplark.core.database import DatabaseSession
from shoplark.core.errors import ForbiddenError, InvalidInputError
from shoplark.core.permissions import Member, Permission

CompanyIdHeader = Annotated[
    UUID | None, Header(alias="X-Company-Id", description="Optional for a user with exactly one company.")
]

# Joining the auth session checks the token and reads the role in one round trip.
SELECT_SESSION_MEMBERS = SELECT_MEMBERS.join(AuthSession, AuthSession.user_id == Membership.user_id).where(
    AuthSession.id == bindparam("auth_session_id"), Membership.active
)


async def find_member(session: AsyncSession, claims: TokenClaims, company_id: UUID | None) -> Member | None:
    """Return the membership in `company_id`, or else the only one. None means that the user has none."""
    connection = await session.connection()
    rows = await connection.execute(SELECT_SESSION_MEMBERS, {"auth_session_id": claims.auth_session_id})
    members = [build_member(row) for row in rows if company_id in (None, row.company_id)]
    if len(members) > 1:
        raise InvalidInputError("company_required", "Choose one of your companies.")
    if members:
        return members[0]
    await check_auth_session(session, claims)
    if company_id is not None:
        raise ForbiddenError("wrong_company", "You aren’t a member of that company.")
    return None


async def require_member(session: AsyncSession, claims: TokenClaims, company_id: UUID | None) -> Member:
    if member := await find_member(session, claims, company_id):
        return member
    raise ForbiddenError("no_company", "Create or join a company first.")


async def get_membership(
    required: SecurityScopes,
    claims: AccessClaims,
    session: DatabaseSession,
    company_id: CompanyIdHeader = None,
) -> Member:
    member = await require_member(session, claims, company_id)
    for scope in required.scopes:
        member.check_permission(Permission(scope))
    return member


async def get_queue_sender(
    required: SecurityScopes,
    claims: AccessClaims,
    session: DatabaseSession,
    company_id: CompanyIdHeader = None,
) -> Member:
    """Like `get_membership`, but admit a recently deactivated member, whose `is_active` is False."""
    try:
        return await get_membership(required, claims, session, company_id)
    except ForbiddenError:
        rows = await session.execute(
            SELECT_MEMBERS.where(Membership.user_id == claims.user_id, match_grace_period())
        )
        former_members = [build_member(row) for row in rows if company_id in (None, row.company_id)]
        if len(former_members) != 1:
            raise
        return former_members[0]


def require_permission(permission: Permission) -> Any:
    """Return a `Member` dependency that enforces `permission` and declares it in the OpenAPI file."""
    return Security(get_membership, scopes=[permission])


AnyMember = Annotated[Member, require_permission(Permission.view_company)]
TimeManager = Annotated[Member, require_permission(Permission.manage_time)]
StaffManager = Annotated[Member, require_permission(Permission.manage_staff)]
CompanyManager = Annotated[Member, require_permission(Permission.manage_company)]
