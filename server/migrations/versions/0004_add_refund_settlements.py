"""Add refund settlements."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "refund_settlements",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("refund_id", sa.Uuid(), nullable=False),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "refund_id"],
            ["refunds.company_id", "refunds.id"],
            name=op.f("fk_refund_settlements_company_id_refund_id"),
        ),
        sa.PrimaryKeyConstraint("refund_id", name=op.f("pk_refund_settlements")),
    )
