from uuid import UUID

from sqlalchemy import ColumnElement, Delete, Update, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.companies.models import Membership
from shoplark.core.database import get_company_entity
from shoplark.core.pagination import Page, PageQuery, fetch_page
from shoplark.core.permissions import Member, Role
from shoplark.core.time import get_current_time
from shoplark.employees.people import select_person_name
from shoplark.live.service import Audience, EventType, publish_event
from shoplark.notifications.models import Notification, NotificationKind
from shoplark.notifications.schemas import NotificationResponse

OWNERS = Membership.role == Role.owner


async def notify_members(
    session: AsyncSession,
    company_id: UUID,
    recipients: ColumnElement[bool],
    kind: NotificationKind,
    *,
    subject_id: UUID,
    actor_id: UUID | None,
) -> None:
    """Notify the active members whose Membership matches `recipients`, except the actor."""
    user_ids = await session.scalars(
        select(Membership.user_id).where(Membership.company_id == company_id, Membership.active, recipients)
    )
    for user_id in user_ids:
        if user_id != actor_id:
            session.add(
                Notification(
                    company_id=company_id,
                    user_id=user_id,
                    kind=kind,
                    subject_id=subject_id,
                    actor_id=actor_id,
                )
            )
            publish_event(session, EventType.notification_changed, Audience(user_id=user_id))


async def delete_notifications(session: AsyncSession, subject_id: UUID) -> None:
    """Delete the notifications of a subject that no longer exists."""
    await change_notifications(session, delete(Notification).filter_by(subject_id=subject_id))


async def resolve_notifications(session: AsyncSession, kind: NotificationKind, subject_id: UUID) -> None:
    """Mark the notifications that asked for a decision as read, for every recipient."""
    statement = update(Notification).filter_by(kind=kind, subject_id=subject_id, read_at=None)
    await change_notifications(session, statement.values(read_at=get_current_time()))


async def change_notifications(session: AsyncSession, statement: Delete | Update) -> None:
    for user_id in set(await session.scalars(statement.returning(Notification.user_id))):
        publish_event(session, EventType.notification_changed, Audience(user_id=user_id))


def match_own_notifications(member: Member) -> ColumnElement[bool]:
    return (Notification.user_id == member.user_id) & (Notification.company_id == member.company_id)


async def list_notifications(
    session: AsyncSession, member: Member, query: PageQuery
) -> Page[NotificationResponse]:
    statement = select(
        Notification.__table__,
        select_person_name(Notification.company_id, Notification.actor_id).label("actor_name"),
    ).where(match_own_notifications(member))
    return await fetch_page(
        session,
        statement,
        query,
        NotificationResponse,
        sort_key=[Notification.created_at, Notification.id],
        descending=True,
    )


async def count_unread_notifications(session: AsyncSession, member: Member) -> int:
    statement = select(func.count()).where(match_own_notifications(member), Notification.read_at.is_(None))
    return (await session.scalars(statement)).one()


async def mark_notifications_read(
    session: AsyncSession, member: Member, notification_id: UUID | None
) -> None:
    statement = update(Notification).where(match_own_notifications(member), Notification.read_at.is_(None))
    if notification_id is not None:
        await get_company_entity(session, Notification, notification_id, member.company_id)
        statement = statement.where(Notification.id == notification_id)
    await session.execute(statement.values(read_at=get_current_time()))
    publish_event(session, EventType.notification_changed, Audience(user_id=member.user_id))
