"""The arithmetic and limits of a shift's times."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from shoplark.core.errors import InvalidInputError
from shoplark.core.time import convert_to_utc, count_minutes

MAX_SHIFT_DURATION = timedelta(hours=16)


class ShiftTimes(NamedTuple):
    start: datetime
    end: datetime
    break_min: int
    store_id: UUID

    def count_paid_minutes(self) -> int:
        return count_minutes(self.start, self.end) - self.break_min


def check_shift_times(times: ShiftTimes) -> None:
    if times.end <= times.start:
        raise InvalidInputError("invalid_range", "A shift must end after it starts.", field="end")
    if times.end - times.start > MAX_SHIFT_DURATION:
        raise InvalidInputError(
            "shift_too_long",
            "A shift can be at most 16 hours long. Check that it ends after it starts.",
            field="end",
        )
    if times.count_paid_minutes() <= 0:
        raise InvalidInputError(
            "break_too_long", "The break must be shorter than the shift.", field="breakMin"
        )


def postpone_shift(times: ShiftTimes, offset: timedelta, timezone: ZoneInfo) -> ShiftTimes:
    """Add `offset` to the wall-clock times, so that a clock change in between does not alter them."""
    start, end = (
        convert_to_utc(instant.astimezone(timezone).replace(tzinfo=None) + offset, timezone)
        for instant in (times.start, times.end)
    )
    return times._replace(start=start, end=end)
