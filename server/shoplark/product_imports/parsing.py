"""Reads the products of a table. It knows nothing of the catalog."""

from collections.abc import Callable, Collection, Iterator
from dataclasses import dataclass, field
from typing import Any

from shoplark.core.errors import InvalidInputError
from shoplark.product_imports.cells import (
    CellError,
    NumberReader,
    find_decimal_separator,
    format_cell,
    read_code,
    read_flag,
    read_text,
)
from shoplark.product_imports.columns import (
    find_candidate_columns,
    find_group_column,
    find_option_columns,
    normalize_header,
)
from shoplark.product_imports.schemas import ColumnMapping, ImportColumn, ImportField, ImportLayout
from shoplark.product_imports.tables import Cell, SheetRow, Table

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
AMOUNT_FIELDS = (ImportField.price, ImportField.cost)
QTY_FIELDS = (ImportField.stock, ImportField.low_stock_at)
# Loyverse and Shopify fill these only on the first row of an item's variants.
INHERITED_FIELDS = (ImportField.name_, ImportField.category, ImportField.track_stock)
# What Square and Shopify call the only variant of an item.
DEFAULT_OPTIONS = ("", "regular", "default title")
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
    candidates = {name: find_candidate_columns(headers, name, location_names) for name in ImportField}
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


def iterate_product_cells(
    table: Table, mapping: ColumnMapping
) -> Iterator[tuple[SheetRow, dict[ImportField, Cell]]]:
    """Yield each product's row and filled cells. A variant is a product, named after its item and options."""
    headers = list(map(normalize_header, table.headers))
    group_column, option_columns = find_group_column(headers), find_option_columns(headers)
    cells_by_group: dict[Cell, dict[ImportField, Cell]] = {}
    for row in table.rows:
        cells = {name: cell for name, index in mapping.items() if (cell := row.get_cell(index)) != ""}
        if not cells:
            continue  # Shopify adds such a row for each further image.
        if group := row.get_cell(group_column):
            cells = (
                cells_by_group.setdefault(
                    group, {name: cells[name] for name in INHERITED_FIELDS if name in cells}
                )
                | cells
            )
        options = [
            text
            for index in option_columns
            if (text := format_cell(row.get_cell(index))).casefold() not in DEFAULT_OPTIONS
        ]
        if ImportField.name_ in cells:
            cells[ImportField.name_] = " ".join([format_cell(cells[ImportField.name_]), *options])
        yield row, cells


def parse_rows(table: Table, mapping: ColumnMapping, currency: str) -> list[ParsedRow]:
    number_cells = (row.get_cell(mapping[name]) for row in table.rows for name in AMOUNT_FIELDS + QTY_FIELDS)
    numbers = NumberReader(currency, find_decimal_separator(number_cells, currency))
    readers: dict[ImportField, Callable[[Cell], Any]] = {
        **dict.fromkeys((ImportField.name_, ImportField.category), read_text),
        **dict.fromkeys((ImportField.sku, ImportField.barcode), read_code),
        **dict.fromkeys((ImportField.track_stock, ImportField.archived), read_flag),
        **dict.fromkeys(AMOUNT_FIELDS, numbers.read_amount),
        **dict.fromkeys(QTY_FIELDS, numbers.read_qty),
    }

    parsed_rows = []
    for row, cells in iterate_product_cells(table, mapping):
        parsed_row = ParsedRow(
            row.number, shorten_cell(cells.get(ImportField.name_, cells.get(ImportField.sku, "")))
        )
        parsed_rows.append(parsed_row)
        if len(row.cells) > len(table.headers):
            parsed_row.errors.append(
                "The row has more cells than the header. A value may contain the separator."
            )
            continue
        for name, cell in cells.items():
            try:
                parsed_row.values[name] = readers[name](cell)
            except CellError as error:
                parsed_row.errors.append(f"The {FIELD_LABELS[name]} “{shorten_cell(cell)}” {error}")
        for name in QTY_FIELDS:
            if (qty := parsed_row.values.get(name, 0)) < 0:
                parsed_row.values[name] = 0
                parsed_row.notes.append(f"The {FIELD_LABELS[name]} of {qty} becomes 0.")
    return parsed_rows
