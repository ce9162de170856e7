import asyncio
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.core.errors import ForbiddenError, NotFoundError
from shoplark.files.images import encode_photo
from shoplark.files.models import File, FilePurpose


async def create_file(
    session: AsyncSession, source: BinaryIO, *, purpose: FilePurpose, uploader_id: UUID, company_id: UUID
) -> File:
    photo = await asyncio.to_thread(encode_photo, source)
    file = File(
        uploader_id=uploader_id,
        company_id=company_id,
        purpose=purpose,
        content=photo.content,
        thumbnail=photo.thumbnail,
    )
    session.add(file)
    await session.flush()
    return file


async def get_company_file(session: AsyncSession, file_id: UUID, company_id: UUID) -> File:
    file = await session.get(File, file_id)
    if file is None:
        raise NotFoundError("file_not_found", "That photo is no longer available. Add it again.")
    if file.company_id != company_id:
        raise ForbiddenError("file_forbidden", "You don’t have access to that photo.")
    return file


async def read_file_content(session: AsyncSession, file: File, *, is_thumbnail: bool) -> bytes:
    column = File.thumbnail if is_thumbnail else File.content
    return (await session.scalars(select(column).where(File.id == file.id))).one()
