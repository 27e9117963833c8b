"""The API in a process of its own, on a Unix socket."""

import asyncio
import os
import sys
from datetime import datetime
from pathlib import Path

from dev.container import create_dev_container
from dev.fakes.clock import FakeClock
from dev.fakes.messages import MessageLog
from dev.settings import DevSettings
from dueleaf.app import create_app
from dueleaf.core.logs import configure_logging


def create_child_app():
    configure_logging()
    clock = FakeClock(datetime.fromisoformat(os.environ["FROZEN_TIME"]))
    return create_app(create_dev_container(DevSettings(), clock, MessageLog()))


class ServerProcess:
    def __init__(self, container, socket_path):
        self.socket_path = socket_path
        self._environment = os.environ | {
            "DATABASE_URL": str(container.settings.database_url),
            "FROZEN_TIME": container.clock.now().isoformat(),
            "WEB_CONCURRENCY": "1",
        }

    async def start(self):
        self._process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "uvicorn", "--uds", self.socket_path),
            *("--factory", "tests.support.server_process:create_child_app"),
            cwd=Path(__file__).parents[2],
            env=self._environment,
        )

    async def kill(self):
        self._process.kill()
        await self._process.wait()
