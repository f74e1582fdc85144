"""Bounded local searches that tell whether a vehicle can drive away from a state."""

from heapq import heappop, heappush

import numpy as np
from numba import njit

from largo.arrays import BoolArray, IntArray
from largo.routing.costs import (
    CONFINED,
    IMPOSSIBLE_TURN,
    CostFunction,
    Profile,
    compute_state_cost,
    get_forbidden_flags,
)
from largo.routing.turn_table import FORWARD, NO_STATE, TurnTable

# A vehicle that can reach this many states is on the open network.
OPEN_NETWORK_STATE_COUNT = 500
MAX_ENCLAVE_SHARE = 0.1


def compute_enclave_limit(component_state_count: int) -> int:
    """Return the number of reachable states below which a vehicle is in an enclave.

    A small component has no enclaves, because no part of it stands out as the open network.
    """
    if component_state_count < OPEN_NETWORK_STATE_COUNT:
        return 0
    return min(OPEN_NETWORK_STATE_COUNT, int(component_state_count * MAX_ENCLAVE_SHARE))


@njit(nogil=True, cache=True)
def find_exit_path(
    table: TurnTable,
    profile: Profile,
    exit_function: CostFunction,
    onward_function: CostFunction,
    start: int,
    enclave_limit: int,
) -> tuple[float, IntArray]:
    """Return the cost and states of the cheapest path, by exit_function, out of an enclave.

    The path begins with start, which its cost omits. It ends with the first state from which
    onward_function reaches enclave_limit states, and is empty if there is no such state.
    """
    flags, durations_s, discomforts_m, turn_kinds, turn_delays_s = profile
    parents = {NO_STATE: NO_STATE}
    queue = [(0.0, start, NO_STATE)]
    while queue:
        cost, state, parent = heappop(queue)
        if state in parents:
            continue
        parents[state] = parent
        count, _ = _explore(
            table, profile, onward_function, state, enclave_limit, {NO_STATE}, False
        )
        is_mid_run = state != start and flags[state] & onward_function.end_only_flags != 0
        if count >= enclave_limit and not is_mid_run:
            states = [state]
            while states[-1] != start:
                states.append(parents[states[-1]])
            return cost, np.array(states[::-1])
        for turn in range(table.offsets[FORWARD, state], table.offsets[FORWARD, state + 1]):
            after = int(np.int64(table.neighbours[FORWARD, turn]))
            step_cost = turn_delays_s[turn] + exit_function.turn_costs[turn_kinds[turn]]
            step_cost += compute_state_cost(
                exit_function, flags[after], durations_s[after], discomforts_m[after]
            )
            if step_cost < np.inf and not flags[after] & exit_function.forbidden_flags:
                heappush(queue, (cost + step_cost, after, state))
    return np.inf, np.empty(0, dtype=np.int64)


@njit(nogil=True, cache=True)
def find_leavable_states(
    table: TurnTable,
    profile: Profile,
    cost_function: CostFunction,
    states: IntArray,
    origin_states: IntArray,
    enclave_limit: int,
) -> BoolArray:
    """Return which of states lead on to the open network, or back to one of origin_states."""
    exits = set(origin_states)
    is_leavable = np.zeros(len(states), dtype=np.bool_)
    for index in range(len(states)):
        count, met_obstacle = _explore(
            table, profile, cost_function, states[index], OPEN_NETWORK_STATE_COUNT, exits, True
        )
        if count >= (OPEN_NETWORK_STATE_COUNT if met_obstacle else enclave_limit):
            is_leavable[index] = True
        if count >= OPEN_NETWORK_STATE_COUNT:
            exits.add(states[index])
    return is_leavable


@njit(nogil=True, cache=True)
def _explore(
    table: TurnTable,
    profile: Profile,
    cost_function: CostFunction,
    start: int,
    limit: int,
    exits: set[int],
    may_reverse: bool,
) -> tuple[int, bool]:
    """Return how many further states start leads to, and whether an obstacle was met.

    The count is limit as soon as that many states, or one of exits, are reached.
    """
    flags, turn_kinds = profile.flags, profile.turn_kinds
    seen, queue = {start}, [start]
    met_obstacle = False

    def visit_state(state: int) -> None:
        if state not in seen:
            seen.add(state)
            queue.append(state)

    for state in queue:
        if state in exits or len(queue) > limit:
            return limit, met_obstacle
        forbidden = get_forbidden_flags(cost_function, flags[state])
        for turn in range(table.offsets[FORWARD, state], table.offsets[FORWARD, state + 1]):
            after = int(np.int64(table.neighbours[FORWARD, turn]))
            if cost_function.turn_costs[turn_kinds[turn]] < np.inf and not flags[after] & forbidden:
                visit_state(after)
            elif turn_kinds[turn] != IMPOSSIBLE_TURN:
                met_obstacle = True
        reverse = int(np.int64(table.edge_first_states[table.state_edges[state] ^ 1]))
        if may_reverse and reverse != NO_STATE and not flags[reverse] & (forbidden | CONFINED):
            visit_state(reverse)
    return len(queue) - 1, met_obstacle
