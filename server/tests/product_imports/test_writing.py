import asyncio

import pytest

from shoplark.core.middleware import MAX_BODY_BYTES_BY_PATH
from shoplark.product_imports import responses, service, writing
from tests.support.api import get_json, list_values, read_refusal
from tests.support.finance import select_fields
from tests.support.imports import get_counts, import_file, read_catalog, request_import
from tests.support.requests import build_product_request
from tests.support.sockets import TIMEOUT_SECONDS

MUG_FILE = "SKU,Name,Price,Cost,Stock\nM-1,Mug,8,3,12\n"


async def test_opening_stock_is_received_at_the_cost_in_the_file(shop):
    await import_file(shop, MUG_FILE)

    [move] = await shop.list_moves()

    assert select_fields(move, "kind", "delta", "unitCost") == ("receive", 12, "3.00")


async def test_stock_of_an_existing_product_stays_by_default(shop, product):
    result = await import_file(shop, f"SKU,Stock\n{product['sku']},4\n")

    assert (get_counts(result), result["stockDifferenceCount"]) == ({"unchanged": 1}, 1)
    assert await shop.get_stock_qty(product) == 10


@pytest.mark.parametrize(("qty", "expected_delta"), [(4, -6), (-2, -10)])
async def test_replaced_stock_is_a_count(shop, product, qty, expected_delta):
    await import_file(shop, f"SKU,Stock\n{product['sku']},{qty}\n", replacesStock=True)

    assert [move["delta"] for move in await shop.list_moves(kind="count")] == [expected_delta]


async def test_every_batch_is_written(shop, monkeypatch):
    monkeypatch.setattr(writing, "BATCH_ROW_COUNT", 2)
    await import_file(shop, "Name,Price\nA,1\nB,1\nC,1\n")

    await import_file(shop, "Name,Price,Stock\nA,1,1\nB,1,2\nC,1,3\n", replacesStock=True)

    assert await read_catalog(shop, "stock") == {"A": (1,), "B": (2,), "C": (3,)}


async def test_rows_can_change_different_fields(shop):
    await import_file(shop, "SKU,Name,Price,Cost,Category\nA,A,1,1,Tea\nB,B,1,1,Tea\n")

    await import_file(shop, "SKU,Price,Cost,Track stock\nA,2,,\nB,,0,no\n")

    assert await read_catalog(shop, "price", "cost", "trackStock", "category") == {
        "A": ("2.00", "1.00", True, "Tea"),
        "B": ("1.00", "0.00", False, "Tea"),
    }


async def test_devices_receive_new_and_changed_products_as_a_delta(shop, owner, product):
    sync_token = (await get_json(owner, "/catalog"))["syncToken"]

    await import_file(shop, f"{MUG_FILE}{product['sku']},,15,,\n")

    assert set(await list_values(owner, "/catalog", "price", syncToken=sync_token)) == {"8.00", "15.00"}


async def test_changed_barcode_is_reserved_in_all_its_spellings(shop, owner, product):
    await import_file(shop, f"SKU,Barcode\n{product['sku']},036000291452\n")

    response = await owner.post("/products", json=build_product_request(barcode="0036000291452"))

    assert read_refusal(response) == (409, "duplicate_barcode")


async def test_failure_part_way_writes_nothing(api, shop, product, monkeypatch):
    async def fail_counts(*_):
        raise RuntimeError("Injected failure")

    monkeypatch.setattr(writing, "record_counts", fail_counts)
    expected_tables = await api.dump_tables()

    with pytest.raises(RuntimeError, match="Injected failure"):
        await request_import(shop, f"{MUG_FILE}{product['sku']},,15,,4\n", replacesStock=True)

    assert await api.dump_tables() == expected_tables


async def test_concurrent_imports_of_one_file_create_each_product_once(shop):
    results = await asyncio.gather(*(import_file(shop, MUG_FILE) for _ in range(3)))

    assert sum(result["newCount"] for result in results) == 1
    assert await read_catalog(shop, "stock") == {"Mug": (12,)}


async def test_sale_does_not_wait_for_an_import_that_changes_its_product(shop, product, monkeypatch):
    async def write_plan_and_sell(*arguments):
        await writing.write_plan(*arguments)
        await asyncio.wait_for(shop.create_sale(product), TIMEOUT_SECONDS)

    monkeypatch.setattr(service, "write_plan", write_plan_and_sell)

    await import_file(shop, f"SKU,Barcode\n{product['sku']},555\n")

    assert await read_catalog(shop, "barcode", "stock") == {"Oolong Tin": ("555", 9)}


async def test_long_preview_counts_every_row_and_lists_those_with_messages_first(shop, monkeypatch):
    monkeypatch.setattr(responses, "MAX_LISTED_ROWS", 2)

    result = await import_file(shop, "Name,Price,Stock\nA,1,1\nB,1,1\nC,1,-1\n", dryRun=True)

    assert (result["newCount"], [row["name"] for row in result["rows"]]) == (3, ["C", "A"])


async def test_manager_imports_only_into_their_own_warehouse(shop, manager, other_store):
    response = await request_import(shop, MUG_FILE, client=manager, store=other_store)

    assert read_refusal(response) == (403, "wrong_store")
    assert get_counts(await import_file(shop, MUG_FILE, client=manager)) == {"new": 1}


async def test_cashier_cannot_preview(shop, cashier):
    response = await request_import(shop, MUG_FILE, client=cashier, dryRun=True)

    assert read_refusal(response) == (403, "permission_denied")


async def test_file_past_the_size_limit_is_refused(shop):
    response = await request_import(shop, b"a" * (MAX_BODY_BYTES_BY_PATH["/product-imports"] + 1))

    assert read_refusal(response) == (413, "request_too_large")
