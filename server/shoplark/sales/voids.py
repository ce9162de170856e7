"""Voids a sale on the day that it was made."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.catalog.service import get_product_snapshots
from shoplark.core.database import get_company_entity
from shoplark.core.errors import ConflictError
from shoplark.core.permissions import Member
from shoplark.core.time import is_same_local_day
from shoplark.inventory.models import MoveKind, StockMove
from shoplark.inventory.service import Move, apply_moves
from shoplark.live.service import EventType
from shoplark.sales.models import Sale, SaleChannel, SaleStatus
from shoplark.sales.service import publish_sale_event


async def void_sale(
    session: AsyncSession, member: Member, sale_id: UUID, *, reason: str, at: datetime
) -> None:
    """Mark the sale voided and return its stock. Voiding a voided sale changes nothing."""
    sale = await get_company_entity(session, Sale, sale_id, member.company_id, lock=True)
    member.check_store_access(sale.store_id)
    if sale.status is SaleStatus.voided:
        return
    if sale.channel is SaleChannel.online:
        raise ConflictError("online_sale", "An online order has been paid elsewhere, so it can’t be voided.")
    if sale.has_refunds:
        raise ConflictError(
            "sale_refunded", "This sale has a refund, so it can’t be voided. Refund the rest instead."
        )
    if not is_same_local_day(sale.at, at, member.timezone):
        raise ConflictError("void_window_closed", "A sale can only be voided on the day it was made.")

    sale.status = SaleStatus.voided
    sale.voided_at = at
    sale.voided_by_id = member.user_id
    sale.void_reason = reason

    # Reversing the recorded moves, not the lines, stays right if a product's tracking or the
    # store's warehouse has changed since the sale.
    sale_moves = (
        await session.scalars(
            select(StockMove).where(
                StockMove.company_id == sale.company_id,
                StockMove.ref_id == sale.id,
                StockMove.kind == MoveKind.sale,
            )
        )
    ).all()
    products = await get_product_snapshots(session, sale.company_id, (move.product_id for move in sale_moves))
    reversals = [
        Move(
            product=products[move.product_id],
            warehouse_id=move.warehouse_id,
            delta=-move.delta,
            kind=MoveKind.void,
            unit_cost=move.unit_cost,
            at=at,
            ref_id=sale.id,
            author_id=member.user_id,
            reason=reason,
        )
        for move in sale_moves
    ]
    await apply_moves(session, reversals)
    publish_sale_event(session, EventType.sale_voided, sale)
