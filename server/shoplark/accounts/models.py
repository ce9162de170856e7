from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from shoplark.core.models import Base, Entity
from shoplark.core.time import get_current_time

# Sign-up refuses this reserved domain.
ERASED_EMAIL_SUFFIX = "@erased.invalid"


class User(Entity):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)  # Lowercase.
    password_hash: Mapped[str | None]  # None if the user signs in only through a provider.
    full_name: Mapped[str]
    # Restricts the account. It is set from the user's own deletion request until their sessions are revoked.
    deletion_due_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @hybrid_property
    def is_erased(self) -> bool:
        return self.email.endswith(ERASED_EMAIL_SUFFIX)


class AuthSession(Entity):
    """One sign-in on one device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The highest refresh token generation that has been exchanged.
    used_generation: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    refreshed_at: Mapped[datetime] = mapped_column(default=get_current_time)


class SocialIdentity(Base):
    __tablename__ = "social_identities"

    issuer: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)


class PasswordReset(Base):
    __tablename__ = "password_resets"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    code_hash: Mapped[bytes]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
