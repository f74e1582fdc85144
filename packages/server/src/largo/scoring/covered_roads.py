"""The drivable segments of the coverage areas, for selection by viewport."""

import numpy as np

from largo.arrays import BoolArray, FloatArray, IntArray
from largo.road_graph.network import RoadNetwork
from largo.road_graph.projection import MICRODEGREES_PER_DEGREE
from largo.scoring.schemas import Bounds


class CoveredRoads:
    """For a viewport that holds a whole city, scanning columns is faster than the spatial index."""

    def __init__(self, network: RoadNetwork, is_covered: BoolArray) -> None:
        is_drivable = network.segments.allows_forward | network.segments.allows_backward
        self.segments = np.flatnonzero(is_drivable & is_covered)
        self._road_class = network.segments.road_class[self.segments]
        self._west, self._south = self._compute_extremes_deg(network, np.minimum)
        self._east, self._north = self._compute_extremes_deg(network, np.maximum)

    def select_segments(self, bounds: Bounds, max_count: int) -> IntArray:
        """Return those in bounds, sorted. Over max_count, minor roads go first, from the rim in."""
        rows = np.flatnonzero(
            (self._east >= bounds.west)
            & (self._west <= bounds.east)
            & (self._north >= bounds.south)
            & (self._south <= bounds.north)
        )
        if len(rows) > max_count:
            east_deg = self._west[rows] - (bounds.west + bounds.east) / 2
            north_deg = self._south[rows] - (bounds.south + bounds.north) / 2
            squared_distances = east_deg**2 + north_deg**2
            # Bounds span well under one degree, so the distance only orders roads of one class.
            ranks = self._road_class[rows] + squared_distances
            rows = np.sort(rows[np.argpartition(ranks, max_count)[:max_count]])
        return self.segments[rows]

    def _compute_extremes_deg(self, network: RoadNetwork, extreme: np.ufunc) -> FloatArray:
        """Return a row of longitudes and a row of latitudes."""
        vertices = extreme.reduceat(network.vertices, network.vertex_offsets[:-1])[self.segments]
        return np.ascontiguousarray(vertices.T / MICRODEGREES_PER_DEGREE, dtype=np.float32)
