import pytest

from tests.support.cash_drawers import open_drawer


@pytest.fixture
def set_wall_time(set_time):
    return lambda wall_time: set_time(f"2025-03-04T{wall_time}-05:00")


@pytest.fixture
async def drawer(shop, set_wall_time):
    """A drawer opened with 100.00 at 08:00. It is now 12:00."""
    await shop.update_store(usesCashDrawer=True)
    set_wall_time("08:00")
    drawer = await open_drawer(shop.owner, shop.store)
    set_wall_time("12:00")
    return drawer
