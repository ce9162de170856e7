"""Simulates one store's day: a morning delivery, sales, and the occasional void or breakage."""

from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from math import ceil
from random import Random
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.demo.company import PRODUCT_ROWS
from shoplark.catalog.models import Product
from shoplark.catalog.service import get_product_snapshots
from shoplark.companies.models import Store
from shoplark.core.money import round_money
from shoplark.core.permissions import Member
from shoplark.core.time import convert_to_utc
from shoplark.inventory.adjustments import adjust_stock
from shoplark.inventory.models import AdjustmentKind
from shoplark.inventory.schemas import AdjustmentLine, AdjustStockRequest
from shoplark.inventory.service import list_stock_levels
from shoplark.sales.schemas import CreateSaleRequest, PaymentRequest, SaleLineRequest
from shoplark.sales.service import create_sale
from shoplark.sales.totals import calculate_line_amounts
from shoplark.sales.voids import void_sale

ROWS_BY_SKU = {row["sku"]: row for row in PRODUCT_ROWS}
DELIVERY_TIME = time(7, 30)
TRAFFIC_BY_HOUR = {8: 5, 9: 7, 10: 8, 11: 8, 12: 13, 13: 14, 14: 9, 15: 8, 16: 9, 17: 9, 18: 6, 19: 3}
TRAFFIC_BY_WEEKDAY = (0.8, 0.85, 0.9, 0.95, 1.15, 1.35, 1.0)
DISCOUNT_PROBABILITY = 0.05
VOID_PROBABILITY = 0.015
DAMAGE_PROBABILITY = 0.1


@dataclass
class StoreSimulation:
    session: AsyncSession
    store: Store
    owner: Member
    staff: list[Member]
    products: list[Product]
    random: Random
    stock_qtys: dict[UUID, int] = field(default_factory=dict)

    async def simulate_day(self, day: date, *, sale_count: float, start: datetime, end: datetime) -> None:
        """Book the events of `day` that fall after `start` and no later than `end`."""
        levels = await list_stock_levels(
            self.session, self.store.warehouse_id, [product.id for product in self.products]
        )
        self.stock_qtys = {level.product_id: level.qty for level in levels}
        sale_times = self.draw_sale_times(day, sale_count)

        delivery_at = convert_to_utc(datetime.combine(day, DELIVERY_TIME), self.owner.timezone)
        if start < delivery_at <= end:
            await self.receive_delivery(delivery_at)
        for at in sale_times:
            if start < at <= end:
                await self.book_sale(at)

    def draw_sale_times(self, day: date, sale_count: float) -> list[datetime]:
        count = round(sale_count * TRAFFIC_BY_WEEKDAY[day.weekday()] * self.random.uniform(0.9, 1.1))
        hours = self.random.choices(list(TRAFFIC_BY_HOUR), list(TRAFFIC_BY_HOUR.values()), k=count)
        wall_times = (
            datetime.combine(day, time(hour)) + timedelta(seconds=self.random.randrange(3600))
            for hour in hours
        )
        return sorted(convert_to_utc(wall_time, self.owner.timezone) for wall_time in wall_times)

    async def receive_delivery(self, at: datetime) -> None:
        lines = []
        for product in self.products:
            row = ROWS_BY_SKU[product.sku]
            stock_qty = self.stock_qtys.get(product.id, 0)
            missing_qty = int(row["restock_qty"] or 0) - stock_qty
            if product.track_stock and missing_qty > 0 and stock_qty <= product.low_stock_at + 2:
                unit_cost = Decimal(row["cost"]) * self.random.randint(96, 104) / 100
                unit_cost = round_money(unit_cost, self.owner.currency)
                lines.append(AdjustmentLine(product_id=product.id, qty=missing_qty, unit_cost=unit_cost))
                self.stock_qtys[product.id] = stock_qty + missing_qty
        if not lines:
            return
        await self.book_adjustment(AdjustmentKind.receive, "Morning delivery", lines, at)

        if self.random.random() < DAMAGE_PROBABILITY:
            damaged_line = AdjustmentLine(product_id=self.random.choice(lines).product_id, qty=1)
            await self.book_adjustment(AdjustmentKind.damage, "Crushed in transit", [damaged_line], at)
            self.stock_qtys[damaged_line.product_id] -= 1

    async def book_adjustment(
        self, kind: AdjustmentKind, reason: str, lines: list[AdjustmentLine], at: datetime
    ) -> None:
        request = AdjustStockRequest(
            id=uuid4(), kind=kind, warehouse_id=self.store.warehouse_id, reason=reason, lines=lines
        )
        await adjust_stock(self.session, self.owner, request, at=at)

    async def book_sale(self, at: datetime) -> None:
        lines = self.draw_lines()
        if not lines:
            return
        payment = self.draw_payment(await self.calculate_total(lines))
        request = CreateSaleRequest(id=uuid4(), store_id=self.store.id, lines=lines, payments=[payment])
        sale = await create_sale(self.session, self.random.choice(self.staff), request, at=at)
        self.stock_qtys |= {level.product_id: level.qty for level in sale.stock_levels}
        if self.random.random() < VOID_PROBABILITY:
            await void_sale(self.session, self.owner, sale.id, reason="Rung up by mistake", at=at)

    def draw_lines(self) -> list[SaleLineRequest]:
        weights = [int(ROWS_BY_SKU[product.sku]["popularity"]) for product in self.products]
        drawn_products = self.random.choices(
            self.products, weights, k=self.random.choice([1, 1, 2, 2, 2, 3, 4])
        )
        lines = []
        for product in dict.fromkeys(drawn_products):
            qty = self.random.choice([1, 1, 1, 1, 2])
            if product.track_stock and self.stock_qtys.get(product.id, 0) < qty:
                continue
            has_discount = self.random.random() < DISCOUNT_PROBABILITY
            discount = round_money(qty * product.price / 10, self.owner.currency) if has_discount else 0
            lines.append(
                SaleLineRequest(product_id=product.id, qty=qty, unit_price=product.price, discount=discount)
            )
        return lines

    async def calculate_total(self, lines: list[SaleLineRequest]) -> Decimal:
        products = await get_product_snapshots(
            self.session, self.owner.company_id, (line.product_id for line in lines)
        )
        for line in lines:
            line.tax_rate = products[line.product_id].tax_rate
        return sum((calculate_line_amounts(line, self.owner.currency)[0] for line in lines), Decimal(0))

    def draw_payment(self, total: Decimal) -> PaymentRequest:
        [method] = self.random.choices(["card", "cash", "other"], [62, 34, 4])
        return PaymentRequest(
            method=method, amount=total, tendered=ceil(total / 5) * 5 if method == "cash" else None
        )
