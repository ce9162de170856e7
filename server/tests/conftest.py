"""Every test runs against migrated PostgreSQL with real tokens and real commits."""

import pytest
from httpx2 import ASGITransport, AsyncClient

from dev.server.databases import create_temporary_database
from shoplark.app import create_app
from shoplark.core.models import Base
from shoplark.settings import Settings
from tests.support.api import Api
from tests.support.shop import create_shop


@pytest.fixture(scope="session")
def settings():
    with create_temporary_database() as database_url:
        yield Settings(
            _env_file=None, database_url=database_url, jwt_secret="test-secret-" * 4, bcrypt_rounds=4
        )


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def api(app):
    """The API and its database. Every table is emptied after the test."""
    transport = ASGITransport(app)
    yield Api(
        create_client=lambda: AsyncClient(transport=transport, base_url="https://shoplark.test"),
        session_factory=app.state.session_factory,
    )
    async with app.state.session_factory.begin() as session:
        for table in reversed(Base.metadata.sorted_tables):
            await session.execute(table.delete())


@pytest.fixture
async def shop(api):
    return await create_shop(api)


@pytest.fixture
def owner(shop):
    return shop.owner


@pytest.fixture
async def manager(shop):
    return await shop.add_member("manager")


@pytest.fixture
async def cashier(shop):
    return await shop.add_member("cashier")
