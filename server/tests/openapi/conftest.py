"""Two companies with the same data: the demo company, which calls the API, and a copy with other ids."""

from dataclasses import dataclass
from uuid import UUID

import pytest
from httpx2 import AsyncClient
from sqlalchemy import Text, Uuid, cast, func, select

from dev.server.demo.company import DEMO_LOGINS
from dev.server.demo.seed import seed_demo_company
from shoplark.core.database import get_session
from shoplark.core.models import Base
from tests.support.api import Api, run_app
from tests.support.images import upload_photo


@dataclass
class Tenants:
    anonymous_client: AsyncClient
    clients_by_role: dict[str, AsyncClient]
    own_ids: dict[str, list[UUID]]
    foreign_ids: dict[str, list[UUID]]


def build_copied_value(column):
    """Map ids by one function, which keeps references intact, and alter globally unique text."""
    if isinstance(column.type, Uuid):
        return cast(func.md5(cast(column, Text)), Uuid)
    return func.reverse(column) if column.unique else column


async def copy_all_rows(api):
    """Return the original and the copied ids, each by table name."""
    own_ids, foreign_ids = {}, {}
    for table in Base.metadata.sorted_tables:
        if "id" in table.c:
            statement = select(table.c.id, build_copied_value(table.c.id)).order_by(table.c.id)
            id_pairs = (await api.execute_statement(statement)).all()
            own_ids[table.name] = [own_id for own_id, _ in id_pairs]
            foreign_ids[table.name] = [foreign_id for _, foreign_id in id_pairs]
        columns = [column for column in table.c if column.computed is None]
        await api.execute_statement(
            table.insert().from_select(columns, select(*map(build_copied_value, columns)))
        )
    return own_ids, foreign_ids


@pytest.fixture(scope="module")
async def tenants(isolated_settings):
    """Every request is rolled back, so no operation changes what the next one sees."""
    await seed_demo_company(isolated_settings, history_days=1)
    async with run_app(isolated_settings) as app:
        api = Api(app, raise_app_exceptions=False)
        clients_by_role = {
            user["role"]: await api.sign_in(user["email"], DEMO_LOGINS["password"])
            for user in DEMO_LOGINS["users"]
        }
        await upload_photo(clients_by_role["owner"])
        own_ids, foreign_ids = await copy_all_rows(api)
        # A request that names a user names the owner, who may act in any store.
        own_ids["users"] = [UUID(clients_by_role["owner"].account["id"])]

        async def get_uncommitted_session():
            async with api.session_factory() as session:
                yield session
                await session.flush()

        app.dependency_overrides[get_session] = get_uncommitted_session
        yield Tenants(api.create_client(), clients_by_role, own_ids, foreign_ids)


@pytest.fixture
def owner(tenants):
    return tenants.clients_by_role["owner"]
