from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.catalog.models import Product
from shoplark.companies.models import Warehouse
from shoplark.companies.stores import find_store_scope
from shoplark.core.permissions import Member, Permission
from shoplark.core.time import get_current_time, get_local_date
from shoplark.dashboard.sales_figures import list_best_sellers, summarize_sales
from shoplark.dashboard.schemas import (
    BadgesResponse,
    DashboardQuery,
    DashboardResponse,
    NegativeStockAlert,
    OnboardingProgress,
)
from shoplark.hiring.queries import count_pending_applications
from shoplark.inventory.models import StockLevel
from shoplark.inventory.queries import match_tracked_levels
from shoplark.leave.queries import count_pending_leave
from shoplark.notifications.service import count_unread_notifications
from shoplark.privacy.queries import count_open_requests
from shoplark.sales.history import list_sales
from shoplark.sales.models import Sale
from shoplark.sales.schemas import SaleQuery

LATEST_SALE_COUNT = 6
MAX_NEGATIVE_STOCK_ALERTS = 200


async def build_dashboard(session: AsyncSession, member: Member, query: DashboardQuery) -> DashboardResponse:
    now = get_current_time()
    store = await find_store_scope(session, member, query.store_id)
    store_id, warehouse_id = (store.id, store.warehouse_id) if store else (None, None)

    summary = await summarize_sales(session, member, store_id, query.period, now)
    latest_sales = await list_sales(session, member, SaleQuery(store_id=store_id, limit=LATEST_SALE_COUNT))
    pending_leave_count = await count_pending_leave(session, member)
    return DashboardResponse(
        **dict(summary),
        period=query.period,
        today=get_local_date(now, member.timezone),
        generated_at=now,
        low_stock_count=await count_low_stock_products(session, member.company_id, warehouse_id),
        pending_approval_count=await count_pending_applications(session, member) + pending_leave_count,
        pending_leave_count=pending_leave_count,
        best_sellers=await list_best_sellers(session, member, store_id, query.period, now),
        latest_sales=latest_sales.items,
        negative_stock_alerts=await list_negative_stock_alerts(session, member, warehouse_id),
        onboarding=await get_onboarding_progress(session, member.company_id),
    )


async def count_badges(session: AsyncSession, member: Member) -> BadgesResponse:
    pending_leave_count = await count_pending_leave(session, member)
    return BadgesResponse(
        pending_approval_count=await count_pending_applications(session, member) + pending_leave_count,
        pending_leave_count=pending_leave_count,
        open_deletion_request_count=await count_open_requests(session, member),
        unread_notification_count=await count_unread_notifications(session, member),
    )


async def count_low_stock_products(session: AsyncSession, company_id: UUID, warehouse_id: UUID | None) -> int:
    """Count products at or below their threshold in a warehouse that has ever stocked them."""
    highest_threshold = await session.scalar(
        select(func.max(Product.low_stock_at)).where(Product.company_id == company_id)
    )
    result = await session.execute(
        select(func.count(Product.id.distinct())).where(
            match_tracked_levels(company_id, warehouse_id),
            ~Product.archived,
            StockLevel.qty <= Product.low_stock_at,
            # Implied by the line above, but a constant bound can use the index on `qty`.
            StockLevel.qty <= (highest_threshold or 0),
        )
    )
    return result.scalar_one()


async def list_negative_stock_alerts(
    session: AsyncSession, member: Member, warehouse_id: UUID | None
) -> list[NegativeStockAlert] | None:
    if not member.has_permission(Permission.adjust_stock):
        return None
    rows = await session.execute(
        select(
            StockLevel.product_id,
            Product.name.label("product_name"),
            StockLevel.warehouse_id,
            Warehouse.name.label("warehouse_name"),
            StockLevel.qty,
        )
        .where(
            match_tracked_levels(member.company_id, warehouse_id),
            Warehouse.id == StockLevel.warehouse_id,
            StockLevel.qty < 0,
        )
        .order_by(StockLevel.qty, Product.name)
        .limit(MAX_NEGATIVE_STOCK_ALERTS)
    )
    return [NegativeStockAlert.model_validate(row._asdict()) for row in rows]


async def get_onboarding_progress(session: AsyncSession, company_id: UUID) -> OnboardingProgress:
    has_levels = exists().where(StockLevel.company_id == company_id)
    has_untracked_product = exists().where(Product.company_id == company_id, ~Product.track_stock)
    result = await session.execute(
        select(
            exists().where(Product.company_id == company_id).label("has_products"),
            # An untracked product can be sold without receiving any stock.
            (has_levels | has_untracked_product).label("has_stock"),
            exists().where(Sale.company_id == company_id).label("has_sales"),
        )
    )
    return OnboardingProgress.model_validate(result.one())
