"""Child processes on loopback ports, for tests and benchmarks of the production entry points."""

import asyncio
import contextlib
import os
import signal
import socket
import subprocess
from collections.abc import Awaitable, Callable, Mapping, Sequence
from pathlib import Path

import psutil

POLL_INTERVAL_SECONDS = 0.05


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


async def wait_until(check: Callable[[], Awaitable[object]], timeout_seconds: float = 120) -> None:
    async with asyncio.timeout(timeout_seconds):
        while True:
            if await check():
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


class ManagedProcess:
    """A command in a process group of its own, so that a signal also reaches its children."""

    def __init__(
        self,
        command: Sequence[str],
        log_path: Path,
        environment: Mapping[str, str] | None = None,
        port: int | None = None,
        user: str | None = None,
    ) -> None:
        self.log_path = log_path
        self.port = port
        self._command = command
        self._environment = environment
        self._user = user
        self._has_started = False

    @property
    def pid(self) -> int:
        return self._process.pid

    async def start(self) -> None:
        """Start or restart the command, and wait until it listens on `port`, if it has one."""
        self._spawn_process()
        self._has_started = True
        if self.port:
            await wait_until(self._is_listening)

    def kill(self, signal_number: int = signal.SIGKILL) -> None:
        if self._has_started and self._process.returncode is None:
            with contextlib.suppress(ProcessLookupError):
                os.killpg(self.pid, signal_number)
            self._process.wait()

    def _spawn_process(self) -> None:
        with self.log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self._command,
                cwd=self.log_path.parent,
                env=self._environment,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
                user=self._user,
            )

    async def _is_listening(self) -> bool:
        if self._process.poll() is not None:
            raise RuntimeError(f"{self._command} exited:\n{self.log_path.read_text()}")
        # Connecting would prove nothing, because processes can share a port.
        return any(
            connection.status == psutil.CONN_LISTEN and connection.laddr.port == self.port
            for connection in psutil.Process(self.pid).net_connections("tcp")
        )
