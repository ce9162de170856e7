from uuid import uuid4

import pytest

from tests.support.api import read_refusal
from tests.support.fixed_date import format_instant
from tests.support.staff_time import (
    correct_time,
    create_clock_event,
    get_first_period_id,
    get_worked_minutes,
    request_clock_event,
    request_correction,
    sync_clock_event,
    sync_work,
)

DAY = "2027-04-02"


@pytest.fixture
async def correction_fields(shop, manager, cashier):
    """The fields of a stored correction, which has shortened a period to 7 hours."""
    await sync_work(shop, cashier, f"{DAY} 09:00-17:00")
    fields = {
        "id": str(uuid4()),
        "periodId": await get_first_period_id(shop, cashier, DAY),
        "start": format_instant(f"{DAY} 09:00"),
        "end": format_instant(f"{DAY} 16:00"),
    }
    await correct_time(manager, cashier, **fields)
    return fields


@pytest.fixture
async def clock_out_fields(shop, cashier):
    """The fields of a stored clock-out that was entered afterwards."""
    await sync_clock_event(shop, cashier, "in", f"{DAY} 09:00")
    fields = {"id": str(uuid4()), "leftAt": format_instant(f"{DAY} 17:00")}
    await create_clock_event(shop, cashier, "out", **fields)
    return fields


async def test_repeated_change_of_a_period_succeeds(shop, manager, cashier, correction_fields):
    await correct_time(manager, cashier, **correction_fields)

    assert await get_worked_minutes(shop, cashier, DAY) == 7 * 60


@pytest.mark.parametrize(
    "changed_fields",
    [
        {"end": format_instant(f"{DAY} 15:00")},
        {"start": None, "end": None},
        {"periodId": None},
        {"periodId": "00000000-0000-4000-8000-000000000001"},
        {"reason": "Left early"},
    ],
)
async def test_correction_id_with_other_content_is_refused(
    manager, cashier, correction_fields, changed_fields
):
    response = await request_correction(manager, cashier, **correction_fields | changed_fields)

    assert read_refusal(response) == (409, "id_conflict")


async def test_correction_id_with_another_store_is_refused(owner, cashier, other_store, correction_fields):
    response = await request_correction(owner, cashier, **correction_fields, storeId=other_store["id"])

    assert read_refusal(response) == (409, "id_conflict")


async def test_id_of_a_colleagues_clock_event_is_refused(shop, manager, cashier):
    event = await create_clock_event(shop, manager, "in")

    response = await request_clock_event(shop, cashier, "in", id=event["id"])

    assert read_refusal(response) == (409, "id_conflict")


async def test_repeated_late_clock_out_returns_the_first_event(shop, cashier, clock_out_fields):
    event = await create_clock_event(shop, cashier, "out", **clock_out_fields)

    assert event["id"] == clock_out_fields["id"]


@pytest.mark.parametrize("left_at", [None, format_instant(f"{DAY} 18:00")])
async def test_clock_out_id_with_another_leaving_time_is_refused(shop, cashier, clock_out_fields, left_at):
    response = await request_clock_event(shop, cashier, "out", **clock_out_fields | {"leftAt": left_at})

    assert read_refusal(response) == (409, "id_conflict")
