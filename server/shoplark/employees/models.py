from datetime import date
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shoplark.core.models import CompanyEntity, build_company_foreign_key


class Employee(CompanyEntity):
    """The employment record of a membership. Every member has one, the owner included."""

    __tablename__ = "employees"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        build_company_foreign_key("membership_id", "memberships"),
    )

    membership_id: Mapped[UUID] = mapped_column(unique=True)
    start_date: Mapped[date]
