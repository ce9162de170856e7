"""Changes a company's name, currency, time zone and pay period."""

from sqlalchemy import exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.activities.models import Activity, ActivityStatus
from shoplark.audit.models import AuditAction
from shoplark.cash_drawers.models import CashDrawer, CashMovement
from shoplark.catalog.models import Product
from shoplark.companies.models import Company, PayPeriod
from shoplark.companies.schemas import UpdateCompanyRequest
from shoplark.companies.service import resolve_anchor_date
from shoplark.companies.stores import report_company_change
from shoplark.core.errors import ConflictError
from shoplark.core.money import get_currency_digits
from shoplark.core.permissions import Member
from shoplark.employees.models import PayRate
from shoplark.finance.models import Payable, PayablePayment
from shoplark.payroll.models import PayItem, Payslip
from shoplark.sales.models import Sale

# The amounts that a company can have entered before its first sale.
AMOUNT_COLUMNS = [
    Product.price,
    Product.cost,
    PayRate.hourly_rate,
    PayRate.monthly_salary,
    PayItem.amount,
    Payable.amount,
    PayablePayment.amount,
    Activity.price,
    CashDrawer.opening_balance,
    CashDrawer.counted,
    CashMovement.amount,
]


async def update_company(session: AsyncSession, member: Member, request: UpdateCompanyRequest) -> Company:
    # FOR UPDATE waits for the sales in progress, whose foreign keys share-lock this row.
    company = await session.get_one(Company, member.company_id, with_for_update=True)
    if request.currency not in (None, company.currency):
        await check_currency_can_change(session, company, request.currency)

    pay_period = request.pay_period or company.pay_period
    kept_anchor_date = company.pay_period_anchor_date if pay_period is PayPeriod.biweekly else None
    for name in request.model_fields_set:
        setattr(company, name, getattr(request, name))
    company.pay_period_anchor_date = resolve_anchor_date(
        pay_period, request.pay_period_anchor_date or kept_anchor_date, company.timezone
    )
    report_company_change(session, member, AuditAction.company_changed, company.id)
    return company


async def check_currency_can_change(session: AsyncSession, company: Company, currency: str) -> None:
    if await session.scalar(select(exists().where(Sale.company_id == company.id))):
        raise ConflictError(
            "currency_fixed", "The currency can’t change once there are sales.", field="currency"
        )
    if await session.scalar(select(exists().where(Payslip.company_id == company.id))):
        raise ConflictError(
            "currency_fixed", "The currency can’t change once there are payslips.", field="currency"
        )
    # An order's total carries no currency, and an order can arrive after its activity has ended.
    is_published = (Activity.company_id == company.id) & (Activity.status != ActivityStatus.draft)
    if await session.scalar(select(exists().where(is_published))):
        message = "The currency can’t change once an activity has been published."
        raise ConflictError("currency_fixed", message, field="currency")
    digits = get_currency_digits(currency)
    fractions_exist = [
        exists().where(column.class_.company_id == company.id, column != func.round(column, digits))
        for column in AMOUNT_COLUMNS
    ]
    if await session.scalar(select(or_(*fractions_exist))):
        message = f"{currency} has no cents. Change your prices, costs, pay and bills to whole amounts first."
        raise ConflictError("amounts_have_decimals", message, field="currency")
