"""Two companies with the same data: the demo company, which calls the API, and a copy with other ids."""

from dataclasses import dataclass

import pytest
from httpx2 import AsyncClient
from sqlalchemy import LargeBinary, Text, Uuid, cast, delete, func, select

from dev.server.demo.seed import seed_demo_company
from shoplark.core.database import get_session
from shoplark.core.models import Base
from shoplark.core.rate_limits import RateLimitWindow
from tests.openapi.callers import (
    Caller,
    create_callers,
    get_copied_id,
    get_uncommitted_session,
    list_row_ids,
    select_caller,
)
from tests.support.api import Api, build_stand_ins, run_app


@dataclass
class Tenants:
    anonymous_client: AsyncClient
    clients_by_role: dict[str, AsyncClient]
    callers_by_name: dict[str, Caller]
    copied_ids: set[str]


def build_copied_value(column):
    """Map ids as `get_copied_id` does, which keeps references intact, and alter globally unique values."""
    if isinstance(column.type, Uuid):
        return cast(func.md5(cast(column, Text)), Uuid)
    if not column.unique:
        return column
    return func.sha256(column) if isinstance(column.type, LargeBinary) else func.reverse(column)


async def copy_all_rows(api):
    await api.execute_statement(delete(RateLimitWindow))
    for table in Base.metadata.sorted_tables:
        columns = [column for column in table.c if column.computed is None]
        await api.execute_statement(
            table.insert().from_select(columns, select(*map(build_copied_value, columns)))
        )


@pytest.fixture(scope="module")
async def tenants(isolated_settings):
    """Every request is rolled back, so no operation changes what the next one sees."""
    await seed_demo_company(isolated_settings, history_days=1)
    async with run_app(isolated_settings, **build_stand_ins()) as app:
        api = Api(app, raise_app_exceptions=False)
        clients_by_role, callers_by_name = await create_callers(api)
        own_ids = await list_row_ids(api)
        await copy_all_rows(api)
        copied_ids = {str(get_copied_id(row_id)) for ids in own_ids.values() for row_id in ids}

        # The rate limiter commits on its own, and its 429 would hide the response under test.
        app.state.rate_limiter.count_attempt = app.state.rate_limiter.check_limit
        app.dependency_overrides[get_session] = get_uncommitted_session
        yield Tenants(api.create_client(), clients_by_role, callers_by_name, copied_ids)


@pytest.fixture
def caller(tenants, operation):
    return select_caller(tenants.callers_by_name, operation)
