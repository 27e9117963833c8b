"""Temporary directories for exported ledgers, which must not outlive a killed process."""

import fcntl
import os
import shutil
import tempfile
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from pathlib import Path

import anyio

DIRECTORY_PREFIX = "dueleaf-backup-"


@asynccontextmanager
async def create_export_directory() -> AsyncIterator[Path]:
    """Yield a directory that is deleted on exit, and locked until then."""
    async with anyio.TemporaryDirectory(prefix=DIRECTORY_PREFIX) as name:
        directory = Path(name)
        with _lock_directory(directory):
            yield directory


def delete_orphaned_export_directories() -> None:
    """Delete this host's export directories whose process has exited."""
    for directory in Path(tempfile.gettempdir()).glob(f"{DIRECTORY_PREFIX}*"):
        # `OSError` means that `directory` is locked, already deleted, or another user's.
        with suppress(OSError):
            # An empty `directory` may be one that its process has created and not yet locked.
            if any(directory.iterdir()):
                with _lock_directory(directory):
                    shutil.rmtree(directory)


@contextmanager
def _lock_directory(directory: Path) -> Iterator[None]:
    """Raise `BlockingIOError` if it is locked. The kernel releases a killed process's lock."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        fcntl.flock(descriptor, fcntl.LOCK_EX | fcntl.LOCK_NB)
        yield
    finally:
        os.close(descriptor)
