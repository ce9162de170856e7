from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.catalog.models import Product
from shoplark.companies.stores import find_store_scope
from shoplark.core.compiled_query import (
    COMPANY_ID,
    CompiledQuery,
)
from shoplark.core.permissions import Member
from shoplark.core.time import get_current_time, get_local_date
from shoplark.dashboard.sales_figures import list_best_sellers, summarize_sales
from shoplark.dashboard.schemas import (
    BadgesResponse,
    DashboardQuery,
    DashboardResponse,
    OnboardingProgress,
)
from shoplark.dashboard.stock_figures import count_low_stock_products, list_negative_stock_alerts
from shoplark.hiring.queries import count_pending_applications
from shoplark.inventory.models import StockLevel
from shoplark.leave.queries import count_pending_leave
from shoplark.notifications.service import count_unread_notifications
from shoplark.privacy.queries import count_open_requests
from shoplark.sales.history import list_sales
from shoplark.sales.models import Sale
from shoplark.sales.schemas import SaleQuery

LATEST_SALE_COUNT = 6

SELECT_ONBOARDING_PROGRESS = CompiledQuery(
    select(
        exists().where(Product.company_id == COMPANY_ID).label("has_products"),
        or_(
            exists().where(StockLevel.company_id == COMPANY_ID),
            # An untracked product can be sold without receiving any stock.
            exists().where(Product.company_id == COMPANY_ID, ~Product.track_stock),
        ).label("has_stock"),
        exists().where(Sale.company_id == COMPANY_ID).label("has_sales"),
    )
)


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


async def get_onboarding_progress(session: AsyncSession, company_id: UUID) -> OnboardingProgress:
    [progress] = await SELECT_ONBOARDING_PROGRESS.fetch_rows(session, company_id=company_id)
    return OnboardingProgress.model_validate(progress)
