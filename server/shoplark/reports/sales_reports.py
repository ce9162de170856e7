"""The reports of sales and of their lines. A voided sale is listed, with no income or cost."""

from decimal import Decimal

from sqlalchemy import select

from shoplark.catalog.models import Product
from shoplark.companies.models import Store
from shoplark.core.pagination import AnyRow
from shoplark.core.spreadsheet_text import escape_code, escape_text
from shoplark.employees.people import PEOPLE
from shoplark.finance.scope import Scope
from shoplark.reports.streaming import Cells, Report, ReportSection, format_date_and_time
from shoplark.sales.models import Sale, SaleChannel, SaleLine, SaleStatus

ZERO = Decimal("0.00")
CHANNEL_NAMES = {SaleChannel.offline: "store", SaleChannel.online: "online"}


def build_profit_cells(status: SaleStatus, income: Decimal, cost: Decimal) -> Cells:
    return (ZERO, ZERO, ZERO) if status is SaleStatus.voided else (income, cost, income - cost)


def build_sales_report(scope: Scope) -> Report:
    is_cashier = (
        (PEOPLE.c.company_id == Sale.company_id)
        & (PEOPLE.c.user_id == Sale.cashier_id)
        & ~PEOPLE.c.is_applicant
    )
    statement = (
        select(
            Sale.at,
            Sale.receipt_code,
            Sale.status,
            Store.name,
            Sale.channel,
            PEOPLE.c.full_name,
            Sale.payment,
            Sale.total,
            Sale.cost,
            Sale.external_ref,
        )
        .join_from(Sale, Store, Store.id == Sale.store_id)
        .outerjoin(PEOPLE, is_cashier)
        .where(scope.get_sales_filter().match_rows(Sale))
    )

    def build_cells(row: AnyRow) -> Cells:
        return (
            *format_date_and_time(row.at, scope.member.timezone),
            row.receipt_code,
            row.status,
            escape_text(row.name),
            CHANNEL_NAMES[row.channel],
            escape_text(row.full_name),
            row.payment,
            row.total,
            *build_profit_cells(row.status, row.total, row.cost),
            escape_code(row.external_ref),
        )

    header = [
        "Date",
        "Time",
        "Receipt",
        "Status",
        "Store",
        "Channel",
        "Cashier",
        "Payment",
        "Total",
        "Income",
        "Cost",
        "Gross profit",
        "Order reference",
    ]
    return Report(header, [ReportSection(statement, [Sale.at, Sale.id], build_cells)])


def build_sale_lines_report(scope: Scope) -> Report:
    statement = (
        select(
            SaleLine.at,
            Sale.receipt_code,
            Sale.status,
            Store.name.label("store_name"),
            Product.sku,
            SaleLine.name,
            Product.category,
            SaleLine.qty,
            SaleLine.unit_price,
            SaleLine.discount,
            SaleLine.total,
            SaleLine.unit_cost,
        )
        .join_from(SaleLine, Sale, Sale.id == SaleLine.sale_id, isouter=True)
        .outerjoin(Store, Store.id == SaleLine.store_id)
        .outerjoin(Product, Product.id == SaleLine.product_id)
        .where(scope.get_sales_filter().match_rows(SaleLine))
    )

    def build_cells(row: AnyRow) -> Cells:
        return (
            *format_date_and_time(row.at, scope.member.timezone),
            row.receipt_code,
            row.status,
            escape_text(row.store_name),
            escape_code(row.sku),
            escape_text(row.name),
            escape_text(row.category),
            row.qty,
            row.unit_price,
            row.discount,
            row.total,
            *build_profit_cells(row.status, row.total, row.qty * row.unit_cost),
        )

    header = [
        "Date",
        "Time",
        "Receipt",
        "Status",
        "Store",
        "SKU",
        "Product",
        "Category",
        "Quantity",
        "Unit price",
        "Discount",
        "Total",
        "Income",
        "Cost",
        "Gross profit",
    ]
    return Report(
        header, [ReportSection(statement, [SaleLine.at, SaleLine.sale_id, SaleLine.position], build_cells)]
    )
