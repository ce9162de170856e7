"""Draws the demo company's pictures."""

from io import BytesIO

from PIL import Image, ImageDraw, ImageOps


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


def draw_cover(dark_color: str, light_color: str) -> BytesIO:
    """Draw a steaming cup between two leaves on a gradient."""
    gradient = Image.linear_gradient("L").rotate(90).resize((2400, 1200))
    image = ImageOps.colorize(gradient, dark_color, light_color)
    draw = ImageDraw.Draw(image, "RGBA")
    for center, radius in (((200, 1150), 520), ((2250, 80), 620), ((1200, 600), 470)):
        draw.circle(center, radius, fill="#FFFFFF14")
    draw.rounded_rectangle((980, 500, 1380, 820), 150, fill="white", corners=(False, False, True, True))
    draw.circle((1400, 630), 100, outline="white", width=38)
    draw.rounded_rectangle((920, 850, 1460, 890), 20, fill="white")
    for left, top in ((1070, 340), (1165, 290), (1260, 340)):
        draw.rounded_rectangle((left, top, left + 30, 450), 15, fill="#FFFFFFB0")
    draw.rounded_rectangle((480, 540, 680, 740), 99, fill="#FFFFFFD0", corners=(False, True, False, True))
    draw.rounded_rectangle((1740, 540, 1940, 740), 99, fill="#FFFFFFD0", corners=(True, False, True, False))
    return encode_png(image)
