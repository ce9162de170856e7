import json

import pytest

from shoplark.core.middleware import MAX_BODY_BYTES
from tests.support.api import list_items, read_refusal
from tests.support.requests import build_product_request


async def post_product(client, content):
    return await client.post("/products", content=content, headers={"Content-Type": "application/json"})


def encode_product(**overrides):
    return json.dumps(build_product_request(**overrides)).encode()


async def test_body_at_the_size_limit_is_accepted(owner):
    response = await post_product(owner, encode_product().ljust(MAX_BODY_BYTES))

    assert response.status_code == 201


async def test_declared_oversized_body_is_rejected(owner):
    response = await post_product(owner, encode_product().ljust(MAX_BODY_BYTES + 1))

    assert read_refusal(response) == (413, "request_too_large")
    assert await list_items(owner, "/products") == []


async def test_chunked_oversized_body_is_rejected_before_its_end(owner):
    chunks = [encode_product(), *[b" " * (MAX_BODY_BYTES // 4)] * 8]

    async def stream_chunks():
        while chunks:
            yield chunks.pop(0)

    response = await post_product(owner, stream_chunks())

    assert read_refusal(response) == (413, "request_too_large")
    assert len(chunks) == 4


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'{"name": ', id="truncated"),
        pytest.param(b"[]", id="array"),
        pytest.param(b'{"name": "\xff"}', id="invalid UTF-8"),
        pytest.param(b"[" * 100_000 + b"]" * 100_000, id="deep nesting"),
        pytest.param(b'{"lowStockAt": ' + b"9" * 5000 + b"}", id="5000 digits"),
    ],
)
async def test_unreadable_body_is_rejected(owner, content):
    assert read_refusal(await post_product(owner, content)) == (422, "malformed_request")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        pytest.param("name", "Tea\x00", id="NUL"),
        pytest.param("name", "Tea\ud800", id="lone surrogate"),
        pytest.param("name", "a" * 121, id="too long"),
        pytest.param("price", float("nan"), id="NaN literal"),
        pytest.param("price", float("inf"), id="Infinity literal"),
    ],
)
async def test_value_that_cannot_be_stored_is_rejected(owner, field, value):
    response = await post_product(owner, encode_product(**{field: value}))

    assert read_refusal(response) == (422, "invalid_input")
    assert list(response.json()["fields"]) == [field]
    assert await list_items(owner, "/products") == []


async def test_validation_refusal_lists_every_invalid_field(owner):
    response = await post_product(owner, encode_product(lowStockAt=-1, name=""))

    assert response.json() == {
        "code": "invalid_input",
        "message": "Low stock at: Enter 0 or more.",
        "fields": {"lowStockAt": "Enter 0 or more.", "name": "This is required."},
    }


async def test_malformed_multipart_body_is_rejected(owner):
    response = await owner.post("/files", content=b"x", headers={"Content-Type": "multipart/form-data"})

    assert read_refusal(response) == (422, "malformed_request")
