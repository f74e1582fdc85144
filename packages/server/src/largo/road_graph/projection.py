"""Conversion between microdegrees and a metric plane, and bearings in that plane."""

import numpy as np
from pyproj import Proj

from largo.arrays import FloatArray, IntArray

MICRODEGREES_PER_DEGREE = 1_000_000


class MetricProjection:
    """Metres east and north of the centre of vertices. Distortion is under 0.1% within 500 km."""

    def __init__(self, vertices: IntArray) -> None:
        lng, lat = (vertices.min(axis=0) / 2 + vertices.max(axis=0) / 2) / MICRODEGREES_PER_DEGREE
        self._proj = Proj(proj="laea", lon_0=lng, lat_0=lat, ellps="WGS84")

    def project_position(self, lng: float, lat: float) -> FloatArray:
        """Return the point, of shape (2,), for a position in degrees."""
        return np.array(self._proj(lng, lat))

    def project_vertices(self, vertices: IntArray | FloatArray) -> FloatArray:
        """Return the points, of shape (n, 2), for longitudes and latitudes in microdegrees."""
        degrees = vertices / MICRODEGREES_PER_DEGREE
        return np.column_stack(self._proj(degrees[:, 0], degrees[:, 1]))


def compute_bearings_deg(vectors: FloatArray) -> FloatArray:
    """Return the direction of each (east, north) vector, clockwise from north, in [0, 360)."""
    bearings_deg: FloatArray = np.degrees(np.arctan2(vectors[..., 0], vectors[..., 1])) % 360
    return bearings_deg


def compute_bearing_changes_deg(from_deg: FloatArray | float, to_deg: FloatArray) -> FloatArray:
    """Return the signed change in [-180, 180). A right turn is positive."""
    changes_deg: FloatArray = (to_deg - from_deg + 180) % 360 - 180
    return changes_deg
