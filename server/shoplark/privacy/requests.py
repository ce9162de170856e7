"""Opens and cancels deletion requests.

Lock order, here and in `erasure`: the user, then companies by id.
"""

from uuid import UUID, uuid4

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.accounts.models import User
from shoplark.accounts.service import lock_user
from shoplark.audit.models import AuditAction
from shoplark.audit.service import record_action
from shoplark.companies.memberships import change_access, find_membership
from shoplark.companies.models import Company, Membership
from shoplark.companies.service import lock_company
from shoplark.core.errors import ConflictError, WrongCompanyError
from shoplark.core.permissions import Actor, Member, Role
from shoplark.core.time import get_current_time
from shoplark.employees.models import Profile
from shoplark.employees.service import lock_team
from shoplark.employees.staff import get_own_staff_member, mark_pay_changed
from shoplark.hiring.models import ApplicationStatus, EntryApplication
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
    """Return the companies that hold personal data of `user_id`, in lock order."""
    statement = select(Profile.company_id).filter_by(user_id=user_id, is_erased=False).distinct()
    return list(await session.scalars(statement.order_by(Profile.company_id)))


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
    for company_id in await list_holding_company_ids(session, user.id):
        company = await lock_company(session, company_id)
        if await is_sole_owner(session, company, user.id):
            message = f"You’re the only owner of {company.name}. Hand it over or delete the company first."
            raise ConflictError("sole_owner", message)
        request = await open_request(session, company, user.id, user.id)
        membership = await find_membership(session, company.id, user.id)
        if membership is not None and membership.active:
            request.has_suspended_membership = True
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
    for company_id in await list_holding_company_ids(session, user.id):
        company = await lock_company(session, company_id)
        request = await find_open_request(session, company.id, user.id)
        if request is None:
            continue
        if request.is_requested_by_owner:
            request.is_requested_by_user = False
            continue
        await withdraw_request(session, company, request, user.id)
        membership = await find_membership(session, company.id, user.id)
        if membership is not None and request.has_suspended_membership:
            change_access(
                session, membership, role=membership.role, store_id=membership.store_id, active=True
            )
            await mark_pay_changed(
                session, [(await get_own_staff_member(session, Actor(user.id, company.id))).id]
            )
        await notify_members(
            session,
            company.id,
            OWNERS,
            NotificationKind.deletion_cancelled,
            subject_id=company.id,
            actor_id=user.id,
        )


async def request_deletion_for_person(session: AsyncSession, owner: Member, user_id: UUID) -> DeletionRequest:
    """Open a request for a former member or a rejected applicant. It covers the owner's company only."""
    await lock_team(session, owner)
    if owner.company_id not in await list_holding_company_ids(session, user_id):
        raise WrongCompanyError
    if request := await find_open_request(session, owner.company_id, user_id):
        return request
    membership = await find_membership(session, owner.company_id, user_id)
    is_applying = exists().where(
        EntryApplication.company_id == owner.company_id,
        EntryApplication.user_id == user_id,
        EntryApplication.status == ApplicationStatus.submitted,
    )
    if (membership is not None and membership.active) or await session.scalar(select(is_applying)):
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
