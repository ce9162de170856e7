from shoplark.privacy.retention import erase_due_people, erase_expired_records
from tests.support.api import get_json, list_values
from tests.support.hiring import create_applicant
from tests.support.privacy import (
    cancel_deletion,
    erase_open_request,
    list_deletion_requests,
    renew_tokens,
    submit_deletion,
    submit_deletion_by_owner,
)


async def test_cancelling_restores_the_employee_and_their_access(shop, member):
    employee = await get_json(member, "/me/employee")
    await submit_deletion(member)

    await cancel_deletion(member)

    assert await get_json(member, "/me/employee") == employee
    assert (await get_json(member, "/me"))["deletionDueAt"] is None
    assert await list_deletion_requests(shop) == []


async def test_cancelling_replaces_the_notification(owner, member):
    await submit_deletion(member)

    await cancel_deletion(member)

    assert await list_values(owner, "/notifications", "kind") == [
        "deletion_cancelled",
        "application_submitted",
    ]


async def test_cancelling_returns_an_application_to_the_approvals(owner, applicant):
    await submit_deletion(applicant)

    await cancel_deletion(applicant)

    assert await list_values(owner, "/entry-applications", "fullName", status="submitted") == ["Nia Bello"]


async def test_cancelling_without_a_request_changes_nothing(api, shop, former_member):
    await submit_deletion_by_owner(shop, former_member)
    tables = await api.dump_tables()

    await cancel_deletion(former_member)

    assert await api.dump_tables() == tables


async def test_cancelled_request_is_not_erased_at_its_deadline(api, member, job_context, advance_time):
    await submit_deletion(member)
    await cancel_deletion(member)
    tables = await api.dump_tables()
    advance_time(days=31)

    await erase_due_people(job_context)

    assert await api.dump_tables() == tables


async def test_cancelling_gives_a_former_member_no_access(shop, former_member):
    await submit_deletion(former_member)

    await cancel_deletion(former_member)

    employee = await shop.get_employee(former_member)
    assert (employee["fullName"], employee["active"]) == ("Nia Bello", False)


async def test_deactivation_during_the_request_outlasts_it(shop, member):
    await submit_deletion(member)
    await shop.deactivate_member(member)

    await cancel_deletion(member)

    assert (await shop.get_employee(member))["active"] is False


async def test_last_day_set_during_the_request_ends_the_employment(shop, member):
    await submit_deletion(member)
    await shop.update_employee(member, endDate="2025-06-30")

    await cancel_deletion(member)

    employee = await shop.get_employee(member)
    assert (employee["active"], employee["endDate"]) == (False, "2025-06-30")


async def test_cancelling_restores_only_the_company_that_has_not_erased(shop, other_shop, shared_member):
    await submit_deletion(shared_member)
    await erase_open_request(shop)

    await cancel_deletion(shared_member)

    assert await list_values(shared_member, "/companies", "id") == [other_shop.company["id"]]
    assert "Nia Bello" not in await list_values(shop.owner, "/employees", "fullName")


async def test_cancelling_keeps_an_earlier_request_of_the_owner(shop, former_member):
    request = await submit_deletion_by_owner(shop, former_member)
    await submit_deletion(former_member)

    await cancel_deletion(former_member)

    assert await get_json(shop.owner, f"/deletion-requests/{request['id']}") == request
    assert (await shop.get_employee(former_member))["fullName"] == request["label"]


async def test_cancelling_keeps_a_later_request_of_the_owner(shop, former_member):
    await submit_deletion(former_member)
    request = await submit_deletion_by_owner(shop, former_member)

    await cancel_deletion(former_member)

    assert await list_values(shop.owner, "/deletion-requests", "id", status="open") == [request["id"]]


async def test_cancelling_restores_an_application_sent_after_the_owners_request(shop, former_member):
    await submit_deletion_by_owner(shop, former_member)
    await create_applicant(shop, former_member, fullName="Nia Okoye")
    await submit_deletion(former_member)

    await cancel_deletion(former_member)

    assert await list_values(shop.owner, "/entry-applications", "fullName", status="submitted") == [
        "Nia Okoye"
    ]


async def test_cancelling_keeps_an_application_hidden_that_the_owner_asked_to_erase(shop, rejected_applicant):
    request = await submit_deletion_by_owner(shop, rejected_applicant)
    await submit_deletion(rejected_applicant)

    await cancel_deletion(rejected_applicant)

    assert await list_values(shop.owner, "/entry-applications", "fullName") == [request["label"]]


async def test_cancelling_closes_a_request_whose_application_has_expired(
    api, shop, rejected_applicant, job_context, advance_time
):
    advance_time(days=89)
    await renew_tokens(api, rejected_applicant)
    await submit_deletion(rejected_applicant)
    advance_time(days=2)
    await erase_expired_records(job_context)
    await renew_tokens(api, rejected_applicant, shop.owner)

    await cancel_deletion(rejected_applicant)

    assert await list_deletion_requests(shop) == []
