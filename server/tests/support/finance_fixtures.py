"""Fixtures that the tests of finance and of reports share."""

import pytest

from tests.support.activities import connect_channel, create_published_activity, place_order
from tests.support.finance import MID_MARCH
from tests.support.shop import create_shop


@pytest.fixture
async def shop(api, set_time):
    """The clock is stopped at `MID_MARCH`. The owner's token is from a later time, so it stays valid."""
    shop = await create_shop(api)
    set_time(MID_MARCH)
    return shop


@pytest.fixture
async def create_order(shop, untracked_product):
    """Book an online order of two units that cost 4.00 together, by default for 24.00."""
    channel = await connect_channel(shop)
    activity = await create_published_activity(shop, untracked_product)
    return lambda external_ref, **fields: place_order(channel, activity, externalRef=external_ref, **fields)
