"""Add the receipt note of a store."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("stores", sa.Column("receipt_note", sa.Text(), nullable=True))
