from datetime import date, datetime

import pytest

from dev.server.demo.company import DEMO_LOGINS
from dev.server.demo.seed import seed_demo_company
from shoplark.core.time import get_current_time
from tests.support.api import get_json, list_items


async def get_role_and_status(client):
    [position] = client.account["memberships"] + await list_items(client, "/me/entry-applications")
    return position["role"], position.get("status", "approved")


async def test_every_demo_login_has_its_documented_role_and_status(api, settings):
    await seed_demo_company(settings, history_days=0)

    users = [user for user in DEMO_LOGINS["users"] if not user.get("hasRequestedDeletion")]
    clients = [await api.sign_in(user["email"], DEMO_LOGINS["password"]) for user in users]

    positions = [await get_role_and_status(client) for client in clients]
    assert positions == [(user["role"], user.get("application", "approved")) for user in users]


async def test_demo_deletion_request_is_days_old_and_its_person_has_sales(api, settings):
    await seed_demo_company(settings, history_days=5)
    owner = await api.sign_in(DEMO_LOGINS["users"][0]["email"], DEMO_LOGINS["password"])

    [request] = await list_items(owner, "/deletion-requests", status="open")

    assert (get_current_time() - datetime.fromisoformat(request["requestedAt"])).days >= 3
    assert (await get_json(owner, f"/deletion-requests/{request['id']}"))["kept"]["saleCount"] > 0


@pytest.mark.parametrize("local_time", ["07:45", "13:00"])
async def test_second_run_at_the_same_time_changes_nothing(api, settings, set_time, local_time):
    set_time(f"2025-03-05T{local_time}-05:00")
    await seed_demo_company(settings, history_days=1)
    tables = await api.dump_tables()

    await seed_demo_company(settings, history_days=1)

    assert tables["sales"]
    assert await api.dump_tables() == tables


async def test_later_run_brings_sales_up_to_the_present(api, settings, set_time):
    set_time("2025-03-05T13:00-05:00")
    await seed_demo_company(settings, history_days=0)
    set_time("2025-03-06T13:00-05:00")

    await seed_demo_company(settings, history_days=1)

    latest_sale_at = max(sale.at for sale in (await api.dump_tables())["sales"])
    assert latest_sale_at.date() == date(2025, 3, 6)
    assert latest_sale_at <= get_current_time()


async def test_demo_store_has_refunds_counted_drawers_and_an_open_one(api, settings, set_time):
    set_time("2025-03-05T13:00-05:00")
    await seed_demo_company(settings, history_days=1)
    owner = await api.sign_in(DEMO_LOGINS["users"][0]["email"], DEMO_LOGINS["password"])
    [store] = [store for store in await list_items(owner, "/stores") if store["usesCashDrawer"]]

    open_drawer, *closed_drawers = await list_items(owner, "/cash-drawers", storeId=store["id"])

    assert (store["name"], open_drawer["closedAt"]) == ("Market Street", None)
    assert {drawer["syncedAfterClose"] for drawer in closed_drawers} == {"0.00"}
    assert (await get_json(owner, "/day-summary", storeId=store["id"], date="2025-03-04"))["refundCount"] == 1
