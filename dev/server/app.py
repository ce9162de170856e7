"""The development entry point: the real API behind fault injection, plus the routes under `/dev`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.server.databases import DevDatabaseSettings
from dev.server.fault_injection import FaultInjectionMiddleware, create_fault_router
from shoplark.app import create_app
from shoplark.settings import Settings


class DevSettings(DevDatabaseSettings, Settings):
    jwt_secret: SecretStr = SecretStr("development-only-secret-development-only-secret")
    bcrypt_rounds: int = 4
    require_https: bool = False


def create_dev_app(settings: Settings | None = None) -> FastAPI:
    api = create_app(settings or DevSettings())
    fault_injection = FaultInjectionMiddleware(api)

    # A mounted application receives no lifespan events of its own.
    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        async with api.router.lifespan_context(api):
            yield

    app = FastAPI(lifespan=lifespan, openapi_url=None)
    app.include_router(create_fault_router(fault_injection), prefix="/dev")
    app.mount("", fault_injection)
    # Vite serves the desktop app from another port. In production both share one origin.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
