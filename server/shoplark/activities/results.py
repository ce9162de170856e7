"""What an activity has sold."""

from datetime import datetime, time, timedelta
from math import ceil
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, ColumnElement, DateTime, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.activities.models import Activity, OnlineOrder, RefusedOrder
from shoplark.activities.order_refunds import select_receivable, sum_refunds
from shoplark.activities.schemas import ActivityResults, OnlineOrderResponse, OrderBucket
from shoplark.core.pagination import Page, PageQuery, fetch_page
from shoplark.core.time import convert_to_utc, get_current_time
from shoplark.sales.models import Refund, Sale

MAX_BUCKETS = 16
SHORT_BUCKET_HOURS = (1, 2, 4, 12)
IS_ORDER_SALE = Sale.id == OnlineOrder.sale_id
IS_UNSETTLED = OnlineOrder.settled_at.is_(None)


async def list_orders(
    session: AsyncSession, condition: ColumnElement[bool], query: PageQuery, *, descending: bool = True
) -> Page[OnlineOrderResponse]:
    statement = select(
        OnlineOrder.__table__, Sale.id, Sale.external_ref, select_receivable().label("total"), Sale.at
    ).where(IS_ORDER_SALE, condition)
    return await fetch_page(
        session, statement, query, OnlineOrderResponse, sort_key=[Sale.at, Sale.id], descending=descending
    )


def plan_buckets(first: datetime, last: datetime, timezone: ZoneInfo) -> tuple[int, list[datetime]]:
    """Return a bucket size in hours and the buckets' starts, on whole local hours or days."""
    hours_needed = (last - first) / timedelta(hours=1) / MAX_BUCKETS
    hours = next((size for size in SHORT_BUCKET_HOURS if size >= hours_needed), 24 * ceil(hours_needed / 24))
    local_first = first.astimezone(timezone)
    wall_time = datetime.combine(local_first.date(), time(local_first.hour // hours * hours))
    # If a clock change skips `wall_time`, it converts to an instant that can lie after `first`.
    starts = [min(convert_to_utc(wall_time, timezone), first)]
    while (start := convert_to_utc(wall_time, timezone)) <= last:
        starts.append(start)
        wall_time += timedelta(hours=hours)
    # An hour that a clock change skips starts together with the next one.
    return hours, sorted(set(starts))


async def calculate_results(session: AsyncSession, activity: Activity, timezone: ZoneInfo) -> ActivityResults:
    is_own_order = IS_ORDER_SALE & (OnlineOrder.activity_id == activity.id)
    income = Sale.total - Sale.tax - sum_refunds(Refund.total - Refund.tax)
    cost = Sale.cost - sum_refunds(Refund.cost)
    result = await session.execute(
        select(
            func.count().label("order_count"),
            func.coalesce(func.sum(income), 0).label("income"),
            func.coalesce(func.sum(income - cost), 0).label("gross_profit"),
            func.coalesce(func.sum(OnlineOrder.fee), 0).label("fees"),
            func.coalesce(func.sum(select_receivable()).filter(IS_UNSETTLED), 0).label("unsettled_total"),
            func.min(Sale.at).label("first_at"),
            func.max(Sale.at).label("last_at"),
        ).where(is_own_order)
    )
    totals = result.one()

    known_times = [
        instant for instant in (activity.start, activity.end, totals.first_at, totals.last_at) if instant
    ]
    known_times = known_times or [get_current_time()]
    bucket_hours, starts = plan_buckets(min(known_times), max(known_times), timezone)
    # width_bucket numbers the buckets from 1.
    bucket_number = func.width_bucket(Sale.at, literal(starts, ARRAY(DateTime(timezone=True)))).label(
        "number"
    )
    rows = await session.execute(
        select(bucket_number, func.sum(OnlineOrder.qty)).where(is_own_order).group_by("number")
    )
    qtys = {row[0]: row[1] for row in rows}

    return ActivityResults(
        **totals._asdict(),
        refused_order_count=await session.scalar(
            select(func.count()).where(RefusedOrder.activity_id == activity.id)
        ),
        bucket_hours=bucket_hours,
        buckets=[OrderBucket(start=start, qty=qtys.get(number, 0)) for number, start in enumerate(starts, 1)],
    )
