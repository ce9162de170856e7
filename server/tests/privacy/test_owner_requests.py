"""Requests that an owner opens for a former member or a rejected applicant."""

from tests.support.api import check_no_content, get_json, list_values, read_refusal
from tests.support.hiring import (
    approve_applicant,
    create_applicant,
    get_own_application,
    request_resubmission,
)
from tests.support.privacy import (
    erase_open_request,
    list_deletion_requests,
    request_deletion_by_owner,
    submit_deletion,
    submit_deletion_by_owner,
)


async def test_active_member_is_refused(shop, member):
    assert read_refusal(await request_deletion_by_owner(shop, member)) == (409, "person_is_current")


async def test_pending_applicant_is_refused(shop, applicant):
    assert read_refusal(await request_deletion_by_owner(shop, applicant)) == (409, "person_is_current")


async def test_member_whose_own_request_suspended_them_is_refused(shop, member):
    await submit_deletion(member)

    assert read_refusal(await request_deletion_by_owner(shop, member)) == (409, "person_is_current")


async def test_person_of_another_company_is_refused(other_shop, former_member):
    assert read_refusal(await request_deletion_by_owner(other_shop, former_member)) == (403, "wrong_company")


async def test_repeated_request_changes_nothing(api, shop, former_member):
    request = await submit_deletion_by_owner(shop, former_member)
    tables = await api.dump_tables()

    assert await submit_deletion_by_owner(shop, former_member) == request
    assert await api.dump_tables() == tables


async def test_account_and_other_company_stay_usable(shop, other_shop, former_member):
    await approve_applicant(other_shop, await create_applicant(other_shop, former_member))
    account, employee = await get_json(former_member, "/me"), await get_json(former_member, "/me/employee")

    await submit_deletion_by_owner(shop, former_member)
    await erase_open_request(shop)

    assert await get_json(former_member, "/me") == account
    assert await get_json(former_member, "/me/employee") == employee


async def test_reactivation_cancels_the_request(shop, former_member):
    await submit_deletion_by_owner(shop, former_member)

    await shop.reactivate_member(former_member)

    assert await list_deletion_requests(shop) == []
    assert (await shop.get_employee(former_member))["fullName"] == "Nia Bello"


async def test_approving_a_new_application_cancels_the_request(shop, former_member):
    await submit_deletion_by_owner(shop, former_member)

    await approve_applicant(shop, await create_applicant(shop, former_member, fullName="Nia Okoye"))

    assert await list_deletion_requests(shop) == []
    assert (await shop.get_employee(former_member))["fullName"] == "Nia Okoye"


async def test_erased_member_cannot_be_reactivated(shop, former_member):
    await submit_deletion_by_owner(shop, former_member)
    await erase_open_request(shop)

    response = await shop.owner.post(f"{former_member.employee_path}/reactivate")

    assert read_refusal(response) == (409, "person_erased")


async def test_erased_member_can_be_hired_with_a_new_application(shop, former_member):
    await submit_deletion_by_owner(shop, former_member)
    await erase_open_request(shop)

    await approve_applicant(shop, await create_applicant(shop, former_member, fullName="Nia Okoye"))

    assert (await get_json(former_member, "/me/employee"))["fullName"] == "Nia Okoye"


async def test_later_application_is_neither_erased_nor_counted(shop, former_member):
    request = await submit_deletion_by_owner(shop, former_member)
    await create_applicant(shop, former_member, fullName="Nia Okoye")

    record = await erase_open_request(shop)

    assert record["erased"] == request["erased"]
    assert await list_values(shop.owner, "/entry-applications", "fullName", status="submitted") == [
        "Nia Okoye"
    ]


async def test_rejection_reason_counts_as_a_note(shop, rejected_applicant):
    request = await submit_deletion_by_owner(shop, rejected_applicant)

    assert (request["role"], request["erased"]["noteCount"]) == (None, 1)


async def test_hidden_application_is_closed_for_its_applicant(shop, rejected_applicant):
    await submit_deletion_by_owner(shop, rejected_applicant)

    assert (await get_own_application(rejected_applicant))["isHidden"] is True
    assert read_refusal(await request_resubmission(rejected_applicant)) == (409, "application_closed")


async def test_request_without_remaining_data_does_not_delay_account_erasure(shop, rejected_applicant):
    await submit_deletion_by_owner(shop, rejected_applicant)
    check_no_content(await rejected_applicant.delete(rejected_applicant.application_path))

    assert (await submit_deletion(rejected_applicant))["status"] == "done"
