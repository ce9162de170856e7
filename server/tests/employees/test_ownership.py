import pytest

from tests.support.api import (
    PASSWORD,
    check_no_content,
    gather_statuses,
    list_items,
    list_values,
    read_refusal,
)


async def request_handover(shop, new_owner, password=PASSWORD):
    request = {"storeId": shop.store["id"], "password": password}
    return await shop.owner.post(f"{new_owner.employee_path}/transfer-ownership", json=request)


async def request_deactivation(_shop, caller, member):
    return await caller.post(f"{member.employee_path}/deactivate")


async def request_demotion(shop, caller, member):
    return await caller.patch(member.employee_path, json={"role": "manager", "storeId": shop.store["id"]})


@pytest.fixture(params=[request_deactivation, request_demotion])
def request_removal(request):
    return request.param


async def count_active_owners(api):
    return sum(row.active and row.role == "owner" for row in (await api.dump_tables())["memberships"])


async def test_last_owner_cannot_be_removed(shop, owner, request_removal):
    assert read_refusal(await request_removal(shop, owner, owner)) == (409, "last_owner")


async def test_deactivated_owner_does_not_count_as_an_owner(shop, owner, request_removal):
    await shop.deactivate_member(await shop.add_member("owner"))

    assert read_refusal(await request_removal(shop, owner, owner)) == (409, "last_owner")


async def test_two_owners_removing_each_other_leave_one(api, shop, owner, request_removal):
    co_owner = await shop.add_member("owner")

    statuses = await gather_statuses(
        request_removal(shop, owner, co_owner), request_removal(shop, co_owner, owner)
    )

    assert (statuses, await count_active_owners(api)) == ([204, 403], 1)


async def test_two_owners_removing_themselves_leave_one(api, shop, owner, request_removal):
    owners = [owner, await shop.add_member("owner")]

    statuses = await gather_statuses(*(request_removal(shop, client, client) for client in owners))

    assert (statuses, await count_active_owners(api)) == ([204, 409], 1)


async def test_handover_makes_the_former_owner_a_manager(shop, cashier):
    check_no_content(await request_handover(shop, cashier))

    employees = await list_items(cashier, "/employees")
    assert [(item["fullName"], item["role"], item["storeName"]) for item in employees] == [
        ("Ana Ruiz", "owner", None),
        ("Sam Patel", "manager", "Main store"),
    ]


async def test_handover_is_audited_and_notified(shop, cashier):
    check_no_content(await request_handover(shop, cashier))

    assert await list_values(cashier, "/audit-entries", "action") == ["ownership_transferred"]
    assert await list_values(cashier, "/notifications", "kind") == ["ownership_received"]


@pytest.mark.parametrize("password", [None, "wrong password"])
async def test_handover_needs_the_password(shop, cashier, password):
    assert read_refusal(await request_handover(shop, cashier, password)) == (403, "wrong_password")


async def test_new_owner_must_be_another_active_member(shop, owner, cashier):
    await shop.deactivate_member(cashier)

    for new_owner in (owner, cashier):
        assert read_refusal(await request_handover(shop, new_owner)) == (409, "invalid_new_owner")


async def test_two_handovers_at_once_leave_one_owner(api, shop, manager, cashier):
    statuses = await gather_statuses(request_handover(shop, manager), request_handover(shop, cashier))

    assert (statuses, await count_active_owners(api)) == ([204, 403], 1)


async def test_handover_racing_deactivation_leaves_one_owner(api, shop, owner, cashier):
    statuses = await gather_statuses(
        request_handover(shop, cashier), request_deactivation(shop, owner, cashier)
    )

    assert (statuses.count(204), await count_active_owners(api)) == (1, 1)
