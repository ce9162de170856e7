"""The rows and values that the operations of leave, shifts, the clock and payroll need."""

from uuid import UUID, uuid4

from tests.support.api import check_no_content, list_items, read_json

PAST_INTERVAL = {"start": "2025-03-03T09:00:00Z", "end": "2025-03-03T17:00:00Z"}
FUTURE_LEAVE = {"type": "sick", "from": "2125-03-10", "to": "2125-03-16"}

STAFF_TIME_VALUES = {
    # Any `periodId` that is not the employee's gets 409 `period_changed`, which has its own test.
    "create_clock_correction": PAST_INTERVAL | {"periodId": None},
    "create_clock_event": {"isQueued": True},
    "create_leave": FUTURE_LEAVE,
    "create_shift": PAST_INTERVAL,
    "preview_leave": FUTURE_LEAVE,
}
STAFF_TIME_TABLES = {
    ("add_pay_item", "id"): "pay_items",
    ("create_leave", "id"): "leave_requests",
    **{(f"{verb}_leave", "leave_id"): "leave_requests" for verb in ("get", "approve", "reject", "cancel")},
}


async def add_staff_time_rows(owner):
    """Add the rows that a new demo company lacks, and return by table name those only `owner` may change."""
    [membership] = owner.account["memberships"]
    own_fields = {"id": str(uuid4()), "employeeId": membership["employeeId"]}
    correction = (
        own_fields | PAST_INTERVAL | {"storeId": membership["stores"][0]["id"], "reason": "Forgot to clock"}
    )
    check_no_content(await owner.post("/clock-corrections", json=correction))

    [period] = await list_items(owner, "/payroll-periods", limit=1)
    run = read_json(await owner.post("/payroll-runs", json={"periodStart": period["periodStart"]}))
    bonus = own_fields | {"kind": "bonus", "label": "Stocktake", "amount": "25.00"}
    check_no_content(await owner.post(f"/payroll-runs/{run['id']}/items", json=bonus))

    leave = read_json(
        await owner.post("/leave", json=FUTURE_LEAVE | {"from": "2125-03-17", "to": "2125-03-23"})
    )
    return {"leave_requests": [UUID(leave["id"])]}
