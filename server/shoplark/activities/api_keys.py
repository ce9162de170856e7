"""The key with which the online channel acts for one company."""

import hashlib
import secrets
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import APIKeyHeader
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.activities.models import ApiKey
from shoplark.companies.models import Company
from shoplark.companies.service import lock_company
from shoplark.core.database import DatabaseSession
from shoplark.core.errors import UnauthorizedError
from shoplark.core.time import get_current_time

api_key_scheme = APIKeyHeader(name="X-Api-Key", scheme_name="apiKey", auto_error=False)


def generate_api_key() -> str:
    return f"slk_{secrets.token_hex(24)}"


def hash_api_key(api_key: str) -> bytes:
    """A key has 192 random bits, so a fast hash is enough."""
    return hashlib.sha256(api_key.encode()).digest()


async def replace_api_key(session: AsyncSession, company_id: UUID, api_key: str) -> None:
    await lock_company(session, company_id)
    await session.merge(
        ApiKey(
            company_id=company_id,
            key_hash=hash_api_key(api_key),
            last_characters=api_key[-4:],
            created_at=get_current_time(),
        )
    )


async def get_api_key_company(
    api_key: Annotated[str | None, Depends(api_key_scheme)], session: DatabaseSession
) -> Company:
    company = await session.scalar(
        select(Company).join(ApiKey).where(ApiKey.key_hash == hash_api_key(api_key or ""))
    )
    if company is None:
        raise UnauthorizedError("invalid_api_key", "The API key is missing, wrong or has been replaced.")
    return company


ApiKeyCompany = Annotated[Company, Depends(get_api_key_company)]
