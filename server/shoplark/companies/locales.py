"""Currency and time zone data. The app gets them from here because Hermes has no such lists."""

from collections import defaultdict
from collections.abc import Mapping
from datetime import UTC, datetime, timedelta
from functools import cache, lru_cache
from importlib import resources
from zoneinfo import ZoneInfo, available_timezones

from babel.core import Locale, get_global
from babel.dates import get_timezone_location
from babel.numbers import get_currency_name, get_currency_symbol, get_territory_currencies

from shoplark.core.schemas import Schema

DISPLAY_LOCALE = "en"
# Every UTC offset in use changes on a quarter hour.
TRANSITION_RESOLUTION = timedelta(minutes=15)


class CurrencyOption(Schema):
    code: str
    name: str
    symbol: str


class TimezoneOption(Schema):
    name: str
    # Other IANA names of the same zone, which a device may report: Asia/Calcutta for Asia/Kolkata.
    aliases: list[str]
    city: str
    country: str
    currency: str | None


class LocaleOptionsResponse(Schema):
    currencies: list[CurrencyOption]
    timezones: list[TimezoneOption]


class UtcOffset(Schema):
    since: datetime
    minutes: int


@cache
def get_timezone_names() -> frozenset[str]:
    # "localtime" and "Factory" are files of the tz database, not places.
    return frozenset(available_timezones() - {"localtime", "Factory"})


@cache
def get_currency_codes() -> frozenset[str]:
    """Return the currencies that are legal tender somewhere today."""
    territories = get_global("territory_currencies")
    return frozenset(code for territory in territories for code in get_territory_currencies(territory))


@cache
def get_locale_options() -> LocaleOptionsResponse:
    currencies = [
        CurrencyOption(
            code=code,
            name=get_currency_name(code, locale=DISPLAY_LOCALE),
            symbol=get_currency_symbol(code, locale=DISPLAY_LOCALE),
        )
        for code in get_currency_codes()
    ]
    return LocaleOptionsResponse(
        currencies=sorted(currencies, key=lambda option: option.name),
        timezones=sorted(list_timezone_options(), key=lambda option: option.city),
    )


def list_timezone_options() -> list[TimezoneOption]:
    cldr_names: Mapping[str, str] = get_global("zone_aliases")
    names_by_cldr_name = defaultdict(list)
    for name in sorted(get_timezone_names()):
        names_by_cldr_name[cldr_names.get(name, name)].append(name)

    options = [TimezoneOption(name="UTC", aliases=["Etc/UTC"], city="UTC", country="World", currency=None)]
    # zone.tab lists each country's zones under their current names.
    for row in resources.files("tzdata").joinpath("zoneinfo/zone.tab").read_text("utf-8").splitlines():
        if row.startswith("#"):
            continue
        territory, _coordinates, name, *_ = row.split("\t")
        options.append(
            TimezoneOption(
                name=name,
                aliases=[alias for alias in names_by_cldr_name[cldr_names.get(name, name)] if alias != name],
                city=get_timezone_location(ZoneInfo(name), DISPLAY_LOCALE, return_city=True),
                country=Locale(DISPLAY_LOCALE).territories[territory],
                currency=next(iter(get_territory_currencies(territory)), None),
            )
        )
    return options


@lru_cache(maxsize=1024)
def list_utc_offsets(timezone_name: str, first_year: int, last_year: int) -> list[UtcOffset]:
    """Return the zone's offset at the start of `first_year` and each change until `last_year` ends."""
    timezone = ZoneInfo(timezone_name)
    instant = datetime(first_year, 1, 1, tzinfo=UTC)
    offsets = [UtcOffset(since=instant, minutes=get_offset_minutes(instant, timezone))]
    while instant.year <= last_year:
        next_day = instant + timedelta(days=1)
        changes_within_day = get_offset_minutes(next_day, timezone) != offsets[-1].minutes
        instant = instant + TRANSITION_RESOLUTION if changes_within_day else next_day
        if (minutes := get_offset_minutes(instant, timezone)) != offsets[-1].minutes:
            offsets.append(UtcOffset(since=instant, minutes=minutes))
    return offsets


def get_offset_minutes(instant: datetime, timezone: ZoneInfo) -> int:
    return (instant.astimezone(timezone).replace(tzinfo=UTC) - instant) // timedelta(minutes=1)
