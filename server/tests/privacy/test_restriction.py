"""What a user can still do while their own request is open."""

from collections import defaultdict
from uuid import uuid4

import pytest

from shoplark.core.time import get_current_time
from tests.openapi.operations import OPERATIONS
from tests.openapi.requests import build_request, send_request
from tests.support.api import read_refusal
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


async def test_every_other_operation_is_forbidden(shop, member):
    await submit_deletion(member)
    ids_by_table = defaultdict(lambda: [uuid4(), uuid4()], stores=[shop.store["id"]])
    statuses = {}

    for operation in OPERATIONS:
        if operation.scopes and operation.id not in ALLOWED_OPERATION_IDS:
            response = await send_request(member, operation, build_request(operation, ids_by_table))
            statuses[str(operation)] = response.status_code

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


async def test_colleague_sends_the_queued_sale_of_an_erased_person(shop, cashier, queued_sale):
    record = await erase_open_request(shop)

    await send_queued_sale(cashier, queued_sale)

    [sale] = await shop.list_sales()
    assert (sale["id"], sale["cashierName"]) == (queued_sale["id"], record["label"])
