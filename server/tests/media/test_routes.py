from datetime import timedelta

from dev.fixtures import read_fixture
from dueleaf.media.service import MAX_UPLOAD_BYTES
from tests.support.drafts import build_image, post_media, upload_media
from tests.support.http import read_error, read_json


async def test_member_downloads_a_photo_of_the_business(owner, recorder):
    media_key = await upload_media(recorder)

    response = await owner.get(f"/media/{media_key}")

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")


async def test_voice_note_is_downloaded_as_wav(owner):
    media_key = await upload_media(owner, read_fixture("voice/sam-took-250.ogg"))

    response = await owner.get(f"/media/{media_key}")

    assert (response.headers["Content-Type"], response.content[:4]) == ("audio/wav", b"RIFF")


async def test_media_of_another_business_is_not_found(owner, other_owner):
    media_key = await upload_media(owner)

    assert read_error(await other_owner.get(f"/media/{media_key}")) == (404, "not_found")


async def test_pdf_named_as_a_photo_is_refused(owner):
    response = await post_media(owner, b"%PDF-1.7\n", filename="page.jpg")

    assert read_error(response) == (415, "unsupported_media")


async def test_upload_at_the_size_limit_is_accepted(owner):
    content = build_image().ljust(MAX_UPLOAD_BYTES, b"\x00")

    assert read_json(await post_media(owner, content))["kind"] == "image"


async def test_upload_over_the_size_limit_is_refused(owner):
    content = build_image().ljust(MAX_UPLOAD_BYTES + 1, b"\x00")

    assert read_error(await post_media(owner, content)) == (413, "payload_too_large")


async def test_expired_business_cannot_upload(owner, clock):
    clock.advance(timedelta(days=15))

    assert read_error(await post_media(owner, build_image())) == (402, "subscription_expired")
