"""Delivery by real server processes, each with its own scheduler."""

import asyncio
from contextlib import ExitStack

import pytest
from httpx2 import AsyncClient

from dev.server.processes import POLL_INTERVAL_SECONDS, find_free_port, run_server_process
from tests.support.api import read_json
from tests.support.channel_server import CHANNEL_SECRET, ChannelServer

TIMEOUT_SECONDS = 120


async def wait_until_field_is_set(activity, name):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if await activity.get_field(name) is not None:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


@pytest.mark.parametrize("process_count", [1, 2])
async def test_outage_then_restart_publishes_once(settings, owner, draft, monkeypatch, process_count):
    channel_server = ChannelServer(find_free_port())
    monkeypatch.setenv("ONLINE_CHANNEL_URL", channel_server.url)
    monkeypatch.setenv("ONLINE_CHANNEL_SECRET", CHANNEL_SECRET)
    with run_server_process(settings) as process:
        async with AsyncClient(
            base_url=process.url, headers=owner.headers, timeout=TIMEOUT_SECONDS
        ) as client:
            read_json(await client.post(f"{draft.path}/publish"))
        await wait_until_field_is_set(draft, "lastError")

    with ExitStack() as processes:
        for _ in range(process_count):
            processes.enter_context(run_server_process(settings))
        async with channel_server.open_listener():
            await wait_until_field_is_set(draft, "externalId")

    assert await draft.get_field("status") == "published"
    assert channel_server.list_values("revision") == [1]
