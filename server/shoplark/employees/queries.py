"""Reads employees with the fields that the member's role may see."""

from datetime import date
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.companies.models import Membership, Store
from shoplark.core.database import get_company_entity
from shoplark.core.pagination import Page, fetch_page
from shoplark.core.permissions import Member, Permission
from shoplark.employees.models import Employee, PastEmployment, PayRate
from shoplark.employees.people import MEMBER_IS_PERSON, PEOPLE, PERSONAL_COLUMNS
from shoplark.employees.profiles import build_personal_fields
from shoplark.employees.schemas import EmployeeQuery, EmployeeResponse, EmployeeSummary, PayRateResponse
from shoplark.employees.staff import select_employee_id
from shoplark.settings import Settings

SELECT_EMPLOYEES = (
    select(
        Employee.__table__,
        Membership.user_id,
        Membership.role,
        Membership.store_id,
        Membership.active,
        Store.name.label("store_name"),
        *PERSONAL_COLUMNS,
    )
    .join_from(Employee, Membership, Membership.id == Employee.membership_id)
    .join(PEOPLE, MEMBER_IS_PERSON)
    .outerjoin(Store, Store.id == Membership.store_id)
)


async def list_employees(
    session: AsyncSession, member: Member, query: EmployeeQuery
) -> Page[EmployeeSummary]:
    statement = SELECT_EMPLOYEES.where(Employee.company_id == member.company_id)
    if member.store_id is not None:
        statement = statement.where(
            or_(Membership.store_id == member.store_id, Membership.store_id.is_(None))
        )
    if query.active is not None:
        statement = statement.where(Membership.active == query.active)
    sort_name = func.lower(PEOPLE.c.full_name, type_=PEOPLE.c.full_name.type)
    return await fetch_page(
        session, statement, query, EmployeeSummary, sort_key=[~Membership.active, sort_name, Employee.id]
    )


async def get_own_employee_id(session: AsyncSession, member: Member) -> UUID:
    return (await session.scalars(select(select_employee_id(member.company_id, member.user_id)))).one()


async def get_employee(
    session: AsyncSession, member: Member, employee_id: UUID, settings: Settings
) -> EmployeeResponse:
    await get_company_entity(session, Employee, employee_id, member.company_id)
    row = (await session.execute(SELECT_EMPLOYEES.where(Employee.id == employee_id))).one()
    if row.store_id is not None:
        member.check_store_access(row.store_id)

    past_employments = await session.scalars(
        select(PastEmployment).filter_by(employee_id=employee_id).order_by(PastEmployment.start_date.desc())
    )
    fields = dict(EmployeeSummary.model_validate(row._asdict()), past_employments=past_employments.all())
    if row.user_id == member.user_id or member.has_permission(Permission.manage_staff):
        fields |= build_personal_fields(row, settings)
        fields["pay_rates"] = await list_pay_rates(session, employee_id, member.get_today())
    return EmployeeResponse.model_validate(fields)


async def list_pay_rates(session: AsyncSession, employee_id: UUID, today: date) -> list[PayRateResponse]:
    result = await session.execute(
        select(PayRate.__table__)
        .where(PayRate.employee_id == employee_id)
        .order_by(PayRate.effective_from.desc())
    )
    rates = result.all()
    # Before any rate has taken effect, the earliest one applies.
    current_rates = [rate for rate in rates if rate.effective_from <= today][:1] or rates[-1:]
    return [
        PayRateResponse.model_validate(rate._asdict() | {"is_current": rate in current_rates})
        for rate in rates
    ]
