"""Decides what each parsed row does to the catalog. It writes nothing."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from decimal import Decimal
from hashlib import sha256
from typing import Any, NamedTuple
from uuid import UUID, uuid4

from shoplark.catalog.codes import normalize_code
from shoplark.product_imports.cells import collapse_spaces
from shoplark.product_imports.parsing import FIELD_LABELS, QTY_FIELDS, ParsedRow
from shoplark.product_imports.schemas import ImportField, RowAction

Values = dict[ImportField, Any]

CODE_FIELDS = (ImportField.sku, ImportField.barcode)
NEW_PRODUCT_DEFAULTS: Values = {
    ImportField.cost: Decimal("0.00"),
    ImportField.stock: 0,
    ImportField.barcode: None,
    ImportField.category: None,
    ImportField.low_stock_at: 0,
    ImportField.track_stock: True,
    ImportField.archived: False,
}


class CatalogEntry(NamedTuple):
    id: UUID
    values: Values


@dataclass
class RowPlan:
    row: ParsedRow
    action: RowAction
    product_id: UUID = field(default_factory=uuid4)
    old_values: Values = field(default_factory=dict)
    new_values: Values = field(default_factory=dict)  # For an existing product, only those that change.
    has_stock_difference: bool = False


class RowRefusedError(Exception):
    pass


def generate_sku(name: str) -> str:
    """The same name always gets the same SKU, so that a repeated import finds the product again."""
    return f"P-{sha256(name.casefold().encode()).hexdigest()[:10].upper()}"


def is_same_code(old_code: str, new_code: str) -> bool:
    """A spreadsheet drops the leading zeros of a number, which is no reason to change a stored code."""
    return normalize_code(old_code) == normalize_code(new_code) or (
        old_code.isdigit() and old_code.lstrip("0") == new_code
    )


def is_same_value(name: ImportField, old_value: Any, new_value: Any) -> bool:
    if old_value == new_value:
        return True
    if not isinstance(old_value, str):
        return False
    return (
        is_same_code(old_value, new_value)
        if name in CODE_FIELDS
        else bool(collapse_spaces(old_value) == new_value)
    )


def clamp_negative_qtys(row: ParsedRow, values: Values) -> Values:
    negative_fields = [name for name in QTY_FIELDS if values.get(name, 0) < 0]
    row.notes += [f"The {FIELD_LABELS[name]} of {values[name]} becomes 0." for name in negative_fields]
    return values | dict.fromkeys(negative_fields, 0)


def find_changes(entry: CatalogEntry, values: Values) -> Values:
    return {
        name: value for name, value in values.items() if not is_same_value(name, entry.values[name], value)
    }


class ImportPlanner:
    def __init__(self, catalog: Iterable[CatalogEntry], *, replaces_stock: bool) -> None:
        self.replaces_stock = replaces_stock
        self.entries_by_sku: dict[str, CatalogEntry] = {}
        self.entries_by_unpadded_sku: dict[tuple[str, str], CatalogEntry] = {}  # With the name.
        self.entries_by_code: dict[str, CatalogEntry] = {}
        self.existing_entries_by_name: defaultdict[str, list[CatalogEntry]] = defaultdict(list)
        self.category_spellings: dict[str, str] = {}
        self.row_numbers_by_id: dict[UUID, int] = {}
        for entry in catalog:
            self.index_entry(entry)
            sku, name = entry.values[ImportField.sku], collapse_spaces(entry.values[ImportField.name_])
            self.existing_entries_by_name[name.casefold()].append(entry)
            if sku.isdigit():
                self.entries_by_unpadded_sku[sku.lstrip("0"), name] = entry

    def index_entry(self, entry: CatalogEntry) -> None:
        self.entries_by_sku[normalize_code(entry.values[ImportField.sku])] = entry
        for name in CODE_FIELDS:
            if code := entry.values[name]:
                self.entries_by_code[normalize_code(code)] = entry
        if category := entry.values[ImportField.category]:
            self.category_spellings.setdefault(category.lower(), category)

    def find_entry(self, values: Values) -> CatalogEntry | None:
        """Match by SKU. A row without one is matched by its barcode or name."""
        name = values.get(ImportField.name_, "")
        namesakes = self.existing_entries_by_name.get(name.casefold(), [])
        if sku := values.get(ImportField.sku):
            return self.entries_by_sku.get(normalize_code(sku)) or self.entries_by_unpadded_sku.get(
                (sku, name)
            )
        barcode = values.get(ImportField.barcode, "")
        entry = self.entries_by_code.get(normalize_code(barcode)) or self.entries_by_sku.get(
            normalize_code(generate_sku(name))
        )
        if entry is None and len(namesakes) > 1:
            raise RowRefusedError("Several products have this name. Add the SKU of the one you mean.")
        return entry or next(iter(namesakes), None)

    def plan_row(self, row: ParsedRow) -> RowPlan:
        if not row.errors:
            try:
                return self.plan_valid_row(row)
            except RowRefusedError as error:
                row.errors.append(str(error))
        return RowPlan(row, RowAction.refused)

    def plan_valid_row(self, row: ParsedRow) -> RowPlan:
        values = dict(row.values)
        if category := values.get(ImportField.category):
            values[ImportField.category] = self.category_spellings.get(category.lower(), category)
        entry = self.find_entry(values)
        if entry is not None and entry.id in self.row_numbers_by_id:
            raise RowRefusedError(
                f"Row {self.row_numbers_by_id[entry.id]} is the same product. Give each its own SKU."
            )
        plan = self.plan_change(row, entry, values) if entry else plan_creation(row, values)

        for name in CODE_FIELDS:
            code = plan.new_values.get(name)
            if (
                code
                and (owner := self.entries_by_code.get(normalize_code(code)))
                and owner.id != plan.product_id
            ):
                raise RowRefusedError(f"{owner.values[ImportField.name_]} already uses {code}.")
        self.index_entry(CatalogEntry(plan.product_id, plan.old_values | plan.new_values))
        self.row_numbers_by_id[plan.product_id] = row.number
        return plan

    def plan_change(self, row: ParsedRow, entry: CatalogEntry, values: Values) -> RowPlan:
        changes = find_changes(entry, values)
        has_stock_difference = (
            ImportField.stock in changes
            and max(changes[ImportField.stock], 0) != entry.values[ImportField.stock]
            and (entry.values | changes)[ImportField.track_stock]
        )
        # A file's quantities are out of date after the next sale, so they replace the stock only on request.
        if not (has_stock_difference and self.replaces_stock):
            changes.pop(ImportField.stock, None)
        changes = find_changes(entry, clamp_negative_qtys(row, changes))
        return RowPlan(
            row,
            RowAction.changed if changes else RowAction.unchanged,
            entry.id,
            entry.values,
            changes,
            has_stock_difference,
        )


def plan_creation(row: ParsedRow, values: Values) -> RowPlan:
    for name in (ImportField.name_, ImportField.price):
        if name not in values:
            raise RowRefusedError(f"A new product needs a {FIELD_LABELS[name]}.")
    new_values = (
        NEW_PRODUCT_DEFAULTS
        | {ImportField.sku: generate_sku(values[ImportField.name_])}
        | clamp_negative_qtys(row, values)
    )
    if not new_values[ImportField.track_stock]:
        new_values[ImportField.stock] = None
    return RowPlan(row, RowAction.new, new_values=new_values)
