"""Identifies an upload by its content, and re-encodes it. It is CPU-bound: run it in a process."""

from dataclasses import dataclass
from enum import StrEnum, auto
from io import BytesIO

from PIL import Image, UnidentifiedImageError

from dueleaf.core.errors import PayloadTooLargeError, UnsupportedMediaError
from dueleaf.media.images import MAX_PIXEL_COUNT, convert_to_jpeg
from dueleaf.media.playback import WAV_MEDIA_TYPE
from dueleaf.media.spreadsheets import SpreadsheetFormat, detect_spreadsheet_format
from dueleaf.recognition.speech.audio import (
    SAMPLE_RATE,
    AudioTooLongError,
    UnreadableAudioError,
    decode_audio,
)

IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")


XLSX_MEDIA_TYPE = SpreadsheetFormat.XLSX.value


class MediaKind(StrEnum):
    IMAGE = auto()
    AUDIO = auto()
    SPREADSHEET = auto()


@dataclass(frozen=True)
class PreparedMedia:
    kind: MediaKind
    # The Content-Type of a download.
    media_type: str
    content: bytes
    width: int | None = None
    height: int | None = None
    duration_seconds: float | None = None


def prepare_media(content: bytes) -> PreparedMedia:
    """Return what to store, or raise `UnsupportedMediaError` or `PayloadTooLargeError`."""
    if spreadsheet_format := detect_spreadsheet_format(content):
        return PreparedMedia(MediaKind.SPREADSHEET, spreadsheet_format.value, content)
    try:
        with Image.open(BytesIO(content), formats=IMAGE_FORMATS) as image:
            return _prepare_image(image)
    except UnidentifiedImageError:
        return _prepare_audio(content)
    except Image.DecompressionBombError as error:
        raise PayloadTooLargeError(f"image exceeds MAX_PIXEL_COUNT={MAX_PIXEL_COUNT}") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedMediaError("file is a truncated or damaged image") from error


def _prepare_image(image: Image.Image) -> PreparedMedia:
    content, (width, height) = convert_to_jpeg(image)
    return PreparedMedia(MediaKind.IMAGE, "image/jpeg", content, width, height)


def _prepare_audio(content: bytes) -> PreparedMedia:
    """Keep a voice note as it was uploaded. A download converts it to WAV."""
    try:
        samples = decode_audio(content)
    except AudioTooLongError as error:
        raise PayloadTooLargeError(str(error)) from error
    except UnreadableAudioError as error:
        message = "file is not a JPEG, PNG or WebP image, a voice note or a spreadsheet"
        raise UnsupportedMediaError(message) from error
    duration_seconds = len(samples) / SAMPLE_RATE
    return PreparedMedia(
        MediaKind.AUDIO, WAV_MEDIA_TYPE, content, duration_seconds=duration_seconds
    )
