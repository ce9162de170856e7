"""Turns an uploaded CSV or XLSX file into rows of cells."""

import csv
import io
from collections.abc import Iterable, Iterator
from contextlib import closing
from decimal import Decimal
from itertools import islice
from typing import NamedTuple
from zipfile import ZipFile

from charset_normalizer import from_bytes

from shoplark.core.errors import ApiError, InvalidInputError, TooLargeError
from shoplark.product_imports.columns import count_known_headers

MAX_PRODUCT_ROWS = 50_000
MAX_SHEET_ROWS = 4 * MAX_PRODUCT_ROWS  # Including empty ones.
MAX_COLUMNS = 200
MAX_SHEETS = 20
MAX_UNPACKED_BYTES = 100 * 1024 * 1024
MAX_ROWS_BEFORE_HEADER = 30
DELIMITERS = ",;\t|"
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
ZIP_SIGNATURE = b"PK\x03\x04"

# A number cell of a workbook has no decimal separator to interpret.
Cell = str | Decimal


class SheetRow(NamedTuple):
    number: int  # As a spreadsheet shows it.
    cells: list[Cell]

    def get_cell(self, index: int | None) -> Cell:
        return self.cells[index] if index is not None and index < len(self.cells) else ""


class Table(NamedTuple):
    headers: list[str]
    rows: list[SheetRow]


class UnreadableFileError(InvalidInputError):
    def __init__(self, cause: str) -> None:
        super().__init__("unreadable_file", f"{cause} Save it as “CSV UTF-8” or as an .xlsx workbook.")


def convert_cell(value: object) -> Cell:
    if isinstance(value, int | float) and not isinstance(value, bool):
        # A spreadsheet keeps 15 significant digits; the rest is floating-point noise.
        return Decimal(f"{value:.15g}")
    return "" if value is None else str(value).strip()


def number_rows(rows: Iterable[Iterable[object]]) -> Iterator[SheetRow]:
    """Yield the rows that have content."""
    for number, values in enumerate(rows, start=1):
        if number > MAX_SHEET_ROWS:
            raise build_row_limit_error()
        cells = [convert_cell(value) for value in islice(values, MAX_COLUMNS)]
        while cells and cells[-1] == "":
            cells.pop()
        if cells:
            yield SheetRow(number, cells)


def build_row_limit_error() -> TooLargeError:
    return TooLargeError(
        "too_many_rows", f"A file can have at most {MAX_PRODUCT_ROWS:,} products. Split it into several."
    )


def select_table(candidates: Iterable[Iterator[SheetRow]]) -> Table:
    """Return the candidate, a sheet or a way to split the text, that has the most plausible header row."""
    starts = [(list(islice(rows, MAX_ROWS_BEFORE_HEADER)), rows) for rows in candidates]
    headers = [
        (row, first_rows[index + 1 :], rest)
        for first_rows, rest in starts
        for index, row in enumerate(first_rows)
    ]
    if not headers:
        raise InvalidInputError("empty_file", "That file is empty.")
    header, first_rows, rest = max(
        headers, key=lambda entry: (count_known_headers(map(str, entry[0].cells)), len(entry[0].cells))
    )
    rows = [*first_rows, *islice(rest, MAX_PRODUCT_ROWS + 1)]
    if len(rows) > MAX_PRODUCT_ROWS:
        raise build_row_limit_error()
    if not rows:
        raise InvalidInputError("empty_file", "That file has no products under its header row.")
    return Table([str(cell) for cell in header.cells], [row for row in rows if row.cells != header.cells])


def read_csv(content: bytes) -> Table:
    decoded = from_bytes(content, cp_isolation=ENCODINGS).best()
    if decoded is None:
        raise UnreadableFileError("That file isn’t text, or uses a character encoding that can’t be read.")
    text = str(decoded)
    try:
        return select_table(
            number_rows(csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True))
            for delimiter in DELIMITERS
        )
    except csv.Error as error:
        raise UnreadableFileError(
            "A cell in that file is too long, or lacks its closing quotation mark."
        ) from error


def read_workbook(content: bytes) -> Table:
    # Imported on demand, because it adds several megabytes to a worker that may never need it.
    from openpyxl import load_workbook

    try:
        if sum(entry.file_size for entry in ZipFile(io.BytesIO(content)).infolist()) > MAX_UNPACKED_BYTES:
            raise TooLargeError(
                "file_too_large", "That workbook is too large. Keep only the sheet of products."
            )
        with closing(load_workbook(io.BytesIO(content), read_only=True, data_only=True)) as workbook:
            sheets = [sheet for sheet in workbook.worksheets[:MAX_SHEETS] if sheet.sheet_state == "visible"]
            return select_table(number_rows(sheet.iter_rows(values_only=True)) for sheet in sheets)
    except ApiError:
        raise
    except Exception as error:  # openpyxl has no exception type of its own for a damaged file.
        raise UnreadableFileError("That workbook can’t be opened.") from error


def read_table(content: bytes) -> Table:
    return read_workbook(content) if content.startswith(ZIP_SIGNATURE) else read_csv(content)
