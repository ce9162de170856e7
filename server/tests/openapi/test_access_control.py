"""Checks authentication, roles and company isolation for every operation in the OpenAPI document."""

import re
from uuid import uuid4

import pytest

from dev.server.demo.activities import DEMO_API_KEY
from shoplark.accounts.access import SIGNED_IN_SCOPE
from shoplark.app import ROUTERS
from shoplark.core.permissions import ROLE_PERMISSIONS, Permission, Role
from tests.openapi.operations import OPERATIONS
from tests.openapi.requests import build_request, find_references, replace_value, send_request
from tests.support.api import read_refusal

PUBLIC_OPERATION_IDS = {
    "sign_up",
    "sign_in",
    "refresh_tokens",
    "sign_out",
    "get_auth_options",
    "request_password_reset",
    "reset_password",
    "start_authorization",
    "finish_authorization",
    "sign_in_with_provider",
    "link_provider",
    "get_health",
}
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")


def is_allowed(operation, role):
    return set(operation.scopes) <= {SIGNED_IN_SCOPE, *ROLE_PERMISSIONS[role]}


PROTECTED_OPERATIONS = [operation for operation in OPERATIONS if operation.id not in PUBLIC_OPERATION_IDS]
CHANNEL_OPERATIONS = [operation for operation in PROTECTED_OPERATIONS if operation.uses_api_key]
USER_OPERATIONS = [operation for operation in PROTECTED_OPERATIONS if not operation.uses_api_key]
COMPANY_OPERATIONS = [operation for operation in USER_OPERATIONS if operation.scopes != [SIGNED_IN_SCOPE]]
CALLS = [(operation, role) for operation in USER_OPERATIONS for role in Role]
FORBIDDEN_CALLS = [call for call in CALLS if not is_allowed(*call)]
ALLOWED_READS = [call for call in CALLS if is_allowed(*call) and call[0].method == "GET"]
REFERRING_OPERATIONS = [operation for operation in PROTECTED_OPERATIONS if operation.refers_to_rows()]


def test_no_http_route_is_hidden_from_the_document():
    routes = [route for router in ROUTERS for route in router.routes]

    assert [route.path for route in routes if not getattr(route, "include_in_schema", True)] == []


@pytest.mark.parametrize("operation", USER_OPERATIONS, ids=str)
def test_operation_declares_a_permission(operation):
    assert operation.scopes, "Depend on require_permission(...) or CurrentUser."
    assert set(operation.scopes) <= {SIGNED_IN_SCOPE, *Permission}


@pytest.mark.parametrize("operation", USER_OPERATIONS, ids=str)
@pytest.mark.parametrize("headers", [{}, {"X-Api-Key": DEMO_API_KEY}], ids=["anonymous", "api_key"])
async def test_caller_without_a_token_is_refused(tenants, caller, operation, headers):
    request = build_request(operation, caller.own_ids)

    response = await send_request(tenants.anonymous_client, operation, request, headers)

    assert read_refusal(response) == (401, "invalid_token")


@pytest.mark.parametrize("operation", CHANNEL_OPERATIONS, ids=str)
@pytest.mark.parametrize("credential", ["none", "bearer_token", "wrong_key"])
async def test_caller_without_the_api_key_is_refused(tenants, caller, operation, credential):
    client = tenants.clients_by_role["owner"] if credential == "bearer_token" else tenants.anonymous_client
    headers = {"X-Api-Key": f"{DEMO_API_KEY}x"} if credential == "wrong_key" else {}

    response = await send_request(client, operation, build_request(operation, caller.own_ids), headers)

    assert read_refusal(response) == (401, "invalid_api_key")


@pytest.mark.parametrize("operation", CHANNEL_OPERATIONS, ids=str)
async def test_api_key_reveals_no_id_of_another_company(tenants, caller, operation):
    headers = {"X-Company-Id": str(caller.get_foreign_id("companies"))}

    response = await send_request(caller.client, operation, build_request(operation, caller.own_ids), headers)

    assert response.status_code != 401
    assert tenants.copied_ids.isdisjoint(UUID_PATTERN.findall(response.text))


@pytest.mark.parametrize(("operation", "role"), FORBIDDEN_CALLS, ids=str)
async def test_role_without_the_permission_is_refused(tenants, caller, operation, role):
    request = build_request(operation, caller.own_ids)

    response = await send_request(tenants.clients_by_role[role], operation, request)

    assert read_refusal(response) == (403, "permission_denied")


@pytest.mark.parametrize("operation", COMPANY_OPERATIONS, ids=str)
async def test_applicant_is_refused(tenants, caller, operation):
    request = build_request(operation, caller.own_ids)

    response = await send_request(tenants.callers_by_name["applicant"].client, operation, request)

    assert read_refusal(response) == (403, "no_company")


@pytest.mark.parametrize("operation", COMPANY_OPERATIONS, ids=str)
async def test_foreign_company_header_is_refused(caller, operation):
    request = build_request(operation, caller.foreign_ids)
    headers = {"X-Company-Id": str(caller.get_foreign_id("companies"))}

    response = await send_request(caller.client, operation, request, headers)

    assert read_refusal(response) == (403, "wrong_company")


@pytest.mark.parametrize("operation", REFERRING_OPERATIONS, ids=str)
async def test_generated_request_passes_validation_and_access_checks(caller, operation):
    """Without this, a refusal in the next two tests could have a cause other than the replaced id."""
    response = await send_request(caller.client, operation, build_request(operation, caller.own_ids))

    assert response.is_success or response.status_code == 409, f"Extend FIELD_VALUES: {response.text}"


@pytest.mark.parametrize("operation", REFERRING_OPERATIONS, ids=str)
async def test_each_foreign_id_is_refused(caller, operation):
    request = build_request(operation, caller.own_ids)

    for location, reference in find_references(operation.build_template()):
        foreign_id = f"{reference.prefix}{caller.get_foreign_id(reference.table_name)}"
        response = await send_request(caller.client, operation, replace_value(request, location, foreign_id))

        if reference.is_new:
            assert read_refusal(response) == (409, "id_conflict"), location
        else:
            assert response.status_code in (403, 404), location


@pytest.mark.parametrize("operation", REFERRING_OPERATIONS, ids=str)
async def test_each_unknown_id_is_refused(caller, operation):
    request = build_request(operation, caller.own_ids)

    for location, reference in find_references(operation.build_template()):
        unknown_id = f"{reference.prefix}{uuid4()}"
        response = await send_request(caller.client, operation, replace_value(request, location, unknown_id))

        assert reference.is_new or response.status_code in (403, 404), location


@pytest.mark.parametrize(("operation", "role"), ALLOWED_READS, ids=str)
async def test_response_holds_no_foreign_id(tenants, caller, operation, role):
    request = build_request(operation, caller.own_ids)
    # An optional filter by an own id would hide a missing company condition.
    request["query"] = {name: request["query"][name] for name in operation.schemas["query"]["required"]}

    response = await send_request(tenants.clients_by_role[role], operation, request)

    # The generated id may belong to another store or person, which only the owner may read.
    assert response.is_success or (role is not Role.owner and response.status_code == 403), response.text
    assert tenants.copied_ids.isdisjoint(UUID_PATTERN.findall(response.text))
