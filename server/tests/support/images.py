from io import BytesIO
from random import Random

from PIL import Image


def encode_image(image_format="PNG", size=(32, 32), mode="RGB", color="navy", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def encode_noise_png(side_length):
    output = BytesIO()
    pixels = Random(1).randbytes(3 * side_length**2)
    Image.frombytes("RGB", (side_length, side_length), pixels).save(output, "PNG")
    return output.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))
