"""Turns one person's work periods and published shifts into worked time by local date."""

from collections import Counter, deque
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from shoplark.attendance.models import PairingState, WorkPeriod
from shoplark.attendance.pairing import MAX_REGULAR_DURATION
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
    clocked_minutes_by_store: Counter[UUID] = field(default_factory=Counter)
    gap_minutes: int = 0  # Clocked out between the day's periods.
    scheduled_break_minutes: int = 0

    def count_break_minutes(self) -> int:
        return min(
            max(self.scheduled_break_minutes - self.gap_minutes, 0), self.clocked_minutes_by_store.total()
        )

    def count_worked_minutes(self) -> int:
        return self.clocked_minutes_by_store.total() - self.count_break_minutes()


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
    intervals: Iterable[WorkInterval], shifts: Sequence[ShiftTimes], timezone: ZoneInfo
) -> dict[date, WorkDay]:
    """Add each interval to the date on which it starts. Overlapping time counts once.

    The break of each of `shifts`, which are in order, goes to the first interval that overlaps the shift.
    """
    work_days: dict[date, WorkDay] = {}
    remaining_shifts = deque(shifts)
    counted_until = None
    for start, end, store_id in sorted(intervals):
        counted_until = counted_until or start
        local_date = get_local_date(start, timezone)
        if local_date in work_days:
            work_days[local_date].gap_minutes += max(count_minutes(counted_until, start), 0)
        else:
            work_days[local_date] = WorkDay()
        work_day = work_days[local_date]
        work_day.clocked_minutes_by_store[store_id] += max(count_minutes(max(start, counted_until), end), 0)
        counted_until = max(counted_until, end)

        while remaining_shifts and remaining_shifts[0].start < end:
            shift = remaining_shifts.popleft()
            if shift.end > start:
                work_day.scheduled_break_minutes += shift.break_min
    return work_days
