import pytest

from tests.support.production import build_environment
from tests.support.smtp import run_smtp_server


@pytest.fixture(scope="module")
async def mailbox():
    async with run_smtp_server() as mailbox:
        yield mailbox


@pytest.fixture(scope="module")
def environment(settings, mailbox, tmp_path_factory):
    return build_environment(settings.database_url, mailbox, tmp_path_factory.mktemp("media"))
