import pytest

from tests.support.api import sign_out


async def test_invalid_token_closes_the_socket(owner, socket):
    await socket.send_handshake(owner, accessToken="not-a-token")

    assert await socket.receive_close_code() == 4401


@pytest.mark.parametrize("message", ["hello", "{}", b"\x00", '{"accessToken": "\\ud800"}'])
async def test_malformed_handshake_closes_the_socket(socket, message):
    await socket.connection.send(message)

    assert await socket.receive_close_code() == 4401


async def test_foreign_company_id_closes_the_socket(owner, other_shop, socket):
    await socket.send_handshake(owner, companyId=other_shop.company["id"])

    assert await socket.receive_close_code() == 4403


async def test_revoked_token_cannot_subscribe(owner, socket):
    await sign_out(owner)

    await socket.send_handshake(owner)

    assert await socket.receive_close_code() == 4401


async def test_sign_out_closes_an_open_socket(owner, socket):
    await socket.subscribe_as(owner)

    await sign_out(owner)

    assert await socket.receive_close_code() == 1012
