"""Finds the header and the product rows among the rows of a sheet."""

import re
from collections.abc import Iterable, Iterator, Sequence
from decimal import Decimal
from enum import Enum, auto
from itertools import islice
from typing import NamedTuple

from shoplark.core.errors import InvalidInputError, TooLargeError
from shoplark.product_imports.columns import count_known_headers

MAX_PRODUCT_ROWS = 50_000
MAX_SHEET_ROWS = 4 * MAX_PRODUCT_ROWS  # Including empty ones.
MAX_COLUMNS = 200
MAX_QUOTED_LENGTH = 60
CELL_CACHE_SIZE = 8192
MAX_ROWS_BEFORE_HEADER = 30
MIN_KNOWN_HEADERS = 2  # A single known word, such as "Item", can be a value.
DIGIT = re.compile(r"[0-9]")
NUMERIC_TEXT = re.compile(r"\W*[0-9][\W0-9]*")


class InvalidCell(NamedTuple):
    """A cell that no field can use. `cause` completes a sentence that starts with the field and `text`."""

    text: str
    cause: str


# A number cell of a workbook has no decimal separator to interpret.
Cell = str | Decimal | InvalidCell


class SheetRow(NamedTuple):
    number: int  # As a spreadsheet shows it.
    cells: tuple[Cell, ...]
    width: int  # With the trailing empty cells, which `cells` leaves out.
    has_extra_cells: bool = False

    def get_cell(self, index: int | None) -> Cell:
        return self.cells[index] if index is not None and index < len(self.cells) else ""


class TextEncoding(Enum):
    unicode = auto()
    ascii = auto()  # The same bytes in UTF-8 and in the legacy encodings.
    legacy = auto()  # Read as Windows-1252.


class Table(NamedTuple):
    headers: list[str]
    header_width: int
    rows: list[SheetRow]
    encoding: TextEncoding = TextEncoding.unicode


class HeaderScore(NamedTuple):
    """Sorts rows by how much they look like a header."""

    known_count: int = 0
    word_count: int = -1
    negative_row_number: int = 0
    cell_count: int = 0


class UnreadableFileError(InvalidInputError):
    def __init__(self, cause: str) -> None:
        super().__init__("unreadable_file", f"{cause} Save it as “CSV UTF-8” or as an .xlsx workbook.")


class TooManyRowsError(TooLargeError):
    def __init__(self) -> None:
        message = f"A file can have at most {MAX_PRODUCT_ROWS:,} products. Split it into several."
        super().__init__("too_many_rows", message)


def format_cell(cell: Cell) -> str:
    if isinstance(cell, str):
        return cell
    return f"{cell:f}" if isinstance(cell, Decimal) else cell.text


def shorten_cell(cell: Cell) -> str:
    return format_cell(cell)[:MAX_QUOTED_LENGTH]


def strip_text(text: str) -> str:
    """Remove outer spaces, including those of zero width."""
    return text.strip().strip("\u200b\ufeff ")


def number_rows(rows: Iterable[Iterable[Cell]]) -> Iterator[SheetRow]:
    """Yield the rows that have content."""
    for number, values in enumerate(rows, start=1):
        if number > MAX_SHEET_ROWS:
            raise TooManyRowsError
        cells = list(islice(values, MAX_COLUMNS))
        width = len(cells)
        while cells and cells[-1] == "":
            cells.pop()
        if cells:
            yield SheetRow(number, tuple(cells), width)


def score_header(row: SheetRow) -> HeaderScore:
    texts = [format_cell(cell) for cell in row.cells if cell != ""]
    known_count = count_known_headers(texts)
    word_count = sum(not DIGIT.search(text) for text in texts)
    return HeaderScore(
        known_count if known_count >= MIN_KNOWN_HEADERS else 0, word_count, -row.number, len(texts)
    )


def read_first_rows(rows: Iterator[SheetRow]) -> list[SheetRow]:
    return list(islice(rows, MAX_ROWS_BEFORE_HEADER))


def score_best_header(first_rows: Sequence[SheetRow]) -> HeaderScore:
    return max(map(score_header, first_rows), default=HeaderScore())


def is_header(row: SheetRow) -> bool:
    has_number = any(NUMERIC_TEXT.fullmatch(format_cell(cell)) for cell in row.cells)
    return score_header(row).known_count > 0 or not has_number


def build_table(first_rows: Sequence[SheetRow], later_rows: Iterator[SheetRow]) -> Table:
    if not first_rows:
        raise InvalidInputError("empty_file", "That file is empty.")
    header = max(first_rows, key=score_header)
    rows = [*first_rows, *islice(later_rows, MAX_PRODUCT_ROWS)]
    if is_header(header):
        headers = list(map(format_cell, header.cells))
        rows = [row for row in rows if row.number > header.number and row.cells != header.cells]
    else:
        headers = [f"Column {index + 1}" for index in range(max(len(row.cells) for row in first_rows))]
    if len(rows) > MAX_PRODUCT_ROWS or next(later_rows, None):
        raise TooManyRowsError
    if not rows:
        raise InvalidInputError("empty_file", "That file has no products under its header row.")
    return Table(headers, header.width, rows)
