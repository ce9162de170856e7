"""Reads the table of an XLSX workbook."""

import io
import re
from collections.abc import Iterator
from contextlib import closing
from decimal import Decimal
from functools import lru_cache
from typing import Any
from zipfile import ZipFile

from shoplark.core.errors import ApiError, InvalidInputError, TooLargeError
from shoplark.product_imports.tables import (
    CELL_CACHE_SIZE,
    Cell,
    InvalidCell,
    Table,
    UnreadableFileError,
    build_table,
    number_rows,
    read_first_rows,
    score_best_header,
    strip_text,
)

ZIP_SIGNATURE = b"PK\x03\x04"
MAX_SHEETS = 20
MAX_UNPACKED_BYTES = 100 * 1024 * 1024
# A digit, or literal text, of a number format such as 00000, 000-000 or "SKU-"0000.
FORMAT_TOKEN = re.compile(r'"[^"]*"|\\.|[-0 ]')
PADDED_FORMAT = re.compile(rf"(?=.*00)({FORMAT_TOKEN.pattern})+")
DATE_CAUSE = (
    "was turned into a date or time by a spreadsheet. Format that column as text, and enter it again."
)
FORMULA_CAUSE = "is a formula without a saved result. Open the file in a spreadsheet, and save it again."


def open_workbook(content: bytes, *, data_only: bool) -> closing[Any]:
    # Imported on demand, because it adds several megabytes to a worker that may never need it.
    from openpyxl import load_workbook

    return closing(load_workbook(io.BytesIO(content), read_only=True, data_only=data_only))


def apply_padded_format(value: int, number_format: str) -> str:
    """Return `value` as a spreadsheet shows it. The first placeholder takes any surplus digits."""
    tokens = FORMAT_TOKEN.findall(number_format)
    digits = str(value).zfill(tokens.count("0"))
    first_length = len(digits) - tokens.count("0") + 1
    parts = iter([digits[:first_length], *digits[first_length:]])
    return "".join(next(parts) if token == "0" else token.strip('"\\') for token in tokens).strip()


@lru_cache(maxsize=CELL_CACHE_SIZE)
def convert_number(value: float, number_format: str) -> Cell:
    if 0 <= value < 10**15 and value % 1 == 0 and PADDED_FORMAT.fullmatch(number_format):
        return apply_padded_format(int(value), number_format)
    # A spreadsheet keeps 15 significant digits; the rest is floating-point noise.
    return Decimal(f"{value:z.15g}")


def convert_cell(cell: Any) -> Cell:
    match value := cell.value:
        case None:
            return ""
        case str() | bool():
            # openpyxl does not decode Excel's escape of a carriage return.
            return strip_text(str(value).replace("_x000D_", "\r"))
        case int() | float():
            return convert_number(value, cell.number_format)
    return InvalidCell(str(value).removesuffix(" 00:00:00"), DATE_CAUSE)


def convert_result(cell: Any, result: Any) -> Cell:
    # A formula whose saved result is empty text has the type "str".
    if cell.data_type == "f" and result.value is None and result.data_type != "str":
        return InvalidCell(cell.value if isinstance(cell.value, str) else "=", FORMULA_CAUSE)
    return convert_cell(result)


def iterate_numbered_rows(sheet: Any) -> Iterator[tuple[int, Any]]:
    sheet.reset_dimensions()  # Some programs declare a size that leaves out rows or columns.
    return enumerate(sheet.iter_rows())


def iterate_result_rows(content: bytes, sheet_title: str) -> Iterator[tuple[int, Any]]:
    with open_workbook(content, data_only=True) as workbook:
        yield from iterate_numbered_rows(workbook[sheet_title])


def iterate_cells(content: bytes, sheet: Any) -> Iterator[Iterator[Cell]]:
    """openpyxl reads either formulas or their results, so the first formula starts a second pass."""
    result_rows = iterate_result_rows(content, sheet.title)
    for index, row in iterate_numbered_rows(sheet):
        if any(cell.data_type == "f" for cell in row):
            results = next(cells for result_index, cells in result_rows if result_index == index)
            yield map(convert_result, row, results)
        else:
            yield map(convert_cell, row)


def read_product_sheet(content: bytes, workbook: Any) -> Table:
    sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"][:MAX_SHEETS]
    rows = {sheet.title: number_rows(iterate_cells(content, sheet)) for sheet in sheets}
    first_rows = {title: read_first_rows(rows[title]) for title in rows}
    scores = {title: score_best_header(first_rows[title]) for title in rows}
    title, *other_titles = sorted(scores, key=scores.__getitem__, reverse=True)
    if other_titles and scores[title].known_count == scores[other_titles[0]].known_count > 0:
        raise InvalidInputError(
            "several_sheets",
            f"The sheets “{title}” and “{other_titles[0]}” both list products. Save each as its own file.",
        )
    return build_table(first_rows[title], rows[title])


def read_workbook(content: bytes) -> Table:
    try:
        if sum(entry.file_size for entry in ZipFile(io.BytesIO(content)).infolist()) > MAX_UNPACKED_BYTES:
            raise TooLargeError(
                "file_too_large", "That workbook is too large. Keep only the sheet of products."
            )
        with open_workbook(content, data_only=False) as workbook:
            return read_product_sheet(content, workbook)
    except ApiError:
        raise
    except Exception as error:  # openpyxl has no exception type of its own for a damaged file.
        raise UnreadableFileError("That workbook can’t be opened.") from error
