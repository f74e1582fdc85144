"""Bidirectional A* over the turn table, with landmark lower bounds.

Searching from both ends pays the costly streets near each end first, and ends at once when either
end is enclosed. That spares a pass over the whole graph for each vehicle's connectivity.
"""

from typing import NamedTuple

import numpy as np
from numba import njit

from largo.arrays import FloatArray, IntArray
from largo.routing.costs import (
    DESTINATION_ONLY,
    CostFunction,
    Profile,
    compute_state_cost,
    get_forbidden_flags,
)
from largo.routing.heap import pop_entry, push_entry
from largo.routing.labels import Labels
from largo.routing.landmarks import Landmarks, compute_potential_s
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
    costs, parents, is_settled, queue_keys, queue_states, queued_states = labels
    state_rows, ticks = landmarks
    source_row = state_rows[FORWARD, sources.states[0]]
    target_row = state_rows[BACKWARD, targets.states[0]]
    queue_sizes, queued_count = [0, 0], 0

    def enqueue_state(side: int, state: int) -> None:
        nonlocal queued_count
        potential = compute_potential_s(ticks, source_row, state_rows[side, state], target_row)
        key = costs[side, state] + (potential if side == FORWARD else -potential)
        if flags[state] & cost_function.end_only_flags:
            key -= END_ONLY_PRIORITY
        push_entry(queue_keys[side], queue_states[side], queue_sizes[side], key, state)
        queue_sizes[side] += 1
        queued_states[queued_count] = state
        queued_count += 1

    for side, seeds in enumerate((sources, targets)):
        _label_seeds(profile, cost_function, seeds, side, labels)
        for index, state in enumerate(seeds.states):
            if parents[side, state] == ~index:
                enqueue_state(side, state)

    best = _find_single_state_path(profile, cost_function, sources, targets)
    best_cost, meeting = best.cost, (NO_STATE, NO_STATE)
    while True:
        forward_key = queue_keys[FORWARD, 0] if queue_sizes[FORWARD] else np.inf
        backward_key = queue_keys[BACKWARD, 0] if queue_sizes[BACKWARD] else np.inf
        if min(forward_key, backward_key) < -END_ONLY_PRIORITY / 2:
            side = FORWARD if forward_key < backward_key else BACKWARD
        elif forward_key + backward_key < best_cost:
            side = FORWARD if queue_sizes[FORWARD] < queue_sizes[BACKWARD] else BACKWARD
        else:
            break
        state = pop_entry(queue_keys[side], queue_states[side], queue_sizes[side])
        queue_sizes[side] -= 1
        if is_settled[side, state]:
            continue
        is_settled[side, state] = True
        forbidden_flags = get_forbidden_flags(cost_function, flags[state])
        for slot in range(table.offsets[side, state], table.offsets[side, state + 1]):
            neighbour = table.neighbours[side, slot]
            before, after = (state, neighbour) if side == FORWARD else (neighbour, state)
            turn = slot if side == FORWARD else table.backward_turns[slot]
            cost = (
                costs[side, state]
                + turn_delays_s[turn]
                + cost_function.turn_costs[turn_kinds[turn]]
            )
            if flags[before] & ~flags[after] & DESTINATION_ONLY:
                cost += cost_function.transit_cost_s
            if cost + costs[1 - side, neighbour] < best_cost:
                best_cost, meeting = cost + costs[1 - side, neighbour], (before, after)
            cost += compute_state_cost(
                cost_function, flags[neighbour], durations_s[neighbour], discomforts_m[neighbour]
            )
            is_open = not is_settled[side, neighbour] and not flags[neighbour] & forbidden_flags
            if is_open and cost < costs[side, neighbour]:
                costs[side, neighbour], parents[side, neighbour] = cost, state
                enqueue_state(side, neighbour)

    for state in queued_states[:queued_count]:
        for side in (FORWARD, BACKWARD):
            costs[side, state], is_settled[side, state] = np.inf, False
    return best if meeting[FORWARD] == NO_STATE else _join_halves(parents, meeting, best_cost)


@njit(nogil=True, cache=True)
def _label_seeds(
    profile: Profile, cost_function: CostFunction, seeds: Seeds, side: int, labels: Labels
) -> None:
    """The cost of a label includes its own state, so the two directions meet on a turn."""
    flags, durations_s, discomforts_m, _, _ = profile
    for index, state in enumerate(seeds.states):
        share = 1 - seeds.fractions[index] if side == FORWARD else seeds.fractions[index]
        cost = seeds.costs[index] + share * compute_state_cost(
            cost_function, flags[state], durations_s[state], discomforts_m[state]
        )
        if cost < labels.costs[side, state]:
            labels.costs[side, state], labels.parents[side, state] = cost, ~index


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
def _join_halves(parents: IntArray, meeting: tuple[int, int], cost: float) -> Path:
    """Follow the parents from each state of the meeting turn to a seed."""
    states, seed_indices = [], []
    for side in (FORWARD, BACKWARD):
        state = meeting[side]
        while state >= 0:
            states.append(state)
            state = parents[side, state]
        seed_indices.append(~state)
        if side == FORWARD:
            states.reverse()
    return Path(cost, seed_indices[FORWARD], seed_indices[BACKWARD], np.array(states))
