import pytest

from tests.support.api import list_items, read_refusal


@pytest.mark.parametrize("fields", [{"name": "Corner Tea & Co"}, {"currency": "EUR"}], ids=str)
async def test_update_changes_only_the_given_field(shop, owner, fields):
    await shop.update_company(**fields)

    assert await list_items(owner, "/companies") == [shop.company | fields]


async def test_time_zone_change_moves_the_day_of_a_sale(shop, product, set_time):
    set_time("2025-03-05T20:00-05:00")
    await shop.create_sale(product)

    await shop.update_company(timezone="Europe/Berlin")

    assert await shop.list_sales(to="2025-03-05") == []


@pytest.mark.parametrize(
    "fields",
    [{"name": None}, {"currency": "ABC"}, {"timezone": "Mars"}, {"payPeriodAnchorDate": "2025-03-03"}],
    ids=str,
)
async def test_update_names_the_invalid_field(owner, fields):
    assert (await owner.patch("/company", json=fields)).json()["fields"].keys() == fields.keys()


async def test_currency_is_fixed_once_a_sale_exists(shop, owner, product):
    await shop.create_sale(product)

    assert read_refusal(await owner.patch("/company", json={"currency": "EUR"})) == (409, "currency_fixed")


async def test_unchanged_currency_is_accepted_after_a_sale(shop, product):
    await shop.create_sale(product)

    assert await shop.update_company(currency="USD") == shop.company


@pytest.mark.parametrize(("price", "hourly_rate"), [("5.50", "16"), ("5", "16.50")])
async def test_currency_without_cents_needs_whole_amounts(shop, owner, price, hourly_rate):
    await shop.create_product(price=price, cost="2")
    await shop.set_pay_rate(owner, "2025-03-01", hourlyRate=hourly_rate)

    assert read_refusal(await owner.patch("/company", json={"currency": "JPY"})) == (
        409,
        "amounts_have_decimals",
    )


@pytest.mark.parametrize(
    ("fields", "expected_date"),
    [
        ({"name": "Tea"}, "2025-03-03"),
        ({"payPeriodAnchorDate": "2025-03-10"}, "2025-03-10"),
        ({"payPeriod": "monthly"}, None),
    ],
)
async def test_anchor_date_follows_the_pay_period(shop, fields, expected_date):
    await shop.update_company(payPeriod="biweekly", payPeriodAnchorDate="2025-03-03")

    assert (await shop.update_company(**fields))["payPeriodAnchorDate"] == expected_date


async def test_settings_changes_are_audited(shop, owner, cashier):
    await shop.update_company(name="Tea")
    await shop.update_store(name="Market Street")
    await owner.post("/warehouses", json={"name": "Cellar"})
    await shop.deactivate_member(cashier)
    await shop.reactivate_member(cashier)

    assert await shop.list_audit_actions() == [
        "member_reactivated",
        "member_deactivated",
        "warehouse_changed",
        "store_changed",
        "company_changed",
    ]
