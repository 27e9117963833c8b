from io import BytesIO

import pytest
from PIL import ExifTags, Image
from xlsxwriter import Workbook

from dev.fixtures import read_fixture
from dueleaf.core.errors import PayloadTooLargeError, UnsupportedMediaError
from dueleaf.media.content import XLSX_MEDIA_TYPE, prepare_media
from tests.support.drafts import build_image, build_silent_wav


def build_tagged_jpeg():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    return build_image((60, 40), exif=exif, comment=b"Nazareth")


def open_prepared_image(content):
    return Image.open(BytesIO(prepare_media(content).content))


def test_exif_orientation_is_applied():
    assert open_prepared_image(build_tagged_jpeg()).size == (40, 60)


def test_image_metadata_is_removed():
    image = open_prepared_image(build_tagged_jpeg())

    assert image.info.keys().isdisjoint({"exif", "comment"})


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
def test_image_becomes_jpeg(image_format):
    assert open_prepared_image(build_image(image_format=image_format)).format == "JPEG"


def test_transparent_background_becomes_white():
    image = open_prepared_image(build_image(image_format="PNG", mode="RGBA"))

    assert image.getpixel((0, 0)) == (255, 255, 255)


def test_large_image_is_scaled_down():
    assert open_prepared_image(build_image((4800, 100))).size == (2400, 50)


def test_image_over_50_megapixels_is_too_large():
    with pytest.raises(PayloadTooLargeError):
        prepare_media(build_image((8000, 6300), "PNG", mode="1"))


@pytest.mark.parametrize("extension", ["ogg", "m4a", "webm", "wav"])
def test_voice_note_is_kept_as_uploaded(extension):
    content = read_fixture(f"voice/sam-took-250.{extension}")

    assert prepare_media(content).content == content


def test_audio_over_two_minutes_is_too_large():
    with pytest.raises(PayloadTooLargeError):
        prepare_media(build_silent_wav(duration_seconds=122))


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1255"])
def test_csv_is_kept_as_uploaded(encoding):
    content = "שם;יתרה\r\nדני;250\r\n".encode(encoding)

    prepared = prepare_media(content)

    assert (prepared.media_type, prepared.content) == ("text/csv", content)


def test_workbook_is_a_spreadsheet():
    output = BytesIO()
    Workbook(output).close()

    assert prepare_media(output.getvalue()).media_type == XLSX_MEDIA_TYPE


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"%PDF-1.4\n1 0 obj (a, b) endobj", id="pdf"),
        pytest.param(b'<svg viewBox="0,0,9,9"/>', id="svg"),
        pytest.param(b"not a photo", id="prose"),
        pytest.param(build_image(image_format="GIF"), id="gif"),
        pytest.param(build_image((600, 400))[:1500], id="truncated jpeg"),
    ],
)
def test_other_content_is_unsupported(content):
    with pytest.raises(UnsupportedMediaError):
        prepare_media(content)
