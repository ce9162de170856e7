"""Prints the OpenAPI document: `python -m shoplark.openapi`."""

import json
import secrets
from typing import Any

from cryptography.fernet import Fernet

from shoplark.app import create_app
from shoplark.settings import Settings


def build_openapi_document() -> dict[str, Any]:
    # Building the document opens no connection and signs no token.
    settings = Settings(
        database_url="postgresql://",
        jwt_secret=secrets.token_hex(),
        encryption_keys=Fernet.generate_key().decode(),
        public_url="https://shoplark.example.com",
    )
    return create_app(settings).openapi()


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
