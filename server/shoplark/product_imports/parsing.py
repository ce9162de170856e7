"""Reads the products of a table. It knows nothing of the catalog."""

import dataclasses
import re
from collections.abc import Callable, Iterator
from functools import lru_cache
from typing import Any

from shoplark.product_imports.cells import (
    CellError,
    NumberReader,
    check_cell,
    find_decimal_separator,
    read_code,
    read_flag,
    read_text,
)
from shoplark.product_imports.fields import (
    AMOUNT_FIELDS,
    CODE_FIELDS,
    FIELD_LABELS,
    FLAG_FIELDS,
    QTY_FIELDS,
    TEXT_FIELDS,
)
from shoplark.product_imports.product_cells import ProductCells, iterate_product_cells
from shoplark.product_imports.schemas import ColumnMapping, ImportField
from shoplark.product_imports.tables import (
    CELL_CACHE_SIZE,
    Cell,
    SheetRow,
    Table,
    TextEncoding,
    format_cell,
    shorten_cell,
)

TOTAL_LABEL = re.compile(r"((grand |sub-? ?)?totals?|sum):?", re.IGNORECASE)
LABEL_FIELDS = (ImportField.name_, *CODE_FIELDS)
# A spreadsheet writes a question mark for each letter that a legacy encoding lacks.
REPLACED_LETTERS = re.compile(r"^\?|\?\w| \?\?")
SHORTENED_UPC = re.compile(r"[0-9]{11}")


@dataclasses.dataclass(slots=True)
class ParsedRow:
    number: int
    name: str
    values: dict[ImportField, Any] = dataclasses.field(default_factory=dict)  # Without the empty cells.
    notes: list[str] = dataclasses.field(default_factory=list)
    errors: list[str] = dataclasses.field(default_factory=list)


def is_totals_row(cells: ProductCells) -> bool:
    labels = [format_cell(cells[field]) for field in LABEL_FIELDS if field in cells]
    return bool(labels) and all(map(TOTAL_LABEL.fullmatch, labels))


def find_row_error(table: Table, row: SheetRow, cells: ProductCells) -> str | None:
    if row.has_extra_cells:
        return "The row has more cells than the header. A value may contain the separator."
    if is_totals_row(cells):
        return "This looks like a row of totals. If it’s a product, give it a SKU."
    if table.encoding is not TextEncoding.unicode:
        for field in TEXT_FIELDS:
            if field in cells and REPLACED_LETTERS.search(format_cell(cells[field])):
                return (
                    f"The {FIELD_LABELS[field]} “{shorten_cell(cells[field])}” seems to have lost letters. "
                    "Save the original list as “CSV UTF-8”."
                )
    return None


def list_warnings(cells: ProductCells) -> list[str]:
    notes = [
        f"The {FIELD_LABELS[field]} runs over several lines. Check that it holds no other product."
        for field, cell in cells.items()
        if isinstance(cell, str) and ("\n" in cell or "\r" in cell)
    ]
    if SHORTENED_UPC.fullmatch(format_cell(cells.get(ImportField.barcode, ""))):
        notes.append("The barcode has 11 digits. A spreadsheet may have dropped a 0 from its start.")
    return notes


def build_readers(
    table: Table, mapping: ColumnMapping, currency: str
) -> dict[ImportField, Callable[[Cell], Any]]:
    number_columns = [mapping[field] for field in AMOUNT_FIELDS + QTY_FIELDS]
    number_cells = {row.get_cell(index) for row in table.rows for index in number_columns}
    numbers = NumberReader(currency, find_decimal_separator(number_cells, currency))
    return {
        **dict.fromkeys(TEXT_FIELDS, read_text),
        **dict.fromkeys(CODE_FIELDS, read_code),
        **dict.fromkeys(FLAG_FIELDS, read_flag),
        **dict.fromkeys(AMOUNT_FIELDS, numbers.read_amount),
        **dict.fromkeys(QTY_FIELDS, numbers.read_qty),
    }


def parse_rows(table: Table, mapping: ColumnMapping, currency: str) -> Iterator[ParsedRow]:
    readers = build_readers(table, mapping, currency)

    # Prices, quantities and categories repeat from row to row.
    @lru_cache(maxsize=CELL_CACHE_SIZE)
    def read_cell(field: ImportField, cell: Cell) -> Any:
        check_cell(cell)
        return readers[field](cell)

    for row, cells in iterate_product_cells(table, mapping):
        label = cells.get(ImportField.name_, cells.get(ImportField.sku, ""))
        parsed_row = ParsedRow(row.number, shorten_cell(label))
        if row_error := find_row_error(table, row, cells):
            parsed_row.errors.append(row_error)
        else:
            parsed_row.notes = list_warnings(cells)
            for field, cell in cells.items():
                try:
                    parsed_row.values[field] = read_cell(field, cell)
                except CellError as error:
                    parsed_row.errors.append(f"The {FIELD_LABELS[field]} “{shorten_cell(cell)}” {error}")
        yield parsed_row
