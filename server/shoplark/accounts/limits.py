"""The rate limits of account routes."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta

from shoplark.core.rate_limits import RateLimit, RateLimiter
from shoplark.settings import Settings

PASSWORD_FAILURES_PER_EMAIL = RateLimit("password_per_email", 10, timedelta(minutes=15))
# A shop's devices share one address. This covers passwords, reset codes, invite codes and social sign-in.
FAILURES_PER_ADDRESS = RateLimit("failures_per_address", 100, timedelta(minutes=15))
RESET_MAILS_PER_EMAIL = RateLimit("reset_mails_per_email", 5, timedelta(hours=1))
RESET_MAILS_PER_ADDRESS = RateLimit("reset_mails_per_address", 50, timedelta(hours=1))


def build_sign_up_limit(settings: Settings) -> RateLimit:
    return RateLimit("sign_ups_per_address", settings.sign_ups_per_hour, timedelta(hours=1))


@asynccontextmanager
async def limit_password_attempts(rate_limiter: RateLimiter, email: str, address: str) -> AsyncIterator[None]:
    """Every route that checks a password runs the check in this block, so they share one limit."""
    async with (
        rate_limiter.count_failures(FAILURES_PER_ADDRESS, address),
        rate_limiter.count_failures(PASSWORD_FAILURES_PER_EMAIL, email),
    ):
        yield
