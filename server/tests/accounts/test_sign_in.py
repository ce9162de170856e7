import asyncio

import pytest

from tests.support.api import PASSWORD, read_refusal

SIGN_UP_REQUEST = {"email": "sam@example.com", "password": PASSWORD, "fullName": "Sam Patel"}


async def test_new_account_has_no_membership(api):
    client = await api.sign_up()

    assert client.account["memberships"] == []


async def test_sign_in_ignores_email_case_and_outer_spaces(api):
    first_client = await api.sign_up(email="Sam@Example.com")

    second_client = await api.sign_in("  sAM@example.COM ")

    assert second_client.account == first_client.account


async def test_sign_up_rejects_taken_email_in_another_case(api):
    await api.sign_up(email=" SAM@example.com")

    response = await api.create_client().post("/auth/signup", json=SIGN_UP_REQUEST)

    assert read_refusal(response) == (409, "email_taken")


async def test_concurrent_sign_ups_create_one_account(api):
    client = api.create_client()

    responses = await asyncio.gather(*(client.post("/auth/signup", json=SIGN_UP_REQUEST) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("email", "sam", "Enter an email address"),
        ("email", "sam\x00@example.com", "Enter an email address"),
        ("password", "1234567", "at least 8 characters"),
        ("password", "a" * 73, "too long"),
        ("password", "é" * 37, "too long"),
        ("password", "12345678\x00", "control characters"),
        ("fullName", "   ", "required"),
    ],
)
async def test_sign_up_names_the_invalid_field(api, field, value, expected_message):
    response = await api.create_client().post("/auth/signup", json=SIGN_UP_REQUEST | {field: value})

    assert read_refusal(response) == (422, "invalid_input")
    assert expected_message in response.json()["fields"][field]


@pytest.mark.parametrize("password", ["a" * 8, "a" * 72])
async def test_password_at_a_length_limit_signs_in(api, password):
    await api.start_session("/auth/signup", SIGN_UP_REQUEST | {"password": password})

    client = await api.sign_in("sam@example.com", password)

    assert client.account["email"] == "sam@example.com"


@pytest.mark.parametrize(
    ("email", "password", "expected_refusal"),
    [
        ("sam@example.com", "wrong password", (401, "invalid_credentials")),
        ("nobody@example.com", PASSWORD, (401, "invalid_credentials")),
        ("sam@example.com", "a" * 73, (422, "invalid_input")),
    ],
)
async def test_sign_in_rejects_wrong_credentials(api, email, password, expected_refusal):
    await api.sign_up(email="sam@example.com")

    response = await api.create_client().post("/auth/login", json={"email": email, "password": password})

    assert read_refusal(response) == expected_refusal


async def test_password_is_stored_as_bcrypt_hash(api):
    await api.sign_up()

    [user] = (await api.dump_tables())["users"]

    assert user.password_hash.startswith("$2b$")
