"""Guards the names of a CSV file that is not Unicode, whose bytes do not say which encoding it uses."""

import re
from zoneinfo import ZoneInfo

from babel.core import get_global
from babel.languages import get_official_languages

from shoplark.product_imports.fields import CODE_FIELDS, TEXT_FIELDS
from shoplark.product_imports.product_cells import iterate_product_cells
from shoplark.product_imports.schemas import ColumnMapping
from shoplark.product_imports.tables import Table, UnreadableFileError, format_cell, shorten_cell

# The languages in which Windows saves text as Windows-1252.
WESTERN_LANGUAGES = {"ca", "da", "de", "en", "es", "fi", "fr", "id", "it", "ms", "nb", "nl", "pt", "sv"}
LETTER = "[A-Za-zÀ-ÖØ-öø-ÿŒœ]"
SYMBOL = r"[^\x00-\x7fÀ-ÖØ-öø-ÿŒœ\s’´·°µ…€]"
NOT_WESTERN_TEXT = re.compile(
    rf"""
    [À-ÿ]{{3}}                          # Another script, such as Cyrillic or Chinese.
    | [ÐðÞþÝýŠšŽžŸ]                     # Central European, Baltic or Turkish text, or Mac OS Roman.
    | [‚ƒ†‡ˆ‰˜¤¦¨¬¯¶¸]                  # Japanese text, or an MS-DOS code page.
    | [ÂÃ][^\x00-\x7f] | â€             # A part that is UTF-8.
    | (?![¡¿«„“‘]){SYMBOL}{LETTER}      # A symbol where another encoding has a letter.
    | {LETTER}(?![®©™²ªº»”“]){SYMBOL}
    | {LETTER}{SYMBOL}{LETTER}
    """,
    re.VERBOSE,
)


def is_western_region(timezone: ZoneInfo) -> bool:
    """Return whether computers in `timezone` use Windows-1252. True for a zone without a country."""
    zone_name = get_global("zone_aliases").get(timezone.key, timezone.key)
    languages = get_official_languages(get_global("zone_territories").get(zone_name, ""), de_facto=True)
    return not languages or not WESTERN_LANGUAGES.isdisjoint(languages)


def check_legacy_text(table: Table, mapping: ColumnMapping, timezone: ZoneInfo) -> None:
    """Refuse a `table` that was read as Windows-1252, unless `timezone` and its text both fit that."""
    expects_western_text = is_western_region(timezone)
    for row, cells in iterate_product_cells(table, mapping):
        for field in TEXT_FIELDS + CODE_FIELDS:
            text = format_cell(cells.get(field, ""))
            if not text.isascii() and (not expects_western_text or NOT_WESTERN_TEXT.search(text)):
                raise UnreadableFileError(
                    "That file uses an older character encoding, so its letters can’t be read for certain: "
                    f"row {row.number} would become “{shorten_cell(text)}”."
                )
