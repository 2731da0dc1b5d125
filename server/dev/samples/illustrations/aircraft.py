"""Paints an airframe in a livery."""

from dataclasses import dataclass
from functools import cache

from PIL import Image, ImageChops, ImageFont, ImageOps

from .airframes import Airframe
from .paths import Canvas

CANVAS_SIZE = (1000, 400)
# Pillow does not antialias polygons, so they are drawn larger and reduced.
SUPERSAMPLING_FACTOR = 2
WHEEL_Y = 357

GLASS_COLOR = "#1D3348"
METAL_COLOR = "#56616D"
RUBBER_COLOR = "#1A1E24"
EDGE_COLOR = "#8D99A6"

# Relative to a wheel's or a propeller's center.
WHEEL_FAIRING = "-44,0; -42,-28 10,-30 74,-8; 74,0; 40,12 -10,12; -44,12 -44,0"
SPINNER = "0,-18; -26,-16 -42,0; -26,16 0,18"

# The primary and the accent path of each pattern, relative to Airframe.stripe_y.
PATTERNS = {
    "cheatline": (
        "0,-4; 760,-4; 830,-40 880,-122; 1000,-122; 1000,-84; 905,-84; 860,-10 780,16; 0,20",
        "0,26; 1000,20; 1000,28; 0,34",
    ),
    "swoosh": (
        "0,46; 300,-30 600,50 760,-20; 830,-60 860,-260; 1000,-260; 1000,200; 0,200",
        "0,30; 300,-44 600,40 752,-26; 760,-20; 600,50 300,-30 0,46",
    ),
    "two_tone": (
        "0,8; 990,2; 990,-130; 700,-130; 700,-260; 1000,-260; 1000,200; 0,200",
        "0,-5; 990,-8; 990,-112; 700,-112; 700,-122; 1000,-122; 1000,-2; 0,2",
    ),
}


@dataclass(frozen=True)
class Livery:
    pattern: str
    primary_color: str
    accent_color: str
    base_color: str = "#FFFFFF"


LIVERIES = [
    Livery("swoosh", "#14407E", "#D9A936"),
    Livery("cheatline", "#C0272D", "#2B2F36"),
    Livery("two_tone", "#17604A", "#C9A24A", "#FFFBEF"),
    Livery("swoosh", "#B51F2E", "#8E98A3"),
    Livery("cheatline", "#E07B1A", "#6B3A1E", "#FFF8E8"),
    Livery("two_tone", "#1C2E4F", "#D6452F"),
    Livery("swoosh", "#0E8794", "#20303F"),
    Livery("cheatline", "#1F66C1", "#7DB7EE"),
    Livery("two_tone", "#6E1B2E", "#B9975B"),
    Livery("swoosh", "#2A2F37", "#F0B91D"),
    Livery("two_tone", "#F0B91D", "#20242B"),
]


@cache
def draw_body_mask(airframe: Airframe) -> Image.Image:
    mask = Canvas("1", CANVAS_SIZE, SUPERSAMPLING_FACTOR)
    for path in airframe.body:
        mask.fill_path(path, "white")
    return mask.image


@cache
def draw_shading() -> Image.Image:
    gradient = Image.linear_gradient("L").resize(CANVAS_SIZE)
    return ImageOps.colorize(gradient, "white", "#A9B5C4", blackpoint=120).convert("RGBA")


def paint_body(canvas: Canvas, airframe: Airframe, livery: Livery) -> None:
    paint = Canvas("RGBA", CANVAS_SIZE, SUPERSAMPLING_FACTOR)
    paint.image.paste(livery.base_color, (0, 0, *paint.image.size))
    primary_path, accent_path = PATTERNS[livery.pattern]
    paint.fill_path(primary_path, livery.primary_color, y=airframe.stripe_y)
    paint.fill_path(accent_path, livery.accent_color, y=airframe.stripe_y)
    canvas.image.paste(paint.image, mask=draw_body_mask(airframe))


def draw_aircraft(airframe: Airframe, livery: Livery, tail_number: str | None) -> Image.Image:
    """Return an image of CANVAS_SIZE with a transparent background."""
    canvas = Canvas("RGBA", CANVAS_SIZE, SUPERSAMPLING_FACTOR)
    for path in airframe.struts:
        canvas.fill_path(path, METAL_COLOR)
    for x in airframe.wheel_xs:
        canvas.fill_ellipse(x, WHEEL_Y, (23, 23), RUBBER_COLOR)
        canvas.fill_ellipse(x, WHEEL_Y, (10, 10), livery.base_color)
        if airframe.has_wheel_fairings:
            canvas.fill_path(WHEEL_FAIRING, livery.primary_color, x=x, y=WHEEL_Y - 4)
    paint_body(canvas, airframe, livery)
    for path in airframe.windows:
        canvas.fill_path(path, GLASS_COLOR)
    for path in airframe.surfaces:
        canvas.fill_path(path, EDGE_COLOR, y=-1)
        canvas.fill_path(path, EDGE_COLOR, x=1, y=3)
        canvas.fill_path(path, livery.base_color)
    if airframe.propeller_hub:
        x, y = airframe.propeller_hub
        for blade_offset in (-54, 54):
            canvas.fill_ellipse(x - 12, y + blade_offset, (5, 52), RUBBER_COLOR)
        canvas.fill_path(SPINNER, livery.primary_color, x=x, y=y)
    if tail_number:
        x, y = airframe.tail_number_center
        font = ImageFont.load_default(27 * canvas.scale)
        position = (x * canvas.scale, y * canvas.scale)
        canvas.draw.text(position, tail_number, GLASS_COLOR, font, anchor="mm", stroke_width=1)
    return ImageChops.multiply(canvas.image.reduce(SUPERSAMPLING_FACTOR), draw_shading())
