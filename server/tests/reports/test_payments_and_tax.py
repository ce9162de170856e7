from tests.support.finance import read_report, select_fields
from tests.support.refunds import refund_sale
from tests.support.tax import INCLUDED_TAX, apply_tax_rate, build_payments


async def read_payment_cells(client):
    rows = await read_report(client, "sales")
    return [select_fields(row, "Cash", "Card", "Other", "Online") for row in rows]


async def test_single_payment_is_in_the_column_of_its_method(shop, owner, product):
    await shop.create_sale(product, payments=build_payments(card="14.00"))

    assert await read_payment_cells(owner) == [("0.00", "14.00", "0.00", "0.00")]


async def test_split_payments_are_summed_by_method(shop, owner, product):
    payments = build_payments(card="6.00", cash="3.50") + build_payments(card="4.50")
    await shop.create_sale(product, payments=payments)

    assert await read_payment_cells(owner) == [("3.50", "10.50", "0.00", "0.00")]


async def test_voided_sale_has_no_payment_amounts(shop, owner, product):
    await shop.void_sale(await shop.create_sale(product, payments=build_payments(card="10.00", cash="4.00")))

    assert await read_payment_cells(owner) == [("0.00", "0.00", "0.00", "0.00")]


async def test_refund_is_negative_under_the_method_that_paid_it_back(shop, owner, product):
    sale = await shop.create_sale(product, payments=build_payments(card="14.00"))
    await refund_sale(owner, sale, method="cash")

    assert (await read_payment_cells(owner))[1] == ("-14.00", "0.00", "0.00", "0.00")


async def test_statement_ends_with_the_income_and_tax_of_each_rate(shop, owner, product):
    await apply_tax_rate(shop, product, INCLUDED_TAX)
    await shop.create_sale(product)

    rows = await read_report(owner, "statement")

    assert [tuple(row.values()) for row in rows[-3:]] == [
        ("Tax collected", "2.33", "0.00"),
        ("Income taxed at VAT 20%", "11.67", "0.00"),
        ("Tax at VAT 20%", "2.33", "0.00"),
    ]
