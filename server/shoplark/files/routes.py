from datetime import timedelta
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Form, Response, UploadFile
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.accounts.access import AccessClaims, CurrentUser
from shoplark.audit.models import AuditAction
from shoplark.audit.service import record_action
from shoplark.companies.access import CompanyIdHeader, require_member
from shoplark.companies.memberships import get_member
from shoplark.core.database import DatabaseSession
from shoplark.core.dependencies import AppRateLimiter, AppSettings
from shoplark.core.permissions import Permission
from shoplark.core.rate_limits import RateLimit
from shoplark.employees.people import PEOPLE
from shoplark.files import service
from shoplark.files.models import File, FilePurpose
from shoplark.files.schemas import UploadResponse, build_file_path

router = APIRouter(tags=["files"])

# An ID photo needs no permission: its uploader is an applicant, who has no membership yet.
UPLOAD_PERMISSIONS = {
    FilePurpose.product: Permission.manage_products,
    FilePurpose.cover: Permission.manage_activities,
}
ID_PHOTOS_PER_USER = RateLimit("id_photos_per_user", 30, timedelta(hours=1))
# A file never changes, so the device may keep a company's photo, and show it while offline.
COMPANY_PHOTO_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable"}


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.post("/files", status_code=201)
async def upload_file(
    file: UploadFile,
    purpose: Annotated[FilePurpose, Form()],
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
    user: CurrentUser,
    claims: AccessClaims,
    requested_company_id: CompanyIdHeader = None,
) -> UploadResponse:
    """Store a JPEG, PNG or WebP photo and return the path that other requests refer to."""
    if purpose is FilePurpose.id_photo:
        await rate_limiter.count_attempt(ID_PHOTOS_PER_USER, user.id)
        company_id = None
    else:
        member = await require_member(session, claims, requested_company_id)
        member.check_permission(UPLOAD_PERMISSIONS[purpose])
        company_id = member.company_id
    stored_file = await service.create_file(
        session, file.file, settings, purpose=purpose, uploader_id=user.id, company_id=company_id
    )
    return UploadResponse(path=build_file_path(stored_file.id))


@router.get("/files/{file_id}", response_class=JpegResponse)
async def download_file(
    file_id: UUID,
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    size: Literal["full", "thumbnail"] = "full",
) -> JpegResponse:
    """Return a company's photo to its members, and an ID photo to its subject or, audited, to the owner."""
    file = await service.get_file(session, file_id)
    is_id_photo = file.purpose is FilePurpose.id_photo
    if not (is_id_photo and file.uploader_id == user.id):
        await authorize_company_download(session, user.id, file)
    content = await service.read_file_content(session, file, settings, is_thumbnail=size == "thumbnail")
    return JpegResponse(content, headers=None if is_id_photo else COMPANY_PHOTO_HEADERS)


async def authorize_company_download(session: AsyncSession, user_id: UUID, file: File) -> None:
    if file.company_id is None:
        raise service.FileForbiddenError
    member = await get_member(session, file.company_id, user_id)
    if file.purpose is FilePurpose.id_photo:
        member.check_permission(Permission.manage_staff)
        profile_id = await session.scalar(select(PEOPLE.c.profile_id).where(PEOPLE.c.id_photo_id == file.id))
        if profile_id is None:
            raise service.FileForbiddenError
        record_action(
            session, member, AuditAction.id_photo_revealed, subject_id=profile_id, person_id=file.uploader_id
        )
