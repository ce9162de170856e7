"""The operations of the OpenAPI document, and request templates generated from their schemas.

A template is `{"path": ..., "query": ..., "body": ...}`. It holds every required field and every
field that refers to a row. A location is the tuple of keys that leads to one of its values.
"""

from dataclasses import dataclass

import pytest
from pydantic.alias_generators import to_snake

from dev.server.demo.company import DEMO_LOGINS
from dev.server.fake_identity_provider import PROVIDER_SETTINGS
from shoplark.accounts.social_routes import PHONE_REDIRECT_URI
from shoplark.core.models import Base
from shoplark.core.time import get_current_time
from shoplark.files.schemas import PATH_PREFIX
from shoplark.openapi import build_openapi_document
from tests.openapi.staff_time import STAFF_TIME_TABLES, STAFF_TIME_VALUES
from tests.support.images import encode_image

DOCUMENT = build_openapi_document()
OPEN_INVITE_CODE = "ACDE3467"
ORDER_REF = "WEB-1"

# Values that a valid request needs and its schema does not imply, by operation id and field name.
FIELD_VALUES = {
    "adjust_stock": {"kind": "transfer"},
    "change_password": {"password": DEMO_LOGINS["password"]},
    "create_report": {"from": "2000-01-01"},
    "create_sale": {"isQueued": True},
    "download_report": {"from": "2000-01-01"},
    "import_products": {"file": b"Name,Price,Stock\nTea Scoop,4.50,3\n"},
    "list_statement_entries": {"from": "2000-01-01"},
    "look_up_invite": {"inviteCode": OPEN_INVITE_CODE},
    "preview_refund": {"position": 0},
    "receive_refund": {"externalRef": ORDER_REF},
    "refund_sale": {"position": 0},
    "rename_category": {"name": "Drinks"},
    "request_account_deletion": {"password": DEMO_LOGINS["password"]},
    "schedule_company_deletion": {"name": "Corner Tea", "password": DEMO_LOGINS["password"]},
    "settle_orders": {"externalRefs": [ORDER_REF]},
    "settle_orders_by_hand": {"externalRefs": [ORDER_REF]},
    "sign_in_with_provider": {"provider": PROVIDER_SETTINGS.id},
    "start_authorization": {
        "client_id": PROVIDER_SETTINGS.id,
        "redirect_uri": PHONE_REDIRECT_URI,
        "code_challenge": "a" * 43,
    },
    "submit_application": {"inviteCode": OPEN_INVITE_CODE},
    "transfer_ownership": {"password": DEMO_LOGINS["password"]},
    **STAFF_TIME_VALUES,
}
# The table of an id field, where neither its name nor the operation's path implies it.
FIELD_TABLES = {
    ("add_payable_payment", "id"): "payable_payments",
    ("add_cash_movement", "id"): "cash_movements",
    ("adjust_stock", "id"): "stock_adjustments",
    **STAFF_TIME_TABLES,
}

TABLES_BY_FOREIGN_KEY = {
    key.parent.name: key.column.table.name
    for table in Base.metadata.sorted_tables
    for key in table.foreign_keys
    if key.column.name == "id"
}


@dataclass(frozen=True)
class Reference:
    """A placeholder for the id of a row in `table_name`. With `is_new`, the request creates that row."""

    table_name: str
    is_new: bool = False
    prefix: str = ""


def resolve_schema(schema):
    """Follow `$ref`, and take the first alternative of a union."""
    if "$ref" in schema:
        return resolve_schema(DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def walk_schema(schema, location=()):
    """Yield the location and schema of every field below `schema`, optional ones included."""
    schema = resolve_schema(schema)
    yield location, schema
    children = {0: schema["items"]} if "items" in schema else schema.get("properties", {})
    for key, child in children.items():
        yield from walk_schema(child, (*location, key))


def is_file_path(schema):
    return schema.get("pattern", "").startswith(f"^{PATH_PREFIX}")


def has_reference(schema):
    return any(child.get("format") == "uuid" or is_file_path(child) for _, child in walk_schema(schema))


class Operation:
    def __init__(self, method, path, definition):
        self.method, self.path, self.definition = method.upper(), path, definition
        self.id = definition["operationId"]
        self.scopes = [
            scope for entry in definition.get("security", []) for scope in entry.get("accessToken", [])
        ]
        self.uses_api_key = definition.get("security") == [{"apiKey": []}]
        content = definition.get("requestBody", {}).get("content", {})
        self.is_multipart = "multipart/form-data" in content
        self.schemas = {part: self.build_parameter_schema(part) for part in ("path", "query")}
        for media_type in content.values():
            self.schemas["body"] = media_type["schema"]

    def __str__(self):
        return f"{self.method} {self.path}"

    def build_parameter_schema(self, part):
        parameters = [item for item in self.definition.get("parameters", []) if item["in"] == part]
        return {
            "type": "object",
            "properties": {item["name"]: item["schema"] for item in parameters},
            "required": [item["name"] for item in parameters if item["required"]],
        }

    def refers_to_rows(self):
        return any(map(has_reference, self.schemas.values()))

    def list_fields(self):
        """Return the location and schema of every field."""
        fields = walk_schema({"properties": self.schemas})
        return [(location, schema) for location, schema in fields if len(location) > 1]

    def build_template(self):
        return {part: self.build_value(part, schema) for part, schema in self.schemas.items()}

    def build_value(self, name, schema):
        match schema := resolve_schema(schema):
            case {"type": "object"}:
                return self.build_object(schema)
            case {"type": "array"}:
                return [self.build_value(name.removesuffix("s"), schema["items"])]
            case {"format": "uuid"}:
                return Reference(self.find_table_name(name), is_new=name == "id")
            case _ if is_file_path(schema):
                return Reference("files", prefix=PATH_PREFIX)
            case {"examples": [value, *_]} | {"enum": [value, *_]} | {"const": value}:
                return value
            case {"contentMediaType": _}:
                return encode_image()
            case {"format": "date"}:
                return get_current_time().date().isoformat()
            case {"format": "date-time"}:
                return get_current_time().isoformat()
            case {"format": "email"}:
                return "sample@example.com"
            case {"type": "integer"}:
                return max(1, int(schema.get("minimum", 1)))
            case {"type": "boolean"}:
                return False
            case {"type": "string"} if not schema.keys() & {"format", "pattern"}:
                return "Sample text"
        pytest.fail(
            f"{self}: cannot generate {name!r} from {schema}. Add `examples` or a FIELD_VALUES entry."
        )

    def build_object(self, schema):
        values = FIELD_VALUES.get(self.id, {})
        return {
            name: values[name] if name in values else self.build_value(name, child)
            for name, child in schema.get("properties", {}).items()
            if name in values or name in schema.get("required", []) or has_reference(child)
        }

    def find_table_name(self, field_name):
        column_name = to_snake(field_name)
        candidates = [
            FIELD_TABLES.get((self.id, field_name)),
            TABLES_BY_FOREIGN_KEY.get(column_name),
            f"{column_name.removesuffix('_id')}s",
        ]
        if field_name == "id" or f"{{{field_name}}}" in self.path:
            collection_path = self.path.partition(f"/{{{field_name}}}")[0]
            candidates.append(collection_path.rpartition("/")[2].replace("-", "_"))
        for candidate in candidates:
            if candidate in Base.metadata.tables:
                return candidate
        pytest.fail(f"{self}: cannot tell which table {field_name!r} refers to. Add a FIELD_TABLES entry.")


OPERATIONS = [
    Operation(method, path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
