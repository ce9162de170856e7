"""Stores the planned products and their stock. The caller holds the company's lock."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.catalog.codes import normalize_code
from shoplark.catalog.models import Product
from shoplark.catalog.service import get_product_snapshots
from shoplark.catalog.tax_rates import find_default_tax_rate_id
from shoplark.core.batch_insert import build_row_table, encode_rows, insert_rows
from shoplark.core.batch_select import match_ids
from shoplark.core.change_tracking import CURRENT_TRANSACTION_ID
from shoplark.core.permissions import Member
from shoplark.core.time import get_current_time
from shoplark.inventory.adjustments import record_counts
from shoplark.inventory.models import MoveKind
from shoplark.inventory.service import Move, apply_moves
from shoplark.live.service import Audience, EventType, publish_event
from shoplark.product_imports.catalog_index import CatalogEntry
from shoplark.product_imports.planning import ImportPlan, ProductPlan

IMPORTED_COLUMN_NAMES = [name for name in CatalogEntry._fields if name not in ("id", "stock")]
CHANGES = build_row_table(Product, "products")
# An import never clears a value, so NULL means unchanged.
UPDATE_PRODUCTS = (
    update(Product)
    .where(Product.id == CHANGES.c.id)
    .values(
        {
            name: func.coalesce(CHANGES.c[name], Product.__table__.c[name])
            for name in (*IMPORTED_COLUMN_NAMES, "barcode_key")
        }
    )
)
BATCH_ROW_COUNT = 1000
MOVE_REASON = "Product import"


def build_product_row(plan: ProductPlan) -> dict[str, Any]:
    """Return the id and the columns to write: all of a new product, or else those that change."""
    entry, old_entry = plan.entry, plan.old_entry
    row: dict[str, Any] = {"id": entry.id}
    for name in IMPORTED_COLUMN_NAMES:
        value = getattr(entry, name)
        if old_entry is None or value != getattr(old_entry, name):
            row[name] = value
    if row.get("barcode"):
        row["barcode_key"] = normalize_code(row["barcode"])
    return row


def split_batches(plans: Sequence[ProductPlan]) -> list[Sequence[ProductPlan]]:
    return [plans[offset : offset + BATCH_ROW_COUNT] for offset in range(0, len(plans), BATCH_ROW_COUNT)]


async def write_plan(session: AsyncSession, member: Member, warehouse_id: UUID, plan: ImportPlan) -> None:
    for batch in split_batches(plan.creations):
        await create_products(session, member, warehouse_id, batch)

    # Existing rows come last, to be locked briefly, and in the stock ledger's lock order.
    changes = sorted(plan.changes, key=lambda change: change.entry.id)
    for batch in split_batches(changes):
        await update_products(session, batch)
    for batch in split_batches([change for change in changes if change.changes_stock()]):
        counts = await build_moves(session, member, warehouse_id, batch, MoveKind.count_)
        await record_counts(session, member, warehouse_id, counts)
    publish_event(session, EventType.product_changed, Audience(company_id=member.company_id))


async def create_products(
    session: AsyncSession, member: Member, warehouse_id: UUID, plans: Sequence[ProductPlan]
) -> None:
    shared_columns = {
        "company_id": member.company_id,
        "tax_rate_id": await find_default_tax_rate_id(session, member.company_id),
        "change_xid": await session.scalar(select(CURRENT_TRANSACTION_ID)),
    }
    await insert_rows(session, Product, [build_product_row(plan) | shared_columns for plan in plans])
    stocked_plans = [plan for plan in plans if plan.entry.stock]
    await apply_moves(
        session, await build_moves(session, member, warehouse_id, stocked_plans, MoveKind.receive)
    )


async def update_products(session: AsyncSession, plans: Sequence[ProductPlan]) -> None:
    is_changed = match_ids(Product.id, (plan.entry.id for plan in plans))
    await session.execute(
        select(Product.id).where(is_changed).order_by(Product.id).with_for_update(key_share=True)
    )
    rows = [row for row in map(build_product_row, plans) if row.keys() != {"id"}]
    await (await session.connection()).execute(UPDATE_PRODUCTS, {"products": encode_rows(rows)})


async def build_moves(
    session: AsyncSession, member: Member, warehouse_id: UUID, plans: Sequence[ProductPlan], kind: MoveKind
) -> list[Move]:
    qtys = {plan.entry.id: plan.entry.stock or 0 for plan in plans}
    products = await get_product_snapshots(session, member.company_id, qtys)
    import_id, now = uuid4(), get_current_time()
    return [
        Move(
            product=products[product_id],
            warehouse_id=warehouse_id,
            delta=qty,
            kind=kind,
            unit_cost=products[product_id].cost,
            at=now,
            ref_id=import_id,
            author_id=member.user_id,
            reason=MOVE_REASON,
        )
        for product_id, qty in qtys.items()
    ]
