from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shoplark.accounts.access import CurrentUser, LockedUser
from shoplark.companies.access import StaffManager
from shoplark.core.database import DatabaseSession, get_company_entity
from shoplark.core.dependencies import AppRateLimiter, AppSettings, ClientAddress
from shoplark.core.pagination import Page, PageQuery
from shoplark.hiring import applications, decisions, queries
from shoplark.hiring.invite_routes import lock_invite_within_limits
from shoplark.hiring.models import ApplicationStatus, EntryApplication
from shoplark.hiring.schemas import (
    ApplicationQuery,
    ApplicationResponse,
    ApplicationReview,
    ApplicationSummary,
    ApprovalResponse,
    ApproveApplicationRequest,
    CorrectApplicationRequest,
    RejectApplicationRequest,
    SubmitApplicationRequest,
)
from shoplark.privacy.requests import cancel_request_for_rehire

router = APIRouter(tags=["hiring"])


@router.post("/entry-applications", status_code=201)
async def submit_application(
    request: SubmitApplicationRequest,
    session: DatabaseSession,
    settings: AppSettings,
    user: LockedUser,
    rate_limiter: AppRateLimiter,
    address: ClientAddress,
) -> ApplicationResponse:
    # The user's lock also keeps one person from applying with two codes at once.
    invite = await lock_invite_within_limits(session, request.invite_code, rate_limiter, user.id, address)
    application = await applications.submit_application(session, user.id, invite, request, settings)
    return queries.build_application_response(
        await queries.get_application_row(session, application.id), settings
    )


@router.get("/me/entry-applications")
async def list_own_applications(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, settings: AppSettings, user: CurrentUser
) -> Page[ApplicationResponse]:
    """List the caller's submitted and rejected applications."""
    return await queries.list_own_applications(session, user.id, query, settings)


@router.post("/entry-applications/{entry_application_id}/resubmit", status_code=204)
async def resubmit_application(
    entry_application_id: UUID,
    request: CorrectApplicationRequest,
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
) -> None:
    await applications.resubmit_application(session, user.id, entry_application_id, request, settings)


@router.delete("/entry-applications/{entry_application_id}", status_code=204)
async def withdraw_application(
    entry_application_id: UUID, session: DatabaseSession, user: CurrentUser
) -> None:
    """Erase the caller's application, with its details and photo."""
    await applications.withdraw_application(session, user.id, entry_application_id)


@router.get("/entry-applications")
async def list_applications(
    query: Annotated[ApplicationQuery, Query()], session: DatabaseSession, member: StaffManager
) -> Page[ApplicationSummary]:
    return await queries.list_applications(session, member, query)


@router.get("/entry-applications/{entry_application_id}")
async def get_application(
    entry_application_id: UUID, session: DatabaseSession, settings: AppSettings, member: StaffManager
) -> ApplicationReview:
    return await queries.get_application_review(session, member, entry_application_id, settings)


@router.post("/entry-applications/{entry_application_id}/approve")
async def approve_application(
    entry_application_id: UUID,
    request: ApproveApplicationRequest,
    session: DatabaseSession,
    member: StaffManager,
) -> ApprovalResponse:
    """Create the membership, employee and first pay rate. Approving again changes nothing."""
    application = await get_company_entity(session, EntryApplication, entry_application_id, member.company_id)
    if application.status is ApplicationStatus.submitted:
        await cancel_request_for_rehire(session, member, application.user_id)
    await decisions.approve_application(session, member, entry_application_id, request)
    return ApprovalResponse.model_validate(await queries.get_application_row(session, entry_application_id))


@router.post("/entry-applications/{entry_application_id}/reject")
async def reject_application(
    entry_application_id: UUID,
    request: RejectApplicationRequest,
    session: DatabaseSession,
    member: StaffManager,
) -> ApplicationSummary:
    await decisions.reject_application(session, member, entry_application_id, request.reason)
    return ApplicationSummary.model_validate(await queries.get_application_row(session, entry_application_id))
