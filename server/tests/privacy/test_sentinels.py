"""Searches every route, live event and column for the values of one person."""

from uuid import UUID

import pytest

from shoplark.privacy.retention import erase_due_companies
from tests.privacy.columns import PERSONAL_COLUMNS
from tests.privacy.scanning import find_sentinels, read_every_column, read_every_route, record_live_events
from tests.privacy.sentinel_person import use_every_feature
from tests.support.activities import connect_channel
from tests.support.privacy import (
    cancel_deletion,
    erase_open_request,
    read_archive,
    schedule_company_deletion,
    submit_deletion,
)

# Erasure changes no row of these.
LEDGER_TABLES = [
    "cash_drawers",
    "cash_movements",
    "pay_rates",
    "payables",
    "payslips",
    "refunds",
    "sale_lines",
    "sale_payments",
    "sales",
    "stock_levels",
    "stock_moves",
    "wage_entries",
    "work_periods",
]


@pytest.fixture
async def person(shop, other_shop, provider):
    return await use_every_feature(shop, other_shop, provider)


@pytest.fixture
async def readers(shop, other_shop):
    """Both owners and the online channel, who between them may call every route."""
    return [shop.owner, other_shop.owner, await connect_channel(shop)]


async def erase_person(person, *shops):
    await submit_deletion(person)
    for shop in shops:
        await erase_open_request(shop)


async def test_no_route_shows_a_sentinel_after_the_request(api, person, readers, manager, cashier):
    await submit_deletion(person)

    contents = await read_every_route(api, [*readers, manager, cashier])

    assert find_sentinels(person.sentinels, contents) == {}


async def test_every_route_shows_the_same_sentinels_after_cancelling(api, person, readers):
    expected_sentinels = find_sentinels(person.sentinels, await read_every_route(api, readers))
    await submit_deletion(person)

    await cancel_deletion(person)

    visible_names = set().union(*expected_sentinels.values())
    assert visible_names >= {"changed_name", "email", "phone", "id_number", "photo", "reject_reason"}
    assert visible_names >= {
        "device_id",
        "leave_reason",
        "leave_reject_reason",
        "paid_item_label",
        "draft_item_label",
    }
    assert find_sentinels(person.sentinels, await read_every_route(api, readers)) == expected_sentinels


async def test_no_route_shows_a_sentinel_after_erasure(api, shop, other_shop, person, readers):
    await erase_person(person, shop, other_shop)

    assert find_sentinels(person.sentinels, await read_every_route(api, readers)) == {}


async def test_no_live_event_ever_holds_a_sentinel(settings, shop, other_shop, provider):
    async with record_live_events(settings) as payloads:
        person = await use_every_feature(shop, other_shop, provider)
        await erase_person(person, shop, other_shop)

    assert any("sale.created" in payload for payload in payloads)
    assert find_sentinels(person.sentinels, {payload: payload.encode() for payload in payloads}) == {}


async def test_sentinels_are_stored_in_exactly_the_personal_columns(api, settings, person):
    contents = await read_every_column(api, settings)

    assert find_sentinels(person.sentinels, contents).keys() == PERSONAL_COLUMNS


async def test_export_holds_every_stored_sentinel_except_derived_values(api, settings, person):
    stored_sentinels = find_sentinels(person.sentinels, await read_every_column(api, settings))
    await submit_deletion(person)

    exported_sentinels = find_sentinels(person.sentinels, read_archive(await person.get("/me/data/export")))

    missing_names = set().union(*stored_sentinels.values()).difference(*exported_sentinels.values())
    assert missing_names == {"password_hash", "reset_code_hash", "thumbnail"}


async def test_no_column_holds_a_sentinel_after_erasure(api, settings, shop, other_shop, person):
    await erase_person(person, shop, other_shop)

    assert find_sentinels(person.sentinels, await read_every_column(api, settings)) == {}


async def test_erasure_changes_no_ledger_row_or_total(api, shop, other_shop, person):
    expected_tables = await api.dump_tables()
    expected_total = (await shop.get_dashboard())["salesTotal"]

    await erase_person(person, shop, other_shop)

    tables = await api.dump_tables()
    assert [name for name in LEDGER_TABLES if not tables[name] or tables[name] != expected_tables[name]] == []
    assert (await shop.get_dashboard())["salesTotal"] == expected_total != "0.00"


@pytest.mark.usefixtures("person", "readers")
@pytest.mark.parametrize("shop_index", [0, 1])
async def test_company_erasure_removes_its_rows_and_no_others(
    api, shop, other_shop, job_context, advance_time, shop_index
):
    deleted_shop = [shop, other_shop][shop_index]
    company_id = UUID(deleted_shop.company["id"])
    await schedule_company_deletion(deleted_shop)
    tables = await api.dump_tables()
    advance_time(days=31)

    await erase_due_companies(job_context)

    expected_tables = {name: [row for row in rows if company_id not in row] for name, rows in tables.items()}
    assert await api.dump_tables() == expected_tables != tables
