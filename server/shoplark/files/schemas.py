from typing import Annotated
from uuid import UUID

from pydantic import Field

from shoplark.core.schemas import Schema

PATH_PREFIX = "/files/"

FilePath = Annotated[str, Field(pattern=r"^/files/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]


class UploadResponse(Schema):
    path: FilePath


def build_file_path(file_id: UUID | None) -> str | None:
    return None if file_id is None else f"{PATH_PREFIX}{file_id}"


def parse_file_path(path: str) -> UUID:
    return UUID(path.removeprefix(PATH_PREFIX))
