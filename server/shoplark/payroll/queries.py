"""Reads pay periods, payroll runs and payslips."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.attendance.time_records import load_time_records
from shoplark.companies.models import Company, Membership
from shoplark.core.batch_select import fetch_models
from shoplark.core.database import get_company_entity
from shoplark.core.date_range import DAY, DateRange
from shoplark.core.errors import ConflictError, NotFoundError
from shoplark.core.pagination import Page, PageQuery, decode_cursor, encode_cursor, fetch_page
from shoplark.core.permissions import Member, Permission
from shoplark.core.schemas import MAX_MONEY
from shoplark.core.time import get_current_time, get_local_date
from shoplark.employees.people import PEOPLE, mask_if_hidden
from shoplark.employees.staff import get_staff_member, join_employee, list_staff
from shoplark.payroll.adjustments import find_late_changes
from shoplark.payroll.drafts import DraftPayslip, calculate_drafts
from shoplark.payroll.inputs import find_first_pay_date, load_pay_calendar
from shoplark.payroll.models import PayrollRun, Payslip, PayslipLine, RunStatus
from shoplark.payroll.periods import PayrollPeriod
from shoplark.payroll.schemas import (
    PayslipIssue,
    PayslipResponse,
    PayslipSummary,
    PayslipTotals,
    PeriodSummary,
    RunBlocker,
    RunResponse,
    RunSummary,
)

SELECT_PAYSLIPS = join_employee(
    select(
        *(getattr(Payslip, name) for name in PayslipTotals.model_fields),
        PayrollRun.period_start,
        PayrollRun.period_end,
        PayrollRun.status,
    ).join_from(Payslip, PayrollRun, PayrollRun.id == Payslip.run_id),
    Payslip.employee_id,
)
BLOCKING_ISSUE_MESSAGES = {
    PayslipIssue.unreviewed_time: "Some clocked time needs to be checked first.",
    PayslipIssue.still_clocked_in: "Someone who clocked in during this period hasn’t clocked out yet.",
}


async def get_draft_period(session: AsyncSession, run: PayrollRun) -> PayrollPeriod:
    """Return the period under the current settings, which can have changed since `run` was opened."""
    period = (await load_pay_calendar(session, run.company_id)).get_period(run.period_start)
    if period.dates.first != run.period_start:
        raise ConflictError(
            "period_changed", "The company’s pay periods have changed. Choose the period again."
        )
    return period


def list_blockers(period: PayrollPeriod, drafts: Sequence[DraftPayslip], today: date) -> list[RunBlocker]:
    blockers = []
    if today <= period.dates.last:
        blockers.append(
            RunBlocker(code="period_not_ended", message="You can finalize once this period has ended.")
        )
    for issue, message in BLOCKING_ISSUE_MESSAGES.items():
        if any(issue in draft.issues for draft in drafts):
            blockers.append(RunBlocker(code=issue, message=message))
    if sum(abs(line.amount) for draft in drafts for line in draft.lines) > MAX_MONEY:
        blockers.append(
            RunBlocker(
                code="amount_too_large",
                message="The pay is too large to record. Check the rates and bonuses.",
            )
        )
    return blockers


async def list_periods(session: AsyncSession, member: Member, query: PageQuery) -> Page[PeriodSummary]:
    today = member.get_today()
    calendar = await load_pay_calendar(session, member.company_id)
    [before_date] = decode_cursor(query.cursor, [date]) if query.cursor is not None else [today + DAY]
    all_periods = calendar.list_periods(
        DateRange(await find_first_pay_date(session, member.company_id), today)
    )
    periods = [period.dates for period in reversed(all_periods) if period.dates.first < before_date]

    net = (
        select(func.coalesce(func.sum(Payslip.net), 0))
        .where(Payslip.run_id == PayrollRun.id)
        .scalar_subquery()
    )
    rows = await session.execute(
        select(PayrollRun.period_start, PayrollRun.id, net).filter_by(
            company_id=member.company_id, status=RunStatus.final
        )
    )
    final_runs = {period_start: (run_id, run_net) for period_start, run_id, run_net in rows}
    items = []
    for dates in periods[: query.limit]:
        run_id, run_net = final_runs.get(dates.first, (None, None))
        status = "final" if run_id else "current" if today in dates else "ended"
        items.append(
            PeriodSummary(
                period_start=dates.first, period_end=dates.last, status=status, run_id=run_id, net=run_net
            )
        )
    return Page(
        items=items,
        next_cursor=encode_cursor([items[-1].period_start]) if len(periods) > query.limit else None,
    )


async def list_runs(session: AsyncSession, member: Member, query: PageQuery) -> Page[RunSummary]:
    statement = select(PayrollRun.__table__).where(PayrollRun.company_id == member.company_id)
    return await fetch_page(
        session, statement, query, RunSummary, sort_key=[PayrollRun.period_start], descending=True
    )


async def get_run(session: AsyncSession, member: Member, run_id: UUID) -> RunResponse:
    run = await get_company_entity(session, PayrollRun, run_id, member.company_id)
    summary = RunSummary.model_validate(run)
    if run.status is RunStatus.final:
        statement = SELECT_PAYSLIPS.where(Payslip.run_id == run.id).order_by(
            func.lower(PEOPLE.c.full_name), Payslip.employee_id
        )
        payslips, blockers = await fetch_models(session, statement, PayslipSummary), []
    else:
        period = await get_draft_period(session, run)
        drafts = await calculate_drafts(session, member, period, await list_staff(session, member.company_id))
        summary.period_end = period.dates.last
        payslips = [draft.build_summary(run.id) for draft in drafts if draft.is_listed()]
        blockers = list_blockers(period, drafts, member.get_today())
    return RunResponse(
        **dict(summary), net=sum(payslip.net for payslip in payslips), blockers=blockers, payslips=payslips
    )


async def list_own_payslips(session: AsyncSession, member: Member, query: PageQuery) -> Page[PayslipSummary]:
    statement = SELECT_PAYSLIPS.where(
        Payslip.company_id == member.company_id, Membership.user_id == member.user_id
    )
    return await fetch_page(
        session, statement, query, PayslipSummary, sort_key=[PayrollRun.period_start], descending=True
    )


async def get_payslip(
    session: AsyncSession, member: Member, run_id: UUID, employee_id: UUID
) -> PayslipResponse:
    run = await get_company_entity(session, PayrollRun, run_id, member.company_id)
    person = await get_staff_member(session, member.company_id, employee_id)
    if person.user_id != member.user_id or run.status is RunStatus.draft:
        member.check_permission(Permission.manage_payroll)
    if run.status is RunStatus.draft:
        [draft] = await calculate_drafts(session, member, await get_draft_period(session, run), [person])
        return PayslipResponse(**dict(draft.build_summary(run.id)), lines=draft.lines, days=draft.list_days())

    result = await session.execute(
        SELECT_PAYSLIPS.add_columns(Payslip.days).where(
            Payslip.run_id == run.id, Payslip.employee_id == person.id
        )
    )
    payslip = result.one_or_none()
    if payslip is None:
        raise NotFoundError("not_found", "There was no pay in this period, so there is no payslip.")
    line_columns = [column for column in PayslipLine.__table__.c if column.name != "label"]
    lines = (
        select(*line_columns, mask_if_hidden(PayslipLine.label))
        .join_from(PayslipLine, Payslip, Payslip.id == PayslipLine.payslip_id)
        .where(Payslip.id == payslip.id)
        .order_by(PayslipLine.position)
    )
    line_rows = await session.execute(join_employee(lines, Payslip.employee_id))
    return PayslipResponse(**payslip._asdict(), lines=[row._asdict() for row in line_rows])


async def count_unpaid_minutes(session: AsyncSession, company_id: UUID, user_id: UUID) -> int:
    """Return the clocked time of a user that no final run has paid, including time that awaits review."""
    staff = await list_staff(session, company_id, Membership.user_id == user_id)
    if not staff:
        return 0
    [person] = staff
    timezone = ZoneInfo((await session.get_one(Company, company_id)).timezone)
    final_periods = (await load_pay_calendar(session, company_id)).final_periods
    final_dates = {day for period in final_periods for day in period.dates.list_dates()}
    dates = DateRange(
        await find_first_pay_date(session, company_id), get_local_date(get_current_time(), timezone)
    )
    records = await load_time_records(session, [person.id], dates, timezone, counts_running_time=True)
    record = records[person.id]
    adjustments = (await find_late_changes(session, company_id, staff))[person.id].lines
    return (
        sum(
            work_day.count_worked_minutes()
            for day, work_day in record.work_days.items()
            if day not in final_dates
        )
        + sum(period.minutes for period in record.uncounted_periods)
        + sum(max(line.adjusted_minutes or 0, 0) for line in adjustments)
    )
