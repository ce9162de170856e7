"""Gives the demo company an ended activity, two running ones and a draft."""

from datetime import datetime, timedelta
from decimal import Decimal
from random import Random
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.demo.pictures import draw_cover
from shoplark.activities.api_keys import replace_api_key
from shoplark.activities.drafts import create_activity
from shoplark.activities.lifecycle import end_activity, publish_activity
from shoplark.activities.models import Activity
from shoplark.activities.orders import receive_order
from shoplark.activities.schemas import CreateActivityRequest, OrderRequest, SettlementRequest
from shoplark.activities.settlements import record_settlement
from shoplark.catalog.models import Product
from shoplark.companies.models import Company, Store
from shoplark.core.money import round_money
from shoplark.core.permissions import Member
from shoplark.files.models import FilePurpose
from shoplark.files.schemas import build_file_path
from shoplark.files.service import create_file
from shoplark.inventory.adjustments import adjust_stock
from shoplark.inventory.schemas import AdjustStockRequest
from shoplark.settings import Settings

DEMO_API_KEY = "slk_development_only"
FEE_RATE = Decimal("0.03")


class DemoOffer(NamedTuple):
    title: str
    description: str
    colors: tuple[str, str]
    qtys_by_sku: dict[str, int]
    price: Decimal
    cap: int
    order_count: int
    day_range: tuple[int, int]  # Relative to today.


OFFERS = [
    DemoOffer(
        "Holiday Gift Set",
        "Our gift set, with a tote to carry it in.",
        ("#BE2456", "#F58BA8"),
        {"GF-001": 1, "GF-005": 1},
        Decimal(34),
        20,
        20,
        (-24, -17),
    ),
    DemoOffer(
        "Matcha Starter Kit",
        "Everything for a first bowl at home.",
        ("#4355DB", "#8FA0FF"),
        {"LL-007": 1, "GF-008": 1},
        Decimal(35),
        25,
        6,
        (-2, 9),
    ),
    DemoOffer(
        "Weekend Breakfast",
        "Two lattes and two scones, ready to collect.",
        ("#C2620A", "#F7B955"),
        {"DR-004": 2, "BK-008": 2},
        Decimal(14),
        30,
        0,
        (7, 9),
    ),
    DemoOffer(
        "Winter Tea Box",
        "Two of our favorite teas, with cookies to match.",
        ("#0B766B", "#3FC1B0"),
        {"LL-001": 1, "LL-003": 1, "BK-003": 2},
        Decimal(24),
        50,
        31,
        (-5, 2),
    ),
]


async def create_demo_activities(
    session: AsyncSession, owner: Member, store: Store, now: datetime, settings: Settings
) -> None:
    await replace_api_key(session, owner.company_id, DEMO_API_KEY)
    products = await session.scalars(select(Product).filter_by(company_id=owner.company_id))
    product_ids = {product.sku: product.id for product in products}
    this_hour = now.replace(minute=0, second=0, microsecond=0)

    for offer in OFFERS:
        cover = await create_file(
            session,
            draw_cover(*offer.colors),
            settings,
            purpose=FilePurpose.cover,
            uploader_id=owner.user_id,
            company_id=owner.company_id,
        )
        qtys = {product_ids[sku]: qty for sku, qty in offer.qtys_by_sku.items()}
        start, end = (this_hour + timedelta(days=days) for days in offer.day_range)
        request = CreateActivityRequest(
            **offer._asdict(),
            cover_path=build_file_path(cover.id),
            store_id=store.id,
            items=[{"product_id": product_id, "qty": qty} for product_id, qty in qtys.items()],
            start=start,
            # Only an activity that ends in the future can be published.
            end=max(end, now + timedelta(days=1)),
        )
        activity = await create_activity(session, owner, request)
        if start < now:
            await publish_activity(session, activity, settings)
            await receive_bundles(
                session, owner, store, activity.id, {key: qty * offer.cap for key, qty in qtys.items()}, start
            )
            await book_orders(session, activity, offer, start, min(end, now))
        if end < now:
            activity.end = end
            end_activity(session, activity, settings)


async def receive_bundles(
    session: AsyncSession, owner: Member, store: Store, activity_id: UUID, qtys: dict[UUID, int], at: datetime
) -> None:
    lines = [{"product_id": product_id, "qty": qty} for product_id, qty in qtys.items()]
    request = AdjustStockRequest(
        id=activity_id,
        kind="receive",
        warehouse_id=store.warehouse_id,
        reason="For an online offer",
        lines=lines,
    )
    await adjust_stock(session, owner, request, at=at)


async def book_orders(
    session: AsyncSession, activity: Activity, offer: DemoOffer, start: datetime, end: datetime
) -> None:
    """Spread the offer's orders between `start` and `end`, and settle the older ones."""
    random = Random(offer.title)
    company = await session.get_one(Company, activity.company_id)
    first_number = random.randrange(10_000, 90_000)
    references = [f"WEB-{first_number + 7 * index}" for index in range(offer.order_count)]
    times = sorted(start + (end - start) * random.random() for _ in references)
    for reference, at in zip(references, times, strict=True):
        request = OrderRequest(external_ref=reference, activity_id=activity.id, qty=1, total=offer.price)
        await receive_order(session, company, request, at=at)

    settled_count = offer.order_count if offer.order_count == offer.cap else offer.order_count * 2 // 3
    fee = round_money(settled_count * offer.price * FEE_RATE, company.currency)
    await record_settlement(
        session, company, SettlementRequest(external_refs=references[:settled_count], fee=fee, settled_at=end)
    )
