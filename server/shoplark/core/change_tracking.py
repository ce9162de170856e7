"""Finds the rows that changed since a device last synchronized.

A tracked row stores the id of the transaction that last wrote it. A sync token holds the oldest
transaction that was still running when the token was issued, so a slow transaction that commits
later is never missed, as it could be with timestamps.
"""

from typing import Annotated, NamedTuple

from pydantic import Field
from sqlalchemy import BigInteger, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import mapped_column

CURRENT_TRANSACTION_ID = text("pg_current_xact_id()::text::bigint")

# A restart, a failover or a restored dump changes the epoch, which invalidates older tokens.
SELECT_SYNC_POSITION = text("""
    SELECT left(md5(extract(epoch FROM pg_postmaster_start_time())::text || 'companies'::regclass::oid), 12),
           pg_snapshot_xmin(pg_current_snapshot())::text::bigint
""")

ChangeXid = Annotated[
    int, mapped_column(BigInteger, server_default=CURRENT_TRANSACTION_ID, onupdate=CURRENT_TRANSACTION_ID)
]
SyncToken = Annotated[str, Field(pattern=r"^[0-9a-f]{12}-[0-9]{1,18}$")]


class SyncWindow(NamedTuple):
    # Rows with `change_xid >= since_xid` may have changed. None means that the client needs every row.
    since_xid: int | None
    next_token: str


async def open_sync_window(session: AsyncSession, previous_token: str | None) -> SyncWindow:
    """Call this before reading the rows that `next_token` will stand for."""
    epoch, oldest_running_xid = (await session.execute(SELECT_SYNC_POSITION)).one()
    previous_epoch, _, previous_xid = (previous_token or "").partition("-")
    since_xid = int(previous_xid) if previous_epoch == epoch else None
    return SyncWindow(since_xid, f"{epoch}-{oldest_running_xid}")
