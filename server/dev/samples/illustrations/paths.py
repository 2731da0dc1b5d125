"""Fills outlines that are written as text.

A path is a start point followed by segments, separated by semicolons. A segment of one point is a
line, and one of several points is a Bézier curve: "0,0; 10,0; 20,0 20,10".
"""

from functools import cache
from itertools import pairwise

from PIL import Image, ImageDraw

CURVE_STEP_COUNT = 12


def evaluate_bezier(points: list[complex], fraction: float) -> complex:
    while len(points) > 1:
        points = [start + (end - start) * fraction for start, end in pairwise(points)]
    return points[0]


@cache
def flatten_path(path: str) -> list[complex]:
    vertices, *segments = (
        [complex(*map(float, point.split(","))) for point in segment.split()]
        for segment in path.split(";")
    )
    for segment in segments:
        points = [vertices[-1], *segment]
        step_count = CURVE_STEP_COUNT if len(segment) > 1 else 1
        vertices += [evaluate_bezier(points, (step + 1) / step_count) for step in range(step_count)]
    return vertices


class Canvas:
    """An image that is drawn in units of `scale` pixels."""

    def __init__(self, mode: str, size: tuple[int, int], scale: float) -> None:
        self.scale = scale
        self.image = Image.new(mode, (round(size[0] * scale), round(size[1] * scale)))
        self.draw = ImageDraw.Draw(self.image)

    def fill_path(self, path: str, color: str, *, x: float = 0, y: float = 0) -> None:
        vertices = [(vertex + complex(x, y)) * self.scale for vertex in flatten_path(path)]
        self.draw.polygon([(vertex.real, vertex.imag) for vertex in vertices], color)

    def fill_ellipse(self, x: float, y: float, radii: tuple[float, float], color: str) -> None:
        bounds = (x - radii[0], y - radii[1], x + radii[0], y + radii[1])
        self.draw.ellipse([value * self.scale for value in bounds], color)
