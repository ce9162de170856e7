from unittest.mock import AsyncMock

import pytest
from httpx2 import AsyncClient, TransportError

from dev.server import fault_injection
from dev.server.processes import run_server_process
from tests.support.api import get_json, read_json, read_refusal
from tests.support.sockets import open_socket


@pytest.fixture(scope="module")
def server(settings):
    with run_server_process(settings, app_factory="dev.server.app:create_dev_app") as server:
        yield server


@pytest.fixture
async def client(server):
    async with AsyncClient(base_url=server.url, trust_env=False) as client:
        yield client
        await set_fault(client, "none")


async def set_fault(client, mode):
    read_json(await client.put("/dev/fault", json={"mode": mode}))


async def test_offline_mode_drops_the_connection(client):
    await set_fault(client, "offline")

    with pytest.raises(TransportError):
        await client.get("/health")


async def test_offline_mode_can_be_switched_off(client):
    await set_fault(client, "offline")

    await set_fault(client, "none")

    assert await get_json(client, "/health") == {"status": "ok"}


async def test_offline_mode_drops_a_socket_instead_of_sending_an_event(server, client, shop):
    async with open_socket(server.url) as socket:
        await socket.subscribe_as(shop.owner)
        await set_fault(client, "offline")

        await shop.create_product()

        assert await socket.receive_close_code() == 1006


async def test_refusal_mode_refuses_writes_only(client):
    await set_fault(client, "refusal")

    assert read_refusal(await client.post("/sales", json={})) == (409, "injected_refusal")
    assert await get_json(client, "/health") == {"status": "ok"}


async def test_delay_mode_sleeps_and_then_passes_the_request_on(monkeypatch):
    app, fake_asyncio = AsyncMock(), AsyncMock()
    monkeypatch.setattr(fault_injection, "asyncio", fake_asyncio)
    middleware = fault_injection.FaultInjectionMiddleware(app)
    middleware.fault = fault_injection.Fault(mode="delay", delay_seconds=7)

    await middleware({"type": "http", "method": "GET"}, AsyncMock(), AsyncMock())

    fake_asyncio.sleep.assert_awaited_once_with(7)
    app.assert_awaited_once()


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:5173", True), ("https://a.test", False)]
)
async def test_only_loopback_origins_are_allowed(client, origin, is_allowed):
    response = await client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


async def test_production_app_has_no_fault_switch(api):
    assert read_refusal(await api.create_client().get("/dev/fault")) == (404, "not_found")
