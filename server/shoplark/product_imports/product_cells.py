"""Collects the cells of each product. A variant is a product, named after its item and options."""

from collections import defaultdict
from collections.abc import Iterator

from shoplark.product_imports.columns import find_group_column, find_option_columns, normalize_header
from shoplark.product_imports.schemas import ColumnMapping, ImportField
from shoplark.product_imports.tables import Cell, InvalidCell, SheetRow, Table, format_cell

# Loyverse and Shopify fill these only on the first row of an item's variants.
INHERITED_FIELDS = (ImportField.name_, ImportField.category, ImportField.track_stock)
# What Square and Shopify call the only variant of an item.
DEFAULT_OPTIONS = ("", "regular", "default title")
EMPTY_VALUES = {"", "-", "\N{EN DASH}", "\N{EM DASH}", "n/a", "N/A", "null", "NULL"}

ProductCells = dict[ImportField, Cell]  # Without the empty ones.


def iterate_filled_rows(table: Table, mapping: ColumnMapping) -> Iterator[tuple[SheetRow, ProductCells]]:
    columns = [(field, index) for field, index in mapping.items() if index is not None]
    for row in table.rows:
        cell_count = len(row.cells)
        cells = {
            field: cell
            for field, index in columns
            if index < cell_count and (cell := row.cells[index]) not in EMPTY_VALUES
        }
        # Shopify adds a row without any of the fields for each further image.
        if cells:
            yield row, cells


def map_inherited_cells(table: Table, mapping: ColumnMapping, group_column: int) -> dict[Cell, ProductCells]:
    """Return the first filled cell of each inherited field, for each item."""
    cells_by_group: defaultdict[Cell, ProductCells] = defaultdict(dict)
    for row, cells in iterate_filled_rows(table, {field: mapping[field] for field in INHERITED_FIELDS}):
        if group := row.get_cell(group_column):
            cells_by_group[group] = cells | cells_by_group[group]
    return cells_by_group


def build_variant_name(item_name: Cell, options: list[Cell]) -> Cell:
    parts = [item_name, *(cell for cell in options if format_cell(cell).casefold() not in DEFAULT_OPTIONS)]
    return next((cell for cell in parts if isinstance(cell, InvalidCell)), " ".join(map(format_cell, parts)))


def iterate_product_cells(table: Table, mapping: ColumnMapping) -> Iterator[tuple[SheetRow, ProductCells]]:
    headers = list(map(normalize_header, table.headers))
    group_column, option_columns = find_group_column(headers), find_option_columns(headers)
    cells_by_group = {} if group_column is None else map_inherited_cells(table, mapping, group_column)
    for row, own_cells in iterate_filled_rows(table, mapping):
        cells = cells_by_group.get(row.get_cell(group_column), {}) | own_cells
        if option_columns and ImportField.name_ in cells:
            options = list(map(row.get_cell, option_columns))
            cells[ImportField.name_] = build_variant_name(cells[ImportField.name_], options)
        yield row, cells
