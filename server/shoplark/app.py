"""The application factory: `uvicorn --factory shoplark.app:create_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from shoplark.accounts.routes import router as accounts_router
from shoplark.catalog.routes import router as catalog_router
from shoplark.companies.routes import router as companies_router
from shoplark.core.database import create_engine, create_session_factory
from shoplark.core.error_handlers import add_error_handlers
from shoplark.core.errors import ErrorResponse
from shoplark.core.health import router as health_router
from shoplark.core.middleware import BodyLimitMiddleware, DefaultHeadersMiddleware, RequireHttpsMiddleware
from shoplark.dashboard.routes import router as dashboard_router
from shoplark.files.routes import router as files_router
from shoplark.inventory.routes import router as inventory_router
from shoplark.live.broker import EventBroker
from shoplark.live.routes import router as live_router
from shoplark.sales.routes import router as sales_router
from shoplark.settings import Settings

ROUTERS = [
    sales_router,
    catalog_router,
    dashboard_router,
    inventory_router,
    accounts_router,
    companies_router,
    files_router,
    live_router,
    health_router,
]


def create_app(settings: Settings | None = None) -> FastAPI:
    """Build the API. Without `settings`, they are read from the environment."""
    settings = settings or Settings()
    engine = create_engine(settings.database_url, pool_size=settings.database_pool_size)
    event_broker = EventBroker(settings.database_url)

    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        # Otherwise each full garbage collection traverses every imported module, stalling all requests.
        gc.freeze()
        async with event_broker.run_listener():
            yield
        await engine.dispose()

    app = FastAPI(
        title="Shoplark",
        version="0.1.0",
        lifespan=lifespan,
        # The interactive documentation loads scripts from a CDN, which the content security policy forbids.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse, "description": "Refusal"}},
    )
    app.state.settings = settings
    app.state.session_factory = create_session_factory(engine)
    app.state.event_broker = event_broker

    for router in ROUTERS:
        app.include_router(router)
    if settings.web_directory is not None:
        app.frontend("/app", directory=settings.web_directory, fallback="index.html")

    add_error_handlers(app)
    app.add_middleware(GZipMiddleware, minimum_size=4096, compresslevel=4)
    app.add_middleware(BodyLimitMiddleware)
    if settings.require_https:
        app.add_middleware(RequireHttpsMiddleware)
    app.add_middleware(DefaultHeadersMiddleware)
    return app
