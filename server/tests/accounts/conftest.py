import pytest

from tests.support.social import ConfigurableProvider


@pytest.fixture
def provider(app, monkeypatch):
    provider = ConfigurableProvider()
    monkeypatch.setattr(app.state, "http_client", provider.http_client)
    return provider
