import pytest

from tests.support.api import get_json, read_refusal


@pytest.fixture
def create_sales(shop, untracked_product, set_time):
    """Book a sale of 5.00 at each instant, and leave the clock at the last one."""

    async def create_sales_at(*instants):
        for instant in instants:
            set_time(instant)
            await shop.create_sale(untracked_product)

    return create_sales_at


def get_nonzero_buckets(dashboard, key, field="total"):
    return {bucket[key]: bucket[field] for bucket in dashboard["buckets"] if bucket[field] != "0.00"}


async def test_new_company_has_zero_figures_beside_a_trading_one(shop, other_shop):
    await other_shop.create_sale(await other_shop.create_product(), isQueued=True)
    expected = {
        "salesTotal": "0.00",
        "orderCount": 0,
        "averageSale": "0.00",
        "lowStockCount": 0,
        "pendingApprovalCount": 0,
        "bestSellers": [],
        "negativeStockAlerts": [],
        "onboarding": {"hasProducts": False, "hasStock": False, "hasSales": False},
    }

    dashboard = await shop.get_dashboard()

    assert {key: dashboard[key] for key in expected} == expected


async def test_figures_sum_the_completed_sales(shop, product, untracked_product):
    await shop.create_sale(product, qty=2)
    await shop.create_sale(untracked_product)

    dashboard = await shop.get_dashboard()

    assert (dashboard["salesTotal"], dashboard["orderCount"]) == ("33.00", 2)
    assert (dashboard["averageSale"], dashboard["grossProfit"]) == ("16.50", "18.60")


async def test_voided_sale_counts_in_no_figure(shop, product):
    await shop.void_sale(await shop.create_sale(product))

    dashboard = await shop.get_dashboard()

    assert (dashboard["salesTotal"], dashboard["orderCount"], dashboard["grossProfit"]) == ("0.00", 0, "0.00")
    assert dashboard["bestSellers"] == []


@pytest.mark.parametrize(
    ("period", "last_excluded_day", "first_day", "expected_bucket_count"),
    [("today", "02-19", "02-20", 24), ("week", "02-16", "02-17", 7), ("month", "01-31", "02-01", 28)],
)
async def test_period_starts_at_local_midnight(
    shop, create_sales, period, last_excluded_day, first_day, expected_bucket_count
):
    await create_sales(
        f"2025-{last_excluded_day}T23:59-05:00", f"2025-{first_day}T00:00-05:00", "2025-02-20T23:59-05:00"
    )

    dashboard = await shop.get_dashboard(period=period)

    assert (dashboard["orderCount"], dashboard["bestSellers"][0]["qty"]) == (2, 2)
    assert len(dashboard["buckets"]) == expected_bucket_count


async def test_evening_sale_on_31_march_belongs_to_march(shop, create_sales):
    await create_sales("2025-03-31T20:30-04:00")

    dashboard = await shop.get_dashboard(period="month")

    assert dashboard["today"] == "2025-03-31"
    assert get_nonzero_buckets(dashboard, "date") == {"2025-03-31": "5.00"}


async def test_day_of_23_hours_is_bucketed_by_wall_clock(shop, create_sales):
    await create_sales("2025-03-09T01:30-05:00", "2025-03-09T03:30-04:00", "2025-03-09T23:30-04:00")

    dashboard = await shop.get_dashboard()

    assert get_nonzero_buckets(dashboard, "hour") == {1: "5.00", 3: "5.00", 23: "5.00"}


async def test_day_of_25_hours_counts_the_repeated_hour_in_one_bucket(shop, create_sales):
    await create_sales("2024-11-03T01:30-04:00", "2024-11-03T01:30-05:00", "2024-11-03T23:30-05:00")

    dashboard = await shop.get_dashboard()

    assert get_nonzero_buckets(dashboard, "hour") == {1: "10.00", 23: "5.00"}


async def test_today_is_compared_with_last_week_up_to_the_same_wall_time(shop, create_sales):
    await create_sales("2025-03-05T11:30-05:00", "2025-03-05T12:30-05:00", "2025-03-12T12:00-04:00")

    dashboard = await shop.get_dashboard()

    assert dashboard["previousSalesTotal"] == "5.00"
    assert get_nonzero_buckets(dashboard, "hour", "previousTotal") == {11: "5.00", 12: "5.00"}


async def test_comparison_with_a_shorter_month_stops_at_its_end(shop, create_sales):
    await create_sales("2025-02-28T12:00-05:00", "2025-03-01T12:00-05:00", "2025-03-31T12:00-04:00")

    dashboard = await shop.get_dashboard(period="month")

    assert dashboard["previousSalesTotal"] == "5.00"
    assert get_nonzero_buckets(dashboard, "date", "previousTotal") == {"2025-03-28": "5.00"}


async def test_store_filter_limits_every_figure(shop, product, untracked_product, other_store):
    await shop.create_sale(product, qty=10)
    await shop.create_sale(untracked_product, store=other_store)

    dashboard = await shop.get_dashboard(storeId=other_store["id"])

    assert (dashboard["salesTotal"], dashboard["lowStockCount"]) == ("5.00", 0)
    assert [seller["name"] for seller in dashboard["bestSellers"]] == ["Chai Latte"]
    assert [sale["storeName"] for sale in dashboard["latestSales"]] == ["Harbor"]


async def test_cashier_sees_only_own_store(shop, cashier, untracked_product, other_store):
    await shop.create_sale(untracked_product, store=other_store)

    assert (await get_json(cashier, "/dashboard"))["salesTotal"] == "0.00"
    assert read_refusal(await cashier.get(f"/dashboard?storeId={other_store['id']}")) == (403, "wrong_store")


async def test_cost_and_profit_are_absent_for_cashier(shop, cashier, product):
    await shop.create_sale(product)

    dashboard = await get_json(cashier, "/dashboard")

    assert "grossProfit" not in dashboard
    assert "cost" not in str(dashboard).lower()


async def test_best_sellers_are_the_top_five_by_revenue(shop):
    for price, qty in [("1.00", 7), ("2.00", 1), ("3.00", 1), ("4.00", 1), ("5.00", 1), ("9.00", 1)]:
        await shop.create_sale(await shop.create_product(price=price, trackStock=False), qty=qty)

    best_sellers = (await shop.get_dashboard())["bestSellers"]

    assert [seller["total"] for seller in best_sellers] == ["9.00", "7.00", "5.00", "4.00", "3.00"]
