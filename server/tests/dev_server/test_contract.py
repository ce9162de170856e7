"""The same requests get the same answers from the real server and the in-memory one."""

from datetime import timedelta
from uuid import uuid4

import pytest
from httpx2 import ASGITransport, AsyncClient, AsyncHTTPTransport

from dev.memory_server.app import create_memory_app
from dev.server.processes import run_server_process
from shoplark.core.time import get_current_time
from tests.support.activities import create_published_activity, request_order
from tests.support.api import PASSWORD, Api, get_json, list_values, read_json, read_refusal, use_tokens
from tests.support.sockets import open_socket

APP_FACTORIES = {"real": "dev.server.app:create_dev_app", "memory": "dev.memory_server.app:create_memory_app"}


class RemoteApi(Api):
    def __init__(self, server_url, transport):
        self.server_url, self.transport = server_url, transport

    def create_client(self):
        return AsyncClient(transport=self.transport, base_url=self.server_url)


@pytest.fixture(scope="module", params=APP_FACTORIES)
async def api(request, isolated_settings):
    with run_server_process(isolated_settings, app_factory=APP_FACTORIES[request.param]) as server:
        async with AsyncHTTPTransport() as transport:
            yield RemoteApi(server.url, transport)


async def test_sign_in_and_refresh_reach_the_same_account(api, owner):
    client = await api.sign_in(owner.account["email"])

    use_tokens(client, read_json(await client.post("/auth/refresh", json=client.tokens)))

    assert (await get_json(client, "/me"))["id"] == owner.account["id"]


async def test_wrong_password_is_refused(api, owner):
    response = await api.request_sign_in(owner.account["email"], PASSWORD.upper())

    assert read_refusal(response) == (401, "invalid_credentials")


async def test_repeated_sale_is_booked_once(shop, owner, product):
    request = shop.build_sale_request(product, qty=3)

    responses = [read_json(await owner.post("/sales", json=request)) for _ in range(2)]

    assert responses[0] == responses[1]
    assert await list_values(owner, "/sales", "total") == ["42.00"]
    assert await shop.get_stock_qty(product) == 7


async def test_sale_beyond_the_stock_is_refused(shop, owner, product):
    response = await owner.post("/sales", json=shop.build_sale_request(product, qty=11))

    assert (response.status_code, response.json()["message"]) == (409, "Only 10 left")


async def test_queued_sale_beyond_the_stock_is_booked(shop, owner, product):
    read_json(await owner.post("/sales", json=shop.build_sale_request(product, qty=11) | {"isQueued": True}))

    assert await shop.get_stock_qty(product) == -1


async def test_adjustments_become_moves(shop, product, other_store):
    await shop.adjust_stock("damage", product, 1)
    await shop.adjust_stock("transfer", product, 2, to_store=other_store)
    await shop.adjust_stock("count", product, 4)

    moves = await shop.list_moves(warehouseId=shop.store["warehouseId"])

    assert [move["delta"] for move in moves] == [-3, -2, -1, 10]


async def test_dashboard_sums_the_sales(shop, product):
    await shop.create_sale(product, qty=2)

    dashboard = await shop.get_dashboard(period="month")

    assert (dashboard["salesTotal"], dashboard["grossProfit"], dashboard["orderCount"]) == (
        "28.00",
        "15.60",
        1,
    )


async def test_last_unit_sold_publishes_events(api, shop, owner, product):
    async with open_socket(api.server_url) as socket:
        await socket.subscribe_as(owner)

        sale = await shop.create_sale(product, qty=10)

        events = [await socket.receive_message() for _ in range(3)]
    assert [event["type"] for event in events] == ["stock.changed", "stock.low", "sale.created"]
    assert events[-1]["data"] == {"saleId": sale["id"], "storeId": shop.store["id"], "total": "140.00"}


async def test_repeated_clock_in_opens_one_period(shop, owner):
    request = {"id": str(uuid4()), "storeId": shop.store["id"], "kind": "in", "deviceId": "till"}

    for _ in range(2):
        event = read_json(await owner.post("/clock-events", json=request))

    assert event["clock"]["openPeriod"]["storeId"] == shop.store["id"]
    assert await list_values(owner, "/clock-events", "id") == [request["id"]]


@pytest.mark.parametrize(
    ("path", "fields"),
    [
        ("/payables", {"supplier": "Leaf & Co", "amount": "80.00", "dueDate": "{today}"}),
        ("/leave", {"type": "unpaid", "from": "{today}", "to": "{next_week}"}),
        ("/shifts", {"start": "{next_week}T14:00Z", "end": "{next_week}T18:00Z"}),
        ("/activities", {"title": "Tea Week"}),
    ],
)
async def test_repeated_record_is_listed_once(shop, owner, path, fields):
    today = get_current_time().date()
    dates = {"today": today, "next_week": today + timedelta(days=7)}
    [membership] = (await get_json(owner, "/me"))["memberships"]
    request = {name: value.format(**dates) for name, value in fields.items()}
    request |= {"id": str(uuid4()), "storeId": shop.store["id"], "employeeId": membership["employeeId"]}

    for _ in range(2):
        read_json(await owner.post(path, json=request))

    assert await list_values(owner, path, "id") == [request["id"]]


async def test_repeated_online_order_is_booked_once(api, shop, product):
    activity = await create_published_activity(shop, product)
    api_key = (await shop.owner.post("/integrations/online/api-keys")).json().get("apiKey", "any")
    channel = api.create_channel_client(api_key)

    responses = [await request_order(channel, activity, externalRef="WEB-1") for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]
    assert await list_values(shop.owner, "/sales", "externalRef") == ["WEB-1"]


async def test_refusal_switch_refuses_changes(shop, owner, product):
    await owner.put("/dev/fault", json={"mode": "refusal"})
    response = await owner.post("/sales", json=shop.build_sale_request(product))
    await owner.put("/dev/fault", json={"mode": "none"})

    assert read_refusal(response) == (409, "injected_refusal")


async def test_memory_server_refuses_any_other_route():
    async with AsyncClient(transport=ASGITransport(create_memory_app())) as client:
        response = await client.get("http://localhost/statements")

    assert read_refusal(response) == (404, "not_in_memory_server")
