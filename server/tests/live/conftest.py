"""The sockets connect to a uvicorn subprocess, while requests go to the application in this process."""

import pytest

from dev.server.processes import run_server_process
from tests.support.sockets import open_socket


@pytest.fixture(scope="package")
def server(settings):
    with run_server_process(settings) as server:
        yield server


@pytest.fixture
async def socket(server):
    async with open_socket(server.url) as socket:
        yield socket
