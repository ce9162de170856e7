"""Reads drawers. The expected cash is calculated on every read, so a sale that syncs late still counts."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    ScalarSelect,
    SQLColumnExpression,
    func,
    literal_column,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.cash_drawers.models import CashDrawer, CashMovement
from shoplark.cash_drawers.schemas import DrawerDetail, DrawerQuery, DrawerSummary
from shoplark.companies.stores import get_store
from shoplark.core.database import get_company_entity
from shoplark.core.date_range import DAY
from shoplark.core.pagination import AnyRow, Page, fetch_page_rows
from shoplark.core.permissions import Member
from shoplark.employees.people import select_person_name
from shoplark.sales.models import PaymentMethod, Refund, Sale, SalePayment


def match_drawer(
    model: type[Sale | SalePayment | Refund], at: SQLColumnExpression[datetime | None]
) -> ColumnElement[bool]:
    end = func.coalesce(CashDrawer.closed_at, literal_column("'infinity'", DateTime(timezone=True)))
    return (
        (model.company_id == CashDrawer.company_id)
        & (model.store_id == CashDrawer.store_id)
        & (at >= CashDrawer.opened_at)
        & (at < end)
    )


def select_sum(
    amount: SQLColumnExpression[Decimal], *conditions: ColumnElement[bool]
) -> ScalarSelect[Decimal]:
    return (
        select(func.coalesce(func.sum(amount), 0)).where(*conditions).correlate(CashDrawer).scalar_subquery()
    )


IS_CASH_PAYMENT = SalePayment.method == PaymentMethod.cash
IS_DRAWER_MOVEMENT = CashMovement.drawer_id == CashDrawer.id
# The cash of a voided sale leaves the drawer that is open at the void, which is within a day of the sale.
VOIDED_CASH = select_sum(
    SalePayment.amount,
    IS_CASH_PAYMENT,
    SalePayment.sale_id == Sale.id,
    match_drawer(Sale, Sale.voided_at),
    Sale.at > CashDrawer.opened_at - 2 * DAY,
)
REFUNDED_CASH = select_sum(Refund.total, Refund.method == PaymentMethod.cash, match_drawer(Refund, Refund.at))
SELECT_DRAWERS = select(
    CashDrawer.__table__,
    select_person_name(CashDrawer.company_id, CashDrawer.opened_by_id).label("opened_by_name"),
    select_person_name(CashDrawer.company_id, CashDrawer.closed_by_id).label("closed_by_name"),
    select_sum(SalePayment.amount, IS_CASH_PAYMENT, match_drawer(SalePayment, SalePayment.at)).label(
        "cash_sales"
    ),
    (VOIDED_CASH + REFUNDED_CASH).label("cash_returned"),
    select_sum(CashMovement.amount, IS_DRAWER_MOVEMENT, CashMovement.amount > 0).label("cash_in"),
    select_sum(-CashMovement.amount, IS_DRAWER_MOVEMENT, CashMovement.amount < 0).label("cash_out"),
)


def build_drawer_summary(row: AnyRow) -> DrawerSummary:
    expected = row.opening_balance + row.cash_sales - row.cash_returned + row.cash_in - row.cash_out
    is_open = row.closed_at is None
    return DrawerSummary(
        **row._asdict(),
        expected=expected,
        difference=None if is_open else row.counted - expected,
        synced_after_close=None if is_open else expected - row.expected_at_close,
    )


async def list_drawers(session: AsyncSession, member: Member, query: DrawerQuery) -> Page[DrawerSummary]:
    await get_store(session, member, query.store_id)
    statement = SELECT_DRAWERS.where(CashDrawer.store_id == query.store_id)
    rows, next_cursor = await fetch_page_rows(
        session, statement, query, sort_key=[CashDrawer.opened_at, CashDrawer.id], descending=True
    )
    return Page(items=list(map(build_drawer_summary, rows)), next_cursor=next_cursor)


async def get_drawer_detail(session: AsyncSession, member: Member, drawer_id: UUID) -> DrawerDetail:
    member.check_store_access(
        (await get_company_entity(session, CashDrawer, drawer_id, member.company_id)).store_id
    )
    movements = await session.execute(
        select(
            CashMovement.__table__,
            select_person_name(CashMovement.company_id, CashMovement.author_id).label("author_name"),
        )
        .where(CashMovement.drawer_id == drawer_id)
        .order_by(CashMovement.at)
    )
    row = (await session.execute(SELECT_DRAWERS.where(CashDrawer.id == drawer_id))).one()
    return DrawerDetail(**dict(build_drawer_summary(row)), movements=movements.all())
