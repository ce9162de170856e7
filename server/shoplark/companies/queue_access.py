"""Who may send an item from a device's queue, after the access of its author may have changed."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.companies.memberships import find_membership
from shoplark.companies.models import EndedAccess, Membership, Store
from shoplark.companies.stores import get_store
from shoplark.core.database import get_company_entity
from shoplark.core.errors import ForbiddenError, WrongCompanyError, WrongStoreError
from shoplark.core.permissions import Member, Permission
from shoplark.core.queued_items import QueuedItem
from shoplark.core.time import get_current_time

GRACE_PERIOD = timedelta(days=7)


def match_grace_period() -> ColumnElement[bool]:
    """Match a Membership that was deactivated less than `GRACE_PERIOD` ago."""
    return ~Membership.active & exists().where(
        EndedAccess.membership_id == Membership.id, EndedAccess.ended_at > get_current_time() - GRACE_PERIOD
    )


async def list_former_company_ids(session: AsyncSession, user_id: UUID) -> list[UUID]:
    statement = select(Membership.company_id).where(Membership.user_id == user_id, match_grace_period())
    return list(await session.scalars(statement))


async def authorize_item(
    session: AsyncSession,
    sender: Member,
    item: QueuedItem,
    permission: Permission,
    *,
    store_id: UUID,
    at: datetime,
) -> UUID:
    """Return the author of `item`. On a shared device, the next user to sign in sends the queue."""
    if item.is_queued:
        author_id = item.author_id or sender.user_id
        await check_queued_item_access(session, sender, author_id=author_id, store_id=store_id, at=at)
        return author_id
    sender.check_permission(permission)
    if store_id != sender.store_id:
        await get_store(session, sender, store_id)
    return sender.user_id


async def check_queued_item_access(
    session: AsyncSession, sender: Member, *, author_id: UUID, store_id: UUID, at: datetime
) -> None:
    """Refuse unless `sender` may send what `author_id` did in `store_id` at the time `at`."""
    if store_id != sender.store_id:
        await get_company_entity(session, Store, store_id, sender.company_id)
    works_in_store = sender.is_active and sender.store_id in (None, store_id)
    if works_in_store and author_id == sender.user_id:
        return
    author = await find_membership(session, sender.company_id, author_id)
    if author is None:
        raise WrongCompanyError

    if sender.is_active and author.active and author.store_id in (None, store_id):
        return
    access_ended_at = await session.scalar(
        select(func.max(EndedAccess.ended_at)).where(
            EndedAccess.membership_id == author.id,
            or_(EndedAccess.store_id == store_id, EndedAccess.store_id.is_(None)),
        )
    )
    if access_ended_at is None:
        raise WrongStoreError
    # The store's own staff can send any item of a former colleague, so that none is ever stranded.
    if works_in_store:
        return
    is_in_grace_period = access_ended_at > get_current_time() - GRACE_PERIOD
    if not is_in_grace_period or not (sender.is_active or author_id == sender.user_id):
        raise WrongStoreError
    if at >= access_ended_at:
        raise ForbiddenError(
            "access_ended",
            "This was made after access to that store ended. Someone who works there can send it.",
        )
