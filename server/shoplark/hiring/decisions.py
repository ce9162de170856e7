"""The owner's side of an entry application: approve and reject."""

from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.companies.memberships import add_member, change_access, find_membership
from shoplark.companies.models import Company, Membership
from shoplark.companies.stores import get_store
from shoplark.core.database import get_company_entity
from shoplark.core.errors import ConflictError
from shoplark.core.permissions import Member, Role
from shoplark.employees.models import Employee
from shoplark.employees.profiles import delete_profile, get_profile
from shoplark.employees.schemas import PayRateRequest
from shoplark.employees.service import lock_team, resume_employment, store_pay_rate
from shoplark.hiring.applications import ApplicationDecidedError, change_status
from shoplark.hiring.models import ApplicationStatus, EntryApplication
from shoplark.hiring.schemas import ApproveApplicationRequest
from shoplark.live.service import Audience, EventType, publish_event
from shoplark.notifications.models import NotificationKind
from shoplark.notifications.service import notify_members


async def lock_undecided_application(
    session: AsyncSession, member: Member, application_id: UUID, decision: ApplicationStatus
) -> EntryApplication | None:
    """Return the application, or None if it already has `decision`, which makes a repeat harmless."""
    await lock_team(session, member)
    application = await get_company_entity(
        session, EntryApplication, application_id, member.company_id, lock=True
    )
    if application.status is decision:
        return None
    if application.status is not ApplicationStatus.submitted:
        raise ApplicationDecidedError(application)
    return application


async def reject_application(
    session: AsyncSession, member: Member, application_id: UUID, reason: str
) -> None:
    if application := await lock_undecided_application(
        session, member, application_id, ApplicationStatus.rejected
    ):
        change_status(session, member, application, ApplicationStatus.rejected, reason)


async def approve_application(
    session: AsyncSession, member: Member, application_id: UUID, request: ApproveApplicationRequest
) -> None:
    await get_store(session, member, request.store_id)
    application = await lock_undecided_application(
        session, member, application_id, ApplicationStatus.approved
    )
    if application is None:
        return
    employee = await employ_user(
        session, member.company_id, application.user_id, request, application.start_date
    )
    employee.annual_leave_days, employee.work_weekdays = request.annual_leave_days, request.work_weekdays
    pay_rate = PayRateRequest.model_validate(dict(request, effective_from=application.start_date))
    await store_pay_rate(session, member, employee.id, pay_rate)
    await replace_member_profile(session, application)

    change_status(session, member, application, ApplicationStatus.approved)
    await notify_members(
        session,
        member.company_id,
        Membership.id == employee.membership_id,
        NotificationKind.application_approved,
        subject_id=employee.id,
        actor_id=member.user_id,
    )
    publish_event(session, EventType.team_changed, Audience(company_id=member.company_id))


async def employ_user(
    session: AsyncSession,
    company_id: UUID,
    user_id: UUID,
    request: ApproveApplicationRequest,
    start_date: date,
) -> Employee:
    """Create the membership and employee, or give a former member theirs back."""
    role = Role(request.role)
    membership = await find_membership(session, company_id, user_id)
    if membership is None:
        company = await session.get_one(Company, company_id)
        employee = await add_member(session, company, user_id, role=role, store_id=request.store_id)
        employee.start_date = start_date
        return employee
    if membership.active:
        raise ConflictError("already_member", "That person is already an active member.")
    employee = (await session.scalars(select(Employee).filter_by(membership_id=membership.id))).one()
    change_access(session, membership, role=role, store_id=request.store_id, active=True)
    resume_employment(session, employee, start_date)
    return employee


async def replace_member_profile(session: AsyncSession, application: EntryApplication) -> None:
    """Make the applicant's details the member's."""
    company_id, user_id = application.company_id, application.user_id
    await delete_profile(session, await get_profile(session, company_id, user_id, is_applicant=False))
    (await get_profile(session, company_id, user_id, is_applicant=True)).is_applicant = False
