"""The declarative base and the columns and constraints that tables share."""

import enum
from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, ForeignKey, ForeignKeyConstraint, MetaData, Numeric, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            Decimal: Numeric(14, 2),
            enum.StrEnum: Enum(enum.StrEnum, values_callable=lambda members: list(map(str, members))),
        },
    )


class Entity(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)


class CompanyEntity(Entity):
    __abstract__ = True

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), sort_order=-1)


def build_company_foreign_key(column_name: str, table_name: str) -> ForeignKeyConstraint:
    """Return a foreign key from `column_name` that can only match a row of the same company."""
    return ForeignKeyConstraint(["company_id", column_name], [f"{table_name}.company_id", f"{table_name}.id"])
