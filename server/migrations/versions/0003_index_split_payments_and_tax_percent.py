"""Index split payments, and let tax rates with different percentages share a name."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_index(
        "ix_sale_payments_split", "sale_payments", ["sale_id"], postgresql_where=sa.text("position = 1")
    )
    op.drop_index("uq_tax_rates_name", table_name="tax_rates")
    op.create_index(
        "uq_tax_rates_name", "tax_rates", ["company_id", sa.text("lower(name)"), "percent"], unique=True
    )
