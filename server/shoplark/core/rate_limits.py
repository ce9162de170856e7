"""Fixed-window rate limits, counted in PostgreSQL so that all server processes share them."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from math import ceil

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from shoplark.core.database import begin_transaction, create_engine, create_session_factory
from shoplark.core.encryption import hash_with_secret
from shoplark.core.errors import ApiError, RateLimitError, UnavailableError
from shoplark.core.models import Base
from shoplark.core.time import get_current_time
from shoplark.settings import Settings


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    key: Mapped[bytes] = mapped_column(primary_key=True)  # A keyed hash of the limit's name and subject.
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


def build_limit_error(remaining_time: timedelta) -> RateLimitError:
    seconds = ceil(remaining_time.total_seconds())
    wait = "a minute" if seconds <= 60 else f"{ceil(seconds / 60)} minutes"
    return RateLimitError(
        "rate_limited", f"Too many attempts. Try again in {wait}.", details={"retryAfterSeconds": seconds}
    )


class RateLimiter:
    """Counts in transactions of its own, so an attempt stays counted when the request rolls back.

    It has its own pool, because a request that already holds a connection must not wait for a second.
    """

    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.engine = create_engine(settings.database_url, pool_size=1)
        self.session_factory = create_session_factory(self.engine)

    def build_key(self, limit: RateLimit, subject: object) -> bytes:
        return hash_with_secret(f"{limit.name}:{subject}", self.settings)

    async def count_attempt(self, limit: RateLimit, subject: object) -> None:
        """Refuse if `subject`, such as an email or IP address, has used up `limit`."""
        now = get_current_time()
        async with begin_transaction(self.session_factory) as session:
            await session.execute(delete(RateLimitWindow).where(RateLimitWindow.expires_at <= now))
        async with begin_transaction(self.session_factory) as session:
            windows = await session.scalars(
                insert(RateLimitWindow)
                .values(key=self.build_key(limit, subject), attempt_count=1, expires_at=now + limit.window)
                .on_conflict_do_update(
                    index_elements=["key"], set_={"attempt_count": RateLimitWindow.attempt_count + 1}
                )
                .returning(RateLimitWindow)
            )
            window = windows.one()
        if window.attempt_count > limit.max_attempts:
            raise build_limit_error(window.expires_at - now)

    async def check_limit(self, limit: RateLimit, subject: object) -> None:
        """Refuse if `subject` has used up `limit`, without counting an attempt."""
        now = get_current_time()
        async with begin_transaction(self.session_factory) as session:
            window = await session.get(RateLimitWindow, self.build_key(limit, subject))
        if window is not None and window.expires_at > now and window.attempt_count >= limit.max_attempts:
            raise build_limit_error(window.expires_at - now)

    @asynccontextmanager
    async def count_failures(self, limit: RateLimit, subject: object) -> AsyncIterator[None]:
        """Count a refusal that the block raises as an attempt. An outage or another limit's is not one.

        Concurrent guesses all pass the first check. Each that ends after the limit is reached gets the
        same refusal, right or wrong, so its outcome is not disclosed.
        """
        await self.check_limit(limit, subject)
        try:
            yield
        except ApiError as error:
            if not isinstance(error, RateLimitError | UnavailableError):
                await self.count_attempt(limit, subject)
            raise
        await self.check_limit(limit, subject)

    async def clear_attempts(self, limit: RateLimit, subject: object) -> None:
        async with begin_transaction(self.session_factory) as session:
            await session.execute(delete(RateLimitWindow).filter_by(key=self.build_key(limit, subject)))
