"""Bounded local searches that tell whether a vehicle can drive away from a state."""

import numpy as np
from numba import njit

from largo.arrays import BoolArray, IntArray
from largo.routing.costs import (
    CONFINED,
    IMPOSSIBLE_TURN,
    CostFunction,
    Profile,
    get_forbidden_flags,
)
from largo.routing.labels import Labels
from largo.routing.turn_table import FORWARD, NO_STATE, TurnTable

# A vehicle that can reach this many states is on the open network.
OPEN_NETWORK_STATE_COUNT = 500
MAX_ENCLAVE_SHARE = 0.1
# The two rows of Labels.is_settled serve as marks.
SEEN, EXIT = range(2)


def compute_enclave_limit(component_state_count: int) -> int:
    """Return the number of reachable states below which a vehicle is in an enclave.

    A small component has no enclaves, because no part of it stands out as the open network.
    """
    if component_state_count < OPEN_NETWORK_STATE_COUNT:
        return 0
    return min(OPEN_NETWORK_STATE_COUNT, int(component_state_count * MAX_ENCLAVE_SHARE))


@njit(nogil=True, cache=True)
def find_leavable_states(
    table: TurnTable,
    profile: Profile,
    cost_function: CostFunction,
    states: IntArray,
    origin_states: IntArray,
    enclave_limit: int,
    labels: Labels,
) -> BoolArray:
    """Return which of states lead on to the open network, or back to one of origin_states.

    Whatever the size of the component, a state is a trap if obstacles cut it off from most of
    what the origin reaches.
    """
    is_exit = labels.is_settled[EXIT]
    origin_count, _ = count_reachable_states(
        table, profile, cost_function, origin_states[0], labels, may_reverse=True
    )
    trap_limit = max(enclave_limit, origin_count // 2)
    is_leavable = np.empty(len(states), dtype=np.bool_)
    for state in origin_states:
        is_exit[state] = True
    for index, state in enumerate(states):
        count, met_obstacle = count_reachable_states(
            table, profile, cost_function, state, labels, may_reverse=True
        )
        is_leavable[index] = count >= (trap_limit if met_obstacle else enclave_limit)
        is_exit[state] = count == OPEN_NETWORK_STATE_COUNT
    for marked_states in (origin_states, states):
        for state in marked_states:
            is_exit[state] = False
    return is_leavable


@njit(nogil=True, cache=True)
def count_reachable_states(
    table: TurnTable,
    profile: Profile,
    cost_function: CostFunction,
    start: int,
    labels: Labels,
    may_reverse: bool,
) -> tuple[int, bool]:
    """Return how many further states start leads to, and whether an obstacle was met.

    The count is OPEN_NETWORK_STATE_COUNT as soon as that many states, or an exit, are reached.
    """
    flags, turn_kinds, marks = profile.flags, profile.turn_kinds, labels.is_settled
    queue, size = labels.queued_states, 0
    is_open = met_obstacle = False

    def visit_state(state: int) -> None:
        nonlocal size
        if not marks[SEEN, state]:
            marks[SEEN, state], queue[size] = True, state
            size += 1

    visit_state(start)
    position = 0
    while position < size and not is_open:
        state = queue[position]
        position += 1
        forbidden_flags = get_forbidden_flags(cost_function, flags[state])
        for turn in range(table.offsets[FORWARD, state], table.offsets[FORWARD, state + 1]):
            after = table.neighbours[FORWARD, turn]
            can_turn = cost_function.turn_costs[turn_kinds[turn]] < np.inf
            if can_turn and not flags[after] & forbidden_flags:
                visit_state(after)
            elif turn_kinds[turn] != IMPOSSIBLE_TURN:
                met_obstacle = True
        reverse = table.edge_first_states[table.state_edges[state] ^ 1] if may_reverse else NO_STATE
        if reverse != NO_STATE and not flags[reverse] & (forbidden_flags | CONFINED):
            visit_state(reverse)
        is_open = marks[EXIT, state] or size > OPEN_NETWORK_STATE_COUNT
    for position in range(size):
        marks[SEEN, queue[position]] = False
    return OPEN_NETWORK_STATE_COUNT if is_open else size - 1, met_obstacle
