"""Request dependencies that authenticate a user."""

from collections.abc import Awaitable, Callable
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Security
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from shoplark.accounts.limits import limit_password_attempts
from shoplark.accounts.models import AuthSession, User
from shoplark.accounts.service import (
    check_auth_session,
    check_password,
    check_user_is_unrestricted,
    lock_user,
)
from shoplark.accounts.tokens import InvalidTokenError, TokenClaims, decode_token
from shoplark.core.database import DatabaseSession
from shoplark.core.dependencies import AppRateLimiter, AppSettings, ClientAddress
from shoplark.core.errors import ForbiddenError
from shoplark.core.time import get_current_time

# The OpenAPI scope of a route that any signed-in user may call, with or without a company.
SIGNED_IN_SCOPE = "signed_in"
RECENT_SIGN_IN_AGE = timedelta(minutes=5)

bearer_scheme = HTTPBearer(scheme_name="accessToken", auto_error=False)


async def get_access_claims(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)], settings: AppSettings
) -> TokenClaims:
    if credentials is None:
        raise InvalidTokenError
    return decode_token(credentials.credentials, "access", settings)


# The signature and expiry are verified; whether the session is revoked is not.
AccessClaims = Annotated[TokenClaims, Depends(get_access_claims)]


async def get_session_user(claims: AccessClaims, session: DatabaseSession) -> User:
    await check_auth_session(session, claims)
    return await session.get_one(User, claims.user_id)


# An erased account keeps its sessions while its devices may still send queued items.
PossiblyErasedUser = Annotated[User, Security(get_session_user, scopes=[SIGNED_IN_SCOPE])]


async def get_current_user(claims: AccessClaims, session: DatabaseSession) -> User:
    user = await get_session_user(claims, session)
    if user.is_erased:
        raise InvalidTokenError
    return user


# For the few routes that stay open during the user's own deletion request.
PossiblyRestrictedUser = Annotated[User, Security(get_current_user, scopes=[SIGNED_IN_SCOPE])]


async def get_unrestricted_user(user: PossiblyRestrictedUser) -> User:
    check_user_is_unrestricted(user)
    return user


CurrentUser = Annotated[User, Depends(get_unrestricted_user)]


async def lock_current_user(
    user: PossiblyRestrictedUser, claims: AccessClaims, session: DatabaseSession
) -> User:
    """Lock the user's row, and refuse if the account was erased before the lock was granted."""
    await lock_user(session, user.id)
    return await get_current_user(claims, session)


LockedPossiblyRestrictedUser = Annotated[User, Depends(lock_current_user)]


async def lock_unrestricted_user(user: LockedPossiblyRestrictedUser) -> User:
    check_user_is_unrestricted(user)
    return user


# For routes that store the caller's personal data, which a concurrent deletion request must not miss.
LockedUser = Annotated[User, Depends(lock_unrestricted_user)]

ConfirmIdentity = Callable[[str | None], Awaitable[None]]


async def get_identity_check(
    claims: AccessClaims, session: DatabaseSession, rate_limiter: AppRateLimiter, address: ClientAddress
) -> ConfirmIdentity:
    async def confirm_identity(password: str | None) -> None:
        user = await get_current_user(claims, session)
        if user.password_hash is not None:
            async with limit_password_attempts(rate_limiter, user.email, address):
                await check_password(session, user, password)
            return
        auth_session = await session.get_one(AuthSession, claims.auth_session_id)
        if auth_session.created_at < get_current_time() - RECENT_SIGN_IN_AGE:
            raise ForbiddenError("recent_sign_in_required", "Sign in again to confirm that it’s you.")

    return confirm_identity


# For actions that an unattended, signed-in device must not allow.
IdentityCheck = Annotated[ConfirmIdentity, Depends(get_identity_check)]
