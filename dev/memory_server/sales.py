"""Books and lists sales."""

from datetime import datetime
from decimal import Decimal
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query

from dev.memory_server.state import Company, CurrentCompany, CurrentUser, build_page, get_record
from dev.memory_server.stock import StockChange, check_stock_suffices, record_moves
from shoplark.core.pagination import Page
from shoplark.core.time import get_current_time
from shoplark.inventory.models import MoveKind
from shoplark.inventory.schemas import ChangedStockLevel
from shoplark.live.service import EventType
from shoplark.sales.receipt_code import derive_receipt_code
from shoplark.sales.schemas import (
    CreatedSaleResponse,
    CreateSaleRequest,
    SaleContent,
    SaleLineRequest,
    SaleLineResponse,
    SaleQuery,
    SaleResponse,
)
from shoplark.sales.totals import calculate_line_amounts

router = APIRouter()

SALE_DEFAULTS = dict.fromkeys(SaleResponse.model_fields) | {
    "channel": "offline",
    "status": "completed",
    "paid_status": "paid",
    "has_price_mismatch": False,
    "can_void": False,
    "refunds": [],
}


def build_line(company: Company, line: SaleLineRequest) -> SaleLineResponse:
    product = get_record(company.products, line.product_id)
    total, tax = calculate_line_amounts(line, company.details.currency)
    fields = dict(line) | {"name": product.name}
    return SaleLineResponse(**fields, list_price=product.price, unit_cost=product.cost, total=total, tax=tax)


def book_sale(company: Company, content: SaleContent, kind: MoveKind, at: datetime, **fields: Any) -> None:
    store = get_record(company.stores, content.store_id)
    lines = [build_line(company, line) for line in content.lines]
    changes = [StockChange(line.product_id, store.warehouse_id, -line.qty) for line in lines]
    if not content.is_queued:
        check_stock_suffices(company, changes)
    calculated_fields = {
        "receipt_code": derive_receipt_code(content.id),
        "store_name": store.name,
        "lines": lines,
        "total": sum(line.total for line in lines),
        "tax": sum(line.tax for line in lines),
        "cost": sum(line.qty * (line.unit_cost or Decimal(0)) for line in lines),
        "at": at,
        "received_at": get_current_time(),
    }
    sale = SaleResponse.model_validate(SALE_DEFAULTS | dict(content) | calculated_fields | fields)
    company.sales[sale.id] = sale
    record_moves(company, changes, kind, ref_id=sale.id, at=at)
    company.publish_event(
        EventType.sale_created, {"saleId": sale.id, "storeId": store.id, "total": sale.total}
    )


def list_store_sales(company: Company, store_id: UUID | None) -> list[SaleResponse]:
    """Return the sales of `store_id`, or of all stores for None, newest first."""
    sales = (sale for sale in company.sales.values() if store_id in (None, sale.store_id))
    return sorted(sales, key=lambda sale: sale.at, reverse=True)


@router.post("/sales", status_code=201)
async def create_sale(
    request: CreateSaleRequest, user: CurrentUser, company: CurrentCompany
) -> CreatedSaleResponse:
    if request.id not in company.sales:
        book_sale(
            company,
            request,
            MoveKind.sale,
            request.resolve_time(),
            payment=max(request.payments, key=lambda payment: payment.amount).method,
            cashier_id=user.id,
            cashier_name=user.full_name,
        )
    sale = company.sales[request.id]
    levels = [
        ChangedStockLevel(**dict(level), product_id=line.product_id)
        for line in sale.lines
        for level in company.products[line.product_id].stock_levels
    ]
    return CreatedSaleResponse(**dict(sale), stock_levels=levels)


@router.get("/sales")
async def list_sales(
    query: Annotated[SaleQuery, Query()], user: CurrentUser, company: CurrentCompany
) -> Page[SaleResponse]:
    return build_page(list_store_sales(company, user.store_id or query.store_id))


@router.get("/sales/{sale_id}")
async def get_sale(sale_id: UUID, company: CurrentCompany) -> SaleResponse:
    return get_record(company.sales, sale_id)
