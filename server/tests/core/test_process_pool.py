import os
import signal
import time
from unittest.mock import AsyncMock

import pytest

from dueleaf.core.process_pool import ProcessExitedError, ProcessPool, ProcessTimeoutError

# anyio kills its processes when the loop's first task ends, which in a shared loop is another test.
pytestmark = pytest.mark.asyncio(loop_scope="function")


async def test_function_runs_in_another_process():
    assert await ProcessPool(1).run(os.getpid, timeout_seconds=60) != os.getpid()


async def test_exception_of_the_function_reaches_the_caller():
    with pytest.raises(ValueError, match="invalid literal"):
        await ProcessPool(1).run(int, "x", timeout_seconds=60)


async def test_process_that_exceeds_the_timeout_is_killed():
    pool = ProcessPool(1)
    process_id = await pool.run(os.getpid, timeout_seconds=60)

    with pytest.raises(ProcessTimeoutError):
        await pool.run(time.sleep, 600, timeout_seconds=0.5)

    with pytest.raises(ProcessLookupError):
        os.getpgid(process_id)


async def test_pool_recovers_from_a_crashed_process():
    pool = ProcessPool(1)
    with pytest.raises(ProcessExitedError):
        await pool.run(os._exit, 1, timeout_seconds=60)

    assert await pool.run(abs, -1, timeout_seconds=60) == 1


async def test_call_succeeds_after_an_idle_process_was_killed():
    pool = ProcessPool(1)
    os.kill(await pool.run(os.getpid, timeout_seconds=60), signal.SIGKILL)

    assert await pool.run(abs, -1, timeout_seconds=60) == 1


async def test_process_that_exits_while_starting_asks_for_a_retry(monkeypatch):
    monkeypatch.setattr("anyio.to_process.run_sync", AsyncMock(side_effect=ProcessLookupError))

    with pytest.raises(ProcessExitedError) as raised:
        await ProcessPool(1).run(os.getpid, timeout_seconds=60)

    assert raised.value.status_code == 503


async def test_process_survives_a_sigterm_to_its_group():
    pool = ProcessPool(1)
    process_id = await pool.run(os.getpid, timeout_seconds=60)

    await pool.run(signal.raise_signal, signal.SIGTERM, timeout_seconds=60)

    assert await pool.run(os.getpid, timeout_seconds=60) == process_id
