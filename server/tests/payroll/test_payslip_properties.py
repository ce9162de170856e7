from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID, uuid4

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from shoplark.attendance.hours import WorkInterval, build_work_days
from shoplark.core.date_range import DAY, DateRange
from shoplark.core.time import MINUTE, get_day_start
from shoplark.employees.staff import StaffMember
from shoplark.leave.models import LeaveType
from shoplark.leave.working_days import LeaveDay
from shoplark.payroll.drafts import DraftPayslip, build_earning_line
from shoplark.payroll.earnings import PayInputs, Rate, calculate_earnings
from shoplark.payroll.periods import PayCalendar
from shoplark.payroll.schemas import PayLine

MINOR_UNITS = {"USD": Decimal("0.01"), "JPY": Decimal(1)}
ITEM_SIGNS = [("bonus", 1), ("deduction", -1), ("adjustment", 1), ("adjustment", -1)]
DAY_OFFSETS = st.integers(-3, 31)
UNIT_COUNTS = st.integers(1, 500_000)
# By day offset: hourly rate and salary in minor units, overtime multiplier and leave hours in hundredths.
RATES = st.dictionaries(
    DAY_OFFSETS,
    st.tuples(
        UNIT_COUNTS | st.just(0), st.just(0) | UNIT_COUNTS, st.integers(100, 300), st.integers(0, 1200)
    ),
    min_size=1,
    max_size=3,
)
LEAVE_DAYS = st.builds(LeaveDay, st.sampled_from(LeaveType), st.sampled_from([Decimal("0.5"), Decimal(1)]))
# By day offset: the start after local midnight and the length, in minutes.
WORK = st.dictionaries(
    st.integers(0, 13), st.tuples(st.integers(0, 1320), st.integers(200, 960)), min_size=2, max_size=8
)
seeded = settings(
    derandomize=True, deadline=None, max_examples=40, suppress_health_check=[HealthCheck.too_slow]
)


@st.composite
def draw_payslip(draw):
    """Return a draft payslip and the number of distinct minutes that were clocked."""
    timezone, currency = draw(st.timezones()), draw(st.sampled_from(sorted(MINOR_UNITS)))
    unit = MINOR_UNITS[currency]
    calendar = PayCalendar(draw(st.sampled_from([None, date(2027, 1, 4)])), [])
    period = calendar.get_period(draw(st.dates(date(2027, 1, 1), date(2028, 12, 31))))
    first_date, last_date = period.dates.first, period.dates.last

    intervals, clocked_minutes = [], set()
    for day_offset, (start_minute, length) in draw(WORK).items():
        start = get_day_start(last_date - day_offset * DAY, timezone) + start_minute * MINUTE
        intervals.append(WorkInterval(start, start + length * MINUTE, UUID(int=day_offset % 2)))
        clocked_minutes.update(range(int(start.timestamp()), int(start.timestamp()) + length * 60, 60))
    inputs = PayInputs(
        employments=[
            DateRange(first_date + draw(DAY_OFFSETS) * DAY, last_date - draw(st.integers(-3, 5)) * DAY)
        ],
        work_weekdays=draw(st.sets(st.integers(1, 7), min_size=1)),
        rates=[
            Rate(
                first_date + offset * DAY,
                hourly * unit,
                salary * unit,
                Decimal(multiplier) / 100,
                Decimal(hours) / 100,
            )
            for offset, (hourly, salary, multiplier, hours) in sorted(draw(RATES).items())
        ],
        work_days=build_work_days(intervals, [], timezone),
        leave_days=draw(st.dictionaries(st.dates(first_date, last_date), LEAVE_DAYS, max_size=6)),
    )
    earnings = calculate_earnings(inputs, period, currency)
    lines = [build_earning_line(earning, period.dates, currency) for earning in earnings]
    for kind, sign in draw(st.lists(st.sampled_from(ITEM_SIGNS), max_size=3)):
        lines.append(PayLine(kind=kind, amount=sign * draw(UNIT_COUNTS) * unit))
    person = StaffMember(uuid4(), uuid4(), "Ana Ruiz", False, None, True, 0, sorted(inputs.work_weekdays))
    return DraftPayslip(person, period.dates, inputs, earnings, lines, [], currency), len(clocked_minutes)


def list_earning_lines(draft):
    return [line for line in draft.lines if line.quantity is not None]


@seeded
@given(example=draw_payslip())
def test_regular_and_overtime_minutes_add_up_to_the_clocked_minutes(example):
    draft, clocked_minutes = example

    summary, days = draft.build_summary(uuid4()), draft.list_days()

    assert summary.regular_minutes + summary.overtime_minutes == clocked_minutes
    assert sum(day.regular_minutes + day.overtime_minutes for day in days) == clocked_minutes
    assert all(day.regular_minutes == min(day.regular_minutes + day.overtime_minutes, 480) for day in days)


@seeded
@given(example=draw_payslip())
def test_lines_and_subtotals_add_up_to_net(example):
    draft, _ = example

    summary = draft.build_summary(uuid4())

    assert summary.net == sum(line.amount for line in draft.lines)
    assert summary.net == summary.base + summary.overtime + summary.additions - summary.deductions


@seeded
@given(example=draw_payslip())
def test_days_add_up_to_the_earnings(example):
    draft, _ = example

    assert (
        sum(day.amount for day in draft.list_days())
        == sum(line.amount for line in list_earning_lines(draft))
        >= 0
    )


@seeded
@given(example=draw_payslip())
def test_each_earning_equals_the_arithmetic_that_it_shows(example):
    draft, _ = example
    lines = list_earning_lines(draft)

    exact_amounts = [line.quantity * line.rate * line.multiplier / line.divisor for line in lines]

    assert [line.amount for line in lines] == [
        amount.quantize(MINOR_UNITS[draft.currency], ROUND_HALF_UP) for amount in exact_amounts
    ]
