"""Receiving, counting, writing off and transferring stock."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.catalog.models import Product
from shoplark.catalog.schemas import OpeningStock
from shoplark.catalog.service import ProductSnapshot, get_product_snapshots
from shoplark.companies.models import Warehouse
from shoplark.core.batch_insert import build_row_table, encode_rows
from shoplark.core.database import get_company_entity
from shoplark.core.errors import ConflictError, IdConflictError, InvalidInputError
from shoplark.core.money import check_minor_unit
from shoplark.core.permissions import Member, Permission
from shoplark.core.time import correct_device_time, get_current_time
from shoplark.inventory.costing import calculate_average_cost
from shoplark.inventory.models import AdjustmentKind, MoveKind, StockAdjustment, StockLevel, StockMove
from shoplark.inventory.schemas import AdjustmentLine, AdjustStockRequest
from shoplark.inventory.service import Move, apply_moves, lock_stock_levels
from shoplark.live.service import Audience, EventType, publish_event


async def adjust_stock(
    session: AsyncSession, member: Member, request: AdjustStockRequest, *, at: datetime
) -> StockAdjustment:
    """Book `request` at the time `at`. A known `request.id` returns the first adjustment unchanged."""
    if existing_adjustment := await session.get(StockAdjustment, request.id):
        return check_is_repeat(member, existing_adjustment)

    await check_warehouses(session, member, request)
    adjustment: StockAdjustment | None = await session.scalar(
        insert(StockAdjustment)
        .values(
            id=request.id,
            company_id=member.company_id,
            kind=request.kind,
            warehouse_id=request.warehouse_id,
            to_warehouse_id=request.to_warehouse_id,
            reason=request.reason,
            lines=[line.model_dump(mode="json") for line in request.lines],
            at=at,
        )
        .on_conflict_do_nothing()
        .returning(StockAdjustment)
    )
    if adjustment is None:  # A concurrent request with the same id committed first.
        return check_is_repeat(member, await session.get_one(StockAdjustment, request.id))

    moves = await build_line_moves(session, member, request, at)
    match request.kind:
        case AdjustmentKind.receive:
            await update_average_costs(session, member, moves)
            await apply_moves(session, moves)
        case AdjustmentKind.count_:
            await record_counts(session, member, request.warehouse_id, moves)
        case AdjustmentKind.damage | AdjustmentKind.transfer:
            await remove_stock(session, member, moves, request.to_warehouse_id)
    return adjustment


async def receive_opening_stock(
    session: AsyncSession, member: Member, product_id: UUID, opening_stock: OpeningStock
) -> None:
    member.check_permission(Permission.adjust_stock)
    request = AdjustStockRequest(
        id=uuid4(),
        kind=AdjustmentKind.receive,
        warehouse_id=opening_stock.warehouse_id,
        reason="Opening stock",
        lines=[AdjustmentLine(product_id=product_id, qty=opening_stock.qty)],
    )
    await adjust_stock(session, member, request, at=get_current_time())


def check_is_repeat(member: Member, adjustment: StockAdjustment) -> StockAdjustment:
    if adjustment.company_id != member.company_id:
        raise IdConflictError
    member.check_warehouse_access(adjustment.warehouse_id)
    return adjustment


async def check_warehouses(session: AsyncSession, member: Member, request: AdjustStockRequest) -> None:
    await get_company_entity(session, Warehouse, request.warehouse_id, member.company_id)
    member.check_warehouse_access(request.warehouse_id)

    if request.kind is not AdjustmentKind.transfer:
        if request.to_warehouse_id is not None:
            raise InvalidInputError(
                "invalid_input", "Only a transfer has a destination.", field="toWarehouseId"
            )
    elif request.to_warehouse_id is None or request.to_warehouse_id == request.warehouse_id:
        raise InvalidInputError(
            "invalid_input", "Choose another warehouse to send to.", field="toWarehouseId"
        )
    else:
        await get_company_entity(session, Warehouse, request.to_warehouse_id, member.company_id)


async def build_line_moves(
    session: AsyncSession, member: Member, request: AdjustStockRequest, at: datetime
) -> list[Move]:
    """Validate the lines and return one move for each, with `delta` set to the line's `qty`."""
    products = await get_product_snapshots(
        session,
        member.company_id,
        (line.product_id for line in request.lines),
        lock=request.kind is AdjustmentKind.receive,
    )
    moves = []
    for index, line in enumerate(request.lines):
        product = products[line.product_id]
        check_line(member, request.kind, line, product, path=f"lines.{index}")
        move = Move(
            product=product,
            warehouse_id=request.warehouse_id,
            delta=line.qty,
            kind=MoveKind(request.kind),
            unit_cost=product.cost,
            at=at,
            ref_id=request.id,
            author_id=member.user_id,
            reason=request.reason,
        )
        if request.kind is AdjustmentKind.receive and line.unit_cost is not None:
            move = replace(move, unit_cost=line.unit_cost)
        if request.kind is AdjustmentKind.count_ and line.counted_at is not None:
            counted_at = correct_device_time(
                occurred_at=line.counted_at, sent_at=request.sent_at or at, now=at
            )
            move = replace(move, at=counted_at)
        moves.append(move)
    return moves


def check_line(
    member: Member, kind: AdjustmentKind, line: AdjustmentLine, product: ProductSnapshot, *, path: str
) -> None:
    if line.qty == 0 and kind is not AdjustmentKind.count_:
        raise InvalidInputError("invalid_input", "Enter 1 or more.", field=f"{path}.qty")
    check_minor_unit(line.unit_cost, member.currency, field=f"{path}.unitCost")
    if not product.track_stock:
        raise ConflictError(
            "stock_not_tracked", f"Stock isn’t tracked for {product.name}.", details={"productId": product.id}
        )


async def update_average_costs(session: AsyncSession, member: Member, received_moves: Sequence[Move]) -> None:
    """Call this before the moves are recorded, with their products locked."""
    costs = {move.product.id: move.product.cost for move in received_moves}
    rows = await session.execute(
        select(StockLevel.product_id, func.sum(StockLevel.qty))
        .where(StockLevel.product_id.in_(costs))
        .group_by(StockLevel.product_id)
    )
    held_qtys = dict.fromkeys(costs, 0) | {product_id: int(qty) for product_id, qty in rows}
    for move in received_moves:
        costs[move.product.id] = calculate_average_cost(
            held_qty=held_qtys[move.product.id],
            held_cost=costs[move.product.id],
            received_qty=move.delta,
            received_cost=move.unit_cost,
            currency=member.currency,
        )
        held_qtys[move.product.id] += move.delta
    changed_ids = {move.product.id for move in received_moves if costs[move.product.id] != move.product.cost}
    if changed_ids:
        await session.execute(
            update(Product), [{"id": product_id, "cost": costs[product_id]} for product_id in changed_ids]
        )
        audience = Audience(company_id=member.company_id, permission=Permission.view_costs)
        publish_event(session, EventType.product_changed, audience)


async def remove_stock(
    session: AsyncSession, member: Member, line_moves: Sequence[Move], to_warehouse_id: UUID | None
) -> None:
    """Take the lines out of their warehouse and, for a transfer, put them into `to_warehouse_id`."""
    moves = [replace(move, delta=-move.delta) for move in line_moves]
    if to_warehouse_id is not None:
        moves += [replace(move, warehouse_id=to_warehouse_id) for move in line_moves]
    await apply_moves(session, moves)


async def record_counts(
    session: AsyncSession, member: Member, warehouse_id: UUID, counts: Sequence[Move]
) -> None:
    """Set each level to the counted quantity (`delta`) plus the moves made after it was counted (`at`).

    A count that is older than the level's latest count changes nothing.
    """
    levels = await lock_stock_levels(session, member.company_id, (count.level_key for count in counts))
    later_deltas = await sum_later_moves(session, warehouse_id, counts)
    moves = []
    for count in counts:
        level = levels[count.level_key]
        if level.counted_at is not None and count.at < level.counted_at:
            moves.append(replace(count, delta=0))
            continue
        new_qty = count.delta + later_deltas.get(count.product.id, 0)
        if new_qty < 0:
            raise ConflictError(
                "count_outdated",
                f"More {count.product.name} went out since your count than you counted. Count it again.",
                details={"productId": count.product.id},
            )
        moves.append(replace(count, delta=new_qty - level.qty))
    await apply_moves(session, moves)


async def sum_later_moves(
    session: AsyncSession, warehouse_id: UUID, counts: Sequence[Move]
) -> dict[UUID, int]:
    count_times = build_row_table(StockMove, "counts")
    rows = await session.execute(
        select(StockMove.product_id, func.sum(StockMove.delta))
        .join(count_times, count_times.c.product_id == StockMove.product_id)
        .where(StockMove.warehouse_id == warehouse_id, StockMove.at > count_times.c.at)
        .group_by(StockMove.product_id),
        {"counts": encode_rows([{"product_id": count.product.id, "at": count.at} for count in counts])},
    )
    return {product_id: int(delta) for product_id, delta in rows}
