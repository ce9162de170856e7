"""JSON logs with request ids. They contain no addresses, query strings, bodies or exception messages."""

import json
import logging
import time
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("shoplark.requests")
current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage().strip(),
            "requestId": current_request_id.get(),
            **getattr(record, "request_fields", {}),
        }
        if record.exc_info and (error := record.exc_info[1]):
            # The message of a database or validation error can quote personal data.
            entry |= {"exception": type(error).__name__, "stack": traceback.format_tb(error.__traceback__)}
        return json.dumps(entry)


class RequestLogMiddleware:
    """Logs each HTTP request by its route's name, and returns its id as `X-Request-Id`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id, start_time, status = uuid4().hex, time.perf_counter(), 500
        # It is never reset, so that the server's own log of an unhandled exception has it too.
        current_request_id.set(request_id)

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)["X-Request-Id"] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            request_fields = {
                "method": scope["method"],
                "route": getattr(scope.get("route"), "name", None),
                "status": status,
                "durationMs": round(1000 * (time.perf_counter() - start_time)),
            }
            logger.info("Request", extra={"request_fields": request_fields})
