"""The dashboard's low-stock count and negative-stock alerts."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.catalog.models import Product
from shoplark.companies.models import Warehouse
from shoplark.core.compiled_query import COMPANY_ID, WAREHOUSE_ID, CompiledQuery
from shoplark.core.permissions import Member, Permission
from shoplark.dashboard.schemas import NegativeStockAlert
from shoplark.inventory.models import StockLevel
from shoplark.inventory.queries import match_tracked_levels

MAX_NEGATIVE_STOCK_ALERTS = 200

SELECT_HIGHEST_THRESHOLD = CompiledQuery(
    select(func.coalesce(func.max(Product.low_stock_at), 0).label("qty")).where(
        Product.company_id == COMPANY_ID
    )
)
COUNT_LOW_STOCK_PRODUCTS = CompiledQuery(
    select(func.count(Product.id.distinct()).label("product_count")).where(
        match_tracked_levels(COMPANY_ID, WAREHOUSE_ID),
        ~Product.archived,
        StockLevel.qty <= Product.low_stock_at,
        # Implied by the line above, but a constant bound can use the index on `qty`.
        StockLevel.qty <= bindparam("highest_threshold"),
    )
)
SELECT_NEGATIVE_LEVELS = CompiledQuery(
    select(
        StockLevel.product_id,
        Product.name.label("product_name"),
        StockLevel.warehouse_id,
        Warehouse.name.label("warehouse_name"),
        StockLevel.qty,
    )
    .where(
        match_tracked_levels(COMPANY_ID, WAREHOUSE_ID),
        Warehouse.id == StockLevel.warehouse_id,
        StockLevel.qty < 0,
    )
    .order_by(StockLevel.qty, Product.name)
    .limit(MAX_NEGATIVE_STOCK_ALERTS)
)


async def count_low_stock_products(session: AsyncSession, company_id: UUID, warehouse_id: UUID | None) -> int:
    """Count products at or below their threshold in a warehouse that has ever stocked them."""
    [threshold] = await SELECT_HIGHEST_THRESHOLD.fetch_rows(session, company_id=company_id)
    [row] = await COUNT_LOW_STOCK_PRODUCTS.fetch_rows(
        session, company_id=company_id, warehouse_id=warehouse_id, highest_threshold=threshold.qty
    )
    return int(row.product_count)


async def list_negative_stock_alerts(
    session: AsyncSession, member: Member, warehouse_id: UUID | None
) -> list[NegativeStockAlert] | None:
    if not member.has_permission(Permission.adjust_stock):
        return None
    rows = await SELECT_NEGATIVE_LEVELS.fetch_rows(
        session, company_id=member.company_id, warehouse_id=warehouse_id
    )
    return [NegativeStockAlert.model_validate(row._asdict()) for row in rows]
