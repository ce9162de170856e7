from tests.support.activities import build_item
from tests.support.api import get_json, read_json
from tests.support.shop import create_shop


async def get_templates(shop, store=None):
    response = await get_json(shop.owner, "/activity-templates", storeId=(store or shop.store)["id"])
    return {template["kind"]: template for template in response["templates"]}


async def get_terms(shop, kind):
    template = (await get_templates(shop))[kind]
    return template["items"], template["price"], template["cap"]


async def test_flash_sale_offers_the_best_seller_up_to_its_stock(shop, product, untracked_product):
    await shop.create_sale(untracked_product)
    await shop.create_sale(product, qty=3)

    assert await get_terms(shop, "flash_sale") == ([build_item(product)], "11.20", 7)


async def test_bundle_combines_the_top_products(shop, product, untracked_product):
    await shop.create_sale(product)

    assert await get_terms(shop, "bundle") == (
        [build_item(product), build_item(untracked_product)],
        "16.15",
        9,
    )


async def test_clearance_offers_all_of_the_slowest_stock(shop, product):
    slow_product = await shop.create_product(name="Teapot", price="30.00", stock_qty=80)
    await shop.create_sale(product)

    assert await get_terms(shop, "clearance") == ([build_item(slow_product)], "21.00", 80)


async def test_voided_and_old_sales_do_not_make_a_best_seller(shop, product, untracked_product, set_time):
    set_time("2025-01-01T12:00Z")
    await shop.create_sale(product)
    set_time("2025-03-01T12:00Z")
    await shop.void_sale(await shop.create_sale(product))
    await shop.create_sale(untracked_product)

    assert await get_terms(shop, "flash_sale") == ([build_item(untracked_product)], "4.00", 50)


async def test_store_without_a_sellable_product_gets_no_template(shop, other_store):
    await shop.create_product(stock_qty=5)
    await shop.create_product(price="0", trackStock=False)
    await shop.update_product(await shop.create_product(trackStock=False), archived=True)

    assert await get_templates(shop, other_store) == {}


async def test_every_template_lacks_only_a_cover(api):
    shop = await create_shop(api, currency="JPY")
    for price in ("333", "1"):
        await shop.create_product(name="茶" * 120, price=price, cost="0", stock_qty=5)

    templates = (await get_templates(shop)).values()

    drafts = [read_json(await shop.owner.post("/activities", json=template)) for template in templates]
    assert [blocker["field"] for draft in drafts for blocker in draft["publishBlockers"]] == ["coverPath"] * 3
