from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from shoplark.catalog.models import TileColor
from shoplark.catalog.tax import TaxTerms
from shoplark.core.change_tracking import SyncToken
from shoplark.core.pagination import Page, PageQuery
from shoplark.core.schemas import (
    OMITTED,
    AbsentIfNone,
    EmptyAsNone,
    Money,
    MoneyInput,
    Name,
    NormalizeText,
    OptionalName,
    Qty,
    QtyOrZero,
    Schema,
    limit_text,
)
from shoplark.files.schemas import FilePath

Code = Annotated[str, limit_text(64), NormalizeText]
OptionalCode = Annotated[Annotated[str, limit_text(64, min_length=0), NormalizeText] | None, EmptyAsNone]
IconName = Annotated[str, Field(pattern=r"^[a-z0-9-]{1,48}$", description="A Material Design Icons name.")]


class OptionalProductFields(Schema):
    cost: MoneyInput = Decimal("0.00")
    low_stock_at: QtyOrZero = 0
    barcode: OptionalCode = None
    category: OptionalName = None
    icon: IconName | None = None
    color: TileColor | None = None
    photo_path: FilePath | None = None
    tax_rate_id: UUID | None = Field(
        default=None, description="Left out, a new product gets the default rate."
    )
    track_stock: bool = True
    archived: bool = False


class OpeningStock(Schema):
    warehouse_id: UUID
    qty: Qty


class CreateProductRequest(OptionalProductFields):
    id: UUID | None = Field(default=None, description="A repeat of this id returns the first product.")
    sku: OptionalCode = Field(default=None, description="Generated if left out.")
    name: Name
    price: MoneyInput
    opening_stock: OpeningStock | None = None


class UpdateProductRequest(OptionalProductFields):
    """Only the fields that are present change."""

    sku: Code = OMITTED
    name: Name = OMITTED
    price: MoneyInput = OMITTED


class StockLevelResponse(Schema):
    warehouse_id: UUID
    qty: int
    version: int = Field(description="Rises with every change, so a client can tell the newer of two values.")


class ProductResponse(Schema):
    id: UUID
    sku: str
    name: str
    price: Money
    cost: Annotated[Money | None, AbsentIfNone] = None
    low_stock_at: int
    barcode: str | None
    scan_codes: list[str] = Field(description="The lowercase scans that match this product.")
    category: str | None
    icon: str | None
    color: TileColor | None
    photo_path: str | None
    tax_rate_id: UUID | None
    tax_rate: TaxTerms | None
    track_stock: bool
    archived: bool
    stock_levels: list[StockLevelResponse]


class ProductQuery(PageQuery):
    search: OptionalName = None
    archived: bool = False


class CatalogQuery(PageQuery):
    limit: int = Field(default=1000, ge=1, le=2500)
    sync_token: SyncToken | None = None


class CatalogPage(Page[ProductResponse]):
    is_delta: bool = Field(description="False if the pages hold every product, not only the changed ones.")
    sync_token: str = Field(description="Send the first page's token with the next synchronization.")
    server_time: datetime


class CategoryResponse(Schema):
    name: str
    product_count: int


class RenameCategoryRequest(Schema):
    name: Name
    new_name: Name | None = Field(description="An existing name merges the two; null removes the category.")


class TaxRateRequest(TaxTerms):
    is_default: bool = Field(default=False, description="New products get this rate.")


class AssignTaxRateRequest(Schema):
    category: Name | None = Field(description="The products that get the rate. Null for all of them.")


class SaveTaxRateRequest(TaxRateRequest):
    assignment: AssignTaxRateRequest | None = Field(
        default=None, description="Products that get the rate in the same transaction."
    )


class CreateTaxRateRequest(SaveTaxRateRequest):
    id: UUID = Field(default_factory=uuid4)


class TaxRateResponse(TaxRateRequest):
    id: UUID
    product_count: int
