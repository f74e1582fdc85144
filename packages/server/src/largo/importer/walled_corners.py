"""Splits a way where it turns sharply beside a building.

Corners are judged where two segments meet, so this gives a corner inside a way the same test.
"""

import numpy as np
import shapely

from largo.arrays import FloatArray
from largo.importer.footprints import FootprintIndex
from largo.importer.polylines import Polylines, Samples, split_into_batches
from largo.importer.segment_graph import SegmentGraph
from largo.road_graph.projection import compute_bearing_changes_deg, compute_bearings_deg

MIN_TURN_DEG = 60
# The turn is measured between chords of this length, so that a rounded corner counts as one.
TURN_CHORD_M = 4.0
MAX_WALL_DISTANCE_M = 3.0
_VERTEX_SNAP_TOLERANCE_M = 0.01


def split_at_walled_corners(graph: SegmentGraph, footprints: FootprintIndex) -> SegmentGraph:
    vertices = graph.lines.sample_vertices()
    turns_deg = _compute_turns_deg(graph.lines, vertices)
    is_apex = (turns_deg > np.roll(turns_deg, 1)) & (turns_deg >= np.roll(turns_deg, -1))
    steps_m = np.diff(graph.lines.chainages_m, prepend=0)
    is_isolated = np.minimum(steps_m, np.roll(steps_m, -1)) >= TURN_CHORD_M
    is_street = (graph.is_drivable & ~graph.is_off_ground)[vertices.line]
    is_corner = is_street & (turns_deg >= MIN_TURN_DEG) & (is_apex | is_isolated)
    for batch in split_into_batches(np.flatnonzero(is_corner), graph.lines.points):
        points = np.asarray(shapely.points(graph.lines.points[batch]))
        is_corner[batch] = footprints.has_footprint_within(points, MAX_WALL_DISTANCE_M)
    return graph.split_segments(
        vertices.line[is_corner], vertices.distance_m[is_corner], _VERTEX_SNAP_TOLERANCE_M
    )


def _compute_turns_deg(lines: Polylines, vertices: Samples) -> FloatArray:
    """Return the unsigned turn at each vertex, or 0 within one chord of the end of its line."""
    remaining_m = lines.lengths_m[vertices.line] - vertices.distance_m
    is_interior = np.minimum(vertices.distance_m, remaining_m) >= TURN_CHORD_M
    line, distance_m = vertices.line[is_interior], vertices.distance_m[is_interior]
    turns_deg = np.zeros(len(is_interior))
    turns_deg[is_interior] = compute_bearing_changes_deg(
        compute_bearings_deg(lines.compute_chords(line, distance_m - TURN_CHORD_M, distance_m)),
        compute_bearings_deg(lines.compute_chords(line, distance_m, distance_m + TURN_CHORD_M)),
    )
    return np.abs(turns_deg)
