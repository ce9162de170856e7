"""One store's day, by payment method and by cashier."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.cash_drawers.schemas import CashierTotals, DaySummaryQuery, DaySummaryResponse, DayTotals
from shoplark.companies.stores import get_store
from shoplark.core.date_range import DateRange
from shoplark.core.pagination import AnySelect
from shoplark.core.permissions import Member
from shoplark.employees.staff import list_staff
from shoplark.sales.income import SalesFilter, select_payments_by_method
from shoplark.sales.models import Refund, Sale, SaleLine


def list_sum_statements(sales_filter: SalesFilter) -> list[AnySelect]:
    """Each statement selects a user's id, and then sums that are named after fields of `DayTotals`."""
    is_completed = sales_filter.match_completed_sales()
    return [
        select(
            Sale.cashier_id,
            func.count().label("sale_count"),
            func.sum(Sale.total).label("sales"),
            func.sum(Sale.tax).label("tax"),
        ).where(is_completed),
        select(Sale.cashier_id, func.sum(SaleLine.discount).label("discounts")).where(
            is_completed, SaleLine.sale_id == Sale.id
        ),
        select(Sale.cashier_id, func.count().label("void_count"), func.sum(Sale.total).label("voids")).where(
            sales_filter.match_rows(Sale), Sale.voided_at.is_not(None)
        ),
        select(
            Refund.author_id,
            func.count().label("refund_count"),
            func.sum(Refund.total).label("refunds"),
            func.sum(-Refund.tax).label("tax"),
        ).where(sales_filter.match_rows(Refund)),
    ]


async def build_day_summary(
    session: AsyncSession, member: Member, query: DaySummaryQuery
) -> DaySummaryResponse:
    await get_store(session, member, query.store_id)
    sales_filter = SalesFilter(
        member.company_id, query.store_id, *DateRange(query.date, query.date).get_time_range(member.timezone)
    )
    sums_by_user: defaultdict[UUID | None, defaultdict[str, Any]] = defaultdict(lambda: defaultdict(int))
    for statement in list_sum_statements(sales_filter):
        for row in await session.execute(statement.group_by(statement.selected_columns[0])):
            for name, value in zip(row._fields[1:], row[1:], strict=True):
                sums_by_user[row[0]][name] += value

    names: dict[UUID | None, str] = {
        person.user_id: person.full_name for person in await list_staff(session, member.company_id)
    }
    cashiers = [
        CashierTotals(cashier_id=user_id, cashier_name=names.get(user_id), **sums)
        for user_id, sums in sums_by_user.items()
    ]
    totals = {name: sum(getattr(cashier, name) for cashier in cashiers) for name in DayTotals.model_fields}
    payments = await session.execute(select_payments_by_method(sales_filter).order_by("method"))
    return DaySummaryResponse(
        **totals,
        total=totals["sales"] - totals["refunds"],
        payments=payments.all(),
        cashiers=sorted(cashiers, key=lambda cashier: -cashier.sales),
    )
