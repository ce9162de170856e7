"""Records the channel's payouts."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.activities.models import OnlineOrder
from shoplark.activities.order_refunds import load_receivables
from shoplark.activities.owed_refunds import settle_refunds
from shoplark.activities.schemas import SettlementRequest, SettlementResponse
from shoplark.companies.models import Company
from shoplark.core.errors import InvalidInputError, NotFoundError
from shoplark.core.money import allocate_amount, check_minor_unit
from shoplark.core.time import get_current_time
from shoplark.live.service import Audience, EventType, publish_event
from shoplark.sales.models import PaidStatus, Sale

SaleOrders = Sequence[tuple[Sale, OnlineOrder]]


async def record_settlement(
    session: AsyncSession, company: Company, request: SettlementRequest
) -> SettlementResponse:
    if not request.external_refs and not request.refund_ids:
        raise InvalidInputError("invalid_input", "List at least one order or refund.", field="externalRefs")
    check_minor_unit(request.fee, company.currency, field="fee")
    sale_orders = await lock_orders(session, company.id, request.external_refs)
    # Read under the locks, so that the refunds and the settlement of an order are dated in commit order.
    now = get_current_time()
    reported_at = min(request.settled_at or now, now)

    settled_count = await settle_orders(session, sale_orders, reported_at)
    await book_fee(session, [order for _, order in sale_orders], request.fee, company.currency)
    await settle_refunds(session, company.id, request.refund_ids, reported_at)
    publish_event(session, EventType.sale_settled, Audience(company_id=company.id))
    return SettlementResponse(
        settled_count=settled_count, already_settled_count=len(sale_orders) - settled_count
    )


async def lock_orders(session: AsyncSession, company_id: UUID, external_refs: list[str]) -> SaleOrders:
    rows = await session.execute(
        select(Sale, OnlineOrder)
        .join(OnlineOrder, OnlineOrder.sale_id == Sale.id)
        .where(Sale.company_id == company_id, Sale.external_ref.in_(external_refs))
        .order_by(Sale.id)
        .with_for_update(key_share=True)
    )
    sale_orders = [(sale, order) for sale, order in rows]
    if unknown_refs := sorted(set(external_refs) - {sale.external_ref for sale, _ in sale_orders}):
        message = f"No order has the reference {unknown_refs[0]}. Nothing was settled."
        raise NotFoundError("unknown_external_ref", message, details={"externalRefs": unknown_refs})
    return sale_orders


async def settle_orders(session: AsyncSession, sale_orders: SaleOrders, reported_at: datetime) -> int:
    """Mark the unsettled orders paid, and return their number."""
    receivables = await load_receivables(session, [sale.id for sale, _ in sale_orders])
    settled_count = 0
    for sale, order in sale_orders:
        settled_at = max(reported_at, sale.at)
        # A full refund closes an order, and a payout from before that refund can be reported after it.
        is_closed_by_refund = sale.has_refunds and receivables[sale.id] == 0
        if order.settled_at is None or (is_closed_by_refund and settled_at < order.settled_at):
            order.settled_at, order.fee, sale.paid_status = settled_at, Decimal(0), PaidStatus.paid
            settled_count += 1
    return settled_count


async def book_fee(session: AsyncSession, orders: Sequence[OnlineOrder], fee: Decimal, currency: str) -> None:
    """Divide the part of `fee` that `orders` do not have yet over those without a fee, by their payouts."""
    payouts = await load_receivables(session, [order.sale_id for order in orders])
    if fee > sum(payouts.values()):
        raise InvalidInputError("fee_too_large", "The fee can’t be more than the orders’ total.", field="fee")
    unbooked_fee = max(fee - sum(order.fee for order in orders if order.fee), Decimal(0))
    uncharged_orders = [order for order in orders if not order.fee and payouts[order.sale_id]]
    shares = allocate_amount(unbooked_fee, [payouts[order.sale_id] for order in uncharged_orders], currency)
    for order, share in zip(uncharged_orders, shares, strict=True):
        order.fee = share
