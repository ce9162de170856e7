"""Creates the demo company if it is missing, and brings its trading up to the present."""

from datetime import date, datetime, timedelta
from random import Random
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.demo.activities import create_demo_activities
from dev.server.demo.bills import record_demo_bills
from dev.server.demo.cash import simulate_refunds_and_drawers
from dev.server.demo.company import DEMO_COMPANY_ID, create_demo_company
from dev.server.demo.deletions import request_demo_deletions
from dev.server.demo.staff_time import simulate_staff_time
from dev.server.demo.trading import ROWS_BY_SKU, StoreSimulation
from shoplark.activities.models import ApiKey
from shoplark.catalog.models import Product
from shoplark.companies.memberships import SELECT_MEMBERS, build_member
from shoplark.companies.models import Company, Membership, Store
from shoplark.core.database import create_engine, create_session_factory
from shoplark.core.date_range import DateRange
from shoplark.core.permissions import Member, Role
from shoplark.core.time import get_current_time, get_day_start, get_local_date
from shoplark.sales.models import Sale
from shoplark.settings import Settings

# For the first and second store today. The shop has grown, so earlier days are quieter.
DAILY_SALE_COUNTS = (32, 18)
DAILY_GROWTH = 1.012
DELETION_REQUEST_AGE_DAYS = 4


async def seed_demo_company(settings: Settings, *, history_days: int = 90) -> None:
    engine = create_engine(settings.database_url)
    session_factory = create_session_factory(engine)
    now = get_current_time()

    async with session_factory.begin() as session:
        company = await session.get(Company, DEMO_COMPANY_ID) or await create_demo_company(session, settings)
        last_sale_at = await session.scalar(select(func.max(Sale.at)).where(Sale.company_id == company.id))
    timezone = ZoneInfo(company.timezone)
    today = get_local_date(now, timezone)
    history_start = get_day_start(today - timedelta(days=history_days), timezone)
    start = max(history_start, last_sale_at or history_start)

    for days_ago in range((today - get_local_date(start, timezone)).days, -1, -1):
        async with session_factory.begin() as session:
            day = today - timedelta(days=days_ago)
            if days_ago <= DELETION_REQUEST_AGE_DAYS:
                await request_demo_deletions(session, at=get_day_start(day, timezone))
            await simulate_company_day(session, day, traffic=DAILY_GROWTH**-days_ago, start=start, end=now)
    async with session_factory.begin() as session:
        if await session.get(ApiKey, DEMO_COMPANY_ID) is None:
            _, owner, stores = await load_demo_company(session)
            await create_demo_activities(session, owner, stores[0], now, settings)
    async with session_factory.begin() as session:
        members, owner, _ = await load_demo_company(session)
        await simulate_staff_time(session, owner, members, first_date=today - timedelta(days=history_days))
        await record_demo_bills(session, owner, DateRange(today - timedelta(days=history_days), today))
    async with session_factory.begin() as session:
        _, owner, stores = await load_demo_company(session)
        await simulate_refunds_and_drawers(session, owner, stores[0], now)
    await engine.dispose()


async def load_demo_company(session: AsyncSession) -> tuple[list[Member], Member, list[Store]]:
    """Return the active members, the owner and the stores."""
    member_rows = await session.execute(
        SELECT_MEMBERS.where(Membership.company_id == DEMO_COMPANY_ID, Membership.active)
    )
    members = [build_member(row) for row in member_rows]
    # Under a stopped clock both stores have the same `created_at`, and Market Street must stay first.
    stores = await session.scalars(
        select(Store).filter_by(company_id=DEMO_COMPANY_ID).order_by(Store.created_at, Store.name.desc())
    )
    return members, next(member for member in members if member.role is Role.owner), list(stores)


async def simulate_company_day(
    session: AsyncSession, day: date, *, traffic: float, start: datetime, end: datetime
) -> None:
    members, owner, stores = await load_demo_company(session)
    products = await session.scalars(
        select(Product)
        .where(Product.company_id == DEMO_COMPANY_ID, Product.sku.in_(ROWS_BY_SKU), ~Product.archived)
        .order_by(Product.sku)
    )
    demo_products = list(products)
    for store, sale_count in zip(stores, DAILY_SALE_COUNTS, strict=False):
        staff = [member for member in members if member.store_id == store.id] or [owner]
        simulation = StoreSimulation(
            session, store, owner, staff, demo_products, Random(f"{day} {store.name}")
        )
        await simulation.simulate_day(day, sale_count=sale_count * traffic, start=start, end=end)
