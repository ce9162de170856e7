from types import SimpleNamespace

import pytest
from httpx2 import ASGITransport

from dev.server.app import create_dev_app
from tests.support.api import check_no_content, get_json
from tests.support.social import EMAIL, sign_in_with_provider


@pytest.fixture
async def dev_api(api, settings):
    app = create_dev_app(settings)
    api.transport = ASGITransport(app)
    async with app.router.lifespan_context(app):
        yield api


async def test_stand_in_provider_completes_a_social_sign_in(dev_api):
    provider = SimpleNamespace(http_client=dev_api.create_client())

    assert (await sign_in_with_provider(dev_api, provider)).account["email"] == EMAIL


async def test_outbox_shows_a_sent_mail(dev_api):
    client = await dev_api.sign_up(email=EMAIL)

    check_no_content(await client.post("/auth/password-reset", json={"email": EMAIL}))

    [mail] = await get_json(client, "/dev/mails", recipient=EMAIL)
    assert mail["text"] in (await client.get("/dev/outbox")).text
