import pytest

from tests.support.activities import FEED_PATH, connect_channel, create_api_key, place_order, request_order
from tests.support.api import get_json, list_items, list_values, read_refusal


async def test_rotation_revokes_the_earlier_key(shop, activity, channel):
    new_channel = await connect_channel(shop)

    assert read_refusal(await request_order(channel, activity)) == (401, "invalid_api_key")
    assert await shop.list_sales() == []
    assert (await request_order(new_channel, activity)).status_code == 201


async def test_order_for_the_activity_of_another_company_leaves_no_record(api, activity, other_shop):
    other_channel = await connect_channel(other_shop)
    tables = await api.dump_tables()

    assert read_refusal(await request_order(other_channel, activity)) == (403, "wrong_company")
    assert await api.dump_tables() == tables


async def test_only_the_last_characters_of_the_key_are_stored(api, shop, owner):
    api_key = await create_api_key(shop)

    assert api_key[4:-4] not in await api.dump_text()
    assert (await get_json(owner, "/integrations/online"))["apiKeyLastCharacters"] == api_key[-4:]


async def test_new_key_is_audited(shop):
    await create_api_key(shop)

    assert await shop.list_audit_actions() == ["api_key_created"]


@pytest.mark.usefixtures("draft")
async def test_feed_lists_published_activities_without_their_cost(activity, channel):
    await place_order(channel, activity, qty=3)

    [item] = await list_items(channel, FEED_PATH)

    assert (item["id"], item["price"], item["currency"], item["sold"]) == (activity.id, "24.00", "USD", 3)
    assert "cost" not in str(item).lower()


@pytest.mark.parametrize(("action", "status"), [("end", "ended"), ("cancel", "cancelled")])
async def test_feed_shows_a_closed_activity_as_a_new_revision(activity, channel, action, status):
    await activity.run_action(action)

    [item] = await list_items(channel, FEED_PATH)
    assert (item["status"], item["revision"]) == (status, 2)


async def test_cover_url_serves_the_published_cover(owner, activity, channel):
    [cover_url] = await list_values(channel, FEED_PATH, "coverUrl")

    response = await channel.get(cover_url)

    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.content == (await owner.get(await activity.get_field("coverPath"))).content


async def test_cover_of_a_draft_is_refused(draft, channel):
    assert read_refusal(await channel.get(f"{FEED_PATH}/{draft.id}/cover")) == (403, "file_forbidden")
