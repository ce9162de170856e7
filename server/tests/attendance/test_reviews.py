import pytest

from tests.support.api import list_values
from tests.support.fixed_date import format_instant
from tests.support.staff_time import (
    correct_time,
    create_clock_event,
    get_first_period_id,
    list_notification_kinds,
    publish_shift,
    sync_clock_event,
    sync_work,
)

DAY = "2027-04-02"


async def test_clock_out_entered_afterwards_notifies_the_owner_and_the_stores_manager(
    shop, owner, manager, cashier, other_store
):
    other_manager = await shop.add_member("manager", store=other_store)
    await sync_clock_event(shop, cashier, "in", f"{DAY} 09:00")

    await create_clock_event(shop, cashier, "out", leftAt=format_instant(f"{DAY} 17:00"))

    kinds = [await list_notification_kinds(client) for client in (owner, manager, other_manager)]
    assert kinds == [["time_needs_review"], ["time_needs_review"], []]


async def test_clock_out_without_a_clock_in_notifies(shop, owner, cashier):
    await sync_clock_event(shop, cashier, "out", f"{DAY} 17:00")

    assert await list_notification_kinds(owner) == ["time_needs_review"]


async def test_long_period_that_a_shift_explains_notifies_nobody(shop, owner, cashier):
    await publish_shift(shop, cashier, f"{DAY} 06:00-20:00")

    await sync_work(shop, cashier, f"{DAY} 06:00-20:00")

    assert await list_notification_kinds(owner) == []


async def test_later_work_does_not_repeat_the_notification(shop, owner, cashier):
    await sync_work(shop, cashier, f"{DAY} 06:00-20:00")

    await sync_work(shop, cashier, "2027-04-03 09:00-17:00")

    assert await list_notification_kinds(owner) == ["time_needs_review"]


@pytest.mark.parametrize(("long_days", "stays_unread"), [([DAY], False), ([DAY, "2027-04-03"], True)])
async def test_notifications_stay_unread_until_every_period_is_checked(
    shop, owner, manager, cashier, long_days, stays_unread
):
    for day in long_days:
        await sync_work(shop, cashier, f"{day} 06:00-20:00")

    await correct_time(manager, cashier, periodId=await get_first_period_id(shop, cashier, DAY))

    assert (None in await list_values(owner, "/notifications", "readAt")) is stays_unread
