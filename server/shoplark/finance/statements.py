"""Builds the profit and loss statement."""

from collections.abc import Sequence
from dataclasses import replace

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.core.date_range import DateRange
from shoplark.finance.cost_entries import select_channel_fees, select_expenses, select_stock_losses
from shoplark.finance.periods import get_previous_range, list_trend_ranges
from shoplark.finance.schemas import SalesFigures, StatementFigures, StatementResponse
from shoplark.finance.scope import Scope
from shoplark.payroll.wages import WageLedger, load_wage_ledger
from shoplark.sales.income import IncomeTotals, add_totals, sum_income_by_range
from shoplark.sales.models import SaleChannel


async def sum_income(
    session: AsyncSession, scope: Scope, date_ranges: Sequence[DateRange], channel: SaleChannel | None = None
) -> dict[DateRange, IncomeTotals]:
    time_ranges = {dates: dates.get_time_range(scope.member.timezone) for dates in date_ranges}
    totals = await sum_income_by_range(
        session, scope.member.company_id, scope.store_id, list(time_ranges.values()), channel
    )
    return {dates: totals[time_range] for dates, time_range in time_ranges.items()}


def build_sales_figures(dates: DateRange, totals: IncomeTotals) -> SalesFigures:
    return SalesFigures(
        from_date=dates.first,
        to_date=dates.last,
        income=totals.income,
        cost_of_goods=totals.cost,
        gross_profit=totals.income - totals.cost,
        order_count=totals.order_count,
    )


async def build_figures(
    session: AsyncSession, scope: Scope, totals: IncomeTotals, online_totals: IncomeTotals, ledger: WageLedger
) -> StatementFigures:
    entry_tables = [
        select_entries(scope).subquery()
        for select_entries in (select_stock_losses, select_expenses, select_channel_fees)
    ]
    sums = await session.execute(
        select(
            *(select(func.coalesce(func.sum(table.c.amount), 0)).scalar_subquery() for table in entry_tables)
        )
    )
    stock_losses, expenses, channel_fees = sums.one()
    wages = ledger.sum_wages(scope.dates, scope.store_id)
    sales = build_sales_figures(scope.dates, totals)
    return StatementFigures(
        **dict(sales),
        store_sales=totals.sales - online_totals.sales,
        online_sales=online_totals.sales,
        refunds=totals.refunds,
        tax_collected=totals.tax,
        stock_losses=stock_losses,
        wages=wages,
        expenses=expenses,
        channel_fees=channel_fees,
        operating_profit=sales.gross_profit - stock_losses - wages - expenses - channel_fees,
    )


async def build_statement(session: AsyncSession, scope: Scope) -> StatementResponse:
    dates = scope.dates
    previous_dates = get_previous_range(dates, scope.member.get_today())
    trend_ranges = list_trend_ranges(dates)
    totals = await sum_income(session, scope, [*trend_ranges, previous_dates])
    online_totals = await sum_income(session, scope, [dates, previous_dates], SaleChannel.online)
    ledger = await load_wage_ledger(session, scope.member, DateRange(previous_dates.first, dates.last))

    current_totals = add_totals(totals[part] for part in trend_ranges if part.first in dates)
    return StatementResponse(
        **dict(await build_figures(session, scope, current_totals, online_totals[dates], ledger)),
        previous=await build_figures(
            session,
            replace(scope, dates=previous_dates),
            totals[previous_dates],
            online_totals[previous_dates],
            ledger,
        ),
        trend=[build_sales_figures(part, totals[part]) for part in trend_ranges],
    )
