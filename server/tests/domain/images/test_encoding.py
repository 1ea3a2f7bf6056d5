import pytest
from PIL import ExifTags, Image

from pathloom.domain.images.encoding import encode_logo_png, encode_screenshot_jpeg
from pathloom.domain.images.errors import InvalidImageError, TooManyPixelsError
from tests.support.images import decode_image, encode_image


def encode_photo(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return encode_image("JPEG", size=(40, 20), exif=exif)


@pytest.mark.parametrize(
    "upload",
    [b"", b"<svg></svg>", encode_image("GIF"), encode_image("JPEG", size=(400, 400))[:900]],
    ids=["empty", "svg", "gif", "truncated"],
)
async def test_anything_but_a_whole_png_or_jpeg_is_refused(upload):
    with pytest.raises(InvalidImageError):
        await encode_logo_png(upload)


async def test_small_file_with_too_many_pixels_is_refused():
    with pytest.raises(TooManyPixelsError):
        await encode_logo_png(encode_image(size=(4097, 4096), mode="1"))


async def test_logo_is_scaled_down_in_proportion():
    logo = await encode_logo_png(encode_image("JPEG", size=(2048, 1024)))

    assert decode_image(logo).size == (512, 256)


async def test_logo_keeps_its_transparency():
    logo = await encode_logo_png(encode_image(mode="RGBA", color=(0, 0, 0, 0)))

    assert decode_image(logo).getpixel((0, 0)) == (0, 0, 0, 0)


async def test_bytes_after_the_image_are_dropped():
    assert b"appended" not in await encode_logo_png(encode_image() + b"appended")


async def test_metadata_is_dropped():
    photo = encode_photo(ExifTags.Base.Artist, "Ama Serwaa")

    assert b"Ama Serwaa" not in await encode_screenshot_jpeg(photo)


async def test_orientation_tag_is_applied():
    screenshot = await encode_screenshot_jpeg(encode_photo(ExifTags.Base.Orientation, 6))

    assert decode_image(screenshot).size == (20, 40)
