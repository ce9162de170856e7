"""Publishes live events with PostgreSQL's NOTIFY, which delivers them only if the transaction commits."""

from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from shoplark.core.permissions import Member, Permission
from shoplark.core.schemas import Schema

CHANNEL = "shoplark_live"
PENDING_EVENTS_KEY = "pending_live_events"
NOTIFY_SQL = "SELECT pg_notify($1, unnest($2::text[]))"


class EventType(StrEnum):
    sale_created = "sale.created"
    sale_voided = "sale.voided"
    sale_refunded = "sale.refunded"
    drawer_changed = "drawer.changed"
    sale_settled = "sale.settled"
    activity_changed = "activity.changed"
    stock_low = "stock.low"
    stock_changed = "stock.changed"
    product_changed = "product.changed"
    approval_pending = "approval.pending"
    approval_resolved = "approval.resolved"
    clock_changed = "clock.changed"
    schedule_changed = "schedule.changed"
    leave_changed = "leave.changed"
    payroll_changed = "payroll.changed"
    payable_changed = "payable.changed"
    team_changed = "team.changed"
    company_changed = "company.changed"
    account_changed = "account.changed"
    notification_changed = "notification.changed"
    # Closes the audience's sockets; a client that reconnects is authenticated again.
    access_changed = "access.changed"


class Audience(Schema):
    """Who receives an event: one user, or the members of a company who match every field that is set."""

    user_id: UUID | None = None
    company_id: UUID | None = None
    store_id: UUID | None = None
    warehouse_id: UUID | None = None
    permission: Permission = Permission.view_company

    def includes_subscriber(self, user_id: UUID, member: Member | None) -> bool:
        if self.user_id is not None:
            return self.user_id == user_id
        if member is None or member.company_id != self.company_id:
            return False
        is_in_scope = member.store_id is None or (
            self.store_id in (None, member.store_id) and self.warehouse_id in (None, member.warehouse_id)
        )
        return is_in_scope and member.has_permission(self.permission)


class LiveEvent(Schema):
    type: EventType
    audience: Audience
    data: dict[str, Any]


def publish_event(
    session: AsyncSession, event_type: EventType, audience: Audience, data: dict[str, Any] | None = None
) -> None:
    """Queue an event for the commit of `session`. `data` must not contain personal data."""
    live_event = LiveEvent(type=event_type, audience=audience, data=data or {})
    session.info.setdefault(PENDING_EVENTS_KEY, []).append(live_event.model_dump_json(exclude_none=True))


@event.listens_for(Session, "before_commit")
def notify_pending_events(session: Session) -> None:
    """Send all events of the transaction in one statement."""
    if payloads := session.info.pop(PENDING_EVENTS_KEY, None):
        # Every sale passes here, so asyncpg runs the statement directly, as it does a CompiledQuery.
        session.flush()
        session.connection().connection.run_async(
            lambda connection: connection.execute(NOTIFY_SQL, CHANNEL, payloads)
        )


@event.listens_for(Session, "after_rollback")
def discard_pending_events(session: Session) -> None:
    session.info.pop(PENDING_EVENTS_KEY, None)
