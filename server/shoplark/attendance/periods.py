"""Keeps the `work_periods` table equal to the pairing of the clock events."""

from typing import Any
from uuid import uuid5

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.attendance.models import ClockEvent, ClockKind, PairingState, WorkPeriod
from shoplark.attendance.pairing import MAX_REGULAR_DURATION, Event, EventPair, pair_events
from shoplark.core.permissions import Member
from shoplark.core.time import get_local_date, truncate_to_minute
from shoplark.employees.staff import StaffMember, mark_pay_changed
from shoplark.live.service import Audience, EventType, publish_event


def build_period_row(pair: EventPair) -> dict[str, Any]:
    clock_in, clock_out, is_open, is_corrected = pair
    events = [event for event in (clock_in, clock_out) if event is not None]
    times = [truncate_to_minute(event.at) for event in events]
    state = (
        PairingState.closed
        if clock_in and clock_out
        else PairingState.open
        if is_open
        else PairingState.unpaired
    )
    is_self_reported = any(event.is_self_reported for event in events)
    is_ordinary = (
        state is PairingState.closed and not is_self_reported and times[-1] - times[0] <= MAX_REGULAR_DURATION
    )
    return {
        # The id changes with the content, so a correction of a period that has since changed is refused.
        "id": uuid5(events[0].id, f"{state}:{events[-1].id}"),
        "store_id": events[0].store_id,
        "state": state,
        "in_event_id": clock_in and clock_in.id,
        "out_event_id": clock_out and clock_out.id,
        "start": clock_in and times[0],
        "end": clock_out and times[-1],
        "is_corrected": any(event.correction_id for event in events),
        "is_queued": any(event.is_queued for event in events),
        "is_self_reported": is_self_reported,
        "is_regular": is_corrected or is_ordinary,
    }


async def rebuild_work_periods(session: AsyncSession, member: Member, person: StaffMember) -> None:
    """Pair the events of `person`, whose lock the caller holds, and store the periods that differ."""
    # A corrected period that ends at the instant of a clock-in precedes it.
    is_corrected_out = ClockEvent.correction_id.is_not(None) & (ClockEvent.kind == ClockKind.clock_out)
    event_rows = await session.execute(
        select(*(getattr(ClockEvent, name) for name in Event._fields))
        .where(ClockEvent.employee_id == person.id, ClockEvent.removal_id.is_(None))
        .order_by(ClockEvent.at, is_corrected_out.desc(), ClockEvent.received_at)
    )
    rows = [build_period_row(pair) for pair in pair_events([Event(*row) for row in event_rows])]
    stored_ids = set(await session.scalars(select(WorkPeriod.id).where(WorkPeriod.employee_id == person.id)))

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
        await mark_pay_changed(session, [person.id], get_local_date(min(changed_times), member.timezone))
    publish_event(
        session, EventType.clock_changed, Audience(company_id=member.company_id, store_id=person.store_id)
    )
