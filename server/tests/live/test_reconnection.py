import pytest

from dev.server.processes import run_server_process
from tests.support.api import Api, run_app
from tests.support.database import terminate_connections
from tests.support.shop import create_shop
from tests.support.sockets import open_socket


@pytest.fixture
def server(isolated_settings):
    with run_server_process(isolated_settings) as server:
        yield server


async def test_lost_listen_connection_closes_sockets_and_recovers(isolated_settings, server, socket):
    async with run_app(isolated_settings) as app:
        await socket.subscribe_as(await Api(app).sign_up())

    await terminate_connections(isolated_settings.database_url, last_statement="^(LISTEN|SELECT 1$)")

    assert await socket.receive_close_code() == 1012
    async with run_app(isolated_settings) as app, open_socket(server.url) as new_socket:
        shop = await create_shop(Api(app))
        await new_socket.subscribe_as(shop.owner)
        await shop.create_product()
        assert (await new_socket.receive_message())["type"] == "product.changed"
