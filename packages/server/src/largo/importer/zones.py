"""Applies limited traffic zones (ZTL) to the roads inside them."""

from collections.abc import Iterator

import numpy as np
import shapely

from largo.arrays import IntArray
from largo.importer.extract import Zone
from largo.importer.footprints import project_geometries
from largo.importer.segment_graph import SegmentGraph
from largo.road_graph.network import RestrictionRule, RoadClass
from largo.road_graph.projection import MetricProjection

# An outline is often drawn along the open roads that surround the zone.
ZONE_INSET_M = 5.0
_CUT_PRECISION_M = 2.0


def project_zones(zones: list[Zone], projection: MetricProjection) -> list[Zone]:
    """Return the zones in metres, inset by ZONE_INSET_M."""
    areas = project_geometries([zone.area for zone in zones], projection)
    inset_areas = shapely.buffer(areas, -ZONE_INSET_M)
    shapely.prepare(inset_areas)
    return [Zone(area, zone.rule) for area, zone in zip(inset_areas, zones, strict=True)]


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
    """Yield each edge inside a projected zone, with the zone's rule. Call split_at_zones first."""
    for zone, candidates in _find_candidate_segments(graph, zones):
        midpoints = graph.lines.compute_midpoints(candidates)
        for segment in candidates[shapely.contains_xy(zone.area, midpoints)].tolist():
            yield 2 * segment, zone.rule
            yield 2 * segment + 1, zone.rule


def _find_candidate_segments(
    graph: SegmentGraph, zones: list[Zone]
) -> Iterator[tuple[Zone, IntArray]]:
    """Yield each zone with the roads in its bounding box, except those that bypass zones."""
    road_class = graph.get_column("road_class", int)
    is_bypass = (road_class == RoadClass.MOTORWAY) | (
        (road_class <= RoadClass.PRIMARY) & graph.get_column("is_tunnel", bool)
    )
    minima, maxima = graph.lines.compute_boxes()
    for zone in zones:
        west, south, east, north = zone.area.bounds
        is_near = ((minima <= (east, north)) & (maxima >= (west, south))).all(axis=1)
        yield zone, np.flatnonzero(is_near & graph.is_drivable & ~is_bypass)
