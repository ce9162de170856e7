"""Books a sale that the online channel has already been paid for."""

from datetime import datetime
from decimal import ROUND_CEILING, Decimal
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.catalog.service import get_product_snapshots
from shoplark.catalog.tax import treat_as_included
from shoplark.companies.models import Company
from shoplark.core.errors import InvalidInputError
from shoplark.core.money import allocate_amount, round_money
from shoplark.core.schemas import MAX_QTY
from shoplark.inventory.models import MoveKind
from shoplark.inventory.service import apply_moves
from shoplark.live.service import EventType
from shoplark.sales.models import PaidStatus, PaymentMethod, SaleChannel
from shoplark.sales.schemas import SaleContent, SaleLineRequest
from shoplark.sales.service import (
    Products,
    build_line_rows,
    build_payment_rows,
    build_sale_moves,
    build_sale_row,
    insert_sale,
    publish_sale_event,
)
from shoplark.sales.totals import check_storable


def divide_total(
    total: Decimal, qtys: dict[UUID, int], products: Products, currency: str
) -> list[SaleLineRequest]:
    """Return lines that share `total` by list price. The difference from the list price is a discount."""
    list_totals = [products[product_id].price * qty for product_id, qty in qtys.items()]
    lines = []
    for (product_id, qty), share in zip(
        qtys.items(), allocate_amount(total, list_totals, currency), strict=True
    ):
        # A discount cannot be negative, so a share above the list price raises the unit price.
        unit_price = max(products[product_id].price, round_money(share / qty, currency, ROUND_CEILING))
        check_storable(unit_price * qty)
        lines.append(
            SaleLineRequest(
                product_id=product_id,
                qty=qty,
                unit_price=unit_price,
                discount=unit_price * qty - share,
                tax_rate=treat_as_included(products[product_id].tax_rate),
            )
        )
    return lines


async def create_online_sale(
    session: AsyncSession,
    company: Company,
    *,
    store_id: UUID,
    activity_id: UUID,
    external_ref: str,
    qtys: dict[UUID, int],
    total: Decimal,
    at: datetime,
) -> UUID | None:
    """Return the id of the new, receivable sale, or None if `external_ref` is already booked."""
    if max(qtys.values()) > MAX_QTY:
        message = f"An order can hold at most {MAX_QTY:,} units of one product."
        raise InvalidInputError("qty_too_large", message, field="qty")
    products = await get_product_snapshots(session, company.id, qtys)
    content = SaleContent(
        id=uuid4(), store_id=store_id, lines=divide_total(total, qtys, products, company.currency)
    )
    line_rows = build_line_rows(content, products, company.currency, at)
    sale_row = build_sale_row(content, line_rows, company.id, at) | {
        "channel": SaleChannel.online,
        "payment": PaymentMethod.online,
        "paid_status": PaidStatus.receivable,
        "activity_id": activity_id,
        "external_ref": external_ref,
    }
    payment_rows = build_payment_rows(
        content, [{"method": PaymentMethod.online, "amount": total}], company.id, at
    )
    sale = await insert_sale(session, sale_row, line_rows, payment_rows)
    if sale is None:
        return None
    await apply_moves(
        session, build_sale_moves(content, products, sale, MoveKind.online), allow_negative=True
    )
    publish_sale_event(session, EventType.sale_created, sale)
    return content.id
