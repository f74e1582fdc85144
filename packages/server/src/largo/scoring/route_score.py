"""Scores of routes, from their geometry alone."""

import numpy as np

from largo.schemas import Preferences, VehicleDimensions
from largo.scoring.context import ScoringContext
from largo.scoring.data_quality import average_by_length, list_area_qualities, rate_data_quality
from largo.scoring.matching.matcher import match_route
from largo.scoring.matching.route_match import NO_EDGE
from largo.scoring.route_limits import find_route_limits
from largo.scoring.schemas import RouteGeometry, RouteScore, ScoreRequest, ScoreResponse
from largo.scoring.scored_segments import build_scored_segments
from largo.scoring.segment_score import round_scores


def score_routes(context: ScoringContext, request: ScoreRequest) -> ScoreResponse:
    return ScoreResponse(
        scores=[
            _score_route(context, request.vehicle, request.preferences, route)
            for route in request.routes
        ],
        model_version=context.model_version,
    )


def _score_route(
    context: ScoringContext,
    vehicle: VehicleDimensions,
    preferences: Preferences,
    route: RouteGeometry,
) -> RouteScore:
    match = match_route(context, vehicle, route.line)
    limits = find_route_limits(context, vehicle, match.edges[match.edges != NO_EDGE])
    segments = build_scored_segments(
        context, vehicle, preferences, match, limits.exceeded_dimensions
    )
    # Totals use the rounded figures of the segments, so that the explanation adds up.
    lengths_m = np.array([segment.length_m for segment in segments])
    scores = np.array([segment.score for segment in segments])
    is_known = np.array([segment.known for segment in segments])
    data_quality = rate_data_quality(is_known, lengths_m, context.model)
    return RouteScore(
        route_id=route.id,
        score=int(round_scores(np.array(average_by_length(scores, lengths_m)))),
        tight_m=sum(segment.length_m for segment in segments if segment.is_tight),
        unknown_length_m=int(lengths_m[~is_known].sum()),
        confidence="high" if data_quality == "good" else "low",
        data_quality=data_quality,
        excluded=bool(limits.exceeded_dimensions),
        segments=segments,
        limits=limits.limits,
        areas=list_area_qualities(context, match.edges, is_known, lengths_m),
        model_version=context.model_version,
    )
