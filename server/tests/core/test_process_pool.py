import os
import time

import anyio
import pytest

from dueleaf.core.process_pool import ProcessPool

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

    with pytest.raises(TimeoutError):
        await pool.run(time.sleep, 600, timeout_seconds=0.5)

    with pytest.raises(ProcessLookupError):
        os.getpgid(process_id)


async def test_pool_recovers_from_a_crashed_process():
    pool = ProcessPool(1)
    with pytest.raises(anyio.BrokenWorkerProcess):
        await pool.run(os._exit, 1, timeout_seconds=60)

    assert await pool.run(abs, -1, timeout_seconds=60) == 1
