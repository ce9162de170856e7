"""Social sign-in. The flow is described in docs/api.md."""

from datetime import timedelta
from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Query
from fastapi.responses import RedirectResponse
from httpx2 import AsyncClient
from pydantic import BaseModel, Field

from shoplark.accounts import service, social
from shoplark.accounts.limits import FAILURES_PER_ADDRESS, limit_password_attempts
from shoplark.accounts.oidc import OidcClient, SocialSignInError
from shoplark.accounts.schemas import LinkIdentityRequest, SocialSignInRequest, TokenResponse
from shoplark.core.database import DatabaseSession
from shoplark.core.dependencies import AppRateLimiter, AppSettings, ClientAddress, OutboundHttpClient
from shoplark.core.encryption import decrypt_token, encrypt_token
from shoplark.core.errors import InvalidInputError, NotFoundError, UnavailableError
from shoplark.settings import Settings

router = APIRouter(tags=["accounts"])

CALLBACK_PATH = "/auth/social/callback"
PHONE_REDIRECT_URI = "com.shoplark.app:/sign-in"
AUTHORIZATION_LIFETIME = timedelta(minutes=15)


class AuthorizationRequest(BaseModel):
    """The app's OAuth 2.0 authorization request, under that protocol's parameter names."""

    client_id: str = Field(max_length=100, description="The provider's id from `GET /auth/options`.")
    redirect_uri: str = Field(max_length=500)
    state: str = Field(max_length=200)
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")


def build_oidc_client(provider_id: str, settings: Settings, http_client: AsyncClient) -> OidcClient:
    for provider in settings.identity_providers:
        if provider.id == provider_id:
            return OidcClient(provider, settings.public_url + CALLBACK_PATH, http_client)
    raise NotFoundError("unknown_provider", "That way to sign in isn’t available.")


def redirect_to_app(request: AuthorizationRequest, **result: str) -> RedirectResponse:
    return RedirectResponse(f"{request.redirect_uri}?{urlencode({'state': request.state, **result})}", 302)


@router.get("/auth/social/authorize", status_code=302, response_class=RedirectResponse)
async def start_authorization(
    request: Annotated[AuthorizationRequest, Query()], settings: AppSettings, http_client: OutboundHttpClient
) -> RedirectResponse:
    """Send the browser to the provider."""
    if request.redirect_uri not in (PHONE_REDIRECT_URI, f"{settings.desktop_url}/sign-in-complete.html"):
        raise InvalidInputError("invalid_redirect", "That sign-in link isn’t valid.")
    client = build_oidc_client(request.client_id, settings, http_client)
    try:
        state = encrypt_token(request, settings)
        url = await client.build_authorization_url(state=state, code_challenge=request.code_challenge)
    except UnavailableError:
        return redirect_to_app(request, error="temporarily_unavailable")
    return RedirectResponse(url, 302)


@router.get(CALLBACK_PATH, status_code=302, response_class=RedirectResponse)
async def finish_authorization(
    state: str, settings: AppSettings, code: str | None = None
) -> RedirectResponse:
    """Pass the provider's answer on to the app that started the sign-in."""
    request = decrypt_token(state, AuthorizationRequest, AUTHORIZATION_LIFETIME, settings)
    if request is None:
        raise SocialSignInError
    return redirect_to_app(request, code=code) if code else redirect_to_app(request, error="access_denied")


@router.post("/auth/social")
async def sign_in_with_provider(
    request: SocialSignInRequest,
    session: DatabaseSession,
    settings: AppSettings,
    http_client: OutboundHttpClient,
    rate_limiter: AppRateLimiter,
    address: ClientAddress,
) -> TokenResponse:
    client = build_oidc_client(request.provider, settings, http_client)
    async with rate_limiter.count_failures(FAILURES_PER_ADDRESS, address):
        claims = await client.exchange_code(request.code, request.code_verifier)
    user_id = await social.resolve_social_user(session, client.provider.issuer, claims, settings)
    return await service.start_auth_session(session, user_id, settings)


@router.post("/auth/social/link")
async def link_provider(
    request: LinkIdentityRequest,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
    address: ClientAddress,
) -> TokenResponse:
    """Complete a sign-in that was refused with `password_required`."""
    link = social.read_link_token(request.link_token, settings)
    user = await service.get_user(session, link.user_id)
    async with limit_password_attempts(rate_limiter, user.email, address):
        await service.check_password(session, user, request.password)
    await social.link_identity(session, link)
    return await service.start_auth_session(session, user.id, settings)
