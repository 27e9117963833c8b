from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from dueleaf.core.errors import PayloadTooLargeError

MAX_PIXEL_COUNT = 50_000_000
# Pillow's WebP decoder holds four copies of the pixels.
MAX_WEBP_PIXEL_COUNT = 17_000_000
# In pixels. Recognition works at this size, so a larger image would only take more space.
MAX_IMAGE_SIDE = 2400
STRIP_HEIGHT = 64
JPEG_QUALITY = 90


def convert_to_jpeg(image: Image.Image) -> tuple[bytes, tuple[int, int]]:
    """Return an upright JPEG within `MAX_IMAGE_SIDE`, without metadata, and its size."""
    pixel_count = image.width * image.height
    max_pixel_count = MAX_WEBP_PIXEL_COUNT if image.format == "WEBP" else MAX_PIXEL_COUNT
    if pixel_count > max_pixel_count:
        raise PayloadTooLargeError(f"pixel_count={pixel_count} exceeds {max_pixel_count}")
    # A large JPEG is then decoded at a fraction of its size.
    image.draft(None, (MAX_IMAGE_SIDE, MAX_IMAGE_SIDE))
    result = _reduce_onto_white(image)
    result.thumbnail((MAX_IMAGE_SIDE, MAX_IMAGE_SIDE))
    result.getexif()[ExifTags.Base.Orientation] = image.getexif().get(ExifTags.Base.Orientation)
    ImageOps.exif_transpose(result, in_place=True)
    output = BytesIO()
    result.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue(), result.size


def _reduce_onto_white(image: Image.Image) -> Image.Image:
    """Shrink `image` by a whole factor, in strips: each full-size copy would take up to 200 MB."""
    factor = max(1, max(image.size) // MAX_IMAGE_SIDE)
    size = (max(1, image.width // factor), max(1, image.height // factor))
    result = Image.new("RGB", size, "white")
    for top in range(0, image.height, STRIP_HEIGHT * factor):
        bottom = min(top + STRIP_HEIGHT * factor, image.height)
        strip = image.crop((0, top, image.width, bottom)).convert("RGBA").reduce(factor)
        result.paste(strip, (0, top // factor), mask=strip)
    return result
