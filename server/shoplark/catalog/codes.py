"""Equivalent spellings of a SKU or barcode."""

import re

# UPC-A, EAN-13 and GTIN-14 are one number, padded with zeros. Scanners differ in which they report.
GTIN_LENGTHS = (12, 13, 14)
GTIN_PATTERN = re.compile(r"[0-9]{12,14}")


def list_code_variants(code: str) -> list[str]:
    """Return every lowercase string that a scanner may report for `code`, shortest first."""
    if not GTIN_PATTERN.fullmatch(code):
        return [code.lower()]
    digits = code.lstrip("0")
    return [digits.zfill(length) for length in GTIN_LENGTHS if length >= len(digits)]


def normalize_code(code: str) -> str:
    """Return the one spelling that all variants of `code` share."""
    return list_code_variants(code)[-1]


def list_scan_codes(sku: str, barcode: str | None) -> list[str]:
    return list_code_variants(sku) + (list_code_variants(barcode) if barcode else [])
