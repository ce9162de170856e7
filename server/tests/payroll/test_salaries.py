import pytest

from tests.support.fixed_date import format_instant
from tests.support.payroll import APRIL, FEBRUARY, MARCH, open_run, preview_lines, preview_payslip, set_pay
from tests.support.staff_time import (
    create_approved_leave,
    erase_member,
    open_deletion_request,
    publish_shift,
    sync_work,
)


async def test_salary_from_17_march_pays_11_of_23_days(shop, cashier):
    await set_pay(shop, cashier, start_date="2027-03-17", monthlySalary="3000.00")

    [line] = (await preview_payslip(shop, cashier, MARCH))["lines"]

    assert (line["quantity"], line["divisor"], line["amount"]) == ("11.0", 23, "1434.78")


async def test_two_unpaid_days_deduct_2_of_23(shop, salaried_cashier):
    await create_approved_leave(shop, salaried_cashier, "2027-03-08", "2027-03-09", type="unpaid")

    payslip = await preview_payslip(shop, salaried_cashier, MARCH)

    assert (payslip["base"], payslip["deductions"], payslip["net"]) == ("3000.00", "260.87", "2739.13")


async def test_unpaid_month_with_an_extra_shift_deducts_no_more_than_the_salary(shop, salaried_cashier):
    await publish_shift(shop, salaried_cashier, "2027-03-13 09:00-17:00")

    await create_approved_leave(shop, salaried_cashier, MARCH, "2027-03-31", type="unpaid")

    assert await preview_lines(shop, salaried_cashier, MARCH) == [
        ("salary", "3000.00"),
        ("unpaid_leave", "-3000.00"),
    ]


async def test_sick_leave_does_not_change_a_salary(shop, salaried_cashier):
    await create_approved_leave(shop, salaried_cashier, "2027-03-08")

    assert await preview_lines(shop, salaried_cashier, MARCH) == [("salary", "3000.00")]


async def test_raise_applies_from_its_date(shop, salaried_cashier):
    await shop.set_pay_rate(salaried_cashier, "2027-02-15", monthlySalary="3200.00")

    assert await preview_lines(shop, salaried_cashier, FEBRUARY) == [
        ("salary", "1500.00"),
        ("salary", "1600.00"),
    ]


@pytest.mark.parametrize("period_start", ["2027-02-22", "2027-03-22"])
async def test_fortnight_before_or_after_the_anchor_pays_12_26ths(shop, salaried_cashier, period_start):
    await shop.update_company(payPeriod="biweekly", payPeriodAnchorDate="2027-03-08")

    assert await preview_lines(shop, salaried_cashier, period_start) == [("salary", "1384.62")]


@pytest.mark.parametrize(("hourly_rate", "expected_net"), [(None, "3000.00"), ("20.00", "3060.00")])
async def test_overtime_is_paid_only_with_an_hourly_rate(shop, cashier, hourly_rate, expected_net):
    await set_pay(shop, cashier, monthlySalary="3000.00", hourlyRate=hourly_rate)

    await sync_work(shop, cashier, "2027-03-08 09:00-19:00")

    assert (await open_run(shop, MARCH))["net"] == expected_net


@pytest.mark.parametrize(
    ("hourly_rate", "expected"), [("20.00", ("80.00", [])), (None, ("0.00", ["no_pay_rate"]))]
)
async def test_hours_before_the_salary_starts_are_paid_hourly_or_flagged(
    shop, cashier, hourly_rate, expected
):
    await set_pay(shop, cashier, start_date=APRIL, monthlySalary="3000.00", hourlyRate=hourly_rate)
    await sync_work(shop, cashier, "2027-03-30 09:00-13:00")

    payslip = await preview_payslip(shop, cashier, MARCH)

    assert (payslip["net"], payslip["issues"]) == expected


async def deactivate_member(shop, client):
    await shop.deactivate_member(client)


async def suspend_member(_shop, client):
    await open_deletion_request(client)


@pytest.mark.parametrize("end_employment", [deactivate_member, suspend_member, erase_member])
async def test_salary_is_paid_through_the_last_day(shop, salaried_cashier, end_employment):
    await end_employment(shop, salaried_cashier)

    [line] = (await preview_payslip(shop, salaried_cashier, APRIL))["lines"]

    assert (line["quantity"], line["divisor"], line["amount"]) == ("3.0", 22, "409.09")


@pytest.mark.parametrize("end_employment", [deactivate_member, suspend_member, erase_member])
async def test_person_who_leaves_before_their_start_date_gets_no_salary(shop, cashier, end_employment):
    await set_pay(shop, cashier, start_date="2027-04-12", monthlySalary="2200.00")

    await end_employment(shop, cashier)

    assert (await open_run(shop, APRIL))["payslips"] == []


@pytest.mark.parametrize(
    ("return_date", "expected_net"), [("2027-04-06", "1500.00"), ("2027-04-26", "500.00")]
)
async def test_person_who_never_started_is_paid_from_their_start_or_later_return(
    shop, cashier, set_time, return_date, expected_net
):
    await set_pay(shop, cashier, start_date="2027-04-12", monthlySalary="2200.00")
    await shop.deactivate_member(cashier)
    set_time(format_instant(f"{return_date} 08:00"))

    await shop.reactivate_member(cashier)

    assert (await open_run(shop, APRIL))["net"] == expected_net


async def test_days_between_two_employments_are_unpaid(shop, cashier, set_time):
    await set_pay(shop, cashier, monthlySalary="2200.00")
    await shop.deactivate_member(cashier)
    set_time(format_instant("2027-04-26 08:00"))

    await shop.reactivate_member(cashier)

    assert await preview_lines(shop, cashier, APRIL) == [("salary", "800.00")]
