"""Collects everything that the API returns, the live channel carries and the database stores."""

import asyncio
from collections import defaultdict
from contextlib import asynccontextmanager, suppress
from itertools import product

from cryptography.fernet import InvalidToken

from shoplark.core.database import connect_to_database
from shoplark.core.encryption import build_cipher
from shoplark.live.service import CHANNEL
from tests.openapi.operations import OPERATIONS, walk_schema
from tests.openapi.requests import build_request, find_references, replace_value, send_request
from tests.support.privacy import read_archive
from tests.support.sockets import TIMEOUT_SECONDS

# These return stored data, although their method is POST.
READING_POST_PATHS = {"/profiles/{profile_id}/reveal", "/reports"}
# These redirect a browser that is not signed in.
REDIRECT_OPERATION_IDS = {"start_authorization", "finish_authorization"}
READ_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if (operation.method == "GET" or operation.path in READING_POST_PATHS)
    and operation.id not in REDIRECT_OPERATION_IDS
]
END_CHANNEL = "end_of_recording"


def find_sentinels(sentinels, contents_by_source):
    """Return the names of the `sentinels` in each source that holds any."""
    names_by_source = {
        source: {name for name, value in sentinels.items() if value in content}
        for source, content in contents_by_source.items()
    }
    return {source: names for source, names in names_by_source.items() if names}


async def list_ids_by_table(api):
    tables = await api.dump_tables()
    return {name: [row.id for row in rows if "id" in row._fields] for name, rows in tables.items()}


def generate_requests(operation, ids_by_table):
    """Yield the request without filters, then one for every id, combination of path ids and enum value."""
    request = build_request(operation, ids_by_table)
    request["query"] = {name: request["query"][name] for name in operation.schemas["query"]["required"]}
    yield request
    for location, reference in find_references(operation.build_template()):
        for row_id in ids_by_table[reference.table_name]:
            yield replace_value(request, location, f"{reference.prefix}{row_id}")
    if len(references := operation.build_template()["path"]) > 1:
        for row_ids in product(*(ids_by_table[reference.table_name] for reference in references.values())):
            yield request | {"path": dict(zip(references, row_ids, strict=True))}
    for location, schema in walk_schema({"properties": operation.schemas}):
        for value in schema.get("enum", []):
            yield replace_value(request, location, value)


async def read_every_route(api, clients):
    """Return all response bodies by route. Fail if a route has no data to return to any of `clients`."""
    ids_by_table = await list_ids_by_table(api)
    contents = {}
    for operation in READ_OPERATIONS:
        responses = [
            await send_request(client, operation, request)
            for request in generate_requests(operation, ids_by_table)
            for client in clients
        ]
        assert not any(response.is_server_error for response in responses), str(operation)
        assert any(response.is_success for response in responses), f"{operation}: extend FEATURE_STEPS."
        contents[str(operation)] = b"\n".join(map(read_content, responses))
    return contents


def read_content(response):
    is_archive = response.headers.get("Content-Type") == "application/zip"
    return b"\n".join(read_archive(response).values()) if is_archive else response.content


def decode_stored_value(value, settings):
    if not isinstance(value, bytes):
        return str(value).encode()
    with suppress(InvalidToken):
        return build_cipher(settings).decrypt(value)
    return value


async def read_every_column(api, settings):
    """Return all stored values, decrypted, by "table.column"."""
    contents = defaultdict(bytes)
    for table_name, rows in (await api.dump_tables()).items():
        for row in rows:
            for column_name, value in row._asdict().items():
                contents[f"{table_name}.{column_name}"] += decode_stored_value(value, settings) + b"\n"
    return contents


@asynccontextmanager
async def record_live_events(settings):
    """Yield a list that, after the block, holds the payload of every event to any audience."""
    payloads = []
    has_ended = asyncio.Event()
    connection = await connect_to_database(settings.database_url)
    try:
        await connection.add_listener(CHANNEL, lambda *arguments: payloads.append(arguments[-1]))
        await connection.add_listener(END_CHANNEL, lambda *_: has_ended.set())
        yield payloads
        # Notifications arrive in commit order.
        await connection.execute(f"NOTIFY {END_CHANNEL}")
        await asyncio.wait_for(has_ended.wait(), TIMEOUT_SECONDS)
    finally:
        await connection.close()
