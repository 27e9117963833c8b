import asyncio
import posixpath
from contextlib import suppress

import fsspec


class FsspecMediaStorage:
    def __init__(self, url: str) -> None:
        # Other processes write to the store too, so a cached listing would miss their files.
        self._filesystem, self._root_path = fsspec.url_to_fs(url, use_listings_cache=False)

    async def write_file(self, path: str, content: bytes) -> None:
        full_path = self._resolve_path(path)
        directory = posixpath.dirname(full_path)
        await asyncio.to_thread(self._filesystem.makedirs, directory, exist_ok=True)
        await asyncio.to_thread(self._filesystem.pipe_file, full_path, content)

    async def read_file(self, path: str) -> bytes:
        full_path = self._resolve_path(path)
        content: bytes = await asyncio.to_thread(self._filesystem.cat_file, full_path)
        return content

    async def delete_path(self, path: str) -> None:
        with suppress(FileNotFoundError):
            await asyncio.to_thread(self._filesystem.rm, self._resolve_path(path), recursive=True)

    def _resolve_path(self, path: str) -> str:
        return f"{self._root_path}/{path}"
