"""Refunds of online orders, and what the channel still owes after them."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid5

from sqlalchemy import ColumnElement, SQLColumnExpression, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.activities.models import OnlineOrder
from shoplark.activities.schemas import OrderRefundRequest, OrderRefundResponse
from shoplark.companies.models import Company
from shoplark.core.errors import ConflictError, NotFoundError
from shoplark.core.time import get_current_time
from shoplark.sales.models import PaidStatus, Refund, Sale
from shoplark.sales.refunds import list_refundable_lines, refund_sale
from shoplark.sales.schemas import CreateRefundRequest, RefundLineRequest


def sum_refunds(
    amount: SQLColumnExpression[Decimal], *conditions: ColumnElement[bool]
) -> ColumnElement[Decimal]:
    """Sum `amount` over the refunds of the enclosing query's Sale."""
    return (
        select(func.coalesce(func.sum(amount), 0))
        .where(Refund.sale_id == Sale.id, *conditions)
        .correlate(Sale, OnlineOrder)
        .scalar_subquery()
    )


def select_receivable(until: datetime | None = None) -> ColumnElement[Decimal]:
    """Return an order's total less the refunds before its settlement and before `until`."""
    precedes_settlement = or_(OnlineOrder.settled_at.is_(None), Refund.at <= OnlineOrder.settled_at)
    return Sale.total - sum_refunds(
        Refund.total, precedes_settlement, true() if until is None else Refund.at < until
    )


async def load_receivables(session: AsyncSession, sale_ids: list[UUID]) -> dict[UUID, Decimal]:
    rows = await session.execute(
        select(Sale.id, select_receivable()).where(Sale.id.in_(sale_ids), OnlineOrder.sale_id == Sale.id)
    )
    return {row[0]: row[1] for row in rows}


async def close_refunded_receivable(session: AsyncSession, sale: Sale, at: datetime) -> None:
    """Settle the order of `sale` if it is unsettled and refunds have left nothing to pay out."""
    if sale.paid_status is not PaidStatus.receivable:
        return
    if await session.scalar(select(func.sum(Refund.total)).filter_by(sale_id=sale.id)) == sale.total:
        order = (await session.scalars(select(OnlineOrder).filter_by(sale_id=sale.id))).one()
        order.settled_at, order.fee, sale.paid_status = at, Decimal(0), PaidStatus.paid


async def refund_order(
    session: AsyncSession, company: Company, request: OrderRefundRequest
) -> OrderRefundResponse:
    sale = await session.scalar(
        select(Sale)
        .filter_by(company_id=company.id, external_ref=request.external_ref)
        .with_for_update(key_share=True)
    )
    if sale is None:
        raise NotFoundError("unknown_external_ref", f"No order has the reference {request.external_ref}.")
    bundle_count = (await session.scalars(select(OnlineOrder.qty).filter_by(sale_id=sale.id))).one()
    if request.qty > bundle_count:
        raise ConflictError("refund_too_large", f"The order has a quantity of only {bundle_count}.")

    refund_request = CreateRefundRequest(
        id=uuid5(company.id, request.refund_ref),
        lines=[
            RefundLineRequest(position=line.position, qty=line.qty // bundle_count * request.qty)
            for line, _ in await list_refundable_lines(session, sale.id)
        ],
        reason=request.reason,
        restock=request.restock,
    )
    # Read under the lock, so that the refunds and the settlement of an order are dated in commit order.
    at = get_current_time()
    await refund_sale(session, sale, refund_request, currency=company.currency, author_id=None, at=at)
    await close_refunded_receivable(session, sale, at)
    refund = await session.get_one(Refund, refund_request.id)
    return OrderRefundResponse(refund_id=refund.id, sale_id=sale.id, total=refund.total)
