"""Lower bounds on travel time, from the durations to and from a few landmarks (ALT)."""

from typing import NamedTuple

import numpy as np
from numba import njit
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from largo.arrays import FloatArray, IntArray
from largo.road_graph.graph import RoadGraph
from largo.road_graph.projection import compute_bearings_deg
from largo.road_graph.ranges import compute_offsets

LANDMARK_COUNT = 24
# Integer durations keep the bounds exactly consistent.
TICKS_PER_SECOND = 64
# Driving against a one-way road is slow instead of impossible, which keeps every duration finite.
WRONG_WAY_FACTOR = 100


class Landmarks(NamedTuple):
    # Per state, the row of its end junction (row FORWARD) and start junction (row BACKWARD).
    state_rows: IntArray
    # Per junction: the ticks from each odd landmark, and the negated ticks to each even one.
    ticks: IntArray


def build_landmarks(
    graph: RoadGraph, state_edges: IntArray, components: IntArray, min_durations_s: FloatArray
) -> Landmarks:
    """components has one element per segment, and min_durations_s one per state.

    Each component is divided into sectors around its centre, and the outermost junction of each
    sector is a landmark.
    """
    junctions = np.stack(
        [graph.edge_start_junction[state_edges], graph.edge_end_junction[state_edges]]
    )
    start_rows, end_rows = _renumber_junctions(junctions)
    forward = _build_tick_matrix(start_rows, end_rows, min_durations_s)
    backward = forward.T.tocsr()
    row_edges = np.empty(forward.shape[0], dtype=np.int32)
    row_edges[start_rows], row_edges[end_rows] = state_edges, state_edges ^ 1
    row_components = components[row_edges >> 1]
    sectors, radii_m = _divide_into_sectors(graph.get_start_points(row_edges), row_components)

    ticks = np.empty((len(row_edges), LANDMARK_COUNT), dtype=np.int32)
    for sector in range(LANDMARK_COUNT):
        rows = _find_component_maxima(radii_m * (sectors == sector), row_components)
        sign, matrix = (1, forward) if sector % 2 else (-1, backward)
        ticks[:, sector] = sign * dijkstra(matrix, indices=rows, min_only=True)
    return Landmarks(np.stack([end_rows, start_rows]), ticks)


@njit(nogil=True, cache=True)
def compute_potential_s(ticks: IntArray, source_row: int, row: int, target_row: int) -> float:
    """Return half the bound from row to target_row, less half the bound from source_row to row.

    The result is a consistent heuristic forwards, and its negation is one backwards.
    """
    behind = ahead = np.int32(0)
    for column in range(ticks.shape[1]):
        behind = max(behind, np.int32(ticks[row, column] - ticks[source_row, column]))
        ahead = max(ahead, np.int32(ticks[target_row, column] - ticks[row, column]))
    return float(ahead - behind) / (2 * TICKS_PER_SECOND)


def _divide_into_sectors(points: FloatArray, components: IntArray) -> tuple[IntArray, FloatArray]:
    """Return the sector of each point, and its distance from the centre of its component."""
    sums = np.column_stack([np.bincount(components, axis) for axis in points.T])
    vectors = points - sums[components] / np.bincount(components)[components, None]
    sectors = (compute_bearings_deg(vectors) * (LANDMARK_COUNT / 360)).astype(np.int32)
    return sectors, np.hypot(*vectors.T)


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
