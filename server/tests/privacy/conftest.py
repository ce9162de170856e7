import pytest

from tests.support.hiring import approve_applicant, create_applicant, reject_applicant
from tests.support.social import ConfigurableProvider


@pytest.fixture
async def member(shop):
    """Nia Bello, a cashier who was hired through an application and so has every personal field."""
    client = await create_applicant(shop)
    await approve_applicant(shop, client)
    return client


@pytest.fixture
async def former_member(shop, member):
    await shop.deactivate_member(member)
    return member


@pytest.fixture
async def shared_member(other_shop, member):
    """`member`, hired by `other_shop` too. `employee_path` and `application` are those of `other_shop`."""
    await approve_applicant(other_shop, await create_applicant(other_shop, member))
    return member


@pytest.fixture
async def rejected_applicant(shop, applicant):
    await reject_applicant(shop, applicant)
    return applicant


@pytest.fixture
def job_context(app):
    return app.state.job_context


@pytest.fixture
def provider(app, monkeypatch):
    provider = ConfigurableProvider()
    monkeypatch.setattr(app.state, "http_client", provider.http_client)
    return provider
