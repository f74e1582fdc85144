"""The inputs of the scorer that do not depend on a vehicle."""

from collections.abc import Mapping
from dataclasses import dataclass, replace
from typing import Self

import numpy as np

from largo.arrays import BoolArray, FloatArray, IntArray
from largo.road_graph.enclosing_shapes import NO_SHAPE, find_enclosing_shapes
from largo.road_graph.graph import RoadGraph
from largo.road_graph.projection import MICRODEGREES_PER_DEGREE
from largo.scoring.coverage import Area, Coverage, build_areas
from largo.scoring.covered_roads import CoveredRoads
from largo.scoring.model import ScoringModel
from largo.scoring.widths import TurningWidths, compute_turning_widths, compute_widths_m

NO_AREA = NO_SHAPE


@dataclass(frozen=True, eq=False)
class ScoringContext:
    """Immutable and thread-safe. Each array has one element per segment."""

    graph: RoadGraph
    areas: list[Area]
    model: ScoringModel
    model_version: str
    # An index of areas, or NO_AREA.
    area_index: IntArray
    covered_roads: CoveredRoads
    is_known: BoolArray
    # The width that the score uses, which may be an estimate.
    width_m: FloatArray
    turning_widths: TurningWidths
    report_counts: IntArray

    def with_report_counts(self, report_counts: Mapping[str, int]) -> Self:
        """Return a copy with report_counts, keyed by segment id, in place of the current ones."""
        return replace(self, report_counts=_index_report_counts(self.graph, report_counts))


def build_scoring_context(
    graph: RoadGraph,
    coverage: Coverage,
    model: ScoringModel,
    report_counts: Mapping[str, int],
    model_version: str,
) -> ScoringContext:
    areas = build_areas(coverage)
    lngs, lats = locate_segments(graph, np.arange(graph.segment_count))
    area_index = find_enclosing_shapes([area.shape for area in areas], lngs, lats)
    return ScoringContext(
        graph=graph,
        areas=areas,
        model=model,
        model_version=model_version,
        area_index=area_index,
        covered_roads=CoveredRoads(graph.network, area_index != NO_AREA),
        is_known=(area_index != NO_AREA) & graph.segments.has_width_evidence,
        width_m=compute_widths_m(graph.segments),
        turning_widths=compute_turning_widths(graph.segments, model.corner_allowance_m),
        report_counts=_index_report_counts(graph, report_counts),
    )


def locate_segments(graph: RoadGraph, segments: IntArray) -> tuple[FloatArray, FloatArray]:
    """Return the longitudes and latitudes, midway between their ends, that decide their areas."""
    vertices, offsets = graph.network.vertices, graph.network.vertex_offsets
    end_sums = vertices[offsets[segments]] + vertices[offsets[segments + 1] - 1]
    lngs, lats = np.ascontiguousarray(end_sums.T / (2 * MICRODEGREES_PER_DEGREE))
    return lngs, lats


def _index_report_counts(graph: RoadGraph, counts_by_id: Mapping[str, int]) -> IntArray:
    counts = np.zeros(graph.segment_count, dtype=np.uint16)
    for segment_id, count in counts_by_id.items():
        segment = graph.find_segment(segment_id)
        if segment is not None:
            counts[segment] = min(count, np.iinfo(np.uint16).max)
    return counts
