"""Sends extreme and ill-typed values in every field of every operation in the OpenAPI document."""

import json

import pytest

from tests.openapi.operations import OPERATIONS
from tests.openapi.requests import build_request, replace_value, send_request

EXTREME_VALUES = [
    None,
    -1,
    10**30,
    float("nan"),
    {"a": json.loads("[" * 200 + "]" * 200)},
    "a\x00",
    "a\ud800",
    "a" * 9000,
    "0e-99999",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "9999-12-31",
]


@pytest.mark.parametrize("operation", [item for item in OPERATIONS if item.list_field_locations()], ids=str)
async def test_extreme_value_is_accepted_or_clearly_refused(caller, operation):
    request = build_request(operation, caller.own_ids)
    failures = []

    for location in operation.list_field_locations():
        for value in EXTREME_VALUES:
            response = await send_request(caller.client, operation, replace_value(request, location, value))
            is_clear_refusal = response.is_client_error and response.json().keys() >= {"code", "message"}
            if response.is_error and not is_clear_refusal:
                failures.append(f"{location} = {value!r:.40}: {response.status_code}")

    assert not failures, "\n".join(failures)
