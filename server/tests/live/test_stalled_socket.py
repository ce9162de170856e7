import secrets

from shoplark.live.service import Audience, EventType, publish_event
from tests.support.sockets import open_socket

BATCH_COUNT = 10
BATCH_SIZE = 300
# All events together exceed the socket's buffers, even when compressed.
PADDING_BYTES = 5000


async def publish_batch(api, user_id):
    async with api.session_factory.begin() as session:
        for _ in range(BATCH_SIZE):
            data = {"padding": secrets.token_urlsafe(PADDING_BYTES)}
            publish_event(session, EventType.product_changed, Audience(user_id=user_id), data)


async def test_stalled_socket_does_not_block_another(api, owner, server, socket):
    await socket.subscribe_as(owner)
    received_count = 0

    async with open_socket(server.url) as stalled_socket:
        await stalled_socket.subscribe_as(owner)
        stalled_socket.connection.transport.pause_reading()
        for _ in range(BATCH_COUNT):
            await publish_batch(api, socket.user_id)
            received_count += len(await socket.drain_events(api))
        stalled_socket.connection.transport.abort()

    assert received_count == BATCH_COUNT * BATCH_SIZE
