"""The geometry and topology of segments during an import."""

from dataclasses import dataclass, replace
from functools import cached_property
from typing import Any, Self

import numpy as np
from numpy.typing import DTypeLike, NDArray

from largo.arrays import BoolArray, FloatArray, IntArray
from largo.importer.extract import Way
from largo.importer.links import Nodes
from largo.importer.polylines import Polylines
from largo.road_graph.projection import MetricProjection
from largo.road_graph.ranges import compute_offsets, expand_ranges


@dataclass(frozen=True)
class SegmentGraph:
    """Segment `i` follows node_indices[offsets[i] : offsets[i + 1]]. Edges are as in a network."""

    ways: list[Way]
    nodes: Nodes
    projection: MetricProjection
    node_indices: IntArray
    offsets: IntArray
    way_index: IntArray
    # The OSM id of the junction or restricted node that precedes the segment on its way.
    start_node_id: IntArray

    @property
    def vertices(self) -> IntArray:
        return self.nodes.vertices[self.node_indices]

    @cached_property
    def lines(self) -> Polylines:
        return Polylines(self.projection.project_vertices(self.vertices), self.offsets)

    @cached_property
    def way_id(self) -> IntArray:
        return np.array([way.id for way in self.ways])[self.way_index]

    @cached_property
    def edge_start_node(self) -> IntArray:
        ends = np.column_stack([self.offsets[:-1], self.offsets[1:] - 1])
        return self.node_indices.take(ends.ravel())

    @cached_property
    def is_edge_allowed(self) -> BoolArray:
        columns = [self.get_column(name, bool) for name in ("allows_forward", "allows_backward")]
        return np.column_stack(columns).ravel()

    @cached_property
    def is_drivable(self) -> BoolArray:
        return self.is_edge_allowed[0::2] | self.is_edge_allowed[1::2]

    @cached_property
    def is_off_ground(self) -> BoolArray:
        is_bridge: BoolArray = self.get_column("is_bridge", bool)
        is_tunnel: BoolArray = self.get_column("is_tunnel", bool)
        return is_bridge | is_tunnel

    @cached_property
    def edge_pairs(self) -> tuple[IntArray, IntArray]:
        """Every two consecutive edges of drivable segments, in both directions, except U-turns."""
        edges = np.flatnonzero(np.repeat(self.is_drivable, 2))
        edges = edges[np.argsort(self.edge_start_node[edges], kind="stable")]
        junctions = self.edge_start_node[edges]
        offsets = compute_offsets(junctions, len(self.nodes.osm_id))
        first, second = expand_ranges(offsets[junctions], offsets[junctions + 1])
        is_distinct = first != second
        return edges[first[is_distinct]] ^ 1, edges[second[is_distinct]]

    def get_column(self, profile_field: str, dtype: DTypeLike) -> NDArray[Any]:
        """Return a field of WayProfile for each segment. None becomes NaN in a float column."""
        values = [getattr(way.profile, profile_field) for way in self.ways]
        return np.array(values, dtype=dtype)[self.way_index]

    def split_segments(self, segment: IntArray, distance_m: FloatArray, tolerance_m: float) -> Self:
        """Split each segment at distance_m from its start, or at a vertex within tolerance_m."""
        if len(segment) == 0:
            return self
        chainages_m = self.lines.chainages_m
        cuts_m = np.unique(self.lines.get_chainages_m(segment, distance_m))
        positions = np.interp(cuts_m, chainages_m, np.arange(len(chainages_m)))
        nearest = np.rint(positions).astype(np.int64)
        is_snapped = np.abs(chainages_m[nearest] - cuts_m) <= tolerance_m
        is_cut = np.zeros(len(chainages_m), dtype=bool)
        is_cut[nearest[is_snapped]] = True
        is_cut[self.offsets[:-1]] = is_cut[self.offsets[1:] - 1] = False
        following = np.ceil(positions[~is_snapped]).astype(np.int64)
        graph = self._insert_vertices(following, positions[~is_snapped] % 1)
        return graph._split_at_vertices(np.flatnonzero(np.insert(is_cut, following, True)))

    def _insert_vertices(self, following: IntArray, fractions: FloatArray) -> Self:
        """Insert a vertex at each fraction of the link that ends at the vertex `following`."""
        starts = self.nodes.vertices[self.node_indices[following - 1]]
        ends = self.nodes.vertices[self.node_indices[following]]
        vertices = np.rint(starts + fractions[:, None] * (ends - starts)).astype(np.int64)
        new_nodes = len(self.nodes.osm_id) + np.arange(len(vertices))
        nodes = replace(
            self.nodes,
            osm_id=np.pad(self.nodes.osm_id, (0, len(vertices))),
            vertices=np.concatenate([self.nodes.vertices, vertices]),
        )
        return replace(
            self,
            nodes=nodes,
            node_indices=np.insert(self.node_indices, following, new_nodes),
            offsets=self.offsets + np.searchsorted(following, self.offsets),
        )

    def _split_at_vertices(self, cuts: IntArray) -> Self:
        starts = np.sort(np.concatenate([self.offsets, cuts]))
        parents = np.searchsorted(self.offsets, starts[:-1], side="right") - 1
        return replace(
            self,
            node_indices=np.insert(self.node_indices, cuts, self.node_indices[cuts]),
            offsets=starts + np.searchsorted(cuts, starts, side="right"),
            way_index=self.way_index[parents],
            start_node_id=self.start_node_id[parents],
        )
