"""What a bundle is worth, and what keeps an activity from being published."""

from collections.abc import Sequence
from datetime import datetime
from decimal import ROUND_HALF_UP, Decimal
from typing import Any, NamedTuple
from uuid import UUID

from shoplark.activities.models import Activity
from shoplark.activities.schemas import BundleFigures, PublishBlocker
from shoplark.catalog.tax import TaxTerms, calculate_tax, treat_as_included
from shoplark.core.money import allocate_amount


class BundleItem(NamedTuple):
    product_id: UUID
    qty: int
    name: str
    sku: str
    price: Decimal
    cost: Decimal
    archived: bool
    track_stock: bool
    stock_qty: int
    tax_rate: dict[str, Any] | None


def calculate_bundle_tax(items: Sequence[BundleItem], price: Decimal, currency: str) -> Decimal:
    shares = allocate_amount(price, [item.price * item.qty for item in items], currency)
    taxes = (
        calculate_tax(share, treat_as_included(TaxTerms(**item.tax_rate)), currency)
        for item, share in zip(items, shares, strict=True)
        if item.tax_rate
    )
    return sum(taxes, Decimal(0))


def calculate_bundle_figures(
    items: Sequence[BundleItem], price: Decimal | None, currency: str
) -> BundleFigures:
    unit_cost = sum((item.cost * item.qty for item in items), Decimal(0))
    margin = margin_percent = None
    if price is not None and items:
        income = price - calculate_bundle_tax(items, price, currency)
        margin = income - unit_cost
        margin_percent = int((100 * margin / (income or price)).to_integral_value(ROUND_HALF_UP))
    return BundleFigures(
        list_price=sum(item.price * item.qty for item in items),
        unit_cost=unit_cost,
        unit_margin=margin,
        margin_percent=margin_percent,
        stock_coverage=min(
            (max(item.stock_qty, 0) // item.qty for item in items if item.track_stock), default=None
        ),
    )


def list_publish_blockers(
    activity: Activity, items: Sequence[BundleItem], now: datetime
) -> list[PublishBlocker]:
    checks = [
        ("title", not activity.title, "Add a title."),
        ("coverPath", activity.cover_id is None, "Add a cover photo."),
        ("items", not items, "Add at least one product."),
        *(("items", item.archived, f"Remove {item.name}, which is archived.") for item in items),
        ("price", activity.price is None, "Set a price above zero."),
        ("cap", activity.cap is None, "Set how many can be sold."),
        ("start", activity.start is None, "Choose when it starts."),
        ("end", activity.end is None, "Choose an end that is after the start."),
        ("end", activity.end is not None and activity.end <= now, "Choose an end that is in the future."),
    ]
    return [
        PublishBlocker(field=field, message=message) for field, is_blocking, message in checks if is_blocking
    ]
