"""Applies limited traffic zones (ZTL) to the roads inside them."""

from collections.abc import Iterator

import numpy as np
import shapely

from largo.arrays import IntArray
from largo.importer.extract import Zone
from largo.importer.segment_graph import SegmentGraph
from largo.road_graph.network import RestrictionRule, RoadClass
from largo.road_graph.projection import MICRODEGREES_PER_DEGREE, MetricProjection

# An outline is often drawn along the open roads that surround the zone.
ZONE_INSET_M = 5.0
_CORRIDOR_INSET_M = 1.0
_CUT_PRECISION_M = 2.0


def project_zone(zone: Zone, projection: MetricProjection) -> Zone:
    """Convert the area from degrees to metres."""
    vertices = shapely.get_coordinates(zone.area) * MICRODEGREES_PER_DEGREE
    return Zone(
        shapely.set_coordinates(zone.area, projection.project_vertices(vertices)), zone.rule
    )


def inset_zone(zone: Zone) -> Zone:
    """Inset a projected zone by ZONE_INSET_M, but keep a corridor drawn around a single street."""
    core = zone.area.buffer(-ZONE_INSET_M)
    corridors = zone.area.buffer(-_CORRIDOR_INSET_M) - core.buffer(ZONE_INSET_M, join_style="mitre")
    area = core | corridors
    shapely.prepare(area)
    return Zone(area, zone.rule)


def split_at_zones(graph: SegmentGraph, zones: list[Zone]) -> SegmentGraph:
    """Split roads where they cross the outline of a projected zone."""
    segments: list[int] = []
    distances_m: list[float] = []
    for zone, candidates in _find_candidate_segments(graph, zones):
        lines = graph.lines.build_geometries(candidates)
        crossings = shapely.intersection(lines, zone.area.boundary)
        points, rows = shapely.get_coordinates(crossings, return_index=True)
        segments.extend(candidates[rows])
        distances_m.extend(shapely.line_locate_point(lines[rows], shapely.points(points)))
    rounded_m = np.rint(np.array(distances_m) / _CUT_PRECISION_M) * _CUT_PRECISION_M
    return graph.split_segments(np.array(segments), rounded_m, _CUT_PRECISION_M)


def iterate_zone_rules(
    graph: SegmentGraph, zones: list[Zone]
) -> Iterator[tuple[int, RestrictionRule]]:
    """Yield each segment inside a projected zone, with its rule. Call split_at_zones first."""
    for zone, candidates in _find_candidate_segments(graph, zones):
        midpoints = graph.lines.compute_midpoints(candidates)
        for segment in candidates[shapely.contains_xy(zone.area, midpoints)].tolist():
            yield segment, zone.rule


def _find_candidate_segments(
    graph: SegmentGraph, zones: list[Zone]
) -> Iterator[tuple[Zone, IntArray]]:
    """Yield each zone with the roads in its bounding box, except those that bypass zones."""
    road_class = graph.get_column("road_class", int)
    is_bypass = (road_class == RoadClass.MOTORWAY) | (
        (road_class <= RoadClass.PRIMARY) & graph.get_column("is_tunnel", bool)
    )
    for zone in zones:
        nearby = graph.lines.find_in_box(*zone.area.bounds)
        yield zone, nearby[graph.is_drivable[nearby] & ~is_bypass[nearby]]
