"""Properties of the stock ledger under generated sequences of sales, voids, refunds and adjustments."""

from collections import Counter
from dataclasses import dataclass, field
from uuid import UUID

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import func, select

from shoplark.core.time import get_current_time
from shoplark.inventory.models import StockLevel, StockMove
from tests.support.refunds import request_refund
from tests.support.requests import (
    build_adjustment_line,
    build_adjustment_request,
    build_sale_line,
    build_sale_request,
)
from tests.support.shop import Shop, create_shop, request_void


@dataclass
class Step:
    kind: str
    store_index: int
    qtys_by_product_index: dict[int, int]
    is_backdated: bool
    restock: bool
    # Selects the sale to void or refund, or the earlier step to whose time this one is backdated.
    target_index: int


EXPECTED_REFUSALS = {
    "insufficient_stock",
    "count_outdated",
    "refund_too_large",
    "sale_voided",
    "sale_refunded",
}
STEPS = st.builds(
    Step,
    kind=st.sampled_from(["receive", "sale", "queued_sale", "void", "refund", "count", "damage", "transfer"]),
    store_index=st.integers(0, 1),
    qtys_by_product_index=st.dictionaries(st.integers(0, 1), st.integers(1, 6), min_size=1),
    is_backdated=st.booleans(),
    restock=st.booleans(),
    target_index=st.integers(0, 20),
)


@dataclass
class Simulation:
    shop: Shop
    stores: list[dict]
    products: list[dict]
    sales: list[dict] = field(default_factory=list)
    step_times: list[str] = field(default_factory=list)

    async def run_step(self, step):
        self.step_times.append(get_current_time().isoformat())
        if step.kind in ("void", "refund") and not self.sales:
            return
        response = await self.send_request(step)
        assert response.is_success or response.json()["code"] in EXPECTED_REFUSALS
        if response.is_success and step.kind in ("sale", "queued_sale"):
            self.sales.append(response.json())

    async def send_request(self, step):
        owner, store = self.shop.owner, self.stores[step.store_index]
        items = [(self.products[index], qty) for index, qty in step.qtys_by_product_index.items()]
        at = self.step_times[step.target_index % len(self.step_times)] if step.is_backdated else None
        if step.kind == "void":
            return await request_void(owner, self.sales[step.target_index % len(self.sales)])
        if step.kind == "refund":
            sale = self.sales[step.target_index % len(self.sales)]
            qty = min(*step.qtys_by_product_index.values(), sale["lines"][0]["qty"])
            return await request_refund(owner, sale, qty=qty, restock=step.restock)
        if step.kind in ("sale", "queued_sale"):
            lines = [build_sale_line(product, qty=qty) for product, qty in items]
            request = build_sale_request(store, lines, isQueued=step.kind == "queued_sale", occurredAt=at)
            return await owner.post("/sales", json=request)
        lines = [build_adjustment_line(product, qty, countedAt=at) for product, qty in items]
        request = build_adjustment_request(store, step.kind, lines)
        if step.kind == "transfer":
            request["toWarehouseId"] = self.stores[1 - step.store_index]["warehouseId"]
        return await owner.post("/stock-moves", json=request)


async def sum_by_level(shop, column):
    model = column.class_
    rows = await shop.api.execute_statement(
        select(model.product_id, model.warehouse_id, func.sum(column))
        .where(model.company_id == UUID(shop.company["id"]))
        .group_by(model.product_id, model.warehouse_id)
    )
    return Counter({(product_id, warehouse_id): total for product_id, warehouse_id, total in rows})


# Each example creates its own company, so the examples can share the `api` fixture.
@settings(
    derandomize=True,
    max_examples=25,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(steps=st.lists(STEPS, min_size=8, max_size=20))
async def test_level_equals_sum_of_moves_and_only_a_queued_sale_makes_it_negative(api, steps):
    shop = await create_shop(api)
    products = [await shop.create_product(stock_qty=5) for _ in range(2)]
    simulation = Simulation(shop, [shop.store, await shop.add_store()], products)
    levels = await sum_by_level(shop, StockLevel.qty)

    for step in steps:
        await simulation.run_step(step)

        previous_levels, levels = levels, await sum_by_level(shop, StockLevel.qty)
        assert levels == await sum_by_level(shop, StockMove.delta)
        if step.kind != "queued_sale":
            assert all(qty >= min(previous_levels[key], 0) for key, qty in levels.items())
