"""Reduces the speed that a road's tags imply to what its bends and width allow."""

import numpy as np

from largo.arrays import FloatArray
from largo.importer.bends import compute_radii_m
from largo.importer.segment_graph import SegmentGraph
from largo.importer.strokes import Strokes
from largo.importer.tags.ways import MIN_SPEED_KMH

LATERAL_ACCELERATION_M_PER_S2 = 1.6
# The speed is interpolated between these widths, and unlimited above the last.
SPEED_KMH_BY_WIDTH_M = {2.5: 10, 3.0: 15, 4.0: 30, 5.0: 55, 6.0: 90}

_KMH_PER_M_PER_S = 3.6
_SAMPLE_SPACING_M = 25.0
_CURVE_CHORD_M = 30.0


def estimate_speeds_kmh(graph: SegmentGraph, strokes: Strokes, width_m: FloatArray) -> FloatArray:
    """Return the mean speed over each segment. width_m is mapped or measured, or NaN."""
    widths_m, width_speeds_kmh = zip(*SPEED_KMH_BY_WIDTH_M.items(), strict=True)
    width_limits_kmh = np.interp(width_m, widths_m, width_speeds_kmh, right=np.inf)
    straight_speeds_kmh = np.fmin(graph.get_column("speed_kmh", float), width_limits_kmh)

    samples = graph.lines.sample_evenly(_SAMPLE_SPACING_M)
    radii_m = compute_radii_m(strokes.lines, *strokes.locate_samples(samples), _CURVE_CHORD_M)
    bend_limits_kmh = _KMH_PER_M_PER_S * np.sqrt(LATERAL_ACCELERATION_M_PER_S2 * radii_m)
    speeds_kmh = np.clip(bend_limits_kmh, MIN_SPEED_KMH, straight_speeds_kmh[samples.line])
    return (1 / samples.compute_line_means(1 / speeds_kmh)).round(1)
