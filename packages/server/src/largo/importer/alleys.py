"""The probability that a segment is an alley and not a street."""

import re

import numpy as np

from largo.arrays import FloatArray
from largo.importer.clearance import Clearances
from largo.importer.segment_graph import SegmentGraph

ALLEY_WIDTH_M = 3.0
STREET_WIDTH_M = 5.0
ALLEY_NAME_PROBABILITY = 0.6

_ALLEY_NAME = re.compile(
    r"(vicolo|vicoletto|vico|ronco|cortile|salita|discesa|chiasso)\b", re.IGNORECASE
)


def estimate_alley_probabilities(graph: SegmentGraph, clearances: Clearances) -> FloatArray:
    """Combine the class or service tag, the name and the walls as independent evidence."""
    has_alley_name = np.array([bool(_ALLEY_NAME.match(way.name or "")) for way in graph.ways])
    from_name = ALLEY_NAME_PROBABILITY * has_alley_name[graph.way_index]
    from_tags = graph.get_column("alley_probability", float)
    clearance_m = np.nan_to_num(clearances.clearance_m, nan=STREET_WIDTH_M)
    narrowness = np.interp(clearance_m, [ALLEY_WIDTH_M, STREET_WIDTH_M], [1, 0])
    from_walls = np.where(
        clearance_m < ALLEY_WIDTH_M, 1, narrowness * (1 + clearances.walled_share) / 2
    )
    probabilities: FloatArray = 1 - (1 - from_tags) * (1 - from_name) * (1 - from_walls)
    return probabilities.round(2)
