"""A dataset in memory, with the geometry and topology that do not depend on a vehicle."""

import re

import numpy as np

from largo.arrays import BoolArray, FloatArray, IntArray
from largo.road_graph.network import RoadNetwork, Segments
from largo.road_graph.projection import (
    MetricProjection,
    compute_bearing_changes_deg,
    compute_bearings_deg,
)
from largo.road_graph.ranges import compute_offsets
from largo.road_graph.spatial_index import SpatialIndex

# A bearing spans this distance, so that one misplaced vertex at a junction does not set it.
BEARING_DISTANCE_M = 12.0
SEGMENT_ID_PATTERN = re.compile(r"(-?\d{1,18})-(-?\d{1,18})-(\d{1,9})", re.ASCII)


class RoadGraph:
    """Immutable and thread-safe. Edge `e` lies on segment `e >> 1`, and `e ^ 1` is its reverse."""

    def __init__(self, network: RoadNetwork) -> None:
        segments = network.segments
        self.network = network
        self.segments = segments
        self.segment_count = len(segments.length_m)
        self.edge_count = 2 * self.segment_count

        self.projection = MetricProjection(network.vertices)
        # The network's vertices in projected metres.
        self.points = self.projection.project_vertices(network.vertices)
        self.spatial_index = SpatialIndex(self.points, network.vertex_offsets.astype(np.int32))

        junctions = np.column_stack([segments.start_junction, segments.end_junction])
        self.edge_start_junction: IntArray = junctions.astype(np.int32).ravel()
        self.edge_end_junction: IntArray = junctions[:, ::-1].astype(np.int32).ravel()
        # One-way rules only.
        self.is_edge_allowed: BoolArray = np.column_stack(
            [segments.allows_forward, segments.allows_backward]
        ).ravel()
        # The direction of travel at each end of an edge.
        bearings_deg = _compute_outward_bearings_deg(self.points, network.vertex_offsets)
        self.edge_start_bearing_deg: FloatArray = bearings_deg.ravel()
        self.edge_end_bearing_deg: FloatArray = (bearings_deg[:, ::-1].ravel() + 180) % 360

        # CSR table of every edge that starts at a junction, allowed or not.
        self.junction_count = int(junctions.max()) + 1
        self.outgoing_offsets = compute_offsets(self.edge_start_junction, self.junction_count)
        self.outgoing_edges = np.argsort(self.edge_start_junction, kind="stable").astype(np.int32)

        # Equal for segments that share a name or, without one, a way.
        self.street_ids = _compute_street_ids(segments)
        self._segments_by_way = np.argsort(segments.way_id, kind="stable")

    def get_edge_vertices(self, edge: int) -> IntArray:
        """Return the microdegree vertices of edge, in the direction of travel."""
        segment = edge >> 1
        start, end = self.network.vertex_offsets[segment : segment + 2]
        vertices = self.network.vertices[start:end]
        return vertices[::-1] if edge & 1 else vertices

    def get_start_points(self, edges: IntArray) -> FloatArray:
        """Return the projected first vertex of each edge."""
        is_reversed = edges & 1
        return self.points[self.network.vertex_offsets[(edges >> 1) + is_reversed] - is_reversed]

    def compute_turn_angles_deg(self, from_edges: IntArray, to_edges: IntArray) -> FloatArray:
        """Return each change of direction, in [-180, 180). A right turn is positive."""
        return compute_bearing_changes_deg(
            self.edge_end_bearing_deg[from_edges], self.edge_start_bearing_deg[to_edges]
        )

    def format_segment_ids(self, segment_indices: IntArray) -> list[str]:
        columns = (self.segments.way_id, self.segments.start_node_id, self.segments.part_number)
        rows = zip(*(column[segment_indices].tolist() for column in columns), strict=True)
        return [f"{way_id}-{node_id}-{part_number}" for way_id, node_id, part_number in rows]

    def find_segment(self, segment_id: str) -> int | None:
        """Return the index of a segment, or None if segment_id is malformed or absent."""
        match = SEGMENT_ID_PATTERN.fullmatch(segment_id)
        if match is None:
            return None
        way_id, node_id, part_number = map(int, match.groups())
        start, end = self.segments.way_id.searchsorted(
            [way_id, way_id + 1], sorter=self._segments_by_way
        )
        on_way = self._segments_by_way[start:end]
        matches = on_way[
            (self.segments.start_node_id[on_way] == node_id)
            & (self.segments.part_number[on_way] == part_number)
        ]
        return int(matches[0]) if len(matches) else None


def _compute_street_ids(segments: Segments) -> IntArray:
    street_ids: dict[str | int, int] = {}
    rows = zip(segments.street_name.tolist(), segments.way_id.tolist(), strict=True)
    return np.array(
        [street_ids.setdefault(name or way_id, len(street_ids)) for name, way_id in rows],
        dtype=np.int32,
    )


def _compute_outward_bearings_deg(points: FloatArray, vertex_offsets: IntArray) -> FloatArray:
    """Return, per segment, the bearing away from its start and the bearing away from its end."""
    distances_m = np.concatenate([[0.0], np.cumsum(np.hypot(*np.diff(points, axis=0).T))])
    ends = np.column_stack([vertex_offsets[:-1], vertex_offsets[1:] - 1])
    spans_m = np.minimum(np.diff(distances_m[ends]), BEARING_DISTANCE_M)
    inner_m = distances_m[ends] + spans_m * [1, -1]
    inner_points = np.stack([np.interp(inner_m, distances_m, axis) for axis in points.T], axis=-1)
    return compute_bearings_deg(inner_points - points[ends]).astype(np.float32)
