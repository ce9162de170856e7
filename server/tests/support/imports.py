import json
from pathlib import Path

from tests.support.api import list_items, read_json

SAMPLE_DIRECTORY = Path(__file__).parents[1] / "product_imports" / "samples"


def read_sample(name):
    return (SAMPLE_DIRECTORY / f"{name}.csv").read_bytes()


async def request_import(shop, content, *, client=None, store=None, **fields):
    """Upload `content`, which is bytes, or text to send as UTF-8."""
    data = {name: json.dumps(value) for name, value in fields.items()}
    return await (client or shop.owner).post(
        "/product-imports",
        data=data | {"warehouseId": (store or shop.store)["warehouseId"]},
        files={"file": ("products", content.encode() if isinstance(content, str) else content)},
    )


async def import_file(shop, content, **options):
    return read_json(await request_import(shop, content, **options))


def get_counts(result):
    counts = {action: result[f"{action}Count"] for action in ("new", "changed", "unchanged", "refused")}
    return {action: count for action, count in counts.items() if count}


def get_refusals(result):
    return {
        row["rowNumber"]: " ".join(row["messages"]) for row in result["rows"] if row["action"] == "refused"
    }


async def read_catalog(shop, *field_names):
    """Return the fields of each product by its name. `stock` is the sum of its levels."""
    products = await list_items(shop.owner, "/catalog")
    for product in products:
        product["stock"] = sum(level["qty"] for level in product["stockLevels"])
    return {product["name"]: tuple(product[name] for name in field_names) for product in products}
