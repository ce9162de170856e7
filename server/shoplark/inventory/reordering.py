"""Suggests what to reorder, from each product's recent sales."""

from datetime import timedelta

from sqlalchemy import BigInteger, cast, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.catalog.models import Product
from shoplark.core.pagination import Page, fetch_page
from shoplark.core.permissions import Member
from shoplark.core.schemas import MAX_QTY
from shoplark.core.time import get_current_time
from shoplark.inventory.models import SELLING_MOVE_KINDS, StockLevel, StockMove
from shoplark.inventory.queries import find_warehouse_scope, match_tracked_levels
from shoplark.inventory.schemas import ReorderQuery, ReorderSuggestion

SALES_WINDOW_DAYS = 28
NO_SALES_SORT_VALUE = 2**62


async def list_reorder_suggestions(
    session: AsyncSession, member: Member, query: ReorderQuery
) -> Page[ReorderSuggestion]:
    await find_warehouse_scope(session, member, query.warehouse_id)
    now = get_current_time()
    sales = (
        select(StockMove.product_id, (-func.sum(StockMove.delta)).label("qty"))
        .where(
            StockMove.warehouse_id == query.warehouse_id,
            StockMove.kind.in_(SELLING_MOVE_KINDS),
            StockMove.at.between(now - timedelta(days=SALES_WINDOW_DAYS), now),
        )
        .group_by(StockMove.product_id)
        .having(func.sum(StockMove.delta) < 0)
        .subquery()
    )
    # A product that is newer than the window has had fewer days to sell.
    first_move_at = (
        select(func.min(StockMove.at))
        .where(StockMove.product_id == sales.c.product_id, StockMove.warehouse_id == query.warehouse_id)
        .scalar_subquery()
    )
    day_count = func.least(func.extract("day", now - first_move_at) + 1, SALES_WINDOW_DAYS)
    rates = select(sales, day_count.label("day_count")).cte().prefix_with("MATERIALIZED")

    held_qty = func.greatest(StockLevel.qty, 0)
    days_left = cast(func.floor(held_qty * rates.c.day_count / rates.c.qty), BigInteger)
    needed_qty = func.coalesce(func.ceil(rates.c.qty * query.cover_days / rates.c.day_count), 1)
    statement = (
        select(
            Product.id,
            Product.name,
            Product.sku,
            StockLevel.qty,
            days_left.label("days_left"),
            func.least(needed_qty + Product.low_stock_at - held_qty, MAX_QTY).label("suggested_qty"),
        )
        .outerjoin_from(Product, rates, rates.c.product_id == Product.id)
        .where(
            match_tracked_levels(member.company_id, query.warehouse_id),
            ~Product.archived,
            or_(days_left < query.cover_days, StockLevel.qty <= Product.low_stock_at),
        )
    )
    sort_key = (func.coalesce(days_left, NO_SALES_SORT_VALUE), Product.name, Product.id)
    return await fetch_page(session, statement, query, ReorderSuggestion, sort_key=sort_key)
