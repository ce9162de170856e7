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
from shoplark.attendance.pairing import MAX_REGULAR_DURATION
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
    clocked_minutes: int = 0
    clocked_minutes_by_store: dict[UUID, int] = field(default_factory=dict)
    gap_minutes: int = 0  # Clocked out between the day's periods.
    scheduled_break_minutes: int = 0

    def add_minutes(self, store_id: UUID, minutes: int) -> None:
        self.clocked_minutes += minutes
        self.clocked_minutes_by_store[store_id] = self.clocked_minutes_by_store.get(store_id, 0) + minutes

    def count_break_minutes(self) -> int:
        return min(max(self.scheduled_break_minutes - self.gap_minutes, 0), self.clocked_minutes)

    def count_worked_minutes(self) -> int:
        return self.clocked_minutes - self.count_break_minutes()


def split_overtime(worked_minutes: int) -> tuple[int, int]:
    """Return the regular and the overtime minutes of one day."""
    regular_minutes = min(worked_minutes, OVERTIME_THRESHOLD_MINUTES)
    return regular_minutes, worked_minutes - regular_minutes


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
    work_days: defaultdict[date, WorkDay] = defaultdict(WorkDay)
    shift_ends: dict[date, datetime] = {}  # By the date that has the shift's break.
    remaining_shifts = deque(shifts)

    def add_gap(start: datetime, end: datetime, end_date: date) -> None:
        # A gap within an overnight shift is that shift's break, also after midnight.
        gap_date = end_date - DAY if end < shift_ends.get(end_date - DAY, end) else end_date
        if gap_date in work_days:
            work_days[gap_date].gap_minutes += max(count_minutes(start, end), 0)

    counted_until = None
    for start, end, store_id in sorted(intervals):
        counted_until = counted_until or start
        local_date = get_local_date(start, timezone)
        add_gap(counted_until, start, local_date)
        work_day = work_days[local_date]
        work_day.add_minutes(store_id, max(count_minutes(max(start, counted_until), end), 0))
        counted_until = max(counted_until, end)

        while remaining_shifts and remaining_shifts[0].start < end:
            shift = remaining_shifts.popleft()
            if shift.end > start:
                work_day.scheduled_break_minutes += shift.break_min
                shift_ends[local_date] = shift.end
    if counted_until and running_since:
        add_gap(counted_until, running_since, get_local_date(running_since, timezone))
    return dict(work_days)
