import pytest
from httpx2 import ASGITransport

from dev.server.app import DevSettings, create_dev_app
from tests.support.activities import create_api_key, create_published_activity


@pytest.fixture(autouse=True)
async def run_dev_app(api, settings):
    names = ("online_channel_url", "online_channel_secret")
    defaults = {name: DevSettings.model_fields[name].default for name in names}
    app = create_dev_app(settings.model_copy(update=defaults))
    api.transport = ASGITransport(app)
    async with app.router.lifespan_context(app):
        yield


async def submit_form(shop, path="", **fields):
    response = await shop.owner.post(f"/dev/channel/merchants/{shop.company['id']}{path}", data=fields)
    assert response.is_redirect, response.text


@pytest.mark.parametrize(
    ("mode", "status"), [("accept", "published"), ("unreachable", "publishing"), ("refuse", "draft")]
)
async def test_mode_decides_the_outcome_of_a_publish(shop, product, mode, status):
    await submit_form(shop, mode=mode)

    activity = await create_published_activity(shop, product)

    assert await activity.get_field("status") == status


async def test_stand_in_places_repeats_and_settles_an_order(shop, product):
    await submit_form(shop, mode="accept", api_key=await create_api_key(shop))
    activity = await create_published_activity(shop, product)

    for action in ("place", "repeat", "settle"):
        await submit_form(shop, "/orders", activity_id=activity.id, action=action)

    [order] = await activity.list_orders()
    assert order["settledAt"] is not None
    assert "1 of 10" in (await shop.owner.get("/dev/channel/")).text
