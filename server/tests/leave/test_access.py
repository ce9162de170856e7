from tests.support.api import get_json, list_items, list_values, read_refusal
from tests.support.staff_time import (
    create_approved_leave,
    create_leave,
    get_employee_id,
    list_notification_kinds,
    request_leave_action,
)


async def test_request_notifies_the_owner_and_the_stores_manager(shop, owner, manager, cashier, other_store):
    clients = [
        owner,
        manager,
        await shop.add_member("manager", store=other_store),
        await shop.add_member("cashier"),
    ]

    await create_leave(cashier, "2027-04-12")

    kinds = [await list_notification_kinds(client) for client in clients]
    assert kinds == [["leave_requested"], ["leave_requested"], [], []]


async def test_dashboard_counts_the_requests_that_the_caller_decides(
    shop, owner, manager, cashier, other_store
):
    for client in (manager, cashier, await shop.add_member("cashier", store=other_store)):
        await create_leave(client, "2027-04-12", type="sick")

    dashboards = [await get_json(client, "/dashboard") for client in (owner, manager, cashier)]

    assert [dashboard["pendingApprovalCount"] for dashboard in dashboards] == [3, 1, 0]


async def test_list_is_limited_by_role_and_store(shop, owner, manager, cashier, other_store):
    for client in (owner, manager, cashier, await shop.add_member("cashier", store=other_store)):
        await create_leave(client, "2027-04-12", type="sick")

    assert [len(await list_items(client, "/leave")) for client in (owner, manager, cashier)] == [4, 2, 1]
    assert await list_values(manager, "/leave", "employeeId", isSupervised=True) == [get_employee_id(cashier)]


async def test_manager_cannot_approve_their_own_leave(manager):
    leave = await create_leave(manager, "2027-04-12", type="sick")

    assert read_refusal(await request_leave_action(manager, leave, "approve")) == (403, "own_record")


async def test_owner_approves_their_own_leave(shop, owner):
    assert (await create_approved_leave(shop, owner, "2027-04-12"))["status"] == "approved"


async def test_manager_of_another_store_cannot_decide(shop, cashier, other_store):
    other_manager = await shop.add_member("manager", store=other_store)
    leave = await create_leave(cashier, "2027-04-12")

    assert read_refusal(await request_leave_action(other_manager, leave, "reject")) == (403, "wrong_store")


async def test_cashier_cannot_read_a_colleagues_request(manager, cashier):
    leave = await create_leave(manager, "2027-04-12", type="sick")

    assert read_refusal(await cashier.get(f"/leave/{leave['id']}")) == (403, "permission_denied")
