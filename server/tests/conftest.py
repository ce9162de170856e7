"""Every test runs against migrated PostgreSQL with real tokens and real commits."""

from datetime import datetime, timedelta

import pytest
from cryptography.fernet import Fernet

from dev.server.databases import create_temporary_database
from dev.server.fake_identity_provider import PROVIDER_SETTINGS
from shoplark.core.models import Base
from shoplark.core.time import get_current_time
from shoplark.settings import Settings
from tests.support.api import Api, build_stand_ins, run_app
from tests.support.hiring import create_applicant
from tests.support.shop import create_shop


@pytest.fixture(scope="session")
def settings():
    with create_temporary_database() as database_url:
        yield Settings(
            _env_file=None,
            database_url=database_url,
            jwt_secret="test-secret-" * 4,
            encryption_keys=Fernet.generate_key().decode(),
            public_url="https://shoplark.test",
            identity_providers=[PROVIDER_SETTINGS],
            bcrypt_rounds=4,
            run_jobs=False,
        )


@pytest.fixture(scope="module")
def isolated_settings(settings):
    """Settings with a database that one test module has to itself."""
    with create_temporary_database() as database_url:
        yield settings.model_copy(update={"database_url": database_url})


@pytest.fixture(scope="session")
async def app(settings):
    async with run_app(settings, **build_stand_ins()) as app:
        yield app


@pytest.fixture
async def api(app):
    """The API and its database. Every table is emptied after the test."""
    yield Api(app)
    async with app.state.session_factory.begin() as session:
        for table in reversed(Base.metadata.sorted_tables):
            await session.execute(table.delete())


@pytest.fixture
async def shop(api):
    return await create_shop(api)


@pytest.fixture
async def other_shop(api):
    return await create_shop(api, name="Rival Coffee")


@pytest.fixture
async def other_store(shop):
    return await shop.add_store()


@pytest.fixture
async def product(shop):
    """A product priced 14.00 that costs 6.20, with 10 units in the first store."""
    return await shop.create_product(stock_qty=10)


@pytest.fixture
async def untracked_product(shop):
    """A product priced 5.00 that costs 2.00, which every store can sell without stock."""
    return await shop.create_product(name="Chai Latte", price="5.00", cost="2.00", trackStock=False)


@pytest.fixture
def set_time(time_machine):
    """Stop the server's clock at an ISO 8601 instant. In the past, existing tokens stay valid."""
    return lambda instant: time_machine.move_to(datetime.fromisoformat(instant), tick=False)


@pytest.fixture
def advance_time(time_machine):
    """Move the server's clock forward by the arguments of a `timedelta`."""
    return lambda **duration: time_machine.move_to(get_current_time() + timedelta(**duration))


@pytest.fixture
def mails(app):
    """The mails sent during the test."""
    app.state.mailer.mails.clear()
    return app.state.mailer.mails


@pytest.fixture
def mail_outage(app, monkeypatch):
    def refuse_mail(mail):
        raise OSError(f"Recipient {mail.recipient} refused")

    monkeypatch.setattr(app.state.mailer, "send_mail", refuse_mail)


@pytest.fixture
def owner(shop):
    return shop.owner


@pytest.fixture
async def manager(shop):
    return await shop.add_member("manager")


@pytest.fixture
async def cashier(shop):
    return await shop.add_member("cashier")


@pytest.fixture
async def applicant(shop):
    return await create_applicant(shop)
