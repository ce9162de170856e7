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
from shoplark.core.batch_insert import build_batch_insert, build_row_table, encode_rows
from shoplark.core.change_tracking import CURRENT_TRANSACTION_ID
from shoplark.core.permissions import Member
from shoplark.core.time import get_current_time
from shoplark.inventory.adjustments import record_counts
from shoplark.inventory.models import MoveKind
from shoplark.inventory.service import Move, apply_moves
from shoplark.live.service import Audience, EventType, publish_event
from shoplark.product_imports.planning import RowPlan
from shoplark.product_imports.schemas import ImportField, RowAction

PRODUCT_COLUMNS = {
    ImportField.name_: Product.name,
    ImportField.sku: Product.sku,
    ImportField.price: Product.price,
    ImportField.cost: Product.cost,
    ImportField.barcode: Product.barcode,
    ImportField.category: Product.category,
    ImportField.low_stock_at: Product.low_stock_at,
    ImportField.track_stock: Product.track_stock,
    ImportField.archived: Product.archived,
}
INSERT_PRODUCTS = build_batch_insert(Product, "products")
CHANGES = build_row_table(Product, "products")
# An import never clears a value, so NULL means unchanged.
UPDATE_PRODUCTS = (
    update(Product)
    .where(Product.id == CHANGES.c.id)
    .values(
        {
            column: func.coalesce(CHANGES.c[column.key], column)
            for column in (*PRODUCT_COLUMNS.values(), Product.barcode_key)
        }
    )
)
BATCH_ROW_COUNT = 2000
MOVE_REASON = "Product import"


def build_product_row(plan: RowPlan) -> dict[str, Any]:
    row = {
        column.key: plan.new_values[name]
        for name, column in PRODUCT_COLUMNS.items()
        if name in plan.new_values
    }
    if row.get("barcode"):
        row["barcode_key"] = normalize_code(row["barcode"])
    return row | {"id": plan.product_id}


def split_batches(plans: Sequence[RowPlan]) -> list[Sequence[RowPlan]]:
    return [plans[offset : offset + BATCH_ROW_COUNT] for offset in range(0, len(plans), BATCH_ROW_COUNT)]


async def write_plans(
    session: AsyncSession, member: Member, warehouse_id: UUID, plans: Sequence[RowPlan]
) -> None:
    for batch in split_batches([plan for plan in plans if plan.action is RowAction.new]):
        await create_products(session, member, warehouse_id, batch)

    # Existing rows come last, to be locked briefly, and in the stock ledger's lock order.
    changes = sorted(
        (plan for plan in plans if plan.action is RowAction.changed), key=lambda plan: plan.product_id
    )
    for batch in split_batches(changes):
        await update_products(session, member, batch)
    for batch in split_batches([plan for plan in changes if ImportField.stock in plan.new_values]):
        counts = await build_moves(session, member, warehouse_id, batch, MoveKind.count_)
        await record_counts(session, member, warehouse_id, counts)
    publish_event(session, EventType.product_changed, Audience(company_id=member.company_id))


async def create_products(
    session: AsyncSession, member: Member, warehouse_id: UUID, plans: Sequence[RowPlan]
) -> None:
    shared_columns = {
        "company_id": member.company_id,
        "tax_rate_id": await find_default_tax_rate_id(session, member.company_id),
        "change_xid": await session.scalar(select(CURRENT_TRANSACTION_ID)),
    }
    rows = [build_product_row(plan) | shared_columns for plan in plans]
    await (await session.connection()).execute(INSERT_PRODUCTS, {"products": encode_rows(rows)})
    stocked_plans = [plan for plan in plans if plan.new_values[ImportField.stock]]
    await apply_moves(
        session, await build_moves(session, member, warehouse_id, stocked_plans, MoveKind.receive)
    )


async def update_products(session: AsyncSession, member: Member, plans: Sequence[RowPlan]) -> None:
    await get_product_snapshots(session, member.company_id, (plan.product_id for plan in plans), lock=True)
    rows = [row for row in map(build_product_row, plans) if row.keys() != {"id"}]
    await (await session.connection()).execute(UPDATE_PRODUCTS, {"products": encode_rows(rows)})


async def build_moves(
    session: AsyncSession, member: Member, warehouse_id: UUID, plans: Sequence[RowPlan], kind: MoveKind
) -> list[Move]:
    products = await get_product_snapshots(session, member.company_id, (plan.product_id for plan in plans))
    import_id, now = uuid4(), get_current_time()
    return [
        Move(
            product=products[plan.product_id],
            warehouse_id=warehouse_id,
            delta=plan.new_values[ImportField.stock],
            kind=kind,
            unit_cost=products[plan.product_id].cost,
            at=now,
            ref_id=import_id,
            author_id=member.user_id,
            reason=MOVE_REASON,
        )
        for plan in plans
    ]
