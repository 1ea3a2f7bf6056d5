"""A PostgreSQL cluster in a temporary directory, which a benchmark can crash and restart."""

import os
import shutil
import signal
import subprocess
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.stack.processes import ManagedProcess, find_free_port, wait_until

# PostgreSQL refuses to run as root.
SYSTEM_USER = "nobody" if os.geteuid() == 0 else None


def find_postgres_program(name: str) -> str:
    """Ask pg_config, because Debian keeps the server's programs off the PATH."""
    directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    return str(Path(directory, name))


class PrivateCluster:
    """Runs with PostgreSQL's default settings, so fsync and synchronous_commit are on."""

    def __init__(self, directory: Path) -> None:
        port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{port}/postgres"
        self._directory = directory
        self.process = ManagedProcess(
            [find_postgres_program("postgres"), "-Ddata", "-h127.0.0.1", f"-p{port}", "-k", ""],
            directory / "postgres.log",
            port=port,
            user=SYSTEM_USER,
        )

    def initialize_directory(self) -> None:
        if SYSTEM_USER:
            shutil.chown(self._directory, SYSTEM_USER)
        options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync"]
        subprocess.check_output(
            [find_postgres_program("initdb"), *options, "data"],
            cwd=self._directory,
            user=SYSTEM_USER,
        )

    async def start(self) -> None:
        await self.process.start()
        await wait_until(self._is_ready)

    def kill(self) -> None:
        """Stop without a checkpoint, so the next start recovers from the write-ahead log."""
        self.process.kill(signal.SIGQUIT)

    async def _is_ready(self) -> bool:
        return "ready" in (self._directory / "data" / "postmaster.pid").read_text().split()


@asynccontextmanager
async def open_private_cluster() -> AsyncIterator[PrivateCluster]:
    with TemporaryDirectory() as directory:
        cluster = PrivateCluster(Path(directory))
        cluster.initialize_directory()
        try:
            await cluster.start()
            yield cluster
        finally:
            cluster.kill()
