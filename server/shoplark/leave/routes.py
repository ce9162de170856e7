from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shoplark.companies.access import AnyMember, TimeManager
from shoplark.core.database import DatabaseSession
from shoplark.core.pagination import Page
from shoplark.employees.staff import get_own_staff_member
from shoplark.leave import balances, queries, service
from shoplark.leave.models import LeaveStatus
from shoplark.leave.schemas import (
    BalanceQuery,
    CreateLeaveRequest,
    LeaveBalance,
    LeaveDates,
    LeaveDetail,
    LeavePreview,
    LeaveQuery,
    LeaveResponse,
    RejectLeaveRequest,
)

router = APIRouter(tags=["leave"])


@router.post("/leave", status_code=201)
async def create_leave(
    request: CreateLeaveRequest, session: DatabaseSession, member: AnyMember
) -> LeaveDetail:
    """Ask for leave for the caller. A repeat of `id` returns the first request."""
    await service.create_leave(session, member, request)
    return await queries.get_leave_detail(session, member, request.id)


@router.get("/leave")
async def list_leave(
    query: Annotated[LeaveQuery, Query()], session: DatabaseSession, member: AnyMember
) -> Page[LeaveResponse]:
    """List the requests that the caller may see: pending ones first, then the latest dates first."""
    return await queries.list_leave(session, member, query)


@router.get("/leave-balance")
async def get_leave_balance(
    query: Annotated[BalanceQuery, Query()], session: DatabaseSession, member: AnyMember
) -> LeaveBalance:
    person = await get_own_staff_member(session, member)
    return await balances.get_balance(session, person, query.year or member.get_today().year)


@router.get("/leave-preview")
async def preview_leave(
    query: Annotated[LeaveDates, Query()], session: DatabaseSession, member: AnyMember
) -> LeavePreview:
    """Return the days that a request would cost the caller, or the refusal that it would get."""
    return await balances.preview_leave(
        session, await get_own_staff_member(session, member), query, member.timezone
    )


@router.get("/leave/{leave_id}")
async def get_leave(leave_id: UUID, session: DatabaseSession, member: AnyMember) -> LeaveDetail:
    return await queries.get_leave_detail(session, member, leave_id)


@router.post("/leave/{leave_id}/approve")
async def approve_leave(leave_id: UUID, session: DatabaseSession, member: TimeManager) -> LeaveDetail:
    await service.decide_leave(session, member, leave_id, LeaveStatus.approved)
    return await queries.get_leave_detail(session, member, leave_id)


@router.post("/leave/{leave_id}/reject")
async def reject_leave(
    leave_id: UUID, session: DatabaseSession, member: TimeManager, request: RejectLeaveRequest | None = None
) -> LeaveDetail:
    await service.decide_leave(
        session, member, leave_id, LeaveStatus.rejected, request.reason if request else None
    )
    return await queries.get_leave_detail(session, member, leave_id)


@router.post("/leave/{leave_id}/cancel")
async def cancel_leave(leave_id: UUID, session: DatabaseSession, member: AnyMember) -> LeaveDetail:
    await service.cancel_leave(session, member, leave_id)
    return await queries.get_leave_detail(session, member, leave_id)
