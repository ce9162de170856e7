"""Runs migrations on `DATABASE_URL`, or on the `database_url` attribute of a programmatic config."""

import asyncio

from alembic import context
from sqlalchemy import Connection

import shoplark.app  # noqa: F401 - registers every domain's models on `Base.metadata`.
from shoplark.core.database import create_engine
from shoplark.core.models import Base
from shoplark.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def main() -> None:
    engine = create_engine(context.config.attributes.get("database_url") or DatabaseSettings().database_url)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(main())
