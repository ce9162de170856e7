"""Products, stock moves and the stock check."""

from collections import Counter
from collections.abc import Iterable
from datetime import datetime
from typing import Annotated, NamedTuple
from uuid import UUID, uuid4

from fastapi import APIRouter, Query

from dev.memory_server.state import Company, CurrentCompany, build_page, get_record
from shoplark.catalog.codes import list_scan_codes
from shoplark.catalog.schemas import CatalogPage, CreateProductRequest, ProductResponse, StockLevelResponse
from shoplark.core.pagination import Page
from shoplark.core.time import get_current_time
from shoplark.inventory.models import AdjustmentKind, MoveKind
from shoplark.inventory.schemas import (
    AdjustmentLine,
    AdjustmentResponse,
    AdjustStockRequest,
    MoveQuery,
    MoveResponse,
)
from shoplark.inventory.service import InsufficientStockError
from shoplark.live.service import EventType

router = APIRouter()


class StockChange(NamedTuple):
    product_id: UUID
    warehouse_id: UUID
    delta: int


def get_level(product: ProductResponse, warehouse_id: UUID) -> StockLevelResponse:
    """Return the stored level, or an empty one that is not stored."""
    empty_level = StockLevelResponse(warehouse_id=warehouse_id, qty=0, version=0)
    return next((level for level in product.stock_levels if level.warehouse_id == warehouse_id), empty_level)


def check_stock_suffices(company: Company, changes: Iterable[StockChange]) -> None:
    deltas: Counter[tuple[UUID, UUID]] = Counter()
    for product_id, warehouse_id, delta in changes:
        deltas[product_id, warehouse_id] += delta
    for (product_id, warehouse_id), delta in deltas.items():
        product = company.products[product_id]
        qty = get_level(product, warehouse_id).qty
        if product.track_stock and delta < 0 and qty + delta < 0:
            raise InsufficientStockError(product.id, product.name, qty)


def record_moves(
    company: Company,
    changes: Iterable[StockChange],
    kind: MoveKind,
    *,
    ref_id: UUID,
    at: datetime,
    reason: str | None = None,
) -> None:
    for product_id, warehouse_id, delta in changes:
        product = company.products[product_id]
        if product.track_stock:
            change_level(company, product, warehouse_id, delta)
            company.moves.append(
                MoveResponse(
                    id=uuid4(),
                    product_id=product_id,
                    product_name=product.name,
                    warehouse_id=warehouse_id,
                    warehouse_name=company.warehouses[warehouse_id].name,
                    delta=delta,
                    kind=kind,
                    reason=reason,
                    ref_id=ref_id,
                    author_name=None,
                    at=at,
                )
            )


def change_level(company: Company, product: ProductResponse, warehouse_id: UUID, delta: int) -> None:
    level = get_level(product, warehouse_id)
    if level.version == 0:
        product.stock_levels.append(level)
    level.qty += delta
    level.version += 1
    company.publish_event(EventType.stock_changed, {"warehouseId": warehouse_id})
    if level.qty - delta > product.low_stock_at >= level.qty:
        data = {"productId": product.id, "productName": product.name, "warehouseId": warehouse_id}
        company.publish_event(EventType.stock_low, data | {"qty": level.qty})


def add_product(company: Company, request: CreateProductRequest) -> ProductResponse:
    sku = request.sku or f"P-{len(company.products) + 1:04}"
    product = ProductResponse(
        **request.model_dump(by_alias=False, exclude={"id", "sku"}),
        id=request.id or uuid4(),
        sku=sku,
        scan_codes=list_scan_codes(sku, request.barcode),
        tax_rate=None,
        stock_levels=[],
    )
    company.products[product.id] = product
    company.publish_event(EventType.product_changed)
    return product


def receive_opening_stock(company: Company, change: StockChange) -> None:
    record_moves(
        company, [change], MoveKind.receive, ref_id=uuid4(), at=get_current_time(), reason="Opening stock"
    )


def list_line_changes(
    company: Company, request: AdjustStockRequest, line: AdjustmentLine
) -> list[StockChange]:
    product = get_record(company.products, line.product_id)
    warehouse_id = get_record(company.warehouses, request.warehouse_id).id
    match request.kind:
        case AdjustmentKind.receive:
            deltas = [(warehouse_id, line.qty)]
        case AdjustmentKind.count_:
            deltas = [(warehouse_id, line.qty - get_level(product, warehouse_id).qty)]
        case AdjustmentKind.damage:
            deltas = [(warehouse_id, -line.qty)]
        case AdjustmentKind.transfer:
            destination = get_record(company.warehouses, request.to_warehouse_id)
            deltas = [(warehouse_id, -line.qty), (destination.id, line.qty)]
    return [StockChange(product.id, *delta) for delta in deltas]


@router.post("/products", status_code=201)
async def create_product(request: CreateProductRequest, company: CurrentCompany) -> ProductResponse:
    if request.id in company.products:
        return company.products[request.id]
    if stock := request.opening_stock:
        get_record(company.warehouses, stock.warehouse_id)
    product = add_product(company, request)
    if stock:
        receive_opening_stock(company, StockChange(product.id, stock.warehouse_id, stock.qty))
    return product


@router.get("/products")
async def list_products(company: CurrentCompany) -> Page[ProductResponse]:
    return build_page(company.products.values())


@router.get("/products/{product_id}")
async def get_product(product_id: UUID, company: CurrentCompany) -> ProductResponse:
    return get_record(company.products, product_id)


@router.get("/catalog")
async def get_catalog(company: CurrentCompany) -> CatalogPage:
    page = build_page(company.products.values())
    return CatalogPage(**dict(page), is_delta=False, sync_token=uuid4().hex, server_time=get_current_time())


@router.post("/stock-moves", status_code=201)
async def adjust_stock(request: AdjustStockRequest, company: CurrentCompany) -> AdjustmentResponse:
    if request.id not in company.adjustments:
        at = get_current_time()
        changes = [change for line in request.lines for change in list_line_changes(company, request, line)]
        check_stock_suffices(company, changes)
        record_moves(
            company, changes, MoveKind(request.kind), ref_id=request.id, at=at, reason=request.reason
        )
        company.adjustments[request.id] = AdjustmentResponse(**dict(request), at=at)
    return company.adjustments[request.id]


@router.get("/stock-moves")
async def list_stock_moves(
    query: Annotated[MoveQuery, Query()], company: CurrentCompany
) -> Page[MoveResponse]:
    return build_page(
        move
        for move in reversed(company.moves)
        if query.product_id in (None, move.product_id) and query.warehouse_id in (None, move.warehouse_id)
    )
