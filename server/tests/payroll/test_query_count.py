from sqlalchemy import Engine, event

from tests.support.api import get_json
from tests.support.payroll import (
    APRIL,
    FEBRUARY,
    MARCH,
    add_pay_item,
    finalize_period,
    get_wages,
    open_run,
    set_pay,
)
from tests.support.shop import create_shop
from tests.support.staff_time import correct_time, create_approved_leave, get_schedule, publish_shift


async def count_statements(request):
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    try:
        await request
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements)


async def count_payroll_statements(api, staff_count):
    """Return the counts for a company in which everyone has hours, a shift, leave and an adjustment."""
    shop = await create_shop(api)
    await finalize_period(shop, FEBRUARY)
    for _ in range(staff_count):
        client = await shop.add_member("cashier")
        await set_pay(shop, client, hourlyRate="10.00")
        await publish_shift(shop, client, "2027-03-08 09:00-17:00", breakMin=30)
        await correct_time(shop.owner, client, "2027-02-08 09:00-19:00")
        await correct_time(shop.owner, client, "2027-03-08 09:00-19:00")
        await create_approved_leave(shop, client, "2027-03-09")
        await add_pay_item(shop, await open_run(shop, MARCH), client)
    return {
        "preview": await count_statements(open_run(shop, MARCH)),
        "wages": await count_statements(get_wages(shop, FEBRUARY, APRIL)),
        "schedule": await count_statements(get_schedule(shop, "2027-03-08")),
        "timesheets": await count_statements(get_json(shop.owner, "/timesheets", weekStart="2027-03-08")),
        "finalization": await count_statements(finalize_period(shop, MARCH)),
    }


async def test_query_counts_do_not_depend_on_the_number_of_staff(api):
    counts = await count_payroll_statements(api, 1)

    assert all(counts.values())
    assert await count_payroll_statements(api, 4) == counts
