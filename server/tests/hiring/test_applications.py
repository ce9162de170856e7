import asyncio

import pytest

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
    approve_applicant,
    build_application_request,
    create_applicant,
    create_invite,
    get_own_application,
    reject_applicant,
    request_resubmission,
    request_submission,
)
from tests.support.images import upload_photo


async def test_submitted_application_names_its_position(applicant):
    application = await get_own_application(applicant)

    expected_fields = {
        "status": "submitted",
        "companyName": "Corner Tea",
        "storeName": "Main store",
        "role": "cashier",
    }
    assert application.items() >= expected_fields.items()


@pytest.mark.parametrize(
    "name", ["李", "Nguyễn Thị Ánh", "علی\u200cرضا", "प्रिया शर्मा", "𠮷田 花子", "Seán O’Brien-Núñez"]
)
async def test_name_in_any_script_is_kept(shop, owner, name):
    await create_applicant(shop, fullName=name)

    assert await list_values(owner, "/entry-applications", "fullName") == [name]


@pytest.mark.parametrize(
    ("typed_phone", "expected_phone"),
    [
        ("(555) 010-0142", "(555) 010-0142"),
        ("+49 (0)30/123.456", "+49 (0)30/123.456"),
        ("555-0142, ext. 12", "555-0142, ext. 12"),
        ("\u202a+1\u00a0555\u20110142\u202c", "+1 555-0142"),
        ("٠٥٠ ١٢٣ ٤٥٦٧", "050 123 4567"),
        ("０９０ー１２３４−５６７８", "090-1234-5678"),
    ],
)
async def test_phone_is_accepted_as_typed(shop, typed_phone, expected_phone):
    applicant = await create_applicant(shop, phone=typed_phone)

    assert applicant.application["phone"] == expected_phone


@pytest.mark.parametrize(
    ("typed_number", "expected_mask"),
    [
        ("gb29 nwbk 6016 1331 9268 19", "•••• 6819"),
        ("12-34-56 / 7890.12", "•••• 9012"),
        ("１２３４", "•••• 34"),
    ],
)
async def test_mask_shows_at_most_half_of_a_typed_number(shop, typed_number, expected_mask):
    applicant = await create_applicant(shop, bankAccount=typed_number)

    assert applicant.application["bankAccount"] == expected_mask


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("fullName", " "),
        ("phone", "call me"),
        ("phone", "123"),
        ("idNumber", "1-2-3"),
        ("bankAccount", "•••• 3000"),
        ("startDate", "2025-02-30"),
        ("photoPath", None),
    ],
)
async def test_submission_names_the_invalid_field(api, shop, field, value):
    response = await request_submission(await api.sign_up(), await create_invite(shop), **{field: value})

    assert read_refusal(response) == (422, "invalid_input")
    assert list(response.json()["fields"]) == [field]


async def submit_concurrently(clients, invites):
    requests = [
        client.post("/entry-applications", json=await build_application_request(client, invite))
        for client, invite in zip(clients, invites, strict=True)
    ]
    return await gather_statuses(*requests)


async def test_two_people_with_one_code_at_once_give_one_application(api, shop, owner):
    clients = [await api.sign_up(), await api.sign_up()]

    assert await submit_concurrently(clients, [await create_invite(shop)] * 2) == [201, 409]
    assert len(await list_items(owner, "/entry-applications")) == 1


async def test_one_person_with_two_codes_at_once_uses_one(api, shop, owner):
    invites = [await create_invite(shop), await create_invite(shop)]

    assert await submit_concurrently([await api.sign_up()] * 2, invites) == [201, 409]
    assert sorted(await list_values(owner, "/invite-codes", "status")) == ["open", "used"]


async def test_repeated_submission_returns_the_first_application(api, shop):
    client = await api.sign_up()
    request = await build_application_request(client, await create_invite(shop))

    responses = await asyncio.gather(*(client.post("/entry-applications", json=request) for _ in range(2)))

    assert read_json(responses[0]) == read_json(responses[1])


async def test_person_can_apply_to_two_companies(other_shop, applicant):
    await create_applicant(other_shop, applicant)

    assert await list_values(applicant, "/me/entry-applications", "companyName") == [
        "Rival Coffee",
        "Corner Tea",
    ]


async def test_resubmission_changes_only_the_corrected_fields(shop, applicant):
    await reject_applicant(shop, applicant)

    check_no_content(await request_resubmission(applicant, idNumber="QX73919999"))

    application = await get_own_application(applicant)
    assert application == applicant.application | {
        "idNumber": "•••• 9999",
        "changedAt": application["changedAt"],
    }


async def test_resubmission_deletes_the_replaced_photo(shop, applicant):
    await reject_applicant(shop, applicant)
    photo_path = await upload_photo(applicant, purpose="id_photo")

    check_no_content(await request_resubmission(applicant, photoPath=photo_path))

    assert (await get_own_application(applicant))["photoPath"] == photo_path
    assert read_refusal(await applicant.get(applicant.application["photoPath"])) == (404, "file_not_found")


async def test_resubmission_can_name_the_current_photo(shop, applicant):
    await reject_applicant(shop, applicant)

    check_no_content(await request_resubmission(applicant, photoPath=applicant.application["photoPath"]))

    assert (await applicant.get(applicant.application["photoPath"])).status_code == 200


async def test_submission_deletes_only_the_applicants_unused_photos(api, shop):
    clients = [await api.sign_up(), await api.sign_up()]
    paths_by_client = {client: await upload_photo(client, purpose="id_photo") for client in clients}

    await create_applicant(shop, clients[0])

    assert [(await client.get(path)).status_code for client, path in paths_by_client.items()] == [404, 200]


async def test_application_under_review_cannot_change(applicant):
    assert read_refusal(await request_resubmission(applicant)) == (409, "application_submitted")


async def test_history_lists_each_submission_and_decision(shop, owner, applicant):
    await reject_applicant(shop, applicant)
    check_no_content(await request_resubmission(applicant))
    await approve_applicant(shop, applicant)

    history = (await get_json(owner, applicant.application_path))["history"]

    assert [(entry["action"], entry["actorName"]) for entry in history] == [
        ("application_approved", "Sam Patel"),
        ("application_submitted", "Nia Bello"),
        ("application_rejected", "Sam Patel"),
        ("application_submitted", "Nia Bello"),
    ]


async def test_withdrawal_erases_the_application(api, applicant):
    await upload_photo(applicant, purpose="id_photo")

    check_no_content(await applicant.delete(applicant.application_path))

    tables = await api.dump_tables()
    assert tables["entry_applications"] == tables["files"] == tables["notifications"] == []
    assert "Nia Bello" not in await api.dump_text()


async def test_withdrawal_leaves_the_invite_used_by_nobody(owner, applicant):
    check_no_content(await applicant.delete(applicant.application_path))

    [invite] = await list_items(owner, "/invite-codes")
    assert (invite["status"], invite["usedBy"]) == ("used", None)


async def test_rejected_applicant_can_withdraw_and_apply_again(shop, owner, applicant):
    await reject_applicant(shop, applicant)
    check_no_content(await applicant.delete(applicant.application_path))

    await create_applicant(shop, applicant)

    assert await list_values(owner, "/entry-applications", "status") == ["submitted"]


async def test_approved_application_cannot_be_withdrawn(shop, applicant):
    await approve_applicant(shop, applicant)

    assert read_refusal(await applicant.delete(applicant.application_path)) == (409, "application_decided")


async def test_owner_cannot_withdraw_an_application(owner, applicant):
    assert read_refusal(await owner.delete(applicant.application_path)) == (403, "permission_denied")
