import pytest

from tests.support.api import get_json, list_values, read_json, read_refusal
from tests.support.requests import build_sale_line, build_sale_request

SALE_ID_OF_7F3A_91KD = "5b1e7c52-90aa-4d3e-b1f4-a13bc6a4866d"


@pytest.fixture(autouse=True)
async def first_sale(shop, untracked_product):
    """The owner's cash sale of a Chai Latte in the first store, which each filter has to exclude."""
    return await shop.create_sale(untracked_product)


async def list_sale_ids(client, **params):
    return await list_values(client, "/sales", "id", **params)


async def test_sales_are_listed_newest_first(shop, owner, product, first_sale):
    sale = await shop.create_sale(product)

    assert await list_sale_ids(owner) == [sale["id"], first_sale["id"]]


async def test_date_filter_covers_whole_local_days(shop, owner, product, set_time):
    sale_ids = []
    for local_time in ("03-30T23:59", "03-31T00:00", "03-31T20:30", "04-01T00:00"):
        set_time(f"2025-{local_time}-04:00")
        sale_ids.append((await shop.create_sale(product))["id"])

    listed_ids = await list_sale_ids(owner, **{"from": "2025-03-31", "to": "2025-03-31"})

    assert listed_ids == [sale_ids[2], sale_ids[1]]


async def test_reversed_date_range_is_rejected(owner):
    response = await owner.get("/sales?from=2025-03-31&to=2025-03-30")

    assert read_refusal(response) == (422, "invalid_range")


async def test_sales_are_filtered_by_store(shop, owner, untracked_product, other_store):
    sale = await shop.create_sale(untracked_product, store=other_store)

    assert await list_sale_ids(owner, storeId=other_store["id"]) == [sale["id"]]


async def test_sales_are_filtered_by_a_former_cashier(shop, owner, cashier, product):
    sale = await shop.create_sale(product, client=cashier)
    await shop.deactivate_member(cashier)

    assert await list_sale_ids(owner, cashierId=cashier.account["id"]) == [sale["id"]]


async def test_payment_filter_matches_any_part_of_a_split_payment(shop, owner, product):
    payments = [{"method": "cash", "amount": "10.00"}, {"method": "card", "amount": "4.00"}]
    sale = await shop.create_sale(product, payments=payments)

    assert await list_sale_ids(owner, payment="card") == [sale["id"]]


async def test_sales_are_filtered_by_channel(owner, first_sale):
    assert await list_sale_ids(owner, channel="offline") == [first_sale["id"]]
    assert await list_sale_ids(owner, channel="online") == []


async def test_sales_are_filtered_by_status(shop, owner, product, first_sale):
    voided_sale = await shop.void_sale(await shop.create_sale(product))

    assert await list_sale_ids(owner, status="voided") == [voided_sale["id"]]
    assert await list_sale_ids(owner, status="completed") == [first_sale["id"]]


async def test_flagged_filter_matches_price_mismatch_or_another_sender(shop, owner, cashier, product):
    mispriced_sale = await shop.create_sale(product | {"price": "13.00"}, isQueued=True)
    relayed_sale = await shop.create_sale(product, isQueued=True, authorId=cashier.account["id"])

    assert await list_sale_ids(owner, isFlagged=True) == [relayed_sale["id"], mispriced_sale["id"]]


@pytest.mark.parametrize("search", ["7F3A-91KD", "7f3a91kd", "#7F3A", "7f3a 9l"])
async def test_search_matches_receipt_code_as_typed(shop, owner, product, search):
    await shop.create_sale(product, id=SALE_ID_OF_7F3A_91KD)

    assert await list_sale_ids(owner, search=search) == [SALE_ID_OF_7F3A_91KD]


@pytest.mark.parametrize("search", ["sencha", "cha Gre", "tn-7", "0036000291452"])
async def test_search_matches_product_name_sku_or_barcode(shop, owner, search):
    product = await shop.create_product(name="Sencha Green", sku="TN-7", barcode="036000291452", stock_qty=1)
    sale = await shop.create_sale(product)

    assert await list_sale_ids(owner, search=search) == [sale["id"]]


@pytest.mark.parametrize("search", ["umbrella", "%", "_", "\\"])
async def test_search_without_match_is_empty(owner, search):
    assert await list_sale_ids(owner, search=search) == []


async def test_search_pages_hold_a_sale_with_several_matching_lines_once(shop, owner, product):
    requests = [build_sale_request(shop.store, [build_sale_line(product)] * 3) for _ in range(3)]
    sale_ids = [read_json(await owner.post("/sales", json=request))["id"] for request in requests]

    page = await get_json(owner, "/sales", search="oolong", limit=2)

    assert [sale["id"] for sale in page["items"]] == [sale_ids[2], sale_ids[1]]
    assert await list_sale_ids(owner, search="oolong", limit=1, cursor=page["nextCursor"]) == [sale_ids[0]]


async def test_search_with_filter_finds_a_sale_behind_newer_matches(shop, owner, product):
    voided_sale = await shop.void_sale(await shop.create_sale(product))
    for _ in range(3):
        await shop.create_sale(product)

    assert await list_sale_ids(owner, search="oolong", status="voided", limit=1) == [voided_sale["id"]]


async def test_search_does_not_match_receipt_of_another_company(other_shop, first_sale):
    assert await list_sale_ids(other_shop.owner, search=first_sale["receiptCode"]) == []


async def test_cashier_cannot_read_sales_of_another_store(shop, other_store, first_sale):
    cashier = await shop.add_member("cashier", store=other_store)

    assert await list_sale_ids(cashier) == []
    assert await list_sale_ids(cashier, search="chai") == []
    assert read_refusal(await cashier.get(f"/sales/{first_sale['id']}")) == (403, "wrong_store")
    assert read_refusal(await cashier.get(f"/sales?storeId={shop.store['id']}")) == (403, "wrong_store")


async def test_costs_are_absent_from_every_sale_response_for_cashier(shop, cashier, product):
    request = shop.build_sale_request(product)

    responses = [
        await cashier.post("/sales", json=request),
        await cashier.post("/sales", json=request),
        await cashier.get(f"/sales/{request['id']}"),
        await cashier.get("/sales"),
    ]

    assert "cost" not in str([read_json(response) for response in responses]).lower()


async def test_cashier_list_omits_staff_of_other_stores(shop, cashier, other_store):
    await shop.add_member("cashier", store=other_store, full_name="Jon Kim")

    assert await list_values(cashier, "/cashiers", "fullName") == ["Ana Ruiz", "Sam Patel"]
