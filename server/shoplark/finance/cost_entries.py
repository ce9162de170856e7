"""The records behind the statement's lines below gross profit. A line is the sum of its entries' `amount`."""

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import aliased

from shoplark.activities.models import OnlineOrder
from shoplark.catalog.models import Product
from shoplark.core.pagination import AnySelect
from shoplark.finance.models import Payable, PayableKind
from shoplark.finance.scope import Scope
from shoplark.inventory.models import MoveKind, StockMove
from shoplark.sales.models import Sale


def select_stock_losses(scope: Scope) -> AnySelect:
    """Select damage and count differences at cost. A count that first stocks a product is no gain."""
    earlier_move = aliased(StockMove)
    was_stocked_before = exists().where(
        earlier_move.product_id == StockMove.product_id,
        earlier_move.warehouse_id == StockMove.warehouse_id,
        earlier_move.at < StockMove.at,
        earlier_move.delta > 0,
        earlier_move.kind.in_([MoveKind.receive, MoveKind.count_, MoveKind.transfer]),
    )
    return select(
        StockMove.id,
        Product.name,
        (-StockMove.delta * StockMove.unit_cost).label("amount"),
        Product.id.label("target_id"),
        StockMove.delta.label("qty"),
        StockMove.reason.label("note"),
        StockMove.at,
    ).where(
        StockMove.company_id == scope.member.company_id,
        scope.match_dates(StockMove.at),
        scope.match_warehouse(StockMove.warehouse_id),
        StockMove.kind.in_([MoveKind.damage, MoveKind.count_]),
        or_(StockMove.delta < 0, (StockMove.delta > 0) & was_stocked_before),
        Product.id == StockMove.product_id,
    )


def select_expenses(scope: Scope) -> AnySelect:
    return select(
        Payable.id,
        Payable.supplier.label("name"),
        Payable.amount,
        Payable.id.label("target_id"),
        Payable.note,
        Payable.bill_date.label("date"),
    ).where(
        Payable.company_id == scope.member.company_id,
        Payable.kind == PayableKind.expense,
        Payable.bill_date.between(scope.dates.first, scope.dates.last),
        scope.match_store(Payable.store_id),
    )


def select_channel_fees(scope: Scope) -> AnySelect:
    return select(
        Sale.id,
        Sale.external_ref.label("name"),
        OnlineOrder.fee.label("amount"),
        Sale.id.label("target_id"),
        OnlineOrder.settled_at.label("at"),
    ).where(
        OnlineOrder.company_id == scope.member.company_id,
        scope.match_dates(OnlineOrder.settled_at),
        OnlineOrder.fee > 0,
        Sale.id == OnlineOrder.sale_id,
        scope.match_store(Sale.store_id),
    )
