import errno
from pathlib import Path
from unittest.mock import Mock

import pytest
from fsspec.implementations.local import LocalFileSystem

from dueleaf.adapters.media_storage import FsspecMediaStorage
from dueleaf.media.models import Media
from tests.support.database import count_rows
from tests.support.drafts import build_image, post_media
from tests.support.http import MEGABYTE, read_error

DISK_FULL_ERROR = OSError(errno.ENOSPC, "No space left on device")


@pytest.fixture
def full_disk(override_container, tmp_path, monkeypatch):
    def write_partial_file(filesystem, path, content):
        with filesystem.open(path, "wb") as file:
            file.write(content[:10])
        raise DISK_FULL_ERROR

    monkeypatch.setattr(LocalFileSystem, "pipe_file", write_partial_file)
    override_container(media_storage=FsspecMediaStorage(tmp_path.as_uri()))
    return tmp_path


async def test_upload_to_a_full_store_asks_for_a_retry(owner, full_disk):
    assert read_error(await post_media(owner, build_image())) == (503, "service_unavailable")


async def test_upload_to_a_full_store_leaves_no_row(owner, full_disk, database):
    await post_media(owner, build_image())

    assert await count_rows(database, Media) == 0


async def test_upload_to_a_full_store_leaves_no_file(owner, full_disk):
    await post_media(owner, build_image())

    assert list(filter(Path.is_file, full_disk.rglob("*"))) == []


async def test_upload_to_a_full_temporary_directory_asks_for_a_retry(owner, monkeypatch):
    monkeypatch.setattr("tempfile.SpooledTemporaryFile.rollover", Mock(side_effect=DISK_FULL_ERROR))

    response = await post_media(owner, bytes(2 * MEGABYTE))

    assert read_error(response) == (503, "service_unavailable")
