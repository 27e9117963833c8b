import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress

import fsspec
from fsspec.implementations.local import LocalFileSystem

from dueleaf.core.errors import ServiceUnavailableError


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except FileNotFoundError:
        raise
    # s3fs passes on botocore's connection errors, which share no narrower base with OSError.
    except Exception as error:
        raise ServiceUnavailableError("the media storage is full or did not answer") from error


class FsspecMediaStorage:
    def __init__(self, url: str) -> None:
        # Other processes write to the store too, so a cached listing would miss their files.
        self._filesystem, self._root_path = fsspec.url_to_fs(url, use_listings_cache=False)
        # Only a disk has directories. On S3, making one would try to create the bucket.
        if isinstance(self._filesystem, LocalFileSystem):
            self._filesystem = LocalFileSystem(auto_mkdir=True)

    async def write_file(self, path: str, content: bytes) -> None:
        with _translate_errors():
            await asyncio.to_thread(self._filesystem.pipe_file, self._resolve_path(path), content)

    async def read_file(self, path: str) -> bytes:
        full_path = self._resolve_path(path)
        with _translate_errors():
            content: bytes = await asyncio.to_thread(self._filesystem.cat_file, full_path)
        return content

    async def delete_path(self, path: str) -> None:
        with suppress(FileNotFoundError), _translate_errors():
            await asyncio.to_thread(self._filesystem.rm, self._resolve_path(path), recursive=True)

    def _resolve_path(self, path: str) -> str:
        return f"{self._root_path}/{path}"
