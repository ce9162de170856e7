from decimal import Decimal

from tests.support.payroll import (
    APRIL,
    FEBRUARY,
    JANUARY,
    MARCH,
    add_pay_item,
    finalize_period,
    get_wages,
    open_run,
)
from tests.support.staff_time import (
    correct_time,
    create_approved_leave,
    create_shift,
    get_schedule,
    sync_clock_event,
    sync_work,
)


async def test_wages_of_a_final_period_equal_its_net_and_add_up_by_store_and_date(
    shop, hourly_cashier, salaried_cashier, other_store
):
    await finalize_period(shop, FEBRUARY)
    await sync_work(shop, hourly_cashier, "2027-02-08 09:00-09:50")
    await sync_work(shop, hourly_cashier, "2027-03-08 07:00-12:07")
    await correct_time(shop.owner, hourly_cashier, "2027-03-08 13:00-18:13", storeId=other_store["id"])
    await create_approved_leave(shop, salaried_cashier, "2027-03-09", type="unpaid")
    await add_pay_item(shop, await open_run(shop, MARCH), salaried_cashier, kind="deduction")
    run = await finalize_period(shop, MARCH)

    by_store = [
        await get_wages(shop, MARCH, "2027-03-31", storeId=store["id"]) for store in (shop.store, other_store)
    ]
    by_dates = [await get_wages(shop, MARCH, "2027-03-10"), await get_wages(shop, "2027-03-11", "2027-03-31")]

    assert await get_wages(shop, MARCH, "2027-03-31") == run["net"]
    assert sum(map(Decimal, by_store)) == sum(map(Decimal, by_dates)) == Decimal(run["net"])


async def test_days_pay_is_divided_between_stores_by_clocked_time(shop, owner, hourly_cashier, other_store):
    await sync_work(shop, hourly_cashier, "2027-04-01 07:00-13:00")
    await correct_time(owner, hourly_cashier, "2027-04-01 14:00-18:00", storeId=other_store["id"])

    wages = [await get_wages(shop, APRIL, APRIL, storeId=store["id"]) for store in (shop.store, other_store)]

    assert wages == ["66.00", "44.00"]


async def test_todays_wages_include_running_time(shop, hourly_cashier):
    await sync_clock_event(shop, hourly_cashier, "in", "2027-04-05 09:00")

    assert await get_wages(shop, "2027-04-05", "2027-04-05") == "30.00"


async def test_salary_counts_only_until_today(shop, salaried_cashier):
    assert await get_wages(shop, APRIL, "2027-04-30") == "409.09"


async def test_range_over_final_and_open_periods_counts_each_once(shop, hourly_cashier):
    for month in (1, 2, 3):
        await sync_work(shop, hourly_cashier, f"2027-0{month}-08 09:00-10:00")

    await finalize_period(shop, FEBRUARY)

    assert await get_wages(shop, JANUARY, "2027-03-31") == "30.00"


async def test_final_wages_stay_with_the_store_after_a_move_and_a_backdated_raise(
    shop, salaried_cashier, other_store
):
    await finalize_period(shop, MARCH)

    await shop.update_employee(salaried_cashier, storeId=other_store["id"])
    await shop.set_pay_rate(salaried_cashier, MARCH, monthlySalary="4000.00")

    assert await get_wages(shop, MARCH, "2027-03-31", storeId=shop.store["id"]) == "3000.00"


async def test_planned_wages_hold_draft_shifts_overtime_paid_leave_and_salaries(
    shop, hourly_cashier, salaried_cashier
):
    await create_shift(shop, hourly_cashier, "2027-02-08 09:00-19:30", breakMin=30)
    await create_approved_leave(shop, hourly_cashier, "2027-02-09")

    schedule = await get_schedule(shop, "2027-02-08")

    assert Decimal(schedule["plannedWages"]) == 110 + 80 + 750


async def test_planned_wages_hold_only_this_stores_share_of_another_stores_staff(
    shop, hourly_cashier, other_store
):
    await shop.update_employee(hourly_cashier, storeId=other_store["id"])
    await create_shift(shop, hourly_cashier, "2027-04-12 07:00-13:00", store=other_store)
    await create_shift(shop, hourly_cashier, "2027-04-12 14:00-18:00")

    assert (await get_schedule(shop, "2027-04-12"))["plannedWages"] == "44.00"
