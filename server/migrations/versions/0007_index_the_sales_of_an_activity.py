"""Index the sales of an activity."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_index(
        "ix_sales_activity", "sales", ["activity_id"], postgresql_where=sa.text("activity_id IS NOT NULL")
    )
