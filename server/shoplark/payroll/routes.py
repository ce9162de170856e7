from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shoplark.companies.access import AnyMember, require_permission
from shoplark.companies.stores import find_store_scope
from shoplark.core.database import DatabaseSession
from shoplark.core.pagination import Page, PageQuery
from shoplark.core.permissions import Member, Permission
from shoplark.payroll import pay_items, queries, service
from shoplark.payroll.schemas import (
    CreatePayItemRequest,
    CreateRunRequest,
    FinalizeRunRequest,
    PayslipResponse,
    PayslipSummary,
    PeriodSummary,
    RunResponse,
    RunSummary,
    WagesQuery,
    WagesResponse,
)
from shoplark.payroll.wages import load_wage_ledger

router = APIRouter(tags=["payroll"])

PayrollManager = Annotated[Member, require_permission(Permission.manage_payroll)]


@router.get("/payroll-periods")
async def list_payroll_periods(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, member: PayrollManager
) -> Page[PeriodSummary]:
    """List the company's pay periods, from the current one back."""
    return await queries.list_periods(session, member, query)


@router.get("/payroll-runs")
async def list_payroll_runs(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, member: PayrollManager
) -> Page[RunSummary]:
    return await queries.list_runs(session, member, query)


@router.post("/payroll-runs", status_code=201)
async def create_payroll_run(
    request: CreateRunRequest, session: DatabaseSession, member: PayrollManager
) -> RunResponse:
    """Return the period's one draft run, with its current figures."""
    run = await service.open_draft_run(session, member, request.period_start)
    return await queries.get_run(session, member, run.id)


@router.get("/payroll-runs/{run_id}")
async def get_payroll_run(run_id: UUID, session: DatabaseSession, member: PayrollManager) -> RunResponse:
    return await queries.get_run(session, member, run_id)


@router.post("/payroll-runs/{run_id}/finalize")
async def finalize_payroll_run(
    run_id: UUID, session: DatabaseSession, member: PayrollManager, request: FinalizeRunRequest | None = None
) -> RunResponse:
    """Lock the run's payslips and notify the staff. A repeat returns the same final run."""
    await service.finalize_payroll_run(session, member, run_id, request.expected_net if request else None)
    return await queries.get_run(session, member, run_id)


@router.post("/payroll-runs/{run_id}/items", status_code=204)
async def add_pay_item(
    run_id: UUID, request: CreatePayItemRequest, session: DatabaseSession, member: PayrollManager
) -> None:
    """Add a bonus or deduction to a draft run."""
    await pay_items.add_pay_item(session, member, run_id, request)


@router.delete("/pay-items/{pay_item_id}", status_code=204)
async def delete_pay_item(pay_item_id: UUID, session: DatabaseSession, member: PayrollManager) -> None:
    await pay_items.delete_pay_item(session, member, pay_item_id)


@router.get("/payroll-runs/{run_id}/payslips/{employee_id}")
async def get_payslip(
    run_id: UUID, employee_id: UUID, session: DatabaseSession, member: AnyMember
) -> PayslipResponse:
    """Return a payslip with its lines and days. Staff can read only their own final ones."""
    return await queries.get_payslip(session, member, run_id, employee_id)


@router.get("/payslips")
async def list_own_payslips(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, member: AnyMember
) -> Page[PayslipSummary]:
    """List the caller's final payslips, newest first."""
    return await queries.list_own_payslips(session, member, query)


@router.get("/wages")
async def get_wages(
    query: Annotated[WagesQuery, Query()], session: DatabaseSession, member: PayrollManager
) -> WagesResponse:
    """Return the pay for a date range: as finalized, or else as earned until now."""
    await find_store_scope(session, member, query.store_id)
    dates = query.parse_dates(max_days=366)
    ledger = await load_wage_ledger(session, member, dates)
    return WagesResponse(wages=ledger.sum_wages(dates, query.store_id))
