"""Changes an employee's dated pay rates."""

from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.audit.models import AuditAction
from shoplark.core.database import get_company_entity
from shoplark.core.money import check_minor_unit
from shoplark.core.permissions import Member
from shoplark.employees.models import PayRate
from shoplark.employees.schemas import PayRateRequest
from shoplark.employees.service import lock_employment, report_change
from shoplark.employees.staff import mark_pay_changed


async def set_pay_rate(
    session: AsyncSession, member: Member, employee_id: UUID, request: PayRateRequest
) -> None:
    employment = await lock_employment(session, member, employee_id)
    await store_pay_rate(session, member, employee_id, request)
    await report_change(session, member, employment, AuditAction.pay_changed)


async def store_pay_rate(
    session: AsyncSession, member: Member, employee_id: UUID, request: PayRateRequest
) -> None:
    """Add the rate, or replace the one that starts on the same date."""
    check_minor_unit(request.hourly_rate, member.currency, field="hourlyRate")
    check_minor_unit(request.monthly_salary, member.currency, field="monthlySalary")
    await session.execute(
        delete(PayRate).filter_by(employee_id=employee_id, effective_from=request.effective_from)
    )
    session.add(PayRate(company_id=member.company_id, employee_id=employee_id, **dict(request)))
    earlier_rate_exists = exists().where(
        PayRate.employee_id == employee_id, PayRate.effective_from < request.effective_from
    )
    if await session.scalar(select(earlier_rate_exists)):
        await mark_pay_changed(session, [employee_id], request.effective_from)
    else:
        await mark_pay_changed(session, [employee_id])


async def delete_pay_rate(session: AsyncSession, member: Member, pay_rate_id: UUID) -> None:
    pay_rate = await get_company_entity(session, PayRate, pay_rate_id, member.company_id)
    employment = await lock_employment(session, member, pay_rate.employee_id)
    await session.execute(delete(PayRate).filter_by(id=pay_rate_id))
    await mark_pay_changed(session, [pay_rate.employee_id])
    await report_change(session, member, employment, AuditAction.pay_changed)
