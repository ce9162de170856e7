import pytest

from tests.support.api import check_no_content, get_json, list_items, list_values
from tests.support.hiring import approve_applicant, create_applicant, reject_applicant
from tests.support.staff_time import create_leave


async def list_summaries(client):
    return [
        (item["kind"], item["actorName"], item["subjectId"])
        for item in await list_items(client, "/notifications")
    ]


async def get_employee_id(client):
    return (await get_json(client, "/me/employee"))["id"]


async def count_unread(client):
    return (await get_json(client, "/badges"))["unreadNotificationCount"]


async def mark_read(client, **fields):
    check_no_content(await client.post("/notifications/read", json=fields))


async def test_submission_notifies_only_the_owner(shop, owner, manager):
    applicant = await create_applicant(shop)

    assert await list_summaries(owner) == [
        ("application_submitted", "Nia Bello", applicant.application["id"])
    ]
    assert await list_summaries(manager) == []


@pytest.mark.parametrize("decide_application", [approve_applicant, reject_applicant])
async def test_decision_marks_only_its_application_as_read(shop, owner, applicant, decide_application):
    await create_applicant(shop)

    await decide_application(shop, applicant)

    assert await count_unread(owner) == 1


async def test_deactivation_marks_the_members_leave_request_as_read(shop, owner, cashier):
    await create_leave(cashier, "2125-03-10", "2125-03-16", type="sick")

    await shop.deactivate_member(cashier)

    assert await list_values(owner, "/notifications", "kind") == ["leave_requested"]
    assert await count_unread(owner) == 0


async def test_member_is_notified_of_approval_job_and_pay_newest_first(shop, applicant):
    await approve_applicant(shop, applicant)
    await shop.update_employee(applicant, role="manager")
    await shop.set_pay_rate(applicant, "2025-06-01", hourlyRate="20.00")

    employee_id = await get_employee_id(applicant)
    expected_kinds = ["pay_changed", "job_changed", "application_approved"]
    assert await list_summaries(applicant) == [(kind, "Sam Patel", employee_id) for kind in expected_kinds]


@pytest.mark.parametrize(
    ("fields", "expected_kind", "expected_name"),
    [
        ({"phone": "555 0199"}, "phone_changed", "Ana Ruiz"),
        ({"bankAccount": "5555 6666"}, "bank_account_changed", "Ana Ruiz"),
        ({"fullName": "Ana Lind"}, "name_changed", "Ana Lind"),
    ],
)
async def test_profile_change_notifies_the_owner(owner, cashier, fields, expected_kind, expected_name):
    check_no_content(await cashier.patch("/me/employee", json=fields))

    assert await list_summaries(owner) == [(expected_kind, expected_name, await get_employee_id(cashier))]


async def test_actor_is_not_notified(owner):
    check_no_content(await owner.patch("/me/employee", json={"phone": "555 0199"}))

    assert await list_summaries(owner) == []


@pytest.mark.usefixtures("applicant")
async def test_marking_one_notification_leaves_the_others_unread(shop, owner):
    await create_applicant(shop)

    await mark_read(owner, notificationId=(await list_values(owner, "/notifications", "id"))[0])

    assert await count_unread(owner) == 1


@pytest.mark.usefixtures("applicant")
async def test_marking_all_affects_only_the_caller(shop, owner, cashier):
    await shop.update_employee(cashier, role="manager")

    await mark_read(owner)

    assert (await count_unread(owner), await count_unread(cashier)) == (0, 1)


@pytest.mark.usefixtures("applicant")
async def test_member_cannot_mark_anothers_notification(owner, cashier):
    [notification_id] = await list_values(owner, "/notifications", "id")

    await mark_read(cashier, notificationId=notification_id)

    assert await count_unread(owner) == 1


async def test_notifications_belong_to_the_selected_company(shop, other_shop, cashier):
    await approve_applicant(other_shop, await create_applicant(other_shop, cashier))

    cashier.headers["X-Company-Id"] = shop.company["id"]

    assert await list_summaries(cashier) == []


@pytest.mark.parametrize("path", ["/badges", "/dashboard"])
async def test_only_the_owner_has_a_count_of_undecided_applications(shop, owner, manager, applicant, path):
    await create_applicant(shop)
    await reject_applicant(shop, applicant)

    counts = [(await get_json(client, path))["pendingApprovalCount"] for client in (owner, manager)]

    assert counts == [1, 0]
