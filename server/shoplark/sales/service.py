"""Books a sale."""

from collections.abc import Iterable
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import exists
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.catalog.service import ProductSnapshot, get_product_snapshots
from shoplark.companies.queue_access import authorize_item
from shoplark.core.batch_insert import build_batch_insert, encode_rows
from shoplark.core.compiled_query import CompiledQuery
from shoplark.core.errors import ApiError, ConflictError, IdConflictError
from shoplark.core.pagination import AnyRow
from shoplark.core.permissions import Member, Permission
from shoplark.core.time import get_current_time
from shoplark.inventory.models import MoveKind
from shoplark.inventory.service import Level, Move, apply_moves, list_stock_levels
from shoplark.live.service import Audience, EventType, publish_event
from shoplark.sales import totals
from shoplark.sales.models import PaidStatus, Sale, SaleChannel, SaleLine, SalePayment, SaleStatus
from shoplark.sales.queries import Fields, build_sale_fields, find_sale_row, load_sale_fields, select_sales
from shoplark.sales.receipt_code import derive_receipt_code
from shoplark.sales.schemas import (
    CreatedSaleResponse,
    CreateSaleRequest,
    SaleContent,
    SaleLineRequest,
    SaleLineResponse,
)

NEW_SALE = (
    build_batch_insert(Sale, "sale").on_conflict_do_nothing().returning(*Sale.__table__.c).cte("new_sale")
)
# Returns no row, and writes nothing, if the id is known.
INSERT_SALE = CompiledQuery(
    select_sales(NEW_SALE).add_cte(
        build_batch_insert(SaleLine, "lines", exists(NEW_SALE.select())).cte("new_lines"),
        build_batch_insert(SalePayment, "payments", exists(NEW_SALE.select())).cte("new_payments"),
    )
)

Products = dict[UUID, ProductSnapshot]


async def create_sale(
    session: AsyncSession, sender: Member, request: CreateSaleRequest, *, at: datetime
) -> CreatedSaleResponse:
    """Book `request` at the time `at`. A known `request.id` returns the first sale unchanged.

    A queued sale has already happened, so it is booked whatever the price, stock or archive state.
    """
    try:
        author_id = await authorize_item(
            session, sender, request, Permission.create_sales, store_id=request.store_id, at=at
        )
        products = await get_product_snapshots(
            session, sender.company_id, (line.product_id for line in request.lines)
        )
        fill_omitted_tax_rates(request, products)
        line_rows = build_line_rows(request, products, sender.currency, at)
        payment_rows = build_payment_rows(request, map(dict, request.payments), sender.company_id, at)
        sale_row = build_store_sale_row(request, line_rows, author_id, sender, at)
        if request.is_queued and has_tax_mismatch(request, products, sender.currency):
            sale_row["has_price_mismatch"] = True
    except ApiError:
        # A known id outranks any refusal. Looking it up only here saves a query on every new sale.
        if await find_sale_row(session, request.id) is None:
            raise
        return await build_repeat_response(session, sender, request)

    # The insert waits for a concurrent request with the same id, so it precedes the checks of stored state.
    sale = await insert_sale(session, sale_row, line_rows, payment_rows)
    if sale is None:
        return await build_repeat_response(session, sender, request)

    if not request.is_queued:
        check_products_are_current(request, products)
    moves = build_sale_moves(request, products, sale, MoveKind.sale)
    levels = await apply_moves(session, moves, allow_negative=request.is_queued)

    publish_sale_event(session, EventType.sale_created, sale)
    return build_created_response(sender, build_sale_fields(sender, sale, line_rows, payment_rows), levels)


async def insert_sale(
    session: AsyncSession, sale_row: Fields, line_rows: list[Fields], payment_rows: list[Fields]
) -> AnyRow | None:
    """Return the new sale as a `SELECT_SALES` row, or None if its id is taken."""
    rows = await INSERT_SALE.fetch_rows(
        session,
        sale=encode_rows([sale_row]),
        lines=encode_rows(line_rows),
        payments=encode_rows(payment_rows),
    )
    return rows[0] if rows else None


def publish_sale_event(session: AsyncSession, event_type: EventType, sale: Sale | AnyRow) -> None:
    audience = Audience(company_id=sale.company_id, store_id=sale.store_id)
    data = {"saleId": sale.id, "storeId": sale.store_id, "total": sale.total}
    publish_event(session, event_type, audience, data)


def fill_omitted_tax_rates(request: CreateSaleRequest, products: Products) -> None:
    for line in request.lines:
        if "tax_rate" not in line.model_fields_set and not request.is_queued:
            line.tax_rate = products[line.product_id].tax_rate


def has_tax_mismatch(request: CreateSaleRequest, products: Products, currency: str) -> bool:
    """Return whether a product's current rate would give its line another total or tax."""
    return any(
        totals.calculate_line_amounts(line, currency)
        != totals.calculate_line_amounts(
            line.model_copy(update={"tax_rate": products[line.product_id].tax_rate}), currency
        )
        for line in request.lines
    )


def check_products_are_current(request: CreateSaleRequest, products: Products) -> None:
    for product in products.values():
        if product.archived:
            raise ConflictError(
                "product_archived",
                f"{product.name} is no longer for sale.",
                details={"productId": product.id},
            )
    lines = [(line, products[line.product_id]) for line in request.lines]
    new_prices = {
        str(product.id): product.price for line, product in lines if line.unit_price != product.price
    }
    new_rates = {
        str(product.id): product.tax_rate for line, product in lines if line.tax_rate != product.tax_rate
    }
    if new_rates:
        raise ConflictError(
            "price_changed",
            "A tax rate has changed. Check the new total.",
            details={"prices": new_prices, "taxRates": new_rates},
        )
    if new_prices:
        raise ConflictError(
            "price_changed", "A price has changed. Check the new total.", details={"prices": new_prices}
        )


def build_sale_row(content: SaleContent, line_rows: list[Fields], company_id: UUID, at: datetime) -> Fields:
    """Return the columns that store and online sales share."""
    total = sum((line["total"] for line in line_rows), Decimal(0))
    cost = sum((line["qty"] * line["unit_cost"] for line in line_rows), Decimal(0))
    totals.check_storable(max(total, cost))
    return {
        "id": content.id,
        "company_id": company_id,
        "store_id": content.store_id,
        "receipt_code": derive_receipt_code(content.id),
        "total": total,
        "tax": sum(line["tax"] for line in line_rows),
        "cost": cost,
        "has_refunds": False,
        "status": SaleStatus.completed,
        "at": at,
        "received_at": get_current_time() if content.is_queued else at,
        "is_queued": content.is_queued,
        "has_price_mismatch": content.is_queued
        and any(line["unit_price"] != line["list_price"] for line in line_rows),
    }


def build_store_sale_row(
    request: CreateSaleRequest, line_rows: list[Fields], author_id: UUID, sender: Member, at: datetime
) -> Fields:
    """Return the sale's columns, or refuse a request whose amounts do not add up."""
    totals.check_lines(request.lines, sender.currency)
    sale_row = build_sale_row(request, line_rows, sender.company_id, at)
    totals.check_payments(request.payments, sale_row["total"], sender.currency)
    return sale_row | {
        "channel": SaleChannel.offline,
        "payment": max(request.payments, key=lambda payment: payment.amount).method,
        "paid_status": PaidStatus.paid,
        "cashier_id": author_id,
        "sender_id": None if sender.user_id == author_id else sender.user_id,
    }


def build_line_rows(request: SaleContent, products: Products, currency: str, at: datetime) -> list[Fields]:
    rows = []
    for position, line in enumerate(request.lines):
        product = products[line.product_id]
        total, tax = totals.calculate_line_amounts(line, currency)
        rows.append(
            {
                "company_id": product.company_id,
                "sale_id": request.id,
                "position": position,
                "product_id": product.id,
                "name": line.name if request.is_queued and line.name else product.name,
                "qty": line.qty,
                "unit_price": line.unit_price,
                "list_price": product.price,
                "discount": line.discount,
                "total": total,
                "tax": tax,
                "tax_rate": line.tax_rate,
                "unit_cost": product.cost,
                "store_id": request.store_id,
                "at": at,
            }
        )
    return rows


def build_payment_rows(
    content: SaleContent, payments: Iterable[Fields], company_id: UUID, at: datetime
) -> list[Fields]:
    sale_columns = {"company_id": company_id, "sale_id": content.id, "store_id": content.store_id, "at": at}
    return [{**sale_columns, "position": position, **payment} for position, payment in enumerate(payments)]


def build_sale_moves(request: SaleContent, products: Products, sale: AnyRow, kind: MoveKind) -> list[Move]:
    return [
        Move(
            product=product,
            warehouse_id=sale.warehouse_id,
            delta=-line.qty,
            kind=kind,
            unit_cost=product.cost,
            at=sale.at,
            ref_id=request.id,
            author_id=sale.cashier_id,
        )
        for line in request.lines
        if (product := products[line.product_id]).track_stock
    ]


async def build_repeat_response(
    session: AsyncSession, sender: Member, request: CreateSaleRequest
) -> CreatedSaleResponse:
    """Return the stored sale if `request` repeats it, and refuse any other use of its id."""
    sale = await find_sale_row(session, request.id)
    if sale is None or (sale.company_id, sale.store_id) != (sender.company_id, request.store_id):
        raise IdConflictError
    [fields] = await load_sale_fields(session, sender, [sale])
    levels = await list_stock_levels(session, sale.warehouse_id, [line.product_id for line in request.lines])
    response = build_created_response(sender, fields, levels)
    if sorted(map(get_line_identity, response.lines)) != sorted(map(get_line_identity, request.lines)):
        raise IdConflictError
    return response


def get_line_identity(line: SaleLineRequest | SaleLineResponse) -> tuple[UUID, int, Decimal, Decimal]:
    return line.product_id, line.qty, line.unit_price, line.discount


def build_created_response(sender: Member, fields: Fields, levels: list[Level]) -> CreatedSaleResponse:
    visible_levels = [
        level for level in levels if sender.is_active and sender.warehouse_id in (None, level.warehouse_id)
    ]
    return CreatedSaleResponse.model_validate(fields | {"stock_levels": visible_levels})
