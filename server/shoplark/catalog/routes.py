from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shoplark.catalog import categories, queries, service
from shoplark.catalog.schemas import (
    CatalogPage,
    CatalogQuery,
    CategoryResponse,
    CreateProductRequest,
    ProductQuery,
    ProductResponse,
    RenameCategoryRequest,
    UpdateProductRequest,
)
from shoplark.companies.access import require_permission
from shoplark.core.database import DatabaseSession
from shoplark.core.pagination import Page, PageQuery
from shoplark.core.permissions import Member, Permission
from shoplark.inventory.adjustments import receive_opening_stock

router = APIRouter(tags=["catalog"])

ProductViewer = Annotated[Member, require_permission(Permission.view_products)]
ProductManager = Annotated[Member, require_permission(Permission.manage_products)]


@router.get("/catalog")
async def get_catalog_page(
    query: Annotated[CatalogQuery, Query()], session: DatabaseSession, member: ProductViewer
) -> CatalogPage:
    """Return the products whose data or stock changed since `syncToken`, or all of them without it."""
    return await queries.get_catalog_page(session, member, query)


@router.get("/products")
async def list_products(
    query: Annotated[ProductQuery, Query()], session: DatabaseSession, member: ProductViewer
) -> Page[ProductResponse]:
    return await queries.list_products(session, member, query)


@router.post("/products", status_code=201)
async def create_product(
    request: CreateProductRequest, session: DatabaseSession, member: ProductManager
) -> ProductResponse:
    product, is_created = await service.create_product(session, member, request)
    if is_created and request.opening_stock is not None:
        await receive_opening_stock(session, member, product.id, request.opening_stock)
    return await queries.get_product(session, member, product.id)


@router.get("/products/{product_id}")
async def get_product(product_id: UUID, session: DatabaseSession, member: ProductViewer) -> ProductResponse:
    return await queries.get_product(session, member, product_id)


@router.patch("/products/{product_id}")
async def update_product(
    product_id: UUID, request: UpdateProductRequest, session: DatabaseSession, member: ProductManager
) -> ProductResponse:
    await service.update_product(session, member, product_id, request)
    return await queries.get_product(session, member, product_id)


@router.get("/categories")
async def list_categories(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, member: ProductViewer
) -> Page[CategoryResponse]:
    return await categories.list_categories(session, member, query)


@router.patch("/categories", status_code=204)
async def rename_category(
    request: RenameCategoryRequest, session: DatabaseSession, member: ProductManager
) -> None:
    await categories.rename_category(session, member, request)
