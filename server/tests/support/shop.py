from dataclasses import dataclass
from uuid import UUID

from httpx2 import AsyncClient
from sqlalchemy import update

from shoplark.companies.memberships import add_member
from shoplark.companies.models import Company, Membership
from shoplark.core.permissions import Role
from tests.support.api import Api, get_json, list_items, read_json
from tests.support.requests import (
    build_adjustment_line,
    build_adjustment_request,
    build_company_request,
    build_product_request,
    build_sale_line,
    build_sale_request,
)


@dataclass
class Shop:
    """A company with its first store. The methods arrange state and fail on a refusal."""

    api: Api
    owner: AsyncClient
    company: dict
    store: dict

    async def add_store(self, name="Harbor"):
        return read_json(await self.owner.post("/stores", json={"name": name}))

    async def add_member(self, role, *, store=None, full_name="Ana Ruiz"):
        client = await self.api.sign_up(full_name=full_name)
        store_id = None if role == "owner" else UUID((store or self.store)["id"])
        async with self.api.session_factory.begin() as session:
            company = await session.get_one(Company, UUID(self.company["id"]))
            await add_member(session, company, UUID(client.account["id"]), role=Role(role), store_id=store_id)
        return client

    async def update_membership(self, client, **values):
        statement = update(Membership).where(Membership.user_id == UUID(client.account["id"]))
        await self.api.execute_statement(statement.values(values))

    async def create_product(self, *, stock_qty=0, **fields):
        product = read_json(await self.owner.post("/products", json=build_product_request(**fields)))
        if stock_qty:
            await self.adjust_stock("receive", product, stock_qty)
        return product

    async def update_product(self, product, **fields):
        return read_json(await self.owner.patch(f"/products/{product['id']}", json=fields))

    def build_adjustment_request(self, kind, product, qty, *, store=None, to_store=None, **line_fields):
        line = build_adjustment_line(product, qty, **line_fields)
        destination = {"toWarehouseId": to_store["warehouseId"]} if to_store else {}
        return build_adjustment_request(store or self.store, kind, [line], **destination)

    async def adjust_stock(self, kind, product, qty, **options):
        request = self.build_adjustment_request(kind, product, qty, **options)
        return read_json(await self.owner.post("/stock-moves", json=request))

    def build_sale_request(self, product, *, qty=1, store=None, **fields):
        return build_sale_request(store or self.store, [build_sale_line(product, qty=qty)], **fields)

    async def create_sale(self, product, *, client=None, **options):
        request = self.build_sale_request(product, **options)
        return read_json(await (client or self.owner).post("/sales", json=request))

    async def void_sale(self, sale):
        return read_json(await request_void(self.owner, sale))

    async def get_product(self, product):
        return await get_json(self.owner, f"/products/{product['id']}")

    async def get_stock_qty(self, product, *, store=None):
        warehouse_id = (store or self.store)["warehouseId"]
        levels = (await self.get_product(product))["stockLevels"]
        return sum(level["qty"] for level in levels if level["warehouseId"] == warehouse_id)

    async def list_sales(self, **params):
        return await list_items(self.owner, "/sales", **params)

    async def list_moves(self, **params):
        return await list_items(self.owner, "/stock-moves", **params)

    async def get_dashboard(self, **params):
        return await get_json(self.owner, "/dashboard", **params)


async def request_void(client, sale, *, reason="Rung up twice"):
    return await client.post(f"/sales/{sale['id']}/void", json={"reason": reason})


async def create_shop(api, **company_fields):
    owner = await api.sign_up()
    company = read_json(await owner.post("/companies", json=build_company_request(**company_fields)))
    [store] = await list_items(owner, "/stores")
    return Shop(api, owner, company, store)
