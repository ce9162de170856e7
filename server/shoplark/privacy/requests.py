"""Opens and cancels deletion requests.

Lock order, here and in `erasure`: the user, then companies by id, then the application.
"""

from collections.abc import Iterable
from uuid import UUID, uuid4

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.accounts.models import User
from shoplark.accounts.service import lock_user
from shoplark.audit.models import AuditAction
from shoplark.audit.service import record_action
from shoplark.companies.memberships import change_access, find_membership
from shoplark.companies.models import Company, Membership
from shoplark.core.errors import ConflictError, WrongCompanyError
from shoplark.core.permissions import Actor, Member, Role
from shoplark.core.time import get_current_time
from shoplark.employees.models import Profile
from shoplark.employees.service import find_current_employment, lock_team
from shoplark.employees.staff import mark_pay_changed
from shoplark.hiring.models import ApplicationStatus, EntryApplication, InviteCode
from shoplark.live.service import Audience, EventType, publish_event
from shoplark.notifications.models import NotificationKind
from shoplark.notifications.service import OWNERS, delete_notifications, notify_members
from shoplark.privacy.models import DELETION_PERIOD, DeletionRequest, DeletionStatus


async def find_open_request(session: AsyncSession, company_id: UUID, user_id: UUID) -> DeletionRequest | None:
    requests = await session.scalars(
        select(DeletionRequest).filter_by(company_id=company_id, user_id=user_id, status=DeletionStatus.open)
    )
    return requests.one_or_none()


async def list_holding_company_ids(session: AsyncSession, user_id: UUID) -> list[UUID]:
    """Return the companies that hold personal data of `user_id`."""
    statement = select(Profile.company_id).filter_by(user_id=user_id, is_erased=False).distinct()
    return list(await session.scalars(statement.order_by(Profile.company_id)))


async def lock_companies(session: AsyncSession, company_ids: Iterable[UUID]) -> list[Company]:
    """Like `lock_company`, but leave out any company that has been erased meanwhile."""
    companies = await session.scalars(
        select(Company)
        .where(Company.id.in_(list(company_ids)))
        .order_by(Company.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return list(companies)


async def lock_open_application(
    session: AsyncSession, company_id: UUID, user_id: UUID
) -> EntryApplication | None:
    """Return the submitted or rejected application of `user_id` to `company_id`."""
    applications = await session.scalars(
        select(EntryApplication)
        .filter_by(company_id=company_id, user_id=user_id)
        .where(EntryApplication.status != ApplicationStatus.approved)
        .with_for_update()
    )
    return applications.one_or_none()


async def is_sole_owner(session: AsyncSession, company: Company, user_id: UUID) -> bool:
    """Return whether `company` would go on without any owner if `user_id` left."""
    owner_ids = await session.scalars(
        select(Membership.user_id).filter_by(company_id=company.id, role=Role.owner, active=True)
    )
    return list(owner_ids) == [user_id] and company.deletion_due_at is None


def announce_change(session: AsyncSession, company: Company, user_id: UUID) -> None:
    """Make the company's devices drop the names that they have cached, now or when they next connect."""
    company.people_revision += 1
    publish_event(session, EventType.company_changed, Audience(company_id=company.id))
    publish_event(session, EventType.account_changed, Audience(user_id=user_id))


async def set_hidden(session: AsyncSession, company: Company, user_id: UUID, *, is_hidden: bool) -> None:
    await session.execute(
        update(Profile)
        .filter_by(company_id=company.id, user_id=user_id, is_erased=False)
        .values(is_hidden=is_hidden)
    )
    announce_change(session, company, user_id)


async def open_request(
    session: AsyncSession, company: Company, user_id: UUID, requester_id: UUID
) -> DeletionRequest:
    """Hide `user_id` in the locked `company`. A request that is already open keeps its deadline."""
    now = get_current_time()
    await set_hidden(session, company, user_id, is_hidden=True)
    request = await find_open_request(session, company.id, user_id) or DeletionRequest(
        id=uuid4(), company_id=company.id, user_id=user_id, requested_at=now, due_at=now + DELETION_PERIOD
    )
    if requester_id == user_id:
        request.is_requested_by_user = True
    else:
        request.is_requested_by_owner = True
    session.add(request)
    record_action(
        session,
        Actor(requester_id, company.id),
        AuditAction.deletion_requested,
        subject_id=request.id,
        person_id=user_id,
    )
    return request


async def request_account_deletion(session: AsyncSession, user_id: UUID) -> User:
    """Restrict the account, and open a request in every company that holds its data."""
    user = await lock_user(session, user_id)
    if user.deletion_due_at is not None:
        return user
    for company in await lock_companies(session, await list_holding_company_ids(session, user.id)):
        if await is_sole_owner(session, company, user.id):
            message = f"You’re the only owner of {company.name}. Hand it over or delete the company first."
            raise ConflictError("sole_owner", message)
        request = await open_request(session, company, user.id, user.id)
        membership = await find_membership(session, company.id, user.id)
        if membership is not None and membership.active:
            change_access(
                session, membership, role=membership.role, store_id=membership.store_id, active=False
            )
        await notify_members(
            session,
            company.id,
            OWNERS,
            NotificationKind.deletion_requested,
            subject_id=request.id,
            actor_id=user.id,
        )
    user.deletion_due_at = get_current_time() + DELETION_PERIOD
    return user


async def cancel_account_deletion(session: AsyncSession, user_id: UUID) -> None:
    """Lift the restriction, and restore whatever no owner has erased or asked to erase."""
    user = await lock_user(session, user_id)
    user.deletion_due_at = None
    publish_event(session, EventType.account_changed, Audience(user_id=user.id))
    own_requests = await session.scalars(
        select(DeletionRequest).filter_by(
            user_id=user.id, status=DeletionStatus.open, is_requested_by_user=True
        )
    )
    requests_by_company_id = {request.company_id: request for request in own_requests}
    for company in await lock_companies(session, requests_by_company_id):
        request = requests_by_company_id[company.id]
        # An owner may have added their own request before the company's lock was granted.
        await session.refresh(request)
        if request.is_requested_by_owner:
            request.is_requested_by_user = False
            await restore_later_application(session, company, request)
            continue
        await withdraw_request(session, company, request, user.id)
        if employment := await find_current_employment(session, company.id, user.id):
            membership = employment.membership
            change_access(
                session, membership, role=membership.role, store_id=membership.store_id, active=True
            )
            await mark_pay_changed(session, [employment.employee.id])
        await notify_members(
            session,
            company.id,
            OWNERS,
            NotificationKind.deletion_cancelled,
            subject_id=company.id,
            actor_id=user.id,
        )


async def restore_later_application(
    session: AsyncSession, company: Company, request: DeletionRequest
) -> None:
    """Show an application that was sent after an owner's `request`, which does not cover it."""
    is_sent_later = exists().where(
        InviteCode.company_id == company.id,
        InviteCode.used_by == request.user_id,
        InviteCode.used_at > request.requested_at,
    )
    await session.execute(
        update(Profile)
        .filter_by(company_id=company.id, user_id=request.user_id, is_applicant=True)
        .where(is_sent_later)
        .values(is_hidden=False)
    )
    announce_change(session, company, request.user_id)


async def request_deletion_for_person(session: AsyncSession, owner: Member, user_id: UUID) -> DeletionRequest:
    """Open a request for a former member or a rejected applicant. It covers the owner's company only."""
    await lock_team(session, owner)
    if owner.company_id not in await list_holding_company_ids(session, user_id):
        raise WrongCompanyError
    request = await find_open_request(session, owner.company_id, user_id)
    if request is not None and request.is_requested_by_owner:
        return request
    application = await lock_open_application(session, owner.company_id, user_id)
    is_applying = application is not None and application.status is ApplicationStatus.submitted
    if is_applying or await find_current_employment(session, owner.company_id, user_id):
        raise ConflictError(
            "person_is_current", "Deactivate this member, or reject their application, first."
        )
    return await open_request(
        session, await session.get_one(Company, owner.company_id), user_id, owner.user_id
    )


async def cancel_request_for_rehire(session: AsyncSession, owner: Member, user_id: UUID) -> None:
    """Hiring someone again cancels the owner's open request. Only the person can cancel their own."""
    await lock_team(session, owner)
    request = await find_open_request(session, owner.company_id, user_id)
    if request is None:
        return
    if request.is_requested_by_user:
        raise ConflictError("deletion_pending", "This person has asked for their data to be deleted.")
    await withdraw_request(session, await session.get_one(Company, owner.company_id), request, owner.user_id)


async def withdraw_request(
    session: AsyncSession, company: Company, request: DeletionRequest, actor_id: UUID
) -> None:
    await set_hidden(session, company, request.user_id, is_hidden=False)
    await delete_notifications(session, request.id)
    await session.delete(request)
    record_action(
        session,
        Actor(actor_id, company.id),
        AuditAction.deletion_cancelled,
        subject_id=request.id,
        person_id=request.user_id,
    )
