"""Lower bounds on travel time, from the durations to and from a few landmarks (ALT)."""

from typing import NamedTuple

import numpy as np
from numba import njit
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from largo.arrays import FloatArray, IntArray
from largo.road_graph.ranges import compute_offsets

LANDMARK_COUNT = 8
# Integer durations keep the bounds exactly consistent.
TICKS_PER_SECOND = 64
# Driving against a one-way road is slow instead of impossible, which keeps every duration finite.
WRONG_WAY_FACTOR = 100


class Landmarks(NamedTuple):
    # Per state, the row of its end junction (row FORWARD) and start junction (row BACKWARD).
    state_rows: IntArray
    # Per junction: the ticks from each landmark, and the negated ticks to each landmark.
    ticks: IntArray


def build_landmarks(
    start_junctions: IntArray,
    end_junctions: IntArray,
    components: IntArray,
    min_durations_s: FloatArray,
) -> Landmarks:
    """The arguments have one element per state. Each component gets its own landmarks."""
    start_rows, end_rows = _renumber_junctions(np.stack([start_junctions, end_junctions]))
    forward = _build_tick_matrix(start_rows, end_rows, min_durations_s)
    backward = forward.T.tocsr()
    row_components = np.empty(forward.shape[0], dtype=np.int32)
    row_components[start_rows] = row_components[end_rows] = components

    ticks = np.empty((len(row_components), 2 * LANDMARK_COUNT), dtype=np.int32)
    _, first_rows = np.unique(row_components, return_index=True)
    separations = dijkstra(forward, indices=first_rows, min_only=True)
    for index in range(LANDMARK_COUNT):
        rows = _find_component_maxima(separations, row_components)
        ticks_from = dijkstra(forward, indices=rows, min_only=True)
        ticks_to = dijkstra(backward, indices=rows, min_only=True)
        ticks[:, index], ticks[:, LANDMARK_COUNT + index] = ticks_from, -ticks_to
        nearest = np.minimum(ticks_from, ticks_to)
        separations = np.minimum(separations, nearest) if index else nearest
    return Landmarks(np.stack([end_rows, start_rows]), ticks)


@njit(nogil=True, cache=True, inline="always")
def compute_lower_bound_s(ticks: IntArray, from_row: int, to_row: int) -> float:
    bound = np.int32(0)
    for column in range(2 * LANDMARK_COUNT):
        bound = max(bound, np.int32(ticks[to_row, column] - ticks[from_row, column]))
    return float(bound) / TICKS_PER_SECOND


def _renumber_junctions(junctions: IntArray) -> IntArray:
    """Number junctions by first appearance, which gives them the spatial order of the states."""
    _, first_positions, inverse = np.unique(junctions, return_index=True, return_inverse=True)
    rows: IntArray = first_positions.argsort().argsort().astype(np.int32)[inverse]
    return rows


def _build_tick_matrix(starts: IntArray, ends: IntArray, durations_s: FloatArray) -> csr_array:
    ticks = np.floor(durations_s.astype(np.float64) * TICKS_PER_SECOND)
    rows, columns = np.concatenate([starts, ends]), np.concatenate([ends, starts])
    weights = np.concatenate([ticks, ticks * WRONG_WAY_FACTOR])
    order = np.argsort(rows, kind="stable")
    size = int(rows.max()) + 1
    # Built from offsets, because the coordinate form would add up the weights of parallel roads.
    return csr_array((weights[order], columns[order], compute_offsets(rows, size)), (size, size))


def _find_component_maxima(values: FloatArray, components: IntArray) -> IntArray:
    """Return the index of one largest value of each component."""
    maxima = np.zeros(components.max() + 1)
    np.maximum.at(maxima, components, values)
    indices = np.flatnonzero(values == maxima[components])
    return indices[np.unique(components[indices], return_index=True)[1]]
