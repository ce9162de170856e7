"""The `/live` WebSocket. The protocol is described in docs/api.md."""

import asyncio
import json
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from shoplark.accounts.service import check_auth_session
from shoplark.accounts.tokens import TokenClaims, decode_token
from shoplark.companies.access import find_member
from shoplark.core.database import SessionFactory
from shoplark.core.dependencies import AppSettings
from shoplark.core.errors import ApiError, UnauthorizedError
from shoplark.core.permissions import Member
from shoplark.core.schemas import Schema
from shoplark.core.time import get_current_time
from shoplark.live.broker import EventBroker, Subscription
from shoplark.settings import Settings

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
            claims, member = await authenticate_socket(socket, settings)
        except ApiError as error:
            await socket.close(REFUSAL_CLOSE_CODE_OFFSET + error.status_code, error.body.code)
            return

        # The socket is authorized only as long as its access token is valid.
        with suppress(TimeoutError):
            async with asyncio.timeout((claims.expires_at - get_current_time()).total_seconds()):
                await forward_events(socket, claims.user_id, member)
        await socket.close(status.WS_1012_SERVICE_RESTART)


async def authenticate_socket(socket: WebSocket, settings: Settings) -> tuple[TokenClaims, Member | None]:
    """Read the token from the first message; a token in the URL would be written to access logs."""
    try:
        message = await asyncio.wait_for(socket.receive(), HANDSHAKE_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        handshake = Handshake.model_validate_json(message.get("text") or "")
    except (TimeoutError, ValidationError) as error:
        raise UnauthorizedError("invalid_handshake", "Sign in to continue.") from error

    claims = decode_token(handshake.access_token, "access", settings)
    session_factory: SessionFactory = socket.app.state.session_factory
    async with session_factory() as session:
        await check_auth_session(session, claims)
        return claims, await find_member(session, claims, handshake.company_id)


async def forward_events(socket: WebSocket, user_id: UUID, member: Member | None) -> None:
    """Return when the broker closes the subscription; raise WebSocketDisconnect when the client leaves."""
    broker: EventBroker = socket.app.state.event_broker
    await broker.is_listening.wait()
    with broker.open_subscription(user_id, member) as subscription:
        await socket.send_text(READY_MESSAGE)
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
