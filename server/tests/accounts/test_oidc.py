"""The OpenID Connect protocol: redirects, ID token verification and provider failures."""

from base64 import b64encode

import pytest
from httpx2 import URL, ConnectError, Response
from pydantic import SecretStr

from dev.server.fake_identity_provider import PROVIDER_SETTINGS
from shoplark.accounts.social_routes import CALLBACK_PATH, PHONE_REDIRECT_URI
from tests.support.api import read_refusal
from tests.support.social import (
    EMAIL,
    METADATA_PATH,
    SIGN_IN_FAILED,
    ConfigurableProvider,
    authorize_in_browser,
    build_social_request,
    read_redirect,
    request_authorization,
    request_social_sign_in,
    sign_in_with_provider,
)

DESKTOP_REDIRECT_URI = "https://shoplark.test/app/sign-in-complete.html"
PROVIDER_UNAVAILABLE = (503, "provider_unavailable")
OTHER_PROVIDER = ConfigurableProvider()


def override_metadata(provider, **fields):
    provider.responses_by_path[METADATA_PATH] = Response(200, json=provider.get_metadata() | fields)


@pytest.mark.parametrize("redirect_uri", [PHONE_REDIRECT_URI, DESKTOP_REDIRECT_URI])
async def test_browser_returns_to_the_app_with_its_state(api, provider, redirect_uri):
    app_url = await authorize_in_browser(api, provider, redirect_uri=redirect_uri)

    assert app_url.copy_remove_param("code") == URL(redirect_uri, params={"state": "app state"})


@pytest.mark.parametrize(
    "redirect_uri",
    [
        "https://other.invalid/app/sign-in-complete.html",
        f"{DESKTOP_REDIRECT_URI}/../a",
        f"{PHONE_REDIRECT_URI}?a=",
        "",
    ],
)
async def test_unlisted_redirect_uri_is_refused(api, redirect_uri):
    assert read_refusal(await request_authorization(api, redirect_uri=redirect_uri)) == (
        422,
        "invalid_redirect",
    )


async def test_unconfigured_provider_is_refused(api):
    assert read_refusal(await request_authorization(api, client_id="other")) == (404, "unknown_provider")


@pytest.mark.parametrize(
    ("issuer", "expected_prompt"),
    [(PROVIDER_SETTINGS.issuer, "login"), ("https://accounts.google.com", "select_account")],
)
async def test_prompt_is_one_that_the_provider_supports(api, settings, monkeypatch, issuer, expected_prompt):
    monkeypatch.setattr(settings.identity_providers[0], "issuer", issuer)

    assert read_redirect(await request_authorization(api)).params["prompt"] == expected_prompt


async def test_cancelled_sign_in_returns_to_the_app(api):
    state = read_redirect(await request_authorization(api)).params["state"]

    response = await api.create_client().get(CALLBACK_PATH, params={"state": state, "error": "access_denied"})

    assert dict(read_redirect(response).params) == {"state": "app state", "error": "access_denied"}


@pytest.mark.parametrize(("prefix", "minutes"), [("A", 0), ("é", 0), ("", 16)])
async def test_altered_or_expired_state_is_refused(api, advance_time, prefix, minutes):
    state = prefix + read_redirect(await request_authorization(api)).params["state"]
    advance_time(minutes=minutes)

    response = await api.create_client().get(CALLBACK_PATH, params={"state": state, "code": "code"})

    assert read_refusal(response) == SIGN_IN_FAILED


async def test_wrong_code_verifier_is_refused(api, provider):
    assert read_refusal(await request_social_sign_in(api, provider, codeVerifier="w" * 43)) == SIGN_IN_FAILED


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://other.invalid"},
        {"iss": PROVIDER_SETTINGS.issuer[:-1]},
        {"aud": "other"},
        {"aud": ["other", PROVIDER_SETTINGS.client_id], "azp": "other"},
        {"nonce": "other"},
        {"exp": 1_700_000_000},
        {"iat": 9_000_000_000},
        {"sub": ""},
        {"sub": "a\x00"},
        *({name: None} for name in ("iss", "aud", "nonce", "exp", "iat", "sub")),
    ],
    ids=str,
)
async def test_wrong_or_missing_claim_is_refused(api, provider, claims):
    provider.claim_overrides = claims

    assert read_refusal(await request_social_sign_in(api, provider)) == SIGN_IN_FAILED


@pytest.mark.parametrize(
    "options",
    [
        pytest.param({"key": OTHER_PROVIDER.private_key}, id="other key"),
        pytest.param({"key": OTHER_PROVIDER.private_key, "headers": {}}, id="other key without kid"),
        pytest.param({"headers": {"kid": "other"}}, id="unknown kid"),
        pytest.param({"key": None, "algorithm": "none"}, id="alg none"),
        pytest.param({"key": "s" * 32, "algorithm": "HS256"}, id="symmetric"),
    ],
)
async def test_wrong_signature_is_refused(api, provider, options):
    provider.signing_options |= options

    assert read_refusal(await request_social_sign_in(api, provider)) == SIGN_IN_FAILED


@pytest.mark.parametrize(
    ("key_id", "other_key_fields"),
    [
        pytest.param({"kid": "new"}, {"kid": "old"}, id="by kid"),
        pytest.param({}, {"use": "enc"}, id="only signing key"),
    ],
)
async def test_signing_key_is_selected_from_the_key_set(api, provider, key_id, other_key_fields):
    [key], [other_key] = provider.get_keys()["keys"], OTHER_PROVIDER.get_keys()["keys"]
    del key["kid"]
    provider.responses_by_path["/keys"] = Response(
        200, json={"keys": [other_key | other_key_fields, key | key_id]}
    )
    provider.signing_options["headers"] = key_id

    assert (await request_social_sign_in(api, provider)).status_code == 200


@pytest.mark.parametrize(("subject", "expected_status"), [("robin", 200), ("someone else", 401)])
async def test_user_info_of_the_same_subject_completes_the_id_token(api, provider, subject, expected_status):
    provider.claim_overrides = {"sub": "robin", "email": None, "email_verified": None}
    override_metadata(provider, userinfo_endpoint=f"{PROVIDER_SETTINGS.issuer}/userinfo")
    provider.responses_by_path["/userinfo"] = Response(
        200, json={"sub": subject, "email": EMAIL, "email_verified": True}
    )

    assert (await request_social_sign_in(api, provider)).status_code == expected_status


async def test_basic_credentials_are_preferred_and_form_encoded(api, settings, provider, monkeypatch):
    monkeypatch.setattr(settings.identity_providers[0], "client_secret", SecretStr("a+b:c"))
    override_metadata(
        provider, token_endpoint_auth_methods_supported=["client_secret_post", "client_secret_basic"]
    )

    await sign_in_with_provider(api, provider)

    expected_header = f"Basic {b64encode(b'shoplark:a%2Bb%3Ac').decode()}"
    assert provider.requests_by_path["/token"].headers["Authorization"] == expected_header


async def test_credentials_go_in_the_body_if_the_provider_needs_that(api, provider):
    override_metadata(provider, token_endpoint_auth_methods_supported=["client_secret_post"])

    await sign_in_with_provider(api, provider)

    assert b"client_id=shoplark&client_secret=development-only" in provider.requests_by_path["/token"].content


@pytest.mark.parametrize("path", [METADATA_PATH, "/token", "/keys"])
@pytest.mark.parametrize(
    "failure",
    [
        pytest.param(ConnectError("refused"), id="unreachable"),
        pytest.param(Response(502, json={}), id="502"),
        pytest.param(Response(429, json={}), id="429"),
        pytest.param(Response(200, text="<html>"), id="HTML"),
        pytest.param(Response(200, json=[]), id="array"),
    ],
)
async def test_provider_failure_is_an_outage_and_no_failed_attempt(api, provider, path, failure):
    request = await build_social_request(api, provider)
    provider.responses_by_path[path] = failure

    assert read_refusal(await api.create_client().post("/auth/social", json=request)) == PROVIDER_UNAVAILABLE
    assert (await api.dump_tables())["rate_limit_windows"] == []


@pytest.mark.parametrize(
    "keys", [None, [], ["key"], [{"kty": "RSA"}], [{"kty": "RSA", "n": 1, "e": 1}]], ids=str
)
async def test_malformed_key_set_is_an_outage(api, provider, keys):
    provider.responses_by_path["/keys"] = Response(200, json={"keys": keys})

    assert read_refusal(await request_social_sign_in(api, provider)) == PROVIDER_UNAVAILABLE


@pytest.mark.parametrize("id_token", [None, "", "a.b.c"])
async def test_malformed_id_token_is_refused(api, provider, id_token):
    provider.responses_by_path["/token"] = Response(200, json={"id_token": id_token})

    assert read_refusal(await request_social_sign_in(api, provider)) == SIGN_IN_FAILED


@pytest.mark.parametrize(
    "fields",
    [
        {"jwks_uri": None},
        {"token_endpoint": "http://identity.invalid/token"},
        {"authorization_endpoint": "https://identity.invalid:port"},
    ],
    ids=str,
)
async def test_unusable_metadata_returns_the_browser_to_the_app(api, provider, fields):
    override_metadata(provider, **fields)

    assert read_redirect(await request_authorization(api)).params["error"] == "temporarily_unavailable"
