"""Overlapping requests. Both have passed authentication before the first one commits."""

import asyncio
from uuid import UUID

from sqlalchemy import text

from shoplark.accounts.service import lock_user
from shoplark.companies.service import lock_company
from shoplark.privacy.erasure import erase_company
from tests.support.api import get_json, read_json, read_refusal
from tests.support.hiring import build_application_request, create_invite
from tests.support.privacy import (
    get_open_request_path,
    list_deletion_requests,
    request_deletion,
    submit_deletion,
)
from tests.support.requests import build_company_request
from tests.support.sockets import TIMEOUT_SECONDS

COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def start_blocked_requests(api, *requests):
    """Return a task for each request. Each starts once the previous one waits for a lock or has finished."""
    tasks = []
    async with asyncio.timeout(TIMEOUT_SECONDS):
        for request in requests:
            tasks.append(asyncio.create_task(request))
            blocked_count = 0
            while blocked_count < sum(not task.done() for task in tasks):
                blocked_count = (await api.execute_statement(COUNT_BLOCKED_CONNECTIONS)).scalar_one()
    return tasks


async def race_for_user_lock(api, client, *requests):
    """Return the responses of `requests`, which get the lock of `client`'s user in the given order."""
    async with api.session_factory.begin() as session:
        await lock_user(session, UUID(client.account["id"]))
        tasks = await start_blocked_requests(api, *requests)
    return await asyncio.gather(*tasks)


async def test_erasure_after_a_cancellation_is_refused(api, shop, member):
    await submit_deletion(member)
    path = await get_open_request_path(shop)

    _, erasure = await race_for_user_lock(
        api, member, member.delete("/me/deletion-request"), shop.owner.post(f"{path}/erase")
    )

    assert read_refusal(erasure) == (404, "not_found")
    assert (await get_json(member, "/me/employee"))["fullName"] == "Nia Bello"


async def test_cancellation_after_an_erasure_is_refused(api, shop, member):
    await submit_deletion(member)
    path = await get_open_request_path(shop)

    _, cancellation = await race_for_user_lock(
        api, member, shop.owner.post(f"{path}/erase"), member.delete("/me/deletion-request")
    )

    assert read_refusal(cancellation) == (401, "invalid_token")
    assert (await shop.get_employee(member))["active"] is False


async def test_two_erasures_return_the_same_record(api, shop, member):
    await submit_deletion(member)
    path = f"{await get_open_request_path(shop)}/erase"

    first, second = await race_for_user_lock(api, member, shop.owner.post(path), shop.owner.post(path))

    assert read_json(first) == read_json(second)
    assert (await shop.list_audit_actions()).count("data_erased") == 1


async def test_two_requests_open_one(api, shop, member, mails):
    first, second = await race_for_user_lock(api, member, request_deletion(member), request_deletion(member))

    assert read_json(first) == read_json(second)
    assert len(await list_deletion_requests(shop)) == len(mails) == 1


async def test_requester_creates_no_company(api, member):
    _, creation = await race_for_user_lock(
        api, member, request_deletion(member), member.post("/companies", json=build_company_request())
    )

    assert read_refusal(creation) == (403, "deletion_pending")


async def test_requester_changes_no_details(api, member):
    _, change = await race_for_user_lock(
        api, member, request_deletion(member), member.patch("/me/employee", json={"fullName": "Nia Okoye"})
    )

    assert read_refusal(change) == (403, "deletion_pending")


async def test_erased_account_submits_no_application(api, shop):
    client = await api.sign_up()
    application = await build_application_request(client, await create_invite(shop))

    _, submission = await race_for_user_lock(
        api, client, request_deletion(client), client.post("/entry-applications", json=application)
    )

    assert read_refusal(submission) == (401, "invalid_token")


async def test_one_of_two_leaving_owners_stays(api, shop):
    second_owner = await shop.add_member("owner")

    async with api.session_factory.begin() as session:
        await lock_company(session, UUID(shop.company["id"]))
        first, second = await start_blocked_requests(
            api, request_deletion(shop.owner), request_deletion(second_owner)
        )

    assert read_json(await first)["status"] == "open"
    assert read_refusal(await second) == (409, "sole_owner")


async def test_request_skips_a_company_that_is_being_erased(api, shop, member):
    async with api.session_factory.begin() as session:
        await erase_company(session, UUID(shop.company["id"]))
        [request] = await start_blocked_requests(api, request_deletion(member))

    assert read_json(await request)["status"] == "done"
