"""Books and settles the channel's orders."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.activities.lifecycle import (
    STATUS_MESSAGES,
    lock_activity,
    notify_owners,
    publish_activity_event,
)
from shoplark.activities.models import (
    Activity,
    ActivityItem,
    ActivityStatus,
    OnlineOrder,
    RefusalCode,
    RefusedOrder,
)
from shoplark.activities.order_refunds import load_receivables
from shoplark.activities.schemas import OrderRequest, OrderResponse, SettlementRequest, SettlementResponse
from shoplark.companies.models import Company
from shoplark.core.errors import ConflictError, InvalidInputError, NotFoundError
from shoplark.core.money import allocate_amount, check_minor_unit
from shoplark.core.time import get_current_time
from shoplark.live.service import Audience, EventType, publish_event
from shoplark.notifications.models import NotificationKind
from shoplark.sales.models import PaidStatus, Sale
from shoplark.sales.online_sales import create_online_sale

REFUSAL_CODES_BY_STATUS = {
    ActivityStatus.draft: RefusalCode.activity_not_published,
    ActivityStatus.cancelled: RefusalCode.activity_cancelled,
}


async def receive_order(
    session: AsyncSession, company: Company, request: OrderRequest, *, at: datetime
) -> OrderResponse | ConflictError:
    """Book the order. A refusal is returned, not raised, so that its record is committed."""
    activity = await lock_activity(session, company.id, request.activity_id)
    if duplicate := await find_duplicate(session, company.id, request.external_ref):
        return duplicate
    check_minor_unit(request.total, company.currency, field="total")
    if refusal := find_refusal(activity, request.qty):
        await record_refusal(session, activity, request, RefusalCode(refusal.body.code), at)
        return refusal

    items = await session.scalars(
        select(ActivityItem).filter_by(activity_id=activity.id).order_by(ActivityItem.position)
    )
    sale_id = await create_online_sale(
        session,
        company,
        store_id=activity.store_id,
        activity_id=activity.id,
        external_ref=request.external_ref,
        qtys={item.product_id: item.qty * request.qty for item in items},
        total=request.total,
        at=at,
    )
    if sale_id is None:  # A concurrent order for another activity took the reference first.
        return await receive_order(session, company, request, at=at)
    await record_order(session, activity, request, sale_id, at)
    return OrderResponse(code="order_booked", message="The order was booked.", sale_id=sale_id)


async def find_duplicate(session: AsyncSession, company_id: UUID, external_ref: str) -> OrderResponse | None:
    sale_id = await session.scalar(
        select(Sale.id).filter_by(company_id=company_id, external_ref=external_ref)
    )
    if sale_id is None:
        return None
    return OrderResponse(
        code="duplicate_external_ref", message="That order was already booked.", sale_id=sale_id
    )


def find_refusal(activity: Activity, qty: int) -> ConflictError | None:
    if code := REFUSAL_CODES_BY_STATUS.get(activity.status):
        return ConflictError(code, STATUS_MESSAGES[activity.status])
    available_qty = (activity.cap or 0) - activity.sold
    if qty > available_qty:
        return ConflictError(
            RefusalCode.cap_exceeded, f"Only {available_qty} left", details={"availableQty": available_qty}
        )
    return None


async def record_refusal(
    session: AsyncSession, activity: Activity, request: OrderRequest, code: RefusalCode, at: datetime
) -> None:
    new_reference = await session.scalar(
        insert(RefusedOrder)
        .values(company_id=activity.company_id, code=code, at=at, **dict(request))
        .on_conflict_do_nothing()
        .returning(RefusedOrder.external_ref)
    )
    if new_reference is not None:
        await notify_owners(session, activity, NotificationKind.order_refused)
        publish_activity_event(session, activity)


async def record_order(
    session: AsyncSession, activity: Activity, request: OrderRequest, sale_id: UUID, at: datetime
) -> None:
    is_in_window = (
        activity.start is not None and activity.end is not None and activity.start <= at < activity.end
    )
    session.add(
        OnlineOrder(
            company_id=activity.company_id,
            activity_id=activity.id,
            sale_id=sale_id,
            qty=request.qty,
            is_outside_window=activity.status is ActivityStatus.ended or not is_in_window,
        )
    )
    activity.sold += request.qty
    # An order that was refused earlier can be delivered again, for example after the cap was raised.
    await session.execute(
        delete(RefusedOrder).filter_by(activity_id=activity.id, external_ref=request.external_ref)
    )
    if activity.sold == activity.cap:
        await notify_owners(session, activity, NotificationKind.activity_sold_out)
    publish_activity_event(session, activity)


async def settle_orders(
    session: AsyncSession, company: Company, request: SettlementRequest
) -> SettlementResponse:
    """Mark the orders paid. Each bears a share of the fee by its payout; a settled order stays as it is."""
    check_minor_unit(request.fee, company.currency, field="fee")
    result = await session.execute(
        select(Sale, OnlineOrder)
        .join(OnlineOrder, OnlineOrder.sale_id == Sale.id)
        .where(Sale.company_id == company.id, Sale.external_ref.in_(request.external_refs))
        .order_by(Sale.id)
        .with_for_update(key_share=True)
    )
    rows = result.all()
    if unknown_refs := sorted(set(request.external_refs) - {sale.external_ref for sale, _ in rows}):
        message = f"No order has the reference {unknown_refs[0]}. Nothing was settled."
        raise NotFoundError("unknown_external_ref", message, details={"externalRefs": unknown_refs})

    sale_ids = [sale.id for sale, _ in rows]
    receivables = await load_receivables(session, sale_ids)
    now = get_current_time()
    settled_orders = []
    for sale, order in rows:
        # Whatever the channel's clock says, a settlement lies between its sale and now.
        settled_at = max(min(request.settled_at or now, now), sale.at)
        # A full refund closes an order, and a payout from before that refund can be reported after it.
        is_closed_by_refund = sale.has_refunds and receivables[sale.id] == 0
        if order.settled_at is None or (is_closed_by_refund and settled_at < order.settled_at):
            order.settled_at, order.fee, sale.paid_status = settled_at, Decimal(0), PaidStatus.paid
            settled_orders.append(order)

    # The settlement times decide which refunds reduce the payout, so the amounts are read again.
    payouts = await load_receivables(session, sale_ids)
    if request.fee > sum(payouts.values()):
        raise InvalidInputError("fee_too_large", "The fee can’t be more than the orders’ total.", field="fee")
    shares = allocate_amount(request.fee, [payouts[sale_id] for sale_id in sale_ids], company.currency)
    fees = dict(zip(sale_ids, shares, strict=True))
    for order in settled_orders:
        order.fee = fees[order.sale_id]
    publish_event(session, EventType.sale_settled, Audience(company_id=company.id))
    return SettlementResponse(
        settled_count=len(settled_orders), already_settled_count=len(rows) - len(settled_orders)
    )
