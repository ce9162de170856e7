"""Generated operations of a month's trading, and the test's own record of what each one earns.

To add an operation, write a dataclass whose `apply_to` appends a `Booking`, and list it in `OPERATIONS`.
"""

from dataclasses import dataclass, field, replace
from datetime import date, timedelta
from decimal import ROUND_HALF_UP, Decimal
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
from tests.support.refunds import refund_sale
from tests.support.requests import build_sale_line, build_sale_request
from tests.support.shop import Shop, create_shop, request_void
from tests.support.tax import ADDED_TAX, INCLUDED_TAX, apply_tax_rate

CENT = Decimal("0.01")
PRICES_AND_COSTS = [("2.30", "0.85"), ("0.95", "1.10"), ("14.99", "6.21")]
TAX_RATES = [None, INCLUDED_TAX, ADDED_TAX]


@dataclass
class Booking:
    sale_id: str
    store_id: str
    day: date
    income: Decimal
    tax: Decimal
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
    stores = [shop.store, await shop.add_store()]
    products = [await shop.create_product(price=price, cost=cost) for price, cost in PRICES_AND_COSTS]
    for product, terms in zip(products, TAX_RATES, strict=True):
        for store in stores:
            await shop.adjust_stock("receive", product, 2000, store=store)
        if terms:
            await apply_tax_rate(shop, product, terms)
    activity = await create_published_activity(
        shop, products[0], items=list(map(build_item, products)), cap=1000
    )
    return Simulation(shop, stores, products, activity, await connect_channel(shop))


def take_percent(amount, percent):
    return (amount * percent / 100).quantize(CENT, ROUND_HALF_UP)


def split_income_and_tax(amount, terms):
    if terms is None:
        return amount, 0
    percent = Decimal(terms["percent"])
    if not terms["isIncluded"]:
        return amount, take_percent(amount, percent)
    tax = (amount * percent / (100 + percent)).quantize(CENT, ROUND_HALF_UP)
    return amount - tax, tax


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
        lines, income, tax, cost = [], Decimal(0), Decimal(0), Decimal(0)
        for line in self.lines:
            product, terms = simulation.products[line.product_index], TAX_RATES[line.product_index]
            list_total = line.qty * Decimal(product["price"])
            discount = take_percent(list_total, line.discount_percent)
            lines.append(build_sale_line(product, qty=line.qty, discount=str(discount), taxRate=terms))
            line_income, line_tax = split_income_and_tax(list_total - discount, terms)
            income += line_income
            tax += line_tax
            cost += line.qty * Decimal(product["cost"])
        request = build_sale_request(store, lines, payments=self.build_payments(income + tax))
        if self.queued_minutes:
            request |= {"isQueued": True, "occurredAt": at.isoformat(), "sentAt": now.isoformat()}
        read_json(await simulation.shop.owner.post("/sales", json=request))
        simulation.bookings.append(
            Booking(request["id"], store["id"], simulation.get_local_date(at), income, tax, cost)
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
        sale = read_json(await simulation.shop.owner.get(f"/sales/{order['saleId']}"))
        tax = Decimal(sale["tax"])
        simulation.bookings.append(
            Booking(sale["id"], sale["storeId"], day, self.total - tax, tax, cost, is_online=True)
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


@dataclass
class RefundedSale:
    """A sale of which one unit is refunded. The refund counts on its own day."""

    sale: StoreSale
    restock: bool

    async def apply_to(self, simulation):
        await self.sale.apply_to(simulation)
        booking = simulation.bookings[-1]
        refund = await refund_sale(simulation.shop.owner, {"id": booking.sale_id}, restock=self.restock)
        total, tax = Decimal(refund["total"]), Decimal(refund["tax"])
        product = simulation.products[self.sale.lines[0].product_index]
        simulation.bookings.append(
            replace(
                booking,
                day=simulation.get_local_date(get_current_time()),
                income=tax - total,
                tax=-tax,
                cost=-Decimal(product["cost"]) if self.restock else Decimal(0),
                order_count=0,
            )
        )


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
    st.builds(RefundedSale, STORE_SALES, restock=st.booleans()),
    st.builds(OnlineSale, qty=st.integers(1, 3), total=st.decimals(0, 99, places=2)),
)
