"""What a request costs, and whether the dates and the annual balance allow it."""

from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.core.date_range import DateRange, get_year, parse_date_range
from shoplark.core.errors import ConflictError, InvalidInputError
from shoplark.core.time import get_local_date
from shoplark.employees.models import Employee
from shoplark.employees.staff import StaffMember
from shoplark.leave.models import ACTIVE_STATUSES, LeaveRequest, LeaveStatus, LeaveType
from shoplark.leave.schemas import LeaveBalance, LeaveDates, LeavePreview, YearCost
from shoplark.leave.working_days import count_days_by_year, list_working_dates
from shoplark.scheduling.models import Shift

MAX_LEAVE_DAYS = 366


def match_leave_during(dates: DateRange) -> ColumnElement[bool]:
    return (LeaveRequest.from_date <= dates.last) & (LeaveRequest.to_date >= dates.first)


async def get_balance(session: AsyncSession, person: StaffMember, year: int) -> LeaveBalance:
    requests = await session.execute(
        select(LeaveRequest.status, LeaveRequest.working_dates, LeaveRequest.half_day)
        .filter_by(employee_id=person.id, type=LeaveType.annual)
        .where(LeaveRequest.status.in_(ACTIVE_STATUSES), match_leave_during(get_year(year)))
    )
    days_by_status = dict.fromkeys(ACTIVE_STATUSES, Decimal(0))
    for status, working_dates, half_day in requests:
        days_by_status[status] += count_days_by_year(working_dates, half_day=half_day).get(year, 0)
    return LeaveBalance(
        year=year,
        allowance=person.annual_leave_days,
        approved=days_by_status[LeaveStatus.approved],
        pending=days_by_status[LeaveStatus.pending],
        remaining=person.annual_leave_days - sum(days_by_status.values()),
    )


async def list_annual_costs(
    session: AsyncSession, person: StaffMember, leave_type: LeaveType, days_by_year: dict[int, Decimal]
) -> list[YearCost]:
    if leave_type is not LeaveType.annual:
        return []
    return [
        YearCost(days=days, balance=await get_balance(session, person, year))
        for year, days in days_by_year.items()
    ]


async def limit_to_employment(session: AsyncSession, person: StaffMember, dates: DateRange) -> DateRange:
    employee = await session.get_one(Employee, person.id)
    return DateRange(max(dates.first, employee.start_date), min(dates.last, employee.end_date or date.max))


async def preview_leave(
    session: AsyncSession, person: StaffMember, request: LeaveDates, timezone: ZoneInfo
) -> LeavePreview:
    """Return the cost of a new request, or refuse it for any reason that creating it would."""
    dates = parse_date_range(request.from_date, request.to_date, max_days=MAX_LEAVE_DAYS)
    if request.half_day and dates.count_days() > 1:
        raise InvalidInputError("invalid_half_day", "A half day is for a single date.", field="halfDay")
    employed_dates = await limit_to_employment(session, person, dates)
    shift_starts = await session.scalars(
        select(Shift.start).where(
            Shift.employee_id == person.id, Shift.published, dates.match_instants(Shift.start, timezone)
        )
    )
    working_dates = list_working_dates(
        employed_dates, person.work_weekdays, {get_local_date(start, timezone) for start in shift_starts}
    )
    if not working_dates:
        raise InvalidInputError("no_working_days", "You don’t work on any of these days.", field="to")

    days_by_year = count_days_by_year(working_dates, half_day=request.half_day)
    annual_costs = await list_annual_costs(session, person, request.type, days_by_year)
    await check_dates_are_free(session, person.id, dates)
    check_balances_cover(annual_costs)
    return LeavePreview(
        days=sum(days_by_year.values()), working_dates=working_dates, annual_costs=annual_costs
    )


async def check_dates_are_free(session: AsyncSession, employee_id: UUID, dates: DateRange) -> None:
    overlap_exists = exists().where(
        LeaveRequest.employee_id == employee_id,
        LeaveRequest.status.in_(ACTIVE_STATUSES),
        match_leave_during(dates),
    )
    if await session.scalar(select(overlap_exists)):
        raise ConflictError("leave_overlap", "Another leave request already covers some of these days.")


def check_balances_cover(annual_costs: Iterable[YearCost], *, can_use_pending_days: bool = False) -> None:
    for cost in annual_costs:
        remaining = max(
            cost.balance.remaining + (cost.balance.pending if can_use_pending_days else 0), Decimal(0)
        )
        if cost.days > remaining:
            raise ConflictError(
                "insufficient_balance",
                f"Not enough annual leave: this takes {describe_days(cost.days)}, "
                f"and the balance for {cost.balance.year} is {describe_days(remaining)}.",
            )


def describe_days(days: Decimal) -> str:
    return "1 day" if days == 1 else f"{days.normalize():f} days"
