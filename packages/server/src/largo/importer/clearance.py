"""Reduces the gaps between footprints to the widths of each segment."""

from dataclasses import dataclass

import numpy as np

from largo.arrays import BoolArray, FloatArray, IntArray
from largo.importer.footprints import FootprintIndex
from largo.importer.polylines import Polylines
from largo.importer.ray_casting import SAMPLE_SPACING_M, measure_gaps
from largo.importer.segment_graph import SegmentGraph

SUSTAINED_LENGTH_M = 3.0
END_LENGTH_M = 10.0
WALLED_GAP_M = 6.0
# A wider pinch leaves the widest vehicle a safe margin.
MAX_PINCH_M = 3.5
EVIDENCE_DISTANCE_M = 25.0


@dataclass(frozen=True)
class Clearances:
    """One row per segment. A width is NaN where there are no walls on both sides."""

    clearance_m: FloatArray
    pinch_width_m: FloatArray
    start_width_m: FloatArray
    end_width_m: FloatArray
    # The share of the length where the gap is under WALLED_GAP_M.
    walled_share: FloatArray
    has_width_evidence: BoolArray


def measure_clearances(graph: SegmentGraph, footprints: FootprintIndex) -> Clearances:
    measured = np.flatnonzero(graph.is_drivable & ~graph.is_off_ground)
    gaps_m, offsets = measure_gaps(graph.lines, measured, footprints)
    first, last = offsets[:-1], offsets[1:] - 1
    forward_m, backward_m = _compute_sustained_gaps(graph, gaps_m, first, last)
    start_width_m, end_width_m = forward_m[first], backward_m[last]
    for step in range(1, round((END_LENGTH_M - SUSTAINED_LENGTH_M) / SAMPLE_SPACING_M)):
        start_width_m = np.minimum(start_width_m, forward_m[np.minimum(first + step, last)])
        end_width_m = np.minimum(end_width_m, backward_m[np.maximum(last - step, first)])
    crossed_gaps_m = _measure_crossed_gaps(graph.lines, measured, footprints)
    pinch_width_m = np.minimum(np.minimum.reduceat(gaps_m, first), crossed_gaps_m)
    return Clearances(
        clearance_m=_round_widths(np.minimum.reduceat(np.minimum(forward_m, backward_m), first)),
        pinch_width_m=_round_widths(pinch_width_m),
        start_width_m=_round_widths(start_width_m),
        end_width_m=_round_widths(end_width_m),
        walled_share=np.add.reduceat(gaps_m < WALLED_GAP_M, first) / np.diff(offsets),
        has_width_evidence=_find_width_evidence(graph, footprints, pinch_width_m),
    )


def _measure_crossed_gaps(
    lines: Polylines, selected: IntArray, footprints: FootprintIndex
) -> FloatArray:
    """Perpendicular rays miss two corners that face each other diagonally."""

    def measure_batch(batch: IntArray) -> FloatArray:
        return footprints.measure_crossed_gaps(lines.build_geometries(batch), MAX_PINCH_M)

    gaps_m = np.full(len(lines.lengths_m), np.inf, dtype=np.float32)
    for batch, batch_gaps_m in lines.map_batches(measure_batch, selected):
        gaps_m[batch] = batch_gaps_m
    return gaps_m


def _find_width_evidence(
    graph: SegmentGraph, footprints: FootprintIndex, pinch_width_m: FloatArray
) -> BoolArray:
    """Where buildings are mapped nearby, the absence of close walls is evidence too."""

    def check_batch(batch: IntArray) -> BoolArray:
        lines = graph.lines.build_geometries(batch)
        return footprints.has_footprint_within(lines, EVIDENCE_DISTANCE_M)

    has_evidence: BoolArray = graph.get_column("has_width_evidence", bool)
    has_evidence |= np.isfinite(pinch_width_m)
    unchecked = np.flatnonzero(graph.is_drivable & ~has_evidence)
    for batch, has_footprint in graph.lines.map_batches(check_batch, unchecked):
        has_evidence[batch] = has_footprint
    return has_evidence


def _compute_sustained_gaps(
    graph: SegmentGraph, gaps_m: FloatArray, first: IntArray, last: IntArray
) -> tuple[FloatArray, FloatArray]:
    """Return the widest gap within SUSTAINED_LENGTH_M after each sample, and before it.

    At the end of a segment the window continues into the narrowest adjoining road, so a
    junction or a split hides no narrow stretch.
    """
    from_edges, to_edges = graph.edge_pairs
    forward_m = backward_m = gaps_m
    for _ in range(round(SUSTAINED_LENGTH_M / SAMPLE_SPACING_M) - 1):
        edge_entry_m = np.column_stack([forward_m[first], backward_m[last]]).ravel()
        beyond_edge_m = np.full_like(edge_entry_m, np.inf)
        np.minimum.at(beyond_edge_m, from_edges, edge_entry_m[to_edges])
        forward_m, backward_m = np.roll(forward_m, -1), np.roll(backward_m, 1)
        forward_m[last], backward_m[first] = beyond_edge_m[0::2], beyond_edge_m[1::2]
        np.maximum(forward_m, gaps_m, out=forward_m)
        np.maximum(backward_m, gaps_m, out=backward_m)
    return forward_m, backward_m


def _round_widths(widths_m: FloatArray) -> FloatArray:
    return np.where(np.isfinite(widths_m), widths_m.astype(np.float64).round(2), np.nan)
