from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Form, Response, UploadFile

from shoplark.companies.access import require_permission
from shoplark.core.database import DatabaseSession
from shoplark.core.permissions import Member, Permission
from shoplark.files import service
from shoplark.files.models import FilePurpose
from shoplark.files.schemas import UploadResponse, build_file_path

router = APIRouter(tags=["files"])


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.post("/files", status_code=201)
async def upload_file(
    file: UploadFile,
    purpose: Annotated[FilePurpose, Form()],
    session: DatabaseSession,
    member: Annotated[Member, require_permission(Permission.manage_products)],
) -> UploadResponse:
    """Store a JPEG, PNG or WebP photo and return the path that other requests refer to."""
    stored_file = await service.create_file(
        session, file.file, purpose=purpose, uploader_id=member.user_id, company_id=member.company_id
    )
    return UploadResponse(path=build_file_path(stored_file.id))


@router.get("/files/{file_id}", response_class=JpegResponse)
async def download_file(
    file_id: UUID,
    session: DatabaseSession,
    member: Annotated[Member, require_permission(Permission.view_products)],
    size: Literal["full", "thumbnail"] = "full",
) -> JpegResponse:
    file = await service.get_company_file(session, file_id, member.company_id)
    content = await service.read_file_content(session, file, is_thumbnail=size == "thumbnail")
    # A file never changes, so the device may keep it, and show it while offline.
    return JpegResponse(content, headers={"Cache-Control": "private, max-age=31536000, immutable"})
