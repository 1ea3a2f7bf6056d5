"""Checks uploads by content and re-encodes their pixels, which drops metadata such as GPS tags."""

import asyncio
from io import BytesIO

from PIL import Image, ImageOps

from pathloom.domain.images.errors import InvalidImageError, TooManyPixelsError

MAX_PIXEL_COUNT = 4096 * 4096
MAX_LOGO_DIMENSION = 512
# At this size, the JPEG of a screen or a photo stays under 1 MB.
MAX_SCREENSHOT_DIMENSION = 1280


async def encode_logo_png(upload: bytes) -> bytes:
    return await asyncio.to_thread(_reencode_image, upload, MAX_LOGO_DIMENSION, "RGBA", "PNG")


async def encode_screenshot_jpeg(upload: bytes) -> bytes:
    return await asyncio.to_thread(_reencode_image, upload, MAX_SCREENSHOT_DIMENSION, "RGB", "JPEG")


def _reencode_image(upload: bytes, max_dimension: int, mode: str, output_format: str) -> bytes:
    image = _decode_image(upload).convert(mode)
    image.thumbnail((max_dimension, max_dimension))
    image.info.clear()
    output = BytesIO()
    image.save(output, output_format)
    return output.getvalue()


def _decode_image(upload: bytes) -> Image.Image:
    pixel_limit_error = TooManyPixelsError(f"image exceeds {MAX_PIXEL_COUNT} pixels")
    try:
        # Opening reads only the header, so the size is known before memory is allocated.
        image = Image.open(BytesIO(upload), formats=["PNG", "JPEG"])
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise pixel_limit_error
        return ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise pixel_limit_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError("file is not a complete PNG or JPEG image") from error
