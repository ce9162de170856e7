"""The cost of staff by date and store, for the dashboard, the schedule and the statement."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.attendance.hours import WorkDay, WorkInterval, build_work_days
from shoplark.attendance.time_records import load_time_records, map_work_days
from shoplark.companies.models import Membership
from shoplark.core.date_range import DateRange
from shoplark.core.money import allocate_amount
from shoplark.core.permissions import Member
from shoplark.employees.models import Employee
from shoplark.employees.staff import StaffMember, list_staff
from shoplark.payroll.earnings import PayInputs, calculate_earnings, split_pay_by_date
from shoplark.payroll.inputs import find_first_pay_date, load_pay_calendar, load_pay_inputs
from shoplark.payroll.models import PayItem, WageEntry
from shoplark.payroll.periods import PayrollPeriod
from shoplark.scheduling.models import Shift
from shoplark.scheduling.queries import load_shift_times, match_store_week


class WageLedger:
    """Net pay by date and store."""

    def __init__(self, currency: str) -> None:
        self.currency = currency
        self.amounts: defaultdict[tuple[date, UUID | None], Decimal] = defaultdict(Decimal)

    def add_pay(
        self, person: StaffMember, work_days: Mapping[date, WorkDay], pay_by_date: Mapping[date, Decimal]
    ) -> None:
        """Divide each date's pay between stores by clocked time. Without any, it goes to the person's own."""
        for day, amount in pay_by_date.items():
            minutes_by_store = work_days[day].clocked_minutes_by_store if day in work_days else {}
            if len(minutes_by_store) > 1:
                shares = allocate_amount(amount, list(map(Decimal, minutes_by_store.values())), self.currency)
                for store_id, share in zip(minutes_by_store, shares, strict=True):
                    self.amounts[day, store_id] += share
            else:
                self.amounts[day, next(iter(minutes_by_store), person.store_id)] += amount

    def add_periods(
        self,
        staff: Sequence[StaffMember],
        inputs_by_employee: Mapping[UUID, PayInputs],
        periods: Sequence[PayrollPeriod],
    ) -> None:
        for person in staff:
            inputs = inputs_by_employee[person.id]
            for period in periods:
                earnings = calculate_earnings(inputs, period, self.currency)
                self.add_pay(person, inputs.work_days, split_pay_by_date(earnings, self.currency))

    def sum_wages(self, dates: DateRange, store_id: UUID | None) -> Decimal:
        """Return the wages of one store, or of the whole company if `store_id` is None."""
        amounts = (
            amount
            for (day, entry_store_id), amount in self.amounts.items()
            if day in dates and store_id in (None, entry_store_id)
        )
        return sum(amounts, Decimal(0))


async def add_pay_items(
    session: AsyncSession, ledger: WageLedger, company_id: UUID, dates: DateRange
) -> None:
    rows = await session.execute(
        select(PayItem.date, Membership.store_id, PayItem.amount).where(
            PayItem.company_id == company_id,
            PayItem.date.between(dates.first, dates.last),
            Employee.id == PayItem.employee_id,
            Membership.id == Employee.membership_id,
        )
    )
    for day, store_id, amount in rows:
        ledger.amounts[day, store_id] += amount


async def list_open_periods(session: AsyncSession, member: Member, dates: DateRange) -> list[PayrollPeriod]:
    """Return the periods that touch `dates` and are not final, each from its first date until today."""
    today = member.get_today()
    calendar = await load_pay_calendar(session, member.company_id)
    first_period = calendar.get_period(await find_first_pay_date(session, member.company_id))
    elapsed_dates = DateRange(max(dates.first, first_period.dates.first), min(dates.last, today))
    return [
        period._replace(dates=DateRange(period.dates.first, min(period.dates.last, today)))
        for period in calendar.list_periods(elapsed_dates)
        if period not in calendar.final_periods
    ]


async def load_wage_ledger(session: AsyncSession, member: Member, dates: DateRange) -> WageLedger:
    """Return a ledger that covers `dates`: what final runs paid, or else what has been earned until now."""
    ledger = WageLedger(member.currency)
    if open_periods := await list_open_periods(session, member, dates):
        open_dates = DateRange(open_periods[0].dates.first, open_periods[-1].dates.last)
        staff = await list_staff(session, member.company_id)
        records = await load_time_records(
            session, [person.id for person in staff], open_dates, member.timezone, counts_running_time=True
        )
        ledger.add_periods(
            staff,
            await load_pay_inputs(session, staff, map_work_days(records), open_dates, member.timezone),
            open_periods,
        )
        await add_pay_items(session, ledger, member.company_id, open_dates)

    entries = await session.execute(
        select(WageEntry.date, WageEntry.store_id, WageEntry.amount).where(
            WageEntry.company_id == member.company_id, WageEntry.date.between(dates.first, dates.last)
        )
    )
    for day, store_id, amount in entries:
        # A run that was finalized after the calendar was read has been counted above.
        if not any(day in period.dates for period in open_periods):
            ledger.amounts[day, store_id] += amount
    return ledger


async def sum_planned_wages(
    session: AsyncSession, member: Member, week: DateRange, store_id: UUID
) -> Decimal:
    """Return the store's wages if everyone works exactly their shifts of `week`, drafts included."""
    scheduled_ids = select(Shift.employee_id).where(
        Shift.company_id == member.company_id, match_store_week(store_id, week, member.timezone)
    )
    staff = await list_staff(
        session, member.company_id, (Membership.store_id == store_id) | Employee.id.in_(scheduled_ids)
    )
    shifts = await load_shift_times(
        session, [person.id for person in staff], week.match_instants(Shift.start, member.timezone)
    )
    work_days = {
        person.id: build_work_days(
            [WorkInterval(shift.start, shift.end, shift.store_id) for shift in shifts[person.id]],
            shifts[person.id],
            member.timezone,
        )
        for person in staff
    }
    calendar = await load_pay_calendar(session, member.company_id)
    ledger = WageLedger(member.currency)
    ledger.add_periods(
        staff,
        await load_pay_inputs(session, staff, work_days, week, member.timezone),
        calendar.list_periods(week),
    )
    return ledger.sum_wages(week, store_id)
