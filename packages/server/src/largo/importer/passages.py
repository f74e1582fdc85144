"""Finds arches and building passages that the tags of the road itself do not reveal."""

from collections.abc import Iterator

import numpy as np
import shapely

from largo.importer.extract import Zone
from largo.importer.footprints import FootprintIndex
from largo.importer.segment_graph import SegmentGraph
from largo.importer.tags.limits import ASSUMED_ARCH_HEIGHT_M, assume_height
from largo.road_graph.network import RestrictionBasis, RestrictionRule

# A longer way is a real tunnel that merely runs below buildings.
MAX_PASSAGE_LENGTH_M = 40.0
# A road with less than this inside an outline only leads up to it.
MIN_PASSAGE_LENGTH_M = 0.5


def iterate_passage_rules(
    graph: SegmentGraph, footprints: FootprintIndex, city_gates: list[Zone]
) -> Iterator[tuple[int, RestrictionRule]]:
    """Yield each segment through a building or a projected city gate, with its limit."""
    way_lengths_m = np.bincount(graph.way_index, weights=graph.lines.lengths_m)[graph.way_index]
    is_short_tunnel = graph.get_column("is_tunnel", bool) & (way_lengths_m <= MAX_PASSAGE_LENGTH_M)
    may_assume_height = graph.get_column("may_assume_height", bool)

    tunnels = np.flatnonzero(is_short_tunnel & may_assume_height)
    is_passage = footprints.has_footprint_within(graph.lines.build_geometries(tunnels), 0)
    for segment in tunnels[is_passage].tolist():
        yield segment, assume_height(ASSUMED_ARCH_HEIGHT_M)

    is_at_street_level = graph.is_drivable & (is_short_tunnel | ~graph.is_off_ground)
    for area, rule in city_gates:
        nearby = graph.lines.find_in_box(*area.bounds)
        inside_m = shapely.length(shapely.intersection(graph.lines.build_geometries(nearby), area))
        for segment in nearby[is_at_street_level[nearby] & (inside_m >= MIN_PASSAGE_LENGTH_M)]:
            if may_assume_height[segment] or rule.basis is not RestrictionBasis.ASSUMED:
                yield segment, rule
