"""Checks the conventions of docs/api.md for every operation and schema in the OpenAPI document."""

import re

import pytest

from tests.openapi.operations import DOCUMENT, OPERATIONS, resolve_schema

CAMEL_CASE_PATTERN = re.compile(r"[a-z][a-zA-Z0-9]*")

FIELD_SCHEMAS = {
    (schema_name, field_name): field_schema
    for schema_name, schema in DOCUMENT["components"]["schemas"].items()
    for field_name, field_schema in schema.get("properties", {}).items()
}


def get_response_schema(operation):
    content = operation.definition["responses"].get("200", {}).get("content", {})
    return resolve_schema(content.get("application/json", {}).get("schema", {}))


def returns_list(operation):
    """A single record can also have `items`, such as the products of an activity, but it has an `id`."""
    schema = get_response_schema(operation)
    field_names = schema.get("properties", {})
    return schema.get("type") == "array" or ("items" in field_names and "id" not in field_names)


EVERY_LIST_OPERATION = pytest.mark.parametrize("operation", list(filter(returns_list, OPERATIONS)), ids=str)


@EVERY_LIST_OPERATION
def test_list_has_items_and_next_cursor(operation):
    assert {"items", "nextCursor"} <= get_response_schema(operation)["properties"].keys()


@EVERY_LIST_OPERATION
def test_list_limit_has_a_maximum(operation):
    assert "maximum" in operation.schemas["query"]["properties"]["limit"]


def test_every_field_name_is_camel_case():
    invalid_fields = [
        (schema_name, field_name)
        for schema_name, field_name in FIELD_SCHEMAS
        if not CAMEL_CASE_PATTERN.fullmatch(field_name)
    ]

    assert invalid_fields == []


def test_no_field_is_a_floating_point_number():
    floating_point_fields = [
        field for field, schema in FIELD_SCHEMAS.items() if resolve_schema(schema).get("type") == "number"
    ]

    assert floating_point_fields == []
