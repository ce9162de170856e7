from fastapi import APIRouter, Response

from shoplark.accounts import service
from shoplark.accounts.access import CurrentUser
from shoplark.accounts.schemas import (
    AccountResponse,
    RefreshTokenRequest,
    SignInRequest,
    SignUpRequest,
    TokenResponse,
)
from shoplark.accounts.tokens import InvalidTokenError, decode_token
from shoplark.companies.memberships import list_memberships
from shoplark.core.database import DatabaseSession
from shoplark.core.dependencies import AppSettings

router = APIRouter(tags=["accounts"])


@router.post("/auth/signup", status_code=201)
async def sign_up(request: SignUpRequest, session: DatabaseSession, settings: AppSettings) -> TokenResponse:
    user = await service.create_user(session, request, settings)
    return await service.start_auth_session(session, user.id, settings)


@router.post("/auth/login")
async def sign_in(request: SignInRequest, session: DatabaseSession, settings: AppSettings) -> TokenResponse:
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
async def get_account(user: CurrentUser, session: DatabaseSession) -> AccountResponse:
    """Return the signed-in user and everything the app needs to open each of their companies."""
    return AccountResponse(
        id=user.id,
        email=user.email,
        full_name=user.full_name,
        memberships=await list_memberships(session, user.id),
    )
