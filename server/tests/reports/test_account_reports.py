from tests.support.api import get_json, read_json
from tests.support.finance import (
    build_dates,
    create_payable,
    finalize_payroll,
    pay_payable,
    read_report,
    record_work,
    select_fields,
    sum_field,
)

BALANCE_COLUMNS = ("Amount", "Paid", "Outstanding", "Age in days", "Age group")


async def test_payroll_report_lists_the_final_payslips_that_touch_the_range(shop, owner, cashier):
    for month in ("2025-01", "2025-02", "2025-03"):
        await record_work(shop, cashier, f"{month}-10", 10)
    await finalize_payroll(shop, "2025-01-01")
    await finalize_payroll(shop, "2025-02-01")

    [row] = await read_report(owner, "payroll", build_dates("2025-02-28", "2025-03-31"))

    assert select_fields(row, "Period start", "Regular hours", "Overtime hours") == (
        "2025-02-01",
        "8.00",
        "2.00",
    )
    assert select_fields(row, "Base pay", "Overtime pay", "Net") == ("80.00", "30.00", "110.00")


async def test_bill_is_listed_as_it_stood_at_the_end_of_the_range(owner):
    payable = await create_payable(owner, billDate="2025-01-05", dueDate="2025-01-20")
    await pay_payable(owner, payable, amount="40.00", date="2025-02-28")
    await pay_payable(owner, payable, date="2025-03-01")

    [row] = await read_report(owner, "receivable_payable", build_dates("2025-02-01", "2025-02-28"))

    assert select_fields(row, *BALANCE_COLUMNS) == ("100.00", "40.00", "60.00", "39", "31 to 60")


async def test_only_bills_that_were_open_in_the_range_are_listed(owner):
    for bill_date, paid_date in [
        ("01-05", "01-31"),
        ("01-06", "02-01"),
        ("02-28", "02-28"),
        ("03-01", "03-01"),
    ]:
        payable = await create_payable(owner, billDate=f"2025-{bill_date}")
        await pay_payable(owner, payable, date=f"2025-{paid_date}")

    rows = await read_report(owner, "receivable_payable", build_dates("2025-02-01", "2025-02-28"))

    assert [row["Date"] for row in rows] == ["2025-01-06", "2025-02-28"]


async def test_receivables_age_only_until_today_or_their_settlement(owner, create_order, advance_time):
    await create_order("A-1")
    await create_order("A-2")
    advance_time(days=2)
    read_json(await owner.post("/settlements", json={"externalRefs": ["A-2"]}))

    rows = await read_report(owner, "receivable_payable")

    assert {row["Reference"]: select_fields(row, *BALANCE_COLUMNS) for row in rows} == {
        "A-1": ("24.00", "0.00", "24.00", "2", "1 to 30"),
        "A-2": ("24.00", "24.00", "0.00", "", ""),
    }


async def test_outstanding_amounts_add_up_to_the_balances(owner, create_order):
    await create_order("A-1")
    await pay_payable(owner, await create_payable(owner), amount="0.01")

    rows, balances = await read_report(owner, "receivable_payable"), await get_json(owner, "/balances")

    for side, expected_total in [("receivable", "24.00"), ("payable", "99.99")]:
        total = sum_field([row for row in rows if row["Type"] == side], "Outstanding")
        assert str(total) == balances[f"{side}s"]["total"] == expected_total


async def test_statement_report_has_both_periods_and_plain_negative_numbers(shop, owner, product):
    await shop.create_sale(product)
    await create_payable(owner)

    rows = await read_report(owner, "statement")

    assert {
        "Line": "Operating profit",
        "2025-03-01 to 2025-03-31": "-92.20",
        "2025-02-01 to 2025-02-14": "0.00",
    } in rows
