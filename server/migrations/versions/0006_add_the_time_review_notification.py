"""Add the notification of time that needs review."""

from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.execute("ALTER TYPE notificationkind ADD VALUE 'time_needs_review' AFTER 'time_corrected'")
