"""What a user can still do after their own request."""

from collections import defaultdict
from uuid import uuid4

import pytest

from shoplark.core.time import get_current_time
from shoplark.privacy.retention import erase_due_people
from tests.openapi.operations import OPERATIONS
from tests.openapi.requests import build_request, send_request
from tests.support.api import get_json, read_json, read_refusal, use_tokens
from tests.support.privacy import erase_open_request, renew_tokens, submit_deletion

ALLOWED_OPERATION_IDS = {
    "cancel_account_deletion",
    "export_data",
    "get_account",
    "get_data_summary",
    "request_account_deletion",
}


def build_queued_sale(shop, product, author):
    occurred_at = get_current_time().isoformat()
    return shop.build_sale_request(
        product, isQueued=True, occurredAt=occurred_at, authorId=author.account["id"]
    )


async def send_queued_sale(client, sale):
    return await client.post("/sales", json=sale | {"sentAt": get_current_time().isoformat()})


@pytest.fixture
async def queued_sale(shop, product, member, advance_time):
    """A sale that `member` made a minute before requesting deletion."""
    sale = build_queued_sale(shop, product, member)
    advance_time(minutes=1)
    await submit_deletion(member)
    return sale


async def request_refresh(client):
    return await client.post("/auth/refresh", json={"refreshToken": client.tokens["refreshToken"]})


async def call_protected_operations(shop, client, *, excluded_ids):
    """Return the status of each operation that needs a token."""
    ids_by_table = defaultdict(lambda: [uuid4(), uuid4()], stores=[shop.store["id"]])
    statuses = {}
    for operation in OPERATIONS:
        if operation.scopes and operation.id not in excluded_ids:
            response = await send_request(client, operation, build_request(operation, ids_by_table))
            statuses[str(operation)] = response.status_code
    return statuses


async def test_every_other_operation_is_forbidden(shop, member):
    await submit_deletion(member)

    statuses = await call_protected_operations(shop, member, excluded_ids=ALLOWED_OPERATION_IDS)

    assert statuses == dict.fromkeys(statuses, 403) != {}


async def test_requester_signs_in_to_the_status_and_no_company(api, shop, member):
    request = await submit_deletion(member)

    account = (await api.sign_in(member.account["email"])).account

    assert account["deletionDueAt"] == request["dueAt"]
    assert (account["memberships"], account["formerCompanyIds"]) == ([], [shop.company["id"]])


@pytest.mark.parametrize(("hours", "expected_status"), [(7 * 24 - 1, 201), (7 * 24 + 1, 403)])
async def test_queued_sale_syncs_for_7_days(api, member, queued_sale, advance_time, hours, expected_status):
    advance_time(hours=hours)
    await renew_tokens(api, member)

    assert (await send_queued_sale(member, queued_sale)).status_code == expected_status


async def test_sale_made_after_the_request_is_refused(shop, product, member):
    await submit_deletion(member)

    response = await send_queued_sale(member, build_queued_sale(shop, product, member))

    assert read_refusal(response) == (403, "access_ended")


async def test_erased_persons_own_device_sends_its_queued_sale_days_later(
    shop, member, queued_sale, job_context, advance_time
):
    await erase_open_request(shop)
    advance_time(days=6)
    await erase_due_people(job_context)
    use_tokens(member, read_json(await request_refresh(member)))

    sale = read_json(await send_queued_sale(member, queued_sale))

    assert sale["cashierName"].startswith("Former staff")


@pytest.mark.usefixtures("queued_sale")
async def test_erased_account_tells_its_device_where_to_send_the_queue(shop, member):
    await erase_open_request(shop)

    account = await get_json(member, "/me")

    assert (account["isErased"], account["fullName"]) == (True, "")
    assert (account["memberships"], account["formerCompanyIds"]) == ([], [shop.company["id"]])


@pytest.mark.usefixtures("queued_sale")
async def test_erased_account_can_call_nothing_else(shop, member):
    await erase_open_request(shop)

    statuses = await call_protected_operations(shop, member, excluded_ids={"get_account"})

    assert set(statuses.values()) == {401, 403}


@pytest.mark.usefixtures("queued_sale")
async def test_erased_account_loses_its_sessions_after_7_days(shop, member, job_context, advance_time, mails):
    await erase_open_request(shop)
    mails.clear()
    advance_time(days=7, minutes=1)

    await erase_due_people(job_context)

    assert read_refusal(await request_refresh(member)) == (401, "invalid_token")
    assert mails == []


async def test_queued_clock_event_of_an_erased_person_stores_no_device_id(api, shop, member, advance_time):
    event = {"id": str(uuid4()), "storeId": shop.store["id"], "kind": "in", "deviceId": "nias-phone"}
    event |= {"isQueued": True, "occurredAt": get_current_time().isoformat()}
    advance_time(minutes=1)
    await submit_deletion(member)
    await erase_open_request(shop)

    read_json(await member.post("/clock-events", json=event))

    assert "nias-phone" not in await api.dump_text()


async def test_colleague_sends_the_queued_sale_of_an_erased_person(shop, cashier, queued_sale):
    record = await erase_open_request(shop)

    await send_queued_sale(cashier, queued_sale)

    [sale] = await shop.list_sales()
    assert (sale["id"], sale["cashierName"]) == (queued_sale["id"], record["label"])
