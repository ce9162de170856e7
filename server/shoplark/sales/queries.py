"""Reads sales with the fields that the member's role may see."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, FromClause, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.companies.models import Store
from shoplark.core.compiled_query import (
    CompiledQuery,
)
from shoplark.core.errors import NotFoundError, WrongCompanyError
from shoplark.core.pagination import AnyRow, AnySelect
from shoplark.core.permissions import Member, Permission
from shoplark.core.time import get_current_time, is_same_local_day
from shoplark.employees.people import select_person_name
from shoplark.sales.models import (
    Refund,
    RefundLine,
    Sale,
    SaleChannel,
    SaleLine,
    SalePayment,
    SaleStatus,
)
from shoplark.sales.schemas import SaleResponse

Fields = dict[str, Any]


def select_sales(sales: FromClause) -> AnySelect:
    """Select `sales`, which has the columns of `Sale`, with the names of its store and people."""
    return select(
        sales,
        Store.name.label("store_name"),
        Store.warehouse_id,
        select_person_name(sales.c.company_id, sales.c.cashier_id).label("cashier_name"),
        select_person_name(sales.c.company_id, sales.c.sender_id).label("sender_name"),
        select_person_name(sales.c.company_id, sales.c.voided_by_id).label("voided_by_name"),
    ).join_from(sales, Store, Store.id == sales.c.store_id)


SELECT_SALES = select_sales(Sale.__table__)
SELECT_SALE_BY_ID = SELECT_SALES.where(Sale.id == bindparam("sale_id"))
SELECT_PARTS_BY_MODEL = {
    model: CompiledQuery(
        select(model.__table__)
        .where(model.sale_id == any_(bindparam("sale_ids", type_=ARRAY(Uuid))))
        .order_by(model.position)
    )
    for model in (SaleLine, SalePayment, RefundLine)
}


async def find_sale_row(session: AsyncSession, sale_id: UUID) -> AnyRow | None:
    """Return the `SELECT_SALES` row of `sale_id`, whichever company it belongs to."""
    return (await session.execute(SELECT_SALE_BY_ID, {"sale_id": sale_id})).one_or_none()


async def get_sale(session: AsyncSession, member: Member, sale_id: UUID) -> SaleResponse:
    sale = await find_sale_row(session, sale_id)
    if sale is None:
        raise NotFoundError("sale_not_found", "That sale doesn’t exist.")
    if sale.company_id != member.company_id:
        raise WrongCompanyError
    member.check_store_access(sale.store_id)
    [fields] = await load_sale_fields(session, member, [sale])
    return SaleResponse.model_validate(fields)


async def load_sale_fields(session: AsyncSession, member: Member, sales: Sequence[AnyRow]) -> list[Fields]:
    """Return the `SaleResponse` fields of each `SELECT_SALES` row, in a constant number of queries."""
    sale_ids = [sale.id for sale in sales]
    lines = await load_sale_parts(session, SaleLine, sale_ids)
    payments = await load_sale_parts(session, SalePayment, sale_ids)
    refunds = await load_refunds(session, member, [sale.id for sale in sales if sale.has_refunds])
    return [
        build_sale_fields(member, sale, lines[sale.id], payments[sale.id]) | {"refunds": refunds[sale.id]}
        for sale in sales
    ]


async def load_refunds(
    session: AsyncSession, member: Member, sale_ids: list[UUID]
) -> dict[UUID, list[Fields]]:
    refunds_by_sale_id: dict[UUID, list[Fields]] = defaultdict(list)
    if not sale_ids:
        return refunds_by_sale_id
    author_name = select_person_name(Refund.company_id, Refund.author_id).label("author_name")
    refunds = await session.execute(
        select(Refund.__table__, author_name).where(Refund.sale_id.in_(sale_ids)).order_by(Refund.at)
    )
    lines = await load_sale_parts(session, RefundLine, sale_ids)
    hidden_fields = {} if member.has_permission(Permission.view_costs) else {"cost": None}
    for refund in refunds:
        own_lines = [line for line in lines[refund.sale_id] if line["refund_id"] == refund.id]
        refunds_by_sale_id[refund.sale_id].append(refund._asdict() | {"lines": own_lines} | hidden_fields)
    return refunds_by_sale_id


async def load_sale_parts(
    session: AsyncSession, model: type[SaleLine | SalePayment | RefundLine], sale_ids: list[UUID]
) -> dict[UUID, list[Fields]]:
    rows = await SELECT_PARTS_BY_MODEL[model].fetch_rows(session, sale_ids=sale_ids)
    parts_by_sale_id = defaultdict(list)
    for row in rows:
        parts_by_sale_id[row.sale_id].append(row._asdict())
    return parts_by_sale_id


def build_sale_fields(member: Member, sale: AnyRow, lines: list[Fields], payments: list[Fields]) -> Fields:
    can_void = (
        member.has_permission(Permission.void_sales)
        and sale.status is SaleStatus.completed
        and not sale.has_refunds
        and sale.channel is SaleChannel.offline
        and is_same_local_day(sale.at, get_current_time(), member.timezone)
    )
    fields = sale._asdict() | {"lines": lines, "payments": payments, "can_void": can_void}
    if not member.has_permission(Permission.view_costs):
        fields |= {"cost": None, "lines": [line | {"unit_cost": None} for line in lines]}
    return fields
