"""Opens and closes a store's cash drawer, and records cash put in or taken out."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.cash_drawers.models import CashDrawer, CashMovement
from shoplark.cash_drawers.queries import get_drawer_detail
from shoplark.cash_drawers.schemas import CashMovementRequest, OpenDrawerRequest
from shoplark.companies.models import Store
from shoplark.core.database import get_company_entity, insert_entity
from shoplark.core.errors import ConflictError, IdConflictError
from shoplark.core.money import check_minor_unit
from shoplark.core.permissions import Member
from shoplark.core.time import get_current_time
from shoplark.live.service import Audience, EventType, publish_event


class DrawerClosedError(ConflictError):
    def __init__(self) -> None:
        super().__init__("drawer_closed", "This drawer has already been counted and closed.")


async def lock_store(session: AsyncSession, member: Member, store_id: UUID) -> Store:
    """Serialize the changes to one store's drawers, and announce them when the transaction commits."""
    store = await get_company_entity(session, Store, store_id, member.company_id, lock=True)
    member.check_store_access(store_id)
    publish_event(
        session, EventType.drawer_changed, Audience(company_id=member.company_id, store_id=store_id)
    )
    return store


async def lock_drawer(session: AsyncSession, member: Member, drawer_id: UUID) -> CashDrawer:
    drawer = await get_company_entity(session, CashDrawer, drawer_id, member.company_id)
    await lock_store(session, member, drawer.store_id)
    await session.refresh(drawer)
    return drawer


async def open_drawer(session: AsyncSession, member: Member, request: OpenDrawerRequest) -> None:
    store = await lock_store(session, member, request.store_id)
    if stored_drawer := await session.get(CashDrawer, request.id):
        if (stored_drawer.store_id, stored_drawer.opening_balance) != (store.id, request.opening_balance):
            raise IdConflictError
        return
    check_minor_unit(request.opening_balance, member.currency, field="openingBalance")
    if not store.uses_cash_drawer:
        raise ConflictError(
            "drawer_not_used", "This store doesn’t count its cash drawer. The owner can turn that on."
        )
    if await session.scalar(
        select(exists().where(CashDrawer.store_id == store.id, CashDrawer.closed_at.is_(None)))
    ):
        raise ConflictError("drawer_open", "This store’s drawer is already open.")
    await insert_entity(
        session,
        CashDrawer(
            company_id=member.company_id,
            opened_at=get_current_time(),
            opened_by_id=member.user_id,
            **dict(request),
        ),
    )


async def add_cash_movement(
    session: AsyncSession, member: Member, drawer_id: UUID, request: CashMovementRequest
) -> None:
    drawer = await lock_drawer(session, member, drawer_id)
    amount = request.amount if request.direction == "in" else -request.amount
    if stored_movement := await session.get(CashMovement, request.id):
        if (stored_movement.drawer_id, stored_movement.amount) != (drawer.id, amount):
            raise IdConflictError
        return
    check_minor_unit(request.amount, member.currency, field="amount")
    if drawer.closed_at is not None:
        raise DrawerClosedError
    await insert_entity(
        session,
        CashMovement(
            id=request.id,
            company_id=member.company_id,
            drawer_id=drawer.id,
            amount=amount,
            reason=request.reason,
            author_id=member.user_id,
            at=get_current_time(),
        ),
    )


async def close_drawer(session: AsyncSession, member: Member, drawer_id: UUID, counted: Decimal) -> None:
    """Close the drawer. A repeat with the same count changes nothing."""
    drawer = await lock_drawer(session, member, drawer_id)
    check_minor_unit(counted, member.currency, field="counted")
    if drawer.closed_at is not None:
        if drawer.counted != counted:
            raise DrawerClosedError
        return
    drawer.expected_at_close = (await get_drawer_detail(session, member, drawer_id)).expected
    drawer.closed_at, drawer.closed_by_id, drawer.counted = get_current_time(), member.user_id, counted
