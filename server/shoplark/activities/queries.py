"""Reads activities for the owner and for the channel."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.activities.bundles import BundleItem, calculate_bundle_figures, list_publish_blockers
from shoplark.activities.models import RUNNING_STATUSES, Activity, ActivityItem, ActivityStatus
from shoplark.activities.schemas import ActivityResponse, ChannelActivity
from shoplark.catalog.models import Product
from shoplark.catalog.tax_rates import PRODUCT_TAX_RATE
from shoplark.companies.models import Company, Store
from shoplark.core.pagination import PageQuery, fetch_page_rows
from shoplark.core.time import get_current_time
from shoplark.files.schemas import build_file_path
from shoplark.inventory.models import StockLevel
from shoplark.settings import Settings


async def fetch_activity_page(
    session: AsyncSession, company_id: UUID, statuses: Sequence[ActivityStatus], query: PageQuery
) -> tuple[list[Activity], str | None]:
    statement = select(Activity).where(Activity.company_id == company_id, Activity.status.in_(statuses))
    rows, next_cursor = await fetch_page_rows(
        session, statement, query, sort_key=[Activity.created_at, Activity.id], descending=True
    )
    return [row.Activity for row in rows], next_cursor


async def load_bundles(session: AsyncSession, activities: Sequence[Activity]) -> dict[UUID, list[BundleItem]]:
    rows = await session.execute(
        select(
            Activity.id,
            Product.id,
            ActivityItem.qty,
            Product.name,
            Product.sku,
            Product.price,
            Product.cost,
            Product.archived,
            Product.track_stock,
            func.coalesce(StockLevel.qty, 0),
            PRODUCT_TAX_RATE,
        )
        .join_from(ActivityItem, Activity, Activity.id == ActivityItem.activity_id)
        .join(Store, Store.id == Activity.store_id)
        .join(Product, Product.id == ActivityItem.product_id)
        .outerjoin(
            StockLevel,
            (StockLevel.product_id == Product.id) & (StockLevel.warehouse_id == Store.warehouse_id),
        )
        .where(Activity.id.in_([activity.id for activity in activities]))
        .order_by(ActivityItem.position)
    )
    bundles = defaultdict(list)
    for activity_id, *values in rows:
        bundles[activity_id].append(BundleItem._make(values))
    return bundles


def collect_activity_fields(
    activity: Activity, items: list[BundleItem], company: Company
) -> dict[str, object]:
    columns = {column.name: getattr(activity, column.name) for column in Activity.__table__.c}
    return columns | dict(calculate_bundle_figures(items, activity.price, company.currency), items=items)


async def build_activity_responses(
    session: AsyncSession, activities: Sequence[Activity]
) -> list[ActivityResponse]:
    bundles = await load_bundles(session, activities)
    responses = []
    for activity in activities:
        company = await session.get_one(Company, activity.company_id)
        items = bundles[activity.id]
        is_draft = activity.status is ActivityStatus.draft
        responses.append(
            ActivityResponse(
                **collect_activity_fields(activity, items, company),
                cover_path=build_file_path(activity.cover_id),
                publish_blockers=list_publish_blockers(activity, items, get_current_time())
                if is_draft
                else [],
            )
        )
    return responses


async def build_activity_response(session: AsyncSession, activity: Activity) -> ActivityResponse:
    [response] = await build_activity_responses(session, [activity])
    return response


async def build_channel_activities(
    session: AsyncSession, company: Company, activities: Sequence[Activity], settings: Settings
) -> list[ChannelActivity]:
    bundles = await load_bundles(session, activities)
    return [
        ChannelActivity.model_validate(
            collect_activity_fields(activity, bundles[activity.id], company)
            | {
                "status": "published" if activity.status in RUNNING_STATUSES else activity.status.value,
                "currency": company.currency,
                "cover_url": f"{settings.public_url}/integrations/online/activities/{activity.id}/cover",
            }
        )
        for activity in activities
    ]
