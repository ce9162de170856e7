from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from shoplark.accounts.access import CurrentUser, LockedUser
from shoplark.audit.models import AuditAction
from shoplark.companies import company_settings, locales, service, stores
from shoplark.companies.access import AnyMember, CompanyManager
from shoplark.companies.locales import LocaleOptionsResponse
from shoplark.companies.models import Company, Membership, Store, Warehouse
from shoplark.companies.schemas import (
    CompanyResponse,
    CreateCompanyRequest,
    CreateStoreRequest,
    StoreResponse,
    UpdateCompanyRequest,
    UpdateStoreRequest,
    WarehouseRequest,
    WarehouseResponse,
)
from shoplark.core.database import DatabaseSession
from shoplark.core.pagination import Page, PageQuery, fetch_page

router = APIRouter(tags=["companies"])


@router.get("/locale-options")
def get_locale_options(_user: CurrentUser) -> LocaleOptionsResponse:
    """Return the currencies and time zones that a company can choose."""
    return locales.get_locale_options()


@router.post("/companies", status_code=201)
async def create_company(
    request: CreateCompanyRequest, session: DatabaseSession, user: LockedUser
) -> CompanyResponse:
    return CompanyResponse.model_validate(await service.create_company(session, user.id, request))


@router.get("/companies")
async def list_companies(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> Page[CompanyResponse]:
    statement = (
        select(Company.__table__)
        .join(Membership, Membership.company_id == Company.id)
        .where(Membership.user_id == user.id, Membership.active)
    )
    return await fetch_page(
        session, statement, query, CompanyResponse, sort_key=[Company.created_at, Company.id]
    )


@router.patch("/company")
async def update_company(
    request: UpdateCompanyRequest, session: DatabaseSession, member: CompanyManager
) -> CompanyResponse:
    return CompanyResponse.model_validate(await company_settings.update_company(session, member, request))


@router.post("/stores", status_code=201)
async def create_store(
    request: CreateStoreRequest, session: DatabaseSession, member: CompanyManager
) -> StoreResponse:
    store = await stores.create_store(session, member.company_id, request)
    stores.report_company_change(session, member, AuditAction.store_changed, store.id)
    return StoreResponse.model_validate(store)


@router.patch("/stores/{store_id}")
async def update_store(
    store_id: UUID, request: UpdateStoreRequest, session: DatabaseSession, member: CompanyManager
) -> StoreResponse:
    store = await stores.update_store(session, member, store_id, request)
    stores.report_company_change(session, member, AuditAction.store_changed, store.id)
    return StoreResponse.model_validate(store)


@router.get("/stores")
async def list_stores(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, member: AnyMember
) -> Page[StoreResponse]:
    return await fetch_page(
        session, stores.select_stores(member), query, StoreResponse, sort_key=[Store.created_at, Store.id]
    )


@router.post("/warehouses", status_code=201)
async def create_warehouse(
    request: WarehouseRequest, session: DatabaseSession, member: CompanyManager
) -> WarehouseResponse:
    warehouse = await stores.create_warehouse(session, member.company_id, request.name)
    stores.report_company_change(session, member, AuditAction.warehouse_changed, warehouse.id)
    return WarehouseResponse.model_validate(warehouse)


@router.patch("/warehouses/{warehouse_id}")
async def rename_warehouse(
    warehouse_id: UUID, request: WarehouseRequest, session: DatabaseSession, member: CompanyManager
) -> WarehouseResponse:
    warehouse = await stores.rename_warehouse(session, member, warehouse_id, request.name)
    stores.report_company_change(session, member, AuditAction.warehouse_changed, warehouse.id)
    return WarehouseResponse.model_validate(warehouse)


@router.get("/warehouses")
async def list_warehouses(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, member: AnyMember
) -> Page[WarehouseResponse]:
    statement = stores.select_warehouses(member)
    return await fetch_page(
        session, statement, query, WarehouseResponse, sort_key=[Warehouse.created_at, Warehouse.id]
    )
