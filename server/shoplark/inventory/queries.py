"""Reads the move history and the value of stock."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.catalog.models import Product
from shoplark.companies.models import Warehouse
from shoplark.core.compiled_query import (
    IdValue,
    match_unless_none,
)
from shoplark.core.database import get_company_entity
from shoplark.core.pagination import AnySelect, Page, fetch_page
from shoplark.core.permissions import Member, Permission
from shoplark.employees.people import select_person_name
from shoplark.inventory.models import StockLevel, StockMove
from shoplark.inventory.schemas import MoveQuery, MoveResponse, StockValueResponse


async def list_moves(session: AsyncSession, member: Member, query: MoveQuery) -> Page[MoveResponse]:
    statement: AnySelect = (
        select(
            StockMove.id,
            StockMove.product_id,
            Product.name.label("product_name"),
            StockMove.warehouse_id,
            Warehouse.name.label("warehouse_name"),
            StockMove.delta,
            StockMove.kind,
            StockMove.reason,
            StockMove.ref_id,
            select_person_name(StockMove.company_id, StockMove.author_id).label("author_name"),
            StockMove.at,
        )
        .join(Product, Product.id == StockMove.product_id)
        .join(Warehouse, Warehouse.id == StockMove.warehouse_id)
        .where(StockMove.company_id == member.company_id)
    )
    if member.has_permission(Permission.view_costs):
        statement = statement.add_columns(StockMove.unit_cost)
    if warehouse_id := await find_warehouse_scope(session, member, query.warehouse_id):
        statement = statement.where(StockMove.warehouse_id == warehouse_id)
    if query.product_id:
        await get_company_entity(session, Product, query.product_id, member.company_id)
        statement = statement.where(StockMove.product_id == query.product_id)
    if query.kind:
        statement = statement.where(StockMove.kind.in_(query.kind))
    return await fetch_page(
        session, statement, query, MoveResponse, sort_key=[StockMove.at, StockMove.id], descending=True
    )


async def get_stock_value(
    session: AsyncSession, member: Member, warehouse_id: UUID | None
) -> StockValueResponse:
    """Value the units on hand, archived products included. A negative level holds no units."""
    scope_id = await find_warehouse_scope(session, member, warehouse_id)
    result = await session.execute(
        select(
            func.coalesce(func.sum(StockLevel.qty), 0).label("unit_count"),
            func.coalesce(func.sum(Product.cost * StockLevel.qty), 0).label("cost_value"),
            func.coalesce(func.sum(Product.price * StockLevel.qty), 0).label("retail_value"),
        ).where(match_tracked_levels(member.company_id, scope_id), StockLevel.qty > 0)
    )
    return StockValueResponse.model_validate(result.one())


def match_tracked_levels(company_id: IdValue, warehouse_id: IdValue | None) -> ColumnElement[bool]:
    """Join levels to their tracked products, in `warehouse_id` or, if it is None, in every warehouse."""
    return (
        (StockLevel.company_id == company_id)
        & match_unless_none(StockLevel.warehouse_id, warehouse_id)
        & (Product.company_id == company_id)
        & (Product.id == StockLevel.product_id)
        & Product.track_stock
    )


async def find_warehouse_scope(
    session: AsyncSession, member: Member, warehouse_id: UUID | None
) -> UUID | None:
    if warehouse_id is not None:
        await get_company_entity(session, Warehouse, warehouse_id, member.company_id)
    return member.resolve_warehouse_scope(warehouse_id)
