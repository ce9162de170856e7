import asyncio
from datetime import datetime

import pytest

from shoplark.activities.lifecycle import end_expired_activities
from shoplark.core.time import get_current_time
from tests.support.activities import (
    create_draft,
    create_published_activity,
    format_time_from_now,
    place_order,
    request_order,
)
from tests.support.api import read_refusal


async def test_publishing_completes_at_once_without_a_channel_url(draft):
    fields = await draft.run_action("publish")

    assert (fields["status"], fields["nextAttemptAt"]) == ("published", None)


@pytest.mark.parametrize("action", ["publish", "end", "cancel"])
async def test_repeated_action_changes_nothing(api, activity, action):
    await activity.run_action(action)
    tables = await api.dump_tables()

    await activity.run_action(action)

    assert await api.dump_tables() == tables


@pytest.mark.parametrize("action", ["end", "cancel"])
async def test_draft_cannot_be_closed(draft, action):
    assert read_refusal(await draft.request_action(action)) == (409, "wrong_activity_status")


@pytest.mark.parametrize("action", ["end", "cancel"])
async def test_closed_activity_cannot_be_reopened(activity, action):
    await activity.run_action(action)

    responses = [await activity.request_action("publish"), await activity.request_update(cap=20)]

    assert set(map(read_refusal, responses)) == {(409, "wrong_activity_status")}


@pytest.mark.parametrize("fields", [{"price": "20"}, {"items": []}, {"coverPath": None}], ids=str)
async def test_offer_is_fixed_after_publishing(activity, fields):
    assert read_refusal(await activity.request_update(**fields)) == (409, "activity_published")


async def test_cap_and_end_can_change_after_publishing(activity):
    terms = {"cap": 25, "end": format_time_from_now(days=3)}

    await activity.update_fields(**terms)

    assert (await activity.get_fields()).items() >= terms.items()


@pytest.mark.parametrize("fields", [{"cap": None}, {"end": None}, {"end": "2020-01-01T00:00:00Z"}], ids=str)
async def test_running_activity_needs_a_cap_and_a_future_end(activity, fields):
    assert (await activity.request_update(**fields)).json()["fields"].keys() == fields.keys()


@pytest.mark.parametrize(("cap", "expected_status"), [(2, 409), (3, 200)])
async def test_cap_cannot_fall_below_sold(activity, channel, cap, expected_status):
    await place_order(channel, activity, qty=3)

    assert (await activity.request_update(cap=cap)).status_code == expected_status


async def test_ending_early_moves_the_end_to_now(activity):
    fields = await activity.run_action("end")

    assert fields["status"] == "ended"
    assert datetime.fromisoformat(fields["end"]) <= get_current_time()


async def test_activity_can_be_ended_before_it_starts(shop, product):
    activity = await create_published_activity(shop, product, start=format_time_from_now(hours=1))

    assert (await activity.run_action("end"))["status"] == "ended"


async def test_activity_with_an_order_cannot_be_cancelled(activity, channel):
    await place_order(channel, activity)

    assert read_refusal(await activity.request_action("cancel")) == (409, "activity_has_orders")


async def test_cancel_racing_an_order_never_leaves_a_cancelled_activity_with_a_sale(shop, product, channel):
    for _ in range(15):
        activity = await create_published_activity(shop, product)

        cancel, order = await asyncio.gather(
            activity.request_action("cancel"), request_order(channel, activity)
        )

        state = (await activity.get_field("status"), len(await activity.list_orders()))
        outcome = (cancel.status_code, order.status_code, *state)
        assert outcome in [(200, 409, "cancelled", 0), (409, 201, "published", 1)]


async def test_job_ends_only_running_activities_whose_end_has_passed(
    app, shop, product, activity, advance_time
):
    end = format_time_from_now(minutes=5)
    expired_activity = await create_published_activity(shop, product, end=end)
    expired_draft = await create_draft(shop, product, end=end)
    advance_time(minutes=6)

    await end_expired_activities(app.state.job_context)

    statuses = [await item.get_field("status") for item in (expired_activity, expired_draft, activity)]
    assert statuses == ["ended", "draft", "published"]
    assert await expired_activity.get_field("end") == end
