"""Receives NOTIFY payloads on one connection per process and fans them out to its sockets."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field
from uuid import UUID

from shoplark.core.database import connect_to_database
from shoplark.core.permissions import Member
from shoplark.live.service import CHANNEL, EventType, LiveEvent

logger = logging.getLogger(__name__)

MAX_PENDING_MESSAGES = 1000
PROBE_INTERVAL_SECONDS = 2
PROBE_TIMEOUT_SECONDS = 5
RECONNECT_DELAY_SECONDS = 1


@dataclass(eq=False)
class Subscription:
    """One socket's outgoing messages. None in `messages` tells the socket to close."""

    user_id: UUID
    member: Member | None = None
    messages: asyncio.Queue[str | None] = field(default_factory=asyncio.Queue)


class EventBroker:
    """Closes any subscription that may have missed an event; its client reconnects and refetches."""

    def __init__(self, database_url: str) -> None:
        self.database_url = database_url
        self.subscriptions: set[Subscription] = set()
        self.is_listening = asyncio.Event()

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self.listen_with_reconnect())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    @contextmanager
    def open_subscription(self, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(user_id)
        self.subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self.subscriptions.discard(subscription)

    def close_subscription(self, subscription: Subscription) -> None:
        self.subscriptions.discard(subscription)
        subscription.messages.put_nowait(None)

    def dispatch_event(self, payload: str) -> None:
        if not self.subscriptions:
            return
        event = LiveEvent.model_validate_json(payload)
        message = event.model_dump_json(exclude={"audience"})
        for subscription in list(self.subscriptions):
            if not event.audience.includes_subscriber(subscription.user_id, subscription.member):
                continue
            is_stalled = subscription.messages.qsize() >= MAX_PENDING_MESSAGES
            if is_stalled or event.type is EventType.access_changed:
                self.close_subscription(subscription)
            else:
                subscription.messages.put_nowait(message)

    async def listen_with_reconnect(self) -> None:
        while True:
            try:
                await self.listen_until_disconnected()
            except Exception as error:  # asyncpg's errors share no base class, and none may end this loop.
                logger.warning("LISTEN connection failed (%r); reconnecting", error.__cause__ or error)
            self.is_listening.clear()
            for subscription in list(self.subscriptions):
                self.close_subscription(subscription)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def listen_until_disconnected(self) -> None:
        connection = await connect_to_database(self.database_url)
        try:
            await connection.add_listener(
                CHANNEL, lambda _connection, _pid, _channel, payload: self.dispatch_event(payload)
            )
            self.is_listening.set()
            while True:
                # A connection that only listens would not notice a dead peer.
                await asyncio.sleep(PROBE_INTERVAL_SECONDS)
                await connection.execute("SELECT 1", timeout=PROBE_TIMEOUT_SECONDS)
        finally:
            connection.terminate()
