"""Logos and a screenshot for the demo, drawn in code."""

from io import BytesIO

from PIL import Image, ImageDraw

LOGO_SIZE = (1024, 1024)


def draw_gate_logo(color: str, accent_color: str) -> bytes:
    image = Image.new("RGBA", LOGO_SIZE)
    draw = ImageDraw.Draw(image)
    top_corners = (True, True, False, False)
    draw.rounded_rectangle((132, 60, 892, 964), 370, color, corners=top_corners)
    draw.rounded_rectangle((292, 220, 732, 964), 210, (0, 0, 0, 0), corners=top_corners)
    draw.polygon([(512, 390), (664, 880), (512, 780), (360, 880)], accent_color)
    return _encode_png(image)


def draw_heart_logo(color: str, accent_color: str) -> bytes:
    image = Image.new("RGBA", LOGO_SIZE)
    draw = ImageDraw.Draw(image)
    draw.circle((322, 372), 268, color)
    draw.circle((702, 372), 268, color)
    draw.polygon([(512, 182), (892, 562), (512, 942), (132, 562)], color)
    draw.circle((512, 500), 170, accent_color, outline="white", width=60)
    return _encode_png(image)


def draw_sunrise_logo(color: str, accent_color: str) -> bytes:
    image = Image.new("RGBA", LOGO_SIZE)
    draw = ImageDraw.Draw(image)
    for angle in range(184, 360, 38):
        draw.arc((12, 200, 1012, 1200), angle, angle + 20, color, width=170)
    draw.pieslice((252, 440, 772, 960), 180, 360, color)
    draw.rectangle((12, 750, 1012, 820), accent_color)
    return _encode_png(image)


def draw_screenshot(title: str, rows: list[str]) -> bytes:
    image = Image.new("RGB", (780, 760), "#F8FAFC")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 0, 780, 160), "#1A5E9A")
    draw.text((40, 80), title, "white", anchor="lm", font_size=40)
    for index, text in enumerate(rows):
        top = 200 + index * 140
        draw.rounded_rectangle((32, top, 748, top + 116), 28, "white", "#E2E8F0", 2)
        draw.text((64, top + 58), text, "#1E293B", anchor="lm", font_size=30)
    return _encode_png(image)


def _encode_png(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()
