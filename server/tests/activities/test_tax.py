import pytest

from tests.support.activities import place_order
from tests.support.api import list_items
from tests.support.refunds import refund_order
from tests.support.tax import INCLUDED_TAX, apply_tax_rate, build_payments

ADDED_VAT = INCLUDED_TAX | {"isIncluded": False}


@pytest.mark.parametrize("terms", [INCLUDED_TAX, ADDED_VAT])
async def test_order_total_contains_the_tax(shop, product, activity, channel, terms):
    await apply_tax_rate(shop, product, terms)

    await place_order(channel, activity)

    [sale] = await shop.list_sales()
    assert (sale["total"], sale["tax"]) == ("24.00", "4.00")


async def test_margin_leaves_out_the_tax(shop, product, draft):
    await apply_tax_rate(shop, product, ADDED_VAT)

    fields = await draft.get_fields()

    assert (fields["unitMargin"], fields["marginPercent"]) == ("7.60", 38)


async def test_results_leave_out_tax_and_refunds(shop, product, activity, channel):
    await apply_tax_rate(shop, product, INCLUDED_TAX)
    await place_order(channel, activity, externalRef="A", qty=3, total="72.00")
    await refund_order(channel, "A", restock=True)

    results = await activity.get_results()

    assert (results["income"], results["grossProfit"], results["unsettledTotal"]) == (
        "40.00",
        "15.20",
        "48.00",
    )


async def test_added_rate_is_one_statement_entry_for_both_channels(
    shop, product, activity, channel, set_time
):
    set_time("2025-03-04T17:00Z")
    await apply_tax_rate(shop, product, ADDED_VAT)
    await shop.create_sale(product, payments=build_payments(cash="16.80"))
    await place_order(channel, activity)

    dates = {"from": "2025-03-04", "to": "2025-03-04"}
    [entry] = await list_items(shop.owner, "/statements/entries", kind="tax_rates", **dates)

    assert (entry["taxRate"], entry["taxedIncome"], entry["amount"]) == (ADDED_VAT, "34.00", "6.80")
