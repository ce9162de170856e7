from uuid import uuid4

import pytest

from tests.support.activities import build_item, create_draft, format_time_from_now, request_order
from tests.support.api import check_no_content, gather_statuses, list_values, read_json, read_refusal
from tests.support.images import upload_photo


async def test_blank_draft_lists_everything_that_blocks_publishing(shop, owner):
    blank_draft = read_json(await owner.post("/activities", json={"storeId": shop.store["id"]}))

    fields = [blocker["field"] for blocker in blank_draft["publishBlockers"]]
    assert fields == ["title", "coverPath", "items", "price", "cap", "start", "end"]


async def test_concurrent_repeats_of_an_id_create_one_draft(shop, owner):
    request = {"id": str(uuid4()), "storeId": shop.store["id"]}

    statuses = await gather_statuses(*(owner.post("/activities", json=request) for _ in range(3)))

    assert statuses == [201] * 3
    assert await list_values(owner, "/activities", "id") == [request["id"]]


async def test_update_changes_only_the_given_field(draft):
    fields = await draft.get_fields()

    assert await draft.update_fields(title="Spring Box") == fields | {"title": "Spring Box"}


async def test_items_keep_their_order(draft, product, untracked_product):
    fields = await draft.update_fields(items=[build_item(untracked_product, 3), build_item(product)])

    assert [(item["name"], item["qty"]) for item in fields["items"]] == [("Chai Latte", 3), ("Oolong Tin", 1)]


@pytest.mark.parametrize(
    "fields",
    [{"price": "0"}, {"price": "1.005"}, {"cap": 0}, {"end": "2020-01-01T00:00:00Z"}, {"storeId": None}],
    ids=str,
)
async def test_invalid_value_is_named_and_not_stored(draft, fields):
    stored_fields = await draft.get_fields()

    response = await draft.request_update(**fields)

    assert response.json()["fields"].keys() == fields.keys()
    assert await draft.get_fields() == stored_fields


async def test_product_cannot_be_listed_twice(draft, product):
    assert read_refusal(await draft.request_update(items=[build_item(product)] * 2)) == (422, "invalid_input")


@pytest.mark.parametrize("purpose", ["product", "id_photo"])
async def test_other_kind_of_photo_cannot_become_a_cover(draft, owner, purpose):
    response = await draft.request_update(coverPath=await upload_photo(owner, purpose=purpose))

    assert read_refusal(response) == (403, "file_forbidden")


@pytest.mark.parametrize(("price", "margin", "percent"), [("24", "11.60", 48), ("10", "-2.40", -24)])
async def test_margin_is_the_price_less_the_cost_of_the_bundle(draft, price, margin, percent):
    fields = await draft.update_fields(price=price)

    assert (fields["listPrice"], fields["unitCost"]) == ("28.00", "12.40")
    assert (fields["unitMargin"], fields["marginPercent"]) == (margin, percent)


async def test_scarcest_tracked_product_limits_stock_coverage(shop, draft, product, untracked_product):
    scarce_product = await shop.create_product(stock_qty=7)
    items = [build_item(product), build_item(scarce_product, 2), build_item(untracked_product)]

    assert (await draft.update_fields(items=items))["stockCoverage"] == 3


async def test_stock_coverage_follows_the_store(draft, other_store):
    assert (await draft.update_fields(storeId=other_store["id"]))["stockCoverage"] == 0


async def test_untracked_bundle_has_no_stock_coverage(shop, untracked_product):
    assert await (await create_draft(shop, untracked_product)).get_field("stockCoverage") is None


@pytest.mark.parametrize(
    "fields",
    [
        {"title": " "},
        {"items": []},
        *({name: None} for name in ("coverPath", "price", "cap", "start", "end")),
    ],
    ids=str,
)
async def test_missing_field_blocks_publishing(draft, fields):
    await draft.update_fields(**fields)

    response = await draft.request_action("publish")

    assert read_refusal(response) == (422, "activity_incomplete")
    assert response.json()["fields"].keys() == fields.keys()
    assert await draft.get_field("status") == "draft"


async def test_past_end_blocks_publishing(draft):
    await draft.update_fields(end=format_time_from_now(minutes=-1))

    assert (await draft.request_action("publish")).json()["message"] == "Choose an end that is in the future."


async def test_archived_product_blocks_publishing(shop, draft, product):
    await shop.update_product(product, archived=True)

    assert (await draft.request_action("publish")).json()[
        "message"
    ] == "Remove Oolong Tin, which is archived."


async def test_deleted_draft_leaves_the_list(owner, draft):
    check_no_content(await owner.delete(draft.path))

    assert await list_values(owner, "/activities", "id") == []


async def test_published_activity_cannot_be_deleted(owner, activity):
    assert read_refusal(await owner.delete(activity.path)) == (409, "wrong_activity_status")


async def test_draft_with_a_refused_order_cannot_be_deleted(owner, draft, channel):
    await request_order(channel, draft)

    assert read_refusal(await owner.delete(draft.path)) == (409, "has_refused_orders")


async def test_list_is_filtered_by_status(owner, draft, activity):
    assert await list_values(owner, "/activities", "id", status=["draft", "ended"]) == [draft.id]
    assert await list_values(owner, "/activities", "id") == [activity.id, draft.id]


@pytest.mark.parametrize(("price", "expected_status"), [("24.50", 409), ("24", 200)])
async def test_currency_without_cents_needs_a_whole_draft_price(shop, owner, price, expected_status):
    await create_draft(shop, await shop.create_product(cost="6"), price=price)

    assert (await owner.patch("/company", json={"currency": "JPY"})).status_code == expected_status


@pytest.mark.usefixtures("activity")
async def test_currency_is_fixed_once_an_activity_is_published(owner):
    assert read_refusal(await owner.patch("/company", json={"currency": "EUR"})) == (409, "currency_fixed")
