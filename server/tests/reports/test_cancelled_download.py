import asyncio

import pytest

from tests.support.api import Api, build_stand_ins, run_app


async def abandon_download(app, client, url, *, loop_iteration_count):
    """Request `url`, and disconnect `loop_iteration_count` event loop iterations into the response."""
    path, _, query = url.partition("?")
    headers = [(b"authorization", client.headers["Authorization"].encode())]
    scope = {"type": "http", "scheme": "https", "method": "GET", "path": path, "headers": headers}

    async def receive_disconnect():
        for _ in range(loop_iteration_count):
            await asyncio.sleep(0)
        return {"type": "http.disconnect"}

    await app(scope | {"query_string": query.encode()}, receive_disconnect, asyncio.Queue().put)


@pytest.mark.parametrize("url", ["/reports?type=sales&from=2025-03-01&to=2025-03-31", "/me/data/export"])
async def test_cancelled_download_leaves_the_connection_pool_usable(settings, owner, url):
    async with run_app(settings, **build_stand_ins()) as app:
        client = await Api(app).sign_in(owner.account["email"])
        statuses = set()

        for loop_iteration_count in range(8):
            await abandon_download(app, client, url, loop_iteration_count=loop_iteration_count)
            statuses |= {(await client.get("/me")).status_code for _ in range(2)}

    assert statuses == {200}
