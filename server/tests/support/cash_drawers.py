from uuid import uuid4

from tests.support.api import get_json, read_json


async def request_opening(client, store, **fields):
    request = {"id": str(uuid4()), "storeId": store["id"], "openingBalance": "100.00"}
    return await client.post("/cash-drawers", json=request | fields)


async def open_drawer(client, store, **fields):
    return read_json(await request_opening(client, store, **fields))


async def request_movement(client, drawer, direction, amount, **fields):
    request = {"id": str(uuid4()), "direction": direction, "amount": amount, "reason": "Milk"}
    return await client.post(f"/cash-drawers/{drawer['id']}/movements", json=request | fields)


async def add_movement(client, drawer, direction, amount, **fields):
    return read_json(await request_movement(client, drawer, direction, amount, **fields))


async def request_closing(client, drawer, counted):
    return await client.post(f"/cash-drawers/{drawer['id']}/close", json={"counted": counted})


async def close_drawer(client, drawer, counted):
    return read_json(await request_closing(client, drawer, counted))


async def get_drawer(client, drawer):
    return await get_json(client, f"/cash-drawers/{drawer['id']}")
