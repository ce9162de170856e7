from collections.abc import Callable
from dataclasses import dataclass
from uuid import uuid4

from httpx2 import AsyncClient

from shoplark.core.database import SessionFactory

PASSWORD = "correct horse battery"


def read_json(response):
    """Return the body of a response that a test needs to have succeeded."""
    assert response.is_success, response.text
    return response.json()


@dataclass
class Api:
    create_client: Callable[[], AsyncClient]
    session_factory: SessionFactory

    async def sign_up(self, *, full_name="Sam Patel", email=None):
        """Return a client that is signed in as a new user, with that user in `account` and `tokens`."""
        client = self.create_client()
        body = {"email": email or f"{uuid4().hex}@example.com", "password": PASSWORD, "fullName": full_name}
        client.tokens = read_json(await client.post("/auth/signup", json=body))
        client.headers["Authorization"] = f"Bearer {client.tokens['accessToken']}"
        client.account = read_json(await client.get("/me"))
        return client
