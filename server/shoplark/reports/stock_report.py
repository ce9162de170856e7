"""The stock report: each product with its movements. The product import reads this file back."""

from sqlalchemy import ColumnElement, Label, func, select, true

from shoplark.catalog.models import Product
from shoplark.core.pagination import AnyRow
from shoplark.core.spreadsheet_text import escape_code, escape_text
from shoplark.finance.scope import Scope
from shoplark.inventory.models import SELLING_MOVE_KINDS, MoveKind, StockLevel, StockMove
from shoplark.reports.streaming import Cells, Report, ReportSection

PRODUCT_HEADER = [
    "SKU",
    "Name",
    "Category",
    "Barcode",
    "Price",
    "Cost",
    "Low stock at",
    "Track stock",
    "Archived",
]
STOCK_HEADER = ["Stock at start", "Received", "Sold", "Other changes", "Stock", "Value at current cost"]


def sum_deltas(name: str, condition: ColumnElement[bool]) -> Label[int]:
    return func.coalesce(func.sum(StockMove.delta).filter(condition), 0).label(name)


def build_stock_cells(row: AnyRow) -> Cells:
    if not row.track_stock:
        return [None] * len(STOCK_HEADER)
    closing_qty = row.current_qty - row.later_delta
    other_delta = row.range_delta - row.received_delta - row.sold_delta
    return (
        closing_qty - row.range_delta,
        row.received_delta,
        -row.sold_delta,
        other_delta,
        closing_qty,
        max(closing_qty, 0) * row.cost,
    )


def build_cells(row: AnyRow) -> Cells:
    return (
        escape_code(row.sku),
        escape_text(row.name),
        escape_text(row.category),
        escape_code(row.barcode),
        row.price,
        row.cost,
        row.low_stock_at,
        "yes" if row.track_stock else "no",
        "yes" if row.archived else "no",
        *build_stock_cells(row),
    )


def build_stock_report(scope: Scope) -> Report:
    start, end = scope.dates.get_time_range(scope.member.timezone)
    is_in_range = StockMove.at < end
    moves = (
        select(
            sum_deltas("later_delta", ~is_in_range),
            sum_deltas("range_delta", is_in_range),
            sum_deltas("received_delta", is_in_range & (StockMove.kind == MoveKind.receive)),
            sum_deltas("sold_delta", is_in_range & StockMove.kind.in_(SELLING_MOVE_KINDS)),
        )
        .where(
            StockMove.product_id == Product.id,
            StockMove.at >= start,
            scope.match_warehouse(StockMove.warehouse_id),
        )
        .lateral()
    )
    current_qty = select(func.coalesce(func.sum(StockLevel.qty), 0)).where(
        StockLevel.product_id == Product.id, scope.match_warehouse(StockLevel.warehouse_id)
    )
    statement = (
        select(Product.__table__, moves, current_qty.label("current_qty"))
        .outerjoin_from(Product, moves, true())
        .where(Product.company_id == scope.member.company_id)
    )
    return Report(
        PRODUCT_HEADER + STOCK_HEADER, [ReportSection(statement, [func.lower(Product.sku)], build_cells)]
    )
