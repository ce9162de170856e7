"""The receipt code. The app derives the same code offline, in src/utils/receiptCode.js."""

from uuid import UUID

CROCKFORD_BASE32 = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 8
GROUP_LENGTH = 4
TYPED_CHARACTERS = str.maketrans("OIL", "011", " -#")


def derive_receipt_code(sale_id: UUID) -> str:
    """Return the last 40 bits of `sale_id`, which are random in UUID versions 4 and 7, as "7F3A-91KD"."""
    shifts = range((CODE_LENGTH - 1) * 5, -1, -5)
    return insert_separator("".join(CROCKFORD_BASE32[(sale_id.int >> shift) & 0b11111] for shift in shifts))


def parse_receipt_prefix(search: str) -> str | None:
    """Return the start of a receipt code that `search` spells, in any case and with look-alike letters."""
    characters = search.upper().translate(TYPED_CHARACTERS)
    if GROUP_LENGTH <= len(characters) <= CODE_LENGTH and set(characters) <= set(CROCKFORD_BASE32):
        return insert_separator(characters)
    return None


def insert_separator(characters: str) -> str:
    return f"{characters[:GROUP_LENGTH]}-{characters[GROUP_LENGTH:]}"
