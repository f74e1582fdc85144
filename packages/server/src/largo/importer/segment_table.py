"""Combines tags and measurements into the segment table of a network."""

import numpy as np

from largo.arrays import FloatArray
from largo.importer.alleys import estimate_alley_probabilities
from largo.importer.bends import measure_bends
from largo.importer.clearance import Clearances
from largo.importer.segment_graph import SegmentGraph
from largo.importer.segmentation import number_parts
from largo.importer.speeds import estimate_speeds_kmh
from largo.importer.strokes import Strokes
from largo.road_graph.network import Segments


def build_segments(
    graph: SegmentGraph,
    strokes: Strokes,
    clearances: Clearances,
    terrain_gradient_percent: FloatArray,
) -> Segments:
    _, junctions = np.unique(graph.edge_start_node, return_inverse=True)
    mapped_width_m = graph.get_column("mapped_width_m", float)
    incline_percent = graph.get_column("incline_percent", float)
    has_incline = np.isfinite(incline_percent)
    bends = measure_bends(graph, strokes)
    return Segments(
        way_id=graph.way_id,
        start_node_id=graph.start_node_id,
        part_number=number_parts(graph.way_id, graph.start_node_id),
        start_junction=junctions[0::2].astype(np.int32),
        end_junction=junctions[1::2].astype(np.int32),
        street_name=np.array([way.name for way in graph.ways], dtype=object)[graph.way_index],
        road_class=graph.get_column("road_class", np.int16),
        length_m=graph.lines.lengths_m,
        speed_kmh=estimate_speeds_kmh(
            graph, strokes, np.fmin(mapped_width_m, clearances.clearance_m)
        ),
        allows_forward=graph.get_column("allows_forward", bool),
        allows_backward=graph.get_column("allows_backward", bool),
        is_link=graph.get_column("is_link", bool),
        is_roundabout=graph.get_column("is_roundabout", bool),
        is_bridge=graph.get_column("is_bridge", bool),
        is_tunnel=graph.get_column("is_tunnel", bool),
        is_unpaved=graph.get_column("is_unpaved", bool),
        mapped_width_m=mapped_width_m,
        clearance_m=clearances.clearance_m,
        pinch_width_m=clearances.pinch_width_m,
        estimated_width_m=graph.get_column("estimated_width_m", float),
        start_width_m=np.fmin(mapped_width_m, clearances.start_width_m),
        end_width_m=np.fmin(mapped_width_m, clearances.end_width_m),
        has_width_evidence=clearances.has_width_evidence,
        alley_probability=estimate_alley_probabilities(graph, clearances),
        bend_radius_m=bends.radius_m,
        has_hairpin=bends.has_hairpin,
        gradient_percent=np.where(has_incline, incline_percent, terrain_gradient_percent),
    )
