import re
from dataclasses import replace

import pytest

from shoplark.accounts import limits, service
from tests.support.api import (
    PASSWORD,
    check_no_content,
    gather_statuses,
    get_json,
    read_json,
    read_refusal,
    use_tokens,
)

EMAIL = "sam@example.com"
NEW_PASSWORD = "a brand new password"
INVALID_CODE = (422, "invalid_reset_code")


@pytest.fixture
async def client(api):
    return await api.sign_up(email=EMAIL)


@pytest.fixture
async def code(client, mails):
    check_no_content(await request_reset_mail(client))
    return re.search(r"\d{8}", mails[-1].text)[0]


async def request_reset_mail(client, email=EMAIL):
    return await client.post("/auth/password-reset", json={"email": email})


async def request_reset(api, code, email=EMAIL):
    request = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
    return await api.create_client().post("/auth/password-reset/confirm", json=request)


async def request_change(client, password=PASSWORD, new_password=NEW_PASSWORD):
    return await client.post("/auth/password", json={"password": password, "newPassword": new_password})


async def list_accepted_passwords(api):
    return [
        password
        for password in (PASSWORD, NEW_PASSWORD)
        if (await api.request_sign_in(EMAIL, password)).is_success
    ]


async def test_reset_replaces_the_password(api, code):
    read_json(await request_reset(api, f"{code[:4]} {code[4:]}", " SAM@example.com"))

    assert await list_accepted_passwords(api) == [NEW_PASSWORD]


async def test_reset_revokes_every_session(api, client, code):
    read_json(await request_reset(api, code))

    assert await gather_statuses(client.get("/me"), client.post("/auth/refresh", json=client.tokens)) == [
        401,
        401,
    ]


async def test_reset_starts_a_new_session(api, client, code):
    use_tokens(client, read_json(await request_reset(api, code)))

    assert await get_json(client, "/me") == client.account


async def test_reset_during_a_sign_in_invalidates_the_old_password(api, code, monkeypatch):
    async def reset_during_verification(_password, _password_hash):
        return (await request_reset(api, code)).is_success

    monkeypatch.setattr(service, "verify_password", reset_during_verification)

    assert read_refusal(await api.request_sign_in(EMAIL)) == (401, "invalid_credentials")


async def test_code_works_once_also_concurrently(api, code):
    assert await gather_statuses(request_reset(api, code), request_reset(api, code)) == [200, 422]


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 422)])
async def test_code_expires_after_15_minutes(api, code, advance_time, minutes, expected_status):
    advance_time(minutes=minutes)

    assert (await request_reset(api, code)).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_5_attempts(api, code, failure_count, expected_status):
    await gather_statuses(*(request_reset(api, "wrong") for _ in range(failure_count)))

    assert (await request_reset(api, code)).status_code == expected_status


async def test_only_failed_resets_count_against_the_address(api, code, monkeypatch):
    monkeypatch.setattr(limits, "FAILURES_PER_ADDRESS", replace(limits.FAILURES_PER_ADDRESS, max_attempts=1))

    statuses = [(await request_reset(api, code)).status_code for _ in range(3)]

    assert statuses == [200, 422, 429]


async def test_new_code_replaces_the_previous_one(api, client, code):
    check_no_content(await request_reset_mail(client))

    assert read_refusal(await request_reset(api, code)) == INVALID_CODE


async def test_code_works_only_for_its_account(api, client, code):
    await api.sign_up(email="ana@example.com")
    check_no_content(await request_reset_mail(client, "ana@example.com"))

    assert read_refusal(await request_reset(api, code, "ana@example.com")) == INVALID_CODE


async def test_code_is_not_stored_in_plain_text(api, code):
    assert code not in await api.dump_text()


async def test_unknown_email_gets_the_same_answer_and_no_mail(client, mails):
    response = await request_reset_mail(client, "nobody@example.com")

    assert (response.status_code, mails) == (204, [])


@pytest.mark.usefixtures("mail_outage")
async def test_mail_outage_does_not_disclose_the_account(client):
    assert (await request_reset_mail(client)).status_code == 204


@pytest.mark.parametrize("email", [EMAIL, "nobody@example.com"])
async def test_reset_mails_are_limited_to_5(client, email):
    assert (
        await gather_statuses(*(request_reset_mail(client, email) for _ in range(7))) == [204] * 5 + [429] * 2
    )


async def test_server_without_mail_offers_no_reset(app, client, monkeypatch):
    monkeypatch.setattr(app.state, "mailer", None)

    assert not (await get_json(client, "/auth/options"))["canSendMail"]
    assert read_refusal(await request_reset_mail(client)) == (409, "mail_not_configured")


async def test_reset_ends_a_sign_in_lockout(api, code):
    await gather_statuses(*(api.request_sign_in(EMAIL, "wrong") for _ in range(10)))

    read_json(await request_reset(api, code))

    assert await list_accepted_passwords(api) == [NEW_PASSWORD]


async def test_change_replaces_the_password(api, client):
    check_no_content(await request_change(client))

    assert await list_accepted_passwords(api) == [NEW_PASSWORD]


async def test_change_revokes_only_the_other_sessions(api, client):
    other_client = await api.sign_in(EMAIL)

    check_no_content(await request_change(client))

    assert [(await caller.get("/me")).status_code for caller in (client, other_client)] == [200, 401]


async def test_change_cancels_the_reset_code(api, client, code):
    check_no_content(await request_change(client))

    assert read_refusal(await request_reset(api, code)) == INVALID_CODE


async def test_old_password_authorizes_only_one_of_two_concurrent_changes(client):
    assert await gather_statuses(request_change(client), request_change(client)) == [204, 403]


@pytest.mark.parametrize("password", [None, "wrong"])
async def test_change_needs_the_current_password(client, password):
    assert read_refusal(await request_change(client, password)) == (403, "wrong_password")


@pytest.mark.parametrize("new_password", ["a" * 7, "é" * 37])
async def test_change_applies_the_length_limits(client, new_password):
    assert list((await request_change(client, new_password=new_password)).json()["fields"]) == ["newPassword"]


async def test_change_shares_the_sign_in_limit(api, client):
    await gather_statuses(*(request_change(client, "wrong") for _ in range(10)))

    assert read_refusal(await api.request_sign_in(EMAIL)) == (429, "rate_limited")
