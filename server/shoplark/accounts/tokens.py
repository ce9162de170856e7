"""Signs and verifies access and refresh tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from typing import Literal
from uuid import UUID

import jwt

from shoplark.accounts.models import AuthSession
from shoplark.accounts.schemas import TokenResponse
from shoplark.core.errors import UnauthorizedError
from shoplark.core.time import get_current_time
from shoplark.settings import Settings

TokenKind = Literal["access", "refresh"]

ALGORITHM = "HS256"
VERIFIED_TOKEN_CACHE_SIZE = 1024
TOKEN_LIFETIMES: dict[TokenKind, timedelta] = {"access": timedelta(minutes=15), "refresh": timedelta(days=60)}


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    auth_session_id: UUID
    generation: int
    expires_at: datetime


class InvalidTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_token", "Sign in to continue.")


def issue_tokens(auth_session: AuthSession, settings: Settings) -> TokenResponse:
    return TokenResponse(
        access_token=encode_token(auth_session, "access", settings),
        refresh_token=encode_token(auth_session, "refresh", settings),
    )


def encode_token(auth_session: AuthSession, kind: TokenKind, settings: Settings) -> str:
    payload = {
        "aud": kind,
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "gen": auth_session.used_generation + 1,
        "exp": get_current_time() + TOKEN_LIFETIMES[kind],
    }
    return jwt.encode(payload, settings.jwt_secret.get_secret_value(), ALGORITHM)


def decode_token(token: str, kind: TokenKind, settings: Settings) -> TokenClaims:
    claims = verify_token(token, kind, settings.jwt_secret.get_secret_value())
    if claims.expires_at <= get_current_time():
        raise InvalidTokenError
    return claims


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def verify_token(token: str, kind: TokenKind, secret: str) -> TokenClaims:
    """Cached, because a device repeats its token on every request. The caller checks the expiry again."""
    try:
        payload = jwt.decode(token, secret, [ALGORITHM], audience=kind)
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return TokenClaims(
        user_id=UUID(payload["sub"]),
        auth_session_id=UUID(payload["sid"]),
        generation=payload["gen"],
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )
