"""How much of a route rests on known roads, in all and per coverage area."""

import numpy as np

from largo.arrays import BoolArray, IntArray
from largo.scoring.context import NO_AREA, ScoringContext
from largo.scoring.matching.route_match import NO_EDGE
from largo.scoring.model import ScoringModel
from largo.scoring.schemas import AreaQuality, DataQuality

# Incline tags give a few roads a gradient. Only an elevation raster gives one to most.
MIN_ELEVATION_SHARE = 0.5


def rate_data_quality(is_known: BoolArray, lengths_m: IntArray, model: ScoringModel) -> DataQuality:
    known_share = average_by_length(is_known, lengths_m)
    if known_share >= model.high_confidence_share:
        return "good"
    return "partial" if known_share > 0 else "none"


def list_area_qualities(
    context: ScoringContext, edges: IntArray, is_known: BoolArray, lengths_m: IntArray
) -> list[AreaQuality]:
    """Return one entry per area, in the order in which the route enters them."""
    is_matched = edges != NO_EDGE
    area_indices = np.where(is_matched, context.area_index[edges >> 1], NO_AREA)
    has_gradient = is_matched & ~np.isnan(context.graph.segments.gradient_percent[edges >> 1])
    qualities = []
    for area_index in dict.fromkeys(area_indices.tolist()):
        in_area = area_indices == area_index
        gradient_share = average_by_length(has_gradient[in_area], lengths_m[in_area])
        qualities.append(
            AreaQuality(
                name=None if area_index == NO_AREA else context.areas[area_index].name,
                data_quality=rate_data_quality(
                    is_known[in_area], lengths_m[in_area], context.model
                ),
                length_m=int(lengths_m[in_area].sum()),
                unknown_length_m=int(lengths_m[in_area & ~is_known].sum()),
                has_elevation=gradient_share >= MIN_ELEVATION_SHARE,
            )
        )
    return qualities


def average_by_length(values: BoolArray | IntArray, lengths_m: IntArray) -> float:
    """Return the length-weighted mean, or the plain mean if the total length is 0."""
    total_m = lengths_m.sum()
    return float(values @ lengths_m / total_m if total_m else values.mean())
