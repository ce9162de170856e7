"""Stores the planned products and their stock. The caller holds the company's lock."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.catalog.codes import normalize_code
from shoplark.catalog.models import Product
from shoplark.catalog.service import get_product_snapshots
from shoplark.catalog.tax_rates import find_default_tax_rate_id
from shoplark.core.batch_insert import build_batch_insert, encode_rows
from shoplark.core.change_tracking import CURRENT_TRANSACTION_ID
from shoplark.core.permissions import Member
from shoplark.core.time import get_current_time
from shoplark.inventory.adjustments import record_counts
from shoplark.inventory.models import MoveKind
from shoplark.inventory.schemas import MAX_ADJUSTMENT_LINES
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


async def write_plans(
    session: AsyncSession, member: Member, warehouse_id: UUID, plans: Sequence[RowPlan]
) -> None:
    creations = [plan for plan in plans if plan.action is RowAction.new]
    changes = sorted(
        (plan for plan in plans if plan.action is RowAction.changed), key=lambda plan: plan.product_id
    )
    shared_columns = {
        "company_id": member.company_id,
        "tax_rate_id": await find_default_tax_rate_id(session, member.company_id),
        "change_xid": await session.scalar(select(CURRENT_TRANSACTION_ID)),
    }
    connection = await session.connection()
    await connection.execute(
        INSERT_PRODUCTS,
        {"products": encode_rows([build_product_row(plan) | shared_columns for plan in creations])},
    )
    stocked_creations = [plan for plan in creations if plan.new_values[ImportField.stock]]
    await apply_moves(
        session, await build_moves(session, member, warehouse_id, stocked_creations, MoveKind.receive)
    )

    # Existing products come last, because sales wait for their locks.
    await get_product_snapshots(session, member.company_id, (plan.product_id for plan in changes), lock=True)
    if changed_rows := [row for row in map(build_product_row, changes) if row.keys() != {"id"}]:
        # Consecutive rows with the same columns are sent as one batch.
        await session.execute(update(Product), sorted(changed_rows, key=list))
    counts = await build_moves(
        session,
        member,
        warehouse_id,
        [plan for plan in changes if ImportField.stock in plan.new_values],
        MoveKind.count_,
    )
    for offset in range(0, len(counts), MAX_ADJUSTMENT_LINES):
        await record_counts(session, member, warehouse_id, counts[offset : offset + MAX_ADJUSTMENT_LINES])
    publish_event(session, EventType.product_changed, Audience(company_id=member.company_id))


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
