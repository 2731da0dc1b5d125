"""Draws photographs with the font that is embedded in Pillow."""

from PIL import Image, ImageDraw, ImageFont


def draw_aircraft(marking, *, size=(1200, 800), font_size=90):
    width, height = size
    image = Image.new("RGB", size, "skyblue")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, height * 0.7, width, height), fill="dimgray")
    draw.ellipse((width * 0.05, height * 0.35, width * 0.95, height * 0.65), fill="white")
    font = ImageFont.load_default(font_size)
    draw.text((width / 2, height / 2), marking, fill="navy", font=font, anchor="mm")
    return image
