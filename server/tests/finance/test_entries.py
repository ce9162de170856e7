import pytest

from shoplark.core.pagination import encode_cursor
from tests.support.api import read_refusal
from tests.support.finance import (
    MARCH,
    build_dates,
    create_payable,
    get_statement,
    list_entries,
    record_work,
    select_fields,
)


async def test_products_are_paged_by_income_including_ties(shop, owner):
    for price in ("5.00", "9.50", "5.00", "7.25"):
        await shop.create_sale(await shop.create_product(price=price, trackStock=False))

    entries = await list_entries(owner, "products", limit=1)

    assert [entry["amount"] for entry in entries] == ["9.50", "7.25", "5.00", "5.00"]
    assert len({entry["targetId"] for entry in entries}) == 4


@pytest.mark.parametrize("amount", ["NaN", "1e999999", "1e-999999", "tea"])
async def test_cursor_with_an_invalid_amount_is_refused(shop, owner, amount):
    params = MARCH | {"kind": "products", "cursor": encode_cursor([amount, shop.store["id"]])}

    assert read_refusal(await owner.get("/statements/entries", params=params)) == (422, "invalid_cursor")


async def test_split_payment_counts_under_each_method_without_the_change(shop, owner, product):
    payments = [
        {"method": "cash", "amount": "4.00", "tendered": "20.00"},
        {"method": "card", "amount": "10.00"},
    ]
    await shop.create_sale(product, payments=payments)

    entries = await list_entries(owner, "payment_methods", limit=1)

    assert [select_fields(entry, "name", "amount") for entry in entries] == [
        ("card", "10.00"),
        ("cash", "4.00"),
    ]


async def test_expenses_are_paged_latest_first(owner):
    payables = [await create_payable(owner, billDate=day) for day in ("2025-03-09", "2025-03-02")]

    entries = await list_entries(owner, "expenses", limit=1)

    assert [entry["targetId"] for entry in entries] == [payable["id"] for payable in payables]


async def test_wages_are_paged_by_the_part_of_each_pay_period_in_the_range(shop, owner, cashier):
    for day, hour_count in [("2025-02-03", 1), ("2025-02-20", 2), ("2025-03-03", 3)]:
        await record_work(shop, cashier, day, hour_count)

    entries = await list_entries(owner, "wages", build_dates("2025-02-10", "2025-03-10"), limit=1)

    assert [select_fields(entry, "date", "endDate", "amount") for entry in entries] == [
        ("2025-03-01", "2025-03-10", "30.00"),
        ("2025-02-10", "2025-02-28", "20.00"),
    ]


@pytest.fixture
async def stocked_product(shop, advance_time):
    """10 units that cost 6.20 each, received an hour ago."""
    product = await shop.create_product(stock_qty=10)
    advance_time(hours=1)
    return product


@pytest.mark.parametrize(("counted_qty", "expected_amounts"), [(8, ["12.40"]), (10, []), (11, ["-6.20"])])
async def test_count_difference_is_a_loss_or_gain_at_cost(
    shop, owner, stocked_product, counted_qty, expected_amounts
):
    await shop.adjust_stock("count", stocked_product, counted_qty)

    assert [entry["amount"] for entry in await list_entries(owner, "stock_losses")] == expected_amounts


async def test_transfer_is_no_loss(shop, owner, stocked_product, other_store):
    await shop.adjust_stock("transfer", stocked_product, 3, to_store=other_store)

    assert await list_entries(owner, "stock_losses") == []


async def test_sale_that_syncs_after_a_count_cancels_its_shortfall(shop, owner, stocked_product):
    await shop.adjust_stock("count", stocked_product, 8)

    await shop.create_sale(stocked_product, qty=2, isQueued=True, occurredAt="2025-03-14T12:30:00-04:00")

    assert (await get_statement(owner))["stockLosses"] == "0.00"


async def test_first_count_is_no_gain_even_after_a_void(shop, owner, advance_time):
    product = await shop.create_product()
    await shop.void_sale(await shop.create_sale(product, isQueued=True))
    advance_time(minutes=1)

    await shop.adjust_stock("count", product, 100)

    assert (await get_statement(owner))["stockLosses"] == "0.00"
