"""Delivers each activity's newest revision to the channel, with backoff, across restarts and processes."""

import asyncio
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.activities.channel_client import Acceptance, DeliveryFailure, send_activity
from shoplark.activities.lifecycle import notify_owners, publish_activity_event
from shoplark.activities.models import Activity, ActivityStatus
from shoplark.activities.queries import build_channel_activities
from shoplark.activities.schemas import ChannelActivity
from shoplark.companies.models import Company
from shoplark.core.job_context import JobContext
from shoplark.core.time import get_current_time
from shoplark.notifications.models import NotificationKind
from shoplark.settings import Settings

BATCH_SIZE = 10
# If a process dies during an attempt, another one repeats it after this time.
LEASE_DURATION = timedelta(seconds=30)
MAX_RETRY_DELAY_SECONDS = 600


async def deliver_due_activities(context: JobContext, activity_id: UUID | None = None) -> None:
    """Attempt the deliveries that are due, or only that of `activity_id`. No lock is held while sending."""
    async with context.session_factory.begin() as session:
        payloads = await lease_due_activities(session, context.settings, activity_id)
    await asyncio.gather(*(deliver_activity(context, payload) for payload in payloads))


async def lease_due_activities(
    session: AsyncSession, settings: Settings, activity_id: UUID | None
) -> list[ChannelActivity]:
    now = get_current_time()
    statement = select(Activity).where(Activity.next_attempt_at <= now)
    if activity_id is not None:
        statement = statement.where(Activity.id == activity_id)
    activities = await session.scalars(
        statement.order_by(Activity.next_attempt_at)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    payloads = []
    for activity in activities:
        activity.next_attempt_at = now + LEASE_DURATION
        company = await session.get_one(Company, activity.company_id)
        payloads += await build_channel_activities(session, company, [activity], settings)
    return payloads


async def deliver_activity(context: JobContext, payload: ChannelActivity) -> None:
    # If the operator has removed the address since, the channel now pulls, and nothing needs sending.
    is_pushed = context.settings.online_channel_url is not None
    outcome = await send_activity(context.http_client, payload, context.settings) if is_pushed else None

    async with context.session_factory.begin() as session:
        activity = await session.get(Activity, payload.id, with_for_update={"key_share": True})
        # A newer revision has its own attempt, and a finished one must not be reopened by a late answer.
        if activity is None or activity.revision != payload.revision or activity.next_attempt_at is None:
            return
        if isinstance(outcome, DeliveryFailure):
            await record_failure(session, activity, outcome)
        else:
            record_success(activity, outcome)
        publish_activity_event(session, activity)


def record_success(activity: Activity, acceptance: Acceptance | None) -> None:
    activity.next_attempt_at = activity.last_error = None
    if acceptance is not None:
        activity.external_id = acceptance.external_id
    if activity.status is ActivityStatus.publishing:
        activity.status = ActivityStatus.published


async def record_failure(session: AsyncSession, activity: Activity, failure: DeliveryFailure) -> None:
    activity.last_error = failure.message
    activity.failed_attempt_count += 1
    if not failure.is_refusal:
        delay_seconds = min(2**activity.failed_attempt_count, MAX_RETRY_DELAY_SECONDS)
        activity.next_attempt_at = get_current_time() + timedelta(seconds=delay_seconds)
        return
    activity.next_attempt_at = None
    if activity.status is ActivityStatus.publishing and activity.sold == 0:
        activity.status = ActivityStatus.draft
    await notify_owners(session, activity, NotificationKind.activity_refused)
