import pytest

from tests.support.api import read_json, read_refusal
from tests.support.finance import (
    MARCH,
    MID_MARCH,
    build_dates,
    create_payable,
    finalize_payroll,
    get_statement,
    list_entries,
    pay_payable,
    record_work,
    select_fields,
    sum_field,
)


@pytest.fixture
async def trading_month(shop, owner, cashier, product, create_order):
    await shop.create_sale(product, qty=5)
    await shop.void_sale(await shop.create_sale(product))
    await create_order("A-1")
    read_json(await owner.post("/settlements", json={"externalRefs": ["A-1"], "fee": "1.50"}))
    await shop.adjust_stock("damage", product, 1)
    await record_work(shop, cashier, "2025-03-10", 2)
    await create_payable(owner, amount="7.00", storeId=shop.store["id"])
    await create_payable(owner, kind="stock", storeId=shop.store["id"])


TRADING_FIGURES = {
    "storeSales": "70.00",
    "onlineSales": "24.00",
    "income": "94.00",
    "costOfGoods": "35.00",
    "grossProfit": "59.00",
    "stockLosses": "6.20",
    "wages": "20.00",
    "expenses": "7.00",
    "channelFees": "1.50",
    "operatingProfit": "24.30",
}
ZERO_FIGURES = dict.fromkeys(TRADING_FIGURES, "0.00")
LINES_BY_KIND = {
    "payment_methods": "income",
    "stores": "income",
    "products": "income",
    "stock_losses": "stockLosses",
    "wages": "wages",
    "expenses": "expenses",
    "channel_fees": "channelFees",
}


def select_figures(statement):
    return {name: statement[name] for name in TRADING_FIGURES}


async def test_lines_lead_from_income_to_operating_profit(owner, trading_month):
    assert select_figures(await get_statement(owner)) == TRADING_FIGURES


async def test_store_has_only_its_own_figures(shop, owner, other_store, trading_month):
    assert select_figures(await get_statement(owner, storeId=shop.store["id"])) == TRADING_FIGURES
    assert select_figures(await get_statement(owner, storeId=other_store["id"])) == ZERO_FIGURES


async def test_company_has_only_its_own_figures(trading_month, other_shop):
    assert select_figures(await get_statement(other_shop.owner)) == ZERO_FIGURES


async def test_month_is_compared_with_the_month_before(owner, trading_month, set_time):
    set_time("2025-05-02T12:00:00Z")

    statement = await get_statement(owner, build_dates("2025-04-01", "2025-04-30"))

    assert select_figures(statement) == ZERO_FIGURES
    assert select_figures(statement["previous"]) == TRADING_FIGURES


async def test_entries_of_each_kind_add_up_to_their_line(owner, trading_month):
    sums = {kind: str(sum_field(await list_entries(owner, kind), "amount")) for kind in LINES_BY_KIND}

    assert sums == {kind: TRADING_FIGURES[line] for kind, line in LINES_BY_KIND.items()}


async def test_single_day_leaves_out_the_earlier_days_of_its_trend(shop, owner, product, set_time):
    for instant in ("2025-03-13T12:00:00Z", MID_MARCH):
        set_time(instant)
        await shop.create_sale(product)

    statement = await get_statement(owner, build_dates("2025-03-14"))

    assert select_fields(statement, "income", "orderCount") == ("14.00", 1)
    assert [part["income"] for part in statement["trend"]] == ["0.00"] * 5 + ["14.00"] * 2


async def test_evening_sale_belongs_to_the_local_month(shop, owner, product, set_time):
    set_time("2025-03-31T20:30:00-04:00")
    await shop.create_sale(product)

    assert (await get_statement(owner))["income"] == "14.00"
    assert (await get_statement(owner, build_dates("2025-04-01")))["income"] == "0.00"


async def test_queued_sale_counts_on_the_day_that_it_was_made(shop, owner, product):
    await shop.create_sale(product, isQueued=True, occurredAt="2025-03-05T15:00:00Z", sentAt=MID_MARCH)

    trend = (await get_statement(owner))["trend"]

    assert [part["from"] for part in trend if part["orderCount"]] == ["2025-03-05"]


async def test_cost_of_goods_is_the_cost_at_the_sale(shop, owner, product):
    await shop.create_sale(product)

    await shop.update_product(product, cost="9.00")

    assert (await get_statement(owner))["costOfGoods"] == "6.20"


async def test_expense_counts_on_its_bill_date_and_not_when_it_is_paid(owner):
    await pay_payable(owner, await create_payable(owner, billDate="2025-02-10"))

    statement = await get_statement(owner)

    assert (statement["expenses"], statement["previous"]["expenses"]) == ("0.00", "100.00")


async def test_channel_fee_counts_on_the_date_of_the_settlement(owner, create_order, set_time):
    await create_order("A-1")
    set_time("2025-04-02T12:00:00Z")

    read_json(await owner.post("/settlements", json={"externalRefs": ["A-1"], "fee": "1.50"}))

    assert (await get_statement(owner))["channelFees"] == "0.00"
    assert (await get_statement(owner, build_dates("2025-04-02")))["channelFees"] == "1.50"


async def test_final_and_open_wages_count_once_each(shop, owner, cashier):
    await record_work(shop, cashier, "2025-02-10", 10)
    await record_work(shop, cashier, "2025-03-10", 2)
    await finalize_payroll(shop, "2025-02-01")

    assert (await get_statement(owner, build_dates("2025-01-01", "2025-12-31")))["wages"] == "130.00"


@pytest.mark.parametrize(
    ("first", "last", "expected_code"),
    [("2025-03-02", "2025-03-01", "invalid_range"), ("1970-01-01", "2199-12-31", "range_too_long")],
)
async def test_invalid_range_is_refused(owner, first, last, expected_code):
    response = await owner.get("/statements", params=build_dates(first, last))

    assert read_refusal(response) == (422, expected_code)


async def test_manager_cannot_read_the_statement_of_their_own_store(shop, manager):
    response = await manager.get("/statements", params=MARCH | {"storeId": shop.store["id"]})

    assert read_refusal(response) == (403, "permission_denied")
