"""Draws airport ramps and places an aircraft on them."""

from dataclasses import dataclass
from functools import cache
from random import Random

from PIL import Image, ImageFilter, ImageOps

from .aircraft import SUPERSAMPLING_FACTOR
from .paths import Canvas

WIDTH, HEIGHT = SCENE_SIZE = (1140, 760)
HORIZON_Y = 470
AIRCRAFT_POSITION = (70, 196)
# Soft shapes are drawn at this scale and enlarged, which is faster than a wide blur.
BLUR_SCALE = 0.25

GRASS = f"0,{HORIZON_Y}; {WIDTH},{HORIZON_Y}; {WIDTH},{HEIGHT}; 0,{HEIGHT}"
PAVEMENT = f"0,512; {WIDTH},504; {WIDTH},{HEIGHT}; 0,{HEIGHT}"
TAXI_LINE = f"0,664; 600,650 900,620 {WIDTH},570; {WIDTH},574; 900,627 600,659 0,674"
# Relative to a point on the ground.
HANGAR = "0,0; 0,-44; 90,-92 180,-44; 180,0"
HANGAR_DOOR = "22,0; 22,-38; 158,-38; 158,0"


@dataclass(frozen=True)
class Scene:
    zenith_color: str
    horizon_color: str
    # From the farthest ridge to the nearest.
    ridge_colors: tuple[str, str, str]
    grass_color: str
    pavement_color: str
    ridge_height: int


SCENES = [
    Scene("#2568B8", "#BBDDF5", ("#93B7D8", "#6F9DB4", "#41745F"), "#7DA35A", "#757E89", 130),
    Scene("#39477F", "#FBBE85", ("#C9908C", "#96708A", "#574D6B"), "#6F7048", "#5B5867", 170),
    Scene("#2B86B8", "#E9DFC6", ("#D3AC92", "#BC8563", "#8F6244"), "#C2A56C", "#85827F", 150),
    Scene("#4577B0", "#CFE0EC", ("#A3B8D0", "#7590B0", "#35585A"), "#64895A", "#68717C", 250),
    Scene("#5572B3", "#F5D0C5", ("#B5AECB", "#8792B0", "#4C6B68"), "#7C9763", "#6E727F", 90),
]


def build_ridge_path(random: Random, height: float) -> str:
    segments = [f"0,{HORIZON_Y}"]
    y = HORIZON_Y - height * 0.7
    for x in range(0, WIDTH + 30, 30):
        target_y = HORIZON_Y - height * random.uniform(0.2, 1.2)
        y += (target_y - y) * 0.25
        segments.append(f"{x},{y}")
    return ";".join([*segments, f"{WIDTH},{HORIZON_Y}"])


def blur_mask(mask: Canvas, radius: float) -> Image.Image:
    blurred_image = mask.image.filter(ImageFilter.GaussianBlur(radius))
    return blurred_image.resize(SCENE_SIZE, Image.Resampling.BILINEAR)


def draw_sky(scene: Scene, random: Random) -> Image.Image:
    gradient = Image.linear_gradient("L")
    sky = ImageOps.colorize(gradient, scene.zenith_color, scene.horizon_color, whitepoint=150)
    sky = sky.resize(SCENE_SIZE, Image.Resampling.NEAREST)
    clouds = Canvas("L", SCENE_SIZE, BLUR_SCALE)
    for _ in range(14):
        radii = (random.uniform(60, 190), random.uniform(4, 13))
        clouds.fill_ellipse(random.uniform(0, WIDTH), random.uniform(60, 300), radii, "#555555")
    sky.paste("white", mask=blur_mask(clouds, 2.5))
    return sky


def draw_ground(scene: Scene, random: Random) -> Image.Image:
    canvas = Canvas("RGBA", SCENE_SIZE, SUPERSAMPLING_FACTOR)
    for index, color in enumerate(scene.ridge_colors):
        canvas.fill_path(build_ridge_path(random, scene.ridge_height * (1 - 0.38 * index)), color)
    canvas.fill_path(GRASS, scene.grass_color)
    canvas.fill_path(PAVEMENT, scene.pavement_color)
    canvas.fill_path(TAXI_LINE, "#E5BE45")
    hangar_x = random.uniform(880, 980)
    canvas.fill_path(HANGAR, "#B4BDC8", x=hangar_x, y=500)
    canvas.fill_path(HANGAR_DOOR, "#7B8796", x=hangar_x, y=500)
    return canvas.image.reduce(SUPERSAMPLING_FACTOR)


@cache
def draw_background(scene: Scene) -> Image.Image:
    random = Random(scene.ridge_height)
    image = draw_sky(scene, random)
    ground = draw_ground(scene, random)
    image.paste(ground, mask=ground)
    shadow = Canvas("L", SCENE_SIZE, BLUR_SCALE)
    shadow.fill_ellipse(560, 576, (440, 12), "#808080")
    image.paste("#10151C", mask=blur_mask(shadow, 1.5))
    return image


def draw_scene(scene: Scene, aircraft: Image.Image) -> Image.Image:
    image = draw_background(scene).copy()
    image.paste(aircraft, AIRCRAFT_POSITION, aircraft)
    return image
