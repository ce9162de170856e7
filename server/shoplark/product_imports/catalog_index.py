"""Finds the product that a row refers to, among the stored ones and those of earlier rows."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from functools import cached_property
from hashlib import sha256
from typing import Any, NamedTuple
from uuid import UUID

from pydantic.alias_generators import to_snake

from shoplark.catalog.codes import normalize_code
from shoplark.product_imports.cells import collapse_spaces
from shoplark.product_imports.schemas import ImportField

ATTRIBUTE_NAMES = {field: to_snake(field) for field in ImportField}


class CatalogEntry(NamedTuple):
    """A product's importable values, with the defaults of a new one. All but `stock` are its columns."""

    id: UUID
    name: str
    sku: str
    price: Decimal
    cost: Decimal = Decimal("0.00")
    barcode: str | None = None
    category: str | None = None
    low_stock_at: int = 0
    track_stock: bool = True
    archived: bool = False
    stock: int | None = 0  # In the import's warehouse. None for a new product without stock tracking.

    def get_value(self, field: ImportField) -> Any:
        return getattr(self, ATTRIBUTE_NAMES[field])


def generate_sku(name: str) -> str:
    """The same name always gets the same SKU, so that a repeated import finds the product again."""
    return f"P-{sha256(name.casefold().encode()).hexdigest()[:10].upper()}"


class CatalogIndex:
    def __init__(self, stored_entries: Sequence[CatalogEntry]) -> None:
        self.stored_entries = stored_entries
        self.entries_by_sku: dict[str, CatalogEntry] = {}
        self.entries_by_code: dict[str, CatalogEntry] = {}  # By SKU and by barcode.
        self.category_spellings: dict[str, str] = {}
        for entry in stored_entries:
            self.add_entry(entry)

    @cached_property
    def stored_entries_by_name(self) -> dict[str, list[CatalogEntry]]:
        entries = defaultdict(list)
        for entry in self.stored_entries:
            entries[collapse_spaces(entry.name).casefold()].append(entry)
        return entries

    @cached_property
    def stored_entries_by_unpadded_sku_and_name(self) -> dict[tuple[str, str], CatalogEntry]:
        return {
            (entry.sku.lstrip("0"), collapse_spaces(entry.name)): entry
            for entry in self.stored_entries
            if entry.sku.isdigit()
        }

    def add_entry(self, entry: CatalogEntry) -> None:
        """The codes that a changed product had before stay reserved for it."""
        sku_key = normalize_code(entry.sku)
        self.entries_by_sku[sku_key] = self.entries_by_code[sku_key] = entry
        if entry.barcode:
            self.entries_by_code[normalize_code(entry.barcode)] = entry
        if entry.category:
            self.category_spellings.setdefault(entry.category.lower(), entry.category)

    def get_category_spelling(self, category: str) -> str:
        return self.category_spellings.get(category.lower(), category)

    def find_by_code(self, code: str) -> CatalogEntry | None:
        return self.entries_by_code.get(normalize_code(code))

    def find_by_sku(self, sku: str) -> CatalogEntry | None:
        return self.entries_by_sku.get(normalize_code(sku))

    def list_matches(self, *, sku: str, barcode: str, name: str) -> list[CatalogEntry]:
        """Match by `sku`. If that is empty, match by `barcode`, and then by `name`, which is not unique."""
        if sku:
            entry = self.find_by_sku(sku) or self.stored_entries_by_unpadded_sku_and_name.get((sku, name))
            return [entry] if entry else []
        entry = self.find_by_code(barcode) or self.find_by_sku(generate_sku(name))
        return [entry] if entry else self.stored_entries_by_name.get(name.casefold(), [])
