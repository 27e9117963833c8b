"""Identifies an upload by its content, and re-encodes it. It is CPU-bound: run it in a process."""

import codecs
import re
import wave
from dataclasses import dataclass
from enum import StrEnum, auto
from io import BytesIO
from zipfile import BadZipFile, ZipFile

from PIL import Image, ImageOps, UnidentifiedImageError

from dueleaf.core.errors import PayloadTooLargeError, UnsupportedMediaError
from dueleaf.recognition.speech.audio import (
    SAMPLE_RATE,
    AudioTooLongError,
    UnreadableAudioError,
    decode_audio,
)

MAX_PIXEL_COUNT = 50_000_000
# In pixels. Recognition works at this size, so a larger image would only take more space.
MAX_IMAGE_SIDE = 2400
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 90
XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

_NOT_CSV_PATTERN = re.compile(rb"[\x00-\x08]|\A\s*(%PDF|<[?!]|<html|<svg)", re.IGNORECASE)
_CSV_DELIMITER_PATTERN = re.compile(rb"[,;|\t]")


class MediaKind(StrEnum):
    IMAGE = auto()
    AUDIO = auto()
    SPREADSHEET = auto()


@dataclass(frozen=True)
class PreparedMedia:
    kind: MediaKind
    media_type: str
    content: bytes
    width: int | None = None
    height: int | None = None
    duration_seconds: float | None = None


def prepare_media(content: bytes) -> PreparedMedia:
    """Return what to store, or raise `UnsupportedMediaError` or `PayloadTooLargeError`."""
    if _is_xlsx(content):
        return PreparedMedia(MediaKind.SPREADSHEET, XLSX_MEDIA_TYPE, content)
    if _is_csv(content):
        return PreparedMedia(MediaKind.SPREADSHEET, "text/csv", content)
    try:
        with Image.open(BytesIO(content), formats=IMAGE_FORMATS) as image:
            return _prepare_image(image)
    except UnidentifiedImageError:
        return _prepare_audio(content)
    except Image.DecompressionBombError as error:
        raise PayloadTooLargeError(f"image exceeds MAX_PIXEL_COUNT={MAX_PIXEL_COUNT}") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedMediaError("file is a truncated or damaged image") from error


def _is_xlsx(content: bytes) -> bool:
    try:
        with ZipFile(BytesIO(content)) as archive:
            return "xl/workbook.xml" in archive.namelist()
    except (BadZipFile, NotImplementedError, ValueError):
        return False


def _is_csv(content: bytes) -> bool:
    if content.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)):
        return True
    return not _NOT_CSV_PATTERN.search(content) and bool(_CSV_DELIMITER_PATTERN.search(content))


def _prepare_image(image: Image.Image) -> PreparedMedia:
    pixel_count = image.width * image.height
    if pixel_count > MAX_PIXEL_COUNT:
        raise PayloadTooLargeError(f"pixel_count={pixel_count} exceeds {MAX_PIXEL_COUNT}")
    # A large JPEG is then decoded at a fraction of its size.
    image.draft(None, (MAX_IMAGE_SIDE, MAX_IMAGE_SIDE))
    upright = ImageOps.exif_transpose(image).convert("RGBA")
    upright.thumbnail((MAX_IMAGE_SIDE, MAX_IMAGE_SIDE))
    # Only pixels reach the new image, so it has none of the original's metadata.
    flattened = Image.new("RGB", upright.size, "white")
    flattened.paste(upright, mask=upright)
    output = BytesIO()
    flattened.save(output, "JPEG", quality=JPEG_QUALITY)
    return PreparedMedia(MediaKind.IMAGE, "image/jpeg", output.getvalue(), *flattened.size)


def _prepare_audio(content: bytes) -> PreparedMedia:
    """Store the samples that recognition uses as WAV, since not every phone plays Ogg or WebM."""
    try:
        samples = decode_audio(content)
    except AudioTooLongError as error:
        raise PayloadTooLargeError(str(error)) from error
    except UnreadableAudioError as error:
        message = "file is not a JPEG, PNG or WebP image, a voice note, XLSX or CSV"
        raise UnsupportedMediaError(message) from error
    output = BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(samples.itemsize)
        writer.setframerate(SAMPLE_RATE)
        writer.writeframes(samples.tobytes())
    return PreparedMedia(
        MediaKind.AUDIO, "audio/wav", output.getvalue(), duration_seconds=len(samples) / SAMPLE_RATE
    )
