"""Requests for statements, bills and reports. `dates` is the query of a range, from `build_dates`."""

import csv
import io
from decimal import Decimal
from uuid import uuid4

from tests.support.api import check_no_content, get_json, read_json

# Before the tokens of any test run were issued, so `set_time` can stop the clock here. Noon in New York.
MID_MARCH = "2025-03-14T12:00:00-04:00"


def build_dates(first, last=None):
    return {"from": str(first), "to": str(last or first)}


MARCH = build_dates("2025-03-01", "2025-03-31")


def select_fields(item, *names):
    return tuple(item[name] for name in names)


def sum_field(items, name):
    return sum(Decimal(item[name]) for item in items)


async def list_all_items(client, path, **params):
    page = await get_json(client, path, **params)
    items = page["items"]
    while page["nextCursor"]:
        page = await get_json(client, path, **params, cursor=page["nextCursor"])
        items += page["items"]
    return items


async def get_statement(client, dates=MARCH, **params):
    return await get_json(client, "/statements", **dates, **params)


async def list_entries(client, kind, dates=MARCH, **params):
    return await list_all_items(client, "/statements/entries", kind=kind, **dates, **params)


async def request_payable(client, **overrides):
    request = {"id": str(uuid4()), "supplier": "City Power", "amount": "100.00", "dueDate": "2025-03-31"}
    return await client.post("/payables", json=request | overrides)


async def create_payable(client, **overrides):
    return read_json(await request_payable(client, **overrides))


async def get_payable(client, payable):
    return await get_json(client, f"/payables/{payable['id']}")


async def request_payment(client, payable, **fields):
    return await client.post(f"/payables/{payable['id']}/payments", json={"id": str(uuid4())} | fields)


async def pay_payable(client, payable, **fields):
    return read_json(await request_payment(client, payable, **fields))


async def record_work(shop, client, day, hour_count):
    """Pay `client` 10.00 an hour, and add `hour_count` hours of work from 12:00 UTC on `day`."""
    await shop.set_pay_rate(client, "2025-01-01", hourlyRate="10.00")
    request = {
        "id": str(uuid4()),
        "employeeId": (await shop.get_employee(client))["id"],
        "start": f"{day}T12:00:00Z",
        "end": f"{day}T{12 + hour_count}:00:00Z",
        "reason": "Forgot to clock in",
    }
    check_no_content(await shop.owner.post("/clock-corrections", json=request))


async def finalize_payroll(shop, period_start):
    run = read_json(await shop.owner.post("/payroll-runs", json={"periodStart": period_start}))
    read_json(await shop.owner.post(f"/payroll-runs/{run['id']}/finalize"))


async def request_report(client, report_type, dates=MARCH, **fields):
    return await client.post("/reports", json={"type": report_type} | dates | fields)


def parse_report(response):
    assert response.is_success, response.text
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"), newline=""), strict=True))


async def read_report(client, report_type, dates=MARCH, **fields):
    return parse_report(await request_report(client, report_type, dates, **fields))
