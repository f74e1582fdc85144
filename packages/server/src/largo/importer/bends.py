"""Bend radius and hairpins. Both use chords of fixed length, so vertex noise has little effect."""

from typing import NamedTuple

import numpy as np

from largo.arrays import BoolArray, FloatArray, IntArray
from largo.importer.polylines import Polylines
from largo.importer.segment_graph import SegmentGraph
from largo.importer.strokes import Strokes
from largo.road_graph.projection import compute_bearing_changes_deg, compute_bearings_deg

BEND_CHORD_M = 8.0
MAX_BEND_RADIUS_M = 500.0
HAIRPIN_TURN_DEG = 140
HAIRPIN_APEX_RADIUS_M = 22.0
HAIRPIN_LEG_SEPARATION_M = 45.0
_HAIRPIN_HALF_LENGTHS_M = (8.0, 16.0, 24.0, 32.0)


class Bends(NamedTuple):
    # NaN on a straight segment.
    radius_m: FloatArray
    has_hairpin: BoolArray


def measure_bends(graph: SegmentGraph, strokes: Strokes) -> Bends:
    vertices = graph.lines.sample_vertices()
    stroke, distance_m = strokes.locate_samples(vertices)
    radii_m = compute_radii_m(strokes.lines, stroke, distance_m, BEND_CHORD_M)
    is_apex = radii_m <= HAIRPIN_APEX_RADIUS_M
    is_apex[is_apex] = _reverses_direction(strokes.lines, stroke[is_apex], distance_m[is_apex])
    radius_m = np.minimum.reduceat(radii_m, vertices.offsets[:-1])
    has_apex = np.logical_or.reduceat(is_apex, vertices.offsets[:-1])
    is_loop_road = graph.get_column("is_roundabout", bool)
    is_loop_road |= graph.get_column("is_parking_aisle", bool)
    return Bends(
        radius_m=np.where(radius_m <= MAX_BEND_RADIUS_M, radius_m.round(2), np.nan),
        has_hairpin=has_apex & graph.is_drivable & ~is_loop_road,
    )


def compute_radii_m(
    lines: Polylines, line: IntArray, distance_m: FloatArray, chord_m: float
) -> FloatArray:
    """Return the radius of the circle through each position and the points chord_m either side.

    The radius is infinite on a straight, and within half a chord of the end of a line.
    """
    behind = lines.compute_chords(line, distance_m, distance_m - chord_m)
    ahead = lines.compute_chords(line, distance_m, distance_m + chord_m)
    side_product = np.hypot(*behind.T) * np.hypot(*ahead.T) * np.hypot(*(ahead - behind).T)
    cross_product = np.abs(behind[:, 0] * ahead[:, 1] - behind[:, 1] * ahead[:, 0])
    is_interior = np.minimum(distance_m, lines.lengths_m[line] - distance_m) >= chord_m / 2
    radii_m = np.full(len(line), np.inf)
    np.divide(side_product, 2 * cross_product, out=radii_m, where=is_interior & (cross_product > 0))
    return radii_m


def _reverses_direction(lines: Polylines, line: IntArray, distance_m: FloatArray) -> BoolArray:
    """Return True where the road before and after a position runs in close, opposed legs."""
    is_reversal = np.zeros(len(line), dtype=bool)
    for half_length_m in _HAIRPIN_HALF_LENGTHS_M:
        entry_m = np.maximum(distance_m - half_length_m, BEND_CHORD_M)
        exit_m = np.minimum(distance_m + half_length_m, lines.lengths_m[line] - BEND_CHORD_M)
        turns_deg = compute_bearing_changes_deg(
            compute_bearings_deg(lines.compute_chords(line, entry_m - BEND_CHORD_M, entry_m)),
            compute_bearings_deg(lines.compute_chords(line, exit_m, exit_m + BEND_CHORD_M)),
        )
        separations_m = np.hypot(*lines.compute_chords(line, entry_m, exit_m).T)
        has_close_legs = (entry_m < exit_m) & (separations_m <= HAIRPIN_LEG_SEPARATION_M)
        is_reversal |= has_close_legs & (np.abs(turns_deg) >= HAIRPIN_TURN_DEG)
    return is_reversal
