"""The widths of a segment, and their comparison with a vehicle."""

from typing import NamedTuple, TypeAlias

import numpy as np

from largo.arrays import BoolArray, FloatArray, IntArray
from largo.road_graph.network import Segments
from largo.scoring.schemas import WidthSource

# Absorbs binary rounding, so that 2.6 m less 2.3 m is a margin of exactly 0.3 m.
TOLERANCE = 1e-4

# A slice selects every segment without copying the columns.
SegmentSelection: TypeAlias = IntArray | slice
ALL_SEGMENTS = slice(None)


class TurningWidths(NamedTuple):
    """The room for turning at the end of each edge."""

    width_m: FloatArray
    # False for an estimate.
    is_measured: BoolArray


def is_at_most(values: FloatArray, limit: float) -> BoolArray:
    """False for NaN."""
    return values <= limit + TOLERANCE


def compute_widths_m(segments: Segments) -> FloatArray:
    """Return the smaller of the clearance and the mapped width, or its estimate."""
    is_mapped = ~np.isnan(segments.mapped_width_m)
    carriageway_m = np.where(is_mapped, segments.mapped_width_m, segments.estimated_width_m)
    widths_m: FloatArray = np.fmin(carriageway_m, segments.clearance_m).astype(np.float32)
    return widths_m


def get_width_sources(
    segments: Segments, widths_m: FloatArray, indices: IntArray
) -> list[WidthSource]:
    """Return where widths_m, the result of compute_widths_m, comes from at each index."""
    selected_m = widths_m[indices]
    sources: list[WidthSource] = np.select(
        [
            is_at_most(segments.mapped_width_m[indices] - selected_m, 0),
            is_at_most(segments.clearance_m[indices] - selected_m, 0),
        ],
        ["mapped", "measured"],
        "estimated",
    ).tolist()
    return sources


def compute_turning_widths(segments: Segments, estimate_allowance_m: float) -> TurningWidths:
    widths_m = np.column_stack([segments.end_width_m, segments.start_width_m])
    is_measured = ~np.isnan(widths_m)
    estimates_m = segments.estimated_width_m[:, None] + estimate_allowance_m
    return TurningWidths(
        np.where(is_measured, widths_m, estimates_m).astype(np.float32).ravel(), is_measured.ravel()
    )
