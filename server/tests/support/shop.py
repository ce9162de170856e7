from dataclasses import dataclass
from uuid import UUID

from httpx2 import AsyncClient

from shoplark.companies.memberships import add_member
from shoplark.companies.models import Company
from shoplark.core.permissions import Role
from tests.support.api import Api, check_no_content, get_json, list_items, list_values, read_json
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

    async def update_store(self, **fields):
        return read_json(await self.owner.patch(f"/stores/{self.store['id']}", json=fields))

    async def update_company(self, **fields):
        return read_json(await self.owner.patch("/company", json=fields))

    async def add_member(self, role, *, store=None, full_name="Ana Ruiz"):
        """Return a signed-in client, with the path of its employee record in `employee_path`."""
        client = await self.api.sign_up(full_name=full_name)
        store_id = None if role == "owner" else UUID((store or self.store)["id"])
        async with self.api.session_factory.begin() as session:
            company = await session.get_one(Company, UUID(self.company["id"]))
            await add_member(session, company, UUID(client.account["id"]), role=Role(role), store_id=store_id)
        client.employee_path = await get_employee_path(client)
        return client

    async def get_employee(self, client):
        return await get_json(self.owner, client.employee_path)

    async def update_employee(self, client, **fields):
        check_no_content(await self.owner.patch(client.employee_path, json=fields))

    async def deactivate_member(self, client):
        check_no_content(await self.owner.post(f"{client.employee_path}/deactivate"))

    async def reactivate_member(self, client):
        check_no_content(await self.owner.post(f"{client.employee_path}/reactivate"))

    async def set_pay_rate(self, client, effective_from, **terms):
        request = {"effectiveFrom": effective_from} | terms
        check_no_content(await self.owner.post(f"{client.employee_path}/pay-rates", json=request))

    async def list_audit_actions(self):
        """Return the actions of the audit log, newest first."""
        return await list_values(self.owner, "/audit-entries", "action")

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


async def get_employee_path(client):
    return f"/employees/{(await get_json(client, '/me/employee'))['id']}"


async def request_void(client, sale, *, reason="Rung up twice"):
    return await client.post(f"/sales/{sale['id']}/void", json={"reason": reason})


async def create_shop(api, **company_fields):
    owner = await api.sign_up()
    company = read_json(await owner.post("/companies", json=build_company_request(**company_fields)))
    [membership] = (await get_json(owner, "/me"))["memberships"]
    [store] = membership["stores"]
    owner.employee_path = f"/employees/{membership['employeeId']}"
    return Shop(api, owner, company, store)
