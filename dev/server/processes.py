"""Runs uvicorn on a loopback port, for tests and benchmarks that need a real server process."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager
from typing import NamedTuple

from dev.server.databases import REPOSITORY_ROOT
from shoplark.settings import Settings

HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


class ServerProcess(NamedTuple):
    url: str
    pid: int


@contextmanager
def run_server_process(
    settings: Settings, *, app_factory: str = "shoplark.app:create_app", worker_count: int = 1
) -> Iterator[ServerProcess]:
    """Yield a cleartext server that shares the database and token secret of `settings`."""
    port = find_free_port()
    environment = os.environ | {
        "PYTHONPATH": os.pathsep.join([str(REPOSITORY_ROOT), str(REPOSITORY_ROOT / "server")]),
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "ENCRYPTION_KEYS": settings.encryption_keys.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "BCRYPT_ROUNDS": str(settings.bcrypt_rounds),
        "REQUIRE_HTTPS": "false",
    }
    options = [
        f"--host={HOST}",
        f"--port={port}",
        f"--workers={worker_count}",
        "--log-level=warning",
        "--timeout-graceful-shutdown=5",
    ]
    command = [sys.executable, "-m", "uvicorn", "--factory", app_factory, *options]
    with subprocess.Popen(command, env=environment) as process:
        try:
            wait_until_listening(process, port)
            yield ServerProcess(f"http://{HOST}:{port}", process.pid)
        finally:
            process.terminate()


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until_listening(process: subprocess.Popen[bytes], port: int) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with socket.socket() as probe:
            if probe.connect_ex((HOST, port)) == 0:
                return
        time.sleep(POLL_INTERVAL_SECONDS)
    raise RuntimeError(f"uvicorn is not listening on port {port} (exit code {process.returncode})")
