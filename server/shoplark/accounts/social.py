"""Maps a verified external identity to a user."""

from datetime import timedelta
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.accounts.models import SocialIdentity, User
from shoplark.accounts.oidc import SocialSignInError, UserInfo
from shoplark.accounts.service import find_user, insert_user
from shoplark.core.encryption import decrypt_token, encrypt_token
from shoplark.core.errors import ConflictError, ForbiddenError
from shoplark.settings import Settings

LINK_TOKEN_LIFETIME = timedelta(minutes=10)


class IdentityLink(BaseModel):
    issuer: str
    subject: str
    user_id: UUID


async def resolve_social_user(
    session: AsyncSession, issuer: str, claims: UserInfo, settings: Settings
) -> UUID:
    """Return the identity's user, created if needed. An existing account is joined only with its password."""
    # An identity has no row to lock before its first sign-in.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(claims.subject))))
    linked_user_id = await session.scalar(
        select(SocialIdentity.user_id).filter_by(issuer=issuer, subject=claims.subject)
    )
    if linked_user_id is not None:
        return linked_user_id
    if claims.email is None or not claims.email_verified:
        raise ForbiddenError("email_not_verified", "Verify your email address with that provider first.")

    user = await find_user(session, claims.email)
    if user is None:
        full_name = claims.name or claims.email.partition("@")[0]
        user = await insert_user(session, User(email=claims.email, full_name=full_name))
        await link_identity(session, IdentityLink(issuer=issuer, subject=claims.subject, user_id=user.id))
        return user.id
    if user.password_hash is None:
        raise ConflictError(
            "other_sign_in_method", "That email signs in with another provider. Use that one."
        )
    link = IdentityLink(issuer=issuer, subject=claims.subject, user_id=user.id)
    raise ConflictError(
        "password_required",
        "That email already has an account. Enter its password to connect the two.",
        details={"email": user.email, "linkToken": encrypt_token(link, settings)},
    )


def read_link_token(link_token: str, settings: Settings) -> IdentityLink:
    link = decrypt_token(link_token, IdentityLink, LINK_TOKEN_LIFETIME, settings)
    if link is None:
        raise SocialSignInError
    return link


async def link_identity(session: AsyncSession, link: IdentityLink) -> None:
    await session.execute(insert(SocialIdentity).values(dict(link)).on_conflict_do_nothing())
