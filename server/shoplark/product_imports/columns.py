"""Recognizes columns by the headers of our stock report, Square, Loyverse, Shopify and hand-made lists."""

import re
from collections.abc import Collection, Iterable, Sequence

from shoplark.product_imports.schemas import ImportField

# In order of preference, as `normalize_header` returns them.
ENGLISH_ALIASES = {
    ImportField.name_: ["name", "item name", "product name", "title", "product title", "product", "item"],
    ImportField.sku: ["sku", "variant sku", "item code", "product code", "item number", "code"],
    ImportField.price: [
        "price",
        "variant price",
        "default price",
        "selling price",
        "sales price",
        "retail price",
        "unit price",
    ],
    ImportField.cost: [
        "cost",
        "default unit cost",
        "cost per item",
        "unit cost",
        "cost price",
        "purchase price",
    ],
    ImportField.stock: [
        "stock",
        "variant inventory qty",
        "inventory quantity",
        "current quantity",
        "in stock",
        "stock quantity",
        "stock qty",
        "quantity on hand",
        "on hand",
        "quantity",
        "qty",
    ],
    ImportField.barcode: ["barcode", "variant barcode", "bar code", "gtin", "ean", "ean13", "ean 13", "upc"],
    ImportField.category: ["category", "categories", "custom product type", "product type", "type"],
    ImportField.low_stock_at: ["low stock at", "low stock", "stock alert count", "reorder point"],
    ImportField.track_stock: ["track stock", "track inventory"],
    ImportField.archived: ["archived"],
}
# German, French and Spanish. A word with two meanings, such as "Artikel" or "Nombre", is left to the user.
TRANSLATED_ALIASES = {
    ImportField.name_: [
        *("artikelname", "produktname", "artikelbezeichnung", "bezeichnung"),
        *("nom du produit", "nom", "désignation", "libellé", "nombre del producto"),
    ],
    ImportField.sku: ["artikelnummer", "artikel nr", "art nr", "code article", "référence", "referencia"],
    ImportField.price: [
        "verkaufspreis",
        "preis",
        "prix de vente",
        "prix",
        "precio de venta",
        "pvp",
        "precio",
    ],
    ImportField.cost: ["einkaufspreis", "prix d achat", "coût", "precio de compra", "coste", "costo"],
    ImportField.stock: ["bestand", "lagerbestand", "quantité", "existencias", "cantidad"],
    ImportField.barcode: ["strichcode", "code barres", "code barre", "código de barras"],
    ImportField.category: ["kategorie", "warengruppe", "catégorie", "categoría"],
    ImportField.low_stock_at: ["mindestbestand", "stock minimum", "stock mínimo"],
}
HEADER_ALIASES = {field: ENGLISH_ALIASES[field] + TRANSLATED_ALIASES.get(field, []) for field in ImportField}
# Square and Loyverse repeat these for each location, followed by its name.
LOCATION_PREFIXES = {
    ImportField.price: ["price"],
    ImportField.stock: ["current quantity", "in stock"],
    ImportField.low_stock_at: ["stock alert count", "low stock"],
}
GROUP_HEADERS = ["handle", "url handle"]
OPTION_HEADER = re.compile(r"variation name|option ?[1-3] value")


def normalize_header(header: str) -> str:
    """Return "in stock harbor" for "In stock [Harbor]" or "inStock_Harbor"."""
    spaced_header = re.sub(r"(?<=[a-z])(?=[A-Z])", " ", header)
    return " ".join(re.findall(r"[^\W_]+", spaced_header.casefold()))


def remove_unit(header: str) -> str:
    """Return "Cost " for "Cost (USD)"."""
    return header.partition("(")[0]


def find_candidate_columns(
    headers: Sequence[str], field: ImportField, location_names: Collection[str] = ()
) -> list[int]:
    """Return the indexes of the normalized `headers` that fit `field` best. Several are ambiguous."""
    prefixes = LOCATION_PREFIXES.get(field, [])
    location_aliases = [
        f"{prefix} {normalize_header(name)}" for prefix in prefixes for name in location_names
    ]
    # Square leaves a location's price empty unless it differs from the general one.
    for alias in HEADER_ALIASES[field] + location_aliases:
        if alias in headers:
            return [index for index, header in enumerate(headers) if header == alias]
    return [
        index
        for index, header in enumerate(headers)
        if header.startswith(tuple(f"{prefix} " for prefix in prefixes))
    ]


def count_known_headers(cells: Iterable[str]) -> int:
    headers = {normalize_header(remove_unit(cell)) for cell in cells}
    return sum(not headers.isdisjoint(aliases) for aliases in HEADER_ALIASES.values())


def find_group_column(headers: Sequence[str]) -> int | None:
    """Return the column whose value the variants of one item share."""
    return next((index for index, header in enumerate(headers) if header in GROUP_HEADERS), None)


def find_option_columns(headers: Sequence[str]) -> list[int]:
    return [index for index, header in enumerate(headers) if OPTION_HEADER.fullmatch(header)]
