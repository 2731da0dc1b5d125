"""Great-circle distance."""

from math import asin, cos, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_NM = 3440.065


class Position(NamedTuple):
    lat: float
    lon: float


def compute_distance_nm(start: Position, end: Position) -> float:
    lat_term = sin(radians(end.lat - start.lat) / 2) ** 2
    lon_term = sin(radians(end.lon - start.lon) / 2) ** 2
    haversine = lat_term + cos(radians(start.lat)) * cos(radians(end.lat)) * lon_term
    # Rounding can take the value above 1 for antipodal positions.
    return 2 * EARTH_RADIUS_NM * asin(sqrt(min(haversine, 1)))
