import pytest

from tests.support.api import check_no_content, get_json, list_items, list_values, read_json, read_refusal
from tests.support.hiring import BANK_ACCOUNT, approve_applicant, request_reveal

PRIVATE_FIELDS = {"profileId", "email", "phone", "idNumber", "bankAccount", "photoPath", "payRates"}


@pytest.fixture
async def member(shop, applicant):
    """A cashier with all personal details, who started on 10 March 2025."""
    await approve_applicant(shop, applicant)
    return applicant


@pytest.fixture
async def former_member(shop, member, set_time):
    """Deactivated late on 30 April 2025 in the company's time zone, which is 1 May in UTC."""
    set_time("2025-04-30T22:00-04:00")
    await shop.deactivate_member(member)
    return member


async def test_owner_has_an_employee_record_without_pay(owner):
    employee = await get_json(owner, "/me/employee")

    assert (employee["role"], employee["workWeekdays"], employee["payRates"]) == (
        "owner",
        [1, 2, 3, 4, 5],
        [],
    )


async def test_owner_and_member_receive_the_private_fields(shop, member):
    employee = await get_json(member, "/me/employee")

    assert employee.keys() >= PRIVATE_FIELDS
    assert await shop.get_employee(member) == employee


async def test_manager_receives_no_private_field(manager, member):
    employees = [await get_json(manager, member.employee_path), *await list_items(manager, "/employees")]

    assert all(PRIVATE_FIELDS.isdisjoint(employee) for employee in employees)


async def test_manager_sees_no_staff_of_another_store(shop, manager, other_store):
    other_cashier = await shop.add_member("cashier", store=other_store, full_name="Jon Kim")

    assert await list_values(manager, "/employees", "fullName") == ["Ana Ruiz", "Sam Patel"]
    assert read_refusal(await manager.get(other_cashier.employee_path)) == (403, "wrong_store")


@pytest.mark.usefixtures("former_member")
@pytest.mark.parametrize(("active", "expected_name"), [(True, "Sam Patel"), (False, "Nia Bello")])
async def test_list_filters_by_active_state(owner, active, expected_name):
    assert await list_values(owner, "/employees", "fullName", active=active) == [expected_name]


@pytest.mark.parametrize(
    "fields",
    [{"role": "manager"}, {"startDate": "2025-02-01"}, {"annualLeaveDays": 0}, {"workWeekdays": [6, 7]}],
    ids=str,
)
async def test_job_update_changes_only_the_given_field(shop, member, fields):
    employee = await shop.get_employee(member)

    await shop.update_employee(member, **fields)

    assert await shop.get_employee(member) == employee | fields
    assert (await shop.list_audit_actions())[0] == "job_changed"


async def test_job_update_without_a_change_writes_nothing(api, shop, member):
    tables = await api.dump_tables()

    await shop.update_employee(member, role="cashier", storeId=shop.store["id"], workWeekdays=[5, 4, 3, 2, 1])

    assert await api.dump_tables() == tables


@pytest.mark.parametrize("fields", [{"role": "owner"}, {"endDate": "2025-04-30"}, {"storeId": None}], ids=str)
async def test_job_update_names_the_invalid_field(owner, member, fields):
    response = await owner.patch(member.employee_path, json=fields)

    assert response.json()["fields"].keys() == fields.keys()


async def test_deactivation_ends_the_employment_on_the_companys_date(shop, former_member):
    assert (await shop.get_employee(former_member))["endDate"] == "2025-04-30"


@pytest.mark.parametrize("fields", [{"endDate": "2025-03-09"}, {"startDate": "2025-05-01"}], ids=str)
async def test_employment_cannot_end_before_it_starts(owner, former_member, fields):
    assert read_refusal(await owner.patch(former_member.employee_path, json=fields)) == (422, "invalid_range")


async def test_reactivation_applies_to_an_existing_token(shop, former_member):
    await shop.reactivate_member(former_member)

    assert await list_items(former_member, "/stores") == [shop.store]


@pytest.mark.parametrize(
    ("today", "expected_start_date"), [("2025-05-01", "2025-03-10"), ("2025-05-02", "2025-05-02")]
)
async def test_reactivation_starts_a_new_employment_only_after_a_gap(
    shop, former_member, set_time, today, expected_start_date
):
    set_time(f"{today}T12:00-04:00")

    await shop.reactivate_member(former_member)

    employee = await shop.get_employee(former_member)
    assert (employee["startDate"], employee["endDate"]) == (expected_start_date, None)


async def test_employments_cannot_overlap(shop, owner, former_member, set_time):
    set_time("2025-09-01T12:00-04:00")
    await shop.reactivate_member(former_member)

    response = await owner.patch(former_member.employee_path, json={"startDate": "2025-04-30"})

    assert read_refusal(response) == (422, "invalid_range")


async def test_member_updates_their_phone_and_bank_account(shop, owner, member):
    check_no_content(
        await member.patch("/me/employee", json={"phone": "555 0199", "bankAccount": "5555 6666"})
    )

    assert (await shop.get_employee(member))["phone"] == "555 0199"
    assert read_json(await request_reveal(owner, member, "bankAccount")) == {"value": "5555 6666"}


async def test_profile_update_without_a_change_writes_nothing(api, member):
    tables = await api.dump_tables()
    request = {"fullName": "Nia Bello", "phone": member.application["phone"], "bankAccount": BANK_ACCOUNT}

    check_no_content(await member.patch("/me/employee", json=request))

    assert await api.dump_tables() == tables
