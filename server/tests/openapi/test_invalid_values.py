"""Sends generated bad input to every operation in the OpenAPI document.

Each response must be a success, or a 4xx with `{code, message}`. The environment variable `FUZZ_SEED`
selects other values.
"""

import base64
import json
import os
import reprlib
from collections import defaultdict
from random import Random
from uuid import UUID

import pytest

from tests.openapi.field_values import UNIVERSAL_VALUES, corrupt_bytes
from tests.openapi.mutations import (
    apply_mutation,
    generate_values_by_location,
    is_field_invalid,
    pack_mutations,
    sample_mutation,
)
from tests.openapi.operations import OPERATIONS
from tests.openapi.requests import build_request, encode_request, send_request

SEED = os.environ.get("FUZZ_SEED", "0")
MAX_ROW_ATTEMPTS = 8
HEADER_VALUES = {
    "Accept-Encoding": [b"gzip;q=NaN", b"\xff"],
    "Authorization": [b"Bearer", b"Bearer \xff.\xff.\xff", b"Bearer W10.W10.", b"Bearer " + b"a." * 4000],
    "Content-Length": [b"0", b"9" * 19],
    "Content-Type": [
        b"",
        b"\xff/\xff",
        b"text/plain",
        b"application/json; charset=utf-16",
        b"application/x-www-form-urlencoded",
        b"multipart/form-data; boundary=" + b"a" * 300,
        b"multipart/form-data; boundary=boundary; charset=unicode_escape",
        b"multipart/form-data; boundary=boundary; charset=undefined",
    ],
    "X-Api-Key": [b"", b"\xff" * 9000],
    "X-Company-Id": [b"", b"null", b"\xff" * 32, b"0" * 32],
}

OPERATIONS_WITH_FIELDS = [operation for operation in OPERATIONS if operation.list_fields()]
OPERATIONS_WITH_BODY = [operation for operation in OPERATIONS if "body" in operation.schemas]
PAGED_OPERATIONS = [
    operation for operation in OPERATIONS if "cursor" in operation.schemas["query"]["properties"]
]


@pytest.fixture
def random(request):
    """A generator of this test's own, so that its values do not depend on which other tests run."""
    return Random(f"{SEED}:{request.node.name}")


@pytest.fixture
def valid_request(caller, operation):
    return build_request(operation, caller.own_ids)


@pytest.fixture
async def accepted_request(caller, operation):
    """A valid request. While the state of its rows causes a conflict, such as a closed drawer, try others."""
    for index in range(MAX_ROW_ATTEMPTS):
        request = build_request(
            operation, {name: ids[index:] + ids[:index] for name, ids in caller.own_ids.items()}
        )
        if (await send_request(caller.client, operation, request)).status_code != 409:
            break
    return request


def abbreviate_value(value):
    formatter = reprlib.Repr()
    formatter.maxdict, formatter.maxlist, formatter.maxstring, formatter.maxother = 30, 2, 150, 600
    return formatter.repr(value)


@pytest.fixture
def check_request(caller, operation):
    """Send a request and return its response. Fail unless that is a success or a clear refusal."""

    async def check_request(request, **overrides):
        response = await caller.client.send(encode_request(caller.client, operation, request, **overrides))
        is_clear_refusal = response.is_client_error and response.json().keys() >= {"code", "message"}
        if response.is_error and not is_clear_refusal:
            pytest.fail(
                f"FUZZ_SEED={SEED}: {operation} answered {response.status_code} {response.text}\n"
                f"to {abbreviate_value(request | overrides)}",
                pytrace=False,
            )
        return response

    return check_request


@pytest.mark.parametrize("operation", OPERATIONS_WITH_FIELDS, ids=str)
async def test_generated_field_values_are_accepted_or_clearly_refused(
    random, caller, operation, accepted_request, check_request
):
    values_by_location = generate_values_by_location(random, operation, accepted_request, caller)
    valid_values_by_location = defaultdict(list)

    # One request tests the validation of many fields. A value that passes it is sent again on its own,
    # so that it reaches the route, and then in combinations with other such values.
    for mutation in pack_mutations(random, values_by_location):
        response = await check_request(apply_mutation(accepted_request, mutation))
        for location, value in mutation.items():
            if len(mutation) > 1 and not is_field_invalid(response, location):
                single_response = await check_request(apply_mutation(accepted_request, {location: value}))
                if single_response.status_code not in (403, 404):
                    valid_values_by_location[location].append(value)

    for _ in range(len(valid_values_by_location) - 1):
        await check_request(
            apply_mutation(accepted_request, sample_mutation(random, valid_values_by_location))
        )


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
async def test_malformed_header_is_accepted_or_clearly_refused(random, valid_request, check_request):
    name = random.choice(list(HEADER_VALUES))

    await check_request(valid_request, headers={name: random.choice(HEADER_VALUES[name])})


@pytest.mark.parametrize("operation", OPERATIONS_WITH_BODY, ids=str)
async def test_wrong_content_type_is_accepted_or_clearly_refused(
    random, operation, valid_request, check_request
):
    content_types = HEADER_VALUES["Content-Type"]

    for content_type in content_types if operation.is_multipart else [random.choice(content_types)]:
        await check_request(valid_request, headers={"Content-Type": content_type})


@pytest.mark.parametrize("operation", OPERATIONS_WITH_BODY, ids=str)
async def test_corrupted_body_is_accepted_or_clearly_refused(
    random, caller, operation, valid_request, check_request
):
    content = encode_request(caller.client, operation, valid_request).read()

    for _ in range(20 if operation.is_multipart else 1):
        await check_request(valid_request, content=corrupt_bytes(random, content))


@pytest.mark.parametrize("operation", PAGED_OPERATIONS, ids=str)
async def test_altered_cursor_is_accepted_or_clearly_refused(random, operation, valid_request, check_request):
    query = {name: valid_request["query"][name] for name in operation.schemas["query"]["required"]}
    first_page = await check_request(valid_request | {"query": query | {"limit": 1}})
    cursor = first_page.json()["nextCursor"]
    # A list of one row has no cursor. Most lists sort by an instant and an id.
    sort_key = (
        json.loads(base64.urlsafe_b64decode(cursor)) if cursor else ["2025-03-09T12:00Z", str(UUID(int=0))]
    )

    for index in range(len(sort_key)):
        for value in [2**63 - 1, random.choice([*UNIVERSAL_VALUES, "0001-01-01"])]:
            altered_key = [*sort_key[:index], value, *sort_key[index + 1 :]]
            cursor = base64.urlsafe_b64encode(json.dumps(altered_key).encode()).decode()
            await check_request(valid_request | {"query": query | {"cursor": cursor}})
