import asyncio
from uuid import uuid4

import pytest

from shoplark.companies.schemas import CreateCompanyRequest
from tests.support.api import get_json, list_values, read_json, read_refusal
from tests.support.requests import build_company_request
from tests.support.shop import create_shop


async def test_new_company_has_an_owner_and_a_default_store(owner):
    [membership] = (await get_json(owner, "/me"))["memberships"]

    assert membership["company"]["name"] == "Corner Tea"
    assert membership["role"] == "owner"
    assert [store["name"] for store in membership["stores"]] == ["Main store"]


async def test_owner_has_an_employee_row(shop):
    tables = await shop.api.dump_tables()

    assert [employee.membership_id for employee in tables["employees"]] == [tables["memberships"][0].id]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("currency", "ZZZ"),
        ("currency", "DEM"),
        ("timezone", "Mars/Olympus"),
        ("timezone", "America"),
        ("timezone", "../UTC"),
        ("payPeriod", "daily"),
        ("payPeriodAnchorDate", "2025-03-03"),
    ],
)
async def test_create_company_rejects_invalid_field(api, field, value):
    client = await api.sign_up()

    response = await client.post("/companies", json=build_company_request(**{field: value}))

    assert read_refusal(response) == (422, "invalid_input")
    assert list(response.json()["fields"]) == [field]
    assert (await api.dump_tables())["companies"] == []


async def test_concurrent_repeats_create_one_company(api):
    client = await api.sign_up()
    request = build_company_request(id=str(uuid4()))

    responses = await asyncio.gather(*(client.post("/companies", json=request) for _ in range(4)))

    assert {read_json(response)["id"] for response in responses} == {request["id"]}
    assert await list_values(client, "/companies", "id") == [request["id"]]


async def test_id_of_another_users_company_is_a_conflict(owner, other_shop):
    response = await owner.post("/companies", json=build_company_request(id=other_shop.company["id"]))

    assert read_refusal(response) == (409, "id_conflict")


async def test_biweekly_period_starts_on_the_local_monday_by_default(api, set_time):
    set_time("2025-03-16T22:00-04:00")

    shop = await create_shop(api, payPeriod="biweekly")

    assert shop.company["payPeriodAnchorDate"] == "2025-03-10"


@pytest.mark.parametrize(("currency", "expected_digits"), [("usd", 2), ("JPY", 0), ("KWD", 2)])
async def test_currency_has_at_most_two_decimal_places(api, currency, expected_digits):
    shop = await create_shop(api, currency=currency)

    assert shop.company["currencyDigits"] == expected_digits


async def test_company_lists_its_utc_offset_changes(api, set_time):
    set_time("2025-01-15T12:00Z")

    shop = await create_shop(api)

    assert {"since": "2025-03-09T07:00:00Z", "minutes": -240} in shop.company["utcOffsets"]
    assert {"since": "2025-11-02T06:00:00Z", "minutes": -300} in shop.company["utcOffsets"]


async def test_every_offered_time_zone_and_its_currency_are_accepted(owner):
    options = (await get_json(owner, "/locale-options"))["timezones"]

    requests = [
        build_company_request(timezone=option["name"], currency=option["currency"] or "USD")
        for option in options
    ]

    assert len([CreateCompanyRequest.model_validate(request) for request in requests]) > 400


async def test_time_zone_option_lists_its_legacy_name(owner):
    options = (await get_json(owner, "/locale-options"))["timezones"]

    assert [option["name"] for option in options if "Asia/Calcutta" in option["aliases"]] == ["Asia/Kolkata"]
