import json

import pytest

from dev.server.databases import REPOSITORY_ROOT
from tests.support.api import get_json, read_json
from tests.support.requests import build_sale_line, build_sale_request
from tests.support.shop import create_shop
from tests.support.tax import create_tax_rate

# The app's tests read the same cases.
SALE_CASES = json.loads((REPOSITORY_ROOT / "fixtures" / "sale-cases.json").read_text("utf-8"))


def get_amounts(record):
    return record["total"], record.get("tax", "0.00")


@pytest.mark.parametrize("case", SALE_CASES["totals"], ids=lambda case: case["name"])
async def test_totals_match_the_shared_case(api, case):
    shop = await create_shop(api, currency=case["currency"])
    rates = {line["taxRate"]["name"]: line["taxRate"] for line in case["lines"] if "taxRate" in line}
    rate_ids = {name: (await create_tax_rate(shop.owner, **terms))["id"] for name, terms in rates.items()}
    lines = []
    for line in case["lines"]:
        rate_id = rate_ids[line["taxRate"]["name"]] if "taxRate" in line else None
        product = await shop.create_product(
            price=line["unitPrice"], cost="0", trackStock=False, taxRateId=rate_id
        )
        lines.append(build_sale_line(product, qty=line["qty"], discount=line["discount"]))
    request = build_sale_request(shop.store, lines, payments=[{"method": "card", "amount": case["total"]}])

    sale = read_json(await shop.owner.post("/sales", json=request))

    assert list(map(get_amounts, sale["lines"])) == list(map(get_amounts, case["lines"]))
    assert get_amounts(sale) == get_amounts(case)


@pytest.mark.parametrize("case", SALE_CASES["receiptCodes"], ids=lambda case: case["receiptCode"])
async def test_receipt_code_matches_the_shared_case(shop, product, case):
    sale = await shop.create_sale(product, id=case["saleId"])

    assert sale["receiptCode"] == case["receiptCode"]


async def test_sale_cost_is_qty_times_unit_cost(shop, product):
    sale = await shop.create_sale(product, qty=3)

    assert sale["cost"] == "18.60"


async def test_sale_is_unchanged_by_later_product_edits(shop, owner, product):
    created_sale = await shop.create_sale(product)
    del created_sale["stockLevels"]

    await shop.update_product(product, name="Renamed", price="99.00", cost="50.00")

    assert await get_json(owner, f"/sales/{created_sale['id']}") == created_sale


async def test_split_payment_takes_the_method_of_the_largest(shop, product):
    payments = [
        {"method": "cash", "amount": "4.00", "tendered": "5.00"},
        {"method": "card", "amount": "10.00", "tendered": None},
    ]

    await shop.create_sale(product, payments=payments)

    [sale] = await shop.list_sales()
    assert (sale["payment"], sale["payments"]) == ("card", payments)
