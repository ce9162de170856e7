from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.accounts.models import User
from shoplark.companies.models import Company, EndedAccess, Membership, Store, Warehouse
from shoplark.companies.schemas import MembershipResponse
from shoplark.companies.stores import select_stores, select_warehouses
from shoplark.core.errors import WrongCompanyError
from shoplark.core.pagination import AnyRow
from shoplark.core.permissions import ROLE_PERMISSIONS, Member, Role
from shoplark.core.time import get_current_time, get_local_date
from shoplark.employees.models import Employee, Profile
from shoplark.live.service import Audience, EventType, publish_event

SELECT_MEMBERS = (
    select(
        Membership.id,
        Membership.user_id,
        Membership.company_id,
        Membership.active,
        Membership.role,
        Membership.store_id,
        Store.warehouse_id,
        Company.currency,
        Company.timezone,
    )
    .join(Company, Company.id == Membership.company_id)
    .outerjoin(Store, Store.id == Membership.store_id)
)


def build_member(row: AnyRow) -> Member:
    """Convert a row of `SELECT_MEMBERS`."""
    return Member(
        user_id=row.user_id,
        company_id=row.company_id,
        is_active=row.active,
        role=row.role,
        store_id=row.store_id,
        warehouse_id=row.warehouse_id,
        currency=row.currency,
        timezone=ZoneInfo(row.timezone),
    )


async def get_member(session: AsyncSession, company_id: UUID, user_id: UUID) -> Member:
    result = await session.execute(
        SELECT_MEMBERS.where(
            Membership.company_id == company_id, Membership.user_id == user_id, Membership.active
        )
    )
    row = result.one_or_none()
    if row is None:
        raise WrongCompanyError
    return build_member(row)


async def find_membership(session: AsyncSession, company_id: UUID, user_id: UUID) -> Membership | None:
    """Return the current or former membership of `user_id` in `company_id`."""
    memberships = await session.scalars(select(Membership).filter_by(company_id=company_id, user_id=user_id))
    return memberships.one_or_none()


async def add_member(
    session: AsyncSession, company: Company, user_id: UUID, *, role: Role, store_id: UUID | None
) -> Employee:
    """Create the membership of `user_id`, its profile, and its Employee row, which starts today."""
    user = await session.get_one(User, user_id)
    session.add(Profile(company_id=company.id, user_id=user_id, is_applicant=False, full_name=user.full_name))
    membership = Membership(company_id=company.id, user_id=user_id, role=role, store_id=store_id)
    session.add(membership)
    await session.flush()
    employee = Employee(
        company_id=company.id,
        membership_id=membership.id,
        start_date=get_local_date(get_current_time(), ZoneInfo(company.timezone)),
    )
    session.add(employee)
    await session.flush()
    return employee


def change_access(
    session: AsyncSession, membership: Membership, *, role: Role, store_id: UUID | None, active: bool
) -> None:
    """The one place that changes a membership. It closes the member's sockets and records lost access."""
    if (role, store_id, active) == (membership.role, membership.store_id, membership.active):
        return
    if membership.active and (not active or store_id != membership.store_id):
        session.add(
            EndedAccess(
                company_id=membership.company_id, membership_id=membership.id, store_id=membership.store_id
            )
        )
    membership.role, membership.store_id, membership.active = role, store_id, active
    publish_event(session, EventType.access_changed, Audience(user_id=membership.user_id))


async def list_memberships(session: AsyncSession, user_id: UUID) -> list[MembershipResponse]:
    rows = await session.execute(
        SELECT_MEMBERS.add_columns(Company, Employee.id.label("employee_id"))
        .join(Employee, Employee.membership_id == Membership.id)
        .where(Membership.user_id == user_id, Membership.active)
        .order_by(Company.created_at)
    )
    memberships = []
    for row in rows:
        member = build_member(row)
        stores = await session.execute(select_stores(member).order_by(Store.created_at))
        warehouses = await session.execute(select_warehouses(member).order_by(Warehouse.created_at))
        memberships.append(
            MembershipResponse(
                id=row.id,
                employee_id=row.employee_id,
                company=row.Company,
                role=member.role,
                permissions=sorted(ROLE_PERMISSIONS[member.role]),
                store_id=member.store_id,
                stores=stores.all(),
                warehouses=warehouses.all(),
            )
        )
    return memberships
