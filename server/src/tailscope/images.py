"""Decodes uploaded images."""

from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from tailscope.errors import InvalidInputError

MAX_IMAGE_MEGABYTES = 10
MAX_IMAGE_BYTES = MAX_IMAGE_MEGABYTES * 1024 * 1024
# The max_body_size of a route that receives one image. The margin is for the multipart framing.
MAX_IMAGE_BODY_BYTES = MAX_IMAGE_BYTES + 64 * 1024
# Above the 48 and 50 megapixel sensors of current phones.
MAX_IMAGE_MEGAPIXELS = 52
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")

TOO_MANY_BYTES_MESSAGE = f"This photo is larger than {MAX_IMAGE_MEGABYTES} MB."
TOO_MANY_PIXELS_MESSAGE = f"This photo is larger than {MAX_IMAGE_MEGAPIXELS} megapixels."
UNREADABLE_MESSAGE = "This photo can’t be read. Use a JPEG, PNG or WebP image."


class InvalidImageError(InvalidInputError):
    code = "invalid_image"

    def __init__(self, message: str) -> None:
        super().__init__({"image": message})


def decode_image(data: bytes, *, max_side_px: int) -> Image.Image:
    """Return `data` as an upright RGB image without metadata, reduced to fit `max_side_px`."""
    if len(data) > MAX_IMAGE_BYTES:
        raise InvalidImageError(TOO_MANY_BYTES_MESSAGE)
    try:
        with Image.open(BytesIO(data), formats=IMAGE_FORMATS) as source:
            # Only the header has been read at this point.
            if source.width * source.height > MAX_IMAGE_MEGAPIXELS * 1_000_000:
                raise Image.DecompressionBombError(f"size {source.size} exceeds the pixel limit")
            source.thumbnail((max_side_px, max_side_px))
            image = source.convert("RGB")
            orientation = source.getexif().get(ExifTags.Base.Orientation)
    except Image.DecompressionBombError as error:
        raise InvalidImageError(TOO_MANY_PIXELS_MESSAGE) from error
    # For malformed data Pillow raises many types, among them OSError, SyntaxError and IndexError.
    except Exception as error:
        raise InvalidImageError(UNREADABLE_MESSAGE) from error
    # Cleared first: exif_transpose rewrites any other EXIF tags, and fails on a malformed one.
    image.info.clear()
    image.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(image)
