"""The stock ledger: the only code that changes a stock level, always together with its move.

Lock order, which rules out deadlocks: the sale or adjustment row, then products by id, then
levels by product id and warehouse id.
"""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.catalog.service import ProductSnapshot
from shoplark.core.errors import ConflictError
from shoplark.inventory.models import MoveKind, StockLevel, StockMove
from shoplark.live.service import Audience, EventType, publish_event

OFFSET_REASON = "Already included in a later count"


class LevelKey(NamedTuple):
    product_id: UUID
    warehouse_id: UUID


class Level(NamedTuple):
    product_id: UUID
    warehouse_id: UUID
    qty: int
    version: int
    counted_at: datetime | None


Levels = dict[LevelKey, Level]


@dataclass(frozen=True, kw_only=True)
class Move:
    product: ProductSnapshot
    warehouse_id: UUID
    delta: int
    kind: MoveKind
    unit_cost: Decimal
    at: datetime
    ref_id: UUID
    author_id: UUID | None
    reason: str | None = None

    @property
    def level_key(self) -> LevelKey:
        return LevelKey(self.product.id, self.warehouse_id)


# The statements of the sale path are built once; building them costs more than running them.
LEVEL_COLUMNS = [StockLevel.__table__.c[name] for name in Level._fields]
REQUESTED_KEYS = (
    func.unnest(bindparam("product_ids", type_=ARRAY(Uuid)), bindparam("warehouse_ids", type_=ARRAY(Uuid)))
    .table_valued("product_id", "warehouse_id")
    .render_derived()
)
# The upsert creates missing rows and locks existing ones in a single, ordered pass.
LOCK_LEVELS = (
    insert(StockLevel)
    .from_select(
        ["company_id", "product_id", "warehouse_id"],
        select(bindparam("owner_company_id", type_=Uuid), *REQUESTED_KEYS.c).order_by(*REQUESTED_KEYS.c),
    )
    .on_conflict_do_update(constraint="pk_stock_levels", set_={"version": StockLevel.version + 1})
    .returning(*LEVEL_COLUMNS)
)
INSERT_MOVE = insert(StockMove)
ADD_TO_LEVEL = (
    update(StockLevel)
    .where(
        StockLevel.product_id == bindparam("level_product_id"),
        StockLevel.warehouse_id == bindparam("level_warehouse_id"),
    )
    .values(
        qty=StockLevel.qty + bindparam("delta"),
        # GREATEST ignores NULL.
        counted_at=func.greatest(
            StockLevel.counted_at, bindparam("count_time", type_=StockLevel.counted_at.type)
        ),
    )
)


async def lock_stock_levels(session: AsyncSession, company_id: UUID, keys: Iterable[LevelKey]) -> Levels:
    unique_keys = list(set(keys))
    if not unique_keys:
        return {}
    connection = await session.connection()
    rows = await connection.execute(
        LOCK_LEVELS,
        {
            "owner_company_id": company_id,
            "product_ids": [key.product_id for key in unique_keys],
            "warehouse_ids": [key.warehouse_id for key in unique_keys],
        },
    )
    return {LevelKey(row.product_id, row.warehouse_id): Level(*row) for row in rows}


async def list_stock_levels(
    session: AsyncSession, warehouse_id: UUID, product_ids: list[UUID]
) -> list[Level]:
    rows = await session.execute(
        select(*LEVEL_COLUMNS)
        .where(StockLevel.warehouse_id == warehouse_id, StockLevel.product_id.in_(product_ids))
        .order_by(StockLevel.product_id)
    )
    return [Level(*row) for row in rows]


async def apply_moves(
    session: AsyncSession, company_id: UUID, moves: Sequence[Move], *, allow_negative: bool = False
) -> list[Level]:
    """Record `moves` and return the new levels. Without `allow_negative`, a shortage is refused."""
    levels = await lock_stock_levels(session, company_id, (move.level_key for move in moves))
    if not allow_negative:
        check_stock_suffices(levels, moves)
    return await record_moves(session, levels, moves)


def check_stock_suffices(levels: Levels, moves: Sequence[Move]) -> None:
    deltas = sum_deltas(moves)
    for move in moves:
        level_qty = levels[move.level_key].qty
        if move.delta < 0 and level_qty + deltas[move.level_key] < 0:
            available_qty = max(level_qty, 0)
            raise ConflictError(
                "insufficient_stock",
                f"Only {available_qty} left",
                details={
                    "productId": move.product.id,
                    "productName": move.product.name,
                    "availableQty": available_qty,
                },
            )


async def record_moves(session: AsyncSession, levels: Levels, moves: Sequence[Move]) -> list[Level]:
    """Insert `moves` and add them to `levels`, which the caller has locked. Return the new levels."""
    if not moves:
        return []
    all_moves = [*moves, *build_count_offsets(levels, moves)]
    deltas = sum_deltas(all_moves)
    count_times = {move.level_key: move.at for move in moves if move.kind is MoveKind.count_}

    connection = await session.connection()
    await connection.execute(INSERT_MOVE, [build_move_row(move) for move in all_moves])
    await connection.execute(
        ADD_TO_LEVEL,
        [
            {
                "level_product_id": key.product_id,
                "level_warehouse_id": key.warehouse_id,
                "delta": delta,
                "count_time": count_times.get(key),
            }
            for key, delta in deltas.items()
        ],
    )
    new_levels = {key: level._replace(qty=level.qty + deltas[key]) for key, level in levels.items()}
    publish_stock_events(session, moves, levels, new_levels)
    return list(new_levels.values())


def build_count_offsets(levels: Levels, moves: Sequence[Move]) -> list[Move]:
    """Cancel each move that happened before its level's latest count: that count already reflects it."""
    offsets = []
    for move in moves:
        counted_at = levels[move.level_key].counted_at
        if counted_at is not None and move.at < counted_at and move.delta != 0:
            offsets.append(
                replace(
                    move,
                    delta=-move.delta,
                    kind=MoveKind.count_,
                    at=counted_at,
                    author_id=None,
                    reason=OFFSET_REASON,
                )
            )
    return offsets


def sum_deltas(moves: Iterable[Move]) -> Counter[LevelKey]:
    deltas: Counter[LevelKey] = Counter()
    for move in moves:
        deltas[move.level_key] += move.delta
    return deltas


def build_move_row(move: Move) -> dict[str, object]:
    return {
        "company_id": move.product.company_id,
        "product_id": move.product.id,
        "warehouse_id": move.warehouse_id,
        "delta": move.delta,
        "kind": move.kind,
        "unit_cost": move.unit_cost,
        "reason": move.reason,
        "ref_id": move.ref_id,
        "author_id": move.author_id,
        "at": move.at,
    }


def publish_stock_events(
    session: AsyncSession, moves: Sequence[Move], old_levels: Levels, new_levels: Levels
) -> None:
    company_id = moves[0].product.company_id
    audiences = {
        warehouse_id: Audience(company_id=company_id, warehouse_id=warehouse_id)
        for warehouse_id in {move.warehouse_id for move in moves}
    }
    for warehouse_id, audience in audiences.items():
        publish_event(session, EventType.stock_changed, audience, {"warehouseId": warehouse_id})

    for key, product in {move.level_key: move.product for move in moves}.items():
        if old_levels[key].qty > product.low_stock_at >= new_levels[key].qty:
            data = {
                "productId": product.id,
                "productName": product.name,
                "warehouseId": key.warehouse_id,
                "qty": new_levels[key].qty,
            }
            publish_event(session, EventType.stock_low, audiences[key.warehouse_id], data)
