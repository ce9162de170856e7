"""Decides what each parsed row does to the catalog. It writes nothing."""

import dataclasses
from collections.abc import Iterable, Sequence
from typing import Any, NamedTuple
from uuid import UUID, uuid4

from shoplark.catalog.codes import normalize_code
from shoplark.product_imports.catalog_index import ATTRIBUTE_NAMES, CatalogEntry, CatalogIndex, generate_sku
from shoplark.product_imports.cells import collapse_spaces
from shoplark.product_imports.fields import CODE_FIELDS, FIELD_LABELS, QTY_FIELDS
from shoplark.product_imports.parsing import ParsedRow
from shoplark.product_imports.schemas import ImportField

Values = dict[ImportField, Any]


class ProductPlan(NamedTuple):
    """A row that creates or changes a product."""

    row_number: int
    notes: tuple[str, ...]
    entry: CatalogEntry
    old_entry: CatalogEntry | None = None

    def changes_stock(self) -> bool:
        return self.old_entry is not None and self.old_entry.stock != self.entry.stock


@dataclasses.dataclass
class ImportPlan:
    creations: list[ProductPlan] = dataclasses.field(default_factory=list)
    changes: list[ProductPlan] = dataclasses.field(default_factory=list)
    refused_rows: list[ParsedRow] = dataclasses.field(default_factory=list)
    unchanged_count: int = 0
    stock_difference_count: int = 0


class RowRefusedError(Exception):
    pass


def is_same_code(old_code: str, new_code: str) -> bool:
    """A spreadsheet drops the leading zeros of a number, which is no reason to change a stored code."""
    return normalize_code(old_code) == normalize_code(new_code) or (
        old_code.isdigit() and old_code.lstrip("0") == new_code
    )


def is_same_text(field: ImportField, old_value: Any, new_value: Any) -> bool:
    """Return whether two unequal values are spellings of one text."""
    if not isinstance(old_value, str):
        return False
    if field in CODE_FIELDS:
        return is_same_code(old_value, new_value)
    return bool(collapse_spaces(old_value) == new_value)


def find_changes(entry: CatalogEntry, values: Values) -> Values:
    return {
        field: value
        for field, value in values.items()
        if (old_value := entry.get_value(field)) != value and not is_same_text(field, old_value, value)
    }


def clamp_negative_qtys(row: ParsedRow, values: Values) -> None:
    for field in QTY_FIELDS:
        if values.get(field, 0) < 0:
            row.notes.append(f"The {FIELD_LABELS[field]} of {values[field]} becomes 0.")
            values[field] = 0


def convert_to_attributes(values: Values) -> dict[str, Any]:
    return {ATTRIBUTE_NAMES[field]: value for field, value in values.items()}


def build_new_entry(row: ParsedRow) -> CatalogEntry:
    for field in (ImportField.name_, ImportField.price):
        if field not in row.values:
            raise RowRefusedError(f"A new product needs a {FIELD_LABELS[field]}.")
    clamp_negative_qtys(row, row.values)
    attributes = convert_to_attributes(row.values)
    if "sku" not in attributes:
        attributes["sku"] = generate_sku(attributes["name"])
    entry = CatalogEntry(id=uuid4(), **attributes)
    return entry if entry.track_stock else entry._replace(stock=None)


class ImportPlanner:
    def __init__(self, catalog: Sequence[CatalogEntry], *, replaces_stock: bool) -> None:
        self.index = CatalogIndex(catalog)
        self.replaces_stock = replaces_stock
        self.row_numbers_by_id: dict[UUID, int] = {}
        self.plan = ImportPlan()

    def plan_row(self, row: ParsedRow) -> None:
        if category := row.values.get(ImportField.category):
            row.values[ImportField.category] = self.index.get_category_spelling(category)
        matches = self.index.list_matches(
            sku=row.values.get(ImportField.sku, ""),
            barcode=row.values.get(ImportField.barcode, ""),
            name=row.values.get(ImportField.name_, ""),
        )
        if len(matches) > 1:
            raise RowRefusedError("Several products have this name. Add the SKU of the one you mean.")
        if matches:
            self.plan_change(row, matches[0])
        else:
            self.plan_creation(row)

    def plan_creation(self, row: ParsedRow) -> None:
        entry = build_new_entry(row)
        self.reserve_codes(entry, [entry.sku, entry.barcode])
        self.row_numbers_by_id[entry.id] = row.number
        self.plan.creations.append(ProductPlan(row.number, tuple(row.notes), entry))

    def plan_change(self, row: ParsedRow, old_entry: CatalogEntry) -> None:
        if earlier_row_number := self.row_numbers_by_id.get(old_entry.id):
            raise RowRefusedError(f"Row {earlier_row_number} is the same product. Give each its own SKU.")
        changes = find_changes(old_entry, row.values)
        has_stock_difference = (
            ImportField.stock in changes
            and max(changes[ImportField.stock], 0) != old_entry.stock
            and changes.get(ImportField.track_stock, old_entry.track_stock)
        )
        # A file's quantities are out of date after the next sale, so they replace the stock only on request.
        if not (has_stock_difference and self.replaces_stock):
            changes.pop(ImportField.stock, None)
        clamp_negative_qtys(row, changes)

        entry = old_entry._replace(**convert_to_attributes(changes))
        if entry == old_entry:
            self.plan.unchanged_count += 1
        else:
            self.reserve_codes(entry, map(changes.get, CODE_FIELDS))
            self.plan.changes.append(ProductPlan(row.number, tuple(row.notes), entry, old_entry))
        self.row_numbers_by_id[entry.id] = row.number
        self.plan.stock_difference_count += has_stock_difference

    def reserve_codes(self, entry: CatalogEntry, new_codes: Iterable[str | None]) -> None:
        for code in filter(None, new_codes):
            if (owner := self.index.find_by_code(code)) and owner.id != entry.id:
                raise RowRefusedError(f"{owner.name} already uses {code}.")
        self.index.add_entry(entry)


def plan_import(
    rows: Iterable[ParsedRow], catalog: Sequence[CatalogEntry], *, replaces_stock: bool
) -> ImportPlan:
    planner = ImportPlanner(catalog, replaces_stock=replaces_stock)
    for row in rows:
        if not row.errors:
            try:
                planner.plan_row(row)
            except RowRefusedError as error:
                row.errors.append(str(error))
        if row.errors:
            planner.plan.refused_rows.append(row)
    return planner.plan
