"""Draws the demo company's pictures."""

from io import BytesIO

from PIL import Image, ImageDraw


def encode_png(image: Image.Image) -> BytesIO:
    output = BytesIO()
    image.save(output, "PNG")
    return output


def draw_id_card(full_name: str) -> BytesIO:
    image = Image.new("RGB", (1200, 750), "#D9DEEA")
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((150, 90, 1050, 660), 40, fill="white")
    draw.rounded_rectangle((150, 90, 1050, 210), 40, fill="#4355DB", corners=(True, True, False, False))
    draw.text((200, 150), "IDENTITY CARD · SPECIMEN", fill="white", font_size=44, anchor="lm")
    draw.rounded_rectangle((200, 260, 460, 600), 24, fill="#EBEDFF")
    draw.ellipse((270, 320, 390, 440), fill="#A3AEFF")
    draw.pieslice((230, 460, 430, 660), 180, 360, fill="#A3AEFF")
    draw.text((510, 280), full_name, fill="#1B2233", font_size=60)
    for top, right in ((400, 980), (470, 860), (540, 760)):
        draw.rounded_rectangle((510, top, right, top + 30), 15, fill="#E6E9F2")
    return encode_png(image)
