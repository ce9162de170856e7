import pytest

from shoplark.product_imports.csv_files import read_csv
from tests.product_imports.reading import catch_refusal, list_results, parse_table
from tests.support.api import read_refusal
from tests.support.imports import import_file, read_catalog, request_import

TWO_LOCATIONS = b"Name,Price,Price Harbor,In stock [Mall],In stock [Harbor]\nTea,4.50,,3,7\n"


async def test_warehouse_selects_its_stock_column_beside_the_general_price(shop, other_store):
    await import_file(shop, TWO_LOCATIONS, store=other_store)

    price, [level] = (await read_catalog(shop, "price", "stockLevels"))["Tea"]
    assert (price, level["warehouseId"], level["qty"]) == ("4.50", other_store["warehouseId"], 7)


@pytest.mark.parametrize(
    "header",
    [
        "Art.-Nr.;Bezeichnung;Verkaufspreis;Einkaufspreis;Bestand;Kategorie",
        "Référence;Désignation;Prix de vente;Prix d’achat;Quantité;Catégorie",
        "Referencia;Nombre del producto;PVP;Coste;Existencias;Categoría",
    ],
)
def test_german_french_and_spanish_headers_are_recognized(header):
    results = list_results(read_csv(f"{header}\nT-1;Sencha;4,50;2,10;8;Tea\n".encode()))

    assert results == [
        {"sku": "T-1", "name": "Sencha", "price": "4.50", "cost": "2.10", "stock": "8", "category": "Tea"}
    ]


def test_ambiguous_column_is_not_guessed():
    refusal = catch_refusal(parse_table, read_csv(TWO_LOCATIONS))

    assert refusal.message == "Several columns could be the stock. Choose one."


async def test_refusal_for_a_missing_column_lists_the_columns(shop):
    response = await request_import(shop, "Artikel;Preis\nTee;4,50\n")

    assert read_refusal(response) == (422, "column_required")
    assert response.json()["details"]["columns"] == [
        {"header": "Artikel", "example": "Tee"},
        {"header": "Preis", "example": "4,50"},
    ]


async def test_mapping_replaces_or_leaves_out_recognized_columns(shop):
    await import_file(shop, "Name,Price,Offer,Stock\nTea,4.50,3.90,8\n", mapping={"price": 2, "stock": None})

    assert await read_catalog(shop, "price", "stock") == {"Tea": ("3.90", 0)}


async def test_mapping_beyond_the_last_column_is_refused(shop):
    response = await request_import(shop, "Name,Price\nTea,4.50\n", mapping={"cost": 2})

    assert read_refusal(response) == (422, "column_required")


def test_variant_finds_its_item_in_a_later_row():
    rows = parse_table(read_csv(b"Handle,Title,Option1 Value,Price\ntote,,Sand,9\ntote,Tote,Blue,9\n"))

    assert [row.name for row in rows] == ["Tote Sand", "Tote Blue"]
