from uuid import uuid4

from tests.support.api import read_json


async def request_refund(client, sale, *, position=0, qty=1, **fields):
    request = {"id": str(uuid4()), "lines": [{"position": position, "qty": qty}], "reason": "Dented"}
    return await client.post(f"/sales/{sale['id']}/refunds", json=request | fields)


async def refund_sale(client, sale, **options):
    """Return the new refund."""
    refund_id = str(uuid4())
    refunds = read_json(await request_refund(client, sale, id=refund_id, **options))["refunds"]
    return next(refund for refund in refunds if refund["id"] == refund_id)


async def request_order_refund(channel, external_ref, **fields):
    request = {"externalRef": external_ref, "refundRef": uuid4().hex, "qty": 1}
    return await channel.post("/integrations/online/refunds", json=request | fields)


async def refund_order(channel, external_ref, **fields):
    return read_json(await request_order_refund(channel, external_ref, **fields))
