import asyncio

import jwt
import pytest

from tests.support.api import read_json, read_refusal, sign_out, use_tokens

INVALID_TOKEN = (401, "invalid_token")


@pytest.fixture
async def client(api, set_time):
    set_time("2025-03-05T09:00Z")
    return await api.sign_up()


async def request_refresh(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


@pytest.mark.parametrize(("time", "expected_status"), [("09:14:59", 200), ("09:15:00", 401)])
async def test_access_token_lasts_15_minutes(client, set_time, time, expected_status):
    set_time(f"2025-03-05T{time}Z")

    response = await client.get("/me")

    assert response.status_code == expected_status


async def test_refresh_replaces_expired_access_token(client, set_time):
    set_time("2025-03-06T09:00Z")

    use_tokens(client, read_json(await request_refresh(client, client.tokens)))

    assert (await client.get("/me")).status_code == 200


async def test_refresh_token_stays_valid_until_its_successor_is_used(client):
    responses = await asyncio.gather(*(request_refresh(client, client.tokens) for _ in range(5)))

    assert [response.status_code for response in responses] == [200] * 5


async def test_reuse_of_superseded_refresh_token_revokes_the_session(client):
    second_tokens = read_json(await request_refresh(client, client.tokens))
    third_tokens = read_json(await request_refresh(client, second_tokens))

    response = await request_refresh(client, client.tokens)

    assert read_refusal(response) == INVALID_TOKEN
    assert read_refusal(await request_refresh(client, third_tokens)) == INVALID_TOKEN


@pytest.mark.parametrize("path", ["/me", "/products"])
async def test_sign_out_revokes_access_token(owner, path):
    await sign_out(owner)

    assert read_refusal(await owner.get(path)) == INVALID_TOKEN


async def test_sign_out_revokes_refresh_token(client):
    await sign_out(client)

    assert read_refusal(await request_refresh(client, client.tokens)) == INVALID_TOKEN


async def test_sign_out_keeps_other_devices_signed_in(api, client):
    other_device = await api.sign_in(client.account["email"])

    await sign_out(client)

    assert (await other_device.get("/me")).status_code == 200


async def test_token_kinds_are_not_interchangeable(client):
    tokens = client.tokens

    use_tokens(client, {"accessToken": tokens["refreshToken"], "refreshToken": tokens["accessToken"]})

    assert read_refusal(await client.get("/me")) == INVALID_TOKEN
    assert read_refusal(await request_refresh(client, client.tokens)) == INVALID_TOKEN


@pytest.mark.parametrize(("key", "algorithm"), [("another-secret-" * 4, "HS256"), (None, "none")])
async def test_token_without_the_server_signature_is_rejected(client, key, algorithm):
    claims = jwt.decode(client.tokens["accessToken"], options={"verify_signature": False})

    use_tokens(client, {"accessToken": jwt.encode(claims, key, algorithm)})

    assert read_refusal(await client.get("/me")) == INVALID_TOKEN
