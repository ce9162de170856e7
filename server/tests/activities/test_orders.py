import pytest

from tests.support.activities import (
    build_item,
    connect_channel,
    create_published_activity,
    format_time_from_now,
    place_order,
    request_order,
)
from tests.support.api import gather_statuses, get_json, list_values, read_refusal
from tests.support.shop import create_shop, request_void


async def test_order_becomes_a_receivable_online_sale(owner, activity, channel):
    order = await place_order(channel, activity, externalRef="WEB-1", qty=2, total="45.00")

    sale = await get_json(owner, f"/sales/{order['saleId']}")
    assert (sale["channel"], sale["paidStatus"], sale["externalRef"]) == ("online", "receivable", "WEB-1")
    assert (sale["total"], sale["cost"]) == ("45.00", "24.80")


async def test_order_takes_its_bundles_from_stock(shop, product, activity, channel):
    await place_order(channel, activity, qty=2)

    assert [move["delta"] for move in await shop.list_moves(kind="online")] == [-4]
    assert await shop.get_stock_qty(product) == 6


async def test_order_counts_in_the_dashboard_and_history(shop, activity, channel):
    order = await place_order(channel, activity)

    dashboard = await shop.get_dashboard()
    assert (dashboard["salesTotal"], dashboard["orderCount"]) == ("24.00", 1)
    assert [sale["id"] for sale in await shop.list_sales(channel="online")] == [order["saleId"]]


async def test_total_is_divided_over_the_lines_by_list_price(shop, product, untracked_product, channel):
    items = [build_item(product), build_item(untracked_product, 2)]
    activity = await create_published_activity(shop, product, items=items)

    order = await place_order(channel, activity, total="20.00")

    lines = (await get_json(shop.owner, f"/sales/{order['saleId']}"))["lines"]
    assert [(line["discount"], line["total"]) for line in lines] == [("2.33", "11.67"), ("1.67", "8.33")]


async def test_repeat_is_ignored_even_after_sell_out(api, activity, channel):
    order = await place_order(channel, activity, externalRef="WEB-1", qty=10)
    tables = await api.dump_tables()

    response = await request_order(channel, activity, externalRef="WEB-1", qty=10)

    assert response.status_code == 200
    assert (response.json()["code"], response.json()["saleId"]) == ("duplicate_external_ref", order["saleId"])
    assert await api.dump_tables() == tables


@pytest.mark.parametrize("activity_count", [1, 4])
async def test_concurrent_deliveries_book_one_sale_and_one_receivable(shop, product, channel, activity_count):
    activities = [await create_published_activity(shop, product) for _ in range(activity_count)]

    statuses = await gather_statuses(
        *(
            request_order(channel, activities[index % activity_count], externalRef="WEB-1")
            for index in range(8)
        )
    )

    assert statuses == [200] * 7 + [201]
    assert len(await shop.list_sales()) == 1
    assert await list_values(shop.owner, "/receivables", "externalRef") == ["WEB-1"]
    assert sum(await list_values(shop.owner, "/activities", "sold")) == 1
    assert await shop.get_stock_qty(product) == 8


async def test_two_companies_can_use_the_same_reference(activity, channel, other_shop):
    other_activity = await create_published_activity(other_shop, await other_shop.create_product())
    await place_order(await connect_channel(other_shop), other_activity, externalRef="WEB-1")

    assert (await place_order(channel, activity, externalRef="WEB-1"))["code"] == "order_booked"


async def test_cap_of_10_sells_10_of_40_concurrent_orders(shop, activity, channel):
    statuses = await gather_statuses(*(request_order(channel, activity) for _ in range(40)))

    assert statuses == [201] * 10 + [409] * 30
    assert await activity.get_field("sold") == len(await shop.list_sales()) == 10
    assert len(await activity.list_refused_orders()) == 30


@pytest.mark.parametrize(
    ("actions", "qty", "code"),
    [
        ([], 1, "activity_not_published"),
        (["publish", "cancel"], 1, "activity_cancelled"),
        (["publish"], 11, "cap_exceeded"),
        (["publish"], 5000, "cap_exceeded"),
    ],
)
async def test_refused_order_is_listed_once_and_not_booked(shop, draft, channel, actions, qty, code):
    for action in actions:
        await draft.run_action(action)

    responses = [await request_order(channel, draft, externalRef="WEB-1", qty=qty) for _ in range(2)]

    assert set(map(read_refusal, responses)) == {(409, code)}
    assert [(order["qty"], order["code"]) for order in await draft.list_refused_orders()] == [(qty, code)]
    assert await shop.list_sales() == []


async def test_refused_order_is_booked_when_repeated_under_a_higher_cap(activity, channel):
    await request_order(channel, activity, externalRef="WEB-1", qty=1500)
    await activity.update_fields(cap=2000)

    await place_order(channel, activity, externalRef="WEB-1", qty=1500)

    assert await activity.get_field("sold") == 1500
    assert await activity.list_refused_orders() == []


async def test_owner_is_notified_of_a_sell_out_and_of_a_refusal(owner, activity, channel):
    await place_order(channel, activity, qty=10)
    await request_order(channel, activity)

    assert await list_values(owner, "/notifications", "kind") == ["order_refused", "activity_sold_out"]


async def test_order_beyond_stock_is_booked_with_an_alert(shop, activity, channel):
    await place_order(channel, activity, qty=6)

    assert [alert["qty"] for alert in (await shop.get_dashboard())["negativeStockAlerts"]] == [-2]


async def test_order_for_an_archived_product_is_booked(shop, product, activity, channel):
    await shop.update_product(product, archived=True)

    assert (await place_order(channel, activity))["code"] == "order_booked"


@pytest.mark.parametrize(("elapsed_minutes", "is_marked"), [(0, True), (5, False), (11, True)])
async def test_order_outside_the_sale_window_is_marked(
    shop, product, channel, advance_time, elapsed_minutes, is_marked
):
    window = {"start": format_time_from_now(minutes=4), "end": format_time_from_now(minutes=10)}
    activity = await create_published_activity(shop, product, **window)
    advance_time(minutes=elapsed_minutes)

    await place_order(channel, activity)

    assert [order["isOutsideWindow"] for order in await activity.list_orders()] == [is_marked]


async def test_order_for_an_ended_activity_is_booked_and_marked(activity, channel):
    await activity.run_action("end")

    await place_order(channel, activity)

    assert [order["isOutsideWindow"] for order in await activity.list_orders()] == [True]


@pytest.mark.parametrize(
    "fields",
    [{"qty": 0}, {"qty": 1.5}, {"total": "-1.00"}, {"total": "1.005"}, {"externalRef": " "}],
    ids=str,
)
async def test_invalid_order_names_its_field_and_books_nothing(api, activity, channel, fields):
    tables = await api.dump_tables()

    response = await request_order(channel, activity, **fields)

    assert (response.status_code, response.json()["fields"].keys()) == (422, fields.keys())
    assert await api.dump_tables() == tables


async def test_total_with_cents_is_refused_in_a_currency_without_them(api):
    shop = await create_shop(api, currency="JPY")
    activity = await create_published_activity(shop, await shop.create_product(cost="6"))

    response = await request_order(await connect_channel(shop), activity, total="24.50")

    assert read_refusal(response) == (422, "too_many_decimals")


async def test_order_beyond_the_quantity_of_a_sale_line_is_refused(shop, product, channel):
    activity = await create_published_activity(shop, product, items=[build_item(product, 1000)], cap=2000)

    assert read_refusal(await request_order(channel, activity, qty=1001)) == (422, "qty_too_large")


async def test_online_sale_cannot_be_voided(owner, activity, channel):
    order = await place_order(channel, activity)

    assert read_refusal(await request_void(owner, {"id": order["saleId"]})) == (409, "online_sale")
