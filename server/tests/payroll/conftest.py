import pytest

from tests.support.fixed_date import freeze_time  # noqa: F401
from tests.support.payroll import set_pay


@pytest.fixture
async def hourly_cashier(shop):
    """Employed since January at 10.00 an hour."""
    client = await shop.add_member("cashier", full_name="Hana Sato")
    await set_pay(shop, client, hourlyRate="10.00")
    return client


@pytest.fixture
async def salaried_cashier(shop):
    """Employed since January at 3,000.00 a month."""
    client = await shop.add_member("cashier", full_name="Sol Weber")
    await set_pay(shop, client, monthlySalary="3000.00")
    return client
