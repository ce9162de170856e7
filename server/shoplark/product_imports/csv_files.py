"""Reads the table of a CSV file."""

import csv
import io
import math
from collections.abc import Iterator
from functools import lru_cache

from shoplark.core.errors import InvalidInputError
from shoplark.product_imports.tables import (
    CELL_CACHE_SIZE,
    HeaderScore,
    Table,
    TextEncoding,
    UnreadableFileError,
    build_table,
    number_rows,
    read_first_rows,
    score_best_header,
    strip_text,
)

DELIMITERS = ",;\t|"
ENCODINGS = ["utf_8", "utf_16", "cp1252"]


def split_records(text: str, delimiter: str, *, strict: bool) -> Iterator[Iterator[str]]:
    """Without `strict`, an unclosed quotation mark takes the rows after it into its cell."""
    # With the cache, equal cells share one string, which halves the memory of a table.
    strip_cell = lru_cache(maxsize=CELL_CACHE_SIZE)(strip_text)
    row_number = 1
    try:
        for record in csv.reader(
            io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict
        ):
            yield map(strip_cell, record)
            row_number += 1
    except csv.Error as error:
        raise InvalidInputError(
            "unreadable_file",
            f"Row {row_number} has a stray or unclosed quotation mark, or a cell that is far too long. "
            "Correct it and try again.",
        ) from error


def score_delimiter(text: str, delimiter: str) -> HeaderScore:
    # With a wrong delimiter, quotation marks are misplaced and one cell can hold the whole sample.
    records = split_records(text[: csv.field_size_limit()], delimiter, strict=False)
    return score_best_header(read_first_rows(number_rows(records)))


def mark_extra_cells(table: Table) -> Table:
    """Mark the rows whose values an unquoted delimiter may have moved. A delimiter may end every row."""
    max_width = max(table.header_width, min(row.width for row in table.rows))
    rows = [
        row._replace(has_extra_cells=True)
        if len(row.cells) > table.header_width or row.width > max_width
        else row
        for row in table.rows
    ]
    return table._replace(rows=rows)


def decode_text(content: bytes) -> tuple[str, TextEncoding]:
    # Imported on demand, because it adds 3 MiB to a worker that may never need it.
    from charset_normalizer import from_bytes

    # The sample size and threshold turn off the statistics, which mistake some valid UTF-8 for cp1252.
    decoded = from_bytes(
        content, cp_isolation=ENCODINGS, steps=1, chunk_size=1, threshold=math.inf, preemptive_behaviour=False
    ).best()
    if decoded is None or "\0" in str(decoded):
        raise UnreadableFileError("That file isn’t text, or uses a character encoding that can’t be read.")
    if content.isascii():
        return str(decoded), TextEncoding.ascii
    return str(decoded), TextEncoding.legacy if decoded.encoding == "cp1252" else TextEncoding.unicode


def read_csv(content: bytes) -> Table:
    text, encoding = decode_text(content)
    delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(text, candidate))
    rows = number_rows(split_records(text, delimiter, strict=True))
    table = mark_extra_cells(build_table(read_first_rows(rows), rows))
    return table._replace(encoding=encoding)
