import re

import pytest

from shoplark.hiring.invites import CODE_ALPHABET
from tests.support.api import check_no_content, get_json, list_items, list_values, read_json, read_refusal
from tests.support.hiring import create_applicant, create_invite, request_lookup, request_submission


@pytest.fixture
async def invite(shop):
    return await create_invite(shop)


@pytest.fixture
async def invites_by_status(shop, owner, set_time):
    set_time("2025-03-01T12:00:00Z")
    await create_invite(shop)
    set_time("2025-03-01T12:00:01Z")
    await create_invite(shop)
    set_time("2025-03-08T12:00:00Z")
    await create_applicant(shop)
    check_no_content(await request_revocation(owner, await create_invite(shop)))
    return {invite["status"]: invite for invite in await list_items(owner, "/invite-codes")}


async def request_revocation(owner, invite):
    return await owner.post(f"/invite-codes/{invite['id']}/revoke")


async def request_invite_mail(owner, invite):
    return await owner.post(f"/invite-codes/{invite['id']}/email", json={"email": "nia@example.com"})


def test_code_has_8_characters_without_look_alikes(invite):
    assert re.fullmatch(f"[{CODE_ALPHABET}]{{8}}", invite["code"])
    assert set(CODE_ALPHABET).isdisjoint("0O1IL")


def test_link_holds_the_code(invite):
    assert invite["link"] == f"https://shoplark.test/app/join/{invite['code']}"


async def test_invite_cannot_grant_the_owner_role(shop, owner):
    response = await owner.post("/invite-codes", json={"role": "owner", "storeId": shop.store["id"]})

    assert read_refusal(response) == (422, "invalid_input")


def test_invite_expires_after_7_days(invites_by_status):
    assert invites_by_status["expired"]["expiresAt"] == "2025-03-08T12:00:00Z"
    assert invites_by_status["open"]["expiresAt"] == "2025-03-08T12:00:01Z"


def test_used_invite_names_its_applicant(invites_by_status):
    assert invites_by_status["used"]["usedByName"] == "Nia Bello"


@pytest.mark.parametrize("separator", ["", " ", "-", " – "])
async def test_lookup_accepts_any_case_and_separators(api, invite, separator):
    code = invite["code"]

    response = await request_lookup(await api.sign_up(), f" {code[:4].lower()}{separator}{code[4:]} ")

    assert read_json(response) == {
        "inviteCode": code,
        "companyName": "Corner Tea",
        "storeName": "Main store",
        "role": "cashier",
    }


async def test_lookup_leaves_the_invite_open(api, owner, invite):
    read_json(await request_lookup(await api.sign_up(), invite["code"]))

    assert (await get_json(owner, f"/invite-codes/{invite['id']}"))["status"] == "open"


@pytest.mark.parametrize("template", ["00000000", "{code}A", "{code:.7}", "--"])
async def test_unknown_code_says_what_to_do(api, invite, template):
    response = await request_lookup(await api.sign_up(), template.format_map(invite))

    assert read_refusal(response) == (404, "invite_unknown")
    assert "Check it" in response.json()["fields"]["inviteCode"]


@pytest.mark.parametrize(
    ("status", "expected_message"),
    [
        ("used", "That code has already been used. Ask the owner for a new one."),
        ("expired", "That code has expired. Ask the owner for a new one."),
        ("revoked", "The owner has withdrawn that code. Ask them for a new one."),
    ],
)
async def test_closed_invite_says_what_to_do(api, invites_by_status, status, expected_message):
    response = await request_lookup(await api.sign_up(), invites_by_status[status]["code"])

    assert response.json()["fields"] == {"inviteCode": expected_message}


@pytest.mark.parametrize("status", ["used", "expired", "revoked"])
async def test_closed_invite_accepts_no_application(api, invites_by_status, status):
    response = await request_submission(await api.sign_up(), invites_by_status[status])

    assert read_refusal(response) == (409, f"invite_{status}")


async def test_used_invite_cannot_be_revoked(owner, invites_by_status):
    assert read_refusal(await request_revocation(owner, invites_by_status["used"])) == (409, "invite_used")


async def test_repeated_revocation_is_audited_once(shop, owner, invite):
    for _ in range(2):
        check_no_content(await request_revocation(owner, invite))

    assert await shop.list_audit_actions() == ["invite_revoked", "invite_created"]


async def test_member_cannot_use_up_an_invite(owner, cashier, invite):
    assert read_refusal(await request_submission(cashier, invite)) == (409, "already_member")
    assert await list_values(owner, "/invite-codes", "status") == ["open"]


async def test_invite_mail_holds_the_link(owner, invite, mails):
    check_no_content(await request_invite_mail(owner, invite))

    [mail] = mails
    assert (mail.recipient, mail.subject) == ("nia@example.com", "Join Corner Tea on Shoplark")
    assert invite["link"] in mail.text


async def test_closed_invite_is_not_mailed(owner, invites_by_status):
    assert read_refusal(await request_invite_mail(owner, invites_by_status["expired"])) == (
        409,
        "invite_closed",
    )


@pytest.mark.usefixtures("mail_outage")
async def test_failed_invite_mail_is_reported_without_logging_its_recipient(owner, invite, caplog):
    assert read_refusal(await request_invite_mail(owner, invite)) == (503, "mail_failed")
    assert caplog.messages == ["Sending mail failed with OSError"]


async def test_invite_mails_are_limited_to_30(owner, invite):
    statuses = [(await request_invite_mail(owner, invite)).status_code for _ in range(31)]

    assert statuses == [204] * 30 + [429]
