"""Reads one cell as text, a code, a flag or a number."""

import re
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal

from shoplark.core.money import round_money
from shoplark.core.schemas import CONTROL_CHARACTER, MAX_MONEY, MAX_QTY
from shoplark.core.spreadsheet_text import unescape_code, unescape_text
from shoplark.product_imports.tables import Cell, InvalidCell, format_cell

MAX_NAME_LENGTH = 120
MAX_CODE_LENGTH = 64
MAX_EXACT_DIGITS = 15
NUMBER = re.compile(r"'? *(?P<sign>[-+]?) *(?P<digits>[0-9.,]+) *")
MAX_NUMBER_LENGTH = 40
ASCII_BY_FULLWIDTH = {code + 0xFEE0: code for code in range(0x21, 0x7F)}
GROUP_SPACE = re.compile(r"(?<=[0-9])[\s'’](?=[0-9]{3}(?![0-9]))")
FORMULA_ERRORS = {"#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!", "#SPILL!", "#ERROR!"}
EXPONENT_NOTATION = re.compile(r"[0-9]([.,][0-9]+)?E\+[0-9]+", re.IGNORECASE)
OTHER_SEPARATOR = {".": ",", ",": "."}
# By decimal separator. Groups of two digits are Indian.
NUMBER_FORMATS = {
    decimal: re.compile(
        rf"([1-9][0-9]{{0,2}}([{group}][0-9]{{2,3}})*[{group}][0-9]{{3}}|[0-9]*)([{decimal}][0-9]+)?"
    )
    for decimal, group in OTHER_SEPARATOR.items()
}
FLAGS = dict.fromkeys(["y", "yes", "true", "1"], True) | dict.fromkeys(["n", "no", "false", "0"], False)


class CellError(Exception):
    """The message completes a sentence that starts with the field and its value."""


def collapse_spaces(text: str) -> str:
    return " ".join(text.split())


def clean_text(text: str, max_length: int) -> str:
    cleaned_text = unicodedata.normalize("NFC", text)
    if CONTROL_CHARACTER.search(cleaned_text):
        raise CellError("has invisible control characters.")
    if len(cleaned_text) > max_length:
        raise CellError(f"is longer than {max_length} characters.")
    return cleaned_text


def check_cell(cell: Cell) -> None:
    if isinstance(cell, InvalidCell):
        raise CellError(cell.cause)
    if cell in FORMULA_ERRORS:
        raise CellError("is the error of a spreadsheet formula.")


def read_text(cell: Cell) -> str:
    return clean_text(collapse_spaces(unescape_text(format_cell(cell))), MAX_NAME_LENGTH)


def read_code(cell: Cell) -> str:
    text = format_cell(cell)
    if EXPONENT_NOTATION.fullmatch(text) or (isinstance(cell, Decimal) and len(text) > MAX_EXACT_DIGITS):
        raise CellError("has lost digits in a spreadsheet. Format that column as text, and enter it again.")
    return clean_text(unescape_code(text), MAX_CODE_LENGTH)


def read_flag(cell: Cell) -> bool:
    if (flag := FLAGS.get(format_cell(cell).casefold())) is None:
        raise CellError("isn’t yes or no.")
    return flag


def list_readings(text: str, currency: str) -> dict[str, Decimal]:
    """Return the value of `text` under each decimal separator with which it is a well-formed number."""
    if len(text) > MAX_NUMBER_LENGTH:
        return {}
    ungrouped_text = GROUP_SPACE.sub("", text.translate(ASCII_BY_FULLWIDTH))
    characters = ungrouped_text.upper().replace(currency, " ").replace("\N{MINUS SIGN}", "-")
    # A currency symbol becomes a space, so "12€50" is no number. The cent sign would change the value.
    match = NUMBER.fullmatch(
        "".join(
            " " if unicodedata.category(character) in ("Sc", "Zs") and character != "¢" else character
            for character in characters
        )
    )
    if match is None:
        return {}
    return {
        decimal: Decimal(
            match["sign"] + match["digits"].replace(OTHER_SEPARATOR[decimal], "").replace(decimal, ".")
        )
        for decimal, number_format in NUMBER_FORMATS.items()
        if number_format.fullmatch(match["digits"])
    }


def find_decimal_separator(cells: Iterable[Cell], currency: str) -> str | None:
    """Return the decimal separator that the unambiguous ones of `cells` agree on, if any."""
    all_readings = (list_readings(cell, currency) for cell in set(cells) if isinstance(cell, str))
    separators = {next(iter(readings)) for readings in all_readings if len(readings) == 1}
    return separators.pop() if len(separators) == 1 else None


@dataclass(frozen=True)
class NumberReader:
    currency: str
    decimal_separator: str | None  # Decides between the two readings of "13.000".

    def read_number(self, cell: Cell) -> Decimal:
        if isinstance(cell, Decimal):
            return cell
        readings = list_readings(format_cell(cell), self.currency)
        if not readings:
            raise CellError("isn’t a number.")
        if len(set(readings.values())) == 1:
            return next(iter(readings.values()))
        if self.decimal_separator is None:
            raise CellError("could have a decimal or a thousands separator. Write it without the separator.")
        return readings[self.decimal_separator]

    def read_amount(self, cell: Cell) -> Decimal:
        amount = self.read_number(cell)
        if not 0 <= amount <= MAX_MONEY:
            raise CellError("is below 0." if amount < 0 else "is too large.")
        if amount != round_money(amount, self.currency):
            raise CellError(f"has more decimal places than {self.currency} has.")
        return abs(amount).quantize(Decimal("0.01"))

    def read_qty(self, cell: Cell) -> int:
        qty = self.read_number(cell)
        if abs(qty) > MAX_QTY:
            raise CellError(f"is more than {MAX_QTY:,}.")
        if qty != int(qty):
            raise CellError("isn’t a whole number.")
        return int(qty)
