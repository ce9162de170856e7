"""Two companies with the same data: the demo company, which calls the API, and a copy with other ids."""

from dataclasses import dataclass
from hashlib import md5
from uuid import UUID

import pytest
from httpx2 import AsyncClient
from sqlalchemy import LargeBinary, Text, Uuid, cast, delete, func, select, update

from dev.server.demo.activities import DEMO_API_KEY
from dev.server.demo.company import DEMO_LOGINS
from dev.server.demo.seed import seed_demo_company
from shoplark.activities.models import Activity
from shoplark.core.database import get_session
from shoplark.core.models import Base
from shoplark.core.rate_limits import RateLimitWindow
from shoplark.employees.models import Profile
from shoplark.files.schemas import parse_file_path
from shoplark.hiring.models import InviteCode
from tests.openapi.operations import OPEN_INVITE_CODE
from tests.openapi.staff_time import add_staff_time_rows
from tests.support.api import Api, build_stand_ins, list_values, run_app
from tests.support.finance import create_payable, pay_payable
from tests.support.images import upload_photo
from tests.support.tax import create_tax_rate

# Who may call an operation, where that is not the owner with a product photo.
CALLER_NAMES = {
    "create_activity": "owner_with_cover",
    "update_activity": "owner_with_cover",
    "look_up_invite": "new_user",
    "submit_application": "new_user",
    "resubmit_application": "applicant",
    "withdraw_application": "applicant",
}


@dataclass
class Caller:
    """A client, and by table name the ids of rows that it may refer to."""

    client: AsyncClient
    own_ids: dict[str, list[UUID]]

    @property
    def foreign_ids(self):
        return {name: list(map(get_copied_id, ids)) for name, ids in self.own_ids.items()}


@dataclass
class Tenants:
    anonymous_client: AsyncClient
    clients_by_role: dict[str, AsyncClient]
    callers_by_name: dict[str, Caller]
    copied_ids: set[str]


def get_copied_id(row_id):
    return UUID(md5(str(row_id).encode()).hexdigest())


def build_copied_value(column):
    """Map ids as `get_copied_id` does, which keeps references intact, and alter globally unique values."""
    if isinstance(column.type, Uuid):
        return cast(func.md5(cast(column, Text)), Uuid)
    if not column.unique:
        return column
    return func.sha256(column) if isinstance(column.type, LargeBinary) else func.reverse(column)


async def copy_all_rows(api):
    """Return the original ids by table name."""
    own_ids = {}
    await api.execute_statement(delete(RateLimitWindow))
    for table in Base.metadata.sorted_tables:
        if "id" in table.c:
            result = await api.execute_statement(select(table.c.id).order_by(table.c.id))
            own_ids[table.name] = result.scalars().all()
        columns = [column for column in table.c if column.computed is None]
        await api.execute_statement(
            table.insert().from_select(columns, select(*map(build_copied_value, columns)))
        )
    return own_ids


async def sign_in_demo_user(api, **fields):
    login = next(user for user in DEMO_LOGINS["users"] if fields.items() <= user.items())
    return await api.sign_in(login["email"], DEMO_LOGINS["password"])


async def create_caller(client, photo_purpose):
    """Return a caller with the rows that only its user may refer to."""
    own_ids = {
        "users": [UUID(client.account["id"])],
        "files": [parse_file_path(await upload_photo(client, purpose=photo_purpose))],
    }
    if application_ids := await list_values(client, "/me/entry-applications", "id"):
        own_ids["entry_applications"] = list(map(UUID, application_ids))
    return Caller(client, own_ids)


async def find_row_ids(api, model, condition):
    result = await api.execute_statement(select(model.id).where(condition))
    return {model.__tablename__: result.scalars().all()}


@pytest.fixture(scope="module")
async def tenants(isolated_settings):
    """Every request is rolled back, so no operation changes what the next one sees."""
    await seed_demo_company(isolated_settings, history_days=1)
    async with run_app(isolated_settings, **build_stand_ins()) as app:
        api = Api(app, raise_app_exceptions=False)
        await api.execute_statement(
            update(InviteCode).filter_by(used_at=None, revoked_at=None).values(code=OPEN_INVITE_CODE)
        )
        clients_by_role = {
            role: await sign_in_demo_user(api, role=role) for role in ("owner", "manager", "cashier")
        }
        owner_only_ids = await add_staff_time_rows(clients_by_role["owner"])
        callers_by_name = {
            "owner": await create_caller(clients_by_role["owner"], "product"),
            "owner_with_cover": await create_caller(clients_by_role["owner"], "cover"),
            "channel": Caller(
                api.create_channel_client(DEMO_API_KEY),
                await find_row_ids(api, Activity, Activity.status == "published"),
            ),
            "applicant": await create_caller(
                await sign_in_demo_user(api, application="rejected"), "id_photo"
            ),
            "new_user": await create_caller(await api.sign_up(), "id_photo"),
        }
        callers_by_name["owner_with_cover"].own_ids |= await find_row_ids(
            api, Activity, Activity.status == "draft"
        )
        callers_by_name["owner"].own_ids |= await find_row_ids(
            api, Profile, Profile.encrypted_id_number.is_not(None) & ~Profile.is_hidden
        )
        await pay_payable(
            clients_by_role["owner"], await create_payable(clients_by_role["owner"]), amount="1.00"
        )
        await create_tax_rate(clients_by_role["owner"])
        own_ids = await copy_all_rows(api)
        for caller in callers_by_name.values():
            caller.own_ids = own_ids | caller.own_ids
        callers_by_name["owner"].own_ids |= owner_only_ids
        copied_ids = {str(get_copied_id(row_id)) for ids in own_ids.values() for row_id in ids}

        async def get_uncommitted_session():
            # The rate limiter commits on its own, and its 429 would hide the response under test.
            await api.execute_statement(delete(RateLimitWindow))
            async with api.session_factory() as session:
                yield session
                await session.flush()

        app.dependency_overrides[get_session] = get_uncommitted_session
        yield Tenants(api.create_client(), clients_by_role, callers_by_name, copied_ids)


@pytest.fixture
def caller(tenants, operation):
    return tenants.callers_by_name[
        CALLER_NAMES.get(operation.id, "channel" if operation.uses_api_key else "owner")
    ]
