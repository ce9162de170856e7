import pytest

from tests.support.activities import connect_channel, create_draft, create_published_activity


@pytest.fixture
async def draft(shop, product):
    return await create_draft(shop, product)


@pytest.fixture
async def activity(shop, product):
    return await create_published_activity(shop, product)


@pytest.fixture
async def channel(shop):
    return await connect_channel(shop)
