"""Decides which column of a table holds each field."""

from collections.abc import Collection

from shoplark.core.errors import InvalidInputError
from shoplark.product_imports.columns import find_candidate_columns, normalize_header, remove_unit
from shoplark.product_imports.fields import FIELD_LABELS
from shoplark.product_imports.schemas import ColumnMapping, ImportColumn, ImportField, ImportLayout
from shoplark.product_imports.tables import Table, shorten_cell

EXAMPLE_ROW_COUNT = 20


def find_example(table: Table, column_index: int) -> str:
    cells = (row.get_cell(column_index) for row in table.rows[:EXAMPLE_ROW_COUNT])
    return next((shorten_cell(cell) for cell in cells if cell != ""), "")


def resolve_layout(
    table: Table, chosen_mapping: ColumnMapping, location_names: Collection[str]
) -> ImportLayout:
    """Complete `chosen_mapping` from the headers. A refusal carries the layout, for the user to fix."""
    headers = list(map(normalize_header, table.headers))
    headers_without_units = [normalize_header(remove_unit(header)) for header in table.headers]
    candidates = {
        field: find_candidate_columns(headers, field, location_names)
        or find_candidate_columns(headers_without_units, field)
        for field in ImportField
    }
    mapping = {
        field: indexes[0] if len(indexes) == 1 else None for field, indexes in candidates.items()
    } | chosen_mapping
    columns = [
        ImportColumn(header=shorten_cell(header), example=find_example(table, index))
        for index, header in enumerate(table.headers)
    ]
    layout = ImportLayout(columns=columns, mapping=mapping)

    # Existing products can be updated by their SKU alone.
    required_fields = () if mapping[ImportField.sku] is not None else (ImportField.name_, ImportField.price)
    for field, index in mapping.items():
        if index is None and field not in chosen_mapping and candidates[field]:
            message = f"Several columns could be the {FIELD_LABELS[field]}. Choose one."
        elif (index is None and field in required_fields) or (index or 0) >= len(columns):
            message = f"No column for the {FIELD_LABELS[field]} was found. Choose one."
        else:
            continue
        raise InvalidInputError("column_required", message, details=layout.model_dump(mode="json"))
    return layout
