from tests.support.api import read_json

INCLUDED_TAX = {"name": "VAT", "percent": "20.000", "isIncluded": True}
ADDED_TAX = {"name": "Sales tax", "percent": "10.000", "isIncluded": False}


async def create_tax_rate(client, **fields):
    return read_json(await client.post("/tax-rates", json=INCLUDED_TAX | fields))


async def update_tax_rate(client, rate, **fields):
    request = {name: rate[name] for name in ("name", "percent", "isIncluded", "isDefault")} | fields
    return read_json(await client.put(f"/tax-rates/{rate['id']}", json=request))


async def apply_tax_rate(shop, product, terms):
    """Create a rate with `terms`, give it to `product`, and return it."""
    rate = await create_tax_rate(shop.owner, **terms)
    await shop.update_product(product, taxRateId=rate["id"])
    return rate


def build_payments(**amounts_by_method):
    return [{"method": method, "amount": amount} for method, amount in amounts_by_method.items()]
