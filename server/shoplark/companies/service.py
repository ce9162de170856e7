from datetime import date, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.companies.memberships import add_member, find_membership
from shoplark.companies.models import Company, PayPeriod
from shoplark.companies.schemas import CreateCompanyRequest, CreateStoreRequest
from shoplark.companies.stores import create_store, create_warehouse
from shoplark.core.errors import IdConflictError, InvalidInputError
from shoplark.core.permissions import Role
from shoplark.core.time import get_current_time, get_local_date

DEFAULT_STORE_NAME = "Main store"
DEFAULT_WAREHOUSE_NAME = "Main warehouse"


async def create_company(session: AsyncSession, owner_id: UUID, request: CreateCompanyRequest) -> Company:
    """Create a company with its owner, first store and first warehouse."""
    company_id = request.id or uuid4()
    company: Company | None = await session.scalar(
        insert(Company)
        .values(
            id=company_id,
            name=request.name,
            currency=request.currency,
            timezone=request.timezone,
            pay_period=request.pay_period,
            pay_period_anchor_date=resolve_anchor_date(
                request.pay_period, request.pay_period_anchor_date, request.timezone
            ),
        )
        .on_conflict_do_nothing()
        .returning(Company)
    )
    if company is None:
        membership = await find_membership(session, company_id, owner_id)
        if membership is None or not membership.active:
            raise IdConflictError
        return await session.get_one(Company, company_id)

    warehouse = await create_warehouse(session, company.id, DEFAULT_WAREHOUSE_NAME)
    store_request = CreateStoreRequest(name=DEFAULT_STORE_NAME, warehouse_id=warehouse.id)
    await create_store(session, company.id, store_request)
    await add_member(session, company, owner_id, role=Role.owner, store_id=None)
    return company


async def lock_company(session: AsyncSession, company_id: UUID) -> Company:
    """Serialize the company's rare, multi-row changes. Sales and other inserts are not blocked."""
    return await session.get_one(
        Company, company_id, with_for_update={"key_share": True}, populate_existing=True
    )


def resolve_anchor_date(pay_period: PayPeriod, anchor_date: date | None, timezone_name: str) -> date | None:
    """Return the first day of one biweekly period (by default this week's Monday), or None if monthly."""
    if pay_period is PayPeriod.biweekly:
        today = get_local_date(get_current_time(), ZoneInfo(timezone_name))
        return anchor_date or today - timedelta(days=today.weekday())
    if anchor_date is not None:
        raise InvalidInputError(
            "invalid_input", "Only a two-week pay period has a start date.", field="payPeriodAnchorDate"
        )
    return None
