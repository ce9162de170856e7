import asyncio

import pytest

from shoplark.activities.lifecycle import end_expired_activities
from shoplark.privacy import retention
from shoplark.privacy.retention import erase_due_companies, erase_due_people
from tests.support.activities import (
    FEED_PATH,
    connect_channel,
    create_published_activity,
    format_time_from_now,
)
from tests.support.api import PASSWORD, check_no_content, get_json, list_values, read_refusal
from tests.support.hiring import approve_applicant, create_applicant
from tests.support.privacy import (
    cancel_deletion,
    renew_tokens,
    request_company_deletion,
    request_deletion,
    schedule_company_deletion,
    submit_deletion,
)


async def get_due_time(client):
    [due_at] = await list_values(client, "/companies", "deletionDueAt")
    return due_at


async def list_company_names(api):
    return [company.name for company in (await api.dump_tables())["companies"]]


async def test_sole_owners_request_is_refused_in_every_company(api, owner, other_shop):
    await approve_applicant(other_shop, await create_applicant(other_shop, owner))
    tables = await api.dump_tables()

    assert read_refusal(await request_deletion(owner)) == (409, "sole_owner")
    assert await api.dump_tables() == tables


async def test_summary_marks_only_the_sole_owner(owner, member):
    summaries = [await get_json(client, "/me/data") for client in (owner, member)]

    assert [summary["companies"][0]["isSoleOwner"] for summary in summaries] == [True, False]


async def test_owner_can_ask_after_handing_over(shop, member):
    request = {"storeId": shop.store["id"], "password": PASSWORD}
    check_no_content(await shop.owner.post(f"{member.employee_path}/transfer-ownership", json=request))

    await submit_deletion(shop.owner)

    assert await list_values(member, "/deletion-requests", "userId") == [shop.owner.account["id"]]


async def test_sole_owner_can_undo_both_deletions(shop):
    await schedule_company_deletion(shop)
    await submit_deletion(shop.owner)

    await cancel_deletion(shop.owner)
    check_no_content(await shop.owner.delete("/company/deletion"))

    assert await get_due_time(shop.owner) is None


async def test_account_is_erased_when_its_last_request_goes_with_the_company(
    api, shop, job_context, advance_time, mails
):
    await schedule_company_deletion(shop)
    advance_time(days=10)
    await renew_tokens(api, shop.owner)
    await submit_deletion(shop.owner)
    advance_time(days=20)

    await erase_due_companies(job_context)
    await erase_due_people(job_context)

    assert shop.owner.account["email"] not in await api.dump_text()
    assert mails[-1].subject == "Your data has been deleted"


@pytest.mark.parametrize(
    ("overrides", "refusal"),
    [({"name": "Corner"}, (422, "wrong_company_name")), ({"password": "not it"}, (403, "wrong_password"))],
)
async def test_deletion_needs_the_name_and_password(shop, overrides, refusal):
    assert read_refusal(await request_company_deletion(shop, **overrides)) == refusal
    assert await get_due_time(shop.owner) is None


async def test_name_is_compared_without_case_or_extra_spaces(shop):
    check_no_content(await request_company_deletion(shop, name=" corner  TEA "))

    assert await get_due_time(shop.owner) is not None


async def test_repeat_keeps_the_deadline(shop):
    await schedule_company_deletion(shop)
    due_at = await get_due_time(shop.owner)

    await schedule_company_deletion(shop)

    assert await get_due_time(shop.owner) == due_at


async def test_staff_are_told_of_the_deletion_and_its_cancellation(shop, cashier):
    await schedule_company_deletion(shop)
    check_no_content(await shop.owner.delete("/company/deletion"))

    kinds = await list_values(cashier, "/notifications", "kind")
    assert kinds == ["company_deletion_cancelled", "company_deletion_scheduled"]


async def test_company_keeps_selling_until_the_deadline(api, shop, product, job_context, advance_time):
    await schedule_company_deletion(shop)
    advance_time(days=30, minutes=-10)
    await renew_tokens(api, shop.owner)

    await erase_due_companies(job_context)

    assert (await shop.create_sale(product))["total"] == "14.00"


@pytest.mark.parametrize(("minutes_left", "expected_status"), [(61, "published"), (59, "ended")])
async def test_feed_shows_the_companys_activities_as_ended_in_its_last_hour(
    shop, product, job_context, advance_time, minutes_left, expected_status
):
    channel = await connect_channel(shop)
    await create_published_activity(shop, product, end=format_time_from_now(days=90))
    await schedule_company_deletion(shop)
    advance_time(days=30, minutes=-minutes_left)

    await end_expired_activities(job_context)

    assert await list_values(channel, FEED_PATH, "status") == [expected_status]


async def test_cancelled_deletion_erases_nothing(api, shop, job_context, advance_time):
    await schedule_company_deletion(shop)
    check_no_content(await shop.owner.delete("/company/deletion"))
    advance_time(days=31)

    await erase_due_companies(job_context)

    assert await list_company_names(api) == ["Corner Tea"]


async def test_staff_keep_their_account_and_other_company(
    api, shop, shared_member, job_context, advance_time
):
    await schedule_company_deletion(shop)
    advance_time(days=30)

    await asyncio.gather(erase_due_companies(job_context), erase_due_companies(job_context))

    await renew_tokens(api, shared_member)
    assert await list_values(shared_member, "/companies", "name") == ["Rival Coffee"]


async def test_failing_company_does_not_block_the_others(
    api, shop, other_shop, job_context, advance_time, monkeypatch
):
    erase_company = retention.erase_company

    async def fail_for_shop(session, company_id):
        await erase_company(session, company_id)
        if str(company_id) == shop.company["id"]:
            raise RuntimeError

    await schedule_company_deletion(shop)
    await schedule_company_deletion(other_shop)
    advance_time(days=30)
    monkeypatch.setattr(retention, "erase_company", fail_for_shop)

    await erase_due_companies(job_context)

    assert await list_company_names(api) == ["Corner Tea"]
