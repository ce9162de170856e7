from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shoplark.core.models import Entity
from shoplark.core.time import get_current_time


class User(Entity):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)  # Lowercase.
    password_hash: Mapped[str]
    full_name: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class AuthSession(Entity):
    """One sign-in on one device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The highest refresh token generation that has been exchanged.
    used_generation: Mapped[int] = mapped_column(default=0)
    refreshed_at: Mapped[datetime] = mapped_column(default=get_current_time)
