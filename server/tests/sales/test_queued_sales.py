import pytest

from tests.support.api import read_json, read_refusal
from tests.support.requests import build_sale_line, build_sale_request


async def test_queued_sale_is_kept_when_stock_is_short(shop, product):
    sale = await shop.create_sale(product, qty=12, isQueued=True)

    assert [level["qty"] for level in sale["stockLevels"]] == [-2]


async def test_queued_sale_is_kept_when_the_product_is_archived(shop, product):
    await shop.update_product(product, archived=True)

    sale = await shop.create_sale(product, isQueued=True)

    assert sale["status"] == "completed"


async def test_queued_sale_is_booked_at_the_charged_price_and_marked(shop, product):
    await shop.update_product(product, price="15.00")

    sale = await shop.create_sale(product, isQueued=True)

    assert (sale["total"], sale["lines"][0]["listPrice"]) == ("14.00", "15.00")
    assert sale["hasPriceMismatch"]


@pytest.mark.parametrize(("is_queued", "expected_name"), [(True, "Old Name"), (False, "Oolong Tin")])
async def test_only_a_queued_line_keeps_its_own_name(shop, owner, product, is_queued, expected_name):
    request = build_sale_request(shop.store, [build_sale_line(product, name="Old Name")], isQueued=is_queued)

    sale = read_json(await owner.post("/sales", json=request))

    assert sale["lines"][0]["name"] == expected_name


@pytest.mark.parametrize(
    ("times", "expected_time"),
    [
        pytest.param({"occurredAt": "09:00", "sentAt": "17:30"}, "09:00", id="correct clock"),
        pytest.param({"occurredAt": "12:00", "sentAt": "20:30"}, "09:00", id="clock 3 h fast"),
        pytest.param({"occurredAt": "06:00", "sentAt": "14:30"}, "09:00", id="clock 3 h slow"),
        pytest.param({"occurredAt": "19:00", "sentAt": "17:30"}, "17:30", id="clamped to now"),
        pytest.param({"occurredAt": "01:00", "lastServerTime": "08:00"}, "08:00", id="clamped to last time"),
        pytest.param({"occurredAt": "09:00", "lastServerTime": "23:00"}, "17:30", id="future last time"),
        pytest.param({}, "17:30", id="no device time"),
    ],
)
async def test_sale_time_is_corrected_for_the_device_clock(shop, product, set_time, times, expected_time):
    set_time("2025-03-05T17:30Z")
    fields = {name: f"2025-03-05T{time}:00Z" for name, time in times.items()}

    sale = await shop.create_sale(product, isQueued=True, **fields)

    assert sale["at"] == f"2025-03-05T{expected_time}:00Z"
    assert sale["receivedAt"] == "2025-03-05T17:30:00Z"


async def test_sale_that_is_not_queued_ignores_device_time_and_author(shop, cashier, product, set_time):
    set_time("2025-03-05T17:30Z")

    sale = await shop.create_sale(product, occurredAt="2025-03-05T09:00:00Z", authorId=cashier.account["id"])

    assert (sale["at"], sale["cashierName"]) == ("2025-03-05T17:30:00Z", "Sam Patel")


async def test_sale_synced_the_next_day_belongs_to_the_day_it_was_made(shop, product, set_time):
    set_time("2025-03-06T09:00-05:00")

    await shop.create_sale(product, isQueued=True, occurredAt="2025-03-05T21:00:00-05:00")

    assert len(await shop.list_sales(to="2025-03-05")) == 1
    assert (await shop.get_dashboard())["orderCount"] == 0


async def test_sale_sent_by_another_user_records_author_and_sender(shop, cashier, product, other_store):
    sender = await shop.add_member("cashier", store=other_store, full_name="Jon Kim")

    sale = await shop.create_sale(product, client=sender, isQueued=True, authorId=cashier.account["id"])

    assert (sale["cashierName"], sale["senderName"]) == ("Ana Ruiz", "Jon Kim")


async def test_sale_sent_by_its_author_is_not_marked(shop, cashier, product):
    sale = await shop.create_sale(product, client=cashier, isQueued=True, authorId=cashier.account["id"])

    assert (sale["senderName"], sale["hasPriceMismatch"]) == (None, False)


async def test_author_must_belong_to_the_store_of_the_sale(shop, owner, cashier, product, other_store):
    request = shop.build_sale_request(
        product, store=other_store, isQueued=True, authorId=cashier.account["id"]
    )

    assert read_refusal(await owner.post("/sales", json=request)) == (403, "wrong_store")
