"""`python -m dev`. See `ProcessPool` for why the import is deferred."""

from contextlib import suppress

if __name__ == "__main__":
    from dev.server import run_dev_server

    with suppress(KeyboardInterrupt):
        run_dev_server()
