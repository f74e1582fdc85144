"""The comfort score of a segment: 100 less its penalties."""

from dataclasses import dataclass
from typing import TypeAlias

import numpy as np

from largo.arrays import BoolArray, FloatArray, IntArray
from largo.road_graph.network import RoadClass
from largo.schemas import Preferences, VehicleDimensions
from largo.scoring.context import ScoringContext
from largo.scoring.model import ScoringModel
from largo.scoring.schemas import Reason
from largo.scoring.widths import ALL_SEGMENTS, SegmentSelection, is_at_most

MAX_SCORE = 100

# For each reason, the segments that have it.
Reasons: TypeAlias = dict[Reason, BoolArray]


@dataclass(frozen=True)
class SegmentScores:
    scores: IntArray
    reasons: Reasons


def score_segments(
    context: ScoringContext,
    vehicle: VehicleDimensions,
    preferences: Preferences,
    segments: IntArray,
    route_reasons: Reasons | None = None,
) -> SegmentScores:
    """Return the scores that a driver sees. route_reasons adds those of a route, like a corner."""
    reasons = find_reasons(context, vehicle, segments)
    for reason, applies in (route_reasons or {}).items():
        reasons[reason] = reasons[reason] | applies
    scores = _compute_physical_scores(context, segments, reasons)
    np.minimum(scores, context.model.unknown_score, out=scores, where=reasons["unknown"])
    scores -= _compute_driver_penalties(context, preferences, segments, reasons)
    return SegmentScores(round_scores(scores), reasons)


def compute_search_scores(
    context: ScoringContext, vehicle: VehicleDimensions, preferences: Preferences
) -> FloatArray:
    """Return the unrounded score of every segment, without the cap on unknown segments."""
    reasons = find_reasons(context, vehicle, ALL_SEGMENTS)
    scores = _compute_physical_scores(context, ALL_SEGMENTS, reasons)
    scores -= _compute_driver_penalties(context, preferences, ALL_SEGMENTS, reasons)
    return scores.clip(0, MAX_SCORE)


def find_reasons(
    context: ScoringContext, vehicle: VehicleDimensions, selection: SegmentSelection
) -> Reasons:
    segments, model = context.graph.segments, context.model
    width_m = context.width_m[selection]
    narrow_width_m = vehicle.width_mirrors_m + model.narrow_margin_m
    passing_width_m = narrow_width_m + model.oncoming_width_m
    is_two_way = segments.allows_forward[selection] & segments.allows_backward[selection]
    return {
        "narrow": is_at_most(width_m, narrow_width_m),
        "oncoming_narrow": is_at_most(width_m, passing_width_m) & is_two_way,
        "tight_bend": segments.bend_radius_m[selection] < vehicle.turning_circle_m / 2,
        "hairpin": segments.has_hairpin[selection],
        "steep": segments.gradient_percent[selection] > model.steep_gradient_percent,
        "unpaved": segments.is_unpaved[selection],
        "alley_likely": segments.alley_probability[selection] >= model.alley_likely_probability,
        "reports": context.report_counts[selection] > 0,
        "unknown": ~context.is_known[selection],
    }


def round_scores(scores: FloatArray) -> IntArray:
    """Clamp to [0, MAX_SCORE] and round a half upwards."""
    return np.array(scores.clip(0, MAX_SCORE) + 0.5, dtype=np.int64)


def find_tight_scores(scores: IntArray, model: ScoringModel) -> BoolArray:
    return scores < model.tight_score


def _compute_physical_scores(
    context: ScoringContext, selection: SegmentSelection, reasons: Reasons
) -> FloatArray:
    model = context.model
    return MAX_SCORE - _sum_penalties(
        (model.alley_penalty, context.graph.segments.alley_probability[selection]),
        (model.narrow_penalty, reasons["narrow"]),
        (model.oncoming_penalty, reasons["oncoming_narrow"]),
        (model.tight_bend_penalty, reasons["tight_bend"]),
        (model.hairpin_penalty, reasons["hairpin"]),
        (model.steep_penalty, reasons["steep"]),
        (model.unpaved_penalty, reasons["unpaved"]),
    )


def _compute_driver_penalties(
    context: ScoringContext, preferences: Preferences, selection: SegmentSelection, reasons: Reasons
) -> FloatArray:
    """Return the penalties for other drivers' reports and for this driver's preferences."""
    model = context.model
    report_penalties = _sum_penalties((model.report_penalty, context.report_counts[selection]))
    is_narrow = reasons["narrow"] | reasons["oncoming_narrow"]
    has_difficult_turn = reasons["tight_bend"] | reasons["hairpin"]
    is_minor = context.graph.segments.road_class[selection] > int(RoadClass.TERTIARY)
    penalties = _sum_penalties(
        (model.avoid_penalty * preferences.avoid_narrow, is_narrow),
        (model.avoid_penalty * preferences.avoid_unpaved, reasons["unpaved"]),
        (model.avoid_penalty * preferences.avoid_difficult_turns, has_difficult_turn),
        (model.avoid_penalty * preferences.avoid_steep, reasons["steep"]),
        (model.prefer_main_penalty * preferences.prefer_main, is_minor),
    )
    penalties += report_penalties.clip(0, model.max_report_penalty)
    return penalties


def _sum_penalties(*terms: tuple[float, BoolArray | IntArray | FloatArray]) -> FloatArray:
    """Return the sum of each penalty multiplied by its per-segment factors."""
    total = np.zeros(len(terms[0][1]), dtype=np.float32)
    for penalty, factors in terms:
        if penalty:
            total += np.float32(penalty) * factors
    return total
