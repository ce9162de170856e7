import pytest

from tests.support.api import read_json
from tests.support.finance import MID_MARCH, read_report, select_fields
from tests.support.requests import build_sale_line, build_sale_request
from tests.support.shop import create_shop


@pytest.mark.parametrize("report_type", ["sales", "sale_lines"])
@pytest.mark.parametrize(
    ("currency", "price", "discount", "expected_total"),
    [
        pytest.param("USD", "2.30", "0.12", "2.18", id="2.30 less 5%"),
        pytest.param("JPY", "333", "33", "300.00", id="333 yen less 10%"),
    ],
)
async def test_report_has_the_total_after_a_rounded_discount(
    api, set_time, report_type, currency, price, discount, expected_total
):
    shop = await create_shop(api, currency=currency)
    product = await shop.create_product(price=price, cost="0", trackStock=False)
    set_time(MID_MARCH)
    request = build_sale_request(shop.store, [build_sale_line(product, discount=discount)])
    read_json(await shop.owner.post("/sales", json=request))

    [row] = await read_report(shop.owner, report_type)

    assert select_fields(row, "Total", "Income") == (expected_total, expected_total)
