"""Moves an activity through its statuses. Every change, like every order, holds the activity's row lock."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.activities.bundles import list_publish_blockers
from shoplark.activities.models import RUNNING_STATUSES, Activity, ActivityStatus
from shoplark.activities.queries import load_bundles
from shoplark.activities.schemas import UpdateActivityRequest
from shoplark.companies.models import Company
from shoplark.companies.service import lock_company
from shoplark.core.database import get_company_entity
from shoplark.core.errors import ConflictError, InvalidInputError
from shoplark.core.job_context import JobContext
from shoplark.core.permissions import Permission
from shoplark.core.time import get_current_time
from shoplark.live.service import Audience, EventType, publish_event
from shoplark.notifications.models import NotificationKind
from shoplark.notifications.service import OWNERS, notify_members
from shoplark.settings import Settings

# Activities end this long before their company is erased, so that a channel that polls learns of it.
COMPANY_DELETION_NOTICE = timedelta(hours=1)
STATUS_MESSAGES = {
    ActivityStatus.draft: "That activity hasn’t been published.",
    ActivityStatus.publishing: "That activity is being published.",
    ActivityStatus.published: "That activity has been published.",
    ActivityStatus.ended: "That activity has ended.",
    ActivityStatus.cancelled: "That activity has been cancelled.",
}


async def lock_activity(session: AsyncSession, company_id: UUID, activity_id: UUID) -> Activity:
    return await get_company_entity(session, Activity, activity_id, company_id, lock=True)


def check_status(activity: Activity, *allowed_statuses: ActivityStatus) -> None:
    if activity.status not in allowed_statuses:
        raise ConflictError("wrong_activity_status", STATUS_MESSAGES[activity.status])


def publish_activity_event(session: AsyncSession, activity: Activity) -> None:
    audience = Audience(company_id=activity.company_id, permission=Permission.manage_activities)
    publish_event(session, EventType.activity_changed, audience, {"activityId": activity.id})


async def notify_owners(session: AsyncSession, activity: Activity, kind: NotificationKind) -> None:
    await notify_members(session, activity.company_id, OWNERS, kind, subject_id=activity.id, actor_id=None)


def start_revision(
    session: AsyncSession, activity: Activity, status: ActivityStatus, settings: Settings
) -> None:
    """Record a change that the channel must learn of and, if the channel is pushed to, schedule it."""
    activity.status = status
    activity.revision += 1
    activity.next_attempt_at = get_current_time() if settings.online_channel_url else None
    activity.failed_attempt_count, activity.last_error = 0, None
    publish_activity_event(session, activity)


async def publish_activity(session: AsyncSession, activity: Activity, settings: Settings) -> None:
    if activity.status in RUNNING_STATUSES:
        return
    check_status(activity, ActivityStatus.draft)
    # Publishing fixes the currency, so it waits for a currency change in progress.
    await lock_company(session, activity.company_id)
    items = (await load_bundles(session, [activity]))[activity.id]
    if blockers := list_publish_blockers(activity, items, get_current_time()):
        fields = {blocker.field: blocker.message for blocker in blockers}
        raise InvalidInputError("activity_incomplete", blockers[0].message, fields=fields)
    status = ActivityStatus.publishing if settings.online_channel_url else ActivityStatus.published
    start_revision(session, activity, status, settings)


def change_running_terms(
    session: AsyncSession, activity: Activity, request: UpdateActivityRequest, settings: Settings
) -> None:
    check_status(activity, *RUNNING_STATUSES)
    if request.model_fields_set - {"cap", "end"}:
        raise ConflictError("activity_published", "After publishing, only the cap and the end can change.")
    cap = request.cap if "cap" in request.model_fields_set else activity.cap
    end = request.end if "end" in request.model_fields_set else activity.end
    if cap is None:
        raise InvalidInputError("activity_incomplete", "Set how many can be sold.", field="cap")
    if cap < activity.sold:
        raise ConflictError("cap_below_sold", f"{activity.sold} have already been sold.", field="cap")
    now = get_current_time()
    if end is None or end <= max(activity.start or now, now):
        raise InvalidInputError("invalid_range", "Choose an end in the future, after the start.", field="end")
    if (cap, end) != (activity.cap, activity.end):
        activity.cap, activity.end = cap, end
        start_revision(session, activity, activity.status, settings)


def end_activity(session: AsyncSession, activity: Activity, settings: Settings) -> None:
    if activity.status is ActivityStatus.ended:
        return
    check_status(activity, *RUNNING_STATUSES)
    now = get_current_time()
    if activity.start and activity.end and activity.start < now < activity.end:
        activity.end = now
    start_revision(session, activity, ActivityStatus.ended, settings)


def cancel_activity(session: AsyncSession, activity: Activity, settings: Settings) -> None:
    if activity.status is ActivityStatus.cancelled:
        return
    check_status(activity, *RUNNING_STATUSES)
    if activity.sold > 0:
        raise ConflictError("activity_has_orders", "That activity has orders, so it can only be ended.")
    start_revision(session, activity, ActivityStatus.cancelled, settings)


def schedule_retry(session: AsyncSession, activity: Activity) -> None:
    if activity.status is not ActivityStatus.draft and activity.last_error is not None:
        activity.next_attempt_at, activity.last_error = get_current_time(), None
        publish_activity_event(session, activity)


async def end_expired_activities(context: JobContext) -> None:
    now = get_current_time()
    closing_company_ids = select(Company.id).where(Company.deletion_due_at <= now + COMPANY_DELETION_NOTICE)
    async with context.session_factory.begin() as session:
        activities = await session.scalars(
            select(Activity)
            .where(
                Activity.status.in_(RUNNING_STATUSES),
                or_(Activity.end <= now, Activity.company_id.in_(closing_company_ids)),
            )
            .with_for_update(key_share=True, skip_locked=True)
        )
        for activity in activities:
            end_activity(session, activity, context.settings)
