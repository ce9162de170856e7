"""The `/live` WebSocket. Every member of a company receives all of its events."""

import asyncio
from contextlib import suppress
from typing import Any

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic_core import to_jsonable_python

from dev.memory_server.state import AppState
from shoplark.core.errors import ApiError
from shoplark.live.routes import (
    HEARTBEAT_INTERVAL_SECONDS,
    HEARTBEAT_MESSAGE,
    READY_MESSAGE,
    REFUSAL_CLOSE_CODE_OFFSET,
    receive_handshake,
    wait_for_disconnect,
)

router = APIRouter()


async def send_events(socket: WebSocket, events: asyncio.Queue[dict[str, Any]]) -> None:
    await socket.send_text(READY_MESSAGE)
    while True:
        try:
            event = await asyncio.wait_for(events.get(), HEARTBEAT_INTERVAL_SECONDS)
            await socket.send_json(to_jsonable_python(event))
        except TimeoutError:
            await socket.send_text(HEARTBEAT_MESSAGE)


@router.websocket("/live")
async def stream_events(socket: WebSocket, state: AppState) -> None:
    await socket.accept()
    with suppress(WebSocketDisconnect):
        try:
            user = state.get_token_user((await receive_handshake(socket)).access_token)
        except ApiError as error:
            await socket.close(REFUSAL_CLOSE_CODE_OFFSET + error.status_code, error.body.code)
            return

        events: asyncio.Queue[dict[str, Any]] = asyncio.Queue()
        event_queues = user.company.event_queues if user.company else set()
        event_queues.add(events)
        sender = asyncio.create_task(send_events(socket, events))
        try:
            await asyncio.gather(sender, wait_for_disconnect(socket))
        finally:
            sender.cancel()
            event_queues.discard(events)
