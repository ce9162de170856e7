"""Reads the products of a table. It knows nothing of the catalog."""

import re
from collections import defaultdict
from collections.abc import Callable, Collection, Iterator
from dataclasses import dataclass, field
from functools import cache
from typing import Any

from shoplark.core.errors import InvalidInputError
from shoplark.product_imports.cells import (
    CellError,
    NumberReader,
    check_cell,
    find_decimal_separator,
    read_code,
    read_flag,
    read_text,
)
from shoplark.product_imports.columns import (
    find_candidate_columns,
    find_group_column,
    find_option_columns,
    normalize_header,
    remove_unit,
)
from shoplark.product_imports.schemas import ColumnMapping, ImportColumn, ImportField, ImportLayout
from shoplark.product_imports.tables import Cell, InvalidCell, SheetRow, Table, format_cell

FIELD_LABELS = {
    ImportField.name_: "name",
    ImportField.sku: "SKU",
    ImportField.price: "price",
    ImportField.cost: "cost",
    ImportField.stock: "stock",
    ImportField.barcode: "barcode",
    ImportField.category: "category",
    ImportField.low_stock_at: "low-stock level",
    ImportField.track_stock: "stock tracking",
    ImportField.archived: "archived value",
}
TEXT_FIELDS = (ImportField.name_, ImportField.category)
AMOUNT_FIELDS = (ImportField.price, ImportField.cost)
QTY_FIELDS = (ImportField.stock, ImportField.low_stock_at)
# Loyverse and Shopify fill these only on the first row of an item's variants.
INHERITED_FIELDS = (ImportField.name_, ImportField.category, ImportField.track_stock)
# What Square and Shopify call the only variant of an item.
DEFAULT_OPTIONS = ("", "regular", "default title")
EMPTY_VALUES = {"", "-", "\N{EN DASH}", "\N{EM DASH}", "n/a", "N/A", "null", "NULL"}
TOTAL_LABEL = re.compile(r"((grand |sub-? ?)?totals?|sum):?", re.IGNORECASE)
SHORTENED_UPC = re.compile(r"[0-9]{11}")
MAX_QUOTED_LENGTH = 60


@dataclass
class ParsedRow:
    number: int
    name: str
    values: dict[ImportField, Any] = field(default_factory=dict)  # Without the empty cells.
    notes: list[str] = field(default_factory=list)
    errors: list[str] = field(default_factory=list)


def shorten_cell(cell: Cell) -> str:
    return format_cell(cell)[:MAX_QUOTED_LENGTH]


def resolve_layout(
    table: Table, chosen_mapping: ColumnMapping, location_names: Collection[str]
) -> ImportLayout:
    """Complete `chosen_mapping` from the headers. A refusal carries the layout, for the user to fix."""
    headers = list(map(normalize_header, table.headers))
    headers_without_units = [normalize_header(remove_unit(header)) for header in table.headers]
    candidates = {
        name: find_candidate_columns(headers, name, location_names)
        or find_candidate_columns(headers_without_units, name)
        for name in ImportField
    }
    mapping = {
        name: indexes[0] if len(indexes) == 1 else None for name, indexes in candidates.items()
    } | chosen_mapping
    columns = [
        ImportColumn(
            header=shorten_cell(header),
            example=shorten_cell(
                next((cell for row in table.rows[:20] if (cell := row.get_cell(index)) != ""), "")
            ),
        )
        for index, header in enumerate(table.headers)
    ]
    layout = ImportLayout(columns=columns, mapping=mapping)

    # Existing products can be updated by their SKU alone.
    required_fields = () if mapping[ImportField.sku] is not None else (ImportField.name_, ImportField.price)
    for name, index in mapping.items():
        if index is None and name not in chosen_mapping and candidates[name]:
            message = f"Several columns could be the {FIELD_LABELS[name]}. Choose one."
        elif (index is None and name in required_fields) or (index or 0) >= len(columns):
            message = f"No column for the {FIELD_LABELS[name]} was found. Choose one."
        else:
            continue
        raise InvalidInputError("column_required", message, details=layout.model_dump(mode="json"))
    return layout


def get_filled_cells(row: SheetRow, mapping: ColumnMapping) -> dict[ImportField, Cell]:
    cells = {name: row.get_cell(index) for name, index in mapping.items() if index is not None}
    return {name: cell for name, cell in cells.items() if cell not in EMPTY_VALUES}


def build_variant_name(item_name: Cell, options: list[Cell]) -> Cell:
    parts = [item_name, *(cell for cell in options if format_cell(cell).casefold() not in DEFAULT_OPTIONS)]
    return next((cell for cell in parts if isinstance(cell, InvalidCell)), " ".join(map(format_cell, parts)))


def iterate_product_cells(
    table: Table, mapping: ColumnMapping
) -> Iterator[tuple[SheetRow, dict[ImportField, Cell]]]:
    """Yield each product's row and filled cells. A variant is a product, named after its item and options."""
    headers = list(map(normalize_header, table.headers))
    group_column, option_columns = find_group_column(headers), find_option_columns(headers)
    # Shopify adds a row without any of the fields for each further image.
    filled_rows = [(row, cells) for row in table.rows if (cells := get_filled_cells(row, mapping))]
    cells_by_group: defaultdict[Cell, dict[ImportField, Cell]] = defaultdict(dict)
    for row, cells in reversed(filled_rows):
        if group := row.get_cell(group_column):
            cells_by_group[group] |= {name: cells[name] for name in INHERITED_FIELDS if name in cells}
    for row, own_cells in filled_rows:
        cells = cells_by_group[row.get_cell(group_column)] | own_cells
        if option_columns and ImportField.name_ in cells:
            options = list(map(row.get_cell, option_columns))
            cells[ImportField.name_] = build_variant_name(cells[ImportField.name_], options)
        yield row, cells


def find_row_error(row: SheetRow, cells: dict[ImportField, Cell]) -> str | None:
    if row.has_extra_cells:
        return "The row has more cells than the header. A value may contain the separator."
    labels = [
        cells[name] for name in (ImportField.name_, ImportField.sku, ImportField.barcode) if name in cells
    ]
    if labels and all(TOTAL_LABEL.fullmatch(format_cell(label)) for label in labels):
        return "This looks like a row of totals. If it’s a product, give it a SKU."
    return None


def list_warnings(table: Table, cells: dict[ImportField, Cell]) -> list[str]:
    notes = [
        f"The {FIELD_LABELS[name]} runs over several lines. Check that it holds no other product."
        for name, cell in cells.items()
        if isinstance(cell, str) and ("\n" in cell or "\r" in cell)
    ]
    if SHORTENED_UPC.fullmatch(format_cell(cells.get(ImportField.barcode, ""))):
        notes.append("The barcode has 11 digits. A spreadsheet may have dropped a 0 from its start.")
    if not table.is_unicode and not all(format_cell(cells.get(name, "")).isascii() for name in TEXT_FIELDS):
        notes.append("If these letters look wrong, save the file as “CSV UTF-8” first.")
    return notes


def parse_rows(table: Table, mapping: ColumnMapping, currency: str) -> list[ParsedRow]:
    number_cells = (row.get_cell(mapping[name]) for row in table.rows for name in AMOUNT_FIELDS + QTY_FIELDS)
    numbers = NumberReader(currency, find_decimal_separator(number_cells, currency))
    readers: dict[ImportField, Callable[[Cell], Any]] = {
        **dict.fromkeys(TEXT_FIELDS, read_text),
        **dict.fromkeys((ImportField.sku, ImportField.barcode), read_code),
        **dict.fromkeys((ImportField.track_stock, ImportField.archived), read_flag),
        **dict.fromkeys(AMOUNT_FIELDS, cache(numbers.read_amount)),
        **dict.fromkeys(QTY_FIELDS, cache(numbers.read_qty)),
    }

    parsed_rows = []
    for row, cells in iterate_product_cells(table, mapping):
        parsed_row = ParsedRow(
            row.number, shorten_cell(cells.get(ImportField.name_, cells.get(ImportField.sku, "")))
        )
        parsed_rows.append(parsed_row)
        if row_error := find_row_error(row, cells):
            parsed_row.errors.append(row_error)
            continue
        parsed_row.notes = list_warnings(table, cells)
        for name, cell in cells.items():
            try:
                check_cell(cell)
                parsed_row.values[name] = readers[name](cell)
            except CellError as error:
                parsed_row.errors.append(f"The {FIELD_LABELS[name]} “{shorten_cell(cell)}” {error}")
    return parsed_rows
