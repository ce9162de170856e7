"""Arranges pay and payroll runs. `request_*` returns the response; the rest fail on a refusal."""

from uuid import uuid4

from tests.support.api import check_no_content, get_json, read_json
from tests.support.staff_time import get_employee_id

JANUARY, FEBRUARY, MARCH, APRIL = (f"2027-{month:02}-01" for month in range(1, 5))


async def set_pay(shop, client, *, start_date=JANUARY, **terms):
    await shop.update_employee(client, startDate=start_date)
    await shop.set_pay_rate(client, start_date, **terms)


async def request_run(shop, period_start):
    return await shop.owner.post("/payroll-runs", json={"periodStart": period_start})


async def open_run(shop, period_start):
    return read_json(await request_run(shop, period_start))


async def request_finalization(shop, run, **fields):
    return await shop.owner.post(f"/payroll-runs/{run['id']}/finalize", json=fields)


async def finalize_period(shop, period_start):
    return read_json(await request_finalization(shop, await open_run(shop, period_start)))


def build_payslip_path(run, client):
    return f"/payroll-runs/{run['id']}/payslips/{get_employee_id(client)}"


async def get_payslip(shop, run, client):
    return await get_json(shop.owner, build_payslip_path(run, client))


async def preview_payslip(shop, client, period_start):
    return await get_payslip(shop, await open_run(shop, period_start), client)


def list_line_amounts(payslip):
    return [(line["kind"], line["amount"]) for line in payslip["lines"]]


async def preview_lines(shop, client, period_start):
    return list_line_amounts(await preview_payslip(shop, client, period_start))


async def request_pay_item(shop, run, client, **fields):
    request = {
        "id": str(uuid4()),
        "employeeId": get_employee_id(client),
        "kind": "bonus",
        "label": "Stocktake",
        "amount": "25.00",
    }
    return await shop.owner.post(f"/payroll-runs/{run['id']}/items", json=request | fields)


async def add_pay_item(shop, run, client, **fields):
    check_no_content(await request_pay_item(shop, run, client, **fields))


async def get_wages(shop, first_date, last_date, **params):
    return (await get_json(shop.owner, "/wages", **{"from": first_date, "to": last_date}, **params))["wages"]
