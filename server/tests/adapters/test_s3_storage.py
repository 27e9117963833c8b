"""Against moto's S3 server on loopback."""

from threading import Thread

import boto3
import pytest
from moto.server import create_backend_app
from s3fs import S3FileSystem
from werkzeug import Request, Response
from werkzeug.serving import make_server

from dueleaf.adapters.media_storage import FsspecMediaStorage
from dueleaf.core.errors import ServiceUnavailableError
from tests.support.production import HOST

ACCESS_DENIED = "<Error><Code>AccessDenied</Code><Message>Access Denied</Message></Error>"


def restrict_to_prefix(s3_app):
    """Allow what the documented credentials may do: read, write, list and delete under `media/`."""

    @Request.application
    def restricted_app(request):
        is_allowed = (
            request.path.startswith("/ledgers/media/")
            or request.args.get("prefix", "").startswith("media/")
            or "delete" in request.args
        )
        return s3_app if is_allowed else Response(ACCESS_DENIED, 403)

    return restricted_app


@pytest.fixture(scope="module", autouse=True)
def s3_server():
    s3_app = create_backend_app("s3")
    server = make_server(HOST, 0, s3_app, threaded=True)
    Thread(target=server.serve_forever).start()
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("AWS_ENDPOINT_URL", f"http://{HOST}:{server.port}")
        monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
        monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")
        monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
        monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
        try:
            boto3.Session().client("s3").create_bucket(Bucket="ledgers")
            server.app = restrict_to_prefix(s3_app)
            yield
        finally:
            S3FileSystem.clear_instance_cache()
            server.shutdown()


@pytest.fixture
def storage():
    return FsspecMediaStorage("s3://ledgers/media")


async def test_file_is_stored_without_access_to_the_bucket(storage):
    await storage.write_file("business/photo", b"content")

    assert await storage.read_file("business/photo") == b"content"


async def test_missing_file_is_not_found(storage):
    with pytest.raises(FileNotFoundError):
        await storage.read_file("business/missing")


@pytest.mark.parametrize("deleted_path", ["business", "business/photo"])
async def test_deletion_removes_the_file(storage, deleted_path):
    await storage.write_file("business/photo", b"content")

    await storage.delete_path(deleted_path)

    with pytest.raises(FileNotFoundError):
        await storage.read_file("business/photo")


async def test_refused_write_asks_for_a_retry():
    with pytest.raises(ServiceUnavailableError):
        await FsspecMediaStorage("s3://ledgers/other").write_file("business/photo", b"content")
