"""Add tax, refunds and cash drawers."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "tax_rates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("percent", sa.Numeric(precision=6, scale=3), nullable=False),
        sa.Column("is_included", sa.Boolean(), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.CheckConstraint("percent BETWEEN 0 AND 100", name=op.f("ck_tax_rates_percent")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_tax_rates_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tax_rates")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_tax_rates_company_id_id")),
    )
    op.create_index(
        "uq_tax_rates_default",
        "tax_rates",
        ["company_id"],
        unique=True,
        postgresql_where=sa.text("is_default"),
    )
    op.create_index(
        "uq_tax_rates_name", "tax_rates", ["company_id", sa.literal_column("lower(name)")], unique=True
    )
    op.create_table(
        "cash_drawers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("opening_balance", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("opened_by_id", sa.Uuid(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_by_id", sa.Uuid(), nullable=True),
        sa.Column("counted", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("expected_at_close", sa.Numeric(precision=20, scale=2), nullable=True),
        sa.CheckConstraint(
            "num_nulls(closed_at, closed_by_id, counted, expected_at_close) IN (0, 4)",
            name=op.f("ck_cash_drawers_closing"),
        ),
        sa.ForeignKeyConstraint(["closed_by_id"], ["users.id"], name=op.f("fk_cash_drawers_closed_by_id")),
        sa.ForeignKeyConstraint(
            ["company_id", "store_id"],
            ["stores.company_id", "stores.id"],
            name=op.f("fk_cash_drawers_company_id_store_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_cash_drawers_company_id")),
        sa.ForeignKeyConstraint(["opened_by_id"], ["users.id"], name=op.f("fk_cash_drawers_opened_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cash_drawers")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_cash_drawers_company_id_id")),
    )
    op.create_index(
        op.f("ix_cash_drawers_store_id_opened_at"), "cash_drawers", ["store_id", "opened_at"], unique=False
    )
    op.create_index(
        "uq_cash_drawers_open",
        "cash_drawers",
        ["store_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_table(
        "cash_movements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("drawer_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount <> 0", name=op.f("ck_cash_movements_amount")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_cash_movements_author_id")),
        sa.ForeignKeyConstraint(
            ["company_id", "drawer_id"],
            ["cash_drawers.company_id", "cash_drawers.id"],
            name=op.f("fk_cash_movements_company_id_drawer_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_cash_movements_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cash_movements")),
    )
    op.create_index(op.f("ix_cash_movements_drawer_id"), "cash_movements", ["drawer_id"], unique=False)
    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("sale_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("channel", postgresql.ENUM(name="salechannel", create_type=False), nullable=False),
        sa.Column("method", postgresql.ENUM(name="paymentmethod", create_type=False), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("restock", sa.Boolean(), nullable=False),
        sa.Column("total", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("tax", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("cost", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("total >= 0 AND tax >= 0 AND cost >= 0", name=op.f("ck_refunds_not_negative")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_refunds_author_id")),
        sa.ForeignKeyConstraint(
            ["company_id", "sale_id"],
            ["sales.company_id", "sales.id"],
            name=op.f("fk_refunds_company_id_sale_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_refunds_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_refunds_company_id_id")),
    )
    op.create_index(op.f("ix_refunds_company_id_at"), "refunds", ["company_id", "at"], unique=False)
    op.create_index(op.f("ix_refunds_sale_id"), "refunds", ["sale_id"], unique=False)
    op.create_table(
        "refund_lines",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("refund_id", sa.Uuid(), nullable=False),
        sa.Column("sale_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.SmallInteger(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("total", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("tax", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("tax_rate", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("cost", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("qty > 0", name=op.f("ck_refund_lines_qty")),
        sa.ForeignKeyConstraint(
            ["company_id", "refund_id"],
            ["refunds.company_id", "refunds.id"],
            name=op.f("fk_refund_lines_company_id_refund_id"),
        ),
        sa.ForeignKeyConstraint(
            ["sale_id", "position"],
            ["sale_lines.sale_id", "sale_lines.position"],
            name=op.f("fk_refund_lines_sale_id_position"),
        ),
        sa.PrimaryKeyConstraint("refund_id", "position", name=op.f("pk_refund_lines")),
    )
    op.create_index(op.f("ix_refund_lines_company_id_at"), "refund_lines", ["company_id", "at"], unique=False)
    op.create_index(
        op.f("ix_refund_lines_sale_id_position"), "refund_lines", ["sale_id", "position"], unique=False
    )
    op.add_column("stock_adjustments", sa.Column("reason", sa.Text(), nullable=True))
    op.add_column("products", sa.Column("tax_rate_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_products_company_id_tax_rate_id"),
        "products",
        "tax_rates",
        ["company_id", "tax_rate_id"],
        ["company_id", "id"],
    )
    op.add_column(
        "sale_lines", sa.Column("tax", sa.Numeric(precision=14, scale=2), server_default="0", nullable=False)
    )
    op.add_column(
        "sale_lines",
        sa.Column("tax_rate", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
    )
    op.add_column(
        "sales", sa.Column("tax", sa.Numeric(precision=14, scale=2), server_default="0", nullable=False)
    )
    op.add_column(
        "sales", sa.Column("has_refunds", sa.Boolean(), server_default=sa.text("false"), nullable=False)
    )
    op.add_column(
        "stores", sa.Column("uses_cash_drawer", sa.Boolean(), server_default="false", nullable=False)
    )
    op.execute("ALTER TYPE movekind ADD VALUE 'refund'")
    op.execute("ALTER TYPE auditaction ADD VALUE 'tax_changed'")

    # The covering indexes gain the `tax` column.
    op.drop_index("ix_sales_company_id_at_id")
    op.create_index(
        "ix_sales_company_id_at_id",
        "sales",
        ["company_id", "at", "id"],
        postgresql_include=["store_id", "status", "total", "tax", "cost"],
    )
    op.drop_index("ix_sale_lines_company_id_at")
    op.create_index(
        "ix_sale_lines_company_id_at",
        "sale_lines",
        ["company_id", "at"],
        postgresql_include=["store_id", "sale_id", "product_id", "qty", "total", "tax", "unit_cost"],
    )
