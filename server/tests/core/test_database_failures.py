import pytest
from sqlalchemy import exc, select, text

from dev.server.databases import replace_database_name
from shoplark.app import create_app
from shoplark.core.database import DatabaseSession
from tests.support.api import Api, get_json, read_refusal, run_app
from tests.support.database import terminate_connections

UNAVAILABLE = (503, "database_unavailable")


@pytest.fixture
async def app(isolated_settings):
    async with run_app(isolated_settings) as app:
        yield app


@pytest.fixture
def client(app):
    return Api(app).create_client()


async def test_terminated_pooled_connection_gives_one_503(isolated_settings, client):
    await get_json(client, "/health")

    await terminate_connections(isolated_settings.database_url)

    assert read_refusal(await client.get("/health")) == UNAVAILABLE
    assert await get_json(client, "/health") == {"status": "ok"}


async def test_connection_lost_during_a_statement_gives_503(app, client):
    @app.get("/probe")
    async def terminate_own_connection(session: DatabaseSession):
        await session.execute(text("SELECT pg_terminate_backend(pg_backend_pid()), pg_sleep(5)"))

    assert read_refusal(await client.get("/probe")) == UNAVAILABLE


async def test_connection_lost_before_the_commit_gives_503(isolated_settings, app, client):
    @app.get("/probe")
    async def lose_connection(session: DatabaseSession):
        await session.execute(select(1))
        await terminate_connections(isolated_settings.database_url)

    assert read_refusal(await client.get("/probe")) == UNAVAILABLE


async def test_pool_timeout_gives_503(app, client):
    @app.get("/probe")
    async def raise_pool_timeout(_session: DatabaseSession):
        raise exc.TimeoutError

    assert read_refusal(await client.get("/probe")) == UNAVAILABLE


async def test_refused_connection_gives_503(settings):
    database_url = replace_database_name(settings.database_url, "shoplark_temporary_missing")
    app = create_app(settings.model_copy(update={"database_url": database_url}))

    assert read_refusal(await Api(app).create_client().get("/health")) == UNAVAILABLE


async def test_other_database_error_gives_500_without_its_text(app):
    @app.get("/probe")
    async def divide_by_zero(session: DatabaseSession):
        await session.execute(text("SELECT 1 / 0"))

    response = await Api(app, raise_app_exceptions=False).create_client().get("/probe")

    assert read_refusal(response) == (500, "internal_error")
    assert "zero" not in response.text
