"""Phone, ID and bank account numbers as people type them."""

import re
import unicodedata
from collections.abc import Callable
from typing import Annotated

from pydantic import AfterValidator, Field

from shoplark.core.schemas import NormalizeText, limit_text

PHONE_PATTERN = re.compile(r"\(?\+?[0-9 ()./-]+(,? ?(x|#|ext\.?) ?[0-9]+)?", re.IGNORECASE)
PHONE_DIGIT_COUNTS = range(5, 21)
# Japanese keyboards type these for the hyphen key, but Unicode does not class them as dashes.
DASH_LOOK_ALIKES = str.maketrans("\N{MINUS SIGN}\N{KATAKANA-HIRAGANA PROLONGED SOUND MARK}", "--")
MIN_IDENTIFIER_LENGTH = 4
MAX_VISIBLE_CHARACTERS = 4


def normalize_typed_number(text: str) -> str:
    """Convert any script's digits and dashes to ASCII, and drop the direction marks that pasting brings."""
    converters: dict[str, Callable[[str], str]] = {
        "Nd": lambda digit: str(unicodedata.digit(digit)),
        "Pd": lambda _dash: "-",
        "Cf": lambda _mark: "",
    }
    characters = (
        converters.get(unicodedata.category(character), str)(character)
        for character in unicodedata.normalize("NFKC", text).translate(DASH_LOOK_ALIKES)
    )
    return " ".join("".join(characters).split())


def strip_separators(identifier: str) -> str:
    """Return the form in which two spellings of one ID or account number are equal."""
    return "".join(filter(str.isalnum, identifier)).upper()


def mask_identifier(identifier: str) -> str:
    """Return "•••• 4821", which shows at most half of `identifier`."""
    characters = strip_separators(identifier)
    return f"•••• {characters[-min(MAX_VISIBLE_CHARACTERS, len(characters) // 2) :]}"


def check_phone(phone: str) -> str:
    if not PHONE_PATTERN.fullmatch(phone) or sum(map(str.isdigit, phone)) not in PHONE_DIGIT_COUNTS:
        raise ValueError("Enter a phone number such as +1 555 010 0142.")
    return phone


def check_identifier(identifier: str) -> str:
    if "•" in identifier or len(strip_separators(identifier)) < MIN_IDENTIFIER_LENGTH:
        raise ValueError(f"Enter the whole number, with at least {MIN_IDENTIFIER_LENGTH} letters or digits.")
    return identifier


TypedNumber = Annotated[str, limit_text(100), NormalizeText, AfterValidator(normalize_typed_number)]
Phone = Annotated[TypedNumber, AfterValidator(check_phone), Field(examples=["+1 555 010 0142"])]
Identifier = Annotated[TypedNumber, AfterValidator(check_identifier), Field(examples=["AB 123 4821"])]
