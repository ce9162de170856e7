"""Adds and deletes the bonuses and deductions of a draft run, under the company's lock."""

from datetime import date
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import false, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.companies.service import lock_company
from shoplark.core.database import get_company_entity, insert_entity
from shoplark.core.errors import IdConflictError
from shoplark.core.money import check_minor_unit
from shoplark.core.permissions import Member, Permission
from shoplark.employees.staff import get_staff_member
from shoplark.live.service import Audience, EventType, publish_event
from shoplark.payroll.inputs import load_pay_calendar
from shoplark.payroll.models import PayItem, PayLineKind, PayrollRun, Payslip, PayslipLine, RunStatus
from shoplark.payroll.queries import get_draft_period
from shoplark.payroll.schemas import CreatePayItemRequest
from shoplark.payroll.service import RunFinalError


class StoredItem(NamedTuple):
    company_id: UUID
    employee_id: UUID
    period_date: date  # A date of the item's pay period.
    amount: Decimal
    label: str | None
    is_paid: bool


async def find_stored_item(session: AsyncSession, item_id: UUID) -> StoredItem | None:
    """Return a draft's pay item, or the payslip line that has paid it, which keeps the item's id."""
    draft_item = select(
        PayItem.company_id, PayItem.employee_id, PayItem.date, PayItem.amount, PayItem.label, false()
    ).where(PayItem.id == item_id)
    paid_item = select(
        Payslip.company_id,
        Payslip.employee_id,
        PayrollRun.period_start,
        PayslipLine.amount,
        PayslipLine.label,
        true(),
    ).where(PayslipLine.id == item_id, Payslip.id == PayslipLine.payslip_id, PayrollRun.id == Payslip.run_id)
    row = (await session.execute(draft_item.union_all(paid_item))).first()
    return None if row is None else StoredItem(*row)


async def add_pay_item(
    session: AsyncSession, member: Member, run_id: UUID, request: CreatePayItemRequest
) -> None:
    await lock_company(session, member.company_id)
    run = await get_company_entity(session, PayrollRun, run_id, member.company_id)
    person = await get_staff_member(session, member.company_id, request.employee_id)
    amount = request.amount if request.kind == PayLineKind.bonus else -request.amount
    if stored_item := await find_stored_item(session, request.id):
        calendar = await load_pay_calendar(session, member.company_id)
        is_repeat = (
            (stored_item.employee_id, stored_item.amount) == (person.id, amount)
            and stored_item.period_date in calendar.get_period(run.period_start).dates
            and stored_item.label in (None, request.label)
        )
        if not is_repeat:
            raise IdConflictError
        return
    if run.status is RunStatus.final:
        raise RunFinalError
    check_minor_unit(request.amount, member.currency, field="amount")

    dates = (await get_draft_period(session, run)).dates
    item = PayItem(
        id=request.id,
        company_id=member.company_id,
        employee_id=person.id,
        date=min(max(member.get_today(), dates.first), dates.last),
        kind=request.kind,
        label=None if person.is_hidden else request.label,
        amount=amount,
    )
    await insert_entity(session, item)
    publish_draft_change(session, member)


async def delete_pay_item(session: AsyncSession, member: Member, item_id: UUID) -> None:
    await lock_company(session, member.company_id)
    stored_item = await find_stored_item(session, item_id)
    if stored_item and stored_item.is_paid and stored_item.company_id == member.company_id:
        raise RunFinalError
    await session.delete(await get_company_entity(session, PayItem, item_id, member.company_id))
    publish_draft_change(session, member)


def publish_draft_change(session: AsyncSession, member: Member) -> None:
    audience = Audience(company_id=member.company_id, permission=Permission.manage_payroll)
    publish_event(session, EventType.payroll_changed, audience)
