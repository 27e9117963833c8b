"""The production API process. See `ProcessPool` for why its imports are deferred."""

import uvicorn
from starlette.types import ASGIApp

from dueleaf.core.logs import configure_logging
from dueleaf.core.settings import SHUTDOWN_TIMEOUT_SECONDS

# Above the 60 seconds for which proxies commonly reuse an idle connection.
KEEP_ALIVE_TIMEOUT_SECONDS = 75


def create_production_app() -> ASGIApp:
    from dueleaf.app import create_app
    from dueleaf.production import create_production_container

    configure_logging()
    return create_app(create_production_container())


def main() -> None:
    from dueleaf.production import create_production_container

    configure_logging()
    # A missing setting must stop this process, before uvicorn starts any child process.
    settings = create_production_container().settings
    # uvicorn itself reads WEB_CONCURRENCY and FORWARDED_ALLOW_IPS.
    uvicorn.run(
        "dueleaf.main:create_production_app",
        factory=True,
        host=settings.host,
        port=settings.port,
        log_config=None,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


if __name__ == "__main__":
    main()
