"""Keeps the server from starting on a database that lacks a migration."""

import asyncpg

from shoplark.core.database import connect_to_database

REQUIRED_REVISION = "0007"


class UnmigratedDatabaseError(RuntimeError):
    def __init__(self, revision: str | None) -> None:
        super().__init__(
            f"Database revision is {revision}, not {REQUIRED_REVISION}. Run `alembic upgrade head`."
        )


async def check_schema_revision(database_url: str) -> None:
    """Accept a later revision too, so that the previous release can restart during a deployment."""
    connection = await connect_to_database(database_url)
    try:
        revision = await connection.fetchval("SELECT version_num FROM alembic_version")
    except asyncpg.UndefinedTableError:
        revision = None
    finally:
        await connection.close()
    if revision is None or revision < REQUIRED_REVISION:
        raise UnmigratedDatabaseError(revision)
