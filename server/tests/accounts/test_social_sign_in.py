import pytest

from tests.support.api import PASSWORD, gather_statuses, get_json, read_json, read_refusal
from tests.support.social import (
    EMAIL,
    SIGN_IN_FAILED,
    build_social_request,
    read_redirect,
    request_authorization,
    request_social_sign_in,
    sign_in_with_provider,
)


@pytest.fixture
async def password_client(api):
    return await api.sign_up(email=EMAIL)


@pytest.fixture
async def link_token(api, provider, password_client):
    return (await request_social_sign_in(api, provider)).json()["details"]["linkToken"]


async def request_link(api, link_token, password=PASSWORD):
    return await api.create_client().post(
        "/auth/social/link", json={"linkToken": link_token, "password": password}
    )


async def test_options_list_providers_without_their_credentials(api):
    options = await get_json(api.create_client(), "/auth/options")

    assert options["providers"] == [{"id": "demo", "name": "Demo ID"}]


async def test_first_sign_in_creates_an_account_without_a_password(api, provider):
    account = (await sign_in_with_provider(api, provider)).account

    assert (account["email"], account["fullName"], account["hasPassword"]) == (EMAIL, "Robin Okafor", False)
    assert read_refusal(await api.request_sign_in(EMAIL)) == (401, "invalid_credentials")


async def test_concurrent_first_sign_ins_both_succeed(api, provider):
    requests = [await build_social_request(api, provider) for _ in range(2)]

    statuses = await gather_statuses(
        *(api.create_client().post("/auth/social", json=request) for request in requests)
    )

    assert statuses == [200, 200]


@pytest.mark.parametrize("email", ["changed@example.com", None])
async def test_returning_user_is_identified_by_subject(api, provider, email):
    first_client = await sign_in_with_provider(api, provider)
    provider.claim_overrides = {"email": email}

    assert (await sign_in_with_provider(api, provider)).account == first_client.account


@pytest.mark.parametrize("name", [None, " ", "R" * 121, "Robin\x00"], ids=["absent", "blank", "long", "NUL"])
async def test_unusable_name_falls_back_to_the_email(api, provider, name):
    provider.claim_overrides = {"name": name}

    assert (await sign_in_with_provider(api, provider)).account["fullName"] == "robin"


@pytest.mark.parametrize(
    "claims",
    [{"email_verified": False}, {"email_verified": "false"}, {"email_verified": None}, {"email": None}],
    ids=str,
)
async def test_unverified_email_creates_no_account(api, provider, claims):
    provider.claim_overrides = claims

    assert read_refusal(await request_social_sign_in(api, provider)) == (403, "email_not_verified")


@pytest.mark.parametrize(
    "claims", [{"email_verified": "true"}, {"email_verified": None, "xms_edov": True}], ids=str
)
async def test_provider_specific_verification_claim_is_accepted(api, provider, claims):
    provider.claim_overrides = claims

    assert (await request_social_sign_in(api, provider)).status_code == 200


async def test_second_identity_cannot_join_an_account_without_a_password(api, provider):
    await sign_in_with_provider(api, provider)
    provider.claim_overrides = {"sub": "someone else"}

    assert read_refusal(await request_social_sign_in(api, provider)) == (409, "other_sign_in_method")


@pytest.mark.usefixtures("password_client")
async def test_password_account_is_not_joined_by_email(api, provider):
    provider.claim_overrides = {"email": EMAIL.upper()}

    assert read_refusal(await request_social_sign_in(api, provider)) == (409, "password_required")


async def test_linked_identity_signs_in_to_the_password_account(api, provider, password_client, link_token):
    read_json(await request_link(api, link_token))

    assert (await sign_in_with_provider(api, provider)).account == password_client.account


async def test_wrong_password_links_nothing(api, link_token):
    assert read_refusal(await request_link(api, link_token, "wrong")) == (403, "wrong_password")
    assert (await api.dump_tables())["social_identities"] == []


async def test_linking_shares_the_sign_in_limit(api, link_token):
    await gather_statuses(*(api.request_sign_in(EMAIL, "wrong") for _ in range(10)))

    assert read_refusal(await request_link(api, link_token)) == (429, "rate_limited")


async def test_link_token_expires(api, link_token, advance_time):
    advance_time(minutes=11)

    assert read_refusal(await request_link(api, link_token)) == SIGN_IN_FAILED


async def test_state_is_not_a_link_token(api):
    state = read_redirect(await request_authorization(api)).params["state"]

    assert read_refusal(await request_link(api, state)) == SIGN_IN_FAILED


@pytest.mark.parametrize(("minutes", "expected_status"), [(4, 204), (6, 403)])
async def test_first_password_needs_a_recent_sign_in(api, provider, advance_time, minutes, expected_status):
    client = await sign_in_with_provider(api, provider)
    advance_time(minutes=minutes)

    response = await client.post("/auth/password", json={"newPassword": PASSWORD})

    assert response.status_code == expected_status
