"""ASGI middleware for request size limits and transport security."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from shoplark.core.errors import ForbiddenError

MAX_BODY_BYTES = 1024 * 1024
MAX_BODY_BYTES_BY_PATH = {"/files": 15 * 1024 * 1024, "/product-imports": 15 * 1024 * 1024}

CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'self'",
        "img-src 'self' data: blob:",
        # react-native-web and Reanimated create their style elements at run time.
        "style-src 'self' 'unsafe-inline'",
        "object-src 'none'",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'none'",
    ]
)
DEFAULT_RESPONSE_HEADERS = {
    b"cache-control": b"no-store",
    b"content-security-policy": CONTENT_SECURITY_POLICY.encode(),
    b"referrer-policy": b"no-referrer",
    # Browsers ignore this header on a cleartext connection.
    b"strict-transport-security": b"max-age=31536000",
    b"x-content-type-options": b"nosniff",
}


class BodyLimitMiddleware:
    """Refuses an oversized body before it is buffered.

    Starlette's own limit answers in plain text; this one goes through the error handlers.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = MAX_BODY_BYTES_BY_PATH.get(scope["path"], MAX_BODY_BYTES)
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes > max_bytes:
                raise HTTPException(413)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise HTTPException(413)
            return message

        await self.app(scope, receive_within_limit, send)


class RequireHttpsMiddleware:
    """Refuses cleartext requests. A redirect would let a misconfigured client keep leaking its token."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        # A load balancer probes /health behind the TLS proxy.
        if scope.get("scheme") in ("http", "ws") and scope["path"] != "/health":
            error = ForbiddenError("https_required", "Use the secure (https) address of this server.")
            await error.build_response()(scope, receive, send)
            return
        await self.app(scope, receive, send)


class DefaultHeadersMiddleware:
    """Adds `DEFAULT_RESPONSE_HEADERS` to every response that does not set them itself."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                own_names = {name for name, _ in message["headers"]}
                defaults = [
                    header for header in DEFAULT_RESPONSE_HEADERS.items() if header[0] not in own_names
                ]
                message["headers"] = [*message["headers"], *defaults]
            await send(message)

        await self.app(scope, receive, send_with_headers)
