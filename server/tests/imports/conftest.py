import pytest

from tests.support.drafts import recognize_content


@pytest.fixture
def upload_rows(owner, container):
    """Return a function that turns CSV rows into a draft."""

    def upload(*rows):
        content = "\n".join(["Name,Balance,Phone,Date", *rows]).encode()
        return recognize_content(owner, container, content)

    return upload
