"""Reads products with the stock levels and fields that the member's role may see."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
    func,
    or_,
    select,
    union,
)
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.catalog.codes import list_code_variants, list_scan_codes, normalize_code
from shoplark.catalog.models import Product
from shoplark.catalog.schemas import CatalogPage, CatalogQuery, ProductQuery, ProductResponse
from shoplark.catalog.tax_rates import PRODUCT_TAX_RATE
from shoplark.core.change_tracking import open_sync_window
from shoplark.core.compiled_query import (
    WAREHOUSE_ID,
    CompiledQuery,
    match_unless_none,
)
from shoplark.core.database import get_company_entity
from shoplark.core.pagination import AnyRow, AnySelect, Page, fetch_page_rows
from shoplark.core.permissions import Member, Permission
from shoplark.core.time import get_current_time
from shoplark.files.schemas import build_file_path
from shoplark.inventory.models import StockLevel

SELECT_LEVELS = CompiledQuery(
    select(StockLevel.product_id, StockLevel.warehouse_id, StockLevel.qty, StockLevel.version)
    .where(
        StockLevel.product_id == any_(bindparam("product_ids", type_=ARRAY(Uuid))),
        match_unless_none(StockLevel.warehouse_id, WAREHOUSE_ID),
    )
    .order_by(StockLevel.warehouse_id)
)


async def get_product(session: AsyncSession, member: Member, product_id: UUID) -> ProductResponse:
    await get_company_entity(session, Product, product_id, member.company_id)
    rows = await session.execute(select_products(member).where(Product.id == product_id))
    [product] = await build_product_responses(session, member, rows.all())
    return product


async def list_products(session: AsyncSession, member: Member, query: ProductQuery) -> Page[ProductResponse]:
    statement = select_products(member).where(Product.archived == query.archived)
    if query.search:
        statement = statement.where(match_product_search(query.search))
    rows, next_cursor = await fetch_page_rows(session, statement, query, sort_key=[Product.name, Product.id])
    return Page(items=await build_product_responses(session, member, rows), next_cursor=next_cursor)


async def get_catalog_page(session: AsyncSession, member: Member, query: CatalogQuery) -> CatalogPage:
    window = await open_sync_window(session, query.sync_token)
    statement = select_products(member)
    if window.since_xid is not None:
        changed_ids = union(
            select(Product.id).where(
                Product.company_id == member.company_id, Product.change_xid >= window.since_xid
            ),
            select(StockLevel.product_id).where(
                StockLevel.company_id == member.company_id,
                match_unless_none(StockLevel.warehouse_id, member.warehouse_id),
                StockLevel.change_xid >= window.since_xid,
            ),
        )
        statement = statement.where(Product.id.in_(changed_ids))
    rows, next_cursor = await fetch_page_rows(session, statement, query, sort_key=[Product.id])
    return CatalogPage(
        items=await build_product_responses(session, member, rows),
        next_cursor=next_cursor,
        is_delta=window.since_xid is not None,
        sync_token=window.next_token,
        server_time=get_current_time(),
    )


def select_products(member: Member) -> AnySelect:
    return select(Product.__table__, PRODUCT_TAX_RATE).where(Product.company_id == member.company_id)


def match_product_search(search: str) -> ColumnElement[bool]:
    return or_(
        match_substring(Product.name, search),
        # The shortest variant of a code is contained in all the others.
        match_substring(Product.sku, list_code_variants(search)[0]),
        Product.barcode_key == normalize_code(search),
    )


def match_substring(column: SQLColumnExpression[str], search: str) -> ColumnElement[bool]:
    """Match without case. ILIKE is slower, because it converts the pattern again for every row."""
    return func.strpos(func.lower(column), func.lower(search)) > 0


async def build_product_responses(
    session: AsyncSession, member: Member, rows: Sequence[AnyRow]
) -> list[ProductResponse]:
    levels = await SELECT_LEVELS.fetch_rows(
        session, product_ids=[row.id for row in rows], warehouse_id=member.warehouse_id
    )
    levels_by_product_id = defaultdict(list)
    for product_id, warehouse_id, qty, version in levels:
        levels_by_product_id[product_id].append(
            {"warehouse_id": warehouse_id, "qty": qty, "version": version}
        )

    can_view_costs = member.has_permission(Permission.view_costs)
    return [
        ProductResponse.model_validate(
            row._asdict()
            | {
                "cost": row.cost if can_view_costs else None,
                "scan_codes": list_scan_codes(row.sku, row.barcode),
                "photo_path": build_file_path(row.photo_id),
                "stock_levels": levels_by_product_id[row.id],
            }
        )
        for row in rows
    ]
