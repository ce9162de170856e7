"""Gives the demo company its monthly bills, most of them paid."""

from uuid import uuid4, uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.core.date_range import DAY, DateRange
from shoplark.core.permissions import Member
from shoplark.finance.models import Payable
from shoplark.finance.payables import add_payment, create_payable
from shoplark.finance.schemas import CreatePayablePaymentRequest, CreatePayableRequest

# By day of the month: the supplier, kind, amount and note.
MONTHLY_BILLS = {
    1: ("Market Street Properties", "expense", "650.00", "Rent"),
    6: ("Highland Leaf Imports", "stock", "1480.00", "Loose leaf order"),
    14: ("Daybreak Bakery", "stock", "620.00", None),
    20: ("City Power and Water", "expense", "184.60", None),
    27: ("Paper Crane Packaging", "expense", "96.40", "Cups and lids"),
}
DAYS_UNTIL_DUE = 14
DAYS_UNTIL_PAID = 22


async def record_demo_bills(session: AsyncSession, owner: Member, dates: DateRange) -> None:
    for day in dates.list_dates():
        bill_id = uuid5(owner.company_id, f"bill {day}")
        if day.day not in MONTHLY_BILLS or await session.get(Payable, bill_id) is not None:
            continue
        supplier, kind, amount, note = MONTHLY_BILLS[day.day]
        await create_payable(
            session,
            owner,
            CreatePayableRequest(
                id=bill_id,
                supplier=supplier,
                kind=kind,
                amount=amount,
                note=note,
                bill_date=day,
                due_date=day + DAYS_UNTIL_DUE * DAY,
            ),
        )
        if (paid_date := day + DAYS_UNTIL_PAID * DAY) in dates:
            await add_payment(
                session, owner, bill_id, CreatePayablePaymentRequest(id=uuid4(), date=paid_date)
            )
