"""Lists what a figure of the statement consists of."""

from collections.abc import Callable
from datetime import date

from sqlalchemy import JSON, Text, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.catalog.models import Product
from shoplark.companies.models import Store
from shoplark.core.date_range import DateRange
from shoplark.core.pagination import AnySelect, Page, PageQuery, decode_cursor, encode_cursor, fetch_page
from shoplark.finance.cost_entries import select_channel_fees, select_expenses, select_stock_losses
from shoplark.finance.schemas import EntryKind, EntryQuery, StatementEntry
from shoplark.finance.scope import Scope
from shoplark.payroll.inputs import load_pay_calendar
from shoplark.payroll.wages import load_wage_ledger
from shoplark.sales.income import (
    select_income_by_product,
    select_income_by_store,
    select_payments_by_method,
    select_tax_by_rate,
)
from shoplark.sales.models import Refund, Sale


def select_payment_methods(scope: Scope) -> AnySelect:
    sums = select_payments_by_method(scope.get_sales_filter()).subquery()
    method = cast(sums.c.method, Text)
    return select(method.label("id"), method.label("name"), sums.c.amount)


def select_stores(scope: Scope) -> AnySelect:
    sums = select_income_by_store(scope.get_sales_filter()).subquery()
    return select(
        Store.id, Store.name, sums.c.income.label("amount"), sums.c.cost, Store.id.label("target_id")
    ).join_from(sums, Store, Store.id == sums.c.store_id)


def select_products(scope: Scope) -> AnySelect:
    sums = select_income_by_product(scope.get_sales_filter()).subquery()
    return select(
        Product.id,
        Product.name,
        sums.c.income.label("amount"),
        sums.c.cost,
        sums.c.qty,
        Product.id.label("target_id"),
    ).join_from(sums, Product, Product.id == sums.c.product_id)


def select_refunds(scope: Scope) -> AnySelect:
    return select(
        Refund.id,
        Sale.receipt_code.label("name"),
        (Refund.total - Refund.tax).label("amount"),
        Sale.id.label("target_id"),
        Refund.reason.label("note"),
        Refund.at,
    ).where(scope.get_sales_filter().match_rows(Refund), Sale.id == Refund.sale_id)


def select_tax_rates(scope: Scope) -> AnySelect:
    """A rate that stores add to prices is included in those of online orders, and is still one entry."""
    sums = select_tax_by_rate(scope.get_sales_filter()).subquery()
    name, percent = sums.c.tax_rate["name"].as_string(), sums.c.tax_rate["percent"].as_string()
    is_included = func.bool_and(sums.c.tax_rate["isIncluded"].as_boolean())
    terms = func.json_build_object("name", name, "percent", percent, "isIncluded", is_included, type_=JSON)
    return select(
        func.md5(percent + name, type_=Text).label("id"),
        name.label("name"),
        func.sum(sums.c.tax).label("amount"),
        terms.label("tax_rate"),
        func.sum(sums.c.income).label("taxed_income"),
    ).group_by(name, percent)


# For each kind, its statement and the column that it is sorted by, descending.
ENTRY_SOURCES: dict[EntryKind, tuple[Callable[[Scope], AnySelect], str]] = {
    EntryKind.payment_methods: (select_payment_methods, "amount"),
    EntryKind.stores: (select_stores, "amount"),
    EntryKind.products: (select_products, "amount"),
    EntryKind.refunds: (select_refunds, "at"),
    EntryKind.tax_rates: (select_tax_rates, "amount"),
    EntryKind.stock_losses: (select_stock_losses, "at"),
    EntryKind.expenses: (select_expenses, "date"),
    EntryKind.channel_fees: (select_channel_fees, "at"),
}


async def list_entries(session: AsyncSession, scope: Scope, query: EntryQuery) -> Page[StatementEntry]:
    if query.kind is EntryKind.wages:
        return await list_wage_entries(session, scope, query)
    select_entries, sort_column = ENTRY_SOURCES[query.kind]
    entries = select_entries(scope).subquery()
    return await fetch_page(
        session,
        select(entries),
        query,
        StatementEntry,
        sort_key=[entries.c[sort_column], entries.c.id],
        descending=True,
    )


async def list_wage_entries(session: AsyncSession, scope: Scope, query: PageQuery) -> Page[StatementEntry]:
    """List the part of each pay period that lies in the range, latest first."""
    [before_date] = decode_cursor(query.cursor, [date]) if query.cursor is not None else [date.max]
    ledger = await load_wage_ledger(session, scope.member, scope.dates)
    calendar = await load_pay_calendar(session, scope.member.company_id)
    entries = []
    for period in reversed(calendar.list_periods(scope.dates)):
        dates = DateRange(
            max(period.dates.first, scope.dates.first), min(period.dates.last, scope.dates.last)
        )
        if dates.first < before_date and (wages := ledger.sum_wages(dates, scope.store_id)):
            entries.append(
                StatementEntry(
                    id=str(dates.first), name="", amount=wages, date=dates.first, end_date=dates.last
                )
            )
    items = entries[: query.limit]
    return Page(
        items=items, next_cursor=encode_cursor([items[-1].date]) if len(entries) > len(items) else None
    )
