"""Bidirectional A* over the turn table, with landmark lower bounds.

Searching from both ends pays the costly streets near each end first, and ends at once when either
end is enclosed. That spares a pass over the whole graph for each vehicle's connectivity.
"""

from heapq import heappop, heappush
from typing import NamedTuple

import numpy as np
from numba import njit

from largo.arrays import FloatArray, IntArray
from largo.routing.costs import DESTINATION_ONLY, CostFunction, Profile, compute_state_cost
from largo.routing.labels import Labels
from largo.routing.landmarks import Landmarks, compute_lower_bound_s
from largo.routing.turn_table import BACKWARD, FORWARD, NO_STATE, TurnTable

# Neither direction enters end-only states, so both must exhaust theirs before any other state.
END_ONLY_PRIORITY = 1e7


class Seeds(NamedTuple):
    """The points where a path may start, or those where it may end."""

    states: IntArray
    # From 0 at the start of the state's edge to 1 at its end.
    fractions: FloatArray
    # Added to the cost of a path that uses the point.
    costs: FloatArray


class Path(NamedTuple):
    """The cost is infinite, and there are no states, if no path exists."""

    cost: float
    source_index: int
    target_index: int
    states: IntArray


def select_seeds(seeds: Seeds, indices: IntArray) -> Seeds:
    return Seeds(seeds.states[indices], seeds.fractions[indices], seeds.costs[indices])


@njit(nogil=True, cache=True)
def search_path(
    table: TurnTable,
    landmarks: Landmarks,
    profile: Profile,
    cost_function: CostFunction,
    sources: Seeds,
    targets: Seeds,
    labels: Labels,
) -> Path:
    """Return the cheapest path. Seeds must not be empty, and are exempt from forbidden_flags."""
    flags, durations_s, discomforts_m, turn_kinds, turn_delays_s = profile
    costs, parents = labels
    state_rows, ticks = landmarks
    source_row = state_rows[FORWARD, sources.states[sources.costs.argmin()]]
    target_row = state_rows[BACKWARD, targets.states[targets.costs.argmin()]]
    queues = ([(np.inf, NO_STATE, 0.0)], [(np.inf, NO_STATE, 0.0)])
    labelled = [0]

    def get_state_cost(state: int) -> float:
        return compute_state_cost(
            cost_function, flags[state], durations_s[state], discomforts_m[state]
        )

    def relax_label(side: int, state: int, cost: float, parent: int) -> None:
        """A label's cost includes its own state, so the two directions meet on a turn."""
        if cost < costs[side, state]:
            costs[side, state], parents[side, state] = cost, parent
            labelled.append(state)
            row = state_rows[side, state]
            remaining_s = compute_lower_bound_s(ticks, row, target_row)
            potential = (remaining_s - compute_lower_bound_s(ticks, source_row, row)) / 2
            key = cost + potential if side == FORWARD else cost - potential
            if flags[state] & cost_function.end_only_flags:
                key -= END_ONLY_PRIORITY
            heappush(queues[side], (key, state, cost))

    for side, seeds in enumerate((sources, targets)):
        for index in range(len(seeds.states)):
            state = seeds.states[index]
            share = 1 - seeds.fractions[index] if side == FORWARD else seeds.fractions[index]
            relax_label(side, state, seeds.costs[index] + share * get_state_cost(state), ~index)

    best = _find_single_state_path(profile, cost_function, sources, targets)
    best_cost, meeting = best.cost, (NO_STATE, NO_STATE)
    while True:
        forward_key, backward_key = queues[FORWARD][0][0], queues[BACKWARD][0][0]
        if min(forward_key, backward_key) < -END_ONLY_PRIORITY / 2:
            side = FORWARD if forward_key < backward_key else BACKWARD
        elif forward_key + backward_key < best_cost:
            side = FORWARD if len(queues[FORWARD]) < len(queues[BACKWARD]) else BACKWARD
        else:
            break
        _, state, cost = heappop(queues[side])
        if cost > costs[side, state]:
            continue
        forbidden = cost_function.forbidden_flags | (cost_function.end_only_flags & ~flags[state])
        for slot in range(table.offsets[side, state], table.offsets[side, state + 1]):
            neighbour = int(np.int64(table.neighbours[side, slot]))
            turn = slot if side == FORWARD else table.backward_turns[slot]
            turned_cost = cost + turn_delays_s[turn] + cost_function.turn_costs[turn_kinds[turn]]
            before, after = (state, neighbour) if side == FORWARD else (neighbour, state)
            if flags[before] & ~flags[after] & DESTINATION_ONLY:
                turned_cost += cost_function.transit_cost_s
            if turned_cost + costs[1 - side, neighbour] < best_cost:
                best_cost, meeting = turned_cost + costs[1 - side, neighbour], (before, after)
            if not flags[neighbour] & forbidden:
                relax_label(side, neighbour, turned_cost + get_state_cost(neighbour), state)

    if meeting[FORWARD] != NO_STATE:
        source_index, head = _trace_to_seed(parents[FORWARD], meeting[FORWARD])
        target_index, tail = _trace_to_seed(parents[BACKWARD], meeting[BACKWARD])
        best = Path(best_cost, source_index, target_index, np.array(head[::-1] + tail))
    for state in labelled:
        costs[FORWARD, state] = costs[BACKWARD, state] = np.inf
    return best


@njit(nogil=True, cache=True)
def _find_single_state_path(
    profile: Profile, cost_function: CostFunction, sources: Seeds, targets: Seeds
) -> Path:
    """Return the cheapest path to a target that lies ahead of a source on the same state."""
    flags, durations_s, discomforts_m, _, _ = profile
    best = Path(np.inf, 0, 0, np.empty(0, dtype=np.int64))
    for source in range(len(sources.states)):
        state = sources.states[source]
        state_cost = compute_state_cost(
            cost_function, flags[state], durations_s[state], discomforts_m[state]
        )
        for target in range(len(targets.states)):
            share = targets.fractions[target] - sources.fractions[source]
            cost = sources.costs[source] + share * state_cost + targets.costs[target]
            if targets.states[target] == state and share >= 0 and cost < best.cost:
                best = Path(cost, source, target, np.array([state]))
    return best


@njit(nogil=True, cache=True)
def _trace_to_seed(parents: IntArray, state: int) -> tuple[int, list[int]]:
    """Return the index of the seed that state was reached from, and the states back to it."""
    states = [state]
    while parents[states[-1]] >= 0:
        states.append(parents[states[-1]])
    return -1 - parents[states[-1]], states
