"""The application factory: `uvicorn --factory shoplark.app:create_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.responses import RedirectResponse
from httpx2 import AsyncClient

from shoplark.accounts.password_routes import router as password_router
from shoplark.accounts.routes import router as accounts_router
from shoplark.accounts.social_routes import router as social_router
from shoplark.activities.channel_routes import router as channel_router
from shoplark.activities.routes import router as activities_router
from shoplark.attendance.routes import router as attendance_router
from shoplark.audit.routes import router as audit_router
from shoplark.cash_drawers.routes import router as drawers_router
from shoplark.catalog.routes import router as catalog_router
from shoplark.catalog.tax_routes import router as tax_router
from shoplark.companies.routes import router as companies_router
from shoplark.core.database import create_engine, create_session_factory
from shoplark.core.error_handlers import add_error_handlers
from shoplark.core.errors import ErrorResponse
from shoplark.core.health import router as health_router
from shoplark.core.job_context import JobContext
from shoplark.core.logs import RequestLogMiddleware
from shoplark.core.mail import Mailer, SmtpMailer
from shoplark.core.middleware import BodyLimitMiddleware, DefaultHeadersMiddleware, RequireHttpsMiddleware
from shoplark.core.rate_limits import RateLimiter
from shoplark.core.schema_revision import check_schema_revision
from shoplark.dashboard.routes import router as dashboard_router
from shoplark.employees.routes import router as employees_router
from shoplark.files.routes import router as files_router
from shoplark.finance.routes import router as finance_router
from shoplark.hiring.application_routes import router as applications_router
from shoplark.hiring.invite_routes import router as invites_router
from shoplark.inventory.routes import router as inventory_router
from shoplark.jobs import run_scheduler
from shoplark.leave.routes import router as leave_router
from shoplark.live.broker import EventBroker
from shoplark.live.routes import router as live_router
from shoplark.notifications.routes import router as notifications_router
from shoplark.payroll.routes import router as payroll_router
from shoplark.privacy.routes import router as privacy_router
from shoplark.product_imports.routes import router as imports_router
from shoplark.reports.routes import router as reports_router
from shoplark.sales.routes import router as sales_router
from shoplark.scheduling.routes import router as scheduling_router
from shoplark.settings import Settings

ROUTERS = [
    sales_router,
    catalog_router,
    dashboard_router,
    inventory_router,
    accounts_router,
    password_router,
    social_router,
    companies_router,
    employees_router,
    leave_router,
    scheduling_router,
    attendance_router,
    payroll_router,
    tax_router,
    drawers_router,
    finance_router,
    reports_router,
    imports_router,
    invites_router,
    applications_router,
    notifications_router,
    audit_router,
    privacy_router,
    activities_router,
    channel_router,
    files_router,
    live_router,
    health_router,
]

OUTBOUND_TIMEOUT_SECONDS = 10
# At the default of 700, collections that free nothing take a fifth of a large payroll's CPU time.
GC_ALLOCATION_THRESHOLD = 10_000


def create_app(
    settings: Settings | None = None, *, mailer: Mailer | None = None, http_client: AsyncClient | None = None
) -> FastAPI:
    """Build the API. `settings` default to the environment, and the outbound clients to real ones."""
    settings = settings or Settings()
    if mailer is None and settings.smtp_url is not None:
        mailer = SmtpMailer(settings.smtp_url, settings.mail_from)
    http_client = http_client or AsyncClient(timeout=OUTBOUND_TIMEOUT_SECONDS)
    rate_limiter = RateLimiter(settings)
    engine = create_engine(settings.database_url, pool_size=settings.database_pool_size)
    event_broker = EventBroker(settings.database_url)

    session_factory = create_session_factory(engine)
    job_context = JobContext(settings, session_factory, http_client, mailer)

    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        await check_schema_revision(settings.database_url)
        # Otherwise each full garbage collection traverses every imported module, stalling all requests.
        gc.freeze()
        gc.set_threshold(GC_ALLOCATION_THRESHOLD)
        async with http_client, event_broker.run_listener():
            with run_scheduler(job_context):
                yield
        await rate_limiter.engine.dispose()
        await engine.dispose()

    app = FastAPI(
        title="Shoplark",
        version="0.2.0",
        lifespan=lifespan,
        # The interactive documentation loads scripts from a CDN, which the content security policy forbids.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse, "description": "Refusal"}},
    )
    app.state.settings = settings
    app.state.session_factory = session_factory
    app.state.job_context = job_context
    app.state.event_broker = event_broker
    app.state.rate_limiter = rate_limiter
    app.state.mailer = mailer
    app.state.http_client = http_client

    for router in ROUTERS:
        app.include_router(router)
    if settings.web_directory is not None:
        app.frontend("/app", directory=settings.web_directory, fallback="index.html")
        app.add_route("/", lambda _: RedirectResponse("/app/"), include_in_schema=False)

    add_error_handlers(app)
    app.add_middleware(GZipMiddleware, minimum_size=4096, compresslevel=4)
    app.add_middleware(BodyLimitMiddleware)
    if settings.require_https:
        app.add_middleware(RequireHttpsMiddleware)
    app.add_middleware(DefaultHeadersMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app
