"""The statement as a report: one row for each of its lines, and two for each tax rate."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.core.date_range import DateRange
from shoplark.finance.entries import select_tax_rates
from shoplark.finance.scope import Scope
from shoplark.finance.statements import build_statement
from shoplark.reports.streaming import Cells, Report

LINE_NAMES = [
    "store_sales",
    "online_sales",
    "refunds",
    "income",
    "cost_of_goods",
    "gross_profit",
    "stock_losses",
    "wages",
    "expenses",
    "channel_fees",
    "operating_profit",
    "tax_collected",
]


async def build_tax_rows(session: AsyncSession, scopes: Sequence[Scope]) -> list[Cells]:
    """Return the taxed income and the tax of each rate, with an amount for each of `scopes`."""
    amounts_by_label: dict[str, list[Decimal]] = defaultdict(lambda: [Decimal("0.00")] * len(scopes))
    for index, scope in enumerate(scopes):
        for entry in await session.execute(select_tax_rates(scope).order_by("name", "amount")):
            rate = f"{entry.name} {Decimal(entry.tax_rate['percent']).normalize():f}%"
            amounts_by_label[f"Income taxed at {rate}"][index] = entry.taxed_income
            amounts_by_label[f"Tax at {rate}"][index] = entry.amount
    return [[label, *amounts] for label, amounts in amounts_by_label.items()]


async def build_statement_report(session: AsyncSession, scope: Scope) -> Report:
    statement = await build_statement(session, scope)
    periods = (statement, statement.previous)
    header = ["Line", *(f"{period.from_date} to {period.to_date}" for period in periods)]
    rows = [
        [name.replace("_", " ").capitalize(), *(f"{getattr(period, name):z.2f}" for period in periods)]
        for name in LINE_NAMES
    ]
    scopes = [replace(scope, dates=DateRange(period.from_date, period.to_date)) for period in periods]
    return Report(header, calculated_rows=[*rows, *await build_tax_rows(session, scopes)])
