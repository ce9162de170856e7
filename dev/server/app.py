"""The development entry point: the real API behind fault injection, plus the routes under `/dev`."""

import base64
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from httpx2 import ASGITransport, AsyncClient
from pydantic import Field, HttpUrl, SecretStr

from dev.server.databases import DevDatabaseSettings
from dev.server.demo.activities import DEMO_API_KEY
from dev.server.demo.company import DEMO_COMPANY_ID
from dev.server.fake_identity_provider import ISSUER, PROVIDER_SETTINGS, FakeIdentityProvider
from dev.server.fake_mailer import FakeMailer, create_outbox_router
from dev.server.fake_online_channel import CHANNEL_ORIGIN, CHANNEL_SECRET, FakeOnlineChannel
from dev.server.fault_injection import FaultInjectionMiddleware, create_fault_router
from shoplark.app import create_app
from shoplark.settings import IdentityProviderSettings, Settings


class DevSettings(DevDatabaseSettings, Settings):
    jwt_secret: SecretStr = SecretStr("development-only-secret-development-only-secret")
    encryption_keys: SecretStr = SecretStr(
        base64.urlsafe_b64encode(b"development-only-encryption-key!").decode()
    )
    public_url: str = "http://localhost:8000"
    identity_providers: list[IdentityProviderSettings] = Field(default=[PROVIDER_SETTINGS])
    online_channel_url: HttpUrl | None = HttpUrl(f"{CHANNEL_ORIGIN}/activities")
    online_channel_secret: SecretStr = SecretStr(CHANNEL_SECRET)
    bcrypt_rounds: int = 4
    sign_ups_per_hour: int = 1_000_000  # Nearly every app test creates accounts.
    require_https: bool = False


def create_dev_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or DevSettings()
    mailer = FakeMailer()
    identity_provider = FakeIdentityProvider(f"{settings.public_url}/dev/identity")
    channel = FakeOnlineChannel()
    channel.merchants[DEMO_COMPANY_ID].api_key = DEMO_API_KEY
    http_client = AsyncClient(
        mounts={ISSUER: ASGITransport(identity_provider.app), CHANNEL_ORIGIN: ASGITransport(channel.app)}
    )
    api = create_app(settings, mailer=mailer, http_client=http_client)
    channel.api_client = AsyncClient(transport=ASGITransport(api), base_url=settings.public_url)
    fault_injection = FaultInjectionMiddleware(api)

    # A mounted application receives no lifespan events of its own.
    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        async with api.router.lifespan_context(api):
            yield

    app = FastAPI(lifespan=lifespan, openapi_url=None)
    app.include_router(create_fault_router(fault_injection), prefix="/dev")
    app.include_router(create_outbox_router(mailer), prefix="/dev")
    app.mount("/dev/identity", identity_provider.app)
    app.mount("/dev/channel", channel.app)
    app.mount("", fault_injection)
    allow_dev_origins(app)
    return app


def allow_dev_origins(app: FastAPI) -> None:
    """Vite serves the desktop app from another port. In production both share one origin."""
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
