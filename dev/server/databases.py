"""Creates and migrates the databases of development, tests and benchmarks."""

import asyncio
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from shoplark.core.database import connect_to_database
from shoplark.settings import DatabaseSettings

REPOSITORY_ROOT = Path(__file__).parents[2]


class DevDatabaseSettings(DatabaseSettings):
    database_url: str = "postgresql:///shoplark_dev"


def get_dev_database_url() -> str:
    return DevDatabaseSettings(_env_file=REPOSITORY_ROOT / ".env").database_url


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def execute_maintenance_statement(database_url: str, statement: str, *parameters: object) -> object:
    """Run `statement` in the `postgres` database of the server at `database_url`; return its first value."""

    async def execute_statement() -> object:
        connection = await connect_to_database(replace_database_name(database_url, "postgres"))
        try:
            return await connection.fetchval(statement, *parameters)
        finally:
            await connection.close()

    return asyncio.run(execute_statement())


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database
    if not execute_maintenance_statement(database_url, "SELECT 1 FROM pg_database WHERE datname = $1", name):
        execute_maintenance_statement(
            database_url, f"CREATE DATABASE \"{name}\" TEMPLATE template0 ENCODING 'UTF8'"
        )


def build_alembic_config(database_url: str) -> Config:
    return Config(REPOSITORY_ROOT / "server" / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(build_alembic_config(database_url), revision)


@contextmanager
def create_temporary_database(revision: str = "head") -> Iterator[str]:
    """Yield the address of a new database beside the development one, and drop it afterwards."""
    name = f"shoplark_temporary_{secrets.token_hex(6)}"
    database_url = replace_database_name(get_dev_database_url(), name)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url, revision)
        yield database_url
    finally:
        execute_maintenance_statement(database_url, f'DROP DATABASE "{name}" WITH (FORCE)')
