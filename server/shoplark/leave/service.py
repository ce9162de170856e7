"""Requests, decides and cancels leave. The employee's lock serializes the checks of dates and balance."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.companies.models import Membership
from shoplark.core.database import get_company_entity, insert_entity
from shoplark.core.date_range import DateRange
from shoplark.core.errors import ConflictError, ForbiddenError, IdConflictError
from shoplark.core.permissions import Member, Permission, Role
from shoplark.employees.staff import (
    StaffMember,
    check_can_supervise,
    get_own_staff_member,
    get_staff_member,
    mark_pay_changed,
)
from shoplark.leave.balances import (
    check_balances_cover,
    check_dates_are_free,
    list_annual_costs,
    preview_leave,
)
from shoplark.leave.models import LeaveRequest, LeaveStatus
from shoplark.leave.queries import is_decision_final
from shoplark.leave.schemas import CreateLeaveRequest
from shoplark.leave.working_days import count_days_by_year
from shoplark.live.service import Audience, EventType, publish_event
from shoplark.notifications.models import NotificationKind
from shoplark.notifications.service import OWNERS, delete_notifications, notify_members, resolve_notifications

DECISION_NOTIFICATIONS = {
    LeaveStatus.approved: NotificationKind.leave_approved,
    LeaveStatus.rejected: NotificationKind.leave_rejected,
}


def match_approvers(person: StaffMember) -> ColumnElement[bool]:
    """Match the Membership of each owner, and of each manager of the store of `person`."""
    return OWNERS | ((Membership.role == Role.manager) & (Membership.store_id == person.store_id))


async def create_leave(session: AsyncSession, member: Member, request: CreateLeaveRequest) -> None:
    person = await get_own_staff_member(session, member, lock=True)
    if stored_request := await session.get(LeaveRequest, request.id):
        has_same_fields = all(getattr(stored_request, name) == value for name, value in request)
        if stored_request.employee_id != person.id or not has_same_fields:
            raise IdConflictError
        return

    preview = await preview_leave(session, person, request, member.timezone)
    await insert_entity(
        session,
        LeaveRequest(
            company_id=member.company_id,
            employee_id=person.id,
            working_dates=preview.working_dates,
            days=preview.days,
            **dict(request),
        ),
    )
    await notify_members(
        session,
        member.company_id,
        match_approvers(person),
        NotificationKind.leave_requested,
        subject_id=request.id,
        actor_id=member.user_id,
    )
    publish_leave_events(session, member, person, EventType.approval_pending)


async def lock_leave(
    session: AsyncSession, member: Member, request_id: UUID
) -> tuple[LeaveRequest, StaffMember]:
    request = await get_company_entity(session, LeaveRequest, request_id, member.company_id)
    person = await get_staff_member(session, member.company_id, request.employee_id, lock=True)
    await session.refresh(request)
    return request, person


async def decide_leave(
    session: AsyncSession,
    member: Member,
    request_id: UUID,
    decision: LeaveStatus,
    reject_reason: str | None = None,
) -> None:
    request, person = await lock_leave(session, member, request_id)
    check_can_supervise(member, person)
    if request.status is decision:
        return
    if request.status is LeaveStatus.cancelled:
        raise ConflictError("leave_cancelled", "This request has been cancelled.")
    if await is_decision_final(session, request):
        raise ConflictError("payroll_final", "The payroll for these days is final, so the decision stands.")
    if request.status is LeaveStatus.rejected:
        # A rejection released the dates and the balance, which another request may have taken since.
        await check_dates_are_free(session, person.id, DateRange(request.from_date, request.to_date))
    if decision is LeaveStatus.approved:
        # A pending request has reserved its days, but the allowance may have been lowered since.
        days_by_year = count_days_by_year(request.working_dates, half_day=request.half_day)
        check_balances_cover(
            await list_annual_costs(session, person, request.type, days_by_year),
            can_use_pending_days=request.status is LeaveStatus.pending,
        )

    request.status, request.decided_by = decision, member.user_id
    request.reject_reason = None if person.is_hidden else reject_reason
    await mark_pay_changed(session, [person.id], request.from_date)
    await resolve_notifications(session, NotificationKind.leave_requested, request.id)
    await notify_members(
        session,
        member.company_id,
        Membership.user_id == person.user_id,
        DECISION_NOTIFICATIONS[decision],
        subject_id=request.id,
        actor_id=member.user_id,
    )
    publish_leave_events(session, member, person, EventType.approval_resolved)


async def cancel_leave(session: AsyncSession, member: Member, request_id: UUID) -> None:
    request, person = await lock_leave(session, member, request_id)
    if person.user_id != member.user_id:
        raise ForbiddenError("not_requester", "Only the person who asked for leave can cancel it.")
    if request.status not in (LeaveStatus.pending, LeaveStatus.cancelled):
        raise ConflictError(
            "leave_not_pending",
            f"This request has already been {request.status}. Ask your manager to change it.",
        )
    request.status = LeaveStatus.cancelled
    await delete_notifications(session, request.id)
    publish_leave_events(session, member, person, EventType.approval_resolved)


def publish_leave_events(
    session: AsyncSession, member: Member, person: StaffMember, approval_event: EventType
) -> None:
    approvers = Audience(
        company_id=member.company_id, store_id=person.store_id, permission=Permission.manage_time
    )
    publish_event(session, approval_event, approvers)
    publish_event(
        session, EventType.leave_changed, Audience(company_id=member.company_id, store_id=person.store_id)
    )
