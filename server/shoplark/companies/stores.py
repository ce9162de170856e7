"""Stores and the warehouses that they sell from."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.audit.models import AuditAction
from shoplark.audit.service import record_action
from shoplark.cash_drawers.models import CashDrawer
from shoplark.companies.models import Store, Warehouse
from shoplark.companies.schemas import CreateStoreRequest, UpdateStoreRequest
from shoplark.core.database import get_company_entity, translate_constraint_errors
from shoplark.core.errors import ConflictError
from shoplark.core.pagination import AnySelect
from shoplark.core.permissions import Member, Permission
from shoplark.live.service import Audience, EventType, publish_event


def select_stores(member: Member) -> AnySelect:
    statement = select(Store.__table__).where(Store.company_id == member.company_id)
    return statement if member.store_id is None else statement.where(Store.id == member.store_id)


def select_warehouses(member: Member) -> AnySelect:
    """Select the member's own warehouse, and the others if the member can transfer stock to them."""
    statement = select(Warehouse.id, Warehouse.name).where(Warehouse.company_id == member.company_id)
    if member.has_permission(Permission.adjust_stock):
        return statement
    return statement.where(Warehouse.id == member.warehouse_id)


async def get_store(session: AsyncSession, member: Member, store_id: UUID) -> Store:
    store = await get_company_entity(session, Store, store_id, member.company_id)
    member.check_store_access(store.id)
    return store


async def find_store_scope(session: AsyncSession, member: Member, store_id: UUID | None) -> Store | None:
    """Return the store that a query with the optional filter `store_id` covers, or None for all."""
    scope_id = member.resolve_store_scope(store_id)
    return None if scope_id is None else await get_store(session, member, scope_id)


async def create_warehouse(session: AsyncSession, company_id: UUID, name: str) -> Warehouse:
    warehouse = Warehouse(company_id=company_id, name=name)
    session.add(warehouse)
    await flush_unique_names(session)
    return warehouse


async def create_store(session: AsyncSession, company_id: UUID, request: CreateStoreRequest) -> Store:
    if request.warehouse_id is None:
        warehouse = await create_warehouse(session, company_id, request.name)
    else:
        warehouse = await get_company_entity(session, Warehouse, request.warehouse_id, company_id)
    store = Store(
        company_id=company_id, name=request.name, warehouse_id=warehouse.id, receipt_note=request.receipt_note
    )
    session.add(store)
    await flush_unique_names(session)
    return store


async def update_store(
    session: AsyncSession, member: Member, store_id: UUID, request: UpdateStoreRequest
) -> Store:
    store = await get_store(session, member, store_id)
    if request.warehouse_id not in (None, store.warehouse_id):
        store.warehouse_id = (
            await get_company_entity(session, Warehouse, request.warehouse_id, member.company_id)
        ).id
        publish_event(
            session, EventType.access_changed, Audience(company_id=member.company_id, store_id=store.id)
        )
    if request.uses_cash_drawer is False:
        await check_drawer_is_closed(session, store)
    for name in request.model_fields_set - {"warehouse_id"}:
        setattr(store, name, getattr(request, name))
    await flush_unique_names(session)
    return store


async def check_drawer_is_closed(session: AsyncSession, store: Store) -> None:
    """Opening a drawer takes the same lock, so none opens before this transaction ends."""
    await session.execute(select(Store.id).filter_by(id=store.id).with_for_update(key_share=True))
    if await session.scalar(select(CashDrawer.id).filter_by(store_id=store.id, closed_at=None)):
        raise ConflictError("drawer_open", "Count and close this store’s drawer first.")


async def rename_warehouse(session: AsyncSession, member: Member, warehouse_id: UUID, name: str) -> Warehouse:
    warehouse = await get_company_entity(session, Warehouse, warehouse_id, member.company_id)
    warehouse.name = name
    await flush_unique_names(session)
    return warehouse


def report_company_change(
    session: AsyncSession, member: Member, action: AuditAction, subject_id: UUID
) -> None:
    record_action(session, member, action, subject_id=subject_id)
    publish_event(session, EventType.company_changed, Audience(company_id=member.company_id))


async def flush_unique_names(session: AsyncSession) -> None:
    name_error = ConflictError("duplicate_name", "A store or warehouse already has that name.", field="name")
    with translate_constraint_errors({"uq_stores_name": name_error, "uq_warehouses_name": name_error}):
        await session.flush()
