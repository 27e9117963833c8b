import asyncio
from collections.abc import Callable
from typing import TypeVar, TypeVarTuple

import anyio
import anyio.to_process

ArgumentTs = TypeVarTuple("ArgumentTs")
ResultT = TypeVar("ResultT")


class ProcessPool:
    """Runs CPU-bound work in reused child processes. In a thread, it would hold the GIL.

    Each child first imports the program's main module, so an entry point must import the
    application inside a function. Otherwise every child loads all of it, and on Python 3.11 fails
    to: Pydantic's attribute docstrings need a `__main__` module, which the child lacks until then.
    """

    def __init__(self, size: int) -> None:
        self._semaphore = asyncio.Semaphore(size)

    async def run(
        self,
        function: Callable[[*ArgumentTs], ResultT],
        *arguments: *ArgumentTs,
        timeout_seconds: float,
    ) -> ResultT:
        """Call a module-level `function` whose arguments and result can be pickled.

        After `timeout_seconds`, which exclude the wait for a free process, kill the process and
        raise `TimeoutError`. If the process dies, raise `anyio.BrokenWorkerProcess`.
        """
        async with self._semaphore:
            with anyio.fail_after(timeout_seconds):
                return await anyio.to_process.run_sync(function, *arguments, cancellable=True)
