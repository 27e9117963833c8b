"""The production job process. Any number of them can run at once.

See `ProcessPool` for why its imports are deferred.
"""

import asyncio
import signal

from dueleaf.core.logs import configure_logging, logger


async def run_worker() -> None:
    from dueleaf.core.jobs import run_scheduler
    from dueleaf.production import create_production_container
    from dueleaf.schedule import JOBS
    from dueleaf.tables import load_metadata

    load_metadata()
    container = create_production_container()
    stop_requested = container.stop_requested
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)

    async with run_scheduler(container, JOBS):
        logger.info("worker_started", job_count=len(JOBS))
        await stop_requested.wait()
    await container.database.close()


def main() -> None:
    configure_logging()
    asyncio.run(run_worker())


if __name__ == "__main__":
    main()
