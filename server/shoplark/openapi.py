"""Prints the OpenAPI document: `python -m shoplark.openapi`."""

import json
import secrets

from shoplark.app import create_app
from shoplark.settings import Settings


def main() -> None:
    # Building the document opens no connection and signs no token.
    settings = Settings(database_url="postgresql://", jwt_secret=secrets.token_hex())
    print(json.dumps(create_app(settings).openapi(), indent=2))


if __name__ == "__main__":
    main()
