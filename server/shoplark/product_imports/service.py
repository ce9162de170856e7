"""Previews or performs the import of a product file."""

from collections.abc import Iterator, Sequence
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
from shoplark.product_imports.catalog_index import CatalogEntry
from shoplark.product_imports.csv_files import read_csv
from shoplark.product_imports.layout import resolve_layout
from shoplark.product_imports.legacy_encodings import check_legacy_text
from shoplark.product_imports.parsing import ParsedRow, parse_rows
from shoplark.product_imports.planning import plan_import
from shoplark.product_imports.responses import build_response
from shoplark.product_imports.schemas import ColumnMapping, ImportLayout, ImportResponse
from shoplark.product_imports.tables import TextEncoding
from shoplark.product_imports.workbooks import ZIP_SIGNATURE, read_workbook
from shoplark.product_imports.writing import BATCH_ROW_COUNT, IMPORTED_COLUMN_NAMES, write_plan


async def load_catalog(session: AsyncSession, company_id: UUID, warehouse_id: UUID) -> list[CatalogEntry]:
    columns = [Product.__table__.c[name] for name in IMPORTED_COLUMN_NAMES]
    result = await session.stream(
        select(Product.id, *columns, func.coalesce(StockLevel.qty, 0))
        .outerjoin(
            StockLevel, (StockLevel.product_id == Product.id) & (StockLevel.warehouse_id == warehouse_id)
        )
        .where(Product.company_id == company_id)
    )
    return [CatalogEntry(*row) async for rows in result.partitions(BATCH_ROW_COUNT) for row in rows]


def parse_file(
    content: bytes, mapping: ColumnMapping, location_names: Sequence[str], member: Member
) -> tuple[ImportLayout, Iterator[ParsedRow]]:
    """Return the layout, and an iterator that parses the rows one at a time."""
    table = read_workbook(content) if content.startswith(ZIP_SIGNATURE) else read_csv(content)
    layout = resolve_layout(table, mapping, location_names)
    if table.encoding is TextEncoding.legacy:
        check_legacy_text(table, layout.mapping, member.timezone)
    return layout, parse_rows(table, layout.mapping, member.currency)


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
    layout, rows = await run_in_threadpool(parse_file, content, mapping, location_names, member)

    if not dry_run:
        await lock_company(session, member.company_id)
    catalog = await load_catalog(session, member.company_id, warehouse_id)
    plan = await run_in_threadpool(plan_import, rows, catalog, replaces_stock=replaces_stock)
    if not dry_run:
        await write_plan(session, member, warehouse_id, plan)
    return build_response(layout, plan, dry_run=dry_run)
