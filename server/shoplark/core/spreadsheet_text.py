"""Keeps users' text as text in a spreadsheet, by a leading apostrophe that an import removes again."""

import re

FORMULA_START = re.compile(r"'*[=+\-@\t\r\n\uff1d\uff0b\uff0d\uff20]")
# A spreadsheet would drop the leading zeros or the last digits of these, or read them as a date or a number.
FRAGILE_CODE = re.compile(r"'*(0[0-9]+|[0-9]{12,}|[0-9]+(([-/:.,]|[eE][-+]?)[0-9]+)+)|'+[0-9]+")


def escape_text(text: str | None) -> str | None:
    return f"'{text}" if text and FORMULA_START.match(text) else text


def escape_code(code: str | None) -> str | None:
    return f"'{code}" if code and FRAGILE_CODE.fullmatch(code) else escape_text(code)


def unescape_text(cell: str) -> str:
    return cell.removeprefix("'") if FORMULA_START.match(cell) else cell


def unescape_code(cell: str) -> str:
    return cell.removeprefix("'") if FRAGILE_CODE.fullmatch(cell) else unescape_text(cell)
