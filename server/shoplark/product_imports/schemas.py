from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field

from shoplark.core.schemas import Money, Schema


class ImportField(StrEnum):
    name_ = "name"  # The trailing underscore avoids shadowing `Enum.name`.
    sku = "sku"
    price = "price"
    cost = "cost"
    stock = "stock"
    barcode = "barcode"
    category = "category"
    low_stock_at = "lowStockAt"
    track_stock = "trackStock"
    archived = "archived"


# The zero-based column of each field, or None to leave the field out.
ColumnMapping = dict[ImportField, Annotated[int, Field(ge=0)] | None]


class ImportColumn(Schema):
    header: str
    example: str


class RowAction(StrEnum):
    new = auto()
    changed = auto()
    unchanged = auto()
    refused = auto()


class FieldChange(Schema):
    field: ImportField
    old_value: str | int | bool | None
    new_value: str | int | bool


class ImportRow(Schema):
    row_number: int
    action: RowAction
    name: str
    sku: str | None = None
    price: Money | None = None
    stock: int | None = None
    changes: list[FieldChange] = Field(default_factory=list)
    messages: list[str] = Field(
        default_factory=list, description="Why the row is refused, or what is read differently."
    )


class ImportLayout(Schema):
    columns: list[ImportColumn]
    mapping: ColumnMapping


class ImportResponse(ImportLayout):
    dry_run: bool
    new_count: int
    changed_count: int
    unchanged_count: int
    refused_count: int
    stock_difference_count: int = Field(description="Existing products whose stock in the file differs.")
    rows: list[ImportRow] = Field(
        description="At most 500 of each action, those with messages first. No unchanged ones."
    )
