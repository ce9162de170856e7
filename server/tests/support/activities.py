from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from shoplark.core.time import get_current_time
from tests.support.api import get_json, list_items, read_json
from tests.support.images import upload_photo
from tests.support.shop import Shop

FEED_PATH = "/integrations/online/activities"


def format_time_from_now(**duration):
    return (get_current_time() + timedelta(**duration)).strftime("%Y-%m-%dT%H:%M:%SZ")


@dataclass
class ActivityClient:
    """The owner's requests for one activity."""

    shop: Shop
    id: str

    @property
    def path(self):
        return f"/activities/{self.id}"

    async def request_action(self, action):
        return await self.shop.owner.post(f"{self.path}/{action}")

    async def run_action(self, action):
        return read_json(await self.request_action(action))

    async def request_update(self, **fields):
        return await self.shop.owner.patch(self.path, json=fields)

    async def update_fields(self, **fields):
        return read_json(await self.request_update(**fields))

    async def get_fields(self):
        return await get_json(self.shop.owner, self.path)

    async def get_field(self, name):
        return (await self.get_fields())[name]

    async def get_results(self):
        return await get_json(self.shop.owner, f"{self.path}/results")

    async def list_orders(self):
        return await list_items(self.shop.owner, f"{self.path}/orders")

    async def list_refused_orders(self):
        return await list_items(self.shop.owner, f"{self.path}/refused-orders")


def build_item(product, qty=1):
    return {"productId": product["id"], "qty": qty}


async def create_draft(shop, product, **overrides):
    """Return a complete draft: 2 units of `product` for 24, with a cap of 10, on sale now."""
    request = {
        "title": "Winter Tea Box",
        "coverPath": await upload_photo(shop.owner, purpose="cover"),
        "storeId": shop.store["id"],
        "items": [build_item(product, 2)],
        "price": "24",
        "cap": 10,
        "start": format_time_from_now(hours=-1),
        "end": format_time_from_now(days=1),
    }
    activity = read_json(await shop.owner.post("/activities", json=request | overrides))
    return ActivityClient(shop, activity["id"])


async def create_published_activity(shop, product, **overrides):
    activity = await create_draft(shop, product, **overrides)
    await activity.run_action("publish")
    return activity


async def create_api_key(shop):
    return read_json(await shop.owner.post("/integrations/online/api-keys"))["apiKey"]


async def connect_channel(shop):
    """Return a client with the shop's new API key."""
    return shop.api.create_channel_client(await create_api_key(shop))


async def request_order(channel, activity, **overrides):
    request = {"externalRef": uuid4().hex, "activityId": activity.id, "qty": 1, "total": "24.00"}
    return await channel.post("/integrations/online/orders", json=request | overrides)


async def place_order(channel, activity, **overrides):
    return read_json(await request_order(channel, activity, **overrides))


async def request_settlement(channel, *external_refs, **fields):
    request = {"externalRefs": external_refs} | fields
    return await channel.post("/integrations/online/settlements", json=request)
