"""Turns the rules of a node into rules on short segments beside it."""

from collections import defaultdict
from collections.abc import Iterator

import numpy as np

from largo.importer.segment_graph import SegmentGraph
from largo.importer.tags.limits import LIMIT_KINDS
from largo.importer.tags.nodes import parse_node_rules
from largo.road_graph.network import RestrictionRule, RoadClass

NODE_SEGMENT_LENGTH_M = 2.0
# A shorter segment has no room for a node segment at each end, and is bound as a whole.
_MIN_SPLIT_LENGTH_M = 5.0
_VERTEX_SNAP_TOLERANCE_M = 0.5


def split_at_restricted_nodes(graph: SegmentGraph) -> SegmentGraph:
    """Cut off the short segments that carry node rules, so that the rest stays open."""
    edges = np.array(_find_bound_edges(graph), dtype=np.int64)
    edges = edges[graph.lines.lengths_m[edges >> 1] >= _MIN_SPLIT_LENGTH_M]
    lengths_m = graph.lines.lengths_m[edges >> 1]
    distance_m = np.where(edges & 1, lengths_m - NODE_SEGMENT_LENGTH_M, NODE_SEGMENT_LENGTH_M)
    return graph.split_segments(edges >> 1, distance_m, _VERTEX_SNAP_TOLERANCE_M)


def iterate_node_rules(graph: SegmentGraph) -> Iterator[tuple[int, RestrictionRule]]:
    """Yield each edge with a rule that a node imposes on it."""
    for edge in _find_bound_edges(graph):
        tags = graph.nodes.tags[graph.edge_start_node[edge]]
        is_major = _get_road_class(graph, edge) <= RoadClass.TERTIARY
        for rule in parse_node_rules(tags, "forward", is_major):
            yield edge & ~1, rule
        for rule in parse_node_rules(tags, "backward", is_major):
            yield edge | 1, rule


def _find_bound_edges(graph: SegmentGraph) -> list[int]:
    """Return the edges that start at a restricted node and carry its rules.

    All roads but the most important are bound, so every path through the node meets the rules.
    A barrier on the junction of a major road with a minor one belongs to the minor road alone,
    unless it has a signed limit.
    """
    is_restricted = np.isin(graph.edge_start_node, list(graph.nodes.tags))
    edges_by_node = defaultdict(list)
    for edge in np.flatnonzero(is_restricted & np.repeat(graph.is_drivable, 2)).tolist():
        edges_by_node[graph.edge_start_node[edge]].append(edge)
    bound_edges = []
    for node, edges in edges_by_node.items():
        edges.sort(key=lambda edge: _get_road_class(graph, edge))
        major_count = sum(_get_road_class(graph, edge) <= RoadClass.TERTIARY for edge in edges)
        tags = graph.nodes.tags[node]
        is_unsigned_barrier = "barrier" in tags and tags.keys().isdisjoint(LIMIT_KINDS)
        is_side_barrier = is_unsigned_barrier and 2 <= major_count < len(edges)
        bound_edges += edges[major_count if is_side_barrier else 1 :]
    return bound_edges


def _get_road_class(graph: SegmentGraph, edge: int) -> RoadClass:
    return graph.ways[int(graph.way_index[edge >> 1])].profile.road_class
