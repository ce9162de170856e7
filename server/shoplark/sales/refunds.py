"""Refunds some or all of a sale."""

from collections import Counter
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.catalog.service import get_product_snapshots
from shoplark.core.database import insert_entity
from shoplark.core.errors import ConflictError, IdConflictError, InvalidInputError
from shoplark.inventory.models import MoveKind, StockMove
from shoplark.inventory.service import Move, apply_moves
from shoplark.live.service import EventType
from shoplark.sales.models import PaymentMethod, Refund, RefundLine, Sale, SaleChannel, SaleLine, SaleStatus
from shoplark.sales.schemas import CreateRefundRequest
from shoplark.sales.service import publish_sale_event
from shoplark.sales.totals import calculate_refund_amounts


async def list_refundable_lines(session: AsyncSession, sale_id: UUID) -> list[tuple[SaleLine, int]]:
    """Return the sale's lines by position, each with the quantity that has not been refunded."""
    refunded_qty = select(func.coalesce(func.sum(RefundLine.qty), 0)).where(
        RefundLine.sale_id == SaleLine.sale_id, RefundLine.position == SaleLine.position
    )
    rows = await session.execute(
        select(SaleLine, SaleLine.qty - refunded_qty.scalar_subquery())
        .where(SaleLine.sale_id == sale_id)
        .order_by(SaleLine.position)
    )
    return [(line, remaining_qty) for line, remaining_qty in rows]


async def refund_sale(
    session: AsyncSession,
    sale: Sale,
    request: CreateRefundRequest,
    *,
    currency: str,
    author_id: UUID | None,
    at: datetime,
) -> None:
    """Book `request` against `sale`, which the caller has locked. A repeated id changes nothing."""
    qtys = request.sum_qtys_by_position()
    if stored_lines := (await session.scalars(select(RefundLine).filter_by(refund_id=request.id))).all():
        if stored_lines[0].sale_id != sale.id or {line.position: line.qty for line in stored_lines} != qtys:
            raise IdConflictError
        return

    method = request.method or sale.payment
    if (method is PaymentMethod.online) != (sale.channel is SaleChannel.online):
        raise InvalidInputError(
            "invalid_input",
            "Online orders are refunded online, and store sales in the store.",
            field="method",
        )

    lines = await build_refund_lines(session, sale, qtys, currency)
    sale_moves = await load_sale_moves(session, sale) if request.restock else {}
    for line in lines:
        line.refund_id, line.at = request.id, at
        # A unit that does not return to stock, such as a drink made to order, keeps its cost.
        if line.product_id not in sale_moves:
            line.cost = Decimal(0)
    refund = Refund(
        id=request.id,
        company_id=sale.company_id,
        sale_id=sale.id,
        store_id=sale.store_id,
        channel=sale.channel,
        method=method,
        reason=request.reason,
        restock=request.restock,
        total=sum(line.total for line in lines),
        tax=sum(line.tax for line in lines),
        cost=sum(line.cost for line in lines),
        author_id=author_id,
        at=at,
    )
    await insert_entity(session, refund)
    session.add_all(lines)
    sale.has_refunds = True
    await session.flush()
    if sale_moves:
        await restock_lines(session, refund, lines, sale_moves)
    publish_sale_event(session, EventType.sale_refunded, sale)


async def build_refund_lines(
    session: AsyncSession, sale: Sale, qtys: Counter[int], currency: str
) -> list[RefundLine]:
    if sale.status is SaleStatus.voided:
        raise ConflictError("sale_voided", "This sale has been voided, so there is nothing to refund.")
    sale_lines = await list_refundable_lines(session, sale.id)
    lines = []
    for position, qty in qtys.items():
        if position >= len(sale_lines):
            raise InvalidInputError("invalid_input", "That line isn’t on this sale.", field="lines")
        line, remaining_qty = sale_lines[position]
        if qty > remaining_qty:
            raise ConflictError(
                "refund_too_large", f"Only {remaining_qty} of {line.name} can still be refunded."
            )
        total, tax = calculate_refund_amounts(
            line, refunded_qty=line.qty - remaining_qty, qty=qty, currency=currency
        )
        lines.append(
            RefundLine(
                company_id=sale.company_id,
                sale_id=sale.id,
                position=position,
                product_id=line.product_id,
                qty=qty,
                total=total,
                tax=tax,
                tax_rate=line.tax_rate,
                cost=qty * line.unit_cost,
                store_id=sale.store_id,
            )
        )
    return lines


async def load_sale_moves(session: AsyncSession, sale: Sale) -> dict[UUID, StockMove]:
    """Return by product id the moves with which `sale` took stock."""
    moves = await session.scalars(
        select(StockMove)
        .filter_by(company_id=sale.company_id, ref_id=sale.id)
        .where(StockMove.kind.in_([MoveKind.sale, MoveKind.online]))
    )
    return {move.product_id: move for move in moves}


async def restock_lines(
    session: AsyncSession, refund: Refund, lines: list[RefundLine], sale_moves: dict[UUID, StockMove]
) -> None:
    """Return the units to the warehouse that the sale took them from, if it took any."""
    products = await get_product_snapshots(session, refund.company_id, sale_moves)
    moves = [
        Move(
            product=products[line.product_id],
            warehouse_id=sale_move.warehouse_id,
            delta=line.qty,
            kind=MoveKind.refund,
            unit_cost=sale_move.unit_cost,
            at=refund.at,
            ref_id=refund.sale_id,
            author_id=refund.author_id,
            reason=refund.reason,
        )
        for line in lines
        if (sale_move := sale_moves.get(line.product_id))
    ]
    await apply_moves(session, moves)
