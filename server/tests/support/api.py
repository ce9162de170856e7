import asyncio
from contextlib import asynccontextmanager
from uuid import uuid4

from httpx2 import ASGITransport, AsyncClient

from dev.server.fake_identity_provider import ISSUER, FakeIdentityProvider
from dev.server.fake_mailer import FakeMailer
from shoplark.app import create_app
from shoplark.core.models import Base

PASSWORD = "correct horse battery"


def read_json(response):
    """Return the body of a response that a test needs to have succeeded."""
    assert response.is_success, response.text
    return response.json()


def check_no_content(response):
    assert response.status_code == 204, response.text


def read_refusal(response):
    """Return the status and `code` of a response that must have the `{code, message}` shape."""
    assert response.is_error, response.text
    assert response.json()["message"]
    return response.status_code, response.json()["code"]


async def gather_statuses(*requests):
    """Send `requests` concurrently and return their status codes in ascending order."""
    return sorted(response.status_code for response in await asyncio.gather(*requests))


async def get_json(client, path, **params):
    return read_json(await client.get(path, params=params))


async def list_items(client, path, **params):
    return (await get_json(client, path, **params))["items"]


async def list_values(client, path, field_name, **params):
    return [item[field_name] for item in await list_items(client, path, **params)]


def use_tokens(client, tokens):
    client.tokens = tokens
    client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"


async def sign_out(client):
    check_no_content(await client.post("/auth/logout", json={"refreshToken": client.tokens["refreshToken"]}))


def build_stand_ins():
    transport = ASGITransport(FakeIdentityProvider(ISSUER).app)
    return {"mailer": FakeMailer(), "http_client": AsyncClient(transport=transport)}


@asynccontextmanager
async def run_app(settings, **stand_ins):
    app = create_app(settings, **stand_ins)
    async with app.router.lifespan_context(app):
        yield app


class Api:
    """An application, called in process, and its database."""

    def __init__(self, app, *, raise_app_exceptions=True, client_address="192.0.2.1"):
        self.transport = ASGITransport(
            app, raise_app_exceptions=raise_app_exceptions, client=(client_address, 0)
        )
        self.session_factory = app.state.session_factory

    def create_client(self):
        return AsyncClient(transport=self.transport, base_url="https://shoplark.test")

    def create_channel_client(self, api_key):
        client = self.create_client()
        client.headers["X-Api-Key"] = api_key
        return client

    async def execute_statement(self, statement):
        async with self.session_factory.begin() as session:
            return await session.execute(statement)

    async def dump_tables(self):
        """Return every row by table name, for checking that a request wrote nothing."""
        async with self.session_factory() as session:
            return {
                name: (await session.execute(table.select().order_by(*table.primary_key))).all()
                for name, table in Base.metadata.tables.items()
            }

    async def dump_text(self):
        """Return all stored values as one string, with the printable bytes of binary columns as text."""
        tables = await self.dump_tables()
        return repr([tuple(row) for rows in tables.values() for row in rows])

    async def request_sign_in(self, email, password=PASSWORD):
        return await self.create_client().post("/auth/login", json={"email": email, "password": password})

    async def sign_in(self, email, password=PASSWORD):
        return await self.start_session("/auth/login", {"email": email, "password": password})

    async def sign_up(self, *, full_name="Sam Patel", email=None):
        body = {"email": email or f"{uuid4().hex}@example.com", "password": PASSWORD, "fullName": full_name}
        return await self.start_session("/auth/signup", body)

    async def start_session(self, path, body):
        """Return a signed-in client, with its user in `account` and its token pair in `tokens`."""
        client = self.create_client()
        use_tokens(client, read_json(await client.post(path, json=body)))
        client.account = await get_json(client, "/me")
        return client
