import pytest

from tests.support.activities import connect_channel, create_published_activity, place_order


@pytest.mark.parametrize(
    ("role", "expected_types"),
    [("owner", {"sale.created", "activity.changed"}), ("cashier", {"sale.created"})],
)
async def test_online_order_is_announced_by_role(api, shop, untracked_product, socket, role, expected_types):
    activity = await create_published_activity(shop, untracked_product)
    channel = await connect_channel(shop)
    await socket.subscribe_as(await shop.add_member(role))
    await socket.drain_events(api)

    await place_order(channel, activity)

    assert {event["type"] for event in await socket.drain_events(api)} == expected_types
