"""What was owed to and by the company at the end of a date."""

from collections.abc import Sequence
from datetime import date, datetime
from decimal import Decimal

from sqlalchemy import ColumnElement, SQLColumnExpression, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.activities.models import OnlineOrder, RefundSettlement
from shoplark.activities.order_refunds import select_receivable
from shoplark.activities.owed_refunds import select_refunds_after_payout
from shoplark.core.date_range import DAY
from shoplark.core.pagination import AnySelect
from shoplark.core.time import get_day_start, get_local_date
from shoplark.finance.ageing import AgeBracket, get_age_bracket
from shoplark.finance.models import Payable, PayablePayment
from shoplark.finance.schemas import AgeingEntry, Balance, BalancesResponse
from shoplark.finance.scope import Scope
from shoplark.sales.models import Refund, Sale


def match_orders_until(scope: Scope) -> ColumnElement[bool]:
    """Join each OnlineOrder to its Sale, for those made by the end of `scope`."""
    return (
        (OnlineOrder.company_id == scope.member.company_id)
        & (Sale.id == OnlineOrder.sale_id)
        & (Sale.at < scope.dates.get_time_range(scope.member.timezone).end)
        & scope.match_store(Sale.store_id)
    )


def match_unsettled_on(
    settled_at: SQLColumnExpression[datetime | None], scope: Scope, day: date
) -> ColumnElement[bool]:
    return or_(settled_at.is_(None), settled_at >= get_day_start(day + DAY, scope.member.timezone))


def select_refunds_owed_on(scope: Scope, day: date) -> AnySelect:
    """Select the refunds after a payout that were made by the end of `scope` and not settled by `day`."""
    return select_refunds_after_payout(scope.member.company_id).where(
        Refund.at < scope.dates.get_time_range(scope.member.timezone).end,
        scope.match_store(Refund.store_id),
        match_unsettled_on(RefundSettlement.settled_at, scope, day),
    )


def match_payables_until(scope: Scope) -> ColumnElement[bool]:
    return (
        (Payable.company_id == scope.member.company_id)
        & (Payable.bill_date <= scope.dates.last)
        & scope.match_store(Payable.store_id)
    )


def select_outstanding_on(day: date) -> ColumnElement[Decimal]:
    paid_amount = select(func.coalesce(func.sum(PayablePayment.amount), 0)).where(
        PayablePayment.payable_id == Payable.id, PayablePayment.date <= day
    )
    return Payable.amount - paid_amount.scalar_subquery()


def summarize_balance(dated_amounts: Sequence[tuple[date, Decimal]], as_of: date) -> Balance:
    entries = {bracket: AgeingEntry(bracket=bracket, total=0, count=0) for bracket in AgeBracket}
    for day, amount in dated_amounts:
        entry = entries[get_age_bracket((as_of - day).days)]
        entry.total += amount
        entry.count += 1
    return Balance(
        total=sum(amount for _, amount in dated_amounts),
        count=len(dated_amounts),
        ageing=list(entries.values()),
    )


async def get_balances(session: AsyncSession, scope: Scope) -> BalancesResponse:
    as_of = scope.dates.last
    receivable = select_receivable(scope.dates.get_time_range(scope.member.timezone).end)
    orders = await session.execute(
        select(Sale.at, receivable).where(
            match_orders_until(scope), match_unsettled_on(OnlineOrder.settled_at, scope, as_of)
        )
    )
    refunds = await session.execute(
        select_refunds_owed_on(scope, as_of).with_only_columns(Refund.at, Refund.total)
    )
    receivables, owed_refunds = (
        summarize_balance([(get_local_date(at, scope.member.timezone), total) for at, total in rows], as_of)
        for rows in (orders, refunds)
    )
    outstanding = select_outstanding_on(as_of)
    payables = await session.execute(
        select(Payable.due_date, outstanding).where(match_payables_until(scope), outstanding > 0)
    )
    return BalancesResponse(
        receivables=receivables,
        owed_refunds=owed_refunds,
        net_receivable=receivables.total - owed_refunds.total,
        payables=summarize_balance([(due_date, amount) for due_date, amount in payables], as_of),
    )
