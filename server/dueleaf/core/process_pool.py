import asyncio
import os
import pickle
import signal
import sys
from collections.abc import Callable
from functools import cache, partial
from types import ModuleType
from typing import TypeVar, TypeVarTuple, cast

import anyio
import anyio.to_process

from dueleaf.core.errors import ServiceUnavailableError

# Requests get the CPU before a child process does.
CHILD_NICE_INCREMENT = 5

ArgumentTs = TypeVarTuple("ArgumentTs")
ResultT = TypeVar("ResultT")


class ProcessTimeoutError(ServiceUnavailableError):
    """A child process exceeded its timeout, and was killed."""


class ProcessExitedError(ServiceUnavailableError):
    """A child process did not start, or exited without a result."""


class ProcessPool:
    """Runs CPU-bound work in reused child processes. In a thread, it would hold the GIL.

    Each child first imports the program's main module, so an entry point must import the
    application inside a function. Otherwise every child loads all of it, and on Python 3.11 fails
    to: Pydantic's attribute docstrings need a `__main__` module, which the child lacks until then.
    """

    def __init__(self, size: int) -> None:
        self._semaphore = asyncio.Semaphore(size)
        # Every pool would otherwise share anyio's default limiter, and wait for the others.
        self._limiter = anyio.CapacityLimiter(size)

    async def run(
        self,
        function: Callable[[*ArgumentTs], ResultT],
        *arguments: *ArgumentTs,
        timeout_seconds: float,
    ) -> ResultT:
        """Call an idempotent, module-level `function` whose arguments and result can be pickled.

        `timeout_seconds` exclude the wait for a free process. Raises `ProcessTimeoutError` and
        `ProcessExitedError`.
        """
        call = partial(function, *arguments)
        async with self._semaphore:
            try:
                return await self._run_once(call, timeout_seconds)
            except ProcessExitedError:
                # A signal may have ended the process while it was idle or starting.
                return await self._run_once(call, timeout_seconds)

    async def _run_once(self, call: Callable[[], ResultT], timeout_seconds: float) -> ResultT:
        try:
            with anyio.fail_after(timeout_seconds):
                result = await anyio.to_process.run_sync(
                    _call_in_child, pickle.dumps(call), cancellable=True, limiter=self._limiter
                )
        except TimeoutError as error:
            message = f"a child process exceeded timeout_seconds={timeout_seconds}"
            raise ProcessTimeoutError(message) from error
        except (anyio.BrokenWorkerProcess, ProcessLookupError) as error:
            raise ProcessExitedError("a child process exited without a result") from error
        return cast(ResultT, result)


def _call_in_child(pickled_call: bytes) -> object:
    _configure_child()
    # Unpickling imports the function's module, which needs the configuration.
    return pickle.loads(pickled_call)()


@cache
def _configure_child() -> None:
    os.nice(CHILD_NICE_INCREMENT)
    # anyio removes `__main__` from the child if the parent's main module has no file.
    sys.modules.setdefault("__main__", ModuleType("__main__"))
    # A supervisor signals the whole process group. The parent waits for the work in progress, and
    # the child exits when the parent closes its pipe.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, signal.SIG_IGN)
