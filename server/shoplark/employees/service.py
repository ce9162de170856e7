"""Changes a member's job and access. Every change holds the company's lock."""

from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.audit.models import AuditAction
from shoplark.audit.service import record_action
from shoplark.companies.memberships import change_access, get_member
from shoplark.companies.models import Membership
from shoplark.companies.service import lock_company
from shoplark.companies.stores import get_store
from shoplark.core.database import get_company_entity
from shoplark.core.errors import ConflictError, InvalidInputError
from shoplark.core.permissions import Member, Permission, Role
from shoplark.employees.models import Employee, PastEmployment
from shoplark.employees.profiles import get_profile
from shoplark.employees.schemas import UpdateEmployeeRequest
from shoplark.employees.staff import mark_pay_changed
from shoplark.leave.models import LeaveRequest, LeaveStatus
from shoplark.live.service import Audience, EventType, publish_event
from shoplark.notifications.models import NotificationKind
from shoplark.notifications.service import notify_members, resolve_notifications

NOTIFICATION_KINDS = {
    AuditAction.job_changed: NotificationKind.job_changed,
    AuditAction.pay_changed: NotificationKind.pay_changed,
    AuditAction.ownership_transferred: NotificationKind.ownership_received,
}


class Employment(NamedTuple):
    employee: Employee
    membership: Membership


async def lock_team(session: AsyncSession, member: Member) -> None:
    """Take the company's lock, then check that a concurrent change has not taken the caller's role away."""
    await lock_company(session, member.company_id)
    (await get_member(session, member.company_id, member.user_id)).check_permission(Permission.manage_staff)


async def lock_employment(session: AsyncSession, member: Member, employee_id: UUID) -> Employment:
    await lock_team(session, member)
    employee = await get_company_entity(session, Employee, employee_id, member.company_id)
    return Employment(employee, await session.get_one(Membership, employee.membership_id))


async def find_current_employment(
    session: AsyncSession, company_id: UUID, user_id: UUID
) -> Employment | None:
    """Return the employment of `user_id` in `company_id`, unless there is none or it has ended."""
    result = await session.execute(
        select(Employee, Membership)
        .join(Membership, Membership.id == Employee.membership_id)
        .where(
            Membership.company_id == company_id, Membership.user_id == user_id, Employee.end_date.is_(None)
        )
    )
    row = result.one_or_none()
    return None if row is None else Employment(*row)


async def report_change(
    session: AsyncSession, member: Member, employment: Employment, action: AuditAction
) -> None:
    """Audit the change, tell the employee where that applies, and update open screens."""
    employee, membership = employment
    record_action(session, member, action, subject_id=employee.id, person_id=membership.user_id)
    if kind := NOTIFICATION_KINDS.get(action):
        recipient = Membership.id == membership.id
        await notify_members(
            session, member.company_id, recipient, kind, subject_id=employee.id, actor_id=member.user_id
        )
    publish_event(session, EventType.team_changed, Audience(company_id=member.company_id))
    await session.flush()


async def update_employee(
    session: AsyncSession, member: Member, employee_id: UUID, request: UpdateEmployeeRequest
) -> None:
    employee, membership = employment = await lock_employment(session, member, employee_id)
    await check_employment_dates(session, employment, request)
    if request.role or request.store_id:
        await change_position(session, member, membership, request)
    old_dates = (employee.start_date, employee.end_date)
    for name in request.model_fields_set - {"role", "store_id"}:
        setattr(employee, name, getattr(request, name))
    if session.is_modified(employee) or session.is_modified(membership):
        if (employee.start_date, employee.end_date) != old_dates:
            employee.has_left_before_start = False
            await mark_pay_changed(session, [employee.id])
        await report_change(session, member, employment, AuditAction.job_changed)


async def check_employment_dates(
    session: AsyncSession, employment: Employment, request: UpdateEmployeeRequest
) -> None:
    employee, membership = employment
    start_date = request.start_date or employee.start_date
    end_date = request.end_date or employee.end_date
    if end_date is not None and membership.active:
        raise InvalidInputError(
            "invalid_input", "Deactivate the member to end their employment.", field="endDate"
        )
    if end_date is not None and end_date < start_date:
        raise InvalidInputError("invalid_range", "The last day is before the start date.", field="endDate")
    overlap_exists = exists().where(
        PastEmployment.employee_id == employee.id, PastEmployment.end_date >= start_date
    )
    if await session.scalar(select(overlap_exists)):
        message = "Choose a date after their previous employment ended."
        raise InvalidInputError("invalid_range", message, field="startDate")


async def change_position(
    session: AsyncSession, member: Member, membership: Membership, request: UpdateEmployeeRequest
) -> None:
    if request.store_id:
        await get_store(session, member, request.store_id)
    await check_owner_remains(session, membership)
    role = Role(request.role or membership.role)
    store_id = request.store_id or membership.store_id
    if role is Role.owner or store_id is None:
        raise InvalidInputError("invalid_input", "Choose a role and a store together.", field="storeId")
    change_access(session, membership, role=role, store_id=store_id, active=membership.active)


async def check_owner_remains(session: AsyncSession, membership: Membership) -> None:
    """Refuse to take the role or access of `membership` away if no other active owner exists."""
    other_owner_exists = exists().where(
        Membership.company_id == membership.company_id,
        Membership.id != membership.id,
        Membership.role == Role.owner,
        Membership.active,
    )
    if not await session.scalar(select(other_owner_exists)):
        raise ConflictError("last_owner", "A company needs an owner. Hand over ownership first.")


async def deactivate_employee(session: AsyncSession, member: Member, employee_id: UUID) -> None:
    employee, membership = employment = await lock_employment(session, member, employee_id)
    # A member whose own deletion request is open is inactive, but still employed.
    if employee.end_date is None:
        await check_owner_remains(session, membership)
        change_access(session, membership, role=membership.role, store_id=membership.store_id, active=False)
        set_end_date(employee, member.get_today())
        pending_leave = select(LeaveRequest.id).filter_by(employee_id=employee.id, status=LeaveStatus.pending)
        for leave_id in await session.scalars(pending_leave):
            await resolve_notifications(session, NotificationKind.leave_requested, leave_id)
        await report_change(session, member, employment, AuditAction.member_deactivated)


def set_end_date(employee: Employee, leaving_date: date) -> None:
    employee.end_date = max(leaving_date, employee.start_date)
    employee.has_left_before_start = leaving_date < employee.start_date


async def reactivate_employee(session: AsyncSession, member: Member, employee_id: UUID) -> None:
    employee, membership = employment = await lock_employment(session, member, employee_id)
    if not membership.active:
        if (await get_profile(session, member.company_id, membership.user_id, is_applicant=False)).is_hidden:
            raise ConflictError(
                "person_erased", "This person’s data has been erased. Invite them again instead."
            )
        change_access(session, membership, role=membership.role, store_id=membership.store_id, active=True)
        await resume_employment(session, employee, member.get_today())
        await report_change(session, member, employment, AuditAction.member_reactivated)


async def resume_employment(session: AsyncSession, employee: Employee, start_date: date) -> None:
    """Employ a former member from `start_date`. Without a day's gap, the earlier employment continues."""
    if employee.has_left_before_start:
        employee.start_date = max(employee.start_date, start_date)
    elif employee.end_date is not None and start_date > employee.end_date + timedelta(days=1):
        session.add(
            PastEmployment(
                company_id=employee.company_id,
                employee_id=employee.id,
                start_date=employee.start_date,
                end_date=employee.end_date,
            )
        )
        employee.start_date = start_date
    employee.end_date, employee.has_left_before_start = None, False
    await mark_pay_changed(session, [employee.id], start_date)


async def transfer_ownership(session: AsyncSession, owner: Member, employee_id: UUID, store_id: UUID) -> None:
    """Make the employee an owner, and the caller the manager of `store_id`."""
    employment = await lock_employment(session, owner, employee_id)
    await get_store(session, owner, store_id)
    if not employment.membership.active or employment.membership.user_id == owner.user_id:
        raise ConflictError("invalid_new_owner", "Choose another active member as the new owner.")
    own_memberships = await session.scalars(
        select(Membership).filter_by(company_id=owner.company_id, user_id=owner.user_id)
    )
    change_access(session, own_memberships.one(), role=Role.manager, store_id=store_id, active=True)
    change_access(session, employment.membership, role=Role.owner, store_id=None, active=True)
    await report_change(session, owner, employment, AuditAction.ownership_transferred)
