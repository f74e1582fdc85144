"""The geometry of a route to score, decoded and measured."""

from dataclasses import dataclass

import numpy as np
from pyproj import Geod

from largo.arrays import BoolArray, FloatArray, IntArray
from largo.road_graph.projection import MICRODEGREES_PER_DEGREE

# A step is the straight line between consecutive points. A longer one matches no road.
MAX_MATCHED_STEP_M = 5_000

ELLIPSOID = Geod(ellps="WGS84")


@dataclass(frozen=True)
class RouteLine:
    # Shape (n, 2), n >= 2: longitude and latitude in microdegrees.
    vertices: IntArray
    # From the start to each vertex.
    distances_m: FloatArray

    def find_matchable_steps(self) -> BoolArray:
        return np.diff(self.distances_m) <= MAX_MATCHED_STEP_M

    def compute_capped_length_km(self) -> float:
        """Return the length with no step over MAX_MATCHED_STEP_M, which bounds matching time."""
        return float(np.minimum(np.diff(self.distances_m), MAX_MATCHED_STEP_M).sum() / 1000)


def measure_line(vertices: IntArray) -> RouteLine:
    lngs, lats = (vertices / MICRODEGREES_PER_DEGREE).T
    return RouteLine(vertices, np.append(0.0, np.cumsum(ELLIPSOID.line_lengths(lngs, lats))))
