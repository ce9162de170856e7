import pytest

from tests.support.payroll import (
    add_pay_item,
    finalize_period,
    open_run,
)
from tests.support.staff_time import (
    create_clock_event,
    create_leave,
    publish_shift,
    request_leave_action,
)


async def drain_event_types(api, socket):
    return {event["type"] for event in await socket.drain_events(api)}


@pytest.mark.parametrize(("is_same_store", "expected_types"), [(True, {"clock.changed"}), (False, set())])
async def test_clock_event_reaches_only_the_persons_store(
    api, shop, cashier, other_store, socket, is_same_store, expected_types
):
    await socket.subscribe_as(
        await shop.add_member("manager", store=shop.store if is_same_store else other_store)
    )

    await create_clock_event(shop, cashier, "in")

    assert await drain_event_types(api, socket) == expected_types


@pytest.mark.parametrize(
    ("role", "expected_types"),
    [
        ("manager", {"approval.pending", "leave.changed", "notification.changed"}),
        ("cashier", {"leave.changed"}),
    ],
)
async def test_leave_request_is_an_approval_only_for_approvers(
    api, shop, cashier, socket, role, expected_types
):
    await socket.subscribe_as(await shop.add_member(role))

    await create_leave(cashier, "2127-04-14", type="sick")

    assert await drain_event_types(api, socket) == expected_types


async def test_leave_decision_reaches_the_requester(api, owner, cashier, socket):
    leave = await create_leave(cashier, "2127-04-14", type="sick")
    await socket.subscribe_as(cashier)
    await socket.drain_events(api)

    await request_leave_action(owner, leave, "approve")

    assert await drain_event_types(api, socket) == {"leave.changed", "notification.changed"}


async def test_published_week_reaches_the_scheduled_person(api, shop, cashier, socket):
    await socket.subscribe_as(cashier)

    await publish_shift(shop, cashier, "2127-04-14 09:00-17:00")

    assert await drain_event_types(api, socket) == {"schedule.changed", "notification.changed"}


async def test_manager_receives_only_the_finalization_and_no_figures(api, shop, manager, cashier, socket):
    await socket.subscribe_as(manager)

    await add_pay_item(shop, await open_run(shop, "2025-03-01"), cashier)
    await finalize_period(shop, "2025-03-01")

    assert await socket.drain_events(api) == [{"type": "payroll.changed", "data": {}}]
