from uuid import UUID

from sqlalchemy import delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.accounts.models import AuthSession, PasswordReset, User
from shoplark.accounts.passwords import hash_password, verify_password
from shoplark.accounts.schemas import SignInRequest, SignUpRequest, TokenResponse
from shoplark.accounts.tokens import InvalidTokenError, TokenClaims, issue_tokens
from shoplark.core.database import translate_constraint_errors
from shoplark.core.errors import ConflictError, ForbiddenError, UnauthorizedError
from shoplark.core.time import get_current_time
from shoplark.live.service import Audience, EventType, publish_event
from shoplark.settings import Settings


async def create_user(session: AsyncSession, request: SignUpRequest, settings: Settings) -> User:
    user = User(
        email=request.email,
        full_name=request.full_name,
        password_hash=await hash_password(request.password, settings),
    )
    return await insert_user(session, user)


async def insert_user(session: AsyncSession, user: User) -> User:
    session.add(user)
    email_error = ConflictError("email_taken", "That email already has an account. Sign in.", field="email")
    with translate_constraint_errors({"uq_users_email": email_error}):
        await session.flush()
    return user


async def get_user(session: AsyncSession, user_id: UUID) -> User:
    return await session.get_one(User, user_id)


def check_user_is_unrestricted(user: User) -> None:
    if user.deletion_due_at is not None:
        raise ForbiddenError("deletion_pending", "Your data is being deleted. Cancel that request first.")


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    return await session.get_one(User, user_id, with_for_update={"key_share": True}, populate_existing=True)


async def find_user(session: AsyncSession, email: str, *, lock: bool = False) -> User | None:
    statement = select(User).where(User.email == email)
    return (
        await session.scalars(statement.with_for_update(key_share=True) if lock else statement)
    ).one_or_none()


async def verify_current_password(session: AsyncSession, user: User, password: str) -> bool:
    """Return whether `password` matches. If so, `user` stays locked, so a concurrent reset comes after."""
    verified_hash = user.password_hash
    if not await verify_password(password, verified_hash):
        return False
    # Locking before bcrypt would queue a burst of guesses, each holding a database connection.
    return (await lock_user(session, user.id)).password_hash == verified_hash


async def check_password(session: AsyncSession, user: User, password: str | None) -> None:
    if password is None or not await verify_current_password(session, user, password):
        raise ForbiddenError("wrong_password", "That password is incorrect.", field="password")


async def set_password(
    session: AsyncSession,
    user: User,
    password: str,
    settings: Settings,
    *,
    kept_session_id: UUID | None = None,
) -> None:
    """Also cancel the user's reset code, and revoke every session except `kept_session_id`."""
    user.password_hash = await hash_password(password, settings)
    await session.execute(delete(PasswordReset).filter_by(user_id=user.id))
    await session.execute(
        delete(AuthSession).where(AuthSession.user_id == user.id, AuthSession.id != kept_session_id)
    )
    publish_event(session, EventType.access_changed, Audience(user_id=user.id))


async def authenticate_user(session: AsyncSession, request: SignInRequest) -> User:
    user = await find_user(session, request.email)
    if user is None or not await verify_current_password(session, user, request.password):
        raise UnauthorizedError("invalid_credentials", "The email or password is incorrect.")
    return user


async def start_auth_session(session: AsyncSession, user_id: UUID, settings: Settings) -> TokenResponse:
    auth_session = AuthSession(user_id=user_id)
    session.add(auth_session)
    await session.flush()
    return issue_tokens(auth_session, settings)


async def check_auth_session(session: AsyncSession, claims: TokenClaims) -> None:
    """Refuse a token whose session has been revoked."""
    if not await session.scalar(select(exists().where(AuthSession.id == claims.auth_session_id))):
        raise InvalidTokenError


async def rotate_tokens(
    session: AsyncSession, claims: TokenClaims, settings: Settings
) -> TokenResponse | None:
    """Exchange a refresh token for the next generation, or revoke its session and return None.

    A token can be exchanged again until its successor is used, so a lost response signs nobody out.
    Reuse after that means that two parties hold the session's tokens.
    """
    auth_session = await session.scalar(
        update(AuthSession)
        .where(AuthSession.id == claims.auth_session_id, AuthSession.used_generation <= claims.generation)
        .values(used_generation=claims.generation, refreshed_at=get_current_time())
        .returning(AuthSession)
    )
    if auth_session is None:
        await revoke_auth_session(session, claims)
        return None
    return issue_tokens(auth_session, settings)


async def revoke_auth_session(session: AsyncSession, claims: TokenClaims) -> None:
    revoked_id = await session.scalar(
        delete(AuthSession).where(AuthSession.id == claims.auth_session_id).returning(AuthSession.id)
    )
    if revoked_id is not None:
        publish_event(session, EventType.access_changed, Audience(user_id=claims.user_id))
