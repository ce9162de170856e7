from pathlib import Path

from sqlalchemy import Boolean, Date, DateTime, Enum, Integer, Interval, Numeric, Time, Uuid

from shoplark.core.models import Base
from tests.privacy.columns import NON_PERSONAL_COLUMNS, PERSONAL_COLUMNS

MANUAL_PATH = Path(__file__).parents[3] / "docs" / "privacy.md"
# Any other type, such as text, JSON, an array or binary data, needs a classification.
SCALAR_TYPES = (Boolean, Date, DateTime, Enum, Integer, Interval, Numeric, Time, Uuid)


def test_every_column_with_arbitrary_content_is_classified():
    column_names = {
        f"{table.name}.{column.name}"
        for table in Base.metadata.sorted_tables
        for column in table.c
        if not isinstance(column.type, SCALAR_TYPES)
    }

    assert column_names == PERSONAL_COLUMNS | NON_PERSONAL_COLUMNS


def test_no_column_has_both_classes():
    assert PERSONAL_COLUMNS.isdisjoint(NON_PERSONAL_COLUMNS)


def test_manual_lists_every_personal_column():
    manual = MANUAL_PATH.read_text("utf-8")

    assert [name for name in PERSONAL_COLUMNS if f"`{name}`" not in manual] == []


def test_only_account_tables_lack_the_company_id_that_company_erasure_needs():
    table_names = {table.name for table in Base.metadata.sorted_tables if "company_id" not in table.c}

    assert table_names == {
        "auth_sessions",
        "companies",
        "password_resets",
        "rate_limit_windows",
        "social_identities",
        "users",
    }
