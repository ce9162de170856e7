"""Pairs one person's clock events. Offline devices can produce any sequence of them."""

from collections.abc import Collection, Sequence
from datetime import UTC, datetime, timedelta
from itertools import pairwise, zip_longest
from typing import NamedTuple
from uuid import UUID

from shoplark.attendance.models import ClockKind
from shoplark.core.time import truncate_to_minute

EARLIEST_TIME = datetime(1970, 1, 1, tzinfo=UTC)
MAX_REGULAR_DURATION = timedelta(hours=12)
MAX_CORRECTED_DURATION = timedelta(hours=24)


class Event(NamedTuple):
    id: UUID
    kind: ClockKind
    at: datetime
    store_id: UUID
    correction_id: UUID | None = None
    is_queued: bool = False
    is_self_reported: bool = False


class EventPair(NamedTuple):
    clock_in: Event | None
    clock_out: Event | None
    is_open: bool = False  # The person is still clocked in.
    is_corrected: bool = False  # A manager entered or confirmed both times.


class EventGroup(NamedTuple):
    """Consecutive clock-ins and the consecutive clock-outs after them. Normally one of each."""

    clock_ins: list[Event]
    clock_outs: list[Event]


def pair_events(events: Sequence[Event]) -> list[EventPair]:
    """Put each of `events`, which are in order of time, into exactly one pair.

    The exception is the clock-out of a corrected period that starts before `events`, which is left out.
    """
    corrected_ins = {event.correction_id: event for event in events if event.kind is ClockKind.clock_in}
    corrected_outs = {
        event.correction_id: event
        for event in events
        if event.kind is ClockKind.clock_out and event.correction_id
    }
    pairs = [
        EventPair(corrected_ins[correction_id], clock_out, is_corrected=True)
        for correction_id, clock_out in corrected_outs.items()
        if correction_id in corrected_ins
    ]

    groups = split_into_groups(events, corrected_outs.keys())
    for group in groups:
        pairs += pair_group(group, can_be_open=group is groups[-1])
    return pairs


def split_into_groups(
    events: Sequence[Event], paired_correction_ids: Collection[UUID | None]
) -> list[EventGroup]:
    """Start a new group at each clock-in that follows a clock-out or the end of a corrected period."""
    groups = [EventGroup([], [])]
    follows_correction = False
    for event in events:
        if event.correction_id in paired_correction_ids:
            follows_correction |= event.kind is ClockKind.clock_out
            continue
        clock_ins, clock_outs = groups[-1]
        if event.kind is ClockKind.clock_in:
            if clock_outs or follows_correction:
                groups.append(EventGroup([], []))
            groups[-1].clock_ins.append(event)
        else:
            # A corrected period can end inside a clocked one, whose two events still belong together.
            if follows_correction and clock_ins and event.at - clock_ins[-1].at > MAX_CORRECTED_DURATION:
                groups.append(EventGroup([], []))
            groups[-1].clock_outs.append(event)
        follows_correction = False
    return [*groups, EventGroup([], [])] if follows_correction else groups


def pair_group(group: EventGroup, *, can_be_open: bool) -> list[EventPair]:
    clock_ins, clock_outs = list(group.clock_ins), group.clock_outs
    pairs = []
    # Of several clock-ins in a row, a much earlier one lacks its clock-out and must not take a later one's.
    while len(clock_ins) > 1 and clock_ins[-1].at - clock_ins[0].at > MAX_REGULAR_DURATION:
        pairs.append(EventPair(clock_ins.pop(0), None))
    if can_be_open and clock_ins and not clock_outs:
        pairs.append(EventPair(clock_ins.pop(0), None, is_open=True))
    return pairs + [
        EventPair(clock_in, clock_out) for clock_in, clock_out in zip_longest(clock_ins, clock_outs)
    ]


def find_pairing_boundary(events: Sequence[Event]) -> datetime | None:
    """Return the latest whole minute that splits `events` into two parts that pair independently."""
    for previous_event, event in reversed(list(pairwise(events))):
        starts_group = (
            previous_event.kind is ClockKind.clock_out
            and event.kind is ClockKind.clock_in
            and event.correction_id is None
        )
        if starts_group and previous_event.at < truncate_to_minute(event.at):
            return truncate_to_minute(event.at)
    return None
