"""The roads of the covered towns in a viewport, by score band, for the map."""

from heapq import nlargest
from typing import NamedTuple

import numpy as np

from largo.arrays import BoolArray, IntArray
from largo.road_graph.polyline import encode_polyline
from largo.road_graph.projection import MICRODEGREES_PER_DEGREE
from largo.scoring.context import ScoringContext
from largo.scoring.fit import compute_edge_fit
from largo.scoring.schemas import Band, OverlayRoad, RoadsRequest, RoadsResponse
from largo.scoring.segment_score import find_tight_scores, score_segments
from largo.scoring.strokes import build_stroke_vertices, merge_segments

MAX_POLYLINE_COUNT = 250
MAX_SEGMENT_COUNT = 10_000
# Detail under one cell of this grid over the viewport, about two points on screen, is dropped.
GRID_CELL_COUNT = 600
# The map draws these bands as opaque solid lines, on which a retraced road does not show.
SOLID_BANDS: tuple[Band, ...] = ("good", "fair")
# A stroke's importance is its length multiplied by the weight of its band.
BAND_WEIGHTS: dict[Band, float] = {"blocked": 10, "tight": 4, "fair": 2, "good": 2, "unknown": 0.5}


class _BandStroke(NamedTuple):
    importance: float
    band: Band
    edges: IntArray


def build_overlay(context: ScoringContext, request: RoadsRequest) -> RoadsResponse:
    """Return at most MAX_POLYLINE_COUNT polylines, the most important first."""
    graph, bounds = context.graph, request.bounds
    segments = context.covered_roads.select_segments(bounds, MAX_SEGMENT_COUNT)
    strokes = [
        _BandStroke(BAND_WEIGHTS[band] * stroke.length_m, band, stroke.edges)
        for band, in_band in _classify_segments(context, request, segments).items()
        for stroke in merge_segments(
            graph, segments[in_band], may_retrace=band in SOLID_BANDS, max_count=MAX_POLYLINE_COUNT
        )
    ]
    strokes = nlargest(MAX_POLYLINE_COUNT, strokes, key=lambda stroke: stroke.importance)

    span_deg = max(bounds.east - bounds.west, bounds.north - bounds.south)
    cell_microdegrees = max(int(span_deg * MICRODEGREES_PER_DEGREE / GRID_CELL_COUNT), 1)
    lines = build_stroke_vertices(graph, [stroke.edges for stroke in strokes], cell_microdegrees)
    roads = [
        OverlayRoad(geometry=encode_polyline(vertices), band=stroke.band)
        for stroke, vertices in zip(strokes, lines, strict=True)
    ]
    return RoadsResponse(roads=roads, model_version=context.model_version)


def _classify_segments(
    context: ScoringContext, request: RoadsRequest, segments: IntArray
) -> dict[Band, BoolArray]:
    """A road that is closed to visitors has no band, since a colour would invite the driver in."""
    edges = np.concatenate([2 * segments, 2 * segments + 1])
    fit = compute_edge_fit(context, request.vehicle, edges)
    edge_fits = context.graph.is_edge_allowed[edges] & ~fit.is_blocked
    is_open = (edge_fits & ~fit.is_closed & ~fit.has_barrier).reshape(2, -1).any(axis=0)

    scored = score_segments(context, request.vehicle, request.preferences, segments)
    is_scored = is_open & ~scored.reasons["unknown"]
    is_tight = find_tight_scores(scored.scores, context.model)
    is_good = scored.scores >= context.model.good_score
    return {
        "blocked": ~edge_fits.reshape(2, -1).any(axis=0),
        "tight": is_scored & is_tight,
        "fair": is_scored & ~is_tight & ~is_good,
        "good": is_scored & is_good,
        "unknown": is_open & ~is_scored,
    }
