"""Finds the points on roads that stand for a position."""

from typing import NamedTuple

import numpy as np

from largo.arrays import BoolArray, FloatArray, IntArray
from largo.road_graph.graph import RoadGraph
from largo.road_graph.projection import MICRODEGREES_PER_DEGREE
from largo.road_graph.spatial_index import NearbyPoints

# A position with no road within the last radius is outside the region.
SNAP_RADII_M = (60, 200, 600, 1500)
# A position that is further from its road is reported as off it.
ON_ROAD_DISTANCE_M = 50
# A point this close to the end of a segment moves to the junction.
JUNCTION_TOLERANCE_M = 1.0
CAR_PARK_RADIUS_M = 80


class EdgePoints(NamedTuple):
    # The index of the point in the caller's table.
    rows: IntArray
    edges: IntArray
    # From 0 at the start of the edge to 1 at its end.
    fractions: FloatArray


def find_road_points(
    graph: RoadGraph, points: FloatArray, radius_m: float, *segment_masks: BoolArray
) -> NearbyPoints:
    """Return the nearest point of each nearby segment that is in every mask, nearest first."""
    nearby = graph.spatial_index.find_nearby_points(points, radius_m)
    rows = nearby.distance_m.argsort(kind="stable")
    for is_included in segment_masks:
        rows = rows[is_included[nearby.segment[rows]]]
    nearby = select_points(nearby, rows)
    ends = nearby.fraction.round()
    gaps_m = np.abs(nearby.fraction - ends) * graph.segments.length_m[nearby.segment]
    return nearby._replace(fraction=np.where(gaps_m < JUNCTION_TOLERANCE_M, ends, nearby.fraction))


def select_points(points: NearbyPoints, selection: BoolArray | IntArray | slice) -> NearbyPoints:
    return NearbyPoints._make([column[selection] for column in points])


def orient_fraction(edge: int, fraction: float) -> float:
    """Convert a position along a segment to the position along its edge, or the reverse."""
    return float(1 - fraction if edge & 1 else fraction)


def list_edge_points(points: NearbyPoints) -> EdgePoints:
    """Return each point twice: on the forward edge of its segment, then on the backward edge."""
    rows = np.arange(len(points.segment))
    return EdgePoints(
        np.concatenate([rows, rows]),
        np.concatenate([2 * points.segment, 2 * points.segment + 1]),
        np.concatenate([points.fraction, 1 - points.fraction]),
    )


def snap_car_parks(graph: RoadGraph, is_eligible: BoolArray) -> NearbyPoints:
    """Return the nearest eligible point to each car park that has one. query_index is its index."""
    positions = np.array([(car_park.lng, car_park.lat) for car_park in graph.network.car_parks])
    vertices = (positions.reshape(-1, 2) * MICRODEGREES_PER_DEGREE).astype(np.int64)
    points = graph.projection.project_vertices(vertices)
    nearby = find_road_points(graph, points, CAR_PARK_RADIUS_M, is_eligible)
    return select_points(nearby, np.unique(nearby.query_index, return_index=True)[1])
