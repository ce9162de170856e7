import pytest

from tests.support.api import get_json


@pytest.mark.parametrize(
    ("changes", "expected_count"),
    [
        ({"lowStockAt": 9}, 0),
        ({"lowStockAt": 10}, 1),
        ({"lowStockAt": 10, "archived": True}, 0),
        ({"lowStockAt": 10, "trackStock": False}, 0),
    ],
)
async def test_low_stock_counts_active_products_at_or_below_threshold(shop, product, changes, expected_count):
    await shop.update_product(product, **changes)

    assert (await shop.get_dashboard())["lowStockCount"] == expected_count


async def test_product_that_is_low_in_two_warehouses_counts_once(shop, other_store):
    product = await shop.create_product(stock_qty=1, lowStockAt=5)
    await shop.adjust_stock("receive", product, 1, store=other_store)

    assert (await shop.get_dashboard())["lowStockCount"] == 1


async def test_negative_level_alerts_the_manager_and_not_the_cashier(shop, manager, cashier, product):
    await shop.create_sale(product, qty=12, isQueued=True)

    [alert] = (await get_json(manager, "/dashboard"))["negativeStockAlerts"]

    assert (alert["productId"], alert["warehouseName"], alert["qty"]) == (product["id"], "Main warehouse", -2)
    assert "negativeStockAlerts" not in await get_json(cashier, "/dashboard")


async def test_negative_level_does_not_alert_manager_of_another_store(shop, manager, product, other_store):
    await shop.create_sale(product, store=other_store, isQueued=True)

    assert (await get_json(manager, "/dashboard"))["negativeStockAlerts"] == []


@pytest.mark.parametrize(("received_qty", "expected_alert_count"), [(1, 1), (2, 0)])
async def test_alert_stays_until_the_level_reaches_zero(shop, product, received_qty, expected_alert_count):
    await shop.create_sale(product, qty=12, isQueued=True)

    await shop.adjust_stock("receive", product, received_qty)

    assert len((await shop.get_dashboard())["negativeStockAlerts"]) == expected_alert_count


@pytest.mark.parametrize(
    ("fields", "has_stock"), [({}, False), ({"stock_qty": 1}, True), ({"trackStock": False}, True)]
)
async def test_onboarding_stock_step_needs_a_sellable_product(shop, fields, has_stock):
    await shop.create_product(**fields)

    onboarding = (await shop.get_dashboard())["onboarding"]

    assert onboarding == {"hasProducts": True, "hasStock": has_stock, "hasSales": False}


async def test_onboarding_completes_with_the_first_sale(shop, product):
    await shop.create_sale(product)

    assert (await shop.get_dashboard())["onboarding"]["hasSales"]
