"""What leave, the schedule, the clock and payroll read about employees, and who may manage whose time."""

from collections.abc import Iterable
from datetime import UTC, date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, SQLColumnExpression, false, func, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.companies.models import Membership
from shoplark.core.database import get_company_entity
from shoplark.core.errors import ForbiddenError, WrongStoreError
from shoplark.core.pagination import AnySelect
from shoplark.core.permissions import Actor, Member, Permission, Role
from shoplark.employees.models import Employee
from shoplark.employees.people import MEMBER_IS_PERSON, PEOPLE

# A work period or shift affects the dates beside its own, through overlapping time and breaks.
TIME_MARGIN = timedelta(days=2)


class StaffMember(NamedTuple):
    id: UUID  # Of the Employee.
    user_id: UUID
    full_name: str
    is_hidden: bool  # No new free text is stored about such a person.
    store_id: UUID | None
    active: bool
    annual_leave_days: int
    work_weekdays: list[int]


SELECT_STAFF = (
    select(
        Employee.id,
        Membership.user_id,
        PEOPLE.c.full_name,
        PEOPLE.c.is_hidden,
        Membership.store_id,
        Membership.active,
        Employee.annual_leave_days,
        Employee.work_weekdays,
    )
    .join_from(Employee, Membership, Membership.id == Employee.membership_id)
    .join(PEOPLE, MEMBER_IS_PERSON)
)


def select_employee_id(
    company_id: UUID | SQLColumnExpression[UUID], user_id: UUID | SQLColumnExpression[UUID]
) -> ScalarSelect[UUID]:
    return (
        select(Employee.id)
        .join(Membership, Membership.id == Employee.membership_id)
        .where(Membership.company_id == company_id, Membership.user_id == user_id)
        .scalar_subquery()
    )


def join_employee(statement: AnySelect, employee_id: SQLColumnExpression[UUID]) -> AnySelect:
    """Join the Employee, Membership and `PEOPLE` rows of `employee_id`, and select `employee_name`."""
    return (
        statement.join(Employee, Employee.id == employee_id)
        .join(Membership, Membership.id == Employee.membership_id)
        .join(PEOPLE, MEMBER_IS_PERSON)
        .add_columns(PEOPLE.c.full_name.label("employee_name"))
    )


async def list_staff(
    session: AsyncSession, company_id: UUID, *conditions: ColumnElement[bool], lock: bool = False
) -> list[StaffMember]:
    """Return the matching staff by name. Every change to a person's time or leave holds their `lock`."""
    statement = SELECT_STAFF.where(Employee.company_id == company_id, *conditions).order_by(Employee.id)
    if lock:
        statement = statement.with_for_update(of=Employee, key_share=True)
    staff = [StaffMember(*row) for row in await session.execute(statement)]
    return sorted(staff, key=lambda person: person.full_name.casefold())


async def get_staff_member(
    session: AsyncSession, company_id: UUID, employee_id: UUID, *, lock: bool = False
) -> StaffMember:
    await get_company_entity(session, Employee, employee_id, company_id)
    [person] = await list_staff(session, company_id, Employee.id == employee_id, lock=lock)
    return person


async def get_own_staff_member(session: AsyncSession, actor: Actor, *, lock: bool = False) -> StaffMember:
    [person] = await list_staff(session, actor.company_id, Membership.user_id == actor.user_id, lock=lock)
    return person


def match_viewable_staff(member: Member) -> ColumnElement[bool]:
    """Match the Membership of each person whose time and leave `member` may read."""
    if not member.has_permission(Permission.manage_time):
        return Membership.user_id == member.user_id
    return true() if member.store_id is None else Membership.store_id == member.store_id


def match_supervised_staff(member: Member) -> ColumnElement[bool]:
    """Match the Membership of each person for whom `can_supervise` holds."""
    if not member.has_permission(Permission.manage_time):
        return false()
    return (
        true()
        if member.role is Role.owner
        else match_viewable_staff(member) & (Membership.user_id != member.user_id)
    )


def can_supervise(member: Member, person: StaffMember) -> bool:
    """Return whether `member` may decide the leave and correct the time of `person`."""
    is_other_store_member = person.store_id == member.store_id and person.user_id != member.user_id
    return member.has_permission(Permission.manage_time) and (
        member.role is Role.owner or is_other_store_member
    )


def check_can_view(member: Member, person: StaffMember) -> None:
    if person.user_id != member.user_id:
        check_can_supervise(member, person)


def check_can_supervise(member: Member, person: StaffMember) -> None:
    member.check_permission(Permission.manage_time)
    if can_supervise(member, person):
        return
    if person.user_id == member.user_id:
        raise ForbiddenError("own_record", "The owner decides on your own time and leave.")
    raise WrongStoreError


async def mark_pay_changed(
    session: AsyncSession, employee_ids: Iterable[UUID], from_date: date = date(1970, 1, 1)
) -> None:
    """Make the next payroll run recalculate these employees' final periods from `from_date` on."""
    await session.execute(
        update(Employee)
        .where(Employee.id.in_(employee_ids))
        .values(pay_changed_from=func.least(Employee.pay_changed_from, from_date))
        .execution_options(synchronize_session=False)
    )


async def mark_time_changed(
    session: AsyncSession, employee_ids: Iterable[UUID], changed_from: datetime
) -> None:
    """Like `mark_pay_changed`, for clocked or scheduled time. The date holds in every time zone."""
    await mark_pay_changed(session, employee_ids, (changed_from.astimezone(UTC) - TIME_MARGIN).date())
