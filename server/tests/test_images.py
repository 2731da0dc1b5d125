from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image

from tailscope.images import IMAGE_FORMATS, MAX_IMAGE_BYTES, InvalidImageError, decode_image
from tests.images import encode_blank_image


def build_rotated_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (47.0, 27.0, 0.0)
    return exif


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "RGBA"), ("PNG", "P"), ("WEBP", "RGB")],
)
def test_supported_formats_decode_to_rgb(image_format, mode):
    image = decode_image(encode_blank_image(image_format=image_format, mode=mode), max_side_px=100)

    assert (image.mode, image.size) == ("RGB", (40, 20))


def test_large_image_is_reduced_with_its_aspect_ratio():
    assert decode_image(encode_blank_image((400, 200)), max_side_px=100).size == (100, 50)


def test_exif_orientation_is_applied():
    assert decode_image(encode_blank_image(exif=build_rotated_exif()), max_side_px=100).size == (
        20,
        40,
    )


@pytest.mark.filterwarnings("ignore")
@pytest.mark.parametrize("field_type", range(1, 13))
def test_exif_tag_of_the_wrong_type_is_ignored(field_type):
    make_tag = ExifTags.Base.Make.to_bytes(2)
    exif = build_rotated_exif().tobytes()
    type_offset = exif.index(make_tag) + len(make_tag)
    exif = exif[:type_offset] + field_type.to_bytes(2) + exif[type_offset + 2 :]

    assert decode_image(encode_blank_image(exif=exif), max_side_px=100).size == (20, 40)


def test_byte_limit_is_inclusive():
    data = encode_blank_image().ljust(MAX_IMAGE_BYTES, b"\0")

    assert decode_image(data, max_side_px=100).size == (40, 20)
    with pytest.raises(InvalidImageError, match="larger than 10 MB"):
        decode_image(data + b"\0", max_side_px=100)


@pytest.mark.parametrize("side_px", [7_300, 14_000])
def test_image_above_the_pixel_limit_is_refused(side_px):
    with pytest.raises(InvalidImageError, match="larger than 52 megapixels"):
        decode_image(encode_blank_image((side_px, side_px), "PNG", "1"), max_side_px=100)


@pytest.mark.parametrize(
    "data",
    [b"", b"<svg/>", encode_blank_image(image_format="GIF"), encode_blank_image((400, 200))[:-200]],
    ids=["empty", "svg", "gif", "truncated"],
)
def test_unreadable_data_is_refused(data):
    with pytest.raises(InvalidImageError, match="can’t be read"):
        decode_image(data, max_side_px=100)


@pytest.mark.filterwarnings("ignore")
@given(st.sampled_from(IMAGE_FORMATS), st.dictionaries(st.integers(0, 700), st.integers(0, 255)))
def test_corrupted_file_is_decoded_or_refused(image_format, bytes_by_offset):
    data = bytearray(encode_blank_image(image_format=image_format, exif=build_rotated_exif()))
    for offset, value in bytes_by_offset.items():
        data[offset % len(data)] = value

    with suppress(InvalidImageError):
        assert decode_image(bytes(data), max_side_px=100).mode == "RGB"
