import pytest

from tests.support.api import check_no_content, read_refusal
from tests.support.hiring import (
    approve_applicant,
    create_applicant,
    reject_applicant,
    request_approval,
    request_resubmission,
)


@pytest.fixture
async def former_member(shop, applicant, set_time):
    """Employed from 10 March to 30 April 2025 at 16.00 an hour. Today is 1 September 2025."""
    await approve_applicant(shop, applicant)
    set_time("2025-04-30T12:00-04:00")
    await shop.deactivate_member(applicant)
    set_time("2025-09-01T12:00-04:00")
    return applicant


async def rehire_member(shop, client, start_date="2025-09-01", **fields):
    await create_applicant(shop, client, startDate=start_date, **fields)
    await approve_applicant(shop, client, role="manager", hourlyRate="20.00")
    return await shop.get_employee(client)


def list_dated_rates(employee):
    return [(rate["effectiveFrom"], rate["hourlyRate"]) for rate in employee["payRates"]]


async def test_rehired_member_gets_their_record_back(shop, former_member):
    employee_id = (await shop.get_employee(former_member))["id"]

    employee = await rehire_member(shop, former_member)

    assert (employee["id"], employee["active"], employee["role"]) == (employee_id, True, "manager")


async def test_rehiring_keeps_the_earlier_employment_dates(shop, former_member):
    employee = await rehire_member(shop, former_member)

    assert (employee["startDate"], employee["endDate"]) == ("2025-09-01", None)
    assert employee["pastEmployments"] == [{"startDate": "2025-03-10", "endDate": "2025-04-30"}]


async def test_rehiring_replaces_the_personal_details(api, shop, former_member):
    employee = await rehire_member(shop, former_member, bankAccount="5555 6666")

    assert employee["bankAccount"] == "•••• 6666"
    assert [f"/files/{file.id}" for file in (await api.dump_tables())["files"]] == [employee["photoPath"]]


async def test_rehiring_discards_a_later_rate_of_the_earlier_employment(shop, former_member):
    await shop.set_pay_rate(former_member, "2026-01-01", hourlyRate="17.00")

    employee = await rehire_member(shop, former_member)

    assert list_dated_rates(employee) == [("2025-09-01", "20.00"), ("2025-03-10", "16.00")]


async def test_backdated_start_date_does_not_change_earlier_pay(shop, former_member):
    employee = await rehire_member(shop, former_member, "2025-03-10")

    assert list_dated_rates(employee) == [("2025-09-01", "20.00"), ("2025-03-10", "16.00")]


async def test_member_who_left_before_starting_can_be_rehired_for_an_earlier_date(shop, applicant, set_time):
    set_time("2025-02-01T12:00-05:00")
    await approve_applicant(shop, applicant)
    await shop.deactivate_member(applicant)

    employee = await rehire_member(shop, applicant, "2025-02-15")

    assert (employee["startDate"], employee["pastEmployments"]) == ("2025-02-15", [])


async def test_withdrawal_keeps_the_former_members_record(shop, former_member):
    employee = await shop.get_employee(former_member)
    await create_applicant(shop, former_member, fullName="Nia Okafor")

    check_no_content(await former_member.delete(former_member.application_path))

    assert await shop.get_employee(former_member) == employee


async def test_reactivated_member_cannot_be_approved(shop, former_member):
    await create_applicant(shop, former_member)
    await shop.reactivate_member(former_member)

    assert read_refusal(await request_approval(shop, former_member)) == (409, "already_member")


async def test_reactivated_member_cannot_resubmit(shop, former_member):
    await reject_applicant(shop, await create_applicant(shop, former_member))
    await shop.reactivate_member(former_member)

    assert read_refusal(await request_resubmission(former_member)) == (409, "already_member")
