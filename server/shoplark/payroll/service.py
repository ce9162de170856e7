"""Opens and finalizes payroll runs, under the company's lock."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date
from decimal import Decimal
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from pydantic import TypeAdapter
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.audit.models import AuditAction
from shoplark.audit.service import record_action
from shoplark.companies.models import Membership
from shoplark.companies.service import lock_company
from shoplark.core.batch_insert import insert_rows
from shoplark.core.database import get_company_entity
from shoplark.core.date_range import DateRange
from shoplark.core.errors import ConflictError, InvalidInputError
from shoplark.core.permissions import Member
from shoplark.core.time import get_current_time
from shoplark.employees.models import Employee
from shoplark.employees.staff import list_staff
from shoplark.live.service import Audience, EventType, publish_event
from shoplark.notifications.models import NotificationKind
from shoplark.notifications.service import notify_members
from shoplark.payroll.drafts import DraftPayslip, calculate_drafts, sum_lines
from shoplark.payroll.inputs import load_pay_calendar
from shoplark.payroll.models import (
    PayItem,
    PayLineKind,
    PayrollRun,
    Payslip,
    PayslipLine,
    RunStatus,
    WageEntry,
)
from shoplark.payroll.periods import PayrollPeriod
from shoplark.payroll.queries import get_draft_period, list_blockers
from shoplark.payroll.schemas import PayslipDay, PayslipTotals
from shoplark.payroll.wages import WageLedger, add_pay_items

PAYSLIP_DAYS = TypeAdapter(list[PayslipDay])


class RunFinalError(ConflictError):
    def __init__(self) -> None:
        super().__init__("payroll_final", "The payroll for this period is final, and can’t be changed.")


def set_run_period(run: PayrollRun, period: PayrollPeriod) -> None:
    run.period_start, run.period_end = period.dates.first, period.dates.last
    run.cycle_start, run.cycle_end = period.cycle.first, period.cycle.last


async def open_draft_run(session: AsyncSession, member: Member, period_start: date) -> PayrollRun:
    """Return the draft run of the period that starts on `period_start`, creating it if it is missing."""
    await lock_company(session, member.company_id)
    calendar = await load_pay_calendar(session, member.company_id)
    period = calendar.get_period(period_start)
    if period in calendar.final_periods:
        raise RunFinalError
    if (first := period.dates.first) != period_start:
        raise InvalidInputError(
            "invalid_period", f"That pay period starts on {first.day} {first:%B %Y}.", field="periodStart"
        )

    run = await session.scalar(
        select(PayrollRun).filter_by(company_id=member.company_id, period_start=period_start)
    )
    run = run or PayrollRun(company_id=member.company_id)
    set_run_period(run, period)
    session.add(run)
    await session.flush()
    return run


async def finalize_payroll_run(
    session: AsyncSession, member: Member, run_id: UUID, expected_net: Decimal | None = None
) -> None:
    """Store the draft's payslips. Finalizing a final run changes nothing."""
    company = await lock_company(session, member.company_id)
    # The settings may have changed while this request waited for the lock.
    member = replace(member, currency=company.currency, timezone=ZoneInfo(company.timezone))
    run = await get_company_entity(session, PayrollRun, run_id, member.company_id)
    if run.status is RunStatus.final:
        return
    period = await get_draft_period(session, run)
    drafts = await calculate_drafts(
        session, member, period, await list_staff(session, member.company_id, lock=True)
    )
    if blockers := list_blockers(period, drafts, member.get_today()):
        raise ConflictError(blockers[0].code, blockers[0].message)
    if expected_net not in (None, sum(sum_lines(draft.lines) for draft in drafts)):
        raise ConflictError("payroll_changed", "The figures have just changed. Check the new total first.")

    set_run_period(run, period)
    run.status, run.finalized_at, run.timezone = RunStatus.final, get_current_time(), member.timezone.key
    payslips = [draft for draft in drafts if draft.has_content()]
    await store_payslips(session, run, payslips)
    await store_wage_entries(session, member, run, payslips)
    await session.execute(
        delete(PayItem).where(
            PayItem.company_id == member.company_id, PayItem.date.between(run.period_start, run.period_end)
        )
    )
    await session.execute(
        update(Employee).filter_by(company_id=member.company_id).values(pay_changed_from=None)
    )

    record_action(session, member, AuditAction.payroll_finalized, subject_id=run.id)
    recipients = Membership.user_id.in_(payslip.person.user_id for payslip in payslips)
    await notify_members(
        session,
        member.company_id,
        recipients,
        NotificationKind.payslip_ready,
        subject_id=run.id,
        actor_id=member.user_id,
    )
    publish_event(session, EventType.payroll_changed, Audience(company_id=member.company_id))


async def store_payslips(session: AsyncSession, run: PayrollRun, drafts: Sequence[DraftPayslip]) -> None:
    payslip_rows, line_rows = [], []
    for draft in drafts:
        summary = draft.build_summary(run.id)
        payslip_rows.append(
            {name: getattr(summary, name) for name in PayslipTotals.model_fields}
            | {
                "company_id": run.company_id,
                "days": PAYSLIP_DAYS.dump_python(draft.list_days(), mode="json"),
                "work_weekdays": draft.person.work_weekdays,
            }
        )
        line_rows += [
            {
                "id": line.item_id or uuid4(),
                "company_id": run.company_id,
                "payslip_id": summary.id,
                "position": position,
                **line.model_dump(by_alias=False, exclude={"item_id"}),
            }
            for position, line in enumerate(draft.lines)
        ]
    await insert_rows(session, Payslip, payslip_rows)
    await insert_rows(session, PayslipLine, line_rows)


async def store_wage_entries(
    session: AsyncSession, member: Member, run: PayrollRun, drafts: Sequence[DraftPayslip]
) -> None:
    ledger = WageLedger(member.currency)
    for draft in drafts:
        ledger.add_pay(draft.person, draft.inputs.work_days, draft.pay_by_date)
        ledger.amounts[run.period_end, draft.person.store_id] += sum_lines(
            line for line in draft.lines if line.kind is PayLineKind.adjustment
        )
    await add_pay_items(session, ledger, member.company_id, DateRange(run.period_start, run.period_end))
    run_columns = {"company_id": run.company_id, "run_id": run.id}
    rows = [
        {"id": uuid4(), "date": day, "store_id": store_id, "amount": amount, **run_columns}
        for (day, store_id), amount in ledger.amounts.items()
        if amount
    ]
    await insert_rows(session, WageEntry, rows)
