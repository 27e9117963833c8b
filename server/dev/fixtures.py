"""The sample files that the demo shop, the tests and the benchmarks share with the app."""

from pathlib import Path

FIXTURES_DIRECTORY = Path(__file__).parents[2] / "fixtures"


def read_fixture(path: str) -> bytes:
    return (FIXTURES_DIRECTORY / path).read_bytes()
