import pytest

from tests.support.api import check_no_content, read_refusal
from tests.support.fixed_date import NEW_YORK, NOW, format_instant
from tests.support.payroll import (
    APRIL,
    FEBRUARY,
    JANUARY,
    MARCH,
    add_pay_item,
    finalize_period,
    open_run,
    preview_lines,
    preview_payslip,
    request_finalization,
    set_pay,
)
from tests.support.staff_time import (
    correct_time,
    create_approved_leave,
    get_employee_id,
    get_first_period_id,
    open_deletion_request,
    publish_shift,
    sync_clock_event,
    sync_work,
)


@pytest.fixture
async def paid_cashier(shop, hourly_cashier):
    """Has been paid 80.00 for 8 February in a final run."""
    await sync_work(shop, hourly_cashier, "2027-02-08 09:00-17:00")
    await finalize_period(shop, FEBRUARY)
    return hourly_cashier


async def test_late_hours_are_an_adjustment_at_that_days_overtime_rate(shop, paid_cashier):
    await sync_work(shop, paid_cashier, "2027-02-08 18:00-20:00")

    [line] = (await preview_payslip(shop, paid_cashier, MARCH))["lines"]

    expected = {"kind": "adjustment", "amount": "30.00", "adjustedMinutes": 120, "periodStart": FEBRUARY}
    assert expected.items() <= line.items()


async def test_second_late_change_pays_only_its_own_difference(shop, paid_cashier):
    await sync_work(shop, paid_cashier, "2027-02-09 09:00-11:00")
    await finalize_period(shop, MARCH)

    await sync_work(shop, paid_cashier, "2027-02-10 09:00-10:00")

    [line] = (await preview_payslip(shop, paid_cashier, APRIL))["lines"]
    assert (line["amount"], line["adjustedMinutes"]) == ("10.00", 60)


async def test_removed_hours_are_a_deduction(shop, owner, paid_cashier):
    await correct_time(
        owner, paid_cashier, periodId=await get_first_period_id(shop, paid_cashier, "2027-02-08")
    )

    payslip = await preview_payslip(shop, paid_cashier, MARCH)

    assert (payslip["deductions"], payslip["net"]) == ("80.00", "-80.00")


async def test_backdated_raise_is_an_adjustment(shop, paid_cashier):
    await shop.set_pay_rate(paid_cashier, "2027-02-08", hourlyRate="11.00")

    assert await preview_lines(shop, paid_cashier, MARCH) == [("adjustment", "8.00")]


async def test_deleting_the_first_rate_applies_the_next_one_to_final_periods(shop, owner, paid_cashier):
    await shop.set_pay_rate(paid_cashier, APRIL, hourlyRate="12.00")
    first_rate = (await shop.get_employee(paid_cashier))["payRates"][-1]

    check_no_content(await owner.delete(f"/pay-rates/{first_rate['id']}"))

    assert await preview_lines(shop, paid_cashier, MARCH) == [("adjustment", "16.00")]


async def test_first_rate_pays_hours_that_were_finalized_without_one(shop, cashier):
    await sync_work(shop, cashier, "2027-02-08 09:00-17:00")
    await finalize_period(shop, FEBRUARY)

    await shop.set_pay_rate(cashier, APRIL, hourlyRate="10.00")

    assert await preview_lines(shop, cashier, MARCH) == [("adjustment", "80.00")]


async def test_leave_approved_after_finalizing_is_an_adjustment(shop, paid_cashier):
    await create_approved_leave(shop, paid_cashier, "2027-02-09")

    assert await preview_lines(shop, paid_cashier, MARCH) == [("adjustment", "80.00")]


async def test_publishing_and_deleting_a_past_shift_adjust_its_break(shop, owner, paid_cashier):
    shift = await publish_shift(shop, paid_cashier, "2027-02-08 09:00-17:00", breakMin=30)
    run = await finalize_period(shop, MARCH)

    check_no_content(await owner.delete(f"/shifts/{shift['id']}"))

    assert (run["net"], (await open_run(shop, APRIL))["net"]) == ("-5.00", "5.00")


async def test_late_return_from_a_break_after_midnight_adjusts_the_month_before(shop, hourly_cashier):
    await publish_shift(shop, hourly_cashier, "2027-02-28 22:00-06:00", breakMin=30)
    await sync_work(shop, hourly_cashier, "2027-02-28 22:00-02:00")
    await finalize_period(shop, FEBRUARY)

    await sync_work(shop, hourly_cashier, "2027-03-01 02:30-06:00")

    assert await preview_lines(shop, hourly_cashier, MARCH) == [("regular", "35.00"), ("adjustment", "5.00")]


async def test_leaver_gets_a_payslip_for_an_adjustment(shop, owner, paid_cashier):
    await shop.deactivate_member(paid_cashier)
    await shop.update_employee(paid_cashier, endDate="2027-02-12")
    await correct_time(owner, paid_cashier, "2027-02-09 09:00-12:00")

    [payslip] = (await finalize_period(shop, MARCH))["payslips"]

    assert (payslip["employeeId"], payslip["net"]) == (get_employee_id(paid_cashier), "30.00")


async def test_backdated_last_day_takes_back_the_salary_after_it(shop, salaried_cashier):
    await finalize_period(shop, FEBRUARY)
    await shop.deactivate_member(salaried_cashier)

    await shop.update_employee(salaried_cashier, endDate="2027-02-12")

    assert await preview_lines(shop, salaried_cashier, MARCH) == [("adjustment", "-1500.00")]


async def test_cancelled_deletion_request_restores_the_suspended_salary(shop, salaried_cashier, set_time):
    set_time(format_instant("2027-03-16 12:00"))
    await open_deletion_request(salaried_cashier)
    set_time(NOW)
    await finalize_period(shop, MARCH)

    check_no_content(await salaried_cashier.delete("/me/deletion-request"))

    assert await preview_lines(shop, salaried_cashier, APRIL) == [
        ("salary", "3000.00"),
        ("adjustment", "1434.78"),
    ]


async def test_recalculation_keeps_the_weekdays_cycle_and_bonuses_of_the_final_run(shop, cashier):
    await set_pay(shop, cashier, start_date="2027-03-17", monthlySalary="3000.00")
    await add_pay_item(shop, await open_run(shop, MARCH), cashier)
    await finalize_period(shop, MARCH)
    await shop.update_employee(cashier, workWeekdays=[1])
    await shop.update_company(payPeriod="biweekly", payPeriodAnchorDate=APRIL)

    await shop.set_pay_rate(cashier, "2027-03-17", monthlySalary="3000.00")

    assert await preview_lines(shop, cashier, APRIL) == [("salary", "1384.62")]


async def test_hours_that_a_new_time_zone_moves_to_the_next_period_are_paid_once(shop, hourly_cashier):
    await sync_work(shop, hourly_cashier, "2027-02-28 18:00-22:00")
    await finalize_period(shop, FEBRUARY)

    await shop.update_company(timezone="Asia/Tokyo")

    assert await preview_lines(shop, hourly_cashier, MARCH) == [
        ("regular", "40.00"),
        ("adjustment", "-40.00"),
    ]


async def test_hours_that_a_new_time_zone_moves_into_a_final_period_are_still_paid(shop, hourly_cashier):
    await sync_work(shop, hourly_cashier, "2027-03-01 01:00-05:00")
    await finalize_period(shop, FEBRUARY)

    await shop.update_company(timezone="Pacific/Honolulu")

    assert await preview_lines(shop, hourly_cashier, MARCH) == [("adjustment", "40.00")]


async def test_hours_that_arrive_under_a_time_zone_that_is_then_reverted_are_paid(shop, paid_cashier):
    await shop.update_company(timezone="Asia/Tokyo")
    await sync_work(shop, paid_cashier, "2027-02-28 18:00-22:00")

    await shop.update_company(timezone=NEW_YORK)

    assert await preview_lines(shop, paid_cashier, MARCH) == [("adjustment", "40.00")]


async def test_late_unpaired_event_in_a_final_period_blocks_the_next_run(shop, paid_cashier):
    await sync_clock_event(shop, paid_cashier, "out", "2027-02-10 17:00")

    assert read_refusal(await request_finalization(shop, await open_run(shop, MARCH))) == (
        409,
        "unreviewed_time",
    )


async def test_unreviewed_time_between_final_periods_blocks_only_its_own_run(shop, hourly_cashier):
    await sync_clock_event(shop, hourly_cashier, "in", "2027-02-10 09:00")
    await finalize_period(shop, JANUARY)
    await finalize_period(shop, MARCH)

    await sync_work(shop, hourly_cashier, "2027-01-11 09:00-10:00")

    payslips = [await preview_payslip(shop, hourly_cashier, start) for start in (FEBRUARY, APRIL)]
    assert [payslip["issues"] for payslip in payslips] == [["unreviewed_time"], []]
