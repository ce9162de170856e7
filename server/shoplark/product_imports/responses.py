"""Describes a planned import to the user."""

from collections.abc import Sequence
from decimal import Decimal
from typing import Any

from shoplark.product_imports.planning import ImportPlan, ProductPlan
from shoplark.product_imports.schemas import (
    FieldChange,
    ImportField,
    ImportLayout,
    ImportResponse,
    ImportRow,
    RowAction,
)

MAX_LISTED_ROWS = 500


def build_response(layout: ImportLayout, plan: ImportPlan, *, dry_run: bool) -> ImportResponse:
    refused_rows = [
        ImportRow(row_number=row.number, action=RowAction.refused, name=row.name, messages=row.errors)
        for row in plan.refused_rows[:MAX_LISTED_ROWS]
    ]
    listed_plans = select_listed_plans(plan.changes) + select_listed_plans(plan.creations)
    return ImportResponse(
        **dict(layout),
        dry_run=dry_run,
        new_count=len(plan.creations),
        changed_count=len(plan.changes),
        unchanged_count=plan.unchanged_count,
        refused_count=len(plan.refused_rows),
        stock_difference_count=plan.stock_difference_count,
        rows=[*refused_rows, *map(describe_plan, listed_plans)],
    )


def select_listed_plans(plans: Sequence[ProductPlan]) -> list[ProductPlan]:
    return sorted(plans, key=lambda plan: not plan.notes)[:MAX_LISTED_ROWS]


def describe_plan(plan: ProductPlan) -> ImportRow:
    return ImportRow(
        row_number=plan.row_number,
        action=RowAction.new if plan.old_entry is None else RowAction.changed,
        name=plan.entry.name,
        sku=plan.entry.sku,
        price=plan.entry.price,
        stock=plan.entry.stock,
        changes=list_field_changes(plan),
        messages=plan.notes,
    )


def list_field_changes(plan: ProductPlan) -> list[FieldChange]:
    if plan.old_entry is None:
        return []
    return [
        FieldChange(field=field, old_value=encode_value(old_value), new_value=encode_value(new_value))
        for field in ImportField
        if (old_value := plan.old_entry.get_value(field)) != (new_value := plan.entry.get_value(field))
    ]


def encode_value(value: Any) -> Any:
    return str(value) if isinstance(value, Decimal) else value
