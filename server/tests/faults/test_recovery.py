"""Clients sell through two server processes while one is killed and PostgreSQL crashes and restarts."""

import asyncio
import os
import signal
from dataclasses import dataclass

import pytest
from httpx2 import AsyncClient, Response
from sqlalchemy import func, select, update

from dev.server.databases import migrate_database
from dev.server.processes import run_server_process
from shoplark.activities.models import Activity
from shoplark.core.time import get_current_time
from shoplark.inventory.models import StockMove
from shoplark.sales.models import Sale
from tests.faults.clients import SellingClients, wait_until
from tests.faults.cluster import run_cluster
from tests.support.activities import create_published_activity
from tests.support.api import Api, read_refusal, run_app
from tests.support.shop import Shop, create_shop
from tests.support.sockets import open_socket

OPENING_QTY = 9000
SALES_PER_PHASE = 60


@dataclass
class Outcome:
    shop: Shop
    product: dict
    clients: SellingClients
    outage_response: Response
    surviving_server_url: str


@pytest.fixture(scope="module")
def cluster():
    with run_cluster() as cluster:
        migrate_database(cluster.database_url)
        yield cluster


@pytest.fixture(scope="module")
def cluster_settings(settings, cluster):
    return settings.model_copy(update={"database_url": cluster.database_url})


@pytest.fixture(scope="module")
def servers(cluster_settings):
    with run_server_process(cluster_settings) as first, run_server_process(cluster_settings) as second:
        yield first, second


@pytest.fixture(scope="module")
async def outcome(cluster, cluster_settings, servers):
    """The application in this process only prepares and inspects the data. It runs no jobs."""
    killed_server, surviving_server = servers
    async with run_app(cluster_settings) as app, AsyncClient(trust_env=False) as http:
        shop = await create_shop(Api(app))
        product = await shop.create_product(stock_qty=OPENING_QTY)
        clients = SellingClients(shop, product, [server.url for server in servers])

        async with clients.run_clients():
            await clients.wait_for_sales(SALES_PER_PHASE)
            os.kill(killed_server.pid, signal.SIGKILL)
            await clients.wait_for_sales(SALES_PER_PHASE)
            await asyncio.to_thread(cluster.abort_server)
            outage_response = await http.get(f"{surviving_server.url}/sales", headers=shop.owner.headers)
            await asyncio.to_thread(cluster.start_server)
            await clients.wait_for_sales(SALES_PER_PHASE)

        await shop.owner.get("/health")  # Discards this process's connections from before the restart.
        yield Outcome(shop, product, clients, outage_response, surviving_server.url)


async def test_every_acknowledged_sale_exists_exactly_once(outcome):
    stored_ids = (await outcome.shop.api.execute_statement(select(Sale.id))).scalars()

    assert sorted(map(str, stored_ids)) == sorted(outcome.clients.acknowledged_ids)


async def test_stock_equals_the_sum_of_moves(outcome):
    move_sum = (await outcome.shop.api.execute_statement(select(func.sum(StockMove.delta)))).scalar_one()

    expected_qty = OPENING_QTY - len(outcome.clients.acknowledged_ids)
    assert (await outcome.shop.get_stock_qty(outcome.product), move_sum) == (expected_qty, expected_qty)


def test_request_during_the_outage_gets_503(outcome):
    assert read_refusal(outcome.outage_response) == (503, "database_unavailable")


def test_no_sale_fails_with_another_status(outcome):
    assert outcome.clients.failure_statuses == {503}


async def test_live_events_resume(outcome):
    async with open_socket(outcome.surviving_server_url) as socket:
        await socket.subscribe_as(outcome.shop.owner)

        await outcome.shop.create_product()

        assert (await socket.receive_message())["type"] == "product.changed"


async def test_jobs_resume(outcome):
    api = outcome.shop.api
    await create_published_activity(outcome.shop, outcome.product)

    async def read_stored_status():
        return (await api.execute_statement(select(Activity.status))).scalar_one()

    async def has_changed():
        return await read_stored_status() != "published"

    await api.execute_statement(update(Activity).values(end=get_current_time()))
    await wait_until(has_changed)

    assert await read_stored_status() == "ended"
