import asyncio

import pytest

from tests.support.api import check_no_content


async def list_pay_rates(shop, client):
    return (await shop.get_employee(client))["payRates"]


@pytest.mark.parametrize(
    ("local_time", "expected_rate"),
    [("2025-01-15T12:00", "16.00"), ("2025-02-28T23:59", "16.00"), ("2025-03-01T00:00", "17.00")],
)
async def test_current_rate_follows_the_companys_date(shop, cashier, set_time, local_time, expected_rate):
    await shop.set_pay_rate(cashier, "2025-03-01", hourlyRate="17.00")
    await shop.set_pay_rate(cashier, "2025-02-01", hourlyRate="16.00")
    set_time(f"{local_time}-05:00")

    rates = await list_pay_rates(shop, cashier)

    assert [rate["hourlyRate"] for rate in rates if rate["isCurrent"]] == [expected_rate]


async def test_rate_has_default_overtime_multiplier_and_leave_hours(shop, cashier):
    await shop.set_pay_rate(cashier, "2025-02-01", hourlyRate="16")

    [rate] = await list_pay_rates(shop, cashier)

    assert (rate["overtimeMultiplier"], rate["paidLeaveHoursPerDay"]) == ("1.50", "8.00")


async def test_rate_replaces_the_one_of_the_same_date(shop, cashier):
    for hourly_rate in ("16.00", "16.50"):
        await shop.set_pay_rate(cashier, "2025-02-01", hourlyRate=hourly_rate)

    assert [rate["hourlyRate"] for rate in await list_pay_rates(shop, cashier)] == ["16.50"]


async def test_concurrent_rates_of_one_date_give_one_rate(shop, cashier):
    await asyncio.gather(*(shop.set_pay_rate(cashier, "2025-02-01", hourlyRate="16.00") for _ in range(3)))

    assert len(await list_pay_rates(shop, cashier)) == 1


async def test_deleting_a_rate_makes_the_previous_one_current(shop, owner, cashier):
    await shop.set_pay_rate(cashier, "2025-02-01", hourlyRate="16.00")
    await shop.set_pay_rate(cashier, "2025-03-01", monthlySalary="3000.00")
    latest_rate, previous_rate = await list_pay_rates(shop, cashier)

    check_no_content(await owner.delete(f"/pay-rates/{latest_rate['id']}"))

    assert await list_pay_rates(shop, cashier) == [previous_rate | {"isCurrent": True}]


@pytest.mark.parametrize(
    "terms",
    [
        {"hourlyRate": "16.005"},
        {"monthlySalary": "-1"},
        {"overtimeMultiplier": "0.99"},
        {"paidLeaveHoursPerDay": "25"},
    ],
    ids=str,
)
async def test_rate_names_the_invalid_field(owner, cashier, terms):
    response = await owner.post(
        f"{cashier.employee_path}/pay-rates", json={"effectiveFrom": "2025-02-01"} | terms
    )

    assert response.json()["fields"].keys() == terms.keys()
