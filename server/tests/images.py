from io import BytesIO

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def encode_blank_image(size=(40, 20), image_format="JPEG", mode="RGB", **options):
    return encode_image(Image.new(mode, size), image_format, **options)
