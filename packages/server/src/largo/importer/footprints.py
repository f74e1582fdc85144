"""Building footprints in metres, indexed for ray casting and proximity tests."""

from collections.abc import Sequence

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry

from largo.arrays import BoolArray, FloatArray, IntArray
from largo.importer.extract import FootprintBatch
from largo.road_graph.projection import MICRODEGREES_PER_DEGREE, MetricProjection
from largo.road_graph.ranges import compute_offsets, expand_ranges
from largo.road_graph.spatial_index import SpatialIndex

# Closer footprints are adjoining buildings that were traced inexactly.
_MIN_GAP_M = 0.5


def pack_footprints(polygons: Sequence[BaseGeometry]) -> FootprintBatch:
    oriented = shapely.orient_polygons(np.array(polygons, dtype=object))
    return FootprintBatch(
        corners=shapely.get_coordinates(oriented),
        corner_counts=shapely.get_num_coordinates(shapely.get_rings(oriented)),
        ring_counts=shapely.get_num_interior_rings(oriented) + 1,
    )


class FootprintIndex:
    """Builds Shapely polygons only for the footprints near the shapes of one call."""

    def __init__(self, batches: Sequence[FootprintBatch], projection: MetricProjection) -> None:
        """batches are in degrees. There must be at least one, which may be empty."""
        corners, corner_counts, ring_counts = zip(*batches, strict=True)
        self._corners = np.concatenate(
            [projection.project_vertices(degrees * MICRODEGREES_PER_DEGREE) for degrees in corners]
        )
        self._corner_offsets = np.concatenate([[0], *corner_counts]).cumsum()
        self._ring_offsets = np.concatenate([[0], *ring_counts]).cumsum()
        self._index = SpatialIndex(self._corners, self._corner_offsets[self._ring_offsets])

    def find_in_boxes(self, minima: FloatArray, maxima: FloatArray) -> tuple[IntArray, IntArray]:
        """Return pairs of a box index and a footprint index, sorted by box."""
        if len(self._corners) == 0 or len(minima) == 0:
            return np.empty(0, dtype=np.int64), np.empty(0, dtype=np.int64)
        boxes = np.hstack([minima, maxima]).tolist()
        matches = [self._index.find_segments_in_box(*box) for box in boxes]
        return np.repeat(np.arange(len(boxes)), list(map(len, matches))), np.concatenate(matches)

    def has_footprint_within(self, shapes: NDArray[np.object_], distance_m: float) -> BoolArray:
        tree = self._build_nearby_tree(shapes, distance_m)
        rows, _ = tree.query(shapes, predicate="dwithin", distance=distance_m)
        return np.bincount(rows, minlength=len(shapes)) > 0

    def measure_crossed_gaps(self, lines: NDArray[np.object_], max_gap_m: float) -> FloatArray:
        """Return the narrowest gap between two footprints that each line crosses, at any angle.

        The result is infinite for a line that crosses no gap of max_gap_m or less.
        """
        tree = self._build_nearby_tree(lines, max_gap_m)
        _, nearby = tree.query(lines, predicate="dwithin", distance=max_gap_m)
        polygons = tree.geometries[np.unique(nearby)]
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
        corners, corner_ring, ring_polygon = self._get_rings(footprints)
        starts = np.flatnonzero(corner_ring[:-1] == corner_ring[1:])
        walls = np.hstack([corners[starts], corners[starts + 1]])
        return walls, compute_offsets(ring_polygon[corner_ring[starts]], len(footprints))

    def _get_rings(self, footprints: IntArray) -> tuple[FloatArray, IntArray, IntArray]:
        """Return the corners, the ring of each corner, and each ring's index in footprints."""
        ring_offsets, corner_offsets = self._ring_offsets, self._corner_offsets
        ring_polygon, rings = expand_ranges(ring_offsets[footprints], ring_offsets[footprints + 1])
        corner_ring, corners = expand_ranges(corner_offsets[rings], corner_offsets[rings + 1])
        return self._corners.take(corners, axis=0), corner_ring, ring_polygon

    def _build_nearby_tree(self, shapes: NDArray[np.object_], distance_m: float) -> shapely.STRtree:
        bounds = shapely.bounds(shapes)
        _, nearby = self.find_in_boxes(bounds[:, :2] - distance_m, bounds[:, 2:] + distance_m)
        corners, corner_ring, ring_polygon = self._get_rings(np.unique(nearby))
        rings = np.asarray(shapely.linearrings(corners, indices=corner_ring))
        return shapely.STRtree(np.asarray(shapely.polygons(rings, indices=ring_polygon)))
