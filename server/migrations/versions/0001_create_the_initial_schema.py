"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    # Lets an exclusion constraint compare ids beside ranges. A database owner may install it.
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("currency", sa.CHAR(length=3), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("pay_period", sa.Enum("monthly", "biweekly", name="payperiod"), nullable=False),
        sa.Column("pay_period_anchor_date", sa.Date(), nullable=True),
        sa.Column("people_revision", sa.Integer(), nullable=False),
        sa.Column("deletion_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(pay_period = 'biweekly') = (pay_period_anchor_date IS NOT NULL)",
            name=op.f("ck_companies_anchor_date"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_table(
        "rate_limit_windows",
        sa.Column("key", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_windows")),
    )
    op.create_index(
        op.f("ix_rate_limit_windows_expires_at"), "rate_limit_windows", ["expires_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("deletion_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_deletion_due_at"), "users", ["deletion_due_at"], unique=False)
    op.create_table(
        "api_keys",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("last_characters", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_api_keys_company_id")),
        sa.PrimaryKeyConstraint("company_id", name=op.f("pk_api_keys")),
        sa.UniqueConstraint("key_hash", name=op.f("uq_api_keys_key_hash")),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "invite_created",
                "invite_revoked",
                "application_submitted",
                "application_approved",
                "application_rejected",
                "application_withdrawn",
                "id_number_revealed",
                "id_photo_revealed",
                "bank_account_revealed",
                "name_changed",
                "phone_changed",
                "bank_account_changed",
                "job_changed",
                "pay_changed",
                "time_corrected",
                "payroll_finalized",
                "member_deactivated",
                "member_reactivated",
                "ownership_transferred",
                "company_changed",
                "store_changed",
                "warehouse_changed",
                "api_key_created",
                "deletion_requested",
                "deletion_cancelled",
                "data_erased",
                "company_deletion_scheduled",
                "company_deletion_cancelled",
                name="auditaction",
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("person_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_entries_actor_id")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_audit_entries_company_id")),
        sa.ForeignKeyConstraint(["person_id"], ["users.id"], name=op.f("fk_audit_entries_person_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_company_id_at"), "audit_entries", ["company_id", "at"], unique=False
    )
    op.create_index(op.f("ix_audit_entries_subject_id"), "audit_entries", ["subject_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("used_generation", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "deletion_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_requested_by_user", sa.Boolean(), nullable=False),
        sa.Column("is_requested_by_owner", sa.Boolean(), nullable=False),
        sa.Column("status", sa.Enum("open", "done", name="deletionstatus"), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("erased_counts", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.CheckConstraint(
            "(status = 'done') = (completed_at IS NOT NULL)", name=op.f("ck_deletion_requests_completed_at")
        ),
        sa.CheckConstraint(
            "is_requested_by_user OR is_requested_by_owner", name=op.f("ck_deletion_requests_requester")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_deletion_requests_company_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_deletion_requests_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deletion_requests")),
    )
    op.create_index(
        op.f("ix_deletion_requests_company_id_requested_at"),
        "deletion_requests",
        ["company_id", "requested_at"],
        unique=False,
    )
    op.create_index(
        "uq_deletion_requests_open",
        "deletion_requests",
        ["user_id", "company_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column("purpose", sa.Enum("id_photo", "cover", "product", name="filepurpose"), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("thumbnail", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_files_company_id")),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], name=op.f("fk_files_uploader_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_files")),
    )
    op.create_index(op.f("ix_files_company_id"), "files", ["company_id"], unique=False)
    op.create_index(op.f("ix_files_uploader_id"), "files", ["uploader_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "application_submitted",
                "application_approved",
                "name_changed",
                "phone_changed",
                "bank_account_changed",
                "job_changed",
                "pay_changed",
                "ownership_received",
                "time_corrected",
                "leave_requested",
                "leave_approved",
                "leave_rejected",
                "payslip_ready",
                "activity_refused",
                "activity_sold_out",
                "order_refused",
                "deletion_requested",
                "schedule_published",
                "shift_changed",
                "deletion_cancelled",
                "company_deletion_scheduled",
                "company_deletion_cancelled",
                name="notificationkind",
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_notifications_company_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_subject_id"), "notifications", ["subject_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_user_id_company_id_created_at"),
        "notifications",
        ["user_id", "company_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "password_resets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_password_resets_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_resets")),
    )
    op.create_table(
        "payroll_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("period_start", sa.Date(), nullable=False),
        sa.Column("period_end", sa.Date(), nullable=False),
        sa.Column("cycle_start", sa.Date(), nullable=False),
        sa.Column("cycle_end", sa.Date(), nullable=False),
        sa.Column("status", sa.Enum("draft", "final", name="runstatus"), nullable=False),
        sa.Column("finalized_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("timezone", sa.Text(), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("company_id"), "="),
            (sa.text("daterange(period_start, period_end, '[]')"), "&&"),
            where=sa.text("status = 'final'"),
            using="gist",
            name="ex_payroll_runs_overlap",
        ),
        sa.CheckConstraint(
            "(status = 'final') = (finalized_at IS NOT NULL)", name=op.f("ck_payroll_runs_finalized_at")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_payroll_runs_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payroll_runs")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_payroll_runs_company_id_id")),
        sa.UniqueConstraint(
            "company_id", "period_start", name=op.f("uq_payroll_runs_company_id_period_start")
        ),
    )
    op.create_table(
        "social_identities",
        sa.Column("issuer", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_social_identities_user_id")),
        sa.PrimaryKeyConstraint("issuer", "subject", name=op.f("pk_social_identities")),
    )
    op.create_index(op.f("ix_social_identities_user_id"), "social_identities", ["user_id"], unique=False)
    op.create_table(
        "warehouses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_warehouses_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_warehouses")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_warehouses_company_id_id")),
    )
    op.create_index(
        "uq_warehouses_name", "warehouses", ["company_id", sa.literal_column("lower(name)")], unique=True
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("sku", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("price", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("cost", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("low_stock_at", sa.Integer(), nullable=False),
        sa.Column("barcode", sa.Text(), nullable=True),
        sa.Column("barcode_key", sa.Text(), nullable=True),
        sa.Column("category", sa.Text(), nullable=True),
        sa.Column("icon", sa.Text(), nullable=True),
        sa.Column(
            "color",
            sa.Enum("blue", "green", "amber", "red", "indigo", "teal", "rose", name="tilecolor"),
            nullable=True,
        ),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("track_stock", sa.Boolean(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column(
            "change_xid",
            sa.BigInteger(),
            server_default=sa.text("pg_current_xact_id()::text::bigint"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "price >= 0 AND cost >= 0 AND low_stock_at >= 0", name=op.f("ck_products_not_negative")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_products_company_id")),
        sa.ForeignKeyConstraint(["photo_id"], ["files.id"], name=op.f("fk_products_photo_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_products_company_id_id")),
    )
    op.create_index(
        op.f("ix_products_company_id_change_xid"), "products", ["company_id", "change_xid"], unique=False
    )
    op.create_index(
        op.f("ix_products_company_id_low_stock_at"), "products", ["company_id", "low_stock_at"], unique=False
    )
    op.create_index(
        "uq_products_barcode",
        "products",
        ["company_id", "barcode_key"],
        unique=True,
        postgresql_where=sa.text("barcode_key IS NOT NULL"),
    )
    op.create_index(
        "uq_products_sku", "products", ["company_id", sa.literal_column("lower(sku)")], unique=True
    )
    op.create_table(
        "profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_applicant", sa.Boolean(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("is_erased", sa.Boolean(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("encrypted_id_number", sa.LargeBinary(), nullable=True),
        sa.Column("encrypted_bank_account", sa.LargeBinary(), nullable=True),
        sa.Column("id_photo_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_profiles_company_id")),
        sa.ForeignKeyConstraint(["id_photo_id"], ["files.id"], name=op.f("fk_profiles_id_photo_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_profiles_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profiles")),
        sa.UniqueConstraint(
            "company_id", "user_id", "is_applicant", name=op.f("uq_profiles_company_id_user_id_is_applicant")
        ),
        sa.UniqueConstraint("id_photo_id", name=op.f("uq_profiles_id_photo_id")),
    )
    op.create_index(op.f("ix_profiles_user_id"), "profiles", ["user_id"], unique=False)
    op.create_table(
        "stock_adjustments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("receive", "count", "damage", "transfer", name="adjustmentkind"), nullable=False
        ),
        sa.Column("warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("to_warehouse_id", sa.Uuid(), nullable=True),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(kind = 'transfer') = (to_warehouse_id IS NOT NULL)",
            name=op.f("ck_stock_adjustments_destination"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "to_warehouse_id"],
            ["warehouses.company_id", "warehouses.id"],
            name=op.f("fk_stock_adjustments_company_id_to_warehouse_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "warehouse_id"],
            ["warehouses.company_id", "warehouses.id"],
            name=op.f("fk_stock_adjustments_company_id_warehouse_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_stock_adjustments_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_adjustments")),
    )
    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "warehouse_id"],
            ["warehouses.company_id", "warehouses.id"],
            name=op.f("fk_stores_company_id_warehouse_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_stores_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stores")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_stores_company_id_id")),
    )
    op.create_index("uq_stores_name", "stores", ["company_id", sa.literal_column("lower(name)")], unique=True)
    op.create_table(
        "activities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("cover_id", sa.Uuid(), nullable=True),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("price", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("cap", sa.Integer(), nullable=True),
        sa.Column("sold", sa.Integer(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("end", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum("draft", "publishing", "published", "ended", "cancelled", name="activitystatus"),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "sold = 0 OR status NOT IN ('draft', 'cancelled')", name=op.f("ck_activities_unsold")
        ),
        sa.CheckConstraint(
            'price > 0 AND cap >= 1 AND sold <= cap AND "end" > start', name=op.f("ck_activities_terms")
        ),
        sa.CheckConstraint(
            "status = 'draft' OR num_nulls(cover_id, price, cap, start, \"end\") = 0",
            name=op.f("ck_activities_complete"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "store_id"],
            ["stores.company_id", "stores.id"],
            name=op.f("fk_activities_company_id_store_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_activities_company_id")),
        sa.ForeignKeyConstraint(["cover_id"], ["files.id"], name=op.f("fk_activities_cover_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activities")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_activities_company_id_id")),
    )
    op.create_index(op.f("ix_activities_cover_id"), "activities", ["cover_id"], unique=False)
    op.create_index(op.f("ix_activities_next_attempt_at"), "activities", ["next_attempt_at"], unique=False)
    op.create_index(op.f("ix_activities_status_end"), "activities", ["status", "end"], unique=False)
    op.create_table(
        "invite_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.CHAR(length=8), nullable=False),
        sa.Column("role", sa.Enum("owner", "manager", "cashier", name="role"), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("used_by", sa.Uuid(), nullable=True),
        sa.CheckConstraint("role <> 'owner'", name=op.f("ck_invite_codes_not_owner")),
        sa.ForeignKeyConstraint(
            ["company_id", "store_id"],
            ["stores.company_id", "stores.id"],
            name=op.f("fk_invite_codes_company_id_store_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_invite_codes_company_id")),
        sa.ForeignKeyConstraint(["used_by"], ["users.id"], name=op.f("fk_invite_codes_used_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invite_codes")),
        sa.UniqueConstraint("code", name=op.f("uq_invite_codes_code")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_invite_codes_company_id_id")),
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Enum("owner", "manager", "cashier", name="role"), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(role = 'owner') = (store_id IS NULL)", name=op.f("ck_memberships_store_by_role")
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "store_id"],
            ["stores.company_id", "stores.id"],
            name=op.f("fk_memberships_company_id_store_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_memberships_company_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_memberships_company_id_id")),
        sa.UniqueConstraint("user_id", "company_id", name=op.f("uq_memberships_user_id_company_id")),
    )
    op.create_table(
        "payables",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("supplier", sa.Text(), nullable=False),
        sa.Column("kind", sa.Enum("stock", "expense", name="payablekind"), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("bill_date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("paid_amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("status", sa.Enum("open", "paid", name="payablestatus"), nullable=False),
        sa.CheckConstraint("(status = 'paid') = (paid_amount = amount)", name=op.f("ck_payables_status")),
        sa.CheckConstraint(
            "amount > 0 AND paid_amount BETWEEN 0 AND amount", name=op.f("ck_payables_amounts")
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "store_id"],
            ["stores.company_id", "stores.id"],
            name=op.f("fk_payables_company_id_store_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_payables_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payables")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_payables_company_id_id")),
    )
    op.create_index(
        op.f("ix_payables_company_id_bill_date"), "payables", ["company_id", "bill_date"], unique=False
    )
    op.create_index(
        op.f("ix_payables_company_id_status_due_date"),
        "payables",
        ["company_id", "status", "due_date"],
        unique=False,
    )
    op.create_table(
        "stock_levels",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("version", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("counted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "change_xid",
            sa.BigInteger(),
            server_default=sa.text("pg_current_xact_id()::text::bigint"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_stock_levels_company_id_product_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "warehouse_id"],
            ["warehouses.company_id", "warehouses.id"],
            name=op.f("fk_stock_levels_company_id_warehouse_id"),
        ),
        sa.PrimaryKeyConstraint("product_id", "warehouse_id", name=op.f("pk_stock_levels")),
    )
    op.create_index(
        op.f("ix_stock_levels_company_id_change_xid"),
        "stock_levels",
        ["company_id", "change_xid"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_levels_company_id_qty"), "stock_levels", ["company_id", "qty"], unique=False
    )
    op.create_table(
        "stock_moves",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("delta", sa.BigInteger(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("sale", "receive", "count", "damage", "transfer", "online", "void", name="movekind"),
            nullable=False,
        ),
        sa.Column("unit_cost", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_stock_moves_author_id")),
        sa.ForeignKeyConstraint(
            ["company_id", "product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_stock_moves_company_id_product_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "warehouse_id"],
            ["warehouses.company_id", "warehouses.id"],
            name=op.f("fk_stock_moves_company_id_warehouse_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_moves")),
    )
    op.create_index(op.f("ix_stock_moves_company_id_at"), "stock_moves", ["company_id", "at"], unique=False)
    op.create_index(
        "ix_stock_moves_not_sale",
        "stock_moves",
        ["company_id", "at"],
        unique=False,
        postgresql_where=sa.text("kind <> 'sale'"),
    )
    op.create_index(op.f("ix_stock_moves_product_id_at"), "stock_moves", ["product_id", "at"], unique=False)
    op.create_index(op.f("ix_stock_moves_ref_id"), "stock_moves", ["ref_id"], unique=False)
    op.create_index(
        op.f("ix_stock_moves_warehouse_id_at"), "stock_moves", ["warehouse_id", "at"], unique=False
    )
    op.create_table(
        "wage_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "run_id"],
            ["payroll_runs.company_id", "payroll_runs.id"],
            name=op.f("fk_wage_entries_company_id_run_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "store_id"],
            ["stores.company_id", "stores.id"],
            name=op.f("fk_wage_entries_company_id_store_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_wage_entries_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_wage_entries")),
    )
    op.create_index(
        op.f("ix_wage_entries_company_id_date"), "wage_entries", ["company_id", "date"], unique=False
    )
    op.create_table(
        "activity_items",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("activity_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.SmallInteger(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "activity_id"],
            ["activities.company_id", "activities.id"],
            name=op.f("fk_activity_items_company_id_activity_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_activity_items_company_id_product_id"),
        ),
        sa.PrimaryKeyConstraint("activity_id", "product_id", name=op.f("pk_activity_items")),
    )
    op.create_table(
        "employees",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("has_left_before_start", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("annual_leave_days", sa.Integer(), nullable=False),
        sa.Column("work_weekdays", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("pay_changed_from", sa.Date(), nullable=True),
        sa.CheckConstraint("end_date >= start_date", name=op.f("ck_employees_dates")),
        sa.ForeignKeyConstraint(
            ["company_id", "membership_id"],
            ["memberships.company_id", "memberships.id"],
            name=op.f("fk_employees_company_id_membership_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_employees_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_employees")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_employees_company_id_id")),
        sa.UniqueConstraint("membership_id", name=op.f("uq_employees_membership_id")),
    )
    op.create_table(
        "ended_accesses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "membership_id"],
            ["memberships.company_id", "memberships.id"],
            name=op.f("fk_ended_accesses_company_id_membership_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "store_id"],
            ["stores.company_id", "stores.id"],
            name=op.f("fk_ended_accesses_company_id_store_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_ended_accesses_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ended_accesses")),
    )
    op.create_index(
        op.f("ix_ended_accesses_membership_id"), "ended_accesses", ["membership_id"], unique=False
    )
    op.create_table(
        "entry_applications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("invite_code_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column(
            "status", sa.Enum("submitted", "approved", "rejected", name="applicationstatus"), nullable=False
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "invite_code_id"],
            ["invite_codes.company_id", "invite_codes.id"],
            name=op.f("fk_entry_applications_company_id_invite_code_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_entry_applications_company_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_entry_applications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_entry_applications")),
        sa.UniqueConstraint("invite_code_id", name=op.f("uq_entry_applications_invite_code_id")),
    )
    op.create_index(
        op.f("ix_entry_applications_company_id_status_changed_at"),
        "entry_applications",
        ["company_id", "status", "changed_at"],
        unique=False,
    )
    op.create_index(
        "uq_entry_applications_open",
        "entry_applications",
        ["user_id", "company_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'approved'"),
    )
    op.create_table(
        "payable_payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("payable_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_payable_payments_amount")),
        sa.ForeignKeyConstraint(
            ["company_id", "payable_id"],
            ["payables.company_id", "payables.id"],
            name=op.f("fk_payable_payments_company_id_payable_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_payable_payments_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payable_payments")),
    )
    op.create_index(op.f("ix_payable_payments_payable_id"), "payable_payments", ["payable_id"], unique=False)
    op.create_table(
        "refused_orders",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("activity_id", sa.Uuid(), nullable=False),
        sa.Column("external_ref", sa.Text(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("total", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column(
            "code",
            sa.Enum("cap_exceeded", "activity_not_published", "activity_cancelled", name="refusalcode"),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "activity_id"],
            ["activities.company_id", "activities.id"],
            name=op.f("fk_refused_orders_company_id_activity_id"),
        ),
        sa.PrimaryKeyConstraint("activity_id", "external_ref", name=op.f("pk_refused_orders")),
    )
    op.create_table(
        "sales",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("receipt_code", sa.Text(), nullable=False),
        sa.Column("channel", sa.Enum("offline", "online", name="salechannel"), nullable=False),
        sa.Column("activity_id", sa.Uuid(), nullable=True),
        sa.Column("external_ref", sa.Text(), nullable=True),
        sa.Column("total", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("cost", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column(
            "payment", sa.Enum("cash", "card", "other", "online", name="paymentmethod"), nullable=False
        ),
        sa.Column("status", sa.Enum("completed", "voided", name="salestatus"), nullable=False),
        sa.Column("paid_status", sa.Enum("paid", "receivable", name="paidstatus"), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_queued", sa.Boolean(), nullable=False),
        sa.Column("has_price_mismatch", sa.Boolean(), nullable=False),
        sa.Column("cashier_id", sa.Uuid(), nullable=True),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_by_id", sa.Uuid(), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.CheckConstraint("(status = 'voided') = (voided_at IS NOT NULL)", name=op.f("ck_sales_voided_at")),
        sa.CheckConstraint("total >= 0 AND cost >= 0", name=op.f("ck_sales_not_negative")),
        sa.ForeignKeyConstraint(["cashier_id"], ["users.id"], name=op.f("fk_sales_cashier_id")),
        sa.ForeignKeyConstraint(
            ["company_id", "activity_id"],
            ["activities.company_id", "activities.id"],
            name=op.f("fk_sales_company_id_activity_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "store_id"],
            ["stores.company_id", "stores.id"],
            name=op.f("fk_sales_company_id_store_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_sales_company_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_sales_sender_id")),
        sa.ForeignKeyConstraint(["voided_by_id"], ["users.id"], name=op.f("fk_sales_voided_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sales")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_sales_company_id_id")),
    )
    op.create_index(op.f("ix_sales_cashier_id_at"), "sales", ["cashier_id", "at"], unique=False)
    op.create_index(
        op.f("ix_sales_company_id_at_id"),
        "sales",
        ["company_id", "at", "id"],
        unique=False,
        postgresql_include=["store_id", "status", "total", "cost"],
    )
    op.create_index(
        op.f("ix_sales_company_id_receipt_code"),
        "sales",
        ["company_id", "receipt_code"],
        unique=False,
        postgresql_ops={"receipt_code": "text_pattern_ops"},
    )
    op.create_index(
        "ix_sales_flagged",
        "sales",
        ["company_id", "at"],
        unique=False,
        postgresql_where=sa.text("has_price_mismatch OR sender_id IS NOT NULL"),
    )
    op.create_index(
        "ix_sales_online",
        "sales",
        ["company_id", "at"],
        unique=False,
        postgresql_where=sa.text("channel = 'online'"),
    )
    op.create_index(op.f("ix_sales_store_id_at"), "sales", ["store_id", "at"], unique=False)
    op.create_index(
        "ix_sales_voided",
        "sales",
        ["company_id", "at"],
        unique=False,
        postgresql_where=sa.text("voided_at IS NOT NULL"),
    )
    op.create_index(
        "uq_sales_external_ref",
        "sales",
        ["company_id", "external_ref"],
        unique=True,
        postgresql_where=sa.text("external_ref IS NOT NULL"),
    )
    op.create_table(
        "clock_corrections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_clock_corrections_author_id")),
        sa.ForeignKeyConstraint(
            ["company_id", "employee_id"],
            ["employees.company_id", "employees.id"],
            name=op.f("fk_clock_corrections_company_id_employee_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_clock_corrections_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clock_corrections")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_clock_corrections_company_id_id")),
    )
    op.create_index(
        op.f("ix_clock_corrections_employee_id"), "clock_corrections", ["employee_id"], unique=False
    )
    op.create_table(
        "leave_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Enum("annual", "sick", "unpaid", name="leavetype"), nullable=False),
        sa.Column("from_date", sa.Date(), nullable=False),
        sa.Column("to_date", sa.Date(), nullable=False),
        sa.Column("half_day", sa.Boolean(), nullable=False),
        sa.Column("working_dates", sa.ARRAY(sa.Date()), nullable=False),
        sa.Column("days", sa.Numeric(precision=4, scale=1), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "approved", "rejected", "cancelled", name="leavestatus"),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("employee_id"), "="),
            (sa.text("daterange(from_date, to_date, '[]')"), "&&"),
            where=sa.text("status IN ('pending', 'approved')"),
            using="gist",
            name="ex_leave_requests_overlap",
        ),
        sa.CheckConstraint("from_date <= to_date AND days > 0", name=op.f("ck_leave_requests_dates")),
        sa.ForeignKeyConstraint(
            ["company_id", "employee_id"],
            ["employees.company_id", "employees.id"],
            name=op.f("fk_leave_requests_company_id_employee_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_leave_requests_company_id")),
        sa.ForeignKeyConstraint(["decided_by"], ["users.id"], name=op.f("fk_leave_requests_decided_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leave_requests")),
    )
    op.create_index(
        op.f("ix_leave_requests_company_id_status_to_date"),
        "leave_requests",
        ["company_id", "status", "to_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_leave_requests_employee_id_from_date"),
        "leave_requests",
        ["employee_id", "from_date"],
        unique=False,
    )
    op.create_table(
        "online_orders",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("activity_id", sa.Uuid(), nullable=False),
        sa.Column("sale_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("is_outside_window", sa.Boolean(), nullable=False),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("fee", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "activity_id"],
            ["activities.company_id", "activities.id"],
            name=op.f("fk_online_orders_company_id_activity_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "sale_id"],
            ["sales.company_id", "sales.id"],
            name=op.f("fk_online_orders_company_id_sale_id"),
        ),
        sa.PrimaryKeyConstraint("activity_id", "sale_id", name=op.f("pk_online_orders")),
        sa.UniqueConstraint("sale_id", name=op.f("uq_online_orders_sale_id")),
    )
    op.create_index(
        op.f("ix_online_orders_company_id_settled_at"),
        "online_orders",
        ["company_id", "settled_at"],
        unique=False,
    )
    op.create_table(
        "past_employments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "employee_id"],
            ["employees.company_id", "employees.id"],
            name=op.f("fk_past_employments_company_id_employee_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_past_employments_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_past_employments")),
    )
    op.create_index(
        op.f("ix_past_employments_employee_id"), "past_employments", ["employee_id"], unique=False
    )
    op.create_table(
        "pay_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "salary",
                "regular",
                "overtime",
                "paid_leave",
                "unpaid_leave",
                "adjustment",
                "bonus",
                "deduction",
                name="paylinekind",
            ),
            nullable=False,
        ),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(kind = 'bonus' AND amount > 0) OR (kind = 'deduction' AND amount < 0)",
            name=op.f("ck_pay_items_sign"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "employee_id"],
            ["employees.company_id", "employees.id"],
            name=op.f("fk_pay_items_company_id_employee_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_pay_items_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pay_items")),
    )
    op.create_index(op.f("ix_pay_items_company_id_date"), "pay_items", ["company_id", "date"], unique=False)
    op.create_table(
        "pay_rates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("effective_from", sa.Date(), nullable=False),
        sa.Column("hourly_rate", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("monthly_salary", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("overtime_multiplier", sa.Numeric(precision=4, scale=2), nullable=False),
        sa.Column("paid_leave_hours_per_day", sa.Numeric(precision=4, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "employee_id"],
            ["employees.company_id", "employees.id"],
            name=op.f("fk_pay_rates_company_id_employee_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_pay_rates_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pay_rates")),
        sa.UniqueConstraint(
            "employee_id", "effective_from", name=op.f("uq_pay_rates_employee_id_effective_from")
        ),
    )
    op.create_table(
        "payslips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("regular_minutes", sa.Integer(), nullable=False),
        sa.Column("overtime_minutes", sa.Integer(), nullable=False),
        sa.Column("base", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("overtime", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("additions", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("deductions", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("net", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("days", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("work_weekdays", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.CheckConstraint("net = base + overtime + additions - deductions", name=op.f("ck_payslips_net")),
        sa.ForeignKeyConstraint(
            ["company_id", "employee_id"],
            ["employees.company_id", "employees.id"],
            name=op.f("fk_payslips_company_id_employee_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "run_id"],
            ["payroll_runs.company_id", "payroll_runs.id"],
            name=op.f("fk_payslips_company_id_run_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_payslips_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payslips")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_payslips_company_id_id")),
        sa.UniqueConstraint("run_id", "employee_id", name=op.f("uq_payslips_run_id_employee_id")),
    )
    op.create_index(op.f("ix_payslips_employee_id"), "payslips", ["employee_id"], unique=False)
    op.create_table(
        "sale_lines",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("sale_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.SmallInteger(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("list_price", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("discount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("unit_cost", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "qty > 0 AND discount >= 0 AND discount <= qty * unit_price", name=op.f("ck_sale_lines_amounts")
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_sale_lines_company_id_product_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "sale_id"],
            ["sales.company_id", "sales.id"],
            name=op.f("fk_sale_lines_company_id_sale_id"),
        ),
        sa.PrimaryKeyConstraint("sale_id", "position", name=op.f("pk_sale_lines")),
    )
    op.create_index(
        op.f("ix_sale_lines_company_id_at"),
        "sale_lines",
        ["company_id", "at"],
        unique=False,
        postgresql_include=["store_id", "sale_id", "product_id", "qty", "total", "unit_cost"],
    )
    op.create_index(
        op.f("ix_sale_lines_product_id_at"),
        "sale_lines",
        ["product_id", "at"],
        unique=False,
        postgresql_include=["company_id", "sale_id"],
    )
    op.create_table(
        "sale_payments",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("sale_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.SmallInteger(), nullable=False),
        sa.Column("method", sa.Enum("cash", "card", "other", "online", name="paymentmethod"), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("tendered", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount >= 0 AND tendered >= amount", name=op.f("ck_sale_payments_amounts")),
        sa.ForeignKeyConstraint(
            ["company_id", "sale_id"],
            ["sales.company_id", "sales.id"],
            name=op.f("fk_sale_payments_company_id_sale_id"),
        ),
        sa.PrimaryKeyConstraint("sale_id", "position", name=op.f("pk_sale_payments")),
    )
    op.create_index(
        op.f("ix_sale_payments_company_id_method_at"),
        "sale_payments",
        ["company_id", "method", "at"],
        unique=False,
        postgresql_include=["store_id", "sale_id", "amount"],
    )
    op.create_table(
        "shifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("break_min", sa.Integer(), nullable=False),
        sa.Column("published", sa.Boolean(), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("employee_id"), "="),
            (sa.text('tstzrange(start, "end")'), "&&"),
            using="gist",
            name="ex_shifts_overlap",
        ),
        sa.CheckConstraint(
            'start < "end" AND "end" - start <= interval \'16 hours\' AND break_min >= 0',
            name=op.f("ck_shifts_duration"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "employee_id"],
            ["employees.company_id", "employees.id"],
            name=op.f("fk_shifts_company_id_employee_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "store_id"],
            ["stores.company_id", "stores.id"],
            name=op.f("fk_shifts_company_id_store_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_shifts_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shifts")),
    )
    op.create_index(op.f("ix_shifts_company_id_start"), "shifts", ["company_id", "start"], unique=False)
    op.create_index(op.f("ix_shifts_employee_id_start"), "shifts", ["employee_id", "start"], unique=False)
    op.create_table(
        "clock_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("in", "out", name="clockkind"), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=True),
        sa.Column("is_queued", sa.Boolean(), nullable=False),
        sa.Column("is_self_reported", sa.Boolean(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("correction_id", sa.Uuid(), nullable=True),
        sa.Column("removal_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "correction_id"],
            ["clock_corrections.company_id", "clock_corrections.id"],
            name=op.f("fk_clock_events_company_id_correction_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "employee_id"],
            ["employees.company_id", "employees.id"],
            name=op.f("fk_clock_events_company_id_employee_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "removal_id"],
            ["clock_corrections.company_id", "clock_corrections.id"],
            name=op.f("fk_clock_events_company_id_removal_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "store_id"],
            ["stores.company_id", "stores.id"],
            name=op.f("fk_clock_events_company_id_store_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_clock_events_company_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_clock_events_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clock_events")),
    )
    op.create_index(op.f("ix_clock_events_company_id_at"), "clock_events", ["company_id", "at"], unique=False)
    op.create_index(
        op.f("ix_clock_events_employee_id_at"), "clock_events", ["employee_id", "at"], unique=False
    )
    op.create_table(
        "payslip_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("payslip_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.SmallInteger(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "salary",
                "regular",
                "overtime",
                "paid_leave",
                "unpaid_leave",
                "adjustment",
                "bonus",
                "deduction",
                name="paylinekind",
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("period_start", sa.Date(), nullable=True),
        sa.Column("period_end", sa.Date(), nullable=True),
        sa.Column("quantity", sa.Numeric(precision=7, scale=1), nullable=True),
        sa.Column("rate", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("multiplier", sa.Numeric(precision=4, scale=2), nullable=True),
        sa.Column("divisor", sa.Integer(), nullable=True),
        sa.Column("adjusted_minutes", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "payslip_id"],
            ["payslips.company_id", "payslips.id"],
            name=op.f("fk_payslip_lines_company_id_payslip_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_payslip_lines_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payslip_lines")),
        sa.UniqueConstraint("payslip_id", "position", name=op.f("uq_payslip_lines_payslip_id_position")),
    )
    op.create_table(
        "work_periods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.Enum("open", "closed", "unpaired", name="pairingstate"), nullable=False),
        sa.Column("in_event_id", sa.Uuid(), nullable=True),
        sa.Column("out_event_id", sa.Uuid(), nullable=True),
        sa.Column("start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("end", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "at",
            sa.DateTime(timezone=True),
            sa.Computed('COALESCE(start, "end")', persisted=True),
            nullable=False,
        ),
        sa.Column("is_corrected", sa.Boolean(), nullable=False),
        sa.Column("is_queued", sa.Boolean(), nullable=False),
        sa.Column("is_self_reported", sa.Boolean(), nullable=False),
        sa.Column("is_regular", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "employee_id"],
            ["employees.company_id", "employees.id"],
            name=op.f("fk_work_periods_company_id_employee_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "store_id"],
            ["stores.company_id", "stores.id"],
            name=op.f("fk_work_periods_company_id_store_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_work_periods_company_id")),
        sa.ForeignKeyConstraint(
            ["in_event_id"], ["clock_events.id"], name=op.f("fk_work_periods_in_event_id")
        ),
        sa.ForeignKeyConstraint(
            ["out_event_id"], ["clock_events.id"], name=op.f("fk_work_periods_out_event_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_work_periods")),
        sa.UniqueConstraint("in_event_id", name=op.f("uq_work_periods_in_event_id")),
        sa.UniqueConstraint("out_event_id", name=op.f("uq_work_periods_out_event_id")),
    )
    op.create_index(op.f("ix_work_periods_company_id_at"), "work_periods", ["company_id", "at"], unique=False)
    op.create_index(
        op.f("ix_work_periods_employee_id_at"), "work_periods", ["employee_id", "at"], unique=False
    )
    op.create_index(
        "ix_work_periods_irregular",
        "work_periods",
        ["company_id"],
        unique=False,
        postgresql_where=sa.text("NOT is_regular"),
    )
    op.create_index(
        "uq_work_periods_open",
        "work_periods",
        ["employee_id"],
        unique=True,
        postgresql_where=sa.text("state = 'open'"),
    )
