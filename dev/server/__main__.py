"""Prepares the database and runs the development server: `python -m dev.server`."""

import argparse
import asyncio
import os
import signal
import sys

import uvicorn

from dev.server.app import DevSettings
from dev.server.databases import create_database_if_missing, create_temporary_database, migrate_database
from dev.server.demo.seed import seed_demo_company
from shoplark.core.errors import UnavailableError

APP_FACTORY = "dev.server.app:create_dev_app"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--host", default=os.environ.get("DEV_API_HOST", "127.0.0.1"))
    parser.add_argument(
        "--temporary-database", action="store_true", help="serve an empty database and drop it on exit"
    )
    return parser.parse_args()


def serve_demo_database(host: str, port: int) -> None:
    os.environ.setdefault("DESKTOP_ORIGIN", "http://localhost:5173")
    settings = DevSettings()
    create_database_if_missing(settings.database_url)
    migrate_database(settings.database_url)
    print("Bringing the demo company up to date...", flush=True)
    asyncio.run(seed_demo_company(settings))
    print(f"Desktop app: {settings.desktop_url}/")
    print(f"Online channel: {settings.public_url}/dev/channel/")
    print(f"Mail outbox: {settings.public_url}/dev/outbox", flush=True)
    uvicorn.run(
        APP_FACTORY,
        factory=True,
        host=host,
        port=port,
        reload=True,
        reload_dirs=["server/shoplark", "dev/server"],
    )


def serve_temporary_database(host: str, port: int) -> None:
    # uvicorn raises SIGTERM again after its shutdown; exiting through Python lets the database be dropped.
    signal.signal(signal.SIGTERM, lambda _signal_number, _frame: sys.exit())
    with create_temporary_database() as database_url:
        os.environ.update(DATABASE_URL=database_url, PUBLIC_URL=f"http://{host}:{port}")
        # A busy test process can miss the closing of an idle connection, and then fails on reusing it.
        uvicorn.run(
            APP_FACTORY, factory=True, host=host, port=port, log_level="warning", timeout_keep_alive=600
        )


def main() -> None:
    arguments = parse_arguments()
    serve_database = serve_temporary_database if arguments.temporary_database else serve_demo_database
    try:
        serve_database(arguments.host, arguments.port)
    except UnavailableError as error:
        sys.exit(f"Cannot connect to PostgreSQL ({error.__cause__}). Start it, or set DATABASE_URL in .env.")


if __name__ == "__main__":
    main()
