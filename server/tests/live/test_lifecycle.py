"""These tests drive `/live` in process, where they control the clock and the broker."""

import asyncio
import json

import pytest

from shoplark.live import broker, routes
from tests.support.api import sign_out
from tests.support.sockets import TIMEOUT_SECONDS


@pytest.fixture
async def connect_socket(app):
    """Return a function that sends a client's handshake and returns the queue of the server's messages."""
    incoming, outgoing = asyncio.Queue(), asyncio.Queue()
    scope = {"type": "websocket", "scheme": "wss", "path": "/live", "query_string": b"", "headers": []}
    task = asyncio.create_task(app(scope, incoming.get, outgoing.put))

    def send_handshake(client):
        incoming.put_nowait({"type": "websocket.connect"})
        incoming.put_nowait({"type": "websocket.receive", "text": json.dumps(client.tokens)})
        return outgoing

    yield send_handshake
    incoming.put_nowait({"type": "websocket.disconnect", "code": 1000})
    await task


async def receive_field(messages, field_name):
    """Return `field_name` of the next ASGI message that has it."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while field_name not in (message := await messages.get()):
            pass
    return message[field_name]


async def test_idle_socket_receives_heartbeats(owner, connect_socket, monkeypatch):
    monkeypatch.setattr(routes, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    messages = connect_socket(owner)

    message_types = [json.loads(await receive_field(messages, "text"))["type"] for _ in range(3)]
    assert message_types == ["ready", "heartbeat", "heartbeat"]


async def test_socket_closes_when_its_access_token_expires(api, connect_socket, set_time):
    set_time("2025-03-05T09:00Z")
    client = await api.sign_up()
    set_time("2025-03-05T09:14:59.9Z")

    messages = connect_socket(client)

    assert await receive_field(messages, "code") == 1012


async def test_socket_with_a_full_backlog_is_closed(shop, connect_socket, monkeypatch):
    monkeypatch.setattr(broker, "MAX_PENDING_MESSAGES", 0)
    messages = connect_socket(shop.owner)
    await receive_field(messages, "text")

    await shop.create_product()

    assert await receive_field(messages, "code") == 1012


async def test_sign_out_during_the_handshake_closes_the_socket(app, owner, connect_socket, monkeypatch):
    find_member = routes.find_member

    async def find_member_then_sign_out(session, claims, company_id):
        member = await find_member(session, claims, company_id)
        with app.state.event_broker.open_subscription(claims.user_id) as observer:
            await sign_out(owner)
            await observer.messages.get()
        return member

    monkeypatch.setattr(routes, "find_member", find_member_then_sign_out)

    messages = connect_socket(owner)

    assert await receive_field(messages, "code") == 1012
