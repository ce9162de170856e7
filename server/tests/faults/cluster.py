"""A PostgreSQL cluster that one test module has to itself, so that it can be stopped."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.server.processes import HOST, find_free_port

# PostgreSQL refuses to run as root.
SYSTEM_USER = "postgres" if os.geteuid() == 0 else None


def find_pg_ctl():
    debian_directories = map(str, Path("/usr/lib/postgresql").glob("*/bin"))
    pg_ctl = shutil.which("pg_ctl", path=os.pathsep.join([os.environ["PATH"], *debian_directories]))
    assert pg_ctl, "pg_ctl is not on PATH"
    return pg_ctl


class Cluster:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.database_url = f"postgresql://postgres@{HOST}:{self.port}/postgres"

    def run_pg_ctl(self, *arguments, check=True):
        command = [find_pg_ctl(), "--pgdata=data", "--silent", *arguments]
        subprocess.run(command, cwd=self.directory, user=SYSTEM_USER, check=check)

    def start_server(self):
        options = f"-h {HOST} -p {self.port} -k {self.directory}"
        self.run_pg_ctl("start", "--log=postgres.log", f"--options={options}")

    def abort_server(self, *, check=True):
        """Stop without a checkpoint, so that the next start runs crash recovery."""
        self.run_pg_ctl("stop", "--mode=immediate", check=check)


@contextmanager
def run_cluster():
    with TemporaryDirectory() as directory:
        if SYSTEM_USER:
            shutil.chown(directory, SYSTEM_USER)
        cluster = Cluster(directory)
        cluster.run_pg_ctl("initdb", "--options=--username=postgres --auth=trust --encoding=UTF8 --no-sync")
        cluster.start_server()
        try:
            yield cluster
        finally:
            cluster.abort_server(check=False)
