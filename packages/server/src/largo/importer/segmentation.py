"""Divides ways into segments."""

import numpy as np

from largo.arrays import IntArray
from largo.importer.errors import SourceError
from largo.importer.extract import Way
from largo.importer.links import build_links
from largo.importer.segment_graph import SegmentGraph
from largo.road_graph.projection import MetricProjection
from largo.road_graph.ranges import expand_ranges

TARGET_SEGMENT_LENGTH_M = 200
# Within this radius, the projection changes a measured width by less than 1%.
MAX_REGION_RADIUS_KM = 1500
_VERTEX_SNAP_TOLERANCE_M = 20


def build_segment_graph(ways: list[Way]) -> SegmentGraph:
    """Return segments that run between way ends, junctions and restricted nodes."""
    nodes, links = build_links(ways)
    if len(links.way) == 0:
        raise SourceError("Every road in the extracts has zero length")
    is_boundary = links.count_node_links(len(nodes.osm_id)) != 2
    is_boundary[list(nodes.tags)] = True
    is_first = is_boundary[links.start]
    is_first[0] = True
    is_first[1:] |= (links.way[1:] != links.way[:-1]) | (links.start[1:] != links.end[:-1])
    first_links = np.flatnonzero(is_first)
    node_indices = np.insert(links.end, first_links, links.start[first_links])
    return SegmentGraph(
        ways=ways,
        nodes=nodes,
        projection=_build_projection(nodes.vertices),
        node_indices=node_indices,
        offsets=np.append(first_links + np.arange(len(first_links)), len(node_indices)),
        way_index=links.way[first_links],
        start_node_id=nodes.osm_id[links.start[first_links]],
    )


def _build_projection(vertices: IntArray) -> MetricProjection:
    projection = MetricProjection(vertices)
    corners = projection.project_vertices(np.array([vertices.min(axis=0), vertices.max(axis=0)]))
    radius_km = np.hypot(*corners.T).max() / 1000
    if radius_km > MAX_REGION_RADIUS_KM:
        raise SourceError(
            f"The roads reach {radius_km:.0f} km from their centre, "
            f"and one dataset may reach {MAX_REGION_RADIUS_KM} km"
        )
    return projection


def split_long_segments(graph: SegmentGraph) -> SegmentGraph:
    """Split roads into equal parts of about TARGET_SEGMENT_LENGTH_M, and every loop in two."""
    lengths_m = graph.lines.lengths_m
    is_loop = graph.edge_start_node[0::2] == graph.edge_start_node[1::2]
    road_part_counts = np.rint(graph.is_drivable * lengths_m / TARGET_SEGMENT_LENGTH_M)
    part_counts = np.maximum(road_part_counts.astype(np.int64), 1 + is_loop)
    segment, part = expand_ranges(np.ones_like(part_counts), part_counts)
    distance_m = part * (lengths_m / part_counts)[segment]
    return graph.split_segments(segment, distance_m, _VERTEX_SNAP_TOLERANCE_M)


def number_parts(way_id: IntArray, start_node_id: IntArray) -> IntArray:
    """Number, from 0, the segments that share both ids, so that segment ids are unique."""
    order = np.lexsort([start_node_id, way_id])
    ranks = np.arange(len(order))
    is_first = np.ones(len(order), dtype=bool)
    is_first[1:] = (np.diff(way_id[order]) != 0) | (np.diff(start_node_id[order]) != 0)
    part_numbers = np.empty(len(order), dtype=np.int32)
    part_numbers[order] = ranks - np.maximum.accumulate(ranks * is_first)
    return part_numbers
