"""The owner's side of an entry application: approve and reject."""

from datetime import date
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.companies.memberships import add_member, change_access, find_membership
from shoplark.companies.models import Company, Membership
from shoplark.companies.stores import get_store
from shoplark.core.database import get_company_entity
from shoplark.core.errors import ConflictError
from shoplark.core.permissions import Member, Role
from shoplark.employees.models import Employee, PayRate
from shoplark.employees.pay_rates import store_pay_rate
from shoplark.employees.profiles import delete_profile, get_profile
from shoplark.employees.schemas import PayRateRequest
from shoplark.employees.service import lock_team, resume_employment
from shoplark.hiring.applications import ApplicationDecidedError, change_status
from shoplark.hiring.models import ApplicationStatus, EntryApplication
from shoplark.hiring.schemas import ApproveApplicationRequest
from shoplark.live.service import Audience, EventType, publish_event
from shoplark.notifications.models import NotificationKind
from shoplark.notifications.service import notify_members, resolve_notifications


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
        await resolve_notifications(session, NotificationKind.application_submitted, application.id)


async def approve_application(
    session: AsyncSession, member: Member, application_id: UUID, request: ApproveApplicationRequest
) -> None:
    await get_store(session, member, request.store_id)
    application = await lock_undecided_application(
        session, member, application_id, ApplicationStatus.approved
    )
    if application is None:
        return
    membership = await find_membership(session, member.company_id, application.user_id)
    if membership is None:
        employee, start_date = await hire_applicant(session, application, request), application.start_date
    else:
        employee, start_date = await rehire_member(
            session, member, membership, request, application.start_date
        )
    employee.annual_leave_days, employee.work_weekdays = request.annual_leave_days, request.work_weekdays
    pay_rate = PayRateRequest.model_validate(dict(request, effective_from=start_date))
    await store_pay_rate(session, member, employee.id, pay_rate)
    await replace_member_profile(session, application)

    change_status(session, member, application, ApplicationStatus.approved)
    await resolve_notifications(session, NotificationKind.application_submitted, application.id)
    await notify_members(
        session,
        member.company_id,
        Membership.id == employee.membership_id,
        NotificationKind.application_approved,
        subject_id=employee.id,
        actor_id=member.user_id,
    )
    publish_event(session, EventType.team_changed, Audience(company_id=member.company_id))


async def hire_applicant(
    session: AsyncSession, application: EntryApplication, request: ApproveApplicationRequest
) -> Employee:
    company = await session.get_one(Company, application.company_id)
    employee = await add_member(
        session, company, application.user_id, role=Role(request.role), store_id=request.store_id
    )
    employee.start_date = application.start_date
    return employee


async def rehire_member(
    session: AsyncSession,
    approver: Member,
    membership: Membership,
    request: ApproveApplicationRequest,
    start_date: date,
) -> tuple[Employee, date]:
    """Give a former member their membership back. Return their Employee and the date of the new terms."""
    if membership.active:
        raise ConflictError("already_member", "That person is already an active member.")
    employee = (await session.scalars(select(Employee).filter_by(membership_id=membership.id))).one()
    # The applicant chooses `start_date`, which must not change the pay for days already worked.
    if employee.end_date is not None and start_date <= employee.end_date:
        start_date = max(start_date, approver.get_today())
    change_access(session, membership, role=Role(request.role), store_id=request.store_id, active=True)
    await resume_employment(session, employee, start_date)
    # A later start date or pay rate was planned under the earlier employment.
    employee.start_date = min(employee.start_date, start_date)
    await session.execute(
        delete(PayRate).where(PayRate.employee_id == employee.id, PayRate.effective_from > start_date)
    )
    return employee, start_date


async def replace_member_profile(session: AsyncSession, application: EntryApplication) -> None:
    """Make the applicant's details the member's."""
    company_id, user_id = application.company_id, application.user_id
    await delete_profile(session, await get_profile(session, company_id, user_id, is_applicant=False))
    (await get_profile(session, company_id, user_id, is_applicant=True)).is_applicant = False
