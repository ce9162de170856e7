from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shoplark.companies.access import require_permission
from shoplark.core.database import DatabaseSession
from shoplark.core.date_range import DateRange
from shoplark.core.pagination import Page
from shoplark.core.permissions import Member, Permission
from shoplark.finance import balances, entries, payables, statements
from shoplark.finance.schemas import (
    BalancesQuery,
    BalancesResponse,
    CreatePayablePaymentRequest,
    CreatePayableRequest,
    EntryQuery,
    PayableDetail,
    PayableQuery,
    PayableResponse,
    StatementEntry,
    StatementQuery,
    StatementResponse,
    SupplierQuery,
    SupplierResponse,
    UpdatePayableRequest,
)
from shoplark.finance.scope import build_scope, resolve_scope

router = APIRouter(tags=["finance"])

FinanceManager = Annotated[Member, require_permission(Permission.manage_finance)]


@router.get("/statements")
async def get_statement(
    query: Annotated[StatementQuery, Query()], session: DatabaseSession, member: FinanceManager
) -> StatementResponse:
    return await statements.build_statement(session, await resolve_scope(session, member, query))


@router.get("/statements/entries")
async def list_statement_entries(
    query: Annotated[EntryQuery, Query()], session: DatabaseSession, member: FinanceManager
) -> Page[StatementEntry]:
    """List a breakdown of the income, or the records behind one of the costs."""
    return await entries.list_entries(session, await resolve_scope(session, member, query), query)


@router.get("/balances")
async def get_balances(
    query: Annotated[BalancesQuery, Query()], session: DatabaseSession, member: FinanceManager
) -> BalancesResponse:
    """Return the open receivables and payables by age."""
    as_of = query.as_of or member.get_today()
    return await balances.get_balances(
        session, await build_scope(session, member, DateRange(as_of, as_of), query.store_id)
    )


@router.get("/payables")
async def list_payables(
    query: Annotated[PayableQuery, Query()], session: DatabaseSession, member: FinanceManager
) -> Page[PayableResponse]:
    """List bills, the most overdue first. With `status=paid`, the latest come first."""
    return await payables.list_payables(session, member, query)


@router.post("/payables", status_code=201)
async def create_payable(
    request: CreatePayableRequest, session: DatabaseSession, member: FinanceManager
) -> PayableDetail:
    """Record a bill. A repeat of `id` returns the first one."""
    await payables.create_payable(session, member, request)
    return await payables.get_payable_detail(session, member, request.id)


@router.get("/payables/{payable_id}")
async def get_payable(payable_id: UUID, session: DatabaseSession, member: FinanceManager) -> PayableDetail:
    return await payables.get_payable_detail(session, member, payable_id)


@router.patch("/payables/{payable_id}")
async def update_payable(
    payable_id: UUID, request: UpdatePayableRequest, session: DatabaseSession, member: FinanceManager
) -> PayableDetail:
    await payables.update_payable(session, member, payable_id, request)
    return await payables.get_payable_detail(session, member, payable_id)


@router.delete("/payables/{payable_id}", status_code=204)
async def delete_payable(payable_id: UUID, session: DatabaseSession, member: FinanceManager) -> None:
    await payables.delete_payable(session, member, payable_id)


@router.post("/payables/{payable_id}/payments", status_code=201)
async def add_payable_payment(
    payable_id: UUID, request: CreatePayablePaymentRequest, session: DatabaseSession, member: FinanceManager
) -> PayableDetail:
    """Record a payment. Without `amount`, it marks the bill paid."""
    await payables.add_payment(session, member, payable_id, request)
    return await payables.get_payable_detail(session, member, payable_id)


@router.delete("/payable-payments/{payment_id}", status_code=204)
async def undo_payable_payment(payment_id: UUID, session: DatabaseSession, member: FinanceManager) -> None:
    await payables.undo_payment(session, member, payment_id)


@router.get("/suppliers")
async def list_suppliers(
    query: Annotated[SupplierQuery, Query()], session: DatabaseSession, member: FinanceManager
) -> Page[SupplierResponse]:
    """List the suppliers of earlier bills, the most recent first."""
    return await payables.list_suppliers(session, member, query)
