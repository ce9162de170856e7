"""Refunds of orders that the channel had already paid out. The company owes them until they are settled."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.activities.models import OnlineOrder, RefundSettlement
from shoplark.activities.schemas import OwedRefundResponse
from shoplark.core.errors import NotFoundError
from shoplark.core.pagination import AnySelect, Page, PageQuery, fetch_page
from shoplark.sales.models import Refund, Sale, SaleChannel


def select_refunds_after_payout(company_id: UUID) -> AnySelect:
    """Select the settled and unsettled ones, outer-joined to their RefundSettlement."""
    return (
        select(Refund.id, Refund.sale_id, Sale.external_ref, Refund.total, Refund.at)
        .join_from(Refund, OnlineOrder, OnlineOrder.sale_id == Refund.sale_id)
        .join(Sale, Sale.id == Refund.sale_id)
        .outerjoin(RefundSettlement, RefundSettlement.refund_id == Refund.id)
        .where(Refund.company_id == company_id, Refund.at > OnlineOrder.settled_at, Refund.total > 0)
    )


async def list_owed_refunds(
    session: AsyncSession, company_id: UUID, query: PageQuery
) -> Page[OwedRefundResponse]:
    statement = select_refunds_after_payout(company_id).where(RefundSettlement.settled_at.is_(None))
    return await fetch_page(session, statement, query, OwedRefundResponse, sort_key=[Refund.at, Refund.id])


async def settle_refunds(
    session: AsyncSession, company_id: UUID, refund_ids: list[UUID], reported_at: datetime
) -> None:
    """Record that the channel has its money for `refund_ids`. A settled refund keeps its time."""
    if not refund_ids:
        return
    refunds = await session.scalars(
        select(Refund)
        .where(
            Refund.company_id == company_id, Refund.channel == SaleChannel.online, Refund.id.in_(refund_ids)
        )
        .order_by(Refund.id)
    )
    rows = [
        {"company_id": company_id, "refund_id": refund.id, "settled_at": max(reported_at, refund.at)}
        for refund in refunds
    ]
    if unknown_ids := sorted(set(refund_ids).difference(row["refund_id"] for row in rows)):
        message = f"No refund of an online order has the id {unknown_ids[0]}. Nothing was settled."
        raise NotFoundError("unknown_refund", message, details={"refundIds": unknown_ids})
    await session.execute(insert(RefundSettlement).on_conflict_do_nothing(), rows)
