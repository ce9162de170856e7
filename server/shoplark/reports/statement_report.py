"""The statement as a report: one row for each of its lines."""

from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.finance.scope import Scope
from shoplark.finance.statements import build_statement
from shoplark.reports.streaming import Report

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


async def build_statement_report(session: AsyncSession, scope: Scope) -> Report:
    statement = await build_statement(session, scope)
    periods = (statement, statement.previous)
    header = ["Line", *(f"{period.from_date} to {period.to_date}" for period in periods)]
    rows = [
        [name.replace("_", " ").capitalize(), *(f"{getattr(period, name):z.2f}" for period in periods)]
        for name in LINE_NAMES
    ]
    return Report(header, calculated_rows=rows)
