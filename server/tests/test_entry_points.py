from importlib.util import find_spec

import pytest

from dueleaf.core.process_pool import ProcessPool


# A new event loop has no child process to reuse.
@pytest.mark.asyncio(loop_scope="function")
@pytest.mark.parametrize("module_name", ["dev.__main__", "dueleaf.main", "dueleaf.worker"])
async def test_entry_point_can_start_a_child_process(module_name, monkeypatch):
    monkeypatch.setattr("__main__.__file__", find_spec(module_name).origin, raising=False)

    assert await ProcessPool(1).run(abs, -1, timeout_seconds=60) == 1
