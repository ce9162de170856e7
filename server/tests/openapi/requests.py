"""Fills request templates with ids, and sends them."""

import json
from collections import Counter
from urllib.parse import quote, urlencode
from uuid import uuid4

import pytest

from tests.openapi.operations import Reference


def find_references(value, location=()):
    """Yield the location and `Reference` of every placeholder in a template."""
    if isinstance(value, Reference):
        yield location, value
    elif isinstance(value, dict | list):
        for key, child in value.items() if isinstance(value, dict) else enumerate(value):
            yield from find_references(child, (*location, key))


def replace_value(container, location, value):
    """Return a copy of `container` with `value` at `location`, creating any missing parents."""
    if not location:
        return value
    key, *rest = location
    if key == 0:
        return [replace_value(container[0] if container else None, rest, value)]
    container = container or {}
    return container | {key: replace_value(container.get(key), rest, value)}


def build_request(operation, ids_by_table):
    """Return a request that refers only to `ids_by_table`. Two references to one table get two rows."""
    request = template = operation.build_template()
    use_counts = Counter()
    for location, reference in find_references(template):
        ids = ids_by_table[reference.table_name]
        if not ids:
            pytest.fail(
                f"{operation}: the demo company needs a row in {reference.table_name} for {location}."
            )
        row_id = uuid4() if reference.is_new else ids[use_counts[reference] % len(ids)]
        use_counts[reference] += 1
        request = replace_value(request, location, f"{reference.prefix}{row_id}")
    return request


def encode_parameter(value):
    return value if isinstance(value, bytes) else str(value).encode(errors="surrogatepass")


def encode_request(client, operation, request, *, headers=None, content=None):
    """Return the HTTP request for `request`. `content` replaces its encoded body."""
    path = operation.path.format_map(
        {name: quote(encode_parameter(value), safe="") for name, value in request["path"].items()}
    )
    query = urlencode(request["query"], doseq=True, errors="surrogatepass")
    body_headers, body = {}, {}
    if operation.is_multipart:
        body_headers["Content-Type"] = "multipart/form-data; boundary=boundary"
        body["files"] = {
            name: ("upload" if isinstance(value, bytes) else None, encode_parameter(value))
            for name, value in request["body"].items()
        }
    elif "body" in request:
        body_headers["Content-Type"] = "application/json"
        body["content"] = json.dumps(request["body"])
    if content is not None:
        body = {"content": content}
    return client.build_request(
        operation.method, f"{path}?{query}", headers=body_headers | (headers or {}), **body
    )


async def send_request(client, operation, request, headers=None):
    return await client.send(encode_request(client, operation, request, headers=headers))
