"""A found route before it is described for the driver."""

from dataclasses import dataclass

from largo.arrays import FloatArray, IntArray


@dataclass(frozen=True)
class RoutePath:
    """Consecutive edges of the network. The first and last may be driven only in part."""

    edges: IntArray
    # Per edge, for the driven part.
    lengths_m: FloatArray
    durations_s: FloatArray
    # Shape (n, 2): longitude and latitude in microdegrees. A junction appears once.
    vertices: IntArray
    # Edge `i` runs from vertices[vertex_indices[i]] to vertices[vertex_indices[i + 1]].
    vertex_indices: IntArray
