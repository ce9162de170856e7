"""Books the channel's orders."""

from datetime import datetime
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
from shoplark.activities.schemas import OrderRequest, OrderResponse
from shoplark.companies.models import Company
from shoplark.core.errors import ConflictError
from shoplark.core.money import check_minor_unit
from shoplark.notifications.models import NotificationKind
from shoplark.sales.models import Sale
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
