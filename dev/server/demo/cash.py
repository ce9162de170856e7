"""Gives one demo store a refund and a cash drawer on each recent day. The latest drawer stays open."""

from datetime import date, datetime, time
from decimal import Decimal
from uuid import uuid5

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.cash_drawers.models import CashDrawer, CashMovement
from shoplark.cash_drawers.queries import get_drawer_detail
from shoplark.companies.models import Store
from shoplark.core.date_range import DAY, DateRange
from shoplark.core.permissions import Member
from shoplark.core.time import convert_to_utc, get_day_start, get_local_date
from shoplark.sales.models import Refund, Sale, SaleChannel
from shoplark.sales.refunds import refund_sale
from shoplark.sales.schemas import CreateRefundRequest, RefundLineRequest

HISTORY_DAYS = 4
OPENING_TIME = time(7, 40)
REFUND_TIME = time(15, 20)
CLOSING_TIME = time(20, 10)
OPENING_BALANCE = Decimal("150.00")
COUNT_DIFFERENCES = ("0.00", "-2.50", "0.00", "0.75")
REASONS_AND_RESTOCKS = (("Changed their mind", True), ("Not as expected", False), ("Wrong item", True))


async def simulate_refunds_and_drawers(
    session: AsyncSession, owner: Member, store: Store, now: datetime
) -> None:
    today = get_local_date(now, owner.timezone)
    for day in DateRange(today - HISTORY_DAYS * DAY, today).list_dates():
        if get_instant(owner, day, OPENING_TIME) <= now:
            await open_next_drawer(session, owner, store, day)
        if get_instant(owner, day, REFUND_TIME) <= now:
            await refund_first_sale(session, owner, store, day)


def get_instant(owner: Member, day: date, wall_time: time) -> datetime:
    return convert_to_utc(datetime.combine(day, wall_time), owner.timezone)


async def refund_first_sale(session: AsyncSession, owner: Member, store: Store, day: date) -> None:
    refund_id, at = uuid5(store.id, f"refund {day}"), get_instant(owner, day, REFUND_TIME)
    sale = await session.scalar(
        select(Sale)
        .filter_by(store_id=store.id, channel=SaleChannel.offline, voided_at=None, has_refunds=False)
        .where(Sale.at.between(get_day_start(day, owner.timezone), at))
        .order_by(Sale.at)
        .limit(1)
    )
    if sale is None or await session.get(Refund, refund_id) is not None:
        return
    reason, restock = REASONS_AND_RESTOCKS[day.toordinal() % len(REASONS_AND_RESTOCKS)]
    request = CreateRefundRequest(
        id=refund_id, lines=[RefundLineRequest(position=0, qty=1)], reason=reason, restock=restock
    )
    await refund_sale(session, sale, request, currency=owner.currency, author_id=owner.user_id, at=at)


async def open_next_drawer(session: AsyncSession, owner: Member, store: Store, day: date) -> None:
    """The drawer service only acts in the present, so the rows of past days are written here."""
    at = get_instant(owner, day, OPENING_TIME)
    latest = await session.scalar(
        select(CashDrawer).filter_by(store_id=store.id).order_by(CashDrawer.opened_at.desc()).limit(1)
    )
    if latest is None:
        store.uses_cash_drawer = True
    elif not store.uses_cash_drawer or (latest.closed_at or latest.opened_at) >= at:
        return
    elif latest.closed_at is None:
        await close_past_drawer(session, owner, latest, next_opened_at=at)
    drawer = CashDrawer(
        company_id=owner.company_id,
        store_id=store.id,
        opening_balance=OPENING_BALANCE,
        opened_at=at,
        opened_by_id=owner.user_id,
    )
    session.add(drawer)
    await session.flush()
    session.add(
        CashMovement(
            company_id=owner.company_id,
            drawer_id=drawer.id,
            amount=Decimal("-8.40"),
            reason="Milk and lemons",
            author_id=owner.user_id,
            at=at,
        )
    )


async def close_past_drawer(
    session: AsyncSession, owner: Member, drawer: CashDrawer, *, next_opened_at: datetime
) -> None:
    day = get_local_date(drawer.opened_at, owner.timezone)
    closed_at = get_instant(owner, day, CLOSING_TIME)
    drawer.closed_at = closed_at if closed_at > drawer.opened_at else next_opened_at
    drawer.closed_by_id, drawer.counted, drawer.expected_at_close = owner.user_id, Decimal(0), Decimal(0)
    # The expected amount depends on `closed_at`, which can only be stored together with a count.
    drawer.expected_at_close = (await get_drawer_detail(session, owner, drawer.id)).expected
    drawer.counted = drawer.expected_at_close + Decimal(
        COUNT_DIFFERENCES[day.toordinal() % len(COUNT_DIFFERENCES)]
    )
