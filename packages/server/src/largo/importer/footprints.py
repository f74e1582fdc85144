"""Building footprints in metres, indexed for ray casting and proximity tests."""

from collections.abc import Sequence

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry

from largo.arrays import BoolArray, FloatArray, IntArray
from largo.road_graph.projection import MICRODEGREES_PER_DEGREE, MetricProjection
from largo.road_graph.ranges import compute_offsets

# Closer footprints are adjoining buildings that were traced inexactly.
_MIN_GAP_M = 0.5


def project_geometries(
    geometries: Sequence[BaseGeometry], projection: MetricProjection
) -> NDArray[np.object_]:
    """Convert geometries from degrees to metres."""
    array = np.array(geometries, dtype=object)
    points = projection.project_vertices(shapely.get_coordinates(array) * MICRODEGREES_PER_DEGREE)
    return shapely.set_coordinates(array, points)


class FootprintIndex:
    def __init__(self, polygons: Sequence[BaseGeometry], projection: MetricProjection) -> None:
        """polygons are in degrees."""
        self._tree = shapely.STRtree(project_geometries(polygons, projection))

    def find_in_boxes(self, minima: FloatArray, maxima: FloatArray) -> tuple[IntArray, IntArray]:
        """Return pairs of a box index and a footprint index, sorted by box."""
        diagonals = shapely.linestrings(np.stack([minima, maxima], axis=1))
        boxes, footprints = self._tree.query(diagonals)
        return boxes, footprints

    def has_footprint_within(self, shapes: NDArray[np.object_], distance_m: float) -> BoolArray:
        rows, _ = self._tree.query(shapes, predicate="dwithin", distance=distance_m)
        return np.bincount(rows, minlength=len(shapes)) > 0

    def measure_crossed_gaps(self, lines: NDArray[np.object_], max_gap_m: float) -> FloatArray:
        """Return the narrowest gap between two footprints that each line crosses, at any angle.

        The result is infinite for a line that crosses no gap of max_gap_m or less.
        """
        _, nearby = self._tree.query(lines, predicate="dwithin", distance=max_gap_m)
        polygons = self._tree.geometries[np.unique(nearby)]
        pairs = shapely.STRtree(polygons).query(polygons, predicate="dwithin", distance=max_gap_m)
        first, second = pairs[:, pairs[0] < pairs[1]]
        gaps = shapely.shortest_line(polygons[first], polygons[second])
        gaps = gaps[shapely.length(gaps) >= _MIN_GAP_M]
        crossing_lines, crossed_gaps = shapely.STRtree(gaps).query(lines, predicate="intersects")
        gaps_m = np.full(len(lines), np.inf)
        np.minimum.at(gaps_m, crossing_lines, shapely.length(gaps[crossed_gaps]))
        return gaps_m

    def get_walls(self, footprints: IntArray) -> tuple[FloatArray, IntArray]:
        """Return rows of (x0, y0, x1, y1) with the interior on their left, and their offsets."""
        polygons = shapely.orient_polygons(self._tree.geometries[footprints])
        rings, ring_polygon = shapely.get_rings(polygons, return_index=True)
        corners, corner_ring = shapely.get_coordinates(rings, return_index=True)
        starts = np.flatnonzero(corner_ring[:-1] == corner_ring[1:])
        walls = np.hstack([corners[starts], corners[starts + 1]])
        return walls, compute_offsets(ring_polygon[corner_ring[starts]], len(footprints))
