"""Keeps the `work_periods` table equal to the pairing of the clock events."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid5

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.attendance.models import ClockEvent, ClockKind, PairingState, WorkPeriod
from shoplark.attendance.pairing import (
    EARLIEST_TIME,
    MAX_REGULAR_DURATION,
    Event,
    EventPair,
    find_pairing_boundary,
    pair_events,
)
from shoplark.core.permissions import Member
from shoplark.core.time import truncate_to_minute
from shoplark.employees.staff import StaffMember, mark_time_changed
from shoplark.live.service import Audience, EventType, publish_event

BOUNDARY_SEARCH_EVENT_COUNT = 20

SELECT_EVENTS = select(*(getattr(ClockEvent, name) for name in Event._fields)).where(
    ClockEvent.removal_id.is_(None)
)
EVENT_ORDER = (
    ClockEvent.at,
    # A corrected period that ends at the instant of a clock-in precedes it.
    ClockEvent.correction_id.is_(None) | (ClockEvent.kind == ClockKind.clock_in),
    ClockEvent.received_at,
    ClockEvent.id,
)


def derive_period_id(first_event_id: UUID, last_event_id: UUID, state: PairingState) -> UUID:
    """The id changes with the content, so a correction of a period that has since changed is refused."""
    return uuid5(first_event_id, f"{state}:{last_event_id}")


def get_pairing_state(pair: EventPair) -> PairingState:
    if pair.clock_in and pair.clock_out:
        return PairingState.closed
    return PairingState.open if pair.is_open else PairingState.unpaired


def build_period_row(pair: EventPair) -> dict[str, Any]:
    clock_in, clock_out = pair.clock_in, pair.clock_out
    events = [event for event in (clock_in, clock_out) if event is not None]
    times = [truncate_to_minute(event.at) for event in events]
    state = get_pairing_state(pair)
    is_self_reported = any(event.is_self_reported for event in events)
    is_ordinary = (
        state is PairingState.closed and not is_self_reported and times[-1] - times[0] <= MAX_REGULAR_DURATION
    )
    return {
        "id": derive_period_id(events[0].id, events[-1].id, state),
        "store_id": events[0].store_id,
        "state": state,
        "in_event_id": clock_in and clock_in.id,
        "out_event_id": clock_out and clock_out.id,
        "start": clock_in and times[0],
        "end": clock_out and times[-1],
        "is_corrected": any(event.correction_id for event in events),
        "is_queued": any(event.is_queued for event in events),
        "is_self_reported": is_self_reported,
        "is_regular": pair.is_corrected or is_ordinary,
    }


async def find_rebuild_start(session: AsyncSession, employee_id: UUID, changed_from: datetime) -> datetime:
    """Return a time before which no period depends on the events from `changed_from` on."""
    rows = await session.execute(
        SELECT_EVENTS.where(ClockEvent.employee_id == employee_id, ClockEvent.at < changed_from)
        .order_by(*(column.desc() for column in EVENT_ORDER))
        .limit(BOUNDARY_SEARCH_EVENT_COUNT)
    )
    return find_pairing_boundary([Event(*row) for row in reversed(rows.all())]) or EARLIEST_TIME


async def rebuild_work_periods(
    session: AsyncSession, member: Member, person: StaffMember, changed_from: datetime = EARLIEST_TIME
) -> list[UUID]:
    """Pair the events of `person`, whose lock the caller holds, and store the periods that differ.

    No event before `changed_from` may have been added or removed since the last call.
    Return the ids of the new periods, except an open one.
    """
    start = await find_rebuild_start(session, person.id, changed_from)
    event_rows = await session.execute(
        SELECT_EVENTS.where(ClockEvent.employee_id == person.id, ClockEvent.at >= start).order_by(
            *EVENT_ORDER
        )
    )
    rows = [build_period_row(pair) for pair in pair_events([Event(*row) for row in event_rows])]
    stored_ids = set(
        await session.scalars(
            select(WorkPeriod.id).where(WorkPeriod.employee_id == person.id, WorkPeriod.at >= start)
        )
    )

    obsolete_ids = stored_ids - {row["id"] for row in rows}
    changed_times = list(
        await session.scalars(
            delete(WorkPeriod).where(WorkPeriod.id.in_(obsolete_ids)).returning(WorkPeriod.at)
        )
    )
    if new_rows := [
        row | {"company_id": member.company_id, "employee_id": person.id}
        for row in rows
        if row["id"] not in stored_ids
    ]:
        changed_times += await session.scalars(insert(WorkPeriod).returning(WorkPeriod.at), new_rows)
    if changed_times:
        await mark_time_changed(session, [person.id], min(changed_times))
    publish_event(
        session, EventType.clock_changed, Audience(company_id=member.company_id, store_id=person.store_id)
    )
    return [row["id"] for row in new_rows if row["state"] is not PairingState.open]
