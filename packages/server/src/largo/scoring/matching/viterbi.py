"""The cheapest sequence of edges along evenly spaced samples of a line.

A state is a sample on one nearby edge, or off the road. Costs are in metres.
"""

from typing import NamedTuple

import numpy as np
from numba import njit

from largo.arrays import FloatArray, IntArray

# Paid to leave the network and again to rejoin it, so a connected path beats a jump.
OFF_ROAD_SWITCH_COST = 30.0
NO_PARENT = -1


class Lattice(NamedTuple):
    spacing_m: float
    # Sample `i` has states state_offsets[i] : state_offsets[i + 1]. The first is off the road.
    state_offsets: IntArray
    # The remaining arrays have one element per state.
    edge: IntArray
    start_junction: IntArray
    end_junction: IntArray
    # The lengths of the edge before and after the point that is nearest to the sample.
    driven_m: FloatArray
    remaining_m: FloatArray
    emission_cost: FloatArray


@njit(nogil=True, cache=True)
def find_cheapest_states(lattice: Lattice) -> IntArray:
    """Return the states in order. A sample has several where the path crosses junctions."""
    offsets = lattice.state_offsets
    costs = lattice.emission_cost.copy()
    parents = np.full(len(costs), NO_PARENT)
    for sample in range(len(offsets) - 1):
        if sample > 0:
            _advance_to_sample(lattice, sample, costs, parents)
        while _cross_junctions(lattice, sample, costs, parents):
            pass

    states = [offsets[-2] + np.argmin(costs[offsets[-2] :])]
    while parents[states[-1]] != NO_PARENT:
        states.append(parents[states[-1]])
    return np.array(states[::-1])


@njit(nogil=True, cache=True)
def _advance_to_sample(lattice: Lattice, sample: int, costs: FloatArray, parents: IntArray) -> None:
    """Reach each state of sample along its own edge, or by leaving or joining the network."""
    previous_start, start, end = lattice.state_offsets[sample - 1 : sample + 2]
    for state in range(start, end):
        best_cost = np.inf
        for previous in range(previous_start, start):
            if state == start and previous == previous_start:
                transition_cost = 0.0
            elif state == start or previous == previous_start:
                transition_cost = OFF_ROAD_SWITCH_COST
            elif lattice.edge[state] == lattice.edge[previous]:
                progress_m = lattice.driven_m[state] - lattice.driven_m[previous]
                transition_cost = abs(progress_m - lattice.spacing_m)
            else:
                continue
            if costs[previous] + transition_cost < best_cost:
                best_cost, parents[state] = costs[previous] + transition_cost, previous
        costs[state] += best_cost


@njit(nogil=True, cache=True)
def _cross_junctions(lattice: Lattice, sample: int, costs: FloatArray, parents: IntArray) -> bool:
    """Relax the moves from an edge to the next at one sample. Return whether a cost fell.

    Repeated calls pass through edges that are shorter than the spacing, such as an arch.
    """
    road_states = range(lattice.state_offsets[sample] + 1, lattice.state_offsets[sample + 1])
    has_improved = False
    for source in road_states:
        for target in road_states:
            if lattice.end_junction[source] == lattice.start_junction[target]:
                cost = costs[source] + lattice.remaining_m[source] + lattice.driven_m[target]
                if cost < costs[target]:
                    costs[target], parents[target], has_improved = cost, source, True
    return has_improved
