"""The application's own HTTP client against a loopback server. The tests run the delivery job themselves."""

import asyncio
import hashlib
import hmac
from datetime import datetime

import pytest
from pydantic import HttpUrl, SecretStr

from dev.server.processes import find_free_port
from shoplark.activities import channel_client
from shoplark.activities.delivery import deliver_due_activities, lease_due_activities
from shoplark.activities.lifecycle import end_expired_activities
from shoplark.core.time import get_current_time
from shoplark.privacy.retention import erase_due_companies
from tests.support.activities import format_time_from_now, place_order
from tests.support.api import Api, list_values, run_app
from tests.support.channel_server import (
    ACCEPTANCE,
    CHANNEL_SECRET,
    OUTAGE,
    REFUSAL,
    ChannelServer,
    encode_response,
)
from tests.support.privacy import schedule_company_deletion


@pytest.fixture
async def server():
    async with ChannelServer(find_free_port()).open_listener() as server:
        yield server


@pytest.fixture(autouse=True)
async def context(api, settings, server):
    """The job context of an application that pushes to `server`, and that `api` now calls."""
    update = {"online_channel_url": HttpUrl(server.url), "online_channel_secret": SecretStr(CHANNEL_SECRET)}
    async with run_app(settings.model_copy(update=update)) as app:
        api.transport = Api(app).transport
        yield app.state.job_context


@pytest.fixture
async def undelivered_activity(draft, server):
    """An activity whose first delivery failed. The channel has recovered."""
    server.response = OUTAGE
    await draft.run_action("publish")
    server.response = ACCEPTANCE
    return draft


async def get_delivery_state(activity):
    """Return the status, the last error, and whether another attempt is scheduled."""
    fields = await activity.get_fields()
    return fields["status"], fields["lastError"], fields["nextAttemptAt"] is not None


async def start_unanswered_publish(draft, server):
    server.can_respond.clear()
    task = asyncio.create_task(draft.run_action("publish"))
    await server.has_request.wait()
    server.has_request.clear()
    return task


async def test_activity_is_publishing_until_the_channel_accepts_it(draft):
    assert (await draft.run_action("publish"))["status"] == "publishing"
    assert await get_delivery_state(draft) == ("published", None, False)
    assert await draft.get_field("externalId") == "offer-1"


async def test_signature_covers_the_timestamp_and_the_body(draft, server, set_time):
    set_time("2025-01-01T00:00Z")

    await draft.run_action("publish")

    [(headers, body)] = server.requests
    digest = hmac.new(CHANNEL_SECRET.encode(), b"1735689600." + body, hashlib.sha256).hexdigest()
    assert headers["X-Shoplark-Signature"] == f"t=1735689600,v1={digest}"


@pytest.mark.parametrize(("action", "status"), [("end", "ended"), ("cancel", "cancelled")])
async def test_each_change_is_sent_as_a_new_revision(activity, server, action, status):
    await activity.update_fields(cap=20)
    await activity.run_action(action)

    assert server.list_values("revision") == [1, 2, 3]
    assert server.list_values("cap") == [10, 20, 20]
    assert server.list_values("status") == ["published", "published", status]


async def test_draft_edits_and_unchanged_terms_are_not_sent(draft, activity, server):
    await draft.update_fields(cap=20)
    await activity.update_fields(cap=10)

    assert server.list_values("id") == [activity.id]


@pytest.mark.parametrize(
    ("response", "problem"),
    [
        *((encode_response(status), "is busy or has a problem") for status in (302, 408, 429, 500)),
        (encode_response(200, '{"externalId'), "sent an answer that couldn’t be read"),
        (encode_response(200, "{}"), "sent an answer that couldn’t be read"),
        (encode_response(200, r'{"externalId": "a\u0000"}'), "sent an answer that couldn’t be read"),
        (ACCEPTANCE[:-5], "can’t be reached"),
        (b"", "can’t be reached"),
    ],
)
async def test_indefinite_answer_schedules_a_retry(draft, server, response, problem):
    server.response = response

    await draft.run_action("publish")

    assert await get_delivery_state(draft) == ("publishing", f"The online channel {problem}.", True)


async def test_timeout_schedules_a_retry(draft, server, monkeypatch):
    monkeypatch.setattr(channel_client, "REQUEST_TIMEOUT_SECONDS", 0.2)
    server.can_respond.clear()

    await draft.run_action("publish")

    expected_error = "The online channel took too long to answer."
    assert await get_delivery_state(draft) == ("publishing", expected_error, True)


@pytest.mark.parametrize(
    ("response", "reason"),
    [
        (REFUSAL, "Tea is not allowed."),
        (encode_response(400, "<html>"), "The online channel refused it without a reason."),
    ],
)
async def test_refused_publish_returns_to_draft_with_the_reason(owner, draft, server, response, reason):
    server.response = response

    await draft.run_action("publish")

    assert await get_delivery_state(draft) == ("draft", reason, False)
    assert await list_values(owner, "/notifications", "kind") == ["activity_refused"]


async def test_refused_draft_is_published_again_under_a_new_idempotency_key(draft, server):
    for server.response in (REFUSAL, ACCEPTANCE):
        await draft.run_action("publish")

    assert await get_delivery_state(draft) == ("published", None, False)
    assert [headers["Idempotency-Key"] for headers, _ in server.requests] == [
        f"{draft.id}:1",
        f"{draft.id}:2",
    ]


async def test_refused_change_leaves_the_activity_published(activity, server):
    server.response = REFUSAL

    await activity.update_fields(cap=20)

    assert await get_delivery_state(activity) == ("published", "Tea is not allowed.", False)


async def test_retry_now_repeats_the_idempotency_key(undelivered_activity, server):
    await undelivered_activity.run_action("retry")

    assert await get_delivery_state(undelivered_activity) == ("published", None, False)
    assert [headers["Idempotency-Key"] for headers, _ in server.requests] == [
        f"{undelivered_activity.id}:1"
    ] * 2


async def test_retry_delay_doubles_up_to_ten_minutes(draft, server, context, set_time):
    set_time("2025-01-01T00:00Z")
    server.response = OUTAGE
    await draft.run_action("publish")
    delays = []

    for _ in range(11):
        await deliver_due_activities(context)
        next_attempt_at = await draft.get_field("nextAttemptAt")
        delays.append((datetime.fromisoformat(next_attempt_at) - get_current_time()).total_seconds())
        set_time(next_attempt_at)

    assert delays == [2, 4, 8, 16, 32, 64, 128, 256, 512, 600, 600]


async def test_concurrent_jobs_send_a_due_delivery_once(undelivered_activity, server, context, advance_time):
    advance_time(seconds=2)

    await asyncio.gather(*(deliver_due_activities(context) for _ in range(5)))

    assert server.list_values("id") == [undelivered_activity.id] * 2


async def test_delivery_of_a_dead_process_is_repeated_after_its_lease(
    undelivered_activity, context, advance_time
):
    advance_time(seconds=2)
    async with context.session_factory.begin() as session:
        assert await lease_due_activities(session, context.settings, None)
    advance_time(seconds=30)

    await deliver_due_activities(context)

    assert await undelivered_activity.get_field("status") == "published"


async def test_pending_publish_completes_once_the_channel_url_is_removed(
    app, undelivered_activity, advance_time
):
    advance_time(seconds=2)

    await deliver_due_activities(app.state.job_context)

    assert await get_delivery_state(undelivered_activity) == ("published", None, False)


async def test_automatic_end_is_sent(activity, server, context, advance_time):
    await activity.update_fields(end=format_time_from_now(minutes=5))
    advance_time(minutes=6)

    await end_expired_activities(context)
    await deliver_due_activities(context)

    assert server.list_values("status")[-1] == "ended"


async def test_late_refusal_of_an_older_revision_is_ignored(draft, server):
    server.response = REFUSAL
    publish = await start_unanswered_publish(draft, server)
    server.response = ACCEPTANCE
    change = asyncio.create_task(draft.update_fields(cap=20))
    await server.has_request.wait()

    server.can_respond.set()
    await asyncio.gather(publish, change)

    assert await get_delivery_state(draft) == ("published", None, False)


async def test_order_placed_before_a_refusal_keeps_the_activity_out_of_draft(draft, server, channel):
    server.response = REFUSAL
    publish = await start_unanswered_publish(draft, server)
    await place_order(channel, draft)

    server.can_respond.set()
    await publish

    assert await get_delivery_state(draft) == ("publishing", "Tea is not allowed.", False)


@pytest.fixture
async def due_company(shop, draft, advance_time):
    """The company's deletion is due, and it has a published activity."""
    await draft.update_fields(end=format_time_from_now(days=90))
    await draft.run_action("publish")
    await schedule_company_deletion(shop)
    advance_time(days=30)


async def run_deletion_jobs(api, context):
    """Run the jobs with an erasure attempt after each, and return the number of companies left."""
    await erase_due_companies(context)
    for run_job in (end_expired_activities, deliver_due_activities):
        await run_job(context)
        await erase_due_companies(context)
    return len((await api.dump_tables())["companies"])


@pytest.mark.usefixtures("due_company")
async def test_company_is_erased_once_the_channel_knows_that_its_activity_has_ended(api, server, context):
    company_count = await run_deletion_jobs(api, context)

    assert (server.list_values("status"), company_count) == (["published", "ended"], 0)


@pytest.mark.usefixtures("due_company")
@pytest.mark.parametrize(("overdue_hours", "expected_company_count"), [(23, 1), (24, 0)])
async def test_company_erasure_waits_a_day_for_an_unreachable_channel(
    api, server, context, advance_time, overdue_hours, expected_company_count
):
    server.response = OUTAGE
    advance_time(hours=overdue_hours)

    assert await run_deletion_jobs(api, context) == expected_company_count
