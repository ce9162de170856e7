"""Which product a row refers to, and what it changes."""

import pytest

from tests.support.finance import build_dates, request_report
from tests.support.imports import get_counts, get_refusals, import_file, read_catalog

AWKWARD_PRODUCTS = [
    {"name": "=1+1", "sku": "00123", "barcode": "036000291452", "category": "@home"},
    {"name": 'Tea, 6" tin', "sku": "1E+5", "lowStockAt": 4},
    {"name": "绿茶", "sku": "A  1", "price": "1249.00"},
    {"name": "'=quoted", "sku": "3-14", "archived": True},
    {"name": "Total", "sku": "-", "trackStock": False},
]
EXPORTED_FIELDS = (
    "sku",
    "barcode",
    "category",
    "price",
    "cost",
    "lowStockAt",
    "trackStock",
    "archived",
    "stock",
)


@pytest.fixture
async def awkward_products(shop, product):
    for fields in AWKWARD_PRODUCTS:
        await shop.create_product(**fields)


async def export_stock(shop):
    return (await request_report(shop.owner, "stock", build_dates("2020-01-01", "2120-01-01"))).content


async def test_export_followed_by_import_changes_nothing(api, shop, awkward_products):
    await shop.create_sale(await shop.create_product(name="Oversold\n  tea"), isQueued=True)
    expected_tables = await api.dump_tables()

    result = await import_file(shop, await export_stock(shop), replacesStock=True)

    assert (get_counts(result), result["stockDifferenceCount"]) == ({"unchanged": 7}, 0)
    assert await api.dump_tables() == expected_tables


async def test_export_recreates_the_catalog_in_another_company(shop, other_shop, awkward_products):
    await import_file(other_shop, await export_stock(shop))

    assert await read_catalog(other_shop, *EXPORTED_FIELDS) == await read_catalog(shop, *EXPORTED_FIELDS)


async def test_sku_matches_in_any_case_and_empty_cells_keep_their_values(shop):
    await shop.create_product(sku="LL-1")

    [row] = (await import_file(shop, "SKU,Name,Price,Cost\nll-1,,15,\n"))["rows"]

    assert row["changes"] == [{"field": "price", "oldValue": "14.00", "newValue": "15.00"}]
    assert await read_catalog(shop, "sku", "price", "cost") == {"Oolong Tin": ("LL-1", "15.00", "6.20")}


async def test_dropped_leading_zeros_neither_duplicate_nor_change_a_product(shop):
    await shop.create_product(sku="00123", barcode="036000291452")

    result = await import_file(shop, "SKU,Name,Barcode,Price\n123,Oolong Tin,36000291452,14\n")

    assert get_counts(result) == {"unchanged": 1}


@pytest.mark.parametrize("row", ["OOLONG TIN,,15", "Renamed,0036000291452,15"])
async def test_row_without_a_sku_matches_by_barcode_or_name(shop, row):
    await shop.create_product(barcode="036000291452")

    assert get_counts(await import_file(shop, f"Name,Barcode,Price\n{row}\n")) == {"changed": 1}


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("n-1,Mug,,2", "Row 2 is the same product. Give each its own SKU."),
        ("N-2,Mug,555,2", "Pot already uses 555."),
        ("N-2,Mug,ll-1,2", "Oolong Tin already uses ll-1."),
        ("N-2,Mug,,", "A new product needs a price."),
        ("N-2,,,2", "A new product needs a name."),
        (",Oolong Tin,,2", "Several products have this name. Add the SKU of the one you mean."),
    ],
)
async def test_conflicting_row_is_refused_and_the_others_are_imported(shop, product, row, expected_message):
    await shop.create_product(sku="LL-1")

    result = await import_file(shop, f"SKU,Name,Barcode,Price\nN-1,Pot,555,1\n{row}\n")

    assert get_refusals(result) == {3: expected_message}
    assert (await read_catalog(shop)).keys() == {"Oolong Tin", "Pot"}


async def test_category_joins_its_existing_spelling(shop):
    await shop.create_product(category="Loose leaf")

    await import_file(shop, "Name,Price,Category\nSencha,1,LOOSE LEAF\nMug,1,Gifts\nPot,1,gifts\n")

    assert set((await read_catalog(shop, "category")).values()) == {("Loose leaf",), ("Gifts",)}
