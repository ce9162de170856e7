import pytest

from tests.support.api import read_json, read_refusal
from tests.support.requests import build_sale_line, build_sale_request
from tests.support.tax import ADDED_TAX, apply_tax_rate, build_payments, update_tax_rate


@pytest.fixture(autouse=True)
async def tax_rate(shop, product):
    return await apply_tax_rate(shop, product, ADDED_TAX)


@pytest.fixture
def sale_request(shop, product):
    """14.00 plus 10%."""
    lines = [build_sale_line(product, taxRate=ADDED_TAX)]
    return build_sale_request(shop.store, lines, payments=build_payments(cash="15.40"))


async def test_stale_rate_is_refused_with_the_current_one(owner, product, tax_rate, sale_request):
    await update_tax_rate(owner, tax_rate, percent="12")

    response = await owner.post("/sales", json=sale_request)

    assert read_refusal(response) == (409, "price_changed")
    assert response.json()["details"]["taxRates"] == {product["id"]: ADDED_TAX | {"percent": "12.000"}}


@pytest.mark.parametrize(
    ("changes", "is_marked"),
    [({"percent": "12"}, True), ({"isIncluded": True}, True), ({"name": "GST"}, False)],
)
async def test_sale_queued_before_a_rate_change_is_booked_as_charged(
    owner, tax_rate, sale_request, changes, is_marked
):
    await update_tax_rate(owner, tax_rate, **changes)

    sale = read_json(await owner.post("/sales", json=sale_request | {"isQueued": True}))

    assert (sale["total"], sale["tax"], sale["lines"][0]["taxRate"]) == ("15.40", "1.40", ADDED_TAX)
    assert sale["hasPriceMismatch"] is is_marked


async def test_queued_sale_without_the_tax_field_is_booked_without_tax(shop, product):
    sale = await shop.create_sale(product, isQueued=True)

    assert (sale["total"], sale["tax"]) == ("14.00", "0.00")


async def test_repeat_after_a_rate_change_returns_the_first_sale(owner, tax_rate, sale_request):
    sale = read_json(await owner.post("/sales", json=sale_request))
    await update_tax_rate(owner, tax_rate, percent="12")

    assert read_json(await owner.post("/sales", json=sale_request)) == sale


@pytest.mark.parametrize(("card_amount", "paid_total"), [("4.00", "14.00"), ("5.41", "15.41")])
async def test_split_payments_must_add_up_to_the_total_with_tax(shop, sale_request, card_amount, paid_total):
    payments = build_payments(cash="10.00", card=card_amount)

    response = await shop.owner.post("/sales", json=sale_request | {"payments": payments})

    assert read_refusal(response) == (422, "payment_mismatch")
    assert response.json()["message"] == f"The payments add up to {paid_total}, but the total is 15.40."
    assert await shop.list_sales() == []
