from collections import Counter
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from shoplark.attendance.hours import WorkInterval, build_work_days
from shoplark.attendance.models import ClockKind
from shoplark.attendance.pairing import Event, find_pairing_boundary, pair_events
from shoplark.core.time import MINUTE
from shoplark.scheduling.shift_times import ShiftTimes

STORE_ID = UUID(int=1)
HOUR = timedelta(hours=1)
# The days after each of these hold a clock change in America, Europe or Australia.
ORIGINS = [datetime(2027, month, day, tzinfo=UTC) for month, day in [(3, 13), (3, 27), (10, 1), (10, 30)]]
MINUTE_RANGES = st.lists(st.tuples(st.integers(0, 3 * 1440), st.integers(0, 720)), max_size=8)
seeded = settings(derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow])


@st.composite
def draw_events(draw):
    """Any clocked events, mixed with corrected periods and corrected clock-ins, in order of time."""
    events = []
    entries = st.tuples(
        st.sampled_from(["in", "out", "in", "out", "period", "added_in"]),
        st.integers(0, 96),
        st.integers(0, 90),
    )
    for entry_type, hours, seconds in draw(st.lists(entries, min_size=3, max_size=14)):
        at = ORIGINS[0] + timedelta(hours=hours, seconds=seconds)
        correction_id = None if entry_type in ("in", "out") else uuid4()
        kind = ClockKind.clock_out if entry_type == "out" else ClockKind.clock_in
        events.append(Event(uuid4(), kind, at, STORE_ID, correction_id))
        if entry_type == "period":
            events.append(
                Event(
                    uuid4(),
                    ClockKind.clock_out,
                    at + draw(st.integers(1, 24)) * HOUR,
                    STORE_ID,
                    correction_id,
                )
            )
    return sorted(events, key=lambda event: event.at)


def build_intervals(origin, minute_ranges):
    return [
        WorkInterval(origin + start * MINUTE, origin + (start + length) * MINUTE, STORE_ID)
        for start, length in minute_ranges
    ]


@seeded
@given(events=draw_events())
def test_each_event_is_in_exactly_one_pair(events):
    pairs = pair_events(events)

    assert Counter(event for pair in pairs for event in (pair.clock_in, pair.clock_out) if event) == Counter(
        events
    )


@seeded
@given(events=draw_events())
def test_pairs_run_forwards_and_at_most_one_is_open(events):
    pairs = pair_events(events)

    assert all(pair.clock_in.at <= pair.clock_out.at for pair in pairs if pair.clock_in and pair.clock_out)
    assert sum(pair.is_open for pair in pairs) <= 1


@seeded
@given(events=draw_events())
def test_pairing_from_a_boundary_equals_pairing_the_whole_history(events):
    for event_count in range(len(events)):
        earlier_events = events[:event_count]
        boundary = find_pairing_boundary(earlier_events) or ORIGINS[0]
        # A correction stores both of its events at once.
        correction_ids = {event.correction_id for event in earlier_events} - {None}
        stored_events = earlier_events + [
            event for event in events[event_count:] if event.correction_id in correction_ids
        ]
        kept_pairs = [
            pair for pair in pair_events(stored_events) if (pair.clock_in or pair.clock_out).at < boundary
        ]

        new_pairs = pair_events([event for event in events if event.at >= boundary])

        assert Counter(kept_pairs + new_pairs) == Counter(pair_events(events))


@seeded
@given(origin=st.sampled_from(ORIGINS), minute_ranges=MINUTE_RANGES, timezone=st.timezones())
def test_each_clocked_minute_counts_once_in_any_time_zone(origin, minute_ranges, timezone):
    clocked_minutes = {minute for start, length in minute_ranges for minute in range(start, start + length)}

    work_days = build_work_days(build_intervals(origin, minute_ranges), [], timezone)

    assert sum(day.count_worked_minutes() for day in work_days.values()) == len(clocked_minutes)


@seeded
@given(
    origin=st.sampled_from(ORIGINS),
    minute_ranges=MINUTE_RANGES,
    timezone=st.timezones(),
    break_minutes=st.integers(0, 240),
)
def test_break_is_deducted_at_most_once_and_never_below_zero(origin, minute_ranges, timezone, break_minutes):
    shift = ShiftTimes(origin + 4 * HOUR, origin + 20 * HOUR, break_minutes, STORE_ID)

    work_days = build_work_days(build_intervals(origin, minute_ranges), [shift], timezone).values()

    assert sum(day.break_minutes for day in work_days) <= break_minutes
    assert all(day.count_worked_minutes() >= 0 for day in work_days)
