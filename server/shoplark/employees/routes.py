from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shoplark.accounts.access import IdentityCheck
from shoplark.companies.access import AnyMember, StaffManager, require_permission
from shoplark.core.database import DatabaseSession
from shoplark.core.dependencies import AppSettings
from shoplark.core.pagination import Page
from shoplark.core.permissions import Member, Permission
from shoplark.employees import pay_rates, profiles, queries, service
from shoplark.employees.schemas import (
    EmployeeQuery,
    EmployeeResponse,
    EmployeeSummary,
    PayRateRequest,
    RevealRequest,
    RevealResponse,
    TransferOwnershipRequest,
    UpdateEmployeeRequest,
    UpdateProfileRequest,
)
from shoplark.privacy.requests import cancel_request_for_rehire

router = APIRouter(tags=["employees"])

TeamViewer = Annotated[Member, require_permission(Permission.view_team)]


@router.get("/me/employee")
async def get_own_employee(
    session: DatabaseSession, settings: AppSettings, member: AnyMember
) -> EmployeeResponse:
    return await queries.get_employee(
        session, member, await queries.get_own_employee_id(session, member), settings
    )


@router.patch("/me/employee", status_code=204)
async def update_own_profile(
    request: UpdateProfileRequest, session: DatabaseSession, settings: AppSettings, member: AnyMember
) -> None:
    employee_id = await queries.get_own_employee_id(session, member)
    await profiles.update_own_profile(session, member, employee_id, request, settings)


@router.post("/profiles/{profile_id}/reveal")
async def reveal_field(
    profile_id: UUID,
    request: RevealRequest,
    session: DatabaseSession,
    settings: AppSettings,
    member: StaffManager,
) -> RevealResponse:
    """Return a masked value in full. Each call is written to the audit log."""
    return RevealResponse(value=await profiles.reveal_field(session, member, profile_id, request, settings))


@router.get("/employees")
async def list_employees(
    query: Annotated[EmployeeQuery, Query()], session: DatabaseSession, member: TeamViewer
) -> Page[EmployeeSummary]:
    return await queries.list_employees(session, member, query)


@router.get("/employees/{employee_id}")
async def get_employee(
    employee_id: UUID, session: DatabaseSession, settings: AppSettings, member: TeamViewer
) -> EmployeeResponse:
    return await queries.get_employee(session, member, employee_id, settings)


@router.patch("/employees/{employee_id}", status_code=204)
async def update_employee(
    employee_id: UUID, request: UpdateEmployeeRequest, session: DatabaseSession, member: StaffManager
) -> None:
    await service.update_employee(session, member, employee_id, request)


@router.post("/employees/{employee_id}/deactivate", status_code=204)
async def deactivate_employee(employee_id: UUID, session: DatabaseSession, member: StaffManager) -> None:
    await service.deactivate_employee(session, member, employee_id)


@router.post("/employees/{employee_id}/reactivate", status_code=204)
async def reactivate_employee(employee_id: UUID, session: DatabaseSession, member: StaffManager) -> None:
    employment = await service.lock_employment(session, member, employee_id)
    await cancel_request_for_rehire(session, member, employment.membership.user_id)
    await service.reactivate_employee(session, member, employee_id)


@router.post("/employees/{employee_id}/transfer-ownership", status_code=204)
async def transfer_ownership(
    employee_id: UUID,
    request: TransferOwnershipRequest,
    session: DatabaseSession,
    member: StaffManager,
    confirm_identity: IdentityCheck,
) -> None:
    await confirm_identity(request.password)
    await service.transfer_ownership(session, member, employee_id, request.store_id)


@router.post("/employees/{employee_id}/pay-rates", status_code=204)
async def set_pay_rate(
    employee_id: UUID, request: PayRateRequest, session: DatabaseSession, member: StaffManager
) -> None:
    """Add a dated pay rate, or replace the one with the same `effectiveFrom`."""
    await pay_rates.set_pay_rate(session, member, employee_id, request)


@router.delete("/pay-rates/{pay_rate_id}", status_code=204)
async def delete_pay_rate(pay_rate_id: UUID, session: DatabaseSession, member: StaffManager) -> None:
    await pay_rates.delete_pay_rate(session, member, pay_rate_id)
