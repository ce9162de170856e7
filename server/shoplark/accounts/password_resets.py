"""Resets a password with a code that is sent by mail."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.accounts.models import PasswordReset, User
from shoplark.accounts.schemas import ResetPasswordRequest
from shoplark.accounts.service import find_user, set_password
from shoplark.core.encryption import hash_with_secret
from shoplark.core.errors import InvalidInputError
from shoplark.core.mail import Mail
from shoplark.core.time import get_current_time
from shoplark.settings import Settings

CODE_DIGITS = 8
CODE_LIFETIME_MINUTES = 15
MAX_CODE_ATTEMPTS = 5


class InvalidResetCodeError(InvalidInputError):
    def __init__(self) -> None:
        message = "That code is wrong or has expired. Check it, or ask for a new one."
        super().__init__("invalid_reset_code", message, field="code")


async def create_reset_mail(session: AsyncSession, email: str, settings: Settings) -> Mail | None:
    """Replace the account's reset code and return the mail that carries it; None if there is no account."""
    user = await find_user(session, email, lock=True)
    if user is None:
        return None
    code = str(secrets.randbelow(10**CODE_DIGITS)).zfill(CODE_DIGITS)
    expires_at = get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    await session.merge(
        PasswordReset(
            user_id=user.id,
            code_hash=hash_with_secret(code, settings),
            expires_at=expires_at,
            attempt_count=0,
        )
    )
    text = (
        f"Enter this code in Shoplark to choose a new password:\n\n{code}\n\n"
        f"It works for {CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, ignore this email."
    )
    return Mail(email, "Your Shoplark password reset code", text)


async def reset_password(session: AsyncSession, request: ResetPasswordRequest, settings: Settings) -> User:
    """Set the new password and return its user, or count a failed attempt and refuse."""
    user = await find_user(session, request.email, lock=True)
    reset = await session.get(PasswordReset, user.id) if user else None
    if user is None or reset is None:
        raise InvalidResetCodeError
    reset.attempt_count += 1
    is_usable = reset.attempt_count <= MAX_CODE_ATTEMPTS and reset.expires_at > get_current_time()
    if not is_usable or not hmac.compare_digest(reset.code_hash, hash_with_secret(request.code, settings)):
        raise InvalidResetCodeError
    await set_password(session, user, request.new_password, settings)
    return user
