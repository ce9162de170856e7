"""The reports of sales and of their lines. A voided sale has no income. Refunds follow as negative rows."""

from decimal import Decimal

from sqlalchemy import JSON, ColumnElement, Text, case, cast, exists, func, literal, null, select

from shoplark.catalog.models import Product
from shoplark.companies.models import Store
from shoplark.core.pagination import AnyRow
from shoplark.core.spreadsheet_text import escape_code, escape_text
from shoplark.employees.people import PEOPLE, select_person_name
from shoplark.finance.scope import Scope
from shoplark.reports.streaming import Cells, Report, ReportSection, format_date_and_time
from shoplark.sales.models import (
    PaymentMethod,
    Refund,
    RefundLine,
    Sale,
    SaleChannel,
    SaleLine,
    SalePayment,
    SaleStatus,
)

AMOUNT_HEADER = ["Total", "Tax", "Income", "Cost", "Gross profit"]
CHANNEL_NAMES = {SaleChannel.offline: "store", SaleChannel.online: "online"}
REFUND_STATUS = literal("refund")
ZERO = Decimal("0.00")
ZERO_BY_METHOD: dict[str, Decimal] = dict.fromkeys(PaymentMethod, ZERO)

# The method and amount of each payment.
Payments = list[tuple[str, str | Decimal]]


def build_amount_cells(status: str, total: Decimal, tax: Decimal, cost: Decimal) -> Cells:
    if status is SaleStatus.voided:
        return total, ZERO, ZERO, ZERO, ZERO
    income = total - tax
    return total, tax, income, cost, income - cost


def select_split_payments() -> ColumnElement[Payments | None]:
    """Select the payments of a Sale that has several. Those of the others need no lookup."""
    is_own_payment = SalePayment.sale_id == Sale.id
    payment = func.json_build_array(SalePayment.method, cast(SalePayment.amount, Text))
    payments = select(func.json_agg(payment, type_=JSON)).where(is_own_payment).scalar_subquery()
    return case((exists().where(is_own_payment, SalePayment.position == 1), payments))


def build_payment_cells(status: str, method: str, total: Decimal, split_payments: Payments | None) -> Cells:
    amounts = ZERO_BY_METHOD.copy()
    if status is not SaleStatus.voided:
        for paid_method, amount in split_payments or [(method, total)]:
            amounts[paid_method] += Decimal(amount)
    return list(amounts.values())


def build_sales_report(scope: Scope) -> Report:
    is_cashier = (
        (PEOPLE.c.company_id == Sale.company_id)
        & (PEOPLE.c.user_id == Sale.cashier_id)
        & ~PEOPLE.c.is_applicant
    )
    receipts = select(Sale.receipt_code, Sale.external_ref, Sale.channel, Store.name).join_from(
        Sale, Store, Store.id == Sale.store_id
    )
    sales = (
        receipts.add_columns(
            Sale.at,
            Sale.status,
            PEOPLE.c.full_name,
            Sale.payment,
            Sale.total,
            Sale.tax,
            Sale.cost,
            select_split_payments().label("split_payments"),
        )
        .outerjoin(PEOPLE, is_cashier)
        .where(scope.get_sales_filter().match_rows(Sale))
    )
    refunds = (
        receipts.add_columns(
            Refund.at,
            REFUND_STATUS,
            select_person_name(Refund.company_id, Refund.author_id),
            Refund.method,
            -Refund.total,
            -Refund.tax,
            -Refund.cost,
            null(),
        )
        .join(Refund, Refund.sale_id == Sale.id)
        .where(scope.get_sales_filter().match_rows(Refund))
    )

    def build_cells(row: AnyRow) -> Cells:
        receipt_code, external_ref, channel, store, at, status, cashier, payment, *amounts = row
        total, tax, cost, split_payments, _ = amounts
        return (
            *format_date_and_time(at, scope.member.timezone),
            receipt_code,
            status,
            escape_text(store),
            CHANNEL_NAMES[channel],
            escape_text(cashier),
            payment,
            *build_amount_cells(status, total, tax, cost),
            escape_code(external_ref),
            *build_payment_cells(status, payment, total, split_payments),
        )

    header = ["Date", "Time", "Receipt", "Status", "Store", "Channel", "Cashier", "Payment"]
    sections = [
        ReportSection(sales, [Sale.at, Sale.id], build_cells),
        ReportSection(refunds, [Refund.at, Refund.id], build_cells),
    ]
    return Report([*header, *AMOUNT_HEADER, "Order reference", *map(str.capitalize, PaymentMethod)], sections)


def build_sale_lines_report(scope: Scope) -> Report:
    products = (
        select(
            Sale.receipt_code,
            Store.name,
            Product.sku,
            SaleLine.name,
            Product.category,
            SaleLine.unit_price,
            SaleLine.tax_rate["percent"].as_string(),
        )
        .outerjoin_from(SaleLine, Sale, Sale.id == SaleLine.sale_id)
        .outerjoin(Store, Store.id == SaleLine.store_id)
        .outerjoin(Product, Product.id == SaleLine.product_id)
    )
    sold_lines = products.add_columns(
        SaleLine.at,
        Sale.status,
        SaleLine.qty,
        SaleLine.discount,
        SaleLine.total,
        SaleLine.tax,
        SaleLine.unit_cost * SaleLine.qty,
    ).where(scope.get_sales_filter().match_rows(SaleLine))
    refunded_lines = (
        products.add_columns(
            RefundLine.at,
            REFUND_STATUS,
            -RefundLine.qty,
            null(),
            -RefundLine.total,
            -RefundLine.tax,
            -RefundLine.cost,
        )
        .join(
            RefundLine, (RefundLine.sale_id == SaleLine.sale_id) & (RefundLine.position == SaleLine.position)
        )
        .where(scope.get_sales_filter().match_rows(RefundLine))
    )

    def build_cells(row: AnyRow) -> Cells:
        receipt_code, store, sku, name, category, unit_price, tax_percent, *line_values = row
        at, status, qty, discount, total, tax, cost, *_ = line_values
        return (
            *format_date_and_time(at, scope.member.timezone),
            receipt_code,
            status,
            escape_text(store),
            escape_code(sku),
            escape_text(name),
            escape_text(category),
            qty,
            unit_price,
            discount,
            tax_percent,
            *build_amount_cells(status, total, tax, cost),
        )

    header = ["Date", "Time", "Receipt", "Status", "Store", "SKU", "Product", "Category"]
    sections = [
        ReportSection(sold_lines, [SaleLine.at, SaleLine.sale_id, SaleLine.position], build_cells),
        ReportSection(
            refunded_lines, [RefundLine.at, RefundLine.refund_id, RefundLine.position], build_cells
        ),
    ]
    return Report([*header, "Quantity", "Unit price", "Discount", "Tax percent", *AMOUNT_HEADER], sections)
