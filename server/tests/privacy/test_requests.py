"""A user's own deletion request."""

import re
from datetime import datetime, timedelta

import pytest

from tests.support.api import get_json, list_items, list_values, read_json, read_refusal
from tests.support.hiring import ID_NUMBER, create_applicant, request_approval
from tests.support.privacy import (
    get_open_request_path,
    list_deletion_requests,
    request_deletion,
    submit_deletion,
)
from tests.support.social import sign_in_with_provider


async def test_request_hides_the_name_in_the_staff_list_and_is_open_for_the_owner(shop, member):
    await submit_deletion(member)

    [request] = await list_deletion_requests(shop, status="open")
    assert re.fullmatch("Former staff [0-9A-F]{4}", request["label"])
    assert await list_values(shop.owner, "/employees", "fullName") == ["Sam Patel", request["label"]]


async def test_request_is_due_after_30_days(shop, member):
    await submit_deletion(member)

    [request] = await list_deletion_requests(shop)
    period = datetime.fromisoformat(request["dueAt"]) - datetime.fromisoformat(request["requestedAt"])
    assert period == timedelta(days=30)


async def test_owner_is_notified(shop, member):
    await submit_deletion(member)

    [request] = await list_deletion_requests(shop)
    notification, *_ = await list_items(shop.owner, "/notifications")
    assert (notification["kind"], notification["subjectId"]) == ("deletion_requested", request["id"])


async def test_only_the_owner_gets_the_count_of_open_requests(owner, manager, member):
    await submit_deletion(member)

    assert (await get_json(owner, "/badges"))["openDeletionRequestCount"] == 1
    assert (await get_json(manager, "/badges"))["openDeletionRequestCount"] == 0


async def test_user_and_owner_see_the_same_counts(shop, member, product):
    for seller in (member, member, shop.owner):
        await shop.create_sale(product, client=seller)
    [summary] = (await get_json(member, "/me/data"))["companies"]

    await submit_deletion(member)

    detail = await get_json(shop.owner, await get_open_request_path(shop))
    erased_counts = {"identityFieldCount": 3, "bankAccountCount": 1, "photoCount": 1, "noteCount": 0}
    assert detail["erased"] == summary["erased"] == erased_counts
    assert detail["kept"] == summary["kept"]
    assert detail["kept"].items() >= {"saleCount": 2, "stockChangeCount": 0, "payRateCount": 1}.items()


@pytest.mark.parametrize("password", [None, "not the password"])
async def test_request_needs_the_password(shop, member, password):
    response = await request_deletion(member, password)

    assert read_refusal(response) == (403, "wrong_password")
    assert await list_deletion_requests(shop) == []


async def test_account_without_a_password_confirms_with_a_recent_sign_in(api, provider, advance_time):
    client = await sign_in_with_provider(api, provider)
    advance_time(minutes=6)
    assert read_refusal(await request_deletion(client, None)) == (403, "recent_sign_in_required")

    client = await sign_in_with_provider(api, provider)

    assert read_json(await request_deletion(client, None))["status"] == "done"


async def test_repeated_request_changes_nothing(api, member):
    first_response = await submit_deletion(member)
    tables = await api.dump_tables()

    assert await submit_deletion(member) == first_response
    assert await api.dump_tables() == tables


async def test_each_company_gets_its_own_request(shop, other_shop, shared_member):
    await submit_deletion(shared_member)

    assert await get_open_request_path(shop) != await get_open_request_path(other_shop)


async def test_pending_application_leaves_the_approvals(shop, applicant):
    await submit_deletion(applicant)

    assert await list_items(shop.owner, "/entry-applications") == []
    assert (await shop.get_dashboard())["pendingApprovalCount"] == 0


async def test_owner_cannot_approve_a_requester(shop, applicant):
    await submit_deletion(applicant)

    assert read_refusal(await request_approval(shop, applicant)) == (409, "deletion_pending")


async def test_owner_cannot_reactivate_a_requester(owner, member):
    await submit_deletion(member)

    assert read_refusal(await owner.post(f"{member.employee_path}/reactivate")) == (409, "deletion_pending")


async def test_hidden_id_number_matches_no_application(shop, member):
    applicant = await create_applicant(shop, idNumber=ID_NUMBER)

    await submit_deletion(member)

    assert (await get_json(shop.owner, applicant.application_path))["employeesWithSameIdNumber"] == []
