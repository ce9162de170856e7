"""Arranges shifts, leave and clocked time. `request_*` returns the response; the rest fail on a refusal."""

from uuid import uuid4

from shoplark.core.time import get_current_time
from tests.support.api import PASSWORD, check_no_content, get_json, list_items, list_values, read_json
from tests.support.fixed_date import format_instant, parse_interval


def get_employee_id(client):
    return client.employee_path.rpartition("/")[2]


async def list_notification_kinds(client):
    return sorted(await list_values(client, "/notifications", "kind"))


async def open_deletion_request(client):
    read_json(await client.post("/deletion-requests", json={"password": PASSWORD}))


async def request_erasure(shop):
    [request] = await list_items(shop.owner, "/deletion-requests")
    return await shop.owner.post(f"/deletion-requests/{request['id']}/erase")


async def erase_member(shop, client):
    await open_deletion_request(client)
    read_json(await request_erasure(shop))


async def request_leave(client, first_date, last_date=None, **fields):
    return await client.post(
        "/leave", json={"type": "annual", "from": first_date, "to": last_date or first_date} | fields
    )


async def create_leave(client, *dates, **fields):
    return read_json(await request_leave(client, *dates, **fields))


async def request_leave_action(client, leave, action, **fields):
    return await client.post(f"/leave/{leave['id']}/{action}", json=fields)


async def create_approved_leave(shop, client, *dates, **fields):
    leave = await create_leave(client, *dates, **{"type": "sick"} | fields)
    return read_json(await request_leave_action(shop.owner, leave, "approve"))


async def request_shift(shop, client, interval, *, scheduler=None, store=None, **fields):
    request = {"storeId": (store or shop.store)["id"], "employeeId": get_employee_id(client)}
    return await (scheduler or shop.owner).post("/shifts", json=request | parse_interval(interval) | fields)


async def create_shift(shop, client, interval, **options):
    return read_json(await request_shift(shop, client, interval, **options))


def build_store_week(store, week_start):
    return {"storeId": store["id"], "weekStart": week_start}


async def get_schedule(shop, week_start, *, client=None):
    return await get_json(client or shop.owner, "/schedule", **build_store_week(shop.store, week_start))


async def publish_week(shop, week_start, *, store=None):
    return read_json(
        await shop.owner.post("/schedule/publish", json=build_store_week(store or shop.store, week_start))
    )


async def publish_shift(shop, client, interval, *, store=None, **fields):
    shift = await create_shift(shop, client, interval, store=store, **fields)
    await publish_week(shop, interval.split()[0], store=store)
    return shift


async def request_clock_event(shop, client, kind, *, store=None, **fields):
    request = {
        "id": str(uuid4()),
        "storeId": (store or shop.store)["id"],
        "kind": kind,
        "deviceId": "tablet-1",
    }
    return await client.post("/clock-events", json=request | fields)


async def create_clock_event(shop, client, kind, **options):
    return read_json(await request_clock_event(shop, client, kind, **options))


def build_queued_fields(instant):
    return {"isQueued": True, "occurredAt": instant, "sentAt": get_current_time().isoformat()}


async def sync_clock_event(shop, client, kind, wall_time, **options):
    return await create_clock_event(
        shop, client, kind, **build_queued_fields(format_instant(wall_time)) | options
    )


async def sync_work(shop, client, interval, **options):
    """Send the queued clock-in and clock-out of `interval`, in the time zone that `shop` was created with."""
    times = parse_interval(interval, shop.company["timezone"])
    for kind, instant in (("in", times["start"]), ("out", times["end"])):
        await create_clock_event(shop, client, kind, **build_queued_fields(instant), **options)


async def request_correction(author, client, interval=None, **fields):
    request = {"id": str(uuid4()), "employeeId": get_employee_id(client), "reason": "Forgot to clock"}
    return await author.post(
        "/clock-corrections", json=request | (parse_interval(interval) if interval else {}) | fields
    )


async def correct_time(author, client, interval=None, **fields):
    check_no_content(await request_correction(author, client, interval, **fields))


async def get_timesheet(shop, client, week_start):
    return await get_json(shop.owner, f"/timesheets/{get_employee_id(client)}", weekStart=week_start)


async def get_timesheet_day(shop, client, local_date):
    [day] = [
        day for day in (await get_timesheet(shop, client, local_date))["days"] if day["date"] == local_date
    ]
    return day


async def get_worked_minutes(shop, client, local_date):
    return (await get_timesheet_day(shop, client, local_date))["workedMinutes"]


async def list_period_statuses(shop, client, local_date):
    return [period["status"] for period in (await get_timesheet_day(shop, client, local_date))["periods"]]


async def get_first_period_id(shop, client, local_date):
    return (await get_timesheet_day(shop, client, local_date))["periods"][0]["id"]
