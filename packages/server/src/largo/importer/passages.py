"""Finds arches and building passages that are mapped as plain tunnels."""

from collections.abc import Iterator

import numpy as np
import shapely

from largo.importer.footprints import FootprintIndex
from largo.importer.segment_graph import SegmentGraph
from largo.importer.tags.limits import ASSUMED_ARCH_HEIGHT_M, assume_height
from largo.road_graph.network import RestrictionRule

# A longer way is a real tunnel that merely runs below buildings.
MAX_PASSAGE_LENGTH_M = 40.0


def iterate_passage_rules(
    graph: SegmentGraph, footprints: FootprintIndex
) -> Iterator[tuple[int, RestrictionRule]]:
    """Yield each edge of a short unsigned tunnel through a footprint, with its assumed height."""
    way_lengths_m = np.bincount(graph.way_index, weights=graph.lines.lengths_m)[graph.way_index]
    is_short = way_lengths_m <= MAX_PASSAGE_LENGTH_M
    tunnels = np.flatnonzero(is_short & graph.get_column("is_unsigned_minor_tunnel", bool))
    midpoints = np.asarray(shapely.points(graph.lines.compute_midpoints(tunnels)))
    rule = assume_height(ASSUMED_ARCH_HEIGHT_M)
    for segment in tunnels[footprints.has_footprint_within(midpoints, distance_m=0)].tolist():
        yield 2 * segment, rule
        yield 2 * segment + 1, rule
