"""Invented products under the columns that other systems export."""

import pytest

from tests.support.imports import get_counts, get_refusals, import_file, read_catalog, read_sample


async def test_square_export(shop):
    result = await import_file(shop, read_sample("square"))

    assert await read_catalog(shop, "sku", "price", "cost", "stock", "lowStockAt", "barcode") == {
        "Oolong Tin 100 g": ("LL-001", "14.00", "6.20", 19, 5, "036000291452"),
        "Oolong Tin 250 g": ("LL-002", "29.00", "13.10", 0, 0, None),
        'Teapot, 6" glass': ("00123", "1028.00", "0.00", 3, 0, None),
    }
    assert {row["rowNumber"]: row["messages"] for row in result["rows"] if row["messages"]} == {
        3: ["The stock of -2 becomes 0."],
        5: ["The price “variable” isn’t a number."],
    }


async def test_loyverse_export(shop):
    await import_file(shop, read_sample("loyverse"))

    assert await read_catalog(shop, "category", "price", "trackStock", "stock", "lowStockAt") == {
        "Milk Tea Small": ("Drinks", "4.50", False, 0, 0),
        "Milk Tea Large": ("Drinks", "5.50", False, 0, 0),
        "绿茶": ("Loose leaf", "12.50", True, 13, 4),
    }


async def test_shopify_export(shop):
    result = await import_file(shop, read_sample("shopify"))

    assert get_counts(result) == {"new": 3}
    assert await read_catalog(shop, "category", "price", "stock", "barcode") == {
        "Tote Bag Blue": ("Gifts", "9.00", 16, "036000291469"),
        "Tote Bag Sand": ("Gifts", "9.00", 7, None),
        "Tea Strainer": ("Gifts", "6.50", 40, None),
    }


async def test_semicolon_file_from_excel(shop):
    result = await import_file(shop, read_sample("excel-semicolon"))

    assert await read_catalog(shop, "price", "cost") == {
        "Thé crème": ("12.50", "4.10"),
        "Samovar": ("1249.00", "610.00"),
    }
    assert "The barcode “4,00638E+12” has lost digits" in get_refusals(result)[7]


@pytest.mark.parametrize("name", ["square", "loyverse", "shopify", "excel-semicolon"])
async def test_same_file_twice_changes_nothing(api, shop, name):
    await import_file(shop, read_sample(name))
    expected_tables = await api.dump_tables()

    await import_file(shop, read_sample(name), replacesStock=True)

    assert await api.dump_tables() == expected_tables


async def test_preview_writes_nothing_and_predicts_the_import(api, shop):
    expected_tables = await api.dump_tables()

    preview = await import_file(shop, read_sample("square"), dryRun=True)

    assert await api.dump_tables() == expected_tables
    assert await import_file(shop, read_sample("square")) == preview | {"dryRun": False}
