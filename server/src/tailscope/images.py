"""Decodes uploaded images."""

from io import BytesIO

from PIL import Image, ImageOps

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
                raise InvalidImageError(TOO_MANY_PIXELS_MESSAGE)
            source.thumbnail((max_side_px, max_side_px))
            image = ImageOps.exif_transpose(source).convert("RGB")
    except Image.DecompressionBombError as error:
        raise InvalidImageError(TOO_MANY_PIXELS_MESSAGE) from error
    # Pillow reports a malformed PNG chunk or EXIF header as SyntaxError.
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError(UNREADABLE_MESSAGE) from error
    image.info.clear()
    return image
