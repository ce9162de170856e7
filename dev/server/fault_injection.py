"""A switch that makes the development server slow, unreachable or refusing: `GET` and `PUT /dev/fault`."""

import asyncio
from enum import StrEnum, auto

from fastapi import APIRouter
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from shoplark.core.errors import ConflictError
from shoplark.core.schemas import Schema


class FaultMode(StrEnum):
    none = auto()
    delay = auto()
    offline = auto()
    refusal = auto()


class Fault(Schema):
    mode: FaultMode = FaultMode.none
    delay_seconds: float = 4


class FaultInjectionMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.fault = Fault()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "websocket":
            await self.app(scope, receive, self.wrap_socket_send(send))
        elif self.fault.mode is FaultMode.offline:
            # Promising a body and sending none makes the server drop the connection.
            await send({"type": "http.response.start", "status": 200, "headers": [(b"content-length", b"1")]})
        elif self.fault.mode is FaultMode.refusal and scope["method"] != "GET":
            error = ConflictError("injected_refusal", "The development server is set to refuse changes.")
            await error.build_response()(scope, receive, send)
        else:
            if self.fault.mode is FaultMode.delay:
                await asyncio.sleep(self.fault.delay_seconds)
            await self.app(scope, receive, send)

    def wrap_socket_send(self, send: Send) -> Send:
        async def send_unless_offline(message: Message) -> None:
            if self.fault.mode is FaultMode.offline and message["type"] == "websocket.send":
                raise ConnectionResetError("fault mode is offline")
            await send(message)

        return send_unless_offline


def create_fault_router(middleware: FaultInjectionMiddleware) -> APIRouter:
    router = APIRouter()

    @router.get("/fault")
    async def get_fault() -> Fault:
        return middleware.fault

    @router.put("/fault")
    async def set_fault(fault: Fault) -> Fault:
        middleware.fault = fault
        return fault

    return router
