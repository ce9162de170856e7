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
from uuid import UUID, uuid4

from sqlalchemy import false, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.catalog.service import ProductSnapshot
from shoplark.core.batch_insert import build_batch_insert, build_row_table, encode_rows
from shoplark.core.compiled_query import CompiledQuery
from shoplark.core.errors import ConflictError
from shoplark.core.pagination import AnyRow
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


LEVEL_COLUMNS = [StockLevel.__table__.c[name] for name in Level._fields]
NEW_MOVES = build_batch_insert(StockMove, "moves").returning(*StockMove.__table__.c).cte("new_moves")
INSERT_LEVELS = insert(StockLevel).from_select(
    ["company_id", "product_id", "warehouse_id", "qty", "version", "counted_at"],
    select(
        NEW_MOVES.c.company_id,
        NEW_MOVES.c.product_id,
        NEW_MOVES.c.warehouse_id,
        func.sum(NEW_MOVES.c.delta),
        1,
        func.max(NEW_MOVES.c.at).filter(NEW_MOVES.c.kind == MoveKind.count_),
    )
    .group_by(NEW_MOVES.c.product_id, NEW_MOVES.c.warehouse_id, NEW_MOVES.c.company_id)
    .order_by(NEW_MOVES.c.product_id, NEW_MOVES.c.warehouse_id),
)
# One statement inserts the moves and adds them to their levels, which it locks or creates in order.
RECORD_MOVES = CompiledQuery(
    INSERT_LEVELS.on_conflict_do_update(
        constraint="pk_stock_levels",
        set_={
            "qty": StockLevel.qty + INSERT_LEVELS.excluded.qty,
            "version": StockLevel.version + 1,
            # GREATEST ignores NULL.
            "counted_at": func.greatest(StockLevel.counted_at, INSERT_LEVELS.excluded.counted_at),
            "change_xid": INSERT_LEVELS.excluded.change_xid,
        },
    ).returning(*LEVEL_COLUMNS)
)

KEYS = build_row_table(StockLevel, "keys").c
# Unlike SELECT FOR UPDATE, an upsert also covers new levels. It locks even the rows that it does not update.
LOCK_LEVELS = CompiledQuery(
    insert(StockLevel)
    .from_select(
        ["company_id", "product_id", "warehouse_id"],
        select(KEYS.company_id, KEYS.product_id, KEYS.warehouse_id).order_by(
            KEYS.product_id, KEYS.warehouse_id
        ),
    )
    .on_conflict_do_update(constraint="pk_stock_levels", set_={"version": StockLevel.version}, where=false())
)
SELECT_LEVELS = CompiledQuery(
    select(*LEVEL_COLUMNS).where(
        StockLevel.product_id == KEYS.product_id, StockLevel.warehouse_id == KEYS.warehouse_id
    )
)


async def lock_stock_levels(session: AsyncSession, company_id: UUID, keys: Iterable[LevelKey]) -> Levels:
    """Lock and return the levels of the distinct `keys`."""
    key_rows = encode_rows([{"company_id": company_id, **key._asdict()} for key in keys])
    await LOCK_LEVELS.fetch_rows(session, keys=key_rows)
    return index_levels(await SELECT_LEVELS.fetch_rows(session, keys=key_rows))


def index_levels(rows: Iterable[AnyRow]) -> Levels:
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
    session: AsyncSession, moves: Sequence[Move], *, allow_negative: bool = False
) -> list[Level]:
    """Record `moves` and return the new levels.

    Without `allow_negative`, a shortage raises after the write, so the transaction must roll back.
    """
    if not moves:
        return []
    levels = await record_moves(session, moves)
    old_qtys = {key: levels[key].qty - delta for key, delta in sum_deltas(moves).items()}
    if not allow_negative:
        check_stock_suffices(moves, old_qtys, levels)
    if offsets := build_count_offsets(levels, moves):
        levels |= await record_moves(session, offsets)
    publish_stock_events(session, moves, old_qtys, levels)
    return list(levels.values())


async def record_moves(session: AsyncSession, moves: Sequence[Move]) -> Levels:
    move_rows = [build_move_row(move) for move in moves]
    return index_levels(await RECORD_MOVES.fetch_rows(session, moves=encode_rows(move_rows)))


class InsufficientStockError(ConflictError):
    def __init__(self, product_id: UUID, product_name: str, stock_qty: int) -> None:
        available_qty = max(stock_qty, 0)
        details = {"productId": product_id, "productName": product_name, "availableQty": available_qty}
        super().__init__("insufficient_stock", f"Only {available_qty} left", details=details)


def check_stock_suffices(moves: Sequence[Move], old_qtys: dict[LevelKey, int], new_levels: Levels) -> None:
    for move in moves:
        if move.delta < 0 and new_levels[move.level_key].qty < 0:
            raise InsufficientStockError(move.product.id, move.product.name, old_qtys[move.level_key])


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
        "id": uuid4(),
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
    session: AsyncSession, moves: Sequence[Move], old_qtys: dict[LevelKey, int], new_levels: Levels
) -> None:
    company_id = moves[0].product.company_id
    audiences = {
        warehouse_id: Audience(company_id=company_id, warehouse_id=warehouse_id)
        for warehouse_id in {move.warehouse_id for move in moves}
    }
    for warehouse_id, audience in audiences.items():
        publish_event(session, EventType.stock_changed, audience, {"warehouseId": warehouse_id})

    for key, product in {move.level_key: move.product for move in moves}.items():
        if old_qtys[key] > product.low_stock_at >= new_levels[key].qty:
            data = {
                "productId": product.id,
                "productName": product.name,
                "warehouseId": key.warehouse_id,
                "qty": new_levels[key].qty,
            }
            publish_event(session, EventType.stock_low, audiences[key.warehouse_id], data)
