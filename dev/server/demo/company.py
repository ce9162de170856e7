"""Creates the demo company's stores, staff and products through the real services."""

import csv
import json
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.demo.staff import apply_for_position, create_unused_invites
from shoplark.accounts.schemas import SignUpRequest
from shoplark.accounts.service import create_user
from shoplark.catalog.schemas import CreateProductRequest
from shoplark.catalog.service import create_product
from shoplark.companies.memberships import get_member
from shoplark.companies.models import Company, PayPeriod, Store, Warehouse
from shoplark.companies.schemas import CreateCompanyRequest, CreateStoreRequest
from shoplark.companies.service import create_company
from shoplark.companies.stores import create_store
from shoplark.settings import Settings

DEMO_COMPANY_ID = UUID("c0000000-0000-4000-8000-000000007ea0")
DEMO_COMPANY = CreateCompanyRequest(
    id=DEMO_COMPANY_ID,
    name="Corner Tea",
    currency="USD",
    timezone="America/New_York",
    pay_period=PayPeriod.monthly,
)
DEMO_DIRECTORY = Path(__file__).parent
DEMO_LOGINS = json.loads((DEMO_DIRECTORY.parents[1] / "demo-logins.json").read_text("utf-8"))
# A product without `restock_qty` is made to order, so its stock is not tracked.
PRODUCT_ROWS = list(csv.DictReader((DEMO_DIRECTORY / "products.csv").read_text("utf-8").splitlines()))


async def create_demo_company(session: AsyncSession, settings: Settings) -> Company:
    owner_login, *staff_logins = DEMO_LOGINS["users"]
    owner_id = await create_demo_user(session, owner_login, settings)
    company = await create_company(session, owner_id, DEMO_COMPANY)

    store_ids = await create_demo_stores(session, company)
    owner = await get_member(session, company.id, owner_id)
    for login in staff_logins:
        user_id = await create_demo_user(session, login, settings)
        await apply_for_position(session, owner, user_id, login, store_ids[login["store"]], settings)
    await create_unused_invites(session, owner, store_ids["Harbor"])
    for row in PRODUCT_ROWS:
        await create_product(session, owner, build_product_request(row))
    return company


async def create_demo_user(session: AsyncSession, login: dict[str, str], settings: Settings) -> UUID:
    request = SignUpRequest(
        email=login["email"], password=DEMO_LOGINS["password"], full_name=login["fullName"]
    )
    return (await create_user(session, request, settings)).id


async def create_demo_stores(session: AsyncSession, company: Company) -> dict[str, UUID]:
    first_store = (await session.scalars(select(Store).where(Store.company_id == company.id))).one()
    first_warehouse = await session.get_one(Warehouse, first_store.warehouse_id)
    first_store.name = first_warehouse.name = "Market Street"
    first_store.receipt_note = "12 Market Street · 555 010 0100\nThank you, and see you soon!"
    second_store = await create_store(session, company.id, CreateStoreRequest(name="Harbor"))
    return {store.name: store.id for store in (first_store, second_store)}


def build_product_request(row: dict[str, str]) -> CreateProductRequest:
    fields = {name: value for name, value in row.items() if value}
    return CreateProductRequest.model_validate(
        fields | {"low_stock_at": int(row["low_stock_at"] or 0), "track_stock": bool(row["restock_qty"])}
    )
