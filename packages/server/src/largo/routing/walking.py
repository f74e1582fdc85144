"""Walking distances from a destination, along the unfiltered network."""

from dataclasses import dataclass
from heapq import heapify, heappop, heappush

import numpy as np
from numba import njit

from largo.arrays import BoolArray, FloatArray, IntArray
from largo.road_graph.graph import RoadGraph
from largo.road_graph.spatial_index import NearbyPoints
from largo.routing.geometry import trace_edges
from largo.routing.search_graph import SearchGraph
from largo.routing.snapping import SNAP_RADII_M, find_road_points, orient_fraction, select_points


@dataclass(frozen=True)
class WalkTree:
    """The shortest walks to a destination. Distances include its straight line to the network."""

    # One row: where the destination joins the network.
    root: NearbyPoints
    # Sorted. Both ends of the root's segment are present, however far they are.
    junctions: IntArray
    distances_m: FloatArray
    # The first edge of the walk from each junction.
    next_edges: IntArray


def find_walk_root(
    search_graph: SearchGraph, destination: FloatArray, origin_segment: int
) -> NearbyPoints:
    """Return the nearest point on a surface road or footway that connects to origin_segment."""
    components = search_graph.walking_components
    for radius_m in SNAP_RADII_M:
        ways = find_road_points(search_graph.graph, destination, radius_m, search_graph.allows_stop)
        rows = np.flatnonzero(components[ways.segment] == components[origin_segment])
        if len(rows):
            return select_points(ways, rows[:1])
    raise ValueError(f"no way within {SNAP_RADII_M[-1]} m connects to segment {origin_segment}")


def build_walk_tree(search_graph: SearchGraph, root: NearbyPoints, max_walk_m: float) -> WalkTree:
    graph = search_graph.graph
    segment, fraction = int(root.segment[0]), root.fraction[0]
    shares = np.array([fraction, 1 - fraction])
    junctions, distances_m, next_edges = _search_walks(
        graph.outgoing_offsets,
        graph.outgoing_edges,
        graph.edge_end_junction,
        graph.segments.length_m,
        search_graph.is_walkable,
        segment,
        root.distance_m[0] + shares * graph.segments.length_m[segment],
        float(max_walk_m),
    )
    order = junctions.argsort()
    return WalkTree(root, junctions[order], distances_m[order], next_edges[order])


def measure_walks_m(
    graph: RoadGraph, tree: WalkTree, segments: IntArray, fractions: FloatArray
) -> FloatArray:
    """Return, per point on a segment, the walk that sets off forwards and the one backwards."""
    ends = graph.edge_end_junction.reshape(-1, 2)[segments]
    rows = tree.junctions.searchsorted(ends) % len(tree.junctions)
    lengths_m = graph.segments.length_m[segments, None]
    walks_m = np.where(tree.junctions[rows] == ends, tree.distances_m[rows], np.inf)
    walks_m += np.column_stack([1 - fractions, fractions]) * lengths_m

    ahead_m = (tree.root.fraction - fractions[:, None]) * lengths_m * [1, -1]
    is_direct = (segments[:, None] == tree.root.segment) & (ahead_m >= 0)
    return np.where(is_direct, tree.root.distance_m + ahead_m, walks_m)


def trace_walk(graph: RoadGraph, tree: WalkTree, edge: int, edge_fraction: float) -> IntArray:
    """Return the microdegree vertices of the shortest walk from a point on edge to the root."""
    segment, fraction = edge >> 1, orient_fraction(edge, edge_fraction)
    side = int(measure_walks_m(graph, tree, np.array([segment]), np.array([fraction])).argmin())
    edges = [2 * segment + side]

    def get_root_fraction() -> float:
        return orient_fraction(edges[-1], tree.root.fraction[0])

    start_fraction = orient_fraction(edges[0], fraction)
    while edges[-1] >> 1 != tree.root.segment[0] or (
        len(edges) == 1 and get_root_fraction() < start_fraction
    ):
        row = tree.junctions.searchsorted(graph.edge_end_junction[edges[-1]])
        edges.append(int(tree.next_edges[row]))
    return trace_edges(graph, np.array(edges), start_fraction, get_root_fraction())[0]


@njit(nogil=True, cache=True)
def _search_walks(
    outgoing_offsets: IntArray,
    outgoing_edges: IntArray,
    end_junctions: IntArray,
    lengths_m: FloatArray,
    is_walkable: BoolArray,
    root_segment: int,
    root_distances_m: FloatArray,
    max_walk_m: float,
) -> tuple[IntArray, FloatArray, IntArray]:
    """Dijkstra's algorithm from the start and the end of root_segment.

    SciPy's version allocates arrays for the whole network, even when its distance is limited.
    """
    queue = [(root_distances_m[side], 2 * root_segment + side) for side in range(2)]
    heapify(queue)
    settled = {-1}
    junctions, distances_m, next_edges = [], [], []
    while queue:
        distance_m, next_edge = heappop(queue)
        junction = end_junctions[next_edge ^ 1]
        if junction in settled:
            continue
        settled.add(junction)
        junctions.append(junction)
        distances_m.append(distance_m)
        next_edges.append(next_edge)
        for slot in range(outgoing_offsets[junction], outgoing_offsets[junction + 1]):
            edge = outgoing_edges[slot]
            further_m = distance_m + lengths_m[edge >> 1]
            is_usable = is_walkable[edge >> 1] and edge >> 1 != root_segment
            if is_usable and further_m <= max_walk_m and end_junctions[edge] not in settled:
                heappush(queue, (further_m, edge ^ 1))
    return np.array(junctions), np.array(distances_m), np.array(next_edges)
