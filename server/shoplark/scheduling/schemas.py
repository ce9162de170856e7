from datetime import date, datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from shoplark.core.pagination import PageQuery
from shoplark.core.schemas import OMITTED, AbsentIfNone, Instant, LocalDate, Money, Schema
from shoplark.leave.schemas import Absence

BreakMinutes = Annotated[int, Field(strict=True, ge=0, le=24 * 60)]


class CreateShiftRequest(Schema):
    id: UUID = Field(default_factory=uuid4)
    store_id: UUID
    employee_id: UUID
    start: Instant
    end: Instant
    break_min: BreakMinutes = 0


class UpdateShiftRequest(Schema):
    """Only the fields that are present change."""

    employee_id: UUID = OMITTED
    start: Instant = OMITTED
    end: Instant = OMITTED
    break_min: BreakMinutes = OMITTED


class ShiftQuery(PageQuery):
    store_id: UUID | None = None
    employee_id: UUID | None = None
    published: bool | None = None
    from_date: LocalDate | None = Field(
        default=None, alias="from", description="Shifts that end on or after it."
    )
    to_date: LocalDate | None = Field(
        default=None, alias="to", description="Shifts that start on or before it."
    )


class ShiftResponse(Schema):
    id: UUID
    store_id: UUID
    store_name: str
    employee_id: UUID
    start: datetime
    end: datetime
    break_min: int
    published: bool


class StoreWeek(Schema):
    store_id: UUID
    week_start: LocalDate = Field(description="Any date of the week, which starts on Monday.")


class ScheduleRow(Schema):
    employee_id: UUID
    employee_name: str
    is_active: bool
    can_take_shifts: bool
    scheduled_minutes: int = Field(description="In this store, without breaks.")
    shifts: list[ShiftResponse]
    absences: list[Absence]


class ScheduleResponse(Schema):
    store_id: UUID
    week_start: date
    scheduled_minutes: int
    unpublished_count: int
    planned_wages: Annotated[Money | None, AbsentIfNone] = None
    rows: list[ScheduleRow]


class SkippedShift(Schema):
    employee_name: str
    start: datetime
    end: datetime
    code: str
    message: str


class CopyWeekResponse(Schema):
    copied_count: int
    skipped: list[SkippedShift]


class PublishWeekResponse(Schema):
    published_count: int
