import asyncio
from uuid import UUID

import pytest
from sqlalchemy import select, text

from shoplark.companies.models import Company
from shoplark.core.compiled_query import COMPANY_ID, CompiledQuery, match_unless_none
from shoplark.inventory.models import StockLevel
from tests.support.api import read_refusal
from tests.support.locks import wait_until_blocked

SELECT_COMPANIES = CompiledQuery(
    select(Company.name, Company.pay_period).where(match_unless_none(Company.id, COMPANY_ID))
)
TERMINATE_BLOCKED_CONNECTIONS = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


@pytest.fixture
async def session(api):
    async with api.session_factory() as session:
        await session.execute(select(1))
        yield session


async def test_parameter_selects_its_rows(shop, other_shop, session):
    rows = await SELECT_COMPANIES.fetch_rows(session, company_id=other_shop.company["id"])

    assert [row.name for row in rows] == ["Rival Coffee"]


async def test_optional_parameter_of_none_selects_every_row(shop, other_shop, session):
    assert len(await SELECT_COMPANIES.fetch_rows(session, company_id=None)) == 2


async def test_missing_parameter_is_not_taken_as_none(session):
    with pytest.raises(KeyError, match="company_id"):
        await SELECT_COMPANIES.fetch_rows(session)


async def test_enum_column_is_read_as_its_member(shop, session):
    company = await session.get_one(Company, UUID(shop.company["id"]))

    [row] = await SELECT_COMPANIES.fetch_rows(session, company_id=company.id)

    assert row.pay_period is company.pay_period


async def test_query_sees_unflushed_changes_of_its_session(shop, session):
    company = await session.get_one(Company, UUID(shop.company["id"]))
    company.name = "Harbor Tea"

    [row] = await SELECT_COMPANIES.fetch_rows(session, company_id=company.id)

    assert row.name == "Harbor Tea"


async def test_query_refuses_to_run_outside_a_transaction(api):
    async with api.session_factory() as session:
        await session.connection()

        with pytest.raises(RuntimeError, match="executed no statement"):
            await SELECT_COMPANIES.fetch_rows(session, company_id=None)


async def test_connection_lost_during_a_sale_answers_503_and_books_nothing(api, shop, product, session):
    await session.execute(select(StockLevel.qty).with_for_update())
    response = asyncio.create_task(shop.owner.post("/sales", json=shop.build_sale_request(product)))
    await wait_until_blocked(api, 1)

    await api.execute_statement(TERMINATE_BLOCKED_CONNECTIONS)

    assert read_refusal(await response) == (503, "database_unavailable")
    assert await shop.list_sales() == []
