from collections.abc import Callable
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Query
from fastapi.responses import StreamingResponse

from shoplark.accounts.access import IdentityCheck, LockedPossiblyRestrictedUser, PossiblyRestrictedUser
from shoplark.accounts.schemas import ConfirmedRequest
from shoplark.companies.access import CompanyManager, StaffManager
from shoplark.core.database import AppSessionFactory, DatabaseSession, get_company_entity
from shoplark.core.dependencies import AppRateLimiter, AppSettings, OptionalMailer
from shoplark.core.mail import Mail, try_send_mail
from shoplark.core.pagination import Page
from shoplark.core.rate_limits import RateLimit
from shoplark.core.time import get_current_time
from shoplark.privacy import company_deletion, erasure, export, queries, requests
from shoplark.privacy.archive import stream_archive
from shoplark.privacy.mails import build_request_mail
from shoplark.privacy.models import DeletionRequest, DeletionStatus
from shoplark.privacy.schemas import (
    AccountDeletionResponse,
    CompanyDeletionRequest,
    DataSummaryResponse,
    DeletionQuery,
    DeletionRequestDetail,
    DeletionRequestSummary,
)

router = APIRouter(tags=["privacy"])


EXPORTS_PER_USER = RateLimit("exports_per_user", 20, timedelta(hours=1))


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


async def get_mail_scheduler(
    mailer: OptionalMailer, background_tasks: BackgroundTasks
) -> Callable[[Mail | None], None]:
    def schedule_mail(mail: Mail | None) -> None:
        if mail is not None and mailer is not None:
            background_tasks.add_task(try_send_mail, mailer, mail)

    return schedule_mail


# Sends a confirmation after the commit, if this server can send mail.
MailScheduler = Annotated[Callable[[Mail | None], None], Depends(get_mail_scheduler)]


@router.get("/me/data")
async def get_data_summary(session: DatabaseSession, user: PossiblyRestrictedUser) -> DataSummaryResponse:
    return DataSummaryResponse(companies=await queries.list_company_data(session, user.id))


@router.get("/me/data/export", response_class=ZipResponse)
async def export_data(
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
    user: PossiblyRestrictedUser,
) -> ZipResponse:
    await rate_limiter.count_attempt(EXPORTS_PER_USER, user.id)
    sections = await export.collect_tables(session, session_factory, user, settings)
    photos = await export.collect_id_photos(session, user.id, settings)
    return ZipResponse(stream_archive(sections, photos))


@router.post("/deletion-requests", status_code=201)
async def request_account_deletion(
    request: ConfirmedRequest,
    session: DatabaseSession,
    user: PossiblyRestrictedUser,
    confirm_identity: IdentityCheck,
    schedule_mail: MailScheduler,
) -> AccountDeletionResponse:
    """Hide the caller in every company at once. An account that no company holds data of is erased now."""
    await confirm_identity(request.password)
    is_new_request = user.deletion_due_at is None
    await requests.request_account_deletion(session, user.id)
    schedule_mail(await erasure.erase_account_if_released(session, user.id))
    if user.is_erased or user.deletion_due_at is None:
        return AccountDeletionResponse(status=DeletionStatus.done, due_at=get_current_time())
    if is_new_request:
        schedule_mail(build_request_mail(user.email, user.deletion_due_at))
    return AccountDeletionResponse(status=DeletionStatus.open, due_at=user.deletion_due_at)


@router.delete("/me/deletion-request", status_code=204)
async def cancel_account_deletion(session: DatabaseSession, user: LockedPossiblyRestrictedUser) -> None:
    await requests.cancel_account_deletion(session, user.id)


@router.post("/people/{user_id}/deletion-request", status_code=201)
async def request_deletion_for_person(
    user_id: UUID, session: DatabaseSession, member: StaffManager
) -> DeletionRequestDetail:
    """Open a request for a former member or a rejected applicant, in the caller's company only."""
    request = await requests.request_deletion_for_person(session, member, user_id)
    return await queries.get_request_detail(session, member, request.id)


@router.get("/deletion-requests")
async def list_deletion_requests(
    query: Annotated[DeletionQuery, Query()], session: DatabaseSession, member: StaffManager
) -> Page[DeletionRequestSummary]:
    """List the company's requests: open ones first, then newest first."""
    return await queries.list_requests(session, member, query)


@router.get("/deletion-requests/{deletion_request_id}")
async def get_deletion_request(
    deletion_request_id: UUID, session: DatabaseSession, member: StaffManager
) -> DeletionRequestDetail:
    return await queries.get_request_detail(session, member, deletion_request_id)


@router.post("/deletion-requests/{deletion_request_id}/erase")
async def erase_person_now(
    deletion_request_id: UUID, session: DatabaseSession, member: StaffManager, schedule_mail: MailScheduler
) -> DeletionRequestDetail:
    request = await get_company_entity(session, DeletionRequest, deletion_request_id, member.company_id)
    schedule_mail(await erasure.erase_person(session, request, actor_id=member.user_id))
    return await queries.get_request_detail(session, member, deletion_request_id)


@router.post("/company/deletion", status_code=204)
async def schedule_company_deletion(
    request: CompanyDeletionRequest,
    session: DatabaseSession,
    member: CompanyManager,
    confirm_identity: IdentityCheck,
) -> None:
    await confirm_identity(request.password)
    await company_deletion.schedule_company_deletion(session, member, request.name)


@router.delete("/company/deletion", status_code=204)
async def cancel_company_deletion(session: DatabaseSession, member: CompanyManager) -> None:
    await company_deletion.cancel_company_deletion(session, member)
