from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shoplark.core.models import Entity
from shoplark.core.time import get_current_time


class FilePurpose(StrEnum):
    id_photo = auto()  # Stored encrypted.
    cover = auto()
    product = auto()


class File(Entity):
    """An uploaded photo, re-encoded as JPEG."""

    __tablename__ = "files"

    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    company_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"), index=True)
    purpose: Mapped[FilePurpose]
    content: Mapped[bytes] = mapped_column(deferred=True)
    thumbnail: Mapped[bytes] = mapped_column(deferred=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
