"""Turns one person's work periods and published shifts into worked time by local date."""

from collections import defaultdict, deque
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from shoplark.attendance.models import PairingState, WorkPeriod
from shoplark.attendance.pairing import EARLIEST_TIME, MAX_REGULAR_DURATION
from shoplark.core.date_range import DAY
from shoplark.core.time import count_minutes, get_local_date
from shoplark.scheduling.shift_times import ShiftTimes

OVERTIME_THRESHOLD_MINUTES = 8 * 60
# How long before its start and after its end a shift still explains being clocked in.
SHIFT_TOLERANCE = timedelta(hours=1)


class PeriodStatus(StrEnum):
    counted = auto()
    running = auto()
    # The rest are unpaid until a manager confirms or corrects them.
    missing_clock_in = auto()
    missing_clock_out = auto()
    too_long = auto()
    self_reported = auto()

    @property
    def needs_review(self) -> bool:
        return self not in (PeriodStatus.counted, PeriodStatus.running)


class WorkInterval(NamedTuple):
    start: datetime
    end: datetime
    store_id: UUID


@dataclass(slots=True)
class WorkDay:
    regular_minutes: int = 0
    overtime_minutes: int = 0
    break_minutes: int = 0
    clocked_minutes_by_store: dict[UUID, int] = field(default_factory=dict)  # Including the break.

    def count_worked_minutes(self) -> int:
        return self.regular_minutes + self.overtime_minutes


def get_overdue_time(start: datetime, shifts: Iterable[ShiftTimes]) -> datetime:
    """Return when a period from `start` becomes a likely missed clock-out. `shifts` are in order."""
    explained_until = start
    for shift in shifts:
        if shift.start - SHIFT_TOLERANCE <= explained_until < shift.end:
            explained_until = shift.end
    return max(start + MAX_REGULAR_DURATION, explained_until + SHIFT_TOLERANCE)


def classify_period(period: WorkPeriod, shifts: Iterable[ShiftTimes], now: datetime) -> PeriodStatus:
    if period.is_regular:
        return PeriodStatus.counted
    if period.start is None:
        return PeriodStatus.missing_clock_in
    if period.is_self_reported:
        return PeriodStatus.self_reported
    is_overdue = (period.end or now) > get_overdue_time(period.start, shifts)
    if period.state is PairingState.closed:
        return PeriodStatus.too_long if is_overdue else PeriodStatus.counted
    is_running = period.state is PairingState.open and not is_overdue
    return PeriodStatus.running if is_running else PeriodStatus.missing_clock_out


def build_work_day(clocked_minutes_by_store: dict[UUID, int], untaken_break_minutes: int) -> WorkDay:
    clocked_minutes = sum(clocked_minutes_by_store.values())
    break_minutes = min(untaken_break_minutes, clocked_minutes) if untaken_break_minutes > 0 else 0
    worked_minutes = clocked_minutes - break_minutes
    regular_minutes = min(worked_minutes, OVERTIME_THRESHOLD_MINUTES)
    return WorkDay(regular_minutes, worked_minutes - regular_minutes, break_minutes, clocked_minutes_by_store)


def build_work_days(
    intervals: Iterable[WorkInterval],
    shifts: Sequence[ShiftTimes],
    timezone: ZoneInfo,
    *,
    running_since: datetime | None = None,
) -> dict[date, WorkDay]:
    """Add each interval to the date on which it starts. Overlapping time counts once.

    The break of each of `shifts`, which are in order, goes to the first interval that overlaps the shift.
    `running_since` is the start of an open period outside `intervals`, which ends a gap like any other.
    """
    clocked_minutes: defaultdict[date, dict[UUID, int]] = defaultdict(dict)  # By date and store.
    # The breaks of a date's shifts, less the time clocked out between its intervals.
    untaken_break_minutes: defaultdict[date, int] = defaultdict(int)
    shift_ends: dict[date, datetime] = {}  # By the date that has the shift's break.
    remaining_shifts = deque(shifts)

    def add_gap(start: datetime, end: datetime, end_date: date) -> None:
        # A gap within an overnight shift is that shift's break, also after midnight.
        previous_date = end_date - DAY
        gap_date = previous_date if end < shift_ends.get(previous_date, end) else end_date
        if gap_date in clocked_minutes and start < end:
            untaken_break_minutes[gap_date] -= count_minutes(start, end)

    counted_until = EARLIEST_TIME
    for start, end, store_id in sorted(intervals):
        local_date = get_local_date(start, timezone)
        if counted_until < start:
            add_gap(counted_until, start, local_date)
            counted_until = start
        minutes_by_store = clocked_minutes[local_date]
        minutes_by_store.setdefault(store_id, 0)
        if counted_until < end:
            minutes_by_store[store_id] += count_minutes(counted_until, end)
            counted_until = end

        while remaining_shifts and remaining_shifts[0].start < end:
            shift = remaining_shifts.popleft()
            if shift.end > start:
                untaken_break_minutes[local_date] += shift.break_min
                shift_ends[local_date] = shift.end
    if running_since is not None:
        add_gap(counted_until, running_since, get_local_date(running_since, timezone))
    return {
        day: build_work_day(minutes_by_store, untaken_break_minutes[day])
        for day, minutes_by_store in clocked_minutes.items()
    }
