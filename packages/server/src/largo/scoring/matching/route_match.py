"""The result of matching a route's geometry to the road graph."""

from dataclasses import dataclass

from largo.arrays import FloatArray, IntArray

NO_EDGE = -1


@dataclass(frozen=True)
class RouteMatch:
    """Parts that cover the geometry with no gap or overlap. Part `i` spans bounds `i`, `i + 1`."""

    # Per part: its edge, or NO_EDGE where no road matches.
    edges: IntArray
    # Per bound: the nearest vertex of the geometry, and the distance from the start.
    vertex_indices: IntArray
    distances_m: FloatArray
