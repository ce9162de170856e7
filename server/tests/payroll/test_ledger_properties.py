from datetime import date, timedelta
from decimal import Decimal

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.api import list_values, read_json
from tests.support.fixed_date import NEW_YORK, format_instant
from tests.support.payroll import (
    APRIL,
    FEBRUARY,
    JANUARY,
    MARCH,
    finalize_period,
    get_wages,
    open_run,
    set_pay,
)
from tests.support.shop import create_shop
from tests.support.staff_time import (
    correct_time,
    get_timesheet,
    publish_week,
    request_leave,
    request_leave_action,
    request_shift,
    sync_work,
)

# Dates at and near the boundaries of the months, where a change can reach another period.
DATES = st.sampled_from(["2027-01-29", "2027-01-31", "2027-02-01", "2027-02-26", "2027-02-28", "2027-03-01"])
INTERVALS = st.builds("{} {}".format, DATES, st.sampled_from(["09:00-19:07", "22:00-02:00", "02:20-06:00"]))


async def add_work(shop, client, interval):
    await correct_time(shop.owner, client, interval)


async def remove_first_period(shop, client, local_date):
    days = (await get_timesheet(shop, client, local_date))["days"]
    for period in [period for day in days for period in day["periods"]][:1]:
        await correct_time(shop.owner, client, periodId=period["id"])


async def add_night_shift(shop, client, local_date):
    if (await request_shift(shop, client, f"{local_date} 18:00-06:00", breakMin=45)).is_success:
        # In another time zone, the shift can start in the next week.
        for day_offset in (0, 1):
            await publish_week(shop, str(date.fromisoformat(local_date) + timedelta(days=day_offset)))


async def change_breaks(shop, _client, break_minutes):
    for shift_id in await list_values(shop.owner, "/shifts", "id"):
        await shop.owner.patch(f"/shifts/{shift_id}", json={"breakMin": break_minutes})


async def add_leave(shop, client, local_date, leave_type):
    if (response := await request_leave(client, local_date, type=leave_type)).is_success:
        read_json(await request_leave_action(shop.owner, response.json(), "approve"))


async def change_rate(shop, client, local_date, terms):
    await shop.set_pay_rate(client, local_date, **terms)


async def change_start_date(shop, client, local_date):
    await shop.update_employee(client, startDate=local_date)


async def change_timezone(shop, _client, timezone):
    await shop.update_company(timezone=timezone)


CHANGES = st.one_of(
    st.tuples(st.just(add_work), INTERVALS),
    st.tuples(st.just(sync_work), INTERVALS),
    st.tuples(st.just(remove_first_period), DATES),
    st.tuples(st.just(add_night_shift), DATES),
    st.tuples(st.just(change_breaks), st.integers(0, 90)),
    st.tuples(st.just(add_leave), DATES, st.sampled_from(["sick", "unpaid"])),
    st.tuples(
        st.just(change_rate), DATES, st.sampled_from([{"hourlyRate": "13.37"}, {"monthlySalary": "2999.99"}])
    ),
    st.tuples(st.just(change_start_date), DATES),
    st.tuples(st.just(change_timezone), st.sampled_from([NEW_YORK, "Asia/Tokyo", "Pacific/Honolulu"])),
)


async def create_staffed_shop(api):
    shop = await create_shop(api)
    client = await shop.add_member("cashier")
    await set_pay(shop, client, hourlyRate="10.00")
    for local_date in ("2027-01-31", "2027-02-28"):
        await add_work(shop, client, f"{local_date} 22:00-02:00")
    return shop, client


# Each example creates its own companies, so the examples can share the fixtures.
@settings(derandomize=True, max_examples=5, deadline=None, suppress_health_check=list(HealthCheck))
@given(
    period_starts=st.permutations([JANUARY, FEBRUARY, MARCH]),
    batches=st.lists(
        st.lists(CHANGES, min_size=3, max_size=4, unique_by=lambda change: change[0]), min_size=3, max_size=3
    ),
)
async def test_total_paid_with_late_changes_equals_a_calculation_from_scratch(
    api, set_time, period_starts, batches
):
    (shop, client), (reference_shop, reference_client) = [await create_staffed_shop(api) for _ in range(2)]
    runs = []

    for period_start, changes in zip(period_starts, batches, strict=True):
        set_time(format_instant(f"2027-04-05 12:0{len(runs)}"))
        runs.append(await finalize_period(shop, period_start))
        for apply_change, *arguments in changes:
            await apply_change(shop, client, *arguments)
            await apply_change(reference_shop, reference_client, *arguments)
    runs.append(await open_run(shop, APRIL))

    reference_runs = [
        await open_run(reference_shop, period_start) for period_start in (*period_starts, APRIL)
    ]
    assert sum(Decimal(run["net"]) for run in runs) == sum(Decimal(run["net"]) for run in reference_runs)
    assert [await get_wages(shop, run["periodStart"], run["periodEnd"]) for run in runs[:-1]] == [
        run["net"] for run in runs[:-1]
    ]
