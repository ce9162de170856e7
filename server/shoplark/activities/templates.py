"""Suggests activities from a store's recent sales and its stock."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Float, case, cast, desc, false, func, or_, select, true, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.activities.schemas import ActivityItemRequest, ActivityTemplate
from shoplark.catalog.models import Product
from shoplark.companies.models import Store
from shoplark.core.money import round_money
from shoplark.core.pagination import AnySelect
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


def select_candidates(store: Store, now: datetime) -> AnySelect:
    """Select the products that `store` can sell now, with their recent sales."""
    sales_filter = SalesFilter(store.company_id, store.id, now - SALES_WINDOW, now + timedelta.resolution)
    sales = select_income_by_product(sales_filter).subquery()
    return (
        select(
            Product.id,
            Product.name,
            Product.price,
            case((Product.track_stock, StockLevel.qty)).label("stock_qty"),
            func.coalesce(sales.c.qty, 0).label("sold_qty"),
            sales.c.income,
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
    )


async def choose_products(
    session: AsyncSession, store: Store, now: datetime
) -> dict[str, Sequence[Candidate]]:
    """Return the products of each kind of template; none where the store has nothing that fits."""
    # Both rankings read one CTE, so the sales are summed once.
    columns = select_candidates(store, now).cte().c
    by_income = (columns.income.desc().nulls_last(), columns.name)
    # The slowest product has the most stock for each unit that it sells.
    by_turnover = (cast(columns.sold_qty + 1, Float) / cast(columns.stock_qty, Float), *by_income)
    candidates = select(*(columns[name] for name in Candidate._fields), columns.income)
    chosen = union_all(
        candidates.add_columns(false().label("is_slowest")).order_by(*by_income).limit(BUNDLE_SIZE),
        candidates.add_columns(true()).where(columns.stock_qty > 0).order_by(*by_turnover).limit(1),
    )
    best_sellers, slowest_products = list[Candidate](), list[Candidate]()
    for *values, _income, is_slowest in await session.execute(
        chosen.order_by(desc("income").nulls_last(), "name")
    ):
        (slowest_products if is_slowest else best_sellers).append(Candidate(*values))
    return {
        "flash_sale": best_sellers[:1],
        "bundle": best_sellers if len(best_sellers) > 1 else [],
        "clearance": slowest_products,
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
    products_by_kind = await choose_products(session, store, now)
    return [
        build_template(kind, products, store.id, currency, now)
        for kind, products in products_by_kind.items()
        if products
    ]
