"""Tells a person's supervisors about work periods that stay unpaid until one of them checks them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.attendance.hours import classify_period
from shoplark.attendance.models import WorkPeriod
from shoplark.attendance.time_records import load_published_shifts
from shoplark.core.date_range import DateRange
from shoplark.core.permissions import Member
from shoplark.core.time import get_current_time, get_local_date
from shoplark.employees.staff import StaffMember
from shoplark.leave.service import match_approvers
from shoplark.notifications.models import NotificationKind
from shoplark.notifications.service import notify_members, resolve_notifications


async def list_review_period_ids(session: AsyncSession, member: Member, employee_id: UUID) -> set[UUID]:
    statement = select(WorkPeriod).filter_by(company_id=member.company_id, employee_id=employee_id)
    periods = (await session.scalars(statement.where(~WorkPeriod.is_regular).order_by(WorkPeriod.at))).all()
    if not periods:
        return set()
    dates = DateRange(get_local_date(periods[0].at, member.timezone), member.get_today())
    shifts = (await load_published_shifts(session, [employee_id], dates, member.timezone))[employee_id]
    now = get_current_time()
    return {period.id for period in periods if classify_period(period, shifts, now).needs_review}


async def request_review(
    session: AsyncSession, member: Member, person: StaffMember, new_period_ids: Collection[UUID]
) -> None:
    """Notify the supervisors of `person` if any of `new_period_ids` needs review."""
    if new_period_ids and (await list_review_period_ids(session, member, person.id)).intersection(
        new_period_ids
    ):
        await notify_members(
            session,
            member.company_id,
            match_approvers(person),
            NotificationKind.time_needs_review,
            subject_id=person.id,
            actor_id=person.user_id,
        )


async def resolve_review_requests(session: AsyncSession, member: Member, person: StaffMember) -> None:
    if not await list_review_period_ids(session, member, person.id):
        await resolve_notifications(session, NotificationKind.time_needs_review, person.id)
