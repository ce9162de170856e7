from uuid import uuid4

from tests.support.api import gather_statuses, list_values, read_refusal
from tests.support.cash_drawers import (
    add_movement,
    close_drawer,
    get_drawer,
    open_drawer,
    request_closing,
    request_movement,
    request_opening,
)
from tests.support.shop import create_shop


async def test_store_has_no_drawer_by_default(shop):
    assert read_refusal(await request_opening(shop.owner, shop.store)) == (409, "drawer_not_used")


async def test_two_openings_at_once_open_one_drawer(shop, cashier):
    await shop.update_store(usesCashDrawer=True)

    statuses = await gather_statuses(
        *(request_opening(client, shop.store) for client in (shop.owner, cashier))
    )

    assert statuses == [201, 409]


async def test_repeated_opening_returns_the_first_drawer(shop, drawer):
    assert await open_drawer(shop.owner, shop.store, id=drawer["id"]) == drawer


async def test_concurrent_repeats_of_a_movement_count_once(owner, drawer):
    movement_id = str(uuid4())

    statuses = await gather_statuses(
        *(request_movement(owner, drawer, "in", "5.00", id=movement_id) for _ in range(2))
    )

    assert (statuses, (await get_drawer(owner, drawer))["cashIn"]) == ([201, 201], "5.00")


async def test_known_movement_id_with_another_direction_is_refused(owner, drawer):
    [movement] = (await add_movement(owner, drawer, "in", "5.00"))["movements"]

    response = await request_movement(owner, drawer, "out", "5.00", id=movement["id"])

    assert read_refusal(response) == (409, "id_conflict")


async def test_repeated_count_changes_nothing(owner, drawer, set_wall_time):
    closed_drawer = await close_drawer(owner, drawer, "99.00")
    set_wall_time("12:01")

    assert await close_drawer(owner, drawer, "99.00") == closed_drawer


async def test_closed_drawer_takes_no_other_count_or_movement(owner, drawer):
    await close_drawer(owner, drawer, "99.00")

    assert read_refusal(await request_closing(owner, drawer, "100.00")) == (409, "drawer_closed")
    assert read_refusal(await request_movement(owner, drawer, "in", "1.00")) == (409, "drawer_closed")


async def test_drawers_are_listed_newest_first(shop, owner, drawer):
    await close_drawer(owner, drawer, "100.00")
    next_drawer = await open_drawer(owner, shop.store)

    assert await list_values(owner, "/cash-drawers", "id", storeId=shop.store["id"]) == [
        next_drawer["id"],
        drawer["id"],
    ]


async def test_drawer_is_turned_off_only_once_it_is_closed(shop, owner, drawer):
    response = await owner.patch(f"/stores/{shop.store['id']}", json={"usesCashDrawer": False})
    await close_drawer(owner, drawer, "100.00")

    assert read_refusal(response) == (409, "drawer_open")
    assert not (await shop.update_store(usesCashDrawer=False))["usesCashDrawer"]


async def test_staff_of_another_store_are_refused(shop, drawer, other_store):
    client = await shop.add_member("manager", store=other_store)

    responses = [
        await client.get("/cash-drawers", params={"storeId": shop.store["id"]}),
        await client.get(f"/cash-drawers/{drawer['id']}"),
        await client.get("/day-summary", params={"storeId": shop.store["id"], "date": "2025-03-04"}),
        await request_opening(client, shop.store),
        await request_movement(client, drawer, "out", "1.00"),
        await request_closing(client, drawer, "100.00"),
    ]

    assert set(map(read_refusal, responses)) == {(403, "wrong_store")}


async def test_currency_without_cents_takes_whole_amounts(api):
    shop = await create_shop(api, currency="JPY")
    await shop.update_store(usesCashDrawer=True)
    opening = await request_opening(shop.owner, shop.store, openingBalance="0.50")
    drawer = await open_drawer(shop.owner, shop.store)
    movement = await request_movement(shop.owner, drawer, "in", "0.50")
    closing = await request_closing(shop.owner, drawer, "0.50")

    assert set(map(read_refusal, [opening, movement, closing])) == {(422, "too_many_decimals")}
