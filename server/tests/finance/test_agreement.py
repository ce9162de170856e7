"""Every view of a month's sales shows the same figures, to the cent."""

from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from shoplark.core.date_range import get_month
from tests.finance.simulation import OPERATIONS, create_simulation
from tests.support.finance import build_dates, get_statement, list_entries, read_report, sum_field

# A time zone and a date of the month.
UNUSUAL_MONTHS = [
    ("America/New_York", date(2025, 3, 1)),  # A day of 23 hours.
    ("America/Havana", date(2020, 11, 1)),  # The month's first hour occurs twice.
    ("America/Asuncion", date(2023, 10, 1)),  # The month's first hour is skipped.
    ("Africa/Cairo", date(2024, 10, 1)),  # The month's last hour occurs twice.
    ("Pacific/Kiritimati", date(2024, 2, 1)),  # UTC+14, and a leap day.
    ("Asia/Kathmandu", date(2024, 12, 1)),  # UTC+5:45, and the end of a year.
]
TIMEZONE_NAMES = st.timezone_keys(allow_prefix=False).filter(lambda name: "/" in name)
MONTHS = st.sampled_from(UNUSUAL_MONTHS) | st.tuples(
    TIMEZONE_NAMES, st.dates(date(2020, 1, 1), date(2025, 6, 1))
)
# From the start of the month. Most are at its ends or next to midnight.
OFFSETS = st.builds(
    timedelta,
    days=st.sampled_from([0, 28, 29, 30, 31]) | st.integers(0, 31),
    seconds=st.sampled_from([-1, 0]) | st.integers(-7200, 86399),
)


def sum_bookings(bookings, name):
    return sum(getattr(booking, name) for booking in bookings)


def sum_by_date(dated_amounts, month):
    sums = dict.fromkeys(map(str, month.list_dates()), 0)
    for day, amount in dated_amounts:
        sums[str(day)] += Decimal(amount)
    return sums


def check_all_equal(expected, **values_by_source):
    assert values_by_source == dict.fromkeys(values_by_source, expected)


async def check_figures(shop, month, bookings, **params):
    owner, dates = shop.owner, build_dates(month.first, month.last)
    dashboard = await shop.get_dashboard(period="month", **params)
    statement = await get_statement(owner, dates, **params)
    methods = await list_entries(owner, "payment_methods", dates, **params)
    stores = await list_entries(owner, "stores", dates, **params)
    products = await list_entries(owner, "products", dates, **params)
    tax_rates = await list_entries(owner, "tax_rates", dates, **params)
    sale_rows = await read_report(owner, "sales", dates, **params)
    line_rows = await read_report(owner, "sale_lines", dates, **params)

    income, tax, cost = (sum_bookings(bookings, name) for name in ("income", "tax", "cost"))
    sales = Decimal(statement["storeSales"]) + Decimal(statement["onlineSales"])
    check_all_equal(
        income,
        dashboard=Decimal(dashboard["salesTotal"]),
        statement=Decimal(statement["income"]),
        channels=sales - Decimal(statement["refunds"]),
        methods=sum_field(methods, "amount") - tax,
        stores=sum_field(stores, "amount"),
        products=sum_field(products, "amount"),
        sale_rows=sum_field(sale_rows, "Income"),
        line_rows=sum_field(line_rows, "Income"),
    )
    check_all_equal(
        tax,
        statement=Decimal(statement["taxCollected"]),
        tax_rates=sum_field(tax_rates, "amount"),
        sale_rows=sum_field(sale_rows, "Tax"),
        line_rows=sum_field(line_rows, "Tax"),
    )
    check_all_equal(
        cost,
        statement=Decimal(statement["costOfGoods"]),
        stores=sum_field(stores, "cost"),
        products=sum_field(products, "cost"),
        sale_rows=sum_field(sale_rows, "Cost"),
        line_rows=sum_field(line_rows, "Cost"),
    )
    check_all_equal(
        income - cost,
        dashboard=Decimal(dashboard["grossProfit"]),
        statement=Decimal(statement["grossProfit"]),
        sale_rows=sum_field(sale_rows, "Gross profit"),
        line_rows=sum_field(line_rows, "Gross profit"),
    )
    check_all_equal(
        sum_bookings(bookings, "order_count"),
        dashboard=dashboard["orderCount"],
        statement=statement["orderCount"],
    )
    check_all_equal(
        sum(booking.income for booking in bookings if booking.is_online),
        statement=Decimal(statement["onlineSales"]),
        sale_rows=sum_field([row for row in sale_rows if row["Channel"] == "online"], "Income"),
    )
    check_all_equal(
        sum_by_date([(booking.day, booking.income) for booking in bookings], month),
        dashboard=sum_by_date([(bucket["date"], bucket["total"]) for bucket in dashboard["buckets"]], month),
        statement=sum_by_date([(part["from"], part["income"]) for part in statement["trend"]], month),
        sale_rows=sum_by_date([(row["Date"], row["Income"]) for row in sale_rows], month),
        line_rows=sum_by_date([(row["Date"], row["Income"]) for row in line_rows], month),
    )


# Each example creates its own company, so the examples can share the `api` fixture.
@settings(
    derandomize=True,
    max_examples=14,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(zoned_date=MONTHS, steps=st.lists(st.tuples(OFFSETS, OPERATIONS), min_size=8, max_size=16))
async def test_dashboard_statement_breakdowns_and_reports_agree(api, time_machine, zoned_date, steps):
    timezone, month = ZoneInfo(zoned_date[0]), get_month(zoned_date[1])
    month_start = datetime.combine(month.first, time.min, timezone).astimezone(UTC)
    time_machine.move_to(month_start + timedelta(days=40))  # A token is valid at any earlier time.
    simulation = await create_simulation(api, timezone.key)

    for offset, operation in sorted(steps, key=lambda step: step[0]):
        time_machine.move_to(month_start + offset, tick=False)
        await operation.apply_to(simulation)

    time_machine.move_to(month_start + timedelta(days=20))
    bookings = [booking for booking in simulation.bookings if booking.day in month]
    store_id = simulation.stores[0]["id"]
    await check_figures(simulation.shop, month, bookings)
    await check_figures(
        simulation.shop, month, [item for item in bookings if item.store_id == store_id], storeId=store_id
    )
