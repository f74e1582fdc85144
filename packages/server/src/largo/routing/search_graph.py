"""What route planning precomputes for a dataset. No part depends on reports or on the model."""

import numpy as np
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components

from largo.arrays import BoolArray, IntArray
from largo.road_graph.graph import RoadGraph
from largo.road_graph.network import RoadClass
from largo.routing.costs import MINOR_ROAD
from largo.routing.durations import classify_turns, compute_min_durations_s
from largo.routing.labels import LabelPool
from largo.routing.landmarks import build_landmarks
from largo.routing.snapping import snap_car_parks
from largo.routing.turn_table import (
    build_turn_table,
    find_drivable_segments,
    list_edge_states,
    list_turn_edges,
)

NO_COMPONENT = -1


class SearchGraph:
    """Immutable and thread-safe."""

    def __init__(self, graph: RoadGraph) -> None:
        self.graph = graph
        self.table = build_turn_table(graph)
        from_edges, to_edges = list_turn_edges(self.table)
        self.turn_kinds, self.turn_delays_s = classify_turns(graph, from_edges, to_edges)
        self.u_turns = np.flatnonzero(to_edges == from_edges ^ 1).astype(np.int32)
        self.u_turn_edges = from_edges[self.u_turns]

        # Per segment.
        self.is_drivable = find_drivable_segments(graph)
        self.is_walkable: BoolArray = graph.segments.road_class != RoadClass.MOTORWAY
        self.allows_stop = self.is_walkable & ~graph.segments.is_tunnel
        self.driving_components = _label_components(graph, self.is_drivable)
        self.walking_components = _label_components(graph, self.is_drivable | self.is_walkable)

        edges = self.table.state_edges
        # Per state.
        self.min_durations_s = compute_min_durations_s(graph.segments)[edges >> 1]
        is_minor = graph.segments.road_class[edges >> 1] > RoadClass.TERTIARY
        self.road_class_flags: IntArray = is_minor * np.uint16(MINOR_ROAD)

        self.component_state_counts = np.bincount(self.driving_components[edges >> 1])
        self.landmarks = build_landmarks(
            graph, edges, self.driving_components, self.min_durations_s
        )
        _, self.local_limit_states = list_edge_states(self.table, _find_local_limit_edges(graph))
        self.car_park_points = snap_car_parks(graph, self.is_drivable & self.allows_stop)
        self.label_pool = LabelPool(len(edges), len(self.turn_kinds))


def _find_local_limit_edges(graph: RoadGraph) -> IntArray:
    """Return the edges that have a size limit with an exception for local traffic."""
    restrictions = graph.network.restrictions
    is_local = [rule.exempts_destination and rule.value is not None for rule in restrictions.rules]
    return restrictions.edge[np.array(is_local, dtype=np.bool_)[restrictions.rule_index]]


def _label_components(graph: RoadGraph, is_included: BoolArray) -> IntArray:
    """Return the connected component of each included segment, ignoring direction."""
    starts, ends = graph.segments.start_junction, graph.segments.end_junction
    links = (is_included[is_included], (starts[is_included], ends[is_included]))
    shape = (graph.junction_count, graph.junction_count)
    _, junction_components = connected_components(coo_array(links, shape), directed=False)
    return np.where(is_included, junction_components[starts], NO_COMPONENT)
