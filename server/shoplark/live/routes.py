"""The `/live` WebSocket. The protocol is described in docs/api.md."""

import asyncio
import json
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from shoplark.accounts.tokens import TokenClaims, decode_token
from shoplark.companies.access import find_member
from shoplark.core.database import begin_transaction
from shoplark.core.dependencies import AppSettings
from shoplark.core.errors import ApiError, UnauthorizedError
from shoplark.core.schemas import Schema
from shoplark.core.time import get_current_time
from shoplark.live.broker import EventBroker, Subscription

router = APIRouter()

HANDSHAKE_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 20
READY_MESSAGE = json.dumps({"type": "ready"})
HEARTBEAT_MESSAGE = json.dumps({"type": "heartbeat"})
# A refusal closes the socket with this offset plus the HTTP status: 4401, 4403.
REFUSAL_CLOSE_CODE_OFFSET = 4000


class Handshake(Schema):
    access_token: str
    company_id: UUID | None = None


@router.websocket("/live")
async def stream_events(socket: WebSocket, settings: AppSettings) -> None:
    await socket.accept()
    with suppress(WebSocketDisconnect):
        try:
            handshake = await receive_handshake(socket)
            claims = decode_token(handshake.access_token, "access", settings)
            # The socket is authorized only as long as its access token is valid.
            with suppress(TimeoutError):
                async with asyncio.timeout((claims.expires_at - get_current_time()).total_seconds()):
                    await serve_subscription(socket, claims, handshake.company_id)
        except ApiError as error:
            await socket.close(REFUSAL_CLOSE_CODE_OFFSET + error.status_code, error.body.code)
        else:
            await socket.close(status.WS_1012_SERVICE_RESTART)


async def receive_handshake(socket: WebSocket) -> Handshake:
    """Read the token from the first message; a token in the URL would be written to access logs."""
    try:
        message = await asyncio.wait_for(socket.receive(), HANDSHAKE_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return Handshake.model_validate_json(message.get("text") or "")
    except (TimeoutError, ValidationError) as error:
        raise UnauthorizedError("invalid_handshake", "Sign in to continue.") from error


async def serve_subscription(socket: WebSocket, claims: TokenClaims, company_id: UUID | None) -> None:
    broker: EventBroker = socket.app.state.event_broker
    await broker.is_listening.wait()
    # Subscribing before the access check leaves no gap in which a revocation would be missed.
    with broker.open_subscription(claims.user_id) as subscription:
        async with begin_transaction(socket.app.state.session_factory) as session:
            subscription.member = await find_member(session, claims, company_id)
        await socket.send_text(READY_MESSAGE)
        await forward_events(socket, subscription)


async def forward_events(socket: WebSocket, subscription: Subscription) -> None:
    """Return when the broker closes `subscription`; raise WebSocketDisconnect when the client leaves."""
    tasks = [
        asyncio.create_task(send_messages(socket, subscription)),
        asyncio.create_task(wait_for_disconnect(socket)),
    ]
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        await asyncio.gather(*finished_tasks)
    finally:
        for task in tasks:
            task.cancel()


async def send_messages(socket: WebSocket, subscription: Subscription) -> None:
    while True:
        try:
            async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                message = await subscription.messages.get()
        except TimeoutError:
            # JavaScript cannot see protocol pings, so the client needs a message to detect a dead link.
            message = HEARTBEAT_MESSAGE
        if message is None:
            return
        await socket.send_text(message)


async def wait_for_disconnect(socket: WebSocket) -> None:
    while (await socket.receive())["type"] != "websocket.disconnect":
        pass
    raise WebSocketDisconnect
