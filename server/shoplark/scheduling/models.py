from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shoplark.core.models import CompanyEntity, build_company_foreign_key


class Shift(CompanyEntity):
    """Belongs to the local date and week in which it starts."""

    __tablename__ = "shifts"
    __table_args__ = (
        build_company_foreign_key("store_id", "stores"),
        build_company_foreign_key("employee_id", "employees"),
        Index(None, "company_id", "start"),
        Index(None, "employee_id", "start"),
        CheckConstraint(
            """start < "end" AND "end" - start <= interval '16 hours' AND break_min >= 0""", "duration"
        ),
        ExcludeConstraint(
            ("employee_id", "="), (text('tstzrange(start, "end")'), "&&"), name="ex_shifts_overlap"
        ),
    )

    store_id: Mapped[UUID]
    employee_id: Mapped[UUID]
    start: Mapped[datetime]
    end: Mapped[datetime]
    break_min: Mapped[int]
    published: Mapped[bool] = mapped_column(default=False)
