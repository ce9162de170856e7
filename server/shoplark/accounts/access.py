"""Request dependencies that authenticate a user."""

from typing import Annotated

from fastapi import Depends, Security
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from shoplark.accounts.models import User
from shoplark.accounts.service import check_auth_session
from shoplark.accounts.tokens import InvalidTokenError, TokenClaims, decode_token
from shoplark.core.database import DatabaseSession
from shoplark.core.dependencies import AppSettings

# The OpenAPI scope of a route that any signed-in user may call, with or without a company.
SIGNED_IN_SCOPE = "signed_in"

bearer_scheme = HTTPBearer(scheme_name="accessToken", auto_error=False)


async def get_access_claims(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)], settings: AppSettings
) -> TokenClaims:
    if credentials is None:
        raise InvalidTokenError
    return decode_token(credentials.credentials, "access", settings)


# The signature and expiry are verified; whether the session is revoked is not.
AccessClaims = Annotated[TokenClaims, Depends(get_access_claims)]


async def get_current_user(claims: AccessClaims, session: DatabaseSession) -> User:
    await check_auth_session(session, claims)
    return await session.get_one(User, claims.user_id)


CurrentUser = Annotated[User, Security(get_current_user, scopes=[SIGNED_IN_SCOPE])]
