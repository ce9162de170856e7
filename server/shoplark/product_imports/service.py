"""Previews or performs the import of a product file."""

from collections import Counter
from collections.abc import Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.catalog.models import Product
from shoplark.companies.models import Store, Warehouse
from shoplark.companies.service import lock_company
from shoplark.core.database import get_company_entity
from shoplark.core.permissions import Member
from shoplark.inventory.models import StockLevel
from shoplark.product_imports.csv_files import read_csv
from shoplark.product_imports.parsing import ParsedRow, parse_rows, resolve_layout
from shoplark.product_imports.planning import CatalogEntry, ImportPlanner, RowPlan
from shoplark.product_imports.schemas import (
    ColumnMapping,
    FieldChange,
    ImportField,
    ImportLayout,
    ImportResponse,
    ImportRow,
    RowAction,
)
from shoplark.product_imports.workbooks import ZIP_SIGNATURE, read_workbook
from shoplark.product_imports.writing import PRODUCT_COLUMNS, write_plans

MAX_LISTED_ROWS = 500


async def load_catalog(session: AsyncSession, company_id: UUID, warehouse_id: UUID) -> list[CatalogEntry]:
    rows = await session.execute(
        select(Product.id, func.coalesce(StockLevel.qty, 0), *PRODUCT_COLUMNS.values())
        .outerjoin(
            StockLevel, (StockLevel.product_id == Product.id) & (StockLevel.warehouse_id == warehouse_id)
        )
        .where(Product.company_id == company_id)
    )
    fields = [ImportField.stock, *PRODUCT_COLUMNS]
    return [CatalogEntry(product_id, dict(zip(fields, values, strict=True))) for product_id, *values in rows]


def parse_file(
    content: bytes, mapping: ColumnMapping, location_names: Sequence[str], currency: str
) -> tuple[ImportLayout, list[ParsedRow]]:
    table = read_workbook(content) if content.startswith(ZIP_SIGNATURE) else read_csv(content)
    layout = resolve_layout(table, mapping, location_names)
    return layout, parse_rows(table, layout.mapping, currency)


async def import_products(
    session: AsyncSession,
    member: Member,
    content: bytes,
    *,
    warehouse_id: UUID,
    mapping: ColumnMapping,
    replaces_stock: bool,
    dry_run: bool,
) -> ImportResponse:
    warehouse = await get_company_entity(session, Warehouse, warehouse_id, member.company_id)
    member.check_warehouse_access(warehouse_id)
    location_names = [
        warehouse.name,
        *await session.scalars(select(Store.name).filter_by(warehouse_id=warehouse_id)),
    ]
    layout, rows = await run_in_threadpool(parse_file, content, mapping, location_names, member.currency)

    if not dry_run:
        await lock_company(session, member.company_id)
    planner = ImportPlanner(
        await load_catalog(session, member.company_id, warehouse_id), replaces_stock=replaces_stock
    )
    plans = await run_in_threadpool(lambda: [planner.plan_row(row) for row in rows])
    if not dry_run:
        await write_plans(session, member, warehouse_id, plans)

    action_counts = Counter(plan.action for plan in plans)
    return ImportResponse(
        **dict(layout),
        dry_run=dry_run,
        new_count=action_counts[RowAction.new],
        changed_count=action_counts[RowAction.changed],
        unchanged_count=action_counts[RowAction.unchanged],
        refused_count=action_counts[RowAction.refused],
        stock_difference_count=sum(plan.has_stock_difference for plan in plans),
        rows=[
            describe_plan(plan)
            for action in (RowAction.refused, RowAction.changed, RowAction.new)
            for plan in select_listed_plans(plans, action)
        ],
    )


def select_listed_plans(plans: Sequence[RowPlan], action: RowAction) -> list[RowPlan]:
    return sorted((plan for plan in plans if plan.action is action), key=lambda plan: not plan.row.notes)[
        :MAX_LISTED_ROWS
    ]


def encode_value(value: Any) -> Any:
    return str(value) if isinstance(value, Decimal) else value


def describe_plan(plan: RowPlan) -> ImportRow:
    values = plan.old_values | plan.new_values
    return ImportRow(
        row_number=plan.row.number,
        action=plan.action,
        name=values.get(ImportField.name_, plan.row.name),
        sku=values.get(ImportField.sku),
        price=values.get(ImportField.price),
        stock=values.get(ImportField.stock),
        changes=[
            FieldChange(
                field=name, old_value=encode_value(plan.old_values[name]), new_value=encode_value(value)
            )
            for name, value in plan.new_values.items()
            if plan.old_values
        ],
        messages=plan.row.errors or plan.row.notes,
    )
