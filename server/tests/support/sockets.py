import asyncio
import json
from contextlib import asynccontextmanager
from uuid import UUID

from websockets.asyncio.client import connect

from shoplark.live.service import Audience, EventType, publish_event

TIMEOUT_SECONDS = 30
READY = {"type": "ready"}
SENTINEL = {"type": "company.changed", "data": {"isSentinel": True}}


class LiveSocket:
    def __init__(self, connection):
        self.connection = connection

    async def send_handshake(self, client, **fields):
        self.user_id = UUID(client.account["id"])
        await self.connection.send(json.dumps({"accessToken": client.tokens["accessToken"]} | fields))

    async def subscribe_as(self, client):
        await self.send_handshake(client)
        assert await self.receive_message() == READY

    async def receive_message(self):
        return json.loads(await asyncio.wait_for(self.connection.recv(), TIMEOUT_SECONDS))

    async def receive_close_code(self):
        await asyncio.wait_for(self.connection.wait_closed(), TIMEOUT_SECONDS)
        return self.connection.close_code

    async def drain_events(self, api, event_type=None):
        """Return the events committed so far. They arrive in commit order, so a sentinel marks the end."""
        async with api.session_factory.begin() as session:
            publish_event(
                session, EventType(SENTINEL["type"]), Audience(user_id=self.user_id), SENTINEL["data"]
            )
        events = []
        while (message := await self.receive_message()) != SENTINEL:
            if "data" in message and event_type in (None, message["type"]):
                events.append(message)
        return events


@asynccontextmanager
async def open_socket(server_url):
    async with connect(f"{server_url.replace('http', 'ws', 1)}/live", proxy=None) as connection:
        yield LiveSocket(connection)
