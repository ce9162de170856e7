"""Selects the records of one user in one company. Each statement's first column is its non-null sort key."""

from uuid import UUID

from sqlalchemy import or_, select

from shoplark.attendance.models import ClockCorrection, ClockEvent
from shoplark.audit.models import AuditEntry
from shoplark.cash_drawers.models import CashDrawer, CashMovement
from shoplark.companies.models import Membership, Store
from shoplark.core.pagination import AnySelect
from shoplark.employees.models import Employee, PastEmployment, PayRate
from shoplark.employees.staff import select_employee_id
from shoplark.hiring.models import EntryApplication
from shoplark.inventory.models import MoveKind, StockMove
from shoplark.leave.models import LeaveRequest
from shoplark.payroll.models import PayItem, PayrollRun, Payslip, PayslipLine
from shoplark.sales.models import Refund, Sale
from shoplark.scheduling.models import Shift


def select_company_records(company_id: UUID, user_id: UUID) -> dict[str, AnySelect]:
    is_own_employee = (
        (Employee.membership_id == Membership.id)
        & (Membership.company_id == company_id)
        & (Membership.user_id == user_id)
    )
    store_name = select(Store.name).where(Store.id == Membership.store_id).scalar_subquery().label("store")
    return {
        "job": select(
            Membership.role,
            store_name,
            Employee.start_date,
            Employee.end_date,
            Employee.work_weekdays,
            Employee.annual_leave_days,
        ).where(is_own_employee),
        "earlier_employment": select(PastEmployment.start_date, PastEmployment.end_date).where(
            PastEmployment.employee_id == Employee.id, is_own_employee
        ),
        "pay": select(
            PayRate.effective_from,
            PayRate.hourly_rate,
            PayRate.monthly_salary,
            PayRate.overtime_multiplier,
            PayRate.paid_leave_hours_per_day,
        ).where(PayRate.employee_id == Employee.id, is_own_employee),
        "applications": select(
            EntryApplication.changed_at,
            EntryApplication.status,
            EntryApplication.start_date,
            EntryApplication.reject_reason,
        ).filter_by(company_id=company_id, user_id=user_id),
        "audit_log": select(AuditEntry.at, AuditEntry.action).where(
            AuditEntry.company_id == company_id,
            or_(AuditEntry.person_id == user_id, AuditEntry.actor_id == user_id),
        ),
        "sales": select(Sale.at, Sale.receipt_code, Sale.total, Sale.status).filter_by(
            company_id=company_id, cashier_id=user_id
        ),
        "voids": select(Sale.voided_at, Sale.receipt_code, Sale.total, Sale.void_reason).where(
            Sale.company_id == company_id, Sale.voided_at.is_not(None), Sale.voided_by_id == user_id
        ),
        "refunds": select(Refund.at, Sale.receipt_code, Refund.total, Refund.reason).where(
            Refund.company_id == company_id, Refund.author_id == user_id, Sale.id == Refund.sale_id
        ),
        "drawer_openings": select(CashDrawer.opened_at, CashDrawer.opening_balance).filter_by(
            company_id=company_id, opened_by_id=user_id
        ),
        "cash_movements": select(CashMovement.at, CashMovement.amount, CashMovement.reason).filter_by(
            company_id=company_id, author_id=user_id
        ),
        "drawer_counts": select(
            CashDrawer.closed_at, CashDrawer.counted, CashDrawer.expected_at_close
        ).filter_by(company_id=company_id, closed_by_id=user_id),
        "stock_changes": select(StockMove.at, StockMove.kind, StockMove.delta, StockMove.reason).where(
            StockMove.company_id == company_id,
            StockMove.author_id == user_id,
            StockMove.kind != MoveKind.sale,
        ),
    }


def select_time_and_pay_records(company_id: UUID, user_id: UUID) -> dict[str, AnySelect]:
    employee_id = select_employee_id(company_id, user_id)
    return {
        "shifts": select(Shift.start, Shift.end, Shift.break_min).filter_by(
            employee_id=employee_id, published=True
        ),
        "clock_events": select(
            ClockEvent.at,
            ClockEvent.kind,
            ClockEvent.device_id,
            ClockEvent.removal_id.is_not(None).label("is_removed"),
        ).where(ClockEvent.employee_id == employee_id),
        "time_corrections": select(ClockCorrection.created_at, ClockCorrection.reason).filter_by(
            employee_id=employee_id
        ),
        "leave": select(
            LeaveRequest.from_date,
            LeaveRequest.to_date,
            LeaveRequest.type,
            LeaveRequest.days,
            LeaveRequest.reason,
            LeaveRequest.status,
            LeaveRequest.reject_reason,
        ).filter_by(employee_id=employee_id),
        "upcoming_pay_items": select(PayItem.date, PayItem.kind, PayItem.label, PayItem.amount).filter_by(
            employee_id=employee_id
        ),
        "payslip_lines": select(
            PayrollRun.period_start,
            PayrollRun.period_end,
            PayslipLine.kind,
            PayslipLine.label,
            PayslipLine.amount,
        ).where(
            PayrollRun.id == Payslip.run_id,
            PayslipLine.payslip_id == Payslip.id,
            Payslip.employee_id == employee_id,
        ),
    }
