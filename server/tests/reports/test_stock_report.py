from tests.support.finance import build_dates, read_report, select_fields

STOCK_COLUMNS = ("Stock at start", "Received", "Sold", "Other changes", "Stock", "Value at current cost")


async def test_movements_lead_from_the_opening_to_the_closing_stock(shop, owner, advance_time):
    product = await shop.create_product(stock_qty=10)
    advance_time(days=1)
    await shop.adjust_stock("receive", product, 5)
    await shop.create_sale(product, qty=3)
    await shop.void_sale(await shop.create_sale(product, qty=2))
    await shop.adjust_stock("damage", product, 1)
    advance_time(days=1)
    await shop.create_sale(product, qty=4)

    [row] = await read_report(owner, "stock", build_dates("2025-03-15"))

    assert select_fields(row, *STOCK_COLUMNS) == ("10", "5", "3", "-1", "11", "68.20")


async def test_negative_stock_has_no_value(shop, owner):
    await shop.create_sale(await shop.create_product(), qty=2, isQueued=True)

    [row] = await read_report(owner, "stock")

    assert select_fields(row, "Stock", "Value at current cost") == ("-2", "0.00")


async def test_untracked_product_has_no_stock_figures(owner, untracked_product):
    [row] = await read_report(owner, "stock")

    assert set(select_fields(row, *STOCK_COLUMNS)) == {""}


async def test_owner_gets_every_warehouse_and_a_manager_their_own(shop, owner, manager, other_store):
    await shop.adjust_stock("transfer", await shop.create_product(stock_qty=10), 3, to_store=other_store)

    [owner_row], [manager_row] = await read_report(owner, "stock"), await read_report(manager, "stock")

    assert (owner_row["Stock"], manager_row["Stock"]) == ("10", "7")
