"""The owner's reports of payroll, and of receivables and payables."""

from datetime import date
from decimal import Decimal
from functools import partial

from sqlalchemy import select

from shoplark.activities.models import OnlineOrder, RefundSettlement
from shoplark.activities.order_refunds import select_receivable
from shoplark.core.date_range import DAY
from shoplark.core.pagination import AnyRow
from shoplark.core.spreadsheet_text import escape_code, escape_text
from shoplark.core.time import get_local_date
from shoplark.finance.ageing import get_age_bracket
from shoplark.finance.balances import (
    match_orders_until,
    match_payables_until,
    match_unsettled_on,
    select_outstanding_on,
    select_refunds_owed_on,
)
from shoplark.finance.models import Payable
from shoplark.finance.scope import Scope
from shoplark.payroll.models import PayrollRun, Payslip
from shoplark.payroll.queries import SELECT_PAYSLIPS
from shoplark.payroll.schemas import convert_to_hours
from shoplark.reports.streaming import Cells, Report, ReportSection
from shoplark.sales.models import Refund, Sale


def build_payslip_cells(row: AnyRow) -> Cells:
    hours = map(convert_to_hours, (row.regular_minutes, row.overtime_minutes))
    return (
        row.period_start,
        row.period_end,
        escape_text(row.employee_name),
        *hours,
        row.base,
        row.overtime,
        row.additions,
        row.deductions,
        row.net,
    )


def build_payroll_report(scope: Scope) -> Report:
    """List the final payslips of the periods that touch the range. A payslip belongs to no one store."""
    statement = SELECT_PAYSLIPS.where(
        Payslip.company_id == scope.member.company_id,
        PayrollRun.period_start <= scope.dates.last,
        PayrollRun.period_end >= scope.dates.first,
    )
    header = [
        "Period start",
        "Period end",
        "Employee",
        "Regular hours",
        "Overtime hours",
        "Base pay",
        "Overtime pay",
        "Additions",
        "Deductions",
        "Net",
    ]
    return Report(
        header,
        [ReportSection(statement, [PayrollRun.period_start, Payslip.employee_id], build_payslip_cells)],
    )


def build_balances_report(scope: Scope) -> Report:
    """List everything that was open at some time in the range, as it stood at the range's end."""
    as_of = min(scope.dates.last, scope.member.get_today())
    day_before = scope.dates.first - DAY
    orders = select(
        Sale.external_ref,
        Sale.at,
        select_receivable(scope.dates.get_time_range(scope.member.timezone).end).label("total"),
        match_unsettled_on(OnlineOrder.settled_at, scope, as_of).label("is_unsettled"),
    ).where(match_orders_until(scope), match_unsettled_on(OnlineOrder.settled_at, scope, day_before))
    refunds = select_refunds_owed_on(scope, day_before).add_columns(
        match_unsettled_on(RefundSettlement.settled_at, scope, as_of).label("is_unsettled")
    )
    payables = select(Payable.__table__, select_outstanding_on(as_of).label("outstanding")).where(
        match_payables_until(scope),
        (Payable.bill_date > day_before) | (select_outstanding_on(day_before) > 0),
    )

    def build_amount_cells(amount: Decimal, outstanding: Decimal, aged_from: date) -> Cells:
        age_days = max((as_of - aged_from).days, 0)
        return (
            amount,
            amount - outstanding,
            outstanding,
            *((age_days, get_age_bracket(age_days)) if outstanding else (None, None)),
        )

    def build_channel_cells(row_type: str, row: AnyRow) -> Cells:
        local_date = get_local_date(row.at, scope.member.timezone)
        outstanding = row.total if row.is_unsettled else Decimal("0.00")
        return (
            row_type,
            "Online channel",
            escape_code(row.external_ref),
            local_date,
            None,
            *build_amount_cells(row.total, outstanding, local_date),
        )

    def build_payable_cells(row: AnyRow) -> Cells:
        return (
            "payable",
            escape_text(row.supplier),
            escape_text(row.note),
            row.bill_date,
            row.due_date,
            *build_amount_cells(row.amount, row.outstanding, row.due_date),
        )

    header = [
        "Type",
        "Party",
        "Reference",
        "Date",
        "Due date",
        "Amount",
        "Paid",
        "Outstanding",
        "Age in days",
        "Age group",
    ]
    return Report(
        header,
        [
            ReportSection(orders, [Sale.at, Sale.id], partial(build_channel_cells, "receivable")),
            ReportSection(refunds, [Refund.at, Refund.id], partial(build_channel_cells, "owed_refund")),
            ReportSection(payables, [Payable.bill_date, Payable.id], build_payable_cells),
        ],
    )
