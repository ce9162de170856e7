"""Loads the worked time of many employees in a constant number of queries."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.attendance.hours import PeriodStatus, WorkDay, WorkInterval, build_work_days, classify_period
from shoplark.attendance.models import WorkPeriod
from shoplark.core.date_range import DAY, DateRange
from shoplark.core.time import get_current_time, get_local_date
from shoplark.scheduling.models import Shift
from shoplark.scheduling.queries import load_shift_times
from shoplark.scheduling.shift_times import ShiftTimes

# Periods and shifts of neighbouring dates can overlap those of a range.
LOAD_MARGIN = 2 * DAY


@dataclass(frozen=True)
class TimeRecord:
    """One employee's time within a date range."""

    work_days: dict[date, WorkDay]
    uncounted_statuses: list[PeriodStatus]
    shifts: list[ShiftTimes]  # Published, including those within `LOAD_MARGIN` of the range.

    def count_worked_minutes(self) -> int:
        return sum(work_day.count_worked_minutes() for work_day in self.work_days.values())

    def count_reviews(self) -> int:
        return sum(status.needs_review for status in self.uncounted_statuses)


def map_work_days(records: dict[UUID, TimeRecord]) -> dict[UUID, dict[date, WorkDay]]:
    return {employee_id: record.work_days for employee_id, record in records.items()}


async def load_published_shifts(
    session: AsyncSession, employee_ids: Collection[UUID], dates: DateRange, timezone: ZoneInfo
) -> defaultdict[UUID, list[ShiftTimes]]:
    return await load_shift_times(
        session,
        employee_ids,
        Shift.published,
        dates.add_margin(LOAD_MARGIN).match_instants(Shift.start, timezone),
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
    is_loaded = WorkPeriod.employee_id.in_(employee_ids) & dates.add_margin(LOAD_MARGIN).match_instants(
        WorkPeriod.at, timezone
    )

    intervals: defaultdict[UUID, list[WorkInterval]] = defaultdict(list)
    regular_rows = await session.execute(
        select(WorkPeriod.employee_id, WorkPeriod.at, WorkPeriod.end, WorkPeriod.store_id).where(
            is_loaded, WorkPeriod.is_regular
        )
    )
    for employee_id, start, end, store_id in regular_rows:
        intervals[employee_id].append(WorkInterval(start, end or now, store_id))

    uncounted_statuses: defaultdict[UUID, list[PeriodStatus]] = defaultdict(list)
    for period in await session.scalars(select(WorkPeriod).where(is_loaded, ~WorkPeriod.is_regular)):
        status = classify_period(period, shifts[period.employee_id], now)
        if status is PeriodStatus.counted or (status is PeriodStatus.running and counts_running_time):
            intervals[period.employee_id].append(WorkInterval(period.at, period.end or now, period.store_id))
        elif get_local_date(period.at, timezone) in dates:
            uncounted_statuses[period.employee_id].append(status)

    records = {}
    for employee_id in employee_ids:
        work_days = build_work_days(intervals[employee_id], shifts[employee_id], timezone)
        records[employee_id] = TimeRecord(
            {day: work_day for day, work_day in work_days.items() if day in dates},
            uncounted_statuses[employee_id],
            shifts[employee_id],
        )
    return records
