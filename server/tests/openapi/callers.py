"""The clients of the demo company that between them may call every operation."""

from contextlib import asynccontextmanager
from dataclasses import dataclass
from hashlib import md5
from uuid import UUID

from fastapi import Request
from httpx2 import AsyncClient
from sqlalchemy import select, update

from dev.server.demo.activities import DEMO_API_KEY
from dev.server.demo.company import DEMO_LOGINS
from shoplark.activities.models import Activity
from shoplark.core.database import get_session
from shoplark.core.models import Base
from shoplark.employees.models import Profile
from shoplark.files.schemas import parse_file_path
from shoplark.hiring.models import InviteCode
from tests.openapi.operations import OPEN_INVITE_CODE, ORDER_REF
from tests.openapi.staff_time import add_staff_time_rows
from tests.support.activities import ActivityClient, place_order
from tests.support.api import list_values
from tests.support.finance import create_payable, pay_payable
from tests.support.images import upload_photo
from tests.support.refunds import refund_order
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

    def get_foreign_id(self, table_name):
        return get_copied_id(self.own_ids[table_name][0])


def get_copied_id(row_id):
    return UUID(md5(str(row_id).encode()).hexdigest())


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


async def list_row_ids(api):
    return {
        table.name: (await api.execute_statement(select(table.c.id).order_by(table.c.id))).scalars().all()
        for table in Base.metadata.sorted_tables
        if "id" in table.c
    }


async def add_refunded_order(channel):
    """Book the order `ORDER_REF`, refund a part of it, and return that refund's id by table name."""
    activity = ActivityClient(shop=None, id=str(channel.own_ids["activities"][0]))
    await place_order(channel.client, activity, externalRef=ORDER_REF, qty=2)
    return {"refunds": [UUID((await refund_order(channel.client, ORDER_REF))["refundId"])]}


async def create_callers(api):
    """Add the rows that the demo company lacks. Return its clients by role and its callers by name."""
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
        "applicant": await create_caller(await sign_in_demo_user(api, application="rejected"), "id_photo"),
        "new_user": await create_caller(await api.sign_up(), "id_photo"),
    }
    callers_by_name["owner_with_cover"].own_ids |= await find_row_ids(
        api, Activity, Activity.status == "draft"
    )
    callers_by_name["owner"].own_ids |= await find_row_ids(
        api, Profile, Profile.encrypted_id_number.is_not(None) & ~Profile.is_hidden
    )
    await pay_payable(clients_by_role["owner"], await create_payable(clients_by_role["owner"]), amount="1.00")
    await create_tax_rate(clients_by_role["owner"])
    online_refund_ids = await add_refunded_order(callers_by_name["channel"])
    for name in ("owner", "channel"):
        callers_by_name[name].own_ids |= online_refund_ids
    own_ids = await list_row_ids(api)
    for caller in callers_by_name.values():
        caller.own_ids = own_ids | caller.own_ids
    callers_by_name["owner"].own_ids |= owner_only_ids
    return clients_by_role, callers_by_name


def select_caller(callers_by_name, operation):
    return callers_by_name[CALLER_NAMES.get(operation.id, "channel" if operation.uses_api_key else "owner")]


async def get_uncommitted_session(request: Request):
    async with asynccontextmanager(get_session)(request) as session:
        yield session
        await session.flush()
        await session.rollback()
