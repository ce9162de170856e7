"""Creates, edits and deletes draft activities."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.activities.lifecycle import (
    check_status,
    lock_activity,
    publish_activity_event,
)
from shoplark.activities.models import Activity, ActivityItem, ActivityStatus, RefusedOrder
from shoplark.activities.schemas import ActivityFields, CreateActivityRequest
from shoplark.catalog.service import get_product_snapshots
from shoplark.companies.service import lock_company
from shoplark.companies.stores import get_store
from shoplark.core.errors import ConflictError, IdConflictError, InvalidInputError
from shoplark.core.money import check_minor_unit
from shoplark.core.permissions import Member
from shoplark.files.models import FilePurpose
from shoplark.files.service import resolve_company_photo
from shoplark.notifications.service import delete_notifications


async def create_activity(session: AsyncSession, member: Member, request: CreateActivityRequest) -> Activity:
    await lock_company(session, member.company_id)
    activity_id = request.id or uuid4()
    if existing_activity := await session.get(Activity, activity_id):
        if existing_activity.company_id != member.company_id:
            raise IdConflictError
        return existing_activity
    activity = Activity(id=activity_id, company_id=member.company_id)
    await save_draft(session, member, activity, request, set(ActivityFields.model_fields))
    return activity


async def save_draft(
    session: AsyncSession, member: Member, activity: Activity, request: ActivityFields, field_names: set[str]
) -> None:
    """Store the `field_names` of `request`."""
    check_minor_unit(request.price, member.currency, field="price")
    await get_product_snapshots(session, member.company_id, (item.product_id for item in request.items))
    if "store_id" in field_names:
        await get_store(session, member, request.store_id)
    if "cover_path" in field_names:
        activity.cover_id = await resolve_company_photo(
            session, request.cover_path, member.company_id, FilePurpose.cover
        )
    for name in field_names - {"cover_path", "items"}:
        setattr(activity, name, getattr(request, name))
    check_end_is_after(activity.start, activity.end)
    session.add(activity)

    if "items" in field_names:
        await session.execute(delete(ActivityItem).filter_by(activity_id=activity.id))
        session.add_all(
            ActivityItem(
                company_id=member.company_id, activity_id=activity.id, position=position, **dict(item)
            )
            for position, item in enumerate(request.items)
        )
    publish_activity_event(session, activity)


def check_end_is_after(start: datetime | None, end: datetime | None) -> None:
    if start and end and end <= start:
        raise InvalidInputError("invalid_range", "Choose an end that is after the start.", field="end")


async def delete_draft(session: AsyncSession, member: Member, activity_id: UUID) -> None:
    activity = await lock_activity(session, member.company_id, activity_id)
    check_status(activity, ActivityStatus.draft)
    if await session.scalar(select(exists().where(RefusedOrder.activity_id == activity.id))):
        raise ConflictError("has_refused_orders", "This draft is kept, because it lists refused orders.")
    await session.execute(delete(ActivityItem).filter_by(activity_id=activity.id))
    await delete_notifications(session, activity.id)
    await session.delete(activity)
    publish_activity_event(session, activity)
