"""Generated operations of a month's trading, and the test's own record of what each one earns.

To add an operation, write a dataclass whose `apply_to` appends a `Booking`, and list it in `OPERATIONS`.
"""

from dataclasses import dataclass, field
from datetime import date, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from httpx2 import AsyncClient
from hypothesis import strategies as st

from shoplark.core.time import get_current_time
from tests.support.activities import (
    ActivityClient,
    build_item,
    connect_channel,
    create_published_activity,
    place_order,
)
from tests.support.api import read_json, read_refusal
from tests.support.requests import build_sale_line, build_sale_request
from tests.support.shop import Shop, create_shop, request_void

CENT = Decimal("0.01")
PRICES_AND_COSTS = [("2.30", "0.85"), ("0.95", "1.10"), ("14.99", "6.21")]


@dataclass
class Booking:
    sale_id: str
    store_id: str
    day: date
    income: Decimal
    cost: Decimal
    is_online: bool = False
    order_count: int = 1


@dataclass
class Simulation:
    shop: Shop
    stores: list[dict]
    products: list[dict]
    activity: ActivityClient
    channel: AsyncClient
    bookings: list[Booking] = field(default_factory=list)

    def get_local_date(self, instant):
        return instant.astimezone(ZoneInfo(self.shop.company["timezone"])).date()


async def create_simulation(api, timezone_name):
    shop = await create_shop(api, timezone=timezone_name)
    products = [
        await shop.create_product(price=price, cost=cost, trackStock=False)
        for price, cost in PRICES_AND_COSTS
    ]
    activity = await create_published_activity(
        shop, products[0], items=list(map(build_item, products)), cap=1000
    )
    return Simulation(
        shop, [shop.store, await shop.add_store()], products, activity, await connect_channel(shop)
    )


def take_percent(amount, percent):
    return (amount * percent / 100).quantize(CENT)


@dataclass
class Line:
    product_index: int
    qty: int
    discount_percent: int


@dataclass
class StoreSale:
    store_index: int
    lines: list[Line]
    card_percent: int
    queued_minutes: int

    async def apply_to(self, simulation):
        store, now = simulation.stores[self.store_index], get_current_time()
        at = now - timedelta(minutes=self.queued_minutes)
        lines, total, cost = [], Decimal(0), Decimal(0)
        for line in self.lines:
            product = simulation.products[line.product_index]
            list_total = line.qty * Decimal(product["price"])
            discount = take_percent(list_total, line.discount_percent)
            lines.append(build_sale_line(product, qty=line.qty, discount=str(discount)))
            total += list_total - discount
            cost += line.qty * Decimal(product["cost"])
        request = build_sale_request(store, lines, payments=self.build_payments(total))
        if self.queued_minutes:
            request |= {"isQueued": True, "occurredAt": at.isoformat(), "sentAt": now.isoformat()}
        read_json(await simulation.shop.owner.post("/sales", json=request))
        simulation.bookings.append(
            Booking(request["id"], store["id"], simulation.get_local_date(at), total, cost)
        )

    def build_payments(self, total):
        card_amount = take_percent(total, self.card_percent)
        return [
            {"method": "card", "amount": str(card_amount)},
            {"method": "cash", "amount": str(total - card_amount)},
        ]


@dataclass
class OnlineSale:
    qty: int
    total: Decimal

    async def apply_to(self, simulation):
        order = await place_order(
            simulation.channel, simulation.activity, qty=self.qty, total=str(self.total)
        )
        cost = self.qty * sum(Decimal(product["cost"]) for product in simulation.products)
        day = simulation.get_local_date(get_current_time())
        simulation.bookings.append(
            Booking(order["saleId"], simulation.shop.store["id"], day, self.total, cost, is_online=True)
        )


@dataclass
class VoidedSale:
    sale: StoreSale

    async def apply_to(self, simulation):
        await self.sale.apply_to(simulation)
        booking = simulation.bookings[-1]
        response = await request_void(simulation.shop.owner, {"id": booking.sale_id})
        if booking.day == simulation.get_local_date(get_current_time()):
            read_json(response)
            simulation.bookings.pop()
        else:
            assert read_refusal(response) == (409, "void_window_closed")


PERCENTS = st.integers(0, 100)
LINES = st.builds(Line, st.integers(0, len(PRICES_AND_COSTS) - 1), st.integers(1, 7), PERCENTS)
STORE_SALES = st.builds(
    StoreSale,
    store_index=st.integers(0, 1),
    lines=st.lists(LINES, min_size=1, max_size=3),
    card_percent=PERCENTS,
    queued_minutes=st.just(0) | st.integers(1, 3 * 24 * 60),
)
OPERATIONS = st.one_of(
    STORE_SALES,
    st.builds(VoidedSale, STORE_SALES),
    st.builds(OnlineSale, qty=st.integers(1, 3), total=st.decimals(0, 99, places=2)),
)
