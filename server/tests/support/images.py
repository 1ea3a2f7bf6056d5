from io import BytesIO

from PIL import Image


def encode_image(image_format="PNG", size=(32, 32), mode="RGB", color="navy", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))
