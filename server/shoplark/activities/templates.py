"""Suggests activities from a store's recent sales and its stock."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import case, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.activities.schemas import ActivityItemRequest, ActivityTemplate
from shoplark.catalog.models import Product
from shoplark.companies.models import Store
from shoplark.core.money import round_money
from shoplark.core.schemas import MAX_MONEY, MAX_QTY
from shoplark.inventory.models import StockLevel
from shoplark.sales.income import SalesFilter, select_income_by_product

SALES_WINDOW = timedelta(days=30)
BUNDLE_SIZE = 3
USUAL_CAP = 50
MAX_TITLE_LENGTH = 120


class Candidate(NamedTuple):
    id: UUID
    name: str
    price: Decimal
    stock_qty: int | None  # None if the product is not tracked.
    sold_qty: int
    income: Decimal


class TemplateTerms(NamedTuple):
    title: str
    description: str
    percent_off: int
    duration: timedelta
    max_cap: int


TERMS_BY_KIND = {
    "flash_sale": TemplateTerms(
        "Flash sale: {names}", "Our best seller, for one day only.", 20, timedelta(days=1), USUAL_CAP
    ),
    "bundle": TemplateTerms(
        "Favorites bundle", "Together for less: {names}.", 15, timedelta(days=7), USUAL_CAP
    ),
    "clearance": TemplateTerms(
        "Last chance: {names}", "Only while stock lasts.", 30, timedelta(days=14), MAX_QTY
    ),
}


async def list_candidates(session: AsyncSession, store: Store, now: datetime) -> list[Candidate]:
    """Return the products that `store` can sell now, highest recent income first."""
    sales_filter = SalesFilter(store.company_id, store.id, now - SALES_WINDOW, now + timedelta.resolution)
    sales = select_income_by_product(sales_filter).subquery()
    rows = await session.execute(
        select(
            Product.id,
            Product.name,
            Product.price,
            case((Product.track_stock, StockLevel.qty)),
            func.coalesce(sales.c.qty, 0),
            func.coalesce(sales.c.income, 0),
        )
        .outerjoin(
            StockLevel,
            (StockLevel.product_id == Product.id) & (StockLevel.warehouse_id == store.warehouse_id),
        )
        .outerjoin(sales, sales.c.product_id == Product.id)
        .where(
            Product.company_id == store.company_id,
            ~Product.archived,
            Product.price > 0,
            or_(~Product.track_stock, StockLevel.qty > 0),
        )
        .order_by(sales.c.income.desc().nulls_last(), Product.name)
    )
    return [Candidate(*row) for row in rows]


def choose_products(candidates: Sequence[Candidate]) -> dict[str, Sequence[Candidate]]:
    """Return the products of each kind of template; none where the store has nothing that fits."""
    stocked = [candidate for candidate in candidates if candidate.stock_qty]
    # The slowest product has the most stock for each unit that it sells.
    slowest_first = sorted(
        stocked, key=lambda candidate: (candidate.sold_qty + 1) / (candidate.stock_qty or 1)
    )
    return {
        "flash_sale": candidates[:1],
        "bundle": candidates[:BUNDLE_SIZE] if len(candidates) > 1 else [],
        "clearance": slowest_first[:1],
    }


def build_template(
    kind: str, products: Sequence[Candidate], store_id: UUID, currency: str, now: datetime
) -> ActivityTemplate:
    terms = TERMS_BY_KIND[kind]
    names = ", ".join(product.name for product in products)
    list_price = sum((product.price for product in products), Decimal(0))
    start = now.replace(minute=now.minute // 15 * 15, second=0, microsecond=0)
    return ActivityTemplate(
        kind=kind,
        title=terms.title.format(names=names)[:MAX_TITLE_LENGTH],
        description=terms.description.format(names=names),
        store_id=store_id,
        items=[ActivityItemRequest(product_id=product.id, qty=1) for product in products],
        price=round_money(min(list_price, MAX_MONEY) * (100 - terms.percent_off) / 100, currency),
        cap=min([terms.max_cap, *(product.stock_qty for product in products if product.stock_qty)]),
        start=start,
        end=start + terms.duration,
    )


async def suggest_templates(
    session: AsyncSession, store: Store, currency: str, now: datetime
) -> list[ActivityTemplate]:
    products_by_kind = choose_products(await list_candidates(session, store, now))
    return [
        build_template(kind, products, store.id, currency, now)
        for kind, products in products_by_kind.items()
        if products
    ]
