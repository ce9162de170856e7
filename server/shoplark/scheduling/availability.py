"""Checks whether a person can take a shift. The caller holds that person's lock."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.core.date_range import DAY, DateRange
from shoplark.core.errors import ConflictError
from shoplark.core.permissions import Member
from shoplark.core.time import get_local_date
from shoplark.employees.staff import StaffMember
from shoplark.leave.balances import match_leave_during
from shoplark.leave.models import LeaveRequest, LeaveStatus
from shoplark.scheduling.models import Shift
from shoplark.scheduling.shift_times import ShiftTimes, check_shift_times


def can_take_shifts(scheduler: Member, person: StaffMember) -> bool:
    """An owner schedules anyone, and a manager the owners and the staff of their own store."""
    return person.active and (scheduler.store_id is None or person.store_id in (None, scheduler.store_id))


@dataclass(frozen=True)
class Availability:
    scheduler: Member
    shifts: list[Shift]
    full_day_leave: Sequence[LeaveRequest]

    def check_shift(self, person: StaffMember, times: ShiftTimes, *, replaced_id: UUID | None = None) -> None:
        check_shift_times(times)
        if not can_take_shifts(self.scheduler, person):
            raise ConflictError("not_on_team", f"{person.full_name} doesn’t work at this store.")

        local_date = get_local_date(times.start, self.scheduler.timezone)
        if any(
            leave.employee_id == person.id and leave.from_date <= local_date <= leave.to_date
            for leave in self.full_day_leave
        ):
            raise ConflictError("on_leave", f"{person.full_name} is on leave that day.")
        other_shifts = (
            shift for shift in self.shifts if shift.employee_id == person.id and shift.id != replaced_id
        )
        if any(shift.start < times.end and times.start < shift.end for shift in other_shifts):
            raise ConflictError("shift_overlap", f"{person.full_name} already has a shift at that time.")


async def load_availability(
    session: AsyncSession, scheduler: Member, employee_ids: Collection[UUID], dates: DateRange
) -> Availability:
    """Load what can prevent a shift that starts within `dates`."""
    shifts = await session.scalars(
        select(Shift).where(
            Shift.employee_id.in_(employee_ids),
            dates.add_margin(DAY).match_instants(Shift.start, scheduler.timezone),
        )
    )
    leave = await session.scalars(
        select(LeaveRequest).where(
            LeaveRequest.employee_id.in_(employee_ids),
            LeaveRequest.status == LeaveStatus.approved,
            ~LeaveRequest.half_day,
            match_leave_during(dates),
        )
    )
    return Availability(scheduler, list(shifts), leave.all())
