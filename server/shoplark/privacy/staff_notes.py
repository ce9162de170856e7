"""The free text and device ids that leave, the clock and payroll hold about an employee."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from shoplark.attendance.models import ClockCorrection, ClockEvent
from shoplark.employees.staff import select_employee_id
from shoplark.leave.models import LeaveRequest
from shoplark.payroll.models import PayItem, Payslip, PayslipLine


def list_note_columns(
    company_id: UUID, user_id: UUID
) -> list[tuple[InstrumentedAttribute[str | None], ColumnElement[bool]]]:
    """Return each free-text column with the condition that matches the user's rows."""
    employee_id = select_employee_id(company_id, user_id)
    return [
        (LeaveRequest.reason, LeaveRequest.employee_id == employee_id),
        (LeaveRequest.reject_reason, LeaveRequest.employee_id == employee_id),
        (ClockCorrection.reason, ClockCorrection.employee_id == employee_id),
        (PayItem.label, PayItem.employee_id == employee_id),
        (
            PayslipLine.label,
            PayslipLine.payslip_id.in_(select(Payslip.id).where(Payslip.employee_id == employee_id)),
        ),
    ]


async def count_staff_notes(session: AsyncSession, company_id: UUID, user_id: UUID) -> int:
    counts = [
        select(func.count(column)).where(condition).scalar_subquery()
        for column, condition in list_note_columns(company_id, user_id)
    ]
    return sum((await session.execute(select(*counts))).one())


async def erase_staff_notes(session: AsyncSession, company_id: UUID, user_id: UUID) -> None:
    device_ids = (ClockEvent.device_id, ClockEvent.employee_id == select_employee_id(company_id, user_id))
    for column, condition in [*list_note_columns(company_id, user_id), device_ids]:
        await session.execute(
            update(column.class_).where(condition, column.is_not(None)).values({column: None})
        )
