from datetime import timedelta

import pytest

from shoplark.core.errors import RateLimitError
from shoplark.core.rate_limits import RateLimit
from tests.support.api import PASSWORD, Api, gather_statuses, read_refusal, run_app
from tests.support.hiring import create_invite, request_lookup, request_submission

EMAIL = "sam@example.com"
RATE_LIMITED = (429, "rate_limited")


@pytest.fixture(autouse=True)
async def client(api):
    return await api.sign_up(email=EMAIL)


async def fail_sign_ins(apis):
    return await gather_statuses(*(api.request_sign_in(EMAIL, "wrong") for api in apis))


@pytest.mark.parametrize(("failure_count", "expected_status"), [(9, 200), (10, 429)])
async def test_10_failures_block_the_correct_password(api, failure_count, expected_status):
    await fail_sign_ins([api] * failure_count)

    assert (await api.request_sign_in(EMAIL.upper())).status_code == expected_status


async def test_refusal_says_how_long_to_wait(api, set_time):
    set_time("2025-03-05T09:00Z")
    await fail_sign_ins([api] * 10)
    set_time("2025-03-05T09:05Z")

    response = await api.request_sign_in(EMAIL)

    assert response.json() == {
        "code": "rate_limited",
        "message": "Too many attempts. Try again in 10 minutes.",
        "details": {"retryAfterSeconds": 600},
    }


async def test_limit_restarts_after_15_minutes(api, advance_time):
    await fail_sign_ins([api] * 10)

    advance_time(minutes=15)

    assert await fail_sign_ins([api] * 11) == [401] * 10 + [429]


async def test_concurrent_guesses_at_two_instances_share_one_limit(api, settings):
    async with run_app(settings) as second_app:
        statuses = await fail_sign_ins([api, Api(second_app, client_address="192.0.2.2")] * 8)

    assert statuses == [401] * 10 + [429] * 6


async def test_burst_of_correct_sign_ins_locks_nobody_out(api):
    assert await gather_statuses(*(api.request_sign_in(EMAIL) for _ in range(40))) == [200] * 40


async def test_blocked_account_does_not_block_its_address(api):
    await api.sign_up(email="ana@example.com")

    await fail_sign_ins([api] * 101)

    assert (await api.request_sign_in("ana@example.com")).status_code == 200


async def test_100_failures_block_only_their_address(app, api):
    await gather_statuses(*(api.request_sign_in(f"user{index}@example.com") for index in range(100)))

    assert read_refusal(await api.request_sign_in(EMAIL)) == RATE_LIMITED
    assert (await Api(app, client_address="192.0.2.2").request_sign_in(EMAIL)).status_code == 200


async def test_limit_stores_no_email_or_address(api):
    await api.request_sign_in("nobody@example.com")

    dump = await api.dump_text()

    assert "nobody" not in dump
    assert "192.0.2.1" not in dump


async def test_10_unknown_invite_codes_block_lookup_and_submission(shop, client):
    invite = await create_invite(shop)

    await gather_statuses(*(request_lookup(client, "00000000") for _ in range(10)))

    assert read_refusal(await request_lookup(client, invite["code"])) == RATE_LIMITED
    assert read_refusal(await request_submission(client, invite)) == RATE_LIMITED


async def test_lookups_of_a_known_invite_code_are_not_limited(shop, client):
    invite = await create_invite(shop)

    assert await gather_statuses(*(request_lookup(client, invite["code"]) for _ in range(30))) == [200] * 30


async def test_success_is_withheld_if_the_limit_is_reached_meanwhile(app):
    limit = RateLimit("guesses", 1, timedelta(minutes=1))
    rate_limiter = app.state.rate_limiter

    with pytest.raises(RateLimitError):
        async with rate_limiter.count_failures(limit, EMAIL):
            await rate_limiter.count_attempt(limit, EMAIL)


async def test_sign_ups_from_one_address_are_limited(api, settings, monkeypatch):
    monkeypatch.setattr(settings, "sign_ups_per_hour", 2)
    await api.sign_up(email="second@example.com")
    request = {"email": "third@example.com", "password": PASSWORD, "fullName": "Ana Ruiz"}

    response = await api.create_client().post("/auth/signup", json=request)

    assert read_refusal(response) == RATE_LIMITED
