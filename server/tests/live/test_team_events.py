import pytest

from tests.support.api import PASSWORD, check_no_content
from tests.support.hiring import approve_applicant, create_applicant, reject_applicant


async def drain_event_types(api, socket):
    return {event["type"] for event in await socket.drain_events(api)}


async def withdraw_application(_shop, applicant):
    check_no_content(await applicant.delete(applicant.application_path))


@pytest.mark.parametrize(
    ("role", "expected_types"),
    [("owner", {"approval.pending", "notification.changed"}), ("manager", set()), ("cashier", set())],
)
async def test_submission_reaches_only_owners(api, shop, socket, role, expected_types):
    await socket.subscribe_as(await shop.add_member(role))

    await create_applicant(shop)

    assert await drain_event_types(api, socket) == expected_types


@pytest.mark.parametrize("resolve_application", [approve_applicant, reject_applicant, withdraw_application])
async def test_resolution_reaches_the_owner(api, shop, applicant, socket, resolve_application):
    await socket.subscribe_as(shop.owner)

    await resolve_application(shop, applicant)

    [event] = await socket.drain_events(api, "approval.resolved")
    assert event["data"] == {"entryApplicationId": applicant.application["id"]}


@pytest.mark.parametrize("decide_application", [approve_applicant, reject_applicant])
async def test_decision_reaches_the_applicant(api, shop, applicant, socket, decide_application):
    await socket.subscribe_as(applicant)
    await socket.drain_events(api)

    await decide_application(shop, applicant)

    assert "account.changed" in await drain_event_types(api, socket)


async def test_deactivation_closes_the_members_socket(shop, cashier, socket):
    await socket.subscribe_as(cashier)

    await shop.deactivate_member(cashier)

    assert await socket.receive_close_code() == 1012


async def test_deactivated_member_cannot_subscribe(shop, cashier, socket):
    await shop.deactivate_member(cashier)

    await socket.send_handshake(cashier, companyId=shop.company["id"])

    assert await socket.receive_close_code() == 4403


async def test_deactivation_reaches_colleagues(api, shop, manager, cashier, socket):
    await socket.subscribe_as(manager)

    await shop.deactivate_member(cashier)

    assert await drain_event_types(api, socket) == {"team.changed"}


async def test_store_change_closes_the_members_socket(shop, cashier, other_store, socket):
    await socket.subscribe_as(cashier)

    await shop.update_employee(cashier, storeId=other_store["id"])

    assert await socket.receive_close_code() == 1012


async def test_warehouse_change_closes_the_sockets_of_the_store(shop, cashier, other_store, socket):
    await socket.subscribe_as(cashier)

    await shop.update_store(warehouseId=other_store["warehouseId"])

    assert await socket.receive_close_code() == 1012


async def test_password_change_closes_the_users_socket(owner, socket):
    await socket.subscribe_as(owner)

    await owner.post("/auth/password", json={"password": PASSWORD, "newPassword": "another password"})

    assert await socket.receive_close_code() == 1012


async def test_company_change_reaches_a_cashier(api, shop, cashier, socket):
    await socket.subscribe_as(cashier)

    await shop.update_company(name="Tea")

    assert await drain_event_types(api, socket) == {"company.changed"}
