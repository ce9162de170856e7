"""Compares what `alembic check` does not: enum values, and the definitions of indexes and constraints."""

import pytest
from sqlalchemy import text

from dev.server.databases import create_temporary_database
from shoplark.core.database import connect_to_database, create_engine
from shoplark.core.models import Base

CATALOG_QUERIES = {
    "enum_values": "SELECT enumtypid::regtype::text, enumlabel FROM pg_enum",
    "indexes": """
        SELECT indexdef FROM pg_indexes WHERE schemaname = 'public' AND tablename <> 'alembic_version'
    """,
    "constraints": """
        SELECT conrelid::regclass::text, conname, pg_get_constraintdef(oid) FROM pg_constraint
        WHERE connamespace = 'public'::regnamespace AND conrelid::regclass::text <> 'alembic_version'
    """,
    "columns": """
        SELECT table_name, column_name, udt_name, numeric_precision, numeric_scale,
            is_nullable, column_default
        FROM information_schema.columns WHERE table_schema = 'public' AND table_name <> 'alembic_version'
    """,
}


@pytest.fixture(scope="module")
def empty_database_url():
    with create_temporary_database("base") as database_url:
        yield database_url


@pytest.fixture(scope="module")
async def model_database_url(empty_database_url):
    engine = create_engine(empty_database_url)
    async with engine.begin() as connection:
        await connection.execute(text("CREATE EXTENSION btree_gist"))
        await connection.run_sync(Base.metadata.create_all)
    await engine.dispose()
    return empty_database_url


async def fetch_rows(database_url, query):
    connection = await connect_to_database(database_url)
    rows = await connection.fetch(query)
    await connection.close()
    return set(map(tuple, rows))


@pytest.mark.parametrize("query", CATALOG_QUERIES.values(), ids=CATALOG_QUERIES)
async def test_migrated_schema_equals_that_of_the_models(settings, model_database_url, query):
    expected_rows = await fetch_rows(model_database_url, query)

    assert expected_rows
    assert await fetch_rows(settings.database_url, query) == expected_rows
