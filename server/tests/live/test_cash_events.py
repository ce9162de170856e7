import pytest

from tests.support.cash_drawers import open_drawer
from tests.support.refunds import refund_sale


@pytest.mark.parametrize(
    ("is_own_store", "expected_types"), [(True, ["sale.refunded", "drawer.changed"]), (False, [])]
)
async def test_refund_and_drawer_events_reach_only_their_store(
    api, shop, product, other_store, socket, is_own_store, expected_types
):
    sale = await shop.create_sale(product)
    await shop.update_store(usesCashDrawer=True)
    await socket.subscribe_as(
        await shop.add_member("cashier", store=shop.store if is_own_store else other_store)
    )
    await socket.drain_events(api)

    await refund_sale(shop.owner, sale)
    await open_drawer(shop.owner, shop.store)

    assert [event["type"] for event in await socket.drain_events(api)] == expected_types
