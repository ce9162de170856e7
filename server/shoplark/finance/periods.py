"""The ranges that a statement is compared with and charted by."""

from datetime import date

from shoplark.core.date_range import DAY, DateRange, get_month, get_year

MAX_DAILY_TREND_DAYS = 62
MAX_MONTHLY_TREND_DAYS = 3 * 366
SINGLE_DAY_TREND_DAYS = 7


def get_previous_range(dates: DateRange, today: date) -> DateRange:
    """Return the month, year or equally long range before `dates`, up to the day that `dates` has reached."""
    if dates == get_month(dates.first):
        previous = get_month(dates.first - DAY)
    elif dates == get_year(dates.first.year):
        previous = get_year(dates.first.year - 1)
    else:
        previous = DateRange(dates.first - dates.count_days() * DAY, dates.first - DAY)
    if dates.first <= today < dates.last:
        return DateRange(previous.first, min(previous.first + (today - dates.first), previous.last))
    return previous


def split_range(dates: DateRange) -> list[DateRange]:
    """Split `dates` into days, months or years, whichever suits a chart."""
    parts = []
    first = dates.first
    while first <= dates.last:
        if dates.count_days() <= MAX_DAILY_TREND_DAYS:
            last = first
        elif dates.count_days() <= MAX_MONTHLY_TREND_DAYS:
            last = get_month(first).last
        else:
            last = get_year(first.year).last
        parts.append(DateRange(first, min(last, dates.last)))
        first = last + DAY
    return parts


def list_trend_ranges(dates: DateRange) -> list[DateRange]:
    """A single day is charted after the days before it."""
    if dates.count_days() == 1:
        return split_range(DateRange(dates.first - (SINGLE_DAY_TREND_DAYS - 1) * DAY, dates.last))
    return split_range(dates)
