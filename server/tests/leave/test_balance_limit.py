import pytest

from tests.support.api import read_refusal
from tests.support.staff_time import create_leave, request_leave


@pytest.fixture(autouse=True)
async def reserve_all_but_half_a_day(shop, cashier):
    await shop.update_employee(cashier, annualLeaveDays=1)
    await create_leave(cashier, "2027-04-12", halfDay=True)


async def test_last_half_day_can_be_taken(cashier):
    assert (await create_leave(cashier, "2027-04-13", halfDay=True))["days"] == "0.5"


async def test_half_a_day_over_the_balance_is_refused(cashier):
    assert read_refusal(await request_leave(cashier, "2027-04-13")) == (409, "insufficient_balance")
