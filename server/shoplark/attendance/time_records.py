"""Loads the worked time of many employees in a constant number of queries."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.attendance.hours import PeriodStatus, WorkDay, WorkInterval, build_work_days, classify_period
from shoplark.attendance.models import WorkPeriod
from shoplark.core.batch_select import fetch_grouped_records, match_ids
from shoplark.core.date_range import DateRange
from shoplark.core.time import count_minutes, get_current_time, get_local_date
from shoplark.employees.staff import TIME_MARGIN
from shoplark.scheduling.models import Shift
from shoplark.scheduling.queries import load_shift_times
from shoplark.scheduling.shift_times import ShiftTimes


class UncountedPeriod(NamedTuple):
    local_date: date
    status: PeriodStatus
    minutes: int  # 0 unless it has both a clock-in and a clock-out.


@dataclass(frozen=True)
class TimeRecord:
    """One employee's time within a date range."""

    work_days: dict[date, WorkDay]
    uncounted_periods: list[UncountedPeriod]
    shifts: list[ShiftTimes]  # Published, including those within `TIME_MARGIN` of the range.

    def count_worked_minutes(self) -> int:
        return sum(work_day.count_worked_minutes() for work_day in self.work_days.values())

    def count_reviews(self, dates: DateRange) -> int:
        return sum(
            period.status.needs_review and period.local_date in dates for period in self.uncounted_periods
        )

    def has_running_period(self) -> bool:
        return any(period.status is PeriodStatus.running for period in self.uncounted_periods)


def map_work_days(records: dict[UUID, TimeRecord]) -> dict[UUID, dict[date, WorkDay]]:
    return {employee_id: record.work_days for employee_id, record in records.items()}


async def load_published_shifts(
    session: AsyncSession, employee_ids: Collection[UUID], dates: DateRange, timezone: ZoneInfo
) -> defaultdict[UUID, list[ShiftTimes]]:
    return await load_shift_times(
        session,
        employee_ids,
        Shift.published,
        dates.add_margin(TIME_MARGIN).match_instants(Shift.start, timezone),
    )


async def load_time_records(
    session: AsyncSession,
    employee_ids: Collection[UUID],
    dates: DateRange,
    timezone: ZoneInfo,
    *,
    counts_running_time: bool = False,
) -> dict[UUID, TimeRecord]:
    now = get_current_time()
    shifts = await load_published_shifts(session, employee_ids, dates, timezone)
    is_near_dates = dates.add_margin(TIME_MARGIN).match_instants(WorkPeriod.at, timezone)
    is_loaded = match_ids(WorkPeriod.employee_id, employee_ids) & is_near_dates
    intervals = await fetch_grouped_records(
        session,
        WorkInterval,
        (WorkPeriod.start, WorkPeriod.end, WorkPeriod.store_id),
        is_loaded,
        WorkPeriod.is_regular,
        group_by=WorkPeriod.employee_id,
    )

    uncounted_periods: defaultdict[UUID, list[UncountedPeriod]] = defaultdict(list)
    running_starts = {}
    for period in await session.scalars(select(WorkPeriod).where(is_loaded, ~WorkPeriod.is_regular)):
        status = classify_period(period, shifts[period.employee_id], now)
        if status is PeriodStatus.counted or (status is PeriodStatus.running and counts_running_time):
            intervals[period.employee_id].append(WorkInterval(period.at, period.end or now, period.store_id))
            continue
        if status is PeriodStatus.running:
            running_starts[period.employee_id] = period.at
        if (local_date := get_local_date(period.at, timezone)) in dates:
            minutes = count_minutes(period.at, period.end or period.at)
            uncounted_periods[period.employee_id].append(UncountedPeriod(local_date, status, minutes))

    records = {}
    for employee_id in employee_ids:
        work_days = build_work_days(
            intervals[employee_id],
            shifts[employee_id],
            timezone,
            running_since=running_starts.get(employee_id),
        )
        records[employee_id] = TimeRecord(
            {day: work_day for day, work_day in work_days.items() if day in dates},
            uncounted_periods[employee_id],
            shifts[employee_id],
        )
    return records
