import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from shoplark.attendance.hours import PeriodStatus
from shoplark.attendance.models import ClockKind
from shoplark.core.pagination import PageQuery
from shoplark.core.queued_items import QueuedItem
from shoplark.core.schemas import Instant, LocalDate, Name, Reason, Schema
from shoplark.leave.models import LeaveType
from shoplark.scheduling.schemas import ShiftResponse


class CreateClockEventRequest(QueuedItem):
    id: UUID
    store_id: UUID
    kind: ClockKind
    device_id: Name
    left_at: Instant | None = Field(
        default=None, description="For a missed clock-out: when the person left. A manager must confirm it."
    )


class ClockEventQuery(PageQuery):
    employee_id: UUID | None = None


class ClockEventResponse(Schema):
    id: UUID
    employee_id: UUID
    store_id: UUID
    kind: ClockKind
    at: datetime.datetime
    received_at: datetime.datetime
    device_id: str | None
    sync_state: Literal["synced"] = Field(
        default="synced", description="An event is pending only on its device."
    )
    is_queued: bool
    is_self_reported: bool
    sender_id: UUID | None = Field(description="Set if another user sent the event from the queue.")
    correction_id: UUID | None = Field(description="The correction that added the event.")
    removal_id: UUID | None = Field(description="The correction that removed the event.")


class OpenPeriod(Schema):
    store_id: UUID
    start: datetime.datetime
    overdue_at: datetime.datetime = Field(
        description="From then on, the period is a likely missed clock-out."
    )


class ClockState(Schema):
    server_time: datetime.datetime
    open_period: OpenPeriod | None
    today: datetime.date
    today_minutes: int = Field(description="Without the open period.")
    shifts: list[ShiftResponse] = Field(description="Published, from today to a week ahead.")


class CreatedClockEventResponse(ClockEventResponse):
    clock: ClockState | None = Field(
        description="Null unless the event is that of the caller, an active member."
    )


class CreateCorrectionRequest(Schema):
    """Replaces `periodId`, if given, by `start` to `end`, if given. Unchanged times confirm the period."""

    id: UUID
    employee_id: UUID
    period_id: UUID | None = None
    store_id: UUID | None = Field(default=None, description="By default that of the period or the employee.")
    start: Instant | None = None
    end: Instant | None = Field(default=None, description="Null while the person is still at work.")
    reason: Reason


class PeriodResponse(Schema):
    id: UUID
    employee_id: UUID
    store_id: UUID
    at: datetime.datetime = Field(description="`start`, or `end` if there is no clock-in.")
    start: datetime.datetime | None
    end: datetime.datetime | None
    is_corrected: bool
    is_queued: bool
    status: PeriodStatus = PeriodStatus.counted


class StaffPeriod(PeriodResponse):
    employee_name: str


class AttendanceQuery(Schema):
    store_id: UUID | None = None


class AttendanceResponse(Schema):
    working: list[StaffPeriod]
    needs_review: list[StaffPeriod] = Field(
        description="Oldest first, and only those that the caller can correct."
    )


class WeekQuery(Schema):
    week_start: LocalDate = Field(description="Any date of the week, which starts on Monday.")


class TimesheetsQuery(WeekQuery, AttendanceQuery):
    pass


class TimesheetSummary(Schema):
    employee_id: UUID
    employee_name: str
    worked_minutes: int
    overtime_minutes: int
    scheduled_minutes: int
    review_count: int


class TimesheetsResponse(Schema):
    week_start: datetime.date
    timesheets: list[TimesheetSummary]


class TimesheetDay(Schema):
    date: datetime.date
    worked_minutes: int
    overtime_minutes: int
    break_minutes: int
    leave_type: LeaveType | None
    shifts: list[ShiftResponse]
    periods: list[PeriodResponse]


class CorrectionResponse(Schema):
    id: UUID
    created_at: datetime.datetime
    author_name: str
    reason: str | None
    old_start: datetime.datetime | None
    old_end: datetime.datetime | None
    start: datetime.datetime | None
    end: datetime.datetime | None


class TimesheetResponse(TimesheetSummary):
    week_start: datetime.date
    store_id: UUID | None
    can_correct: bool
    days: list[TimesheetDay]
    corrections: list[CorrectionResponse]
