import pytest

from tests.support.fixed_date import format_instant
from tests.support.payroll import (
    APRIL,
    MARCH,
    list_line_amounts,
    open_run,
    preview_lines,
    preview_payslip,
    set_pay,
)
from tests.support.staff_time import (
    correct_time,
    create_approved_leave,
    create_clock_event,
    create_leave,
    publish_shift,
    sync_work,
)


async def test_ten_hours_at_10_pay_110(shop, hourly_cashier, set_time):
    await publish_shift(shop, hourly_cashier, "2027-04-05 12:00-22:00")
    await create_clock_event(shop, hourly_cashier, "in")
    set_time(format_instant("2027-04-05 22:00"))
    await create_clock_event(shop, hourly_cashier, "out")

    [payslip] = (await open_run(shop, APRIL))["payslips"]

    expected = {
        "hours": "8.00",
        "overtimeHours": "2.00",
        "base": "80.00",
        "overtime": "30.00",
        "net": "110.00",
    }
    assert expected.items() <= payslip.items()


async def test_80_hours_at_16_and_80_at_17_pay_2640(shop, owner, cashier):
    await set_pay(shop, cashier, hourlyRate="16.00")
    await shop.set_pay_rate(cashier, "2027-03-11", hourlyRate="17.00")
    for day in range(1, 21):
        await correct_time(owner, cashier, f"2027-03-{day:02} 09:00-17:00")

    payslip = await preview_payslip(shop, cashier, MARCH)

    assert list_line_amounts(payslip) == [("regular", "1280.00"), ("regular", "1360.00")]
    assert payslip["net"] == "2640.00"


async def test_first_rate_pays_hours_before_it_and_before_the_start_date(shop, cashier):
    await set_pay(shop, cashier, start_date=APRIL, hourlyRate="12.00")

    await sync_work(shop, cashier, "2027-03-08 09:00-11:00")

    assert await preview_lines(shop, cashier, MARCH) == [("regular", "24.00")]


async def test_overtime_uses_the_persons_multiplier(shop, cashier):
    await set_pay(shop, cashier, hourlyRate="10.00", overtimeMultiplier="2.25")

    await sync_work(shop, cashier, "2027-03-08 09:00-18:00")

    assert await preview_lines(shop, cashier, MARCH) == [("regular", "80.00"), ("overtime", "22.50")]


@pytest.mark.parametrize(
    ("currency", "expected_amounts"), [("USD", ["3.33", "3.34", "3.33"]), ("JPY", ["3.00", "4.00", "3.00"])]
)
async def test_line_is_rounded_once_and_its_days_add_up(shop, hourly_cashier, currency, expected_amounts):
    await shop.update_company(currency=currency)
    for day in (1, 2, 3):
        await sync_work(shop, hourly_cashier, f"2027-03-0{day} 09:00-09:20")

    payslip = await preview_payslip(shop, hourly_cashier, MARCH)

    assert (payslip["net"], [day["amount"] for day in payslip["days"]]) == ("10.00", expected_amounts)


async def test_night_at_the_end_of_the_month_is_paid_in_that_month(shop, hourly_cashier):
    await sync_work(shop, hourly_cashier, "2027-03-31 22:00-06:00")

    assert [(await open_run(shop, start))["net"] for start in (MARCH, APRIL)] == ["80.00", "0.00"]


@pytest.mark.parametrize(
    ("fields", "expected_lines"),
    [
        ({"type": "annual"}, [("paid_leave", "60.00")]),
        ({"type": "sick", "halfDay": True}, [("paid_leave", "30.00")]),
        ({"type": "unpaid"}, []),
    ],
)
async def test_annual_and_sick_leave_pay_the_persons_hours_per_day(shop, cashier, fields, expected_lines):
    await set_pay(shop, cashier, hourlyRate="10.00", paidLeaveHoursPerDay="6.00")
    await shop.update_employee(cashier, annualLeaveDays=1)

    await create_approved_leave(shop, cashier, "2027-03-08", **fields)

    assert await preview_lines(shop, cashier, MARCH) == expected_lines


async def test_leave_across_two_periods_is_paid_by_date(shop, hourly_cashier):
    await create_approved_leave(shop, hourly_cashier, "2027-03-31", "2027-04-02")

    assert [(await open_run(shop, start))["net"] for start in (MARCH, APRIL)] == ["80.00", "160.00"]


async def test_pending_leave_is_unpaid_and_flagged(shop, hourly_cashier):
    await create_leave(hourly_cashier, "2027-03-08", type="sick")

    payslip = await preview_payslip(shop, hourly_cashier, MARCH)

    assert (payslip["net"], payslip["issues"]) == ("0.00", ["pending_leave"])


async def test_hours_without_a_rate_are_flagged_except_for_an_owner(shop, owner, cashier):
    for client in (cashier, owner):
        await sync_work(shop, client, "2027-03-08 09:00-17:00")

    issues = [(await preview_payslip(shop, client, MARCH))["issues"] for client in (cashier, owner)]

    assert issues == [["no_pay_rate"], []]
