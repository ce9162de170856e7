from fastapi import APIRouter, Response

from shoplark.accounts import service
from shoplark.accounts.access import PossiblyErasedUser
from shoplark.accounts.limits import build_sign_up_limit, limit_password_attempts
from shoplark.accounts.schemas import (
    AccountResponse,
    AuthOptionsResponse,
    RefreshTokenRequest,
    SignInRequest,
    SignUpRequest,
    TokenResponse,
)
from shoplark.accounts.tokens import InvalidTokenError, decode_token
from shoplark.companies.memberships import list_memberships
from shoplark.companies.queue_access import list_former_company_ids
from shoplark.core.database import DatabaseSession
from shoplark.core.dependencies import AppRateLimiter, AppSettings, ClientAddress, OptionalMailer

router = APIRouter(tags=["accounts"])


@router.get("/auth/options")
async def get_auth_options(settings: AppSettings, mailer: OptionalMailer) -> AuthOptionsResponse:
    """Return what the operator has configured, so that the app offers only what works."""
    return AuthOptionsResponse(can_send_mail=mailer is not None, providers=settings.identity_providers)


@router.post("/auth/signup", status_code=201)
async def sign_up(
    request: SignUpRequest,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
    address: ClientAddress,
) -> TokenResponse:
    await rate_limiter.count_attempt(build_sign_up_limit(settings), address)
    user = await service.create_user(session, request, settings)
    return await service.start_auth_session(session, user.id, settings)


@router.post("/auth/login")
async def sign_in(
    request: SignInRequest,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
    address: ClientAddress,
) -> TokenResponse:
    async with limit_password_attempts(rate_limiter, request.email, address):
        user = await service.authenticate_user(session, request)
    return await service.start_auth_session(session, user.id, settings)


@router.post("/auth/refresh", response_model=TokenResponse)
async def refresh_tokens(
    request: RefreshTokenRequest, session: DatabaseSession, settings: AppSettings
) -> TokenResponse | Response:
    claims = decode_token(request.refresh_token, "refresh", settings)
    tokens = await service.rotate_tokens(session, claims, settings)
    # The error is returned, not raised, so that the revocation is committed.
    return tokens or InvalidTokenError().build_response()


@router.post("/auth/logout", status_code=204)
async def sign_out(request: RefreshTokenRequest, session: DatabaseSession, settings: AppSettings) -> None:
    await service.revoke_auth_session(session, decode_token(request.refresh_token, "refresh", settings))


@router.get("/me")
async def get_account(user: PossiblyErasedUser, session: DatabaseSession) -> AccountResponse:
    """Return the signed-in user and everything the app needs to open each of their companies."""
    return AccountResponse(
        id=user.id,
        email=user.email,
        full_name=user.full_name,
        deletion_due_at=user.deletion_due_at,
        is_erased=user.is_erased,
        has_password=user.password_hash is not None,
        memberships=await list_memberships(session, user.id),
        former_company_ids=await list_former_company_ids(session, user.id),
    )
