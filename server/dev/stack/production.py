"""The production commands, with a Redis and an SMTP server that exist only for them."""

import os
import subprocess
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.settings import create_dev_settings
from dev.stack.mailbox import LoopbackMailbox
from dev.stack.processes import ManagedProcess, find_free_port


class ProductionStack:
    def __init__(self, database_url: str, directory: Path) -> None:
        self.directory = directory
        self.bin_directory = Path(sys.executable).parent
        self.settings = create_dev_settings(database_url)
        self.mailbox = LoopbackMailbox()
        redis_port = find_free_port()
        self.redis = ManagedProcess(
            ["redis-server", "--bind", "127.0.0.1", "--port", str(redis_port), "--save", ""],
            directory / "redis.log",
            port=redis_port,
        )
        self.processes: list[ManagedProcess] = []
        self.environment = os.environ | {
            "DATABASE_URL": database_url,
            "SECRET_KEY": self.settings.secret_key.get_secret_value(),
            "ENCRYPTION_KEY": self.settings.encryption_key.get_secret_value(),
            "PUBLIC_URL": self.settings.public_url,
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}",
            "SMTP_URL": f"smtp://127.0.0.1:{self.mailbox.port}",
            "MAIL_FROM": "no-reply@pathloom.example",
        }

    def run_command(self, *arguments: str) -> str:
        return subprocess.check_output(
            self._build_command(arguments), cwd=self.directory, env=self.environment, text=True
        )

    async def start_command(self, *arguments: str, port: int | None = None) -> ManagedProcess:
        log_path = self.directory / f"{arguments[0]}-{len(self.processes)}.log"
        process = ManagedProcess(self._build_command(arguments), log_path, self.environment, port)
        self.processes.append(process)
        await process.start()
        return process

    async def start_api(self, port: int | None = None) -> ManagedProcess:
        port = port or find_free_port()
        return await self.start_command("serve", f"--port={port}", port=port)

    def _build_command(self, arguments: tuple[str, ...]) -> list[str]:
        # The interpreter is explicit, because `poetry -C` gives the script a relative shebang.
        return [
            str(self.bin_directory / "python"),
            str(self.bin_directory / "pathloom"),
            *arguments,
        ]


@asynccontextmanager
async def open_production_stack(database_url: str) -> AsyncIterator[ProductionStack]:
    with TemporaryDirectory() as directory:
        stack = ProductionStack(database_url, Path(directory))
        await stack.redis.start()
        stack.mailbox.start()
        try:
            yield stack
        finally:
            for process in [*stack.processes, stack.redis]:
                process.kill()
            stack.mailbox.stop()
