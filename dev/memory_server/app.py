"""A stand-in for the API that needs no database: `npm run dev:memory`.

Its only rules are idempotent ids, the stock check and live events. It checks no role.
"""

from fastapi import FastAPI

from dev.memory_server import accounts, activities, dashboard, live, records, sales, staff_time, stock
from dev.memory_server.demo import create_demo_state
from dev.server.app import allow_dev_origins
from dev.server.fault_injection import FaultInjectionMiddleware, create_fault_router
from shoplark.core.error_handlers import add_error_handlers
from shoplark.core.errors import NotFoundError


async def refuse_route() -> None:
    raise NotFoundError("not_in_memory_server", "The in-memory server can’t do this. Use npm run dev.")


def create_memory_app() -> FastAPI:
    api = FastAPI(openapi_url=None)
    api.state.memory = create_demo_state()
    for module in (accounts, activities, dashboard, live, records, sales, staff_time, stock):
        api.include_router(module.router)
    api.add_api_route("/{path:path}", refuse_route, methods=["GET", "POST", "PUT", "PATCH", "DELETE"])
    add_error_handlers(api)

    fault_injection = FaultInjectionMiddleware(api)
    app = FastAPI(openapi_url=None)
    app.include_router(create_fault_router(fault_injection), prefix="/dev")
    app.mount("", fault_injection)
    allow_dev_origins(app)
    return app
