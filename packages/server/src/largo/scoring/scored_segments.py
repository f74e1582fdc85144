"""The scored segments of a matched route."""

import math
from collections.abc import Sequence

import numpy as np
from pydantic import TypeAdapter

from largo.arrays import BoolArray, IntArray
from largo.schemas import Preferences, VehicleDimensions
from largo.scoring.context import ScoringContext
from largo.scoring.corners import build_corners, compute_corner_fit
from largo.scoring.matching.route_match import NO_EDGE, RouteMatch
from largo.scoring.model import ScoringModel
from largo.scoring.schemas import Dimension, Reason, ScoredSegment
from largo.scoring.segment_score import (
    SegmentScores,
    find_tight_scores,
    round_scores,
    score_segments,
)
from largo.scoring.widths import get_width_sources

_SEGMENT_LIST = TypeAdapter(list[ScoredSegment])


def build_scored_segments(
    context: ScoringContext,
    vehicle: VehicleDimensions,
    preferences: Preferences,
    match: RouteMatch,
    exceeded_dimensions: dict[int, Dimension],
) -> list[ScoredSegment]:
    """The keys of exceeded_dimensions are positions among the parts that have an edge."""
    is_matched = match.edges != NO_EDGE
    spans: dict[str, IntArray] = {
        "from_idx": match.vertex_indices[:-1],
        "to_idx": match.vertex_indices[1:],
        "length_m": np.diff(np.rint(match.distances_m)).astype(np.int64),
    }
    columns = _describe_edges(context, vehicle, preferences, match.edges[is_matched])
    columns |= {name: values[is_matched].tolist() for name, values in spans.items()}
    parts = [dict(zip(columns, row, strict=True)) for row in zip(*columns.values(), strict=True)]
    for position, dimension in exceeded_dimensions.items():
        parts[position]["legal_block"] = dimension
    for part in np.flatnonzero(~is_matched).tolist():
        span = {name: int(values[part]) for name, values in spans.items()}
        parts.insert(part, _describe_unmatched(context.model) | span)
    return _SEGMENT_LIST.validate_python(parts, by_alias=False, by_name=True)


def _describe_edges(
    context: ScoringContext, vehicle: VehicleDimensions, preferences: Preferences, edges: IntArray
) -> dict[str, Sequence[object]]:
    """Return fields of ScoredSegment as columns."""
    graph, indices = context.graph, edges >> 1
    scored = score_segments(
        context,
        vehicle,
        preferences,
        indices,
        route_reasons={
            "tight_bend": _find_tight_entries(context, vehicle, edges),
            # The data does not describe a drive along a footway or against a one-way rule.
            "unknown": ~graph.is_edge_allowed[edges],
        },
    )
    gradients = graph.segments.gradient_percent[indices].tolist()
    return {
        "segment_id": graph.format_segment_ids(indices),
        "score": scored.scores.tolist(),
        "known": (~scored.reasons["unknown"]).tolist(),
        "reasons": _list_reasons(scored),
        "legal_block": [None] * len(edges),
        "street_name": graph.segments.street_name[indices].tolist(),
        "width_m": context.width_m[indices].astype(np.float64).round(2).tolist(),
        "width_source": get_width_sources(graph.segments, context.width_m, indices),
        "gradient_percent": [None if math.isnan(value) else round(value) for value in gradients],
        "report_count": context.report_counts[indices].tolist(),
        "is_tight": find_tight_scores(scored.scores, context.model).tolist(),
    }


def _list_reasons(scored: SegmentScores) -> list[list[Reason]]:
    reason_lists: list[list[Reason]] = [[] for _ in range(len(scored.scores))]
    for reason, applies in scored.reasons.items():
        for position in np.flatnonzero(applies).tolist():
            reason_lists[position].append(reason)
    return reason_lists


def _describe_unmatched(model: ScoringModel) -> dict[str, object]:
    score = round_scores(np.array(model.unknown_score))
    return {
        "segment_id": "",
        "score": int(score),
        "known": False,
        "reasons": ["unknown"],
        "legal_block": None,
        "street_name": None,
        "width_m": None,
        "width_source": None,
        "gradient_percent": None,
        "report_count": 0,
        "is_tight": bool(find_tight_scores(score, model)),
    }


def _find_tight_entries(
    context: ScoringContext, vehicle: VehicleDimensions, edges: IntArray
) -> BoolArray:
    """Return which of edges the route enters by a tight corner."""
    graph, from_edges, to_edges = context.graph, edges[:-1], edges[1:]
    is_turn = graph.edge_end_junction[from_edges] == graph.edge_start_junction[to_edges]
    corner_fit = compute_corner_fit(build_corners(context, from_edges, to_edges), vehicle)
    is_tight = np.zeros(len(edges), dtype=np.bool_)
    is_tight[1:] = is_turn & corner_fit.is_tight
    return is_tight
