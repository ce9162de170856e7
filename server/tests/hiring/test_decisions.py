import asyncio

import pytest

from shoplark.hiring import queries
from tests.support.api import (
    check_no_content,
    gather_statuses,
    get_json,
    list_items,
    list_values,
    read_json,
    read_refusal,
)
from tests.support.hiring import (
    CORRECTABLE_FIELDS,
    approve_applicant,
    create_applicant,
    get_own_application,
    reject_applicant,
    request_approval,
    request_rejection,
)


async def test_approved_applicant_sells_without_signing_in_again(shop, applicant, product):
    await approve_applicant(shop, applicant)

    sale = await shop.create_sale(product, client=applicant)

    assert sale["cashierName"] == "Nia Bello"


async def test_approval_sets_the_job(shop, applicant, other_store):
    job = {"role": "manager", "storeId": other_store["id"], "annualLeaveDays": 20, "workWeekdays": [2, 6]}

    await approve_applicant(shop, applicant, **job)

    assert (await shop.get_employee(applicant)).items() >= (CORRECTABLE_FIELDS | job).items()


async def test_approval_sets_the_pay_from_the_start_date(shop, applicant):
    terms = {"hourlyRate": None, "monthlySalary": "3000.00", "overtimeMultiplier": "2.00"}

    await approve_applicant(shop, applicant, **terms)

    [rate] = (await shop.get_employee(applicant))["payRates"]
    assert rate.items() >= (terms | {"effectiveFrom": "2025-03-10"}).items()


@pytest.mark.parametrize(
    "terms", [{"role": "owner"}, {"workWeekdays": []}, {"hourlyRate": "1200.50"}], ids=str
)
async def test_refused_approval_writes_nothing(api, shop, applicant, terms):
    await shop.update_company(currency="JPY")
    tables = await api.dump_tables()

    response = await request_approval(shop, applicant, **terms)

    assert response.json()["fields"].keys() == terms.keys()
    assert await api.dump_tables() == tables


async def test_two_approvals_at_once_give_one_employee(shop, owner, applicant):
    responses = await asyncio.gather(request_approval(shop, applicant), request_approval(shop, applicant))

    assert read_json(responses[0]) == read_json(responses[1])
    assert await list_values(owner, "/employees", "fullName") == ["Nia Bello", "Sam Patel"]


async def test_repeated_approval_does_not_reactivate_a_member(shop, applicant):
    await approve_applicant(shop, applicant)
    await shop.deactivate_member(applicant)

    await approve_applicant(shop, applicant)

    assert not (await shop.get_employee(applicant))["active"]


async def test_approval_racing_rejection_gives_one_decision(shop, applicant):
    assert await gather_statuses(request_approval(shop, applicant), request_rejection(shop, applicant)) == [
        200,
        409,
    ]


async def test_approval_racing_withdrawal_has_one_outcome(shop, owner, applicant):
    approval, withdrawal = await asyncio.gather(
        request_approval(shop, applicant), applicant.delete(applicant.application_path)
    )

    employee_count = len(await list_items(owner, "/employees"))
    assert (approval.status_code, withdrawal.status_code, employee_count) in [(200, 409, 2), (404, 204, 1)]


async def test_application_withdrawn_while_it_is_read_comes_from_the_snapshot(owner, applicant, monkeypatch):
    get_application_row = queries.get_application_row

    async def withdraw_then_get_row(session, application_id):
        check_no_content(await applicant.delete(applicant.application_path))
        return await get_application_row(session, application_id)

    monkeypatch.setattr(queries, "get_application_row", withdraw_then_get_row)

    assert read_json(await owner.get(applicant.application_path))["status"] == "submitted"


async def test_rejection_needs_a_reason(shop, applicant):
    assert read_refusal(await request_rejection(shop, applicant, " ")) == (422, "invalid_input")


async def test_rejected_applicant_sees_the_reason(shop, applicant):
    await reject_applicant(shop, applicant)

    application = await get_own_application(applicant)

    assert (application["status"], application["rejectReason"]) == ("rejected", "The photo is blurred.")


async def test_list_filters_by_status(shop, owner, applicant):
    await create_applicant(shop, fullName="Luis Ortega")
    await approve_applicant(shop, applicant)

    names = await list_values(owner, "/entry-applications", "fullName", status=["approved", "rejected"])

    assert names == ["Nia Bello"]


async def list_names_with_same_id_number(owner, applicant):
    review = await get_json(owner, applicant.application_path)
    return [employee["fullName"] for employee in review["employeesWithSameIdNumber"]]


@pytest.mark.parametrize(
    ("id_number", "expected_names"), [("qx 7391-４８２１", ["Nia Bello"]), ("QX00004821", [])]
)
async def test_review_warns_of_an_employee_with_the_same_id_number(
    shop, owner, applicant, id_number, expected_names
):
    await approve_applicant(shop, applicant)

    second_applicant = await create_applicant(shop, idNumber=id_number)

    assert await list_names_with_same_id_number(owner, second_applicant) == expected_names


async def test_id_number_warning_ignores_other_companies(owner, other_shop, applicant):
    await approve_applicant(other_shop, await create_applicant(other_shop))

    assert await list_names_with_same_id_number(owner, applicant) == []


async def test_id_number_warning_ignores_the_applicants_own_record(shop, owner, applicant):
    await approve_applicant(shop, applicant)

    assert await list_names_with_same_id_number(owner, applicant) == []
