from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shoplark.companies.access import require_permission
from shoplark.core.database import DatabaseSession
from shoplark.core.pagination import Page
from shoplark.core.permissions import Member, Permission
from shoplark.core.time import get_current_time
from shoplark.finance.payables import create_stock_payable
from shoplark.inventory import adjustments, queries, reordering
from shoplark.inventory.models import StockAdjustment
from shoplark.inventory.schemas import (
    AdjustmentResponse,
    AdjustStockRequest,
    MoveQuery,
    MoveResponse,
    ReorderQuery,
    ReorderSuggestion,
    StockValueResponse,
)

router = APIRouter(tags=["inventory"])


@router.post("/stock-moves", status_code=201)
async def adjust_stock(
    request: AdjustStockRequest,
    session: DatabaseSession,
    member: Annotated[Member, require_permission(Permission.adjust_stock)],
) -> AdjustmentResponse:
    """Receive, count, write off or transfer stock. A repeat of `id` returns the first result."""
    is_repeat = await session.get(StockAdjustment, request.id) is not None
    adjustment = await adjustments.adjust_stock(session, member, request, at=get_current_time())
    if request.payable is not None and not is_repeat:
        await create_stock_payable(session, member, request, request.payable)
    return AdjustmentResponse.model_validate(adjustment)


@router.get("/stock-moves")
async def list_stock_moves(
    query: Annotated[MoveQuery, Query()],
    session: DatabaseSession,
    member: Annotated[Member, require_permission(Permission.view_products)],
) -> Page[MoveResponse]:
    return await queries.list_moves(session, member, query)


@router.get("/stock-value")
async def get_stock_value(
    session: DatabaseSession,
    member: Annotated[Member, require_permission(Permission.view_costs)],
    warehouse_id: Annotated[UUID | None, Query(alias="warehouseId")] = None,
) -> StockValueResponse:
    return await queries.get_stock_value(session, member, warehouse_id)


@router.get("/reorder-list")
async def list_reorder_suggestions(
    query: Annotated[ReorderQuery, Query()],
    session: DatabaseSession,
    member: Annotated[Member, require_permission(Permission.adjust_stock)],
) -> Page[ReorderSuggestion]:
    """List the products that are low or will run out within `coverDays`, the most urgent first."""
    return await reordering.list_reorder_suggestions(session, member, query)
