import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.core.encryption import build_cipher
from shoplark.core.errors import ForbiddenError, NotFoundError
from shoplark.files.images import encode_photo
from shoplark.files.models import File, FilePurpose
from shoplark.files.schemas import parse_file_path
from shoplark.settings import Settings

# A decoded photo can take hundreds of megabytes, and the default executor is needed for password hashes.
PHOTO_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photos")


class FileForbiddenError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__("file_forbidden", "You don’t have access to that photo.")


class FileMissingError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("file_not_found", "That photo is no longer available. Add it again.")


async def create_file(
    session: AsyncSession,
    source: BinaryIO,
    settings: Settings,
    *,
    purpose: FilePurpose,
    uploader_id: UUID,
    company_id: UUID | None,
) -> File:
    content, thumbnail = await asyncio.get_running_loop().run_in_executor(
        PHOTO_EXECUTOR, encode_photo, source
    )
    if purpose is FilePurpose.id_photo:
        content, thumbnail = map(build_cipher(settings).encrypt, (content, thumbnail))
    file = File(
        uploader_id=uploader_id, company_id=company_id, purpose=purpose, content=content, thumbnail=thumbnail
    )
    session.add(file)
    await session.flush()
    return file


async def get_file(session: AsyncSession, file_id: UUID, *, lock: bool = False) -> File:
    file = await session.get(File, file_id, with_for_update={"key_share": True} if lock else None)
    if file is None:
        raise FileMissingError
    return file


async def resolve_company_photo(
    session: AsyncSession, path: str | None, company_id: UUID, purpose: FilePurpose
) -> UUID | None:
    """Return the id of the file at `path`, which must have been uploaded to the company for `purpose`."""
    if path is None:
        return None
    file = await get_file(session, parse_file_path(path), lock=True)
    if (file.company_id, file.purpose) != (company_id, purpose):
        raise FileForbiddenError
    return file.id


async def attach_id_photo(session: AsyncSession, path: str, *, uploader_id: UUID, company_id: UUID) -> UUID:
    """Give the uploader's own, still unattached ID photo at `path` to a company, and return its id."""
    file = await get_file(session, parse_file_path(path), lock=True)
    if (file.uploader_id, file.purpose, file.company_id) != (uploader_id, FilePurpose.id_photo, None):
        raise FileForbiddenError
    file.company_id = company_id
    return file.id


async def read_file_content(
    session: AsyncSession, file: File, settings: Settings, *, is_thumbnail: bool = False
) -> bytes:
    column = File.thumbnail if is_thumbnail else File.content
    content = await session.scalar(select(column).where(File.id == file.id))
    if content is None:
        raise FileMissingError
    return build_cipher(settings).decrypt(content) if file.purpose is FilePurpose.id_photo else content


async def delete_file(session: AsyncSession, file_id: UUID | None) -> None:
    if file_id is not None:
        await session.execute(delete(File).where(File.id == file_id))


async def delete_unattached_id_photos(session: AsyncSession, uploader_id: UUID) -> None:
    """Delete the ID photos that `uploader_id` has retaken. A locked one is being attached."""
    unattached_ids = (
        select(File.id)
        .filter_by(uploader_id=uploader_id, purpose=FilePurpose.id_photo, company_id=None)
        .with_for_update(skip_locked=True)
    )
    await session.execute(delete(File).where(File.id.in_(unattached_ids)))
